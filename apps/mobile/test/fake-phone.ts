import { createHash, randomUUID } from 'node:crypto';

import { onTestFinished, vi } from 'vitest';

import { fakeHost } from './fake-host';
import { memoryFiles } from './memory-files';

const ANDROID_ROW_LIMIT = 2 * 1024 ** 2;

function memoryStorage(entries, before) {
  const read = (key) => {
    if (Buffer.byteLength(entries.get(key) ?? '') > ANDROID_ROW_LIMIT)
      throw new Error('Row too big to fit into CursorWindow');
    return entries.get(key) ?? null;
  };
  const operations = {
    getAllKeys: () => [...entries.keys()],
    getItem: read,
    multiGet: (keys) => keys.map((key) => [key, read(key)]),
    setItem: (key, value) => void entries.set(key, value),
    multiRemove: (keys) => keys.forEach((key) => entries.delete(key)),
  };
  const step = ([name, operation]) => [name, (...args) => before(name, ...args).then(() => operation(...args))];
  return Object.fromEntries(Object.entries(operations).map(step));
}

const MODULES = [
  () => import('@/data/billing/billing'),
  () => import('@/data/billing/entitlement'),
  () => import('@/data/catalogue/state'),
  () => import('@/data/catalogue/sync'),
  () => import('@/data/documents/documents'),
  () => import('@/data/favourites/actions'),
  () => import('@/data/favourites/kept-records'),
  () => import('@/data/history'),
  () => import('@/data/launch'),
  () => import('@/data/notes'),
  () => import('@/data/stored/schema'),
  () => import('@/data/stored/settings'),
  () => import('@/data/stored/store'),
];

/**
 * The app's data layer over a disk, a storage and a notification tray that outlive it. Only the platform's edge is faked.
 * `hooks.before(operation, ...args)` runs ahead of every file, storage and notification operation.
 */
export function fakePhone({ disk = new Map(), entries = new Map(), host = fakeHost(), billing = 'simulated' } = {}) {
  onTestFinished(() => {
    vi.useRealTimers();
    vi.unstubAllGlobals();
    vi.unstubAllEnvs();
  });
  let life = {};

  const phone = {
    disk,
    entries,
    host,
    hooks: {},
    posted: [],
    notificationsAllowed: true,

    /** Nothing that the running app has begun gets any further. */
    kill: () => void (life = {}),

    /** Starts the app afresh, and returns its modules' exports in one object. Nothing is loaded yet. */
    async start() {
      const own = (life = {});
      const before = async (...operation) => {
        if (own === life) await phone.hooks.before?.(...operation);
        if (own !== life) await new Promise(() => undefined);
      };
      const files = memoryFiles(disk, { before, freeBytes: () => phone.hooks.freeBytes });
      const notifier = {
        withdraw: async () => undefined,
        isAllowed: async () => phone.notificationsAllowed,
        post: (alert) => before('post').then(() => void phone.posted.push(alert.title)),
      };
      vi.resetModules();
      vi.stubEnv('EXPO_PUBLIC_BILLING', billing);
      vi.stubGlobal('fetch', host.fetch);
      vi.doMock('@react-native-async-storage/async-storage', () => ({ default: memoryStorage(entries, before) }));
      vi.doMock('@/data/platform/files', () => ({ files }));
      vi.doMock('@/data/platform/notifier', () => ({ notifier }));
      vi.doMock('@/data/platform/hash', () => ({
        sha256: (bytes) => createHash('sha256').update(bytes).digest('hex'),
      }));
      vi.doMock('expo-crypto', () => ({ randomUUID }));
      vi.doMock('expo-linking', () => ({ openURL: async () => true }));
      vi.doMock('react-native', () => ({ Platform: { select: (options) => options.default } }));

      const app = {};
      for (const load of MODULES) Object.assign(app, await load());
      return Object.assign(app, {
        state: app.useCatalogueState.getState,
        record: (id) => app.readFrom(app.state().catalogue, (catalogue) => catalogue.record(id)),
        favourite: (id) => app.stored().favourite.get(id),
        star: async (id) =>
          app.addFavourite({ record: await app.record(id), checkedAt: app.state().catalogue.meta.checkedAt }),
        read: async (id) => app.markSeen(id, (await app.record(id))?.contentHash ?? app.favourite(id).latestHash),
        /** Publishes a night's catalogue and taps "Actualizar ahora". */
        night: (records, options) => host.publish(records, options).then(() => app.checkCatalogue({ force: true })),
      });
    },

    async launch() {
      const app = await phone.start();
      await app.catchUp();
      return app;
    },

    /** A first launch that ends with these medicines installed. */
    async install(records, options) {
      await host.publish(records, options);
      const app = await phone.start();
      await app.changeSettings({ disclaimerAcceptedAt: new Date().toISOString() });
      await app.catchUp();
      host.requests.length = 0;
      return app;
    },
  };
  return phone;
}

export const HOUR = 3_600_000;

export function moveClock(ms) {
  const now = Date.now();
  vi.useFakeTimers({ toFake: ['Date'] });
  vi.setSystemTime(now + ms);
}
