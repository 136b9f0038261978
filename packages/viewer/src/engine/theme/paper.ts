import { quantile } from '@reader/pages';
import { blend } from '../paint/pixels.ts';
import { CELL, type Cells, type Grid, spread } from './cells.ts';
import { blue, green, luma, meanColour, red, tintDistance } from './colour.ts';

/** How paper may change from one cell to the next, and how dark it may get, as shares of its light. */
export interface Shading {
  step: number;
  floor: number;
}

export const EVEN_LIGHT: Shading = { step: 0.955, floor: 0.6 };
export const BINDING_SHADOW: Shading = { step: 0.8, floor: 0.4 };

const DARKEST_PAPER = 85;
const SAME_LIGHT = 0.92;
const SAME_TINT = 0.055;
/** How far from its usual tint stains and light may take the paper. */
const FURTHEST_TINT = 0.3;

const isAlike = (one: number, other: number, tint = SAME_TINT): boolean =>
  Math.min(luma(one), luma(other)) >= SAME_LIGHT * Math.max(luma(one), luma(other)) && tintDistance(one, other) < tint;

/** The commonest colour behind the print, favouring light ones: a scanner's bed can outnumber the page. */
export function findPaper({ lightest }: Cells): { colour: number; share: number } {
  const sample = [...lightest.filter((_, cell) => cell % 3 === 0)];
  const lights = sample.map(luma);
  const candidates = [0.3, 0.5, 0.7, 0.85, 0.95].map((rank) => {
    const light = quantile(lights, rank);
    const pick = sample[lights.indexOf(light)]!;
    const alike = sample.filter((colour) => isAlike(colour, pick, 2 * SAME_TINT));
    return { colour: meanColour(alike), share: alike.length / sample.length, light };
  });
  const score = ({ share, light }: (typeof candidates)[number]): number => share * (light + 64) ** 1.5;
  return candidates.reduce((best, candidate) => (score(candidate) > score(best) ? candidate : best));
}

/** Paper may be grey, or yellowed as far as brown. Any other strong colour was printed, as on a cover. */
export function couldBePaper(colour: number): boolean {
  const [r, g, b] = [red(colour), green(colour), blue(colour)];
  const saturation = 1 - Math.min(r, g, b) / Math.max(r, g, b, 1);
  const isYellowed = r >= g - 4 && g - b >= 0.3 * (r - b);
  return luma(colour) >= DARKEST_PAPER && saturation < (isYellowed ? 0.52 : 0.2);
}

/** Marks the cells that plainly show paper: the sheet's own, or a white scanner lid or label. */
export const plainPaper = ({ lightest }: Cells, paper: number): Uint8Array =>
  Uint8Array.from(lightest, (colour) =>
    Number(isAlike(colour, paper) || (luma(colour) > luma(paper) && couldBePaper(colour))),
  );

/** Follows the paper into uneven light, as far as it changes gradually. */
export function followPaper(
  cells: Cells,
  isPaper: Uint8Array,
  paper: number,
  { step, floor }: Shading,
  barred?: Uint8Array,
): void {
  const { lightest } = cells;
  const known = [...isPaper.keys()].filter((cell) => isPaper[cell]);
  spread(cells, known, (to, from) => {
    if (isPaper[to] || barred?.[to]) return false;
    const [next, last] = [lightest[to]!, lightest[from]!];
    const light = luma(next);
    const isGradual = light >= step * luma(last) && tintDistance(next, last) < 1 - step;
    isPaper[to] = Number(isGradual && light >= floor * luma(paper) && tintDistance(next, paper) < FURTHEST_TINT);
    return isPaper[to] === 1;
  });
}

/** The paper's colour at every pixel of the overview. Under a figure it is that of the nearest paper. */
export function paperField(cells: Cells, isPaper: Uint8Array, size: Grid): Int32Array {
  const colours = cells.lightest.slice();
  const known = isPaper.slice();
  spread(
    cells,
    [...known.keys()].filter((at) => known[at]),
    (to, from) => {
      if (known[to]) return false;
      colours[to] = colours[from]!;
      return (known[to] = 1) === 1;
    },
  );

  const field = new Int32Array(size.width * size.height);
  for (let y = 0, at = 0; y < size.height; y++) {
    const row = Math.min(cells.height - 1, Math.max(0, (y + 0.5) / CELL - 0.5));
    const [upper, lower] = [Math.floor(row) * cells.width, Math.ceil(row) * cells.width];
    const down = Math.round((row % 1) * 256);
    for (let x = 0; x < size.width; x++, at++) {
      const column = Math.min(cells.width - 1, Math.max(0, (x + 0.5) / CELL - 0.5));
      const left = Math.floor(column);
      const right = Math.ceil(column);
      const across = Math.round((column - left) * 256);
      const top = blend(colours[upper + left]!, colours[upper + right]!, across);
      field[at] = blend(top, blend(colours[lower + left]!, colours[lower + right]!, across), down);
    }
  }
  return field;
}
