import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';

import { SnapshotError } from '@vdr/catalogue';

import { PublisherError } from '../errors.ts';
import { metaPath, openPublished, readMeta, snapshotPath, type Published } from '../published.ts';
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

/** The catalogue that phones have now, which is the last good copy of everything. */
export async function openPrevious(out: string, report: Report): Promise<Previous> {
  let medicineCount = 0;
  if (!existsSync(metaPath(out))) return { medicineCount };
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
    return { medicineCount };
  }
}
