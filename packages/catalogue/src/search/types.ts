import type { Status } from '../record/model.ts';
import type { WithdrawalState } from '../record/withdrawal.ts';
import type { Species, SpeciesChoice } from '../species/model.ts';

export const SEARCH_MODES = ['all', 'name', 'substance', 'code', 'registration'] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

/** A longer query is refused, not cut. */
export const MAX_QUERY_LENGTH = 200;

export interface SearchFilters {
  species?: SpeciesChoice;
  /** As typed: case and spaces do not matter. */
  atcvetPrefix?: string;
  /** A medicine of which the agency does not say matches neither value. */
  prescription?: boolean;
  form?: string;
  route?: string;
  marketed?: boolean;
  withdrawal?: WithdrawalState;
}

/** What a list shows of a medicine. */
export interface MedicineRow {
  id: string;
  registrationNumber: string;
  name: string;
  holder: string | null;
  forms: string[];
  substances: string[];
  /** The target species, in display order. */
  species: Species[];
  status: Status;
  marketed: boolean;
}

/** Why a query was not searched. */
export type QueryRefusal = 'tooLong' | 'notANationalCode';

export interface SearchResult {
  /** Row numbers, best first. A blank query lists every row that passes the filters, in alphabetical order. */
  rows: readonly number[];
  /** Whole queries to offer as "¿Quisiste decir…?". They are never searched in the query's place. */
  suggestions: string[];
  hiddenByFilters: number;
  /** The pack's six digits, where the query was a national code. */
  nationalCode?: string;
  refusal?: QueryRefusal;
}

/** Rows are numbered from 0, in Spanish alphabetical order of their names. */
export interface SearchIndex {
  size: number;
  /** The agency's whole species table, in display order. */
  species: Species[];
  /** Every form and every route in the catalogue, in Spanish order. */
  forms: string[];
  routes: string[];
  row(row: number): MedicineRow;
  rowOf(id: string): number | undefined;
  /** The letter that a row is listed under when browsing: `A` to `Z`, `Ñ` or `#`. */
  initial(row: number): string;
  search(query: string, mode?: SearchMode, filters?: SearchFilters): SearchResult;
  /** The other medicines with exactly the same substances, authorised and marketed ones first. */
  sameSubstances(row: number): number[];
  /** The order among equally good matches: 0 is authorised and marketed, 1 authorised, 2 suspended, 3 revoked. */
  standing(row: number): number;
  /** Every code that some medicine has as its own. */
  atcvetCodes(): string[];
}

export interface IndicationResult extends SearchResult {
  /** The indications that put a row among the results. A `null` species means every target species. */
  matched(row: number): { term: string; species: Species | null }[];
}

export interface IndicationIndex {
  /** The words and the species must match in one and the same indication. A blank query finds nothing. */
  search(query: string, species?: SpeciesChoice): IndicationResult;
}
