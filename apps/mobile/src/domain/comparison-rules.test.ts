import { expect, test } from 'vitest';

import { EMPTY_COMPARISON, withMedicine } from './comparison-rules';

const after = (...steps) =>
  steps.reduce((comparison, [id, slot]) => withMedicine(comparison, id, slot), EMPTY_COMPARISON).ids;

test.each([
  ['a third replaces the older', [['a'], ['b'], ['c']], ['c', 'b']],
  ['a fourth replaces the next older', [['a'], ['b'], ['c'], ['d']], ['c', 'd']],
  ['the same one is not added twice', [['a'], ['a']], ['a', null]],
  ['a tapped slot is the one replaced, and becomes the newer', [['a'], ['b'], ['c', 1], ['d']], ['d', 'c']],
  ['choosing the other slot’s medicine swaps them', [['a'], ['b'], ['b', 0]], ['b', 'a']],
])('%s', (_name, steps, ids) => expect(after(...steps)).toEqual(ids));
