import { Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFPageProxy, TextItem } from 'pdfjs-dist/types/src/display/api.js';

// Lengths are in points, from the top left corner of the page as it is shown.

/** A stretch of text in one font and on one baseline. */
export interface Run {
  text: string;
  left: number;
  right: number;
  baseline: number;
  size: number;
}

export interface Line extends Run {
  /** Counted from 1. */
  page: number;
  runs: Run[];
}

export interface PageLayout {
  height: number;
  /** From top to bottom. */
  lines: Line[];
  /** Text that does not run from left to right. */
  turned: Run[];
  /** All of the page's text, in the file's own order. */
  text: string;
}

/** In ems: how far a raised or lowered run may be from its line's baseline and still belong to it. */
const SAME_LINE = 0.5;
const WORD_GAP = 0.12;

// pdf.js's own normalisation would also turn the micro sign into a Greek letter.
const plainText = (text: string) =>
  text.replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC')).normalize('NFC');

function lineOf(runs: Run[], page: number): Line {
  runs.sort((a, b) => a.left - b.left);
  const main = runs.reduce((longest, run) => (run.text.length > longest.text.length ? run : longest));
  const words = runs.map((run, i) =>
    run.left - (runs[i - 1]?.right ?? run.left) > WORD_GAP * main.size ? ` ${run.text}` : run.text,
  );
  return {
    page,
    runs,
    text: words.join('').replace(/\s+/g, ' ').trim(),
    left: runs[0]?.left ?? main.left,
    right: runs.reduce((right, run) => Math.max(right, run.right), main.right),
    baseline: main.baseline,
    size: main.size,
  };
}

function linesOf(runs: Run[], page: number): Line[] {
  const rows: Run[][] = [];
  for (const run of runs.sort((a, b) => a.baseline - b.baseline)) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (first && run.baseline - first.baseline <= SAME_LINE * Math.max(run.size, first.size)) row.push(run);
    else rows.push([run]);
  }
  return rows.map((row) => lineOf(row, page));
}

export async function readLayout(page: PDFPageProxy): Promise<PageLayout> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ disableNormalization: true });
  const upright: Run[] = [];
  const turned: Run[] = [];
  let text = '';
  for (const item of items as TextItem[]) {
    const words = plainText(item.str);
    text += item.hasEOL ? `${words}\n` : words;
    if (words.trim() === '') continue;
    const [across = 0, tilt = 0, , down = 0, left = 0, baseline = 0] = Util.transform(
      viewport.transform,
      item.transform,
    ) as number[];
    const isUpright = across > 0 && down < 0 && Math.abs(tilt) < 0.02 * across;
    (isUpright ? upright : turned).push({
      text: words,
      left,
      right: left + item.width,
      baseline,
      size: Math.abs(down) || item.height,
    });
  }
  return { height: viewport.height, lines: linesOf(upright, page.pageNumber), turned, text: text.trim() };
}
