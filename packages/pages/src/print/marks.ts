import { grown, shrunk } from '../paper/cells.ts';
import {
  areaOf,
  type Blob,
  blobsOf,
  type Box,
  breadthOf,
  clearanceIn,
  distanceBetween,
  enclosing,
  groupsOf,
  heightOf,
  inset,
  lengthOf,
  widthOf,
} from './blobs.ts';
import { facingCells } from './facing-page.ts';
import { cellOf, holds, type PageMarks, shareIn, shareWhere, touches } from './page-marks.ts';
import { NEAR, type Patch, patchOf, SHORT_WORD, SMALLEST_LETTER, WORD_SPACE } from './patches.ts';

/** The texture above which a patch is lettering, and which proves it so beside an edge. */
const TEXTURE = { lettering: 0.6, wideByEdge: 1.1, tallByEdge: 2.2 };
/** With fewer level strokes than this for each upright one, tall marks are streaks. */
const STREAKS = 0.3;
/** Of the nearby ink. A small mark paler than this is print only among other print. */
const PALE = 0.55;
/** The share of a page, all round, in which its edges, the fold and the facing page lie. */
const RIM = 0.15;

export interface Sorted {
  /** Words, paragraphs and figures. */
  sure: Blob[];
  /** Small or plain marks that belong to the page too: its number, a rule, a frame. */
  slight: Blob[];
  /** Specks and pale marks on the paper. They widen no crop, but are not painted over within one. */
  doubtful: Blob[];
}

/** What a mark is judged against. */
interface Surroundings {
  page: PageMarks;
  /** The page without its rim. */
  inner: Box;
  /** What is surely print: the lettering and figures that reach in from the rim. */
  body: Box;
  /** Cells that show no paper, or lie next to one. */
  byOff: Uint8Array;
}

const isSpeck = (box: Box): boolean => heightOf(box) < SMALLEST_LETTER && widthOf(box) < SHORT_WORD / 2;
const sidewaysFrom = (body: Box, box: Box): number => Math.max(body.left - box.right, box.left - body.right);

function withoutRim(page: Box): Box {
  const [x, y] = [RIM * widthOf(page), RIM * heightOf(page)];
  return { left: page.left + x, top: page.top + y, right: page.right - x, bottom: page.bottom - y };
}

/** A rule, a frame, a drawing or an edge, as against a letter or a word whose letters touch. */
function isLine(page: PageMarks, blob: Blob, byOff: Uint8Array): boolean {
  if (lengthOf(blob) <= SHORT_WORD) return false;
  const isThin = lengthOf(blob) > 5 * breadthOf(blob);
  if (isThin && shareIn(page, [blob], byOff) > 0.7) return true;
  if (lengthOf(blob) < 3 * SHORT_WORD && !(isThin && heightOf(blob) > widthOf(blob))) return false;
  return breadthOf(blob) > 2 * SHORT_WORD || !isLettering(patchOf([blob], page));
}

const isLettering = (patch: Patch): boolean =>
  lengthOf(patch) >= SHORT_WORD &&
  breadthOf(patch) >= SMALLEST_LETTER &&
  patch.texture >= TEXTURE.lettering &&
  patch.levelShare >= STREAKS;

/** The pixels of a line that were printed. The rest are the book's edges or its fold. */
function printedPart(
  line: Blob,
  isFigure: boolean,
  byEdge: Uint8Array,
  { page, inner, body, byOff }: Surroundings,
): Int32Array {
  const isLoose = !touches(page, [line], page.isEnd) && shareIn(page, [line], byOff) < 0.1;
  const around = inset(body, -1.5 * SHORT_WORD);
  const isInMargin = (at: number): boolean => holds(page, around, at) && !byEdge[cellOf(page, at)];
  const hugging = shareWhere([line], isInMargin);
  function isPrinted(): boolean {
    if (heightOf(line) > 8 * widthOf(line)) return sidewaysFrom(body, line) < -NEAR || (isLoose && hugging > 0.9);
    if (isFigure || hugging > 0.6) return true;
    if (widthOf(line) > 8 * heightOf(line)) return isLoose && line.left > around.left && line.right < around.right;
    return isLoose && clearanceIn(page.bounds, line) > NEAR;
  }
  if (!isPrinted()) return new Int32Array();
  if (isFigure && shareIn(page, [line], byEdge) < 0.05) return line.pixels;
  // A frame or a table can run into the fold, and then only its part by the text is kept.
  return isLoose
    ? line.pixels
    : line.pixels.filter((at) => isInMargin(at) || holds(page, body, at) || holds(page, inner, at));
}

