/**
 * Whether adding, dropping, changing or swapping at most `edits` letters turns `typed` into `word`, or into a start of
 * it. Trying each edit at the first difference beats the usual table for the one or two edits that matter here.
 */
export function isWithin(edits: number, typed: string, word: string, startIsEnough = false, from = 0, at = 0): boolean {
  let i = from;
  let j = at;
  if (!startIsEnough && Math.abs(typed.length - i - (word.length - j)) > edits) return false;
  while (i < typed.length && typed[i] === word[j]) {
    i++;
    j++;
  }
  if (i >= typed.length) return startIsEnough || word.length - j <= edits;
  if (edits === 0) return false;
  const left = edits - 1;
  return (
    isWithin(left, typed, word, startIsEnough, i + 1, j + 1) ||
    isWithin(left, typed, word, startIsEnough, i + 1, j) ||
    isWithin(left, typed, word, startIsEnough, i, j + 1) ||
    (typed[i] === word[j + 1] && typed[i + 1] === word[j] && isWithin(left, typed, word, startIsEnough, i + 2, j + 2))
  );
}
