import { describe, expect, it } from 'vitest';
import { FONT_NAMES, fontlessPdf, lettersIn } from './fontless-pdf.ts';
import { differenceOf, pictureOf, sourceOf } from './generated-pdf.ts';
import { openPdf } from './pdf.ts';

const SIDE = 600;
/** One wrong letter of the 28 makes more than 0.2. */
const SAME = 0.05;

describe.each(['names', 'glyph numbers', 'mapped glyph numbers'] as const)('letters addressed by %s', (addressing) => {
  it.each(FONT_NAMES)('are drawn in %s for %j', async (family, names) => {
    const book = await openPdf(sourceOf(await fontlessPdf(names, addressing)));
    expect(differenceOf(await pictureOf(book, SIDE), lettersIn(family, SIDE))).toBeLessThan(SAME);
  });
});

it.each([
  ['Tinos', 'Georgia'],
  ['Arimo', 'ABCDEF+Verdana'],
  ['Cousine', 'Consolas'],
  ['Tinos', 'TimesNewRomanCyr'],
])('%s stands in for %s', async (family, name) => {
  const names = ['', '-Bold', '-Italic', '-BoldItalic'].map((style) => name + style);
  const book = await openPdf(sourceOf(await fontlessPdf(names, 'names')));
  expect(differenceOf(await pictureOf(book, SIDE), lettersIn(family, SIDE))).toBeLessThan(SAME);
});
