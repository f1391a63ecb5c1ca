// The publisher against real data and a fuller stand-in for the agency, where they lie beside the checkout.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { fold, recordText } from '@vdr/catalogue';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { cli, filesOf, hashesOf, recordsOf, removeFolder, scratchFolder, snapshotOf } from '../test/harness.ts';
import { buildCatalogue } from './build/build-catalogue.ts';
import extract from './documents/pdf-worker.ts';

const shared = (path) => fileURLToPath(new URL(`../../../../shared/${path}`, import.meta.url));
const present = existsSync(shared('agency/serve.mjs'));
if (!present) console.warn("Skipped: the publisher's suites on real data, which is not beside the checkout.");

describe.skipIf(!present)('on real data and the stand-in', () => {
  let folder;
  let port = '0';
  const at = (name) => join(folder, name);

  /** Builds `name`, starting from a copy of `from`. Document addresses hold the port, so every night has the same. */
  async function night(name, flags, from) {
    if (from) cpSync(at(from), at(name), { recursive: true });
    const agency = spawn(process.execPath, [shared('agency/serve.mjs'), '--port', port, ...flags.split(' ')]);
    try {
      const source = String(await once(agency.stdout, 'data')).trim();
      ({ port } = new URL(source));
      const result = await buildCatalogue({ out: at(name), source, rate: 0, retryDelayMs: 1 });
      return { ...result, snapshot: snapshotOf(at(name)), asked: await (await fetch(`${source}/requests`)).json() };
    } finally {
      agency.kill();
      await once(agency, 'close');
    }
  }
  const textOf = ({ snapshot, meta }, number) =>
    recordText(
      recordsOf(snapshot).find((each) => each.registrationNumber === number),
      meta,
    );
  const search = async (...args) => JSON.parse((await cli('search', at('day1'), '--json', ...args)).stdout);
  const numbers = ({ results }) => results.map(({ registrationNumber }) => registrationNumber).sort();

  let real, day1;
  beforeAll(async () => {
    folder = scratchFolder();
    real = await night('real', '--set real');
    day1 = await night('day1', '--set cases');
  });
  afterAll(() => removeFolder(folder));

  it('publishes the real medicines as one JSON document', () => {
    expect([real.meta.medicineCount, recordsOf(real.snapshot).length]).toEqual([1696, 1696]);
    expect(real.problems.filter((problem) => !problem.endsWith('answered 404'))).toEqual([]);
  });

  it.each(['4188 ESP', 'EU040 CP'])('shows everything in the recorded reply of %s', async (number) => {
    const reply = JSON.parse(readFileSync(shared(`data/rest/medicamento-${number.replace(' ', '-')}.json`), 'utf8'));
    const shown = fold((await cli('show', at('real'), number)).stdout);
    const words = [reply.labtitular, reply.labcomercializador];
    JSON.stringify({ ...reply, dispensacion: null }, (key, value) => {
      if (['nombre', 'cn'].includes(key)) words.push(value.replace(`${reply.nombre}, `, ''));
      if (key === 'cantidad') words.push(value.replace('.', ','));
      return value;
    });
    expect(words.filter((word) => !shown.includes(fold(word)))).toEqual([]);
  });

  it('answers every search case', async () => {
    const { readCases, fault } = await import(shared('cases/score-search.mjs'));
    const cases = readCases(shared('cases/search.jsonl'));
    const faults = [];
    for (const [mode, group] of Map.groupBy(cases, (each) => each.mode ?? 'all')) {
      const { stdout } = await cli('search', at('real'), '--json', '--mode', mode, ...group.map(({ query }) => query));
      faults.push(
        ...stdout
          .trim()
          .split('\n')
          .map((line, i) => fault(group[i], JSON.parse(line))),
      );
    }
    expect(faults).toEqual(cases.map(() => undefined));
  });

  it('words the real records', () => {
    expect(textOf(real, '4188 ESP')).toMatch(/Lechones destetados · Carne: 7 días[^]*229,6 mg[^]*No usar en Caballos/);
    expect(textOf(real, 'EU040 CP')).toMatch(
      /Carne: No procede[^]*Muy frecuentemente[^]*Frecuentemente[^]*muy raras[^]*21\/02\/2024/,
    );
  });

  it.each([
    ['9001 ESP', /Carne: 7 días\n.*Leche: 60 horas \(2,5 días\)\n.*Huevos: No procede[^]*990001[^]*990002/],
    [
      '9002 ESP',
      /Carne: 18 días.*intramuscular.*30 días.*subcutánea\n.*Leche: 72 horas.*intramuscular.*No consta.*subcutánea/,
    ],
    [
      '9002 ESP',
      /Ovino · Leche: No consta[^]*página 2[^]*ovejas cuya leche[^]*172,2 mg por 1 ml[^]*15 mg\/kg[^]*28 días/,
    ],
    ['9003 ESP', /Carne: 0 días[^]*Huevos: 0 días[^]*VIRUS FICTICIO, VIVO ATENUADO, CEPA X1 10E5,5/],
    ['9004 ESP', /Carne: 135 grados-día\n/],
    ['9005 ESP', /Miel: 0 días[^]*AMITRAZ 0,5 g\n/],
    ['9006 ESP', /≤ 25 kg\)[^]*No usar en Gatos/],
    ['9007 ESP', /Carne: No destinar a consumo humano/],
    ['9008 ESP', /4 semanas \(28 días\)\n.*Leche: 36 horas.*45 días[^]*si el secado dura/],
    ['9009 ESP', /20,33 mg por 1 ml/],
    ['9010 ESP', /Leche: 2 ordeños[^]*Hígado: 1,5 meses[^]*52,5 µg/],
    ['9011 ESP', /<b>FORTE<\/b> & "PLUS"\n[^]*Anulado[^]*Carne: No consta[^]*COMPOSICIÓN\nNo consta/],
    ['EU/2/99/999/101', /Carne: 11 días/],
    ['EU/2/99/999/102', /Carne: 23 días/],
  ])('words %s', (number, expected) => {
    expect(textOf(day1, number)).toMatch(expected);
  });

  it('finds the invented medicines by species, indication and former name', async () => {
    const bovine = await search('--mode', 'indication', '--species', 'bovino', 'mamitis');
    expect(numbers(bovine)).toEqual(['9001 ESP', '9008 ESP', 'EU/2/99/999/101', 'EU/2/99/999/102']);
    expect(await search('--species', 'gatos', 'permetrina')).toMatchObject({ results: [], hiddenByFilters: 1 });
    expect(numbers(await search('vetustol'))).toEqual(['9011 ESP']);
  });

  it("quotes a single product's document, and none that covers several", async () => {
    const nowhere = { page: null, text: null };
    for (const record of [real.snapshot['record/EU_2_97_004_006'], day1.snapshot['record/EU_2_99_999_101']]) {
      expect(record.spcSections).toEqual({ dosing: nowhere, withdrawal: nowhere });
    }
    expect(real.snapshot['docText/EU_2_97_004_006'].spc).toHaveLength(150);
    const { sections } = await extract({ bytes: readFileSync(shared('data/ema/btvpur-alsap-8-en.pdf')), type: 'spc' });
    expect(sections.withdrawal).toEqual({ page: 4, text: 'Zero days.' });
    expect(sections.dosing.text).toMatch(/^Apply usual[^]*Annual\.$/);
  });

  it('tells the changes of the second day, and no others', async () => {
    await night('day2', '--set cases --day 2', 'day1');
    const alerts = JSON.parse((await cli('diff', at('day1'), at('day2'), '--json')).stdout);
    expect(
      alerts
        .map(({ registrationNumber, severity, lines }) => `${registrationNumber} ${severity} ${lines.join('|')}`)
        .sort(),
    ).toEqual(
      [
        /^9001 ESP critical .*60 horas.*96 horas/,
        /^9002 ESP critical .*Suspendido/,
        /^9004 ESP critical Ya no figura/,
        /^9006 ESP critical .*Cachorros.*\|.*Prurito/,
        /^9007 ESP document .*ficha técnica.*prospecto/,
        /^9008 ESP notable .*en marzo/,
      ].map((pattern) => expect.stringMatching(pattern)),
    );
  });

  it('keeps the version on a quiet night and on a flaky one', async () => {
    expect(await night('quiet', '--set cases', 'day1')).toMatchObject({ changed: false, asked: { pdf: 0 } });
    expect(await night('flaky', '--set cases --fault flaky')).toMatchObject({
      problems: [],
      meta: { version: day1.meta.version },
    });
  });

  it.each(['detail-500', 'html-pdf', 'no-zip'])('reports %s and moves no hash', async (fault) => {
    const { snapshot, problems } = await night(fault, `--set cases --fault ${fault}`, 'day1');
    expect(hashesOf(snapshot)).toEqual(hashesOf(day1.snapshot));
    expect(problems).not.toEqual([]);
  });

  it('does not quote a superseded SPC', async () => {
    const text = textOf(await night('stale', '--set cases --day 2 --fault html-pdf', 'day1'), '9001 ESP');
    expect([text.includes('96 horas'), text.includes('60 horas')]).toEqual([true, false]);
  });

  it.each(['half', 'down'])('publishes nothing on %s', async (fault) => {
    await expect(night(fault, `--set cases --fault ${fault}`, 'day1')).rejects.toThrow(/vanished|503/);
    expect(filesOf(at(fault))).toEqual(filesOf(at('day1')));
  });
});
