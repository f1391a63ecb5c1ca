import { fold } from '../../fold.ts';

const PLAIN_TEXT = /^[ -~]*$/;
// Decimals as they are written by hand: "1'25", and ".5", which must never be read as 5.
const HAND_DECIMAL = /(\d)['`´’](?=\d)|(^|\s)[.,](?=\d)/g;
const withComma = (_: string, digit?: string, space = '') => `${digit ?? `${space}0`},`;
const GREEK: Record<string, string> = { α: 'alfa ', β: 'beta ', γ: 'gamma ', μ: 'mc' };
// The number is part of the vitamin's name only where it is one that exists, and not the start of a strength.
const VITAMIN =
  /\bvit(?:amin[ae]?s?)?[ .-]+(?:(b ?-?(?:12|[1-9])|[dk] ?-?[1-3])(?![.,]?\d| ?(?:mg|g|ui|%))|([a-ehk])(?![a-z]))/g;
const SPACED_THOUSANDS = /\b[1-9]\d{0,2}(?: \d{3})? 000\b/g;
const TOKEN = /vit:[a-z]\d*|\d+(?:[.,]\d+)*|[a-z]+|%/g;

/** The words and numbers of a text. "Vitamina B 12" is the one token `vit:b12`, since each part means little alone. */
export function tokensOf(text: string): string[] {
  const typed = text.replace(HAND_DECIMAL, withComma);
  const plain = PLAIN_TEXT.test(typed)
    ? typed.toLowerCase()
    : fold(typed.replace(/™/g, ' ')).replace(/[αβγμ]/g, (char) => GREEK[char] ?? '');
  if (!/vit|\s000/.test(plain)) return plain.match(TOKEN) ?? [];
  const marked = plain
    .replace(/\s+/g, ' ')
    .replace(SPACED_THOUSANDS, (number) => number.replace(/ /g, '.'))
    .replace(VITAMIN, (_, long?: string, letter?: string) => ` vit:${(long ?? letter ?? '').replace(/[ -]/g, '')} `);
  return marked.match(TOKEN) ?? [];
}

export const isNumber = (token: string): boolean => token >= '0' && token < ':';
export const isVitamin = (token: string): boolean => token.startsWith('vit:');
/** The key of "vitamina" followed by a word, which reads as the vitamin of its first letter until more is typed. */
export const vitaminStartKey = (vitamin: string): string => `${vitamin}+`;
export const isWord = (token: string): boolean => token >= 'a' && !isVitamin(token);

/** Words that only link others. */
export const FILLERS = new Set(
  'a al and con contra de del e el en for frente la las los o of para por que u un una with y'.split(' '),
);

/** Salts and hydrates that do not make another drug, and that the agency names for one product but not the next. */
export const PLAIN_SALTS = new Set(
  `besilato clorhidrato dihidrato embonato hcl hemihidrato hiclato hidrocloruro hydrochloride maleato monohidrato
  pamoato tartrato trihidrato`.split(/\s+/),
);

/**
 * Salts that tell one product from another, or that are the drug itself, as in "cloruro sódico". A row may lack one
 * only if it gives the substance beside it with no salt at all.
 */
export const TELLING_SALTS = new Set(
  `calcica calcico calcio citrato fosfato magnesica magnesico magnesio mesilato potasica potasico potasio sodica sodico
  sodio sodium sulfato`.split(/\s+/),
);

/** The key of a substance that is given with no salt. It sorts apart from the words. */
export const saltlessKey = (word: string): string => `~${word}`;
