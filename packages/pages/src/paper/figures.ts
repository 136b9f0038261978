import type { Rect } from '../geometry.ts';
import {
  areaOf,
  type Blob,
  blobsOf,
  type Box,
  breadthOf,
  clearanceIn,
  enclosing,
  heightOf,
  inset,
  lengthOf,
  widthOf,
} from '../print/blobs.ts';
import {
  CELL,
  type Cells,
  cellsIn,
  colourAmong,
  dipsIn,
  flagsWhere,
  grown,
  lightOf,
  shareOf,
  shrunk,
} from './cells.ts';
import { blue, green, isWarm, red, saturationOf, tintDistance } from './colour.ts';
import type { Leaves } from './leaves.ts';

/** The least share of a photograph's cells that are rough. */
const PHOTO_ROUGHNESS = 0.3;
/** Within four cells of its edge, a figure has less than this share of the paper's light. */
const ABRUPT = 0.9;
/** The binding's shadow is at most this many cells wide, and loses this share of its light from one to the next. */
const BINDING = 12;
const STEEPEST = 0.12;
/** Of the paper's light: what the pale parts of a photograph take away. */
const PALEST_SHADE = 0.07;
/** In cells. */
const SMALLEST_PHOTO = 12;
const CLAMP = 6;

/** What lies on a sheet besides paper and strokes. */
export interface Figures {
  /** In cells. They keep their own colours in every theme. */
  photos: Box[];
  /** Cells of heavy type, bars and tinted boxes, which have paper under them. */
  isSolid: Uint8Array;
  /** Those of them in broad figures, whose shades must stay apart. */
  isShaded: Uint8Array;
  /** Cells of paper in steep shadow. */
  isInShadow: Uint8Array;
}

const wholeOf = ({ width, height }: Cells): Box => ({ left: 0, top: 0, right: width, bottom: height });

/** A photograph needs many shades to cover most of it. A chart's bars, a tinted box or a big letter need few. */
function isContinuousTone({ behind }: Cells, members: ArrayLike<number>): boolean {
  const counts = new Map<number, number>();
  for (let i = 0; i < members.length; i++) {
    const colour = behind[members[i]!]!;
    const warmth = (red(colour) - green(colour) + 280) >> 4;
    const shade = (lightOf(colour) >> 4) * 2048 + warmth * 40 + ((blue(colour) - green(colour) + 280) >> 4);
    counts.set(shade, (counts.get(shade) ?? 0) + 1);
  }
  const commonest = [...counts.values()].sort((a, b) => b - a).slice(0, 3);
  return commonest.reduce((sum, count) => sum + count, 0) < 0.75 * members.length;
}

/** Files store some images in strips, and a photograph's light parts can cut it into pieces. */
export function joined(boxes: readonly Box[], gap: number): Box[] {
  const touch = (a: Box, b: Box): boolean =>
    a.left - gap <= b.right && b.left - gap <= a.right && a.top - gap <= b.bottom && b.top - gap <= a.bottom;
  return boxes.reduce<Box[]>(
    (apart, box) => [
      ...apart.filter((other) => !touch(box, other)),
      enclosing([box, ...apart.filter((other) => touch(box, other))]),
    ],
    [],
  );
}

/** An even band that is coloured or lettered was printed out to the edge. No table or scanner's bed looks so. */
function bandKind(cells: Cells, blob: Blob, { colour: paper, hasStroke }: Leaves): 'dark' | 'tint' | null {
  const inside = cellsIn(cells, inset(blob, 2));
  if (inside.length === 0 || blob.pixels.length < 0.7 * areaOf(blob)) return null;
  const [dark, usual] = [colourAmong(cells, inside, 0.1), colourAmong(cells, inside)];
  if (lightOf(usual) - lightOf(dark) > 8 || lightOf(usual) > lightOf(paper)) return null;
  const letters = inside.filter((at) => lightOf(cells.behind[at]!) > (lightOf(usual) + lightOf(paper)) / 2 + 24).length;
  if (letters > 0.02 * inside.length && blob.pixels.length + letters > 0.93 * areaOf(blob)) return 'dark';
  if (lightOf(usual) > lightOf(paper) / 2 && shareOf(inside, hasStroke) > 0.08) return 'tint';
  return saturationOf(usual) > 0.3 && !isWarm(usual) && lightOf(usual) > 40 ? 'dark' : null;
}

