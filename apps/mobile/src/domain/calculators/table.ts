import { calculatorGroups } from '@/messages/calculators';

import { CLINICAL } from './clinical';
import { CONVERSIONS } from './conversions';
import type { Calculator, CalculatorGroup } from './model';

export type { Calculator, CalculatorGroup, ChoiceField, Field, NumberField } from './model';

export const CALCULATORS: readonly Calculator[] = [...CLINICAL, ...CONVERSIONS];

export const calculatorById = (id: string): Calculator | undefined => CALCULATORS.find((each) => each.id === id);

/** The table under its headings, in display order. */
export const CALCULATOR_SECTIONS = [...new Set<CalculatorGroup>(CALCULATORS.map(({ group }) => group))].map(
  (group) => ({
    group,
    title: calculatorGroups[group],
    calculators: CALCULATORS.filter((each) => each.group === group),
  }),
);
