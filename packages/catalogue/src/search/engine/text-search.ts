import { tokensOf } from '../language/tokens.ts';
import type { Bits } from '../store/bits.ts';
import { isBlank, rank, rankedRows, type Match, type Ranking } from './match.ts';
import { queryReader } from './query.ts';
import { suggester } from './suggestions.ts';
import type { Vocabulary } from './vocabulary.ts';

export interface TextSearch {
  search(query: string, allowed?: Bits): Ranking & { suggestions: string[] };
  /** The rows that have the tokens as they stand, with no allowance for a last one that is still being typed. */
  finished(tokens: readonly string[], allowed?: Bits): Ranking;
}

/** Ranked search by words, shared by medicines and indications. */
export function textSearch(vocabulary: Vocabulary, ties: Match): TextSearch {
  const read = queryReader(vocabulary);
  const finished: TextSearch['finished'] = (tokens, allowed) => rank(read(tokens, false), ties, allowed);
  const suggest = suggester(vocabulary, (tokens) => rankedRows(finished(tokens)).length);

  return {
    finished,
    search(query, allowed) {
      const tokens = tokensOf(query);
      if (tokens.length === 0) return { groups: [], hidden: 0, suggestions: [] };
      let ranking = finished(tokens, allowed);
      if (isBlank(ranking)) ranking = rank(read(tokens, true), ties, allowed);
      return { groups: ranking.groups, hidden: ranking.hidden, suggestions: suggest(query, tokens, !isBlank(ranking)) };
    },
  };
}
