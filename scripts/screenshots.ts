import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { startAppServer } from '../apps/publisher/src/start/app-server.ts';
import { launchOptions, PHONE, scaleText } from './browser.ts';
import { tour } from './tour.ts';
import { ensureWebBuild } from './web-build.ts';

const { values } = parseArgs({
  options: {
    out: { type: 'string', default: '.cache/screenshots' },
    width: { type: 'string', default: String(PHONE.viewport.width) },
    'text-scale': { type: 'string', default: '1' },
  },
});

await ensureWebBuild();
const browser = await chromium.launch(launchOptions());
const viewport = { ...PHONE.viewport, width: Number(values.width) };

await Promise.all(
  (['light', 'dark'] as const).map(async (colorScheme) => {
    const server = await startAppServer();
    const page = await browser.newPage({ ...PHONE, viewport, colorScheme, deviceScaleFactor: 2 });
    await scaleText(page, Number(values['text-scale']));
    await tour(page, server, async (name) => {
      const path = join(values.out, `${name}-${colorScheme}.png`);
      await page.getByRole('status').waitFor({ state: 'detached' });
      await page.screenshot({ path });
      console.log(path);
    });
    await server.close();
  }),
);
await browser.close();
