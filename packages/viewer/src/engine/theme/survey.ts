import { clamp, type Picture, type Rect, quantile } from '@reader/pages';
import { type Overview, SCAN_COVERAGE } from '../documents/document.ts';
import { type Cells, cellsIn, cellsOf, type Grid, type Patch, patchesOf } from './cells.ts';
import { luma } from './colour.ts';
import { traceFold } from './fold.ts';
import { BINDING_SHADOW, couldBePaper, EVEN_LIGHT, findPaper, followPaper, paperField, plainPaper } from './paper.ts';
import {
  fillHoles,
  isPhoto,
  isPlacedPhoto,
  isShadow,
  markPhoto,
  markRims,
  markSurround,
  merged,
  photoEdges,
} from './zones.ts';

/** Where a sheet's paper and pictures are. It depends on no theme, so changing theme reads nothing again. */
export interface Ground extends Grid {
  /** For each pixel of the overview: the paper's colour there, with its zone in the top byte. */
  map: Int32Array;
  /** Shares of the paper's light: at or above `white` is paper, at or below `black` is full ink. */
  white: number;
  black: number;
}

/** A `picture` is a cover, a photograph or a dark page, and is kept whole. `clean` print is on pure white. */
export type Survey = { kind: 'picture' } | { kind: 'clean' | 'scan'; ground: Ground };

const LEAST_PAPER = 0.12;
const STEADY_LIGHT = 10;
const PURE_WHITE = 252;
const MOST_IMAGES = 500;

const area = ({ w, h }: Rect): number => w * h;
const evenField = ({ width, height }: Grid, paper: number): Int32Array => new Int32Array(width * height).fill(paper);

function flagsOf(grid: Grid, members: number[]): Uint8Array {
  const flags = new Uint8Array(grid.width * grid.height);
  for (const cell of members) flags[cell] = 1;
  return flags;
}

/** The grain of blank paper sets how much is wiped clean; the darkest print, how much faint ink is strengthened. */
function levelsOf(cells: Cells, isPaper: Uint8Array): { grain: number; white: number; black: number } {
  const depths = [...isPaper.keys()]
    .filter((cell) => isPaper[cell])
    .map((cell) => 1 - cells.darkest[cell]! / Math.max(1, luma(cells.lightest[cell]!)));
  const grain = quantile(depths, 0.15);
  // The overview blurs strokes to about two thirds of their depth.
  return {
    grain,
    white: 1 - clamp(0.06 + 2 * grain, 0, 0.14),
    black: clamp(1 - 1.5 * quantile(depths, 0.95), 0.08, 0.38),
  };
}

/**
 * A photograph's sky can pass for paper, and so can the white letters of a dark page. But print is thin marks on a
 * steady ground, and there the ground itself keeps changing. A plate is like that too, but has margins.
 */
function isAllPicture(cells: Cells, paper: number): boolean {
  const { width, height, darkest } = cells;
  const lights = Uint8Array.from(cells.lightest, luma);
  let [changing, printed] = [0, 0];
  lights.forEach((light, cell) => {
    const differs = (near: number): boolean => Math.abs((lights[near] ?? light) - light) > STEADY_LIGHT;
    if (differs(cell - 1) || differs(cell + 1) || differs(cell - width) || differs(cell + width)) changing++;
    else if (darkest[cell]! < 0.85 * light) printed++;
  });
  const unrest = changing / lights.length;
  if (unrest < 0.2 || printed > 0.55 * unrest * changing) return false;
  const inner = new Set(cellsIn(cells, { x: 1, y: 1, w: width - 2, h: height - 2 }));
  const border = lights.filter((_, cell) => !inner.has(cell));
  return border.filter((light) => Math.abs(light - luma(paper)) <= 2 * STEADY_LIGHT).length < 0.85 * border.length;
}

/** At the sheet's edge, only a large filled rectangle is a figure. The rest is the scanner's bed or the book's edges. */
const standsApart = ({ width, height }: Grid, { members, box, touchesEdge }: Patch): boolean =>
  !touchesEdge || (members.length > 0.75 * area(box) && Math.min(box.w / width, box.h / height) > 0.2);

