import { describe, expect, test } from 'vitest';

import { contraindication, pack, period, record, species, substance, term } from '../../test/fixtures.ts';
import { categoryChoice, groupChoice } from '../species/groups.ts';
import { recordWarnings } from './header.ts';
import { recordText } from './record-text.ts';

const checkedAt = '2027-01-05T23:30:00.000Z';
const reading = { checkedAt, now: Date.parse(checkedAt) };
const text = (fields, more) => recordText(record(fields), { ...reading, ...more });
const titles = (fields, more) => recordWarnings(record(fields), { ...reading, ...more }).map(({ title }) => title);

describe('the record', () => {
  test.each([
    [substance('INVENTINA', '172.2', 'mg', '1', 'ml'), 'INVENTINA 172,2 mg por 1 ml'],
    [substance('VIRUS, CEPA X1', '10E5,5', 'DIE50'), 'VIRUS, CEPA X1 10E5,5 DIE50'],
    [substance('INVENTINA', '100.000', 'UI'), 'INVENTINA 100.000 UI'],
    [substance('INVENTINA', '5'), 'INVENTINA 5 (unidad no indicada)'],
    [substance('INVENTINA'), 'INVENTINA cantidad: no consta'],
  ])('gives an amount as the agency does (%#)', (item, line) => {
    expect(text({ composition: [item] }).split('\n')).toContain(line);
  });

  test('says "No consta" under each empty section', () => {
    for (const title of [
      'COMPOSICIÓN',
      'INDICACIONES',
      'CONTRAINDICACIONES',
      'INTERACCIONES',
      'REACCIONES ADVERSAS',
      'POSOLOGÍA',
    ]) {
      expect(text({})).toContain(`\n${title}\nNo consta\n`);
    }
    expect(text({ prescription: null })).toContain('Receta: no consta');
  });

  test('says "No consta" for a target species of which a section says nothing', () => {
    const fields = { targets: ['Bovino', 'Ovino'], contraindications: [contraindication('Bovino', 'Anuria')] };
    expect(text(fields)).toContain('CONTRAINDICACIONES\nBovino:\n  Anuria\nOvino:\n  No consta\n');
  });

  test('reads a species among the contraindications as "No usar en"', () => {
    expect(text({ contraindications: [contraindication('Bovino', 'Conejos')] })).toContain('No usar en Conejos');
  });

  test('groups reactions by frequency, commonest first', () => {
    const reaction = (name, label, rank) => ({ ...term('Bovino', name), frequency: label && { label, rank } });
    const adverseReactions = [
      reaction('Tos', null),
      reaction('Anemia', 'Rara', 5),
      reaction('Edema', 'Frecuente', 2),
      reaction('Prurito', 'Rara', 5),
    ];
    expect(text({ adverseReactions })).toContain(
      '  Frecuente: Edema\n  Rara: Anemia · Prurito\n  Frecuencia no indicada: Tos',
    );
  });

  test('heads with the code that was searched for, and dates itself in Madrid', () => {
    const packs = [pack('990001'), pack('990002')];
    expect(text({ packs })).toContain('Código nacional: 990001');
    expect(text({ packs }, { nationalCode: '990002' })).toContain('Código nacional: 990002');
    expect(text({})).toContain('Datos obtenidos el 06/01/2027.');
  });

  test('quotes the SPC with its page, or names the page', () => {
    const spcSections = {
      withdrawal: { page: 4, text: 'No usar en ovejas lecheras.' },
      dosing: { page: 3, text: null },
    };
    expect(text({ spcSections })).toContain('página 4:\n  No usar en ovejas lecheras.');
    expect(text({ spcSections })).toContain('Lee este apartado en la página 3');
  });

  test('narrows to the whole animal, with what is said of every species', () => {
    const fields = {
      targets: ['Vacas', 'Terneros', 'Ovino'],
      indications: [term('Terneros', 'Diarrea'), term('Ovino', 'Pedero'), term(null, 'Fiebre')],
      withdrawalPeriods: [period('Ovino', 'Carne', '21', 'Días')],
    };
    const narrowed = text(fields, { species: categoryChoice(species('Vacas')) });
    expect(narrowed).toMatch(/Fiebre[^]*Diarrea/);
    expect(narrowed).not.toMatch(/Pedero|21 días/);
    expect(text(fields, { species: groupChoice('Gatos') })).toContain('Pedero');
  });
});

describe('what stops a vet', () => {
  test('comes in order of gravity', () => {
    const fields = {
      status: 'suspended',
      targets: ['Perros'],
      contraindications: [contraindication('Perros', 'Gatos')],
      supplyProblems: [{ nationalCode: null, since: null, until: null, note: null }],
    };
    expect(titles(fields, { species: groupChoice('Gatos') })).toEqual([
      'Suspendido',
      'No usar en Gatos',
      'Gatos: no es especie de destino',
      'Problema de suministro',
    ]);
  });

  test.each([
    ['Bovino', 'Vacas', false],
    ['Rumiantes', 'Vacas', false],
    ['Todas las especies', 'Hurones', false],
    ['Équidos', 'Burros', false],
    ['Vacas en secado', 'Vacas en lactación', true],
    ['Cobayas', 'Hurones', true],
  ])('a medicine for %s, opened for %s, warns: %s', (target, chosen, warns) => {
    expect(titles({ targets: [target] }, { species: categoryChoice(species(chosen)) })).toHaveLength(Number(warns));
  });

  test('a ban on ruminants reaches cattle', () => {
    const fields = { targets: ['Porcino'], contraindications: [contraindication('Porcino', 'Rumiantes')] };
    expect(titles(fields, { species: groupChoice('Bovino') })).toContain('No usar en Rumiantes');
  });

  test('old data says how old it is', () => {
    const week = 7 * 24 * 3_600_000;
    expect(titles({}, { now: reading.now + week })).toEqual([]);
    expect(titles({}, { now: reading.now + week + 1 })).toEqual(['Catálogo de hace más de 7 días']);
    expect(text({ copiedAt: '2026-12-20T03:00:00.000Z' })).toContain('Datos del: 20/12/2026');
  });
});
