import type { Place } from './table.ts';

/** A run of the new file, copied from the old file at `copyFrom`, or downloaded where that is `null`. */
export interface Segment {
  offset: number;
  length: number;
  copyFrom: number | null;
}

/** Unchanged bytes between two ranges that cost less to download than one more request does. */
const JOINABLE_GAP = 2048;
export const MAX_RANGES = 400;

/**
 * How to build the new file, up to its table, out of the old one and `Range` requests.
 * `null` where it would take so many requests that one full download is better.
 */
export function planUpdate(oldPlaces: readonly Place[], newPlaces: readonly Place[]): Segment[] | null {
  const held = new Map(oldPlaces.map((place) => [place.hash, place]));
  const segments: Segment[] = [];
  for (const { offset, length, hash } of newPlaces) {
    const old = held.get(hash);
    const copyFrom = old?.length === length ? old.offset : null;
    const last = segments[segments.length - 1];
    const beforeLast = segments[segments.length - 2];
    if (last && copyFrom === (last.copyFrom === null ? null : last.copyFrom + last.length)) {
      last.length += length;
    } else if (last && copyFrom === null && beforeLast?.copyFrom === null && last.length <= JOINABLE_GAP) {
      beforeLast.length += last.length + length;
      segments.pop();
    } else {
      segments.push({ offset, length, copyFrom });
    }
  }
  return segments.filter(({ copyFrom }) => copyFrom === null).length > MAX_RANGES ? null : segments;
}

export const bytesToDownload = (segments: readonly Segment[]): number =>
  segments.reduce((sum, { length, copyFrom }) => sum + (copyFrom === null ? length : 0), 0);
