export type Slot = 0 | 1;

export interface Comparison {
  ids: readonly [string | null, string | null];
  /** The slot that the next medicine takes: an empty one, else the one filled longer ago. */
  next: Slot;
}

export const EMPTY_COMPARISON: Comparison = { ids: [null, null], next: 0 };

/** Puts a medicine in `slot`, or in place of the older one. A medicine is never compared with itself. */
export function withMedicine({ ids, next }: Comparison, id: string, slot?: Slot): Comparison {
  const target = slot ?? (ids[0] === id ? 0 : ids[1] === id ? 1 : next);
  const otherSlot = target === 0 ? 1 : 0;
  const other = ids[otherSlot] === id ? ids[target] : ids[otherSlot];
  return { ids: target === 0 ? [id, other] : [other, id], next: otherSlot };
}
