import type { Box } from '../print/blobs.ts';
import { centreX, sumOf } from './boxes.ts';
import type { Cluster } from './clusters.ts';

/** The height at which a line's letters stand, at any point along it. */
export type Baseline = (x: number) => number;

const FEWEST_FOR_SLOPE = 8;
const FEWEST_FOR_BEND = 20;
const STEEPEST = 0.08;

/** The middle of the densest cluster of values. */
function commonest(values: readonly number[], reach: number): number {
  const sorted = new Float64Array(values).sort();
  let [best, most] = [0, 0];
  for (let from = 0, to = 0; from < sorted.length; from++) {
    while (to < sorted.length && sorted[to]! - sorted[from]! <= reach) to++;
    if (to - from > most) [best, most] = [from, to - from];
  }
  let sum = 0;
  for (let at = best; at < best + most; at++) sum += sorted[at]!;
  return sum / most;
}

/** Least squares through the letters' feet, on polynomials that are orthogonal over them. */
function curveThrough(letters: readonly Box[], mayBend: boolean): Baseline {
  const mean = (valueOf: (letter: Box) => number): number => sumOf(letters, valueOf) / letters.length;
  const middle = mean(centreX);
  const spread = mean((letter) => (centreX(letter) - middle) ** 2) || 1;
  const lean = mean((letter) => (centreX(letter) - middle) ** 3) / spread;
  const bow = (x: number): number => (x - middle) * (x - middle - lean) - spread;
  const level = mean((letter) => letter.bottom);
  const slope = mean((letter) => letter.bottom * (centreX(letter) - middle)) / spread;
  const bend = mayBend
    ? mean((letter) => letter.bottom * bow(centreX(letter))) / (mean((letter) => bow(centreX(letter)) ** 2) || 1)
    : 0;
  if (Math.abs(slope) > STEEPEST) return () => level;
  const [first, last] = [letters[0]!.left, letters.at(-1)!.right];
  return (anyX) => {
    const x = Math.min(last, Math.max(first, anyX));
    return level + slope * (x - middle) + bend * bow(x);
  };
}

function smoothBaseline(letters: readonly Box[], em: number): Baseline {
  const slack = Math.max(1, 0.06 * em);
  const height = commonest(
    letters.map((letter) => letter.bottom),
    slack,
  );
  const level: Baseline = () => height;
  const miss = (curve: Baseline, letter: Box): number => letter.bottom - curve(centreX(letter));
  const isLevel = letters.filter((letter) => Math.abs(letter.bottom - height) < slack).length > 0.8 * letters.length;
  if (letters.length < FEWEST_FOR_SLOPE || isLevel) return level;

  let curve = curveThrough(letters, letters.length >= FEWEST_FOR_BEND);
  for (const reach of [2 * slack, slack]) {
    const misses = letters.map((letter) => miss(curve, letter));
    const usual = commonest(misses, 2 * slack);
    const standing = letters.filter((_, at) => Math.abs(misses[at]! - usual) <= reach);
    if (standing.length < FEWEST_FOR_SLOPE - 2) return level;
    curve = curveThrough(standing, standing.length >= FEWEST_FOR_BEND);
  }
  const cost = (line: Baseline): number => sumOf(letters, (letter) => Math.min(2, (miss(line, letter) / slack) ** 2));
  return cost(level) - cost(curve) > 0.15 * letters.length ? curve : level;
}

/** Near a binding a line curls away from any simple curve, so it is followed letter by letter from its middle. */
function withCurl(smooth: Baseline, letters: readonly Box[], em: number): Baseline {
  const offsets = new Float64Array(letters.length);
  for (const step of [-1, 1]) {
    let [offset, drift] = [0, 0];
    for (let at = letters.length >> 1; letters[at]; at += step) {
      const miss = letters[at]!.bottom - smooth(centreX(letters[at]!)) - offset - drift;
      const change = Math.abs(miss) < 0.09 * em + 0.5 ? drift + 0.4 * miss : drift;
      offsets[at] = offset += change;
      drift = 0.7 * drift + 0.25 * (change - drift);
    }
  }
  const noise = Math.max(1.2, 0.06 * em);
  const followed = letters.filter(
    (letter, at) =>
      Math.abs(offsets[at]!) > noise && Math.abs(letter.bottom - smooth(centreX(letter)) - offsets[at]!) < noise,
  );
  if (followed.length < 3) return smooth;
  const xs = letters.map(centreX);
  return (x) => {
    const next = xs.findIndex((letter) => letter >= x);
    return smooth(x) + offsets.at(next)!;
  };
}

/** Level unless the letters, which are in order, clearly follow a slope or a bend. Hanging letters have no say. */
export function fitBaseline(letters: readonly Box[], em: number): Baseline {
  const smooth = smoothBaseline(letters, em);
  return letters.length < FEWEST_FOR_BEND ? smooth : withCurl(smooth, letters, em);
}

/** Where a word's ink thins out most towards the foot, near `expected`. Null if it has no clear foot there. */
function footOf(word: Cluster, expected: number, em: number): number | null {
  const [reach, depth] = [Math.round(0.3 * em), Math.max(2, Math.round(0.12 * em))];
  const top = Math.round(expected) - reach - depth;
  const above = new Array<number>(2 * (reach + depth) + 1).fill(0);
  for (const { spans, first, end } of word.marks) {
    for (let at = first; at < end; at += 3) {
      const row = spans[at]! - top + 1;
      if (row > 0 && row < above.length) above[row]! += spans[at + 2]! - spans[at + 1]!;
    }
  }
  for (let row = 1; row < above.length; row++) above[row]! += above[row - 1]!;
  const falls = Array.from(
    { length: 2 * reach + 1 },
    (_, at) => 2 * above[at + depth]! - above[at]! - above[at + 2 * depth]!,
  );
  const most = Math.max(...falls);
  return most > 0.3 * depth * (word.right - word.left) ? top + depth + falls.indexOf(most) : null;
}

/** In a blurred scan letters run together and have no feet of their own, but each word of some length has. */
export function throughWords(rough: Baseline, words: readonly Cluster[], em: number): Baseline {
  const found = words.flatMap((word) => {
    const x = centreX(word);
    const isTelling = word.right - word.left > 1.5 * em && word.bottom - word.top < 1.05 * em;
    const y = isTelling ? footOf(word, rough(x), em) : null;
    return y === null ? [] : [{ x, y }];
  });
  // A formula's indexes can pass for its foot, but then it is out of line with the words on both sides.
  const feet = found.filter(({ x, y }, at) => {
    const [a, b] = [found[at - 1], found[at + 1]];
    return !a || !b || Math.abs(y - a.y - ((b.y - a.y) * (x - a.x)) / (b.x - a.x)) < 0.12 * em;
  });
  if (feet.length < 3 || feet.every(({ x, y }) => Math.abs(y - rough(x)) < Math.max(1.2, 0.06 * em))) return rough;
  return (x) => {
    const next = feet.findIndex((foot) => foot.x >= x);
    if (next <= 0) return feet.at(next)!.y + rough(x) - rough(feet.at(next)!.x);
    const [a, b] = [feet[next - 1]!, feet[next]!];
    return a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x);
  };
}
