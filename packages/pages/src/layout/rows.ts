import { type Box, distanceBetween, heightOf, widthOf } from '../print/blobs.ts';
import type { BodyType } from './body-type.ts';
import { boxAround, byLeft, centreX, overlapAcross, partition, sumOf } from './boxes.ts';
import type { Mark } from './ink-marks.ts';
import { distanceTo, gapTo, isRule, isSpeck, LOWEST_LETTER, type Row, rowOf, sizeOf, TALLEST_LETTER } from './row.ts';
import { middleOf } from './runs.ts';
import { withSatellites } from './satellites.ts';
import { partedBetween, partedFromIndex } from './touching.ts';

/** In ems. Lines of type are never this close, so whatever is belongs to the line: an index, an accent, a numerator. */
const REACH = 0.72;

/** Follows letters from left to right at the height of their middles, which lets a line slope or bend. */
function chainsOf(letters: Mark[], em: number): Mark[][] {
  const chains: Mark[][] = [];
  const middles: number[] = [];
  const heights: number[] = [];
  for (const letter of letters.sort((a, b) => a.left - b.left)) {
    const middle = (letter.top + letter.bottom) / 2;
    const height = letter.bottom - letter.top;
    let nearest = -1;
    let least = em;
    for (let chain = 0; chain < middles.length; chain++) {
      const apart = Math.abs(middles[chain]! - middle);
      if (apart >= least || apart >= Math.max(0.3 * em, 0.36 * heights[chain]!)) continue;
      nearest = chain;
      least = apart;
    }
    if (nearest < 0) {
      chains.push([letter]);
      middles.push(middle);
      heights.push(height);
    } else {
      const weight = Math.max(0.25, 1 / chains[nearest]!.push(letter));
      middles[nearest]! += weight * (middle - middles[nearest]!);
      heights[nearest]! += weight * (height - heights[nearest]!);
    }
  }
  return chains;
}

const inkWidth = (marks: readonly Mark[]): number => sumOf(marks, widthOf);

function nearestRow(rows: readonly Row[], mark: Box, em: number, reach: number, except?: Row): Row | undefined {
  let nearest: Row | undefined;
  let least = reach;
  for (const row of rows) {
    if (row === except || mark.top > row.bottom + row.em || mark.bottom < row.top - row.em) continue;
    const aside = Math.max(0, -overlapAcross(row, mark)) / em;
    const distance = distanceTo(row, mark, em) + Math.min(0.4, 0.08 * aside);
    if (distance >= least) continue;
    nearest = row;
    least = distance;
  }
  return nearest;
}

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

/** A line under or over words starts and ends with them. A rule may lie as close, but it runs on. */
function belongsTo(row: Row, rule: Mark, em: number): boolean {
  const below = middleOf(rule) - row.baseline(centreX(rule));
  const words = row.marks.filter((other) => overlapAcross(other, rule) > 0);
  const { left, right } = boxAround(words);
  const endsAlike = left - rule.left < 0.6 * em && rule.right - right < 0.6 * em;
  const isFootnoteRule = below < 0 && rule.left < row.left + 0.5 * em;
  return below < 0.35 * em && !isFootnoteRule && endsAlike && inkWidth(words) > (below > 0 ? 0.6 : 0.4) * widthOf(rule);
}

/** Less than a dot, or a dot well above or below the line, and by no letter. */
function isDust(speck: Mark, row: Row, em: number): boolean {
  const above = (row.baseline(centreX(speck)) - middleOf(speck)) / row.em;
  const isGrain = isSpeck(speck, 0.4 * em) && Math.abs(above) > 0.12;
  if (!isSpeck(speck, em) || (above > -0.12 && above < 0.85 && !isGrain)) return false;
  return row.marks.every(
    (mark) => heightOf(mark) < TALLEST_LETTER * em && (isSpeck(mark, em) || distanceBetween(mark, speck) > 0.3 * em),
  );
}

