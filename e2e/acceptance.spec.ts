// The specification's acceptance checks. The eleventh is in legibility.spec.ts.
import {
  addFavourite,
  airplaneMode,
  button,
  cards,
  expect,
  openRecord,
  recordNotifications,
  search,
  shown,
  startTrial,
  openTab,
  tab,
  test,
  touch,
  updateNow,
  writeNote,
} from './fixtures.ts';

test('acceptance 1: fresh install with a connection', async ({ page, demo }) => {
  const { promise: held, resolve: release } = Promise.withResolvers();
  await page.route('**/*.json.gz', (route) => held.then(() => route.continue()));
  await page.goto(demo.url);
  await expect(shown(page, 'No sustituye el criterio clínico')).toBeVisible();
  await expect(shown(page, 'no está afiliada')).toBeVisible();
  await button(page, 'Acepto').click();
  await expect(shown(page, /0 kB de \d+ kB · 0 %/)).toBeVisible();
  release();
  await expect(shown(page, '7 días de prueba gratuita')).toBeVisible();
  await button(page, 'Empezar prueba gratuita').click();
  await expect(page.getByRole('heading', { name: 'Buscar' })).toBeVisible();
  await expect(shown(page, 'medicamentos ficticios')).toBeVisible();
});

test('acceptance 2: entitled user in airplane mode', async ({ app }) => {
  await airplaneMode(app);
  await app.reload();
  await openRecord(app, 'amoxi', 'AMOXIDEMO 150');
  await expect(shown(app, '172,2 mg por 1 ml')).toBeVisible();
  await expect(shown(app, 'Leche: 72 horas (3 días)')).toBeVisible();
  await button(app, 'Tiempos de espera').click();
  await expect(shown(app, 'Carne: 16 días')).toBeInViewport();
});

test('acceptance 3: search by code', async ({ app }) => {
  await openTab(app, 'Código nacional');
  await app.getByRole('searchbox').fill('999 021');
  await expect(cards(app)).toHaveText([/^MASTIDEMO/]);
});

test('acceptance 4: indication filter', async ({ app }) => {
  await openTab(app, 'Indicaciones');
  await app.getByRole('searchbox').fill('mastitis');
  await expect(shown(app, 'Ovino: Mastitis')).toBeVisible();
  await button(app, 'Bovino').click();
  await expect(cards(app)).toHaveText(Array(3).fill(/(Bovino|Vacas[^:]*): [^:]*mastitis/i));
  await expect(cards(app).filter({ hasText: 'AMOXIDEMO' })).toHaveCount(0);
});

test('acceptance 5: saved document offline', async ({ app }) => {
  await openRecord(app, '99001 ESP');
  await button(app, 'Ficha técnica').click();
  await app.getByRole('switch', { name: 'Guardar sin conexión' }).click();
  await expect(app.getByRole('switch')).toBeChecked();
  await button(app, 'Volver').click();
  await airplaneMode(app);
  await app.reload();

  await button(app, 'Ficha técnica').click();
  await expect(app.getByRole('img', { name: 'Página 1' })).toBeVisible();
  await app.getByRole('searchbox').fill('SUBCUTANEA');
  await app.getByRole('button', { name: /^Página 3 · \d+ coincidencia/ }).click();
  await expect(app.getByRole('img', { name: 'Página 3' })).toBeVisible();
  await button(app, 'Volver').click();
  await button(app, 'Prospecto').click();
  await expect(shown(app, 'Documento no disponible sin conexión')).toBeVisible();
});

test('acceptance 6: dose to volume', async ({ app }) => {
  await openTab(app, 'Calculadoras');
  await button(app, 'Dosis por peso').click();
  for (const [label, value] of [
    ['Peso', '20'],
    ['Dosis', '10'],
    ['Concentración', '50'],
  ])
    await app.getByLabel(label, { exact: true }).fill(value);
  await expect(app.getByText('200 mg', { exact: true })).toBeVisible();
  await expect(app.getByText('4 ml', { exact: true })).toBeVisible();
  await app.getByLabel('Peso', { exact: true }).fill('0');
  await expect(app.getByRole('alert')).toContainText('0,01');
  await expect(app.getByText('200 mg', { exact: true })).toHaveCount(0);
});

