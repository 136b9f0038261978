export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** An affine map in canvas order: x′ = a·x + c·y + e, y′ = b·x + d·y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

export const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

export const centreOf = ({ x, y, w, h }: Rect): Point => ({ x: x + w / 2, y: y + h / 2 });

export const holdsPoint = (rect: Rect, { x, y }: Point): boolean =>
  x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h;

export const touches = (one: Rect, other: Rect): boolean =>
  one.x <= other.x + other.w && other.x <= one.x + one.w && one.y <= other.y + other.h && other.y <= one.y + one.h;

export const WHOLE: Rect = { x: 0, y: 0, w: 1, h: 1 };

export const cornersOf = ({ x, y, w, h }: Rect): Point[] => [
  { x, y },
  { x: x + w, y },
  { x: x + w, y: y + h },
  { x, y: y + h },
];

export function boundsOf(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

export function unionOf(rects: readonly Rect[]): Rect {
  // `flatMap` takes several times as long, and every line of a book's text comes here.
  const corners: Point[] = [];
  for (const rect of rects) corners.push(rect, { x: rect.x + rect.w, y: rect.y + rect.h });
  return boundsOf(corners);
}

export const transform = ([a, b, c, d, e, f]: Matrix, { x, y }: Point): Point => ({
  x: a * x + c * y + e,
  y: b * x + d * y + f,
});

/** The map that applies `steps` from first to last. */
export const chain = (...steps: Matrix[]): Matrix =>
  steps.reduce(([a, b, c, d, e, f], [A, B, C, D, E, F]) => [
    A * a + C * b,
    B * a + D * b,
    A * c + C * d,
    B * c + D * d,
    A * e + C * f + E,
    B * e + D * f + F,
  ]);

export function invert([a, b, c, d, e, f]: Matrix): Matrix {
  const det = a * d - b * c;
  return [d / det, -b / det, -c / det, a / det, (c * f - d * e) / det, (b * e - a * f) / det];
}

/** From fractions of `rect` to the space that it lies in. */
export const outOf = ({ x, y, w, h }: Rect): Matrix => [w, 0, 0, h, x, y];

/** `size` scaled to about `area` whole pixels. */
export function withArea({ width, height }: Size, area: number): Size {
  const scale = Math.sqrt(area / (width * height));
  const side = (length: number): number => clamp(Math.round(length * scale), 1, area);
  return { width: side(width), height: side(height) };
}

const EDGE_STEPS = 16;

/** A polygon's corners with points between them, so that its edges can follow a bend. */
export const alongEdges = (corners: readonly Point[]): Point[] =>
  corners.flatMap((from, corner) => {
    const to = corners[(corner + 1) % corners.length]!;
    return Array.from({ length: EDGE_STEPS }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / EDGE_STEPS,
      y: from.y + ((to.y - from.y) * step) / EDGE_STEPS,
    }));
  });
