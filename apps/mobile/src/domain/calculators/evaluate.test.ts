import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { evaluate, formSchema, toStored, toTyped } from './evaluate';
import { CALCULATOR_SECTIONS, CALCULATORS, calculatorById } from './table';

const seeded = { seed: 6, numRuns: 200 };

/** Types `texts` into the fields in order. A choice takes its option's label. */
function form(id, texts) {
  const calculator = calculatorById(id);
  const entries = calculator.fields.map(({ key, options }, i) => [
    key,
    options?.find(({ label }) => label === texts[i])?.value ?? texts[i] ?? '',
  ]);
  const typed = Object.fromEntries(entries);
  const issues = formSchema(calculator).safeParse(typed).error?.issues ?? [];
  return {
    shown: evaluate(calculator, typed)?.map(({ value, unit }) => `${value} ${unit}`) ?? null,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path.join(), message])),
  };
}

test('there are 18 calculators, each with its own route and under one heading', () => {
  expect(new Set(CALCULATORS.map(({ id }) => id)).size).toBe(18);
  for (const { id } of CALCULATORS) expect(id).toMatch(/^[a-z]+(-[a-z]+)*$/);
  expect(CALCULATOR_SECTIONS.flatMap(({ calculators }) => calculators)).toHaveLength(18);
  expect(CALCULATORS[0].fields.map(({ label }) => label)).toEqual(['Peso', 'Dosis', 'Concentración']);
  expect(calculatorById('constructor')).toBeUndefined();
});

test.each([
  ['dosis-por-peso', '20 10 50', '200 mg; 4 ml'],
  ['dosis-por-peso', '20 10', '200 mg'],
  ['dosis-por-peso', '27,3 0,05 2', '1,37 mg; 0,68 ml'],
  ['dosis-por-peso', '0,03 0,2 5', '0,006 mg; 0,0012 ml'],
  ['dosis-por-peso', '1 1,004 0,01', '1 mg; 100,4 ml'],
  ['dosis-por-peso', '0,01 1', '0,01 mg'],
  ['dosis-por-peso', '1500 1', '1500 mg'],
  ['dosis-a-volumen', '250 100', '2,5 ml'],
  ['deficit-por-deshidratacion', '10 5', '500 ml'],
  ['deficit-por-deshidratacion', '10 0', '0 ml'],
  ['deficit-por-deshidratacion', '10 20', '2000 ml'],
  ['fluidos-de-mantenimiento', '10 60', '600 ml/día; 25 ml/h'],
  ['plan-de-fluidoterapia', '10 5 60', '1100 ml; 45,83 ml/h'],
  ['plan-de-fluidoterapia', '10 5 60 0', '1100 ml; 45,83 ml/h'],
  ['plan-de-fluidoterapia', '10 5 60 100', '1200 ml; 50 ml/h'],
  ['infusion-continua', '20 50 20', '3 ml/h'],
  ['infusion-continua-en-bolsa', '20 50 20 500 100', '15 ml; 15 ml'],
  ['ritmo-de-goteo', '90 20', '30 gotas/min'],
  ['dilucion', '50 5 20', '2 ml; 18 ml'],
  ['dilucion', '0,7 0,7 3', '3 ml; 0 ml'],
  ['necesidades-energeticas', '10 1', '393,64 kcal/día; 393,64 kcal/día'],
  ['necesidades-energeticas', '20 1,6', '1059,23 kcal/día; 662,02 kcal/día'],
  ['racion-diaria', '700 350', '200 g'],
  ['diuresis', '120 10 6', '2 ml/kg/h'],
  ['diuresis', '0 10 6', '0 ml/kg/h'],
  ['microgramos-miligramos-gramos', '1250 mg', '1,25 g; 1250000 µg'],
  ['microgramos-miligramos-gramos', '5 µg', '0,005 mg; 0,000005 g'],
  ['kilos-libras', '10 kg', '22,05 lb'],
  ['kilos-libras', '2000 lb', '907,18 kg'],
  ['temperatura', '38,5 °C', '101,3 °F'],
  ['temperatura', '−20 °C', '-4 °F'],
  ['temperatura', '0 °C', '32 °F'],
  ['temperatura', '32 °F', '0 °C'],
  ['temperatura', '-459,67 °F', '-273,15 °C'],
  ['porcentaje-mg-ml', '2 %', '20 mg/ml'],
  ['ui-por-ml', '30 UI 10', '3 ml'],
  ['ui-por-ml', '3 ml 10', '30 UI'],
  ['kilocalorias-kilojulios', '70 kcal', '292,88 kJ'],
])('%s: %s gives %s', (id, texts, results) => {
  expect(form(id, texts.split(' '))).toEqual({ shown: results.split('; '), errors: {} });
});

