import { existsSync, mkdirSync, readdirSync, readFileSync, unlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

import { sha256 } from '../hash.ts';

/**
 * One folder of the cache. Each entry starts with a checksum, which turns a torn or damaged one into a miss.
 * Entries are small and many, so synchronous calls are the quickest.
 */
export interface Shelf {
  get(key: string): Buffer<ArrayBuffer> | undefined;
  put(key: string, value: Uint8Array | string): void;
  /** Spares an entry from `prune` without reading it, and says whether it is there. */
  keep(key: string): boolean;
  /** Removes the entries that were not used since the shelf was opened. */
  prune(): void;
  clear(): void;
}

const ENTRY_NAME = /^[0-9a-f]{32}$/;
const CHECKSUM_BYTES = 4;

export function openShelf(folder: string): Shelf {
  mkdirSync(folder, { recursive: true });
  const used = new Set<string>();
  const pathOf = (key: string) => {
    const name = sha256(key).slice(0, 32);
    used.add(name);
    return join(folder, name);
  };
  const prune = () => {
    for (const name of readdirSync(folder))
      if (ENTRY_NAME.test(name) && !used.has(name)) unlinkSync(join(folder, name));
  };
  return {
    get(key) {
      const path = pathOf(key);
      if (!existsSync(path)) return undefined;
      const entry = readFileSync(path);
      const value = entry.subarray(CHECKSUM_BYTES);
      return value.length > 0 && entry.readUInt32BE() === crc32(value) ? value : undefined;
    },
    put(key, value) {
      const entry = Buffer.concat([
        Buffer.alloc(CHECKSUM_BYTES),
        typeof value === 'string' ? Buffer.from(value) : value,
      ]);
      entry.writeUInt32BE(crc32(value));
      writeFileSync(pathOf(key), entry);
    },
    keep: (key) => existsSync(pathOf(key)),
    prune,
    clear() {
      used.clear();
      prune();
    },
  };
}

/** A JSON entry that this same code wrote: its key names the version of its shape. */
export function getJson<Value>(shelf: Shelf, key: string): Value | undefined {
  const bytes = shelf.get(key);
  return bytes && (JSON.parse(bytes.toString()) as Value);
}
