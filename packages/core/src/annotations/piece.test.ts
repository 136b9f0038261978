import { expect, test } from 'vitest';
import { newAnnotation } from './annotation.ts';
import { pieceOf, quoteBesidePiece } from './piece.ts';

const RECT = { x: 0.3, y: 0.4, w: 0.4, h: 0.1 };
const SHEET = { width: 400, height: 600 };
const scrap = (text: string) =>
  newAnnotation(
    { id: 'a', bookId: 'b', type: 'scrap', color: '#FEF08A' },
    { text, place: { sheet: 0, x: 0, y: 0 }, rects: [RECT] },
  );

test.each([
  ['Every bounded sequence has a limit point.', false, true],
  ['If x = 0 then the sum is zero.', false, true],
  ['任何有界数列都有收敛的子列', false, true],
  ['it is so', false, true],
  ['1914', false, true],
  ['⎛ 1 0 ⎞ ⎝ 0 1 ⎠', true, false],
  ['1 2 3 4 5 6', true, false],
  ['∫ f(x) dx = F(b) − F(a)', true, false],
  ['The series then has the closed form a + b x + c x 2 = 0 which is proved in the next chapter below', true, true],
])('%s: shown with its piece %s, with its quote %s', (text, hasPiece, hasQuote) => {
  expect(pieceOf(scrap(text), SHEET) !== null).toBe(hasPiece);
  expect(quoteBesidePiece(scrap(text))).toBe(hasQuote ? text : null);
});

test('a box is its own piece, and a drawing has print around it, within the sheet', () => {
  expect(pieceOf(scrap(''), SHEET)).toEqual(scrap('').rect);
  const { x, y, w, h } = pieceOf({ ...scrap(''), type: 'drawing', rect: { x: 0.98, y: 0, w: 0.01, h: 0 } }, SHEET)!;
  expect([x + w, y]).toEqual([1, 0]);
  expect(w).toBeGreaterThan(0.2);
  expect(h).toBeGreaterThan(0.02);
});
