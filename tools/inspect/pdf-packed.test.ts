// Large black-and-white images in a PDF, which stay packed and are drawn by the DjVu decoder's kernels.
import type { Matrix } from '@reader/pages';
import { wholeSheet } from '@reader/viewer/engine/documents/document.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLOCK, colourAt, isInk, MIDDLES, pdfWith, SIDE } from './packed-pdf.ts';
import { addPage, differenceOf, openGenerated, pictureOf } from './generated-pdf.ts';
import { NEVER_CANCELLED } from './open.ts';
import { openPdf } from './pdf.ts';

async function bookWith(...what: Parameters<typeof pdfWith>) {
  const bytes = await pdfWith(...what);
  return openPdf({ size: bytes.length, read: async (offset, length) => bytes.slice(offset, offset + length) });
}

const PLACES: Record<string, Matrix> = {
  upright: [260, 0, 0, 200, 20.3, 50.6],
  mirrored: [-260, 0, 0, 200, 280, 50],
  'upside down': [260, 0, 0, -200, 20, 250],
  'on its side': [0, 260, -200, 0, 250, 20],
  skewed: [250, 9, -7, 200, 25, 40],
};

test.each(Object.entries(PLACES))('an image or a stencil lies %s, reduced or enlarged', async (_, matrix) => {
  for (const [isStencil, inkBit, side] of [
    [false, 0, 300],
    [false, 1, 1000],
    [true, 0, 1000],
    [true, 1, 300],
  ] as const) {
    const book = await bookWith(matrix, { isStencil, inkBit });
    const picture = await book.draw(wholeSheet(0, { width: side, height: side }), NEVER_CANCELLED);
    const [ink, ground] = isStencil ? ['255,0,0', '0,255,0'] : ['0,0,0', '255,255,255'];
    expect(MIDDLES.map(([x, y]) => colourAt(picture, matrix, x, y).join())).toEqual(
      MIDDLES.map(([x, y]) => (isInk(x, y) ? ink : ground)),
    );
    expect([...picture.data.subarray(0, 3)]).toEqual([0, 255, 0]);
  }
});

test.each([0, 90, 180, 270])(
  'a scan on a page turned by %i° shows the same with and without a canvas',
  async (Rotate) => {
    const scan = (after: string) =>
      openGenerated((pdf, context) => {
        const bits = Uint8Array.from({ length: 100 * 800 }, (_, at) => (isInk(8 * (at % 100), at / 100) ? 0 : 255));
        const entries = { Subtype: 'Image', Width: 800, Height: 800, BitsPerComponent: 1, ColorSpace: 'DeviceGray' };
        const Resources = { XObject: { I: context.register(context.stream(bits, entries)) } };
        addPage(pdf, { contents: `q 300 0 0 300 0 0 cm /I Do Q ${after}`, entries: { Resources, Rotate } });
      }).then((book) => pictureOf(book, 500, { x: 0, y: 100, w: 400, h: 400 }));
    const plain = await scan('');
    expect(differenceOf(plain, await scan('0 0 m n'))).toBeLessThan(0.5);
    expect(differenceOf(plain, await scan('1 0 0 rg 99 99 99 99 re f'))).toBeGreaterThan(1);
  },
);

test('a tile is exactly that part of the whole page', async () => {
  const size = { width: 900, height: 900 };
  const start = fc.integer({ min: 0, max: 799 });
  for (const matrix of [PLACES['upright']!, PLACES['on its side']!]) {
    const book = await bookWith(matrix);
    const { data } = await book.draw(wholeSheet(0, size), NEVER_CANCELLED);
    const whole = Buffer.from(data);
    await fc.assert(
      fc.asyncProperty(start, start, async (x, y) => {
        const tile = await book.draw({ sheet: 0, size, region: { x, y, w: 101, h: 101 } }, NEVER_CANCELLED);
        const rows = Array.from({ length: 101 }, (_, row) =>
          whole.subarray(4 * ((y + row) * 900 + x)).subarray(0, 404),
        );
        expect(Buffer.from(tile.data).equals(Buffer.concat(rows))).toBe(true);
      }),
      { numRuns: 20 },
    );
  }
});

test('an image that is cut short is blank from there on', async () => {
  const matrix = PLACES['upright']!;
  const book = await bookWith(matrix, { rows: 5 * BLOCK });
  const picture = await book.draw(wholeSheet(0, { width: SIDE, height: SIDE }), NEVER_CANCELLED);
  expect(MIDDLES.map(([x, y]) => colourAt(picture, matrix, x, y)[0])).toEqual(
    MIDDLES.map(([x, y]) => (isInk(x, y) && y < 5 * BLOCK ? 0 : 255)),
  );
});

test('an image that is off the page, or squashed flat, draws nothing', async () => {
  for (const matrix of [
    [260, 0, 0, 200, 900, 0],
    [260, 0, 0, 0, 20, 50],
  ] as Matrix[]) {
    const { data } = await (await bookWith(matrix)).draw(wholeSheet(0, { width: 60, height: 60 }), NEVER_CANCELLED);
    expect(new Set(new Uint32Array(data.buffer, data.byteOffset, 3600)).size).toBe(1);
  }
});
