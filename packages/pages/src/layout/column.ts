import { heightOf, widthOf } from '../print/blobs.ts';
import { median, quantile } from '../statistics.ts';
import { boxAround } from './boxes.ts';
import { endsSentence, hyphenAt, startsWithLabel } from './line-ends.ts';
import type { Line } from './lines.ts';
import { isSpeck } from './row.ts';

/** The measure in which a column's lines are set. */
export interface Column {
  left: number;
  right: number;
  em: number;
  /** From one baseline of a paragraph to the next, in ems. */
  leading: number;
  isJustified: boolean;
  /** The lines that are plainly prose. Where they start are the column's margin and indents. */
  plainLines: Line[];
  /** The lines that are plainly formulas. In some books they all start at one indent. */
  formulaLines: Line[];
}

/** In ems: how far two edges may differ and still be flush, on a page that is not quite flat. */
export const FLUSH = 0.55;
/** A line with at least this share of plain words is surely no formula. */
export const WORDY = 0.55;

const stepBetween = (a: Line, b: Line): number => {
  const x = (Math.max(a.left, b.left) + Math.min(a.right, b.right)) / 2;
  return b.baseline(x) - a.baseline(x);
};

/** `lines` is not empty. */
export function measureColumn(lines: readonly Line[], em: number): Column {
  const widest = Math.max(...lines.map(widthOf));
  const wordy = lines.filter((line) => line.wordShare > 0.3);
  const telling = wordy.some((line) => widthOf(line) > 0.7 * widest) ? wordy : lines;
  const long = telling.filter((line) => widthOf(line) > 0.7 * widest);
  const rights = long.map((line) => line.right);
  const usualRight = quantile(rights, 0.7);
  const flush = rights.filter((right) => Math.abs(right - usualRight) < FLUSH * em);
  const isJustified = flush.length >= Math.max(3, 0.6 * long.length);
  const steps = lines
    .slice(1)
    .flatMap((line, at) => (long.includes(lines[at]!) ? [stepBetween(lines[at]!, line) / em] : []))
    .filter((step) => step > 0.8 && step < 3);
  return {
    left: quantile(
      telling.map((line) => line.left),
      0.06,
    ),
    right: isJustified ? median(flush) : Math.max(...rights),
    em,
    leading: steps.length >= 3 ? quantile(steps, 0.3) : 1.3,
    isJustified,
    formulaLines: lines.filter((line) => line.wordShare < 0.2 && line.symbols >= 3),
    plainLines: lines.filter((line) => line.plainWords >= 4 && line.wordShare > 0.4 && widthOf(line) > 0.5 * widest),
  };
}

/** No more space lies between them than between the lines of a paragraph. */
export function areClose(a: Line, b: Line, { em, leading }: Column): boolean {
  const size = Math.max(em, Math.min(a.em, b.em));
  return stepBetween(a, b) < (leading + 0.22) * size || b.top - a.bottom < 0.25 * em;
}

export function isCentred(line: Pick<Line, 'left' | 'right'>, { left, right, em }: Column): boolean {
  const [before, after] = [line.left - left, right - line.right];
  return Math.min(before, after) > 0.8 * em && Math.abs(before - after) < Math.max(1.2 * em, 0.12 * (before + after));
}

/** It starts at the margin, or where some other line of prose does. */
export const startsAsProse = (line: Line, { left, em, plainLines }: Column): boolean =>
  line.left < left + FLUSH * em ||
  plainLines.some(
    (other) =>
      other.marks !== line.marks &&
      other.left < left + 9 * em &&
      (Math.abs(other.left - line.left) < 0.3 * em ||
        (startsWithLabel(other) && Math.abs(other.words[1]!.left - line.left) < 0.2 * em)),
  );

/** `line` ended because the first word of `next` would not fit before `right`, and not because its text did. */
export function isFull(line: Line, next: Line, column: Column, right = column.right): boolean {
  const room = right - line.right;
  if (room < FLUSH * column.em) return true;
  if (room < 0.25 * (column.right - column.left) && hyphenAt(line) !== null) return true;
  // A heading is not justified, though its column is.
  if (column.isJustified && line.em < 1.25 * column.em) return room < 2 * column.em && !endsSentence(line);
  const word = Math.min(widthOf(next.words[0]!), 0.4 * (column.right - column.left));
  return room < word + line.space + (endsSentence(line) ? 0 : 3 * column.em);
}

/** Where a line's words have a gap much wider than a space. */
export function wideGapsOf(line: Line, least: number): { left: number; right: number }[] {
  const limit = Math.max(least, line.words.length > 4 ? 1.7 * line.space : 0);
  return line.words
    .slice(1)
    .map((word, at) => ({ left: line.words[at]!.right, right: word.left }))
    .filter(({ left, right }) => right - left >= limit);
}

/** The equation number at either margin of a line, as a range of its words. */
export function numberOf(line: Line, { left, right, em }: Column): Line['words'] {
  const gaps = wideGapsOf(line, 0.9 * em);
  const last = line.words.filter((word) => word.left >= (gaps.at(-1)?.right ?? line.left));
  const first = line.words.filter((word) => word.right <= (gaps[0]?.left ?? -Infinity));
  function isNumber(words: Line['words']): boolean {
    const marks = words.flatMap((word) => word.marks).filter((mark) => !isSpeck(mark, 2 * em));
    const [box, opening] = [boxAround(marks), marks[0]];
    if (!opening || widthOf(box) > 5 * em || heightOf(box) > 1.35 * em) return false;
    const isEndOfProof =
      words.length === 1 && words[0]!.marks.length === 1 && Math.abs(widthOf(box) / heightOf(box) - 1) < 0.2;
    return (
      isEndOfProof ||
      (heightOf(opening) > Math.max(0.7 * em, 0.85 * heightOf(box)) && widthOf(opening) < 0.5 * heightOf(opening))
    );
  }
  if (line.right > right - em && isNumber(last)) return last;
  const isFarOut = gaps.length > 0 && gaps[0]!.right - gaps[0]!.left > 2 * em;
  return line.left < left + em && isFarOut && line.wordShare < WORDY && isNumber(first) ? first : [];
}
