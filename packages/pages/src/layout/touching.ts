import { heightOf, widthOf } from '../print/blobs.ts';
import { byTop, centreX, overlapAcross, overlapDown } from './boxes.ts';
import { areaOf, type Mark, partOf } from './ink-marks.ts';
import { distanceTo, type Row } from './row.ts';

/**
 * In a scan, a hanging letter may touch a tall one below it, and a fold or a scribble may touch the ends of many lines.
 * Such a mark is parted between the lines. It is a `sign` if it belongs to one, and `apart` if it only stands by.
 */
export function partedBetween(rows: readonly Row[], mark: Mark, em: number): Mark[] | 'sign' | 'apart' {
  const x = centreX(mark);
  const crossed = rows
    .filter((row) => mark.top < row.bottom && mark.bottom > row.top && row.marks.length > 3)
    .filter((row) => mark.top < row.baseline(x) - 0.2 * em && mark.bottom > row.baseline(x) - 0.3 * em)
    .sort(byTop);
  if (crossed.length < 2) return 'sign';
  const feet = crossed.map((row) => row.baseline(x));
  const widest = Math.max(...rows.map(widthOf));
  const isFull = (row: Row): boolean => row.marks.length > 24 && widthOf(row) > 0.8 * widest;
  const isInText = crossed.filter(isFull).length >= Math.max(2, crossed.length / 2);
  const isNear = (row: Row): boolean => row.marks.some((other) => overlapAcross(other, mark) > -0.6 * em);
  const isBrace = widthOf(mark) < 0.55 * em && crossed.every((row) => row.left > mark.left) && !isInText;
  const isPair =
    !isBrace &&
    crossed.every((row) => isNear(row) && distanceTo(row, mark, em) > 0.25) &&
    mark.top > feet[0]! - em &&
    mark.bottom < feet.at(-1)! + 0.4 * em;
  if (!isPair && !(isInText && crossed.some(isNear))) return isInText ? 'apart' : 'sign';

  const cuts = feet.slice(1).map((foot, at) => Math.round((feet[at]! + 0.22 * em + foot - 0.74 * em) / 2));
  const parts = [mark.top, ...cuts].flatMap((top, at) =>
    partOf(mark, { ...mark, top, bottom: cuts[at] ?? mark.bottom }),
  );
  const isOnlyFold = (part: Mark): boolean =>
    heightOf(part) > 0.95 * em && areaOf(part) < 0.3 * em * heightOf(part) && widthOf(part) < 0.45 * em;
  return isPair ? parts : parts.filter((part) => !isOnlyFold(part));
}

/** The same for a letter that touches an index of the next line, which together are no taller than a bracket. */
export function partedFromIndex(rows: readonly Row[], mark: Mark, em: number): Mark[] | null {
  if (mark.bottom - mark.top < em) return null;
  const x = centreX(mark);
  const near = rows.filter(
    (row) => row.marks.length > 12 && row.left < x && row.right > x && overlapDown(row, mark) > -0.3 * em,
  );
  const [upper, lower] = near.map((row) => row.baseline(x)).sort((a, b) => a - b);
  if (upper === undefined || lower === undefined) return null;
  const hangs =
    mark.top < upper - 0.3 * em &&
    mark.top > upper - 0.8 * em &&
    mark.bottom > Math.max(upper + 0.5 * em, lower - 0.6 * em);
  const rises = Math.abs(mark.bottom - lower) < 0.1 * em && mark.top < Math.min(upper, lower - 1.15 * em);
  const cut = Math.round(hangs ? upper + 0.23 * em : lower - 0.75 * em);
  return hangs || rises ? [...partOf(mark, { ...mark, bottom: cut }), ...partOf(mark, { ...mark, top: cut })] : null;
}
