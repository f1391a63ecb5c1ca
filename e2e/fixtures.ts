import { test as base, expect } from '@playwright/test';

import { startAppServer } from '../apps/publisher/src/start/app-server.ts';
import { settled, startTrial } from '../scripts/tour.ts';

export * from '../scripts/tour.ts';
export { expect };

async function serveDemo(use) {
  const server = await startAppServer();
  await use(server);
  await server.close();
}

export const test = base.extend({
  /** The demonstration's first night, shared between tests. */
  demo: [({ browserName: _browser }, use) => serveDemo(use), { scope: 'worker' }],
  /** A demonstration that the test may move to its second night. */
  ownDemo: ({ browserName: _browser }, use) => serveDemo(use),

  async page({ page }, use) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },

  /** The app on Buscar, in its trial. */
  async app({ page, demo }, use) {
    await startTrial(page, demo.url);
    await use(page);
  },
});

/** The page itself still loads, as an installed app would. */
export const airplaneMode = (page) =>
  page.route(/\/(catalogue|cimavet)\//, (route) => route.abort('internetdisconnected'));

export const cards = (page) => page.getByRole('button', { name: /(ESP|IP|CP|\/\d{3})$/ });

export async function recordNotifications(page) {
  const titles = [];
  await page.exposeFunction('notified', (title) => titles.push(title));
  await page.addInitScript(() => {
    function Notification(title) {
      window.lastNotification = Object.assign(this, { close: () => undefined });
      window.notified(title);
    }
    window.Notification = Object.assign(Notification, { permission: 'granted' });
  });
  return titles;
}

/** A real finger: down at the element's centre, held, moved, and lifted. */
export async function touch(page, element, { holdMs = 0, dx = 0, dy = 0 }) {
  // A row learns its own width just after it is drawn, sooner than any finger but not sooner than this one.
  await element.waitFor();
  await settled(page);
  const box = await element.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [{ x, y }]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 10 && (dx || dy); step++)
    await send('touchMove', [{ x: x + (dx * step) / 10, y: y + (dy * step) / 10 }]);
  await send('touchEnd', []);
}
