// Large images, which are decoded only when they are drawn, and at the size shown.
import { readFileSync } from 'node:fs';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { createJpegCropper } from '@reader/viewer/engine/documents/pdf/images/jpeg-crop.ts';
import { readJpeg } from '@reader/viewer/engine/documents/pdf/images/jpeg-header.ts';
import * as fc from 'fast-check';
import type { PDFContext, PDFRef } from 'pdf-lib';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addPage, colourAt, differenceOf, openGenerated, pictureOf } from './generated-pdf.ts';
import { NEVER_CANCELLED } from './open.ts';
import { nodePlatform } from './pdf.ts';

afterEach(() => vi.restoreAllMocks());

const fixture = (name: string) => readFileSync(`${import.meta.dirname}/fixtures/${name}`);
const image = (context: PDFContext, bytes: Uint8Array, side: number, entries: object) =>
  context.register(
    context.stream(bytes, {
      Subtype: 'Image',
      Width: side,
      Height: side,
      BitsPerComponent: 8,
      ColorSpace: 'DeviceRGB',
      ...entries,
    }),
  );
const showing = (make: (context: PDFContext) => PDFRef, contents = '300 0 0 300 0 0 cm /I Do') =>
  openGenerated((pdf, context) =>
    addPage(pdf, { contents, entries: { Resources: { XObject: { I: make(context) } } } }),
  );

/** Each channel as 0 or 1, at the middles of the four quarters. */
function quartersOf(picture: Awaited<ReturnType<typeof pictureOf>>) {
  const middles = [1, 3].flatMap((y) =>
    [1, 3].map((x) => colourAt(picture, (x * picture.width) >> 2, (y * picture.height) >> 2)),
  );
  return middles.map((colour) => colour.map((value) => Math.round(value / 255)).join(''));
}
const QUARTERS = ['100', '010', '001', '110'];

function quarters(side: number): Buffer {
  const context = createCanvas(side, side).getContext('2d');
  ['#f00', '#0f0', '#00f', '#ff0'].forEach((colour, at) => {
    context.fillStyle = colour;
    context.fillRect(((at % 2) * side) / 2, ((at >> 1) * side) / 2, side / 2, side / 2);
  });
  return context.canvas.toBuffer('image/jpeg', 95);
}

describe('a JPEG', () => {
  async function decoded(file: Buffer) {
    const loaded = await loadImage(file);
    const context = createCanvas(loaded.width, loaded.height).getContext('2d');
    context.drawImage(loaded, 0, 0);
    return context.getImageData(0, 0, loaded.width, loaded.height);
  }

  it.each(['restarts.jpg', 'grey.jpg'])('is cut into parts that show what the whole does: %s', async (name) => {
    const [whole, cropper] = [await decoded(fixture(name)), createJpegCropper(readJpeg(fixture(name))!)!];
    await fc.assert(
      fc.asyncProperty(fc.nat(560), fc.nat(30), async (x, y) => {
        const rect = cropper.grown({ x, y, w: 600 - x, h: 44 - y });
        const part = await decoded(Buffer.from(await cropper.crop(rect).arrayBuffer()));
        expect([part.width, part.height]).toEqual([rect.w, rect.h]);
        // Colour is smoothed across the edge of the cut.
        expect(differenceOf(part, whole, rect)).toBeLessThan(0.2);
      }),
      {
        numRuns: 30,
        examples: [
          [0, 0],
          [530, 20],
        ],
      },
    );
  });

  it('that is damaged gives a part or nothing, and never hangs', async () => {
    const bytes = fixture('restarts.jpg');
    const flips = fc.array(fc.tuple(fc.nat(700), fc.nat(255)), { maxLength: 4 });
    await fc.assert(
      fc.property(flips, fc.nat(bytes.length), (changes, end) => {
        const damaged = Uint8Array.from(bytes.subarray(0, end));
        for (const [at, value] of changes) damaged[at] = value;
        const jpeg = readJpeg(damaged);
        const part = jpeg && createJpegCropper(jpeg)?.crop({ x: 0, y: 0, w: 1, h: 1 });
        expect(part?.size ?? 0).toBeLessThan(2 * bytes.length);
      }),
      { numRuns: 200 },
    );
  });

  it('is decoded once for all of a sheet’s pictures, and again only to be enlarged', async () => {
    const decode = vi.spyOn(nodePlatform, 'decodeJpeg');
    const book = await showing((context) => image(context, quarters(4000), 4000, { Filter: 'DCTDecode' }));
    await book.isScan(0, NEVER_CANCELLED);
    expect(decode).toHaveBeenCalledTimes(0);
    for (const side of [400, 800, 1900]) expect(quartersOf(await pictureOf(book, side))).toEqual(QUARTERS);
    expect(decode).toHaveBeenCalledTimes(1);
    for (const x of [3000, 3500]) await pictureOf(book, 6000, { x, y: 0, w: 99, h: 99 });
    expect(decode).toHaveBeenCalledTimes(2);
  });

  it('larger than a canvas is never decoded whole, and is sharp when enlarged', async () => {
    const decode = vi.spyOn(nodePlatform, 'decodeJpeg');
    const book = await showing((context) => image(context, quarters(4400), 4400, { Filter: 'DCTDecode' }));
    expect(quartersOf(await pictureOf(book, 500))).toEqual(QUARTERS);
    const middle = await pictureOf(book, 4400, { x: 2196, y: 2196, w: 8, h: 8 });
    expect(quartersOf(middle)).toEqual(QUARTERS);
    const parts = await Promise.all(decode.mock.results.map(({ value }) => value));
    expect(Math.max(...parts.map(({ width, height }) => width * height))).toBeLessThan(4e6);
    expect(parts.at(-1).width).toBeLessThan(50);
  });

  it('is not turned by its Exif data, and may be placed many times or in a pattern', async () => {
    const exif = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
    const plain = quarters(300);
    const turned = Buffer.concat([plain.subarray(0, 2), exif, plain.subarray(2)]);
    const book = await openGenerated((pdf, context) => {
      const XObject = { I: image(context, turned, 300, { Filter: 'DCTDecode' }) };
      const tiling = { PatternType: 1, PaintType: 1, TilingType: 1, BBox: [0, 0, 60, 60], XStep: 60, YStep: 60 };
      const P = context.register(context.stream('60 0 0 60 0 0 cm /I Do', { ...tiling, Resources: { XObject } }));
      const row = [0, 1, 2, 3, 4].map((column) => `q 60 0 0 60 ${60 * column} 240 cm /I Do Q`);
      const contents = `${row.join(' ')} /Pattern cs /P scn 0 0 300 120 re f`;
      addPage(pdf, { contents, entries: { Resources: { XObject, Pattern: { P } } } });
    });
    for (const corner of [
      { x: 0, y: 0 },
      { x: 240, y: 0 },
      { x: 120, y: 240 },
    ]) {
      expect(quartersOf(await pictureOf(book, 300, { ...corner, w: 60, h: 60 })), JSON.stringify(corner)).toEqual(
        QUARTERS,
      );
    }
  });
});

