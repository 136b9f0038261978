import { CELL, cellsIn, flagsWhere, grown, lightOf, shrunk } from '../paper/cells.ts';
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
import { quantile } from '../statistics.ts';
import { facingCells } from './facing-page.ts';
import { cellOf, holds, type PageMarks, shareIn, shareWhere, touches } from './page-marks.ts';
import { NEAR, type Patch, patchOf, SHORT_WORD, SMALLEST_LETTER, WORD_SPACE } from './patches.ts';

/** The texture above which a patch is lettering, and which proves it so beside an edge. */
const TEXTURE = { lettering: 0.6, wideByEdge: 1.1, tallByEdge: 2.2 };
/** With fewer level strokes than this for each upright one, tall marks are streaks. */
const STREAKS = 0.3;
/** Of the nearby ink. A small mark paler than this is print only among other print. */
const PALE = 0.55;
/** A pale patch with more than this share of specks is dirt. */
const DUST = 0.6;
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
  /** The same, within a word of one. */
  nearOff: Uint8Array;
}

const isSpeck = (patch: Patch): boolean =>
  (heightOf(patch) < SMALLEST_LETTER && widthOf(patch) < SHORT_WORD / 2) || (patch.dust > DUST && patch.depth < 1);
const sidewaysFrom = (body: Box, box: Box): number => Math.max(body.left - box.right, box.left - body.right);

function withoutRim(page: Box): Box {
  const [x, y] = [RIM * widthOf(page), RIM * heightOf(page)];
  return { left: page.left + x, top: page.top + y, right: page.right - x, bottom: page.bottom - y };
}

/** The tip of a stroke that reaches over the cut. */
const isFromOtherHalf = ({ marks, sheetMarks }: PageMarks, blob: Blob): boolean =>
  widthOf(blob) <= NEAR &&
  blob.pixels.some((at) => marks[at - 1] !== sheetMarks[at - 1] || marks[at + 1] !== sheetMarks[at + 1]);

/** The gap between two pages shows as a solid wedge at either end of the fold. */
const isThick = (page: PageMarks, blob: Blob): boolean =>
  shareWhere([blob], (at) =>
    [-3, 3, -3 * page.width, 3 * page.width].every((step) => page.sheetMarks[at + step] !== 0),
  ) > 0.2;

/** A rule, a frame, a drawing or an edge, as against a letter or a word whose letters touch. */
function isLine(page: PageMarks, blob: Blob, byOff: Uint8Array): boolean {
  if (lengthOf(blob) <= SHORT_WORD) return false;
  if (
    breadthOf(blob) > NEAR &&
    touches(page, [blob], page.isEnd) &&
    (isThick(page, blob) || shareIn(page, [blob], byOff) > 0.5)
  )
    return true;
  const isThin = lengthOf(blob) > 5 * breadthOf(blob);
  if (isThin && shareIn(page, [blob], byOff) > 0.7) return true;
  if (lengthOf(blob) < 3 * SHORT_WORD && !(isThin && heightOf(blob) > widthOf(blob))) return false;
  return breadthOf(blob) > 2 * SHORT_WORD || !isLettering(patchOf([blob], page));
}

const isLettering = (patch: Patch): boolean =>
  !isSpeck(patch) &&
  lengthOf(patch) >= SHORT_WORD &&
  breadthOf(patch) >= SMALLEST_LETTER &&
  patch.texture >= TEXTURE.lettering &&
  patch.levelShare >= STREAKS;

/** How far a blob's pixels lie, on the whole, from the straight line through them. */
function waverOf({ pixels }: Blob, width: number): number {
  let [x, y, xx, xy, yy] = [0, 0, 0, 0, 0];
  for (const at of pixels) {
    const column = at % width;
    const row = (at - column) / width;
    x += column;
    y += row;
    xx += column * column;
    xy += column * row;
    yy += row * row;
  }
  const n = pixels.length;
  const [a, b, c] = [xx / n - (x / n) ** 2, xy / n - (x * y) / n ** 2, yy / n - (y / n) ** 2];
  return Math.sqrt(Math.max(0, (a + c) / 2 - Math.hypot((a - c) / 2, b)));
}

