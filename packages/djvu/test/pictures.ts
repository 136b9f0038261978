import type { Picture, Rect, Size } from '../src/index.ts';

/** Looks random, from 0 to 255, and is the same on every run. */
export function noise(...parts: number[]): number {
  const mixed = parts.reduce((hash, part) => Math.imul(hash ^ (hash >>> 15) ^ part, 0x2c1b3c6d), 0x9e3779b9);
  return Math.imul(mixed ^ (mixed >>> 13), 0x297a2d39) >>> 24;
}

export type Paint = (x: number, y: number, channel: number) => number;

export function netpbm({ width, height }: Size, channels: 1 | 3, paint: Paint): Buffer {
  const samples = Uint8ClampedArray.from({ length: width * height * channels }, (_, i) => {
    const pixel = Math.floor(i / channels);
    return paint(pixel % width, Math.floor(pixel / width), i % channels);
  });
  return Buffer.concat([Buffer.from(`P${channels === 1 ? 5 : 6} ${width} ${height} 255\n`), Buffer.from(samples)]);
}

export const waves: Paint = (x, y, channel) => 150 + 90 * Math.sin(x / (23 + 9 * channel) + channel) * Math.cos(y / 31);

/** Waves, grain and hard edges of full contrast, so that every wavelet band has work to do. */
export const scenery: Paint = (x, y, channel) =>
  noise(x >> 4, y >> 4) < 40 ? (noise(x >> 1, y >> 1, channel) & 1) * 255 : waves(x, y, channel) + noise(x, y) / 8;

/** Lines of a dozen letters that recur with small flaws, under a black bar. */
export const lettering: Paint = (x, y) => {
  if (y < 9) return x % 150 < 140 ? 0 : 255;
  const [column, row] = [x % 19, y % 27];
  if (column > 14 || row > 20) return 255;
  const letter = noise(Math.floor(x / 19), Math.floor(y / 27)) % 12;
  const isInk = column < 3 || noise(letter, Math.floor(column / 3), Math.floor(row / 3)) < 140;
  return isInk && noise(x, y) > 1 ? 0 : 255;
};

export function decibels(a: Picture, b: Picture): number {
  if (a.width !== b.width || a.height !== b.height) return 0;
  const squares = a.data.reduce((sum, value, i) => sum + (value - b.data[i]!) ** 2, 0);
  return 10 * Math.log10((255 * 255 * a.width * a.height * 3) / squares);
}

export function cropped(picture: Picture, { x, y, w, h }: Rect): Picture {
  const data = new Uint8ClampedArray(w * h * 4);
  for (let row = 0; row < h; row++) {
    const start = ((y + row) * picture.width + x) * 4;
    data.set(picture.data.subarray(start, start + w * 4), row * w * 4);
  }
  return { width: w, height: h, data };
}

/** The exact area average, worked out the slow and obvious way. */
export function shrunk(picture: Picture, { width, height }: Size): Picture {
  const shares = (pixel: number, ratio: number): [number, number][] =>
    Array.from({ length: Math.ceil(ratio) + 1 }, (_, i) => {
      const source = Math.floor(pixel * ratio) + i;
      return [source, Math.max(0, Math.min(source + 1, (pixel + 1) * ratio) - Math.max(source, pixel * ratio)) / ratio];
    });
  const columns = Array.from({ length: width }, (_, x) => shares(x, picture.width / width));
  const rows = Array.from({ length: height }, (_, y) => shares(y, picture.height / height));
  const data = Uint8ClampedArray.from({ length: width * height * 4 }, (_, i) => {
    let sum = 0;
    for (const [y, down] of rows[Math.floor(i / 4 / width)]!) {
      for (const [x, across] of columns[(i >> 2) % width]!) {
        sum += down * across * (picture.data[(y * picture.width + x) * 4 + (i % 4)] ?? 0);
      }
    }
    return sum;
  });
  return { width, height, data };
}
