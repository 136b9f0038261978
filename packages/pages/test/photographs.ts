import type { Point, Size } from '../src/index.ts';
import type { Layer } from './pictures.ts';

/** How a page lay before a camera. */
export interface Pose {
  /** The paper's slope where it goes into the fold, in degrees, and the edge that the fold is at. */
  curl: number;
  fold: 'left' | 'right';
  /** How far the camera looks along the page, and how far it is turned, in degrees. */
  pitch: number;
  roll: number;
}

export interface Photograph {
  /** From the flat page to the picture. Both are in pixels, and of the same size. */
  shown(point: Point): Point;
  of(page: Layer): Layer;
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const ZOOM = 0.88;

/** A pinhole camera over a page that is bent as a cylinder. */
export function photograph({ width, height }: Size, { curl, fold, pitch, roll }: Pose): Photograph {
  const distance = 0.9 * Math.hypot(width, height);
  const profile = [{ x: 0, z: 0 }];
  for (let along = 0; along < width; along++) {
    const [fromFold, sign] = fold === 'left' ? [along, -1] : [width - along, 1];
    const slope = sign * radians(curl) * Math.exp(-fromFold / (0.22 * width));
    profile.push({ x: profile[along]!.x + Math.cos(slope), z: profile[along]!.z + Math.sin(slope) });
  }
  const middle = profile[width >> 1]!;
  const [cosPitch, sinPitch, cosRoll, sinRoll] = [pitch, roll].flatMap((angle) => [
    Math.cos(radians(angle)),
    Math.sin(radians(angle)),
  ]) as [number, number, number, number];

  function shown({ x, y }: Point): Point {
    const at = Math.max(0, Math.min(width - 1, Math.floor(x)));
    const [from, to] = [profile[at]!, profile[at + 1]!];
    const across = from.x + (to.x - from.x) * (x - at) - middle.x;
    const deep = from.z + (to.z - from.z) * (x - at) - middle.z;
    const down = y - height / 2;
    const scale = (ZOOM * distance) / (distance + deep * cosPitch - down * sinPitch);
    const [u, v] = [scale * across, scale * (down * cosPitch + deep * sinPitch)];
    return { x: width / 2 + cosRoll * u - sinRoll * v, y: height / 2 + sinRoll * u + cosRoll * v };
  }

  // Neighbouring pixels show neighbouring points, so each search starts where the last one ended.
  const guess = { x: 0, y: 0 };
  const of =
    (page: Layer): Layer =>
    (x, y) => {
      for (let step = 0; step < 60; step++) {
        const seen = shown(guess);
        if (Math.abs(seen.x - x) + Math.abs(seen.y - y) < 0.1) break;
        guess.x += x - seen.x;
        guess.y += y - seen.y;
      }
      return page(guess.x, guess.y);
    };
  return { shown, of };
}
