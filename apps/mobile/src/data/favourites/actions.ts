import { refTo } from '../stored/schema';
import { put, remove, update } from '../stored/store';
import { inTurn, keepRecord, type KeptRecord } from './kept-records';

export const addFavourite = ({ record, checkedAt }: KeptRecord, vanished = false): Promise<void> =>
  inTurn(async () => {
    await keepRecord({ record, checkedAt });
    await put('favourite', record.id, {
      ...refTo(record),
      addedAt: new Date().toISOString(),
      seenHash: record.contentHash,
      latestHash: record.contentHash,
      changed: false,
      vanished,
      changes: [],
      newsIn: null,
      lastRead: null,
    });
  });

export const removeFavourite = (medicineId: string): Promise<() => Promise<unknown>> =>
  inTurn(() => remove('favourite', [medicineId]));

/** Clears the badge, provided that the record on screen is the one that raised it. */
export const markSeen = (medicineId: string, shownHash: string): Promise<void> =>
  inTurn(() =>
    update('favourite', medicineId, (favourite) =>
      favourite?.changed && favourite.latestHash === shownHash
        ? {
            ...favourite,
            seenHash: shownHash,
            changed: false,
            changes: [],
            lastRead: { at: new Date().toISOString(), changes: favourite.changes },
          }
        : undefined,
    ),
  );
