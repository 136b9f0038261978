import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { median } from '../statistics.ts';
import type { BodyType } from './body-type.ts';
import { overlapDown, stretchesOf, sumOf } from './boxes.ts';
import { clustersOf, gapsBetween } from './clusters.ts';
import { areClose, type Column, FLUSH, isFull, wideGapsOf, WORDY } from './column.ts';
import { endsSentence, startsWithLabel } from './line-ends.ts';
import { FIXED_PITCH, type Line } from './lines.ts';
import { shapeOf } from './symbols.ts';
import { inTypedFace, isAllTyped, isMostlyTyped } from './typed-lines.ts';

export const hasFixedPitch = (line: Line): boolean => line.evenness !== null && line.evenness > FIXED_PITCH;

/** Its spaces are as wide as its letters, though nothing has stretched them. */
const isSpacedAsTyped = (line: Line, { right, em }: Column, leastEvenness: number): boolean =>
  (line.evenness ?? 0) > leastEvenness &&
  line.words.length > 1 &&
  line.space > 0.95 * line.pitch &&
  line.space < 1.8 * line.pitch &&
  Math.abs(line.right - right) > FLUSH * em;

const isFilled = (line: Line, { left, right, em }: Column): boolean =>
  widthOf(line) > 0.8 * (right - left) && line.wordShare > WORDY && wideGapsOf(line, 2 * em).length === 0;

/** Its prose has a fixed pitch too. */
function isTypewritten(lines: readonly Line[], column: Column): boolean {
  const runsOn = (line: Line, next: Line | undefined): boolean =>
    !!next && areClose(line, next, column) && next.left < column.left + FLUSH * column.em;
  const filled = lines.filter((line, at) => isFilled(line, column) && runsOn(line, lines[at + 1]));
  const typed = filled.filter((line) => line.evenness !== null && line.evenness > 0.5);
  const least = Math.max(4, 0.6 * filled.length, 0.33 * lines.filter(hasFixedPitch).length);
  return typed.length >= least && column.right - column.left > 24 * column.em;
}

/** Lines in a fixed pitch, and the short ones among them. */
function inFixedPitch(lines: readonly Line[], column: Column): Line[] {
  const { right, em } = column;
  const isSure = (line: Line): boolean => hasFixedPitch(line) || isSpacedAsTyped(line, column, 0.45);
  const mayBeCode = (line: Line): boolean =>
    isSure(line) ||
    line.evenness === null ||
    isSpacedAsTyped(line, column, 0.15) ||
    (line.evenness > 0.35 && !(isFilled(line, column) && column.isJustified));
  const stretches = stretchesOf(lines, (a, b) => mayBeCode(a) && mayBeCode(b) && b.top - a.bottom < 2.2 * em);
  return stretches.flatMap((stretch) => {
    const sure = stretch.filter(isSure);
    if (sumOf(sure, (line) => line.marks.length) < 12 || sure.every((line) => line.em > 1.3 * em)) return [];
    // Cyrillic letters are so alike in width that a line of them may keep a pitch by chance.
    if (sure.length === 1 && sure[0]!.right > right - FLUSH * em && isFilled(sure[0]!, column)) return [];
    // The short last line of a paragraph, or an address in one, is prose.
    const before = lines[lines.indexOf(stretch[0]!) - 1];
    const endsProse = before && before.wordShare > 0.3 && areClose(before, stretch[0]!, column);
    const rest = endsProse && isFull(before, stretch[0]!, column) ? stretch.slice(1) : stretch;
    return stretchesOf(rest, (a, b) => areClose(a, b, column))
      .filter((part) => part.some(isSure) || (part[0] !== rest[0] && part.at(-1) !== rest.at(-1)))
      .flat();
  });
}

const isUpright = (mark: Box, em: number): boolean =>
  heightOf(mark) > 0.62 * em && widthOf(mark) < 0.6 * heightOf(mark);

const isBrace = (line: Line): boolean =>
  line.marks.length <= 3 &&
  widthOf(line) < 0.9 * line.em &&
  isUpright(line.marks[0]!, line.em) &&
  line.bottom > line.top + 0.75 * line.em;

/** It ends in a semicolon, is only a brace, or starts with two slashes. */
function isStatement(line: Line): boolean {
  const { marks, em } = line;
  const ending = marks.filter((mark) => mark.right > line.right - 0.25 * em && shapeOf(mark, line) === 'punctuation');
  const isSemicolon = ending.length === 2 && ending.some((mark) => mark.bottom > line.baseline(line.right) + 0.05 * em);
  const first = line.words[0]!;
  const isComment =
    first.marks.length === 2 &&
    first.marks.every((mark) => isUpright(mark, em)) &&
    widthOf(first) < em &&
    first.bottom > line.baseline(first.left) + 0.04 * em;
  return (isSemicolon && line.symbols >= 0.5 && line.plainWords < 3) || isBrace(line) || isComment;
}

