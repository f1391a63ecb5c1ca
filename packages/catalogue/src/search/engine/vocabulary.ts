import { MIN_SOUND, soundOf, soundsOfStart, stemOf } from '../language/spelling.ts';
import { noBits, type Bits } from '../store/bits.ts';
import { openKeyTable, type StoredTable } from '../store/key-table.ts';
import { lazy } from '../store/lazy.ts';
import { keysWithPrefix, lowerBound, prefixEnd, splitList } from '../store/sorted.ts';
import { COSTS, type Field, type FieldCosts } from './fields.ts';
import type { Match } from './match.ts';

export interface StoredVocabulary {
  /** Keyed by `wordKey`. */
  words: StoredTable;
  /** A sorted list of `sound word`, followed by the word with its accents where it has any. */
  sounds: string;
}

export interface Spelling {
  sound: string;
  word: string;
  accented: string;
}

export function parseSpelling(line: string): Spelling {
  const parts = line.split(' ');
  const word = parts[1] ?? '';
  return { sound: parts[0] ?? '', word, accented: parts[2] ?? word };
}

/** How far beyond the very word a look-up goes. */
export interface Reach {
  /** Longer words that start with it: nowhere, in the fields that a card shows, or in all. */
  prefixes: 'none' | 'shown' | 'all';
  /** Other spellings: of no word, of one long enough to be told by its sound, or of any. */
  variants: 'none' | 'long' | 'all';
  /** The very word is worth no more than a prefix: "d" is the start of a word, and not the D of "Arnica D4". */
  isStart?: boolean;
}

/** The words of some fields of an index. */
export interface Vocabulary {
  size: number;
  find(word: string, reach: Reach): Match;
  has(word: string): boolean;
  hasPrefix(start: string): boolean;
  /** The words that are this one in another spelling, gender or number. */
  variantsOf(word: string): Spelling[];
  spellings(): readonly string[];
}

export function openVocabulary(stored: StoredVocabulary, size: number): (fields: readonly Field[]) => Vocabulary {
  const table = lazy(() => openKeyTable(stored.words, size));
  const spellings = lazy(() => splitList(stored.sounds));

  function variantsOf(word: string, sound = soundOf(word)): Spelling[] {
    const stem = stemOf(sound);
    const longest = stem.length + 2;
    return keysWithPrefix(spellings(), stem)
      .filter((line) => line.indexOf(' ') <= longest)
      .map(parseSpelling)
      .filter((each) => each.word !== word && stemOf(each.sound) === stem);
  }

  return (fields) => {
    const costsOf: Partial<Record<string, FieldCosts>> = Object.fromEntries(fields.map((each) => [each, COSTS[each]]));

    function hasPrefix(start: string): boolean {
      const { keys } = table();
      for (let place = lowerBound(keys, start); ; place++) {
        const key = keys[place];
        if (!key?.startsWith(start)) return false;
        if (costsOf[key[key.length - 1] as string]) return true;
      }
    }

    function find(word: string, { prefixes, variants, isStart }: Reach): Match {
      const { keys, addAt } = table();
      const byCost: Bits[] = [];
      const add = (from: number, to: number, how: Exclude<keyof FieldCosts, 'hidden'>, shownOnly = false) => {
        for (let place = from; place < to; place++) {
          const key = keys[place] as string;
          const costs = costsOf[key[key.length - 1] as string];
          if (costs && !(shownOnly && costs.hidden)) addAt((byCost[costs[how]] ??= noBits(size)), place);
        }
      };
      const addWord = (other: string, how: 'variant' | 'variantPrefix') =>
        add(lowerBound(keys, other), prefixEnd(keys, `${other} `), how);

      const longer = prefixEnd(keys, `${word} `);
      add(lowerBound(keys, word), longer, isStart ? 'prefix' : 'whole');
      if (prefixes !== 'none') add(longer, prefixEnd(keys, word), 'prefix', prefixes === 'shown');
      const sound = variants === 'all' || (variants === 'long' && word.length >= MIN_SOUND) ? soundOf(word) : '';
      const shortest = variants === 'all' ? 1 : MIN_SOUND;
      if (sound.length >= shortest) {
        for (const each of variantsOf(word, sound)) addWord(each.word, 'variant');
        for (const start of soundsOfStart(word, sound).filter(({ length }) => length >= shortest)) {
          for (const line of keysWithPrefix(spellings(), start)) {
            if (!line.startsWith(word, line.indexOf(' ') + 1)) addWord(parseSpelling(line).word, 'variantPrefix');
          }
        }
      }
      const layers: Match[number][] = [];
      byCost.forEach((bits, cost) => layers.push({ cost, bits }));
      return layers;
    }

    return { size, find, has: (word) => hasPrefix(`${word} `), hasPrefix, variantsOf, spellings };
  };
}
