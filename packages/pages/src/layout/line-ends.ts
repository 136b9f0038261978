import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { X_HEIGHT } from './body-type.ts';
import { centreX } from './boxes.ts';
import type { Cluster } from './clusters.ts';
import { eachSpan } from './ink-marks.ts';
import type { Line } from './lines.ts';
import { middleOf } from './runs.ts';
import { shapeOf } from './symbols.ts';

function isAtDashHeight(mark: Box, line: Line): boolean {
  const rise = (line.baseline(mark.right) - middleOf(mark)) / (X_HEIGHT * line.em);
  return rise > 0.25 && rise < 0.85;
}

/**
 * Where the hyphen that ends a line begins, if there is one. It is found by its columns and not as a mark, since in a
 * scan it often touches its letter.
 */
export function hyphenAt(line: Line): number | null {
  const word = line.words.at(-1)!;
  const small = X_HEIGHT * line.em;
  const reach = Math.ceil(1.6 * small);
  if (widthOf(word) < reach) return null;
  const foot = line.baseline(word.right);
  const last = word.marks.reduce((a, b) => (b.right > a.right ? b : a));
  const isApart = word.marks.every((mark) => mark === last || mark.right <= last.left + 0.3 * widthOf(last));
  const longest = (line.evenness !== null && line.evenness > 0.6 ? 1.3 : 1) * small;
  if (isApart && heightOf(last) < 0.5 * small && widthOf(last) >= heightOf(last) && isAtDashHeight(last, line))
    return widthOf(last) <= longest ? last.left : null;
  if (shapeOf(last, line) !== 'letter') return null;
  const tops = new Float64Array(reach).fill(Infinity);
  const bottoms = new Float64Array(reach).fill(-Infinity);
  for (const mark of word.marks.filter(({ right }) => right > word.right - reach)) {
    eachSpan(mark, (y, from, to) => {
      for (let back = word.right - to; back < Math.min(reach, word.right - from); back++) {
        tops[back] = Math.min(tops[back]!, y);
        bottoms[back] = Math.max(bottoms[back]!, y + 1);
      }
    });
  }
  const isStroke = (back: number): boolean =>
    bottoms[back]! > tops[back]! &&
    bottoms[back]! - tops[back]! <= 0.33 * small + 1 &&
    foot - bottoms[back]! > 0.2 * small &&
    foot - (tops[back]! + bottoms[back]!) / 2 < 0.75 * small;
  let length = 0;
  while (length < reach && isStroke(length)) length++;
  return length >= 0.33 * small && length <= longest ? word.right - length : null;
}

/** A dash that is set close to the word before it has no space after it either. */
export function endsInClosedDash(line: Line): boolean {
  const { marks } = line.words.at(-1)!;
  const last = marks.at(-1)!;
  const isAfterLetter = marks.length > 2 && shapeOf(marks.at(-2)!, line) === 'letter';
  return isAfterLetter && widthOf(last) > 4 * heightOf(last) && isAtDashHeight(last, line);
}

/** It ends in a full stop or a colon, or in a mark that has a dot for its foot. */
export function endsSentence(line: Line): boolean {
  const foot = line.baseline(line.right);
  return line.marks.some(
    (mark) =>
      mark.right > line.right - 0.15 * line.em &&
      Math.max(widthOf(mark), heightOf(mark)) < 0.22 * line.em + 1 &&
      Math.abs(mark.bottom - foot) < 0.07 * line.em + 0.5,
  );
}

/** It starts with a small letter that has no ascender, as no sentence does. */
export function startsSmall(line: Line): boolean {
  const first = line.marks.find((mark) => heightOf(mark) > 0.3 * line.em);
  return !!first && line.baseline(centreX(first)) - first.top < 1.2 * X_HEIGHT * line.em;
}

/** A dot, a square or a dash that stands before the words. */
export function startsWithBullet({ words: [first, second], baseline, em }: Line): boolean {
  if (!first || !second || first.marks.length > 1) return false;
  const isRound =
    Math.abs(widthOf(first) / heightOf(first) - 1) < 0.15 &&
    heightOf(first) < 0.8 * em &&
    second.left - first.right > 0.6 * em;
  const floats = heightOf(first) < 0.5 * em && baseline(first.left) - first.bottom > 0.03 * em + 0.5;
  return isRound || (floats && widthOf(first) < 1.1 * em);
}

/** A bullet, or a short label such as 3. or (b). */
export function startsWithLabel(line: Line): boolean {
  const [first, second] = line.words;
  if (!first || !second || widthOf(first) > 2.2 * line.em) return false;
  const last = first.marks.at(-1)!;
  const foot = line.baseline(last.left);
  const isDot = heightOf(last) < 0.22 * line.em + 1 && Math.abs(last.bottom - foot) < 0.1 * line.em;
  const isBracket =
    heightOf(last) > 0.75 * line.em && widthOf(last) < 0.35 * line.em && last.bottom > foot + 0.08 * line.em;
  const standsApart = second.left - first.right > Math.max(0.42 * line.em, 1.25 * line.space);
  return startsWithBullet(line) || (first.marks.length > 1 && (isDot || isBracket) && standsApart);
}

const isOfLetters = ({ marks }: Cluster, line: Line): boolean =>
  marks.every((mark) => ['letter', 'punctuation'].includes(shapeOf(mark, line)));

export const startsWithWord = (line: Line): boolean =>
  widthOf(line.words[0]!) > 1.8 * line.em && isOfLetters(line.words[0]!, line);

/** A word and then a number that ends in a colon or a full stop, as in Figure 3.1: */
export function startsAsCaption(line: Line): boolean {
  const [name, number, next] = line.words;
  if (!name || !number || !next || widthOf(name) < 1.4 * line.em || widthOf(number) > 3.5 * line.em) return false;
  const digits = number.marks.filter((mark) => shapeOf(mark, line) === 'letter');
  const endsInDot =
    shapeOf(number.marks.at(-1)!, line) === 'punctuation' && heightOf(number.marks.at(-1)!) < 0.22 * line.em;
  return (
    isOfLetters(name, line) &&
    isOfLetters(number, line) &&
    endsInDot &&
    digits.length > 0 &&
    digits.every((digit) => heightOf(digit) > 0.58 * line.em)
  );
}
