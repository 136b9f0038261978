// Type 3 fonts, whose glyphs are small drawings or bitmaps.
import type { PDFContext } from 'pdf-lib';
import { expect, it, vi } from 'vitest';
import { addPage, colourAt, differenceOf, openGenerated, pictureOf } from './generated-pdf.ts';
import { nodePlatform } from './pdf.ts';

const GLYPHS = {
  bitmap: 'q 8 0 0 8 0 -2 cm BI /IM true /W 8 /H 4 /BPC 1 /F /AHx ID 0F3FC381> EI Q',
  ring: '0 0 8 8 re 2 2 4 4 re f*',
  line: '2 w 1 1 m 7 7 l S',
  space: '',
};

/** pdf.js draws a glyph itself if it begins with anything but a fill. */
function fontWith(context: PDFContext, beginning: string) {
  const names = Object.keys(GLYPHS);
  const streams = Object.entries(GLYPHS).map(([name, body]) => [
    name,
    context.register(context.stream(`10 0 -4 -6 12 12 d1 ${beginning} ${body}`)),
  ]);
  const shape = { FontBBox: [-4, -6, 12, 12], FontMatrix: [0.1, 0, 0, 0.1, 0, 0] };
  const codes = { FirstChar: 97, LastChar: 100, Widths: [10, 10, 10, 5], Encoding: { Differences: [97, ...names] } };
  return { Type: 'Font', Subtype: 'Type3', CharProcs: Object.fromEntries(streams), ...shape, ...codes };
}

const drawn = (text: string, beginning = '') =>
  openGenerated((pdf, context) => {
    const Resources = { Font: { F: fontWith(context, beginning) } };
    addPage(pdf, { contents: `BT /F 20 Tf 30 TL 20 250 Td ${text} ET`, entries: { Resources } });
  }).then((book) => pictureOf(book, 600));

it.each([
  ['plain', '(aabbdab) Tj (ba) Tj'],
  ['spaced', '3 Tc 80 Tz 9 Ts [(ab) -375 (ab) 200 (a)] TJ (b) Tj'],
  ['in two colours and sizes', "(abab) Tj 1 0 0 rg (abab) ' /F 10 Tf (abab) ' /F 120 Tf 0 -120 Td (aa) Tj"],
  ['slanted, mirrored and turned', '1 0 .25 1 20 250 Tm (aabb) Tj /F -20 Tf (aabb) Tj 0 1 -1 0 99 199 Tm (aabb) Tj'],
  ['with a stroked glyph', '(aacbb) Tj (ab) Tj'],
])('text that is %s looks as pdf.js draws it', async (_, text) => {
  const [ours, stock, blank] = [await drawn(text), await drawn(text, '1 i'), await drawn('')];
  expect(differenceOf(ours, stock)).toBeLessThan(0.03 * differenceOf(blank, stock));
});

it('a glyph that comes again is copied from one small picture', async () => {
  const made = vi.spyOn(nodePlatform, 'createCanvas');
  const picture = await drawn('(bbbbbbbbd) Tj (a) Tj');
  expect(made.mock.calls.filter(([width]) => width > 1 && width < 100)).toEqual([[32, 32]]);
  expect([324, 336].map((x) => colourAt(picture, x, 84)[0])).toEqual([0, 255]);
  made.mockRestore();
});
