import type { Size } from '../geometry.ts';
import type { Box } from '../print/blobs.ts';
import type { Picture } from '../sheet.ts';
import { coloursOf, luma } from './colour.ts';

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

/** Gives each value the greatest, or the least, of the three by three around it. */
export function spreadExtreme<Values extends Uint8Array | Uint32Array>(
  values: Values,
  { width, height }: Size,
  extreme: 'greatest' | 'least',
): Values {
  const isGreatest = extreme === 'greatest';
  const [across, result] = [values.slice(), values.slice() as Values];
  const of = (a: number, b: number, c: number): number => (isGreatest ? Math.max(a, b, c) : Math.min(a, b, c));
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++)
      across[at] = of(values[x > 0 ? at - 1 : at]!, values[at]!, values[x < width - 1 ? at + 1 : at]!);
  }
  for (let at = 0, last = values.length - width; at < values.length; at++)
    result[at] = of(across[at >= width ? at - width : at]!, across[at]!, across[at < last ? at + width : at]!);
  return result;
}

export const grown = (flags: Uint8Array, grid: Size, steps = 1): Uint8Array =>
  steps === 0 ? flags : grown(spreadExtreme(flags, grid, 'greatest'), grid, steps - 1);

export const shrunk = (flags: Uint8Array, grid: Size, steps = 1): Uint8Array =>
  steps === 0 ? flags : shrunk(spreadExtreme(flags, grid, 'least'), grid, steps - 1);

/** Also gives each pixel's luma. Widening the light and narrowing it again fills strokes, and leaves edges and shadows. */
export function cellsOf(picture: Picture): Cells & { lumas: Uint8Array } {
  const grid = { width: Math.ceil(picture.width / CELL), height: Math.ceil(picture.height / CELL) };
  const colours = coloursOf(picture);
  const lumas = new Uint8Array(colours.length);
  const lightest = new Uint32Array(grid.width * grid.height);
  const darkest = new Uint8Array(lightest.length).fill(255);
  const sampled = new Uint8Array(lightest.length);
  const { width, height } = picture;
  for (let y = 0, at = 0; y < height; y++) {
    const rowEnd = at + width;
    for (let cell = Math.floor(y / CELL) * grid.width; at < rowEnd; cell++) {
      let [most, least, colour] = [-1, darkest[cell]!, 0];
      for (const end = Math.min(rowEnd, at + CELL); at < end; at++) {
        const light = (lumas[at] = luma(colours[at]!));
        if (light < least) least = light;
        if (light <= most) continue;
        most = light;
        colour = colours[at]!;
      }
      darkest[cell] = least;
      if (y % CELL === cell % CELL) sampled[cell] = lumas[at - 1]!;
      if (most >= lightOf(lightest[cell]!)) lightest[cell] = (most << 24) | (colour & 0xffffff);
    }
  }
  return {
    ...grid,
    lumas,
    darkest,
    sampled,
    behind: spreadExtreme(spreadExtreme(lightest, grid, 'greatest'), grid, 'least'),
  };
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
