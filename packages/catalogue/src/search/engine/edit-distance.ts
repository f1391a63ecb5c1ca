/**
 * The letters to add, drop, change or swap to turn `typed` into `word`, and into the nearest start of `word`.
 * Either is over `limit` where it is not worked out.
 */
export function editDistance(typed: string, word: string, limit: number): { whole: number; start: number } {
  const over = limit + 1;
  let twoBack: number[] = [];
  let previous: number[] = [];
  for (let j = 0; j <= word.length; j++) previous.push(Math.min(j, over));

  for (let i = 1; i <= typed.length; i++) {
    const current: number[] = [];
    let best = (current[0] = Math.min(i, over));
    for (let j = 1, end = Math.min(word.length, i + limit); j <= end; j++) {
      let cost = over;
      if (j >= i - limit) {
        const changed = (previous[j - 1] ?? over) + (typed[i - 1] === word[j - 1] ? 0 : 1);
        const isSwap = i > 1 && j > 1 && typed[i - 1] === word[j - 2] && typed[i - 2] === word[j - 1];
        const swapped = isSwap ? (twoBack[j - 2] ?? over) + 1 : over;
        cost = Math.min(changed, swapped, (previous[j] ?? over) + 1, (current[j - 1] ?? over) + 1);
      }
      current.push(cost);
      if (cost < best) best = cost;
    }
    if (best > limit) return { whole: over, start: over };
    twoBack = previous;
    previous = current;
  }
  return { whole: previous[word.length] ?? over, start: Math.min(...previous) };
}

/** One bit for each letter of a word. Each letter that another word lacks costs an edit, which rules most out at once. */
export function letterMask(word: string): number {
  let mask = 0;
  for (let i = 0; i < word.length; i++) mask |= 1 << word.charCodeAt(i);
  return mask;
}
