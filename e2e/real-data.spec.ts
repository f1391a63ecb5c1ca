// The app on the agency's real data, where its stand-in lies beside the checkout.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { buildCatalogue } from '../apps/publisher/src/build/build-catalogue.ts';
import { startAppServer } from '../apps/publisher/src/start/app-server.ts';
import { airplaneMode, button, expect, openRecord, search, shown, startTrial, test } from './fixtures.ts';

const STAND_IN = join(import.meta.dirname, '../../shared/agency/serve.mjs');

test('on real data: a 150-page document saves and searches, and "amoxi" works offline', async ({ page }, info) => {
  test.skip(!existsSync(STAND_IN), 'The real data is not beside the checkout.');
  test.setTimeout(180_000);
  const agency = spawn(process.execPath, [STAND_IN, '--set', 'real']);
  let server;
  try {
    const out = info.outputPath('published');
    await buildCatalogue({ out, source: String(await once(agency.stdout, 'data')).trim(), rate: 0 });
    server = await startAppServer({ catalogue: out });
    await startTrial(page, server.url);
    await openRecord(page, 'EU/2/97/004/006');
    await button(page, 'Ficha técnica').click();
    await page.getByRole('switch').click();
    await expect(page.getByRole('switch')).toBeChecked();

    await airplaneMode(page);
    await page.reload();
    await page.getByRole('searchbox').fill('withdrawal period');
    await page
      .getByRole('button', { name: /^Página \d\d · / })
      .first()
      .click();
    await expect(shown(page, /^Página \d\d de 150$/)).toBeVisible();
    await expect(page.getByRole('img', { name: /^Página \d\d$/ })).toBeVisible();

    await search(page, 'amoxi');
    await expect(page.getByRole('heading', { name: 'Resultados' }).locator('..')).toHaveText('Resultados59');
    await page.getByRole('button', { name: /^APSAMIX AMOXICILINA.*4188 ESP/ }).click();
    await expect(shown(page, 'Carne: 7 días')).toBeVisible();
    await expect(shown(page, '229,6 mg')).toBeVisible();
    await expect(shown(page, 'www.aemps.gob.es')).toBeVisible();
  } finally {
    agency.kill();
    await server?.close();
  }
});
