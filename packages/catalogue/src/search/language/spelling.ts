// Spelling variants by rule: two spellings of one word get the same sound. The rules only merge letters that Spanish
// and English exchange, and never drop or swap a syllable, which is what tells one drug from the next.
const SOUNDS: Record<string, string> = { ph: 'f', ch: 'k', c: 'k', q: 'k', z: 's', y: 'i', v: 'b', h: '', m: 'n' };
const SPELLINGS = /ph|ch|qu(?=[eiy])|[cg](?=[eiy])|m(?=[bpfv])|[cqzyvh]/g;
const BEFORE_E_OR_I: Record<string, string> = { c: 's', g: 'j', qu: 'k' };

export const soundOf = (word: string): string =>
  word
    .replace(SPELLINGS, (letters, at: number) => {
      const isSoft = 'eiy'.includes(word[at + letters.length] ?? '-');
      return (isSoft ? BEFORE_E_OR_I[letters] : undefined) ?? SOUNDS[letters] ?? letters;
    })
    .replace(/(^|[ol])es(?=[kpt])/g, '$1s')
    .replace(/(.)\1+/g, '$1');

/** For a last letter whose sound depends on what follows: a next letter that changes it. */
const DECIDING_LETTER: Record<string, string> = { c: 'i', g: 'i', u: 'i', m: 'b', s: 't' };

/** Every sound that a word may start with, given its first letters and their sound as they stand. */
export function soundsOfStart(start: string, sound: string): string[] {
  const last = start[start.length - 1] ?? '';
  const next = DECIDING_LETTER[last];
  let other = sound;
  if (next) other = soundOf(start + next).slice(0, -1);
  else if (last === 'p') other = soundOf(`${start}h`);
  else if (/[ol]e$/.test(start)) other = `${sound.slice(0, -1)}s`;
  return other === sound ? [sound] : [sound, other];
}

/** Shorter sounds are shared by words that have nothing in common: ACTH and "act". */
export const MIN_SOUND = 4;

const MIN_STEM = 3;
/** A vaccine is not the feminine of "vacuno". */
const VACCINE = soundOf('vacuna');

/** A sound without its gender, its plural or its English ending: enrofloxacino, -ina and -ine share one. */
export function stemOf(sound: string): string {
  if (sound === VACCINE || sound === `${VACCINE}s`) return VACCINE;
  const stem = sound.replace(/(?:[aeo]s?|um?|s)$/, '');
  return stem.length >= MIN_STEM ? stem : sound;
}
