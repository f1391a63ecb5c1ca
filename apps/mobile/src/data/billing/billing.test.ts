import { describe, expect, test, vi } from 'vitest';

import { accessOf } from '@/domain/clock-rules';

import { billingContract } from '../../../test/billing-contract';
import { fakePhone, HOUR, moveClock } from '../../../test/fake-phone';
import { createLocalBilling } from './local-billing';

const DAY = 24 * HOUR;
const access = (app) => accessOf(app.stored().entitlement.get('only'), Date.now());

describe('the local store', () => {
  billingContract(() => {
    const service = createLocalBilling(() => undefined, vi.fn());
    return {
      service,
      backOut: () => service.switches.setState({ cancelled: true }),
      disconnect: () => service.switches.setState({ unreachable: true }),
      expire: () => service.simulate('expired'),
    };
  });
});

describe('the cached entitlement', () => {
  async function subscribed() {
    const phone = fakePhone();
    await (await phone.launch()).purchase('yearly');
    async function restartAfter(ms, unreachable = true) {
      moveClock(ms);
      const app = await phone.start();
      app.localBilling.switches.setState({ unreachable });
      await app.refreshEntitlement();
      return app;
    }
    return { phone, restartAfter };
  }

  test('holds through two restarts with the store unreachable', async () => {
    const { restartAfter } = await subscribed();
    expect([access(await restartAfter(2 * DAY)), access(await restartAfter(0))]).toEqual(['granted', 'granted']);
  });

  test('holds for 7 days past the check, even past the renewal date, and comes back with the store', async () => {
    const { restartAfter } = await subscribed();
    await restartAfter(6 * DAY, false);
    expect(access(await restartAfter(7 * DAY - HOUR))).toBe('granted');
    expect(access(await restartAfter(2 * HOUR))).toBe('unverified');
    expect((await restartAfter(0, false)).stored().entitlement.get('only')).toMatchObject({
      active: true,
      inTrial: false,
      ageMs: 0,
    });
  });

  test('gains no time from a clock that is set back, and loses none', async () => {
    const { restartAfter } = await subscribed();
    await restartAfter(5 * DAY);
    expect(access(await restartAfter(-400 * DAY))).toBe('granted');
    expect(access(await restartAfter(3 * DAY))).toBe('unverified');
  });

  test('does not make launch wait for a slow store', async () => {
    const { phone } = await subscribed();
    const app = await phone.start();
    app.billing.getEntitlement = () => new Promise(() => undefined);
    await app.catchUp();
    expect(access(app)).toBe('granted');
  });

  test('stays expired after a restart', async () => {
    const { restartAfter } = await subscribed();
    const app = await restartAfter(0, false);
    app.localBilling.simulate('expired');
    await app.refreshEntitlement();
    expect(access(await restartAfter(0, false))).toBe('none');
  });
});

test('a build without the setting never simulates a purchase', async () => {
  const app = await fakePhone({ billing: '' }).launch();
  await expect(app.purchase('monthly')).rejects.toThrow('no store');
  expect([app.localBilling, access(app)]).toEqual([null, 'none']);
});
