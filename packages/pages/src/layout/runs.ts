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

/** The indexes of `boxes` from the left. Sorting plain numbers is several times quicker than comparing boxes. */
function fromTheLeft(boxes: readonly Box[]): number[] {
  if (boxes.some(({ left }) => left !== (left & 0xffff)))
    return boxes.map((_, at) => at).sort((a, b) => boxes[a]!.left - boxes[b]!.left);
  const keys = new Float64Array(boxes.length);
  for (let at = 0; at < boxes.length; at++) keys[at] = boxes[at]!.left * boxes.length + at;
  keys.sort();
  return boxes.map((_, at) => (keys[at]! % boxes.length) | 0);
}

/** Joins boxes of one line that are less than `gap` apart. */
export function runsOf(boxes: readonly Box[], gap: number, lineHeight: number): Run[] {
  const runs: Run[] = [];
  const tallest = TALLEST_LETTERING * lineHeight;
  // A file may set type of almost no size, whose bands would be past counting.
  const bandOf = (y: number): number => Math.floor(y / Math.max(lineHeight, 1e-6));
  // For each level band of the page, the runs in it that may still grow.
  const open = new Map<number, number[]>();
  function enter(run: number, from: number, to: number): void {
    for (let band = from; band <= to; band++) if (!open.get(band)?.push(run)) open.set(band, [run]);
  }

  for (const index of fromTheLeft(boxes)) {
    const { left, top, right, bottom } = boxes[index]!;
    const isLettering = bottom - top <= tallest;
    const first = bandOf(top);
    const last = bandOf(bottom);
    let latest = -1;
    for (let band = first; isLettering && band <= last; band++) {
      const own = open.get(band) ?? [];
      for (let at = own.length - 1; at >= 0; at--) {
        const run = runs[own[at]!]!;
        const shared = Math.min(run.bottom, bottom) - Math.max(run.top, top);
        if (left - run.right >= gap) {
          own[at] = own[own.length - 1]!;
          own.pop();
        } else if (own[at]! > latest && 2 * shared >= Math.min(run.bottom - run.top, bottom - top)) latest = own[at]!;
      }
    }
    const joined = latest < 0 ? undefined : runs[latest];
    if (joined && Math.max(joined.bottom, bottom) - Math.min(joined.top, top) <= tallest) {
      enter(latest, first, bandOf(joined.top) - 1);
      enter(latest, bandOf(joined.bottom) + 1, last);
      joined.top = Math.min(joined.top, top);
      joined.bottom = Math.max(joined.bottom, bottom);
      joined.right = Math.max(joined.right, right);
      joined.members.push(index);
    } else {
      if (isLettering) enter(runs.length, first, last);
      runs.push({ left, top, right, bottom, members: [index] });
    }
  }
  return runs;
}

/** From the top of tall letters to the foot of hanging ones, whether the boxes are letters, words or lines. */
export function lineHeightOf(boxes: readonly Box[]): number {
  const letter = usualHeight(boxes);
  return usualHeight(runsOf(boxes, letter, letter));
}
