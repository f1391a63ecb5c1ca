import { medicineId, type MedicineRecord, type RecordContent } from '@vdr/catalogue';
import pMap from 'p-map';

import type { AgencyClient } from '../agency/client.ts';
import { detailSchema, parseReply, type Detail, type ListRow } from '../agency/replies.ts';
import { readDetail } from '../agency/rest.ts';
import type { DocTextMember } from '../documents/doc-text.ts';
import { withEditions } from '../documents/editions.ts';
import type { Library } from '../documents/library.ts';
import { PublisherError, reasonOf } from '../errors.ts';
import { linkOf } from '../mapping/links.ts';
import { mapRecord } from '../mapping/record.ts';
import { statusOf } from '../mapping/registration.ts';
import { unknownWords } from '../mapping/unknown-words.ts';
import type { Published } from '../published.ts';
import { recordDater } from './dating.ts';
import type { Report } from './report.ts';
import type { Shelf } from './shelf.ts';
import type { Tables } from './tables.ts';

const CONCURRENCY = 16;
/** A night may lose this many details however small the list is, and a tenth of a longer one. */
const TOLERATED_FAILURES = 10;

export interface Night {
  client: AgencyClient;
  report: Report;
  tables: Tables;
  /** The replies of this run, and of an interrupted one that it resumes. */
  details: Shelf;
  library: Library;
  docText: DocTextMember;
  park: (record: MedicineRecord) => MedicineRecord;
  published: Published | undefined;
  documents: boolean;
  pageOrigin: string;
  now: number;
}

/** `row` is absent for a published medicine that the list has left out. */
export interface Wanted {
  registration: string;
  row?: ListRow;
}

const isHollow = (detail: Detail) =>
  detail.especies.length + detail.principiosActivos.length + detail.presentaciones.length === 0;

/** `null` where the agency has no such medicine. */
async function fetchDetail(registration: string, last: RecordContent | null, { client, details }: Night) {
  const kept = details.get(registration);
  const body = kept ?? (await readDetail(client, registration));
  if (body === null) return null;
  const detail = parseReply(detailSchema, body);
  if (detail.nregistro !== registration) throw new Error(`the reply is that of ${detail.nregistro}`);
  if (isHollow(detail) && last && last.speciesCodes.length > 0)
    throw new Error('the reply has no species, substances or packs');
  if (!kept) details.put(registration, body);
  return detail;
}

function freshRecord(detail: Detail, last: RecordContent | null, night: Night): Promise<RecordContent> {
  const { tables, report, library, pageOrigin } = night;
  const record = mapRecord(detail, {
    species: tables.species,
    facts: tables.nomenclator?.(detail.nregistro),
    supply: tables.supply && (tables.supply.get(detail.nregistro) ?? []),
    last,
    pageOrigin,
  });
  for (const remark of unknownWords(detail, record)) report.remark(remark, detail.nregistro);
  const links = { spc: linkOf(detail, 'spc'), leaflet: linkOf(detail, 'leaflet') };
  return withEditions(record, links, last, { library, report, download: night.documents });
}

/** The last good copy. The list still tells of a suspension, and of an SPC that supersedes the quoted one. */
async function keptRecord(last: RecordContent, row: ListRow | undefined, night: Night): Promise<RecordContent> {
  const { library, report, published } = night;
  const linkTo = (url: string | null, type: 'spc' | 'leaflet') =>
    url === null ? undefined : { url, publishedAt: last.editions[type]?.publishedAt ?? null };
  const links = { spc: linkTo(last.spcUrl, 'spc'), leaflet: linkTo(last.leafletUrl, 'leaflet') };
  // Only so that its documents stay in the cache.
  await withEditions(last, links, last, { library, report, download: false });

  const listedSpc = row && linkOf(row, 'spc');
  return {
    ...last,
    ...(row?.estado && statusOf(row.estado)),
    spcSections: listedSpc && listedSpc.publishedAt !== links.spc?.publishedAt ? {} : last.spcSections,
    copiedAt: last.copiedAt ?? published?.meta.checkedAt ?? null,
  };
}

export interface Medicines {
  records: MedicineRecord[];
  /** Whether they are, to the byte, the published records. */
  asPublished: boolean;
}

export async function readMedicines(wanted: Wanted[], night: Night): Promise<Medicines> {
  const { report } = night;
  const dated = recordDater(night.now);
  const tolerated = Math.min(wanted.length - 1, Math.max(TOLERATED_FAILURES, wanted.length / 10));
  let [done, failed, unchanged] = [0, 0, 0];

  const contentOf = async ({ registration, row }: Wanted, last: MedicineRecord | null) => {
    let detail: Detail | null;
    try {
      detail = await fetchDetail(registration, last, night);
      if (!detail && row) throw new Error('it is listed, but its detail is empty');
    } catch (error) {
      report.problem(registration, `${reasonOf(error)}; ${last ? 'its last good copy stays' : 'it is left out'}`);
      if (++failed > tolerated)
        throw new PublisherError(`The details of ${failed} of ${wanted.length} medicines could not be read.`);
      return last && keptRecord(last, row, night);
    }
    if (!row)
      report.remark(
        detail ? 'missing from the list, but kept because its detail answers' : 'removed by the agency',
        registration,
      );
    return detail && freshRecord(detail, last, night);
  };

  const recordOf = async (medicine: Wanted): Promise<MedicineRecord[]> => {
    const last = (await night.published?.catalogue.record(medicineId(medicine.registration))) ?? null;
    const content = await contentOf(medicine, last);
    report.progress('Medicines', ++done, wanted.length);
    if (!content) return [];
    // New text is encoded now, while the other cores are busy with PDFs. Old text is marked as still in use.
    await night.docText(content);
    const record = dated(content, last);
    if (record === last) unchanged++;
    return [night.park(record)];
  };

  // Work under way is waited for, so that none of it writes to the cache once the build has ended.
  const stop: { error?: unknown } = {};
  const results = await pMap(
    wanted,
    (medicine) =>
      'error' in stop
        ? []
        : recordOf(medicine).catch((error: unknown) => {
            stop.error ??= error;
            return [];
          }),
    { concurrency: CONCURRENCY },
  );
  if ('error' in stop) throw stop.error;
  const records = results.flat();
  return { records, asPublished: unchanged === records.length && unchanged === night.published?.meta.medicineCount };
}
