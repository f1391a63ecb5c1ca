import { AnnotationMode, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFPageProxy } from 'pdfjs-dist/types/src/display/api.js';

/** The box around an image, a visible shape or the start of a line with raised text, in the coordinates of `layout.ts`. */
export interface Drawing {
  isShape: boolean;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const WHITE = '#ffffff';
const IDENTITY = [1, 0, 0, 1, 0, 0];
const UNIT_SQUARE = [0, 0, 1, 1];
const IMAGES = new Set([
  OPS.paintImageXObject,
  OPS.paintInlineImageXObject,
  OPS.paintImageMaskXObject,
  OPS.paintSolidColorImageMask,
]);
// These carry their own places, so they count as covering the page.
const SCATTERED = new Set([
  OPS.paintImageXObjectRepeat,
  OPS.paintInlineImageXObjectGroup,
  OPS.paintImageMaskXObjectGroup,
  OPS.paintImageMaskXObjectRepeat,
  OPS.shadingFill,
]);
const FILLS = new Set([OPS.fill, OPS.eoFill]);

function boxOf(bounds: ArrayLike<number>, matrix: number[], isShape: boolean): Drawing {
  const box: [number, number, number, number] = [Infinity, Infinity, -Infinity, -Infinity];
  Util.axialAlignedBoundingBox(Array.from(bounds), matrix, box);
  const [left, top, right, bottom] = box;
  return { isShape, left, top, right, bottom };
}

/** Follows where each line of text starts. Text extraction hides a slight rise, which only these operators show. */
function textTracker() {
  let [line, leading, rise] = [IDENTITY, 0, 0];
  const moveBy = (x: number, y: number) => (line = Util.transform(line, [1, 0, 0, 1, x, y]) as number[]);
  return (operator: number, args: unknown[] | null): number[] | undefined => {
    const [first = 0, second = 0] = (args ?? []) as number[];
    if (operator === OPS.beginText) line = IDENTITY;
    if (operator === OPS.setTextMatrix) line = Array.from(args?.[0] as ArrayLike<number>);
    if (operator === OPS.moveText || operator === OPS.setLeadingMoveText) moveBy(first, second);
    if (operator === OPS.setLeadingMoveText) leading = -second;
    if (operator === OPS.setLeading) leading = first;
    if (operator === OPS.nextLine) moveBy(0, -leading);
    if (operator === OPS.setTextRise) rise = first;
    if (operator === OPS.restore) rise = 0;
    return operator === OPS.showText && rise !== 0 ? line : undefined;
  };
}

export async function readDrawings(page: PDFPageProxy): Promise<Drawing[]> {
  const { transform, width, height } = page.getViewport({ scale: 1 });
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const drawings: Drawing[] = [];
  let state = { matrix: transform, fill: '#000000' };
  const saved: (typeof state)[] = [];
  const move = (matrix: unknown) => (state = { ...state, matrix: Util.transform(state.matrix, matrix) as number[] });

  const raisedLine = textTracker();

  fnArray.forEach((operator, i) => {
    const args = argsArray[i] as unknown[];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) saved.push(state);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) state = saved.pop() ?? state;
    if (operator === OPS.paintFormXObjectBegin && args[0]) move(args[0]);
    if (operator === OPS.transform) move(args);
    if (operator === OPS.setFillRGBColor || operator === OPS.setFillColorN) state = { ...state, fill: String(args[0]) };
    const raised = raisedLine(operator, args);
    if (raised) drawings.push(boxOf([0, 0, 0, 0], Util.transform(state.matrix, raised) as number[], false));
    if (IMAGES.has(operator)) drawings.push(boxOf(UNIT_SQUARE, state.matrix, false));
    if (SCATTERED.has(operator)) drawings.push({ isShape: false, left: 0, top: 0, right: width, bottom: height });
    if (operator === OPS.constructPath) {
      const [paint, , bounds] = args as [number, unknown, ArrayLike<number> | null];
      const invisible = paint === OPS.endPath || (FILLS.has(paint) && state.fill === WHITE);
      if (bounds && !invisible) drawings.push(boxOf(bounds, state.matrix, true));
    }
  });
  return drawings;
}
