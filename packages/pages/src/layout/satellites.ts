import { type Box, distanceBetween, heightOf, widthOf } from '../print/blobs.ts';
import { boxAround, overlapAcross, overlapDown } from './boxes.ts';
import type { Mark } from './ink-marks.ts';
import { distanceTo, gapTo, type Row, TALLEST_LETTER } from './row.ts';
import { shapeOf } from './symbols.ts';

const isBar = (box: Box, em: number): boolean => heightOf(box) < 0.2 * em && widthOf(box) > 0.4 * em;

const isFlat = (mark: Box): boolean => widthOf(mark) > 2.5 * heightOf(mark);

/** A brace under or over part of a line, or a few small words. */
const isAnnotation = (row: Row, em: number): boolean =>
  widthOf(row) < 14 * em &&
  (row.em < 0.8 * em || (row.marks.length < 10 && heightOf(row) < 0.8 * em) || row.marks.every(isFlat));

/** A brace may lie by anything, but small words stand on a brace, an arrow, a sign or a large operator. */
function annotates(row: Row, host: Row, em: number): boolean {
  // A condition such as that under sup or max.
  const isCondition =
    widthOf(row) < 6 * em &&
    heightOf(row) < 0.85 * em &&
    row.marks.some((mark) => ['bracket', 'sign', 'index'].includes(shapeOf(mark, { ...row, em: 0.7 * em })));
  if (isCondition && row.marks.some((mark) => gapTo(host, mark) < 0.3 * em)) return true;
  const isBearer = (mark: Mark): boolean =>
    heightOf(mark) > TALLEST_LETTER * em ||
    (isFlat(mark) && heightOf(mark) < 0.3 * em && widthOf(mark) > 0.55 * em) ||
    (widthOf(mark) > 0.8 * em && shapeOf(mark, host) !== 'letter');
  const bearers =
    row.marks.some((mark) => isFlat(mark) && widthOf(mark) > 1.5 * em) && row.marks.length < 4
      ? host.marks
      : host.marks.filter(isBearer);
  return row.marks.some((mark) => bearers.some((bearer) => distanceBetween(bearer, mark) < 0.55 * em));
}

/** Limits over a sum, the rows of a small matrix and the halves of a tall fraction are part of their line. */
function isSatellite(row: Row, host: Row, em: number): boolean {
  if (overlapDown(row, host) < -0.5 * em || isAnnotation(host, em)) return false;
  // The parts of large characters can make a row of their own.
  const isLevel =
    overlapDown(row, host) > 0.75 * Math.min(heightOf(row), heightOf(host)) && overlapAcross(row, host) > -em;
  if (isLevel && Math.max(heightOf(row), heightOf(host)) < 1.3 * Math.max(row.em, host.em)) return true;
  if (row.marks.length > 24 && widthOf(row) > 0.7 * widthOf(host)) return false;
  const tall = host.marks.filter((mark) => heightOf(mark) > TALLEST_LETTER * em);
  const isInside = row.left > host.left + 0.5 * em && overlapAcross(host, row) > 0;
  if (isInside && tall.some((mark) => overlapDown(mark, row) > 0.6 * heightOf(row))) return true;
  if (isInside && isAnnotation(row, em) && annotates(row, host, em)) return true;
  if (row.marks.length > 5 && row.em > 0.85 * em && row.left < host.left + 0.5 * em) return false;
  const isSmall = row.marks.every((mark) => heightOf(mark) < 0.75 * em) && 3 * row.marks.length < host.marks.length;
  // The index of an index lies almost a line away, but reaches in among the line's own ink.
  const isAlong = row.left > host.left + 0.5 * em && row.left < host.right + 0.5 * em;
  if (isAlong && isSmall && overlapDown(row, host) > 0.2 * em) return true;
  // A bracket holds rows beside it, and none over or under it.
  const bearsSmall = (mark: Mark): boolean =>
    isSmall && (widthOf(mark) > 0.4 * em || overlapDown(mark, row) > 0.1 * em);
  const bearers = host.marks.filter(
    (mark) =>
      heightOf(mark) > (bearsSmall(mark) ? 0.95 : TALLEST_LETTER) * em ||
      (isBar(mark, em) && distanceTo(host, mark, em) < 0.15),
  );
  return row.marks.every((mark) =>
    bearers.some((bearer) =>
      isBar(bearer, em)
        ? overlapAcross(bearer, mark) >= widthOf(mark) - 1 && overlapDown(bearer, row) > -0.45 * em
        : overlapAcross(bearer, mark) > -0.6 * em &&
          overlapDown(bearer, row) > (row.marks.length < 3 ? -0.4 : -0.25) * em,
    ),
  );
}

/** Makes such rows part of the line that they go with. */
export function withSatellites(rows: Row[], em: number): Row[] {
  const kept: Row[] = [];
  for (const row of rows.sort((a, b) => b.marks.length - a.marks.length)) {
    const apart = (other: Row): number => Math.min(...row.marks.map((mark) => gapTo(other, mark)));
    const [host] = kept.filter((other) => isSatellite(row, other, em)).sort((a, b) => apart(a) - apart(b));
    const guest = host ? undefined : kept.find((other) => isAnnotation(other, em) && isSatellite(other, row, em));
    if (guest) {
      kept.splice(kept.indexOf(guest), 1);
      Object.assign(row, boxAround([row, guest]), { marks: [...row.marks, ...guest.marks] });
    }
    if (host) Object.assign(host, boxAround([host, row]), { marks: [...host.marks, ...row.marks] });
    else kept.push(row);
  }
  return kept;
}
