import { describe, expect, test } from 'vitest';

import { contraindication, pack, period, record, substance, term } from '../../test/fixtures.ts';
import { diffRecords, worstSeverity } from './diff.ts';

const meat = period('Bovino', 'Carne', '7', 'Días');
const milk = (amount, unit = 'Horas') => period('Bovino', 'Leche', amount, unit);
const edition = (fileHash, revision, publishedAt = null) => ({ spc: { fileHash, revision, publishedAt } });
const dose = (text) => ({ speciesCode: null, category: null, route: null, indication: 'Neumonía', dose: text });
const supply = (note, since = null) => [{ nationalCode: '990001', since, until: null, note }];

const BASE = {
  composition: [substance('INVENTINA', '150', 'mg', '1', 'ml'), substance('FABULINA', '2.5', 'mg')],
  withdrawalPeriods: [meat, milk('60')],
  indications: [term('Bovino', 'Neumonía'), term('Bovino', 'Metritis')],
  doses: [dose('15 mg/kg')],
  packs: [pack('990001'), pack('990002', 'Vial de 250 ml')],
  spcUrl: 'https://agency.example/a+b.pdf',
  editions: edition('file1', 'words1'),
};
const before = record(BASE);
const changed = (fields) => record({ ...BASE, ...fields });

describe('a real change is told in one line, and moves the hash', () => {
  test.each([
    [
      'critical',
      { withdrawalPeriods: [meat, milk('96')] },
      'Tiempo de espera · Bovino · Leche: antes 60 horas, ahora 96 horas',
    ],
    ['critical', { withdrawalPeriods: [meat, milk('60', 'Días')] }, 'Leche: antes 60 horas, ahora 60 días'],
    ['critical', { withdrawalPeriods: [meat] }, 'Leche: antes 60 horas, ahora No consta'],
    [
      'critical',
      { withdrawalPeriods: [meat, milk('60'), period('Bovino', 'Hígado', '9', 'Días')] },
      'Nuevo tiempo de espera: Bovino · Hígado: 9 días',
    ],
    [
      'critical',
      { status: 'suspended', packs: BASE.packs.map((each) => ({ ...each, status: 'suspended' })) },
      'Estado: antes Autorizado, ahora Suspendido',
    ],
    ['critical', { targets: ['Bovino', 'Ovino'] }, 'Nueva especie de destino: Ovino'],
    [
      'critical',
      { contraindications: [contraindication('Bovino', 'Conejos')] },
      'Nueva contraindicación: No usar en Conejos (Bovino)',
    ],
    [
      'critical',
      { composition: [BASE.composition[0], substance('FABULINA', '25', 'mg')] },
      'FABULINA: antes 2,5 mg, ahora 25 mg',
    ],
    [
      'critical',
      { composition: [substance('INVENTINA', '150', 'mg', '2', 'ml'), BASE.composition[1]] },
      'antes por 1 ml, ahora por 2 ml',
    ],
    ['notable', { doses: [dose('20 mg/kg')] }, 'Dosis · Neumonía: antes 15 mg/kg, ahora 20 mg/kg'],
    ['notable', { indications: [BASE.indications[0]] }, 'Ya no consta la indicación: Metritis (Bovino)'],
    ['notable', { interactions: [term('Bovino', 'Macrólidos')] }, 'Nueva interacción: Macrólidos'],
    ['notable', { supplyProblems: supply('Vuelve en marzo.') }, 'Problema de suministro: Vuelve en marzo.'],
    [
      'notable',
      { marketed: false, packs: BASE.packs.map((each) => ({ ...each, marketed: false })) },
      'ahora No comercializado',
    ],
    ['notable', { prescription: false }, 'Prescripción: antes Con receta, ahora Sin receta'],
    ['notable', { packs: [BASE.packs[0]] }, 'Ya no consta la presentación: Vial de 250 ml (CN 990002)'],
    ['document', { editions: edition('file2', 'words2') }, 'Se ha revisado la ficha técnica'],
  ])('%s: %#', (severity, fields, line) => {
    expect(diffRecords(before, changed(fields))).toEqual([{ severity, text: expect.stringContaining(line) }]);
    expect(changed(fields).contentHash).not.toBe(before.contentHash);
  });
});

describe('noise raises no alert', () => {
  const reversed = Object.fromEntries(
    Object.entries(BASE).map(([key, value]) => [key, Array.isArray(value) ? [...value].reverse() : value]),
  );

  test.each([
    ['order', reversed],
    [
      'spacing, case and accents',
      {
        name: `${before.name.toLowerCase()}  `,
        indications: [term('Bovino', 'NEUMONIA'), term('Bovino', ' Metritis')],
      },
    ],
    [
      'the spelling of a number',
      { composition: [substance('INVENTINA', '150.0', 'mg', '1', 'ml'), substance('FABULINA', '2,50', 'mg')] },
    ],
    ['the same wait in another unit', { withdrawalPeriods: [meat, milk('2.5', 'Días')] }],
    [
      'URLs and dates',
      {
        spcUrl: 'https://agency.example/a%20b.pdf',
        editions: edition('file1', 'words1', '2027-01-06T00:00:00Z'),
        copiedAt: '2027-01-01T00:00:00Z',
      },
    ],
    ['a new file with the same words', { editions: edition('file2', 'words1') }],
  ])('%s, and keeps the hash', (_name, fields) => {
    expect(diffRecords(before, changed(fields))).toEqual([]);
    expect(changed(fields).contentHash).toBe(before.contentHash);
  });

  test.each([
    ['a new extractor', { editions: edition('file1', 'words2') }],
    ['a document that has no text', { editions: edition(null, null) }],
    [
      'a nomenclátor that was never read',
      { doses: null, composition: [substance('INVENTINA', '150', 'mg'), BASE.composition[1]] },
    ],
  ])('%s, in either direction', (_name, fields) => {
    expect([diffRecords(before, changed(fields)), diffRecords(changed(fields), before)]).toEqual([[], []]);
  });

  test('the dates of a supply problem', () => {
    const [first, second] = ['2027-01-01', '2027-01-02'].map((since) =>
      changed({ supplyProblems: supply('Sin existencias.', since) }),
    );
    expect(diffRecords(first, second)).toEqual([]);
  });
});

test('the worst change comes first, and one change for several species is one line', () => {
  const targets = ['Perros', 'Gatos'];
  const changes = diffRecords(
    record({ targets }),
    record({
      targets,
      adverseReactions: [{ ...term('Perros', 'Prurito'), frequency: null }],
      contraindications: targets.map((animal) => contraindication(animal, 'Anuria')),
    }),
  );
  expect(changes.map(({ text }) => text)).toEqual([
    'Nueva contraindicación: Anuria (Perros y Gatos)',
    expect.stringContaining('Prurito'),
  ]);
  expect(worstSeverity(changes)).toBe('critical');
});

test('a medicine that has gone says so', () => {
  expect(diffRecords(before, null)).toEqual([{ severity: 'critical', text: 'Ya no figura en el catálogo' }]);
});
