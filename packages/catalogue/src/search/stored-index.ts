import type { Status } from '../record/model.ts';
import type { Species } from '../species/model.ts';
import type { StoredVocabulary } from './engine/vocabulary.ts';
import type { StoredTable } from './store/key-table.ts';
import type { StoredNumbers } from './store/number-table.ts';

export const STATUSES: readonly Status[] = ['authorised', 'suspended', 'revoked'];

/** What a list needs of every medicine, by row. */
export interface StoredRows {
  names: string[];
  registrationNumbers: string[];
  /**
   * Packed numbers: status, marketed, holder (0 for none, else its place + 1), set of substances (0 for none), how
   * many forms, how many substances, and then the places of the forms, the substances and the target species.
   */
  facts: string[];
  holders: string[];
  substances: string[];
  forms: string[];
  /** In display order: the agency's table, with any species that only a record names. */
  species: Species[];
}

export interface StoredIndex {
  rows: StoredRows;
  /** The places in `rows.species` of those outside the agency's table. */
  unlistedSpecies: number[];
  routes: string[];
  /** The rows in the order of their ids. */
  byId: number[];
  /** One character for each row. */
  initials: string;
  /** The packed rows of each standing. */
  standings: string[];
  vocabulary: StoredVocabulary;
  facets: StoredTable;
  substanceSets: StoredTable;
  nationalCodes: StoredNumbers;
  registrations: StoredTable;
}

/** Its "rows" are uses: one term for one species. */
export interface StoredIndications {
  terms: string[];
  species: Species[];
  /** Packed numbers for each use: the term, the species (0 for none, else its place + 1), and 1 if it is implied. */
  uses: string[];
  /** The packed medicine rows of each use. */
  medicines: string[];
  vocabulary: StoredVocabulary;
}

export const STANDINGS = [0, 1, 2, 3];

export const standingOf = (status: Status, marketed: boolean): number =>
  status === 'authorised' ? Number(!marketed) : STATUSES.indexOf(status) + 1;
