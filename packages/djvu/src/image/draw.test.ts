import * as fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { compoundSheet } from '../../test/books.ts';
import { lacksDjvuLibre } from '../../test/djvulibre.ts';
import { info, jpegLayer, mask, open, paletteFile, photoFile, singleSheet } from '../../test/files.ts';
import { cropped, decibels, shrunk, waves } from '../../test/pictures.ts';
import type { DecodedSheet } from '../index.ts';
import { runJob } from '../kernels.ts';

const SIZE = { width: 611, height: 467 };
const FILES = {
  bitonal: () => singleSheet(info(SIZE, { turns: 2 }), mask(SIZE)),
  palette: () => paletteFile(SIZE),
  compound: () => compoundSheet(SIZE, { turns: 1 }),
  photo: () => photoFile(SIZE, '-crcbhalf -slice 100'),
  smooth: () => photoFile(SIZE, '-slice 110', waves),
  jpeg: () => singleSheet(info(SIZE, { turns: 3 }), jpegLayer('BGjp', SIZE, waves)),
};
type Name = keyof typeof FILES;

describe.skipIf(lacksDjvuLibre)('drawing', () => {
  const sheets = {} as Record<Name, DecodedSheet>;
  beforeAll(async () => {
    for (const name of Object.keys(FILES) as Name[]) sheets[name] = await (await open(FILES[name]())).decode(0);
  });

  it.each([
    ['bitonal', 48],
    ['palette', 48],
    ['jpeg', 48],
    ['compound', 38],
    ['smooth', 35],
  ] as const)('shrinks a %s sheet by area averaging', (name, leastDecibels) => {
    const sheet = sheets[name];
    const full = sheet.draw({ size: sheet });
    for (const ratio of [1.07, 2, 2.45, 3.9, 5.3, 11]) {
      const size = { width: Math.round(sheet.width / ratio), height: Math.round(sheet.height / ratio) };
      expect(decibels(sheet.draw({ size }), shrunk(full, size)), `at 1/${ratio}`).toBeGreaterThan(leastDecibels);
    }
  });

  it('keeps the weight of the print down to a single pixel', () => {
    const size = { width: 1, height: 1 };
    const mean = shrunk(sheets.bitonal.draw({ size: SIZE }), size);
    expect(decibels(sheets.bitonal.draw({ size }), mean)).toBeGreaterThan(35);
  });

  it.each(Object.keys(FILES) as Name[])('gives tiles of a %s sheet that are parts of the whole', async (name) => {
    const side = fc.integer({ min: 1, max: 900 });
    const fraction = fc.noBias(fc.nat(999)).map((value) => value / 1000);
    await fc.assert(
      fc.property(side, side, fraction, fraction, fraction, fraction, (width, height, left, top, across, down) => {
        const [x, y] = [Math.floor(left * width), Math.floor(top * height)];
        const region = { x, y, w: 1 + Math.floor(across * (width - x)), h: 1 + Math.floor(down * (height - y)) };
        const size = { width, height };
        const tile = sheets[name].draw({ size, region });
        expect(decibels(tile, cropped(sheets[name].draw({ size }), region))).toBe(Infinity);
      }),
      { numRuns: 40 },
    );
  });

  it('enlarges print with soft edges, in little memory', () => {
    const size = { width: SIZE.width * 1000, height: SIZE.height * 1000 };
    const { data } = sheets.palette.draw({ size, region: { x: 14_000, y: 40_000, w: 6000, h: 10 } });
    expect(new Set(data).size).toBeGreaterThan(100);
    expect(runJob(({ memory }) => memory.buffer.byteLength)).toBeLessThan(32 * 2 ** 20);
  });

  it("writes into the start of the caller's buffer, and no further", () => {
    const size = { width: 21, height: 10 };
    const buffer = new Uint8ClampedArray(1000).fill(7);
    expect(sheets.photo.draw({ size }, buffer).data.buffer).toBe(buffer.buffer);
    expect([...buffer]).toEqual([...sheets.photo.draw({ size }).data, ...Array<number>(160).fill(7)]);
  });

  it('refuses a region that is outside, broken or huge', () => {
    const { draw } = sheets.photo;
    expect(() => draw({ size: SIZE, region: { x: 600, y: 0, w: 12, h: 1 } })).toThrow(RangeError);
    expect(() => draw({ size: { width: 1.5, height: 1 } })).toThrow(RangeError);
    expect(() => draw({ size: SIZE }, new Uint8ClampedArray(4))).toThrow(RangeError);
    expect(() => draw({ size: { width: 60_000, height: 60_000 } })).toThrow(/Too large/);
  });

  it('needs no more working memory after 500 sheets than after one', async () => {
    const book = await open(FILES.compound());
    const readOne = async (): Promise<number> => {
      (await book.decode(0)).draw({ size: { width: 120, height: 150 } });
      return runJob(({ memory }) => memory.buffer.byteLength);
    };
    const first = await readOne();
    for (let i = 1; i < 500; i++) expect(await readOne()).toBe(first);
  });
});
