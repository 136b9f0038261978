import { type Rect, type Size, withArea } from '../geometry.ts';
import { areaOf, type Box, inset } from '../print/blobs.ts';
import type { Picture } from '../sheet.ts';
import { CELL, type Cells, cellsIn, cellsOf, fillFromNearest, flagsWhere, grown, lightOf, shrunk } from './cells.ts';
import { findFigures, joined, placedPhotos } from './figures.ts';
import { blackInk, findInkDepths } from './ink-depth.ts';
import { findLeaves, type Leaves } from './leaves.ts';

/** For one page: about 500 pixels across, at which a stroke still shows most of its depth. */
const PAGE_PIXELS = 350_000;
/** An image that covers this share of a sheet is taken for a scan of it. */
const SCAN_COVERAGE = 0.6;
const MOST_IMAGES = 500;
/** Of the light of the paper next to it. */
const DARK_BED = 0.6;
/** In grey levels: how far a ground strays from a steady fall of light, over a few lines, when it is no paper. */
const WAVY = 16;
/** In cells. */
const BY_EDGE = 5;
const PURE_WHITE = 252;
/** On pure white, ink this deep needs no darkening. */
const FULL_INK = 140;
/** Grey levels that noise alone can make, which matters in deep shadow. */
export const NOISE = 3;
/** Nothing can be told from a ground darker than this, so what lies on it counts for less. */
export const DIMMEST_GROUND = 48;

/** What a cell shows. A `paperEdge` holds both paper and a dark bed, and a `photoEdge` both a photograph and paper. */
export const ZONE = { paper: 0, offPaper: 1, paperEdge: 2, photo: 3, photoEdge: 4 } as const;

/** Where a sheet's paper, ink and photographs are. It depends on no theme, split or crop. */
export interface PaperSurvey {
  /** `typeset` was drawn from type, `clean` is a scan with black print on pure white, and `toned` is any other scan. */
  kind: 'typeset' | 'clean' | 'toned';
  /** The picture that was surveyed. */
  size: Size;
  /** The same in cells, which the next three arrays follow. */
  grid: Size;
  zones: Uint8Array;
  /** The colour that blank paper has here, with its luma in the top byte. Off the paper, that of whatever is there. */
  paper: Uint32Array;
  /** How much of the paper's light the nearby strokes take away, out of 255. */
  ink: Uint8Array;
  /** The same for the paper's own texture. */
  grain: number;
  /** In cells. */
  photos: Box[];
  /** For each pixel, its depth as a share of the nearby ink's, where 128 is as deep. It is 0 where nothing would show. */
  marks: Uint8Array;
}

/** The size in pixels at which `surveyPaper` wants a sheet. A wide one may hold two pages. */
export const paperSurveySize = (sheet: Size): Size =>
  withArea(sheet, PAGE_PIXELS * (sheet.width > sheet.height ? 1.8 : 1));

/** A photograph's sky can pass for paper. But then little is printed on it, and much of the ground keeps changing. */
function isAllPicture({ isPaper, isSmooth, hasStroke }: Leaves, { behind, width, height }: Cells): boolean {
  const reach = 3 * width;
  const isWavy = (at: number): boolean =>
    at >= reach &&
    at + reach < behind.length &&
    Math.abs(lightOf(behind[at - reach]!) + lightOf(behind[at + reach]!) - 2 * lightOf(behind[at]!)) > WAVY;
  let [changing, printed, bare] = [0, 0, 0];
  for (let at = 0; at < behind.length; at++) {
    if (!isSmooth[at] || isWavy(at)) changing++;
    else if (isPaper[at] && hasStroke[at]) printed++;
  }
  // A plate is like that too, but has margins.
  for (let at = 0; at < behind.length; at += width)
    for (const side of [at + 2, at + width - 3]) if (isPaper[side] && !isWavy(side)) bare++;
  return changing > 0.3 * behind.length && printed < 0.2 * changing && bare < 1.7 * height;
}

function zonesOf(grid: Size, isOnPaper: (at: number) => boolean, photos: readonly Box[]): Uint8Array {
  const zones = flagsWhere(grid, (at) => !isOnPaper(at));
  for (const photo of photos) for (const at of cellsIn(grid, inset(photo, -1))) zones[at] = ZONE.photoEdge;
  for (const { left, top, right, bottom } of photos) {
    // A photograph that bleeds has no paper beyond it.
    const inner = {
      left: left > 0 ? left + 1 : 0,
      top: top > 0 ? top + 1 : 0,
      right: right < grid.width ? right - 1 : right,
      bottom: bottom < grid.height ? bottom - 1 : bottom,
    };
    for (const at of cellsIn(grid, inner)) zones[at] = ZONE.photo;
  }
  return zones;
}

function markPaperEdges(zones: Uint8Array, { behind, width }: Cells): void {
  const steps = [-1, 1, -width, width];
  const before = zones.slice();
  for (let at = before.indexOf(ZONE.offPaper); at >= 0; at = before.indexOf(ZONE.offPaper, at + 1)) {
    for (const step of steps) {
      const isOnSheet = Math.abs(((at + step) % width) - (at % width)) <= 1;
      if (isOnSheet && zones[at + step]! < ZONE.photo && lightOf(behind[at]!) < DARK_BED * lightOf(behind[at + step]!))
        zones[at] = zones[at + step] = ZONE.paperEdge;
    }
  }
}

