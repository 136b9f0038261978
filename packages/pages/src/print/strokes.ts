import type { Size } from '../geometry.ts';
import type { Picture } from '../sheet.ts';

/** How much darker than the paper on both sides of it a pixel must be. */
const CONTRAST = 0.12;
/** Grey levels that noise alone can make, which matters on a black border. */
const NOISE = 8;
/** In pixels. A stroke may be up to twice as thick; anything broader is shadow, border or picture. */
const REACH = 5;

export interface Greys extends Size {
  data: Uint8Array;
}

export function greysOf({ data, width, height }: Picture): Greys {
  const greys = new Uint8Array(width * height);
  for (let i = 0; i < greys.length; i++) greys[i] = (data[4 * i]! + 2 * data[4 * i + 1]! + data[4 * i + 2]!) >> 2;
  return { data: greys, width, height };
}

function brightest(data: Uint8Array, from: number, step: number, count: number): number {
  let most = 0;
  for (let at = from + step * count; at !== from; at -= step) if (data[at]! > most) most = data[at]!;
  return most;
}

/** For each pixel in a stroke, how many grey levels it lies below the paper on both sides; zero for the rest. */
export function strokesOf({ data, width, height }: Greys): Uint8Array {
  const strokes = new Uint8Array(data.length);
  for (let y = 1; y < height - 1; y++) {
    const up = Math.min(REACH, y);
    const down = Math.min(REACH, height - 1 - y);
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const least = (data[at]! + NOISE) / (1 - CONTRAST);
      if (least > 255) continue;
      let across = brightest(data, at, -1, Math.min(REACH, x));
      if (across >= least) across = Math.min(across, brightest(data, at, 1, Math.min(REACH, width - 1 - x)));
      let along = brightest(data, at, -width, up);
      if (along >= least) along = Math.min(along, brightest(data, at, width, down));
      const paper = Math.max(across, along);
      if (paper >= least) strokes[at] = paper - data[at]!;
    }
  }
  return strokes;
}

/** Whether a walk in steps of `step` crosses the middle of a stroke at this pixel. */
export function isCrossing({ data }: Greys, at: number, step: number): boolean {
  const [grey, before, after] = [data[at]!, data[at - step]!, data[at + step]!];
  if (before <= grey || after < grey) return false;
  const sides = Math.min(Math.max(before, data[at - 2 * step] ?? 0), Math.max(after, data[at + 2 * step] ?? 0));
  return sides > (grey + NOISE) / (1 - CONTRAST / 2);
}
