import { type Point, type Rect, unionOf } from '../geometry.ts';
import type { Word } from '../sheet.ts';
import { median, quantile } from '../statistics.ts';
import { copyText, typedText } from '../text/join.ts';
import { legibilityOf } from '../text/legibility.ts';

const LONGEST_LINE = 100;
const SECTION_NUMBER_ALONE = /^(?:§ ?)?[\dA-Z]{1,4}(?:\.\d+)*\.?$/;
const ENDS_IN_PAGE_NUMBER = /^\P{L}*\p{L}.*[\s.]\d{1,4}$|(?:\. ?){4}/u;
/** A sheet with this many lines that end in a page number, and a third of all, is a contents page or an index. */
const LIST_ENTRIES = 5;

/** Lengths are fractions of the sheet's height. */
export interface PrintedLine {
  /** Only its start, if it is too long for a title. */
  text: string;
  isLong: boolean;
  start: Point;
  /** The height of its type. */
  size: number;
  /** The mean width of its letters, as a fraction of the sheet's width. */
  pitch: number;
  /** As a fraction of the sheet's width. */
  width: number;
  /** The font of nearly all of it. Empty where it has several, or the file has none. */
  face: string;
  /** The space to the lines before and after it, or 1 where there is none. */
  above: number;
  below: number;
  /** It lies in the top or bottom rows of the sheet, where running heads are. */
  isOutermost: boolean;
}

/** The usual type of running text, and the usual space between its lines. */
export interface Body {
  size: number;
  pitch: number;
  leading: number;
  width: number;
  face: string;
}

/** What finding headings needs of one sheet. */
export interface SheetLines {
  /** Null without text. */
  body: (Body & { lines: number }) | null;
  isList: boolean;
  lines: PrintedLine[];
}

const sharesRow = (a: Rect, b: Rect): boolean => Math.abs(a.y + a.h / 2 - b.y - b.h / 2) < Math.max(a.h, b.h) / 2;

/** Text layers often make a section's number a line of its own, beside the title. */
function linesOf(words: readonly Word[]): Word[][] {
  const lines: Word[][] = [];
  let isOpen = false;
  for (const word of words.filter(({ text }) => text !== '')) {
    const [only, second] = lines.at(-1) ?? [];
    const followsNumber = only && !second && SECTION_NUMBER_ALONE.test(only.text) && sharesRow(only.rect, word.rect);
    if (isOpen || (followsNumber && word.rect.x > only.rect.x)) lines.at(-1)!.push(word);
    else lines.push([word]);
    isOpen = !word.endsLine;
  }
  return lines;
}

/** Goes by spelt words, since formulas have tall boxes, and by the taller ones, since recognised boxes hug their letters. */
function typeOf(line: Word[]): Pick<PrintedLine, 'size' | 'pitch'> {
  const spelt = line.filter((word) => /\p{L}{3}/u.test(word.text));
  const words = spelt.length > 0 ? spelt : line;
  const total = (measure: (word: Word) => number): number => words.reduce((sum, word) => sum + measure(word), 0);
  return {
    size: quantile(
      words.map((word) => word.rect.h),
      0.8,
    ),
    pitch:
      total((word) => word.rect.w) /
      Math.max(
        1,
        total((word) => word.text.length),
      ),
  };
}

/** The value that most of the weight is on, and its share. */
export function commonest(weighted: readonly (readonly [value: string, weight: number])[]): [string, number] {
  const weights = new Map<string, number>();
  for (const [value, weight] of weighted) weights.set(value, (weights.get(value) ?? 0) + weight);
  const [value = '', most = 0] = [...weights].sort((a, b) => b[1] - a[1])[0] ?? [];
  return [value, most / (weighted.reduce((sum, [, weight]) => sum + weight, 0) || 1)];
}

function faceOf(line: readonly Word[]): string {
  const [face, share] = commonest(line.map((word) => [word.face ?? '', word.text.length]));
  return share >= 0.8 ? face : '';
}

export function outlineLines(words: readonly Word[]): SheetLines {
  const lines = linesOf(words);
  if (lines.length === 0 || legibilityOf(typedText(words)) === 'garbled')
    return { body: null, isList: false, lines: [] };
  const boxes = lines.map((line) => unionOf(line.map((word) => word.rect)));
  const all = unionOf(boxes);
  const spaceAfter = (i: number): number => {
    const [box, next] = [boxes[i], boxes[i + 1]];
    if (box && next && sharesRow(box, next)) return -1;
    return box && next && next.y > box.y ? next.y - box.y - box.h : 1;
  };
  const printed = lines.map((line, i): PrintedLine => {
    const { x, y, w, h } = boxes[i]!;
    const isOutermost = y < all.y + 1.5 * h || y + h > all.y + all.h - 1.5 * h;
    return {
      text: copyText(line),
      isLong: false,
      start: { x, y },
      ...typeOf(line),
      width: w,
      face: faceOf(line),
      above: spaceAfter(i - 1),
      below: spaceAfter(i),
      isOutermost,
    };
  });
  const usualLength = median(printed.map(({ text }) => text.length));
  const long = printed.filter(({ text }) => text.length >= usualLength);
  const entries = printed.filter((line) => ENDS_IN_PAGE_NUMBER.test(line.text.slice(-LONGEST_LINE))).length;
  return {
    body: {
      size: median(long.map((line) => line.size)),
      pitch: median(long.map((line) => line.pitch)),
      leading: median(long.map((line) => line.below)),
      width: median(long.map((line) => line.width)),
      face: commonest(long.map((line) => [line.face, 1]))[0],
      lines: long.length,
    },
    isList: entries >= Math.max(LIST_ENTRIES, printed.length / 3),
    lines: printed.map((line) =>
      line.text.length > LONGEST_LINE ? { ...line, text: line.text.slice(0, 20), isLong: true } : line,
    ),
  };
}
