import { clamp, type Picture } from '@reader/pages';
import { pixelsOf } from '../paint/pixels.ts';
import { CELL, type Cells, cellsIn } from './cells.ts';
import { darker, lighter, luma } from './colour.ts';

/** Paper that loses this share of its light in one cell is curving into the binding. */
const STEEP = 0.035;
/** Of the paper's light. Darker than this is the scanner's bed. */
const DEEPEST = 0.3;

/** Whole cells are too coarse for a binding's shadow, which would glow at night. There, each column gets its own paper. */
export function traceFold(
  field: Int32Array,
  picture: Picture,
  cells: Cells,
  isPaper: Uint8Array,
  sheetPaper: number,
): void {
  const { width, height } = picture;
  const pixels = pixelsOf(picture);
  const light = (cell: number): number => luma(cells.lightest[cell]!);
  const isSteep = (cell: number): boolean =>
    isPaper[cell] === 1 && isPaper[cell + 1] === 1 && Math.abs(light(cell) - light(cell + 1)) > STEEP * light(cell);
  // A fold runs down the sheet. A stain or the edge of a figure does not.
  const isFold = (cell: number): boolean =>
    [-2, 0, 2].every((rows) => {
      const near = cell + rows * cells.width;
      return !isPaper[near] || isSteep(near - 2) || isSteep(near - 1) || isSteep(near) || isSteep(near + 1);
    });

  /** The lightest pixel above or below, which looks past a line of print. */
  function behindPrint(x: number, y: number): number {
    const column = clamp(x, 0, width - 1);
    let found = 0;
    for (let row = Math.max(0, y - CELL); row < Math.min(height, y + 2 * CELL); row++)
      found = lighter(found, pixels[row * width + column]!);
    return found;
  }

  isPaper.forEach((paper, cell) => {
    if (!paper || !isFold(cell)) return;
    const [left, top] = [(cell % cells.width) * CELL, Math.floor(cell / cells.width) * CELL];
    const columns = Array.from({ length: CELL + 4 }, (_, at) => behindPrint(left + at - 2, top));
    // Widening the light and narrowing it again fills the dip of a ruled line, so that the line stays print.
    const widened = columns.slice(2).map((_, at) => columns.slice(at, at + 3).reduce(lighter));
    for (const at of cellsIn(picture, { x: left, y: top, w: CELL, h: CELL })) {
      const own = widened.slice((at % width) - left, (at % width) - left + 3).reduce(darker);
      if (luma(own) > DEEPEST * luma(sheetPaper)) field[at] = darker(own, field[at]!);
    }
  });
}
