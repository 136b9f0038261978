import { widthOf } from '../print/blobs.ts';
import { stretchesOf, sumOf } from './boxes.ts';
import { areClose, type Column, FLUSH, isCentred, isFull } from './column.ts';
import { endsSentence } from './line-ends.ts';
import type { Line } from './lines.ts';

/** In lines. More are the indented text between a function's name and its example. */
const LONGEST_COMMENT = 2;

const typedShareOf = ({ words, typedIn }: Line): number =>
  sumOf(
    words.filter((_, at) => typedIn[at]),
    widthOf,
  ) / sumOf(words, widthOf);

export const isMostlyTyped = (line: Line): boolean => typedShareOf(line) > 0.7;
export const isAllTyped = (line: Line): boolean => typedShareOf(line) > 0.9;

/** An address or a long name may fill a line of a paragraph. */
const goesOnFrom = (before: Line, line: Line, column: Column): boolean =>
  line.top - before.bottom < 0.6 * column.em &&
  line.left < before.left + FLUSH * column.em &&
  isFull(before, line, column) &&
  (!endsSentence(before) || !!before.typedIn.at(-1));

/** The lines that the text layer sets in a fixed pitch, and comments in another face among them. */
export function inTypedFace(lines: readonly Line[], column: Column): Line[] {
  const { left, em } = column;
  const found = new Set<Line>();
  lines.forEach((line, at) => {
    if (!isAllTyped(line) || line.em > 1.3 * em) return;
    const [before, after] = [lines[at - 1], lines[at + 1]];
    const leadsToMore = after && isAllTyped(after) && areClose(line, after, column) && !isFull(line, after, column);
    const isInListing = leadsToMore || (!!before && found.has(before));
    if (isInListing || !(isCentred(line, column) || (before && goesOnFrom(before, line, column)))) found.add(line);
  });
  const comments = stretchesOf(lines, (a, b) => !found.has(a) && !found.has(b)).filter((stretch) => {
    const [first, last] = [stretch[0]!, stretch.at(-1)!];
    const [before, after] = [lines[lines.indexOf(first) - 1]!, lines[lines.indexOf(last) + 1]!];
    return (
      stretch.length <= LONGEST_COMMENT &&
      found.has(before) &&
      found.has(after) &&
      areClose(before, first, column) &&
      areClose(last, after, column) &&
      stretch.every((line) => line.left > Math.max(before.left - FLUSH * em, left + FLUSH * em))
    );
  });
  return [...found, ...comments.flat()];
}
