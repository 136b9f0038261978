import { CELL, lightOf } from '../paper/cells.ts';
import { type Blob, heightOf, widthOf } from './blobs.ts';
import { cellOf, type PageMarks } from './page-marks.ts';
import { SHORT_WORD } from './patches.ts';

/** So many letters cut off by the picture's side are lines of another page. */
const LEAST_CUT_OFF = 6;
/** Of the picture's width: how far in the fold may lie, and how far it may lean. */
const FURTHEST = 0.3;
const LEAN = 0.12;
/** The fold has at most this share of the light that the paper has `BESIDE` cells further in. */
const FOLD_LIGHT = 0.95;
const BESIDE = 10;
/** In grey levels: what crossing a letter adds to a line's light. */
const LETTER_COST = 128;

/**
 * A photograph of one page often shows a slice of the next, beyond a shadowed or drawn fold that no letter crosses. Gives the
 * cells of that slice, if there is one.
 */
export function facingCells(page: PageMarks, blobs: readonly Blob[], side: 'left' | 'right'): number[] {
  const { grid, paper } = page;
  const isCutOff = (blob: Blob): boolean =>
    heightOf(blob) < SHORT_WORD &&
    blob.pixels.length > CELL &&
    !page.isOff[cellOf(page, blob.pixels[0]!)] &&
    (side === 'left' ? blob.left <= 1 : blob.right >= page.width - 1);
  if (blobs.filter(isCutOff).length < LEAST_CUT_OFF) return [];
  const [hasLetter, hasLine] = [new Uint8Array(paper.length), new Uint8Array(paper.length)];
  for (const blob of blobs) {
    const flags =
      heightOf(blob) > page.height / 4
        ? hasLine
        : heightOf(blob) < 2 * widthOf(blob) && heightOf(blob) >= CELL
          ? hasLetter
          : null;
    if (flags) for (const at of blob.pixels) flags[cellOf(page, at)] = 1;
  }

  const cellAt = (depth: number, row: number): number =>
    row * grid.width + (side === 'left' ? depth : grid.width - 1 - depth);
  const depthAt = (top: number, foot: number, row: number): number =>
    Math.round(top + ((foot - top) * row) / grid.height);
  function lightAlong(top: number, foot: number, letterLight: number): number {
    let sum = 0;
    for (let row = 0; row < grid.height; row++) {
      const cell = cellAt(depthAt(top, foot, row), row);
      sum += (lightOf(paper[cell]!) >> hasLine[cell]!) + hasLetter[cell]! * letterLight;
    }
    return sum;
  }

  const [furthest, lean] = [FURTHEST * grid.width, Math.round(LEAN * grid.width)];
  let fold = { top: 0, foot: 0, light: Infinity };
  for (let top = 2; top < furthest; top++) {
    for (let foot = Math.max(2, top - lean); foot < Math.min(furthest, top + lean); foot++) {
      const light = lightAlong(top, foot, LETTER_COST);
      if (light < fold.light) fold = { top, foot, light };
    }
  }
  if (fold.light === Infinity) return [];
  const own = lightAlong(fold.top, fold.foot, 0);
  const crossed = (fold.light - own) / LETTER_COST;
  if (crossed > 0.05 * grid.height || own > FOLD_LIGHT * lightAlong(fold.top + BESIDE, fold.foot + BESIDE, 0))
    return [];
  return Array.from({ length: grid.height }, (_, row) =>
    Array.from({ length: depthAt(fold.top, fold.foot, row) + 1 }, (_, depth) => cellAt(depth, row)),
  ).flat();
}
