import { type Rect, unionOf } from '../geometry.ts';
import type { Word } from '../sheet.ts';
import { median } from '../statistics.ts';

/** A printed line, or the part of one up to a wide gap. */
export interface TextLine {
  words: Word[];
  text: string;
  rect: Rect;
  /** It is running text, and not a formula, a title or the lettering of a figure. */
  isProse: boolean;
}

export interface TextLines {
  lines: TextLine[];
  /** The usual height of a word and width of a letter, in fractions of the sheet. */
  size: number;
  pitch: number;
}

/** In letter widths. The space after a section's number is narrower. */
const WIDE_GAP = 3.5;
const LEAST_PROSE_LETTERS = 20;

export const rightOf = ({ x, w }: Rect): number => x + w;
export const bottomOf = ({ y, h }: Rect): number => y + h;
export const sharesColumn = (a: Rect, b: Rect): boolean => a.x < rightOf(b) && b.x < rightOf(a);
export const gapBetween = (a: Rect, b: Rect): number => Math.max(b.x - rightOf(a), a.x - rightOf(b));

const speltLetters = (text: string): number => text.length - text.replace(/\p{L}{3,}/gu, '').length;

export function textLinesOf(all: readonly Word[]): TextLines {
  const words = all.filter(({ text }) => text.trim() !== '');
  const spelt = words.filter(({ text }) => /\p{L}{3}/u.test(text));
  const usual = spelt.length > 0 ? spelt : words;
  const pitch = median(usual.map(({ rect, text }) => rect.w / text.length));
  const groups: Word[][] = [];
  words.forEach((word, i) => {
    const before = words[i - 1];
    if (!before || before.endsLine || gapBetween(before.rect, word.rect) > WIDE_GAP * pitch) groups.push([word]);
    else groups.at(-1)!.push(word);
  });
  const lines = groups.map((line): TextLine => {
    const text = line.map((word) => word.text.trim()).join(' ');
    const isProse = speltLetters(text) >= Math.max(LEAST_PROSE_LETTERS, 0.4 * text.length);
    return { words: line, text, rect: unionOf(line.map(({ rect }) => rect)), isProse };
  });
  return { lines, pitch, size: median(usual.map(({ rect }) => rect.h)) };
}

/** The column of running text that a rectangle lies in, as far as the nearest lines show it. Its height means nothing. */
export function columnAround({ lines, pitch }: TextLines, rect: Rect): Rect | null {
  const NEAREST = 12;
  const reach = { ...rect, x: rect.x - pitch, w: rect.w + 2 * pitch };
  const beside = lines.filter((line) => line.isProse && sharesColumn(line.rect, reach)).map((line) => line.rect);
  const nearest = beside.sort((a, b) => Math.abs(a.y - rect.y) - Math.abs(b.y - rect.y)).slice(0, NEAREST);
  // A title or a caption may run across two columns.
  const widest = 1.6 * median(nearest.map(({ w }) => w));
  return nearest.length > 0 ? unionOf([rect, ...nearest.filter(({ w }) => w <= widest)]) : null;
}
