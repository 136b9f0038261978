import { type Box, distanceBetween, heightOf, widthOf } from '../print/blobs.ts';
import { quantile } from '../statistics.ts';
import { type Baseline, fitBaseline } from './baseline.ts';
import { type BodyType, X_HEIGHT } from './body-type.ts';
import { boxAround, byLeft, byTop, centreX, overlapAcross, overlapDown, partition, sumOf } from './boxes.ts';
import { type Mark, partOf } from './ink-marks.ts';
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
const LOWEST_LETTER = 0.33;
export const TALLEST_LETTER = 1.35;
/** Lines of type are never this close, so whatever is belongs to the line: an index, an accent, a numerator. */
const REACH = 0.72;
const SPECK = 0.22;

export const isSpeck = (box: Box, em: number): boolean => widthOf(box) < SPECK * em && heightOf(box) < SPECK * em;
export const isBar = (box: Box, em: number): boolean => heightOf(box) < 0.2 * em && widthOf(box) > 0.4 * em;

/** Follows letters from left to right at the height of their middles, which lets a line slope or bend. */
function chainsOf(letters: Mark[], em: number): Mark[][] {
  const chains: { marks: Mark[]; middle: number; height: number }[] = [];
  for (const letter of letters.sort(byLeft)) {
    const middle = middleOf(letter);
    let nearest: (typeof chains)[number] | undefined;
    let least = Infinity;
    for (const chain of chains) {
      const apart = Math.abs(chain.middle - middle);
      if (apart < least && apart < Math.max(0.3 * em, 0.36 * chain.height)) [nearest, least] = [chain, apart];
    }
    if (!nearest) chains.push({ marks: [letter], middle, height: heightOf(letter) });
    else {
      const weight = Math.max(0.25, 1 / nearest.marks.push(letter));
      nearest.middle += weight * (middle - nearest.middle);
      nearest.height += weight * (heightOf(letter) - nearest.height);
    }
  }
  return chains.map(({ marks }) => marks);
}

/** The size of the type that stands on a baseline. */
function sizeOf(marks: readonly Mark[], baseline: Baseline, { em, isSquare }: BodyType): number {
  const letters = marks.filter((mark) => heightOf(mark) >= LOWEST_LETTER * em);
  if (isSquare) return letters.length < 4 ? em : quantile(letters.map(heightOf), 0.9) / 0.9;
  const heights = letters
    .filter((letter) => Math.abs(letter.bottom - baseline(centreX(letter))) < 0.12 * Math.max(em, heightOf(letter)))
    .map(heightOf);
  const [lowest, small, tall] = [quantile(heights, 0), quantile(heights, 0.25), quantile(heights, 0.9)];
  if (heights.length < 4 && small < em) return em;
  // Capitals and digits alone don't show the size of the small letters.
  const areCapitals = small > 0.58 * em && (tall < 1.2 * small || (small < 0.85 * em && lowest < 0.56 * em));
  return areCapitals ? Math.max(em, small / CAPITAL_HEIGHT) : (small - 0.6) / X_HEIGHT;
}

/** A bracket or an italic f hangs below the line by a known share of its height, and formulas are full of them. */
const standing = (mark: Box, em: number): Box =>
  heightOf(mark) > 0.82 * em && heightOf(mark) < 1.1 * em && widthOf(mark) < 0.6 * em
    ? { left: mark.left, top: mark.top, right: mark.right, bottom: mark.bottom - 0.23 * heightOf(mark) }
    : mark;

function rowOf(letters: Mark[], type: BodyType): Row {
  const isLarge = type.isSquare || letters.every((letter) => heightOf(letter) > 0.56 * type.em);
  const baseline = fitBaseline(isLarge ? letters : letters.map((letter) => standing(letter, type.em)), type.em);
  const { left, top, right, bottom } = boxAround(letters);
  return { left, top, right, bottom, marks: letters, baseline, em: sizeOf(letters, baseline, type) };
}

const inkWidth = (marks: readonly Mark[]): number => sumOf(marks, widthOf);

/** How far a mark's middle lies from that of the row's type, in the row's ems. */
const distanceTo = (row: Row, mark: Box, em: number): number =>
  Math.abs(middleOf(mark) - row.baseline(centreX(mark)) + 0.28 * row.em) / Math.max(em, 0.8 * row.em);

