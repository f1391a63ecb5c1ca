import { canonicalNumber, strengthKey, unitOf, writtenNumber } from '../language/strengths.ts';
import { isNumber, isVitamin, isWord, tokensOf, vitaminStartKey } from '../language/tokens.ts';

/** What may stand between a number and the unit that it shares with a later one: "de 4 a 10 kg". */
const RANGE_WORDS = new Set(['a', 'hasta', 'y']);
const MAX_CODE_LETTERS = 5;

function unitAfter(tokens: readonly string[], at: number): string | undefined {
  const next = tokens.slice(at + 1).find((token) => !isNumber(token) && !RANGE_WORDS.has(token));
  return unitOf(next);
}

function numberKeys(tokens: readonly string[], at: number): string[] {
  const token = tokens[at] as string;
  const value = canonicalNumber(token);
  const keys = [value, writtenNumber(token), strengthKey(value, unitAfter(tokens, at))];
  // "L4" or "H5": a code, unless the number is a strength.
  const before = tokens[at - 1] ?? '';
  const isCode = isWord(before) && before.length <= MAX_CODE_LETTERS && !unitOf(before) && !unitAfter(tokens, at);
  return isCode ? [...keys, before + token] : keys;
}

function vitaminKeys(token: string): string[] {
  const name = token.slice('vit:'.length);
  const [letter, number] = [name.slice(0, 1), name.slice(1)];
  return [token, `vit:${letter}`, 'vitamina', name, letter, number].filter((key) => key !== '');
}

/** Everything that a text can be found by. */
export function keysOf(text: string): string[] {
  const tokens = tokensOf(text);
  return tokens.flatMap((token, at) => {
    if (isNumber(token)) return numberKeys(tokens, at);
    if (isVitamin(token)) return vitaminKeys(token);
    const next = tokens[at + 1] ?? '';
    const starts = isWord(next) && token.startsWith('vit') ? tokensOf(`${token} ${next[0]}`).filter(isVitamin) : [];
    return [token, ...starts.map(vitaminStartKey)];
  });
}

/** Vets call 50 mg/ml "al 5 %". */
export function percentagesOf(name: string): string[] {
  const tokens = tokensOf(name);
  return tokens.flatMap((token, at) => {
    const isConcentration = isNumber(token) && tokens[at + 1] === 'mg' && ['ml', 'g'].includes(tokens[at + 2] ?? '');
    const percent = Number((Number(canonicalNumber(token)) / 10).toPrecision(12));
    return isConcentration && percent > 0 ? [strengthKey(String(percent), '%'), `${percent}%`] : [];
  });
}
