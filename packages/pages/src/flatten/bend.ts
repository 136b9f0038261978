import type { Point, Rect } from '../geometry.ts';
import { splineAt } from './spline.ts';

/**
 * How a page lies on its sheet: a smooth mesh that moves each point of the flat page to where it was scanned.
 * Everything is in fractions of the sheet.
 */
export interface Bend {
  /** What the mesh spans. Beyond it, a point moves as the nearest point within does. */
  area: Rect;
  /** How many control points there are in a row. */
  columns: number;
  /** The x and y of each control point's shift, row by row. */
  shifts: readonly number[];
}

/** A page that lay flat has only a tilt: the clockwise slope of its lines, in degrees. */
export interface PageShape {
  tilt: number;
  bend?: Bend;
}

export const AS_SCANNED: PageShape = { tilt: 0 };

const MAX_STEPS = 20;
const PRECISION = 1e-7;
const NUDGE = 1e-6;

const [across, down] = [new Float64Array(4), new Float64Array(4)];

export function bent({ area, columns, shifts }: Bend, { x, y }: Point): Point {
  const column = splineAt((x - area.x) / area.w, columns, across);
  const row = splineAt((y - area.y) / area.h, shifts.length / 2 / columns, down);
  for (let j = 0; j < 4; j++) {
    for (let i = 0, at = 2 * ((row + j) * columns + column); i < 4; i++, at += 2) {
      const weight = across[i]! * down[j]!;
      x += weight * shifts[at]!;
      y += weight * shifts[at + 1]!;
    }
  }
  return { x, y };
}

/** The inverse of `bent`, by Newton's method. */
export function unbent(bend: Bend, place: Point): Point {
  let { x, y } = place;
  for (let step = 0; step < MAX_STEPS; step++) {
    const here = bent(bend, { x, y });
    const [missX, missY] = [place.x - here.x, place.y - here.y];
    if (Math.abs(missX) + Math.abs(missY) < PRECISION) break;
    const [right, below] = [bent(bend, { x: x + NUDGE, y }), bent(bend, { x, y: y + NUDGE })];
    const [a, b, c, d] = [right.x - here.x, right.y - here.y, below.x - here.x, below.y - here.y];
    const scale = NUDGE / (a * d - b * c);
    x += scale * (d * missX - c * missY);
    y += scale * (a * missY - b * missX);
  }
  return { x, y };
}
