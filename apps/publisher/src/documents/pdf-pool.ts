import { availableParallelism } from 'node:os';
import { extname } from 'node:path';

import { Tinypool } from 'tinypool';

import { MAX_PDF_SECONDS } from '../limits.ts';
import type { Extraction, PdfTask } from './pdf-worker.ts';

const WORKER = new URL(`./pdf-worker${extname(import.meta.url)}`, import.meta.url);
const WORKER_HEAP = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 32 };
const MARK_WITHIN_BYTES = 2048;

export interface PdfPool {
  extract(task: Omit<PdfTask, 'bytes'> & { bytes: Buffer }): Promise<Extraction>;
  close(): Promise<void>;
}

/** Reads PDFs on every core. A thread starts only when there is work for it. */
export function createPdfPool(): PdfPool {
  let pool: Tinypool | undefined;
  return {
    async extract(task) {
      if (!task.bytes.subarray(0, MARK_WITHIN_BYTES).includes('%PDF-')) throw new Error('it is not a PDF');
      if (!task.bytes.subarray(-MARK_WITHIN_BYTES).includes('%%EOF')) throw new Error('the file is cut short');
      pool ??= new Tinypool({
        filename: WORKER.href,
        minThreads: 1,
        maxThreads: availableParallelism(),
        idleTimeout: 60_000,
        resourceLimits: WORKER_HEAP,
      });
      const signal = AbortSignal.timeout(MAX_PDF_SECONDS * 1000);
      try {
        return (await pool.run(task, { signal })) as Extraction;
      } catch (cause) {
        throw signal.aborted ? new Error(`it is over the limit of ${MAX_PDF_SECONDS} seconds`, { cause }) : cause;
      }
    },
    async close() {
      await pool?.destroy();
      pool = undefined;
    },
  };
}
