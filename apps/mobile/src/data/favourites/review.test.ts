import { contraindication, term } from '@vdr/catalogue/testing';
import { expect, test } from 'vitest';

import { sortFavourites } from '@/domain/favourite-rules';

import { medicine } from '../../../test/fake-host';
import { fakePhone } from '../../../test/fake-phone';

const ID = '9001-ESP';
const OTHER = medicine(9002);
const lines = (app) => app.favourite(ID).changes.map(({ text }) => text);

async function withFavourite() {
  const phone = fakePhone();
  const app = await phone.install([medicine(9001), OTHER]);
  await app.star(ID);
  return { phone, app };
}

test('a change raises the badge and one notification; reading clears the badge and keeps the change', async () => {
  const { phone, app } = await withFavourite();
  await app.night([medicine(9001, '96'), OTHER]);
  expect(lines(app)).toEqual(['Tiempo de espera · Bovino · Leche: antes 60 horas, ahora 96 horas']);
  const { changes } = app.favourite(ID);

  const next = await phone.launch();
  await next.checkCatalogue({ force: true });
  expect(phone.posted).toEqual(['1 favorito ha cambiado']);
  await next.read(ID);
  expect(next.favourite(ID)).toMatchObject({
    changed: false,
    seenHash: medicine(9001, '96').contentHash,
    lastRead: { changes },
  });
});

test('a record that is not the one that raised the badge does not clear it', async () => {
  const { app } = await withFavourite();
  await app.night([medicine(9001, '96'), OTHER]);
  await app.markSeen(ID, medicine(9001).contentHash);
  expect(app.favourite(ID).changed).toBe(true);
});

test('updates add up against what was last seen, and notify only when they bring something new', async () => {
  const { phone, app } = await withFavourite();
  await app.night([medicine(9001, '96'), OTHER]);
  await app.night([medicine(9001, '96'), medicine(9002, '12')]);
  expect(phone.posted).toHaveLength(1);
  await app.night([medicine(9001, '120', { prescription: false }), OTHER]);
  expect(lines(app)).toEqual([
    expect.stringContaining('antes 60 horas, ahora 120 horas'),
    expect.stringContaining('Sin receta'),
  ]);
  await app.night([medicine(9001, '120'), OTHER]);
  expect([lines(app).length, phone.posted.length]).toEqual([1, 2]);
});

test('a reverted change clears itself', async () => {
  const { phone, app } = await withFavourite();
  await app.night([medicine(9001, '96'), OTHER]);
  await app.night([medicine(9001), OTHER]);
  expect([app.favourite(ID).changed, phone.posted.length]).toEqual([false, 1]);
});

test('a hash that moves with nothing to tell is taken in silence', async () => {
  const { phone, app } = await withFavourite();
  await app.night([medicine(9001, '60', { contentHash: 'newscheme' }), OTHER]);
  expect(app.favourite(ID)).toMatchObject({ changed: false, seenHash: 'newscheme' });
  expect(phone.posted).toEqual([]);
});

test('a favourite that vanishes keeps its name, notes and newest record, alerts once, and revives', async () => {
  const { phone, app } = await withFavourite();
  await app.saveNote(app.favourite(ID), 'Mía');
  await app.night([medicine(9001, '96'), OTHER]);
  await app.night([OTHER]);
  expect(lines(app)).toEqual(['Ya no figura en el catálogo', expect.stringContaining('96 horas')]);
  await app.read(ID);
  await app.night([medicine(9002, '12')]);

  const next = await phone.launch();
  expect(next.favourite(ID)).toMatchObject({ vanished: true, changed: false, medicineName: medicine(9001).name });
  expect((await next.readKeptRecord(ID, next.favourite(ID).latestHash)).record).toEqual(medicine(9001, '96'));
  await next.night([medicine(9001, '96'), OTHER]);
  expect(next.favourite(ID)).toMatchObject({ vanished: false, changed: false });
  expect([phone.posted.length, next.stored().note.size]).toEqual([2, 1]);
});

test.each(['alerts off', 'permission refused', 'a tray that fails'])(
  'with %s, the badge works alone',
  async (situation) => {
    const { phone, app } = await withFavourite();
    await app.changeSettings({ alertsOn: situation !== 'alerts off' });
    phone.notificationsAllowed = situation !== 'permission refused';
    if (situation === 'a tray that fails')
      phone.hooks.before = (operation) => operation === 'post' && Promise.reject(new Error('No tray'));
    expect(await app.night([medicine(9001, '96'), OTHER])).toBe(true);
    expect([app.favourite(ID).changed, phone.posted]).toEqual([true, []]);
  },
);

test('a change is still raised when the copy last seen is lost', async () => {
  const { phone, app } = await withFavourite();
  phone.disk.delete([...phone.disk.keys()].find((path) => path.startsWith('favourites/')));
  await app.night([medicine(9001, '96'), OTHER]);
  expect(lines(app)).toEqual([expect.stringContaining('Revisa la ficha entera')]);
});

test('undoing a removal after an update still tells what changed', async () => {
  const { app } = await withFavourite();
  const undo = await app.removeFavourite(ID);
  await app.night([medicine(9001, '96'), OTHER]);
  await undo();
  expect(lines(app)).toEqual([expect.stringContaining('96 horas')]);
});

test('a favourite added from a record that an update has just replaced is told what changed', async () => {
  const app = await fakePhone().install([medicine(9001)]);
  const onScreen = { record: await app.record(ID), checkedAt: app.state().catalogue.meta.checkedAt };
  await app.night([medicine(9001, '96')]);
  await app.addFavourite(onScreen);
  expect(lines(app)).toEqual([expect.stringContaining('96 horas')]);
});

test('the next launch frees the copies that no favourite needs', async () => {
  const { phone, app } = await withFavourite();
  await app.night([medicine(9001, '96'), OTHER]);
  await app.read(ID);
  await phone.launch();
  expect([...phone.disk.keys()].filter((path) => path.startsWith('favourites/'))).toHaveLength(1);
});

test('Favoritos puts the worst change first, then names in Spanish order', async () => {
  const names = ['Ñandú', 'OVO', 'NUBE', 'ÁGIL', 'ZETA', 'YEMA'];
  const night = (changes = {}) => names.map((name, i) => medicine(9001 + i, '60', { name, ...changes[name] }));
  const app = await fakePhone().install(night());
  for (const { id } of night()) await app.star(id);
  await app.night(
    night({
      ZETA: { contraindications: [contraindication('Bovino', 'Anuria')] },
      YEMA: { interactions: [term('Bovino', 'AINE')] },
    }),
  );
  expect(sortFavourites(app.stored().favourite.values()).map(({ medicineName }) => medicineName)).toEqual([
    'ZETA',
    'YEMA',
    'ÁGIL',
    'NUBE',
    'Ñandú',
    'OVO',
  ]);
});
