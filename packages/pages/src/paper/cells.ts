import type { Size } from '../geometry.ts';
import type { Box } from '../print/blobs.ts';
import type { Picture } from '../sheet.ts';
import { coloursOf } from './colour.ts';

/** In pixels of the survey: about a letter's width. */
export const CELL = 4;

/** A sheet in squares of `CELL` pixels. */
export interface Cells extends Size {
  /** The colour behind the strokes, with its luma in the top byte so that lighter is greater. */
  behind: Uint32Array;
  darkest: Uint8Array;
  /** The luma of one of its pixels. */
  sampled: Uint8Array;
}

export const lightOf = (behind: number): number => behind >>> 24;

/** Gives each value the greatest of the three by three around it. With `flip` all ones, that is the least. */
function spreadGreatest(values: Int32Array, width: number, flip: number): void {
  const across = new Int32Array(values.length);
  const greater = (a: number, b: number): number => (a > b ? a : b);
  for (let start = 0; start < values.length; start += width) {
    for (let at = start, last = start + width - 1; at <= last; at++) {
      const sides = greater(values[at > start ? at - 1 : at]! ^ flip, values[at < last ? at + 1 : at]! ^ flip);
      across[at] = greater(sides, values[at]! ^ flip);
    }
  }
  for (let at = 0, last = values.length - width; at < values.length; at++) {
    const ends = greater(across[at >= width ? at - width : at]!, across[at < last ? at + width : at]!);
    values[at] = greater(ends, across[at]!) ^ flip;
  }
}

/** Sets every flag within `steps` cells of one that is `value` to that. */
function spreadFlag(flags: Uint8Array, { width, height }: Size, steps: number, value: number): Uint8Array {
  const result = flags.slice();
  for (let start = flags.indexOf(value); start >= 0;) {
    const y = Math.floor(start / width);
    let end = start + 1;
    while (end < (y + 1) * width && flags[end] === value) end++;
    const left = Math.max(0, start - y * width - steps);
    const right = Math.min(width, end - y * width + steps);
    for (let row = Math.max(0, y - steps); row <= y + steps && row < height; row++)
      result.fill(value, row * width + left, row * width + right);
    start = flags.indexOf(value, end);
  }
  return result;
}

export const grown = (flags: Uint8Array, grid: Size, steps = 1): Uint8Array => spreadFlag(flags, grid, steps, 1);
export const shrunk = (flags: Uint8Array, grid: Size, steps = 1): Uint8Array => spreadFlag(flags, grid, steps, 0);

/** Flipping this bit makes signed numbers sort as their top bytes do. */
const SIGN = 1 << 31;

/** Cells that lie `depth` below the ground all round them, within `reach` cells. Print makes none. */
export function dipsIn({ behind, width, height }: Cells, reach: number, depth: number): Uint8Array {
  // Squares of four cells are fine enough, and take an eighth of the time.
  const across = Math.ceil(width / 2);
  const squareOf = (x: number, y: number): number => (y >> 1) * across + (x >> 1);
  const lights = new Int32Array(across * Math.ceil(height / 2));
  for (let y = 0, at = 0; y < height; y++)
    for (let x = 0; x < width; x++, at++)
      lights[squareOf(x, y)] = Math.max(lights[squareOf(x, y)]!, lightOf(behind[at]!));
  for (const flip of [0, -1]) for (let step = 0; step < reach; step += 2) spreadGreatest(lights, across, flip);
  const dips = new Uint8Array(behind.length);
  for (let y = 0, at = 0; y < height; y++)
    for (let x = 0; x < width; x++, at++)
      if (lightOf(behind[at]!) + 2 < (1 - depth) * lights[squareOf(x, y)]!) dips[at] = 1;
  return dips;
}

/** Takes one row of pixels into its row of cells, which starts at `cell`. */
function addRow(
  colours: Int32Array,
  lumas: Uint8Array,
  start: number,
  end: number,
  lightest: Int32Array,
  darkest: Uint8Array,
  cell: number,
): void {
  for (let at = start; at < end; cell++) {
    let most = lightest[cell]!;
    let least = darkest[cell]!;
    for (const stop = end < at + CELL ? end : at + CELL; at < stop; at++) {
      const colour = colours[at]!;
      const light = (77 * (colour & 255) + 150 * ((colour >> 8) & 255) + 29 * ((colour >> 16) & 255)) >> 8;
      const ranked = ((light << 24) | (colour & 0xffffff)) ^ SIGN;
      lumas[at] = light;
      least = Math.min(least, light);
      most = Math.max(most, ranked);
    }
    lightest[cell] = most;
    darkest[cell] = least;
  }
}

