import { getJson, type Shelf } from './shelf.ts';

const RESUMABLE_FOR_MS = 6 * 3_600_000;
const RUN = 'run';

/**
 * Keeps the details on `shelf` only if a run was cut short a few hours ago at most, and the agency's list is the same.
 * Returns when the oldest of them was read. A run that ends in any other way than by being killed clears the shelf.
 */
export function resumeOrStart(shelf: Shelf, listHash: string, now: number): number {
  const run = getJson<{ listHash: string; startedAt: number }>(shelf, RUN);
  if (run?.listHash === listHash && run.startedAt <= now && now - run.startedAt < RESUMABLE_FOR_MS)
    return run.startedAt;
  shelf.clear();
  shelf.put(RUN, JSON.stringify({ listHash, startedAt: now }));
  return now;
}
