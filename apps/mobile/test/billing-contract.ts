import { expect, test } from 'vitest';

/**
 * What any `BillingService` must do. `newCustomer()` gives a `service` for someone who has never subscribed,
 * and the store's side: `backOut()` of the next purchase, `expire()` the subscription, and `disconnect()`.
 */
export function billingContract(newCustomer) {
  test('offers a monthly and a yearly plan, priced, with a trial', async () => {
    const { service } = await newCustomer();
    const plans = await service.getPlans();
    expect(plans.map(({ id }) => id).sort()).toEqual(['monthly', 'yearly']);
    for (const plan of plans) expect(plan).toMatchObject({ price: expect.stringMatching(/\d/), trialEligible: true });
    expect([(await service.getEntitlement()).active, (await service.restore()).active]).toEqual([false, false]);
  });

  test.each(['monthly', 'yearly'])('a first %s purchase starts a 7-day trial, which restoring finds', async (plan) => {
    const { service } = await newCustomer();
    const { outcome, entitlement } = await service.purchase(plan);
    expect([outcome, entitlement]).toMatchObject(['purchased', { active: true, plan, inTrial: true }]);
    expect((Date.parse(entitlement.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7);
    expect([await service.getEntitlement(), await service.restore()]).toEqual([entitlement, entitlement]);
  });

  test('backing out is no error, and buys nothing', async () => {
    const { service, backOut } = await newCustomer();
    await backOut();
    expect(await service.purchase('monthly')).toEqual({ outcome: 'cancelled' });
    expect((await service.getEntitlement()).active).toBe(false);
  });

  test('there is no second trial', async () => {
    const { service, expire } = await newCustomer();
    await service.purchase('monthly');
    await expire();
    expect((await service.getEntitlement()).active).toBe(false);
    expect((await service.getPlans()).map(({ trialEligible }) => trialEligible)).toEqual([false, false]);
    expect((await service.purchase('yearly')).entitlement).toMatchObject({ active: true, inTrial: false });
  });

  test('an unreachable store rejects, and never answers "not active"', async () => {
    const { service, disconnect } = await newCustomer();
    await service.purchase('monthly');
    await disconnect();
    for (const call of ['getPlans', 'getEntitlement', 'restore', 'purchase'])
      await expect(service[call]('monthly')).rejects.toThrow();
  });
}
