import { clamp } from '../geometry.ts';
import { quantile } from '../statistics.ts';
import type { Cells } from './cells.ts';

/** In cells: the ink near a place is that of a few words around it. */
const BLOCK = 5;
/** Of the sheet's usual ink. Marks paler than this all through a block are show-through or stains. */
const PALEST_INK = 0.42;
/** No ink is taken to be paler than this, so that nothing is raised out of a blank page. */
const LEAST_DEPTH = 70;

/** A depth is how much of its paper's light a mark takes away, out of 255. */
export interface InkDepths {
  /** For each cell, the depth of the strokes near it. */
  near: Uint8Array;
  usual: number;
  /** The depth of the paper's own texture. */
  grain: number;
}

/** `depths` has each cell's deepest pixel, and `counts` says which cells are plain paper. */
export function findInkDepths({ width, height }: Cells, depths: Uint8Array, counts: Uint8Array): InkDepths {
  const sample = depths.filter((_, at) => at % 5 === 0 && counts[at]);
  const grain = quantile(sample, 0.15);
  const marks = sample.filter((depth) => depth > 2 * grain + 20);
  const usual = marks.length > 20 ? Math.max(LEAST_DEPTH, quantile(marks, 0.8)) : 160;
  const palest = Math.max(PALEST_INK * usual, 3 * grain + 20);

  const blocks = { width: Math.ceil(width / BLOCK), height: Math.ceil(height / BLOCK) };
  const [sums, weights] = [
    new Float32Array(blocks.width * blocks.height),
    new Float32Array(blocks.width * blocks.height),
  ];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      if (!counts[at] || depths[at]! < palest) continue;
      // A cell that a stroke only grazes says little about its depth.
      const weight = depths[at]! ** 2;
      const block = Math.floor(y / BLOCK) * blocks.width + Math.floor(x / BLOCK);
      sums[block]! += weight * depths[at]!;
      weights[block]! += weight;
    }
  }
  // Where there is little ink nearby, the usual ink has the larger say.
  const say = 2 * palest ** 2;
  const ofBlock = Uint8Array.from(sums, (_, block) => {
    const [x, y] = [block % blocks.width, Math.floor(block / blocks.width)];
    let [sum, weight] = [say * usual, say];
    for (let row = Math.max(0, y - 1); row <= Math.min(blocks.height - 1, y + 1); row++) {
      for (let column = Math.max(0, x - 1); column <= Math.min(blocks.width - 1, x + 1); column++) {
        const share = (row === y ? 1 : 0.3) * (column === x ? 1 : 0.6);
        sum += share * sums[row * blocks.width + column]!;
        weight += share * weights[row * blocks.width + column]!;
      }
    }
    return Math.max(LEAST_DEPTH, sum / weight);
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
