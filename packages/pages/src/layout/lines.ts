import { clamp } from '../geometry.ts';
import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { median } from '../statistics.ts';
import { throughWords } from './baseline.ts';
import type { BodyType } from './body-type.ts';
import { boxAround, holdsCentre, overlapDown } from './boxes.ts';
import { type Cluster, clustersOf, gapsBetween } from './clusters.ts';
import type { Mark } from './ink-marks.ts';
import { pitchOf } from './pitch.ts';
import { isSpeck, type Row, TALLEST_LETTER } from './row.ts';
import { withPartedUnderlines } from './underlines.ts';
import { type Wording, wordingOf } from './wording.ts';

/** A row with what its shapes say about it. */
export interface Line extends Row, Wording {
  /** Of square characters, these are whole phrases. */
  words: Cluster[];
  /** The dots before a page number in a table of contents. They are no word. */
  leader: Mark[];
  /** The usual space between its words. */
  space: number;
  /** How well its letters keep one pitch, as a typewriter's do, up to 1. Null if it has too few to tell. */
  evenness: number | null;
  pitch: number;
  /** For each word, the one of the page's `typedWords` that it is part of. */
  typedIn: (Box | undefined)[];
  /** It holds a large operator or bracket, or a tall fraction. */
  isTall: boolean;
}

/** In ems. */
const NARROWEST_SPACE = 0.18;
export const FIXED_PITCH = 0.76;
const UNEVEN = { pitch: 0, evenness: 0 };

/** The run of dots that leads from a title to the number of its page. */
function leaderOf(marks: readonly Mark[], { baseline, em }: Row): Mark[] {
  const isDot = (mark: Mark): boolean =>
    isSpeck(mark, 1.2 * em) && Math.abs(mark.bottom - baseline(mark.left)) < 0.3 * em;
  const end = marks.findLastIndex(isDot) + 1;
  let start = end;
  while (start > 0 && isDot(marks[start - 1]!)) start--;
  const dots = marks.slice(start, end);
  const isBeforeNumber = end < marks.length && marks.length - end <= 6 && start > 0;
  return isBeforeNumber && dots.length >= 5 && widthOf(boxAround(dots)) > 1.8 * em ? dots : [];
}

export function describeRow(row: Row, type: BodyType): Line {
  const all = type.writing === 'letters' ? withPartedUnderlines(row) : row.marks;
  const leader = leaderOf(all, row);
  const marks = leader.length > 0 ? all.filter((mark) => !leader.includes(mark)) : all;
  const em = Math.min(row.em, Math.max(type.em, 0.72 * row.em));
  const gaps = gapsBetween(clustersOf(marks, 0));
  const wide = gaps.filter((gap) => gap >= NARROWEST_SPACE * em && gap < 1.5 * em);
  // A typewriter's space is as wide as a letter.
  const mayBeTyped = wide.length < 3 || wide.filter((gap) => gap > 0.5 * em).length > widthOf(row) / (11 * em);
  // A statement may have no spaces. Its letters still stand further apart than prose's, but then the pitch must be plain.
  const isMeasured = type.writing === 'letters' && (mayBeTyped || median(gaps) > 0.085 * em);
  const found = isMeasured ? pitchOf(marks, row, Math.max(em, 0.95 * type.em)) : UNEVEN;
  const measured = mayBeTyped || (found && found.evenness > FIXED_PITCH) ? found : UNEVEN;

  function narrowestSpace(): number {
    if (type.writing === 'square') return 1.1 * em;
    if (measured && measured.evenness > 0.65) return 0.9 * measured.pitch;
    // Blur narrows the spaces, and closes the gaps between letters altogether.
    const least = clamp(3 * median(gaps) + 1, 0.13 * em, NARROWEST_SPACE * em);
    return clamp((type.writing === 'joined' ? 0.75 : 0.58) * median(wide), least, 0.4 * em);
  }
  const words = clustersOf(marks, narrowestSpace());
  const baseline = type.isScan && type.writing === 'letters' ? throughWords(row.baseline, words, em) : row.baseline;
  const spaces = gapsBetween(words).filter((gap) => gap < 1.5 * em);
  const { wordShare, plainWords, symbols, hasSign } = wordingOf(words, { ...row, baseline }, type);
  const { left, top, right, bottom } = boxAround(marks);
  const typedWords = type.typedWords?.filter((word) => overlapDown(word, row) > 0);
  const hasTallPart = (): boolean =>
    marks.some((mark) => heightOf(mark) > TALLEST_LETTER * em) || words.some((word) => heightOf(word) > 1.7 * em);
  return {
    left,
    top,
    right,
    bottom,
    marks: all,
    baseline,
    em: row.em,
    wordShare,
    plainWords,
    symbols,
    hasSign,
    words,
    leader,
    space: spaces.length > 0 && type.writing !== 'square' ? median(spaces) : 0.3 * em,
    evenness: measured?.evenness ?? null,
    pitch: measured?.pitch ?? 0,
    typedIn: words.map((word) => typedWords?.find((typed) => holdsCentre(typed, word))),
    isTall: bottom - top > 1.7 * row.em && hasTallPart(),
  };
}
