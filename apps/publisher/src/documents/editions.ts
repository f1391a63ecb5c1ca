import { unescape } from 'node:querystring';

import type { DocType, DocumentEdition, RecordContent } from '@vdr/catalogue';

import type { Report } from '../build/report.ts';
import { reasonOf } from '../errors.ts';
import { sha256 } from '../hash.ts';
import type { DocumentLink } from '../mapping/links.ts';
import type { Library, Reading } from './library.ts';

export const DOC_TYPES: DocType[] = ['spc', 'leaflet'];
const NAMES: Record<DocType, string> = { spc: 'SPC', leaflet: 'leaflet' };

export interface EditionSources {
  library: Library;
  report: Report;
  /** False leaves the agency's files alone. */
  download: boolean;
}

/** An undated file gives no sign of a change, but a change in the figures that it states does. */
const figuresOf = ({ withdrawalPeriods, speciesCodes, doses }: RecordContent) =>
  sha256(JSON.stringify([withdrawalPeriods, speciesCodes, doses ?? []]));

const stampOf = ({ url, publishedAt }: DocumentLink, record: RecordContent) =>
  `${publishedAt ?? figuresOf(record)} ${unescape(new URL(url).pathname).replaceAll('+', ' ')}`;

/** A document is revised only when its file changed and its words did too. */
function revisionOf(reading: Reading, last: DocumentEdition | undefined, lastWords: string | null | undefined) {
  if (!last?.revision) return reading.words;
  const same = reading.fileHash === last.fileHash || reading.words === null || reading.words === lastWords;
  return same ? last.revision : reading.words;
}

async function currentReading(record: RecordContent, type: DocType, link: DocumentLink, sources: EditionSources) {
  const request = {
    id: record.id,
    type,
    url: link.url,
    stamp: stampOf(link, record),
    dated: link.publishedAt !== null,
  };
  const held = sources.library.held(request);
  if (!sources.download || (held && !held.due)) return held?.reading;
  try {
    return await sources.library.fetch(request);
  } catch (error) {
    sources.report.problem(`${record.registrationNumber}, ${NAMES[type]}`, reasonOf(error));
    return held?.reading;
  }
}

/** The record with what is known of its documents. One that cannot be read stays as it was last published. */
export async function withEditions(
  record: RecordContent,
  links: Record<DocType, DocumentLink | undefined>,
  last: RecordContent | null,
  sources: EditionSources,
): Promise<RecordContent> {
  const editions: RecordContent['editions'] = {};
  let spcSections: RecordContent['spcSections'] = {};
  for (const type of DOC_TYPES) {
    const link = links[type];
    if (!link) continue;
    const { publishedAt } = link;
    const before = last?.editions[type];
    const reading = await currentReading(record, type, link, sources);
    const lastReading =
      before?.fileHash && before.fileHash !== reading?.fileHash
        ? sources.library.readingOf(type, before.fileHash)
        : undefined;
    const superseded = before?.fileHash && (before.superseded ?? before.publishedAt !== publishedAt);
    editions[type] = reading
      ? { publishedAt, fileHash: reading.fileHash, revision: revisionOf(reading, before, lastReading?.words) }
      : {
          publishedAt,
          fileHash: before?.fileHash ?? null,
          revision: before?.revision ?? null,
          ...(superseded && { superseded }),
        };

    if (type !== 'spc') continue;
    const stillCurrent =
      last && before?.publishedAt === publishedAt && (publishedAt !== null || figuresOf(last) === figuresOf(record));
    spcSections = reading?.sections ?? (stillCurrent ? last.spcSections : {});
  }
  return { ...record, editions, spcSections };
}
