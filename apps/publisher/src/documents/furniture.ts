import { fold } from '@vdr/catalogue';

import type { Line, PageLayout } from './layout.ts';

/** The share of a page's height, at each end, where a running header or footer may be. */
export const MARGIN_BAND = 0.15;
// In ems, between baselines.
const MORE_THAN_LEADING = 1.9;
const MORE_THAN_A_BLANK_LINE = 2.9;
/** In points. */
const SAME_HEIGHT = 3;

const PAGE_LABEL = /\b(?:pagina|pag\.?|page) ?\d+(?: ?(?:de|of|\/) ?\d+)?/;
const BARE_NUMBER = /^[-– ]*\d+(?: ?(?:de|of|\/) ?\d+)?[-– ]*$/;

export interface PageBody extends PageLayout {
  /** The page's lines without its running header and footer. */
  body: Line[];
}

interface Candidate {
  line: Line;
  /** Only a page number may differ from page to page: lines that differ in any other figure are content. */
  pattern: string;
  givesItsPage: boolean;
  isOnlyALabel: boolean;
  /** To the next line inwards, in ems. */
  gap: number;
}

/** `lines` run inwards from one edge of the page. */
function candidatesOf(lines: Line[], edge: number, height: number): Candidate[] {
  return lines
    .filter(({ baseline }) => Math.abs(baseline - edge) < height * MARGIN_BAND)
    .map((line, i) => {
      const words = fold(line.text);
      const label = PAGE_LABEL.exec(words)?.[0];
      const numbering = label ?? BARE_NUMBER.exec(words)?.[0];
      return {
        line,
        pattern: numbering === undefined ? words : words.replace(numbering, '#'),
        givesItsPage: Number(numbering?.match(/\d+/)?.[0]) === line.page,
        isOnlyALabel: label === words,
        gap: Math.abs((lines[i + 1]?.baseline ?? Infinity) - line.baseline) / line.size,
      };
    });
}

/** Sets apart the lines at a page's ends that give its number or recur on other pages. In doubt, a line is content. */
export function withoutFurniture(pages: PageLayout[]): PageBody[] {
  const margins = pages.map((page) => ({
    page,
    top: candidatesOf(page.lines, 0, page.height),
    bottom: candidatesOf(page.lines.toReversed(), page.height, page.height),
  }));
  const byPattern = new Map<string, Candidate[]>();
  for (const each of margins.flatMap(({ top, bottom }) => [...top, ...bottom])) {
    const alike = byPattern.get(each.pattern);
    if (alike) alike.push(each);
    else byPattern.set(each.pattern, [each]);
  }
  const sizes = pages.flatMap(({ lines }) => lines.map(({ size }) => size)).sort((a, b) => a - b);
  const bodySize = sizes[Math.floor(sizes.length * 0.75)] ?? 0;

  const twinsOf = ({ line, pattern }: Candidate) =>
    byPattern.get(pattern)?.filter((other) => Math.abs(other.line.baseline - line.baseline) < SAME_HEIGHT) ?? [];
  const recurs = (candidate: Candidate) => twinsOf(candidate).length >= Math.max(2, 0.4 * pages.length);
  const standsApart = (candidate: Candidate) => {
    const twins = twinsOf(candidate);
    const needed = candidate.line.size < 0.95 * bodySize ? MORE_THAN_LEADING : MORE_THAN_A_BLANK_LINE;
    return twins.length >= Math.max(3, pages.length - 1) || twins.every(({ gap }) => gap > needed);
  };

  const furnitureIn = (margin: Candidate[]) => {
    let count = 0;
    margin.forEach((candidate, i) => {
      const { givesItsPage, isOnlyALabel, gap } = candidate;
      const numbersPage = givesItsPage && (isOnlyALabel || gap > MORE_THAN_LEADING || recurs(candidate));
      if (numbersPage || (margin.slice(count, i + 1).every(recurs) && standsApart(candidate))) count = i + 1;
    });
    return count;
  };

  return margins.map(({ page, top, bottom }) => ({
    ...page,
    body: page.lines.slice(furnitureIn(top), page.lines.length - furnitureIn(bottom)),
  }));
}
