import type { Favourite } from '@/domain/favourite-rules';

import { useCatalogueState } from '../catalogue/state';
import { refTo } from '../stored/schema';
import { put, remove, stored, update } from '../stored/store';
import { inTurn, keepRecord, type KeptRecord } from './kept-records';
import { reviewFavourite, withdrawIfAllRead } from './review';

/** An update may have come since the favourite's record was read, or while it was removed. */
async function enlist(favourite: Favourite): Promise<void> {
  await put('favourite', favourite.medicineId, favourite);
  const { catalogue } = useCatalogueState.getState();
  // A record that cannot be read now is compared after the next update.
  const record = await catalogue?.record(favourite.medicineId).catch(() => undefined);
  if (catalogue && record !== undefined) await reviewFavourite(favourite, record, catalogue.meta);
}

export const addFavourite = ({ record, checkedAt }: KeptRecord): Promise<void> =>
  inTurn(async () => {
    await keepRecord({ record, checkedAt });
    await enlist({
      ...refTo(record),
      addedAt: new Date().toISOString(),
      seenHash: record.contentHash,
      latestHash: record.contentHash,
      changed: false,
      vanished: false,
      changes: [],
      newsIn: null,
      lastRead: null,
    });
  });

/** Returns how to undo it. */
export const removeFavourite = (medicineId: string): Promise<() => Promise<unknown>> =>
  inTurn(async () => {
    const favourite = stored().favourite.get(medicineId);
    await remove('favourite', [medicineId]);
    return () => inTurn(async () => favourite && enlist(favourite));
  });

/** Clears the badge, provided that the record on screen is the one that raised it. */
export const markSeen = (medicineId: string, shownHash: string): Promise<void> =>
  inTurn(async () => {
    await update('favourite', medicineId, (favourite) =>
      favourite?.changed && favourite.latestHash === shownHash
        ? {
            ...favourite,
            seenHash: shownHash,
            changed: false,
            changes: [],
            lastRead: { at: new Date().toISOString(), changes: favourite.changes },
          }
        : undefined,
    );
    await withdrawIfAllRead();
  });
