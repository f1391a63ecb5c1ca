import { createHash } from 'node:crypto';

import { describe, expect, test, vi } from 'vitest';

import { medicine } from '../../../test/fake-host';
import { fakePhone, HOUR, moveClock } from '../../../test/fake-phone';

const NUMBERS = [9001, 9002, 9003, 9004, 9005, 9006];
const night = (hours) => NUMBERS.map((number) => medicine(number, number === 9002 || number === 9005 ? hours : '60'));
// Text that does not compress, so that documents are most of the file, as they are in a real catalogue.
const noise = (seed) => createHash('shake256', { outputLength: 6000 }).update(String(seed)).digest('base64');
const OPTIONS = { docText: Object.fromEntries(NUMBERS.map((number) => [`${number}-ESP`, { spc: [noise(number)] }])) };

const milkHours = async (app) => (await app.record('9002-ESP')).withdrawalPeriods[1].amount;
const folders = ({ disk }) => new Set([...disk.keys()].flatMap((path) => path.match(/^catalogue\/[^/]+/) ?? []));
const snapshotRequests = ({ host }) => host.requests.filter(({ name }) => name !== 'meta.json');
const pathEnding = ({ disk }, name) => [...disk.keys()].find((path) => path.endsWith(name));

async function beforeUpdate() {
  const phone = fakePhone();
  const app = await phone.install(night('60'), OPTIONS);
  const meta = await phone.host.publish(night('96'), OPTIONS);
  return { phone, app, meta, update: () => app.checkCatalogue({ force: true }) };
}