/** The pixels of a line that were printed or written. The rest are the book's edges or its fold. */
function printedPart(
  line: Blob,
  isFigure: boolean,
  byEdge: Uint8Array,
  { page, inner, body, byOff, nearOff }: Surroundings,
): Int32Array {
  const isOnPaper = shareIn(page, [line], byOff) < 0.1;
  const isLoose = isOnPaper && !touches(page, [line], page.isEnd);
  const around = inset(body, -1.5 * SHORT_WORD);
  const isInMargin = (at: number): boolean => holds(page, around, at) && !byEdge[cellOf(page, at)];
  const hugging = shareWhere([line], isInMargin);
  const isWedge = !isLoose && isThick(page, line);
  // Handwriting or a stamp may run off the paper, but the book's own edges are longer and straighter.
  const isWritten =
    isOnPaper &&
    !isWedge &&
    lengthOf(line) < widthOf(page.bounds) / 2 &&
    sidewaysFrom(around, line) < 0 &&
    waverOf(line, page.width) > 2;
  if (isWritten || (isFigure && shareIn(page, [line], byEdge) < 0.05)) return line.pixels;

  function isPrinted(): boolean {
    if (heightOf(line) > (line.pixels.length < 5 * heightOf(line) ? 4 : 8) * widthOf(line))
      return sidewaysFrom(body, line) < -NEAR || (isLoose && hugging > 0.9 && shareIn(page, [line], nearOff) < 0.5);
    if (isFigure || (hugging > 0.6 && !isWedge)) return true;
    return isLoose && (clearanceIn(page.bounds, line) > NEAR || (line.left > around.left && line.right < around.right));
  }
  const printed = isPrinted();
  if (printed && isLoose) return line.pixels;
  if (!printed && (isWedge || waverOf(line, page.width) <= 2)) return new Int32Array();
  // A frame, a table or a letter can run into the fold, and then only the part by the text is kept.
  const isAmongPrint = (at: number): boolean =>
    (holds(page, body, at) || holds(page, inner, at)) && !(printed ? byOff : byEdge)[cellOf(page, at)];
  return line.pixels.filter((at) => isAmongPrint(at) || (printed && isInMargin(at)));
}

/** Whether one of `edges` lies between a patch and the body, or the patch lies on a lighter table. */
function isBeyond(edges: Uint8Array, patch: Patch, { page, body }: Surroundings): boolean {
  let [x, y] = [(patch.left + patch.right) >> 1, (patch.top + patch.bottom) >> 1];
  const cell = (): number => cellOf(page, y * page.width + x);
  const light = lightOf(page.paper[cell()]!);
  while (x < body.left - 1 || x > body.right + 1 || y < body.top - 1 || y > body.bottom + 1) {
    if (edges[cell()]) return true;
    x += x < body.left ? 1 : x > body.right ? -1 : 0;
    y += y < body.top ? 1 : y > body.bottom ? -1 : 0;
  }
  return light > 1.25 * lightOf(page.paper[cell()]!);
}

/** A frayed edge has some texture too, so beside one it takes more than `isLettering` asks. */
const isWriting = (patch: Patch): boolean =>
  patch.levelShare >= STREAKS &&
  patch.texture >= (heightOf(patch) > 1.5 * widthOf(patch) ? TEXTURE.tallByEdge : TEXTURE.wideByEdge);

/** A note lies on even paper, and a frayed corner where one tone meets another. */
function liesOnStep({ grid, paper }: PageMarks, { left, top, right, bottom }: Box): boolean {
  const cells = {
    left: Math.floor(left / CELL),
    top: Math.floor(top / CELL),
    right: Math.ceil(right / CELL),
    bottom: Math.ceil(bottom / CELL),
  };
  const lights = cellsIn(grid, inset(cells, -2)).map((cell) => lightOf(paper[cell]!));
  return lights.length < 400 && quantile(lights, 0.15) < 0.9 * quantile(lights, 0.85);
}

/** The cells of the book's edges, and those near them. */
interface Edges {
  isEdge: Uint8Array;
  byEdge: Uint8Array;
  /** False on a trimmed scan, where nearly any mark is print. */
  areInView: boolean;
}

