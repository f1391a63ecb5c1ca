import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';

import { SnapshotError } from '@vdr/catalogue';

import { PublisherError } from '../errors.ts';
import { metaPath, openPublished, readMeta, snapshotPath, type Published } from '../published.ts';
import { snapshotsIn } from './publish.ts';
import type { Report } from './report.ts';

export interface Previous {
  /** Absent on a first night, and where the published files are damaged. */
  published?: Published;
  medicineCount: number;
}

async function fileHash(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

/** Each member of a snapshot is one line. A damaged file counts as empty. */
async function medicinesIn(path: string): Promise<number> {
  let count = 0;
  try {
    const input = createReadStream(path).compose(createGunzip());
    for await (const line of createInterface({ input })) if (line.startsWith('"record/')) count++;
    return count;
  } catch {
    return 0;
  }
}

/** Without `meta.json`, the newest whole snapshot still tells how many medicines a short list would take from phones. */
async function lastMedicineCount(out: string): Promise<number> {
  for (const path of await snapshotsIn(out)) {
    const count = await medicinesIn(path);
    if (count > 0) return count;
  }
  return 0;
}

/** The catalogue that phones have now, which is the last good copy of everything. */
export async function openPrevious(out: string, report: Report): Promise<Previous> {
  let medicineCount: number | undefined;
  if (!existsSync(metaPath(out))) return { medicineCount: await lastMedicineCount(out) };
  try {
    const meta = readMeta(out);
    ({ medicineCount } = meta);
    const path = snapshotPath(out, meta);
    if (existsSync(path) && (await fileHash(path)) !== meta.sha256)
      throw new SnapshotError('damaged', `${path} does not match its hash`);
    return { medicineCount, published: await openPublished(out) };
  } catch (error) {
    if (!(error instanceof SnapshotError)) throw error;
    if (error.reason === 'newerFormat')
      throw new PublisherError(`${out} holds a catalogue of a newer format than this publisher's.`);
    report.problem('The published catalogue is damaged, so it is built afresh', error.message);
    return { medicineCount: medicineCount ?? (await lastMedicineCount(out)) };
  }
}
