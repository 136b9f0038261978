import { expect, it } from 'vitest';
import { typeset } from '../../test/words.ts';
import { copyText, lineRects } from './join.ts';

it.each([
  [['a compu-', 'tation'], 'a computation'],
  [['вычис\u00AD', 'ление'], 'вычисление'],
  [['deriva\u00AD\u2010', 'tive'], 'derivative'],
  [['the Cauchy-', 'Schwarz rule'], 'the Cauchy-Schwarz rule'],
  [['a 3-', 'sphere'], 'a 3-sphere'],
  [['rarely—', 'except here'], 'rarely—except here'],
  [['rarely', '—except'], 'rarely—except'],
  [['pages 3–', '5'], 'pages 3–5'],
  [['это —', 'сумма'], 'это — сумма'],
  [['x -', 'y'], 'x - y'],
  [['ends in a dash-'], 'ends in a dash-'],
  [['e\uFB03cient \uFB02ow'], 'efficient flow'],
  [['Poincare\u0301 and don´t'], 'Poincaré and don´t'],
  [['x² in ℝ'], 'x² in ℝ'],
  [['微分 と', '積分'], '微分と積分'],
])('copies %j as %j', (lines, expected) => {
  expect(copyText(typeset(...lines))).toBe(expected);
});

it('rejoins a word across the empty word that some layers store for a line break', () => {
  const [first, second] = typeset('deriva-', 'tive');
  expect(copyText([first!, { ...first!, text: '' }, second!])).toBe('derivative');
});

it('marks a run of words with one box for each line', () => {
  const rects = lineRects(typeset('one two three', 'four five').slice(1, 4));
  expect(rects.map(({ x, w }) => [x.toFixed(2), w.toFixed(2)])).toEqual([
    ['0.14', '0.09'],
    ['0.10', '0.04'],
  ]);
});

it('follows a slanted line with boxes that stay low', () => {
  const words = typeset('a b c d e f g h').map((word, i) => ({ ...word, rect: { ...word.rect, y: 0.1 + 0.003 * i } }));
  expect(Math.max(...lineRects(words).map(({ h }) => h))).toBeLessThan(0.023);
});
