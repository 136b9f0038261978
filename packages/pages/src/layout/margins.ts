import { type Box, breadthOf, clearanceIn, distanceBetween, heightOf, lengthOf, widthOf } from '../print/blobs.ts';
import { quantile } from '../statistics.ts';
import { boxAround, byLeft, grown, overlaps, partition, sumOf, turned } from './boxes.ts';
import { type Cluster, clusterOf, clustersOf } from './clusters.ts';
import { type Mark, partOf } from './ink-marks.ts';
import { isRule, isSpeck } from './row.ts';
import { runsOf } from './runs.ts';

type Band = Cluster;

/** Level strips of print with clear space between them. `marks` are in order of their tops. */
function bandsOf(marks: readonly Mark[], em: number): Band[] {
  const groups: Mark[][] = [];
  let reach = -1;
  for (const mark of marks) {
    if (isSpeck(mark, em)) continue;
    if (mark.top >= reach) groups.push([]);
    groups[groups.length - 1]!.push(mark);
    reach = Math.max(reach, mark.bottom);
  }
  return groups.map(clusterOf);
}

/** Digits are all of one height. Where nothing else would stand, old-style and Roman numerals pass too. */
function isNumber(phrase: Cluster, isLikely: boolean, em: number): boolean {
  const isEndOfProof = phrase.marks.length === 1 && widthOf(phrase) > 0.85 * heightOf(phrase);
  const isEven = phrase.marks.every((mark) => heightOf(mark) > 0.85 * heightOf(phrase) || heightOf(mark) < 0.2 * em);
  return widthOf(phrase) < (isEven ? 4 : 2) * em && !isEndOfProof && (isEven || isLikely);
}

/** How many of `bands`, which run inwards from the top or the foot, are a running head or foot with its rule. */
function marginalCount(bands: readonly Band[], print: Box, isFoot: boolean, em: number): number {
  const apart = (a: Band, b: Band): number => Math.max(a.top - b.bottom, b.top - a.bottom) / em;
  const isAcross = (mark: Mark): boolean => widthOf(mark) > 0.8 * widthOf(print) && isRule(mark, em);
  let count = 0;
  for (let lines = 0; lines < 2 && count + 2 < bands.length; lines++) {
    const [band, next] = [bands[count]!, bands[count + 1]!];
    const [rules, letters] = partition(band.marks, isAcross);
    if (letters.length === 0 || heightOf(band) > (rules.length > 0 ? 2.6 : 1.7) * em) break;
    const phrases = clustersOf(letters.sort(byLeft), 1.5 * em);
    const isShort = widthOf(band) < 0.7 * widthOf(print) && heightOf(band) < 1.1 * em;
    // Beside a title in small capitals, the number may be only a space away.
    const isInSmallCapitals = isShort && heightOf(band) < 0.65 * em && letters.length > 7;
    const ends = isInSmallCapitals ? clustersOf(letters, 0.2 * em) : phrases;
    const hasNumber = [ends[0]!, ends.at(-1)!].some((end) => isNumber(end, isFoot || phrases.length > 1, em));
    const isSmall = heightOf(band) < 0.95 * em;
    const isRuled = next.marks.length < 4 && next.marks.some(isAcross) && apart(band, next) < 1.2;
    const gap = apart(band, next);
    if (phrases.length > 3) break;
    if (rules.length > 0 && gap > 0.5) return count + 1;
    // The head of a table has a rule under it too, but its rows follow closely.
    if (isRuled) return apart(next, bands[count + 2]!) > 0.4 ? count + 2 : count;
    if (
      hasNumber &&
      gap >
        (isFoot && phrases.length === 1 && isNumber(phrases[0]!, false, em) && band.left > print.left + em ? 0.3 : 0.75)
    )
      count++;
    else if (
      !isFoot &&
      phrases.length > 1 &&
      gap > 1 &&
      heightOf(band) < 1.2 * em &&
      apart(next, bands[count + 2]!) < gap
    )
      count++;
    else if (
      count === 0 &&
      gap > 1.5 &&
      isShort &&
      (isFoot ? band.left > print.left + 3 * em && widthOf(band) < 18 * em : isSmall)
    )
      count++;
    else break;
    if (!isFoot) break;
  }
  return count;
}