describe('an update', () => {
  test('downloads only the changed members, and removes the old catalogue', async () => {
    const { phone, app, meta, update } = await beforeUpdate();
    expect(await update()).toBe(true);
    expect(await milkHours(app)).toBe('96');
    expect(snapshotRequests(phone).map(({ range }) => Boolean(range))).toEqual([true, true, true]);
    expect(snapshotRequests(phone).reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(meta.sizeBytes / 10);
    expect(folders(phone)).toEqual(new Set([`catalogue/${meta.version}`]));
  });

  test('to the same version downloads nothing, and takes the new date', async () => {
    const phone = fakePhone();
    const app = await phone.install(night('60'), { checkedAt: '2027-01-01T03:00:00.000Z' });
    await app.night(night('60'), { checkedAt: '2027-01-02T03:00:00.000Z' });
    expect(snapshotRequests(phone)).toEqual([]);
    expect((await phone.launch()).state().catalogue.meta.checkedAt).toBe('2027-01-02T03:00:00.000Z');
  });

  test.each(['ignoreRange', 'wrongRange'])('from a host with %s costs one full download', async (fault) => {
    const { phone, app, update } = await beforeUpdate();
    phone.host.switches = { [fault]: true };
    await update();
    expect(await milkHours(app)).toBe('96');
    expect(snapshotRequests(phone).map(({ range }) => Boolean(range))).toEqual([true, false]);
  });

  test('over an old file that has rotted costs one full download', async () => {
    const { phone, app, update } = await beforeUpdate();
    phone.disk.get(pathEnding(phone, '.json.gz'))[5000] ^= 1;
    await update();
    expect(await milkHours(app)).toBe('96');
    expect(snapshotRequests(phone).filter(({ range }) => !range)).toHaveLength(1);
  });

  test('leaves the old catalogue readable while it runs', async () => {
    const { phone, app, update } = await beforeUpdate();
    phone.host.switches = { delayMs: 20 };
    const updating = update();
    await vi.waitUntil(() => snapshotRequests(phone).length > 0, { interval: 1 });
    expect(await milkHours(app)).toBe('60');
    expect(await updating).toBe(true);
  });

  const flipped = (bytes) => bytes.map((byte, i) => (i === bytes.length - 20 ? byte ^ 1 : byte));
  test.each([
    ['no connection', { offline: true }, 'offline'],
    ['a 500', { status: 500 }, 'refused'],
    ['a 204', { status: 204 }, 'refused'],
    ['a cut gzip', { tamper: (bytes) => bytes.slice(0, -100) }, 'damaged'],
    ['an HTML page', { ignoreRange: true, tamper: () => Buffer.from('<html>Hola</html>') }, 'damaged'],
    ['a flipped byte', { tamper: flipped }, 'damaged'],
    ['an endless reply', { ignoreRange: true, tamper: (bytes) => Buffer.concat([bytes, bytes]) }, 'tooLarge'],
  ])('that meets %s keeps the old catalogue, names the cause and recovers', async (_name, switches, failure) => {
    const { phone, app, update } = await beforeUpdate();
    phone.host.switches = switches;
    expect(await update()).toBe(false);
    expect([app.state().failure, await milkHours(app)]).toEqual([failure, '60']);
    phone.host.switches = {};
    await update();
    expect([app.state().failure, await milkHours(app)]).toEqual([null, '96']);
  });

  test.each([
    [{ medicineCount: 0 }, 'damaged'],
    [{ format: 2 }, 'newerFormat'],
  ])('whose meta.json has %j is refused before any download', async (changes, failure) => {
    const { phone, app, meta, update } = await beforeUpdate();
    phone.host.setMeta({ ...meta, ...changes });
    await update();
    expect([app.state().failure, await milkHours(app), snapshotRequests(phone)]).toEqual([failure, '60', []]);
  });

  test('with too little space is refused before any download', async () => {
    const { phone, app, meta, update } = await beforeUpdate();
    phone.hooks.freeBytes = meta.sizeBytes;
    await update();
    expect([app.state().failure, await milkHours(app), snapshotRequests(phone)]).toEqual(['noSpace', '60', []]);
  });

  test('gives up after 30 s of silence, but not after 30 s in all', async () => {
    const { phone, app, update } = await beforeUpdate();
    vi.useFakeTimers();
    const after = async (switches) => {
      phone.host.switches = switches;
      await Promise.all([update(), vi.advanceTimersByTimeAsync(200_000)]);
      return [app.state().failure, await milkHours(app)];
    };
    expect(await after({ stallAfter: 0 })).toEqual(['timeout', '60']);
    expect(await after({ delayMs: 29_000 })).toEqual([null, '96']);
  });
});

describe('the first download', () => {
  test('asks for nothing before the notices are accepted', async () => {
    const phone = fakePhone();
    await phone.launch();
    expect(phone.host.requests).toEqual([]);
  });

  test('resumes where it was interrupted, and reports bytes up to the whole', async () => {
    const phone = fakePhone();
    phone.host.switches = { dropAfter: 15_000 };
    expect((await phone.install(night('60'), OPTIONS)).state()).toMatchObject({ catalogue: null, failure: 'offline' });

    phone.host.switches = {};
    const app = await phone.start();
    const shown = [];
    app.useCatalogueState.subscribe(({ progress }) => progress && shown.push(progress));
    await app.catchUp();
    const total = app.state().catalogue.meta.sizeBytes;
    const [{ bytes }] = snapshotRequests(phone);
    expect(bytes).toBeLessThan(total - 10_000);
    expect([shown[0], shown.at(-1)]).toEqual([
      { received: total - bytes, total },
      { received: total, total },
    ]);
  });
});

describe('a damaged local catalogue', () => {
  test('never gives a wrong record, and is downloaded again', async () => {
    const phone = fakePhone();
    const app = await phone.install(night('60'));
    const snapshot = phone.disk.get(pathEnding(phone, '.json.gz'));
    snapshot[app.state().catalogue.meta.table.offset - 200] ^= 1;
    phone.host.switches = { offline: true };
    await expect(app.record('9006-ESP')).rejects.toThrow('hash');
    expect(await milkHours(app)).toBe('60');
    await app.checkCatalogue();

    phone.host.switches = {};
    expect(await (await phone.launch()).record('9006-ESP')).toEqual(medicine(9006));
    expect(folders(phone).size).toBe(1);
  });

  test('is downloaded once, however often a read fails', async () => {
    const phone = fakePhone();
    const app = await phone.install(night('60'));
    for (let i = 0; i < 3; i++) {
      await expect(
        app.readFrom(app.state().catalogue, () => Promise.reject(new Error('Unreadable'))),
      ).rejects.toThrow();
      await app.checkCatalogue();
    }
    expect(snapshotRequests(phone)).toHaveLength(1);
  });

  test('mends its inflated index with no connection', async () => {
    const phone = fakePhone();
    await phone.install(night('60'));
    const index = pathEnding(phone, 'index.json');
    phone.disk.set(index, Buffer.from(phone.disk.get(index).toString().replace('INVENTOL', 'INVENTAL')));
    phone.host.switches = { offline: true };
    expect((await phone.launch()).state().catalogue.index.row(0).name).toContain('INVENTOL');
  });

  test('that is gone altogether is downloaded again', async () => {
    const phone = fakePhone();
    await phone.install(night('60'));
    phone.disk.clear();
    expect(await milkHours(await phone.launch())).toBe('60');
  });
});

describe('the 12-hour rule', () => {
  test.each([
    [11.9 * HOUR, 0],
    [12 * HOUR, 1],
    [-1000 * HOUR, 1],
  ])('with the clock moved by %d ms, three checks at once ask %d times', async (ms, asked) => {
    const phone = fakePhone();
    const app = await phone.install(night('60'));
    moveClock(ms);
    await Promise.all([app.catchUp(), app.catchUp(), app.catchUp()]);
    expect(phone.host.requests).toHaveLength(asked);
  });

  test('counts from the last good check', async () => {
    const phone = fakePhone();
    const app = await phone.install(night('60'));
    moveClock(13 * HOUR);
    phone.host.switches = { offline: true };
    await app.catchUp();
    phone.host.switches = {};
    await app.catchUp();
    expect(phone.host.requests).toHaveLength(1);
  });
});

test('launch reads only the index, and a record only its own bytes', async () => {
  const phone = fakePhone();
  await phone.install(night('60'), OPTIONS);
  const reads = [];
  phone.hooks.before = (operation, path, _offset, length) =>
    /^read/.test(operation) && reads.push([path.split('/').pop(), length]);
  const app = await phone.launch();
  expect(reads).toEqual([['index.json', undefined]]);
  await app.record('9003-ESP');
  expect(reads.slice(1).reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(1000);
});

test('a kill at any operation of an update leaves a whole catalogue, all user data and one alert', async () => {
  const { phone: original, app, meta } = await beforeUpdate();
  for (const id of ['9001-ESP', '9002-ESP', '9005-ESP']) await app.star(id);
  await app.saveNote(app.favourite('9002-ESP'), 'No perder');
  moveClock(13 * HOUR);

  let kills = 0;
  for (let finished = false; !finished; kills++) {
    const disk = new Map([...original.disk].map(([path, bytes]) => [path, Buffer.from(bytes)]));
    const phone = fakePhone({ disk, entries: new Map(original.entries), host: original.host });
    let operations = 0;
    let previous;
    const killed = new Promise((resolve) => {
      phone.hooks.before = (operation) =>
        operations++ === kills ? resolve(phone.kill()) : void (previous = operation);
    });
    const doomed = await phone.start();
    finished = await Promise.race([doomed.catchUp(), killed.then(() => false)]);
    phone.hooks.before = undefined;

    const next = await phone.start();
    await next.openApp();
    const whole = await Promise.all(NUMBERS.map((number) => next.record(`${number}-ESP`)));
    expect(whole).toEqual(night(await milkHours(next)));
    await next.catchUp();

    expect(folders(phone)).toEqual(new Set([`catalogue/${meta.version}`]));
    expect([...next.stored().note.values()]).toMatchObject([{ text: 'No perder' }]);
    expect(
      [...next.stored().favourite.values()].map(({ changes }) => changes.map(({ text }) => text.slice(-30))),
    ).toEqual([[], ['antes 60 horas, ahora 96 horas'], ['antes 60 horas, ahora 96 horas']]);
    // Killed between posting and noting it, the app posts again, which replaces the first notification.
    expect(phone.posted).toEqual(Array(previous === 'post' ? 2 : 1).fill('2 favoritos han cambiado'));
  }
  expect(kills).toBeGreaterThan(40);
});
