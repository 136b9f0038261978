import { clamp, type Point } from '../geometry.ts';
import type { Box } from './blobs.ts';
import { hullOf, spanAt } from './hull.ts';
import type { PageMarks } from './page-marks.ts';

/** In pixels of the survey: room for the pale ends of strokes, and for dots too small to see there. */
const SPARE = 4;
/** The page is taken in bands of this many rows. */
const BAND = 4;

/** For each band, how far the boxes reach to either side. The left is the greater in a band that they miss. */
function reachOf(boxes: readonly Box[], bands: number): [lefts: Float32Array, rights: Float32Array] {
  const [lefts, rights] = [new Float32Array(bands).fill(Infinity), new Float32Array(bands).fill(-Infinity)];
  for (const { left, top, right, bottom } of boxes) {
    for (
      let band = Math.max(0, Math.floor((top - SPARE) / BAND));
      band < Math.min(bands, (bottom + SPARE) / BAND);
      band++
    ) {
      lefts[band] = Math.min(lefts[band]!, left);
      rights[band] = Math.max(rights[band]!, right);
    }
  }
  return [lefts, rights];
}

/**
 * A polygon round the print, in fractions of the sheet, which each level line enters once. It is the print's convex hull,
 * so that nothing unnoticed among the print is lost, and is drawn in from the sides where that would hold other marks.
 */
export function extentOf(
  print: readonly Box[],
  outline: readonly Point[],
  { marks, width, height }: PageMarks,
): Point[] {
  const bands = [...Array(Math.ceil(height / BAND)).keys()];
  const [lefts, rights] = reachOf(print, bands.length);
  const hull = hullOf(
    bands.flatMap((band) =>
      lefts[band] === Infinity
        ? []
        : [lefts[band]! - SPARE, rights[band]! + SPARE].flatMap((x) =>
            [band, band + 1].map((y) => ({ x, y: y * BAND })),
          ),
    ),
  );

  /** Walks outwards along a band, and stops short of the first mark. */
  function lastClear(band: number, from: number, to: number): number {
    const step = Math.sign(to - from);
    for (let x = Math.round(from); step * (to - x) > 0 && x >= 0 && x < width; x += step) {
      for (let y = band * BAND - 1; y <= (band + 1) * BAND; y++)
        if (marks[y * width + x]) return x - step * Math.min(2, Math.abs(x - from));
    }
    return to;
  }

  const sides = bands.flatMap((band) => {
    const [from, to] = spanAt(hull, (band + 0.5) * BAND);
    if (from > to) return [];
    const [left, right] =
      lefts[band] === Infinity ? [(from + to) / 2, (from + to) / 2] : [lefts[band]! - 2, rights[band]! + 1];
    const ends = [lastClear(band, left, from), lastClear(band, right, to)];
    return [band, band + 1].map((edge) => {
      const y = Math.min(1, (edge * BAND) / height);
      const limits = spanAt(outline, clamp(y, 1e-6, 1 - 1e-6));
      return ends.map((x) => ({ x: clamp(Math.round(x) / width, ...limits), y }));
    });
  });
  const corners = (side: number): Point[] =>
    sides.map((ends) => ends[side]!).filter(({ x }, at, all) => x !== all[at - 1]?.x || x !== all[at + 1]?.x);
  return [...corners(1), ...corners(0).reverse()];
}