/** Also gives each pixel's luma. Widening the light and narrowing it again fills strokes, and leaves edges and shadows. */
export function cellsOf(picture: Picture): Cells & { lumas: Uint8Array } {
  const [width, height] = [Math.ceil(picture.width / CELL), Math.ceil(picture.height / CELL)];
  const colours = coloursOf(picture);
  const lumas = new Uint8Array(colours.length);
  const lightest = new Int32Array(width * height).fill(SIGN);
  const [darkest, sampled] = [new Uint8Array(lightest.length).fill(255), new Uint8Array(lightest.length)];
  for (let y = 0; y < picture.height; y++) {
    const [start, row] = [y * picture.width, Math.floor(y / CELL) * width];
    addRow(colours, lumas, start, start + picture.width, lightest, darkest, row);
    for (let x = y % CELL; x < width; x += CELL) sampled[row + x] = lumas[start + x * CELL]!;
  }
  spreadGreatest(lightest, width, 0);
  spreadGreatest(lightest, width, -1);
  for (let at = 0; at < lightest.length; at++) lightest[at]! ^= SIGN;
  return { width, height, lumas, darkest, sampled, behind: new Uint32Array(lightest.buffer) };
}

/** Visits outwards from `queue`, adding each neighbour that `enters` accepts. It must accept none twice. */
export function flood({ width, height }: Size, queue: number[], enters: (to: number, from: number) => boolean): void {
  for (let next = 0; next < queue.length; next++) {
    const from = queue[next]!;
    const x = from % width;
    if (x > 0 && enters(from - 1, from)) queue.push(from - 1);
    if (x < width - 1 && enters(from + 1, from)) queue.push(from + 1);
    if (from >= width && enters(from - width, from)) queue.push(from - width);
    if (from < width * (height - 1) && enters(from + width, from)) queue.push(from + width);
  }
}

/** Gives each value that is `missing` that of the nearest one that is `known`. */
export function fillFromNearest(
  values: Uint8Array | Uint32Array,
  grid: Size,
  known: Uint8Array,
  missing: Uint8Array,
): void {
  const waiting = missing.slice();
  const beside = grown(missing, grid);
  const sources: number[] = [];
  for (let at = 0; at < known.length; at++) if (known[at] && beside[at] && !missing[at]) sources.push(at);
  flood(grid, sources, (to, from) => {
    if (!waiting[to]) return false;
    waiting[to] = 0;
    values[to] = values[from]!;
    return true;
  });
}

export function flagsWhere({ width, height }: Size, holds: (at: number) => boolean): Uint8Array {
  const flags = new Uint8Array(width * height);
  for (let at = 0; at < flags.length; at++) if (holds(at)) flags[at] = 1;
  return flags;
}

export function cellsIn({ width, height }: Size, { left, top, right, bottom }: Box): number[] {
  const cells: number[] = [];
  for (let row = Math.max(0, top); row < Math.min(height, bottom); row++) {
    for (let column = Math.max(0, left); column < Math.min(width, right); column++) cells.push(row * width + column);
  }
  return cells;
}

export function countOf(members: ArrayLike<number>, flags: Uint8Array): number {
  let count = 0;
  for (let i = 0; i < members.length; i++) if (flags[members[i]!]) count++;
  return count;
}

export const shareOf = (members: ArrayLike<number>, flags: Uint8Array): number =>
  countOf(members, flags) / Math.max(1, members.length);

/** The colour that `share` of some cells are darker than. */
export function colourAmong({ behind }: Cells, members: ArrayLike<number>, share = 0.5): number {
  const step = Math.ceil(members.length / 500);
  const sample = Uint32Array.from({ length: members.length / step }, (_, i) => behind[members[i * step]!]!).sort();
  return sample[Math.floor(share * sample.length)] ?? 0;
}
