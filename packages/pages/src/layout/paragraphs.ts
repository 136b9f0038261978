import { widthOf } from '../print/blobs.ts';
import { median } from '../statistics.ts';
import { stretchesOf } from './boxes.ts';
import { areClose, type Column, FLUSH, isCentred, isFull, wideGapsOf } from './column.ts';
import { endsSentence, hyphenAt, startsSmall, startsWithBullet, startsWithLabel } from './line-ends.ts';
import type { Line } from './lines.ts';
import { isContentsEntry } from './tables.ts';

/** A quotation or an abstract is set narrower than its column. */
function rightMarginOf(lines: readonly Line[], column: Column): number {
  const long = lines.filter((line) => widthOf(line) > 0.4 * (column.right - column.left));
  const usual = median(long.map((line) => line.right));
  const flush = long.filter((line) => Math.abs(line.right - usual) < 0.3 * column.em);
  const isInset = lines.length > 1 && isCentred({ left: lines[1]!.left, right: lines[0]!.right }, column);
  if (flush.length >= Math.max(2, 0.6 * long.length)) return Math.min(usual, column.right);
  return isInset ? Math.min(lines[0]!.right, column.right) : column.right;
}

/** Where the text starts in a line that has a term or a label before it, with a wide gap. */
export function tabOf(line: Line, em: number): number | null {
  const [gap] = wideGapsOf(line, 0.75 * em);
  return gap &&
    gap.right - line.left < 9 * em &&
    gap.right - gap.left > 1.7 * Math.min(line.space, 0.45 * em) &&
    line.space < 0.6 * em
    ? gap.right
    : null;
}

/** Text that runs beside a figure has a margin of its own. */
function runsBeside(lines: readonly Line[], next: Line, { em, left, right }: Column): boolean {
  const [before, last] = [lines.at(-2), lines.at(-1)!];
  if (widthOf(last) < Math.max(8 * em, 0.25 * (right - left)) || endsSentence(last) || startsWithLabel(next))
    return false;
  const endsWithin = (other: Line | undefined, ems: number): boolean =>
    !!other && Math.abs(other.right - last.right) < ems * em;
  return (
    endsWithin(before, 0.3) ||
    endsWithin(next, 0.3) ||
    (startsSmall(next) && (endsWithin(before, 4) || (endsWithin(next, 3) && last.plainWords >= 4)))
  );
}

/** Whether `next` goes on with the paragraph that has `lines` so far. */
function continues(
  lines: readonly Line[],
  next: Line,
  after: Line | undefined,
  right: number,
  column: Column,
): boolean {
  const { em } = column;
  const last = lines.at(-1)!;
  const isSure = startsSmall(next) && !endsSentence(last);
  if (
    startsWithBullet(next) &&
    next.left < last.left + em &&
    (endsSentence(last) || next.left < last.left - FLUSH * em)
  )
    return false;
  if (isCentred(last, column) && isCentred(next, column) && Math.abs(next.left - last.left) > FLUSH * em)
    return (
      widthOf(last) + widthOf(next.words[0]!) > (last.em > 1.3 * em ? 0.6 : 0.8) * (column.right - column.left) ||
      (isSure && widthOf(last) > 0.8 * widthOf(next))
    );
  if (isContentsEntry(last, column) && wideGapsOf(last, 0.8 * em).length > 0) return false;
  const tab = tabOf(next, em);
  if (
    tab !== null &&
    startsWithLabel(next) &&
    tab === next.words[1]!.left &&
    !endsSentence({ ...next, ...next.words[0]! })
  )
    return false;
  if (tab !== null && wideGapsOf(lines[0]!, 0.75 * em).some((gap) => Math.abs(gap.right - tab) < 0.15 * em))
    return false;
  const hangs = last.words.slice(1, 5).some((word) => Math.abs(word.left - next.left) < 0.15 * em);
  const isCutShort = isSure && hangs && right - last.right < widthOf(next.words[0]!) + em;
  if (!isFull(last, next, column, right) && !isCutShort && !runsBeside(lines, next, column)) return false;
  if (hyphenAt(last) !== null && !startsWithLabel(next)) return true;
  const shift = (next.left - last.left) / em;
  if (Math.abs(shift) < FLUSH)
    return !(startsWithLabel(next) && (lines.length === 1 ? startsWithLabel(last) : endsSentence(last)));
  // Text returns to the margin below a figure or an initial.
  const returns = shift < 0 && !endsSentence(last) && right - last.right < FLUSH * em;
  if (lines.length > 1) return (isSure || returns) && !startsWithLabel(next);
  if (shift < 0) return !startsWithLabel(next) && (shift > -5 || !endsSentence(last));
  const opensParagraph = after && after.left < next.left - FLUSH * em && isFull(next, after, column, right);
  return !startsWithLabel(next) && (!endsSentence(last) || (hangs && !opensParagraph));
}

/** Groups lines of prose that follow each other in a column. */
export function paragraphsOf(prose: readonly Line[], column: Column): Line[][] {
  const areAlike = (a: Line, b: Line): boolean =>
    Math.max(a.em, b.em) < 1.6 * Math.min(a.em, b.em) || Math.min(a.marks.length, b.marks.length) < 8;
  // A tall formula, or an index entry that the typesetter hid there, can push a sentence's lines apart.
  const runsOn = (a: Line, b: Line): boolean =>
    column.isJustified &&
    Math.abs(column.right - a.right) < FLUSH * column.em &&
    !endsSentence(a) &&
    b.top - a.bottom < 0.95 * column.em &&
    a.plainWords >= 3;
  return stretchesOf(prose, (a, b) => (areClose(a, b, column) || runsOn(a, b)) && areAlike(a, b)).flatMap((lines) => {
    const right = rightMarginOf(lines, column);
    const paragraphs: Line[][] = [];
    lines.forEach((line, at) => {
      const open = paragraphs.at(-1);
      if (open && continues(open, line, lines[at + 1], right, column)) open.push(line);
      else paragraphs.push([line]);
    });
    return paragraphs;
  });
}
