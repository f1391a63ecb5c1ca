import { fold, squeeze } from '../fold.ts';
import { MAX_QUERY_LENGTH } from './types.ts';

export interface PageHit {
  /** From 1. */
  page: number;
  count: number;
  /** The first hit with the words around it, as the document has them. */
  excerpt: string;
}

const EXCERPT_BEFORE = 40;
const EXCERPT_AFTER = 80;

// The query becomes a pattern that runs on the pages as they are. Folding 150 pages first would take far longer on
// Hermes, and would lose the places that excerpts are cut from.
const MARKS = '\\u0300-\\u036f\\u00ad\\u200b-\\u200f\\u2060';
/** What may stand between two letters: accents, spaces, and the hyphen of a word broken at the end of a line. */
const LETTER_GAP = `[\\s${MARKS}]*(?:[-\\u2010][ \\t]*[\\r\\n]\\s*)?`;
const GAP = `[\\s${MARKS}]*`;
const LIGATURES = /[\ufb00-\ufb06]/g;
const ALIKE = ['.,', '-\u2010\u2011\u2012\u2013\u2014\u2212', "'\u2018\u2019", '"\u201c\u201d\u00ab\u00bb', 'μµΜ'];

const escaped = (chars: string) =>
  chars.replace(/[^a-zA-Z0-9]/g, (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`);

let spellings: Map<string, string> | undefined;

/** The characters that fold to one: "a" stands for a, A, á, À, ª… */
function charsLike(char: string): string {
  if (!spellings) {
    spellings = new Map(ALIKE.flatMap((chars) => chars.split('').map((each) => [each, chars] as const)));
    for (const [from, to] of [
      [0xa1, 0x17f],
      [0x2070, 0x2089],
    ] as const) {
      for (let code = from; code <= to; code++) {
        const each = String.fromCharCode(code);
        const folded = fold(each);
        if (/^[a-z0-9]$/.test(folded)) spellings.set(folded, (spellings.get(folded) ?? '') + each);
      }
    }
  }
  return char + char.toUpperCase().slice(0, 1) + (spellings.get(char) ?? '');
}

const isLetter = (char = '') => char >= 'a' && char <= 'z';
const isNumeric = (char = '') => /[\d.,]/.test(char);

function patternOf(phrase: string): RegExp {
  let source = '';
  let previous = '';
  phrase.split('').forEach((char, at) => {
    if (char === ' ') return;
    // Figures stay apart unless the query parts them too: "25" is not in "2 5 días".
    const isInFigure = isNumeric(previous) && isNumeric(char) && phrase[at - 1] !== ' ';
    if (previous !== '' && !isInFigure) source += isLetter(previous) && isLetter(char) ? LETTER_GAP : GAP;
    source += `[${escaped(charsLike(char))}]`;
    previous = char;
  });
  return new RegExp(source, 'g');
}

/** Spacing is ignored, but the "or al" of "por algún" is no hit for "oral". */
const straddlesWords = (hit: RegExpExecArray, wordCount: number) =>
  hit[0].split(/[^\s\u00ad\u2010-]\s+/).length > wordCount && /[a-zà-ÿ]/i.test(hit.input[hit.index - 1] ?? '');

function excerptOf(text: string, from: number, to: number): string {
  const start = Math.max(0, from - EXCERPT_BEFORE);
  const end = Math.min(text.length, to + EXCERPT_AFTER);
  // Cuts fall between words, so that no figure is shown in part.
  const before = start > 0 ? `…${text.slice(start, from).replace(/^\S*\s+/, '')}` : text.slice(0, from);
  const after = end < text.length ? `${text.slice(to, end).replace(/\s+\S*$/, '')}…` : text.slice(to);
  return squeeze(before + text.slice(from, to) + after);
}

/** The pages that hold a phrase, whatever its case, accents, spacing and line breaks. */
export function searchPages(pages: readonly string[], query: string): PageHit[] {
  const phrase = query.length > MAX_QUERY_LENGTH ? '' : fold(query);
  if (phrase === '') return [];
  const pattern = patternOf(phrase);
  const wordCount = phrase.split(' ').length;
  const mayHaveLigature = /f|st/.test(phrase);

  return pages.flatMap((page, at) => {
    const text = mayHaveLigature ? page.replace(LIGATURES, (ligature) => ligature.normalize('NFKD')) : page;
    const hits = [...text.matchAll(pattern)].filter((hit) => !straddlesWords(hit, wordCount));
    const [first] = hits;
    if (!first) return [];
    return { page: at + 1, count: hits.length, excerpt: excerptOf(text, first.index, first.index + first[0].length) };
  });
}
