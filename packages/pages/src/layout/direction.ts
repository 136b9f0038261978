import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import type { BodyType } from './body-type.ts';
import { byTop, overlapAcross } from './boxes.ts';
import type { Mark } from './ink-marks.ts';
import { runsOf } from './runs.ts';

const RIGHT_TO_LEFT = /[\p{Script=Hebrew}\p{Script=Arabic}\p{Script=Syriac}\p{Script=Thaana}]/gu;
const FEWEST_LETTERS = 20;

/** The short last line of a paragraph is flush with the line above it on the side where lines start. */
function endsOnTheLeft(marks: readonly Mark[], { em, writing }: BodyType): boolean {
  const lines = runsOf(marks, em, em)
    .filter((line) => widthOf(line) > 2 * em && heightOf(line) < 2 * em)
    .sort(byTop);
  let [fromLeft, fromRight] = [0, 0];
  lines.forEach((line, at) => {
    const isAbove = (other: Box): boolean => line.top - other.bottom < 1.5 * em && overlapAcross(other, line) > 0;
    const above = lines.slice(Math.max(0, at - 8), at).findLast(isAbove);
    if (!above || widthOf(above) < 15 * em || widthOf(line) > widthOf(above) - 4 * em) return;
    if (Math.abs(line.left - above.left) < 0.5 * em) fromLeft++;
    else if (Math.abs(line.right - above.right) < 0.5 * em) fromRight++;
  });
  // Most writing whose letters join runs from the right.
  return writing === 'joined' ? fromRight >= fromLeft : fromRight >= 2 && fromRight > 3 * fromLeft;
}

/** By the page's text where it has one, and otherwise by the shape of its paragraphs. */
export function isRightToLeft(text: string, marks: readonly Mark[], type: BodyType): boolean {
  const letters = text.match(/\p{L}/gu)?.length ?? 0;
  return letters >= FEWEST_LETTERS
    ? 2 * (text.match(RIGHT_TO_LEFT)?.length ?? 0) > letters
    : endsOnTheLeft(marks, type);
}