describe('a layered scan', () => {
  /** Its left half has 1s. */
  const halves = Uint8Array.from({ length: 100 * 800 }, (_, at) => (at % 100 < 50 ? 255 : 0));
  const [left, right] = [
    ['100', '111', '001', '111'],
    ['111', '010', '111', '110'],
  ];
  const soft = { BitsPerComponent: 1, ColorSpace: 'DeviceGray' };
  const stencil = { BitsPerComponent: 1, ColorSpace: undefined, ImageMask: true };

  it.each([
    ['SMask', soft, left],
    ['SMask', { ...soft, Decode: [1, 0] }, right],
    ['Mask', stencil, right],
    ['Mask', { ...stencil, Decode: [1, 0] }, left],
  ])('shows its JPEG 2000 colours through a %s of %j', async (key, entries, shown) => {
    const book = await showing((context) =>
      image(context, fixture('quarters.jp2'), 2400, {
        Filter: 'JPXDecode',
        [key]: image(context, halves, 800, entries),
      }),
    );
    expect(quartersOf(await pictureOf(book, 300))).toEqual(shown);
  });
});

it('JPEG 2000 is halved no more often than it was when coded, by a decoder that is compiled once', async () => {
  const thumbnail = () =>
    showing(
      (context) => image(context, fixture('quarters.jp2'), 2400, { Filter: 'JPXDecode' }),
      '9 0 0 9 0 291 cm /I Do',
    );
  const corner = { x: 0, y: 0, w: 9, h: 9 };
  const first = await thumbnail();
  expect(quartersOf(await pictureOf(first, 300, corner))).toEqual(QUARTERS);
  first.close();
  const [compile, instantiate] = [vi.spyOn(WebAssembly, 'compile'), vi.spyOn(WebAssembly, 'instantiate')];
  await vi.waitFor(async () => {
    const book = await thumbnail();
    await pictureOf(book, 300, corner).finally(book.close);
    expect(instantiate).toHaveBeenCalled();
  }, 60_000);
  expect(compile).not.toHaveBeenCalled();
  expect(instantiate.mock.calls[0]![0]).toBeInstanceOf(WebAssembly.Module);
});

it('black and white in a palette is known for clean print', async () => {
  const ColorSpace = ['Indexed', 'DeviceGray', 1];
  const book = await showing((context) => {
    const entries = { BitsPerComponent: 1, ColorSpace: [...ColorSpace, context.register(context.stream('\xff\x00'))] };
    return image(context, new Uint8Array(100 * 800).fill(255, 0, 100 * 400), 800, entries);
  });
  expect(quartersOf(await pictureOf(book, 100))).toEqual(['000', '000', '111', '111']);
  expect(book.isClean(0)).toBe(true);
});

it('an image that can only be decoded whole, and is too large for that, is over the limit', async () => {
  const book = await showing((context) => image(context, new Uint8Array(9), 20_000, {}));
  await expect(pictureOf(book, 100)).rejects.toMatchObject({ code: 'over-limit' });
});

it('an image whose stream is unreadable is reported, not painted black', async () => {
  const book = await showing((context) => image(context, Buffer.from('not deflated'), 300, { Filter: 'FlateDecode' }));
  await expect(pictureOf(book, 100)).rejects.toMatchObject({ code: 'damaged' });
});
