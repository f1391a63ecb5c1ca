import {
  canonicalNumber,
  sameMassKeys,
  strengthKey,
  unitOf,
  unitsStartingWith,
  writtenNumber,
} from '../language/strengths.ts';
import { FILLERS, isNumber, isWord, PLAIN_SALTS, saltlessKey, TELLING_SALTS } from '../language/tokens.ts';
import { allBits } from '../store/bits.ts';
import { ABSENT } from './fields.ts';
import { both, costlier, either, type Match } from './match.ts';
import type { Reach, Vocabulary } from './vocabulary.ts';

const WHOLE: Reach = { prefixes: 'none', variants: 'none' };
const PREFIX: Reach = { prefixes: 'all', variants: 'none' };
const MIN_HIDDEN_PREFIX = 3;
const MIN_GLUED_WORD = 3;
const MIN_SALTED_WORD = 3;
const SALT_WORDS = [...TELLING_SALTS];
const OPTIONAL_WORDS = [...FILLERS, ...PLAIN_SALTS];

export const isOptional = (token: string): boolean => FILLERS.has(token) || PLAIN_SALTS.has(token);

/**
 * What a token is to its query. `unfinished` is the last token of a query that finds nothing as it stands: it is
 * then read as the start of anything, so that results stay on screen while it is being typed.
 */
type Role = 'alone' | 'required' | 'optional' | 'unfinished';

