import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { sha256 } from '../hash.ts';

/**
 * One folder of the cache. Entries are gzip files, whose checksum turns a torn or damaged entry into a miss.
 * They are small and many, so synchronous calls are the quickest.
 */
export interface Shelf {
  get(key: string): Buffer | undefined;
  put(key: string, value: Uint8Array | string): void;
  /** For a value that is a gzip file already. */
  getPacked(key: string): Buffer<ArrayBuffer> | undefined;
  putPacked(key: string, packed: Uint8Array): void;
  /** Spares an entry from `prune` without reading it, and says whether it is there. */
  keep(key: string): boolean;
  /** Removes the entries that were not used since the shelf was opened. */
  prune(): void;
  clear(): void;
}

const ENTRY_NAME = /^[0-9a-f]{32}\.gz(\.part)?$/;

export function openShelf(folder: string): Shelf {
  mkdirSync(folder, { recursive: true });
  const used = new Set<string>();
  const pathOf = (key: string) => {
    const name = `${sha256(key).slice(0, 32)}.gz`;
    used.add(name);
    return join(folder, name);
  };
  const read = (key: string) => {
    const path = pathOf(key);
    if (!existsSync(path)) return undefined;
    try {
      const packed = readFileSync(path);
      return packed.length > 0 ? { packed, plain: gunzipSync(packed) } : undefined;
    } catch {
      return undefined;
    }
  };
  const putPacked = (key: string, packed: Uint8Array) => {
    const path = pathOf(key);
    writeFileSync(`${path}.part`, packed);
    renameSync(`${path}.part`, path);
  };
  const prune = () => {
    for (const name of readdirSync(folder)) if (ENTRY_NAME.test(name) && !used.has(name)) rmSync(join(folder, name));
  };
  return {
    get: (key) => read(key)?.plain,
    put: (key, value) => putPacked(key, gzipSync(value, { level: 1 })),
    getPacked: (key) => read(key)?.packed,
    putPacked,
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
