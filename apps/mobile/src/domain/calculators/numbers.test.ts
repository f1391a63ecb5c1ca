import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { exactText, formatNumber } from './format-number';
import { parseNumber } from './parse-number';

const seeded = { seed: 6, numRuns: 2000 };
const number = (value) => ({ kind: 'number', value });
const anyNumber = fc.double({ min: -1e300, max: 1e300, noNaN: true }).map((value) => value + 0);

describe('parseNumber', () => {
  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' 2,5 ', 2.5],
    ['\u00a02,5', 2.5],
    [',5', 0.5],
    ['.5', 0.5],
    ['0.500', 0.5],
    ['1,500', 1.5],
    ['1.500,5', 1500.5],
    ['1.500.000', 1_500_000],
    ['1 500', 1500],
    ['1234.567', 1234.567],
    ['2,', 2],
    ['-3', -3],
    ['−3,5', -3.5],
    ['-0', 0],
  ])('reads %j as %d', (text, value) => expect(parseNumber(text)).toEqual(number(value)));

  test.each([
    '2,5,1',
    '1e3',
    '12kg',
    '1,500.5',
    '1.50.000',
    '0.500,5',
    '1 5',
    '1.500 000',
    '--3',
    '-',
    ',',
    '0x10',
    '½',
  ])('refuses %j', (text) => expect(parseNumber(text)).toEqual({ kind: 'invalid' }));

  test('refuses what a number cannot hold', () => {
    expect(parseNumber('9'.repeat(400)).kind).toBe('invalid');
    expect(parseNumber(`0,${'0'.repeat(400)}1`).kind).toBe('invalid');
  });

  test('gives both readings of a point before three digits', () => {
    expect(parseNumber('1.500')).toEqual({ kind: 'ambiguous', thousands: 1500, decimal: 1.5 });
  });

  test('never reads part of a text', async () => {
    const stray = fc.string({ minLength: 1 }).filter((text) => /[^\d\s.,-]/.test(text));
    await fc.assert(
      fc.property(fc.nat(), stray, (n, text) => parseNumber(`${n}${text}`).kind === 'invalid'),
      seeded,
    );
  });

  test('reads a point as a comma, unless it could mark thousands', async () => {
    await fc.assert(
      fc.property(fc.nat(5000), fc.stringMatching(/^\d{1,5}$/), (whole, decimals) => {
        const [comma, point] = [',', '.'].map((mark) => parseNumber(`${whole}${mark}${decimals}`));
        expect(comma).toEqual(number(Number(`${whole}.${decimals}`)));
        if (whole >= 1 && whole <= 999 && decimals.length === 3) expect(point.kind).toBe('ambiguous');
        else expect(point).toEqual(comma);
      }),
      seeded,
    );
  });
});

describe('formatNumber', () => {
  test.each([
    [1250, '1250'],
    [0.1 * 3, '0,3'],
    [1.005, '1,01'],
    [-1.005, '-1,01'],
    [0.6825, '0,68'],
    [0.00125, '0,0013'],
    [0.995, '1'],
    [9.995, '10'],
    [1e-9, '0,000000001'],
    [123_456_789_012.345, '123456789012,35'],
    [1e22, '10000000000000000000000'],
    [0, '0'],
    [-0, '0'],
  ])('shows %d as %s', (value, text) => expect(formatNumber(value)).toBe(text));

  test('rounds thousandths as whole-number arithmetic does', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 1000, max: 2e9 }), (thousandths) => {
        expect(parseNumber(formatNumber(thousandths / 1000))).toEqual(number(Math.floor((thousandths + 5) / 10) / 100));
      }),
      seeded,
    );
  });

  test('what it shows reads back as the same number, close to the result and never as 0', async () => {
    await fc.assert(
      fc.property(anyNumber, (value) => {
        const shown = formatNumber(value);
        const { value: read } = parseNumber(shown);
        expect(formatNumber(read)).toBe(shown);
        expect(Math.sign(read)).toBe(Math.sign(value));
        const size = Math.abs(value);
        expect(Math.abs(read - value)).toBeLessThanOrEqual(size < 1 ? size * 0.05 : 0.00501 + size * 1e-14);
      }),
      seeded,
    );
  });
});

test('exactText loses nothing', async () => {
  await fc.assert(
    fc.property(anyNumber, (value) => void expect(parseNumber(exactText(value))).toEqual(number(value))),
    seeded,
  );
});
