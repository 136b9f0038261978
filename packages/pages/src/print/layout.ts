import { type Rect, type Size, withArea } from '../geometry.ts';
import type { Picture } from '../sheet.ts';
import { type Box, enclosing, heightOf, widthOf } from './blobs.ts';
import { findColumns } from './columns.ts';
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
  const marks = findMarks(greys, paper);
  if (marks.length === 0) return { box: null, paper: inFractions(paper.box), columns: [] };
  return {
    box: inFractions(enclosing(marks)),
    paper: inFractions(paper.box),
    columns: findColumns(marks).map(inFractions),
  };
}