/** Letters that are turned on their side follow each other closely down a narrow strip. Line numbers and bullets don't. */
function stampsAmong(marks: readonly Mark[], em: number): Mark[][] {
  const strips = clustersOf(
    marks.filter((mark) => mark.right - mark.left < 3 * em).sort((a, b) => a.left - b.left),
    1.2 * em,
  );
  return [strips[0], strips.at(-1)].flatMap((strip) => {
    if (!strip || strips.length < 2 || widthOf(strip) > 3 * em || strip.marks.length < 12) return [];
    const words = runsOf(strip.marks.map(turned), 0.25 * em, em).filter(
      (word) => word.members.length > 3 && widthOf(word) > 2.5 * em,
    );
    const isCrossed = marks.some((mark) => mark.right - mark.left >= 3 * em && overlaps(mark, strip));
    return words.length >= 2 && !isCrossed && sumOf(words, widthOf) > 0.3 * heightOf(strip) ? [strip.marks] : [];
  });
}

/** Parts a page's own text from its running head and foot, its number, and stamps at its sides. */
export function divideAtMargins(
  all: Mark[],
  em: number,
): { head: Mark[]; text: Mark[]; foot: Mark[]; stamps: Mark[][] } {
  const stamps = stampsAmong(all, em);
  const stamped = new Set(stamps.flat());
  const marks = stamped.size > 0 ? all.filter((mark) => !stamped.has(mark)) : all;
  const bands = bandsOf(marks, em);
  const print = boxAround(bands);
  const above = marginalCount(bands, print, false, em);
  const below = marginalCount(bands.slice(above).reverse(), print, true, em);
  const top = above > 0 ? (bands[above - 1]!.bottom + bands[above]!.top) / 2 : -Infinity;
  const bottom = below > 0 ? (bands.at(-below)!.top + bands.at(-below - 1)!.bottom) / 2 : Infinity;
  const between = (from: number, to: number): Mark[] => marks.filter((mark) => mark.top >= from && mark.top < to);
  return { head: between(-Infinity, top), text: between(top, bottom), foot: between(bottom, Infinity), stamps };
}

/** The edge of a scan is long, lies by the picture's own, and keeps to the margin. */
export function isScanEdge(mark: Mark, page: Box): boolean {
  const length = Math.max(mark.right - mark.left, mark.bottom - mark.top);
  if (
    length < 0.1 * breadthOf(page) ||
    clearanceIn(page, mark) > (length > 0.7 * lengthOf(page) ? 0.04 : 0.005) * lengthOf(page)
  )
    return false;
  const isThin = breadthOf(mark) < 0.06 * breadthOf(page) && heightOf(mark) > widthOf(mark);
  const isRuleOfText = breadthOf(mark) < 0.01 * breadthOf(page) && clearanceIn(page, mark) > 0.005 * lengthOf(page);
  return !isRuleOfText && (isThin || partOf(mark, grown(page, -0.12 * breadthOf(page))).length === 0);
}

/** What is left of a page's edge in a scan is slivers and specks, well to the side of all its letters. */
export function withoutSlivers(marks: Mark[], em: number): Mark[] {
  const isSliver = ({ left, right }: Mark): boolean => right - left < 0.3 * em;
  const letters = marks.filter((mark) => !isSliver(mark));
  if (letters.length < 300) return marks;
  const from =
    quantile(
      letters.map((mark) => mark.left),
      0.005,
    ) -
    1.2 * em;
  const to =
    quantile(
      letters.map((mark) => mark.right),
      0.995,
    ) +
    1.2 * em;
  // A bracket or a dot there belongs to a number, a note or a figure.
  const outlying = letters.filter(
    (mark) => (mark.left < from + em || mark.right > to - em) && mark.bottom - mark.top > 0.3 * em,
  );
  return marks.filter(
    (mark) =>
      !isSliver(mark) ||
      (mark.right > from && mark.left < to) ||
      outlying.some((other) => distanceBetween(other, mark) < 0.6 * em),
  );
}
