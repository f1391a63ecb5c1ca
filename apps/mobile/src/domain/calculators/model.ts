import type { calculatorGroups } from '@/messages/calculators';

export type CalculatorGroup = keyof typeof calculatorGroups;

export interface NumberField<Key extends string = string> {
  kind: 'number';
  key: Key;
  label: string;
  /** Empty where the number has no unit, or a choice gives it. */
  unit: string;
  optional: boolean;
  allowsNegative: boolean;
  /** Usual values to offer. `exactText` gives the text that each one types. */
  presets?: readonly number[];
  /** Why this value cannot be used, if it cannot. */
  refuse: (value: number) => string | null;
}

export interface ChoiceField<Key extends string = string> {
  kind: 'choice';
  key: Key;
  label: string;
  /** `value` is what the form holds. It is stored as a number, so new options go last. */
  options: readonly { value: string; label: string }[];
}

export type Field<Key extends string = string> = NumberField<Key> | ChoiceField<Key>;

export interface Refusal<Key extends string = string> {
  key: Key;
  message: string;
}

export interface Quantity {
  label: string;
  value: number;
  unit: string;
}

export interface Calculator<Key extends string = string> {
  /** Also the route, and the key of the stored last values. */
  id: string;
  name: string;
  group: CalculatorGroup;
  /** One equation on each line. */
  formula: string;
  fields: readonly Field<Key>[];
  example: Readonly<Record<string, number>>;
  /** Gets values that each field has accepted, with 0 for an optional field left empty. The main result comes first. */
  compute(values: Readonly<Record<Key, number>>): Quantity[] | Refusal<Key>;
}

/** Ties a row's formula to the keys of its fields. */
export const calculator = <Key extends string>(row: Calculator<Key>): Calculator => row;

export const quantity = (label: string, value: number, unit: string): Quantity => ({ label, value, unit });
