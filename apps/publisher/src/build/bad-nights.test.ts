import { diffRecords } from '@vdr/catalogue';
import { describe, expect, it } from 'vitest';

import { DAY, detailOf, FIRST_EDITION, milkSpc, period, spcLink } from '../../test/fake-agency.ts';
import { filesOf, removeFolder, setUp } from '../../test/harness.ts';

const EMPTY_PAGE = '{"totalFilas":0,"pagina":1,"resultados":[]}';

describe('a source that fails', () => {
  it.each([
    ['the nomenclátor', /zip/, 403, undefined, /nomenclátor.*403/],
    ['a nomenclátor that is no zip', /zip/, 200, undefined, /nomenclátor/],
    ['the supply list', /psuministro/, 500, undefined, /supply problems.*500/],
    ['the species table', /maestra=7/, 500, undefined, /species table/],
    ['an empty species table', /maestra=7/, 200, EMPTY_PAGE, /species table.*no groups/],
    ['the ATCvet table', /maestra=5/, 200, undefined, /ATCvet table.*not JSON/],
    ['an empty ATCvet table', /maestra=5/, 200, EMPTY_PAGE, /ATCvet table.*empty/],
  ])('%s is reported and changes nothing, even with the cache lost', async (_, path, status, body, told) => {
    const { agency, build, cache } = await setUp();
    const good = await build({ documents: false });
    removeFolder(cache);
    agency.fail(path, status, body);
    const bad = await build({ documents: false });
    expect(bad.problems).toEqual([expect.stringMatching(told)]);
    expect(bad.meta.version).toBe(good.meta.version);
  });

  it('leaves doses unknown, not empty, until the nomenclátor is first read, which is no alert', async () => {
    const { agency, build } = await setUp();
    agency.fail(/zip/, 403);
    const without = await build({ documents: false });
    expect(without.first).toMatchObject({ doses: null, shelfLife: null, composition: [{ perUnit: null }] });
    agency.intercept = () => false;
    const { first } = await build({ documents: false });
    expect(first).toMatchObject({ doses: [{ dose: '5 mg/kg' }], composition: [{ perAmount: '1', perUnit: 'ml' }] });
    expect(diffRecords(without.first, first)).toEqual([]);
  });

  it('gives the content of a clean run when requests fail once', async () => {
    const { agency, build, folder } = await setUp();
    const clean = await build();
    const failed = new Set();
    agency.intercept = (url, response) => {
      if (failed.has(url)) return false;
      failed.add(url);
      return failed.size % 2 ? response.destroy() : response.writeHead(failed.size % 4 ? 429 : 500).end();
    };
    const flaky = await build({ out: `${folder}/other`, cache: undefined });
    expect(flaky).toMatchObject({ problems: [], meta: { sha256: clean.meta.sha256 } });
  });
});

describe('a detail that fails', () => {
  it.each([
    ['an error', 500, undefined, '500'],
    ['no content', 204, '', 'empty'],
    ['a web page', 200, undefined, 'not JSON'],
    ['a field of another shape', 200, JSON.stringify(detailOf(9901, { tiemposEspera: 'ninguno' })), 'tiemposEspera'],
    ["another medicine's reply", 200, JSON.stringify(detailOf(9902)), '9902 ESP'],
    ['a hollow reply', 200, '{"nregistro":"9901 ESP","nombre":"INVENTOL","estado":{}}', 'no species'],
  ])('keeps its last good copy after %s', async (_, status, body, reason) => {
    const { agency, build } = await setUp();
    const good = await build({ documents: false });
    agency.fail(/nregistro=9901/, status, body);
    const bad = await build({ documents: false });
    expect(bad.problems).toEqual([expect.stringMatching(new RegExp(`^9901 ESP: .*${reason}`))]);
    expect(bad.first).toEqual({ ...good.first, copiedAt: good.meta.checkedAt });
  });

  it("keeps the copy's date and text night after night, with or without the cache, until it answers again", async () => {
    const { agency, build, cache } = await setUp();
    const good = await build();
    agency.fail(/nregistro=9901/);
    await build();
    removeFolder(cache);
    const later = await build();
    expect(later.first).toEqual({ ...good.first, copiedAt: good.meta.checkedAt });
    expect(later.snapshot['docText/9901-ESP']).toEqual(good.snapshot['docText/9901-ESP']);
    agency.intercept = () => false;
    expect((await build()).meta.version).toBe(good.meta.version);
  });

  it('still takes a suspension and a superseded SPC from the list', async () => {
    const { agency, build } = await setUp();
    await build();
    Object.assign(agency.details[0], { estado: { aut: 0, susp: FIRST_EDITION }, docs: [spcLink(FIRST_EDITION + DAY)] });
    agency.fail(/nregistro=9901/);
    const { first } = await build();
    expect([first.status, first.spcSections]).toEqual(['suspended', {}]);
  });

  it('is reported and left out where it has no copy', async () => {
    const { agency, build } = await setUp();
    agency.fail(/nregistro=9901/);
    const { meta, problems } = await build();
    expect([meta.medicineCount, problems]).toEqual([11, ['9901 ESP: the server answered 500; it is left out']]);
  });
});