function kindOf(patch: Patch, { isEdge, byEdge, areInView }: Edges, around: Surroundings): keyof Sorted | null {
  const { page, body } = around;
  const isClear = shareIn(page, patch.blobs, byEdge) < 0.3 && !touches(page, patch.blobs, page.isEnd);
  if (clearanceIn(body, patch) >= 0)
    return isClear ||
      isLettering(patch) ||
      (!isSpeck(patch) && heightOf(patch) < SHORT_WORD && shareIn(page, patch.blobs, isEdge) < 0.3)
      ? 'slight'
      : null;
  const isWord = isLettering(patch) && isWriting(patch);
  // Words beyond a line may be a note beyond a printed rule.
  if (isBeyond((isWord && isClear) || clearanceIn(around.inner, patch) > 0 ? page.isOff : isEdge, patch, around))
    return null;
  const distance = distanceBetween(body, patch);
  const isInLine = sidewaysFrom(body, patch) < NEAR;
  if (areInView && sidewaysFrom(body, patch) > SHORT_WORD && liesOnStep(page, patch)) return null;
  if (!isClear) {
    const isKnown =
      isWord ||
      (isInLine &&
        (isWriting(patch) ||
          (isLettering(patch) && heightOf(patch) < SHORT_WORD && shareIn(page, patch.blobs, isEdge) < 0.2)));
    const isLastLetter = !areInView && distance < WORD_SPACE && heightOf(patch) < SHORT_WORD;
    return (isKnown || isLastLetter) && patch.depth >= PALE && !isSpeck(patch) ? 'slight' : null;
  }
  if (isWord || (isLettering(patch) && patch.depth >= PALE)) return 'sure';
  if (patch.depth < PALE || (isSpeck(patch) && distance > WORD_SPACE)) return 'doubtful';
  if (isInLine || distance < NEAR) return 'slight';
  if (heightOf(patch) > Math.max(SHORT_WORD, 4 * widthOf(patch))) return null;
  const isNumber = areInView
    ? isWriting(patch)
    : patch.texture >= TEXTURE.lettering || clearanceIn(page.bounds, patch) > SHORT_WORD;
  return isNumber ? 'slight' : 'doubtful';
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
    if (isFromOtherHalf(page, blob)) continue;
    if (isLine(page, blob, byOff)) lines.push(blob);
    else if (!isFar[cellOf(page, blob.pixels[blob.pixels.length >> 1]!)]) letters.push(blob);
  }
  const patches = groupsOf(letters, page, WORD_SPACE).map((group) => patchOf(group, page));

  const inner = withoutRim(page.bounds);
  const isWellIn = (at: number): boolean => holds(page, inner, at) && !byOff[cellOf(page, at)];
  const core = new Set(
    patches.filter((patch) => isLettering(patch) && patch.depth >= PALE && shareWhere(patch.blobs, isWellIn) > 0.2),
  );
  const figures = lines.filter((line) => breadthOf(line) > SHORT_WORD && shareWhere([line], isWellIn) > 0.25);
  // A sparse figure that runs into an edge may be a frame and that edge in one.
  const standsAlone = (figure: Blob): boolean =>
    !touches(page, [figure], isOff) &&
    (figure.pixels.length > 0.06 * areaOf(figure) || !touches(page, [figure], isEnd));
  const coreBoxes = [...core, ...page.photos, ...figures.filter(standsAlone)];
  const around = {
    page,
    inner,
    byOff,
    nearOff: grown(isOff, grid, 6),
    body: coreBoxes.length > 0 ? enclosing(coreBoxes) : inner,
  };

  const sorted: Sorted = { sure: [...core].flatMap((patch) => patch.blobs), slight: [], doubtful: [] };
  const byEnd = grown(
    flagsWhere(grid, (cell) => isEnd[cell] === 1 || isOff[cell] === 1),
    grid,
  );
  const isEdge = isOff.slice();
  for (const line of lines) {
    const pixels = printedPart(line, figures.includes(line), byEnd, around);
    if (pixels.length > 0) sorted.slight.push({ ...line, pixels });
    if (pixels.length === line.pixels.length) continue;
    const printed = new Set(pixels);
    for (const at of line.pixels) if (!printed.has(at) && !holds(page, around.body, at)) isEdge[cellOf(page, at)] = 1;
  }

  let edgeCells = 0;
  for (let cell = 0; cell < isEdge.length; cell++) if (isEdge[cell] && !isEnd[cell]) edgeCells++;
  const edges = { isEdge, byEdge: grown(isEdge, grid, 2), areInView: edgeCells > grid.height / 2 };
  const kinds = new Map<Patch, keyof Sorted | null>();
  for (const patch of patches) {
    if (!core.has(patch)) kinds.set(patch, kindOf(patch, edges, around));
  }
  // A pale letter next to a word, or a word in the binding's shadow, is the end of that word's line.
  const words = patches.filter(
    (patch) =>
      core.has(patch) ||
      (kinds.get(patch) && kinds.get(patch) !== 'doubtful' && (isLettering(patch) || breadthOf(patch) > SHORT_WORD)),
  );
  const endsLine = (patch: Patch, kind: keyof Sorted | null): boolean =>
    (kind === 'doubtful'
      ? !isSpeck(patch) && heightOf(patch) < 2.5 * SHORT_WORD
      : !kind && isLettering(patch) && heightOf(patch) < SHORT_WORD) &&
    words.some((word) => distanceBetween(word, patch) < 1.5 * NEAR);
  for (const [patch, found] of kinds) {
    const kind = endsLine(patch, found) ? 'slight' : found;
    if (kind) sorted[kind].push(...patch.blobs);
  }
  return sorted;
}
