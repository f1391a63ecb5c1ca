import { MIN_SOUND, soundOf, stemOf } from '../language/spelling.ts';
import { FILLERS, isWord, tokensOf } from '../language/tokens.ts';
import { keysOf } from './text-keys.ts';

const stemsOf = (keys: string[]) =>
  keys.map((key) => {
    const sound = isWord(key) ? soundOf(key) : '';
    return sound.length >= MIN_SOUND ? stemOf(sound) : `"${key}`;
  });
const phrasesOf = (list: string) => list.split(',').map((phrase) => phrase.trim());

/**
 * Reads a synonym table, and gives the other phrases that a text can be found by. In the table, a line `a, b, c`
 * names one thing in several ways, and `a, b > c, d` lets a text that says a or b be found by c or d, but not the
 * other way round. A text says a phrase if it has all its words, in any order or spelling. It must not
 * have a word marked with `~`. Lines never chain.
 */
export function thesaurus(...tables: string[]): (text: string) => string[] {
  const rules = new Map<string, { stems: string[]; unless: string[]; gives: string[] }[]>();
  for (const line of tables.flatMap((table) => table.split('\n')).filter((each) => each.trim() !== '')) {
    const [left = '', right = left] = line.split('>');
    for (const phrase of phrasesOf(left)) {
      const [wanted = '', ...barred] = phrase.split('~');
      const stems = stemsOf(tokensOf(wanted).filter((token) => !FILLERS.has(token)));
      const first = stems[0] ?? '';
      const gives = phrasesOf(right).filter((other) => other !== phrase);
      rules.set(first, [...(rules.get(first) ?? []), { stems, unless: stemsOf(barred.flatMap(tokensOf)), gives }]);
    }
  }
  return (text) => {
    const said = new Set(stemsOf(keysOf(text)));
    return [...said]
      .flatMap((stem) => rules.get(stem) ?? [])
      .filter(({ stems, unless }) => stems.every((stem) => said.has(stem)) && !unless.some((stem) => said.has(stem)))
      .flatMap(({ gives }) => gives);
  };
}
