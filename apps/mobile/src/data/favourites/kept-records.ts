import type { IsoDateTime, MedicineRecord } from '@vdr/catalogue';

import { removeAllBut } from '../platform/file-store';
import { files } from '../platform/files';
import { serial } from '../serial';
import { decodeStored, encodeStored } from '../stored/format';
import { stored } from '../stored/store';

const FOLDER = 'favourites';

export interface KeptRecord {
  record: MedicineRecord;
  checkedAt: IsoDateTime;
}

/** Adding, reading and reviewing favourites each touch a file and an entry, so they take turns. */
export const inTurn = serial();

// A file is named for its hash, so the one that an entry points to is never rewritten in place.
const pathOf = (medicineId: string, hash: string) => `${FOLDER}/${medicineId}.${hash}.json`;

export const readKeptRecord = (medicineId: string, hash: string): Promise<KeptRecord | null> =>
  files
    .readText(pathOf(medicineId, hash))
    .then((text) => decodeStored('keptRecord', text) as KeptRecord)
    .catch(() => null);

export async function keepRecord(kept: KeptRecord): Promise<void> {
  const { id, contentHash } = kept.record;
  if (!(await readKeptRecord(id, contentHash))) await files.writeText(pathOf(id, contentHash), encodeStored(kept));
}

/** Only at launch, because removing a favourite can be undone. */
export const sweepKeptRecords = (): Promise<void> =>
  inTurn(async () => {
    const { favourite, unreadable } = stored();
    if (unreadable > 0) return;
    const inUse = new Set(
      [...favourite.values()].flatMap(({ medicineId, seenHash, latestHash }) =>
        [seenHash, latestHash].map((hash) => pathOf(medicineId, hash)),
      ),
    );
    await removeAllBut(files, FOLDER, (path) => inUse.has(path));
  });
