import { fold } from '../../fold.ts';
import { wordKey, type Field } from '../engine/fields.ts';
import type { StoredVocabulary } from '../engine/vocabulary.ts';
import { soundOf } from '../language/spelling.ts';
import { buildKeyTable } from '../store/key-table.ts';
import { joinList, splitList } from '../store/sorted.ts';
import { keysOf } from './text-keys.ts';

/** Remembers a function's answers, since most substances, forms and species come up in many rows. */
export function memoised<Value>(compute: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, compute(text));
    return known.get(text) as Value;
  };
}

export interface VocabularyBuilder {
  /** The keys of some texts in one field. */
  keys(texts: readonly string[], field: Field): string[];
  build(keysByRow: readonly (readonly string[])[]): StoredVocabulary;
}

export function vocabularyBuilder(): VocabularyBuilder {
  const accented = new Map<string, string>();
  const read = memoised((text) => {
    for (const word of text
      .normalize('NFC')
      .toLowerCase()
      .split(/[^a-zà-öø-ÿ]+/)) {
      if (/[^a-z]/.test(word)) accented.set(fold(word), word);
    }
    return keysOf(text);
  });

  return {
    keys: (texts, field) => texts.flatMap(read).map((key) => wordKey(key, field)),
    build(keysByRow) {
      const words = buildKeyTable(keysByRow);
      const spelt = new Set(splitList(words.keys).flatMap((key) => /^[a-z]{3,}(?= )/.exec(key) ?? []));
      const lines = [...spelt].map((word) => [soundOf(word), word, accented.get(word) ?? []].flat().join(' '));
      return { words, sounds: joinList(lines.sort()) };
    },
  };
}