/** Code in an ordinary face, or too blurred to show its pitch, is short lines of which many are statements. */
function inShortLines(lines: readonly Line[], column: Column): Line[] {
  const { left, right, em } = column;
  const short = new Set(
    lines.filter((line, at) => {
      const before = lines[at - 1];
      const endsProse =
        before && areClose(before, line, column) && before.right > right - em && line.left < before.left + em;
      const isSentence =
        endsSentence(line) && line.plainWords >= 2 && !isStatement(line) && (line.evenness ?? 0) < 0.55;
      return (
        (line.right < right - em || (line.left > left + em && isStatement(line))) &&
        !endsProse &&
        !startsWithLabel(line) &&
        !(
          line.plainWords >= 4 &&
          line.left < left + FLUSH * em &&
          widthOf(line) > 0.6 * (right - left) &&
          (line.wordShare > 0.7 || !isStatement(line))
        ) &&
        !isSentence &&
        line.em < 1.25 * em
      );
    }),
  );
  const belong = (a: Line, b: Line): boolean => short.has(a) && short.has(b) && b.top - a.bottom < 1.7 * em;
  return stretchesOf(lines, belong)
    .filter((stretch) => {
      if (stretch.length < 2 || stretch.some((line) => line.leader.length > 0)) return false;
      const telling = stretch.filter(
        (line) =>
          !line.isTall && (isStatement(line) || (line.evenness ?? 0) > 0.55 || isSpacedAsTyped(line, column, 0)),
      );
      return (
        telling.length + 2 * stretch.filter(isBrace).length >=
        Math.max(stretch.some(isStatement) ? 2 : 3, 0.33 * stretch.length)
      );
    })
    .flat();
}

/** Takes in the lines next to code that are spaced as it is, or too short to be anything else. */
function withNeighbours(code: Set<Line>, lines: readonly Line[], column: Column): Set<Line> {
  const { em, right, isJustified } = column;
  const pitch = median([...code].filter((line) => (line.evenness ?? 0) > 0.45).map((line) => line.pitch));
  function goesWith(line: Line, known: Line): boolean {
    const gap = -overlapDown(line, known);
    if (
      gap > 1.7 * em ||
      line.leader.length > 0 ||
      (isJustified && Math.abs(line.right - right) < FLUSH * em && !areAllCode)
    )
      return false;
    const spaces = gapsBetween(clustersOf(line.marks, 0.85 * pitch));
    const typed = pitch === 0 ? 0 : spaces.filter((space) => space > 0.95 * pitch).length;
    if (
      typed > widthOf(line) / (20 * em) &&
      ((typed > 1 && pitch > 0.5 * em) || (line.evenness ?? 0) > 0.1) &&
      line.em < 1.15 * em
    )
      return true;
    const isShort = widthOf(line) < 12 * em && line.plainWords < 2 && (isStatement(line) || !endsSentence(line));
    const isAligned = Math.abs(line.left - known.left) < 0.3 * em && line.left > column.left + FLUSH * em;
    if (isAligned && gap < 0.7 * em && line.right < right - 0.3 * (right - column.left) && !endsSentence(line))
      return true;
    return (areAllCode && gap < em) || (gap < 0.8 * em && isShort && line.top > known.top);
  }
  // A listing in a frame is a column of its own.
  const areAllCode =
    3 * code.size > lines.length && lines.every((line) => code.has(line) || !endsSentence(line) || isStatement(line));
  for (const step of code.size > 0 ? [1, -1] : []) {
    for (let at = step > 0 ? 1 : lines.length - 2; lines[at]; at += step)
      if (code.has(lines[at - step]!) && goesWith(lines[at]!, lines[at - step]!)) code.add(lines[at]!);
  }
  return code;
}

export function findCode(lines: readonly Line[], column: Column, { isTypeset }: BodyType): Set<Line> {
  if (!isTypeset && isTypewritten(lines, column)) return new Set();
  const seen = withNeighbours(new Set([...inFixedPitch(lines, column), ...inShortLines(lines, column)]), lines, column);
  // Where the text layer shows a listing, it knows its ends better than the pixels do.
  const confirmed = stretchesOf(lines, (a, b) => seen.has(a) && seen.has(b))
    .filter(([first]) => seen.has(first!))
    .flatMap((stretch) => {
      const typed = stretch.filter(isMostlyTyped);
      return typed.length === 0 ? stretch : typed.filter((line) => typed.length > 1 && !isAllTyped(line));
    });
  // Some files give all glyphs one width and place each by itself, so a page with no other face needs its pixels to agree.
  const typed = isTypeset || lines.some(hasFixedPitch) ? inTypedFace(lines, column) : [];
  return new Set([...confirmed, ...typed]);
}
