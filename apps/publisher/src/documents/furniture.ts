import { fold } from '@vdr/catalogue';

import type { Line, PageLayout } from './layout.ts';

/** The share of a page's height, at each end, where a running header or footer may be. */
export const MARGIN_BAND = 0.15;
/** In ems, between baselines: more than lines of one paragraph are ever apart. */
const SET_APART = 1.9;
const SAME_HEIGHT = 3;

const PAGE_LABEL = /\b(?:pagina|pag\.?|page) ?\d+(?: ?(?:de|of|\/) ?\d+)?/;
const BARE_NUMBER = /^[-– ]*(\d+)(?: ?(?:de|of|\/) ?\d+)?[-– ]*$/;

export interface PageBody extends PageLayout {
  /** The page's lines without its running header and footer. */
  body: Line[];
}

/** Only a page number may differ from page to page: lines that differ in any other figure are content. */
const patternOf = ({ text }: Line) => fold(text).replace(PAGE_LABEL, '#').replace(BARE_NUMBER, '#');

/** Sets apart the lines at a page's ends that recur on other pages or give the page's number. */
export function withoutFurniture(pages: PageLayout[]): PageBody[] {
  const margins = pages.map(({ lines, height }) => ({
    top: lines.filter(({ baseline }) => baseline < height * MARGIN_BAND),
    bottom: lines.filter(({ baseline }) => baseline > height * (1 - MARGIN_BAND)).reverse(),
  }));
  const patterns = new Map(
    margins.flatMap(({ top, bottom }) => [...top, ...bottom]).map((line) => [line, patternOf(line)]),
  );
  const alike = new Map<string | undefined, Line[]>();
  for (const [line, pattern] of patterns) alike.set(pattern, [...(alike.get(pattern) ?? []), line]);
  const pagesWith = (line: Line) =>
    alike.get(patterns.get(line))?.filter(({ baseline }) => Math.abs(baseline - line.baseline) < SAME_HEIGHT).length ??
    0;
  const recurs = (line: Line) => pagesWith(line) >= Math.max(2, 0.4 * pages.length);

  /** How many lines are furniture, of `margin`, which runs inwards from the page's edge as `lines` does. */
  const countIn = (margin: Line[], lines: Line[]) => {
    let count = 0;
    margin.forEach((line, i) => {
      const apart = Math.abs((lines[i + 1]?.baseline ?? Infinity) - line.baseline) > SET_APART * line.size;
      const words = fold(line.text);
      const numbersPage =
        Number((PAGE_LABEL.exec(words) ?? BARE_NUMBER.exec(words))?.[0].match(/\d+/)?.[0]) === line.page;
      const block = margin.slice(count, i + 1);
      const closesBlock = block.every(recurs) && (apart || pagesWith(line) >= Math.max(3, pages.length - 1));
      const ownLine = patterns.get(line) === '#' && PAGE_LABEL.test(words);
      if (closesBlock || (numbersPage && (apart || ownLine || recurs(line)))) count = i + 1;
    });
    return count;
  };

  return pages.map((page, i) => {
    const { top = [], bottom = [] } = margins[i] ?? {};
    const { lines } = page;
    return { ...page, body: lines.slice(countIn(top, lines), lines.length - countIn(bottom, lines.toReversed())) };
  });
}
