const THOUSANDS = /^[1-9]\d{0,2}(?:(?:\.\d{3})+(?:,\d+)?|(?:,\d{3}){2,}|,000)$/;

/** A number's digits as they were written, but with points only. */
export const writtenNumber = (token: string): string => token.replace(/,/g, '.');

/** One form for each value: "3,60" is `3.6`, and "100.000" is `100000`. */
export function canonicalNumber(token: string): string {
  const grouping = token.includes('.') ? /\./g : /,/g;
  const number = writtenNumber(THOUSANDS.test(token) ? token.replace(grouping, '') : token);
  return number.includes('.') ? number.replace(/\.?0+$/, '') : number;
}

const UNIT_SPELLINGS: Record<string, string[]> = {
  mg: ['mg', 'mgs', 'miligramo', 'miligramos'],
  mcg: ['mcg', 'ug', 'microg', 'microgramo', 'microgramos'],
  g: ['g', 'gr', 'gramo', 'gramos'],
  kg: ['kg', 'kgs', 'kilo', 'kilos', 'kilogramos'],
  ml: ['ml', 'cc', 'mililitros'],
  ui: ['ui', 'iu', 'unidades'],
  '%': ['%'],
};
const UNITS = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) => spellings.map((spelling) => [spelling, unit] as const)),
);

export const unitOf = (token: string | undefined): string | undefined => UNITS.get(token ?? '');

/** The units that a half-typed word may become. */
export const unitsStartingWith = (start: string): string[] =>
  Object.keys(UNIT_SPELLINGS).filter((unit) => UNIT_SPELLINGS[unit]?.some((spelling) => spelling.startsWith(start)));

/** A number tied to its unit, or to none. It sorts apart from plain numbers, so their prefixes never reach it. */
export const strengthKey = (number: string, unit = ''): string => `=${number}${unit}`;

const MICROGRAMS: Partial<Record<string, number>> = { mcg: 1, mg: 1e3, g: 1e6 };

/** The keys of the same mass in the other units: 0,2 mg is 200 microgramos. */
export function sameMassKeys(number: string, unit: string): string[] {
  const micrograms = Number(number) * (MICROGRAMS[unit] ?? NaN);
  if (!(micrograms > 0)) return [];
  return (unit === 'mg' ? ['mcg', 'g'] : ['mg']).map((other) =>
    strengthKey(String(Number((micrograms / (MICROGRAMS[other] as number)).toPrecision(12))), other),
  );
}
