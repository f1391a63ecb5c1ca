import { AnnotationMode, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFPageProxy } from 'pdfjs-dist/types/src/display/api.js';

/** The box around an image or a visible shape, in the coordinates of `layout.ts`. */
export interface Drawing {
  isImage: boolean;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const WHITE = '#ffffff';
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

function boxOf(bounds: ArrayLike<number>, matrix: number[], isImage: boolean): Drawing {
  const box: [number, number, number, number] = [Infinity, Infinity, -Infinity, -Infinity];
  Util.axialAlignedBoundingBox(Array.from(bounds), matrix, box);
  const [left, top, right, bottom] = box;
  return { isImage, left, top, right, bottom };
}

export async function readDrawings(page: PDFPageProxy): Promise<Drawing[]> {
  const { transform, width, height } = page.getViewport({ scale: 1 });
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const drawings: Drawing[] = [];
  let state = { matrix: transform, fill: '#000000' };
  const saved: (typeof state)[] = [];
  const move = (matrix: unknown) => (state = { ...state, matrix: Util.transform(state.matrix, matrix) as number[] });

  fnArray.forEach((operator, i) => {
    const args = argsArray[i] as unknown[];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) saved.push(state);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) state = saved.pop() ?? state;
    if (operator === OPS.paintFormXObjectBegin && args[0]) move(args[0]);
    if (operator === OPS.transform) move(args);
    if (operator === OPS.setFillRGBColor || operator === OPS.setFillColorN) state = { ...state, fill: String(args[0]) };
    if (IMAGES.has(operator)) drawings.push(boxOf(UNIT_SQUARE, state.matrix, true));
    if (SCATTERED.has(operator)) drawings.push({ isImage: true, left: 0, top: 0, right: width, bottom: height });
    if (operator === OPS.constructPath) {
      const [paint, , bounds] = args as [number, unknown, ArrayLike<number> | null];
      const invisible = paint === OPS.endPath || (FILLS.has(paint) && state.fill === WHITE);
      if (bounds && !invisible) drawings.push(boxOf(bounds, state.matrix, false));
    }
  });
  return drawings;
}
