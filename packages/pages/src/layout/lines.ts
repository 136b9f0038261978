import { clamp } from '../geometry.ts';
import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { median } from '../statistics.ts';
import { type BodyType, X_HEIGHT } from './body-type.ts';
import { boxAround, centreX, sumOf } from './boxes.ts';
import type { Mark } from './ink-marks.ts';
import { type Row, TALLEST_LETTER } from './rows.ts';
import { FORMULA_WEIGHTS, type Shape, shapeOf } from './symbols.ts';
import { withPartedUnderlines } from './underlines.ts';

/** Marks that no upright gap of some width divides. */
export interface Cluster extends Box {
  marks: Mark[];
}

/** A row with what its shapes say about it. */
export interface Line extends Row {
  words: Cluster[];
  /** The usual space between its words. */
  space: number;
  /** How much of it is plain words, and not symbols, from 0 to 1. */
  wordShare: number;
  plainWords: number;
  /** About how many signs, indexes and pairs of brackets it has. */
  symbols: number;
  /** It has a sign such as = or an arrow, or a large operator. */
  hasSign: boolean;
  /** How well its letters keep one pitch, as a typewriter's do, up to 1. Null if it has too few to tell. */
  evenness: number | null;
  /** It holds a large operator or bracket, or a tall fraction. */
  isTall: boolean;
}

/** In ems. */
const NARROWEST_SPACE = 0.18;
export const FIXED_PITCH = 0.76;

/** `marks` are in order from the left. */
export function clustersOf(marks: readonly Mark[], gap: number): Cluster[] {
  const clusters: Cluster[] = [];
  let last: Cluster | undefined;
  for (const mark of marks) {
    const { left, top, right, bottom } = mark;
    if (!last || left - last.right >= gap) clusters.push((last = { left, top, right, bottom, marks: [mark] }));
    else {
      last.marks.push(mark);
      if (top < last.top) last.top = top;
      if (right > last.right) last.right = right;
      if (bottom > last.bottom) last.bottom = bottom;
    }
  }
  return clusters;
}

export const gapsBetween = (boxes: readonly Box[]): number[] =>
  boxes.slice(1).map((box, at) => box.left - boxes[at]!.right);

/** In a fixed pitch, the step from any letter to the next is a whole number of pitches, across a space too. */
function pitchOf(letters: readonly Cluster[], em: number): { pitch: number; evenness: number | null } {
  const steps = letters.slice(1).map((letter, at) => centreX(letter) - centreX(letters[at]!));
  const rough = median(steps.filter((step) => step > 0.35 * em && step < 0.8 * em));
  const single = steps.filter((step) => Math.abs(step - rough) < 0.25 * rough);
  if (single.length < 4) return { pitch: 0, evenness: letters.length > 8 ? 0 : null };
  const pitch = sumOf(single, (step) => step) / single.length;
  const spare = (letter: Box): number => (Math.max(0, Math.ceil(widthOf(letter) / pitch - 0.3) - 1) * pitch) / 2;
  const fits: [number[], number[]] = [[], []];
  steps.forEach((step, at) => {
    const pitches = (step - spare(letters[at]!) - spare(letters[at + 1]!)) / pitch;
    if (pitches < 4.5) fits[pitches > 1.35 ? 1 : 0].push(Math.cos(2 * Math.PI * pitches));
  });
  const [inWords, acrossSpaces] = fits.map((fit) => sumOf(fit, (value) => value) / fit.length) as [number, number];
  return {
    pitch,
    evenness: fits[1].length > 0 ? Math.min(inWords, (inWords + acrossSpaces) / 2 + 0.05) : inWords - 0.08,
  };
}

/** Three letters or more, and little else. */
function isPlainWord(word: Cluster, shapes: ReadonlyMap<Mark, Shape>, em: number): boolean {
  const small = X_HEIGHT * em;
  let [letters, odd] = [0, 0];
  for (const mark of word.marks) {
    const shape = shapes.get(mark);
    const isOuter = mark === word.marks[0] || mark.right > word.right - small;
    if (shape === 'letter') letters += widthOf(mark);
    else if (shape === 'bracket') odd += (isOuter ? 0.4 : 2) * widthOf(mark);
    else if (shape !== 'punctuation') odd += 2 * widthOf(mark);
  }
  return letters > 2.1 * small && odd < 0.22 * letters;
}

/** Square characters have no baseline to go by, but formulas among them are narrow and low. */
function squareShare(row: Row): number {
  const characters = clustersOf(row.marks, 0.45 * row.em).filter(
    (run) => widthOf(run) > 1.6 * row.em && heightOf(run) > 0.75 * row.em && heightOf(run) < 1.25 * row.em,
  );
  const area = (marks: readonly Mark[]): number => sumOf(marks, (mark) => mark.end - mark.first);
  const dense = characters.filter((run) => area(run.marks) / 3 > 1.7 * widthOf(run));
  return sumOf(dense, widthOf) / sumOf(clustersOf(row.marks, 0.45 * row.em), widthOf);
}

export function describeRow(row: Row, type: BodyType): Line {
  const marks = withPartedUnderlines(row);
  const shapes = new Map(marks.map((mark) => [mark, shapeOf(mark, row)]));
  const em = Math.min(row.em, Math.max(type.em, 0.72 * row.em));
  const letters = clustersOf(marks, 0);
  const { pitch, evenness } = type.isSquare ? { pitch: 0, evenness: null } : pitchOf(letters, em);
  const wide = gapsBetween(letters).filter((gap) => gap >= NARROWEST_SPACE * em && gap < 1.5 * em);
  const narrowest =
    evenness !== null && evenness > FIXED_PITCH
      ? 0.9 * pitch
      : clamp(0.58 * median(wide), NARROWEST_SPACE * em, 0.4 * em);
  const words = clustersOf(marks, narrowest);
  const plain = words.filter((word) => isPlainWord(word, shapes, row.em));
  // Short words are as common in prose as single symbols are in formulas, so they count for less.
  const weight = (word: Box): number => widthOf(word) * (widthOf(word) < 1.1 * em ? 0.6 : 1);
  const spaces = gapsBetween(words).filter((gap) => gap < 1.5 * em);
  const { left, top, right, bottom } = boxAround(marks);
  return {
    left,
    top,
    right,
    bottom,
    marks,
    baseline: row.baseline,
    em: row.em,
    words,
    space: spaces.length > 0 ? median(spaces) : 0.3 * em,
    wordShare: type.isSquare ? squareShare(row) : Math.min(1, sumOf(plain, widthOf) / sumOf(words, weight)),
    symbols: type.isSquare ? 0 : sumOf(marks, (mark) => FORMULA_WEIGHTS[shapes.get(mark)!]),
    hasSign: marks.some((mark) => shapes.get(mark) === 'sign' || shapes.get(mark) === 'large'),
    plainWords: type.isSquare ? Math.floor((squareShare(row) * widthOf(row)) / (2 * em)) : plain.length,
    evenness,
    isTall:
      bottom - top > 1.7 * row.em &&
      (marks.some((mark) => heightOf(mark) > TALLEST_LETTER * em) || words.some((word) => heightOf(word) > 1.7 * em)),
  };
}
