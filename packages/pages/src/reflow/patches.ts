import type { PageFrame } from '../frame.ts';
import { centreOf, clamp, type Point, type Rect, unionOf } from '../geometry.ts';

/** A rectangle of the printed page and where it shows on the reflowed one, each in fractions of its page. */
export interface Patch {
  from: Rect;
  to: Rect;
  /** The parts of `from` that are a neighbour's, and are left out. */
  holes?: Rect[];
  /** Pixels of the reflowed page to a point of the printed one. A rule or a frame is drawn so, and then stretched. */
  scale: number;
  /** Patches of one reflowed line share it. A frame or a tint has none, and holds no place. */
  line?: number;
}

/** A formula, table, listing or figure that was kept whole. */
export interface ReflowedBlock {
  /** In fractions of the reflowed page. */
  rect: Rect;
  /** In fractions of the printed one. */
  printedRect: Rect;
  /** The size that body type has in it. */
  textSize: number;
}

export interface Reflow {
  printed: PageFrame;
  /** Tells this wrapping of `printed` from others. */
  key: string;
  patches: Patch[];
  /** The heights at which a screenful may end, in pixels and in order. The last is the page's own. */
  breaks: number[];
  blocks: ReflowedBlock[];
}

type End = 'from' | 'to';

/** How far a point lies outside a rectangle. Inside, it is the less the deeper the point lies. */
function outside({ x, y, w, h }: Rect, point: Point, tallness: number): number {
  const across = Math.max(x - point.x, point.x - x - w);
  const down = Math.max(y - point.y, point.y - y - h) * tallness;
  // The space beside a line belongs to that line sooner than to the next.
  return across > 0 || down > 0 ? Math.hypot(Math.max(0, across), 4 * Math.max(0, down)) : Math.max(across, down);
}

/** `tallness` is the height over the width of the page that `point` lies on. */
export function patchAt(patches: readonly Patch[], end: End, point: Point, tallness: number): Patch {
  let nearest = patches[0]!;
  let least = Infinity;
  for (const patch of patches) {
    if (patch.line === undefined) continue;
    let distance = outside(patch[end], point, tallness);
    if (distance <= 0 && end === 'from' && patch.holes?.some((hole) => outside(hole, point, 1) <= 0)) distance = 1e-9;
    if (distance < least) [nearest, least] = [patch, distance];
  }
  return nearest;
}

/** From one of a patch's rectangles to the other. A point outside goes to the nearest edge. */
export const carried = (source: Rect, target: Rect, { x, y }: Point): Point => ({
  x: target.x + clamp((x - source.x) / source.w, 0, 1) * target.w,
  y: target.y + clamp((y - source.y) / source.h, 0, 1) * target.h,
});

/**
 * Where a rectangle goes, as one rectangle for each reflowed line. It takes a word along only if it holds the middle
 * of the word's height, or lies within it, since the boxes of a text layer reach into the lines above and below.
 */
export function carriedRects(patches: readonly Patch[], end: End, rect: Rect, tallness: number): Rect[] {
  const other = end === 'from' ? 'to' : 'from';
  const centre = centreOf(rect);
  const isTaken = ({ [end]: { x, y, w, h }, line }: Patch): boolean => {
    const across = Math.min(x + w, rect.x + rect.w) - Math.max(x, rect.x);
    const down = Math.min(y + h, rect.y + rect.h) - Math.max(y, rect.y);
    const isAcross = across > 0.5 * Math.min(w, rect.w) || across > 0.5 * Math.min(h, rect.h) * tallness;
    return line !== undefined && isAcross && down > 0.55 * Math.min(h, rect.h);
  };
  const taken = patches.filter(isTaken);
  const lines = new Map<number | undefined, Rect[]>();
  for (const patch of taken.length > 0 ? taken : [patchAt(patches, end, centre, tallness)]) {
    const [source, target] = [patch[end], patch[other]];
    const [across, down] = [target.w / source.w, target.h / source.h];
    const start = carried(source, target, rect);
    const stop = carried(source, target, { x: rect.x + rect.w, y: rect.y + rect.h });
    // A line's box keeps its height, so that a mark is as high on a low word as on a tall one.
    const isOneLine =
      taken.length > 0 && rect.h < 3.5 * source.h && source.h < 2 * rect.h && down * rect.h < 3.5 * target.h;
    const [y, h] = isOneLine ? [target.y + (rect.y - source.y) * down, rect.h * down] : [start.y, stop.y - start.y];
    const moved =
      taken.length > 0
        ? { x: start.x, y, w: stop.x - start.x, h }
        : around(carried(source, target, centre), rect.w * across, rect.h * down);
    lines.set(patch.line, [...(lines.get(patch.line) ?? []), moved]);
  }
  return [...lines.values()].map(unionOf);
}

const around = ({ x, y }: Point, w: number, h: number): Rect => ({ x: x - w / 2, y: y - h / 2, w, h });
