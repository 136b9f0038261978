import type { Size } from '../geometry.ts';
import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { boxAround, grown, overlaps, shared } from './boxes.ts';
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

/** `all` is every mark on the page. One that was parted between two words may stand for its parts. */
export function createCutter(all: readonly Mark[], page: Size, em: number): Cutter {
  const edge = Math.max(1, Math.round(em / 20));
  const whole = { left: 0, top: 0, right: page.width, bottom: page.height };
  const cell = Math.ceil(2 * em);
  const columns = Math.ceil(page.width / cell) + 1;
  const cells = new Map<number, Mark[]>();
  function eachCell({ left, top, right, bottom }: Box, visit: (key: number) => void): void {
    for (let row = Math.floor(top / cell); row * cell < bottom; row++)
      for (let column = Math.floor(left / cell); column * cell < right; column++) visit(row * columns + column);
  }
  for (const mark of all) eachCell(mark, (key) => cells.get(key)?.push(mark) ?? cells.set(key, [mark]));

  return (marks, around = boxAround(marks)) => {
    const box = shared(grown(around, edge), whole);
    const reach = grown(box, 1);
    const own = marks.length > 20 ? new Set(marks) : null;
    const foreign = new Set<Mark>();
    eachCell(reach, (key) => {
      for (const mark of cells.get(key) ?? [])
        if (overlaps(mark, reach) && !(own ? own.has(mark) : marks.includes(mark))) foreign.add(mark);
    });
    if (foreign.size === 0) return box;

    const width = widthOf(box);
    const mask = new Uint8Array(width * heightOf(box));
    const stamp = (mark: Mark, spread: number, value: number): void =>
      eachSpan(mark, (y, from, to) => {
        const [start, end] = [Math.max(from - spread, box.left), Math.min(to + spread, box.right)];
        for (let row = Math.max(y - spread, box.top); row <= y + spread && row < box.bottom && start < end; row++)
          mask.fill(value, (row - box.top) * width + start - box.left, (row - box.top) * width + end - box.left);
      });
    const others = [...foreign];
    const touched = marks.filter((mark) => others.some((other) => overlaps(grown(mark, 2), other)));
    for (const spread of [1, 0]) {
      for (const mark of others) stamp(mark, spread, FOREIGN);
      for (const mark of touched) stamp(mark, spread, OWN);
    }
    const holes = holesIn(mask, box);
    return holes.length > 0 ? { ...box, holes } : box;
  };
}
