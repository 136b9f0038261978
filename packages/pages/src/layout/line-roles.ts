import { areClose, type Column, FLUSH, isCentred, isFull, numberOf, startsAsProse, WORDY } from './column.ts';
import { startsWithBullet, startsWithLabel } from './line-ends.ts';
import type { Line } from './lines.ts';
import { findCode } from './listings.ts';
import { findTables } from './tables.ts';

/** Only prose is rewrapped. */
export type Role = 'prose' | 'formula' | 'table' | 'code';

/** Judges a line that has few plain words by how it stands among its neighbours. */
function isProse(line: Line, before: Line | undefined, after: Line | undefined, column: Column): boolean {
  const { left, right, em } = column;
  const indent = (line.left - left) / em;
  const isNumbered = numberOf(line, column).length > 0;
  const isUsualStart = startsAsProse(line, column);
  const centred = isCentred(line, column) && !(isUsualStart && line.plainWords >= 2);
  if (line.plainWords >= 4 && isUsualStart && !centred && (!isNumbered || line.wordShare > WORDY)) return true;
  if (startsWithBullet(line) && indent < 8 && !line.isTall && line.words[0]!.marks[0]!.right - line.left < 0.5 * em)
    return true;
  const isMathematics = line.hasSign && line.symbols >= 2.4 && line.symbols > 0.3 * line.words.length;
  const isSetOff = centred || indent > 8 || (indent > 1 && (line.isTall || isNumbered));
  if (line.wordShare >= WORDY && !(isSetOff && (isMathematics || isNumbered) && line.wordShare < 0.85)) return true;
  if (isNumbered && line.words.length > 1) return false;
  const startsWith = (other: Line): boolean =>
    line.left < other.left + FLUSH * em ||
    other.words.slice(1, 4).some((word) => Math.abs(word.left - line.left) < 0.2 * em && !centred);
  const follows = before && areClose(before, line, column);
  if (follows && isFull(before, line, column) && startsWith(before)) return true;
  const leads = after && areClose(line, after, column) && after.wordShare > 0.2;
  if (leads && line.right > right - FLUSH * em && indent < 6 && after.left < line.left + 3 * em) return true;
  if (centred || indent > 8)
    return line.wordShare > 0.35 && !line.isTall && !line.hasSign && line.symbols < 0.8 * line.words.length;
  if (startsWithLabel(line) && (!line.isTall || line.wordShare > 0.1)) return true;
  if (indent < FLUSH)
    return (
      line.wordShare > 0.08 || (line.symbols < 1 && line.marks.length > 1) || (!line.isTall && (!!follows || !!leads))
    );
  const isAligned = [before, after].some(
    (other) => other && other.wordShare > 0.3 && Math.abs(other.left - line.left) < 0.3 * em,
  );
  if (line.symbols < 1.5 && line.wordShare > 0.1) return true;
  return line.wordShare > (line.isTall ? 0.45 : isAligned || follows ? 0.15 : 0.35);
}

/** What each of a column's lines is. When it is unsure, it does not say prose. */
export function rolesOf(lines: readonly Line[], column: Column): Role[] {
  const [code, tables] = [findCode(lines, column), new Set(findTables(lines, column))];
  const roles: Role[] = [];
  lines.forEach((line, at) => {
    const before = roles[at - 1] === 'prose' ? lines[at - 1] : undefined;
    if (line.leader.length > 0) roles.push('prose');
    else if (code.has(line)) roles.push('code');
    else if (tables.has(line)) roles.push('table');
    else roles.push(isProse(line, before, lines[at + 1], column) ? 'prose' : 'formula');
  });
  return roles;
}
