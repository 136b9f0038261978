import type { Picture } from '@reader/pages';

/** In pixels: about half a letter, so that smoothing and hinting don't count and a missing glyph does. */
const CELL = 6;

function inkIn({ data, width, height }: Picture, left: number, top: number): number {
  let ink = 0;
  for (let y = top; y < Math.min(height, top + CELL); y++) {
    for (let x = left; x < Math.min(width, left + CELL); x++) ink += 255 - data[4 * (y * width + x) + 1]!;
  }
  return ink;
}

/** The share of two pictures' ink that they have in common. Blank paper counts for nothing, unless both are blank. */
export function inkAgreement(one: Picture, other: Picture): number {
  let [shared, total] = [0, 0];
  for (let top = 0; top < one.height; top += CELL) {
    for (let left = 0; left < one.width; left += CELL) {
      const inks = [inkIn(one, left, top), inkIn(other, left, top)] as const;
      shared += 2 * Math.min(...inks);
      total += inks[0] + inks[1];
    }
  }
  return total === 0 ? 1 : shared / total;
}
