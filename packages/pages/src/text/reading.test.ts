import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Word } from '../sheet.ts';
import { copyText } from './join.ts';
import { readWords } from './reading.ts';
import { sheetTextOf } from './sheet-text.ts';

const SHEET = { width: 1000, height: 1000 };

/** One line of type 10 high, with letters and spaces 5 wide. A run of underscores is a gap. */
const line = (x: number, row: number, text: string): Word[] =>
  [...text.matchAll(/[^ _]+/g)].map(({ 0: word, index }, at, all) => ({
    text: word,
    rect: { x: (x + 5 * index) / 1000, y: (50 + 12 * row) / 1000, w: word.length / 200, h: 0.01 },
    endsLine: at === all.length - 1,
  }));
const runOn = (...parts: Word[][]): Word[] =>
  parts.flat().map((word, at, all) => ({ ...word, endsLine: at === all.length - 1 }));
const read = (...lines: Word[][]) => copyText(readWords(lines.flat(), SHEET));

const column = (name: string, x: number, rows = 10, first = 0) =>
  Array.from({ length: rows }, (_, row) => line(x, first + row, `${name}${row} and so the line runs on to`));
const byRows = (...columns: Word[][][]) => columns[0]!.map((_, row) => runOn(...columns.map((lines) => lines[row]!)));
const plain = (...columns: Word[][][]) => copyText(columns.flat(2));

describe('columns', () => {
  const three = [column('a', 50), column('b', 210), column('c', 370)];

  it('are read down, however the file stores them', () => {
    expect(read(...byRows(...three))).toBe(plain(...three));
    expect(read(...[...three].reverse().flat())).toBe(plain(...three));
    expect(read(...three.flat().reverse())).toBe(plain(...three));
  });

  it('of three lines are known by their sentences', () => {
    const left = ['Water in a copper kettle is', 'slow to warm at first and', 'then it boils over.'];
    const right = ['Bread needs a hot oven and', 'a long rest before it is', 'baked at last.'];
    expect(read(...left.map((text, row) => runOn(line(50, row, text), line(220, row, right[row]!))))).toBe(
      [...left, ...right].join(' '),
    );
  });

  it.each([1, 2, 3])('keep their order on a sheet that is turned %i times', (turns) => {
    const turn = (word: Word): Word => {
      const { x, y, w, h } = word.rect;
      return { ...word, rect: { x: 1 - y - h, y: x, w: h, h: w } };
    };
    let words = byRows(...three).flat();
    for (let done = 0; done < turns; done++) words = words.map(turn);
    expect(read(words)).toBe(plain(...three));
  });

  it('keep their order on a scan that is askew', () => {
    const tall = [column('a', 50, 60), column('b', 210, 60)];
    const skew = ({ rect, ...word }: Word) => ({
      ...word,
      rect: { ...rect, x: rect.x + 0.03 * rect.y, y: rect.y - 0.03 * rect.x },
    });
    expect(
      read(
        byRows(...tall)
          .flat()
          .map(skew),
      ),
    ).toBe(plain(...tall));
  });

  it('of Hebrew are read from the right', () => {
    const mirror = (word: Word): Word => ({
      ...word,
      text: word.text.replace(/[a-z]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - 97 + 0x5d0)),
      rect: { ...word.rect, x: 1 - word.rect.x - word.rect.w },
    });
    expect(
      read(
        byRows(...three)
          .flat()
          .map(mirror),
      ),
    ).toBe(copyText(three.flat(2).map(mirror)));
  });

  it('say which half of a spread each stretch of the text is on', () => {
    const { text, anchors } = sheetTextOf(byRows(column('a', 100), column('b', 700)).flat(), SHEET);
    expect(anchors).toEqual([0, 35, text.indexOf('b0'), 65]);
  });
});

it('reads a table by rows, also when it is stored by columns', () => {
  const cells = [
    ['Metal', 'Copper', 'Common iron', 'Tin'],
    ['Melting point', '1085 degrees', '1538 degrees', '232 degrees'],
  ];
  const stored = cells.flatMap((texts, at) => texts.map((text, row) => line(50 + 120 * at, row, text)));
  expect(read(...stored)).toBe('Metal Melting point Copper 1085 degrees Common iron 1538 degrees Tin 232 degrees');
});

it('keeps each comment with its line of code', () => {
  const rows = Array.from({ length: 12 }, (_, row) =>
    line(50, row, `mov register ${row % 10}, memory of it____// load the next value from it`),
  );
  expect(read(...rows)).toBe(copyText(rows.flat()));
});

it('puts inline formulas, heads and numbers where they are printed, though they are drawn last or first', () => {
  const text = [
    line(50, 3, 'with one side _ and the area _______ it is'),
    line(50, 4, 'the best field of them all, as we saw'),
  ];
  expect(read(line(140, 9, '10'), ...text, line(120, 3, 'x'), line(195, 3, 'x(20−x)'), line(100, 0, 'Areas'))).toBe(
    'Areas with one side x and the area x(20−x) it is the best field of them all, as we saw 10',
  );
});

it('joins the letters of a recognised heading that is spaced out', () => {
  expect(read(line(50, 0, 'Т Е О Р Е М А   П Е Р В А Я'), line(50, 2, 'и в с'))).toBe('ТЕОРЕМА ПЕРВАЯ и в с');
});

it('gives every word once, wherever the words lie', async () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const small = fraction.map((value) => value / 8);
  const word = fc.record({ rect: fc.record({ x: fraction, y: fraction, w: small, h: small }), endsLine: fc.boolean() });
  await fc.assert(
    fc.property(fc.array(word, { maxLength: 120, size: 'max' }), (boxes) => {
      const words = boxes.map((box, at) => ({ ...box, text: `w${at}x` }));
      const texts = (all: Word[]) => all.map(({ text }) => text).sort();
      expect(texts(readWords(words, SHEET))).toEqual(texts(words));
    }),
  );
});
