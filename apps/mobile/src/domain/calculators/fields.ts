import {
  calculatorErrors as errors,
  calculatorLabels as labels,
  calculatorUnits as units,
} from '@/messages/calculators';

import { exactText } from './format-number';
import type { ChoiceField, NumberField } from './model';

const LIGHTEST_KG = 0.01;
const HEAVIEST_KG = 1500;
const MOST_DEHYDRATION = 20;

export const refuseWeight = (kg: number): string | null =>
  kg >= LIGHTEST_KG && kg <= HEAVIEST_KG ? null : errors.weightRange(exactText(LIGHTEST_KG), exactText(HEAVIEST_KG));

export const refuseNegative = (value: number): string | null => (value >= 0 ? null : errors.negative);

/** A required number above zero, unless `rules` say otherwise. */
export const numberField = <Key extends string>(
  key: Key,
  label: string,
  unit: string,
  rules: Partial<Pick<NumberField, 'optional' | 'allowsNegative' | 'presets' | 'refuse'>> = {},
): NumberField<Key> => ({
  kind: 'number',
  key,
  label,
  unit,
  optional: false,
  allowsNegative: false,
  refuse: (value) => (value > 0 ? null : errors.notPositive),
  ...rules,
});

export const unitField = (choices: readonly string[]): ChoiceField<'unit'> => ({
  kind: 'choice',
  key: 'unit',
  label: labels.unit,
  options: choices.map((label, index) => ({ value: String(index), label })),
});

export const weightField = numberField('weight', labels.weight, units.kg, { refuse: refuseWeight });
export const concentrationField = numberField('concentration', labels.concentration, units.mgPerMl);
export const dehydrationField = numberField('dehydration', labels.dehydration, units.percent, {
  refuse: (percent) =>
    percent >= 0 && percent <= MOST_DEHYDRATION ? null : errors.dehydrationRange(exactText(MOST_DEHYDRATION)),
});
