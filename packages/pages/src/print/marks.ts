import { flagsWhere, grown, shrunk } from '../paper/cells.ts';
import {
  areaOf,
  type Blob,
  blobsOf,
  type Box,
  breadthOf,
  distanceBetween,
  enclosing,
  groupsOf,
  heightOf,
  lengthOf,
  widthOf,
} from './blobs.ts';
import { facingCells } from './facing-page.ts';
import { isLine, printedPart } from './lines.ts';
import { cellOf, holds, type PageMarks, shareWhere, touches } from './page-marks.ts';
import { kindOf, type MarkKind } from './patch-kind.ts';
import { isLettering, isSpeck, NEAR, PALE, type Patch, patchOf, SHORT_WORD, WORD_SPACE } from './patches.ts';

/** The share of a page, all round, in which its edges, the fold and the facing page lie. */
const RIM = 0.15;

export type Sorted = Record<MarkKind, Blob[]>;

function withoutRim(page: Box): Box {
  const [x, y] = [RIM * widthOf(page), RIM * heightOf(page)];
  return { left: page.left + x, top: page.top + y, right: page.right - x, bottom: page.bottom - y };
}

/** The tip of a stroke that reaches over the cut. */
const isFromOtherHalf = ({ marks, sheetMarks }: PageMarks, blob: Blob): boolean =>
  widthOf(blob) <= NEAR &&
  blob.pixels.some((at) => marks[at - 1] !== sheetMarks[at - 1] || marks[at + 1] !== sheetMarks[at + 1]);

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
    hasBody: coreBoxes.length > 0,
    words: patches.filter(isLettering),
    showsBook:
      lines.some((line) => lengthOf(line) > page.height / 4 && touches(page, [line], isEnd)) ||
      isOff.some((flag, cell) => flag && !isEnd[cell]),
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
  const kinds = new Map<Patch, MarkKind | null>();
  for (const patch of patches) {
    if (!core.has(patch)) kinds.set(patch, kindOf(patch, edges, around));
  }
  // A pale letter next to a word, or a word in the binding's shadow, is the end of that word's line.
  const words = patches.filter(
    (patch) =>
      core.has(patch) ||
      (kinds.get(patch) && kinds.get(patch) !== 'doubtful' && (isLettering(patch) || breadthOf(patch) > SHORT_WORD)),
  );
  const endsLine = (patch: Patch, kind: MarkKind | null): boolean =>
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
