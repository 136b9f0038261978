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

/** Paints every pixel whose centre lies outside a polygon that no row enters twice, given in pixels. */
export function fillOutside(picture: Picture, polygon: readonly Point[], colour: number): void {
  const { width, height } = picture;
  const [lefts, rights] = [new Int32Array(height).fill(width), new Int32Array(height)];
  polygon.forEach((from, i) => {
    const to = polygon[(i + 1) % polygon.length]!;
    const end = Math.min(height, Math.ceil(Math.max(from.y, to.y) - 0.5));
    for (let row = Math.max(0, Math.ceil(Math.min(from.y, to.y) - 0.5)); row < end; row++) {
      const x = Math.round(from.x + ((row + 0.5 - from.y) * (to.x - from.x)) / (to.y - from.y));
      lefts[row] = Math.min(lefts[row]!, Math.max(0, x));
      rights[row] = Math.max(rights[row]!, Math.min(width, x));
    }
  });
  for (let row = 0; row < height; row++) {
    if (lefts[row] === 0 && rights[row] === width) continue;
    const pixels = pixelsOf(picture);
    pixels.fill(colour, row * width, row * width + lefts[row]!);
    pixels.fill(colour, row * width + rights[row]!, (row + 1) * width);
  }
}
