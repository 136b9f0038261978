import { expect, it } from 'vitest';
import { readingOrder } from './reading-order.ts';

/** One box for each word, in type 10 high on lines 12 apart. `widths` are those of the lines. */
function lines(name: string, left: number, top: number, widths: number[], step = 12) {
  return widths.flatMap((width, row) => {
    const words = [];
    for (let x = 0, n = row; x < width; n++) {
      const end = width - x < 45 ? width : x + 14 + ((n * 7) % 23);
      words.push({ name, left: left + x, right: left + end, top: top + row * step, bottom: top + row * step + 10 });
      x = end + 3;
    }
    return words;
  });
}
const full = (count: number, width: number) =>
  Array.from({ length: count }, (_, i) => (i % 9 === 8 ? width / 2 : width));
const ragged = (count: number, most: number, seed = 0) =>
  Array.from({ length: count }, (_, i) => most * (0.35 + (((i + seed) * 37) % 65) / 100));
const figure = (name: string, left: number, top: number, width: number, height: number) => [
  { name, left, top, right: left + width, bottom: top + height },
];
type Boxes = ReturnType<typeof figure>;
const order = (parts: Boxes[], rightToLeft = false) =>
  readingOrder(
    parts.flat().sort((a, b) => a.top - b.top),
    { rightToLeft },
  ).map(({ items }) => [...new Set(items.map(({ name }) => name))].sort().join('+'));

it('reads a title, then down each of any number of columns', () => {
  const page = [lines('title', 100, 0, [300]), ...[0, 1, 2, 3].map((i) => lines(`${i}`, i * 130, 40, full(30, 120)))];
  expect(order(page)).toEqual(['title', '0', '1', '2', '3']);
  expect(order(page, true)).toEqual(['title', '3', '2', '1', '0']);
});

it('finishes the columns above a figure that spans them', () => {
  const pair = (name: string, top: number) => [0, 1].map((i) => lines(name + i, i * 250, top, full(12, 240)));
  expect(order([...pair('a', 0), figure('figure', 50, 160, 400, 100), ...pair('b', 280)]).join(' ')).toBe(
    'a0 a1 figure b0 b1',
  );
});

it('keeps the ends of a running head and foot out of the columns', () => {
  const head = [lines('head', 0, 0, [20]), lines('head', 390, 0, [100]), lines('foot', 0, 430, [60])];
  expect(order([...head, lines('a', 0, 30, full(30, 240)), lines('b', 250, 30, full(30, 240))])).toEqual([
    'head',
    'a',
    'b',
    'foot',
  ]);
});

it.each<[string, Boxes[]]>([
  ['a last column of three lines', [lines('a', 0, 0, full(40, 240)), lines('b', 250, 0, [240, 240, 90])]],
  [
    'columns though one line sticks out into the gutter',
    [lines('a', 0, 0, full(30, 240).with(14, 248)), lines('b', 250, 0, full(30, 240))],
  ],
  ['text beside a figure', [lines('a', 0, 0, full(8, 240)), figure('b', 260, 0, 150, 94)]],
  ['notes in the margin', [lines('a', 0, 0, full(30, 300)), lines('b', 320, 40, ragged(7, 80), 9.5)]],
  [
    'an index',
    [
      lines('a', 0, 0, ragged(20, 150)),
      lines('a', 0, 258, ragged(20, 150)),
      lines('b', 200, 0, ragged(9, 150, 3)),
      lines('b', 200, 126, ragged(30, 150, 5)),
    ],
  ],
  [
    'references with hanging labels',
    [lines('a', 0, 0, full(30, 240)), lines('b', 260, 0, Array(10).fill(15), 36), lines('b', 283, 0, full(30, 217))],
  ],
])('divides %s', (_, page) => {
  expect(order(page)).toEqual(['a', 'b']);
});

it('looks past a rule in the gutter and a frame', () => {
  const rules = [figure('rule', 249, 0, 1, 360), figure('frame', -10, -10, 520, 380)];
  expect(order([lines('a', 0, 0, full(30, 240)), lines('b', 260, 0, full(30, 240)), ...rules])).toEqual([
    'a',
    'b',
    'frame',
    'rule',
  ]);
});

it.each<[string, Boxes[]]>([
  ['a table', [0, 1, 2].map((i) => lines('a', i * 150, 0, ragged(30, 120, i)))],
  ['a matrix', [0, 1, 2, 3, 4, 5].map((i) => lines('a', i * 40, 0, Array(8).fill(25)))],
  ['code with comments', [lines('a', 0, 0, ragged(25, 200)), lines('a', 230, 24, ragged(8, 180), 24)]],
  ['numbered formulas', [lines('a', 80, 0, full(12, 240), 24), lines('a', 400, 0, Array(12).fill(22), 24)]],
  ['contents', [lines('a', 0, 0, ragged(30, 300)), lines('a', 400, 0, Array(30).fill(15))]],
  [
    'terms and their definitions',
    [0, 1, 2, 3, 4].flatMap((i) => [lines('a', 0, i * 60, [90]), lines('a', 110, i * 60, [280, 280, 280, 100])]),
  ],
])('keeps %s whole', (_, page) => {
  expect(order(page)).toEqual(['a']);
});
