import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { boxAround, byLeft, byTop } from './boxes.ts';
import type { Mark } from './ink-marks.ts';
import { type Cluster, clustersOf } from './lines.ts';
import { isSpeck } from './rows.ts';

interface Band extends Box {
  marks: Mark[];
}

/** Level strips of print with clear space between them. */
function bandsOf(marks: readonly Mark[], em: number): Band[] {
  const bands: Band[] = [];
  for (const mark of marks.filter((any) => !isSpeck(any, em)).sort(byTop)) {
    const open = bands.at(-1);
    if (open && mark.top < open.bottom) {
      open.marks.push(mark);
      open.bottom = Math.max(open.bottom, mark.bottom);
    } else bands.push({ ...boxAround([mark]), marks: [mark] });
  }
  return bands.map((band) => ({ ...boxAround(band.marks), marks: band.marks }));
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
  const isRule = (band: Band): boolean =>
    band.marks.some((mark) => widthOf(mark) > 0.8 * widthOf(print) && heightOf(mark) < 0.3 * em + 0.01 * widthOf(mark));
  let count = 0;
  for (let lines = 0; lines < 2 && count + 2 < bands.length; lines++) {
    const [band, next] = [bands[count]!, bands[count + 1]!];
    if (heightOf(band) > 1.7 * em) break;
    const phrases = clustersOf([...band.marks].sort(byLeft), 1.5 * em);
    const hasNumber = [phrases[0]!, phrases.at(-1)!].some((phrase) =>
      isNumber(phrase, isFoot || phrases.length > 1, em),
    );
    const isSmall = heightOf(band) < 0.95 * em;
    const isRuled = isRule(next) && heightOf(next) < em && apart(band, next) < 1.2 && !isRule(band);
    const gap = apart(band, next);
    if (phrases.length > 3) break;
    if (isRuled) return count + 2;
    if (hasNumber && gap > 0.75) count++;
    else if (gap > 1.5 && widthOf(band) < 0.7 * widthOf(print) && heightOf(band) < 1.1 * em && (isFoot || isSmall))
      count++;
    else break;
    if (!isFoot && widthOf(band) > 4 * em) break;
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
