import {
  boundsOf,
  centreOf,
  chain,
  cornersOf,
  type Insets,
  invert,
  type Matrix,
  NO_INSETS,
  outOf,
  type Point,
  type Rect,
  type Size,
  transform,
  WHOLE,
} from './geometry.ts';
import { chosenCut, type Page, type Side, sideOf } from './pagination.ts';
import type { Place, Word } from './sheet.ts';
import { CENTRE_SPLIT, type Cut, type SheetSplit, type SplitSettings } from './split-settings.ts';

/** In degrees. Less is not worth the blur of resampling; more is likelier a slanted figure than a slanted page. */
export const MIN_TILT = 0.3;
export const MAX_TILT = 5;

/** The one invertible mapping between a page as shown (split, straightened, cropped) and its sheet. */
export interface PageFrame {
  sheet: number;
  /** The page as shown, in points. */
  size: Size;
  /** From fractions of the page to fractions of the sheet. */
  toSheet: Matrix;
  toPage: Matrix;
  /** The part of the sheet that belongs to this page, in fractions of the sheet. Outside it, paint paper. */
  outline: readonly Point[];
  /** What auto-crop leaves of `outline`, without the scan's borders. It is convex too. */
  trimmed?: readonly Point[];
}

/** What was found on a sheet, with the reader's own cut and straightening switch applied. */
export const appliedSplit = (sheet: number, settings: SplitSettings, found = CENTRE_SPLIT): SheetSplit => ({
  cut: chosenCut(sheet, settings) ?? found.cut,
  tilt: settings.straighten ? found.tilt : CENTRE_SPLIT.tilt,
});

function outlineOf(side: Side, cut: Cut): Point[] {
  const movesToCut = (x: number): boolean => side === (x === 1 ? 'left' : 'right');
  return cornersOf(WHOLE).map(({ x, y }) => ({ x: movesToCut(x) ? (y === 0 ? cut.top : cut.bottom) : x, y }));
}

function straightening(tilt: number): Matrix {
  const angle = Math.abs(tilt) >= MIN_TILT && Math.abs(tilt) <= MAX_TILT ? (-tilt * Math.PI) / 180 : 0;
  return [Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), 0, 0];
}

/** Uncropped, the frame holds all of its half. A whole page takes no notice of `split`. */
export function frameOf(page: Page, sheetSize: Size, split = CENTRE_SPLIT, insets = NO_INSETS): PageFrame {
  const outline = outlineOf(page.side, split.cut);
  const toPoints = chain(
    [sheetSize.width, 0, 0, sheetSize.height, 0, 0],
    straightening(page.side === 'whole' ? 0 : split.tilt[page.side]),
  );
  const box = boundsOf(outline.map((corner) => transform(toPoints, corner)));
  const toSheet = chain(outOf(box), invert(toPoints));
  const size = { width: box.w, height: box.h };
  return cropFrame({ sheet: page.sheet, size, toSheet, toPage: invert(toSheet), outline }, insets);
}

export function cropFrame(frame: PageFrame, { top, right, bottom, left }: Insets): PageFrame {
  const kept = { x: left, y: top, w: 1 - left - right, h: 1 - top - bottom };
  const toSheet = chain(outOf(kept), frame.toSheet);
  const size = { width: frame.size.width * kept.w, height: frame.size.height * kept.h };
  return { ...frame, size, toSheet, toPage: invert(toSheet) };
}

export const pointOnPage = (frame: PageFrame, place: Point): Point => transform(frame.toPage, place);

export const placeOnSheet = (frame: PageFrame, point: Point): Place => ({
  sheet: frame.sheet,
  ...transform(frame.toSheet, point),
});

function moveRect(matrix: Matrix, rect: Rect, scaleX: number, scaleY: number): Rect {
  const { x, y } = transform(matrix, centreOf(rect));
  const [w, h] = [rect.w * scaleX, rect.h * scaleY];
  return { x: x - w / 2, y: y - h / 2, w, h };
}

/** The rectangle keeps its size and stays upright, so a mark lies level on a straightened line. */
export const rectOnPage = ({ toPage }: PageFrame, rect: Rect): Rect => moveRect(toPage, rect, toPage[0], toPage[3]);

export const rectOnSheet = ({ toPage, toSheet }: PageFrame, rect: Rect): Rect =>
  moveRect(toSheet, rect, 1 / toPage[0], 1 / toPage[3]);

/** All of the sheet that painting `rect` of the page can touch. */
export const regionOnSheet = (frame: PageFrame, rect: Rect): Rect =>
  boundsOf(cornersOf(rect).map((corner) => transform(frame.toSheet, corner)));

/** A word or a mark belongs to the half that holds its centre. */
export const isOnSide = (rect: Rect, side: Side, cut: Cut): boolean =>
  side === 'whole' || sideOf(centreOf(rect), cut) === side;

/** Keeps the file's order. A line that the text layer runs across the gutter ends there. */
export function wordsOnSide(words: readonly Word[], side: Side, cut: Cut): Word[] {
  const kept = words.map((word) => isOnSide(word.rect, side, cut));
  return words.flatMap((word, i) => (kept[i] ? [kept[i + 1] === false ? { ...word, endsLine: true } : word] : []));
}