test('acceptance 7: favourite change', async ({ page, ownDemo }) => {
  const notifications = await recordNotifications(page);
  await startTrial(page, ownDemo.url);
  await addFavourite(page, '99002 ESP');
  await addFavourite(page, '99001 ESP');
  await ownDemo.publishNight(2);
  await openTab(page, 'Buscar');
  await updateNow(page);
  await expect(tab(page, 'Mis datos')).toHaveAccessibleName('Mis datos, 1 favorito con cambios');

  await page.evaluate(() => window.lastNotification.onclick());
  await page.getByRole('button', { name: 'Leche: antes 60 horas, ahora 96 horas' }).click();
  await expect(shown(page, 'Qué ha cambiado')).toBeVisible();
  await expect(tab(page, 'Mis datos')).toHaveAccessibleName('Mis datos');
  await page.reload();
  await button(page, /^Último cambio/).click();
  await expect(shown(page, 'antes 60 horas, ahora 96 horas')).toBeVisible();
  expect(notifications).toEqual(['1 favorito ha cambiado']);
});

test('acceptance 8: comparison', async ({ app }) => {
  async function longPress(registration) {
    await search(app, registration);
    await expect(cards(app)).toHaveText([new RegExp(registration)]);
    await touch(app, cards(app), { holdMs: 900 });
  }
  const slots = app.getByRole('button', { name: /Cambiar$/ });

  await longPress('99001 ESP');
  await longPress('99006 ESP');
  await button(app, 'Ver comparación').click();
  await expect(slots).toHaveText([/^AMOXIDEMO/, /^OXIDEMO/]);
  const [left, right] = await Promise.all([slots.first().boundingBox(), slots.last().boundingBox()]);
  expect([left.y, left.x + left.width <= right.x]).toEqual([right.y, true]);
  await expect(app.getByText('Bovino · Carne').locator('..')).toContainText('Difiere');
  await expect(app.getByText('Bovino · Huevos').locator('..')).not.toContainText('Difiere');

  await longPress('99002 ESP');
  await button(app, 'Abrir la comparación').click();
  await expect(slots).toHaveText([/^MASTIDEMO/, /^OXIDEMO/]);
  await slots.last().click();
  await app.getByRole('searchbox').fill('secademo');
  await app.getByRole('button', { name: /^SECADEMO/ }).click();
  await expect(slots).toHaveText([/^MASTIDEMO/, /^SECADEMO/]);
});

test('acceptance 9: expired subscription', async ({ app, demo }) => {
  await addFavourite(app, '99002 ESP');
  await writeNote(app, 'Nota de antes');
  await openTab(app, 'Buscar');
  await button(app, 'Ajustes').click();
  await button(app, 'Caducada').click();
  await button(app, 'Cerrar').click();
  for (const name of ['Buscar', 'Indicaciones', 'ATCvet', 'Calculadoras']) {
    await openTab(app, name);
    await expect(button(app, 'Suscribirme')).toBeVisible();
  }
  for (const path of ['ficha/99002-ESP', 'documento/99002-ESP', 'calculadora/dosis-por-peso', 'comparar', 'grupo/QJ']) {
    await app.goto(`${demo.url}/${path}`);
    await expect(shown(app, 'Tu suscripción ha terminado')).toBeVisible();
  }
  await openTab(app, 'Mis datos');
  await expect(shown(app, 'MASTIDEMO')).toBeVisible();
  await openTab(app, 'Notas');
  await expect(shown(app, 'Nota de antes')).toBeVisible();
});

test('acceptance 10: notes', async ({ app }) => {
  const text = '<b>Lote</b> & "revisar"';
  await openRecord(app, '99002 ESP');
  await writeNote(app, text);
  await app.reload();
  await openTab(app, 'Mis datos');
  await openTab(app, 'Notas');
  await touch(app, shown(app, text), { dx: -150 });
  await expect(shown(app, 'Aún no tienes notas')).toBeVisible();
  await button(app, 'Deshacer').click();
  await button(app, /^Eliminar: MASTIDEMO/).click();
  await expect(shown(app, 'Aún no tienes notas')).toBeVisible();
  await app.reload();
  await expect(shown(app, 'Aún no tienes notas')).toBeVisible();
});
