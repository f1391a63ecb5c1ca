import { build } from 'esbuild';

import { FILE_STORE_CONTRACT } from '../apps/mobile/test/file-store-contract.ts';
import {
  addFavourite,
  airplaneMode,
  button,
  expect,
  openRecord,
  search,
  shown,
  startTrial,
  openTab,
  tab,
  test,
  updateNow,
  writeNote,
} from './fixtures.ts';

const DAY = 86_400_000;
const returnToForeground = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test("no request carries anything of the user's", async ({ page, ownDemo }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await startTrial(page, ownDemo.url);
  await search(page, 'secretosecreto');
  await page.getByRole('searchbox').press('Enter');
  await addFavourite(page, '99001 ESP');
  await writeNote(page, 'secretosecreto');
  await ownDemo.publishNight(2);
  await openTab(page, 'Mis datos');
  await updateNow(page);

  for (const request of requests) {
    const { origin, pathname, search: query } = new URL(request.url());
    expect([request.method(), request.postData(), origin, query]).toEqual(['GET', null, ownDemo.url, '']);
    expect(pathname).toMatch(/^\/($|favicon|_expo\/|assets\/|catalogue\/(meta\.json|\w+\.json\.gz)$)/);
    expect(JSON.stringify(await request.allHeaders())).not.toMatch(/secreto|99001|cookie|mis-datos/i);
  }
  expect(requests.some((request) => request.headers().range)).toBe(true);
});