function nearestRow(rows: readonly Row[], mark: Box, em: number, reach: number, except?: Row): Row | undefined {
  let nearest: Row | undefined;
  let least = reach;
  for (const row of rows) {
    if (row === except || mark.top > row.bottom + row.em || mark.bottom < row.top - row.em) continue;
    const aside = Math.max(0, -overlapAcross(row, mark)) / em;
    const distance = distanceTo(row, mark, em) + Math.min(0.4, 0.08 * aside);
    if (distance < least) [nearest, least] = [row, distance];
  }
  return nearest;
}

const gapTo = (row: Row, mark: Box): number =>
  Math.max(1, Math.min(...row.marks.map((other) => distanceBetween(other, mark))));

/** Makes rows of the strongest chains, and gives back the letters of those that only accompany one. */
function addRows(rows: Row[], letters: Mark[], type: BodyType): Mark[] {
  const loose: Mark[] = [];
  const chains = chainsOf(letters, type.em).map((marks) => ({ marks, ink: inkWidth(marks) }));
  for (const { marks } of chains.sort((a, b) => b.ink - a.ink)) {
    const probes = [marks[0]!, marks[marks.length >> 1]!, marks.at(-1)!];
    const accompanies = probes.filter((probe) => nearestRow(rows, probe, type.em, REACH)).length >= 2;
    if (accompanies) loose.push(...marks);
    else rows.push(rowOf(marks, type));
  }
  return loose;
}

/** In a scan, a hanging letter may touch a tall one below it. The two are parted between their lines. */
function partedBetween(rows: readonly Row[], mark: Mark, em: number): Mark[] | null {
  const x = centreX(mark);
  const crossed = rows
    .filter((row) => mark.top < row.baseline(x) - 0.2 * em && mark.bottom > row.baseline(x) - 0.3 * em)
    .filter((row) => row.marks.length > 3 && row.marks.some((other) => overlapAcross(other, mark) > -0.6 * em))
    .sort(byTop);
  if (crossed.length < 2 || nearestRow(crossed, mark, em, 0.25)) return null;
  const feet = crossed.map((row) => row.baseline(x));
  if (mark.top < feet[0]! - em || mark.bottom > feet.at(-1)! + 0.4 * em) return null;
  const cuts = feet.slice(1).map((foot, at) => Math.round((feet[at]! + 0.22 * em + foot - 0.74 * em) / 2));
  return [mark.top, ...cuts].flatMap((top, at) => partOf(mark, { ...mark, top, bottom: cuts[at] ?? mark.bottom }));
}

/** A line under or over words starts and ends with them. A rule may lie as close, but it runs on. */
function belongsTo(row: Row, rule: Mark, em: number): boolean {
  const below = middleOf(rule) - row.baseline(centreX(rule));
  const words = row.marks.filter((other) => overlapAcross(other, rule) > 0);
  const { left, right } = boxAround(words);
  const endsAlike = left - rule.left < 0.6 * em && rule.right - right < 0.6 * em;
  const isFootnoteRule = below < 0 && rule.left < row.left + 0.5 * em;
  return below < 0.35 * em && !isFootnoteRule && endsAlike && inkWidth(words) > (below > 0 ? 0.6 : 0.4) * widthOf(rule);
}

/** A brace under or over part of a line, or the small words on it. */
const isAnnotation = (row: Row, em: number): boolean =>
  widthOf(row) < 14 * em && (row.em < 0.8 * em || row.marks.every((mark) => widthOf(mark) > 3 * heightOf(mark)));

