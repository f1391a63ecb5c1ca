import { describe, expect, test } from 'vitest';

import { fakePhone } from '../../../test/fake-phone';
import FORMAT_1 from '../../../test/stored-format-1.json';
import { decodeStored } from './format';

const MEDICINE = { medicineId: '9001-ESP', medicineName: 'INVENTOL', registrationNumber: '9001 ESP' };
const texts = (app) => [...app.stored().note.values()].map(({ text }) => text);

describe('stored state', () => {
  test('500 full notes survive a restart on storage that cannot read an entry over 2 MB', async () => {
    const phone = fakePhone();
    const app = await phone.start();
    const notes = Array.from({ length: 500 }, (_, i) => String(i).padEnd(5000, 'ñ'));
    for (const text of notes) await app.saveNote(MEDICINE, text);
    expect(texts(await phone.launch()).sort()).toEqual(notes.sort());
  });

  test('a write made while it loads slowly loses nothing', async () => {
    const phone = fakePhone();
    const first = await phone.start();
    await first.rememberSearch('meloxicam', 'all');
    await first.changeSettings({ theme: 'dark' });

    phone.hooks.before = (operation) => operation === 'multiGet' && new Promise((resolve) => setTimeout(resolve, 30));
    const second = await phone.start();
    await Promise.all([second.rememberView(MEDICINE), second.changeSettings({ alertsOn: false })]);

    const third = await phone.launch();
    expect(third.stored().history.size).toBe(2);
    expect(third.currentSettings()).toMatchObject({ theme: 'dark', alertsOn: false });
  });

  test.each([
    ['cut short', '{"format":1,"da'],
    ['of another shape', '{"format":1,"data":{"theme":7}}'],
    ['from a newer format', '{"format":99,"data":{}}'],
    ['too large to read', 'x'.repeat(3 * 1024 ** 2)],
  ])('an entry that is %s is counted and never written over, and the rest loads', async (_name, text) => {
    const phone = fakePhone();
    await (await phone.start()).saveNote(MEDICINE, 'sigue aquí');
    phone.entries.set('vdr/settings/only', text);

    const app = await phone.launch();
    expect([app.stored().unreadable, texts(app)]).toEqual([1, ['sigue aquí']]);
    await app.changeSettings({ theme: 'dark' });
    expect((await phone.launch()).currentSettings().theme).toBe('dark');
    expect(phone.entries.get('vdr/settings/only')).toBe(text);
  });

  test('nothing is written while the storage cannot be listed, and a retry opens it', async () => {
    const phone = fakePhone();
    await (await phone.start()).changeSettings({ theme: 'dark' });
    phone.hooks.before = (operation) => operation === 'getAllKeys' && Promise.reject(new Error('Locked'));
    const app = await phone.start();
    await expect(app.changeSettings({ alertsOn: false })).rejects.toThrow('Locked');
    phone.hooks.before = undefined;
    await app.openApp();
    expect(app.currentSettings()).toMatchObject({ theme: 'dark', alertsOn: true });
  });

  test('a write to a full disk rejects and shows no change', async () => {
    const phone = fakePhone();
    const app = await phone.launch();
    phone.hooks.before = (operation) => operation === 'setItem' && Promise.reject(new Error('Disk full'));
    await expect(app.saveNote(MEDICINE, 'importante')).rejects.toThrow('Disk full');
    expect(texts(app)).toEqual([]);
  });

  test('all that format 1 stored opens whole', async () => {
    const entries = new Map(Object.entries(FORMAT_1).map(([key, entry]) => [key, JSON.stringify(entry)]));
    const app = await fakePhone({ entries }).start();
    await app.loadStored();
    expect(Object.keys(FORMAT_1).map((key) => key.split('/')[1])).toEqual(Object.keys(app.SCHEMAS));
    for (const [key, { data }] of Object.entries(FORMAT_1)) {
      const [, collection, id] = key.split('/');
      expect(app.stored()[collection].get(id)).toEqual(data);
    }
  });

  test('migrations run in order, from the stored format on', () => {
    const migrations = ['a', 'b'].map((step) => (_kind, data) => data + step);
    const from = (format) => decodeStored('note', JSON.stringify({ format, data: '' }), migrations);
    expect([1, 2, 3].map(from)).toEqual(['ab', 'b', '']);
    expect(() => from(4)).toThrow('newer');
  });
});

describe('notes', () => {
  test('are refused when empty or over 5,000 characters, counted as people count them', async () => {
    const app = await fakePhone().launch();
    await expect(app.saveNote(MEDICINE, ' \n ')).rejects.toThrow('vacías');
    await expect(app.saveNote(MEDICINE, 'x'.repeat(5001))).rejects.toThrow('5000');
    await app.saveNote(MEDICINE, '🐄'.repeat(5000));
    expect(texts(app)).toHaveLength(1);
  });

  test('keep their creation date through an edit, and come back with undo', async () => {
    const phone = fakePhone();
    const app = await phone.launch();
    await app.saveNote(MEDICINE, 'antes');
    const [note] = app.stored().note.values();
    await app.saveNote(note, 'después', note);
    const undo = await app.deleteNote(note);
    expect(texts(app)).toEqual([]);
    await undo();
    expect([...(await phone.launch()).stored().note.values()]).toMatchObject([
      { text: 'después', createdAt: note.createdAt },
    ]);
  });
});

describe('history', () => {
  const queries = (app) => app.newestEntriesFirst(app.stored().history.values()).map(({ query }) => query);

  test('takes searches of 3 characters or more, each once', async () => {
    const app = await fakePhone().launch();
    for (const typed of [' am ', 'amo', 'solución', 'SOLUCION  ']) await app.rememberSearch(typed, 'all');
    expect(queries(app)).toEqual(['SOLUCION', 'amo']);
  });

  test('drops the oldest past 500', async () => {
    const phone = fakePhone();
    const app = await phone.launch();
    for (let i = 1; i <= 502; i++) await app.rememberSearch(`búsqueda ${i}`, 'all');
    expect([queries(app)[0], queries(app).at(-1)]).toEqual(['búsqueda 502', 'búsqueda 3']);
    expect((await phone.launch()).stored().history.size).toBe(500);
  });
});
