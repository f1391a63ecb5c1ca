import * as z from 'zod/mini';

import { calculatorErrors as errors } from '@/messages/calculators';

import { exactText, formatNumber } from './format-number';
import type { Calculator, Field, Quantity, Refusal } from './model';
import { parseNumber } from './parse-number';

/** The form's text, by field key. */
export type Typed = Record<string, string>;

export interface Result {
  label: string;
  value: string;
  unit: string;
}

// Wider than any clinical quantity, and narrow enough that no formula overflows or comes to 0.
const SMALLEST = 1e-9;
const LARGEST = 1e12;

function refuseValue(field: Field, value: number): string | null {
  if (field.kind === 'choice') {
    return field.options.some((option) => Number(option.value) === value) ? null : errors.unknownChoice;
  }
  const size = Math.abs(value);
  const tooSmall = size > 0 && size < SMALLEST ? errors.tooSmall(exactText(SMALLEST)) : null;
  return field.refuse(value) ?? (size > LARGEST ? errors.tooLarge(exactText(LARGEST)) : tooSmall);
}

/** Reads the form once for both its errors and its results, so that the two always agree. */
function run(calculator: Calculator, typed: Typed): { refusals: Refusal[]; quantities: Quantity[] | null } {
  const values: Record<string, number> = {};
  const refusals: Refusal[] = [];
  let complete = true;

  for (const field of calculator.fields) {
    const { key } = field;
    const parsed = parseNumber(typed[key] ?? '');
    let message: string | null = null;
    if (parsed.kind === 'empty') complete &&= field.kind === 'number' && field.optional;
    else if (parsed.kind === 'number') message = refuseValue(field, parsed.value);
    else if (parsed.kind === 'invalid') message = errors.notANumber;
    else message = errors.ambiguous(exactText(parsed.thousands), exactText(parsed.decimal));
    values[key] = parsed.kind === 'number' ? parsed.value : 0;
    if (message) refusals.push({ key, message });
  }
  if (!complete || refusals.length > 0) return { refusals, quantities: null };

  const outcome = calculator.compute(values);
  return Array.isArray(outcome) ? { refusals, quantities: outcome } : { refusals: [outcome], quantities: null };
}

/** Each issue has its message at its field's path. An empty field is incomplete, which is no error. */
export const formSchema = (calculator: Calculator) =>
  z.record(z.string(), z.string()).check(
    z.superRefine((typed, context) => {
      for (const { key, message } of run(calculator, typed).refusals) {
        context.addIssue({ code: 'custom', path: [key], message, input: typed[key] });
      }
    }),
  );

/** The results as shown, or `null` while anything is incomplete or wrong. */
export const evaluate = (calculator: Calculator, typed: Typed): Result[] | null =>
  run(calculator, typed).quantities?.map((each) => ({ ...each, value: formatNumber(each.value) })) ?? null;

/** The fields that hold a number, unrounded. */
export function toStored(calculator: Calculator, typed: Typed): Record<string, number> {
  const stored: Record<string, number> = {};
  for (const { key } of calculator.fields) {
    const parsed = parseNumber(typed[key] ?? '');
    if (parsed.kind === 'number') stored[key] = parsed.value;
  }
  return stored;
}

/** Text for every field. With nothing stored it is the blank form, where each choice is on its first option. */
export function toTyped(calculator: Calculator, stored: Readonly<Record<string, number>>): Typed {
  const typed: Typed = {};
  for (const field of calculator.fields) {
    const value = stored[field.key] ?? (field.kind === 'choice' ? 0 : NaN);
    typed[field.key] = Number.isFinite(value) ? exactText(value) : '';
  }
  return typed;
}
