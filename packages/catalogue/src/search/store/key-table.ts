import { addAll, noBits, type Bits } from './bits.ts';
import { addPackedRows, packRows, unpackRows } from './packing.ts';
import { joinList, lowerBound, prefixEnd, splitList } from './sorted.ts';

/** Sorted keys, and the rows that have each. */
export interface StoredTable {
  keys: string;
  rows: string;
}

/** `keysByRow[n]` are the keys of row n. No key is empty or holds a "!". */
export function buildKeyTable(keysByRow: readonly (readonly string[])[]): StoredTable {
  const rowsByKey = new Map<string, number[]>();
  keysByRow.forEach((keys, row) => {
    for (const key of new Set(keys)) {
      const rows = rowsByKey.get(key);
      if (rows) rows.push(row);
      else rowsByKey.set(key, [row]);
    }
  });
  const keys = [...rowsByKey.keys()].sort();
  return { keys: joinList(keys), rows: joinList(keys.map((key) => packRows(rowsByKey.get(key) ?? []))) };
}

export interface KeyTable {
  keys: readonly string[];
  /** Adds the rows of the key at a place in `keys`. */
  addAt(bits: Bits, place: number): Bits;
  rowsOf(key: string): number[];
  withAny(keys: readonly string[]): Bits;
  withPrefix(prefix: string): Bits;
}

export function openKeyTable(stored: StoredTable, size: number): KeyTable {
  const keys = splitList(stored.keys);
  const packed = splitList(stored.rows);
  const common = new Map<number, Bits>();

  function addAt(bits: Bits, place: number): Bits {
    const rows = packed[place] as string;
    if (rows.length <= bits.length) return addPackedRows(bits, rows);
    // A word such as "solución" is quicker to add as bits than row by row.
    const unpacked = common.get(place) ?? addPackedRows(noBits(size), rows);
    common.set(place, unpacked);
    return addAll(bits, unpacked);
  }

  const placesOf = (key: string) => [lowerBound(keys, key)].filter((place) => keys[place] === key);

  return {
    keys,
    addAt,
    rowsOf: (key) => placesOf(key).flatMap((place) => unpackRows(packed[place] as string)),
    withAny: (wanted) => wanted.flatMap(placesOf).reduce(addAt, noBits(size)),
    withPrefix(prefix) {
      const bits = noBits(size);
      for (let place = lowerBound(keys, prefix), end = prefixEnd(keys, prefix); place < end; place++)
        addAt(bits, place);
      return bits;
    },
  };
}
