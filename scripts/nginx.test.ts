import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { fetchMeta, installCatalogue } from '../apps/mobile/src/data/catalogue/install.ts';
import { pathsIn, readerOf } from '../apps/mobile/src/data/catalogue/layout.ts';
import { memoryFiles } from '../apps/mobile/test/memory-files.ts';
import { buildCatalogue } from '../apps/publisher/src/build/build-catalogue.ts';
import { LEGAL_PAGES } from '../apps/publisher/src/build/legal-pages.ts';
import { sha256 } from '../apps/publisher/src/hash.ts';
import { listen } from '../apps/publisher/src/serve/catalogue-server.ts';
import { startAppServer } from '../apps/publisher/src/start/app-server.ts';
import { openSnapshot } from '../packages/catalogue/src/index.ts';

const NGINX = [...process.env.PATH.split(delimiter), '/usr/sbin'].map((bin) => join(bin, 'nginx')).find(existsSync);

// Compression is on for every type, as it may be on an operator's server.
const configuration = (folder, port) => `
daemon off;
pid ${folder}/nginx.pid;
events {}
http {
  access_log off;
  ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path ${folder}/temp;`).join('\n')}
  gzip on;
  gzip_types *;
  server {
    listen 127.0.0.1:${port};
    root ${folder}/out;
    include "${join(import.meta.dirname, '../deploy/nginx.conf')}";
  }
}`;

describe.skipIf(!NGINX)('deploy/nginx.conf (skipped where nginx is not installed)', () => {
  let folder, agency, nginx, exit, origin, baseUrl;

  const publish = () => buildCatalogue({ out: join(folder, 'out'), source: agency.url, rate: 0, fictitious: true });
  const headersOf = (reply) => Object.fromEntries(reply.headers);
  const snapshotUrl = async () => `${baseUrl}/${(await fetchMeta(baseUrl)).version}.json.gz`;

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'nginx-'));
    // Started by root, nginx reads files as another user.
    chmodSync(folder, 0o755);
    writeFileSync(join(folder, 'index.html'), '');
    agency = await startAppServer({ webFolder: folder });
    await publish();

    const free = await listen(() => undefined, 0);
    await free.close();
    [origin, baseUrl] = [free.url, `${free.url}/catalogue`];
    writeFileSync(join(folder, 'nginx.conf'), configuration(folder, new URL(origin).port));
    nginx = spawn(NGINX, ['-p', folder, '-c', 'nginx.conf', '-e', join(folder, 'error.log')], { stdio: 'inherit' });
    exit = once(nginx, 'exit');
    await vi.waitUntil(() => existsSync(join(folder, 'nginx.pid')), 30_000);
  });
  afterAll(async () => {
    nginx?.kill();
    await Promise.all([exit, agency?.close()]);
    rmSync(folder, { recursive: true });
  });

  test('the app downloads the catalogue, and then takes a night by ranges', async () => {
    const files = memoryFiles();
    const install = async (current) =>
      installCatalogue({ baseUrl, meta: await fetchMeta(baseUrl), current, files, sha256 });
    const first = await install(null);
    await agency.publishNight(2);
    await publish();

    const fetched = vi.spyOn(globalThis, 'fetch');
    onTestFinished(() => fetched.mockRestore());
    const { meta, folder: installed } = await install(first);
    const parts = fetched.mock.settledResults.map(({ value }) => value).filter(({ url }) => url.endsWith('.gz'));
    expect(new Set(parts.map(({ status }) => status))).toEqual(new Set([206]));
    const travelled = parts.reduce((sum, { headers }) => sum + Number(headers.get('content-length')), 0);
    expect(travelled).toBeLessThan(meta.sizeBytes);

    const catalogue = await openSnapshot(meta, readerOf(files, pathsIn(installed).snapshot), sha256);
    const { withdrawalPeriods } = await catalogue.record('99002-ESP');
    expect(withdrawalPeriods.find(({ tissue }) => tissue === 'Leche').amount).toBe('96');
    expect((await fetch(`${baseUrl}/${first.meta.version}.json.gz`, { method: 'HEAD' })).status).toBe(200);
  });

  test('a snapshot travels as it is on disk, and is cached for good', async () => {
    const reply = await fetch(await snapshotUrl(), { headers: { 'accept-encoding': 'gzip' } });
    expect(sha256(await reply.bytes())).toBe((await fetchMeta(baseUrl)).sha256);
    expect(reply.headers.get('content-encoding')).toBeNull();
    expect(headersOf(reply)).toMatchObject({
      'content-type': 'application/gzip',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  test('meta.json is revalidated', async () => {
    const { headers } = await fetch(`${baseUrl}/meta.json`);
    expect(headers.get('cache-control')).toBe('no-cache');
    expect((await fetch(`${baseUrl}/meta.json`, { headers: { 'if-none-match': headers.get('etag') } })).status).toBe(
      304,
    );
  });

  test('another origin may ask for a range, and read the reply or the refusal', async () => {
    const url = await snapshotUrl();
    const preflight = await fetch(url, { method: 'OPTIONS' });
    expect([preflight.status, preflight.headers.get('access-control-allow-headers')]).toEqual([204, 'Range']);
    expect(headersOf(await fetch(url, { headers: { range: 'bytes=5-9' } }))).toMatchObject({
      'content-range': expect.stringMatching(/^bytes 5-9\//),
      'access-control-allow-origin': '*',
      'access-control-expose-headers': expect.stringContaining('Content-Range'),
    });
    const { status, headers } = await fetch(`${baseUrl}/0000000000000000.json.gz`);
    expect([status, headers.get('access-control-allow-origin'), headers.get('cache-control')]).toEqual([
      404,
      '*',
      null,
    ]);
  });

  test.each(Object.entries(LEGAL_PAGES).map(([name, html]) => ({ name, html })))(
    'serves $name',
    async ({ name, html }) => {
      const reply = await fetch(`${baseUrl}/${name}`);
      expect([reply.headers.get('content-type'), await reply.text()]).toEqual(['text/html; charset=utf-8', html]);
    },
  );

  test('nothing else in the folder is served', async () => {
    const files = [
      '.cache/note.json',
      'notes.html',
      'catalogue/.draft-1',
      'catalogue/meta.json.123',
      'catalogue/old.json',
    ];
    for (const file of files) writeFileSync(join(folder, 'out', file), 'private');
    for (const path of ['', 'catalogue/', ...files]) expect((await fetch(`${origin}/${path}`)).status, path).toBe(404);
  });
});
