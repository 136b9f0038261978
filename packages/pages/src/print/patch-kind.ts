import { CELL, cellsIn, lightOf } from '../paper/cells.ts';
import { quantile } from '../statistics.ts';
import { type Box, clearanceIn, distanceBetween, heightOf, inset, lengthOf, sidewaysFrom, widthOf } from './blobs.ts';
import { cellOf, type PageMarks, shareIn, shareWhere, touches } from './page-marks.ts';
import { isLettering, isSpeck, isWriting, NEAR, PALE, type Patch, SHORT_WORD, TEXTURE, WORD_SPACE } from './patches.ts';
import type { Surroundings } from './surroundings.ts';

/**
 * Words, paragraphs and figures are `sure`. Small or plain marks that belong to the page too are `slight`: its number, a
 * rule, a frame. Specks and pale marks are `doubtful`: they widen no crop, but are not painted over within one.
 */
export type MarkKind = 'sure' | 'slight' | 'doubtful';

/** Whether one of `edges` lies between a patch and the body, or the patch lies on a lighter table. */
function isBeyond(edges: Uint8Array, patch: Patch, { page, body }: Surroundings): boolean {
  let [x, y] = [(patch.left + patch.right) >> 1, (patch.top + patch.bottom) >> 1];
  const cell = (): number => cellOf(page, y * page.width + x);
  const ground = page.paper[cell()]!;
  while (x < body.left - 1 || x > body.right + 1 || y < body.top - 1 || y > body.bottom + 1) {
    if (edges[cell()]) return true;
    x += x < body.left ? 1 : x > body.right ? -1 : 0;
    y += y < body.top ? 1 : y > body.bottom ? -1 : 0;
  }
  if (isWriting(patch) && lengthOf(patch) > 2 * SHORT_WORD) return false;
  const paper = page.paper[cell()]!;
  return lightOf(ground) > 1.25 * lightOf(paper);
}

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

/** A scuff or a hole is solid, where a short note is made of strokes. */
const isBlot = ({ marks, width }: PageMarks, patch: Patch): boolean =>
  lengthOf(patch) < 1.5 * SHORT_WORD &&
  shareWhere(patch.blobs, (at) => [-2, 2, -2 * width, 2 * width].every((step) => marks[at + step]! > 64)) > 0.15;

/** The cells of the book's edges, and those near them. */
interface Edges {
  isEdge: Uint8Array;
  byEdge: Uint8Array;
  /** False on a trimmed scan, where nearly any mark is print. */
  areInView: boolean;
}

/** Null for a patch that is no part of the page. */
export function kindOf(patch: Patch, { isEdge, byEdge, areInView }: Edges, around: Surroundings): MarkKind | null {
  const { page, body } = around;
  const isClear = shareIn(page, patch.blobs, byEdge) < 0.3 && !touches(page, patch.blobs, page.isEnd);
  if (shareIn(page, patch.blobs, page.isEnd) > 0.8) return null;
  if (!around.hasBody) {
    // A blank page of a book has edges and dirt, and only what looks like a sign or a word makes it any other.
    const isSign = clearanceIn(body, patch) >= 0 ? lengthOf(patch) >= NEAR : isWriting(patch) && isClear;
    if (isSpeck(patch) || patch.depth < PALE || (around.showsBook && !isSign)) return isClear ? 'doubtful' : null;
  }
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
  if (areInView && sidewaysFrom(body, patch) > SHORT_WORD && (liesOnStep(page, patch) || isBlot(page, patch)))
    return null;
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
