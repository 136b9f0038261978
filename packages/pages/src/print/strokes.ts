import type { Size } from '../geometry.ts';
import type { Picture } from '../sheet.ts';

/** How much darker than the paper on both sides of it a pixel must be. */
const CONTRAST = 0.14;
/** Grey levels that noise alone can make, which matters on a black border. */
const NOISE = 10;
/** In pixels. A stroke may be up to twice as thick; anything broader is shadow, border or picture. */
const REACH = 5;

export const UPRIGHT = 1;
export const LEVEL = 2;

export interface Greys extends Size {
  data: Uint8Array;
}

export function greysOf({ data, width, height }: Picture): Greys {
  const greys = new Uint8Array(width * height);
  for (let i = 0; i < greys.length; i++) greys[i] = (data[4 * i]! + 2 * data[4 * i + 1]! + data[4 * i + 2]!) >> 2;
  return { data: greys, width, height };
}

/** For each pixel, whether it lies in an `UPRIGHT` stroke, a `LEVEL` one, or both. Print has many of each. */
export function strokesOf({ data, width, height }: Greys): Uint8Array {
  const strokes = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    const up = Math.min(REACH, y) * width;
    const down = Math.min(REACH, height - 1 - y) * width;
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const paper = (data[at]! + NOISE) / (1 - CONTRAST);
      if (paper > 255) continue;
      const left = Math.min(REACH, x);
      const right = Math.min(REACH, width - 1 - x);
      if (reaches(data, at, -1, -left, paper) && reaches(data, at, 1, right, paper)) strokes[at] = UPRIGHT;
      if (reaches(data, at, -width, -up, paper) && reaches(data, at, width, down, paper)) strokes[at]! |= LEVEL;
    }
  }
  return strokes;
}

function reaches(data: Uint8Array, from: number, step: number, distance: number, tone: number): boolean {
  for (let at = from + distance; at !== from; at -= step) if (data[at]! >= tone) return true;
  return false;
}
