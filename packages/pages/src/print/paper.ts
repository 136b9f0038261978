import { median, quantile } from '../statistics.ts';
import { blobsOf, type Box, breadthOf, lengthOf } from './blobs.ts';
import type { Greys } from './strokes.ts';

/** In pixels: small enough to see a border's edge, large enough to hold some paper among letters. */
const CELL = 4;
/** Below this share of the paper's tone, an area is border or picture. */
const DARK = 0.6;
const DARKEST_PAPER = 70;
/** A light area narrower than this share of the picture is a label on a dark cover. */
const NARROWEST_PAGE = 0.4;
/** A fall to this share of the tone, within a few cells, may be where the page ends and the scanner's bed begins. */
const FALL = 0.9;
const FALL_CELLS = 4;
/** In cells. */
const THINNEST_MARGIN = 6;

export interface Paper {
  /** What is left when the bed, dark borders and deep shadow are peeled off. */
  box: Box;
  tone: number;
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

/** The tones of one row or column of cells. */
interface Line {
  /** Of its middle half. */
  usual: number;
  /** Nearly all of it is darker than this, from end to end. */
  bright: number;
}

/** How many lines to peel, given those from the picture's edge to its middle. */
function borderDepth(lines: Line[], darkBelow: number): number {
  const tones = lines.map((line) => line.usual);
  for (let depth = Math.floor(0.8 * tones.length); depth > 0; depth--) {
    const inside = tones[Math.min(tones.length - 1, depth + FALL_CELLS)]!;
    const limit = Math.max(darkBelow, FALL * Math.min(inside, median(tones.slice(depth))));
    if (tones[depth - 1]! >= limit) continue;
    // A figure has paper beyond it and at its ends. A border has paper at one of those at most.
    const band = lines.slice(Math.max(0, depth - 2 * FALL_CELLS), depth);
    const spansPage = band.filter((line) => line.bright < limit).length >= 2;
    const paperBeyond = tones.slice(0, depth).filter((tone) => tone >= limit).length;
    const isMostlyDark = paperBeyond < 0.4 * depth;
    if (spansPage ? isMostlyDark || depth < tones.length / 2 : isMostlyDark && paperBeyond < THINNEST_MARGIN)
      return depth;
  }
  return 0;
}

function peel({ data, width, height }: Greys, axis: 'rows' | 'columns', darkBelow: number): [number, number] {
  const [count, length, next, along] = axis === 'rows' ? [height, width, width, 1] : [width, height, 1, width];
  const tones = new Uint8Array(length);
  const lines = Array.from({ length: count }, (_, line): Line => {
    for (let i = 0; i < length; i++) tones[i] = data[line * next + i * along]!;
    const usual = median(tones.subarray(length >> 2, length - (length >> 2)));
    return { usual, bright: quantile(tones, axis === 'rows' ? 0.9 : 0.75) };
  });
  const depthFrom = (ends: Line[]): number => borderDepth(ends.slice(0, count >> 1), darkBelow);
  return [depthFrom(lines), count - depthFrom(lines.reverse())];
}

/** Null for a page that is mostly dark, such as a plate or a cover: it has no margins to find. */
export function findPaper(greys: Greys): Paper | null {
  const cells = brightestInCells(greys);
  const tone = quantile(cells.data, 0.7);
  if (tone < DARKEST_PAPER) return null;
  const darkBelow = DARK * tone;
  const [left, right] = peel(cells, 'columns', darkBelow);
  const [top, bottom] = peel(cells, 'rows', darkBelow);
  if (right - left < NARROWEST_PAGE * cells.width) return null;
  const inPixels = (box: Box): Box => ({
    left: box.left * CELL,
    top: box.top * CELL,
    right: Math.min(greys.width, box.right * CELL),
    bottom: Math.min(greys.height, box.bottom * CELL),
  });
  const solids = blobsOf(
    cells.data.map((cell) => Number(cell < darkBelow)),
    cells,
  ).filter((blob) => {
    // A straightened page has blank wedges round it, so a border need not quite reach the edge.
    const [long, short] = [lengthOf(blob), breadthOf(blob)];
    const slack = 0.02 * long + 2;
    const clearance = Math.min(blob.left, blob.top, cells.width - blob.right, cells.height - blob.bottom);

    // The dark side of a thick book is long and thin, or bent round a corner.
    return clearance > slack && short > Math.max(2, long / 8) && blob.pixels.length > (long * short) / 4;
  });
  return {
    box: inPixels({ left, top, right, bottom }),
    tone,
    liesOnBed: top > 0 && bottom < cells.height,
    solids: solids.map(inPixels),
  };
}