/** Limits over a sum, the rows of a small matrix and the halves of a tall fraction are part of their line. */
function isSatellite(row: Row, host: Row, em: number): boolean {
  if (overlapDown(row, host) < -0.5 * em || isAnnotation(host, em)) return false;
  const tall = host.marks.filter((mark) => heightOf(mark) > TALLEST_LETTER * em);
  const isInside = row.left > host.left + 0.5 * em && overlapAcross(host, row) > 0;
  if (isInside && tall.some((mark) => overlapDown(mark, row) > 0.6 * heightOf(row))) return true;
  if (isInside && isAnnotation(row, em) && row.marks.some((mark) => gapTo(host, mark) < 0.5 * em)) return true;
  if (row.marks.length > 5 && row.em > 0.85 * em && row.left < host.left + 0.5 * em) return false;
  const isSmall = row.marks.every((mark) => heightOf(mark) < 0.75 * em) && 3 * row.marks.length < host.marks.length;
  const bearers = host.marks.filter(
    (mark) =>
      heightOf(mark) > (isSmall ? 0.95 : TALLEST_LETTER) * em || (isBar(mark, em) && distanceTo(host, mark, em) < 0.15),
  );
  return row.marks.every((mark) =>
    bearers.some((bearer) =>
      isBar(bearer, em)
        ? overlapAcross(bearer, mark) >= widthOf(mark) - 1 && overlapDown(bearer, row) > -0.45 * em
        : overlapAcross(bearer, mark) > -0.6 * em && overlapDown(bearer, row) > -0.25 * em,
    ),
  );
}

function withSatellites(rows: Row[], em: number): Row[] {
  const kept: Row[] = [];
  for (const row of rows.sort((a, b) => b.marks.length - a.marks.length)) {
    const host = kept.find((other) => isSatellite(row, other, em));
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

/** The lines of one column, from the top, and the marks that lie on none: rules, dots, large brackets. */
export function findRows(marks: readonly Mark[], type: BodyType): { rows: Row[]; strays: Mark[] } {
  const { em } = type;
  const rows: Row[] = [];
  const [tall, others] = partition(marks, (mark) => heightOf(mark) > TALLEST_LETTER * em);
  const [letters, small] = partition(
    others,
    (mark) => heightOf(mark) >= LOWEST_LETTER * em && widthOf(mark) < 25 * heightOf(mark),
  );
  const loose = [...small, ...addRows(rows, letters, type)];

  const large: Mark[] = [];
  const strays: Mark[] = [];
  for (const mark of tall) {
    const parts = partedBetween(rows, mark, em);
    if (parts) loose.push(...parts);
    else if (heightOf(mark) > 7 * em) strays.push(mark);
    else (nearestRow(rows, mark, em, 0.5)?.marks ?? large).push(mark);
  }
  // A title's tall letters have come only now.
  for (const row of rows)
    if (heightOf(row.marks.at(-1)!) > TALLEST_LETTER * em) row.em = sizeOf(row.marks, row.baseline, type);
  loose.push(...addRows(rows, large, type));

  const cores = new Map(rows.map((row) => [row, boxAround(row.marks)]));
  const between: [Mark, Row, Row][] = [];
  const specks: [Mark, Row][] = [];
  for (const mark of loose) {
    const row = nearestRow(rows, mark, em, REACH + 0.15);
    const isRule = row && widthOf(mark) > 6 * em && heightOf(mark) < 0.5 * em && distanceTo(row, mark, em) > 0.2;
    if (!row || (isRule && !belongsTo(row, mark, em))) strays.push(mark);
    else if (isSpeck(mark, 1.5 * em) && overlapAcross(cores.get(row)!, mark) < -0.5 * em) specks.push([mark, row]);
    else {
      const isFar = distanceTo(row, mark, em) > 0.4;
      const other = isFar && nearestRow(rows, mark, em, REACH + 0.3, row);
      if (other) between.push([mark, row, other]);
      else row.marks.push(mark);
    }
  }
  // An accent or an index half way between two lines goes with the ink that it is closest to.
  for (const [mark, row, other] of between)
    (gapTo(other, mark) < 0.6 * gapTo(row, mark) ? other : row).marks.push(mark);
  for (const row of rows) Object.assign(row, boxAround(row.marks));
  // Dots that trail a line follow each other closely. Dust in the margin stands alone.
  for (const [speck, row] of specks.sort(([a, its], [b, other]) => overlapAcross(b, other) - overlapAcross(a, its))) {
    if (overlapAcross(row, speck) < (isSpeck(speck, em) ? -0.7 : -1.5) * em) strays.push(speck);
    else Object.assign(row, boxAround([row, speck])).marks.push(speck);
  }

  // Twice, since the words on a brace come close to their line only once the brace is part of it.
  const joined = withSatellites(withSatellites(rows, em), em);
  for (const row of joined) row.marks.sort(byLeft);
  return { rows: joined.sort((a, b) => a.baseline(centreX(a)) - b.baseline(centreX(b))), strays };
}
