// Sets pages of made-up letters, and remembers what it put where. It needs no font.
import type { Picture } from '../src/index.ts';
import type { Box } from '../src/print/blobs.ts';
import { boxAround } from '../src/layout/boxes.ts';
import { noise } from './pictures.ts';

export type Kind =
  | 'prose'
  | 'fromLastPage'
  | 'toNextPage'
  | 'heading'
  | 'list'
  | 'insetItem'
  | 'formula'
  | 'table'
  | 'code'
  | 'figure'
  | 'framed'
  | 'titled'
  | 'deepIndex'
  | 'punctuated'
  | 'labelled'
  | 'lastIndex'
  | 'longFraction'
  | 'footnoteRule'
  | 'squares';

export interface PagePlan {
  seed: number;
  /** In pixels. */
  em: number;
  /** In ems. */
  leading: number;
  /** What each column holds. */
  columns: Kind[][];
  hasHead?: boolean;
  hasPageNumber?: boolean;
  /** An old-style number, and a space away a title in small capitals. */
  hasFoot?: boolean;
  /** How far the middle of each line sags, in ems. */
  bend?: number;
  isMirrored?: boolean;
}

export interface TypesetPage {
  picture: Picture;
  /** In reading order. A word that was broken at a line end has two parts. */
  words: Box[][];
  hyphens: Box[];
  /** What must stay in one piece. */
  wholes: Box[];
  /** Equation numbers. */
  numbers: Box[];
}

/** Strokes as left, top, right and bottom, in ems from the start of the letter's baseline. */
type Glyph = [number, number, number, number][];

const stem = (x: number, top = -0.46, bottom = 0): Glyph => [[x, top, x + 0.09, bottom]];
const arch = (width: number): Glyph => [...stem(0), [0, -0.46, width, -0.38], ...stem(width - 0.09)];
const ring = (width: number): Glyph => [...arch(width), [0, -0.08, width, 0]];
const LETTERS: Glyph[] = [
  arch(0.4),
  arch(0.34),
  ring(0.42),
  ring(0.3),
  [...arch(0.66), ...stem(0.28)],
  [...stem(0, -0.7), [0, -0.08, 0.16, 0]],
  [...arch(0.4), ...stem(0, -0.7)],
  [...ring(0.42), ...stem(0, -0.46, 0.22)],
  [...stem(0), ...stem(0, -0.68, -0.58)],
];
const DIGIT: Glyph = [...ring(0.38), ...stem(0.29, -0.68), [0, -0.68, 0.38, -0.6]];
const SUPERSCRIPT: Glyph = [
  [0, -0.95, 0.07, -0.45],
  [0, -0.95, 0.25, -0.88],
];
const EQUALS: Glyph = [
  [0, -0.37, 0.66, -0.31],
  [0, -0.19, 0.66, -0.13],
];
const BRACKET: Glyph = [
  [0, -0.75, 0.09, 0.25],
  [0, -0.75, 0.2, -0.68],
];
const INTEGRAL: Glyph = [
  [0.2, -1.35, 0.3, 0.85],
  [0.2, -1.35, 0.5, -1.25],
  [0, 0.75, 0.3, 0.85],
];
const HYPHEN: Glyph = [[0, -0.27, 0.27, -0.19]];
const DASH: Glyph = [[0, -0.27, 0.95, -0.2]];
const STOP: Glyph = [[0, -0.11, 0.11, 0]];
const BULLET: Glyph = [[0, -0.42, 0.3, -0.12]];
const SQUARE: Glyph = [-0.8, -0.53, -0.26, 0.02]
  .map((y): Glyph[number] => [0, y, 0.86, y + 0.07])
  .concat(...[0, 0.38, 0.77].map((x) => stem(x, -0.8, 0.09)));
const LETTER_GAP = 0.07;
const SPACE = 0.32;
const MARGIN = 3;

