import type { Box } from '../print/blobs.ts';
import { boxAround } from './boxes.ts';
import type { Mark } from './ink-marks.ts';

/** Marks that no upright gap of some width divides. */
export interface Cluster extends Box {
  marks: Mark[];
}

export const clusterOf = (marks: Mark[]): Cluster => ({ ...boxAround(marks), marks });

/** `marks` are in order from the left. */
export function clustersOf(marks: readonly Mark[], gap: number): Cluster[] {
  const clusters: Cluster[] = [];
  let last: Cluster | undefined;
  for (const mark of marks) {
    const { left, top, right, bottom } = mark;
    if (!last || left - last.right >= gap) clusters.push((last = { left, top, right, bottom, marks: [mark] }));
    else {
      last.marks.push(mark);
      if (top < last.top) last.top = top;
      if (right > last.right) last.right = right;
      if (bottom > last.bottom) last.bottom = bottom;
    }
  }
  return clusters;
}

export const gapsBetween = (boxes: readonly Box[]): number[] =>
  boxes.slice(1).map((box, at) => box.left - boxes[at]!.right);
