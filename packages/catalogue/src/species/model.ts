/** The broad groups, in the order in which they are shown. */
export const BROAD_GROUPS = ['companion', 'ruminants', 'porcine', 'equine', 'poultry', 'other'] as const;
export type BroadGroup = (typeof BROAD_GROUPS)[number];

/** An exact category of the agency's table, such as "Vacas en lactación". */
export interface Species {
  code: string;
  name: string;
  /** The name of one of the agency's official groups, such as "Bovino". `null` where its table lacks the species. */
  officialGroup: string | null;
  groupCode: BroadGroup;
}

/** What a vet filters by: an official group, or one exact category. */
export type SpeciesChoice = { kind: 'group'; name: string } | { kind: 'category'; name: string; species: Species };