/** Turns a query's tokens into the matches that a row must be in. */
export function queryReader(vocabulary: Vocabulary): (tokens: readonly string[], unfinished: boolean) => Match[] {
  const everyRow = allBits(vocabulary.size);
  const absent: Match = [{ cost: ABSENT, bits: everyRow }];

  // A single character starts the most words, and comes up at the start of every word that is typed.
  const initials = new Map<string, Match>();
  function find(word: string, reach: Reach): Match {
    if (word.length > 1) return vocabulary.find(word, reach);
    const key = `${word} ${reach.prefixes} ${reach.variants} ${reach.isStart}`;
    const match = initials.get(key) ?? vocabulary.find(word, reach);
    initials.set(key, match);
    return match;
  }

  function number(token: string, unfinished: boolean): Match {
    const forms = [...new Set([canonicalNumber(token), writtenNumber(token)])];
    return either(...forms.map((form) => find(form, unfinished ? PREFIX : WHOLE)));
  }

  /** "spoton" or "cefacure": two words typed as one. */
  function glued(token: string): Match {
    const readings: Match[] = [];
    for (let cut = MIN_GLUED_WORD; cut < token.length && vocabulary.hasPrefix(token.slice(0, cut)); cut++) {
      const head = token.slice(0, cut);
      if (vocabulary.has(head)) readings.push(both(find(head, WHOLE), find(token.slice(cut), PREFIX)));
    }
    return costlier(either(...readings), 1);
  }

  function single(token: string, role: Role): Match {
    const unfinished = role === 'unfinished';
    if (isNumber(token)) return number(token, unfinished);
    if (!isWord(token)) return find(token, unfinished ? PREFIX : WHOLE);
    const match = find(token, {
      prefixes: unfinished || token.length >= MIN_HIDDEN_PREFIX ? 'all' : 'shown',
      variants: unfinished ? 'all' : 'long',
      isStart: role === 'alone' && (token.length < MIN_HIDDEN_PREFIX || FILLERS.has(token)),
    });
    if (role === 'optional') return [...match, ...absent];
    const isUnknown = unfinished || !vocabulary.hasPrefix(token);
    return isUnknown ? either(match, glued(token)) : match;
  }

  /** "5 mg" is 5 mg, or a 5 with no unit, and never the 5 of "5 kg". */
  function strength(token: string, word: string, role: Role): Match {
    const value = canonicalNumber(token);
    const unit = unitOf(word);
    const units = unit && role !== 'unfinished' ? [unit] : unitsStartingWith(word);
    const tied = units.map((each) => find(strengthKey(value, each), WHOLE));
    // A written "1.056" may be the decimal "1,056".
    if (unit && /\.\d{3}$/.test(token)) tied.push(find(strengthKey(token, unit), WHOLE));
    if (unit) tied.push(...sameMassKeys(value, unit).map((key) => costlier(find(key, WHOLE), 1)));
    const bare = costlier(find(strengthKey(value), WHOLE), ABSENT);
    const mayBeAWord = !unit || (role === 'unfinished' && word.length === 1 && isWord(word));
    const apart = mayBeAWord ? costlier(both(number(token, false), single(word, role)), 1) : [];
    return either(...tied, bare, apart);
  }

  /** "nex gard", "l4" or the start of "100 000": one word typed as two. `undefined` where the index has no such word. */
  function joined(first: string, second: string, role: Role): Match | undefined {
    const canJoin = isNumber(first) ? /^00?$/.test(second) : isWord(first);
    if (!canJoin || !vocabulary.hasPrefix(first + second)) return undefined;
    const asOne = find(first + second, isNumber(second) && role !== 'unfinished' ? WHOLE : PREFIX);
    const apart = both(single(first, isOptional(first) ? 'optional' : 'required'), single(second, role));
    return either(asOne, costlier(apart, 1));
  }

  /** The rows that give the substance before or after a salt with no salt at all. */
  function saltless(tokens: readonly string[], at: number): Match {
    const beside = [tokens[at - 1], tokens.slice(at + 1).find((token) => !FILLERS.has(token))];
    const words = beside.flatMap((word) =>
      word && word.length >= MIN_SALTED_WORD && isWord(word)
        ? [word, ...vocabulary.variantsOf(word).map((variant) => variant.word)]
        : [],
    );
    return costlier(either(...words.map((word) => find(saltlessKey(word), PREFIX))), ABSENT);
  }

  // While typing, all parts but the last are those of the query before.
  let remembered = new Map<string, Match | undefined>();

  return (tokens, unfinished) => {
    const previous = remembered;
    if (!unfinished) remembered = new Map();
    const recall = <Found extends Match | undefined>(key: string, read: () => Found): Found => {
      const match = previous.has(key) ? (previous.get(key) as Found) : read();
      remembered.set(key, match);
      return match;
    };
    const last = tokens.length - 1;
    const hasRequired = tokens.some((token) => !isOptional(token));
    const roleAt = (at: number): Role => {
      const token = tokens[at] as string;
      if (isOptional(token) && (hasRequired || (at < last && FILLERS.has(token)))) return 'optional';
      if (unfinished && at === last) return 'unfinished';
      return last === 0 ? 'alone' : 'required';
    };

    const matches: Match[] = [];
    for (let at = 0; at <= last; at++) {
      const token = tokens[at] as string;
      const next = tokens[at + 1];
      if (next !== undefined) {
        const role = roleAt(at + 1);
        const isStrength = isNumber(token) && (unitOf(next) || (at + 1 === last && unitsStartingWith(next).length > 0));
        const startsStrength = isNumber(next) && unitOf(tokens[at + 2]);
        const pair = isStrength
          ? recall(`${token}=${next} ${role}`, () => strength(token, next, role))
          : !startsStrength && recall(`${token}+${next} ${role}`, () => joined(token, next, role));
        if (pair) {
          matches.push(pair);
          at++;
          continue;
        }
      }
      const role = roleAt(at);
      if (role === 'optional' && at < last && FILLERS.has(token)) continue;
      const match = recall(`${token} ${role}`, () => single(token, role));
      const mayBeOptional = role === 'unfinished' && at > 0 && OPTIONAL_WORDS.some((word) => word.startsWith(token));
      const mayBeSalt =
        role === 'unfinished' ? SALT_WORDS.some((word) => word.startsWith(token)) : TELLING_SALTS.has(token);
      if (mayBeOptional) matches.push(either(match, absent));
      else matches.push(mayBeSalt ? either(match, saltless(tokens, at)) : match);
    }
    return matches;
  };
}
