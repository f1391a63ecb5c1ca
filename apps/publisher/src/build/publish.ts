import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { MAX_SNAPSHOT_BYTES, metaSchema, type CatalogueMeta } from '@vdr/catalogue';
import { encodeOpening, writeSnapshot, type SnapshotContent } from '@vdr/catalogue/publishing';
import writeFileAtomic from 'write-file-atomic';

import { PublisherError } from '../errors.ts';
import { sha256 } from '../hash.ts';
import { overLimit } from '../limits.ts';
import { catalogueFolder, metaPath, snapshotPath } from '../published.ts';
import { LEGAL_PAGES } from './legal-pages.ts';

const KEPT_VERSIONS = 7;
const SNAPSHOT_NAME = /^[0-9a-f]{16}\.json\.gz$/;
const DRAFT_NAME = /^\.draft-\d+$/;
const WRITE_BYTES = 1024 ** 2;

export interface Publication {
  out: string;
  previous: CatalogueMeta | undefined;
  /** Whether every record and its documents' text are those of `previous`. */
  sameMedicines: boolean;
  checkedAt: number;
  fictitious: boolean;
  /** Aborted if the build no longer holds its lock. */
  lock: AbortSignal;
}

async function writeDraft(path: string, content: SnapshotContent) {
  const file = await open(path, 'w');
  const hash = createHash('sha256');
  let pending: Uint8Array[] = [];
  let [size, written] = [0, 0];
  const flush = async () => {
    await file.appendFile(Buffer.concat(pending));
    [pending, written] = [[], size];
  };
  const write = async (member: Uint8Array) => {
    size += member.length;
    if (size > MAX_SNAPSHOT_BYTES)
      throw new PublisherError(`The snapshot is too large: ${overLimit(MAX_SNAPSHOT_BYTES)}.`);
    hash.update(member);
    pending.push(member);
    if (size - written > WRITE_BYTES) await flush();
  };
  try {
    const layout = await writeSnapshot(content, write, sha256);
    await flush();
    await file.sync();
    return { ...layout, sha256: hash.digest('hex') };
  } finally {
    await file.close();
  }
}

/**
 * Whether the writer starts the file as the published one starts, up to the first record. That covers the tables
 * and indexes, and the compressor. With the same medicines too, the rest need not be compressed to know it is the same.
 */
async function startsAlike(path: string, content: SnapshotContent): Promise<boolean> {
  const opening = Buffer.concat(encodeOpening(content));
  return opening.equals(await buffer(createReadStream(path, { end: opening.length - 1 })));
}

/** The paths of the snapshots in `out`, newest first. */
export async function snapshotsIn(out: string): Promise<string[]> {
  const folder = catalogueFolder(out);
  const names = existsSync(folder) ? await readdir(folder) : [];
  const paths = names.filter((name) => SNAPSHOT_NAME.test(name)).map((name) => join(folder, name));
  const dated = await Promise.all(paths.map(async (path) => ({ path, at: (await stat(path)).mtimeMs })));
  return dated.sort((a, b) => b.at - a.at).map(({ path }) => path);
}

/** Older versions stay for a while, so that a download under way can finish. */
export async function removeOldVersions(out: string, current: CatalogueMeta): Promise<void> {
  const folder = catalogueFolder(out);
  const older = (await snapshotsIn(out)).filter((path) => path !== snapshotPath(out, current));
  const drafts = (await readdir(folder)).filter((name) => DRAFT_NAME.test(name)).map((name) => join(folder, name));
  for (const path of [...older.slice(KEPT_VERSIONS - 1), ...drafts]) await rm(path);
}

/** Writes the snapshot, and then `meta.json`. Until that last step, phones see the previous catalogue whole. */
export async function publish(
  content: SnapshotContent,
  { out, previous, sameMedicines, checkedAt, fictitious, lock }: Publication,
): Promise<CatalogueMeta> {
  const folder = catalogueFolder(out);
  const draft = join(folder, `.draft-${process.pid}`);
  await mkdir(folder, { recursive: true });
  try {
    const same = previous && sameMedicines && (await startsAlike(snapshotPath(out, previous), content));
    const layout = same ? previous : await writeDraft(draft, content);
    const unchanged = previous?.sha256 === layout.sha256;
    const meta = metaSchema.parse({
      ...layout,
      builtAt: unchanged ? previous.builtAt : new Date().toISOString(),
      checkedAt: new Date(checkedAt).toISOString(),
      fictitious,
    });
    lock.throwIfAborted();
    if (!unchanged) await rename(draft, snapshotPath(out, meta));
    for (const [name, html] of Object.entries(LEGAL_PAGES)) await writeFileAtomic(join(folder, name), html);
    await writeFileAtomic(metaPath(out), `${JSON.stringify(meta, null, 2)}\n`);
    return meta;
  } finally {
    await rm(draft, { force: true });
  }
}
