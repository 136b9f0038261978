import type { Point, Rect } from '@reader/pages';

/** A finger past the end of a line means that line, not the word that is nearest on another. */
const LINE_PULL = 4;

export function distanceTo(rect: Rect, { x, y }: Point, verticalWeight = 1): number {
  const across = Math.max(rect.x - x, 0, x - rect.x - rect.w);
  const down = Math.max(rect.y - y, 0, y - rect.y - rect.h);
  return Math.hypot(across, down * verticalWeight);
}

function nearest(boxes: readonly Rect[], distance: (box: Rect) => number, reach: number): number | null {
  let [best, least]: [number | null, number] = [null, reach];
  boxes.forEach((box, at) => {
    if (distance(box) < least) [best, least] = [at, distance(box)];
  });
  return best;
}

/** Where boxes overlap, as on a tightly set scan, the line whose middle is nearer wins. */
const offCentre = (box: Rect, { y }: Point): number => Math.abs(box.y + box.h / 2 - y) / 1000;

/** The word under a finger, if there is one within `reach`. */
export const wordAt = (boxes: readonly Rect[], point: Point, reach: number): number | null =>
  nearest(boxes, (box) => distanceTo(box, point) + offCentre(box, point), reach);

/** The word that a handle dragged to this point takes. */
export const wordToward = (boxes: readonly Rect[], point: Point): number | null =>
  nearest(boxes, (box) => distanceTo(box, point, LINE_PULL) + offCentre(box, point), Infinity);
