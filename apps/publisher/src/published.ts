import { closeSync, existsSync, fstatSync, openSync, readFileSync, readSync, statSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';

import {
  MAX_META_BYTES,
  openSnapshot,
  parseMeta,
  SnapshotError,
  snapshotFileName,
  type Catalogue,
  type CatalogueMeta,
  type MedicineRow,
} from '@vdr/catalogue';

import { PublisherError } from './errors.ts';
import { sha256 } from './hash.ts';

export interface Published {
  meta: CatalogueMeta;
  catalogue: Catalogue;
  close(): void;
}

export const catalogueFolder = (dir: string): string => join(dir, 'catalogue');
export const metaPath = (dir: string): string => join(catalogueFolder(dir), 'meta.json');
export const snapshotPath = (dir: string, meta: Pick<CatalogueMeta, 'version'>): string =>
  join(catalogueFolder(dir), snapshotFileName(meta));

export const rowsOf = ({ index }: Catalogue): MedicineRow[] =>
  Array.from({ length: index.size }, (_, row) => index.row(row));

/** A build there would put its cache among the public files. */
export function refuseCatalogueItself(dir: string): void {
  if (basename(resolve(dir)) !== 'catalogue' || !existsSync(join(dir, 'meta.json'))) return;
  throw new PublisherError(`${dir} is the catalogue itself. Give the folder that holds it: ${dirname(resolve(dir))}.`);
}

export function readMeta(dir: string): CatalogueMeta {
  refuseCatalogueItself(dir);
  const path = metaPath(dir);
  if (!existsSync(path)) throw new PublisherError(`No catalogue is published in ${dir}: ${path} is missing.`);
  if (statSync(path).size > MAX_META_BYTES)
    throw new SnapshotError('damaged', `${path} is over the limit of ${MAX_META_BYTES} bytes`);
  return parseMeta(readFileSync(path, 'utf8'));
}

/** Opens the catalogue that `dir` holds. Only its index is in memory. */
export async function openPublished(dir: string): Promise<Published> {
  const meta = readMeta(dir);
  const path = snapshotPath(dir, meta);
  if (!existsSync(path)) throw new SnapshotError('damaged', `${path} is missing`);
  const file = openSync(path, 'r');
  const read = (offset: number, length: number) => {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, readSync(file, bytes, 0, length, offset));
  };
  try {
    if (fstatSync(file).size !== meta.sizeBytes)
      throw new SnapshotError('damaged', `${path} is not of the size that meta.json gives`);
    return { meta, catalogue: await openSnapshot(meta, read, sha256), close: () => closeSync(file) };
  } catch (error) {
    closeSync(file);
    throw error;
  }
}

export async function withPublished<Result>(
  dir: string,
  use: (published: Published) => Promise<Result>,
): Promise<Result> {
  const published = await openPublished(dir).catch((cause: unknown) => {
    throw cause instanceof SnapshotError
      ? new PublisherError(`The catalogue in ${dir} cannot be read. ${cause.message}.`, { cause })
      : cause;
  });
  try {
    return await use(published);
  } finally {
    published.close();
  }
}
