import { type PageFrame, rectOnPage } from '../frame.ts';
import { cornersOf, type Rect, type Size, unionOf, WHOLE, withArea } from '../geometry.ts';
import { readingOrder } from '../layout/reading-order.ts';
import type { Picture, Word } from '../sheet.ts';
import { type Box, enclosing, heightOf, widthOf } from './blobs.ts';
import { type Fence, fencesBetween, reachOf } from './borders.ts';
import { findMarks } from './marks.ts';
import { findPaper } from './paper.ts';
import { greysOf } from './strokes.ts';

const PRINT_PIXELS = 500_000;

/** What the pixels say about a page, in fractions of the frame that was drawn. */
export interface PrintLayout {
  /** Null on a blank page. */
  box: Rect | null;
  /** The page without its dark borders. */
  paper: Rect;
  /** Only borders lie beyond these. */
  fences: Fence[];
  columns: Rect[];
}

/** The size in pixels at which `findPrint` wants a page: about 600 wide for a usual one. */
export const printSize = (page: Size): Size => withArea(page, PRINT_PIXELS);

export function findPrint(picture: Picture): PrintLayout {
  const { width, height } = picture;
  const inFractions = (box: Box): Rect => ({
    x: box.left / width,
    y: box.top / height,
    w: widthOf(box) / width,
    h: heightOf(box) / height,
  });
  const greys = greysOf(picture);
  const paper = findPaper(greys);
  if (!paper) return { box: WHOLE, paper: WHOLE, fences: [], columns: [WHOLE] };
  const { sure, slight, doubtful, borders } = findMarks(greys, paper);
  const marks = [...sure, ...slight];
  return {
    box: marks.length > 0 ? inFractions(enclosing(marks)) : null,
    paper: inFractions(paper.box),
    fences: fencesBetween([...marks, ...doubtful], borders, paper.box, picture),
    columns: readingOrder(sure.length > 0 ? sure : slight).map(inFractions),
  };
}

/** Widens the box to hold the sheet's words, where a text layer knows of print too faint or too near an edge to see. */
export function withWords(print: PrintLayout, frame: PageFrame, words: readonly Word[]): PrintLayout {
  const rects = words
    .filter((word) => /\p{L}.*\p{L}.*\p{L}/u.test(word.text.slice(0, 20)))
    .map((word) => rectOnPage(frame, word.rect))
    .filter(({ x, y, w, h }) => x >= 0 && y >= 0 && x + w <= 1 && y + h <= 1);
  if (rects.length === 0) return print;
  const corners = rects.flatMap(cornersOf);
  const fences = print.fences.map((fence) => ({
    ...fence,
    limit: corners.reduce((most, corner) => Math.max(most, reachOf(fence, corner)), fence.limit),
  }));
  return { ...print, box: unionOf(print.box ? [print.box, ...rects] : rects), fences };
}
