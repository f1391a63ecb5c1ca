import { expect, test, vi } from 'vitest';

import { editionOf, medicine, pdfOf } from '../../../test/fake-host';
import { fakePhone } from '../../../test/fake-phone';

const [FIRST, SECOND] = [pdfOf('first edition'), pdfOf('second edition')];
const withSpc = (pdf, fields) =>
  medicine(9001, '60', { spcUrl: 'https://agency.example/spc.pdf', editions: { spc: editionOf(pdf) }, ...fields });
const textOf = ({ id }, pages) => ({ docText: { [id]: { spc: pages } } });
const documentFiles = ({ disk }) => [...disk.keys()].filter((path) => path.startsWith('documents/'));
const savedEntry = (app) => [...app.stored().savedDoc.values()][0];

async function online(record = withSpc(FIRST), pages = ['uno', 'dos']) {
  const phone = fakePhone();
  const app = await phone.install([record], textOf(record, pages));
  phone.host.files.set('spc.pdf', FIRST);
  const fetchSpc = async () => app.fetchDocument(app.state().catalogue, await app.record(record.id), 'spc');
  async function save() {
    const document = await fetchSpc();
    await app.saveDocument(document);
    await app.release(document.localPath);
  }
  return { phone, app, fetchSpc, save };
}

test.each(['1553 ESP', 'EU/2/22/288/003'])(
  'a document of %s saves, and opens offline after a restart',
  async (registrationNumber) => {
    const { phone, save } = await online(withSpc(FIRST, { registrationNumber }));
    await save();
    phone.host.switches = { offline: true };
    const app = await phone.launch();
    expect(await app.openSaved(savedEntry(app))).toMatchObject({
      pages: ['uno', 'dos'],
      localPath: expect.stringMatching(/^documents\/[\w-]+\.pdf$/),
    });
  },
);

test('a document that is only read leaves nothing behind, even after a kill', async () => {
  const { phone, app, fetchSpc } = await online();
  await app.release((await fetchSpc()).localPath);
  expect(documentFiles(phone)).toEqual([]);
  await fetchSpc();
  await phone.launch();
  await vi.waitFor(() => expect(documentFiles(phone)).toEqual([]));
});

test.each([
  [{ offline: true }, 'offline'],
  [{ status: 404 }, 'refused'],
  [{ tamper: () => Buffer.from('<html>Verifique que no es un robot</html>') }, 'damaged'],
  [{ tamper: (bytes) => bytes.slice(0, 12) }, 'damaged'],
  [{ stallAfter: 0 }, 'timeout'],
])('a failed download (%#) names its cause, and keeps the saved copy', async (switches, reason) => {
  const { phone, app, fetchSpc, save } = await online();
  await save();
  const before = documentFiles(phone);
  phone.host.switches = switches;
  vi.useFakeTimers();
  await Promise.all([expect(fetchSpc()).rejects.toMatchObject({ reason }), vi.advanceTimersByTimeAsync(31_000)]);
  expect(documentFiles(phone)).toEqual(before);
  expect((await app.openSaved(savedEntry(app))).pages).toEqual(['uno', 'dos']);
});

test('saving is refused under 50 MB free', async () => {
  const { phone, app, save } = await online();
  phone.hooks.freeBytes = 50 * 1024 ** 2 - 1;
  await expect(save()).rejects.toMatchObject({ reason: 'noSpace' });
  expect(app.stored().savedDoc.size).toBe(0);
});

test('a saved document keeps its own text when the source changes, until it is refreshed', async () => {
  const { phone, app, save } = await online();
  await save();
  expect(app.sourceChanged(savedEntry(app), withSpc(FIRST))).toBe(false);

  phone.host.files.set('spc.pdf', SECOND);
  await app.night([withSpc(SECOND)], textOf(withSpc(SECOND), ['nuevo']));
  expect(app.sourceChanged(savedEntry(app), withSpc(SECOND))).toBe(true);
  const old = await app.openSaved(savedEntry(app));
  expect(old.pages).toEqual(['uno', 'dos']);
  await app.release(old.localPath);

  await save();
  expect((await app.openSaved(savedEntry(app))).pages).toEqual(['nuevo']);
  expect(documentFiles(phone)).toHaveLength(2);
});

test('a new date offers a refresh only where the file may differ', async () => {
  const { app, save } = await online();
  await save();
  const redated = (more) =>
    withSpc(FIRST, { editions: { spc: { ...editionOf(FIRST), publishedAt: '2027-01-06T00:00:00.000Z', ...more } } });
  expect(
    [redated(), redated({ superseded: true })].map((record) => app.sourceChanged(savedEntry(app), record)),
  ).toEqual([false, true]);
});

test("a file that is not the catalogue's, or has no text, gets no pages to search", async () => {
  const { phone, fetchSpc } = await online();
  phone.host.files.set('spc.pdf', SECOND);
  expect((await fetchSpc()).pages).toBeNull();
  expect((await (await online(withSpc(FIRST), ['', ' '])).fetchSpc()).pages).toBeNull();
});

test('deleting a saved document frees its files', async () => {
  const { phone, app, save } = await online();
  await save();
  await app.deleteDocument(savedEntry(app));
  expect(documentFiles(phone)).toEqual([]);
});
