import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import lockfile from 'proper-lockfile';

import { PublisherError } from '../errors.ts';

// The wait outlasts the lock of a build that was killed.
const STALE_MS = 15_000;
const WAIT = { retries: 40, factor: 1, minTimeout: 500 };

/** Runs `work` as the only build in `folder`. `lost` is aborted if another build takes the lock over. */
export async function withLock<Result>(
  folder: string,
  lost: AbortController,
  work: () => Promise<Result>,
): Promise<Result> {
  await mkdir(folder, { recursive: true }).catch((cause: NodeJS.ErrnoException) => {
    const isFile = cause.code === 'EEXIST' || cause.code === 'ENOTDIR';
    throw isFile ? new PublisherError(`${folder} cannot be a folder: a file is in its way.`, { cause }) : cause;
  });
  const release = await lockfile
    .lock(folder, {
      lockfilePath: join(folder, '.build.lock'),
      stale: STALE_MS,
      update: 1000,
      retries: WAIT,
      onCompromised: () => lost.abort(new PublisherError(`Another build took over ${folder}.`)),
    })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ELOCKED' ? new PublisherError(`Another build is using ${folder}.`) : error;
    });
  try {
    return await work();
  } finally {
    await release().catch((error: unknown) => {
      if (!lost.signal.aborted) throw error;
    });
  }
}
