import { buildAtcvetTable, type AtcvetLabel } from '../atcvet/table.ts';
import type { DocText, MedicineRecord } from '../record/model.ts';
import { buildIndicationIndex, buildSearchIndex, sortRecords } from '../search/build.ts';
import type { Species } from '../species/model.ts';
import { compress, docTextKey, encodeMember, memberHash, recordKey, type Sha256 } from './member.ts';
import { CATALOGUE_FORMAT, type CatalogueMeta } from './meta.ts';
import { tableOf, type Place } from './table.ts';

export interface SnapshotContent {
  records: readonly MedicineRecord[];
  species: readonly Species[];
  atcvet: readonly AtcvetLabel[];
  /** The result of `encodeDocText`. It is asked for one medicine at a time, and can be kept from night to night. */
  docText: (record: MedicineRecord) => Uint8Array<ArrayBuffer> | Promise<Uint8Array<ArrayBuffer>>;
}

export const encodeDocText = (id: string, text: DocText): Uint8Array<ArrayBuffer> => encodeMember(docTextKey(id), text);

const openingOf = ({ records, species, atcvet }: SnapshotContent) => [
  compress(`{"format":${CATALOGUE_FORMAT},\n`),
  encodeMember('index', buildSearchIndex(records, species)),
  encodeMember('atcvet', buildAtcvetTable(atcvet)),
  encodeMember('indications', buildIndicationIndex(records)),
];

/** The members that come before the first record: the format, the indexes and the ATCvet table. */
export const encodeOpening = (content: SnapshotContent): Uint8Array[] =>
  openingOf({ ...content, records: sortRecords(content.records) });

/** Hands the snapshot to `write` member by member, and returns what `meta.json` says of its layout. */
export async function writeSnapshot(
  content: SnapshotContent,
  write: (bytes: Uint8Array<ArrayBuffer>) => unknown,
  sha256: Sha256,
): Promise<Pick<CatalogueMeta, 'format' | 'version' | 'medicineCount' | 'sizeBytes' | 'table'>> {
  const records = sortRecords(content.records);
  const places: Place[] = [];
  let offset = 0;
  const add = async (bytes: Uint8Array<ArrayBuffer>) => {
    places.push({ offset, length: bytes.length, hash: await memberHash(bytes, sha256) });
    offset += bytes.length;
    await write(bytes);
  };

  for (const member of openingOf({ ...content, records })) await add(member);
  for (const record of records) {
    await add(encodeMember(recordKey(record.id), record));
    await add(await content.docText(record));
  }

  const table = encodeMember('table', tableOf(places), '}');
  await write(table);
  const tableHash = await sha256(table);
  return {
    format: CATALOGUE_FORMAT,
    // The table holds every other member's hash, so it stands for the whole content.
    version: tableHash.slice(0, 16),
    medicineCount: records.length,
    sizeBytes: offset + table.length,
    table: { offset, length: table.length, sha256: tableHash },
  };
}
