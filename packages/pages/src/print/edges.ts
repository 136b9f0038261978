import { type Blob, type Box, breadthOf, clearanceIn, heightOf, lengthOf, widthOf } from './blobs.ts';
import type { Greys } from './strokes.ts';
import { NEAR, patchOf, SHORT_WORD, TEXTURE } from './texture.ts';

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

/** A page's edge, the fold, or the side of the stack of leaves. */
export function isEdge(blob: Blob, page: Box, greys: Greys, strokes: Uint8Array): boolean {
  if (lengthOf(blob) < SHORT_WORD) return false;
  const inner = withoutRim(page);
  const isStrip = heightOf(blob) > Math.max(greys.height / 5, 10 * widthOf(blob));
  if (isStrip && clearanceIn({ ...withoutRim(inner), top: 0, bottom: greys.height }, blob) < 0) return true;
  const innerShare = blob.pixels.filter(holds(inner, greys.width)).length / blob.pixels.length;
  if (innerShare > 0.4) return false;
  const isHuge = lengthOf(blob) > greys.height / 2;
  const fillsPage = blob.pixels.some(holds(withoutRim(inner), greys.width));
  if (isHuge && !fillsPage && clearanceIn(page, blob) < 3 * NEAR) return true;
  const { texture } = patchOf([blob], greys, strokes);
  if (clearanceIn(page, blob) < NEAR / 2)
    return innerShare < 0.2 && (texture < TEXTURE.line || heightOf(blob) > 2 * SHORT_WORD);
  const isLine = texture < TEXTURE.line && lengthOf(blob) > 6 * breadthOf(blob);
  return innerShare === 0 && (isLine || (isHuge && texture < TEXTURE.tallByEdge));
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
  return (box) => {
    if (clearanceIn(inner, box) > 0) return false;
    if (clearanceIn(page, box) < NEAR) return true;
    for (let y = box.top - NEAR / 2; y < box.bottom + NEAR; y += NEAR / 2) {
      for (let x = box.left - NEAR / 2; x < box.right + NEAR; x += NEAR / 2) if (cells.has(cellOf(x, y))) return true;
    }
    return false;
  };
}
