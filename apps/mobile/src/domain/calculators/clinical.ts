import {
  calculatorErrors as errors,
  calculatorLabels as labels,
  calculatorTitles as titles,
  calculatorUnits as units,
} from '@/messages/calculators';

import { concentrationField, dehydrationField, numberField, refuseNegative, weightField } from './fields';
import { denoise } from './format-number';
import { calculator, quantity } from './model';

const maintenanceField = numberField('maintenance', labels.maintenance, units.mlPerKgPerDay);
const infusionFields = [
  weightField,
  numberField('dose', labels.dosePerMinute, units.mcgPerKgPerMinute),
  concentrationField,
];

const deficitMl = (kg: number, percent: number) => kg * percent * 10;
const infusionMlPerHour = (values: { weight: number; dose: number; concentration: number }) =>
  (values.weight * values.dose * 60) / (values.concentration * 1000);
const hourlyRate = (mlPerDay: number) => quantity(labels.rate, mlPerDay / 24, units.mlPerHour);

export const CLINICAL = [
  calculator({
    id: 'dosis-por-peso',
    group: 'dosing',
    ...titles.doseByWeight,
    fields: [
      weightField,
      numberField('dose', labels.dose, units.mgPerKg),
      numberField('concentration', labels.concentration, units.mgPerMl, { optional: true }),
    ],
    example: { weight: 20, dose: 10, concentration: 50 },
    compute: ({ weight, dose, concentration }) => [
      quantity(labels.totalDose, weight * dose, units.mg),
      ...(concentration > 0 ? [quantity(labels.volume, (weight * dose) / concentration, units.ml)] : []),
    ],
  }),
  calculator({
    id: 'dosis-a-volumen',
    group: 'dosing',
    ...titles.doseToVolume,
    fields: [numberField('dose', labels.totalDose, units.mg), concentrationField],
    example: { dose: 250, concentration: 100 },
    compute: ({ dose, concentration }) => [quantity(labels.volume, dose / concentration, units.ml)],
  }),
  calculator({
    id: 'deficit-por-deshidratacion',
    group: 'fluids',
    ...titles.deficit,
    fields: [weightField, dehydrationField],
    example: { weight: 10, dehydration: 5 },
    compute: ({ weight, dehydration }) => [quantity(labels.deficit, deficitMl(weight, dehydration), units.ml)],
  }),
  calculator({
    id: 'fluidos-de-mantenimiento',
    group: 'fluids',
    ...titles.maintenance,
    fields: [weightField, maintenanceField],
    example: { weight: 10, maintenance: 60 },
    compute: ({ weight, maintenance }) => [
      quantity(labels.dailyVolume, weight * maintenance, units.mlPerDay),
      hourlyRate(weight * maintenance),
    ],
  }),
  calculator({
    id: 'plan-de-fluidoterapia',
    group: 'fluids',
    ...titles.fluidPlan,
    fields: [
      weightField,
      dehydrationField,
      maintenanceField,
      numberField('losses', labels.losses, units.mlPerDay, { optional: true, refuse: refuseNegative }),
    ],
    example: { weight: 10, dehydration: 5, maintenance: 60 },
    compute: ({ weight, dehydration, maintenance, losses }) => {
      const total = deficitMl(weight, dehydration) + weight * maintenance + losses;
      return [quantity(labels.dayTotal, total, units.ml), hourlyRate(total)];
    },
  }),
  calculator({
    id: 'infusion-continua',
    group: 'fluids',
    ...titles.infusion,
    fields: infusionFields,
    example: { weight: 20, dose: 50, concentration: 20 },
    compute: (values) => [quantity(labels.rate, infusionMlPerHour(values), units.mlPerHour)],
  }),
  calculator({
    id: 'infusion-continua-en-bolsa',
    group: 'fluids',
    ...titles.bagInfusion,
    fields: [
      ...infusionFields,
      numberField('bag', labels.bag, units.ml, { presets: [100, 250, 500, 1000] }),
      numberField('fluidRate', labels.fluidRate, units.mlPerHour),
    ],
    example: { weight: 20, dose: 50, concentration: 20, bag: 500, fluidRate: 100 },
    compute: (values) => {
      const share = infusionMlPerHour(values) / values.fluidRate;
      if (denoise(share) > 1) return { key: 'fluidRate', message: errors.overflowsBag };
      return [labels.drawOff, labels.add].map((label) => quantity(label, share * values.bag, units.ml));
    },
  }),
  calculator({
    id: 'ritmo-de-goteo',
    group: 'fluids',
    ...titles.drip,
    fields: [
      numberField('rate', labels.rate, units.mlPerHour),
      numberField('dropFactor', labels.dropFactor, units.dropsPerMl, { presets: [10, 15, 20, 60] }),
    ],
    example: { rate: 90, dropFactor: 20 },
    compute: ({ rate, dropFactor }) => [quantity(labels.drip, (rate * dropFactor) / 60, units.dropsPerMinute)],
  }),
  calculator({
    id: 'dilucion',
    group: 'dosing',
    ...titles.dilution,
    fields: [
      numberField('stock', labels.stockConcentration, units.mgPerMl),
      numberField('target', labels.finalConcentration, units.mgPerMl),
      numberField('volume', labels.finalVolume, units.ml),
    ],
    example: { stock: 50, target: 5, volume: 20 },
    compute: ({ stock, target, volume }) =>
      target > stock
        ? { key: 'target', message: errors.concentrates }
        : [
            quantity(labels.stockVolume, (volume * target) / stock, units.ml),
            quantity(labels.diluent, (volume * (stock - target)) / stock, units.ml),
          ],
  }),
  calculator({
    id: 'necesidades-energeticas',
    group: 'nutrition',
    ...titles.energy,
    fields: [
      weightField,
      numberField('factor', labels.factor, units.none, { presets: [0.8, 1, 1.2, 1.4, 1.6, 1.8, 2, 2.5, 3] }),
    ],
    example: { weight: 10, factor: 1 },
    compute: ({ weight, factor }) => {
      const resting = 70 * weight ** 0.75;
      return [
        quantity(labels.dailyEnergy, resting * factor, units.kcalPerDay),
        quantity(labels.restingEnergy, resting, units.kcalPerDay),
      ];
    },
  }),
  calculator({
    id: 'racion-diaria',
    group: 'nutrition',
    ...titles.ration,
    fields: [
      numberField('energy', labels.dailyEnergy, units.kcalPerDay),
      numberField('foodEnergy', labels.foodEnergy, units.kcalPer100g),
    ],
    example: { energy: 700, foodEnergy: 350 },
    compute: ({ energy, foodEnergy }) => [quantity(labels.ration, (energy / foodEnergy) * 100, units.g)],
  }),
  calculator({
    id: 'diuresis',
    group: 'fluids',
    ...titles.urine,
    fields: [
      numberField('volume', labels.urine, units.ml, { refuse: refuseNegative }),
      weightField,
      numberField('hours', labels.time, units.hours),
    ],
    example: { volume: 120, weight: 10, hours: 6 },
    compute: ({ volume, weight, hours }) => [
      quantity(labels.urineOutput, volume / weight / hours, units.mlPerKgPerHour),
    ],
  }),
];