/** Whether an edge lies between a patch and the body. */
function isBeyond(isEdge: Uint8Array, patch: Patch, { page, body }: Surroundings): boolean {
  let [x, y] = [(patch.left + patch.right) >> 1, (patch.top + patch.bottom) >> 1];
  while (x < body.left - 1 || x > body.right + 1 || y < body.top - 1 || y > body.bottom + 1) {
    if (isEdge[cellOf(page, y * page.width + x)]) return true;
    x += x < body.left ? 1 : x > body.right ? -1 : 0;
    y += y < body.top ? 1 : y > body.bottom ? -1 : 0;
  }
  return false;
}

function kindOf(patch: Patch, isClear: boolean, { body }: Surroundings): keyof Sorted | null {
  const distance = distanceBetween(body, patch);
  const isInLine = sidewaysFrom(body, patch) < NEAR;
  const isTall = heightOf(patch) > 1.5 * widthOf(patch);
  if (!isClear) {
    // A frayed edge has some texture too, so beside one it takes more.
    const isWriting =
      patch.texture >= (isTall ? TEXTURE.tallByEdge : TEXTURE.wideByEdge) && patch.levelShare >= STREAKS;
    return isWriting && patch.depth >= PALE && !isSpeck(patch) && (isInLine || isLettering(patch)) ? 'slight' : null;
  }
  if (isLettering(patch) && (patch.depth >= PALE || patch.texture >= TEXTURE.wideByEdge)) return 'sure';
  if (patch.depth < PALE || (isSpeck(patch) && distance > WORD_SPACE)) return 'doubtful';
  if (heightOf(patch) > Math.max(SHORT_WORD, 4 * widthOf(patch)) && !isInLine) return null;
  return isInLine || distance < SHORT_WORD || patch.texture >= TEXTURE.lettering ? 'slight' : 'doubtful';
}

/** Parts a scanned page's print from its edges, the fold, dirt, the facing page and whatever lies beside the book. */
export function sortMarks(page: PageMarks): Sorted {
  const { grid, isOff, isEnd } = page;
  const blobs = blobsOf(page.marks, page);
  // Letters may run a little way into the binding's shadow, but no further from the paper.
  const isFar = shrunk(isOff, grid, 3);
  for (const side of ['left', 'right'] as const)
    for (const cell of facingCells(page, blobs, side)) isFar[cell] = isOff[cell] = 1;
  const byOff = grown(isOff, grid);
  const [lines, letters]: [Blob[], Blob[]] = [[], []];
  for (const blob of blobs) {
    if (isLine(page, blob, byOff)) lines.push(blob);
    else if (!isFar[cellOf(page, blob.pixels[blob.pixels.length >> 1]!)]) letters.push(blob);
  }
  const patches = groupsOf(letters, page, WORD_SPACE).map((group) => patchOf(group, page));

  const inner = withoutRim(page.bounds);
  const isWellIn = (at: number): boolean => holds(page, inner, at) && !byOff[cellOf(page, at)];
  const core = new Set(
    patches.filter((patch) => isLettering(patch) && patch.depth >= PALE && shareWhere(patch.blobs, isWellIn) > 0.2),
  );
  const figures = lines.filter((line) => breadthOf(line) > SHORT_WORD && shareWhere([line], isWellIn) > 0.4);
  // A sparse figure that runs into an edge may be a frame and that edge in one.
  const standsAlone = (figure: Blob): boolean =>
    !touches(page, [figure], isOff) &&
    (figure.pixels.length > 0.06 * areaOf(figure) || !touches(page, [figure], isEnd));
  const coreBoxes = [...core, ...page.photos, ...figures.filter(standsAlone)];
  const around = { page, inner, byOff, body: coreBoxes.length > 0 ? enclosing(coreBoxes) : inner };

  const sorted: Sorted = { sure: [...core].flatMap((patch) => patch.blobs), slight: [], doubtful: [] };
  const byEnd = grown(isEnd, grid).map((flag, cell) => flag | byOff[cell]!);
  const isEdge = isOff.slice();
  for (const line of lines) {
    const pixels = printedPart(line, figures.includes(line), byEnd, around);
    if (pixels.length > 0) sorted.slight.push({ ...line, pixels });
    if (pixels.length === line.pixels.length) continue;
    const printed = new Set(pixels);
    for (const at of line.pixels) if (!printed.has(at) && !holds(page, around.body, at)) isEdge[cellOf(page, at)] = 1;
  }

  const byEdge = grown(isEdge, grid, 2);
  for (const patch of patches) {
    if (core.has(patch)) continue;
    const isClear = shareIn(page, patch.blobs, byEdge) < 0.3 && !touches(page, patch.blobs, isEnd);
    const isInBody = clearanceIn(around.body, patch) >= 0 && shareIn(page, patch.blobs, isOff) < 0.5;
    const kind =
      isInBody && (isClear || !isSpeck(patch))
        ? 'slight'
        : isBeyond(isEdge, patch, around)
          ? null
          : kindOf(patch, isClear, around);
    if (kind) sorted[kind].push(...patch.blobs);
  }
  return sorted;
}
