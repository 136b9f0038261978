import {
  type Blob,
  breadthOf,
  clearanceIn,
  distanceBetween,
  heightOf,
  inset,
  lengthOf,
  sidewaysFrom,
  widthOf,
} from './blobs.ts';
import { cellOf, holds, type PageMarks, shareIn, shareWhere, touches } from './page-marks.ts';
import { isLettering, NEAR, patchOf, SHORT_WORD } from './patches.ts';
import type { Surroundings } from './surroundings.ts';

/** The gap between two pages shows as a solid wedge at either end of the fold. */
const isThick = (page: PageMarks, blob: Blob): boolean =>
  shareWhere([blob], (at) =>
    [-3, 3, -3 * page.width, 3 * page.width].every((step) => page.sheetMarks[at + step] !== 0),
  ) > 0.2;

/** A rule, a frame, a drawing or an edge, as against a letter or a word whose letters touch. */
export function isLine(page: PageMarks, blob: Blob, byOff: Uint8Array): boolean {
  if (lengthOf(blob) <= SHORT_WORD) return false;
  if (
    breadthOf(blob) > NEAR &&
    touches(page, [blob], page.isEnd) &&
    (isThick(page, blob) || shareIn(page, [blob], byOff) > 0.5)
  )
    return true;
  const isThin = lengthOf(blob) > 5 * breadthOf(blob);
  if (isThin && shareIn(page, [blob], byOff) > 0.7) return true;
  if (lengthOf(blob) < 3 * SHORT_WORD && !(isThin && heightOf(blob) > widthOf(blob))) return false;
  return breadthOf(blob) > 2 * SHORT_WORD || !isLettering(patchOf([blob], page));
}

/** How far a blob's pixels lie, on the whole, from the straight line through them. */
function waverOf({ pixels }: Blob, width: number): number {
  let [x, y, xx, xy, yy] = [0, 0, 0, 0, 0];
  for (const at of pixels) {
    const column = at % width;
    const row = (at - column) / width;
    x += column;
    y += row;
    xx += column * column;
    xy += column * row;
    yy += row * row;
  }
  const n = pixels.length;
  const [a, b, c] = [xx / n - (x / n) ** 2, xy / n - (x * y) / n ** 2, yy / n - (y / n) ** 2];
  return Math.sqrt(Math.max(0, (a + c) / 2 - Math.hypot((a - c) / 2, b)));
}

/** On how many sides a line runs along its box. */
function sidesOf(page: PageMarks, line: Blob): number {
  const [x, y] = [widthOf(line) / 4, heightOf(line) / 4];
  const middle = { left: line.left + x, top: line.top + y, right: line.right - x, bottom: line.bottom - y };
  const sides = [
    { ...middle, left: line.left, right: middle.left },
    { ...middle, left: middle.right, right: line.right },
    { ...middle, top: line.top, bottom: middle.top },
    { ...middle, top: middle.bottom, bottom: line.bottom },
  ];
  return breadthOf(line) < 2 * SHORT_WORD
    ? 1
    : sides.filter((side) => line.pixels.some((at) => holds(page, side, at))).length;
}

/** The pixels of a line that were printed or written. The rest are the book's edges or its fold. */
export function printedPart(
  line: Blob,
  isFigure: boolean,
  byEdge: Uint8Array,
  { page, inner, body, byOff, nearOff, words, showsBook, hasBody }: Surroundings,
): Int32Array {
  if (showsBook && !hasBody && !isFigure && (distanceBetween(inner, line) > 0 || heightOf(line) > 4 * widthOf(line)))
    return new Int32Array();
  const isOnPaper = shareIn(page, [line], byOff) < 0.1;
  const isLoose = isOnPaper && !touches(page, [line], page.isEnd);
  const around = inset(body, -1.5 * SHORT_WORD);
  const isInMargin = (at: number): boolean => holds(page, around, at) && !byEdge[cellOf(page, at)];
  const hugging = shareWhere([line], isInMargin);
  const isWedge = !isLoose && isThick(page, line);
  // Handwriting or a stamp may run off the paper, but the book's own edges are longer and straighter.
  const isWritten =
    isOnPaper &&
    !isWedge &&
    shareIn(page, [line], page.isEnd) < 0.6 &&
    lengthOf(line) < widthOf(page.bounds) / 2 &&
    sidewaysFrom(around, line) < 0 &&
    waverOf(line, page.width) > 2;
  if (isWritten || (isFigure && shareIn(page, [line], byEdge) < 0.05)) return line.pixels;

  function isPrinted(): boolean {
    if (heightOf(line) > (line.pixels.length < 5 * heightOf(line) ? 4 : 8) * widthOf(line))
      return sidewaysFrom(body, line) < -NEAR || (isLoose && hugging > 0.9 && shareIn(page, [line], nearOff) < 0.5);
    if (isFigure) return true;
    const isOutside = shareWhere([line], (at) => holds(page, body, at) || holds(page, inner, at)) < 0.2;
    if (showsBook && isOutside && lengthOf(line) > widthOf(page.bounds) / 3) {
      // Where the book's edges may show, a long line in the margin must be a frame, or the rule of a running title.
      const isRule =
        widthOf(line) > 3 * heightOf(line) &&
        isOnPaper &&
        (hugging > 0.6 ||
          words.some((word) => distanceBetween(word, line) < NEAR) ||
          isLettering(patchOf([line], page)));
      return isRule || (!isWedge && (hugging > 0.6 ? sidesOf(page, line) >= 3 : isLoose && sidesOf(page, line) === 4));
    }
    if (hugging > 0.6 && !isWedge) return true;
    return isLoose && (clearanceIn(page.bounds, line) > NEAR || (line.left > around.left && line.right < around.right));
  }
  const printed = isPrinted();
  if (printed && isLoose) return line.pixels;
  if (!printed && (isWedge || waverOf(line, page.width) <= 2)) return new Int32Array();
  // A frame, a table or a letter can run into the fold, and then only the part by the text is kept.
  const isAmongPrint = (at: number): boolean =>
    (holds(page, body, at) || holds(page, inner, at)) && !(printed ? byOff : byEdge)[cellOf(page, at)];
  const byText = line.pixels.filter((at) => isAmongPrint(at) || (printed && isInMargin(at)));
  if (!printed || byText.length === 0) return byText;
  // The inner side of a frame lies close by the fold, from the frame's head to its foot.
  const rows = byText.map((at) => at / page.width).sort();
  const beside = { ...around, top: rows[0]!, bottom: rows.at(-1)! + 1 };
  const kept = new Set(byText);
  return line.pixels.filter((at) => kept.has(at) || (holds(page, beside, at) && !byOff[cellOf(page, at)]));
}