test('an open record survives an update, and a vanished favourite keeps its last one', async ({ page, ownDemo }) => {
  await startTrial(page, ownDemo.url);
  await addFavourite(page, '99023 ESP');
  await addFavourite(page, '99002 ESP');
  await page.getByRole('textbox', { name: 'Nota' }).fill('A medio escribir');
  await ownDemo.publishNight(2);
  await page.clock.setSystemTime(Date.now() + DAY);
  await returnToForeground(page);
  await expect(shown(page, 'Leche: 96 horas')).toBeVisible();
  await expect(shown(page, 'Qué ha cambiado')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Nota' })).toHaveValue('A medio escribir');

  await openTab(page, 'Mis datos');
  await page.getByRole('button', { name: /^PISCIDEMO.*Ya no figura en el catálogo/ }).click();
  await expect(shown(page, 'Está desactualizada')).toBeVisible();
  await expect(shown(page, 'grados-día')).toBeVisible();
});

test('a failed check shows a banner and blocks nothing, and an old catalogue says so', async ({ app }) => {
  await airplaneMode(app);
  await app.clock.setSystemTime(Date.now() + 8 * DAY);
  await app.reload();
  await expect(shown(app, 'No se ha podido actualizar el catálogo. No hay conexión.')).toBeVisible();
  await openRecord(app, '99002 ESP');
  await expect(shown(app, 'Catálogo de hace más de 7 días')).toBeVisible();
});

test('an unsaved note outlives a restart, and one past the limit is kept to be shortened', async ({ app }) => {
  const editor = app.getByRole('textbox', { name: 'Nota' });
  await openRecord(app, '99002 ESP');
  await editor.fill('x'.repeat(5001));
  await button(app, 'Guardar nota').click();
  await expect(app.getByRole('alert')).toContainText('5000 caracteres');
  await app.reload();
  await expect(editor).toHaveValue('x'.repeat(5001));
});

test('Notas lists what was typed and never saved, until it is saved or discarded', async ({ app }) => {
  await openRecord(app, '99002 ESP');
  await app.getByRole('textbox', { name: 'Nota' }).fill('A medio escribir');
  await openTab(app, 'Mis datos');
  await openTab(app, 'Notas');
  await button(app, /^Eliminar: MASTIDEMO/).click();
  await expect(shown(app, 'Aún no tienes notas')).toBeVisible();
  await button(app, 'Deshacer').click();
  await button(app, /^MASTIDEMO.*Borrador sin guardar.*A medio escribir/).click();
  await button(app, 'Guardar nota').click();
  await button(app, 'Volver').click();
  await expect(button(app, /A medio escribir/)).toHaveText([/^MASTIDEMO(?!.*Borrador)/]);
});

test('each of two deletions in a row can be undone', async ({ app }) => {
  for (const registration of ['99001 ESP', '99002 ESP']) await addFavourite(app, registration);
  await openTab(app, 'Mis datos');
  const bins = button(app, /^Eliminar: /);
  for (const left of [1, 0]) {
    await bins.first().tap();
    await expect(bins).toHaveCount(left);
  }
  for (const back of [1, 2]) {
    await button(app, 'Deshacer').click();
    await expect(bins).toHaveCount(back);
  }
  await expect(button(app, 'Deshacer')).toBeHidden();
});

test('a link to a segment that is off the screen brings it into view', async ({ app, demo }) => {
  await app.setViewportSize({ width: 320, height: 640 });
  await app.goto(`${demo.url}/mis-datos?ver=documentos`);
  await expect(tab(app, 'Documentos guardados')).toBeInViewport({ ratio: 0.99 });
});

test('"Calcular dosis" takes the strength in the name and none of the last values', async ({ app, demo }) => {
  const values = () =>
    Promise.all(['Peso', 'Dosis', 'Concentración'].map((label) => app.getByLabel(label, { exact: true }).inputValue()));
  await app.goto(`${demo.url}/calculadora/dosis-por-peso`);
  await button(app, 'Ejemplo').click();
  const example = await values();
  await app.reload();
  expect(await values()).toEqual(example);

  await openRecord(app, '99001 ESP');
  await button(app, 'Calcular dosis').click();
  expect(await values()).toEqual(['', '', '150']);
  await expect(button(app, 'Ejemplo')).toBeHidden();
  await openRecord(app, '99009 ESP');
  await button(app, 'Calcular dosis').click();
  expect(await values()).toEqual(['', '', '']);
  await expect(shown(app, 'está suspendida')).toBeVisible();
});

test('a negative temperature can be typed with no minus key', async ({ app }) => {
  await openTab(app, 'Calculadoras');
  await button(app, /°C/).click();
  await app.getByRole('textbox').fill('20');
  await button(app, 'Cambiar el signo').click();
  await expect(shown(app, /[-−]4 °F/)).toBeVisible();
});

test('the paywall stays on a cancelled purchase, and blocks a second tap on a slow one', async ({ page, demo }) => {
  async function flip(...names) {
    await button(page, 'Ajustes').click();
    for (const name of names) await page.getByRole('switch', { name }).click();
    await button(page, 'Cerrar').click();
  }
  const buy = button(page, 'Empezar prueba gratuita');
  await page.goto(demo.url);
  await button(page, 'Acepto').click();
  await buy.waitFor();
  await flip('Compra cancelada');
  await buy.click();
  await expect(shown(page, 'No se ha completado la compra.')).toBeVisible();
  await flip('Compra cancelada', 'Tienda lenta');
  await buy.dblclick();
  await expect(buy).toBeDisabled();
  await button(page, 'Ajustes').waitFor();
  await expect(page.getByRole('searchbox')).toBeVisible();
  // A second purchase would have turned the trial into a paid plan.
  await page.waitForTimeout(3500);
  await button(page, 'Ajustes').click();
  await expect(shown(page, 'Prueba gratuita hasta')).toBeVisible();
});

test('8 days without the store asks to connect, and buying from Ajustes leads to Buscar', async ({ app }) => {
  await button(app, 'Ajustes').click();
  await app.getByRole('switch', { name: 'Tienda inaccesible' }).click();
  await button(app, 'Cerrar').click();
  await app.clock.setSystemTime(Date.now() + 8 * DAY);
  await returnToForeground(app);
  await expect(shown(app, 'Conéctate para verificar tu suscripción')).toBeVisible();

  await openTab(app, 'Mis datos');
  await button(app, 'Ajustes').click();
  await app.getByRole('switch', { name: 'Tienda inaccesible' }).click();
  await button(app, 'Caducada').click();
  await button(app, 'Ver planes').click();
  await button(app, 'Suscribirme').click();
  await expect(app.getByRole('searchbox')).toBeVisible();
  await expect(app.getByRole('tablist', { name: 'Secciones', includeHidden: true })).toHaveCount(1);
});

test('a second tab takes over, and the first can take it back with its changes', async ({ app, context, demo }) => {
  const second = await context.newPage();
  await second.goto(demo.url);
  await expect(shown(app, 'abierta en otra pestaña')).toBeVisible();
  await addFavourite(second, '99009 ESP');
  await button(app, 'Usarla aquí').click();
  await expect(shown(second, 'abierta en otra pestaña')).toBeVisible();
  await openTab(app, 'Mis datos');
  await expect(app.getByRole('button', { name: /^BAÑODEMO.*Suspendido/ })).toBeVisible();
});

test('a saved document opens with no network at all, and offers a refresh once its source changes', async ({
  page,
  context,
  ownDemo,
}) => {
  await startTrial(page, ownDemo.url);
  await openRecord(page, '99002 ESP');
  await button(page, 'Ficha técnica').click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await ownDemo.publishNight(2);
  await Promise.all([page.goto(`${ownDemo.url}/mis-datos?ver=documentos`), page.waitForEvent('worker')]);
  await updateNow(page);

  await context.setOffline(true);
  await page.getByRole('button', { name: /^MASTIDEMO.*ha actualizado este documento/ }).click();
  await button(page, 'Actualizar documento').click();
  await expect(shown(page, 'Conservas la copia anterior')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Página 1' })).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Actualizar documento').click();
  await expect(button(page, 'Actualizar documento')).toBeHidden();
  await page.getByRole('searchbox').fill('96 horas');
  await expect(shown(page, /\d+ coincidencia/)).toBeVisible();
});

test('with no store to reach, the paywall says so and offers no purchase', async ({ app }) => {
  await button(app, 'Ajustes').click();
  await button(app, 'Sin suscripción').click();
  await app.getByRole('switch', { name: 'Tienda inaccesible' }).click();
  await button(app, 'Ver planes').click();
  await expect(shown(app, 'La tienda no está disponible')).toBeVisible();
  await expect(button(app, 'Empezar prueba gratuita')).toBeHidden();
});

test('the chosen theme outlives a restart', async ({ app }) => {
  await button(app, 'Ajustes').click();
  await button(app, 'Oscuro').click();
  await expect(button(app, 'Oscuro')).toHaveAttribute('aria-pressed', 'true');
  await app.reload();
  await expect(shown(app, 'Avisar de cambios')).toHaveCSS('color', 'rgb(226, 236, 231)');
});

test('a link that leads nowhere says so in Spanish', async ({ app, demo }) => {
  for (const [path, text] of [
    ['nada', 'Esta página no existe'],
    ['calculadora/nada', 'Esta página no existe'],
    ['ficha/nada', 'no figura en el catálogo'],
  ]) {
    await app.goto(`${demo.url}/${path}`);
    await expect(shown(app, text)).toBeVisible();
  }
  await button(app, 'Ir a Buscar').click();
  await expect(app.getByRole('searchbox')).toBeVisible();
});

test("the browser's file store keeps the contract", async ({ page, demo }) => {
  const { outputFiles } = await build({
    stdin: {
      resolveDir: 'apps/mobile',
      contents: `
        import { files } from './src/data/platform/files.web.ts';
        import { FILE_STORE_CONTRACT } from './test/file-store-contract.ts';
        window.results = Promise.all(FILE_STORE_CONTRACT.map(({ run }) => run(files)));`,
    },
    alias: { 'expo-crypto': './e2e/web-crypto.ts' },
    bundle: true,
    write: false,
  });
  await page.goto(`${demo.url}/catalogue/terminos.html`);
  await page.evaluate(outputFiles[0].text);
  expect(await page.evaluate(() => window.results)).toEqual(FILE_STORE_CONTRACT.map(({ expected }) => expected));
});
