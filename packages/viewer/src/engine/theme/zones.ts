import { type Picture, type Rect, unionOf, quantile } from '@reader/pages';
import { pixelsOf } from '../paint/pixels.ts';
import { CELL, type Cells, cellsIn, type Patch, patchesOf, spread } from './cells.ts';
import { blue, green, luma, red, tintDistance } from './colour.ts';

/** Paper and ink, which take the theme's colours. */
export const PRINT = 0;
/** A photograph or a dark surround, which keeps its own. */
export const KEPT = 1;
/** The border between the two, where each pixel takes whichever is nearer the theme's paper. */
export const RIM = 2;

const SMALLEST_PHOTO_CELLS = 4;
/** Of the paper's light. Text, blurred by the overview, stays above it. */
const SOLID_INK = 0.55;
/** Of the sheet. */
const LARGEST_HOLE = 0.06;

/** A photograph needs many shades to cover most of it. A chart's bars, a tinted box or a big letter need few. */
function isContinuousTone(colours: readonly number[]): boolean {
  const counts = new Map<number, number>();
  for (const colour of colours) {
    const shade =
      (luma(colour) >> 4) * 1024 +
      ((red(colour) - green(colour) + 280) >> 4) * 32 +
      ((blue(colour) - green(colour) + 280) >> 4);
    counts.set(shade, (counts.get(shade) ?? 0) + 1);
  }
  const commonest = [...counts.values()].sort((a, b) => b - a).slice(0, 3);
  return commonest.reduce((sum, count) => sum + count, 0) < 0.75 * colours.length;
}

const coloursOf = ({ lightest }: Cells, members: number[]): number[] => members.map((cell) => lightest[cell]!);

export const isPhoto = (cells: Cells, { members, box }: Patch): boolean =>
  Math.min(box.w, box.h) >= SMALLEST_PHOTO_CELLS &&
  members.length >= 0.4 * box.w * box.h &&
  isContinuousTone(coloursOf(cells, members));

/** A shadow deepens gradually from the paper, on one side at least, and adds no colour. A figure starts abruptly. */
export function isShadow(cells: Cells, isPaper: Uint8Array, { members, box }: Patch): boolean {
  const { lightest, width } = cells;
  const steps = members.flatMap((cell) =>
    [cell - 1, cell + 1, cell - width, cell + width]
      .filter((near) => isPaper[near])
      .map((near) => [lightest[cell]!, lightest[near]!] as const),
  );
  const gradual = steps.filter(
    ([inside, outside]) => luma(inside) > 0.85 * luma(outside) && tintDistance(inside, outside) < 0.08,
  );
  const lights = members.map((cell) => luma(lightest[cell]!));
  const isFlatTint = quantile(lights, 0.9) - quantile(lights, 0.1) < 6 && Math.min(box.w, box.h) >= 3;
  const isAlongFold = box.h > 3 * box.w;
  return !isFlatTint && gradual.length >= (isAlongFold ? 0.3 : 0.7) * steps.length;
}

const overlap = (a: Rect, b: Rect, gap: number): boolean =>
  a.x - gap <= b.x + b.w && b.x - gap <= a.x + a.w && a.y - gap <= b.y + b.h && b.y - gap <= a.y + a.h;

/** Files store some images in strips, and a photograph's light parts can cut it into patches. */
export function merged(rects: readonly Rect[], gap: number): Rect[] {
  return rects.reduce<Rect[]>((apart, rect) => {
    const [touching, others] = [true, false].map((is) => apart.filter((other) => overlap(rect, other, gap) === is));
    return [...others!, unionOf([rect, ...touching!])];
  }, []);
}

/** A placed image, in pixels of the overview, is a photograph unless it is a plot or a drawing on paper. */
export function isPlacedPhoto(cells: Cells, isPaper: Uint8Array, { x, y, w, h }: Rect): boolean {
  const [left, top] = [Math.ceil(x / CELL), Math.ceil(y / CELL)];
  const inside = cellsIn(cells, {
    x: left,
    y: top,
    w: Math.floor((x + w) / CELL) - left,
    h: Math.floor((y + h) / CELL) - top,
  });
  const solid = inside.filter((cell) => !isPaper[cell]);
  if (inside.length < SMALLEST_PHOTO_CELLS) return false;
  return (
    solid.length >= 0.8 * inside.length ||
    (solid.length >= 0.15 * inside.length && isContinuousTone(coloursOf(cells, solid)))
  );
}

