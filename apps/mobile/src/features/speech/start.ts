import { centreOf, type Direction, type Point, type Rect } from '@reader/pages';

type Lines = readonly Rect[];

/** Of a page's sentences in reading order, the first that shows below a point in its column; or else their number. */
export function firstInView(sentences: readonly Lines[], { x, y }: Point, direction: Direction): number {
  const isInEarlierColumn = (line: Rect): boolean => (direction === 'rtl' ? line.x > x : line.x + line.w < x);
  const index = sentences.findIndex((lines) => lines.some((line) => centreOf(line).y > y && !isInEarlierColumn(line)));
  return index < 0 ? sentences.length : index;
}

/** The sentence that holds a point, or the one nearest to it. */
export function nearestTo(sentences: readonly Lines[], { x, y }: Point): number {
  const distanceTo = (line: Rect): number =>
    Math.hypot(Math.max(0, line.x - x, x - line.x - line.w), Math.max(0, line.y - y, y - line.y - line.h));
  const distances = sentences.map((lines) => Math.min(...lines.map(distanceTo)));
  return Math.max(0, distances.indexOf(Math.min(...distances)));
}