describe('an SPC that cannot be read', () => {
  it('is marked as superseded from the night its date moves until it is read', async () => {
    const { agency, build } = await setUp();
    await build();
    agency.details[0].docs = [spcLink(FIRST_EDITION + DAY)];
    const marks = [];
    for (const documents of [false, false, true])
      marks.push((await build({ documents })).first.editions.spc.superseded);
    expect(marks).toEqual([true, true, undefined]);
  });

  it('keeps its edition, text and quotes where only the cache was lost', async () => {
    const { agency, build, cache } = await setUp();
    const good = await build();
    removeFolder(cache);
    agency.fail(/pdf/, 200);
    expect(await build()).toMatchObject({
      problems: ['9901 ESP, SPC: it is not a PDF'],
      meta: { version: good.meta.version },
    });
    expect((await build({ documents: false })).meta.version).toBe(good.meta.version);
  });

  it('keeps its hash and text but is not quoted once its date has moved, and is asked for until it comes', async () => {
    const { agency, build } = await setUp();
    const good = await build();
    agency.details[0].docs = [spcLink(FIRST_EDITION + DAY)];
    agency.fail(/pdf/, 200, agency.spc.subarray(0, -100));
    for (const bad of [await build(), await build(), await build({ documents: false })]) {
      expect([bad.hashes, bad.first.spcSections]).toEqual([good.hashes, {}]);
      expect(bad.snapshot['docText/9901-ESP']).toEqual(good.snapshot['docText/9901-ESP']);
    }
    agency.intercept = () => false;
    expect((await build()).first).toMatchObject({
      contentHash: good.first.contentHash,
      spcSections: good.first.spcSections,
    });
  });

  it.each([
    ['dated', FIRST_EDITION, FIRST_EDITION + DAY],
    ['undated', undefined, undefined],
  ])('never puts the old words of a %s SPC under a new withdrawal period', async (_, before, after) => {
    const { agency, build } = await setUp();
    agency.details[0].docs = [spcLink(before)];
    await build();
    Object.assign(agency.details[0], { tiemposEspera: [period('Leche', '96', 'Horas')], docs: [spcLink(after)] });
    agency.spc = await milkSpc(96);
    agency.fail(/pdf/, 200);
    const { first } = await build();
    expect([first.withdrawalPeriods[0].amount, first.spcSections]).toEqual(['96', {}]);
    agency.intercept = () => false;
    expect((await build()).first.spcSections.withdrawal.text).toBe('Leche: 96 horas.');
  });
});

it('stops retrying documents after a long run of failures, but still asks for each', async () => {
  const { agency, build } = await setUp();
  agency.details = Array.from({ length: 90 }, (_, i) =>
    detailOf(9901 + i, { docs: [{ ...spcLink(), url: `${agency.url}/${i}.pdf` }] }),
  );
  agency.fail(/pdf/, 503);
  expect((await build()).problems).toHaveLength(90);
  expect([agency.asked(/\/0.pdf/), agency.asked(/\/89.pdf/)]).toEqual([5, 1]);
});

describe('a night that publishes nothing', () => {
  it.each([
    ['half of the list', (agency) => (agency.listed = (_, i) => i % 2), /6 of the 12 .* --allow-removals/],
    ['an agency that is down', (agency) => agency.fail(/./, 503), /list of medicines .* 503/],
    ['an empty list', (agency) => (agency.listed = () => false), /is empty/],
    ['a list that stops early', (agency) => agency.fail(/medicamentos.*pagina=3/, 200, '{"totalFilas":0}'), /10 of 12/],
    ['details that all fail', (agency) => agency.fail(/nregistro/), /details of 11 of 12/],
  ])('says why after %s, and leaves the files alone', async (_, spoil, reason) => {
    const { agency, build, out } = await setUp();
    await build({ documents: false });
    const files = filesOf(out);
    spoil(agency);
    await expect(build()).rejects.toThrow(reason);
    expect(filesOf(out)).toEqual(files);
  });

  it('is overridden by allowRemovals', async () => {
    const { agency, build } = await setUp();
    await build({ documents: false });
    agency.listed = (_, i) => i % 2;
    expect((await build({ allowRemovals: true })).meta.medicineCount).toBe(6);
  });

  it('includes a first night with no species table', async () => {
    const { agency, build } = await setUp();
    agency.fail(/maestra=7/);
    await expect(build()).rejects.toThrow(/species table/);
  });

  it('leaves no detail behind to hide a later change', async () => {
    const { agency, build } = await setUp();
    agency.fail(/nregistro=99(?!01)/);
    await expect(build({ documents: false })).rejects.toThrow(/11 of 12/);
    agency.intercept = () => false;
    agency.details[0].tiemposEspera = [period('Leche', '96', 'Horas')];
    expect((await build({ documents: false })).first.withdrawalPeriods[0].amount).toBe('96');
  });
});

it('removes a medicine only once its detail confirms what the list says', async () => {
  const { agency, build } = await setUp();
  const good = await build({ documents: false });
  agency.listed = (_, i) => i !== 3;
  expect((await build({ documents: false })).hashes).toEqual(good.hashes);
  agency.listed = () => true;
  agency.details.splice(3, 1);
  const { hashes, log } = await build({ documents: false });
  expect(hashes).not.toHaveProperty('9904-ESP');
  expect(log).toContain('removed by the agency (9904 ESP)');
});
