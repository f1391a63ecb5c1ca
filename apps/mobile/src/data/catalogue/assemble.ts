import { bytesToDownload, type CatalogueMeta, type Segment } from '@vdr/catalogue';

import { Failure } from '../failure';
import { download } from '../network/download';
import { appending, type FileStore } from '../platform/file-store';

const COPY_CHUNK_BYTES = 1024 ** 2;

export interface Progress {
  received: number;
  total: number;
}

export const percentOf = ({ received, total }: Progress): number => (total ? Math.floor((100 * received) / total) : 0);

export interface Assembly {
  files: FileStore;
  meta: CatalogueMeta;
  url: string;
  target: string;
  onProgress: (progress: Progress) => void;
}

/** What is left of a plan once the file's first `done` bytes are written. */
const remainder = (segments: readonly Segment[], done: number): Segment[] =>
  segments.flatMap(({ offset, length, copyFrom }) => {
    const skip = Math.max(0, done - offset);
    if (skip >= length) return [];
    return { offset: offset + skip, length: length - skip, copyFrom: copyFrom === null ? null : copyFrom + skip };
  });

/**
 * Writes the new snapshot front to back and checks its hash. The file only ever grows,
 * so an interrupted run goes on from its length.
 */
export async function assemble(
  { files, meta, url, target, onProgress }: Assembly,
  segments: readonly Segment[],
  reuse?: { oldSnapshot: string; table: Uint8Array<ArrayBuffer> },
): Promise<void> {
  const done = await files.size(target);
  const left = remainder(segments, done);
  const total = bytesToDownload(segments);
  let received = total - bytesToDownload(left);
  onProgress({ received, total });

  await appending(files, target, async (file) => {
    for (const { offset, length, copyFrom } of left) {
      if (reuse && copyFrom !== null) {
        for (let at = 0; at < length; at += COPY_CHUNK_BYTES) {
          await file.write(await files.read(reuse.oldSnapshot, copyFrom + at, Math.min(COPY_CHUNK_BYTES, length - at)));
        }
        continue;
      }
      const range = length === meta.sizeBytes ? undefined : { offset, length };
      const arrived = await download({ url, range, maxBytes: length }, async (chunk) => {
        await file.write(chunk);
        received += chunk.length;
        onProgress({ received, total });
      });
      if (arrived < length) throw new Failure('damaged');
    }
    if (reuse) await file.write(reuse.table.slice(Math.max(0, done - meta.table.offset)));
  });

  if ((await files.sha256(target)) !== meta.sha256) {
    await files.remove(target);
    throw new Failure('damaged');
  }
}
