import { addRow, noBits, type Bits } from './bits.ts';
import { packNumbers, packRows, unpackNumbers, unpackRows } from './packing.ts';

/** Ascending numbers and the row of each. As gaps they take a fraction of the bytes that their digits would. */
export interface StoredNumbers {
  numbers: string;
  rows: string;
}

export function buildNumberTable(numbersByRow: readonly (readonly number[])[]): StoredNumbers {
  const pairs = numbersByRow
    .flatMap((numbers, row) => [...new Set(numbers)].map((number) => ({ number, row })))
    .sort((a, b) => a.number - b.number || a.row - b.row);
  return { numbers: packRows(pairs.map(({ number }) => number)), rows: packNumbers(pairs.map(({ row }) => row)) };
}

/** Gives the rows that have a number. */
export function openNumberTable(stored: StoredNumbers, size: number): (number: number) => Bits {
  const numbers = unpackRows(stored.numbers);
  const rows = unpackNumbers(stored.rows);
  return (number) => {
    const bits = noBits(size);
    for (let at = numbers.indexOf(number); numbers[at] === number; at++) addRow(bits, rows[at] as number);
    return bits;
  };
}
