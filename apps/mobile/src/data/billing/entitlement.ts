import { accessOf, aged, type Access } from '@/domain/clock-rules';

import { serial } from '../serial';
import { ONLY, put, update, useStored } from '../stored/store';
import { billing } from './billing';
import type { PlanId, StoreEntitlement } from './service';

// A slow answer to an earlier question must not overwrite a purchase made since.
const inOrder = serial();

function cache({ active, plan, inTrial, expiresAt }: StoreEntitlement): Promise<void> {
  const checkedAt = new Date().toISOString();
  return put('entitlement', ONLY, { active, plan, inTrial, expiresAt, checkedAt, ageMs: 0, agedAt: checkedAt });
}

export const useEntitlement = () => useStored(({ entitlement }) => entitlement.get(ONLY));
export const useAccess = (): Access => useStored(({ entitlement }) => accessOf(entitlement.get(ONLY), Date.now()));

/** Asks the store, and tells whether it answered. An unreachable store only lets the cache grow older. */
export async function refreshEntitlement(): Promise<boolean> {
  await update('entitlement', ONLY, (cached) => cached && aged(cached, Date.now())).catch(console.warn);
  return inOrder(async () => cache(await billing.getEntitlement())).then(
    () => true,
    () => false,
  );
}

/** Tells whether the user now has a subscription. */
export const purchase = (plan: PlanId): Promise<boolean> =>
  inOrder(async () => {
    const result = await billing.purchase(plan);
    if (result.outcome === 'cancelled') return false;
    await cache(result.entitlement);
    return result.entitlement.active;
  });

/** Tells whether the user now has a subscription. */
export const restore = (): Promise<boolean> =>
  inOrder(async () => {
    const entitlement = await billing.restore();
    await cache(entitlement);
    return entitlement.active;
  });
