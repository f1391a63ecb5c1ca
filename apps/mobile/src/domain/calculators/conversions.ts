import {
  calculatorErrors as errors,
  calculatorLabels as labels,
  calculatorTitles as titles,
  calculatorUnits as units,
} from '@/messages/calculators';

import { numberField, refuseWeight, unitField } from './fields';
import { denoise } from './format-number';
import { calculator, quantity, type Calculator } from './model';

const ABSOLUTE_ZERO_CELSIUS = -273.15;

/** A unit, by how many base units one of it is, and what it reads at the base unit's zero. */
type Scale = readonly [unit: string, size: number, zero?: number];

interface Conversion extends Pick<Calculator, 'id' | 'name' | 'formula' | 'example'> {
  scales: readonly Scale[];
  /** The range of the quantity, in the base unit. It replaces the rule that a value is above zero. */
  refuse?: (base: number) => string | null;
  allowsNegative?: boolean;
}

const conversion = ({ scales, refuse, allowsNegative = false, ...row }: Conversion) =>
  calculator({
    ...row,
    group: 'conversions',
    fields: [
      numberField('value', labels.value, units.none, refuse && { allowsNegative, refuse: () => null }),
      unitField(scales.map(([unit]) => unit)),
    ],
    compute: ({ value, unit }) => {
      const from = scales[unit];
      if (!from) return { key: 'unit', message: errors.unknownChoice };
      const base = (value - (from[2] ?? 0)) * from[1];
      const message = refuse?.(denoise(base));
      if (message) return { key: 'value', message };
      return scales
        .filter((scale) => scale !== from)
        .map(([to, size, zero = 0]) => quantity(labels.equals, base / size + zero, to));
    },
  });

export const CONVERSIONS = [
  conversion({
    id: 'microgramos-miligramos-gramos',
    ...titles.mass,
    scales: [
      [units.mg, 1000],
      [units.g, 1_000_000],
      [units.mcg, 1],
    ],
    example: { value: 1250, unit: 0 },
  }),
  conversion({
    id: 'kilos-libras',
    ...titles.bodyWeight,
    scales: [
      [units.kg, 1],
      [units.lb, 0.45359237],
    ],
    refuse: refuseWeight,
    example: { value: 10, unit: 0 },
  }),
  conversion({
    id: 'temperatura',
    ...titles.temperature,
    scales: [
      [units.celsius, 1],
      [units.fahrenheit, 5 / 9, 32],
    ],
    allowsNegative: true,
    refuse: (celsius) => (celsius < ABSOLUTE_ZERO_CELSIUS ? errors.belowAbsoluteZero : null),
    example: { value: 38.5, unit: 0 },
  }),
  conversion({
    id: 'porcentaje-mg-ml',
    ...titles.percent,
    scales: [
      [units.percent, 10],
      [units.mgPerMl, 1],
    ],
    example: { value: 2, unit: 0 },
  }),
  calculator({
    id: 'ui-por-ml',
    group: 'conversions',
    ...titles.internationalUnits,
    fields: [
      numberField('value', labels.value, units.none),
      unitField([units.iu, units.ml]),
      numberField('concentration', labels.concentration, units.iuPerMl),
    ],
    example: { value: 30, unit: 0, concentration: 10 },
    compute: ({ value, unit, concentration }) => [
      unit === 0
        ? quantity(labels.equals, value / concentration, units.ml)
        : quantity(labels.equals, value * concentration, units.iu),
    ],
  }),
  conversion({
    id: 'kilocalorias-kilojulios',
    ...titles.calories,
    scales: [
      [units.kcal, 4.184],
      [units.kj, 1],
    ],
    example: { value: 70, unit: 0 },
  }),
];
