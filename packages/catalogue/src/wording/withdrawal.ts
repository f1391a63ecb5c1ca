import { fold } from '../fold.ts';
import { amountText, amountValue } from '../record/amount.ts';
import type { WithdrawalPeriod } from '../record/model.ts';
import { periodDays } from '../record/withdrawal.ts';

const UNITS = [
  ['día', 'días'],
  ['hora', 'horas'],
  ['semana', 'semanas'],
  ['mes', 'meses'],
  ['ordeño', 'ordeños'],
  ['grado-día', 'grados-día'],
] as const;

type Period = Pick<WithdrawalPeriod, 'unit'> & { amount: string };

/** The agency's figure and unit: `60 horas`. */
function period({ amount, unit }: Period): string {
  if (unit === null) return /\d/.test(amount) ? `${amountText(amount)} (unidad no indicada)` : amount;
  const known = UNITS.find((forms) => forms.some((form) => fold(form) === fold(unit)));
  return `${amountText(amount)} ${known?.[amountValue(amount) === 1 ? 0 : 1] ?? unit}`;
}

/** What follows a period in other units, where it is an exact number of days: `(2,5 días)`. */
function inDays(value: Period): string | null {
  const days = periodDays(value);
  const adds = days !== null && days === Number(days.toFixed(2)) && !fold(value.unit ?? '').startsWith('dia');
  return adds ? `(${period({ amount: String(days), unit: 'días' })})` : null;
}

export const withdrawalWords = {
  period,
  inDays,
  tissue: { meat: 'Carne', milk: 'Leche', eggs: 'Huevos', honey: 'Miel', other: 'Tejido no indicado' },
  noSpecies: 'Especie no indicada',
  noRoute: 'vía no indicada',
  noForm: 'forma no indicada',
  unreadable: 'Comprueba este dato en la ficha técnica.',
  severalValues: 'Hay varios plazos. La ficha técnica dice cuál se aplica.',
  missing: 'No consta: consulte la ficha técnica',
  notApplicable: 'No procede',
  barred: 'No destinar a consumo humano',
};
