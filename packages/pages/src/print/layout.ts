import { type PageFrame, pointOnPage } from '../frame.ts';
import { boundsOf, clamp, type Point, type Rect, type Size, unionOf, WHOLE } from '../geometry.ts';
import type { PaperSurvey } from '../paper/survey.ts';
import type { Word } from '../sheet.ts';
import { type Blob, blobsOf, type Box, clearanceIn, enclosing, heightOf, lengthOf, widthOf } from './blobs.ts';
import { readingOrder } from '../layout/reading-order.ts';
import { extentOf } from './extent.ts';
import { spanAt } from './hull.ts';
import { sortMarks, type Sorted } from './marks.ts';
import { outliersAmong } from './outliers.ts';
import { type PageMarks, pageMarksOf } from './page-marks.ts';
import { SHORT_WORD, SMALLEST_LETTER } from './patches.ts';

/** What the pixels say about a page, in fractions of its uncropped frame. */
export interface PrintLayout {
  /** Null on a blank page. It leaves out `outliers`. */
  box: Rect | null;
  /** Long strips of print far out in a margin: notes, unless other pages repeat them. */
  outliers: Rect[];
  /** On a scan, a polygon in fractions of the sheet, beyond which is no print. */
  extent?: Point[];
  columns: Rect[];
}

/** A frame's corners are far from its box's on a leaning page, so a large blob is given in pieces. */
function piecesOf(blob: Blob, width: number): Box[] {
  if (lengthOf(blob) <= 2 * SHORT_WORD) return [blob];
  const pieces = new Map<number, Box>();
  for (const at of blob.pixels) {
    const y = Math.floor(at / width);
    const x = at - y * width;
    const key = (y >> 4) * width + (x >> 4);
    const piece = pieces.get(key);
    if (!piece) pieces.set(key, { left: x, top: y, right: x + 1, bottom: y + 1 });
    else {
      piece.left = Math.min(piece.left, x);
      piece.top = Math.min(piece.top, y);
      piece.right = Math.max(piece.right, x + 1);
      piece.bottom = Math.max(piece.bottom, y + 1);
    }
  }
  return [...pieces.values()];
}

/** The words of three letters or more that lie on a page, in pixels. Shorter ones may be dirt that was misread. */
function wordBoxes(words: readonly Word[], outline: readonly Point[], { width, height }: Size): Box[] {
  return words.flatMap(({ text, rect: { x, y, w, h } }) => {
    const [from, to] = spanAt(outline, y + h / 2);
    if (x < from || x + w > to || y < 0 || y + h > 1 || !/\p{L}.*\p{L}.*\p{L}/u.test(text.slice(0, 20))) return [];
    return [{ left: x * width, top: y * height, right: (x + w) * width, bottom: (y + h) * height }];
  });
}

function boxOnPage(box: Box, frame: PageFrame, { width, height }: Size): Rect {
  const at = (x: number, y: number): Point => {
    const point = pointOnPage(frame, { x: x / width, y: y / height });
    return { x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1) };
  };
  const { left, top, right, bottom } = box;
  // The middles of its sides are nearer to a leaning word's own ends than its corners are.
  if (heightOf(box) < SHORT_WORD)
    return boundsOf([
      at(left, (top + bottom) / 2),
      at(right, (top + bottom) / 2),
      at((left + right) / 2, top),
      at((left + right) / 2, bottom),
    ]);
  return boundsOf([at(left, top), at(right, top), at(right, bottom), at(left, bottom)]);
}

/** `rects` and the result are in fractions of the page. */
function columnsOf(rects: readonly Rect[], { width, height }: Size): Rect[] {
  const boxes = rects.map(({ x, y, w, h }) => ({
    left: x * width,
    top: y * height,
    right: (x + w) * width,
    bottom: (y + h) * height,
  }));
  return readingOrder(boxes).map((box) => ({
    x: box.left / width,
    y: box.top / height,
    w: widthOf(box) / width,
    h: heightOf(box) / height,
  }));
}

interface Print extends Pick<Sorted, 'sure' | 'slight'>, Pick<PrintLayout, 'extent'> {
  page: PageMarks;
  /** All of it, in pixels of the survey. */
  boxes: Box[];
}

function printOn(survey: PaperSurvey, { outline }: PageFrame, words: readonly Word[]): Print {
  const { size, kind } = survey;
  const page = pageMarksOf(survey, outline);
  // On a typeset page every mark was meant.
  const { sure, slight, doubtful }: Sorted =
    kind === 'typeset' ? { sure: blobsOf(page.marks, size), slight: [], doubtful: [] } : sortMarks(page);
  const boxes = [...sure, ...slight]
    .flatMap((blob) => piecesOf(blob, size.width))
    .concat(page.photos, wordBoxes(kind === 'typeset' ? [] : words, outline, size));
  if (kind === 'typeset') return { page, sure, slight, boxes };
  const printed = boxes.length > 0 && enclosing(boxes);
  const spared = doubtful.filter((blob) => printed && clearanceIn(printed, blob) >= 0);
  return { page, sure, slight, boxes, extent: extentOf([...boxes, ...spared], outline, page) };
}

/** The `extent` of `findPrint`, without the cost of the rest. */
export const findExtent = (survey: PaperSurvey, frame: PageFrame, words: readonly Word[]): PrintLayout['extent'] =>
  printOn(survey, frame, words).extent;

/** `words` are the sheet's: a text layer can know of print too faint or too near an edge to see. */
export function findPrint(survey: PaperSurvey | null, frame: PageFrame, words: readonly Word[] = []): PrintLayout {
  if (!survey) return { box: WHOLE, outliers: [], columns: [WHOLE] };
  const { page, sure, slight, boxes, extent } = printOn(survey, frame, words);
  const onPage = (box: Box): Rect => boxOnPage(box, frame, survey.size);
  const isLetter = (blob: Blob): boolean => lengthOf(blob) >= SMALLEST_LETTER;
  const lettering = [...(sure.length > 0 ? sure : slight).filter(isLetter), ...page.photos];
  const letteringRects = lettering.map(onPage);
  const mapped = new Map(lettering.map((box, at) => [box, letteringRects[at]!]));
  const { body, outliers } = outliersAmong(boxes.map((box) => mapped.get(box) ?? onPage(box)));
  return {
    box: body.length > 0 ? unionOf(body) : null,
    outliers,
    ...(extent && { extent }),
    columns: columnsOf(letteringRects, frame.size),
  };
}
