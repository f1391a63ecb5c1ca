import { canonical, fold } from '../fold.ts';
import { amountValue } from '../record/amount.ts';
import type { RecordContent } from '../record/model.ts';
import { periodDays, withdrawalTable, type WithdrawalValue } from '../record/withdrawal.ts';
import type { Species } from '../species/model.ts';
import { withdrawalWords as words } from '../wording/withdrawal.ts';
import { joined } from './phrases.ts';
import type { Tone } from './tone.ts';

export interface WithdrawalValueView {
  state: WithdrawalValue['state'];
  /** `60 horas`. */
  text: string;
  /** `(2,5 días)`. */
  inDays: string | null;
  /** Its route and form, where the medicine has several, and the agency's word for the tissue, where it says more. */
  use: string | null;
  /** Equal for periods that are equally long, such as 72 horas and 3 días. */
  length: string;
  route: string | null;
  form: string | null;
}

export interface WithdrawalCellView {
  label: string;
  values: WithdrawalValueView[];
  /** Set where a value is no plain period, or nothing on the record tells two of them apart. */
  note: string | null;
}

export interface WithdrawalRowView {
  species: Species | null;
  label: string;
  /** The gravest meaning among its cells. `null` where nothing applies, as for dogs. */
  tone: Tone | null;
  cells: WithdrawalCellView[];
}

const several = (names: (string | null)[]) => new Set(names.flatMap((name) => (name ? fold(name) : []))).size > 1;

function lengthOf(value: WithdrawalValue): string {
  if (value.state !== 'stated') return value.state;
  const days = periodDays(value);
  return days === null ? canonical(`${amountValue(value.amount) ?? value.amount}|${value.unit}`) : `${days}d`;
}

function toneOf(values: WithdrawalValue[]): Tone | null {
  const has = (state: WithdrawalValue['state']) => values.some((value) => value.state === state);
  if (has('barred')) return 'danger';
  if (values.some((value) => value.state === 'stated' && periodDays(value) !== 0)) return 'caution';
  if (has('missing')) return 'missing';
  return has('stated') ? 'clear' : null;
}

function noteOn(values: WithdrawalValue[], views: WithdrawalValueView[]): string | null {
  if (new Set(views.map(({ use }) => use)).size < views.length) return words.severalValues;
  const unreadable = values.some(
    (value) => value.state === 'stated' && (amountValue(value.amount) === null || value.unit === null),
  );
  return unreadable ? words.unreadable : null;
}

/** The withdrawal table in words. */
export function withdrawalView(record: RecordContent): WithdrawalRowView[] {
  const namesRoute = several([...record.routes, ...record.withdrawalPeriods.map(({ route }) => route)]);
  const namesForm = several([...record.forms, ...record.withdrawalPeriods.map(({ form }) => form)]);

  function valueView(value: WithdrawalValue, label: string): WithdrawalValueView {
    const stated = value.state === 'stated';
    const use = [
      stated && value.tissue && fold(value.tissue) !== fold(label) && value.tissue,
      namesRoute && (value.route ?? (stated && words.noRoute)),
      namesForm && (value.form ?? (stated && words.noForm)),
    ];
    return {
      state: value.state,
      text: stated ? words.period(value) : words[value.state],
      inDays: stated ? words.inDays(value) : null,
      use: use.filter(Boolean).join(', ').toLowerCase() || null,
      length: lengthOf(value),
      route: value.route,
      form: value.form,
    };
  }

  return withdrawalTable(record).map(({ species, cells }) => ({
    species,
    label: species?.name ?? words.noSpecies,
    tone: toneOf(cells.flatMap(({ values }) => values)),
    cells: cells.map(({ tissue, otherName, values }) => {
      const label = otherName ?? words.tissue[tissue];
      const views = values.map((value) => valueView(value, label));
      return { label, values: views, note: noteOn(values, views) };
    }),
  }));
}

/** A cell's values on one line. */
export const cellText = ({ values }: WithdrawalCellView, { withDays = true } = {}): string =>
  values.map(({ text, inDays, use }) => joined([joined([text, withDays && inDays], ' '), use], ' — ')).join('; ');