/** A shadow can be steep at its sides, as in the binding, but it fades at its head and foot. A figure ends abruptly. */
function isShadow({ behind, width }: Cells, blob: Blob, isMember: Uint8Array): boolean {
  let [ends, abrupt] = [0, 0];
  for (const at of blob.pixels) {
    for (const outwards of [-width, width]) {
      if (isMember[at + outwards]) continue;
      const [outside, inside] = [
        behind[at + 2 * outwards] ?? 0,
        behind[heightOf(blob) > 4 ? at - 2 * outwards : at] ?? 0,
      ];
      ends++;
      if (lightOf(inside) < ABRUPT * lightOf(outside) || tintDistance(inside, outside) > 2 * (1 - ABRUPT)) abrupt++;
    }
  }
  return abrupt < 0.4 * ends;
}

/** Widens a box over the pale or finely drawn parts of a photograph, as far as blank paper. */
function widened(cells: Cells, box: Box, isBlank: Uint8Array): Box {
  const { left, top, right, bottom } = box;
  const sides: [line: Box, widened: Box][] = [
    [
      { ...box, left: left - 1, right: left },
      { ...box, left: left - 1 },
    ],
    [
      { ...box, left: right, right: right + 1 },
      { ...box, right: right + 1 },
    ],
    [
      { ...box, top: top - 1, bottom: top },
      { ...box, top: top - 1 },
    ],
    [
      { ...box, top: bottom, bottom: bottom + 1 },
      { ...box, bottom: bottom + 1 },
    ],
  ];
  const next = sides.find(
    ([line]) => clearanceIn(wholeOf(cells), line) >= 0 && shareOf(cellsIn(cells, line), isBlank) < 0.3,
  );
  return next ? widened(cells, next[1], isBlank) : box;
}

/** Where paper curves into the binding it darkens too steeply to be smooth, but still without a break. */
function intoBinding({ behind, width }: Cells, isPaper: Uint8Array): Uint8Array {
  const isInShadow = new Uint8Array(isPaper.length);
  for (let start = 0; start < isPaper.length; start++) {
    if (!isPaper[start]) continue;
    for (let step = -1; step <= 1; step += 2) {
      for (
        let at = start + step;
        !isPaper[at] && Math.abs(at - start) <= BINDING && Math.floor(at / width) === Math.floor(start / width);
        at += step
      ) {
        const [here, last] = [behind[at]!, behind[at - step]!];
        if (Math.abs(lightOf(here) - lightOf(last)) > STEEPEST * lightOf(last) || tintDistance(here, last) > STEEPEST)
          break;
        if (lightOf(here) < 0.4 * lightOf(behind[start]!)) break;
        isInShadow[at] = 1;
      }
    }
  }
  return isInShadow;
}

/** The broad patches of `isOdd` that were printed, and are no shadow, table or edge. */
function broadFigures(
  cells: Cells,
  isOdd: Uint8Array,
  isRough: Uint8Array,
): { blob: Blob; roughness: number; isPhoto: boolean }[] {
  // Thin things go, or the fold would join a photograph to the table. Then the light parts of a photograph are filled.
  const cores = shrunk(isOdd, cells);
  if (!cores.includes(1)) return [];
  const broad = grown(shrunk(grown(cores, cells, 3), cells, 4), cells, 2);
  const isInner = shrunk(broad, cells, 2);
  return blobsOf(broad, cells).flatMap((blob) => {
    if (breadthOf(blob) < SMALLEST_PHOTO || lengthOf(blob) > 6 * breadthOf(blob)) return [];
    const inner = blob.pixels.filter((at) => isInner[at]);
    const [fill, roughness] = [blob.pixels.length / areaOf(blob), shareOf(inner, isRough)];
    if (clearanceIn(wholeOf(cells), blob) <= 0) {
      // At the sheet's edge, only a large filled rectangle was printed. The rest is the table or the book's edges.
      const isLarge = Math.min(widthOf(blob) / cells.width, heightOf(blob) / cells.height) > 0.2;
      return isLarge && fill > 0.75 && roughness > PHOTO_ROUGHNESS && isContinuousTone(cells, inner)
        ? [{ blob, roughness, isPhoto: true }]
        : [];
    }
    if (fill < 0.35 || isShadow(cells, blob, broad)) return [];
    const isPlate = fill > 0.6 && roughness > PHOTO_ROUGHNESS / 3;
    return [{ blob, roughness, isPhoto: isPlate && isContinuousTone(cells, inner) }];
  });
}

