import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

import { onTestFinished } from 'vitest';

import { buildCatalogue } from '../src/build/build-catalogue.ts';
import { sha256 } from '../src/hash.ts';
import { catalogueFolder, readMeta, snapshotPath } from '../src/published.ts';
import { startAgency } from './fake-agency.ts';

const MAIN = fileURLToPath(new URL('../src/main.ts', import.meta.url));

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'publisher-'));
export const removeFolder = (folder) => rmSync(folder, { recursive: true, force: true });

export const startCli = (...args) => spawn(process.execPath, [MAIN, ...args]);

export async function cli(...args) {
  const child = startCli(...args);
  const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { stdout, stderr, code };
}

/** The published snapshot, read as the one JSON document that it is. */
export const snapshotOf = (out) => JSON.parse(gunzipSync(readFileSync(snapshotPath(out, readMeta(out)))));
export const recordsOf = (snapshot) =>
  Object.entries(snapshot).flatMap(([key, value]) => (key.startsWith('record/') ? value : []));
export const hashesOf = (snapshot) =>
  Object.fromEntries(recordsOf(snapshot).map(({ id, contentHash }) => [id, contentHash]));

export const filesOf = (out) =>
  Object.fromEntries(
    readdirSync(catalogueFolder(out)).map((name) => [name, sha256(readFileSync(join(catalogueFolder(out), name)))]),
  );

/** A fake agency and folders for one test. `build` publishes a night and returns all that came of it. */
export async function setUp() {
  const [agency, folder] = [await startAgency(), scratchFolder()];
  onTestFinished(async () => {
    await agency.close();
    removeFolder(folder);
  });
  const [out, cache] = [join(folder, 'out'), join(folder, 'cache')];
  const build = async (options = {}) => {
    const log = [];
    agency.requests.length = 0;
    const result = await buildCatalogue({
      out,
      cache,
      source: agency.url,
      rate: 0,
      retryDelayMs: 1,
      log: (line) => log.push(line),
      ...options,
    });
    const snapshot = snapshotOf(options.out ?? out);
    return { ...result, log: log.join('\n'), snapshot, first: snapshot['record/9901-ESP'], hashes: hashesOf(snapshot) };
  };
  return { agency, folder, out, cache, build };
}
