import { fold, makeSpecies, type Species } from '@vdr/catalogue';

import type { Item, SpeciesRow } from '../agency/replies.ts';
import { canonical } from './canonical.ts';

export interface SpeciesTable {
  all: Species[];
  /** The category, or else the official group, that bears exactly this name. */
  named(name: string): Species | undefined;
  withCode(code: string): Species | undefined;
  /** The species that a reply cites. One that the table lacks keeps its name, and has no group. */
  resolve(item: Item): Species;
}

/** In the agency's table a group has a negative id, and its members follow it. */
export function speciesOfRows(rows: readonly SpeciesRow[]): Species[] {
  let group: string | null = null;
  return rows.flatMap(({ id, nombre }) => {
    if (id >= 0) return makeSpecies(String(id), nombre, group);
    group = nombre;
    return [];
  });
}

export function speciesTable(species: readonly Species[]): SpeciesTable {
  const byCode = new Map(canonical(species, ({ code }) => code).map((each) => [each.code, each]));
  const all = [...byCode.values()];
  const groups = all.flatMap(({ officialGroup: name }) => (name ? makeSpecies(`group:${fold(name)}`, name, name) : []));
  const byName = new Map([...groups, ...all].map((each) => [fold(each.name), each]));
  return {
    all,
    named: (name) => byName.get(fold(name)),
    withCode: (code) => byCode.get(code),
    resolve({ id, nombre }) {
      const listed = byCode.get(String(id));
      if (listed?.name === nombre) return listed;
      return byName.get(fold(nombre)) ?? makeSpecies(`unlisted:${fold(nombre)}`, nombre, null);
    },
  };
}
