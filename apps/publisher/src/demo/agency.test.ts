import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { recordText } from '@vdr/catalogue';
import express from 'express';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { buildCatalogue } from '../build/build-catalogue.ts';
import { rowsOf, withPublished } from '../published.ts';
import { listen } from '../serve/catalogue-server.ts';
import { demoAgency } from './agency.ts';
import { ATCVET_TABLE } from './atcvet.ts';
import { SPECIES_GROUPS } from './species.ts';

const out = mkdtempSync(join(tmpdir(), 'demo-'));
let agency, server, first, second;

async function publishNight(night) {
  agency = demoAgency({ night });
  const { problems } = await buildCatalogue({ out, source: server.url, rate: 0, fictitious: true });
  expect(problems).toEqual([]);
  return withPublished(out, async ({ catalogue }) => {
    const records = await Promise.all(rowsOf(catalogue).map(({ id }) => catalogue.record(id)));
    return new Map(records.map((record) => [record.registrationNumber, record]));
  });
}

const textOf = (record) => recordText(record, { checkedAt: new Date().toISOString() });

beforeAll(async () => {
  server = await listen(
    express().use((...handled) => agency(...handled)),
    0,
  );
  second = await publishNight(2);
  first = await publishNight(1);
});
afterAll(async () => {
  await server.close();
  rmSync(out, { recursive: true });
});

test('has 40 plainly invented medicines, in all 24 groups, with no national code used twice', () => {
  const records = [...first.values()];
  expect(records).toHaveLength(40);
  for (const { name, holder } of records) expect(`${name} ${holder}`).toMatch(/^\S+DEMO .*inventado/);
  const groups = new Set(records.flatMap(({ species }) => species.map(({ officialGroup }) => officialGroup)));
  expect([...groups].sort()).toEqual(Object.keys(SPECIES_GROUPS).sort());
  expect(groups.size).toBe(24);
  const codes = records.flatMap(({ packs }) => packs.map(({ nationalCode }) => nationalCode));
  expect(new Set(codes).size).toBe(codes.length);
});

test('every ATCvet code has a label at each level above it', () => {
  const codes = ATCVET_TABLE.map(({ codigo }) => codigo);
  for (const code of codes) for (const length of [2, 4, 5, 6]) expect(codes).toContain(code.slice(0, length));
});

test.each([
  ['99001 ESP', '172,2 mg por 1 ml'],
  ['99001 ESP', 'Ovino · Leche: No consta'],
  ['99001 ESP', '15 mg/kg cada 48 horas'],
  ['99001 ESP', '28 días'],
  ['99002 ESP', 'Leche: 60 horas (2,5 días)'],
  ['99003 ESP', '3 semanas (21 días)'],
  ['99009 ESP', 'Suspendido'],
  ['99012 ESP', 'Desabastecimiento ficticio'],
  ['99014 ESP', 'Anulado'],
  ['99015 ESP', 'No destinar a consumo humano'],
  ['99023 ESP', '140 grados-día'],
  ['99024 ESP', 'Miel: 0 días'],
  ['99029 ESP', 'No usar en'],
  ['99035 ESP', 'Estupefaciente'],
])('%s reads "%s"', (registration, words) => {
  expect(textOf(first.get(registration))).toContain(words);
});

test("every SPC's two sections are quoted, but for the one with a table", () => {
  for (const { registrationNumber, spcUrl, spcSections } of first.values()) {
    if (spcUrl === null) continue;
    expect(spcSections.withdrawal, registrationNumber).toEqual({
      page: 3,
      text: expect.not.stringContaining('FICTICIO'),
    });
    expect(spcSections.withdrawal.text, registrationNumber).toBeTruthy();
    expect(spcSections.dosing.text === null, registrationNumber).toBe(registrationNumber === '99016 ESP');
  }
});

test('the second night changes five medicines, each in its own way', () => {
  const changed = [...first].filter(([key, { contentHash }]) => second.get(key)?.contentHash !== contentHash);
  expect(changed.map(([key]) => key).sort()).toEqual(['99002 ESP', '99003 ESP', '99006 ESP', '99015 ESP', '99023 ESP']);
  expect(textOf(second.get('99002 ESP'))).toContain('Leche: 96 horas (4 días)');
  expect(second.get('99002 ESP').spcSections.withdrawal.text).toContain('96 horas');
  expect(second.get('99003 ESP').supplyProblems).toHaveLength(1);
  expect(second.get('99006 ESP').status).toBe('suspended');
  expect(second.get('99015 ESP').editions.spc.revision).not.toBe(first.get('99015 ESP').editions.spc.revision);
  expect(second.has('99023 ESP')).toBe(false);
});

test('gives the same bytes at any time', async () => {
  const urls = [first.get('EU/2/99/990/001').spcUrl, `${server.url}/prescripcionVET.zip`];
  const read = () =>
    Promise.all(urls.map(async (url) => Buffer.from(await (await fetch(url)).arrayBuffer()).toString('hex')));
  const before = await read();
  vi.setSystemTime('2031-07-01');
  const after = await read().finally(vi.useRealTimers);
  expect(after).toEqual(before);
});

test('has a page for each record, on which a name stays text', async () => {
  const page = await (await fetch(first.get('99029 ESP').officialUrl)).text();
  expect(page).toContain('(&gt; 10 kg ≤ 25 kg)');
  expect(page).toContain('inventado');
  expect((await fetch(`${server.url}/cimavet/rest/medicamento?nregistro=1`)).status).toBe(204);
});
