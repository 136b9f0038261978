import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { median } from '../statistics.ts';
import { sumOf } from './boxes.ts';
import type { Mark } from './ink-marks.ts';
import { type Run, runsOf } from './runs.ts';

/** In ems. Faces differ, but they look equally large when their small letters are equally high. */
export const X_HEIGHT = 0.47;
const CHARACTER_HEIGHT = 0.88;
/** In pixels. Anything lower is a dot or a speck. */
const LOWEST_LETTER = 4;
/** Soft edges count as ink, and add this many pixels to a height. */
const SPREAD = 0.6;
const WORDS_MEASURED = 300;

export interface BodyType {
  em: number;
  /** Chinese or Japanese: square characters, and no spaces. */
  isSquare: boolean;
}

/** The height of the rows that hold most of a word's ink: that of its small letters, or of square characters. */
function coreHeight(word: Run, marks: readonly Mark[]): number {
  const rows = new Int32Array(heightOf(word));
  for (const member of word.members) {
    const { spans, first, end } = marks[member]!;
    for (let at = first; at < end; at += 3) rows[spans[at]! - word.top]! += spans[at + 2]! - spans[at + 1]!;
  }
  const least = 0.4 * Math.max(...rows);
  return rows.findLastIndex((ink) => ink >= least) - rows.findIndex((ink) => ink >= least) + 1;
}

/** How many strokes an upright line through a word meets, on average. Letters have under two. */
function strokesDown(word: Run, marks: readonly Mark[]): number {
  const width = widthOf(word);
  const ink = new Uint8Array(width * (heightOf(word) + 1));
  for (const member of word.members) {
    const { spans, first, end } = marks[member]!;
    for (let at = first; at < end; at += 3) {
      const row = (spans[at]! - word.top + 1) * width - word.left;
      ink.fill(1, row + spans[at + 1]!, row + spans[at + 2]!);
    }
  }
  let strokes = 0;
  for (let at = width; at < ink.length; at++) if (ink[at]! > ink[at - width]!) strokes++;
  return strokes / width;
}

const turned = ({ left, top, right, bottom }: Box): Box => ({ left: top, top: left, right: bottom, bottom: right });

const lengthOfLines = (runs: readonly Run[]): number =>
  sumOf(runs, (run) => (run.members.length > 3 && widthOf(run) > 4 * heightOf(run) ? widthOf(run) : 0));

/** Null if the page has no level writing: it is blank, a picture, turned on its side or written downwards. */
export function findBodyType(all: readonly Mark[]): BodyType | null {
  const marks = all.filter((mark) => Math.max(heightOf(mark), widthOf(mark)) >= LOWEST_LETTER);
  const letter = median(marks.map((mark) => Math.max(LOWEST_LETTER, heightOf(mark))));
  const phrases = runsOf(marks, 0.8 * letter, letter);
  const across = lengthOfLines(phrases);
  const isLevel = across > 0.6 * sumOf(phrases, widthOf);
  if (!isLevel && lengthOfLines(runsOf(marks.map(turned), 0.8 * letter, letter)) > across) return null;

  const words = runsOf(marks, 0.35 * letter, letter).filter(
    (word) => word.members.length > 1 && heightOf(word) >= LOWEST_LETTER && widthOf(word) > 1.8 * heightOf(word),
  );
  const step = Math.ceil(words.length / WORDS_MEASURED);
  const sample = words.filter((_, at) => at % step === 0);
  if (sample.length < 3) return null;
  const cores = sample.map((word) => coreHeight(word, marks));
  const usual = median(cores);
  const near = cores.filter((core) => Math.abs(core - usual) <= Math.max(1, 0.1 * usual));
  const core = sumOf(near, (height) => height) / near.length - SPREAD;
  const few = sample.filter((_, at) => at % Math.ceil(sample.length / 40) === 0);
  const isSquare =
    usual > 0.8 * median(sample.map(heightOf)) && median(few.map((word) => strokesDown(word, marks))) > 1.75;
  return { em: core / (isSquare ? CHARACTER_HEIGHT : X_HEIGHT), isSquare };
}
