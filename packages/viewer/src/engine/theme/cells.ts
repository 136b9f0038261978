import type { Picture, Rect } from '@reader/pages';
import { pixelsOf } from '../paint/pixels.ts';
import { luma } from './colour.ts';

/** In pixels of the overview: a little more than a line of print, so that every cell of text shows some paper. */
export const CELL = 6;

export interface Grid {
  width: number;
  height: number;
}

export interface Cells extends Grid {
  /** Each cell's lightest colour: its paper, if it has any. */
  lightest: Int32Array;
  darkest: Uint8Array;
}

export interface Patch {
  members: number[];
  box: Rect;
  touchesEdge: boolean;
}

export function cellsOf(picture: Picture): Cells {
  const [width, height] = [Math.ceil(picture.width / CELL), Math.ceil(picture.height / CELL)];
  const pixels = pixelsOf(picture);
  const lightest = new Int32Array(width * height);
  const highest = new Uint8Array(width * height);
  const darkest = new Uint8Array(width * height).fill(255);
  for (let y = 0, at = 0; y < picture.height; y++) {
    const row = Math.floor(y / CELL) * width;
    for (let x = 0; x < picture.width; x++, at++) {
      const cell = row + Math.floor(x / CELL);
      const light = luma(pixels[at]!);
      if (light < darkest[cell]!) darkest[cell] = light;
      if (light < highest[cell]!) continue;
      highest[cell] = light;
      lightest[cell] = pixels[at]!;
    }
  }
  return { width, height, lightest, darkest };
}

/** Visits outwards from `queue`, adding each neighbour that `enters` accepts. It must accept none twice. */
export function spread(
  { width, height }: Grid,
  queue: number[],
  enters: (to: number, from: number) => boolean,
): number[] {
  for (let next = 0; next < queue.length; next++) {
    const from = queue[next]!;
    const x = from % width;
    if (x > 0 && enters(from - 1, from)) queue.push(from - 1);
    if (x < width - 1 && enters(from + 1, from)) queue.push(from + 1);
    if (from >= width && enters(from - width, from)) queue.push(from - width);
    if (from < width * (height - 1) && enters(from + width, from)) queue.push(from + width);
  }
  return queue;
}

/** The connected runs of cells that `belongs` picks. */
export function patchesOf(grid: Grid, belongs: (cell: number) => boolean): Patch[] {
  const seen = new Uint8Array(grid.width * grid.height);
  const takes = (cell: number): boolean => !seen[cell] && belongs(cell) && (seen[cell] = 1) === 1;
  const patches: Patch[] = [];
  for (let start = 0; start < seen.length; start++) {
    if (!takes(start)) continue;
    const members = spread(grid, [start], takes);
    let [left, top, right, bottom] = [grid.width, grid.height, 0, 0];
    for (const cell of members) {
      const x = cell % grid.width;
      const y = (cell - x) / grid.width;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
    }
    const touchesEdge = left === 0 || top === 0 || right === grid.width || bottom === grid.height;
    patches.push({ members, box: { x: left, y: top, w: right - left, h: bottom - top }, touchesEdge });
  }
  return patches;
}

/** The cells of a rectangle that is given in whole cells. */
export function cellsIn({ width, height }: Grid, { x, y, w, h }: Rect): number[] {
  const cells: number[] = [];
  for (let row = Math.max(0, y); row < Math.min(height, y + h); row++) {
    for (let column = Math.max(0, x); column < Math.min(width, x + w); column++) cells.push(row * width + column);
  }
  return cells;
}