test.each([
  ...['0', '0,009', '1501', '-3'].map((kg) => ['dosis-por-peso', kg, 'weight', 'entre 0,01 y 1500 kg']),
  ...['2,5,1', '1e3', '12kg'].map((text) => ['dosis-por-peso', `20 ${text}`, 'dose', 'solo un número']),
  ['dosis-por-peso', '20 1.500', 'dose', '1500 o 1,5'],
  ['dosis-por-peso', '20 -3', 'dose', 'mayor que 0'],
  ['dosis-por-peso', '20 10 0', 'concentration', 'mayor que 0'],
  ['dosis-por-peso', '20 10000000000000', 'dose', 'demasiado grande'],
  ['dosis-por-peso', '20 0,0000000001', 'dose', 'demasiado pequeño'],
  ['deficit-por-deshidratacion', '10 20,1', 'dehydration', 'entre 0 y 20 %'],
  ['plan-de-fluidoterapia', '10 21 60', 'dehydration', 'entre 0 y 20 %'],
  ['plan-de-fluidoterapia', '10 5 60 -1', 'losses', '0 o un número mayor'],
  ['infusion-continua-en-bolsa', '20 50 20 500 2', 'fluidRate', 'no cabe en la bolsa'],
  ['dilucion', '5 50 20', 'target', 'no puede superar la inicial'],
  ['kilos-libras', '4000 lb', 'value', 'entre 0,01 y 1500 kg'],
  ['temperatura', '-274 °C', 'value', 'cero absoluto'],
  ['porcentaje-mg-ml', '-2 %', 'value', 'mayor que 0'],
  ['ui-por-ml', '30 7 10', 'unit', 'Elige una'],
])('%s: %s is refused at %s', (id, texts, key, words) => {
  expect(form(id, texts.split(' '))).toEqual({ shown: null, errors: { [key]: expect.stringContaining(words) } });
});

describe.each(CALCULATORS)('$name', (calculator) => {
  test('is blank without errors, and its example has a result', () => {
    const blank = toTyped(calculator, {});
    expect(evaluate(calculator, blank)).toBeNull();
    expect(formSchema(calculator).safeParse(blank).success).toBe(true);
    const example = toTyped(calculator, calculator.example);
    expect(evaluate(calculator, example)?.length).toBeGreaterThan(0);
    expect(toStored(calculator, example)).toEqual(calculator.example);
  });

  test('keeps any values whole, and answers them with plain numbers or an error, never both', async () => {
    const value = fc.oneof(fc.double({ min: 1e-12, max: 1e14, noNaN: true }), fc.nat(20), fc.constant(1.234));
    const values = fc.record(Object.fromEntries(calculator.fields.map(({ key }) => [key, value])));
    await fc.assert(
      fc.property(values, (stored) => {
        const typed = toTyped(calculator, stored);
        expect(toStored(calculator, typed)).toEqual({ ...stored });
        const results = evaluate(calculator, typed);
        expect(results !== null).toBe(formSchema(calculator).safeParse(typed).success);
        for (const result of results ?? []) expect(result.value).toMatch(/^-?\d+(,\d+)?$/);
      }),
      seeded,
    );
  });
});

test.each(CALCULATORS.filter(({ group }) => group === 'conversions'))(
  '$name converts there and back',
  async (calculator) => {
    const labels = calculator.fields.find(({ kind }) => kind === 'choice').options.map(({ label }) => label);
    const values = fc.integer({ min: calculator.fields[0].allowsNegative ? -20_000 : 3, max: 150_000 });
    await fc.assert(
      fc.property(values, fc.nat(labels.length - 1), (hundredths, unit) => {
        const there = calculator.compute({ value: hundredths / 100, unit, concentration: 40 });
        expect(there).toHaveLength(labels.length - 1);
        for (const { value, unit: label } of there) {
          const back = calculator.compute({ value, unit: labels.indexOf(label), concentration: 40 });
          expect(back.find((each) => each.unit === labels[unit]).value).toBeCloseTo(hundredths / 100, 9);
        }
      }),
      seeded,
    );
  },
);
