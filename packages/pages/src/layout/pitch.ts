import { type Box, widthOf } from '../print/blobs.ts';
import type { Mark } from './ink-marks.ts';

/** In ems, as they are reckoned from the height of the small letters. */
const [NARROWEST, WIDEST] = [0.33, 0.72];
/** In ems: a stretch that is long enough to rule out chance, and short enough for a photograph to keep its scale. */
const STRETCH = 13;
const SHORTEST = 4.5;

export interface Pitch {
  /** In pixels. */
  pitch: number;
  /** Near 1 for a typewriter's face, and near 0 for others. */
  evenness: number;
}

/** How many pixels of ink each column has. */
function inkAlong(marks: readonly Mark[], left: number, width: number): Uint16Array {
  const ink = new Uint16Array(width + 1);
  for (const { spans, first, end } of marks) {
    for (let at = first; at < end; at += 3) {
      ink[spans[at + 1]! - left]!++;
      ink[spans[at + 2]! - left]!--;
    }
  }
  for (let x = 1; x <= width; x++) ink[x]! += ink[x - 1]!;
  return ink;
}

/** The least ink that upright lines `pitch` apart cross between `from` and `to`, for each line. */
function leastCrossed(ink: Uint16Array, from: number, to: number, pitch: number, toBeat: number): number {
  let least = toBeat;
  const lines = Math.floor((to - from) / pitch);
  for (let phase = 0.5; phase < pitch; phase++) {
    const most = least * lines;
    let sum = 0;
    for (let line = 0, x = from + phase; line < lines && sum < most; line++, x += pitch) sum += ink[x | 0]!;
    if (sum < most) least = sum / lines;
  }
  return least;
}

/**
 * In a fixed pitch, evenly spaced upright lines pass between all the letters. That holds where thin letters fall apart
 * and where fat ones touch, as the steps between marks would not. Null if the line is too short to tell.
 */
export function pitchOf(marks: readonly Mark[], line: Box, em: number): Pitch | null {
  const width = widthOf(line);
  const ink = inkAlong(marks, line.left, width);
  // A wide gap says nothing either way, so the stretches are of print.
  const stretches: [number, number][] = [];
  for (let from = 0, last = 0, x = 0; x <= width; x++) {
    if (x < width && ink[x] === 0) continue;
    if (x === width || x - last > 2 * em || (x - from > STRETCH * em && width - x > SHORTEST * em)) {
      if (last - from > SHORTEST * em) stretches.push([from, last + 1]);
      from = x;
    }
    last = x;
  }
  let [length, evenness, pitch] = [0, 0, 0];
  for (const [from, to] of stretches.sort((a, b) => b[1] - b[0] - (a[1] - a[0])).slice(0, 3)) {
    let usual = 0;
    for (let x = from; x < to; x++) usual += ink[x]! / (to - from);
    const [low, high] = pitch > 0 ? [0.96 * pitch, 1.04 * pitch] : [NARROWEST * em, WIDEST * em];
    let [least, best] = [0.6 * usual, low];
    for (let tried = low; tried < high; tried *= 1 + 1.5 / (to - from)) {
      const crossed = leastCrossed(ink, from, to, tried, least);
      if (crossed < least) [least, best] = [crossed, tried];
    }
    pitch ||= best;
    evenness += (to - from) * (1 - least / (0.6 * usual));
    length += to - from;
    if (evenness === 0) break;
  }
  return length > 0 ? { pitch, evenness: evenness / length - (length < 8 * em ? 0.12 : 0) } : null;
}
