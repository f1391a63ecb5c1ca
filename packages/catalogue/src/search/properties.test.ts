import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { pack, record, SPECIES, substance, term } from '../../test/fixtures.ts';
import { groupChoice, SEARCH_MODES } from '../index.ts';
import { buildIndicationIndex, buildSearchIndex } from './build.ts';
import { searchPages } from './document-search.ts';
import { isWithin } from './engine/edit-distance.ts';
import { openIndicationIndex } from './indication-index.ts';
import { openSearchIndex } from './search-index.ts';
import { hasRow, noBits } from './store/bits.ts';
import { addPackedRows, packRows, unpackRows } from './store/packing.ts';

const seed = 2027;
const word = fc.stringMatching(/^[a-zñáé]{1,9}$/);
const piece = fc.oneof(
  word,
  fc.stringMatching(/^[0-9]{1,3}([.,][0-9]{1,3})?$/),
  fc.constantFrom(...'mg mg/ml kg g % µg UI de para y a vitamina B12 K spot-on (>4 ≤ + ! " constructor'.split(' ')),
);
const phrase = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(' '));
const medicine = fc.record({
  name: fc.tuple(word, phrase).map((parts) => parts.join(' ').toUpperCase()),
  composition: fc.array(
    word.map((name) => substance(name)),
    { maxLength: 2 },
  ),
  targets: fc.subarray(['Perros', 'Vacas', 'Rumiantes', 'Porcino']),
  indications: fc.array(
    phrase.map((text) => term(null, text)),
    { maxLength: 2 },
  ),
  marketed: fc.boolean(),
});
const numbered = (list) =>
  list.map((fields, i) =>
    record({
      ...fields,
      registrationNumber: i % 2 ? `${i} ESP` : `EU/2/${i}/001`,
      packs: [pack(String(600000 + i)), pack(String(700000 + i))],
    }),
  );
const stored = (records, table = SPECIES) =>
  [buildSearchIndex(records, table), buildIndicationIndex(records)].map((each) => JSON.stringify(each));

const records = numbered(await fc.sample(medicine, { seed, numRuns: 600 }));
const [indexText, indicationText] = stored(records);
const index = openSearchIndex(indexText);
const indications = openIndicationIndex(indicationText, index);
const anyQuery = fc.oneof(
  phrase,
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string({ maxLength: 250 }),
  fc.constant('\ud800'),
);

test('every medicine is found by its own name, substances, number and codes', () => {
  for (const { id, name, composition, registrationNumber, packs } of records) {
    const row = index.rowOf(id);
    expect(index.row(row).id).toBe(id);
    for (const [mode, queries] of [
      ['name', [name]],
      ['substance', composition.map((each) => each.substance)],
      ['registration', [registrationNumber]],
      ['code', packs.map((each) => each.nationalCode)],
    ]) {
      for (const query of queries) {
        expect(index.search(query, mode).rows, query).toContain(row);
        expect(index.search(query).rows, query).toContain(row);
      }
    }
  }
});

test('a name finds something at every key press', () => {
  for (const { name } of records.slice(0, 200)) {
    const typed = [...name].map((_, i) => name.slice(0, i + 1));
    expect(typed.filter((start) => index.search(start).rows.length === 0)).toEqual([]);
  }
});

test('any query is answered, with each row once and with suggestions that find something', async () => {
  await fc.assert(
    fc.property(anyQuery, fc.constantFrom(...SEARCH_MODES), (query, mode) => {
      const { rows, suggestions } = index.search(query, mode);
      for (const found of [
        rows,
        indications.search(query).rows,
        index.search('', mode, { atcvetPrefix: query }).rows,
      ]) {
        expect(new Set(found.filter((row) => row >= 0 && row < index.size)).size).toBe(found.length);
      }
      for (const offer of suggestions) expect(index.search(offer, mode).rows).not.toEqual([]);
      expect(searchPages([query], query).length).toBeLessThan(2);
    }),
    { seed, numRuns: 1000 },
  );
});

test('a filter only hides rows, and counts them', async () => {
  await fc.assert(
    fc.property(fc.array(piece, { maxLength: 2 }), (pieces) => {
      const all = index.search(pieces.join(' ')).rows;
      const { rows, hiddenByFilters } = index.search(pieces.join(' '), 'all', { marketed: true });
      expect(rows).toEqual(all.filter((row) => index.row(row).marketed));
      expect(hiddenByFilters).toBe(all.length - rows.length);
    }),
    { seed, numRuns: 300 },
  );
});

test('case, accents, spacing and earlier searches change nothing', async () => {
  await fc.assert(
    fc.property(phrase, (query) => {
      const messy = ` ${query.toUpperCase().normalize('NFD').replaceAll(' ', '\u00a0 ')} `;
      const filters = { species: groupChoice('Bovino') };
      expect(index.search(messy, 'all', filters).rows).toEqual(
        openSearchIndex(indexText).search(query, 'all', filters).rows,
      );
      expect(indications.search(messy).rows).toEqual(indications.search(query).rows);
    }),
    { seed, numRuns: 200 },
  );
});

test('the indexes do not depend on the order of their input', () => {
  expect(stored(records.toReversed(), SPECIES.toReversed())).toEqual([indexText, indicationText]);
});

test('row lists survive packing and UTF-8, however far apart the rows are', async () => {
  await fc.assert(
    fc.property(fc.uniqueArray(fc.oneof(fc.nat(200_000), fc.constantFrom(0, 0xd000, 0x1a000))), (unsorted) => {
      const rows = unsorted.toSorted((a, b) => a - b);
      const packed = Buffer.from(packRows(rows)).toString();
      const bits = addPackedRows(noBits(200_001), packed);
      expect(unpackRows(packed)).toEqual(rows);
      expect([0, 0xd000, 0x1a000, ...rows].map((row) => hasRow(bits, row))).toEqual(
        [0, 0xd000, 0x1a000, ...rows].map((row) => rows.includes(row)),
      );
    }),
    { seed },
  );
});

test.each([
  ['abcdef', 0],
  ['abdcef', 1],
  ['bcdef', 1],
  ['abcdefg', 1],
  ['xbcdfe', 2],
  ['abcd', 2],
  ['abc', 3],
])('"%s" is %i edits from "abcdef"', (typed, edits) => {
  expect([0, 1, 2, 3].find((limit) => isWithin(limit, typed, 'abcdef'))).toBe(edits);
});
