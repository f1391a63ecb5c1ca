import { parseJson } from '../snapshot/meta.ts';
import { FIELD } from './engine/fields.ts';
import { rank, rankedRows, type Match } from './engine/match.ts';
import { textSearch } from './engine/text-search.ts';
import { openVocabulary } from './engine/vocabulary.ts';
import { placesOfChoice } from './facets.ts';
import { addRow, allBits, countOnes, noBits } from './store/bits.ts';
import { lazy } from './store/lazy.ts';
import { addPackedRows, unpackNumbers, unpackRows } from './store/packing.ts';
import { STANDINGS, type StoredIndications } from './stored-index.ts';
import { MAX_QUERY_LENGTH, type IndicationIndex, type IndicationResult, type SearchIndex } from './types.ts';

/** Searches uses, each one term for one species, so that words and species can only match in the same indication. */
export function openIndicationIndex(text: string, index: SearchIndex): IndicationIndex {
  const stored = parseJson(text, 'The indication index') as StoredIndications;
  const size = stored.uses.length;
  const vocabulary = openVocabulary(stored.vocabulary, size)(Object.values(FIELD));
  const { search } = textSearch(vocabulary, [{ cost: 0, bits: allBits(size) }]);
  const speciesOfUse = lazy(() => stored.uses.map((use) => (unpackNumbers(use)[1] ?? 0) - 1));
  const standings = lazy((): Match => {
    const layers = STANDINGS.map((cost) => ({ cost, bits: noBits(index.size) }));
    for (let row = 0; row < index.size; row++) addRow((layers[index.standing(row)] as Match[number]).bits, row);
    return layers;
  });
  const usesByRow = lazy(() => {
    const byRow: number[][] = Array.from({ length: index.size }, () => []);
    stored.medicines.forEach((rows, use) => unpackRows(rows).forEach((row) => byRow[row]?.push(use)));
    return byRow;
  });
  const medicinesOf = (uses: readonly number[]) =>
    uses.reduce((bits, use) => addPackedRows(bits, stored.medicines[use] ?? ''), noBits(index.size));

  function describe(uses: readonly number[]): ReturnType<IndicationResult['matched']> {
    const indications = uses.map((use) => {
      const [term = 0, place = 0, implied] = unpackNumbers(stored.uses[use] ?? '');
      const species = (implied ? undefined : stored.species[place - 1]) ?? null;
      return [`${term} ${species?.code}`, { term: stored.terms[term] ?? '', species }] as const;
    });
    return [...new Map(indications).values()];
  }

  return {
    search(query, choice) {
      if (query.length > MAX_QUERY_LENGTH) {
        return { rows: [], suggestions: [], hiddenByFilters: 0, refusal: 'tooLong', matched: () => [] };
      }
      const chosen = choice && new Set(placesOfChoice(stored.species, choice));
      const { groups, suggestions } = search(query);
      const passes = (use: number) => !chosen || chosen.has(speciesOfUse()[use] ?? -1);
      const passing = groups.map((uses) => uses.filter(passes));
      const shown = passing.map((uses, cost) => ({ cost, bits: medicinesOf(uses) }));
      const rows = rankedRows(rank([shown], standings()));
      const matching = chosen
        ? medicinesOf(groups.flat()).reduce((sum, block) => sum + countOnes(block), 0)
        : rows.length;

      return {
        rows,
        suggestions,
        hiddenByFilters: matching - rows.length,
        matched: (row) =>
          describe(passing.flatMap((uses) => (usesByRow()[row] ?? []).filter((use) => uses.includes(use)))),
      };
    },
  };
}
