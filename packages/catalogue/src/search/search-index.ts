import { fold } from '../fold.ts';
import { medicineId } from '../record/id.ts';
import { parseJson, SnapshotError } from '../snapshot/meta.ts';
import { FIELD } from './engine/fields.ts';
import { rank, rankedRows, type Match, type Ranking } from './engine/match.ts';
import { textSearch } from './engine/text-search.ts';
import { openVocabulary } from './engine/vocabulary.ts';
import { atcvetCodeOfFacet, FACET, filterReader } from './facets.ts';
import { isStartOfNumber, nationalCodeOf, plainRegistrationKey, registrationKey } from './identifiers.ts';
import { tokensOf } from './language/tokens.ts';
import { rowReader, substanceSetOf } from './row-reader.ts';
import { hasRow, noBits, type Bits } from './store/bits.ts';
import { openKeyTable, type StoredTable } from './store/key-table.ts';
import { lazy } from './store/lazy.ts';
import { openNumberTable } from './store/number-table.ts';
import { addPackedRows } from './store/packing.ts';
import { keysWithPrefix } from './store/sorted.ts';
import type { StoredIndex } from './stored-index.ts';
import { MAX_QUERY_LENGTH, type SearchIndex, type SearchResult } from './types.ts';

const NAME_FIELDS = [FIELD.brand, FIELD.name, FIELD.nameSynonym, FIELD.species];
const SUBSTANCE_FIELDS = [FIELD.substance, FIELD.substanceDetail, FIELD.substanceSynonym, FIELD.amount];
const MAX_SUGGESTED_NUMBERS = 3;

const resultOf = (ranking: Ranking, suggestions: string[] = []): SearchResult => ({
  rows: rankedRows(ranking),
  suggestions,
  hiddenByFilters: ranking.hidden,
});
const foundAny = (result: SearchResult) => result.rows.length + result.hiddenByFilters > 0;
const DIGIT = /[0-9\uff10-\uff19]/;
const NOTHING: Ranking = { groups: [], hidden: 0 };

