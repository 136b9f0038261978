import {
  type Blob,
  blobsOf,
  type Box,
  breadthOf,
  clearanceIn,
  distanceBetween,
  enclosing,
  groupsOf,
  heightOf,
  lengthOf,
  widthOf,
} from './blobs.ts';
import type { Paper } from './paper.ts';
import { type Greys, strokesOf } from './strokes.ts';
import { type Patch, patchOf } from './texture.ts';

/** The share of the paper, all round, in which page edges and folds lie. */
const RIM = 0.15;
/** Lengths in pixels of a page about 600 wide. */
const WORD_SPACE = 5;
const SMALLEST_LETTER = 4;
const SHORT_WORD = 24;
const NEAR = 10;
/** The texture below which a mark is a line, above which it is lettering, and which proves it so beside an edge. */
const TEXTURE = { line: 0.5, lettering: 0.6, wideByEdge: 1.1, tallByEdge: 2.5 };
/** With fewer level strokes than this for each upright one, tall marks are streaks. */
const STREAKS = 0.3;

export interface Marks {
  /** What is surely print: words, paragraphs, figures. */
  sure: Box[];
  /** Small or plain marks that belong to the page too: its number, a rule, a bullet. */
  slight: Box[];
}

function withoutRim(page: Box): Box {
  const [x, y] = [RIM * widthOf(page), RIM * heightOf(page)];
  return { left: page.left + x, top: page.top + y, right: page.right - x, bottom: page.bottom - y };
}

const holds =
  (box: Box, width: number) =>
  (at: number): boolean =>
    at % width > box.left && at % width < box.right && at > box.top * width && at < box.bottom * width;

const isStreaks = (patch: Patch): boolean =>
  heightOf(patch) > 2 * Math.max(SHORT_WORD, widthOf(patch)) && patch.levelShare < STREAKS;

/** A page's edge, the fold, or the side of the stack of leaves. */
function isEdge(blob: Blob, page: Box, greys: Greys, strokes: Uint8Array): boolean {
  if (lengthOf(blob) < SHORT_WORD) return false;
  const inner = withoutRim(page);
  const innerShare = blob.pixels.filter(holds(inner, greys.width)).length / blob.pixels.length;
  if (innerShare > 0.4) return false;
  const patch = patchOf([blob], greys, strokes);
  const isHuge = lengthOf(blob) > greys.height / 2;
  if (clearanceIn(page, blob) < NEAR / 2) {
    const fillsPage = blob.pixels.some(holds(withoutRim(inner), greys.width));
    if (isHuge && patch.levelShare < STREAKS && !fillsPage) return true;
    return innerShare < 0.2 && (patch.texture < TEXTURE.line || heightOf(blob) > 2 * SHORT_WORD);
  }
  const isLine = patch.texture < TEXTURE.line && lengthOf(blob) > 6 * breadthOf(blob);
  return innerShare === 0 && (isLine || (isHuge && patch.texture < TEXTURE.tallByEdge));
}

function edgeTest(edges: Blob[], page: Box, width: number): (box: Box) => boolean {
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

/** Everything printed on a page, without specks, page edges, the fold or what lies beside the book. */
export function findMarks(greys: Greys, paper: Paper): Marks {
  const page = paper.box;
  const inner = withoutRim(page);
  const strokes = strokesOf(greys);
  const isOnPaper = (box: Box): boolean =>
    !paper.liesOnBed || distanceBetween(page, box) < -Math.min(breadthOf(box) / 2, SHORT_WORD);
  const edges: Blob[] = [];
  const blobs: Blob[] = [];
  for (const blob of blobsOf(strokes, greys)) {
    (isEdge(blob, page, greys, strokes) ? edges : blobs).push(blob);
  }
  const isByAnEdge = edgeTest(edges, page, greys.width);
  const patches = groupsOf(blobs, greys, WORD_SPACE)
    .map((group) => patchOf(group, greys, strokes))
    .filter(isOnPaper);
  const largest = patches.reduce((most, patch) => (patch.blobs.length > most.blobs.length ? patch : most), patches[0]!);

  function isSure(patch: Patch): boolean {
    if (lengthOf(patch) < SHORT_WORD || patch.contrast < largest.contrast / 4 || isStreaks(patch)) return false;
    const isTall = heightOf(patch) > widthOf(patch);
    if (isByAnEdge(patch)) return patch.texture >= (isTall ? TEXTURE.tallByEdge : TEXTURE.wideByEdge);
    return patch.texture >= TEXTURE.lettering;
  }

  const sure = patches.filter(isSure);
  const body = sure.length > 0 ? enclosing(sure) : inner;
  // On a scan that shows the book's edges, a lone mark out in a side margin is likelier dirt than print.
  const showsEdges =
    edges.some((edge) => heightOf(edge) > 2 * SHORT_WORD && clearanceIn(body, edge) < -NEAR) || paper.liesOnBed;

  function isSlight(patch: Patch): boolean {
    const isSpeck = heightOf(patch) < SMALLEST_LETTER && widthOf(patch) < SHORT_WORD;
    if (isSpeck || patch.contrast < largest.contrast / (showsEdges ? 2 : 3)) return false;
    if (isByAnEdge(patch)) {
      // A tight scan leaves the page number close to the edge.
      const isAboveOrBelow = patch.left > body.left - NEAR && patch.right < body.right + NEAR;
      const isNumberShaped =
        heightOf(patch) < SHORT_WORD && patch.texture >= (showsEdges ? TEXTURE.wideByEdge : TEXTURE.line);
      return (
        isAboveOrBelow &&
        isNumberShaped &&
        clearanceIn(page, patch) > 1 &&
        (!showsEdges || distanceBetween(body, patch) < SHORT_WORD)
      );
    }
    if (distanceBetween(body, patch) < NEAR) return true;
    if (
      showsEdges &&
      Math.max(body.left - patch.right, patch.left - body.right) > 2 * SHORT_WORD &&
      lengthOf(patch) < SHORT_WORD
    )
      return false;
    return (
      patch.texture >= TEXTURE.line ||
      (distanceBetween(inner, patch) < 0 && (!showsEdges || lengthOf(patch) >= SHORT_WORD))
    );
  }

  const solids = paper.solids.filter(
    (solid) => isOnPaper(solid) && (distanceBetween(inner, solid) < 0 || !isByAnEdge(solid)),
  );
  return {
    sure: [...solids, ...sure.flatMap((patch) => patch.blobs.filter((blob) => lengthOf(blob) >= SMALLEST_LETTER))],
    slight: patches.filter((patch) => !isSure(patch) && isSlight(patch)),
  };
}
