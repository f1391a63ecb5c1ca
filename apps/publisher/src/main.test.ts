import { once } from 'node:events';
import { cpSync, readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { period, startAgency } from '../test/fake-agency.ts';
import { cli, removeFolder, scratchFolder, startCli } from '../test/harness.ts';
import { readMeta, snapshotPath } from './published.ts';

const folder = scratchFolder();
const [older, newer] = [join(folder, 'older'), join(folder, 'newer')];
const cutShort = join(folder, 'cut short');
const jsonLines = ({ stdout }) =>
  stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
let agency, built;
const build = (out) => cli('build', '--out', out, '--source', agency.url, '--rate', '0', '--no-documents');

beforeAll(async () => {
  agency = await startAgency();
  built = await build(older);
  agency.details[0].tiemposEspera = [period('Leche', '96', 'Horas')];
  agency.details[1].nregistro = '9950 ESP';
  await build(newer);
  cpSync(older, cutShort, { recursive: true });
  truncateSync(snapshotPath(cutShort, readMeta(cutShort)), 100);
});
afterAll(async () => {
  await agency.close();
  removeFolder(folder);
});

describe.concurrent('the command line', () => {
  it('builds, with the result on standard output and progress on standard error', () => {
    expect(built).toMatchObject({ code: 0, stdout: expect.stringMatching(/^Published .*Medicines: 12\..*\n$/) });
    expect(built.stderr).toContain('Medicines: 12 of 12');
  });

  it('exits non-zero, and says why, where it publishes nothing', async () => {
    agency.fail(/./, 403);
    expect(await build(older)).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(/403\. Nothing was published\.\n$/),
    });
  });

  it('answers every query with one line, whatever it is', async () => {
    const queries = ['-h', '989901', '--inventol', 'x'.repeat(500), '', '9903 esp'];
    const result = await cli('search', older, '--json', ...queries);
    const lines = jsonLines(result);
    expect([result.code, lines.length]).toEqual([0, queries.length]);
    expect(lines[1]).toEqual({
      results: [{ registrationNumber: '9901 ESP', name: 'INVENTOL 9901' }],
      suggestions: [],
      hiddenByFilters: 0,
    });
    expect(lines[5].results[0].registrationNumber).toBe('9903 ESP');
    expect(result.stderr).toContain('over the limit of 200 characters');
  });

  it.each([
    ['BOVINO', 'indication', 'mastitis', 12],
    [' vacas en lactacion', 'name', 'inventol', 12],
    ['gatos', 'all', 'inventol', 0],
  ])('filters by the species "%s"', async (species, mode, query, count) => {
    const [{ results, hiddenByFilters }] = jsonLines(
      await cli('search', older, '--json', '--mode', mode, '--species', species, query),
    );
    expect([results.length, hiddenByFilters]).toEqual([count, 12 - count]);
  });

  it('shows a record by its number as typed', async () => {
    expect((await cli('show', older, '9901-esp')).stdout).toContain(
      '\nVacas en lactación · Leche: 60 horas (2,5 días)\n',
    );
  });

  it('tells changed and vanished medicines, but not new ones', async () => {
    expect(JSON.parse((await cli('diff', older, newer, '--json')).stdout)).toEqual([
      { registrationNumber: '9901 ESP', severity: 'critical', lines: [expect.stringMatching(/60 horas.*96 horas/)] },
      { registrationNumber: '9902 ESP', severity: 'critical', lines: [expect.stringContaining('Ya no figura')] },
    ]);
  });

  it.each([
    [['search', older, '--species', 'dragones', 'x'], /The groups are: .*Bovino/],
    [['show', older, '990'], /No medicine has the registration number "990"/],
    [['show', older, '9901'], /Did you mean 9901 ESP\?/],
    [['show', join(older, 'catalogue'), '9901 ESP'], /is the catalogue itself/],
    [['diff', older, cutShort], /The catalogue in .*cut short cannot be read/],
    [['serve', cutShort], /is not of the size that meta.json gives/],
    [['diff', older, folder], /No catalogue is published/],
    [['serve', older, '--port', '99999'], /port from 0 to 65535/],
  ])('explains bad input (%#)', async (args, message) => {
    expect(await cli(...args)).toEqual({ code: 1, stdout: '', stderr: expect.stringMatching(message) });
  });

  it('serves ranges of an immutable snapshot to any origin, and nothing outside the catalogue', async ({
    onTestFinished,
  }) => {
    const child = startCli('serve', older, '--port', '0');
    onTestFinished(() => child.kill());
    const url = String(await once(child.stdout, 'data')).trim();
    const meta = readMeta(older);
    const ask = (path, headers, method) => fetch(`${url}/catalogue/${path}`, { headers, method });
    const file = `${meta.version}.json.gz`;

    const part = await ask(file, { range: 'bytes=10-19', 'accept-encoding': 'gzip' });
    expect([part.status, part.headers.get('content-encoding')]).toEqual([206, null]);
    expect(Object.fromEntries(part.headers)).toMatchObject({
      'content-type': 'application/gzip',
      'content-range': `bytes 10-19/${meta.sizeBytes}`,
      'cache-control': expect.stringContaining('immutable'),
      'access-control-allow-origin': '*',
      'access-control-expose-headers': expect.stringContaining('Content-Range'),
    });
    expect(Buffer.from(await part.arrayBuffer())).toEqual(readFileSync(snapshotPath(older, meta)).subarray(10, 20));
    expect(
      (await ask(file, { 'access-control-request-headers': 'range' }, 'OPTIONS')).headers.get(
        'access-control-allow-headers',
      ),
    ).toBe('range');
    const beyond = await ask(file, { range: `bytes=${meta.sizeBytes}-` });
    expect([beyond.status, beyond.headers.get('cache-control')]).toEqual([416, 'no-store']);
    expect((await ask('meta.json')).headers.get('cache-control')).toBe('no-cache');
    expect(await (await ask('privacidad.html')).text()).toContain('<h1>Privacidad</h1>');
    expect([(await ask('absent.json.gz')).status, (await ask('..%2f.cache')).status]).toEqual([404, 403]);
  });
});
