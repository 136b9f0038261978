import { expect, it } from 'vitest';
import { typeset } from '../../test/words.ts';
import { titleOnSheet } from './title.ts';

const prose = Array<string>(14).fill('the sum of the series is bounded by a constant');

it('takes the largest lines of a first page, past its running head and a stamp up the margin', () => {
  const stamp = { text: 'preprint', rect: { x: 0.02, y: 0.3, w: 0.02, h: 0.1 }, endsLine: true };
  const words = typeset(
    'Journal of Sums',
    { text: 'Bounds for sums', size: 1.7, skip: 2 },
    { text: 'of small primes', size: 1.7 },
    { text: 'Ada King', size: 1.2, skip: 1 },
    ...prose,
  );
  expect(titleOnSheet([stamp, ...words])).toBe('Bounds for sums of small primes');
});

it('takes nothing from plain text or a blank page', () => {
  expect(titleOnSheet(typeset(...prose))).toBeNull();
  expect(titleOnSheet([])).toBeNull();
});
