import { join } from 'node:path';

import type { CatalogueMeta } from '@vdr/catalogue';

import { AGENCY_ORIGIN, createClient } from '../agency/client.ts';
import { docTextMembers } from '../documents/doc-text.ts';
import { createLibrary } from '../documents/library.ts';
import { createPdfPool } from '../documents/pdf-pool.ts';
import { DEFAULT_RATE } from '../limits.ts';
import { refuseCatalogueItself, rowsOf } from '../published.ts';
import { cacheFolder, originOf } from './folders.ts';
import { isMassLoss, readListing, refuseMassLoss } from './listing.ts';
import { withLock } from './lock.ts';
import { readMedicines, type Wanted } from './medicines.ts';
import { recordParker } from './parked-records.ts';
import { openPrevious } from './previous.ts';
import { publish, removeOldVersions } from './publish.ts';
import { createReport, type Log } from './report.ts';
import { resumeOrStart } from './resume.ts';
import { openShelf } from './shelf.ts';
import { atcvetLabels, readTables } from './tables.ts';

export interface BuildOptions {
  /** The folder that holds `catalogue/`. */
  out: string;
  /** The origin that every request goes to. Without it, the agency is read. */
  source?: string;
  /** By default, `.cache` in `out`. */
  cache?: string;
  /** Requests a second. 0 is no limit. */
  rate?: number;
  /** False downloads no SPC or leaflet. */
  documents?: boolean;
  /** Publishes even if more than a tenth of the medicines have vanished. */
  allowRemovals?: boolean;
  /** Marks the medicines as invented, and points their record pages at `source`. */
  fictitious?: boolean;
  /** The wait before a request's first retry. */
  retryDelayMs?: number;
  log?: Log;
}

export interface BuildResult {
  meta: CatalogueMeta;
  /** False where the version stayed. */
  changed: boolean;
  /** What failed, each with its subject and reason. */
  problems: string[];
}

async function runNight(options: BuildOptions, cache: string, lock: AbortSignal): Promise<BuildResult> {
  const { out, source, rate = DEFAULT_RATE, retryDelayMs = 500, documents = true, fictitious = false } = options;
  const now = Date.now();
  const report = createReport(options.log ?? (() => undefined));
  const [details, texts] = [openShelf(join(cache, 'details')), openShelf(join(cache, 'documents'))];
  const parked = openShelf(join(cache, 'records'));
  const { published, medicineCount } = await openPrevious(out, report);
  const client = createClient({ source, rate, retryDelayMs });
  const pool = createPdfPool();
  try {
    const listing = await readListing(client, report);
    const unlisted = (published ? rowsOf(published.catalogue) : []).filter(
      (row) => !listing.rows.has(row.registrationNumber),
    );
    const lost = published ? unlisted.length : medicineCount - listing.rows.size;
    if (!options.allowRemovals) refuseMassLoss(lost, medicineCount);
    const wanted: Wanted[] = [
      ...[...listing.rows].map(([registration, row]) => ({ registration, row })),
      // A list that shifts between pages skips rows, so a removal counts only once the detail confirms it.
      ...(isMassLoss(lost, medicineCount)
        ? []
        : unlisted.map(({ registrationNumber }) => ({ registration: registrationNumber }))),
    ];

    const checkedAt = resumeOrStart(details, listing.hash, now);
    if (checkedAt !== now) report.say(`Resuming the run of ${new Date(checkedAt).toISOString()}`);
    const tables = await readTables(client, published?.catalogue, report);
    const library = createLibrary(texts, client, pool, now);
    const docText = docTextMembers(texts, library, published?.catalogue);
    const pageOrigin = (fictitious && source) || AGENCY_ORIGIN;
    const { records, asPublished } = await readMedicines(wanted, {
      park: recordParker(parked),
      client,
      report,
      tables,
      details,
      library,
      docText,
      published,
      documents,
      pageOrigin,
      now,
    });
    await pool.close();
    // From here on a kill must not leave details behind: the night may be published by then.
    details.clear();

    const content = { records, species: tables.species.all, atcvet: atcvetLabels(tables.atcvet, records), docText };
    const meta = await publish(content, {
      out,
      previous: published?.meta,
      sameMedicines: asPublished && !library.hasNewText(),
      checkedAt,
      fictitious,
      lock,
    });
    await removeOldVersions(out, meta);
    texts.prune();
    return { meta, changed: meta.version !== published?.meta.version, problems: report.finish() };
  } finally {
    client.close();
    await pool.close();
    published?.close();
    parked.clear();
    details.clear();
  }
}

/** Reads the agency and publishes its catalogue in `out`. If it throws, the published files are as they were. */
export async function buildCatalogue(options: BuildOptions): Promise<BuildResult> {
  refuseCatalogueItself(options.out);
  const source = options.source === undefined ? undefined : originOf(options.source);
  const cache = cacheFolder(options.out, options.cache, source ?? AGENCY_ORIGIN);
  const lost = new AbortController();
  return withLock(options.out, lost, () =>
    withLock(cache, lost, () => runNight({ ...options, source }, cache, lost.signal)),
  );
}
