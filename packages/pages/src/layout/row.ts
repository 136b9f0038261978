import { type Box, distanceBetween, heightOf, widthOf } from '../print/blobs.ts';
import { quantile } from '../statistics.ts';
import { type Baseline, fitBaseline } from './baseline.ts';
import { type BodyType, SPREAD, X_HEIGHT } from './body-type.ts';
import { boxAround, centreX, sumOf } from './boxes.ts';
import { areaOf, eachSpan, type Mark } from './ink-marks.ts';
import { middleOf } from './runs.ts';

/** The marks of one printed line, from the left, with its accents, indexes and inline fractions. */
export interface Row extends Box {
  marks: Mark[];
  baseline: Baseline;
  /** The size of its type. */
  em: number;
}

/** These are in ems. */
const CAPITAL_HEIGHT = 0.72;
export const LOWEST_LETTER = 0.33;
export const TALLEST_LETTER = 1.35;
const SPECK = 0.22;

export const isSpeck = (box: Box, em: number): boolean =>
  box.bottom - box.top < SPECK * em && box.right - box.left < SPECK * em;

/** A long thin stroke, which in a scan may slope or bend. */
export const isRule = (mark: Mark, em: number): boolean =>
  widthOf(mark) > 3 * em &&
  heightOf(mark) < 0.3 * em + 0.04 * widthOf(mark) &&
  areaOf(mark) < 0.27 * em * widthOf(mark) &&
  (heightOf(mark) < 0.35 * em || widthOf(mark) > 12 * em);

/** The size of the type that stands on a baseline. */
export function sizeOf(marks: readonly Mark[], baseline: Baseline, { em, writing }: BodyType): number {
  const letters = marks.filter((mark) => heightOf(mark) >= LOWEST_LETTER * em);
  if (writing !== 'letters') {
    // A title is large throughout, and a formula only here and there.
    const [usual, tall] = [quantile(letters.map(heightOf), 0.4), quantile(letters.map(heightOf), 0.9)];
    return usual > 0.85 * em && tall > 1.15 * em ? tall / 0.92 : em;
  }
  const heights = letters
    .filter((letter) => Math.abs(letter.bottom - baseline(centreX(letter))) < 0.12 * Math.max(em, heightOf(letter)))
    .map(heightOf);
  const [lowest, small, tall] = [quantile(heights, 0), quantile(heights, 0.25), quantile(heights, 0.9)];
  if (heights.length < 4 && small < em) return em;
  // Capitals and digits alone don't show the size of the small letters.
  const areCapitals = small > 0.58 * em && (tall < 1.2 * small || (small < 0.85 * em && lowest < 0.56 * em));
  if (areCapitals) return Math.max(em, small / CAPITAL_HEIGHT);
  // A pixel is a tenth of a small letter, but their mean is finer.
  const alike = heights.filter((height) => Math.abs(height - small) <= Math.max(1, 0.1 * small));
  return (sumOf(alike, (height) => height) / alike.length - SPREAD) / X_HEIGHT;
}

/** A bracket or an italic f hangs below the line by a known share of its height, and formulas are full of them. */
const standing = (mark: Box, em: number): Box =>
  heightOf(mark) > 0.82 * em && heightOf(mark) < 1.1 * em && widthOf(mark) < 0.6 * em
    ? { left: mark.left, top: mark.top, right: mark.right, bottom: mark.bottom - 0.23 * heightOf(mark) }
    : mark;

/** Joined letters hang below the line as often as not, but the stroke that joins them is their longest. */
function joiningStroke(mark: Mark): Box {
  let [longest, bottom] = [0, mark.bottom];
  eachSpan(mark, (y, from, to) => {
    if (to - from >= longest) [longest, bottom] = [to - from, y + 1];
  });
  return { left: mark.left, top: mark.top, right: mark.right, bottom };
}

export function rowOf(letters: Mark[], type: BodyType): Row {
  const isLarge = type.writing === 'square' || letters.every((letter) => heightOf(letter) > 0.56 * type.em);
  const feet =
    type.writing === 'joined'
      ? letters.map(joiningStroke)
      : isLarge
        ? letters
        : letters.map((letter) => standing(letter, type.em));
  const baseline = fitBaseline(feet, type.em);
  const { left, top, right, bottom } = boxAround(letters);
  return { left, top, right, bottom, marks: letters, baseline, em: sizeOf(letters, baseline, type) };
}

/** How far a mark's middle lies from that of the row's type, in the row's ems. */
export const distanceTo = (row: Row, mark: Box, em: number): number =>
  Math.abs(middleOf(mark) - row.baseline(centreX(mark)) + 0.28 * row.em) / Math.max(em, 0.8 * row.em);

/** To the nearest of its marks. Anything within the usual gap between letters is equally near. */
export function gapTo(row: Row, mark: Box): number {
  let least = Infinity;
  for (const other of row.marks) least = Math.min(least, distanceBetween(other, mark));
  return Math.max(0.15 * row.em, least);
}
