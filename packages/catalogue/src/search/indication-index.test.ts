import { expect, test } from 'vitest';

import { catalogueOf, record, species, term } from '../../test/fixtures.ts';
import { categoryChoice, groupChoice } from '../index.ts';

// INVENTED medicines.
const catalogue = await catalogueOf(
  [
    ['ALBA', ['Bovino', 'Ovino'], [term('Ovino', 'Mastitis'), term('Bovino', 'Neumonía aguda')]],
    [
      'BRISA',
      ['Vacas'],
      [term('Vacas', 'Mastitis aguda'), term('Vacas', 'Mastitis subclínica'), term('Vacas', 'Fiebre')],
      false,
    ],
    ['CIERZO', ['Terneros', 'Porcino'], [term(null, 'Mastitis')]],
    ['DUNA', ['Rumiantes'], [term('Rumiantes', 'Mastitis')]],
    ['ESTELA', ['Perros'], [term('Perros', 'Infestación por Ctenocephalides felis')]],
    ['FARO', [], [term(null, 'Fiebre')]],
  ].map(([name, targets, indications, marketed = true], i) =>
    record({ registrationNumber: `${i + 1} ESP`, name, targets, indications, marketed }),
  ),
);
const indications = await catalogue.indications();
const names = (...args) => indications.search(...args).rows.map((row) => catalogue.index.row(row).name);

test.each([
  ['mastitis', undefined, ['ALBA', 'CIERZO', 'DUNA', 'BRISA']],
  ['mastitis', groupChoice('Bovino'), ['CIERZO', 'DUNA', 'BRISA']],
  ['MAMITIS', groupChoice('Porcino'), ['CIERZO']],
  ['mastitis', categoryChoice(species('Vacas')), ['BRISA']],
  ['mastitis en ovejas', undefined, ['ALBA', 'DUNA']],
  ['aguda mastitis', undefined, ['BRISA']],
  ['pulmoni\u0301a', undefined, ['ALBA']],
  ['neumonia ovino', undefined, []],
  ['pulgas', undefined, ['ESTELA']],
  ['fiebre', undefined, ['FARO', 'BRISA']],
  [' ', undefined, []],
])('"%s" for %j finds %j', (query, choice, expected) => {
  expect(names(query, choice)).toEqual(expected);
});

test('a result gives the indications that matched, and counts the medicines that the species hides', () => {
  const { matched, hiddenByFilters } = indications.search('mastitis', groupChoice('Bovino'));
  expect(hiddenByFilters).toBe(1);
  expect(matched(catalogue.index.rowOf('2-ESP'))).toEqual([
    { term: 'Mastitis aguda', species: species('Vacas') },
    { term: 'Mastitis subclínica', species: species('Vacas') },
  ]);
  expect(indications.search('mastitis').matched(catalogue.index.rowOf('3-ESP'))).toEqual([
    { term: 'Mastitis', species: null },
  ]);
});

test('a typo gets a suggestion, and a query past the limit a refusal', () => {
  expect(indications.search('neumnia')).toMatchObject({ rows: [], suggestions: ['neumonía'] });
  expect(indications.search('a'.repeat(201)).refusal).toBe('tooLong');
});
