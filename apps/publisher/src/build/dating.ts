import { madridDate, type MedicineRecord, type RecordContent } from '@vdr/catalogue';
import { contentHash } from '@vdr/catalogue/publishing';

import { sha256 } from '../hash.ts';

/** Hashing is slow, so an untouched record keeps its hash once this many have shown that the scheme is the same. */
const SCHEME_CHECKS = 200;

/** Gives contents their hash and `updatedAt`. Where nothing at all differs from `last`, the result is `last` itself. */
export function recordDater(now: number): (content: RecordContent, last: MedicineRecord | null) => MedicineRecord {
  const today = madridDate(now);
  let checksLeft = SCHEME_CHECKS;
  return (content, last) => {
    const untouched =
      last &&
      JSON.stringify(last) === JSON.stringify({ ...content, contentHash: last.contentHash, updatedAt: last.updatedAt });
    if (untouched && checksLeft === 0) return last;
    const hash = contentHash(content, sha256);
    if (untouched) checksLeft = hash === last.contentHash ? checksLeft - 1 : Infinity;
    if (untouched && hash === last.contentHash) return last;
    return {
      ...content,
      contentHash: hash,
      updatedAt: last && (untouched || hash === last.contentHash) ? last.updatedAt : today,
    };
  };
}
