import type { Point, Size } from '../geometry.ts';
import { type Blob, blobsOf, type Box, clearanceIn, heightOf, widthOf } from './blobs.ts';
import { innerShareOf } from './edges.ts';
import type { Paper } from './paper.ts';
import type { Greys } from './strokes.ts';
import { NEAR, SHORT_WORD, WORD_SPACE } from './texture.ts';

/** Below this share of the paper's tone, a broad area is no longer paper in shadow. */
const BLACK = 0.5;
/** How many ways a fence may face. */
const BEARINGS = 96;
/** The largest share of a page that one fence may take. */
const MOST_FENCED_OFF = 0.25;

/** A straight line between the print and a border. The print lies where `reachOf` is no more than `limit`. */
export interface Fence extends Point {
  limit: number;
}

export const reachOf = (facing: Point, { x, y }: Point): number => x * facing.x + y * facing.y;

/** Broad dark areas round the page, of any shape: the bed, a clamp, the binding, the side of a thick book. */
export function findBorders(greys: Greys, strokes: Uint8Array, paper: Paper): Blob[] {
  const black = BLACK * paper.tone;
  const broad = new Uint8Array(strokes.length);
  for (let at = 0; at < broad.length; at++) if (greys.data[at]! < black && !strokes[at]) broad[at] = 1;
  return blobsOf(broad, greys).filter(
    (blob) =>
      blob.pixels.length > 4 * SHORT_WORD &&
      innerShareOf(blob, paper.box, greys.width) < 0.1 &&
      (clearanceIn(paper.box, blob) < 2 * NEAR || heightOf(blob) > Math.max(4 * SHORT_WORD, 8 * widthOf(blob))),
  );
}

/** One way for a fence to face, and how far things reach that way. */
function bearingOf(angle: number, marks: readonly Box[], page: Box) {
  const [x, y] = [Math.cos(angle), Math.sin(angle)];
  const reach = (box: Box): number => x * (x > 0 ? box.right : box.left) + y * (y > 0 ? box.bottom : box.top);
  const [across, down, corner] = [Math.abs(x) * widthOf(page) + 1, Math.abs(y) * heightOf(page) + 1, reach(page)];
  return {
    x,
    y,
    print: marks.reduce((most, box) => Math.max(most, reach(box)), -Infinity) + WORD_SPACE,
    border: Infinity,
    /** The share of the page that lies beyond a fence at `limit`. */
    cost(limit: number): number {
      const squared = (less: number): number => Math.max(0, corner - limit - less) ** 2;
      return (squared(0) - squared(across) - squared(down)) / (2 * across * down);
    },
  };
}

/** One point for each few pixels of the borders that lie on the page. */
function pointsOf(borders: readonly Blob[], page: Box, width: number): Point[] {
  const cells = new Map<number, Point>();
  for (const { pixels } of borders) {
    for (const at of pixels) {
      const [x, y] = [(at % width) | 3, (at / width) | 3];
      const isOnPage = x > page.left && x < page.right && y > page.top && y < page.bottom;
      if (isOnPage && !cells.has(y * width + x)) cells.set(y * width + x, { x: x - 1, y: y - 1 });
    }
  }
  return [...cells.values()];
}

/**
 * Lines that part the borders from the print and cost the page least, in fractions of the picture. A crop can't do that
 * alone, since it is upright and a page's corner, a clamp or a leaning fold is not. What lies among the print is left.
 */
export function fencesBetween(marks: readonly Box[], borders: readonly Blob[], page: Box, size: Size): Fence[] {
  const points = pointsOf(borders, page, size.width);
  if (points.length === 0) return [];
  const bearings = Array.from({ length: BEARINGS }, (_, i) => bearingOf((2 * Math.PI * i) / BEARINGS, marks, page));
  for (const point of points) {
    let best: (typeof bearings)[number] | undefined;
    let least = MOST_FENCED_OFF;
    for (const bearing of bearings) {
      const reach = reachOf(bearing, point);
      if (reach > bearing.print && bearing.cost(reach) < least) [best, least] = [bearing, bearing.cost(reach)];
    }
    if (best) best.border = Math.min(best.border, reachOf(best, point));
  }
  return bearings
    .filter(({ border }) => border < Infinity)
    .map(({ x, y, print, border }) => ({
      x: x * size.width,
      y: y * size.height,
      limit: Math.max(print, border - WORD_SPACE),
    }));
}

/** The part of a convex polygon on the print's side of a fence. */
export function insideFence(polygon: readonly Point[], fence: Fence): Point[] {
  return polygon.flatMap((from, i) => {
    const to = polygon[(i + 1) % polygon.length]!;
    const [before, after] = [reachOf(fence, from) - fence.limit, reachOf(fence, to) - fence.limit];
    const share = before / (before - after);
    const crossing = { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
    return [...(before <= 0 ? [from] : []), ...(before <= 0 === after <= 0 ? [] : [crossing])];
  });
}
