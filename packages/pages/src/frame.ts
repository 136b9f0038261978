import { type Bend, bent, unbent } from './flatten/bend.ts';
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

/** A bent edge is followed in this many straight pieces. */
const EDGE_STEPS = 16;
/** In fractions of the page: about half a word. */
const NEARBY = 0.03;

/**
 * The one invertible mapping between a page as shown (split, flattened, cropped) and its sheet. It is plain data, and
 * only the functions of this file read `toFlat` and `bend`.
 */
export interface PageFrame {
  sheet: number;
  /** The whole sheet, in points. */
  sheetSize: Size;
  /** The page as shown, in points. */
  size: Size;
  /** From fractions of the page to fractions of the sheet, had the page lain flat. */
  toFlat: Matrix;
  /** From there to the sheet as it was scanned. */
  bend?: Bend;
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
  const toFlat = chain(outOf(box), invert(toPoints));
  const size = { width: box.w, height: box.h };
  const { width, height } = sheetSize;
  return cropFrame({ sheet: page.sheet, sheetSize: { width, height }, size, toFlat, outline }, insets);
}

export function cropFrame(frame: PageFrame, { top, right, bottom, left }: Insets): PageFrame {
  const kept = { x: left, y: top, w: 1 - left - right, h: 1 - top - bottom };
  const size = { width: frame.size.width * kept.w, height: frame.size.height * kept.h };
  return { ...frame, size, toFlat: chain(outOf(kept), frame.toFlat) };
}

const keys = new WeakMap<PageFrame, string>();

/** Equal for frames that show the same thing. It is asked for on every animation frame, so it is remembered. */
export function frameKey(frame: PageFrame): string {
  const key = keys.get(frame) ?? JSON.stringify(frame);
  keys.set(frame, key);
  return key;
}

/** Whether the page is a plain rectangle of its sheet, which can be drawn with no resampling. */
export const isUpright = ({ toFlat, bend }: PageFrame): boolean =>
  !bend && Math.abs(toFlat[1]) + Math.abs(toFlat[2]) < 1e-9;

export const pointOnPage = ({ toFlat, bend }: PageFrame, place: Point): Point =>
  transform(invert(toFlat), bend ? unbent(bend, place) : place);

export function placeOnSheet({ sheet, toFlat, bend }: PageFrame, point: Point): Place {
  const flat = transform(toFlat, point);
  const { x, y } = bend ? bent(bend, flat) : flat;
  return { sheet, x, y };
}

const around = ({ x, y }: Point, w: number, h: number): Rect => ({ x: x - w / 2, y: y - h / 2, w, h });

/** How much of the sheet's width and height the page's would span, at the scale that it has around `point`. */
function scaleAt(frame: PageFrame, { x, y }: Point): Point {
  if (!frame.bend) return { x: frame.toFlat[0], y: frame.toFlat[3] };
  const at = (across: number, down: number): Place => placeOnSheet(frame, { x: x + across, y: y + down });
  return {
    x: (at(NEARBY, 0).x - at(-NEARBY, 0).x) / (2 * NEARBY),
    y: (at(0, NEARBY).y - at(0, -NEARBY).y) / (2 * NEARBY),
  };
}

/** The rectangle stays upright, so a mark lies level on a straightened line. */
export function rectOnPage(frame: PageFrame, rect: Rect): Rect {
  const centre = pointOnPage(frame, centreOf(rect));
  const scale = scaleAt(frame, centre);
  return around(centre, rect.w / scale.x, rect.h / scale.y);
}

export function rectOnSheet(frame: PageFrame, rect: Rect): Rect {
  const scale = scaleAt(frame, centreOf(rect));
  return around(placeOnSheet(frame, centreOf(rect)), rect.w * scale.x, rect.h * scale.y);
}

/** A polygon's corners with points between them, so that its edges can follow a bend. */
export const alongEdges = (corners: readonly Point[]): Point[] =>
  corners.flatMap((from, corner) => {
    const to = corners[(corner + 1) % corners.length]!;
    return Array.from({ length: EDGE_STEPS }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / EDGE_STEPS,
      y: from.y + ((to.y - from.y) * step) / EDGE_STEPS,
    }));
  });

/** All of the sheet that painting `rect` of the page can touch. */
export const regionOnSheet = (frame: PageFrame, rect: Rect): Rect =>
  boundsOf((frame.bend ? alongEdges(cornersOf(rect)) : cornersOf(rect)).map((point) => placeOnSheet(frame, point)));

/** A word or a mark belongs to the half that holds its centre. */
export const isOnSide = (rect: Rect, side: Side, cut: Cut): boolean =>
  side === 'whole' || sideOf(centreOf(rect), cut) === side;

/** Keeps the file's order. A line that the text layer runs across the gutter ends there. */
export function wordsOnSide(words: readonly Word[], side: Side, cut: Cut): Word[] {
  const kept = words.map((word) => isOnSide(word.rect, side, cut));
  return words.flatMap((word, i) => (kept[i] ? [kept[i + 1] === false ? { ...word, endsLine: true } : word] : []));
}
