import { clamp } from '../geometry.ts';

/**
 * A Catmull-Rom spline through `count` evenly spaced values, of which the first and last lie one step beyond its ends.
 * Returns the first of the four values that reach `share` of the way along, and writes their weights.
 */
export function splineAt(share: number, count: number, weights: Float64Array): number {
  const at = clamp(share, 0, 1) * (count - 3);
  const first = Math.min(Math.floor(at), count - 4);
  const t = at - first;
  const s = 1 - t;
  weights[0] = -0.5 * t * s * s;
  weights[1] = 1 + t * t * (1.5 * t - 2.5);
  weights[2] = 1 + s * s * (1.5 * s - 2.5);
  weights[3] = -0.5 * s * t * t;
  return first;
}

/** How far along such a spline its value number `index` lies. */
export const knotAt = (index: number, count: number): number => (index - 1) / (count - 3);
