import { expect, it } from 'vitest';
import { type Setting, typeset } from '../../test/words.ts';
import { outlineLines, proposeHeadings } from '../index.ts';

const prose = Array<string>(8).fill('the sum of the first few terms is found by pairing them off');
const spaced = (text: string, size = 1): (Setting | string)[] => [
  { text, size, skip: 2 },
  { text: prose[0]!, skip: 1 },
  ...prose,
];
const propose = (...sheets: (Setting | string)[][]): string[] =>
  proposeHeadings(sheets.map((lines) => outlineLines(typeset(...lines)))).map(
    ({ title, depth, place }) => `${place.sheet}: ${'>'.repeat(depth)}${title}`,
  );

it('gives numbered headings the depth of their numbers', () => {
  expect(
    propose([...spaced('1 Sums', 2), ...spaced('1.1 Pebbles'), ...spaced('1.1.1 Pairs')], [], spaced('Glossary', 2)),
  ).toEqual(['0: 1 Sums', '0: >1.1 Pebbles', '0: >>1.1.1 Pairs', '2: Glossary']);
});

it('gives unnumbered headings the depth of their type, and joins their lines', () => {
  const chapter = (label: string, title: string) => [
    { text: label, size: 1.3 },
    ...spaced(title, 2),
    ...spaced(`On ${title}`, 1.4),
  ];
  expect(
    propose(chapter('Глава 1', 'Суммы'), chapter('Chapter II', 'Limits'), chapter('Chapter 3', 'Areas')).slice(0, 4),
  ).toEqual(['0: Глава 1 Суммы', '0: >On Суммы', '1: Chapter II Limits', '1: >On Limits']);
});

it('skips running heads, captions, list items and the entries of a contents page', () => {
  const entries = [1, 2, 3, 4, 5, 6].map((n) => ({ text: `1.${n} Sums of powers . . . . ${n}`, skip: 1 }));
  const page = [
    '1.1 Pebbles',
    { text: prose[0]!, skip: 2 },
    ...spaced('Figure 2 A staircase', 1.2),
    ...spaced('2. Add the rows.'),
  ];
  expect(
    propose([{ text: 'Contents', size: 2 }, ...entries], [...prose, ...spaced('1.1 Pebbles')], page, page, page),
  ).toEqual(['0: Contents', '1: >1.1 Pebbles']);
});

it('keeps both lines of a numbered heading in the size of the text', () => {
  const lines = [{ text: '2.4 Application of the calculus to stochastic differential', skip: 2 }, 'equations'];
  expect(
    propose([...prose, ...lines, 'The sum of the first few terms is found by pairing them off', ...prose]),
  ).toEqual(['0: 2.4 Application of the calculus to stochastic differential equations']);
});

it('finds a paper’s unnumbered headings by their bold type or their name, and passes over a chart’s labels', () => {
  const text = ['The sum of the first few terms is found by pairing them off', ...prose];
  const bold = (title: string, skip = 1) => ({ text: title, skip, face: 'Times-Bold' });
  const chart = [{ text: 'Heat Against Time', size: 1.6, skip: 2 }, '100', '50', '0', 'Figure 1: A chart.'];
  const first = [...text, bold('Heating the water over a slow flame without a lid on'), bold('the kettle', 0), ...text];
  const second = [...text, ...chart, ...text, { text: 'Results and Discussion', skip: 1 }, ...text];
  expect(propose(first, second)).toEqual([
    '0: Heating the water over a slow flame without a lid on the kettle',
    '1: Results and Discussion',
  ]);
});

it('proposes nothing for a book without text', () => {
  expect(propose([], [])).toEqual([]);
});