export function findFigures(cells: Cells, leaves: Leaves): Figures {
  const { isPaper, isSmoothPaper, isRough, hasStroke } = leaves;
  const sheet = wholeOf(cells);
  const isNoPaper = flagsWhere(cells, (at) => !isPaper[at]);
  const [isSolid, isShaded] = [new Uint8Array(isPaper.length), new Uint8Array(isPaper.length)];
  const isInShadow = intoBinding(cells, isPaper);
  const photos: Box[] = [];
  for (const blob of blobsOf(isNoPaper, cells)) {
    const kind =
      clearanceIn(sheet, blob) <= 0 ? bandKind(cells, blob, leaves) : isShadow(cells, blob, isNoPaper) ? null : 'tint';
    if (kind === 'dark') photos.push(inset(blob, -1));
    if (kind === 'tint') for (const at of blob.pixels) isSolid[at] = 1;
    if (!kind && clearanceIn(sheet, blob) > 0) for (const at of blob.pixels) isInShadow[at] = 1;
  }

  const isBlank = flagsWhere(cells, (at) => isPaper[at] === 1 && !hasStroke[at]);
  const isDip = dipsIn(cells, SMALLEST_PHOTO, PALEST_SHADE);
  // Dips give a pale photograph its whole shape, but in uneven light they join it to a shadow.
  const tries = [
    { isOdd: flagsWhere(cells, (at) => !isSmoothPaper[at] || isDip[at] === 1), leastRoughness: PHOTO_ROUGHNESS },
    { isOdd: flagsWhere(cells, (at) => !isSmoothPaper[at]), leastRoughness: 0 },
  ];
  for (const { isOdd, leastRoughness } of tries) {
    for (const { blob, roughness, isPhoto } of broadFigures(cells, isOdd, isRough)) {
      if (roughness < leastRoughness || photos.some((photo) => clearanceIn(inset(photo, -2), blob) >= 0)) continue;
      for (const at of blob.pixels) isSolid[at] = isShaded[at] = 1;
      // A dark part of an engraving is no photograph.
      const box = isPhoto && widened(cells, inset(blob, 1), isBlank);
      if (box && areaOf(box) < 2 * areaOf(blob)) photos.push(box);
    }
  }

  // A closed book lies on a bed that passes for paper, and a clamp joins it to the sheet's edge.
  for (const blob of blobsOf(shrunk(isNoPaper, cells, CLAMP), cells)) {
    const isCover =
      blob.pixels.length > Math.max(0.1 * isPaper.length, 0.85 * areaOf(blob)) && clearanceIn(sheet, blob) > CLAMP;
    if (isCover && lightOf(colourAmong(cells, blob.pixels)) < 0.6 * lightOf(leaves.colour))
      photos.push(inset(blob, -CLAMP));
  }
  return { photos: joined(photos, 0), isSolid, isShaded, isInShadow };
}

/** The images placed on a typeset sheet, given in pixels, are photographs unless they are plots or drawings on paper. */
export function placedPhotos(cells: Cells, paper: number, images: readonly Rect[]): Box[] {
  const boxes = images.map(({ x, y, w, h }) => ({
    left: x / CELL,
    top: y / CELL,
    right: (x + w) / CELL,
    bottom: (y + h) / CELL,
  }));
  return joined(boxes, 0.2)
    .map(({ left, top, right, bottom }) => ({
      left: Math.round(left),
      top: Math.round(top),
      right: Math.round(right),
      bottom: Math.round(bottom),
    }))
    .filter((box) => {
      const inside = cellsIn(cells, inset(box, 1));
      const solid = inside.filter((at) => lightOf(cells.behind[at]!) < 0.92 * lightOf(paper));
      if (inside.length < SMALLEST_PHOTO) return false;
      return (
        solid.length >= 0.8 * inside.length || (solid.length >= 0.15 * inside.length && isContinuousTone(cells, solid))
      );
    });
}
