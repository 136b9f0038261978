import type { Picture, Rect, Size } from '../src/index.ts';

/** How much light a point lets through, from 0 to 1. Points are in pixels. */
export type Layer = (x: number, y: number) => number;

export const noise = (a: number, b: number): number => Math.abs(Math.sin(a * 12.9898 + b * 78.233) * 43758.5453) % 1;
const holds = ({ x, y, w, h }: Rect, px: number, py: number): boolean => px >= x && px < x + w && py >= y && py < y + h;

export const fill =
  (rect: Rect, tone: number): Layer =>
  (x, y) =>
    holds(rect, x, y) ? tone : 1;

/** Lines of made-up letters, each a stem with a bar or two. */
export const text =
  (rect: Rect, letter = 5): Layer =>
  (x, y) => {
    if (!holds(rect, x, y)) return 1;
    const [across, down] = [(x - rect.x) / letter, (y - rect.y) / (2.4 * letter)];
    const shape = noise(Math.floor(across), Math.floor(down) + rect.x);
    const [u, v] = [across % 1, (down % 1) * 2.4];
    if ((shape < 0.14 && across > 2) || v > 1.5 || u > 0.8) return 1;
    const isStem = u < 0.25 && (v > 0.4 || shape > 0.6);
    const isBar = (v > 0.4 && v < 0.62) || (v > 1.28 && shape > 0.35);
    return isStem || isBar ? 0.1 : 1;
  };

export const shadow =
  (at: number, reach: number, depth: number): Layer =>
  (x) =>
    1 - depth * Math.exp(-Math.abs(x - at) / reach);

export const together =
  (...layers: Layer[]): Layer =>
  (x, y) =>
    layers.reduce((light, layer) => light * layer(x, y), 1);

/** Clockwise, in degrees. */
export function turned(layer: Layer, degrees: number, centreX: number, centreY: number): Layer {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return (x, y) => {
    const [u, v] = [x - centreX, y - centreY];
    return layer(centreX + cos * u + sin * v, centreY - sin * u + cos * v);
  };
}

export function pictureOf({ width, height }: Size, ...layers: Layer[]): Picture {
  const light = together(...layers);
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const sum =
        light(x + 0.125, y + 0.375) +
        light(x + 0.625, y + 0.125) +
        light(x + 0.875, y + 0.625) +
        light(x + 0.375, y + 0.875);
      data.fill((255 * sum) / 4, at, at + 3);
    }
  }
  return { width, height, data };
}
