import { afterEach, expect, test, vi } from 'vitest';

import { dateText, dateTimeText } from './dates.ts';
import { counted, listText } from './grammar.ts';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Atlantic/Canary', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  "dates are Madrid's on a device in %s",
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(dateText('2024-02-21')).toBe('21/02/2024');
    expect(dateTimeText('2024-02-20T23:00:00.000Z')).toBe('21/02/2024, 00:00');
    expect(dateTimeText('2026-07-01T22:05:00.000Z')).toBe('02/07/2026, 00:05');
  },
);

test('counts and lists read as Spanish', () => {
  expect([0, 1, 3700, 37_000].map((count) => counted(count, 'día', 'días'))).toEqual([
    '0 días',
    '1 día',
    '3700 días',
    '37\u00a0000 días',
  ]);
  expect([['a'], ['a', 'b', 'Iguanas'], ['a', 'hierro']].map(listText)).toEqual(['a', 'a, b e Iguanas', 'a y hierro']);
});
