import type { Picture, Rect } from '@reader/pages';
import { expect, it } from 'vitest';
import { isNearlyBlank } from './blank.ts';

const [width, height] = [480, 720];

function sheet(ground: number, mark: number, areas: Rect[]): Picture {
  const data = new Uint8ClampedArray(4 * width * height).fill(ground);
  for (const { x, y, w, h } of areas) {
    for (let row = y; row < y + h; row++) data.fill(mark, 4 * (row * width + x), 4 * (row * width + x + w));
  }
  return { data, width, height };
}

const HALF_TITLE = { x: 160, y: 150, w: 160, h: 10 };
const TITLE = { x: 80, y: 150, w: 320, h: 40 };
const SCANNER_BED = { x: 0, y: 0, w: 30, h: height };

it.each([
  ['white paper', sheet(255, 0, []), true],
  ['a half title on a yellowed scan', sheet(205, 20, [HALF_TITLE, SCANNER_BED]), true],
  ['a bare black binding', sheet(10, 0, []), true],
  ['a title page', sheet(255, 0, [TITLE]), false],
  ['a dark cover with light lettering', sheet(30, 220, [TITLE]), false],
])('tells whether a sheet is nearly blank: %s', (_, picture, blank) => {
  expect(isNearlyBlank(picture)).toBe(blank);
});
