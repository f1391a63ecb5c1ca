import type { Drawing } from './drawings.ts';
import type { Line, Run } from './layout.ts';

// Lengths are in ems of the line's own size.
const COLUMN_GAP = 1;
/** Justified text stretches its spaces this far too, so such gaps count only where they line up. */
const NARROW_GAP = 0.6;
const RAISED = 0.08;
const OTHER_SIZE = 0.15;
const TIGHTEST_LEADING = 0.95;
const DEEPEST_INDENT = 7;
const PARAGRAPH_GAP = 1.7;

const MARKER = '[-–—•·▪◦●○■*o]|\\d{1,2}[.)]|[a-z]\\)';
const IS_MARKER = new RegExp(`^(${MARKER})$`);
const STARTS_ITEM = new RegExp(`^(${MARKER}) `);
// Private-use and control characters, and the letters that a font with no Unicode map comes out as.
const UNMAPPED =
  /[^\x20-\x7e\xa0-\xff\u0391-\u03c9\u2010-\u2027\u2030-\u2033\u2070-\u208e€™\u2212\u2248\u2260-\u2265▪◦●○■]/;
const TYPED_RULE = /[-_─—–.]{5}|\|/;

/** A list's marker may be in a font of its own, and a tab away from its item. */
const wordsOf = ({ runs }: Line): Run[] =>
  runs.length > 1 && IS_MARKER.test(runs[0]?.text.trim() ?? '') ? runs.slice(1) : runs;

/** Where the text resumes after each gap wider than `ems`. */
const gapEnds = (line: Line, ems: number): number[] =>
  wordsOf(line).flatMap((run, i, runs) =>
    run.left - (runs[i - 1]?.right ?? run.left) > ems * line.size ? run.left : [],
  );

function hasColumns(lines: Line[]): boolean {
  const margin = Math.min(...lines.map(({ left }) => left));
  const narrow = lines.map((line) => gapEnds(line, NARROW_GAP));
  const linesUp = (ends: number[], i: number) =>
    ends.length > 0 && ends.every((x) => narrow[i + 1]?.some((below) => Math.abs(below - x) < 0.5));
  return (
    lines.some((line) => gapEnds(line, COLUMN_GAP).length > 0 || line.left - margin > DEEPEST_INDENT * line.size) ||
    narrow.some(linesUp)
  );
}

function hasRaisedText(line: Line, i: number, lines: Line[]): boolean {
  const above = lines[i - 1];
  if (above?.page === line.page && line.baseline - above.baseline < TIGHTEST_LEADING * Math.max(line.size, above.size))
    return true;
  return wordsOf(line).some(
    ({ baseline, size }) =>
      Math.abs(baseline - line.baseline) > RAISED * line.size || Math.abs(size - line.size) > OTHER_SIZE * line.size,
  );
}

/** A fraction's bar, a table's rule and a strike-through all fail this. */
const underlines = ({ isShape, left, right, top, bottom }: Drawing, line: Line): boolean =>
  isShape &&
  top >= line.baseline - 0.05 * line.size &&
  bottom <= line.baseline + 0.3 * line.size &&
  left >= line.left - line.size &&
  right <= line.right + line.size &&
  !line.text.includes('=');

/** Whether the lines say in a string exactly what they say on the page. */
export function isRunningText(lines: Line[]): boolean {
  const sizes = lines.map(({ size }) => size);
  return (
    lines.length > 0 &&
    // Smaller lines are footnotes, or a footer that was not recognised as one.
    Math.min(...sizes) >= (1 - OTHER_SIZE) * Math.max(...sizes) &&
    !lines.some(({ text }) => UNMAPPED.test(text) || TYPED_RULE.test(text)) &&
    !lines.some(hasRaisedText) &&
    !hasColumns(lines)
  );
}

export const onlyUnderline = (drawings: Drawing[], lines: Line[]): boolean =>
  drawings.every((drawing) => lines.some((line) => underlines(drawing, line)));

/** The lines as paragraphs. A line is joined to the next only where it was broken for want of room. */
export function paragraphsOf(lines: Line[], rightMargin: number): string {
  return lines
    .map((line, i) => {
      const next = lines[i + 1];
      if (!next) return line.text;
      const full = line.right - line.left > 0.75 * (rightMargin - line.left);
      const apart = next.page === line.page && next.baseline - line.baseline > PARAGRAPH_GAP * line.size;
      const goesOn = /^\p{Ll}/u.test(next.text) || (full && !/^\p{Lu}[^.:]{0,40}:/u.test(next.text));
      // After a full stop, only an abbreviation is followed by something other than a capital.
      const closes = /[.:]$/.test(line.text) && (!full || /^\p{Lu}/u.test(next.text));
      if (apart || !goesOn || closes || STARTS_ITEM.test(next.text)) return `${line.text}\n`;
      return /\S-$/.test(line.text) ? line.text : `${line.text} `;
    })
    .join('');
}
