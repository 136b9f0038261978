import { clamp, type Point, type Rect } from '../geometry.ts';

/**
 * How a page lies on its sheet: a cubic B-spline mesh that moves each point of the flat page to where it was scanned.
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

const MAX_STEPS = 20;
const PRECISION = 1e-11;
const NUDGE = 1e-6;

/** The first of the four control points that reach `share` of the way along `count` of them, and their weights. */
export function splineAt(share: number, count: number): [first: number, weights: number[]] {
  const at = clamp(share, 0, 1) * (count - 3);
  const first = Math.min(Math.floor(at), count - 4);
  const [t, s] = [at - first, 1 - at + first];
  return [first, [(s * s * s) / 6, 2 / 3 - t * t * (1 - t / 2), 2 / 3 - s * s * (1 - s / 2), (t * t * t) / 6]];
}

export function bent({ area, columns, shifts }: Bend, { x, y }: Point): Point {
  const [column, across] = splineAt((x - area.x) / area.w, columns);
  const [row, down] = splineAt((y - area.y) / area.h, shifts.length / 2 / columns);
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
