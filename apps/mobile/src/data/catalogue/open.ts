import { openCatalogue, readIndexText, readPlace, type Catalogue, type SnapshotSource } from '@vdr/catalogue';

import { files } from '../platform/files';
import { sha256 } from '../platform/hash';
import { pathsIn, readerOf, type Installed } from './layout';

/** Reads the inflated index and nothing else. If that copy is damaged, the snapshot's own index serves. */
export async function openInstalled({ folder, indexHash }: Installed): Promise<Catalogue> {
  const paths = pathsIn(folder);
  const source: SnapshotSource = {
    read: readerOf(files, paths.snapshot),
    place: (member) => readPlace(readerOf(files, paths.places), member),
    sha256,
  };
  const [text, hash] = await Promise.all([files.readText(paths.index), files.sha256(paths.index)]).catch(() => []);
  if (text !== undefined && hash === indexHash) return openCatalogue(source, text);

  const inflated = await readIndexText(source);
  await files.writeText(paths.index, inflated).catch(console.warn);
  return openCatalogue(source, inflated);
}
