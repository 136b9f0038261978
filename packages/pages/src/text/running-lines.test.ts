import { expect, it } from 'vitest';
import { type Setting, typeset } from '../../test/words.ts';
import { copyText } from './join.ts';
import { withoutRunningLines } from './running-lines.ts';

const page = (head: string, first: string, foot: string) =>
  typeset(
    head,
    { text: first, skip: 1 },
    ...Array.from({ length: 38 }, (_, row): Setting => ({ text: `${first} ${'abc'.repeat(row % 5)}` })),
    { text: foot, skip: 1 },
  );
function ends(own: ReturnType<typeof page>, ...others: [number, ReturnType<typeof page>][]) {
  const words = withoutRunningLines(own, new Map(others));
  return [copyText(words.slice(0, 1)), copyText(words.slice(-1))];
}

it('passes over a head that recurs, though misread, and a number by itself', () => {
  expect(ends(page('Sums and Slopes', 'one', '– 12 –'), [2, page('Surns and Slopes', 'two', '14')])).toEqual([
    'one',
    'abcabc',
  ]);
});

it('passes over a head that changes, by its number', () => {
  expect(
    ends(page('Peaks and valleys      12', 'one', 'end'), [1, page('13      Tangent lines', 'two', 'fin')]),
  ).toEqual(['one', 'end']);
});

it('keeps a title, a footnote and an equation’s number', () => {
  const next = page('Sums and Slopes', 'two', '13 See below.');
  expect(ends(page('Limits', 'one', '12 See page'), [1, next])).toEqual(['Limits', 'page']);
  expect(ends(page('Limits', 'one', '(12)'), [1, next])).toEqual(['Limits', '(12)']);
});
