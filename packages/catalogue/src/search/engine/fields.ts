/** Where in a row a word stands. Each is one character, stored after the word. */
export const FIELD = {
  /** The first word of the name. */
  brand: '0',
  name: '1',
  nameSynonym: '2',
  /** The word that names a substance, as against its salt or strain. */
  substance: '3',
  substanceDetail: '4',
  substanceSynonym: '5',
  species: '6',
  /** Forms, routes and kind. */
  description: '7',
  /** Strengths from the composition. */
  amount: '8',
} as const;
export type Field = (typeof FIELD)[keyof typeof FIELD];

/** What a match costs its row in the ranking: the lower the sum over the query's words, the higher the row. */
export interface FieldCosts {
  whole: number;
  /** The whole word in another spelling, gender or number. */
  variant: number;
  prefix: number;
  variantPrefix: number;
  /** The field is not printed on the card, so one or two letters of it would bring rows for no visible reason. */
  hidden: boolean;
}

const costs = (whole: number, variant: number, prefix: number, variantPrefix: number, hidden = false): FieldCosts => ({
  whole,
  variant,
  prefix,
  variantPrefix,
  hidden,
});

export const COSTS: Record<Field, FieldCosts> = {
  [FIELD.brand]: costs(0, 2, 3, 9),
  [FIELD.substance]: costs(0, 1, 4, 9),
  [FIELD.name]: costs(1, 2, 5, 10),
  [FIELD.substanceDetail]: costs(1, 2, 6, 10),
  [FIELD.substanceSynonym]: costs(1, 2, 7, 11, true),
  [FIELD.nameSynonym]: costs(3, 4, 8, 11, true),
  [FIELD.amount]: costs(6, 6, 12, 12, true),
  [FIELD.species]: costs(9, 9, 12, 13, true),
  [FIELD.description]: costs(9, 9, 12, 13, true),
};

/** The cost of lacking a word that a row may lack. */
export const ABSENT = 14;

/** The space sorts before all else, so that a word's own keys come ahead of the longer words that it starts. */
export const wordKey = (word: string, field: Field): string => `${word} ${field}`;
