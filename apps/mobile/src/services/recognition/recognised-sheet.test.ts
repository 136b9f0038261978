import { expect, it } from 'vitest';
import { doneResult, type PageResult, resultOf, withResult, wordsOf } from './recognised-sheet';

const read = (text: string) => doneResult('eng', [{ text, rect: { x: 0.123456, y: 0, w: 1, h: 1 }, endsLine: true }]);
const failure: PageResult = { status: 'failed', cause: 'slow' };

it('joins the halves of a sheet from the left, and counts it done once both are', () => {
  const half = withResult(undefined, 'right', read('second'));
  expect([resultOf(half, 'left'), resultOf(half, 'whole')]).toEqual([undefined, undefined]);
  const both = withResult(half, 'left', read('first'));
  expect(resultOf(both, 'whole')?.status).toBe('done');
  expect(wordsOf(both)).toMatchObject([{ text: 'first', rect: { x: 0.1235 }, endsLine: true }, { text: 'second' }]);
});

it('redoes one half of a sheet that was read whole, and keeps the words of the other', () => {
  const word = (text: string, x: number) => ({ text, rect: { x, y: 0, w: 0.1, h: 0.1 }, endsLine: false });
  const whole = withResult(undefined, 'whole', doneResult('eng', [word('left', 0.1), word('right', 0.42)]));
  expect(resultOf(whole, 'left')?.status).toBe('done');
  const cut = { top: 0.4, bottom: 0.4 };
  const left = withResult(whole, 'left', read('new'), cut);
  expect(wordsOf(left)).toMatchObject([{ text: 'new' }, { text: 'right', endsLine: true }]);
  expect(wordsOf(withResult(whole, 'right', read('new'), cut))).toMatchObject([{ text: 'left' }, { text: 'new' }]);
  expect(wordsOf(withResult(left, 'whole', read('again')))).toMatchObject([{ text: 'again' }]);
});

it('marks a failure, but keeps words that were read before', () => {
  expect(resultOf(withResult(undefined, 'left', failure), 'left')).toEqual(failure);
  expect(wordsOf(withResult({ whole: read('kept') }, 'whole', failure))).toMatchObject([{ text: 'kept' }]);
});
