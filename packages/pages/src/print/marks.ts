import type { Size } from '../geometry.ts';
import { type Blob, blobsOf, type Box, enclosing, heightOf, widthOf } from './blobs.ts';
import type { Paper } from './paper.ts';
import { type Greys, LEVEL, strokesOf, UPRIGHT } from './strokes.ts';

/** The share of the page, all round, in which page edges and folds lie. */
const RIM = 0.15;
/** Marks in the same or neighbouring cells of this many pixels make one group. */
const GROUP_CELL = 6;

/** A page edge, a fold or a streak from the stack of leaves: long, and never far from the page's rim. */
function isEdgeLine(blob: Blob, { width, height }: Size, paper: Box): boolean {
  const long = Math.max(widthOf(blob), heightOf(blob));
  if (long < 0.04 * height) return false;
  const [rimX, rimY] = [RIM * width, RIM * height];
  const isInner = (at: number): boolean => {
    const [x, y] = [at % width, at / width];
    return x > paper.left + rimX && x < paper.right - rimX && y > paper.top + rimY && y < paper.bottom - rimY;
  };
  const isThin = blob.pixels.length < 3.5 * (widthOf(blob) + heightOf(blob));
  const isLineShaped = long > 0.3 * height || long > 8 * Math.min(widthOf(blob), heightOf(blob));
  return isLineShaped && (isThin || heightOf(blob) > 0.1 * height) && !blob.pixels.some(isInner);
}

function groupsOf(blobs: Blob[], { width, height }: Size): Blob[][] {
  const grid = { width: Math.ceil(width / GROUP_CELL), height: Math.ceil(height / GROUP_CELL) };
  const cellOf = (at: number): number =>
    Math.floor(at / width / GROUP_CELL) * grid.width + Math.floor((at % width) / GROUP_CELL);
  const cells = new Uint8Array(grid.width * grid.height);
  for (const blob of blobs) for (const at of blob.pixels) cells[cellOf(at)] = 1;
  const groupOfCell = new Int32Array(cells.length);
  const groups = blobsOf(cells, grid).map((group, index): Blob[] => {
    for (const cell of group.pixels) groupOfCell[cell] = index;
    return [];
  });
  for (const blob of blobs) groups[groupOfCell[cellOf(blob.pixels[0]!)]!]!.push(blob);
  return groups;
}

/** The boxes of everything printed on a page. */
export function findMarks(greys: Greys, paper: Paper): Box[] {
  const strokes = strokesOf(greys);
  const blobs = blobsOf(strokes, greys).filter((blob) => !isEdgeLine(blob, greys, paper.box));
  const marks: Box[] = [...paper.solids];
  for (const group of groupsOf(blobs, greys)) {
    let [upright, level] = [0, 0];
    for (const blob of group) {
      for (const at of blob.pixels) {
        if (strokes[at]! & UPRIGHT) upright++;
        if (strokes[at]! & LEVEL) level++;
      }
    }
    if (Math.min(upright, level) >= 8 && heightOf(enclosing(group)) >= 4) for (const blob of group) marks.push(blob);
  }
  return marks;
}
