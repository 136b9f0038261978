// Large black-and-white images in a PDF, which stay packed and are drawn by the DjVu decoder's kernels.
import type { Matrix, Picture } from '@reader/pages';
import { wholeSheet } from '@reader/viewer/engine/documents/document.ts';
import * as fc from 'fast-check';
import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
  rgb,
  setFillingRgbColor,
} from 'pdf-lib';
import { expect, test } from 'vitest';
import { NEVER_CANCELLED } from './open.ts';
import { openPdf } from './pdf.ts';

const SIDE = 300;
/** Not a whole number of bytes wide, and large enough to stay packed. */
const IMAGE = { width: 603, height: 450 };
const BLOCK = 37;

/** Blocks with no symmetry, so that any flip or turn shows. */
const isInk = (x: number, y: number) => (Math.floor(x / BLOCK) ** 2 + 3 * Math.floor(y / BLOCK)) % 5 < 2;

function packed(rows: number, inkBit: 0 | 1): Uint8Array {
  const rowBytes = Math.ceil(IMAGE.width / 8);
  const data = new Uint8Array(rowBytes * rows);
  for (let y = 0; y < rows; y++)
    for (let x = 0; x < IMAGE.width; x++)
      if (isInk(x, y) === (inkBit === 1)) data[y * rowBytes + (x >> 3)]! |= 0x80 >> (x & 7);
  return data;
}

/** The image lies on a green page, and a stencil is painted red. */
async function bookWith(matrix: Matrix, { isStencil = false, inkBit = 0 as 0 | 1, rows = IMAGE.height } = {}) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([SIDE, SIDE]);
  const image = pdf.context.flateStream(packed(rows, inkBit), {
    Subtype: 'Image',
    Width: IMAGE.width,
    Height: IMAGE.height,
    BitsPerComponent: 1,
    Decode: [inkBit, 1 - inkBit],
    ...(isStencil ? { ImageMask: true } : { ColorSpace: 'DeviceGray' }),
  });
  const name = page.node.newXObject('Scan', pdf.context.register(image));
  page.drawRectangle({ width: SIDE, height: SIDE, color: rgb(0, 1, 0) });
  page.pushOperators(
    pushGraphicsState(),
    setFillingRgbColor(1, 0, 0),
    concatTransformationMatrix(...matrix),
    drawObject(name),
    popGraphicsState(),
  );
  const bytes = await pdf.save();
  return openPdf({ size: bytes.length, read: async (offset, length) => bytes.slice(offset, offset + length) });
}

function colourAt({ data, width }: Picture, [a, b, c, d, e, f]: Matrix, x: number, y: number): number[] {
  const [u, v] = [x / IMAGE.width, 1 - y / IMAGE.height];
  const [column, row] = [a * u + c * v + e, SIDE - (b * u + d * v + f)].map((at) => Math.floor((at * width) / SIDE));
  return [...data.subarray(4 * (row! * width + column!)).subarray(0, 3)];
}

const PLACES: Record<string, Matrix> = {
  upright: [260, 0, 0, 200, 20.3, 50.6],
  mirrored: [-260, 0, 0, 200, 280, 50],
  'upside down': [260, 0, 0, -200, 20, 250],
  'on its side': [0, 260, -200, 0, 250, 20],
  skewed: [250, 9, -7, 200, 25, 40],
};
const MIDDLES = Array.from({ length: 16 * 12 }, (_, at) => [(at % 16) + 0.5, Math.floor(at / 16) + 0.5]).map(
  ([x, y]) => [x! * BLOCK, y! * BLOCK] as const,
);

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
