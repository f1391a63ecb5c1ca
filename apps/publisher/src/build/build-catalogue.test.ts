import { once } from 'node:events';
import { readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { diffRecords } from '@vdr/catalogue';
import { record } from '@vdr/catalogue/testing';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { DAY, FIRST_EDITION, milkSpc, period, spcLink } from '../../test/fake-agency.ts';
import { filesOf, setUp, startCli } from '../../test/harness.ts';
import { PAGE_BREAK, pdfOf, spcLines } from '../../test/pdfs.ts';
import { metaPath, snapshotPath } from '../published.ts';
import { recordDater } from './dating.ts';
import { recordParker } from './parked-records.ts';
import { resumeOrStart } from './resume.ts';
import { openShelf } from './shelf.ts';

afterEach(() => vi.useRealTimers());
const skipDays = (days) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + days * DAY });

describe('good nights', () => {
  it('publishes every source in one record, with its text and the legal pages', async () => {
    const { build, out } = await setUp();
    const { meta, first, snapshot, problems } = await build();
    expect([meta.medicineCount, meta.fictitious, problems]).toEqual([12, false, []]);
    expect(first).toMatchObject({
      composition: [{ amount: '12.5', unit: 'mg', perAmount: '1', perUnit: 'ml' }],
      shelfLife: { afterOpening: ['28 días'] },
      officialUrl: 'https://cimavet.aemps.es/cimavet/publico/detalle.html?nregistro=9901%20ESP',
      spcUrl: spcLink().url,
      spcSections: { withdrawal: { page: 1, text: 'Leche: 60 horas.' } },
      copiedAt: null,
    });
    expect(snapshot['docText/9901-ESP'].spc).toEqual([expect.stringContaining('Leche: 60 horas.')]);
    expect(snapshot['record/9902-ESP'].supplyProblems[0].note).toBe('Hay alternativas:\n* INVENTOL 9903');
    expect(snapshot.atcvet.map(([code]) => code)).toEqual(['QY01', 'QZ', 'QZ01AA01']);
    expect(Object.keys(filesOf(out)).sort()).toEqual(
      [`${meta.version}.json.gz`, 'meta.json', 'privacidad.html', 'terminos.html'].sort(),
    );
  });

  it('moves only checkedAt, and asks for no dated PDF, when nothing is new', async () => {
    const { agency, build } = await setUp();
    const first = await build();
    skipDays(30);
    const second = await build();
    expect(second).toMatchObject({ changed: false, meta: { ...first.meta, checkedAt: new Date().toISOString() } });
    expect(agency.asked(/pdf/)).toBe(0);
  });

  it('sees a change that the list does not show, and dates that medicine alone', async () => {
    const { agency, build } = await setUp();
    const before = await build({ documents: false });
    agency.details[0].tiemposEspera = [period('Leche', '96', 'Horas')];
    expect((await build({ documents: false })).first.withdrawalPeriods[0].amount).toBe('96');
    skipDays(2);
    agency.details[0].tiemposEspera = [period('Leche', '4', 'Ordeños')];
    const after = await build({ documents: false });
    expect(after.first.updatedAt > before.first.updatedAt).toBe(true);
    expect(after.snapshot['record/9902-ESP']).toEqual(before.snapshot['record/9902-ESP']);
    expect(after.log).toContain('the withdrawal unit "Ordeños" is kept as given (9901 ESP)');
  });

  it('publishes a change in a table alone', async () => {
    const { agency, build } = await setUp();
    await build({ documents: false });
    agency.fail(/maestra=5/, 200, '{"totalFilas":1,"resultados":[{"codigo":"QX","nombre":"NUEVOS"}]}');
    expect((await build({ documents: false })).snapshot.atcvet[0]).toEqual(['QX', 'NUEVOS']);
  });

  it('keeps the seven newest versions', async () => {
    const { agency, build, out } = await setUp();
    const names = [];
    for (let night = 0; night < 9; night++) {
      agency.details[0].tiemposEspera = [period('Leche', String(night), 'Horas')];
      names.push(`${(await build({ documents: false })).meta.version}.json.gz`);
    }
    expect(
      Object.keys(filesOf(out))
        .filter((name) => name.endsWith('.gz'))
        .sort(),
    ).toEqual(names.slice(2).sort());
  });

  it('marks invented medicines, and keeps their record pages off the agency', async () => {
    const { agency, build } = await setUp();
    const { meta, first } = await build({ fictitious: true, documents: false });
    expect([meta.fictitious, new URL(first.officialUrl).origin]).toEqual([true, agency.url]);
  });
});

