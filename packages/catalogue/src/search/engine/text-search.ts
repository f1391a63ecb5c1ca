import { tokensOf } from '../language/tokens.ts';
import type { Bits } from '../store/bits.ts';
import { isBlank, rank, rankedRows, type Match, type Ranking } from './match.ts';
import { queryReader } from './query.ts';
import { suggester } from './suggestions.ts';
import type { Vocabulary } from './vocabulary.ts';

export type TextSearch = (query: string, allowed?: Bits) => Ranking & { suggestions: string[] };

/** Ranked search by words, shared by medicines and indications. */
export function textSearch(vocabulary: Vocabulary, ties: Match): TextSearch {
  const read = queryReader(vocabulary);

  function rankTokens(tokens: readonly string[], allowed?: Bits): Ranking {
    const ranking = rank(read(tokens, false), ties, allowed);
    return isBlank(ranking) ? rank(read(tokens, true), ties, allowed) : ranking;
  }

  const suggest = suggester(vocabulary, (tokens) => rankedRows(rank(read(tokens, false), ties)).length);

  return (query, allowed) => {
    const tokens = tokensOf(query);
    if (tokens.length === 0) return { groups: [], hidden: 0, suggestions: [] };
    const ranking = rankTokens(tokens, allowed);
    return { groups: ranking.groups, hidden: ranking.hidden, suggestions: suggest(query, tokens, !isBlank(ranking)) };
  };
}
