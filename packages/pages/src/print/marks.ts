import { type Blob, blobsOf, type Box, clearanceIn, enclosing, groupsOf, heightOf, widthOf } from './blobs.ts';
import type { Paper } from './paper.ts';
import { type Greys, isCrossing, strokesOf } from './strokes.ts';

/** The share of the paper, all round, in which page edges and folds lie. */
const RIM = 0.15;
/** Lengths in pixels of a page about 600 wide. */
const WORD_SPACE = 5;
const SMALLEST_LETTER = 4;
const SHORT_WORD = 24;
const NEAR = 10;

/** Marks that stand together: a word, a paragraph, a figure, or a patch of dirt. */
interface Group extends Box {
  blobs: Blob[];
  /** The deepest of its strokes, in grey levels. */
  contrast: number;
  /** Strokes crossed for each pixel of its length, in the direction that crosses fewer. Letters give 1 or more. */
  texture: number;
}

function describe(blobs: Blob[], greys: Greys, strokes: Uint8Array): Group {
  const box = enclosing(blobs);
  let [contrast, across, down] = [0, 0, 0];
  for (const blob of blobs) {
    for (const at of blob.pixels) {
      contrast = Math.max(contrast, strokes[at]!);
      if (isCrossing(greys, at, 1)) across++;
      if (isCrossing(greys, at, greys.width)) down++;
    }
  }
  return { ...box, blobs, contrast, texture: Math.min(across / widthOf(box), down / heightOf(box)) };
}

const distanceBetween = (a: Box, b: Box): number =>
  Math.max(a.left - b.right, b.left - a.right, a.top - b.bottom, b.top - a.bottom);

/** The boxes of everything printed on a page, without specks, page edges, the fold or what lies beside the book. */
export function findMarks(greys: Greys, paper: Paper): Box[] {
  const { width, height } = greys;
  const page = paper.box;
  const [rimX, rimY] = [RIM * widthOf(page), RIM * heightOf(page)];
  const inner = { left: page.left + rimX, top: page.top + rimY, right: page.right - rimX, bottom: page.bottom - rimY };
  const isInner = (at: number): boolean =>
    at % width > inner.left && at % width < inner.right && at > inner.top * width && at < inner.bottom * width;
  const strokes = strokesOf(greys);

  function isEdge(blob: Blob): boolean {
    const [long, short] = [Math.max(widthOf(blob), heightOf(blob)), Math.min(widthOf(blob), heightOf(blob))];
    if (long < SHORT_WORD) return false;
    const touches = clearanceIn(page, blob) < NEAR / 2;
    if (blob.pixels.filter(isInner).length > (touches ? 0.2 * blob.pixels.length : 0)) return false;
    const { texture } = describe([blob], greys, strokes);
    if (touches) return texture < 0.5 || heightOf(blob) > 2 * SHORT_WORD;
    return (texture < 0.5 && long > 6 * short) || (long > height / 2 && texture < 2);
  }

  const isOnPaper = (box: Box): boolean => !paper.liesOnBed || distanceBetween(page, box) < -2;
  const edges = new Set<Blob>();
  const blobs = blobsOf(strokes, greys).filter((blob) => (isEdge(blob) ? !edges.add(blob) : isOnPaper(blob)));
  const groups = groupsOf(blobs, greys, WORD_SPACE).map((members) => describe(members, greys, strokes));

  const edgeCells = new Set<number>();
  const cellOf = (x: number, y: number): number => Math.floor(y / NEAR) * width + Math.floor(x / NEAR);
  for (const edge of edges) for (const at of edge.pixels) edgeCells.add(cellOf(at % width, at / width));
  function isByAnEdge(box: Box): boolean {
    if (clearanceIn(page, box) < NEAR) return true;
    for (let y = box.top - NEAR / 2; y < box.bottom + NEAR; y += NEAR / 2) {
      for (let x = box.left - NEAR / 2; x < box.right + NEAR; x += NEAR / 2)
        if (edgeCells.has(cellOf(x, y))) return true;
    }
    return false;
  }

  const ink = groups.reduce((most, group) => (group.blobs.length > most.blobs.length ? group : most), groups[0]!);
  const isSure = (group: Group): boolean =>
    Math.max(widthOf(group), heightOf(group)) >= SHORT_WORD &&
    group.contrast > ink.contrast / 4 &&
    group.texture >= (isByAnEdge(group) ? (heightOf(group) > widthOf(group) ? 2.5 : 1.1) : 0.6);
  const sure = groups.filter(isSure);
  const body = sure.length > 0 ? enclosing(sure) : inner;

  function belongs(group: Group): boolean {
    if (clearanceIn(body, group) >= 0) return sure.length > 0 || heightOf(group) >= SMALLEST_LETTER;
    const isSpeck = heightOf(group) < SMALLEST_LETTER && widthOf(group) < SHORT_WORD;
    if (isSpeck || group.contrast < ink.contrast / 3 || isByAnEdge(group)) return false;
    return distanceBetween(body, group) < NEAR || group.texture >= 0.5 || distanceBetween(inner, group) < 0;
  }

  const solids = paper.solids.filter(
    (solid) => isOnPaper(solid) && (distanceBetween(inner, solid) < 0 || !isByAnEdge(solid)),
  );
  return [
    ...solids,
    ...groups.filter((group) => sure.includes(group) || belongs(group)).flatMap((group) => group.blobs),
  ];
}
