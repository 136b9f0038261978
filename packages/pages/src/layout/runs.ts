import { type Box, heightOf, widthOf } from '../print/blobs.ts';

/** Boxes that follow each other closely along a line. `members` are their indexes. */
export interface Run extends Box {
  members: number[];
}

/** In line heights. Anything taller is a figure, a bracket or a rule, and joins no line. */
export const TALLEST_LETTERING = 3;

export const middleOf = (box: Box): number => (box.top + box.bottom) / 2;

/** The height that half of all the width is set in, or less. Specks and single figures count for little. */
export function usualHeight(boxes: readonly Box[]): number {
  let rest = boxes.reduce((sum, box) => sum + widthOf(box), 0) / 2;
  const lowestFirst = [...boxes].sort((a, b) => heightOf(a) - heightOf(b));
  return heightOf(lowestFirst.find((box) => (rest -= widthOf(box)) <= 0) ?? lowestFirst[0]!);
}

/** Joins boxes of one line that are less than `gap` apart. */
export function runsOf(boxes: readonly Box[], gap: number, lineHeight: number): Run[] {
  const runs: Run[] = [];
  const open: Run[] = [];
  const tallest = TALLEST_LETTERING * lineHeight;
  for (const index of [...boxes.keys()].sort((a, b) => boxes[a]!.left - boxes[b]!.left)) {
    const { left, top, right, bottom } = boxes[index]!;
    let joined: Run | undefined;
    for (let at = open.length - 1; at >= 0 && !joined && bottom - top <= tallest; at--) {
      const run = open[at]!;
      const shared = Math.min(run.bottom, bottom) - Math.max(run.top, top);
      if (left - run.right >= gap) open.splice(at, 1);
      else if (2 * shared >= Math.min(heightOf(run), bottom - top)) joined = run;
    }
    if (joined && Math.max(joined.bottom, bottom) - Math.min(joined.top, top) <= tallest) {
      joined.top = Math.min(joined.top, top);
      joined.bottom = Math.max(joined.bottom, bottom);
      joined.right = Math.max(joined.right, right);
      joined.members.push(index);
    } else {
      runs.push({ left, top, right, bottom, members: [index] });
      if (bottom - top <= tallest) open.push(runs.at(-1)!);
    }
  }
  return runs;
}

/** From the top of tall letters to the foot of hanging ones, whether the boxes are letters, words or lines. */
export function lineHeightOf(boxes: readonly Box[]): number {
  const letter = usualHeight(boxes);
  return usualHeight(runsOf(boxes, letter, letter));
}
