import { deflateSync, inflateSync } from 'node:zlib';

import type { DocType } from '@vdr/catalogue';

import { NotFoundError, type AgencyClient } from '../agency/client.ts';
import { getJson, type Shelf } from '../build/shelf.ts';
import { sha256 } from '../hash.ts';
import { MAX_PDF_BYTES } from '../limits.ts';
import type { PdfPool } from './pdf-pool.ts';
import type { Extraction } from './pdf-worker.ts';

/** Raise it when extraction changes: every document is then read again, and no revision moves. */
export const EXTRACTOR = 1;
const DAY_MS = 86_400_000;
const ROTATION_DAYS = 7;
/** After this many downloads in a row have failed, each gets one try until one succeeds, so that the night ends. */
const RETRY_UNTIL = 50;

export interface DocumentRequest {
  id: string;
  type: DocType;
  url: string;
  /** Differs whenever the agency gives a sign that the file may have. */
  stamp: string;
  dated: boolean;
}

export interface Reading extends Omit<Extraction, 'pages'> {
  fileHash: string;
}

interface Copy {
  stamp: string;
  fileHash: string;
  fetchedOn: number;
}

/** The documents that have been read, on this night or an earlier one. */
export interface Library {
  /** What is held for this very stamp. An undated document falls `due` once a week. */
  held(request: DocumentRequest): { reading: Reading; due: boolean } | undefined;
  fetch(request: DocumentRequest): Promise<Reading>;
  readingOf(type: DocType, fileHash: string): Reading | undefined;
  pagesOf(type: DocType, fileHash: string): string[] | undefined;
  /** Whether any file was extracted on this night. */
  hasNewText(): boolean;
}

export function createLibrary(shelf: Shelf, client: AgencyClient, pool: PdfPool, now: number): Library {
  const today = Math.floor(now / DAY_MS);
  const copyKey = ({ id, type }: DocumentRequest) => `copy/${id}/${type}`;
  const fileKey = (part: string, type: DocType, fileHash: string) => `${part}/${EXTRACTOR}/${type}/${fileHash}`;
  const pagesOf = (type: DocType, fileHash: string) => {
    const packed = shelf.get(fileKey('pages', type, fileHash));
    return packed && (JSON.parse(inflateSync(packed).toString()) as string[]);
  };
  const readingOf = (type: DocType, fileHash: string) =>
    shelf.keep(fileKey('pages', type, fileHash))
      ? getJson<Reading>(shelf, fileKey('reading', type, fileHash))
      : undefined;

  let extracted = false;
  let failuresInARow = 0;
  const download = async (url: string) => {
    try {
      const bytes = await client.get(url, MAX_PDF_BYTES, { retry: failuresInARow < RETRY_UNTIL });
      failuresInARow = 0;
      return bytes;
    } catch (error) {
      failuresInARow = error instanceof NotFoundError ? 0 : failuresInARow + 1;
      throw error;
    }
  };

  // The products of one EU authorisation share a long document, and are listed side by side.
  const underWay = new Map<string, Promise<Reading>>();
  const read = (type: DocType, bytes: Buffer): Reading | Promise<Reading> => {
    const fileHash = sha256(bytes);
    const key = fileKey('reading', type, fileHash);
    const known = underWay.get(key) ?? (pagesOf(type, fileHash) && readingOf(type, fileHash));
    if (known) return known;
    const reading = pool
      .extract({ bytes, type })
      .then(({ pages, ...found }) => {
        extracted = true;
        shelf.put(fileKey('pages', type, fileHash), deflateSync(JSON.stringify(pages), { level: 1 }));
        shelf.put(key, JSON.stringify({ fileHash, ...found }));
        return { fileHash, ...found };
      })
      .finally(() => underWay.delete(key));
    underWay.set(key, reading);
    return reading;
  };

  return {
    held(request) {
      const copy = getJson<Copy>(shelf, copyKey(request));
      const reading = copy?.stamp === request.stamp && readingOf(request.type, copy.fileHash);
      if (!reading) return undefined;
      // Each medicine's week starts on a day of its own, which spreads the downloads over the nights.
      const weekOf = (day: number) => Math.floor((day + parseInt(sha256(request.id).slice(0, 4), 16)) / ROTATION_DAYS);
      return { reading, due: !request.dated && weekOf(today) !== weekOf(copy.fetchedOn) };
    },
    async fetch(request) {
      const reading = await read(request.type, await download(request.url));
      const copy: Copy = { stamp: request.stamp, fileHash: reading.fileHash, fetchedOn: today };
      shelf.put(copyKey(request), JSON.stringify(copy));
      return reading;
    },
    readingOf,
    pagesOf,
    hasNewText: () => extracted,
  };
}
