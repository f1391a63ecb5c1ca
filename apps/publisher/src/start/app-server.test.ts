import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { buildCatalogue } from '../build/build-catalogue.ts';
import { startAppServer } from './app-server.ts';

const FONT = 'assets/node_modules/.pnpm/font/regular.ttf';
const folder = mkdtempSync(join(tmpdir(), 'app-server-'));
const webFolder = join(folder, '.hidden/web');
const get = (server, path, init) => fetch(server.url + path, init);
const metaOf = async (server) => (await get(server, '/catalogue/meta.json')).json();
let demo;

beforeAll(async () => {
  mkdirSync(dirname(join(webFolder, FONT)), { recursive: true });
  writeFileSync(join(webFolder, FONT), 'font');
  writeFileSync(join(webFolder, 'index.html'), '<html>the app');
  demo = await startAppServer({ webFolder });
});
afterAll(async () => {
  await demo?.close();
  rmSync(folder, { recursive: true });
});

test('serves the app on every route, and its files as they are', async () => {
  expect(demo.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  for (const path of ['/', '/ficha/99001-ESP?especie=1.5'])
    expect(await (await get(demo, path)).text()).toBe('<html data-demonstration>the app');
  expect(await (await get(demo, `/${FONT}`)).text()).toBe('font');
});

test.each(['/missing.js', '/catalogue/missing', '/cimavet/rest/missing'])('%s is not found', async (path) => {
  expect((await get(demo, path)).status).toBe(404);
});

test('publishes the demonstration as fictitious, and a new version on the second night', async () => {
  const first = await metaOf(demo);
  expect(first).toMatchObject({ fictitious: true, medicineCount: 40 });
  await demo.publishNight(2);
  const second = await metaOf(demo);
  expect(second).toMatchObject({ fictitious: true, medicineCount: 39 });
  const part = await get(demo, `/catalogue/${second.version}.json.gz`, { headers: { range: 'bytes=0-9' } });
  expect(part.status).toBe(206);
});

test('serves another published catalogue, and leaves it in place', async () => {
  const catalogue = join(folder, 'published');
  const { meta } = await buildCatalogue({ out: catalogue, source: demo.url, rate: 0, documents: false });
  for (let run = 0; run < 2; run++) {
    const server = await startAppServer({ catalogue, webFolder });
    expect(await metaOf(server)).toEqual(meta);
    expect(await (await get(server, '/')).text()).toBe('<html>the app');
    await server.close();
  }
});

test('names what is wrong', async () => {
  await expect(startAppServer({ catalogue: folder, webFolder })).rejects.toThrow('No catalogue is published');
  await expect(startAppServer({ webFolder: folder })).rejects.toThrow('no web build');
  await expect(startAppServer({ webFolder, port: Number(new URL(demo.url).port) })).rejects.toThrow('is in use');
});
