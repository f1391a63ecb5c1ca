import type { CatalogueMeta, MedicineRecord } from '@vdr/catalogue';

import { afterChange, afterVanishing, type Favourite } from '@/domain/favourite-rules';
import { alertMessages } from '@/messages/favourites';

import { notifier } from '../platform/notifier';
import { changeSettings, currentSettings } from '../stored/settings';
import { put, stored } from '../stored/store';
import { inTurn, keepRecord, readKeptRecord } from './kept-records';

export async function reviewFavourite(
  favourite: Favourite,
  record: MedicineRecord | null,
  meta: CatalogueMeta,
): Promise<void> {
  const { medicineId, seenHash, latestHash, vanished } = favourite;
  if (!record) {
    if (!vanished) await put('favourite', medicineId, afterVanishing(favourite, meta.version));
  } else if (vanished || record.contentHash !== latestHash) {
    const seen = await readKeptRecord(medicineId, seenHash);
    await keepRecord({ record, checkedAt: meta.checkedAt });
    await put('favourite', medicineId, afterChange(favourite, seen?.record ?? null, record, meta.version));
  }
}

const unread = () => [...stored().favourite.values()].filter((favourite) => favourite.changed);

export async function withdrawIfAllRead(): Promise<void> {
  if (unread().length === 0) await notifier.withdraw().catch(console.warn);
}

async function announce(version: string): Promise<void> {
  await withdrawIfAllRead();
  const changed = unread();
  if (changed.some(({ newsIn }) => newsIn === version) && currentSettings().alertsOn && (await notifier.isAllowed())) {
    await notifier.post({ title: alertMessages.title(changed.length), body: alertMessages.body });
  }
}

/**
 * Compares every favourite with a catalogue that they have not been compared with, and posts one notification.
 * Each step can be repeated, and the version is marked last, so a kill at any point loses no alert.
 */
export const reviewFavourites = (
  meta: CatalogueMeta,
  recordOf: (medicineId: string) => Promise<MedicineRecord | null>,
): Promise<void> =>
  inTurn(async () => {
    if (currentSettings().reviewedVersion === meta.version) return;
    const faults: unknown[] = [];
    for (const favourite of stored().favourite.values()) {
      // One record that cannot be read must not hold back the other favourites' badges.
      await recordOf(favourite.medicineId)
        .then((record) => reviewFavourite(favourite, record, meta))
        .catch((error: unknown) => faults.push(error));
    }
    if (faults.length > 0) throw faults[0];
    // The badges stand even where the system refuses the notification.
    await announce(meta.version).catch(console.warn);
    await changeSettings({ reviewedVersion: meta.version });
  });