/** Parses the index and no more: each table is unpacked when a search first needs it. */
export function openSearchIndex(text: string): SearchIndex {
  const stored = parseJson(text, 'The search index') as StoredIndex | null;
  if (!stored?.rows?.names || !stored.vocabulary) throw new SnapshotError('damaged', 'The search index is not valid');
  const { rows, routes, byId } = stored;
  const size = rows.names.length;
  const row = rowReader(rows);

  const table = (each: StoredTable) => lazy(() => openKeyTable(each, size));
  const facets = table(stored.facets);
  const substanceSets = table(stored.substanceSets);
  const nationalCodes = lazy(() => openNumberTable(stored.nationalCodes, size));
  const registrations = table(stored.registrations);
  const standings = lazy((): Match =>
    stored.standings.map((each, cost) => ({ cost, bits: addPackedRows(noBits(size), each) })),
  );
  const readFilters = filterReader({ table: facets, size, species: rows.species, forms: rows.forms, routes });

  const vocabularyOf = openVocabulary(stored.vocabulary, size);
  const byWords = {
    all: lazy(() => textSearch(vocabularyOf(Object.values(FIELD)), standings())),
    name: lazy(() => textSearch(vocabularyOf(NAME_FIELDS), standings())),
    substance: lazy(() => textSearch(vocabularyOf(SUBSTANCE_FIELDS), standings())),
  };
  function byWordsIn(mode: keyof typeof byWords, query: string, allowed?: Bits): SearchResult {
    const ranking = byWords[mode]().search(query, allowed);
    return resultOf(ranking, ranking.suggestions);
  }

  const rankBits = (bits: Bits, allowed?: Bits) => rank([[{ cost: 0, bits }]], standings(), allowed);

  /** "1553" is not "1553 ESP", but it is what its user means. */
  const numbersStartingWith = (key: string) =>
    (/\d/.test(key) ? keysWithPrefix(registrations().keys, key) : [])
      .filter((each) => isStartOfNumber(key, each))
      .flatMap(registrations().rowsOf)
      .slice(0, MAX_SUGGESTED_NUMBERS)
      .map((each) => row(each).registrationNumber);

  function byRegistration(query: string, allowed?: Bits): SearchResult {
    const key = registrationKey(query);
    const plain = plainRegistrationKey(key);
    const known = [key, plain].find((each) => registrations().rowsOf(each).length > 0);
    return known === undefined
      ? resultOf(NOTHING, numbersStartingWith(plain))
      : resultOf(rankBits(registrations().withAny([known]), allowed));
  }

  function byCode(query: string, allowed?: Bits): SearchResult {
    const nationalCode = nationalCodeOf(query);
    if (!nationalCode) return { ...resultOf(NOTHING), refusal: 'notANationalCode' };
    return { ...resultOf(rankBits(nationalCodes()(Number(nationalCode)), allowed)), nationalCode };
  }

  /** "100000" may be a strength as well as a code, so the medicines that have the number follow the code's own. */
  function withSameNumber(coded: SearchResult, query: string, allowed?: Bits): SearchResult {
    const tokens = tokensOf(query);
    if (tokens.length > 1) return coded;
    const all = new Set([...byCode(query).rows, ...rankedRows(byWords.all().finished(tokens))]);
    const shown = [...all].filter((each) => !allowed || hasRow(allowed, each));
    return { ...coded, rows: shown, hiddenByFilters: all.size - shown.length };
  }

  function byAnything(query: string, allowed?: Bits): SearchResult {
    const hasDigit = DIGIT.test(query);
    const registered = hasDigit ? byRegistration(query, allowed) : undefined;
    // Read as words, "EU/2/13/154" would find a vaccine by its strains' numbers.
    const lacksItsPack = registered?.suggestions[0]?.startsWith('EU/');
    if (registered && (foundAny(registered) || lacksItsPack)) return registered;
    const coded = hasDigit ? byCode(query, allowed) : undefined;
    if (coded && foundAny(coded)) return withSameNumber(coded, query, allowed);
    const worded = byWordsIn('all', query, allowed);
    if (foundAny(worded)) return worded;
    return coded?.nationalCode ? coded : registered?.suggestions.length ? registered : worded;
  }

  function browse(allowed?: Bits): SearchResult {
    const listed = allowed ? rankedRows(rank([], [{ cost: 0, bits: allowed }])) : rows.names.map((_, each) => each);
    return { rows: listed, suggestions: [], hiddenByFilters: size - listed.length };
  }

  return {
    size,
    species: rows.species.filter((_, place) => !stored.unlistedSpecies.includes(place)),
    forms: rows.forms,
    routes,
    row,
    rowOf(id) {
      for (let low = 0, high = size; low < high;) {
        const middle = (low + high) >> 1;
        const candidate = byId[middle] as number;
        const its = medicineId(rows.registrationNumbers[candidate] as string);
        if (its === id) return candidate;
        if (its < id) low = middle + 1;
        else high = middle;
      }
      return undefined;
    },
    initial: (each) => stored.initials[each] ?? '#',
    search(query, mode = 'all', filters = {}) {
      if (query.length > MAX_QUERY_LENGTH) return { ...resultOf(NOTHING), refusal: 'tooLong' };
      const allowed = readFilters(filters);
      if (!/[!-~]/.test(query) && fold(query) === '') return browse(allowed);
      if (mode === 'all') return byAnything(query, allowed);
      if (mode === 'code') return byCode(query, allowed);
      if (mode === 'registration') return byRegistration(query, allowed);
      return byWordsIn(mode, query, allowed);
    },
    sameSubstances: (of) =>
      rankedRows(rankBits(substanceSets().withAny([String(substanceSetOf(rows, of))]))).filter((each) => each !== of),
    standing: (of) => standings().findIndex(({ bits }) => hasRow(bits, of)),
    atcvetCodes: () => keysWithPrefix(facets().keys, FACET.atcvet('')).map(atcvetCodeOfFacet),
  };
}
