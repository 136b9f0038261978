import type { Picture, Rect } from '../src/index.ts';
import { fill, type Layer, noise, pictureOf, shadow, text, together, turned } from './pictures.ts';

export const SPREAD = { width: 720, height: 500 };

/** A spread with something awkward on its left page, next to the fold. */
export interface AwkwardSpread {
  kind: 'ornament' | 'photograph' | 'frame';
  /** From 0 to 1: each picks one trait, such as a size or a tone. */
  traits: readonly [number, number, number, number, number, number];
  isMirrored: boolean;
}

export interface DrawnSpread {
  picture: Picture;
  /** How many pixels a cut takes off either page's print, at worst, from its top to its foot. */
  shaved(cutAt: (y: number) => number): number;
}

const within =
  (rect: Rect, layer: Layer): Layer =>
  (x, y) =>
    fill(rect, 0)(x, y) === 0 ? layer(x, y) : 1;

function framed({ x, y, w, h }: Rect, line: number): Layer {
  const [outer, inner] = [
    fill({ x, y, w, h }, 0.15),
    fill({ x: x + line, y: y + line, w: w - 2 * line, h: h - 2 * line }, 0),
  ];
  return (across, down) => (inner(across, down) === 0 ? 1 : outer(across, down));
}

export function drawSpread({ kind, traits: [a, b, c, d, e, f], isMirrored }: AwkwardSpread): DrawnSpread {
  const fold = kind === 'frame' ? 340 + 40 * a : 360;
  const lean = kind === 'frame' ? 3 * (f - 0.5) : 0;
  const prose = (x: number, w: number): Layer => text({ x, y: 60, w, h: 380 }, 4);
  let [layers, left, right]: [Layer[], Rect, Rect] = [[], { x: 0, y: 0, w: 0, h: 0 }, { x: 0, y: 60, w: 0, h: 380 }];

  if (kind === 'frame') {
    const [gap, top] = [3.5 + 6 * b, 15 + 35 * c];
    left = { x: 30, y: top, w: fold - gap - 30, h: 500 - 2 * top };
    right = { ...left, x: fold + gap + 10 * e, w: 290 };
    layers = [framed(left, 1 + 3 * d), framed(right, 1 + 3 * d), prose(50, left.w - 40), prose(right.x + 20, 250)];
    layers.push(shadow(fold, 1 + e, 0.05 + 0.4 * a), (x, y) => 0.85 - 0.03 * noise(x, y));
  } else {
    const height = kind === 'ornament' ? 30 + 200 * a : Math.min(500, 150 + 450 * a);
    const edge = kind === 'ornament' ? fold - 6 * f : fold;
    left = { x: edge - 120, y: (500 - height) * b, w: 120, h: height };
    right.x = fold + 12 + 30 * c;
    const ornament: Layer = (x, y) => 1 - (0.04 + 0.06 * d) * (Math.sin(x / 5) * Math.sin(y / 5) > -0.3 ? 1 : 0);
    const photograph: Layer = (x, y) =>
      0.3 + 0.4 * d + y / 4000 + 0.2 * f ** 2 * Math.sin(x / 4 + y / 9) * Math.sin(y / 3);
    layers = [within(left, kind === 'ornament' ? ornament : photograph), prose(40, 250 + 30 * e), prose(right.x, 260)];
  }

  const scene = turned(together(...layers), lean, fold, 250);
  const flip = (x: number): number => (isMirrored ? SPREAD.width - x : x);
  const over = (cutAt: (y: number) => number, y: number, x: number): number =>
    flip(SPREAD.width * cutAt(y / SPREAD.height)) - (x - (y - 250) * Math.tan((lean * Math.PI) / 180));
  return {
    picture: pictureOf(SPREAD, (x, y) => scene(flip(x), y)),
    shaved: (cutAt) =>
      Math.max(
        0,
        ...[left.y, left.y + left.h].map((y) => -over(cutAt, y, left.x + left.w)),
        ...[right.y, right.y + right.h].map((y) => over(cutAt, y, right.x)),
      ),
  };
}
