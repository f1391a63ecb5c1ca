import {
  changeWords,
  diffRecords,
  fold,
  SEVERITIES,
  worstSeverity,
  type Change,
  type MedicineRecord,
} from '@vdr/catalogue';

import type { Item } from '@/data/stored/schema';
import { favouriteMessages } from '@/messages/favourites';

export type Favourite = Item<'favourite'>;

function withChanges(favourite: Favourite, changes: Change[], version: string): Favourite {
  const told = new Set(favourite.changes.map(({ text }) => text));
  const news = changes.some(({ text }) => !told.has(text));
  return { ...favourite, changes, changed: changes.length > 0, newsIn: news ? version : favourite.newsIn };
}

export const afterVanishing = (favourite: Favourite, version: string): Favourite =>
  withChanges(
    { ...favourite, vanished: true },
    [{ severity: 'critical', text: changeWords.vanished }, ...favourite.changes],
    version,
  );

/**
 * A favourite once the catalogue has a new record for it. Changes are always counted from what the vet last saw,
 * so that several updates add up and a reverted one clears itself. `seen` is `null` where that copy is lost.
 */
export function afterChange(
  favourite: Favourite,
  seen: MedicineRecord | null,
  now: MedicineRecord,
  version: string,
): Favourite {
  const unexplained: Change[] =
    now.contentHash === favourite.seenHash ? [] : [{ severity: 'critical', text: favouriteMessages.unknownChange }];
  const changes = seen ? diffRecords(seen, now) : unexplained;
  const current = {
    ...favourite,
    medicineName: now.name,
    vanished: false,
    latestHash: now.contentHash,
    // A hash that moved with nothing to tell is the publisher's own doing.
    seenHash: changes.length > 0 ? favourite.seenHash : now.contentHash,
    // "Ya no figura" is no longer true of a medicine that has returned.
    lastRead: favourite.lastRead?.changes[0]?.text === changeWords.vanished ? null : favourite.lastRead,
  };
  return withChanges(current, changes, version);
}

/** Changed ones first, worst first; then by name. */
export function sortFavourites(favourites: Iterable<Favourite>): Favourite[] {
  const keyed = [...favourites].map((favourite) => {
    const severity = worstSeverity(favourite.changes);
    // Spanish puts ñ after every n.
    const name = fold(favourite.medicineName.replace(/ñ/gi, 'n~'));
    return { favourite, key: `${severity ? SEVERITIES.indexOf(severity) : SEVERITIES.length}${name}` };
  });
  return keyed.sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key))).map(({ favourite }) => favourite);
}
