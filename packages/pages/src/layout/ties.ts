import { widthOf } from '../print/blobs.ts';
import { centreX } from './boxes.ts';
import type { Cluster } from './clusters.ts';
import type { Line } from './lines.ts';
import { shapeOf } from './symbols.ts';

/** In ems: a sign, or a term of a letter or two. */
const SHORT = 1.3;

const isSign = (word: Cluster, line: Line): boolean =>
  widthOf(word) > 0.45 * line.em &&
  widthOf(word) < SHORT * line.em &&
  word.marks.every((mark) => widthOf(mark) > 0.7 * widthOf(word) && ['sign', 'index'].includes(shapeOf(mark, line)));

/** A comma or a stop that stands apart, as after a formula. An opening quote is raised. */
const isStop = ({ marks }: Cluster, line: Line): boolean =>
  marks.every((mark) => shapeOf(mark, line) === 'punctuation') &&
  marks.some((mark) => line.baseline(centreX(mark)) - mark.bottom < 0.1 * line.em);

/** The end of [0, 1] or f(x, y). */
const closesBracket = ({ marks }: Cluster, line: Line): boolean =>
  marks.findIndex((mark) => shapeOf(mark, line) === 'bracket' && widthOf(mark) < 0.33 * line.em) > 0;

/** Whether a word should not start a rewrapped line, and so stays with the one before it. */
export function isTied(line: Line, at: number): boolean {
  // In a fixed pitch, the room round a dot or a bracket looks like a space.
  if (line.typedIn[at] && line.typedIn[at] === line.typedIn[at - 1]) return true;
  const [before, word] = [line.words[at - 1]!, line.words[at]!];
  if (isStop(word, line) || isSign(word, line)) return true;
  return widthOf(word) < SHORT * line.em && ((at > 1 && isSign(before, line)) || closesBracket(word, line));
}
