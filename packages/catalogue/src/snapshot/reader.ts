import { openAtcvetTree, type AtcvetTree } from '../atcvet/tree.ts';
import type { DocText, MedicineRecord } from '../record/model.ts';
import { openIndicationIndex } from '../search/indication-index.ts';
import { openSearchIndex } from '../search/search-index.ts';
import type { IndicationIndex, SearchIndex } from '../search/types.ts';
import {
  decodeMember,
  docTextKey,
  docTextMember,
  MEMBER,
  memberHash,
  recordKey,
  recordMember,
  type Sha256,
} from './member.ts';
import { parseJson, SnapshotError, type CatalogueMeta } from './meta.ts';
import { parseTable, type Place } from './table.ts';

export type ReadBytes = (offset: number, length: number) => Uint8Array<ArrayBuffer> | Promise<Uint8Array<ArrayBuffer>>;

export interface SnapshotSource {
  read: ReadBytes;
  place: (member: number) => Place | undefined | Promise<Place | undefined>;
  sha256: Sha256;
}

/** An open catalogue. Only its search index is in memory; all else is read from the file when it is asked for. */
export interface Catalogue {
  index: SearchIndex;
  record(id: string): Promise<MedicineRecord | null>;
  docText(id: string): Promise<DocText | null>;
  atcvet(): Promise<AtcvetTree>;
  indications(): Promise<IndicationIndex>;
}

async function readMember(source: SnapshotSource, member: number, key: string): Promise<string> {
  const place = await source.place(member);
  const bytes = place && (await source.read(place.offset, place.length));
  // fflate does not check gzip's own checksum, and one flipped bit could change a figure.
  if (!bytes || (await memberHash(bytes, source.sha256)) !== place.hash) {
    throw new SnapshotError('damaged', `The member ${key} does not match its hash`);
  }
  return decodeMember(key, bytes);
}

export const readIndexText = (source: SnapshotSource): Promise<string> => readMember(source, MEMBER.index, 'index');

/** `indexText` is the result of `readIndexText`, which the app keeps inflated so that launch is quick. */
export function openCatalogue(source: SnapshotSource, indexText: string): Catalogue {
  const index = openSearchIndex(indexText);
  const ofMedicine =
    <Value>(memberOf: (row: number) => number, keyOf: (id: string) => string) =>
    async (id: string) => {
      const row = index.rowOf(id);
      return row === undefined ? null : (parseJson(await readMember(source, memberOf(row), keyOf(id)), id) as Value);
    };
  return {
    index,
    record: ofMedicine<MedicineRecord>(recordMember, recordKey),
    docText: ofMedicine<DocText>(docTextMember, docTextKey),
    atcvet: async () => openAtcvetTree(await readMember(source, MEMBER.atcvet, 'atcvet'), index),
    indications: async () => openIndicationIndex(await readMember(source, MEMBER.indications, 'indications'), index),
  };
}

export const readPlaces = async (meta: CatalogueMeta, read: ReadBytes, sha256: Sha256): Promise<Place[]> =>
  parseTable(await read(meta.table.offset, meta.table.length), meta, sha256);

/** Opens a snapshot as it was published, with nothing prepared beside it. */
export async function openSnapshot(meta: CatalogueMeta, read: ReadBytes, sha256: Sha256): Promise<Catalogue> {
  const places = await readPlaces(meta, read, sha256);
  const source = { read, sha256, place: (member: number) => places[member] };
  return openCatalogue(source, await readIndexText(source));
}
