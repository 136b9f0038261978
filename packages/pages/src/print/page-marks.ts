import { clamp, type Point, type Size } from '../geometry.ts';
import { CELL, grown } from '../paper/cells.ts';
import { type PaperSurvey, ZONE } from '../paper/survey.ts';
import { type Blob, type Box, widthOf } from './blobs.ts';
import { spanAt } from './hull.ts';

/** One page of a surveyed sheet, still in the sheet's pixels and cells. */
export interface PageMarks extends Size, Pick<PaperSurvey, 'grid' | 'paper'> {
  /** As in the survey, and 0 beyond the page's outline. */
  marks: Uint8Array;
  sheetMarks: Uint8Array;
  /** Cells that show no paper. */
  isOff: Uint8Array;
  /** Cells at the sheet's edge or the cut, and beyond. */
  isEnd: Uint8Array;
  /** Of the page's paper. */
  bounds: Box;
  photos: Box[];
}

export function pageMarksOf(survey: PaperSurvey, outline: readonly Point[]): PageMarks {
  const { size, grid, zones, paper } = survey;
  const { width, height } = size;
  const marks = new Uint8Array(width * height);
  const isBeyond = new Uint8Array(zones.length).fill(1);
  for (let y = 0; y < height; y++) {
    const [from, to] = spanAt(outline, (y + 0.5) / height).map((x) => clamp(Math.round(x * width), 0, width)) as [
      number,
      number,
    ];
    marks.set(survey.marks.subarray(y * width + from, y * width + to), y * width + from);
    const row = (y / CELL) * grid.width;
    if (y % CELL === 0) isBeyond.fill(0, row + Math.floor(from / CELL), row + Math.ceil(to / CELL));
  }
  const [isEnd, isOff] = [grown(isBeyond, grid), new Uint8Array(zones.length)];
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0, at = 0; y < grid.height; y++) {
    for (let x = 0; x < grid.width; x++, at++) {
      if (x === 0 || y === 0 || x === grid.width - 1 || y === grid.height - 1) isEnd[at] = 1;
      if (zones[at] === ZONE.offPaper || zones[at] === ZONE.paperEdge) isOff[at] = 1;
      if (isBeyond[at] || isOff[at]) continue;
      bounds.left = Math.min(bounds.left, x * CELL);
      bounds.top = Math.min(bounds.top, y * CELL);
      bounds.right = Math.max(bounds.right, (x + 1) * CELL);
      bounds.bottom = (y + 1) * CELL;
    }
  }
  const photos = survey.photos
    .map(({ left, top, right, bottom }) => ({
      left: Math.max(bounds.left, left * CELL),
      top: Math.max(0, top * CELL),
      right: Math.min(bounds.right, right * CELL),
      bottom: bottom * CELL,
    }))
    .filter((photo) => widthOf(photo) > 2 * CELL);
  return { width, height, marks, sheetMarks: survey.marks, grid, paper, isOff, isEnd, bounds, photos };
}

/** The cell that holds a pixel. */
export function cellOf({ width, grid }: PageMarks, at: number): number {
  const y = (at / width) | 0;
  return ((y / CELL) | 0) * grid.width + (((at - y * width) / CELL) | 0);
}

export const holds = ({ width }: Size, box: Box, at: number): boolean =>
  at % width >= box.left && at % width < box.right && at >= box.top * width && at < box.bottom * width;

/** The share of some blobs' pixels that `counts` accepts, from a sample of them. */
export function shareWhere(blobs: readonly Blob[], counts: (at: number) => boolean): number {
  const step = 1 + (blobs.reduce((sum, { pixels }) => sum + pixels.length, 0) >> 8);
  let [count, all, i] = [0, 0, 0];
  for (const { pixels } of blobs) {
    for (; i < pixels.length; i += step, all++) if (counts(pixels[i]!)) count++;
    i -= pixels.length;
  }
  return count / all;
}

export const shareIn = (page: PageMarks, blobs: readonly Blob[], cells: Uint8Array): number =>
  shareWhere(blobs, (at) => cells[cellOf(page, at)] === 1);

export function touches(page: PageMarks, blobs: readonly Blob[], cells: Uint8Array): boolean {
  for (const { pixels } of blobs)
    for (let i = 0; i < pixels.length; i++) if (cells[cellOf(page, pixels[i]!)]) return true;
  return false;
}
