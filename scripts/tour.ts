// A walk through every screen of the demonstration, for the screenshots and the legibility tests.
import type { Page } from '@playwright/test';

import type { AppServer } from '../apps/publisher/src/start/app-server.ts';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

/** Resolves once nothing on the page has moved for several frames, however long a busy machine takes to draw them. */
export function settled(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const STILL_FRAMES = 8;
    const layout = () =>
      [...document.querySelectorAll('body *:not([role=progressbar] *)')]
        .map((element) => {
          const { x, y, width, height } = element.getBoundingClientRect();
          return [x, y, width, height].join();
        })
        .join();
    await document.fonts.ready;
    for (let still = 0, before = ''; still < STILL_FRAMES;) {
      await new Promise(requestAnimationFrame);
      const now = layout();
      still = now === before ? still + 1 : 0;
      before = now;
    }
  });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await tab(page, name).click();
  await tab(page, name)
    .and(page.getByRole('tab', { selected: true }))
    .waitFor();
}

export async function search(page: Page, query: string): Promise<void> {
  await openTab(page, 'Buscar');
  await page.getByRole('searchbox').fill(query);
  await page.locator('div[aria-busy=true]').waitFor({ state: 'detached' });
}

export async function openRecord(page: Page, query: string, name = query): Promise<void> {
  await search(page, query);
  await page.getByRole('button', { name }).first().click();
  await button(page, 'Ver registro oficial').waitFor();
}

/** From a fresh install to Buscar. */
export async function startTrial(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await button(page, 'Acepto').click();
  await button(page, 'Empezar prueba gratuita').click();
  await page.getByRole('searchbox').waitFor();
}

export async function updateNow(page: Page): Promise<void> {
  await button(page, 'Ajustes').click();
  await button(page, 'Actualizar ahora').click();
  await shown(page, 'El catálogo está al día.').waitFor();
  await button(page, 'Cerrar').click();
}

export async function addFavourite(page: Page, registration: string): Promise<void> {
  await openRecord(page, registration);
  await button(page, 'Añadir a favoritos').click();
  await button(page, 'Quitar de favoritos').waitFor();
}

export async function writeNote(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Nota', exact: true }).fill(text);
  await button(page, 'Guardar nota').click();
  await button(page, 'Eliminar nota').first().waitFor();
}

/** Calls `look` at each stop, once the screen has come to rest. It leaves the server on its second night. */
export async function tour(page: Page, server: AppServer, look: (name: string) => Promise<void>): Promise<void> {
  async function stop(name: string, text: string | RegExp) {
    await shown(page, text).waitFor();
    await settled(page);
    await look(name);
  }

  await page.route('**/catalogue/**', (route) => route.abort());
  await page.goto(server.url);
  await stop('welcome', 'Referencia profesional');
  await button(page, 'Acepto').click();
  await stop('first-download-offline', 'Se necesita conexión');
  await page.unrouteAll();
  await button(page, 'Reintentar').click();
  await stop('paywall', 'Anual');
  await button(page, 'Empezar prueba gratuita').click();
  await stop('browse', 'Catálogo');
  await search(page, 'amoxi');
  await stop('search', 'Resultados');
  await button(page, 'Filtros avanzados').click();
  await stop('filters', 'Código ATCvet');
  await button(page, /^Ver \d+ medicamentos/).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await search(page, 'amoxicilna');
  await stop('search-typo', '¿Quisiste decir…?');

  await button(page, 'Gatos').click();
  await search(page, 'permetrina');
  await stop('search-hidden', 'Los filtros ocultan');
  await button(page, /^Mostrarlos?$/).click();
  await page.getByRole('button', { name: 'PULGADEMO' }).first().click();
  await stop('record-wrong-species', 'No usar en Gatos');
  await button(page, 'Volver').click();
  await button(page, 'Quitar el filtro Gatos').click();
  await openRecord(page, 'antiguodemo', 'AMPIDEMO');
  await stop('record-empty', 'Anulado');

  await openRecord(page, '99001 ESP');
  await stop('record', 'Calcular dosis');
  await button(page, 'Tiempos de espera').click();
  await stop('record-withdrawal', 'Carne');
  await button(page, 'Calcular dosis').click();
  await page.getByLabel('Peso', { exact: true }).fill('20');
  await page.getByLabel('Dosis', { exact: true }).fill('15');
  await stop('calculator', '300 mg');
  await button(page, 'Volver').click();
  await button(page, 'Ficha técnica').click();
  await page.getByRole('switch', { name: 'Guardar sin conexión' }).click();
  await button(page, 'Guardar marcador').click();
  await page.getByRole('img', { name: 'Página 1' }).waitFor();
  await stop('document', /Página 1 de/);
  await page.getByRole('searchbox').fill('leche');
  await stop('document-search', /\d+ coincidencia/);
  await button(page, 'Volver').click();
  await writeNote(page, 'Granja de prueba: revisar el lote el lunes.');
  await button(page, 'Comparar').click();
  await openRecord(page, '99006 ESP');
  await button(page, 'Comparar').click();
  await button(page, 'Ver comparación').click();
  await stop('compare', 'Difiere');

  await openTab(page, 'Indicaciones');
  await page.getByRole('searchbox').fill('mastitis');
  await stop('indications', 'MASTIDEMO');
  await openTab(page, 'ATCvet');
  await page.getByRole('button', { name: /^QJ / }).click();
  await stop('atcvet', /^Ver \d+ medicamentos de QJ$/);
  await button(page, /^Ver \d+ medicamentos de QJ$/).click();
  await stop('atcvet-group', 'Resultados');
  await openTab(page, 'Calculadoras');
  await stop('calculators', 'Dosis por peso');

  for (const registration of ['99002 ESP', '99003 ESP', '99015 ESP', '99023 ESP', '99001 ESP'])
    await addFavourite(page, registration);
  await server.publishNight(2);
  await openTab(page, 'Mis datos');
  await updateNow(page);
  await stop('favourites', 'ahora 96 horas');
  await page.getByRole('button', { name: /^MASTIDEMO/ }).click();
  await stop('record-changed', 'Qué ha cambiado');
  await button(page, 'Volver').click();
  await openTab(page, 'Notas');
  await stop('notes', 'Granja de prueba');
  await openTab(page, 'Historial');
  await stop('history', 'Borrar todo');
  await openTab(page, 'Documentos guardados');
  await stop('documents', /\d kB/);
  await button(page, 'Ajustes').click();
  await stop('settings', 'Actualizar ahora');
}