/** Gives each of `loose` to the row that it belongs to, and returns those that belong to none. */
function attach(rows: readonly Row[], loose: readonly Mark[], em: number): Mark[] {
  const strays: Mark[] = [];
  const [specks, others] = partition(loose, (mark) => isSpeck(mark, 1.5 * em));
  const trailing: [Mark, Row][] = [];
  for (const marks of [others, specks]) {
    const unsure: [Mark, Row, Row][] = [];
    for (const mark of marks) {
      const isBy = (any: Row): boolean =>
        mark.bottom - mark.top < 0.35 * em &&
        mark.right - mark.left < 3 * em &&
        distanceBetween(any, mark) < em &&
        gapTo(any, mark) < 0.25 * any.em;
      const nearest = nearestRow(rows, mark, em, REACH + 0.15);
      const row =
        nearest && (overlapAcross(nearest, mark) > 0 || isBy(nearest)) ? nearest : (rows.find(isBy) ?? nearest);
      const distance = row ? distanceTo(row, mark, em) : Infinity;
      const other = row && distance > 0.4 && nearestRow(rows, mark, em, REACH + 0.3, row);
      const isAlone = row && widthOf(mark) > 6 * em && isRule(mark, em) && distance > 0.2 && !belongsTo(row, mark, em);
      if (!row || isAlone || (isDust(mark, row, em) && (!other || isDust(mark, other, em)))) strays.push(mark);
      else if (marks === specks && overlapAcross(row, mark) < -0.5 * em) trailing.push([mark, row]);
      else if (other) unsure.push([mark, row, other]);
      else row.marks.push(mark);
    }
    // An accent or an index half way between two lines goes with the ink that it is closest to.
    for (const [mark, row, other] of unsure)
      (gapTo(other, mark) < 0.6 * gapTo(row, mark) ? other : row).marks.push(mark);
    for (const row of rows) Object.assign(row, boxAround(row.marks));
  }
  // Dots that trail a line follow each other closely. Dust in the margin stands alone.
  for (const [speck, row] of trailing.sort(([a, its], [b, other]) => overlapAcross(b, other) - overlapAcross(a, its))) {
    const isBullet = speck.right < row.left && !isSpeck(speck, 0.8 * em) && distanceTo(row, speck, em) < 0.2;
    if (overlapAcross(row, speck) < (isBullet ? -3 : -0.8) * em) strays.push(speck);
    else Object.assign(row, boxAround([row, speck])).marks.push(speck);
  }
  return strays;
}

/** The lines of one column, from the top, and the marks that lie on none: rules, dots, large brackets. */
export function findRows(marks: readonly Mark[], type: BodyType): { rows: Row[]; strays: Mark[] } {
  const { em } = type;
  const rows: Row[] = [];
  const [tall, others] = partition(marks, (mark) => heightOf(mark) > TALLEST_LETTER * em && !isRule(mark, em));
  const [letters, small] = partition(others, (mark) => heightOf(mark) >= LOWEST_LETTER * em && !isRule(mark, em));
  const loose = [
    ...small,
    ...addRows(rows, letters, type).flatMap((mark) => partedFromIndex(rows, mark, em) ?? [mark]),
  ];
  for (const row of type.writing === 'letters' ? rows : []) {
    row.marks = row.marks.filter((mark, at) => {
      const parts = at > 0 && partedFromIndex(rows, mark, em);
      if (parts) loose.push(...parts);
      return !parts;
    });
  }

  const large: Mark[] = [];
  const strays: Mark[] = [];
  for (const mark of tall) {
    const parts = partedFromIndex(rows, mark, em) ?? partedBetween(rows, mark, em);
    if (Array.isArray(parts)) loose.push(...parts);
    else if (parts === 'apart' || heightOf(mark) > 7 * em) strays.push(mark);
    else (nearestRow(rows, mark, em, 0.5)?.marks ?? large).push(mark);
  }
  // A title's tall letters have come only now.
  for (const row of rows)
    if (heightOf(row.marks.at(-1)!) > TALLEST_LETTER * em) row.em = sizeOf(row.marks, row.baseline, type);
  loose.push(...addRows(rows, large, type));

  strays.push(...attach(rows, loose, em));

  // Twice, since the words on a brace come close to their line only once the brace is part of it.
  const joined = withSatellites(withSatellites(rows, em), em);
  // An accent over an index comes close to its line only once the index is part of it.
  const apart = strays.filter((mark) => {
    const isAccent = !isSpeck(mark, em) && heightOf(mark) < 0.4 * em && widthOf(mark) < 3 * em;
    const row = isAccent && joined.find((any) => distanceBetween(any, mark) < em && gapTo(any, mark) < 0.4 * em);
    if (row) Object.assign(row, boxAround([row, mark])).marks.push(mark);
    return !row;
  });
  for (const row of joined) row.marks.sort(byLeft);
  return { rows: joined.sort((a, b) => a.baseline(centreX(a)) - b.baseline(centreX(b))), strays: apart };
}
