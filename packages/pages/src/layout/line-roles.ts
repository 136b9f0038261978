import { widthOf } from '../print/blobs.ts';
import { stretchesOf, sumOf } from './boxes.ts';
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
import { startsWithBullet, startsWithLabel } from './line-ends.ts';
import { FIXED_PITCH, type Line } from './lines.ts';

/** Only prose is rewrapped. */
export type Role = 'prose' | 'formula' | 'table' | 'code';

export const hasFixedPitch = (line: Line): boolean => line.evenness !== null && line.evenness > FIXED_PITCH;

/** Lines in a fixed pitch and the short ones among them, unless the whole text is typewritten. */
function findCode(lines: readonly Line[], column: Column): Line[] {
  const { left, right, em } = column;
  const isFilled = (line: Line): boolean =>
    widthOf(line) > 0.8 * (right - left) && line.wordShare > WORDY && wideGapsOf(line, 2 * em).length === 0;
  const fixed = lines.filter(hasFixedPitch);
  const filled = lines.filter(isFilled);
  const typed = filled.filter((line) => line.evenness !== null && line.evenness > 0.6);
  if (typed.length >= Math.max(4, 0.6 * filled.length, 0.4 * fixed.length) && right - left > 24 * em) return [];

  const mayBeCode = (line: Line): boolean =>
    hasFixedPitch(line) || line.evenness === null || (line.evenness > 0.5 && !isFilled(line));
  const stretches = stretchesOf(lines, (a, b) => mayBeCode(a) && mayBeCode(b) && b.top - a.bottom < 2.2 * em);
  return stretches.flatMap((stretch) => {
    const sure = stretch.filter(hasFixedPitch);
    if (sumOf(sure, (line) => line.marks.length) < 12 || sure.every((line) => line.em > 1.3 * em)) return [];
    // Cyrillic letters are so alike in width that a line of them may keep a pitch by chance.
    if (sure.length === 1 && sure[0]!.right > right - FLUSH * em && isFilled(sure[0]!)) return [];
    // The short last line of a paragraph, or an address in one, is prose.
    const before = lines[lines.indexOf(stretch[0]!) - 1];
    const endsProse = before && before.wordShare > 0.3 && areClose(before, stretch[0]!, column);
    const rest = endsProse && isFull(before, stretch[0]!, column) ? stretch.slice(1) : stretch;
    return stretchesOf(rest, (a, b) => areClose(a, b, column))
      .filter((part) => part.some(hasFixedPitch) || (part[0] !== rest[0] && part.at(-1) !== rest.at(-1)))
      .flat();
  });
}

/** The gaps that may part a table's cells. That after a list's label or a defined term does not, nor one before a number. */
function cellGapsOf(line: Line, column: Column): { left: number; right: number }[] {
  const gaps = wideGapsOf(line, 0.8 * column.em);
  const [gap] = gaps;
  if (gaps.length !== 1 || !gap) return gaps;
  const isLabel = gap.left - line.left < 2.5 * column.em && gap.right - gap.left < 2.5 * column.em;
  const isDefinition = line.wordShare > WORDY && line.right - gap.right > 0.55 * (column.right - column.left);
  return isLabel || isDefinition || numberOf(line, column).length > 0 ? [] : gaps;
}

/** Neighbouring lines whose wide gaps line up, and the lines between them that keep to one cell. */
function findTables(lines: readonly Line[], column: Column): Line[] {
  const { em } = column;
  const gaps = lines.map((line) => cellGapsOf(line, column));
  const found = new Set<Line>();
  const crosses = (line: Line, { left, right }: { left: number; right: number }): boolean =>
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
        if (narrowed) [channel] = [narrowed, rows.push(end)];
        else if (crosses(lines[end]!, channel) || end - rows.at(-1)! > 4) break;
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
  if (indent < FLUSH) return line.wordShare > 0.08 || (!line.isTall && (!!follows || !!leads));
  const isAligned = [before, after].some(
    (other) => other && other.wordShare > 0.3 && Math.abs(other.left - line.left) < 0.3 * em,
  );
  if (line.symbols < 1.5 && line.wordShare > 0.1) return true;
  return line.wordShare > (line.isTall ? 0.45 : isAligned || follows ? 0.15 : 0.35);
}

/** What each of a column's lines is. When it is unsure, it does not say prose. */
export function rolesOf(lines: readonly Line[], column: Column): Role[] {
  const [code, tables] = [new Set(findCode(lines, column)), new Set(findTables(lines, column))];
  const roles: Role[] = [];
  lines.forEach((line, at) => {
    const before = roles[at - 1] === 'prose' ? lines[at - 1] : undefined;
    if (code.has(line)) roles.push('code');
    else if (tables.has(line)) roles.push('table');
    else roles.push(isProse(line, before, lines[at + 1], column) ? 'prose' : 'formula');
  });
  return roles;
}
