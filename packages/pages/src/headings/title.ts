import type { Word } from '../sheet.ts';
import { outlineLines, type PrintedLine } from './lines.ts';

/** Sizes within this ratio are one size. */
const SAME_SIZE = 1.12;
const MAX_LINES = 4;

/** A stamp that runs up the margin, as arXiv's does, is far taller than its letters are wide. */
const couldBeTitle = ({ text, start, size, pitch }: PrintedLine): boolean =>
  start.y < 0.6 && size < 8 * pitch && size < 0.12 && /\p{L}{3}|\p{Lo}{2}/u.test(text) && !/^arxiv:/i.test(text);

/** The largest type near the top of a first page. Null where nothing stands out. */
export function titleOnSheet(words: readonly Word[]): string | null {
  const { lines, body } = outlineLines(words);
  const largest = Math.max(...lines.filter(couldBeTitle).map(({ size }) => size));
  const isLargest = (line: PrintedLine): boolean => couldBeTitle(line) && line.size * SAME_SIZE >= largest;
  const first = lines.findIndex(isLargest);
  if (first < 0 || !body) return null;
  let end = first + 1;
  while (end < lines.length && isLargest(lines[end]!) && lines[end]!.above < 1.2 * largest) end++;
  const standsOut = largest > SAME_SIZE * body.size || lines.length <= 2 * MAX_LINES;
  return standsOut && end - first <= MAX_LINES
    ? lines
        .slice(first, end)
        .map(({ text }) => text)
        .join(' ')
    : null;
}