describe('revisions', () => {
  it('alerts only when both the file and its words change', async () => {
    const { agency, build, folder } = await setUp();
    let [before, edition] = [(await build({ documents: false })).first, FIRST_EDITION];
    const severitiesWith = async (spc) => {
      agency.spc = await spc;
      agency.details[0].docs = [spcLink((edition += DAY))];
      const { first } = await build();
      const changes = diffRecords(before, first);
      before = first;
      return changes.map(({ severity }) => severity);
    };
    expect(await severitiesWith(milkSpc(60))).toEqual([]);
    const { contentHash } = before;
    expect(await severitiesWith(pdfOf(spcLines({ withdrawal: ['Leche:  60', PAGE_BREAK, 'horas.'] })))).toEqual([]);
    expect(await severitiesWith(pdfOf([]))).toEqual([]);
    expect(await severitiesWith(milkSpc(60, { title: 'Guardado otra vez' }))).toEqual([]);
    expect(before.contentHash).toBe(contentHash);
    expect(await severitiesWith(milkSpc(96))).toEqual(['document']);
    expect((await build({ out: join(folder, 'other'), cache: undefined })).first.editions).toEqual(before.editions);
  });

  it('asks for an undated document once a week', async () => {
    const { agency, build } = await setUp();
    agency.details[0].docs = [spcLink(undefined)];
    await build();
    const nights = [];
    for (let night = 0; night < 14; night++) {
      skipDays(1);
      await build();
      if (agency.asked(/pdf/) > 0) nights.push(night);
    }
    expect(nights).toEqual([nights[0], nights[0] + 7]);
  });
});

describe('the cache and the published folder', () => {
  it('resumes a run that was killed, without asking again for its details', async () => {
    const { agency, build, out, cache } = await setUp();
    agency.intercept = (url) => url.includes('nregistro=9912');
    const child = startCli(
      'build',
      '--out',
      out,
      '--cache',
      cache,
      '--source',
      agency.url,
      '--rate',
      '0',
      '--no-documents',
    );
    await vi.waitUntil(
      () => agency.asked(/9912/) && readdirSync(join(cache, '127.0.0.1/details')).length === 12,
      60_000,
    );
    child.kill('SIGKILL');
    await once(child, 'close');
    for (const folder of [out, join(cache, '127.0.0.1')]) utimesSync(join(folder, '.build.lock'), 0, 0);
    agency.intercept = () => false;
    expect((await build({ documents: false })).meta.medicineCount).toBe(12);
    expect(agency.asked(/nregistro/)).toBeLessThanOrEqual(2);
  });

  it.each([
    ['the same list', 'list', 1000, true],
    ['another list', 'other', 1000, false],
    ['the next night', 'list', DAY, false],
    ['a clock set back', 'list', -1000, false],
  ])('decides whether to resume with %s', async (_, listHash, elapsed, resumes) => {
    const shelf = openShelf((await setUp()).cache);
    resumeOrStart(shelf, 'list', DAY);
    shelf.put('9901 ESP', 'reply');
    expect(resumeOrStart(shelf, listHash, DAY + elapsed)).toBe(resumes ? DAY : DAY + elapsed);
    expect(shelf.keep('9901 ESP')).toBe(resumes);
  });

  it('lets two builds take turns', async () => {
    const { agency, build } = await setUp();
    const results = await Promise.all([build(), build()]);
    expect(results.map(({ changed }) => changed).sort()).toEqual([false, true]);
    expect(agency.asked(/pdf/)).toBe(1);
  });

  it('publishes nothing of a damaged cache, and repairs a damaged snapshot', async () => {
    const { build, out, cache } = await setUp();
    const { meta } = await build();
    const entries = readdirSync(cache, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
    for (const path of [snapshotPath(out, meta), ...entries.map(({ parentPath, name }) => join(parentPath, name))]) {
      const bytes = readFileSync(path);
      bytes[bytes.length >> 1] ^= 1;
      writeFileSync(path, bytes);
    }
    expect((await build()).problems).toEqual([expect.stringContaining('damaged')]);
    expect(filesOf(out)[`${meta.version}.json.gz`]).toBe(meta.sha256);
  });

  it('refuses a newer format, a public cache and a source that is no origin', async () => {
    const { agency, build, out } = await setUp();
    await build({ documents: false });
    await expect(build({ cache: join(out, 'catalogue/cache') })).rejects.toThrow(/public/);
    await expect(build({ source: `${agency.url}/rest` })).rejects.toThrow(/must be an origin/);
    writeFileSync(metaPath(out), '{"format":99}');
    await expect(build()).rejects.toThrow(/newer format/);
  });

  it('parks a record without changing a byte of it', async () => {
    const park = recordParker(openShelf((await setUp()).cache), 0);
    const records = ['9901 ESP', '9902 ESP'].map((registrationNumber) => record({ registrationNumber }));
    expect(JSON.stringify(records.map(park))).toBe(JSON.stringify(records));
  });

  it('rehashes untouched records after a change of scheme, without redating them', () => {
    const dated = recordDater(Date.parse('2030-01-01'));
    const current = record();
    const last = { ...dated(current, null), contentHash: 'older scheme', updatedAt: current.updatedAt };
    for (let i = 0; i < 300; i++) expect(dated(last, last)).toEqual(current);
  });
});
