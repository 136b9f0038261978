import type { Size } from '../geometry.ts';
import { quantile } from '../statistics.ts';
import { blobsOf, type Box, heightOf, widthOf } from './blobs.ts';
import type { Greys } from './strokes.ts';

/** In pixels: small enough to see a border's edge, large enough to hold some paper among any letters. */
const CELL = 4;
/** Below this share of the paper's tone, an area is border or picture. */
const DARK = 0.6;
/** The share of a row or column that must be border for it to be peeled off. */
const BORDER_SHARE = 0.3;

export interface Paper {
  /** What is left when dark borders are peeled off. */
  box: Box;
  /** Dark areas that reach no edge: photographs, bars, heavy type. */
  solids: Box[];
}

function brightestInCells({ data, width, height }: Greys, grid: Size): Uint8Array {
  const cells = new Uint8Array(grid.width * grid.height);
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / CELL) * grid.width;
    for (let x = 0; x < width; x++) {
      const cell = row + ((x / CELL) | 0);
      if (data[y * width + x]! > cells[cell]!) cells[cell] = data[y * width + x]!;
    }
  }
  return cells;
}

/** The run of lines around the middle that are not mostly border. */
function clearRun(length: number, isBorder: (line: number) => boolean): [number, number] {
  let [from, to] = [length >> 1, length >> 1];
  while (from > 0 && !isBorder(from - 1)) from--;
  while (to < length && !isBorder(to)) to++;
  return to - from < length / 3 ? [0, length] : [from, to];
}

export function findPaper(greys: Greys): Paper {
  const grid = { width: Math.ceil(greys.width / CELL), height: Math.ceil(greys.height / CELL) };
  const cells = brightestInCells(greys, grid);
  const darkBelow = DARK * quantile(cells, 0.7);
  const border = new Uint8Array(cells.length);
  const solids: Box[] = [];
  const inPixels = ({ left, top, right, bottom }: Box): Box => ({
    left: left * CELL,
    top: top * CELL,
    right: Math.min(greys.width, right * CELL),
    bottom: Math.min(greys.height, bottom * CELL),
  });

  for (const blob of blobsOf(
    cells.map((tone) => Number(tone < darkBelow)),
    grid,
  )) {
    // A straightened page has blank wedges round it, so a border need not quite reach the picture's edge.
    const slack = 0.03 * Math.max(widthOf(blob), heightOf(blob)) + 2;
    if (Math.min(blob.left, blob.top, grid.width - blob.right, grid.height - blob.bottom) > slack)
      solids.push(inPixels(blob));
    else for (const cell of blob.pixels) border[cell] = 1;
  }

  const share = (start: number, step: number, length: number): number => {
    let sum = 0;
    for (let i = length >> 2; i < length - (length >> 2); i++) sum += border[start + i * step]!;
    return sum / (length / 2);
  };
  const [left, right] = clearRun(grid.width, (x) => share(x, grid.width, grid.height) > BORDER_SHARE);
  const [top, bottom] = clearRun(grid.height, (y) => share(y * grid.width, 1, grid.width) > BORDER_SHARE);
  return { box: inPixels({ left, top, right, bottom }), solids };
}
