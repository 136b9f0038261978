import { clamp, type Point, type Rect } from '../geometry.ts';

/** The column under `point`, or else the nearest. Null on a blank page. */
export function columnAt(columns: readonly Rect[], point: Point): Rect | null {
  const distance = ({ x, y, w, h }: Rect): number =>
    Math.hypot(point.x - clamp(point.x, x, x + w), point.y - clamp(point.y, y, y + h));
  return [...columns].sort((a, b) => distance(a) - distance(b) || a.w - b.w)[0] ?? null;
}
