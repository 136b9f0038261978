import { areaOf, type Blob, blobsOf, type Box, heightOf, widthOf } from '../print/blobs.ts';
import { type Cells, colourAmong, countOf, flagsWhere, grown, lightOf, shareOf } from './cells.ts';
import { couldBePaper, tintDistance } from './colour.ts';

/** Across two cells, light that changes by this share, or tint by this much, is the edge of something and no shadow. */
const EDGE = { light: 0.1, tint: 0.075 };
/** A cell is rough when its light strays this far from the mean of its neighbours'. A shadow never does. */
const ROUGH = 0.025;
/** A cell holds a stroke when it has a pixel this much darker than what is behind it. */
const STROKE = 0.8;
/** Of the sheet: less paper than this makes a cover or a plate. */
const LEAST_PAPER = 0.12;
/** Of the sheet's width and height: the other page of a spread is at least this large. */
const LEAST_LEAF = 0.25;
const SAME_PAPER = { light: 0.5, tint: 0.3 };

export interface Leaves {
  /** Cells that show the paper of a page, in any light. */
  isPaper: Uint8Array;
  /** The same, without the cells next to anything else. */
  isSmoothPaper: Uint8Array;
  isSmooth: Uint8Array;
  isRough: Uint8Array;
  hasStroke: Uint8Array;
  /** The paper where it is well lit. */
  colour: number;
}

function textureOf(cells: Cells): { isSmooth: Uint8Array; isRough: Uint8Array } {
  const { behind, width, height } = cells;
  const [isSmooth, isRough] = [new Uint8Array(behind.length), new Uint8Array(behind.length)];
  const differ = (one: number, other: number): boolean =>
    one !== other &&
    (Math.abs(lightOf(one) - lightOf(other)) > EDGE.light * Math.max(lightOf(one), lightOf(other)) + 2 ||
      tintDistance(one, other) > EDGE.tint);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const left = behind[x > 0 ? at - 1 : at]!;
      const right = behind[x < width - 1 ? at + 1 : at]!;
      const above = behind[y > 0 ? at - width : at]!;
      const below = behind[y < height - 1 ? at + width : at]!;
      const twice = 2 * lightOf(behind[at]!);
      const stray = Math.max(
        Math.abs(lightOf(left) + lightOf(right) - twice),
        Math.abs(lightOf(above) + lightOf(below) - twice),
      );
      if (stray > ROUGH * twice + 2) isRough[at] = 1;
      else if (!differ(left, right) && !differ(above, below)) isSmooth[at] = 1;
    }
  }
  return { isSmooth, isRough };
}

const sharedArea = (a: Box, b: Box): number =>
  Math.max(0, Math.min(a.right, b.right) - Math.max(a.left, b.left)) *
  Math.max(0, Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top));

/**
 * Paper is the smooth ground that most of the print lies on, however dark a shadow makes it: a table can be both
 * lighter and larger. Null where there is none, as on a cover.
 */
export function findLeaves(cells: Cells): Leaves | null {
  const { behind, darkest, sampled } = cells;
  const hasStroke = flagsWhere(cells, (at) => darkest[at]! + 4 < STROKE * lightOf(behind[at]!));
  const isInked = flagsWhere(cells, (at) => sampled[at]! < 0.5 * lightOf(behind[at]!));
  const { isSmooth, isRough } = textureOf(cells);
  const grounds = blobsOf(isSmooth, cells)
    .filter(({ pixels }) => pixels.length > 0.02 * behind.length)
    // Light letters on a dark page run together into a light ground too, but most of that is dark.
    .filter(({ pixels }) => shareOf(pixels, isInked) < 0.5)
    .map((blob) => {
      const colour = colourAmong(cells, blob.pixels, 0.8);
      // On a blank sheet, size and lightness decide.
      const score = (countOf(blob.pixels, hasStroke) + 0.05 * blob.pixels.length) * lightOf(colour);
      return { ...blob, colour, score };
    })
    .sort((a, b) => b.score - a.score);
  const main = grounds.find(({ colour }) => couldBePaper(colour));
  if (!main || main.score < grounds[0]!.score / 3) return null;

  const leaves: Blob[] = [main];
  for (const ground of grounds) {
    const isLarge = Math.min(widthOf(ground) / cells.width, heightOf(ground) / cells.height) > LEAST_LEAF;
    const isAlike =
      lightOf(ground.colour) > SAME_PAPER.light * lightOf(main.colour) &&
      tintDistance(ground.colour, main.colour) < SAME_PAPER.tint;
    // A scanner's bed lies around a page, and a tinted box within one.
    const isBeside = leaves.every((leaf) => sharedArea(leaf, ground) < 0.5 * Math.min(areaOf(leaf), areaOf(ground)));
    if (isLarge && isAlike && isBeside) leaves.push(ground);
  }
  if (leaves.reduce((sum, { pixels }) => sum + pixels.length, 0) < LEAST_PAPER * behind.length) return null;
  const isSmoothPaper = new Uint8Array(behind.length);
  for (const { pixels } of leaves) for (const at of pixels) isSmoothPaper[at] = 1;
  // An edge takes a cell from each side, and the paper gets its own back.
  return { isPaper: grown(isSmoothPaper, cells), isSmoothPaper, isSmooth, isRough, hasStroke, colour: main.colour };
}
