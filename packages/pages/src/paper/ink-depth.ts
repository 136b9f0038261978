import { clamp, type Size } from '../geometry.ts';
import { quantile } from '../statistics.ts';
import { cellsIn, flagsWhere, flood } from './cells.ts';

/** In cells: the ink near a place is that of a few words around it. */
const BLOCK = 5;
/** Of the sheet's usual ink: marks this deep are print, and none paler than the second are. */
const SURE_INK = 0.5;
const PALEST_INK = 0.25;
/** Fading print keeps this share of its depth from one block to the next. */
const FADING = 0.62;
/** A block with less ink than so many cells hold has only a speck, or the tip of a letter. */
const LEAST_CELLS = 3;
/** Print is this many times deeper than the faintest mark that is no grain. */
const CLEAR_OF_GRAIN = 2;
const BLACK_INK = 200;

/** A depth is how much of its paper's light a mark takes away, out of 255. */
export interface InkDepths {
  /** For each cell, the depth of the strokes near it. */
  near: Uint8Array;
  usual: number;
  /** The depth of the paper's own texture. */
  grain: number;
}

/** On a typeset sheet there is nothing to measure. */
export const blackInk = ({ width, height }: Size): InkDepths => ({
  near: new Uint8Array(width * height).fill(BLACK_INK),
  usual: BLACK_INK,
  grain: 0,
});

/** Print fades by degrees, in glare or from a dry ribbon. Show-through is much paler than the print next to it. */
function inkBlocks(blocks: Size, deepest: Uint8Array, weights: Float32Array, usual: number): Uint8Array {
  function isLikeItsNeighbours(block: number): boolean {
    const [x, y] = [block % blocks.width, Math.floor(block / blocks.width)];
    const around = cellsIn(blocks, { left: x - 1, top: y - 1, right: x + 2, bottom: y + 2 });
    const isWordy = weights[block]! > LEAST_CELLS * deepest[block]! ** 2;
    return isWordy && around.every((near) => deepest[block]! >= FADING * deepest[near]!);
  }
  const isInk = flagsWhere(blocks, (block) => deepest[block]! >= SURE_INK * usual);
  const isReached = isInk.slice();
  const sources = [...isInk.keys()].filter((block) => isInk[block] && isLikeItsNeighbours(block));
  flood(blocks, sources, (to) => {
    if (isReached[to]) return false;
    isReached[to] = 1;
    isInk[to] = Number(deepest[to]! >= PALEST_INK * usual && isLikeItsNeighbours(to));
    return isInk[to] === 1;
  });
  return isInk;
}

/** `depths` has each cell's deepest pixel, and `counts` says which cells are plain paper. */
export function findInkDepths(grid: Size, depths: Uint8Array, counts: Uint8Array): InkDepths {
  const { width, height } = grid;
  const sample: number[] = [];
  for (let at = 0; at < depths.length; at += 5) if (counts[at]) sample.push(depths[at]!);
  const grain = quantile(sample, 0.15);
  const faintest = 2 * grain + 16;
  const marks = sample.filter((depth) => depth > faintest);
  // On a blank page the deepest marks are only the end of the grain, and must not be raised.
  const deep = marks.length > 20 ? quantile(marks, 0.8) : 0;
  const usual = deep > CLEAR_OF_GRAIN * faintest ? deep : BLACK_INK;

  const blocks = { width: Math.ceil(width / BLOCK), height: Math.ceil(height / BLOCK) };
  const count = blocks.width * blocks.height;
  const [sums, weights, deepest] = [new Float32Array(count), new Float32Array(count), new Uint8Array(count)];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const depth = depths[at]!;
      if (depth < faintest || !counts[at]) continue;
      // A cell that a stroke only grazes says little about its depth.
      const block = ((y / BLOCK) | 0) * blocks.width + ((x / BLOCK) | 0);
      sums[block]! += depth * depth * depth;
      weights[block]! += depth * depth;
      if (depth > deepest[block]!) deepest[block] = depth;
    }
  }
  const isInk = inkBlocks(blocks, deepest, weights, usual);

  // Where there is little ink nearby, the usual ink has the larger say.
  const say = (PALEST_INK * usual) ** 2;
  const ofBlock = Uint8Array.from(sums, (_, block) => {
    const [x, y] = [block % blocks.width, Math.floor(block / blocks.width)];
    let [sum, weight] = [say * usual, say];
    for (let row = Math.max(0, y - 1); row <= Math.min(blocks.height - 1, y + 1); row++) {
      for (let column = Math.max(0, x - 1); column <= Math.min(blocks.width - 1, x + 1); column++) {
        const near = row * blocks.width + column;
        const share = isInk[near]! * (row === y ? 1 : 0.15) * (column === x ? 1 : 0.4);
        sum += share * sums[near]!;
        weight += share * weights[near]!;
      }
    }
    return clamp(2 * faintest, sum / weight, 255);
  });

  const near = new Uint8Array(width * height);
  for (let y = 0, at = 0; y < height; y++) {
    const row = clamp((y + 0.5) / BLOCK - 0.5, 0, blocks.height - 1);
    const [upper, lower, down] = [Math.floor(row) * blocks.width, Math.ceil(row) * blocks.width, row % 1];
    for (let x = 0; x < width; x++, at++) {
      const column = clamp((x + 0.5) / BLOCK - 0.5, 0, blocks.width - 1);
      const left = Math.floor(column);
      const right = Math.ceil(column);
      const first = ofBlock[upper + left]! * (1 - down) + ofBlock[lower + left]! * down;
      const second = ofBlock[upper + right]! * (1 - down) + ofBlock[lower + right]! * down;
      near[at] = first + (second - first) * (column - left);
    }
  }
  return { near, usual, grain };
}
