import { cleanAtcvetCode } from '../atcvet/code.ts';
import { fold } from '../fold.ts';
import type { WithdrawalState } from '../record/withdrawal.ts';
import { matchesChoice } from '../species/groups.ts';
import type { Species, SpeciesChoice } from '../species/model.ts';
import { allBits, keepOnly, removeAll, type Bits } from './store/bits.ts';
import type { KeyTable } from './store/key-table.ts';
import type { SearchFilters } from './types.ts';

/** The keys of the table that filters read. Species, forms and routes go by their place in the index's lists. */
export const FACET = {
  atcvet: (code: string) => `a${encodeURI(cleanAtcvetCode(code).replace(/[\ud800-\udfff!]/g, '?'))}`,
  form: (place: number) => `f${place}`,
  marketed: (value: boolean) => `m${Number(value)}`,
  prescription: (value: boolean) => `p${Number(value)}`,
  route: (place: number) => `r${place}`,
  species: (place: number) => `s${place}`,
  /** Of the whole medicine, or of its row for one species. */
  withdrawal: (state: WithdrawalState, species?: number) => `w${state}${species ?? ''}`,
};

export const atcvetCodeOfFacet = (key: string): string => decodeURI(key.slice(1));

export const placesOfChoice = (species: readonly Species[], choice: SpeciesChoice): number[] =>
  species.flatMap((each, place) => (matchesChoice(each, choice) ? place : []));

interface FacetSource {
  table: () => KeyTable;
  size: number;
  species: readonly Species[];
  forms: readonly string[];
  routes: readonly string[];
}

/** The rows that pass some filters, or `undefined` where none is set. */
export function filterReader(source: FacetSource): (filters: SearchFilters) => Bits | undefined {
  const { table, size } = source;
  const named = (names: readonly string[], name: string, facet: (place: number) => string) =>
    table().withAny(names.flatMap((each, place) => (fold(each) === fold(name) ? facet(place) : [])));

  /** `withdrawalState` over the chosen species' rows alone. */
  function withdrawalFor(state: WithdrawalState, species: number[]): Bits {
    const having = (each: WithdrawalState) => table().withAny(species.map((place) => FACET.withdrawal(each, place)));
    const stated = having('stated');
    if (state === 'stated') return stated;
    const notApplicable = removeAll(removeAll(having('notApplicable'), having('missing')), stated);
    return state === 'notApplicable' ? notApplicable : removeAll(removeAll(allBits(size), stated), notApplicable);
  }

  function read({ species, atcvetPrefix, prescription, form, route, marketed, withdrawal }: SearchFilters) {
    const chosen = species && placesOfChoice(source.species, species);
    const sets = [
      chosen && table().withAny(chosen.map(FACET.species)),
      atcvetPrefix?.trim() && table().withPrefix(FACET.atcvet(atcvetPrefix)),
      prescription !== undefined && table().withAny([FACET.prescription(prescription)]),
      marketed !== undefined && table().withAny([FACET.marketed(marketed)]),
      form && named(source.forms, form, FACET.form),
      route && named(source.routes, route, FACET.route),
      withdrawal && (chosen ? withdrawalFor(withdrawal, chosen) : table().withAny([FACET.withdrawal(withdrawal)])),
    ].filter((bits) => bits instanceof Int32Array);
    return sets.length > 0 ? sets.reduce(keepOnly) : undefined;
  }

  // The filters stay the same from one key press to the next.
  let last: { key: string; bits: Bits | undefined } = { key: '{}', bits: undefined };
  return (filters) => {
    const key = JSON.stringify(filters);
    if (key !== last.key) last = { key, bits: read(filters) };
    return last.bits;
  };
}
