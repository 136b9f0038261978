import { type Blob, blobsOf, type Box, breadthOf, clearanceIn, heightOf, lengthOf, widthOf } from './blobs.ts';
import type { Greys } from './strokes.ts';
import { NEAR, patchOf, SHORT_WORD, TEXTURE, WORD_SPACE } from './texture.ts';

/** The share of the paper, all round, in which page edges and folds lie. */
const RIM = 0.15;
/** Print is at least this much darker than its paper, even in deep shadow. */
const PRINT_CONTRAST = 0.45;

export function withoutRim(page: Box): Box {
  const [x, y] = [RIM * widthOf(page), RIM * heightOf(page)];
  return { left: page.left + x, top: page.top + y, right: page.right - x, bottom: page.bottom - y };
}

const holds =
  (box: Box, width: number) =>
  (at: number): boolean =>
    at % width > box.left && at % width < box.right && at > box.top * width && at < box.bottom * width;

/** How much of a blob lies further in than the rim. */
export const innerShareOf = (blob: Blob, page: Box, width: number): number =>
  blob.pixels.filter(holds(withoutRim(page), width)).length / blob.pixels.length;

export const reachesMiddle = (blob: Blob, page: Box, width: number): boolean =>
  blob.pixels.some(holds(withoutRim(withoutRim(page)), width));

/** A page's edge, the fold, or the side of the stack of leaves. */
export function isEdge(blob: Blob, page: Box, greys: Greys, strokes: Uint8Array): boolean {
  if (lengthOf(blob) < SHORT_WORD) return false;
  const inner = withoutRim(page);
  const isStrip = heightOf(blob) > Math.max(greys.height / 5, 10 * widthOf(blob));
  if (isStrip && clearanceIn({ ...withoutRim(inner), top: 0, bottom: greys.height }, blob) < 0) return true;
  const innerShare = innerShareOf(blob, page, greys.width);
  if (innerShare > 0.4) return false;
  const isHuge = lengthOf(blob) > greys.height / 2;
  if (isHuge && !reachesMiddle(blob, page, greys.width) && clearanceIn(page, blob) < 3 * NEAR) return true;
  const { texture } = patchOf([blob], greys, strokes);
  if (clearanceIn(page, blob) < NEAR / 2)
    return innerShare < 0.2 && (texture < TEXTURE.line || heightOf(blob) > 2 * SHORT_WORD);
  const isLine = texture < TEXTURE.line && lengthOf(blob) > 6 * breadthOf(blob);
  return innerShare === 0 && (isLine || (isHuge && texture < TEXTURE.tallByEdge));
}

/** Tells whether a stroke runs straight on from this pixel, either way, for the length of a short word. */
const runsStraight = (strokes: Uint8Array, at: number, along: number, across: number): boolean =>
  [-along, along].some((step) => {
    for (let next = at + 2 * step; next !== at + SHORT_WORD * step; next += 2 * step) {
      if (!strokes[next] && !strokes[next - across] && !strokes[next + across]) return false;
    }
    return true;
  });

/**
 * Takes out of `strokes` the fringes of the borders, and the straight lines that run out of them, and returns those.
 * Letters that touch a border are left.
 */
export function takeFringes(borders: Blob[], page: Box, greys: Greys, strokes: Uint8Array): Blob[] {
  if (borders.length === 0) return [];
  const { width } = greys;
  const fringe = new Uint8Array(strokes.length);
  for (const border of borders) {
    for (const at of border.pixels) {
      for (let step = 1; step < WORD_SPACE; step++) {
        fringe[at - step] = fringe[at + step] = fringe[at - step * width] = fringe[at + step * width] = 1;
      }
    }
  }
  const inner = withoutRim(page);
  const isLine = (at: number): boolean =>
    ((at % width < inner.left || at % width > inner.right) && runsStraight(strokes, at, width, 1)) ||
    ((at / width < inner.top || at / width > inner.bottom) && runsStraight(strokes, at, 1, width));
  const taken = new Uint8Array(strokes.length);
  for (const blob of blobsOf(strokes, greys)) {
    if (lengthOf(blob) < SHORT_WORD || !blob.pixels.some((at) => fringe[at])) continue;
    if (innerShareOf(blob, page, width) > 0.1) continue;
    for (const at of blob.pixels) if (fringe[at] || isLine(at)) taken[at] = 1;
  }
  const fringes = blobsOf(taken, greys).filter((blob) => lengthOf(blob) >= SHORT_WORD);
  for (const blob of fringes) for (const at of blob.pixels) strokes[at] = 0;
  return fringes;
}

/** The weave of a cloth, or the grain of a table, beside the page. */
export const isGrain = (blob: Blob, page: Box, greys: Greys, strokes: Uint8Array): boolean =>
  clearanceIn(page, blob) < 0 &&
  blob.pixels.every((at) => strokes[at]! < PRINT_CONTRAST * (strokes[at]! + greys.data[at]!));

/** Tells whether a box lies close to one of `edges`, or to the end of the paper. */
export function edgeTest(edges: Blob[], page: Box, width: number): (box: Box) => boolean {
  const cellOf = (x: number, y: number): number => Math.floor(y / NEAR) * width + Math.floor(x / NEAR);
  const cells = new Set<number>();
  for (const edge of edges) for (const at of edge.pixels) cells.add(cellOf(at % width, at / width));
  const inner = withoutRim(page);
  return (whole) => {
    // A line of words may well begin at a side, so only its middle counts.
    const ends = widthOf(whole) > Math.max(1.5 * SHORT_WORD, 3 * heightOf(whole)) ? 1.5 * NEAR : 0;
    const box = { ...whole, left: whole.left + ends, right: whole.right - ends };
    if (clearanceIn(inner, box) > 0) return false;
    if (clearanceIn(page, box) < NEAR) return true;
    for (let y = box.top - NEAR / 2; y < box.bottom + NEAR; y += NEAR / 2) {
      for (let x = box.left - NEAR / 2; x < box.right + NEAR; x += NEAR / 2) if (cells.has(cellOf(x, y))) return true;
    }
    return false;
  };
}

/** A printed rule lies level, and starts or ends in line with the text. */
export const isRule = (blob: Blob, text: Box, page: Box): boolean =>
  Math.min(blob.top - page.top, page.bottom - blob.bottom) > NEAR &&
  heightOf(blob) < SHORT_WORD &&
  widthOf(blob) > 2 * SHORT_WORD &&
  Math.min(Math.abs(blob.left - text.left), Math.abs(blob.right - text.right)) < NEAR;
