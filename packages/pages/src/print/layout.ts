import { type PageFrame, pointOnPage, rectOnPage } from '../frame.ts';
import { boundsOf, clamp, cornersOf, type Point, type Rect, type Size, unionOf, WHOLE } from '../geometry.ts';
import type { PaperSurvey } from '../paper/survey.ts';
import type { Word } from '../sheet.ts';
import { type Blob, blobsOf, type Box, heightOf, lengthOf, widthOf } from './blobs.ts';
import { readingOrder } from '../layout/reading-order.ts';
import { hullOf, spanAt } from './hull.ts';
import { sortMarks, type Sorted } from './marks.ts';
import { outliersAmong } from './outliers.ts';
import { pageMarksOf } from './page-marks.ts';
import { SHORT_WORD, SMALLEST_LETTER } from './patches.ts';

/** In pixels of the survey: room for the pale ends of strokes, and for dots too small to see there. */
const SPARE = 4;

/** What the pixels say about a page, in fractions of its uncropped frame. */
export interface PrintLayout {
  /** Null on a blank page. It leaves out `outliers`. */
  box: Rect | null;
  /** Long strips of print far out in a margin: notes, unless other pages repeat them. */
  outliers: Rect[];
  /** On a scan, a convex polygon in fractions of the sheet, beyond which is no print. */
  extent?: Point[];
  columns: Rect[];
}

const rectOf = (box: Box, { width, height }: Size): Rect => ({
  x: box.left / width,
  y: box.top / height,
  w: widthOf(box) / width,
  h: heightOf(box) / height,
});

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

const withinPage = (rect: Rect): Rect =>
  boundsOf(cornersOf(rect).map(({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) })));

/** The hull of some rectangles of the sheet with room to spare, cut back to the page's outline. */
function extentOf(rects: readonly Rect[], outline: readonly Point[], { width, height }: Size): Point[] {
  const [x, y] = [SPARE / width, SPARE / height];
  const corners = hullOf(
    rects.flatMap((rect) => cornersOf({ x: rect.x - x, y: rect.y - y, w: rect.w + 2 * x, h: rect.h + 2 * y })),
  );
  return hullOf(
    corners.map((corner) => ({
      x: clamp(corner.x, ...spanAt(outline, clamp(corner.y, 1e-6, 1 - 1e-6))),
      y: clamp(corner.y, 0, 1),
    })),
  );
}

/** `words` are the sheet's: a text layer can know of print too faint or too near an edge to see. */
export function findPrint(survey: PaperSurvey | null, frame: PageFrame, words: readonly Word[] = []): PrintLayout {
  if (!survey) return { box: WHOLE, outliers: [], columns: [WHOLE] };
  const { size, kind } = survey;
  const page = pageMarksOf(survey, frame.outline);
  // On a typeset page every mark was meant.
  const { sure, slight, doubtful }: Sorted =
    kind === 'typeset' ? { sure: blobsOf(page.marks, size), slight: [], doubtful: [] } : sortMarks(page);
  const isOnPage = ({ x, y, w, h }: Rect): boolean => {
    const [from, to] = spanAt(frame.outline, y + h / 2);
    return x >= from && x + w <= to && y >= 0 && y + h <= 1;
  };
  const known = words.filter(({ text, rect }) => /\p{L}.*\p{L}.*\p{L}/u.test(text.slice(0, 20)) && isOnPage(rect));
  const boxes = [...sure, ...slight].flatMap((blob) => piecesOf(blob, size.width));
  const onSheet = [...[...boxes, ...page.photos].map((box) => rectOf(box, size)), ...known.map(({ rect }) => rect)];
  const onPage = (rect: Rect): Rect => boundsOf(cornersOf(rect).map((corner) => pointOnPage(frame, corner)));
  const isLarge = ({ w, h }: Rect): boolean => Math.max(w * size.width, h * size.height) > 2 * SHORT_WORD;
  const rects = onSheet.map((rect) => withinPage(isLarge(rect) ? onPage(rect) : rectOnPage(frame, rect)));
  const { body, outliers } = outliersAmong(rects);

  const printed = unionOf(onSheet);
  const spared = doubtful
    .map((blob) => rectOf(blob, size))
    .filter(
      ({ x, y, w, h }) =>
        x >= printed.x && y >= printed.y && x + w <= printed.x + printed.w && y + h <= printed.y + printed.h,
    );
  const inPixels = {
    width: (size.width * frame.size.width) / frame.sheetSize.width,
    height: (size.height * frame.size.height) / frame.sheetSize.height,
  };
  const lettering = [
    ...(sure.length > 0 ? sure : slight).filter((blob) => lengthOf(blob) >= SMALLEST_LETTER),
    ...page.photos,
  ].map((box): Box => {
    const { x, y, w, h } = withinPage(rectOnPage(frame, rectOf(box, size)));
    const [left, top] = [Math.round(x * inPixels.width), Math.round(y * inPixels.height)];
    return { left, top, right: left + Math.ceil(w * inPixels.width), bottom: top + Math.ceil(h * inPixels.height) };
  });
  return {
    box: body.length > 0 ? unionOf(body) : null,
    outliers,
    ...(kind === 'typeset' ? {} : { extent: extentOf([...onSheet, ...spared], frame.outline, size) }),
    columns: readingOrder(lettering).map((column) => rectOf(column, inPixels)),
  };
}
