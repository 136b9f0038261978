import { heightOf, widthOf } from '../print/blobs.ts';
import type { BodyType } from './body-type.ts';
import { overlapDown } from './boxes.ts';
import {
  areClose,
  type Column,
  FLUSH,
  isCentred,
  isFull,
  numberOf,
  startsAsProse,
  wideGapsOf,
  WORDY,
} from './column.ts';
import { startsAsCaption, startsWithBullet, startsWithLabel, startsWithWord } from './line-ends.ts';
import type { Line } from './lines.ts';
import { findCode } from './listings.ts';
import { findTables } from './tables.ts';

/** Only prose is rewrapped. */
export type Role = 'prose' | 'formula' | 'table' | 'code';

/** How a line stands in its column and among its neighbours. */
interface Standing {
  /** In ems. */
  indent: number;
  /** It starts where lines of prose do. */
  isAtUsualStart: boolean;
  /** It starts where formulas do, and prose does not. */
  isAtFormulaStart: boolean;
  isCentred: boolean;
  isNumbered: boolean;
  /** It goes on with a paragraph, or is the full first line of one. */
  isInParagraph: boolean;
  /** A line of prose lies close above or below it. */
  isByProse: boolean;
  /** The line above or below is wordy, and starts where it does. */
  isAligned: boolean;
}

/** `before` is given only if it is prose. */
function standingOf(line: Line, before: Line | undefined, after: Line | undefined, column: Column): Standing {
  const { left, right, em } = column;
  const indent = (line.left - left) / em;
  // A line of prose may be centred by chance.
  const isDense =
    line.symbols >= 4 &&
    line.symbols > 0.45 * line.words.length &&
    Math.abs(line.left - left - right + line.right) < 0.5 * em;
  const opensText =
    line.plainWords >= 3 && widthOf(line) > 0.8 * (right - left) && (startsWithLabel(line) || startsWithWord(line));
  const isAtUsualStart = opensText || startsAsProse(line, column);
  const centred = isCentred(line, column) && !opensText && (isDense || !isAtUsualStart || line.plainWords < 2);
  const startsUnder = (other: Line): boolean =>
    line.left < other.left + FLUSH * em ||
    (!centred && other.words.slice(1, 4).some((word) => Math.abs(word.left - line.left) < 0.2 * em));
  const follows = !!before && areClose(before, line, column);
  // A display may fill its column, with a word such as lim hanging under it.
  const isDisplay = line.isTall && line.wordShare < 0.1;
  const leads = !isDisplay && !!after && areClose(line, after, column) && after.wordShare > 0.2;
  return {
    indent,
    isAtUsualStart,
    isAtFormulaStart:
      indent > 1 &&
      !isAtUsualStart &&
      column.formulaLines.some((other) => other !== line && Math.abs(other.left - line.left) < 0.25 * em),
    isCentred: centred,
    isNumbered: numberOf(line, column).some((word) => word.marks.length > 1),
    isInParagraph:
      (follows && isFull(before, line, column) && startsUnder(before)) ||
      (leads &&
        line.right > right - (line.plainWords >= 3 && after.wordShare > WORDY ? 2 : FLUSH) * em &&
        indent < 6 &&
        after.left < line.left + 3 * em),
    isByProse: follows || leads,
    isAligned: [before, after].some(
      (other) => other && other.wordShare > 0.3 && Math.abs(other.left - line.left) < 0.3 * em,
    ),
  };
}

/** A line that is set off from the text is a caption or a heading only if it reads as one. */
function readsAsWords(line: Line): boolean {
  const single = line.words.filter((word) => widthOf(word) < 1.2 * line.em).length;
  const isMathematics =
    (line.hasSign || line.symbols > 0.7 * line.words.length) &&
    line.symbols >= 2.4 &&
    line.symbols > 0.3 * line.words.length;
  if (line.wordShare >= 0.85 || startsAsCaption(line)) return true;
  if (line.words.length >= 4 && single > 0.6 * line.words.length) return false;
  return line.wordShare >= WORDY
    ? !isMathematics || !line.hasSign
    : line.wordShare > 0.35 && !line.isTall && !line.hasSign && !isMathematics;
}

function isProse(line: Line, standing: Standing): boolean {
  const { indent, isAtUsualStart, isCentred, isNumbered, isInParagraph, isByProse, isAligned } = standing;
  const { wordShare, symbols, isTall } = line;
  if (isNumbered) return wordShare >= (indent > 1 && !(isAtUsualStart && line.plainWords >= 4) ? 0.85 : WORDY);
  if (isInParagraph || (line.plainWords >= (startsWithWord(line) ? 3 : 4) && isAtUsualStart && !isCentred)) return true;
  if (startsWithBullet(line) && widthOf(line.words[0]!) < 0.5 * line.em && indent < 8 && !isTall) return true;
  if (isCentred || indent > 8 || (indent > 1 && isTall && wordShare >= WORDY)) return readsAsWords(line);
  if (
    standing.isAtFormulaStart &&
    line.hasSign &&
    symbols >= 2.4 &&
    (!isByProse || wideGapsOf(line, 1.5 * line.em).length > 0) &&
    !startsWithWord(line) &&
    !startsWithLabel(line)
  )
    return false;
  if (wordShare >= WORDY || (startsWithLabel(line) && (!isTall || wordShare > 0.1))) return true;
  if (indent < FLUSH) return wordShare > 0.08 || (symbols < 1 && line.marks.length > 1) || (!isTall && isByProse);
  return wordShare > (symbols < 1.5 ? 0.1 : isTall ? 0.45 : isAligned || isByProse ? 0.15 : 0.35);
}

/** The cases of a definition may be all words, but one brace spans them. */
const isBraced = (line: Line, others: readonly (Line | undefined)[], em: number): boolean =>
  others.some(
    (other) =>
      other &&
      [
        [line, other],
        [other, line],
      ].some(([holder, held]) =>
        holder!.marks.some(
          (mark) =>
            heightOf(mark) > 1.8 * em &&
            widthOf(mark) < em &&
            overlapDown(mark, held!) > 0.7 * heightOf(held!) &&
            held!.left > mark.left,
        ),
      ),
  );

/** What each of a column's lines is. When it is unsure, it does not say prose. */
export function rolesOf(lines: readonly Line[], column: Column, type: BodyType): Role[] {
  const [code, tables] = [findCode(lines, column, type), new Set(findTables(lines, column))];
  const roles: Role[] = [];
  lines.forEach((line, at) => {
    const before = roles[at - 1] === 'prose' ? lines[at - 1] : undefined;
    if (line.leader.length > 0) roles.push('prose');
    else if (code.has(line)) roles.push('code');
    else if (tables.has(line)) roles.push('table');
    else if (isBraced(line, [lines[at - 1], lines[at + 1]], column.em)) roles.push('formula');
    else roles.push(isProse(line, standingOf(line, before, lines[at + 1], column)) ? 'prose' : 'formula');
  });
  return roles;
}
