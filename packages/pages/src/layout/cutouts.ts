import type { Size } from '../geometry.ts';
import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { boxAround, grown, overlaps } from './boxes.ts';
import { eachSpan, type Mark } from './ink-marks.ts';
import type { Cutout } from './page-layout.ts';

/** Cuts out `marks` with their soft edges and with no other ink. `box` is for what has paler print round it too. */
export type Cutter = (marks: readonly Mark[], box?: Box) => Cutout;

const [FOREIGN, OWN] = [1, 2];

/** The cells of `mask` that are foreign, as few boxes. */
function holesIn(mask: Uint8Array, box: Box): Box[] {
  const width = widthOf(box);
  const holes: Box[] = [];
  let open: Box[] = [];
  for (let row = 0; row < heightOf(box); row++) {
    const next: Box[] = [];
    for (let column = 0; column < width; column++) {
      if (mask[row * width + column] !== FOREIGN) continue;
      const left = box.left + column;
      while (column < width && mask[row * width + column] === FOREIGN) column++;
      const [right, top] = [box.left + column, box.top + row];
      const above = open.find((hole) => hole.left === left && hole.right === right);
      if (above) above.bottom++;
      else holes.push({ left, top, right, bottom: top + 1 });
      next.push(above ?? holes.at(-1)!);
    }
    open = next;
  }
  return holes;
}

/** Finds the marks whose boxes touch a box, through a grid of `cell` pixels. */
function createFinder(all: readonly Mark[], page: Size, cell: number): (box: Box) => Mark[] {
  const columns = Math.floor(page.width / cell) + 1;
  const cells = new Array<Mark[] | undefined>(columns * (Math.floor(page.height / cell) + 1)).fill(undefined);
  for (const mark of all) {
    for (let row = (mark.top / cell) | 0; row * cell <= mark.bottom; row++)
      for (let column = (mark.left / cell) | 0; column * cell <= mark.right; column++)
        (cells[row * columns + column] ??= []).push(mark);
  }
  return ({ left, top, right, bottom }) => {
    const found: Mark[] = [];
    const [firstRow, firstColumn] = [(top / cell) | 0, (left / cell) | 0];
    for (let row = firstRow; row * cell <= bottom; row++) {
      for (let column = firstColumn; column * cell <= right; column++) {
        for (const mark of cells[row * columns + column] ?? []) {
          // A mark in several cells is taken from the first.
          const isFirst =
            (row === firstRow || mark.top >= row * cell) && (column === firstColumn || mark.left >= column * cell);
          if (isFirst && mark.left <= right && mark.right >= left && mark.top <= bottom && mark.bottom >= top)
            found.push(mark);
        }
      }
    }
    return found;
  };
}

/** `all` is every mark on the page. */
export function createCutter(all: readonly Mark[], page: Size, em: number): Cutter {
  const edge = Math.max(1, Math.round(em / 20));
  const near = createFinder(all, page, Math.ceil(2 * em));

  return (marks, around = boxAround(marks)) => {
    const box = {
      left: Math.max(0, around.left - edge),
      top: Math.max(0, around.top - edge),
      right: Math.min(page.width, around.right + edge),
      bottom: Math.min(page.height, around.bottom + edge),
    };
    const own = marks.length > 20 ? new Set(marks) : null;
    const others = near(box).filter((mark) => !(own ? own.has(mark) : marks.includes(mark)));
    if (others.length === 0) return box;

    const width = widthOf(box);
    const mask = new Uint8Array(width * heightOf(box));
    const stamp = (mark: Mark, spread: number, value: number): void =>
      eachSpan(mark, (y, from, to) => {
        const [start, end] = [Math.max(from - spread, box.left), Math.min(to + spread, box.right)];
        for (let row = Math.max(y - spread, box.top); row <= y + spread && row < box.bottom && start < end; row++)
          mask.fill(value, (row - box.top) * width + start - box.left, (row - box.top) * width + end - box.left);
      });
    const touched = marks.filter((mark) => others.some((other) => overlaps(grown(mark, 2), other)));
    for (const spread of [1, 0]) {
      for (const mark of others) stamp(mark, spread, FOREIGN);
      for (const mark of touched) stamp(mark, spread, OWN);
    }
    const holes = holesIn(mask, box);
    return holes.length > 0 ? { ...box, holes } : box;
  };
}
