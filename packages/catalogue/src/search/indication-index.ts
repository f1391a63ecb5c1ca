import { parseJson } from '../snapshot/meta.ts';
import { FIELD } from './engine/fields.ts';
import { textSearch } from './engine/text-search.ts';
import { openVocabulary } from './engine/vocabulary.ts';
import { placesOfChoice } from './facets.ts';
import { allBits, hasRow } from './store/bits.ts';
import { openKeyTable } from './store/key-table.ts';
import { unpackNumbers, unpackRows } from './store/packing.ts';
import type { StoredIndications } from './stored-index.ts';
import { MAX_QUERY_LENGTH, type IndicationIndex, type IndicationResult, type SearchIndex } from './types.ts';

/** Searches uses, each one term for one species, so that words and species can only match in the same indication. */
export function openIndicationIndex(text: string, index: SearchIndex): IndicationIndex {
  const stored = parseJson(text, 'The indication index') as StoredIndications;
  const size = stored.uses.length;
  const vocabulary = openVocabulary(stored.vocabulary, size)(Object.values(FIELD));
  const { search } = textSearch(vocabulary, [{ cost: 0, bits: allBits(size) }]);
  const bySpecies = openKeyTable(stored.bySpecies, size);
  const medicines: number[][] = [];
  const medicinesOf = (use: number) => (medicines[use] ??= unpackRows(stored.medicines[use] ?? ''));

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
      const allowed = choice && bySpecies.withAny(placesOfChoice(stored.species, choice).map(String));
      const { groups, suggestions } = search(query);
      const usesByRow = new Map<number, number[]>();
      const filteredOut = new Set<number>();

      const rows = groups.flatMap((uses) => {
        const added: number[] = [];
        for (const use of uses) {
          const passes = !allowed || hasRow(allowed, use);
          for (const row of medicinesOf(use)) {
            if (!passes) filteredOut.add(row);
            else if (!usesByRow.get(row)?.push(use)) {
              usesByRow.set(row, [use]);
              added.push(row);
            }
          }
        }
        // A typed array sorts numbers natively, with no callback.
        const order = Int32Array.from(added, (row) => index.standing(row) * index.size + row).sort();
        return Array.from(order, (key) => key % index.size);
      });

      return {
        rows,
        suggestions,
        hiddenByFilters: [...filteredOut].filter((row) => !usesByRow.has(row)).length,
        matched: (row) => describe(usesByRow.get(row) ?? []),
      };
    },
  };
}
