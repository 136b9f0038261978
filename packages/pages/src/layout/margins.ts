import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { boxAround, byLeft, partition } from './boxes.ts';
import { type Cluster, clusterOf, clustersOf } from './clusters.ts';
import type { Mark } from './ink-marks.ts';
import { isRule, isSpeck } from './row.ts';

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
    const hasNumber = [phrases[0]!, phrases.at(-1)!].some((phrase) =>
      isNumber(phrase, isFoot || phrases.length > 1, em),
    );
    const isShort = widthOf(band) < 0.7 * widthOf(print) && heightOf(band) < 1.1 * em;
    const isSmall = heightOf(band) < 0.95 * em;
    const isRuled = next.marks.length < 4 && next.marks.some(isAcross) && apart(band, next) < 1.2;
    const gap = apart(band, next);
    if (phrases.length > 3) break;
    if (rules.length > 0 && gap > 0.5) return count + 1;
    if (isRuled) return count + 2;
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
    else if (count === 0 && gap > 1.5 && isShort && (isFoot ? band.left > print.left + 3 * em : isSmall)) count++;
    else break;
    if (!isFoot) break;
  }
  return count;
}

/** The heights between which a page's own text lies. Above and below are its running head and foot, and its number. */
export function findTextArea(marks: readonly Mark[], em: number): { top: number; bottom: number } {
  const bands = bandsOf(marks, em);
  const print = boxAround(bands);
  const head = marginalCount(bands, print, false, em);
  const foot = marginalCount(bands.slice(head).reverse(), print, true, em);
  return {
    top: head > 0 ? (bands[head - 1]!.bottom + bands[head]!.top) / 2 : -Infinity,
    bottom: foot > 0 ? (bands.at(-foot)!.top + bands.at(-foot - 1)!.bottom) / 2 : Infinity,
  };
}
