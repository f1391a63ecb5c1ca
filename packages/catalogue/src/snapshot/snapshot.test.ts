import { gunzipSync } from 'node:zlib';

import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { open, period, publish, record, sha256 } from '../../test/fixtures.ts';
import { medicineId } from '../record/id.ts';
import { compress, decodeMember } from './member.ts';
import { parseMeta, SnapshotError } from './meta.ts';
import { encodePlaceList, readPlace } from './place-list.ts';
import { readPlaces } from './reader.ts';
import { bytesToDownload, MAX_RANGES, planUpdate } from './update-plan.ts';

const SEEDED = { seed: 20270106, numRuns: 150 };
const medicine = (n, days = '7') =>
  record({
    registrationNumber: `${9000 + n} ESP`,
    name: `INVENTOL ${n}`,
    withdrawalPeriods: [period('Bovino', 'Carne', days, 'Días')],
  });
const records = [1, 2, 3, 4, 5].map((n) => medicine(n));
const docText = { '9002-ESP': { spc: ['Página "uno"', 'Página dos ≤'] } };
const published = await publish(records, { docText });
const placesOf = ({ meta, bytes }) => readPlaces(meta, (at, length) => bytes.slice(at, at + length), sha256);

describe('a snapshot', () => {
  test('is one JSON document to gunzip, and one record to the reader', async () => {
    expect(JSON.parse(gunzipSync(published.bytes))['record/9002-ESP']).toEqual(records[1]);
    const catalogue = await open(published);
    expect(await catalogue.record('9002-ESP')).toEqual(records[1]);
    expect(await catalogue.docText('9002-ESP')).toEqual(docText['9002-ESP']);
    expect(await catalogue.record('1-ESP')).toBeNull();
  });

  test('depends on its content alone', async () => {
    const again = await publish([...records].reverse(), { docText, checkedAt: '2030-01-01T00:00:00.000Z' });
    expect(again.meta).toMatchObject({ version: published.meta.version, sha256: published.meta.sha256 });
    expect((await publish(records)).meta.version).not.toBe(published.meta.version);
  });

  test('that is damaged anywhere gives the right record or a SnapshotError, never a wrong one', async () => {
    const position = fc.nat(published.bytes.length - 1);
    await fc.assert(
      fc.asyncProperty(position, fc.integer({ min: 1, max: 255 }), fc.boolean(), async (at, mask, cut) => {
        const bytes = published.bytes.slice(0, cut ? at : undefined);
        if (!cut) bytes[at] ^= mask;
        const outcome = await open({ ...published, bytes })
          .then((catalogue) => Promise.all(records.map(({ id }) => catalogue.record(id))))
          .catch((error) => error);
        if (!(outcome instanceof SnapshotError)) expect(outcome).toEqual(records);
      }),
      SEEDED,
    );
  });

  test('refuses any bytes that are not the member asked for', async () => {
    await fc.assert(
      fc.property(fc.uint8Array(), (bytes) => void expect(() => decodeMember('index', bytes)).toThrow(SnapshotError)),
      SEEDED,
    );
    expect(() => decodeMember('index', compress('"atcvet":1,\n'))).toThrow(SnapshotError);
  });

  test('refuses a member that claims to inflate past the limit', () => {
    const bytes = compress('"index":1,\n').fill(0xff, -4);
    expect(() => decodeMember('index', bytes)).toThrow(expect.objectContaining({ cause: expect.any(RangeError) }));
  });

  test('has its places found one at a time in the place list', async () => {
    const places = await placesOf(published);
    const list = Buffer.from(encodePlaceList(places));
    const place = (member) => readPlace((at, length) => list.subarray(at, at + length), member);
    expect(await Promise.all(places.map((_, member) => place(member)))).toEqual(places);
    expect(await place(places.length)).toBeUndefined();
  });
});

describe('meta.json', () => {
  const reasonFor = (changes) => {
    try {
      parseMeta(typeof changes === 'string' ? changes : JSON.stringify({ ...published.meta, ...changes }));
    } catch (error) {
      return error.reason;
    }
  };

  test.each([
    [{}, undefined],
    [{ format: 2 }, 'newerFormat'],
    ['<html>', 'damaged'],
    [{ medicineCount: 0 }, 'damaged'],
    [{ version: '../store' }, 'damaged'],
    [{ sizeBytes: 2 ** 40 }, 'damaged'],
  ])('with %j gives %s', (changes, reason) => expect(reasonFor(changes)).toBe(reason));
});

describe('an update plan', () => {
  test('rebuilds the new file from the old one and the ranges', async () => {
    const night = fc.uniqueArray(fc.tuple(fc.nat(12), fc.constantFrom('7', '8')), {
      minLength: 1,
      selector: ([n]) => n,
    });
    await fc.assert(
      fc.asyncProperty(night, night, async (first, second) => {
        const [old, next] = await Promise.all(
          [first, second].map((rows) => publish(rows.map((row) => medicine(...row)))),
        );
        const parts = planUpdate(await placesOf(old), await placesOf(next)).map(({ offset, length, copyFrom }) =>
          copyFrom === null
            ? next.bytes.subarray(offset, offset + length)
            : old.bytes.subarray(copyFrom, copyFrom + length),
        );
        expect(sha256(Buffer.concat([...parts, next.bytes.subarray(next.meta.table.offset)]))).toBe(next.meta.sha256);
      }),
      { ...SEEDED, numRuns: 25 },
    );
  });

  const places = (hashes, length) => hashes.map((hash, i) => ({ offset: i * length, length, hash }));

  test('joins neighbouring ranges, and only those', () => {
    expect(planUpdate(places([...'abc'], 100), places([...'xby'], 100))).toEqual([
      { offset: 0, length: 300, copyFrom: null },
    ]);
    expect(bytesToDownload(planUpdate(places([...'abc'], 9000), places([...'xby'], 9000)))).toBe(18_000);
  });

  test('gives way to a full download past the limit of ranges', () => {
    const old = Array.from({ length: 2 * MAX_RANGES + 2 }, (_, i) => `h${i}`);
    expect(
      planUpdate(
        places(old, 9000),
        places(
          old.map((hash, i) => (i % 2 ? hash : `new${i}`)),
          9000,
        ),
      ),
    ).toBeNull();
  });
});

test('an id is safe in a path or a route, and belongs to one registration number', async () => {
  expect(['1553 ESP', 'EU/2/22/288/003'].map(medicineId)).toEqual(['1553-ESP', 'EU_2_22_288_003']);
  const numbers = fc.uniqueArray(fc.string({ unit: fc.constantFrom(...'1A /-_~.#ñ'), maxLength: 3 }), {
    minLength: 20,
  });
  await fc.assert(
    fc.property(numbers, (list) => {
      const ids = list.map(medicineId);
      expect(new Set(ids).size).toBe(list.length);
      expect(ids.join('')).toMatch(/^[\w~-]*$/);
    }),
    SEEDED,
  );
});
