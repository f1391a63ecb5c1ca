const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const TRIAL_DAYS = 7;
const CHECK_EVERY_MS = 12 * HOUR_MS;
const TRUSTED_FOR_MS = 7 * DAY_MS;

/** A last check that lies in the future means that the clock was set back, and says nothing of its age. */
export function isCheckDue(lastSyncAt: string | null, now: number): boolean {
  const elapsed = lastSyncAt === null ? Infinity : now - Date.parse(lastSyncAt);
  return elapsed < 0 || elapsed >= CHECK_EVERY_MS;
}

interface Ageing {
  ageMs: number;
  agedAt: string;
}

/** Counts only the clock's steps forward, so that setting it back gives no time back. */
export const aged = <Cached extends Ageing>(cached: Cached, now: number): Cached => ({
  ...cached,
  ageMs: cached.ageMs + Math.max(0, now - Date.parse(cached.agedAt)),
  agedAt: new Date(now).toISOString(),
});

export type Access = 'granted' | 'none' | 'unverified';

/** The renewal date plays no part: offline, the app cannot know that the subscription was not renewed. */
export function accessOf(cached: (Ageing & { active: boolean }) | undefined, now: number): Access {
  if (!cached?.active) return 'none';
  return aged(cached, now).ageMs > TRUSTED_FOR_MS ? 'unverified' : 'granted';
}
