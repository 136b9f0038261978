import { median, quantile } from '../statistics.ts';
import { blobsOf, type Box, heightOf, widthOf } from './blobs.ts';
import type { Greys } from './strokes.ts';

/** In pixels: small enough to see a border's edge, large enough to hold some paper among letters. */
const CELL = 4;
/** Below this share of the paper's tone, an area is border or picture. */
const DARK = 0.6;
/** A fall to this share of the tone, within a few cells, may be where the page ends and the scanner's bed begins. */
const FALL = 0.88;
const FALL_CELLS = 4;

export interface Paper {
  /** What is left when the bed, dark borders and deep shadow are peeled off. */
  box: Box;
  /** The book lies on a bed that shows above and below it. Rulers and labels out there are no part of it. */
  liesOnBed: boolean;
  /** Dark areas that reach no edge: photographs, bars, heavy type. */
  solids: Box[];
}

function brightestInCells({ data, width, height }: Greys): Greys {
  const grid = { width: Math.ceil(width / CELL), height: Math.ceil(height / CELL) };
  const cells = new Uint8Array(grid.width * grid.height);
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / CELL) * grid.width;
    for (let x = 0; x < width; x++) {
      const cell = row + ((x / CELL) | 0);
      if (data[y * width + x]! > cells[cell]!) cells[cell] = data[y * width + x]!;
    }
  }
  return { data: cells, ...grid };
}

/** How many lines to peel, given the tone of each from the picture's edge to its middle. */
function borderDepth(tones: number[], darkBelow: number): number {
  for (let depth = Math.floor(0.8 * tones.length); depth > 0; depth--) {
    const inside = tones[Math.min(tones.length - 1, depth + FALL_CELLS)]!;
    const limit = Math.max(darkBelow, FALL * Math.min(inside, median(tones.slice(depth))));
    // Beyond a figure the paper comes back; beyond the page it hardly does.
    if (tones[depth - 1]! < limit && quantile(tones.slice(0, depth), 0.6) < limit) return depth;
  }
  return 0;
}

function peel(cells: Greys, axis: 'rows' | 'columns', darkBelow: number): [number, number] {
  const { data, width, height } = cells;
  const [count, length, next, along] = axis === 'rows' ? [height, width, width, 1] : [width, height, 1, width];
  const tones = Array.from({ length: count }, (_, line) =>
    median(Array.from({ length: (length + 1) >> 1 }, (_, i) => data[line * next + (i + (length >> 2)) * along]!)),
  );
  const depthFrom = (ends: number[]): number => borderDepth(ends.slice(0, count >> 1), darkBelow);
  return [depthFrom(tones), count - depthFrom(tones.reverse())];
}

export function findPaper(greys: Greys): Paper {
  const cells = brightestInCells(greys);
  const darkBelow = DARK * quantile(cells.data, 0.7);
  const [left, right] = peel(cells, 'columns', darkBelow);
  const [top, bottom] = peel(cells, 'rows', darkBelow);
  const inPixels = (box: Box): Box => ({
    left: box.left * CELL,
    top: box.top * CELL,
    right: Math.min(greys.width, box.right * CELL),
    bottom: Math.min(greys.height, box.bottom * CELL),
  });
  const solids = blobsOf(
    cells.data.map((tone) => Number(tone < darkBelow)),
    cells,
  ).filter((blob) => {
    // A straightened page has blank wedges round it, so a border need not quite reach the edge.
    const slack = 0.02 * Math.max(widthOf(blob), heightOf(blob)) + 2;
    const clearance = Math.min(blob.left, blob.top, cells.width - blob.right, cells.height - blob.bottom);
    return clearance > slack && Math.min(widthOf(blob), heightOf(blob)) > 2;
  });
  return {
    box: inPixels({ left, top, right, bottom }),
    liesOnBed: top > 0 && bottom < cells.height,
    solids: solids.map(inPixels),
  };
}
