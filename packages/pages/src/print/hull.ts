import type { Point } from '../geometry.ts';

const turn = (a: Point, b: Point, c: Point): number => (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

/** The least convex polygon around some points, clockwise on screen, by Andrew's monotone chain. */
export function hullOf(points: readonly Point[]): Point[] {
  function chainOf(sorted: readonly Point[]): Point[] {
    const chain: Point[] = [];
    for (const point of sorted) {
      while (chain.length >= 2 && turn(chain.at(-2)!, chain.at(-1)!, point) <= 0) chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  }
  const sorted = [...points].sort((a, b) => a.x - b.x || a.y - b.y);
  return [...chainOf(sorted), ...chainOf(sorted.reverse())];
}

/** Where a level line enters and leaves a convex polygon. The first is the greater if it misses. */
export function spanAt(polygon: readonly Point[], y: number): [number, number] {
  let [left, right] = [Infinity, -Infinity];
  polygon.forEach((from, i) => {
    const to = polygon[(i + 1) % polygon.length]!;
    if (from.y <= y === to.y <= y) return;
    const x = from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y);
    left = Math.min(left, x);
    right = Math.max(right, x);
  });
  return [left, right];
}
