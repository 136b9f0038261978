import { CELL, lightOf } from '../paper/cells.ts';
import { type Blob, heightOf } from './blobs.ts';
import { cellOf, type PageMarks } from './page-marks.ts';
import { SHORT_WORD } from './patches.ts';

/** So many letters cut off by the picture's side are lines of another page. */
const LEAST_CUT_OFF = 6;
/** Of the picture's width: how far in the fold may lie, and how far it may lean. */
const FURTHEST = 0.3;
const LEAN = 0.12;
/** The fold has at most this share of the light that the paper has `BESIDE` cells to either side. */
const FOLD_LIGHT = 0.97;
const BESIDE = 3;
/** In grey levels: what crossing a letter adds to a line's light. */
const LETTER_COST = 128;

/**
 * A photograph of one page often shows a slice of the next, beyond a shadowed fold that no letter crosses. Gives the
 * cells of that slice, if there is one.
 */
export function facingCells(page: PageMarks, letters: readonly Blob[], side: 'left' | 'right'): number[] {
  const { grid, paper } = page;
  const isCutOff = (blob: Blob): boolean =>
    heightOf(blob) < SHORT_WORD &&
    blob.pixels.length > CELL &&
    (side === 'left' ? blob.left <= 1 : blob.right >= page.width - 1);
  if (letters.filter(isCutOff).length < LEAST_CUT_OFF) return [];
  const hasLetter = new Uint8Array(paper.length);
  for (const blob of letters)
    if (heightOf(blob) < 2 * (blob.right - blob.left) && heightOf(blob) >= CELL)
      for (const at of blob.pixels) hasLetter[cellOf(page, at)] = 1;

  const cellAt = (depth: number, row: number): number =>
    row * grid.width + (side === 'left' ? depth : grid.width - 1 - depth);
  const depthAt = (top: number, foot: number, row: number): number =>
    Math.round(top + ((foot - top) * row) / grid.height);
  function lightAlong(top: number, foot: number, letterLight: number): number {
    let sum = 0;
    for (let row = 0; row < grid.height; row++) {
      const cell = cellAt(depthAt(top, foot, row), row);
      sum += lightOf(paper[cell]!) + hasLetter[cell]! * letterLight;
    }
    return sum;
  }

  const [furthest, lean] = [FURTHEST * grid.width, Math.round(LEAN * grid.width)];
  let fold = { top: 0, foot: 0, light: Infinity };
  for (let top = BESIDE; top < furthest; top++) {
    for (let foot = Math.max(BESIDE, top - lean); foot < Math.min(furthest, top + lean); foot++) {
      const light = lightAlong(top, foot, LETTER_COST);
      if (light < fold.light) fold = { top, foot, light };
    }
  }
  if (fold.light === Infinity) return [];
  const [outer, own, inner] = [-BESIDE, 0, BESIDE].map((by) => lightAlong(fold.top + by, fold.foot + by, 0)) as [
    number,
    number,
    number,
  ];
  const crossed = (fold.light - own) / LETTER_COST;
  if (crossed > 0.05 * grid.height || own > FOLD_LIGHT * Math.max(outer, inner) || own > Math.min(outer, inner))
    return [];
  return Array.from({ length: grid.height }, (_, row) =>
    Array.from({ length: depthAt(fold.top, fold.foot, row) + 1 }, (_, depth) => cellAt(depth, row)),
  ).flat();
}
