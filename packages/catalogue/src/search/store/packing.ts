import type { Bits } from './bits.ts';

// Whole numbers as characters, which cost JSON.parse far less than arrays do. They start after the quote and the
// list separator, and stop short of the surrogates: a larger number takes CARRY characters in front.
const ZERO = 0x23;
const CARRY = 0xd000;

export const packNumbers = (numbers: readonly number[]): string =>
  numbers
    .map(
      (number) =>
        String.fromCharCode(ZERO + CARRY).repeat(Math.floor(number / CARRY)) +
        String.fromCharCode(ZERO + (number % CARRY)),
    )
    .join('');

export function unpackNumbers(packed: string): number[] {
  const numbers: number[] = [];
  let carried = 0;
  for (let i = 0; i < packed.length; i++) {
    const digit = packed.charCodeAt(i) - ZERO;
    carried += digit;
    if (digit === CARRY) continue;
    numbers[numbers.length] = carried;
    carried = 0;
  }
  return numbers;
}

/** Ascending row numbers, as the gaps between them. */
export const packRows = (rows: readonly number[]): string =>
  packNumbers(rows.map((row, i) => row - (rows[i - 1] ?? 0)));

export function unpackRows(packed: string): number[] {
  let row = 0;
  return unpackNumbers(packed).map((gap) => (row += gap));
}

export function addPackedRows(bits: Bits, packed: string): Bits {
  for (let i = 0, row = 0, length = packed.length; i < length; i++) {
    const gap = packed.charCodeAt(i) - ZERO;
    row += gap;
    if (gap !== CARRY) (bits[row >> 5] as number) |= 1 << row;
  }
  return bits;
}
