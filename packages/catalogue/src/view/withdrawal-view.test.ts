import { describe, expect, test } from 'vitest';

import { period, record } from '../../test/fixtures.ts';
import { withdrawalState, withdrawalTable } from '../record/withdrawal.ts';
import { cellText, withdrawalView } from './withdrawal-view.ts';

const GAP = 'No consta: consulte la ficha técnica';
const IM = 'VÍA INTRAMUSCULAR';
const SC = 'VÍA SUBCUTÁNEA';

const cells = (fields) =>
  Object.fromEntries(
    withdrawalView(record(fields)).flatMap((row) =>
      row.cells.map((cell) => [`${row.label} · ${cell.label}`, cellText(cell)]),
    ),
  );

describe('a stated period', () => {
  test.each([
    ['7', 'Días', '7 días'],
    ['1', 'Días', '1 día'],
    ['0', 'Días', '0 días'],
    ['60', 'Horas', '60 horas (2,5 días)'],
    ['24', 'HORAS', '24 horas (1 día)'],
    ['8', 'Horas', '8 horas'],
    ['1', 'Semanas', '1 semana (7 días)'],
    ['1.5', 'Meses', '1,5 meses'],
    ['1', 'Meses', '1 mes'],
    ['2', 'Ordeños', '2 ordeños'],
    ['135', 'Grados-día', '135 grados-día'],
    ['1.500', 'Horas', '1.500 horas'],
    ['3', 'Puestas', '3 Puestas'],
    ['7', null, '7 (unidad no indicada)'],
    ['No autorizado', null, 'No autorizado'],
  ])('%s %s reads "%s"', (amount, unit, text) => {
    expect(cells({ withdrawalPeriods: [period('Bovino', 'Carne', amount, unit)] })['Bovino · Carne']).toBe(text);
  });

  test.each([
    ['-1', 'Días'],
    ['-', null],
    ['1.500', 'Horas'],
    ['7', null],
  ])('%s %s points to the SPC', (amount, unit) => {
    const [row] = withdrawalView(record({ withdrawalPeriods: [period('Bovino', 'Carne', amount, unit)] }));
    expect([row.tone, row.cells[0].note]).toEqual(['caution', 'Comprueba este dato en la ficha técnica.']);
  });

  test('shows even for a food that the species does not give', () => {
    const fields = { targets: ['Porcino'], withdrawalPeriods: [period('Porcino', 'Leche', '3', 'Días')] };
    expect(cells(fields)['Porcino · Leche']).toBe('3 días');
  });

  test('is never merged with another in the same cell', () => {
    const withdrawalPeriods = [period('Bovino', 'Leche', '36', 'Horas'), period('Bovino', 'Leche', '45', 'Días')];
    expect(cells({ withdrawalPeriods })['Bovino · Leche']).toBe('36 horas (1,5 días); 45 días');
    const notes = withdrawalView(record({ withdrawalPeriods }))[0].cells.map(({ note }) => note);
    expect(notes).toEqual([null, expect.stringContaining('varios plazos'), null]);
  });

  test('is kept for another tissue, for no tissue, and for a species that is no target', () => {
    const withdrawalPeriods = [
      period('Bovino', 'Hígado', '9', 'Días'),
      period('Bovino', null, '4', 'Días'),
      period('Bovino', 'Carne y vísceras', '6', 'Días'),
      period('Ovino', 'Carne', '5', 'Días'),
    ];
    expect(cells({ withdrawalPeriods })).toMatchObject({
      'Bovino · Hígado': '9 días',
      'Bovino · Tejido no indicado': '4 días',
      'Bovino · Carne': '6 días — carne y vísceras',
      'Ovino · Carne': '5 días',
    });
  });

  test('with no species holds for every target', () => {
    const fields = { targets: ['Bovino', 'Ovino'], withdrawalPeriods: [period(null, 'Leche', '2', 'Ordeños')] };
    expect(cells(fields)).toMatchObject({
      'Bovino · Leche': '2 ordeños',
      'Ovino · Leche': '2 ordeños',
      'Ovino · Carne': GAP,
    });
  });
});

