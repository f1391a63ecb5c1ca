// Times each screen of the web build on a published catalogue, with a heavy user's data and a slowed CPU.
import { parseArgs } from 'node:util';

import { chromium, type Locator, type Page } from '@playwright/test';

import { openPublished, rowsOf } from '../apps/publisher/src/published.ts';
import { startAppServer } from '../apps/publisher/src/start/app-server.ts';
import { launchOptions, PHONE } from './browser.ts';
import { button, startTrial, tab } from './tour.ts';
import { ensureWebBuild } from './web-build.ts';

const CPU_SLOWDOWN = 4;
const ROUNDS = 5;
const USER = { favourites: 300, notes: 500, history: 500, noteLength: 5000 };

const { catalogue } = parseArgs({ options: { catalogue: { type: 'string' } } }).values;
if (!catalogue) throw new Error('Name a published catalogue: --catalogue DIR');

async function heavyUser(folder: string): Promise<[string, string][]> {
  const published = await openPublished(folder);
  const rows = rowsOf(published.catalogue);
  published.close();
  const at = new Date().toISOString();
  const entries = (name: string, count: number, more: (id: string) => object) =>
    rows.slice(0, count).map(({ id, name: medicineName, registrationNumber }): [string, string] => {
      const data = { medicineId: id, medicineName, registrationNumber, ...more(id) };
      return [`vdr/${name}/${id}`, JSON.stringify({ format: 1, data })];
    });
  const unchanged = {
    seenHash: '',
    latestHash: '',
    changed: false,
    vanished: false,
    changes: [],
    newsIn: null,
    lastRead: null,
  };
  return [
    ...entries('favourite', USER.favourites, () => ({ addedAt: at, ...unchanged })),
    ...entries('note', USER.notes, (id) => ({
      id,
      text: ''.padEnd(USER.noteLength, 'nota de prueba '),
      createdAt: at,
      updatedAt: at,
    })),
    ...entries('history', USER.history, (id) => ({ id, at })),
  ];
}

/** Runs in the page: from an input until the last change that it causes has been drawn. */
function watchInputs() {
  const timing = { start: 0, drawn: 0 };
  Object.assign(window, { timing });
  const drawn = () => requestAnimationFrame(() => setTimeout(() => (timing.drawn = performance.now())));
  const begin = ({ timeStamp }: Event) => {
    timing.start = timeStamp;
    drawn();
  };
  for (const type of ['pointerup', 'keydown']) addEventListener(type, begin, true);
  new MutationObserver(drawn).observe(document, { childList: true, characterData: true, subtree: true });
}

const samples = new Map<string, number[]>();

async function time(page: Page, name: string, action: () => Promise<unknown>) {
  await action();
  await page.waitForFunction('timing.drawn > timing.start && performance.now() - timing.drawn > 600', null, {
    polling: 200,
  });
  samples.set(name, [...(samples.get(name) ?? []), await page.evaluate<number>('timing.drawn - timing.start')]);
}

async function round(page: Page, url: string) {
  const tap = (name: string, control: Locator) => time(page, name, () => control.click());
  const card = (position: number) => page.getByRole('button', { name: / ESP$/ }).nth(position);
  async function type(name: string, text: string) {
    await page.getByRole('searchbox').focus();
    for (const letter of text) await time(page, name, () => page.keyboard.press(letter));
  }

  await time(page, 'Launch to Buscar', () => page.goto(url).then(() => page.waitForSelector('[aria-level="3"]')));
  await type('Buscar, a key press', 'amoxi');
  await tap('Ficha', card(0));
  await tap('Visor PDF', button(page, 'Ficha técnica'));
  await button(page, 'Volver').click();
  await button(page, 'Comparar').click();
  await tap('Dosis por peso', button(page, 'Calcular dosis'));
  await tab(page, 'Buscar').click();
  await card(1).click();
  await button(page, 'Comparar').click();
  await tap('Comparar', button(page, 'Ver comparación'));
  await tab(page, 'Buscar').click();
  await tap('Species as categories', button(page, 'Elegir por categorías exactas'));
  await tap('Filtros avanzados', button(page, 'Filtros avanzados'));
  await button(page, /^Ver \d+ medicamentos$/).click();
  await tap('Indicaciones', tab(page, 'Indicaciones'));
  await type('Indicaciones, a key press', 'masti');
  for (const name of ['ATCvet', 'Calculadoras']) await tap(name, tab(page, name));
  await tap('Favoritos', tab(page, 'Mis datos'));
  for (const name of ['Notas', 'Historial']) await tap(name, tab(page, name));
  await tap('Ajustes', button(page, 'Ajustes'));
}

await ensureWebBuild();
const server = await startAppServer({ catalogue });
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage(PHONE);
await page.addInitScript(watchInputs);
await startTrial(page, server.url);
await page.evaluate(
  (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
  await heavyUser(catalogue),
);
await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
for (let i = 0; i < ROUNDS; i++) await round(page, server.url);
await browser.close();
await server.close();

for (const [name, times] of samples) {
  const median = times.sort((a, b) => a - b)[times.length >> 1] ?? NaN;
  console.log(`${name.padEnd(28)}${median.toFixed(0).padStart(6)} ms`);
}