/** Widens a box of whole cells, pixel by pixel, to the photograph's own edges. */
export function photoEdges(picture: Picture, paper: Int32Array, box: Rect): Rect {
  const pixels = pixelsOf(picture);
  const rect = { x: box.x * CELL, y: box.y * CELL, w: box.w * CELL, h: box.h * CELL };
  function isInPhoto(line: Rect): boolean {
    const along = cellsIn(picture, line);
    return along.filter((at) => luma(pixels[at]!) < 0.9 * luma(paper[at]!)).length > 0.5 * along.length;
  }
  for (let step = 0; step < 2 * CELL; step++) {
    if (isInPhoto({ ...rect, x: rect.x + rect.w, w: 1 })) rect.w++;
    if (isInPhoto({ ...rect, y: rect.y + rect.h, h: 1 })) rect.h++;
    if (isInPhoto({ ...rect, x: rect.x - 1, w: 1 })) Object.assign(rect, { x: rect.x - 1, w: rect.w + 1 });
    if (isInPhoto({ ...rect, y: rect.y - 1, h: 1 })) Object.assign(rect, { y: rect.y - 1, h: rect.h + 1 });
  }
  return rect;
}

/** Keeps what is dark, solid and joined to the sheet's edge: the scanner's bed, the book's edges, the fold. */
export function markSurround(zones: Uint8Array, picture: Picture, paper: Int32Array, solidCells: Uint8Array): void {
  const { width, height } = picture;
  const pixels = pixelsOf(picture);
  const cellsAcross = Math.ceil(width / CELL);
  const dark = new Uint8Array(pixels.length);
  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.floor(y / CELL) * cellsAcross;
    for (let x = 0; x < width; x++, at++) {
      dark[at] = solidCells[row + Math.floor(x / CELL)] || luma(pixels[at]!) < SOLID_INK * luma(paper[at]!) ? 1 : 0;
    }
  }
  // Only a dark pixel among dark neighbours counts, so that rules and letters that touch the surround stay print.
  const isSolid = (at: number): boolean =>
    dark[at] === 1 && dark[at - 1] !== 0 && dark[at + 1] !== 0 && dark[at - width] !== 0 && dark[at + width] !== 0;
  const isOnSide = (at: number): boolean => dark[at] === 1 && (at % width === 0 || at % width === width - 1);
  for (const { members, box, touchesEdge } of patchesOf(picture, (at) => isSolid(at) || isOnSide(at))) {
    const isLong = Math.max(box.w / width, box.h / height) > 0.12;
    const isBlock = members.length > Math.max(CELL * CELL, 0.5 * box.w * box.h);
    if (!touchesEdge || !(isLong || isBlock)) continue;
    for (const at of members) zones[at] = KEPT;
  }
}

export function markPhoto(zones: Uint8Array, picture: Picture, { x, y, w, h }: Rect): void {
  const [left, top] = [Math.ceil(x) + 1, Math.ceil(y) + 1];
  const inner = { x: left, y: top, w: Math.floor(x + w) - 1 - left, h: Math.floor(y + h) - 1 - top };
  for (const at of cellsIn(picture, inner)) zones[at] = KEPT;
}

/** Light letters on a dark band belong to the band. */
export function fillHoles(zones: Uint8Array, picture: Picture): void {
  if (!zones.includes(KEPT)) return;
  for (const { members } of patchesOf(picture, (at) => zones[at] === PRINT)) {
    if (members.length < LARGEST_HOLE * zones.length) for (const at of members) zones[at] = KEPT;
  }
}

/** The overview is too coarse to say exactly where a kept area ends. */
export function markRims(zones: Uint8Array, picture: Picture): void {
  const distance = new Uint8Array(zones.length);
  const kept: number[] = [];
  zones.forEach((zone, at) => zone === KEPT && kept.push(at));
  spread(picture, kept, (to, from) => {
    if (zones[to] !== PRINT || distance[from] === 2) return false;
    zones[to] = RIM;
    distance[to] = distance[from]! + 1;
    return true;
  });
}
