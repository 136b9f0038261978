import { type Bend, bent, type PageShape, unbent } from './flatten/bend.ts';
import {
  alongEdges,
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
  unionOf,
  WHOLE,
} from './geometry.ts';
import { chosenCut, type Page, type Side, sideOf } from './pagination.ts';
import { carried, carriedRects, patchAt, type Reflow } from './reflow/patches.ts';
import type { Place, Word } from './sheet.ts';
import { CENTRE_SPLIT, type Cut, type SheetSplit, type SplitSettings } from './split-settings.ts';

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
  /** What auto-crop leaves of `outline`, without the scan's borders. A level line enters it once at most. */
  trimmed?: readonly Point[];
  /** The page is rewrapped: it shows patches of a printed frame, and `size` is in CSS pixels. */
  reflow?: Reflow;
}

/** What was found on a sheet, with the reader's own cut applied. */
export const appliedSplit = (sheet: number, settings: SplitSettings, found = CENTRE_SPLIT): SheetSplit => ({
  cut: chosenCut(sheet, settings) ?? found.cut,
});

function outlineOf(side: Side, cut: Cut): Point[] {
  const movesToCut = (x: number): boolean => side === (x === 1 ? 'left' : 'right');
  return cornersOf(WHOLE).map(({ x, y }) => ({ x: movesToCut(x) ? (y === 0 ? cut.top : cut.bottom) : x, y }));
}

function turning(degrees: number): Matrix {
  const angle = (degrees * Math.PI) / 180;
  return [Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), 0, 0];
}

/** Uncropped, the frame holds all of its half. A whole page takes no notice of `cut`. */
export function frameOf(
  page: Page,
  sheetSize: Size,
  { cut = CENTRE_SPLIT.cut, tilt = 0, bend }: Partial<SheetSplit & PageShape> = {},
  insets = NO_INSETS,
): PageFrame {
  const outline = outlineOf(page.side, cut);
  const toPoints = chain([sheetSize.width, 0, 0, sheetSize.height, 0, 0], turning(-tilt));
  const flatOutline = bend ? alongEdges(outline).map((point) => unbent(bend, point)) : outline;
  const box = boundsOf(flatOutline.map((point) => transform(toPoints, point)));
  const toFlat = chain(outOf(box), invert(toPoints));
  const size = { width: box.w, height: box.h };
  const { width, height } = sheetSize;
  return cropFrame(
    { sheet: page.sheet, sheetSize: { width, height }, size, toFlat, ...(bend && { bend }), outline },
    insets,
  );
}

export function cropFrame(frame: PageFrame, { top, right, bottom, left }: Insets): PageFrame {
  const kept = { x: left, y: top, w: 1 - left - right, h: 1 - top - bottom };
  const size = { width: frame.size.width * kept.w, height: frame.size.height * kept.h };
  return { ...frame, size, toFlat: chain(outOf(kept), frame.toFlat) };
}

const keys = new WeakMap<PageFrame, string>();

/** Equal for frames that show the same thing. It is asked for on every animation frame, so it is remembered. */
export function frameKey(frame: PageFrame): string {
  if (frame.reflow) return `${frameKey(frame.reflow.printed)} ${frame.reflow.key}`;
  // A mesh is long, and the rest of its frame tells it from any other.
  const key = keys.get(frame) ?? JSON.stringify(frame, (name, value: unknown) => (name === 'shifts' ? 0 : value));
  keys.set(frame, key);
  return key;
}

/** The tilt that the frame cancels, in degrees. */
export const tiltOf = ({ toFlat, sheetSize }: PageFrame): number =>
  (Math.atan2(toFlat[1] * sheetSize.height, toFlat[0] * sheetSize.width) * 180) / Math.PI;

/** Whether the page is a plain rectangle of its sheet, which can be drawn with no resampling. */
export const isUpright = ({ toFlat, bend }: PageFrame): boolean =>
  !bend && Math.abs(toFlat[1]) + Math.abs(toFlat[2]) < 1e-9;

const tallnessOf = ({ size }: PageFrame): number => size.height / size.width;

/** On a reflowed page, a place beside the print goes to the edge of the nearest word. */
export function pointOnPage({ toFlat, bend, reflow }: PageFrame, place: Point): Point {
  if (!reflow) return transform(invert(toFlat), bend ? unbent(bend, place) : place);
  const point = pointOnPage(reflow.printed, place);
  const { from, to } = patchAt(reflow.patches, 'from', point, tallnessOf(reflow.printed));
  return carried(from, to, point);
}

export function placeOnSheet(frame: PageFrame, point: Point): Place {
  const { sheet, toFlat, bend, reflow } = frame;
  if (reflow) {
    const { from, to } = patchAt(reflow.patches, 'to', point, tallnessOf(frame));
    return placeOnSheet(reflow.printed, carried(to, from, point));
  }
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
  if (frame.reflow) return unionOf(rectsOnPage(frame, rect));
  const centre = pointOnPage(frame, centreOf(rect));
  const scale = scaleAt(frame, centre);
  return around(centre, rect.w / scale.x, rect.h / scale.y);
}

/** One rectangle for each line that the print in `rect` is rewrapped to, or just one on a printed page. */
export function rectsOnPage(frame: PageFrame, rect: Rect): Rect[] {
  if (!frame.reflow) return [rectOnPage(frame, rect)];
  const { printed, patches } = frame.reflow;
  return carriedRects(patches, 'from', rectOnPage(printed, rect), tallnessOf(printed));
}

export function rectOnSheet(frame: PageFrame, rect: Rect): Rect {
  if (frame.reflow) {
    const { printed, patches } = frame.reflow;
    return rectOnSheet(printed, unionOf(carriedRects(patches, 'to', rect, tallnessOf(frame))));
  }
  const scale = scaleAt(frame, centreOf(rect));
  return around(placeOnSheet(frame, centreOf(rect)), rect.w * scale.x, rect.h * scale.y);
}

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
