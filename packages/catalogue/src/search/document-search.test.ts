import { expect, test } from 'vitest';

import { searchPages } from './document-search.ts';

// INVENTED text.
const PAGES = [
  'Tiempos de\n  espera: 2,5 días. SOLUCIÓN inyectable (10³ UI).',
  '',
  'Solucio\u0301n para perros pequeños. La solu-\nción es e\ufb01caz con 5 µg, por algún tiempo. Lote 2 5.',
];
const counts = (query) => Object.fromEntries(searchPages(PAGES, query).map(({ page, count }) => [page, count]));

test.each([
  ['solucion', { 1: 1, 3: 2 }],
  ['SOLUCIO\u0301N', { 1: 1, 3: 2 }],
  [' tiempos\u00a0de espera', { 1: 1 }],
  ['tiemposdeespera', { 1: 1 }],
  ['pequenos', { 3: 1 }],
  ['eficaz', { 3: 1 }],
  ['2.5dias', { 1: 1 }],
  ['5 μg', { 3: 1 }],
  ['(10³', { 1: 1 }],
  ['espera tiempos', {}],
  ['oral', {}],
  ['25', {}],
  ['.*[\\', {}],
  [' ', {}],
  ['a'.repeat(201), {}],
])('%j', (query, expected) => expect(counts(query)).toEqual(expected));

test('the excerpt has the words of the document around the first hit, and cuts no figure', () => {
  const page = `${'1234567 '.repeat(20)}Carne:\n12 DÍAS ${'1234567 '.repeat(20)}`;
  expect(searchPages([page], '12 dias')[0].excerpt).toMatch(/^…(1234567 )+Carne: 12 DÍAS( 1234567)+…$/);
});