const widthOf = (glyph: Glyph): number => Math.max(...glyph.map((stroke) => stroke[2]));
const lengthOf = (word: Glyph[]): number => word.reduce((sum, glyph) => sum + widthOf(glyph) + LETTER_GAP, -LETTER_GAP);

export function typeset({
  seed = 1,
  em = 20,
  leading = 1.25,
  columns = [['prose', 'prose']],
  hasHead = false,
  hasPageNumber = false,
  hasFoot = false,
  bend = 0,
  isMirrored = false,
}: Partial<PagePlan>): TypesetPage {
  const measure = columns.length > 1 ? 24 : 36;
  const width = Math.round((columns.length * (measure + 2) - 2 + 2 * MARGIN) * em);
  const strokes: Box[] = [];
  const page: Omit<TypesetPage, 'picture'> = { words: [], hyphens: [], wholes: [], numbers: [] };
  let drawn = 0;
  const pick = (count: number): number => Math.floor(noise(seed, ++drawn) * count);
  const word = (letters = 2 + pick(7)): Glyph[] =>
    Array.from({ length: letters }, () => LETTERS[pick(LETTERS.length)]!);

  function put(glyph: Glyph, x: number, y: number, size = 1): Box {
    const sag = Math.round(bend * em * Math.sin((Math.PI * x * em) / width));
    const boxes = glyph.map(([left, top, right, bottom]) => {
      const [from, to] = [
        Math.round(x * em) + Math.round(left * size * em),
        Math.round(x * em) + Math.round(right * size * em),
      ];
      const foot = Math.round(y * em) + sag;
      return {
        left: isMirrored ? width - to : from,
        top: foot + Math.round(top * size * em),
        right: isMirrored ? width - from : to,
        bottom: foot + Math.round(bottom * size * em),
      };
    });
    strokes.push(...boxes);
    return boxAround(boxes);
  }

  const putWord = (glyphs: Glyph[], x: number, y: number, size = 1): Box =>
    boxAround(
      glyphs.map((glyph, at) =>
        put(glyph, x + (at > 0 ? lengthOf(glyphs.slice(0, at)) + LETTER_GAP : 0) * size, y, size),
      ),
    );

  let y = 0;

  /** Justified, with a word broken at the end of some lines, and a short last line. */
  function paragraph(first: number, left: number, right: number, lines: number, ends = true): void {
    let rest: Glyph[] | null = null;
    for (let line = 0; line < lines; line++, y += leading) {
      const isLast = ends && line === lines - 1;
      const start = line === 0 ? first : left;
      const room = isLast ? (right - start) / 2 : right - start;
      const isContinued = rest !== null;
      const words = [rest ?? word(4)];
      const length = (): number => words.reduce((sum, one) => sum + lengthOf(one), 0);
      while (length() + words.length * SPACE < room - 5.5)
        words.push(pick(12) === 0 ? [...word(), SUPERSCRIPT] : word());
      while (length() + words.length * SPACE < room - 3) words.push(word(2));
      words.push(word(4));
      rest = !isLast && !isMirrored && line % 3 === 1 ? word(4) : null;
      const ending = isLast ? [STOP] : rest ? [HYPHEN] : [];
      const space = isLast ? SPACE : (room - length() - lengthOf(ending) - LETTER_GAP) / (words.length - 1);
      let x = start;
      words.forEach((glyphs, at) => {
        const box = putWord(at === words.length - 1 && isLast ? [...glyphs, STOP] : glyphs, x, y);
        if (at === 0 && isContinued) page.words.at(-1)!.push(box);
        else page.words.push([box]);
        x += lengthOf(glyphs) + space;
      });
      if (rest) page.hyphens.push(put(HYPHEN, x - space + LETTER_GAP, y));
    }
  }

  /** A full line that starts and ends with given words. */
  function lineWith(first: Glyph[][], last: Glyph[], left: number, right: number): void {
    const words = [...first, last];
    const spare = (): number => words.reduce((room, one) => room - lengthOf(one), right - left);
    while (spare() - words.length * SPACE > 2.2) words.splice(-1, 0, word(3));
    let x = left;
    for (const glyphs of words) {
      page.words.push([putWord(glyphs, x, y)]);
      x += lengthOf(glyphs) + spare() / (words.length - 1);
    }
    y += leading;
  }

  function whole(height: number, draw: () => void): void {
    const before = strokes.length;
    y += 1.2;
    draw();
    page.wholes.push(boxAround(strokes.slice(before)));
    y += height + 1.2;
  }

  const outline = (w: number, h: number): Glyph => [
    [0, 0, w, 0.08],
    [0, 0, 0.08, h],
    [w - 0.08, 0, w, h],
    [0, h - 0.08, w, h],
  ];

  const KINDS: Record<Kind, (left: number, right: number) => void> = {
    prose: (left, right) => paragraph(left + 1.5, left, right, 3 + pick(3)),
    fromLastPage: (left, right) => paragraph(left, left, right, 3),
    toNextPage: (left, right) => paragraph(left + 1.5, left, right, 3, false),
    heading(left) {
      y += 1.4;
      page.words.push([putWord(word(6), left, y, 1.4)], [putWord(word(5), left + 7, y, 1.4)]);
      y += 2.2;
    },
    list(left, right) {
      for (let item = 0; item < 2; item++) {
        page.words.push([put(BULLET, left + 1, y)]);
        paragraph(left + 2, left + 2, right, 2);
      }
    },
    insetItem(left, right) {
      page.words.push([put(BULLET, left + 0.7, y)]);
      paragraph(left + 2, left + 2, right - 2, 2, false);
      y += 1;
    },
    formula(left, right) {
      whole(1.6, () => {
        const terms = [
          [INTEGRAL],
          [BRACKET, ...word(1), SUPERSCRIPT, BRACKET],
          [EQUALS],
          [...word(1), SUPERSCRIPT],
          [EQUALS],
          [DIGIT, BRACKET, ...word(1), BRACKET],
        ];
        terms.forEach((term, at) => putWord(term, (left + right) / 2 - 6 + 2 * at, y));
      });
      page.numbers.push(putWord([BRACKET, DIGIT, BRACKET], right - 0.95, y - 2.8));
    },
    table: (left) =>
      whole(4 * leading, () => {
        for (let cell = 0; cell < 12; cell++)
          putWord(cell % 3 ? [DIGIT, DIGIT] : word(5), left + 3 + 6.5 * (cell % 3), y + Math.floor(cell / 3) * leading);
      }),
    code: (left) =>
      whole(4 * leading, () => {
        for (let line = 0; line < 4; line++) {
          for (let cell = 2 * (line % 3); cell < 22 + 3 * line; cell++) {
            const glyph = LETTERS[[0, 1, 2, 3, 6, 7][pick(6)]!]!;
            // Some listings have no spaces.
            if (seed % 2 === 0 || (cell + line) % 6 !== 5)
              put(glyph, left + 1 + 0.6 * cell + 0.3 - widthOf(glyph) / 2, y + line * leading);
          }
        }
      }),
    figure: (left) =>
      whole(7, () => {
        put([...outline(14, 6), [7, 0, 7.08, 6], [0, 3, 14, 3.08]], left + 5, y - 0.8);
        putWord(word(4), left + 7, y + 1);
      }),
    framed(left, right) {
      const top = (y += 0.4);
      y += 1.6;
      paragraph(left + 1, left + 1, right - 1, 3);
      put(outline(right - left, y - top), left, top);
      y += 2;
    },
    titled(left, right) {
      const top = (y += 1.2);
      const title = [0, 7, 6, 1, 7].map((letter) => LETTERS[letter]!);
      const [middle, half] = [(right - left) / 2, lengthOf(title) / 2];
      page.words.push([putWord(title, left + middle - half, top + 0.2)]);
      y += 1.8;
      paragraph(left + 1, left + 1, right - 1, 3);
      const sides = outline(right - left, y - top).slice(1);
      put([...sides, [0, 0, middle - half - 0.4, 0.08], [middle + half + 0.4, 0, right - left, 0.08]], left, top);
      y += 2;
    },
    deepIndex(left, right) {
      paragraph(left + 1.5, left, right, 3);
      const [x, line] = [page.words.at(-1)![0]!.right / em + SPACE, y - leading];
      const [hanging, tall] = [LETTERS[7]!, LETTERS[6]!];
      const levels = [
        put(tall, x, line),
        put(hanging, x + 0.5, line + 0.35, 0.8),
        put(tall, x + 0.9, line + 0.85, 0.8),
      ];
      page.words.push([boxAround(levels)]);
      y += 1;
    },
    punctuated(left, right) {
      const interval = [
        [BRACKET, DIGIT, STOP],
        [DIGIT, BRACKET],
      ];
      lineWith([word(6), ...interval, word(6), [STOP]], [...word(4), LETTERS[0]!, DASH], left + 1.5, right);
      paragraph(left, left, right, 2);
    },
    labelled(left, right) {
      const [small, dotted] = [LETTERS[1]!, LETTERS[8]!];
      lineWith([[BRACKET, small, small, BRACKET]], word(4), left, right);
      page.words.push([putWord([small, dotted, small], left, y)]);
      y += 2 * leading;
    },
    lastIndex(left, right) {
      const [small, hanging] = [LETTERS[2]!, LETTERS[7]!];
      lineWith([Array<Glyph>(9).fill(hanging)], word(4), left, right);
      const base = Array<Glyph>(6).fill(small);
      page.words.push([putWord(base, left, y)], [put(small, left + lengthOf(base) + 0.1, y - 0.42, 0.6)]);
      y += 2 * leading;
    },
    longFraction: (left, right) =>
      whole(2, () => {
        const terms = (from: number, to: number, line: number): void => {
          for (let x = from; x < to; x += 3) putWord([BRACKET, ...word(1), SUPERSCRIPT, BRACKET, EQUALS], x, line);
        };
        terms(left, left + 1, y + 0.6);
        put([[0, -0.28, 15, -0.22]], left + 4, y + 0.6);
        terms(left + 4.5, left + 17, y - 0.1);
        putWord(word(5), left, y + 1.7);
        terms(left + 20, right - 3, y + 0.6);
        put(INTEGRAL, right - 0.5, y + 0.6);
      }),
    footnoteRule(left) {
      put([[0, 0, 11, 0.06]], left, y - 1.5);
      y += 0.2;
    },
    squares(left, right) {
      for (let line = 0; line < 4; line++, y += leading + 0.4)
        for (let x = left + (line === 0 ? 2 : 0); x < (line === 3 ? left + 9 : right); x++)
          page.words.push([put(SQUARE, x, y)]);
    },
  };

  if (hasHead) page.words.push([putWord([DIGIT, DIGIT], MARGIN, MARGIN)], [putWord(word(8), width / em / 2, MARGIN)]);
  columns.forEach((kinds, column) => {
    y = MARGIN + 3;
    const left = MARGIN + column * (measure + 2);
    for (const kind of kinds) KINDS[kind](left, left + measure);
  });
  if (hasPageNumber) page.words.push([putWord([DIGIT, DIGIT], width / em / 2, boxAround(strokes).bottom / em + 3)]);
  if (hasFoot) {
    const [small, line] = [LETTERS[2]!, boxAround(strokes).bottom / em + 1.8];
    page.words.push([putWord([small, small], MARGIN, line)], [putWord(Array(12).fill(small), MARGIN + 1.4, line)]);
  }

  const height = boxAround(strokes).bottom + Math.round(MARGIN * em);
  const pixels = new Int32Array(width * height).fill(-1);
  for (const { left, top, right, bottom } of strokes)
    for (let row = top; row < bottom; row++) pixels.fill(255 << 24, row * width + left, row * width + right);
  return { ...page, picture: { width, height, data: new Uint8ClampedArray(pixels.buffer) } };
}
