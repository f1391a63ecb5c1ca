import {
  encodePlaceList,
  MAX_META_BYTES,
  parseMeta,
  parseTable,
  planUpdate,
  readIndexText,
  readPlaces,
  snapshotFileName,
  type CatalogueMeta,
  type Sha256,
} from '@vdr/catalogue';

import { Failure, isNetworkFault, reasonOf } from '../failure';
import { downloadBytes } from '../network/download';
import { removeAllBut, type FileStore } from '../platform/file-store';
import { assemble, type Assembly, type Progress } from './assemble';
import { CATALOGUES_FOLDER, folderFor, pathsIn, readerOf, type Installed } from './layout';

/** Room for the inflated index, and for the user's own data afterwards. */
const SPARE_BYTES = 10 * 1024 ** 2;

export interface Installation {
  /** The address of the published `catalogue` folder. */
  baseUrl: string;
  meta: CatalogueMeta;
  current: Installed | null;
  files: FileStore;
  sha256: Sha256;
  onProgress?: (progress: Progress) => void;
}

export async function fetchMeta(baseUrl: string): Promise<CatalogueMeta> {
  const bytes = await downloadBytes({ url: `${baseUrl}/meta.json`, maxBytes: MAX_META_BYTES });
  return parseMeta(new TextDecoder().decode(bytes));
}

const wholeFile = ({ sizeBytes }: CatalogueMeta) => [{ offset: 0, length: sizeBytes, copyFrom: null }];

/** Builds the file out of what is already here: the old catalogue, an interrupted download, or both. */
async function assembleFromParts(assembly: Assembly, { current, sha256 }: Installation): Promise<boolean> {
  const { files, meta, url, target } = assembly;
  if (current && !current.damaged) {
    const oldSnapshot = pathsIn(current.folder).snapshot;
    const oldPlaces = await readPlaces(current.meta, readerOf(files, oldSnapshot), sha256);
    const table = await downloadBytes({ url, range: meta.table, maxBytes: meta.table.length });
    const plan = planUpdate(oldPlaces, await parseTable(table, meta, sha256));
    if (plan) return assemble(assembly, plan, { oldSnapshot, table }).then(() => true);
  }
  return (await files.size(target)) > 0 && assemble(assembly, wholeFile(meta)).then(() => true);
}

/**
 * Puts a whole, checked catalogue in a folder of its own, and returns the pointer to it.
 * The current catalogue is only read.
 */
export async function installCatalogue(installation: Installation): Promise<Installed> {
  const { baseUrl, meta, current, files, sha256, onProgress = () => undefined } = installation;
  const folder = folderFor(meta, current);
  const paths = pathsIn(folder);
  await removeAllBut(files, CATALOGUES_FOLDER, (path) => path === folder || path === current?.folder);
  const needed = meta.sizeBytes - (await files.size(paths.snapshot)) + SPARE_BYTES;
  if ((await files.freeBytes()) < needed) throw new Failure('noSpace');

  const assembly = { files, meta, url: `${baseUrl}/${snapshotFileName(meta)}`, target: paths.snapshot, onProgress };
  const assembled = await assembleFromParts(assembly, installation).catch((error: unknown) => {
    // A bad connection would only fail again, and lose what has arrived. Any other fault costs one full download.
    if (isNetworkFault(reasonOf(error))) throw error;
    return false;
  });
  if (!assembled) {
    await files.remove(paths.snapshot);
    await assemble(assembly, wholeFile(meta));
  }

  const read = readerOf(files, paths.snapshot);
  const places = await readPlaces(meta, read, sha256);
  await files.writeText(paths.places, encodePlaceList(places));
  await files.writeText(paths.index, await readIndexText({ read, sha256, place: (member) => places[member] }));
  return { meta, folder, indexHash: await files.sha256(paths.index), damaged: false };
}