function groundOfScan(
  cells: Cells,
  leaves: Leaves,
): Pick<PaperSurvey, 'zones' | 'paper' | 'photos'> & { isShaded?: Uint8Array } {
  const { photos, isSolid, isShaded, isInShadow } = findFigures(cells, leaves);
  const zones = zonesOf(cells, (at) => leaves.isPaper[at] === 1 || isSolid[at] === 1 || isInShadow[at] === 1, photos);
  const isCovered = grown(
    flagsWhere(cells, (at) => isSolid[at] === 1 || zones[at]! >= ZONE.photo),
    cells,
  );
  const paper = cells.behind.slice();
  fillFromNearest(paper, cells, leaves.isPaper, isCovered);
  markPaperEdges(zones, cells);
  return { zones, paper, photos, isShaded };
}

const depthOf = (light: number, paper: number): number =>
  (255 * Math.max(0, paper - light - NOISE)) / Math.max(paper, DIMMEST_GROUND);

function marksOf(
  lumas: Uint8Array,
  { width, height }: Size,
  grid: Size,
  paper: Uint32Array,
  ink: Uint8Array,
  least: (cell: number) => number,
  depths: Uint8Array,
): Uint8Array {
  const marks = new Uint8Array(lumas.length);
  for (let cell = 0; cell < paper.length; cell++) {
    const faintest = least(cell);
    if (depths[cell]! < faintest) continue;
    const left = (cell % grid.width) * CELL;
    const top = ((cell / grid.width) | 0) * CELL;
    const light = lightOf(paper[cell]!) - NOISE;
    const perLevel = 255 / Math.max(light + NOISE, DIMMEST_GROUND);
    const lightestMark = Math.floor(light - faintest / perLevel);
    const gain = Math.round((256 * 128 * perLevel) / ink[cell]!);
    for (let y = top; y < top + CELL && y < height; y++) {
      for (let at = y * width + left, end = y * width + Math.min(width, left + CELL); at < end; at++)
        if (lumas[at]! <= lightestMark) marks[at] = Math.min(255, ((light - lumas[at]!) * gain) >> 8);
    }
  }
  return marks;
}

/**
 * `images` are where the file placed images, in fractions of the sheet: a scan is one that covers it. Null for a cover,
 * a photograph or a dark page, which has no paper to clean and no margins to crop.
 */
export function surveyPaper(picture: Picture, images: readonly Rect[]): PaperSurvey | null {
  const size = { width: picture.width, height: picture.height };
  const cells = cellsOf(picture);
  const grid = { width: cells.width, height: cells.height };
  const leaves = findLeaves(cells);
  if (!leaves || isAllPicture(leaves, cells)) return null;

  const placed = images.slice(0, MOST_IMAGES);
  const boxes = placed.map(({ x, y, w, h }) => ({ left: x, top: y, right: x + w, bottom: y + h }));
  const isScan = joined(boxes, 0.002).some((box) => areaOf(box) >= SCAN_COVERAGE);
  const inPixels = placed.map(({ x, y, w, h }) => ({
    x: x * size.width,
    y: y * size.height,
    w: w * size.width,
    h: h * size.height,
  }));
  function groundOfType(colour: number): ReturnType<typeof groundOfScan> {
    const photos = placedPhotos(cells, colour, inPixels);
    return {
      photos,
      zones: zonesOf(grid, () => true, photos),
      paper: new Uint32Array(cells.behind.length).fill(colour),
    };
  }
  const { isShaded, ...ground } = isScan ? groundOfScan(cells, leaves) : groundOfType(leaves.colour);

  const depths = new Uint8Array(cells.darkest.length);
  for (let at = 0; at < depths.length; at++) depths[at] = depthOf(cells.darkest[at]!, lightOf(ground.paper[at]!));
  // The book's edges are no ink to darken.
  const byOff = grown(
    flagsWhere(grid, (at) => ground.zones[at] === ZONE.offPaper),
    grid,
    BY_EDGE,
  );
  const isPlain = shrunk(
    flagsWhere(grid, (at) => ground.zones[at] === ZONE.paper && leaves.isPaper[at] === 1 && !byOff[at]),
    grid,
  );
  const { near: ink, usual, grain } = isScan ? findInkDepths(cells, depths, isPlain) : blackInk(grid);
  let offWhite = 0;
  for (let at = 0; at < ink.length; at++) {
    if (isPlain[at] && lightOf(ground.paper[at]!) < PURE_WHITE) offWhite++;
  }
  const isClean = grain === 0 && offWhite < 0.01 * isPlain.length && usual >= FULL_INK;
  const least =
    isScan && !isClean
      ? (cell: number): number => Math.max(isShaded?.[cell] ? 0 : 0.33 * ink[cell]!, 2 * grain + 16)
      : (): number => (isScan ? 16 : 8);
  const marks = marksOf(cells.lumas, size, grid, ground.paper, ink, least, depths);
  for (let at = 0; at < ink.length; at++) if (isShaded?.[at]) ink[at] = 255;
  return { kind: !isScan ? 'typeset' : isClean ? 'clean' : 'toned', size, grid, ...ground, ink, grain, marks };
}
