import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { evenlySpaced, median, quantile } from '../statistics.ts';
import { sumOf, turned } from './boxes.ts';
import type { Mark } from './ink-marks.ts';
import { type Run, runsOf } from './runs.ts';

/** In ems. Faces differ, but they look equally large when their small letters are equally high. */
export const X_HEIGHT = 0.47;
const CHARACTER_HEIGHT = 0.79;
/** In pixels. Anything lower is a dot or a speck. */
const LOWEST_LETTER = 4;
/** Soft edges count as ink, and add this many pixels to a height. */
export const SPREAD = 0.6;
const MARKS_MEASURED = 2000;
const WORDS_MEASURED = 240;
/** In heights of a letter. */
const BAND = 14;

export interface BodyType {
  em: number;
  /** Latin, Greek, Cyrillic and Hebrew have letters. Arabic's are joined, and Chinese and Japanese have square characters. */
  writing: 'letters' | 'joined' | 'square';
  /** Its lines may be bent, and its letters blurred. */
  isScan?: boolean;
  /** Where the text layer has words in a face of fixed pitch. */
  typedWords?: readonly Box[];
  /** The text layer shows that much of the page is in other faces, so it is not typewritten. */
  isTypeset?: boolean;
}

/** The height of the rows that hold most of a word's ink: that of its small letters, or of square characters. */
function coreHeight(word: Run, marks: readonly Mark[]): number {
  const rows = new Array<number>(word.bottom - word.top).fill(0);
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

const lengthOfLines = (runs: readonly Run[]): number =>
  sumOf(runs, (run) => (run.members.length > 3 && widthOf(run) > 4 * heightOf(run) ? widthOf(run) : 0));

/** Null if the page has no level writing: it is blank, a picture, turned on its side or written downwards. */
export function findBodyType(all: readonly Mark[]): BodyType | null {
  const letters = all.filter(({ left, top, right, bottom }) => Math.max(bottom - top, right - left) >= LOWEST_LETTER);
  const letter = median(evenlySpaced(letters, MARKS_MEASURED).map((mark) => Math.max(LOWEST_LETTER, heightOf(mark))));
  // Of a full page, some level bands all the way down it tell as much.
  const skipped = Math.ceil(letters.length / MARKS_MEASURED);
  const marks = letters.filter(({ bottom }) => Math.floor(bottom / (BAND * letter)) % skipped === 0);
  const phrases = runsOf(marks, 0.8 * letter, letter);
  const across = lengthOfLines(phrases);
  const isLevel = across > 0.6 * sumOf(phrases, widthOf);
  if (!isLevel && lengthOfLines(runsOf(marks.map(turned), 0.8 * letter, letter)) > across) return null;

  const words = runsOf(marks, 0.35 * letter, letter).filter(
    (word) => word.members.length > 1 && heightOf(word) >= LOWEST_LETTER && widthOf(word) > 1.8 * heightOf(word),
  );
  const sample = evenlySpaced(words, WORDS_MEASURED);
  if (sample.length < 3) return null;
  const cores = sample.map((word) => coreHeight(word, marks));
  const commonest = median(cores);
  // An index or a table may be mostly capitals and digits, among which the words in small letters are lower.
  const lower = cores.filter(
    (core, at) => core > 0.58 * commonest && core < 0.8 * commonest && heightOf(sample[at]!) > 0.9 * commonest,
  );
  const usual =
    lower.length > 0.2 * cores.length && commonest > 0.85 * median(sample.map(heightOf)) ? median(lower) : commonest;
  function coreNear(height: number): number {
    const near = cores.filter((other) => Math.abs(other - height) <= Math.max(1, 0.1 * height));
    return sumOf(near, (other) => other) / near.length - SPREAD;
  }
  const core = coreNear(usual);
  const few = evenlySpaced(sample, 30);
  const isSquare =
    commonest > 0.8 * median(sample.map(heightOf)) && median(few.map((word) => strokesDown(word, marks))) > 1.75;
  if (isSquare) return { em: coreNear(commonest) / CHARACTER_HEIGHT, writing: 'square' };
  // Joined letters have most of their ink in the stroke that joins them, and their marks are wider than high.
  const tall = quantile(sample.map(heightOf), 0.7);
  const widest = median(sample.map((word) => Math.max(...word.members.map((member) => widthOf(marks[member]!)))));
  const isJoined = core < 0.38 * tall && widest > 0.9 * tall;
  return isJoined ? { em: tall / 0.95, writing: 'joined' } : { em: core / X_HEIGHT, writing: 'letters' };
}
