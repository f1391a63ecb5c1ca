import axeCore from 'axe-core';

import { scaleText } from '../scripts/browser.ts';
import { expect, settled, shown, test, tour } from './fixtures.ts';

/** Runs in the page. What a vet would find cut, run together or too small to tap on the screen in view. */
function layoutFaults() {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const faults = [];
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : []);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);
  const rectsOf = (node, start = 0, end = node.length) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 1);
  };

  const lines = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.data.trim();
    if (!text || !isShown(node.parentElement)) continue;
    const chain = ancestors(node.parentElement);
    const scroller = chain.findIndex((element) => scrolls(element, 'overflowX') || scrolls(element, 'overflowY'));
    const inner = scroller < 0 ? chain : chain.slice(0, scroller);
    const sideways = chain.some((element) => scrolls(element, 'overflowX'));
    const rects = rectsOf(node);
    for (const rect of rects) {
      const cuts = (element) => {
        const box = element.getBoundingClientRect();
        return (
          getComputedStyle(element).overflow === 'hidden' &&
          (rect.right > box.right + 1 || rect.bottom > box.bottom + 2)
        );
      };
      if ((!sideways && (rect.right > innerWidth + 1 || rect.left < -1)) || inner.some(cuts))
        faults.push(`clipped: ${text}`);
      lines.push({ rect, text, node, layer: chain[scroller] });
    }
    // A tab's label, a figure with its unit, and any word short enough to fit a line.
    const units = node.parentElement.closest('[aria-label=Secciones]')
      ? /.+/g
      : /[\d,]+ (días?|horas|mg\/ml|mg|ml)\b|(?<!\p{L})\p{L}{2,14}(?!\p{L})/gu;
    for (const { 0: unit, index } of node.data.matchAll(units)) {
      if (new Set(rectsOf(node, index, index + unit.length).map(({ top }) => Math.round(top))).size > 1)
        faults.push(`broken: ${unit}`);
    }
  }

  for (const [i, a] of lines.entries()) {
    for (const b of lines.slice(i + 1)) {
      const across = Math.min(a.rect.right, b.rect.right) - Math.max(a.rect.left, b.rect.left);
      const down = Math.min(a.rect.bottom, b.rect.bottom) - Math.max(a.rect.top, b.rect.top);
      if (a.node !== b.node && a.layer === b.layer && across > 2 && down > a.rect.height / 4)
        faults.push(`overlap: ${a.text} / ${b.text}`);
    }
  }

  const pen = document.createElement('canvas').getContext('2d');
  for (const input of [...root.querySelectorAll('input:placeholder-shown')].filter(isShown)) {
    const { fontSize, fontFamily } = getComputedStyle(input);
    pen.font = `${fontSize} ${fontFamily}`;
    if (pen.measureText(input.placeholder).width > input.clientWidth) faults.push(`clipped: ${input.placeholder}`);
  }

  for (const control of [
    ...root.querySelectorAll('[role=button], [role=tab], [role=switch], [role=radio], input, textarea'),
  ].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (width < 43.5 || height < 43.5) faults.push(`small target: ${control.ariaLabel ?? control.textContent}`);
  }
  return [...new Set(faults)];
}

test('the layout check sees each kind of fault', async ({ page }) => {
  await page.setContent(`
    <div style="width: 30px; overflow: hidden; white-space: nowrap">Calculadoras</div>
    <div style="width: 30px">120 días</div>
    <div>uno<span style="position: absolute; left: 10px">dos</span></div>
    <input style="width: 50px; height: 50px" placeholder="Principio activo">
    <div role="button" style="width: 20px">x</div>`);
  expect(await page.evaluate(layoutFaults)).toEqual([
    'clipped: Calculadoras',
    'broken: 120 días',
    'overlap: uno / dos',
    'clipped: Principio activo',
    'small target: x',
  ]);
});

test('a screen is measured only once it has come to rest, though a spinner turns for ever', async ({ page }) => {
  await page.setContent('<p>uno</p><div role="progressbar"><p>dos</p></div>');
  await page.evaluate(() => {
    const [sliding, spinner] = document.querySelectorAll('p');
    sliding.animate({ translate: ['400px', '0px'] }, 1000);
    spinner.animate({ rotate: ['0deg', '1deg'] }, { duration: 1000, iterations: Infinity });
  });
  await settled(page);
  expect(await page.evaluate(() => document.querySelector('p').getAnimations())).toEqual([]);
});

async function seriousFindings(page) {
  // Loading axe takes longer than running it, so a page gets it once.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeCore.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

test('axe sees a fault that appears after its first look', async ({ page }) => {
  await page.setContent('<html lang="es"><title>uno</title><p>Carne: 7 días</p></html>');
  expect(await seriousFindings(page)).toEqual([]);
  await page.addStyleTag({ content: 'p { color: #ccc }' });
  expect(await seriousFindings(page)).toEqual(['color-contrast: <p>Carne: 7 días</p>']);
});

const SMALL = { width: 320, height: 640 };
const USUAL = { width: 390, height: 844 };

/** Walks through the app once, and checks each screen under every one of `looks`. */
async function faultsOnTour(page, server, scale, looks) {
  await scaleText(page, scale);
  const faults = [];
  await tour(page, server, async (screen) => {
    await expect(shown(page, /^Datos ficticios$|^Demostración: medicamentos ficticios/), screen).toBeVisible();
    for (const { viewport, colorScheme, axe } of looks) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await settled(page);
      const found = [...(await page.evaluate(layoutFaults)), ...(axe ? await seriousFindings(page) : [])];
      faults.push(...found.map((fault) => `${screen}, ${viewport.width} px, ${colorScheme} · ${fault}`));
    }
  });
  await expect(shown(page, 'Avisar de cambios')).toHaveCSS('font-size', `${15 * scale}px`);
  return faults;
}

test.describe.configure({ timeout: 300_000 });

test('acceptance 11: every screen at 320 and 390 px, light and dark, with text at 200%', async ({ page, ownDemo }) => {
  const looks = [
    { viewport: SMALL, colorScheme: 'light' },
    { viewport: SMALL, colorScheme: 'dark', axe: true },
    { viewport: USUAL, colorScheme: 'light', axe: true },
    { viewport: USUAL, colorScheme: 'dark' },
  ];
  expect(await faultsOnTour(page, ownDemo, 2, looks)).toEqual([]);
  await expect(shown(page, 'Avisar de cambios')).toHaveCSS('color', 'rgb(226, 236, 231)');
});

test('every screen at 320 px with the usual text size, where targets are smallest', async ({ page, ownDemo }) => {
  expect(await faultsOnTour(page, ownDemo, 1, [{ viewport: SMALL, colorScheme: 'light' }])).toEqual([]);
});