function groundOf(picture: Picture, paper: Int32Array, photos: Rect[], surround: Uint8Array): Ground {
  const zones = new Uint8Array(paper.length);
  markSurround(zones, picture, paper, surround);
  for (const photo of photos) markPhoto(zones, picture, photo);
  fillHoles(zones, picture);
  markRims(zones, picture);
  for (let at = 0; at < paper.length; at++) paper[at] = (paper[at]! & 0xffffff) | (zones[at]! << 24);
  return { width: picture.width, height: picture.height, map: paper, white: 1, black: 0 };
}

function surveyTypeset(picture: Picture, cells: Cells, paper: number, images: Rect[]): Survey {
  const isPaper = plainPaper(cells, paper);
  const photos = images.filter((image) => isPlacedPhoto(cells, isPaper, image));
  return {
    kind: 'clean',
    ground: groundOf(picture, evenField(picture, paper), photos, new Uint8Array(isPaper.length)),
  };
}

const membersOf = (patches: Patch[]): number[] => patches.flatMap(({ members }) => members);

/** Figures are found first, in even light, so that following the paper into deep shadow does not lead into them. */
function findPaperAndPhotos(cells: Cells, paper: number): { isPaper: Uint8Array; boxes: Rect[]; surround: Uint8Array } {
  const isPaper = plainPaper(cells, paper);
  followPaper(cells, isPaper, paper, EVEN_LIGHT);
  const patches = patchesOf(cells, (cell) => !isPaper[cell]);
  const figures = patches.filter((patch) => standsApart(cells, patch) && !isShadow(cells, isPaper, patch));
  const photos = figures.filter((patch) => isPhoto(cells, patch)).map(({ box }) => box);
  const boxes = merged(photos, 0);
  const photoCells = boxes.flatMap((box) => cellsIn(cells, box));
  for (const cell of photoCells) isPaper[cell] = 0;

  const figureCells = membersOf(figures.filter(({ touchesEdge }) => !touchesEdge));
  followPaper(cells, isPaper, paper, BINDING_SHADOW, flagsOf(cells, [...photoCells, ...figureCells]));
  const inPhoto = flagsOf(cells, photoCells);
  const rest = patchesOf(cells, (cell) => !isPaper[cell] && !inPhoto[cell]);
  return { isPaper, boxes, surround: flagsOf(cells, membersOf(rest.filter(({ touchesEdge }) => touchesEdge))) };
}

function surveyScan(picture: Picture, cells: Cells, paper: number): Survey {
  const { isPaper, boxes, surround } = findPaperAndPhotos(cells, paper);
  if (!isPaper.includes(1)) return { kind: 'picture' };
  const { grain, ...levels } = levelsOf(cells, isPaper);
  const isClean = grain === 0 && luma(paper) >= PURE_WHITE;
  const field = isClean ? evenField(picture, paper) : paperField(cells, isPaper, picture);
  if (!isClean) traceFold(field, picture, cells, isPaper, paper);
  const photos = boxes.map((box) => photoEdges(picture, field, box));
  const ground = groundOf(picture, field, photos, surround);
  return isClean ? { kind: 'clean', ground } : { kind: 'scan', ground: { ...ground, ...levels } };
}

export function surveySheet({ picture, images }: Overview): Survey {
  const cells = cellsOf(picture);
  const { colour, share } = findPaper(cells);
  if (share < LEAST_PAPER || !couldBePaper(colour) || isAllPicture(cells, colour)) return { kind: 'picture' };
  const { width, height } = picture;
  const inPixels = images
    .slice(0, MOST_IMAGES)
    .map(({ x, y, w, h }) => ({ x: x * width, y: y * height, w: w * width, h: h * height }));
  const placed = merged(inPixels, 0.5);
  const isScan = placed.some((image) => area(image) >= SCAN_COVERAGE * width * height);
  return isScan ? surveyScan(picture, cells, colour) : surveyTypeset(picture, cells, colour, placed);
}
