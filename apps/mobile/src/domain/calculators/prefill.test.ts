import { existsSync, readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { prefillReasons as reasons } from '@/messages/calculators';

import { concentrationPrefill } from './prefill';

const prefill = (name, { substances = 1, forms = [], routes = [] } = {}) =>
  concentrationPrefill({ name, forms, routes, composition: Array(substances).fill({ amount: '20.33', unit: 'mg' }) });

test.each([
  ['15 mg/ml GOTAS ORALES', 15],
  ['40 g/100 ml SOLUCION PARA PERFUSION', 400],
  ['0.584MG/ML SOLUCION', 0.584],
  ['2,5 mg / ml SOLUCION', 2.5],
  ['50 microgramos/ml', 0.05],
  ['75 µg/ml', 0.075],
  ['9 mcg/ml', 0.009],
  ['250 mg/5 ml JARABE', 50],
  ['K1 100 mg/ml', 100],
  ['L.A. 150 mg/ml PARA PERROS DE 2 A 10 kg', 150],
])('INVENTOL %s is %d mg/ml, whatever the composition lists', (name, mgPerMl) => {
  expect(prefill(`INVENTOL ${name}`)).toEqual({ mgPerMl });
});

test.each([
  ['50 mg COMPRIMIDOS', 'noStrength'],
  ['200 mg/g POLVO', 'noStrength'],
  ['10 UI/ml', 'noStrength'],
  ['100% LIQUIDO', 'noStrength'],
  ['1.000 mg/ml', 'unclearStrength'],
  ['2 500 microgramos/ml', 'unclearStrength'],
  ['50/10 mg/ml', 'unclearStrength'],
  ['50 + 10 mg/ml', 'unclearStrength'],
  ['5-10 mg/ml', 'unclearStrength'],
  ['5 y 10 mg/ml', 'unclearStrength'],
  ['20 mg/ml + 5 mg/ml', 'unclearStrength'],
  ['20 mg/ml Y 40 mg/ml', 'unclearStrength'],
  ['500 mg/10 mg/ml', 'unclearStrength'],
  ['L.A.15 mg/ml', 'unclearStrength'],
  ['5 mg/0 ml', 'unclearStrength'],
  ['50 mg/ml CONCENTRADO PARA EMULSION', 'diluted'],
  ['0,5 g/ml SOLUCION PARA BAÑO', 'diluted'],
  ['100 mg/ml PARA ADMINISTRACION EN AGUA DE BEBIDA', 'diluted'],
])('INVENTOL %s is left empty: %s', (name, reason) => {
  expect(prefill(`INVENTOL ${name}`)).toEqual({ reason: reasons[reason] });
});

test('the form, the route and the composition also rule it out', () => {
  const name = 'INVENTOL 100 mg/ml';
  expect(prefill(name, { forms: ['CONCENTRADO PARA SOLUCIÓN ORAL'] })).toEqual({ reason: reasons.diluted });
  expect(prefill(name, { routes: ['ADMINISTRACIÓN EN AGUA DE BEBIDA'] })).toEqual({ reason: reasons.diluted });
  expect(prefill(name, { substances: 2 })).toEqual({ reason: reasons.severalSubstances });
  expect(prefill(name, { substances: 0 })).toEqual({ reason: reasons.noSubstance });
});

const data = new URL('../../../../../../shared/data/', import.meta.url);

describe.skipIf(!existsSync(data))('the real names (skipped without the shared data)', () => {
  test('every plain strength of a single substance is read, and nothing else is', () => {
    const read = (file) => JSON.parse(readFileSync(new URL(file, data), 'utf8'));
    const medicines = [
      ...read('web-export-dogs-cats.json').map((row) => [row.nombre, row.principios_activos.length]),
      ...read('nomenclator-excerpt.json').products.map((row) => [
        row.name.split(' # ')[0],
        row.activeSubstances.length,
      ]),
    ];
    const mgPer = { mg: 1, g: 1000, mcg: 0.001, microgramos: 0.001 };
    let filled = 0;
    for (const [name, substances] of medicines) {
      const [, amount, unit, ml = '1'] = name.match(/\s([\d.,]+)\s?(mg|g|mcg|microgramos)\/(?:(\d+) )?ml/i) ?? [];
      const { mgPerMl } = prefill(name, { substances });
      if (!amount || substances !== 1 || /concentrado|agua de bebida/i.test(name)) {
        expect(mgPerMl, name).toBeUndefined();
        continue;
      }
      expect(mgPerMl, name).toBeCloseTo((amount.replace(',', '.') * mgPer[unit.toLowerCase()]) / ml, 9);
      filled++;
    }
    expect(filled).toBeGreaterThan(200);
  });
});
