import type { SearchResult } from '@vdr/catalogue';
import { useState } from 'react';

export interface Reveal<Result> {
  /** The matches, followed once they are revealed by those that the filters hide. */
  rows: readonly number[];
  /** Set once they are revealed: the same search with no filters. */
  unfiltered: Result | null;
  isOutside: (row: number) => boolean;
  toggle: () => void;
}

/**
 * Shows what the filters hide, for this search only. The filters stay set,
 * so that a record opened from there still warns that it is not for the chosen species.
 */
export function useReveal<Result extends SearchResult>(result: Result, searchUnfiltered: () => Result): Reveal<Result> {
  const [revealed, setRevealed] = useState<{ of: Result; unfiltered: Result } | null>(null);
  const unfiltered = revealed?.of === result ? revealed.unfiltered : null;
  const inside = new Set(unfiltered ? result.rows : []);
  const isOutside = (row: number) => unfiltered !== null && !inside.has(row);
  return {
    rows: unfiltered ? [...result.rows, ...unfiltered.rows.filter(isOutside)] : result.rows,
    unfiltered,
    isOutside,
    toggle: () => setRevealed(unfiltered ? null : { of: result, unfiltered: searchUnfiltered() }),
  };
}
