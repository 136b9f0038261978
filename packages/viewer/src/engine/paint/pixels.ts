import type { Picture, Point } from '@reader/pages';

/** A pixel as one number, red in the low byte: every phone is little-endian. */
export const pack = (red: number, green: number, blue: number): number =>
  red | (green << 8) | (blue << 16) | (255 << 24);

export const WHITE = pack(255, 255, 255);

export const pixelsOf = ({ data, width, height }: Picture): Int32Array =>
  new Int32Array(data.buffer, data.byteOffset, width * height);

const EVEN_BYTES = 0x00ff00ff;

/** Blends all channels at once, two in each half of the sum. `share` is of `to`, a whole number out of 256. */
export function blend(from: number, to: number, share: number): number {
  const rest = 256 - share;
  const even = (Math.imul(from & EVEN_BYTES, rest) + Math.imul(to & EVEN_BYTES, share)) >>> 8;
  const odd = Math.imul((from >>> 8) & EVEN_BYTES, rest) + Math.imul((to >>> 8) & EVEN_BYTES, share);
  return (even & EVEN_BYTES) | (odd & ~EVEN_BYTES);
}

/** Paints every pixel whose centre lies outside a convex polygon, given in pixels. */
export function fillOutside(picture: Picture, polygon: readonly Point[], colour: number): void {
  const { width, height } = picture;
  for (let row = 0; row < height; row++) {
    const y = row + 0.5;
    let [left, right] = [width, 0];
    polygon.forEach((from, i) => {
      const to = polygon[(i + 1) % polygon.length]!;
      if (from.y <= y === to.y <= y) return;
      const x = Math.round(from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y));
      left = Math.min(left, Math.max(0, x));
      right = Math.max(right, Math.min(width, x));
    });
    if (left === 0 && right === width) continue;
    const pixels = pixelsOf(picture);
    pixels.fill(colour, row * width, row * width + left);
    pixels.fill(colour, row * width + right, (row + 1) * width);
  }
}
