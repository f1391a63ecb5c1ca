import { fold, squeeze } from '../../fold.ts';
import { unitOf } from '../language/strengths.ts';
import { isWord } from '../language/tokens.ts';
import { nearWordFinder, type NearWord } from './near-words.ts';
import { isOptional } from './query.ts';
import type { Vocabulary } from './vocabulary.ts';

const MAX_SUGGESTIONS = 3;
const MIN_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_WRONG_WORDS = 3;
const MAX_WORDS_TO_DROP = 6;
/** Corrections tried for one wrong word, and for each of several. */
const CANDIDATES = [8, 3];
const LETTER_RUN = /[a-zA-Z\u00c0-\u024f\u0300-\u036f\u00ad\u200b-\u200f\u2060]+/g;

/** The corrections of one offer, by the word as typed. */
type Fix = Map<string, NearWord>;

const DROPPED: NearWord = { sound: '', word: '', accented: '', distance: 3 };

/** Whole queries with the wrong words put right. Each one finds something; `countRows` says how much. */
export function suggester(vocabulary: Vocabulary, countRows: (tokens: readonly string[]) => number) {
  const nearWords = nearWordFinder(vocabulary.spellings);

  function correctionsOf(typed: string, foundRows: boolean, count: number): NearWord[] {
    const variants = vocabulary.variantsOf(typed).map((spelling) => ({ ...spelling, distance: 0 }));
    // With rows on screen, found by another spelling, only the closest words are worth an offer.
    const near = nearWords(typed, foundRows || typed.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2)
      .filter(({ distance }) => !foundRows || distance <= 1)
      .filter(({ word }) => !variants.some((variant) => variant.word === word));
    return [...variants, ...near]
      .filter(({ word }) => vocabulary.has(word))
      .sort((a, b) => a.distance - b.distance || a.word.length - b.word.length || (a.word < b.word ? -1 : 1))
      .slice(0, count);
  }

  function fixesOf(wrong: readonly string[], foundRows: boolean): Fix[] {
    const count = CANDIDATES[Number(wrong.length > 1)] as number;
    return wrong.reduce<Fix[]>(
      (fixes, typed) => {
        const corrections = correctionsOf(typed, foundRows, count);
        return fixes.flatMap((fix) => corrections.map((correction) => new Map(fix).set(typed, correction)));
      },
      [new Map()],
    );
  }

  /** For a query whose words all exist, but in no one row: the word to leave out that keeps it most particular. */
  function shortened(tokens: readonly string[], words: readonly string[]): Fix[] {
    const narrowest = (words.length > 1 ? words.slice(0, MAX_WORDS_TO_DROP) : [])
      .map((word) => ({ word, rows: countRows(tokens.filter((token) => token !== word)) }))
      .filter(({ rows }) => rows > 0)
      .sort((a, b) => a.rows - b.rows)[0];
    return narrowest ? [new Map([[narrowest.word, DROPPED]])] : [];
  }

  return (query: string, tokens: readonly string[], foundRows: boolean): string[] => {
    const words = tokens.filter((token) => token.length >= MIN_LENGTH && isWord(token) && !isOptional(token));
    const unknown = words.filter((word) => !vocabulary.hasPrefix(word) && !unitOf(word));
    if (unknown.length > MAX_WRONG_WORDS || (foundRows && unknown.length === 0)) return [];

    // A slip can make the start of another word. A whole word is never corrected: fenobarbital is not pentobarbital.
    const doubtful = words.filter((word) => !vocabulary.has(word)).slice(0, MAX_WRONG_WORDS);
    const fixes =
      unknown.length > 0
        ? fixesOf(unknown, foundRows)
        : [...doubtful.flatMap((word) => fixesOf([word], foundRows)), ...shortened(tokens, words)];

    const offers = fixes
      .map((fix) => ({
        fix,
        distance: [...fix.values()].reduce((sum, { distance }) => sum + distance, 0),
        rows: countRows(tokens.map((token) => fix.get(token)?.word ?? token).filter((token) => token !== '')),
      }))
      .filter(({ rows }) => rows > 0)
      .sort((a, b) => a.distance - b.distance || b.rows - a.rows);
    const farthest = Math.max(offers[0]?.distance ?? 0, 1) + 1;
    const clean = squeeze(query);
    const texts = offers
      .filter(({ distance }) => distance < farthest)
      .map(({ fix }) => squeeze(clean.replace(LETTER_RUN, (run) => fix.get(fold(run))?.accented ?? run)));
    return [...new Set(texts)].filter((text) => text !== clean).slice(0, MAX_SUGGESTIONS);
  };
}
