import type { RecordContent, SpcSection } from '@vdr/catalogue';

import type { Drawing } from './drawings.ts';
import { MARGIN_BAND, type PageBody } from './furniture.ts';
import { continuesSentence, findHeadings, HEADING_ORDER, numberOf, type Heading } from './headings.ts';
import type { Line } from './layout.ts';
import { isRunningText, onlyUnderline, paragraphsOf } from './running-text.ts';

export type SpcSections = RecordContent['spcSections'];
/** It is costly, so it is asked only for the pages that decide a quote. */
export type DrawingsOf = (page: number) => Promise<Drawing[]>;

const QUOTED = ['dosing', 'withdrawal'] as const;
/** No page's text starts or ends this near its edge, as a share of its height. */
const PAGE_EDGE = 0.045;

const precedes = (a: Heading, b: Heading) => HEADING_ORDER.indexOf(a.kind) < HEADING_ORDER.indexOf(b.kind);

/** The heading that closes a section, where there is no doubt about it. */
function endOf(start: Heading, headings: Heading[], lines: Line[]): Heading | undefined {
  const later = headings.filter(({ at }) => at > start.at);
  const [end, ...others] = later;
  if (!end || !precedes(start, end) || !others.every((other) => precedes(end, other))) return undefined;

  const [major, minor] = start.number ?? [NaN, NaN];
  const passesAHeading = lines.slice(start.at + 1, end.at).some((line, i) => {
    const [lineMajor, lineMinor] = numberOf(line) ?? [0, 0];
    const isLater = lineMajor === major ? lineMinor > minor : lineMajor === major + 1 && lineMinor > 0;
    const namesALaterHeading = later.some(({ number }) => number?.[0] === lineMajor && number[1] === lineMinor);
    return isLater && !namesALaterHeading && !continuesSentence(lines, start.at + 1 + i);
  });
  return passesAHeading ? undefined : end;
}

const samePlace = (a: Drawing, b: Drawing) =>
  (['left', 'right', 'top', 'bottom'] as const).every((side) => Math.abs(a[side] - b[side]) < 1);

/** A page's drawings without the logos and rules of its header and footer, which a neighbouring page has too. */
async function contentDrawings(pages: PageBody[], page: number, candidates: Drawing[], drawingsOf: DrawingsOf) {
  const { height = 0, body = [] } = pages[page - 1] ?? {};
  const [first, last] = [body[0], body.at(-1)];
  const inMargin = ({ top, bottom }: Drawing) =>
    bottom < Math.min(height * MARGIN_BAND, first?.baseline ?? height) ||
    top > Math.max(height * (1 - MARGIN_BAND), last?.baseline ?? 0);
  if (!candidates.some(inMargin)) return candidates;
  const neighbours = [page - 1, page + 1].filter((other) => other >= 1 && other <= pages.length);
  const elsewhere = (await Promise.all(neighbours.map(drawingsOf))).flat();
  return candidates.filter((drawing) => !inMargin(drawing) || !elsewhere.some((other) => samePlace(drawing, other)));
}

/** Whether nothing but `lines` lies between the two headings. */
async function holdsOnly(
  lines: Line[],
  from: Line,
  to: Line,
  pages: PageBody[],
  drawingsOf: DrawingsOf,
): Promise<boolean> {
  const [left, right] = [
    Math.min(from.left, ...lines.map((line) => line.left)),
    Math.max(...lines.map((line) => line.right)),
  ];
  for (const [i, { height, turned }] of pages.slice(from.page - 1, to.page).entries()) {
    const page = from.page + i;
    const top = page === from.page ? from.baseline + 0.6 * from.size : 0;
    const bottom = page === to.page ? to.baseline - 1.3 * to.size : height;
    const own = lines.filter((line) => line.page === page);
    if (own.some(({ baseline }) => baseline < height * PAGE_EDGE || baseline > height * (1 - PAGE_EDGE))) return false;
    if (turned.some((run) => run.baseline > top && run.baseline < bottom && run.left >= left && run.left <= right))
      return false;
    // A revision bar or a stamp in the left margin says nothing.
    const inside = (await drawingsOf(page)).filter(
      (box) => box.bottom > top && box.top < bottom && box.right > left - 2 * from.size,
    );
    if (!onlyUnderline(await contentDrawings(pages, page, inside, drawingsOf), own)) return false;
  }
  return true;
}

/** Where the SPC's dosing and withdrawal sections are, with their words where extraction cannot have changed them. */
export async function findSections(pages: PageBody[], drawingsOf: DrawingsOf): Promise<SpcSections> {
  const lines = pages.flatMap(({ body }) => body);
  const headings = findHeadings(lines);
  const severalProducts = headings.filter(({ kind }) => kind === 'name').length > 1;
  const rightMargin = lines.reduce((margin, { right }) => Math.max(margin, right), 0);

  const sectionAt = async (start: Heading): Promise<SpcSection> => {
    const end = endOf(start, headings, lines);
    const [from, to] = [lines[start.at], end && lines[end.at]];
    const body = lines.slice(start.at + 1, end?.at);
    const quotable = from && to && isRunningText(body) && (await holdsOnly(body, from, to, pages, drawingsOf));
    return { page: from?.page ?? null, text: quotable ? paragraphsOf(body, rightMargin) : null };
  };

  const sections: SpcSections = {};
  for (const quoted of QUOTED) {
    const [start, ...others] = headings.filter(({ kind }) => kind === quoted);
    if (start)
      sections[quoted] = severalProducts || others.length > 0 ? { page: null, text: null } : await sectionAt(start);
  }
  return sections;
}
