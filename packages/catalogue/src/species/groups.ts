import { fold } from '../fold.ts';
import { BROAD_GROUPS, type BroadGroup, type Species, type SpeciesChoice } from './model.ts';

// Species go by their folded names throughout, because the agency's ids differ between its sources.
export const RUMINANTS = ['bovino', 'ovino', 'caprino'];
export const EQUINES = ['caballos', 'asno', 'poni'];
export const POULTRY = ['pollos', 'pavos', 'patos', 'ocas', 'codornices', 'perdices', 'faisan', 'palomas'];
export const PETS = ['perros', 'gatos', 'canario', 'aves ornamentales'];
const ALL_SPECIES = 'todas las especies';
const MIXED_GROUP = 'otras especies';

const BROAD_MEMBERS: Record<BroadGroup, string[]> = {
  companion: PETS,
  ruminants: [...RUMINANTS, 'rumiantes'],
  porcine: ['porcino'],
  equine: EQUINES,
  poultry: [...POULTRY, 'aves', 'otras aves'],
  other: [],
};

/** Categories that stand for several official groups. */
const UMBRELLAS = new Map([
  ['rumiantes', RUMINANTS],
  ['equidos', EQUINES],
  ['aves de corral', POULTRY],
  ['aves', [...POULTRY, 'canario', 'aves ornamentales']],
]);

/** The folded name that says what animal this is: its official group's, unless that is the catch-all. */
export function animalOf({ name, officialGroup }: Pick<Species, 'name' | 'officialGroup'>): string {
  const group = fold(officialGroup ?? MIXED_GROUP);
  return group === MIXED_GROUP ? fold(name) : group;
}

const broadGroupOf = (animal: string): BroadGroup =>
  BROAD_GROUPS.find((group) => BROAD_MEMBERS[group].includes(animal)) ?? 'other';

export const makeSpecies = (code: string, name: string, officialGroup: string | null): Species => ({
  code,
  name,
  officialGroup,
  groupCode: broadGroupOf(animalOf({ name, officialGroup })),
});

export const groupChoice = (name: string): SpeciesChoice => ({ kind: 'group', name });
export const categoryChoice = (species: Species): SpeciesChoice => ({ kind: 'category', name: species.name, species });

/** The whole animal that a category belongs to: Bovino for "Vacas", but Hurones for "Hurones". */
export const animalChoice = (species: Species): SpeciesChoice =>
  species.officialGroup === null || fold(species.officialGroup) === MIXED_GROUP
    ? categoryChoice(species)
    : groupChoice(species.officialGroup);

function spansGroup(species: Species, group: string): boolean {
  const name = fold(species.name);
  return name === ALL_SPECIES || (UMBRELLAS.get(name)?.includes(group) ?? false);
}

/** Whether a search filtered by `choice` finds a medicine for `species`. */
export function matchesChoice(species: Species, choice: SpeciesChoice): boolean {
  if (choice.kind === 'category') return species.code === choice.species.code;
  const group = fold(choice.name);
  return fold(species.officialGroup ?? MIXED_GROUP) === group || spansGroup(species, group);
}

/**
 * Whether what the agency says of `species` bears on the chosen animals. Wider than the search filter:
 * what it says of "Bovino" or "Rumiantes" holds for "Vacas" too.
 */
export function bearsOn(species: Species, choice: SpeciesChoice): boolean {
  if (choice.kind === 'group' || matchesChoice(species, choice)) return matchesChoice(species, choice);
  const animal = animalOf(choice.species);
  return fold(species.name) === animal || spansGroup(species, animal);
}

// The animals that vets look up most lead their broad group.
const LEADING = ['perros', 'gatos', ...RUMINANTS, 'porcino', 'caballos', 'pollos', 'conejos'];

function animalRank(species: Species): number {
  const leading = LEADING.indexOf(animalOf(species));
  return leading >= 0 ? leading : LEADING.length + BROAD_GROUPS.indexOf(species.groupCode);
}

/** Display order: the commonest animals first, each with its categories together and the general one in front. */
export function sortSpecies(list: readonly Species[]): Species[] {
  const keyed = list.map((species) => {
    const [animal, name] = [animalOf(species), fold(species.name)];
    return { species, rank: animalRank(species), key: `${animal} ${name === animal ? '' : name}` };
  });
  keyed.sort((a, b) => a.rank - b.rank || (a.key < b.key ? -1 : Number(a.key > b.key)));
  return keyed.map(({ species }) => species);
}

/** The official groups of a species table, in display order, with the catch-all last. */
export function officialGroups(table: readonly Species[]): string[] {
  const names = [...new Set(sortSpecies(table).flatMap((species) => species.officialGroup ?? []))];
  return names.sort((a, b) => Number(fold(a) === MIXED_GROUP) - Number(fold(b) === MIXED_GROUP));
}
