import type { CatalogueMeta, ReadBytes } from '@vdr/catalogue';

import type { FileStore } from '../platform/file-store';

export const CATALOGUES_FOLDER = 'catalogue';

/** The pointer to a whole catalogue on this device. */
export interface Installed {
  meta: CatalogueMeta;
  folder: string;
  /** SHA-256 of the inflated index. */
  indexHash: string;
  /** Part of it could not be read. What still reads stays in use until it has been downloaded again. */
  damaged: boolean;
}

export const pathsIn = (folder: string) => ({
  snapshot: `${folder}/snapshot.json.gz`,
  index: `${folder}/index.json`,
  places: `${folder}/places.txt`,
});

/** Never the folder in use, even when the same version is downloaded again. */
export function folderFor({ version }: CatalogueMeta, current: Installed | null): string {
  const folder = `${CATALOGUES_FOLDER}/${version}`;
  return folder === current?.folder ? `${folder}-again` : folder;
}

export const readerOf =
  (files: FileStore, path: string): ReadBytes =>
  (offset, length) =>
    files.read(path, offset, length);
