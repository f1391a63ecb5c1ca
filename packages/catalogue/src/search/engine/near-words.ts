import { soundOf } from '../language/spelling.ts';
import { lazy } from '../store/lazy.ts';
import { isWithin } from './edit-distance.ts';
import { parseSpelling, type Spelling } from './vocabulary.ts';

export interface NearWord extends Spelling {
  /** The number of edits, with fractions that place the looser kinds of likeness among them. */
  distance: number;
}

const MIN_START = 5;
const MIN_ENDING = 7;
const MAX_EDITS = 2;
const HEAD = 4;

/** One bit for each letter in a word. */
function letterMask(word: string, length = word.length): number {
  let mask = 0;
  for (let i = Math.min(length, word.length) - 1; i >= 0; i--) mask |= 1 << word.charCodeAt(i);
  return mask;
}

/** Each letter that the other word lacks costs an edit. */
function lacksAtMost(edits: number, wanted: number, held: number): boolean {
  let lacking = wanted & ~held;
  lacking &= lacking - 1;
  return (edits > 1 ? lacking & (lacking - 1) : lacking) === 0;
}

function distanceOf(typed: string, sound: string, other: Spelling, limit: number): number {
  if (other.sound === sound) return 0.5;
  if (isWithin(1, typed, other.word)) return 1;
  if (isWithin(1, sound, other.sound)) return 1.5;
  // "estreptomicina" for dihidroestreptomicina: another drug, so it is offered and never searched.
  if (typed.length >= MIN_ENDING && other.word.endsWith(typed)) return 1.75;
  if (limit > 1 && isWithin(limit, typed, other.word)) return 2;
  // A slip in a word that is still being typed.
  return typed.length >= MIN_START && isWithin(1, typed, other.word, true) ? 2.5 : Infinity;
}

/** Finds the words within one or two edits of a typed one. Letter masks rule out nearly all before any is compared. */
export function nearWordFinder(spellings: () => readonly string[]): (typed: string, limit: number) => NearWord[] {
  const masks = lazy(() => ({
    whole: spellings().map((line) => letterMask(line)),
    head: spellings().map(
      (line) => letterMask(line, HEAD + MAX_EDITS) | letterMask(line.slice(line.indexOf(' ') + 1), HEAD + MAX_EDITS),
    ),
  }));

  return (typed, limit) => {
    const lines = spellings();
    const { whole, head } = masks();
    const sound = soundOf(typed);
    // Only the letters that the word has both as written and as heard, so that one test serves both comparisons.
    const wanted = letterMask(typed) & letterMask(sound);
    const wantedHead = letterMask(typed, HEAD) & letterMask(sound, HEAD);
    const near: NearWord[] = [];
    for (let i = 0, count = lines.length; i < count; i++) {
      const letters = whole[i] as number;
      if (!lacksAtMost(limit, wanted, letters)) continue;
      const line = lines[i] as string;
      const mayEndWithIt = (wanted & ~letters) === 0 && typed.length >= MIN_ENDING && line.includes(typed);
      if (!mayEndWithIt && !lacksAtMost(limit, wantedHead, head[i] as number)) continue;
      const other = parseSpelling(line);
      const distance = other.word === typed ? Infinity : distanceOf(typed, sound, other, limit);
      if (distance < Infinity) near.push({ ...other, distance });
    }
    return near;
  };
}
