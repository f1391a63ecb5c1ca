import { fold } from '../fold.ts';
import { foodsOf, isBarredFromFood } from '../species/foods.ts';
import { sortSpecies } from '../species/groups.ts';
import type { Species } from '../species/model.ts';
import { amountValue } from './amount.ts';
import type { RecordContent, Tissue, WithdrawalPeriod } from './model.ts';

type WithdrawalFacts = Pick<RecordContent, 'species' | 'speciesCodes' | 'routes' | 'forms' | 'withdrawalPeriods'>;

/** The three answers to "has a withdrawal period?", so that a gap never passes for "none". */
export type WithdrawalState = 'stated' | 'notApplicable' | 'missing';

export type WithdrawalValue =
  | ({ state: 'stated' } & WithdrawalPeriod & { amount: string })
  | { state: 'missing' | 'notApplicable' | 'barred'; route: string | null; form: string | null };

export interface WithdrawalCell {
  tissue: Tissue;
  /** The agency's word, for a tissue outside the usual four. */
  otherName: string | null;
  /** Never empty. */
  values: WithdrawalValue[];
}

export interface WithdrawalRow {
  /** `null` where the record names no species at all. */
  species: Species | null;
  cells: WithdrawalCell[];
}

const TISSUES = new Map<string, Tissue>([
  ['carne', 'meat'],
  ['carne y visceras', 'meat'],
  ['leche', 'milk'],
  ['huevo', 'eggs'],
  ['huevos', 'eggs'],
  ['miel', 'honey'],
]);
const ALWAYS_SHOWN: Tissue[] = ['meat', 'milk', 'eggs'];
const DAYS_PER_UNIT: [RegExp, number][] = [
  [/^horas?$/, 1 / 24],
  [/^dias?$/, 1],
  [/^semanas?$/, 7],
];

const tissueOf = ({ tissue }: WithdrawalPeriod): Tissue => TISSUES.get(fold(tissue ?? '')) ?? 'other';

/** The period in days, where its unit is a fixed length of time. Months, milkings and degree-days are not. */
export function periodDays({ amount, unit }: Pick<WithdrawalPeriod, 'amount' | 'unit'>): number | null {
  const value = amount === null ? null : amountValue(amount);
  const factor = DAYS_PER_UNIT.find(([pattern]) => pattern.test(fold(unit ?? '')))?.[1];
  return value === null || factor === undefined ? null : Number((value * factor).toFixed(6));
}

/** The agency's values for one cell, and a gap for each route or form that they leave out. */
function valuesWithGaps(listed: WithdrawalPeriod[], record: WithdrawalFacts, ofSpecies: WithdrawalPeriod[]) {
  const stated = listed.flatMap(({ amount, ...period }) =>
    amount === null ? [] : [{ ...period, amount, state: 'stated' as const }],
  );
  const uses = [...ofSpecies, ...record.routes.map((route) => ({ route, form: null }))];
  const agrees = (a: string | null, b: string | null) => a === null || b === null || fold(a) === fold(b);
  // A row that names the tissue but no amount may be the agency's way of barring some of these animals.
  const blanks = stated.length > 0 ? listed.filter(({ amount }) => amount === null) : [];
  const values: WithdrawalValue[] = [
    ...stated,
    ...blanks.map(({ route, form }) => ({ state: 'missing' as const, route, form })),
  ];
  for (const { route, form } of stated.length > 0 ? uses : []) {
    if (!values.some((value) => agrees(value.route, route) && agrees(value.form, form))) {
      values.push({ state: 'missing', route, form });
    }
  }
  return values;
}

function rowFor(species: Species | null, record: WithdrawalFacts): WithdrawalRow {
  const periods = record.withdrawalPeriods.filter((p) => p.speciesCode === null || p.speciesCode === species?.code);
  const foods = foodsOf(species);

  const cell = (tissue: Tissue, otherName: string | null, listed: WithdrawalPeriod[]): WithdrawalCell => {
    const values = valuesWithGaps(listed, record, periods);
    const eaten = tissue === 'other' ? foods.length > 0 : foods.includes(tissue);
    const state = isBarredFromFood(species) ? 'barred' : eaten ? 'missing' : 'notApplicable';
    return { tissue, otherName, values: values.length > 0 ? values : [{ state, route: null, form: null }] };
  };

  const listedFor = (tissue: Tissue) => periods.filter((period) => tissueOf(period) === tissue);
  const hasHoney = foods.includes('honey') || listedFor('honey').length > 0;
  const usual: Tissue[] = hasHoney ? ['honey', ...ALWAYS_SHOWN] : ALWAYS_SHOWN;
  // A row with neither tissue nor amount is how the agency writes "nothing to say".
  const others = listedFor('other').filter(({ tissue, amount }) => tissue !== null || amount !== null);
  const otherCells = [...new Set(others.map(({ tissue }) => tissue))].map((name) =>
    cell(
      'other',
      name,
      others.filter(({ tissue }) => tissue === name),
    ),
  );
  return { species, cells: [...usual.map((tissue) => cell(tissue, null, listedFor(tissue))), ...otherCells] };
}

/** The species × tissue table. No row of the agency's is merged or dropped, and no cell is left blank. */
export function withdrawalTable(record: WithdrawalFacts): WithdrawalRow[] {
  const cited = new Set([...record.speciesCodes, ...record.withdrawalPeriods.map((period) => period.speciesCode)]);
  const species: (Species | null)[] = sortSpecies(record.species.filter(({ code }) => cited.has(code)));
  if (record.speciesCodes.length === 0 && (species.length === 0 || cited.has(null))) species.push(null);
  return species.map((each) => rowFor(each, record));
}

/** Sums up some rows of a table, for the search filter. */
export function withdrawalState(rows: readonly WithdrawalRow[]): WithdrawalState {
  const states = rows.flatMap(({ cells }) => cells.flatMap(({ values }) => values.map(({ state }) => state)));
  if (states.includes('stated')) return 'stated';
  return states.length === 0 || states.includes('missing') ? 'missing' : 'notApplicable';
}