describe('with several routes or forms', () => {
  test('each value names its route, and a route with no value is a gap', () => {
    const withdrawalPeriods = [
      period('Bovino', 'Carne', '18', 'Días', IM),
      period('Bovino', 'Carne', '30', 'Días', SC),
      period('Bovino', 'Leche', '72', 'Horas', IM),
    ];
    expect(cells({ routes: [IM, SC], withdrawalPeriods })).toEqual({
      'Bovino · Carne': '18 días — vía intramuscular; 30 días — vía subcutánea',
      'Bovino · Leche': `72 horas (3 días) — vía intramuscular; ${GAP} — vía subcutánea`,
      'Bovino · Huevos': 'No procede',
    });
  });

  test('a value with no route says so', () => {
    const fields = { routes: [IM, SC], withdrawalPeriods: [period('Bovino', 'Carne', '5', 'Días', null)] };
    expect(cells(fields)['Bovino · Carne']).toBe('5 días — vía no indicada');
  });

  test('a form with no value is a gap', () => {
    const withdrawalPeriods = [
      period('Bovino', 'Carne', '5', 'Días', IM, 'POLVO'),
      period('Bovino', 'Carne', null, null, IM, 'GEL'),
    ];
    expect(cells({ forms: ['POLVO', 'GEL'], withdrawalPeriods })['Bovino · Carne']).toBe(
      `5 días — polvo; ${GAP} — gel`,
    );
  });

  test('a row with no amount beside one with an amount is still a gap', () => {
    const withdrawalPeriods = [period('Bovino', 'Leche', '0', 'Días'), period('Bovino', 'Leche')];
    expect(cells({ withdrawalPeriods })['Bovino · Leche']).toBe(`0 días; ${GAP}`);
  });
});

describe('a cell with no value', () => {
  test.each([
    ['Novillas', ['Carne', 'Leche']],
    ['Burros', ['Carne', 'Leche']],
    ['Rumiantes', ['Carne', 'Leche']],
    ['Lechones destetados', ['Carne']],
    ['Truchas', ['Carne']],
    ['Pollitas', ['Carne', 'Huevos']],
    ['Aves', ['Carne', 'Huevos']],
    ['Abejas', ['Miel']],
    ['Perros', []],
    ['Canarios', []],
    ['Hurones', []],
    ['Ranas', ['Carne', 'Leche', 'Huevos']],
    ['Todas las especies', ['Carne', 'Leche', 'Huevos']],
  ])('of %s is a gap for %j and "No procede" for the rest', (animal, foods) => {
    const table = Object.entries(cells({ targets: [animal], withdrawalPeriods: [period(animal)] }));
    expect(table.filter(([, text]) => text !== 'No procede')).toEqual(
      foods.map((food) => [`${animal} · ${food}`, GAP]),
    );
  });

  test('of horses barred from the food chain says so', () => {
    const table = cells({ targets: ['Caballos no destinados a consumo humano'] });
    expect(new Set(Object.values(table))).toEqual(new Set(['No destinar a consumo humano']));
  });

  test('is a gap for a listed tissue of a food animal, and where the record names no species', () => {
    expect(cells({ withdrawalPeriods: [period('Bovino', 'Hígado')] })['Bovino · Hígado']).toBe(GAP);
    expect(Object.values(cells({ targets: [] }))).toEqual([GAP, GAP, GAP]);
  });
});

test.each([
  [
    { withdrawalPeriods: [period('Bovino', 'Carne', '0', 'Días'), period('Bovino', 'Leche', '0', 'Horas')] },
    'clear',
    'stated',
  ],
  [{ withdrawalPeriods: [period('Bovino', 'Carne', '0', 'Días')] }, 'missing', 'stated'],
  [{ withdrawalPeriods: [period('Bovino', 'Carne', '3', 'Días')] }, 'caution', 'stated'],
  [{}, 'missing', 'missing'],
  [{ targets: ['Perros'] }, null, 'notApplicable'],
])('a row is green only with no wait and no gap (%#)', (fields, tone, state) => {
  expect(withdrawalView(record(fields))[0].tone).toBe(tone);
  expect(withdrawalState(withdrawalTable(record(fields)))).toBe(state);
});
