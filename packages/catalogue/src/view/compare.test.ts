import { expect, test } from 'vitest';

import { period, record } from '../../test/fixtures.ts';
import { compareWithdrawal } from './compare.ts';

const milk = (amount, unit, route) => period('Bovino', 'Leche', amount, unit, route);
const differing = (left, right) =>
  compareWithdrawal(record(left), record(right)).flatMap(({ species, tissue, differs }) =>
    differs ? `${species} ${tissue}` : [],
  );

test.each([
  [milk('72', 'Horas'), milk('3', 'Días'), []],
  [milk('2', 'Semanas'), milk('14', 'Días'), []],
  [milk('60', 'Horas'), milk('3', 'Días'), ['Bovino Leche']],
  [milk(), milk('0', 'Días'), ['Bovino Leche']],
  [milk('1', 'Meses'), milk('30', 'Días'), ['Bovino Leche']],
  [milk('3', null), milk('3', 'Días'), ['Bovino Leche']],
])('periods differ only where their lengths may (%#)', (left, right, rows) => {
  expect(differing({ withdrawalPeriods: [left] }, { withdrawalPeriods: [right] })).toEqual(rows);
});

test('the same figures under swapped routes differ', () => {
  const by = (first, second) => ({
    routes: ['A', 'B'],
    withdrawalPeriods: [milk(first, 'Días', 'A'), milk(second, 'Días', 'B')],
  });
  expect(differing(by('2', '5'), by('5', '2'))).toEqual(['Bovino Leche']);
});

test('two values that nothing tells apart keep their warning, on their own side', () => {
  const rows = compareWithdrawal(
    record({ withdrawalPeriods: [milk('36', 'Horas'), milk('45', 'Días')] }),
    record({ withdrawalPeriods: [milk('36', 'Horas')] }),
  );
  expect(rows.find(({ tissue }) => tissue === 'Leche').notes).toEqual([
    ['Hay varios plazos. La ficha técnica dice cuál se aplica.'],
    [],
  ]);
});

test('a species that only one of them lists differs in its foods', () => {
  expect(differing({ targets: ['Bovino', 'Porcino'] }, {})).toEqual(['Porcino Carne']);
});

test.each(['Vacas en lactación', 'Rumiantes', 'Todas las especies'])(
  '%s meets Bovino in one row, under its own name',
  (animal) => {
    const left = record({ targets: [animal], withdrawalPeriods: [period(animal, 'Leche', '72', 'Horas')] });
    const rows = compareWithdrawal(left, record({ withdrawalPeriods: [milk('3', 'Días')] }));
    expect(rows.find(({ species, tissue }) => species === 'Bovino' && tissue === 'Leche')).toMatchObject({
      sides: [[{ text: '72 horas', use: animal }], [{ text: '3 días', use: null }]],
      differs: false,
    });
  },
);

test('a medicine with no species has a row of gaps', () => {
  expect(differing({ targets: [] }, { targets: ['Perros'] })).toHaveLength(3);
});
