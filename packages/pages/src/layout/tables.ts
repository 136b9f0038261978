import { heightOf } from '../print/blobs.ts';
import { areClose, type Column, numberOf, wideGapsOf, WORDY } from './column.ts';
import type { Line } from './lines.ts';

type Gap = Pick<Line, 'left' | 'right'>;

/** The gaps that may part a table's cells. One after a label or a defined term does not, nor one before a number. */
function cellGapsOf(line: Line, column: Column): Gap[] {
  if (line.leader.length > 0) return [];
  const { em } = column;
  const all = wideGapsOf(line, 0.8 * em);
  const isAfterLabel = ({ left, right }: Gap): boolean => left - line.left < 2.5 * em && right - left < 2.5 * em;
  const gaps = all[0] && isAfterLabel(all[0]) && (all.length === 1 || line.wordShare > WORDY) ? all.slice(1) : all;
  const [gap] = gaps;
  if (gaps.length !== 1 || !gap) return gaps;
  const isDefinition = line.wordShare > WORDY && line.right - gap.right > 0.55 * (column.right - column.left);
  return isDefinition || isContentsEntry(line, column) || numberOf(line, column).length > 0 ? [] : gaps;
}

/** A title, and at the margin the number of its page. */
export function isContentsEntry({ words, plainWords, leader, right }: Line, column: Column): boolean {
  if (leader.length > 0) return true;
  const [before, number] = [words.at(-2), words.at(-1)!];
  const isWide = column.right - column.left > 20 * column.em;
  return (
    !!before &&
    isWide &&
    plainWords > 0 &&
    right > column.right - column.em &&
    right - number.left < 2.2 * column.em &&
    number.left - before.right > (number.marks.every((mark) => heightOf(mark) > 0.55 * column.em) ? 0.8 : 3) * column.em
  );
}

/** Neighbouring lines whose wide gaps line up, and the lines between them that keep to one cell. */
export function findTables(lines: readonly Line[], column: Column): Line[] {
  const { em } = column;
  const gaps = lines.map((line) => cellGapsOf(line, column));
  const found = new Set<Line>();
  const crosses = (line: Line, { left, right }: Gap): boolean =>
    line.words.some((word) => word.left < left + 0.4 * em && word.right > right - 0.4 * em) ||
    (line.left < left &&
      line.right > right &&
      !wideGapsOf(line, 0.6 * em).some((gap) => gap.left < right && gap.right > left));
  gaps.forEach((own, first) => {
    for (const gap of own) {
      let channel = gap;
      const rows = [first];
      let end = first + 1;
      for (; end < lines.length && lines[end]!.top - lines[end - 1]!.bottom < 2 * em; end++) {
        const narrowed = gaps[end]!.map((other) => ({
          left: Math.max(other.left, channel.left),
          right: Math.min(other.right, channel.right),
        })).find(({ left, right }) => right - left > 0.6 * em);
        if (narrowed) {
          channel = narrowed;
          rows.push(end);
        } else if (crosses(lines[end]!, channel) || end - rows.at(-1)! > 4) break;
      }
      if (rows.length < (channel.right - channel.left > 1.5 * em ? 2 : 3)) continue;
      let last = rows.at(-1)!;
      while (last + 1 < end && areClose(lines[last]!, lines[last + 1]!, column) && lines[last + 1]!.left > channel.left)
        last++;
      for (const line of lines.slice(first, last + 1)) found.add(line);
    }
  });
  return [...found];
}
