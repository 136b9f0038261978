import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compoundSheet, dictionaryBook, SIZE } from '../../test/books.ts';
import { drawnByDjvuLibre, lacksDjvuLibre } from '../../test/djvulibre.ts';
import * as files from '../../test/files.ts';
import { decibels, lettering, noise, type Paint, scenery, waves } from '../../test/pictures.ts';

const { chunk, drawn, faxMask, info, jpegLayer, layersIn, mask, photoFile, reduced, singleSheet, waveletLayer } = files;

const likeness = async (file: Buffer, oracle = file): Promise<number> =>
  decibels(await drawn(file), drawnByDjvuLibre(oracle));
const EXACT = Infinity;
/** Enlarged layers differ only by rounding and at the sheet's edges. */
const NEARLY_EXACT = 44;

describe.skipIf(lacksDjvuLibre)('wavelet pictures match DjVuLibre', () => {
  it.each([
    '-slice 74+13+10',
    '-crcbfull -slice 200',
    '-crcbhalf -slice 100',
    '-crcbnone -slice 100',
    '-crcbdelay 37 -slice 30+10+60',
    '-slice 3',
    `-slice ${Array.from({ length: 40 }, () => 3).join('+')}`,
  ])('from c44 %s', async (options) => {
    expect(await likeness(photoFile(SIZE, options))).toBe(EXACT);
  });

  it('at any size, in grey and in colour', async () => {
    const side = fc.oneof(fc.integer({ min: 1, max: 70 }), fc.integer({ min: 71, max: 300 }));
    await fc.assert(
      fc.asyncProperty(side, side, fc.constantFrom(1, 3), async (width, height, channels) => {
        expect(await likeness(photoFile({ width, height }, '-slice 120', scenery, channels))).toBe(EXACT);
      }),
      { numRuns: 40 },
    );
  });

  it('when a picture is drawn in several bands', async () => {
    expect(await likeness(photoFile({ width: 1100, height: 530 }, '-crcbhalf -slice 100'))).toBe(EXACT);
  });

  it('in a lone picture file', async () => {
    const photo = photoFile(SIZE);
    expect(await likeness(files.fileOf(files.form('PM44', layersIn(photo, 'PM44'))), photo)).toBe(EXACT);
  });

  it('up to a missing chunk', async () => {
    const [first, , third] = layersIn(photoFile(SIZE));
    expect(await likeness(singleSheet(info(SIZE), first!, third!), singleSheet(info(SIZE), first!))).toBe(EXACT);
  });
});

describe.skipIf(lacksDjvuLibre)('print matches DjVuLibre', () => {
  const speckle: Paint = (x, y) => (noise(x, y) < 128 ? 0 : 255);
  const solid: Paint = (x, y) => (x > 20 && x < 380 && y > 5 && (y < 100 || x < 30) ? 0 : 255);

  it.each([
    ['lossless letters', '-lossless', lettering],
    ['lossy letters', '-lossy', lettering],
    ['speckle', '-lossless', speckle],
    ['large solid shapes', '-lossless', solid],
    ['a blank page', '-lossless', () => 255],
  ] as const)('for %s', async (_name, options, paint) => {
    const size = { width: 401, height: 333 };
    expect(await likeness(singleSheet(info(size), mask(size, options, paint)))).toBe(EXACT);
  });

  it.each([26, 19, 18])('for every kind of record, in version %i', async (version) => {
    expect(await likeness(dictionaryBook({ version }))).toBe(EXACT);
  });

  it('through a chain of dictionaries, which DjVuLibre itself cannot follow', async () => {
    expect(await likeness(dictionaryBook({ chained: true }), dictionaryBook())).toBe(EXACT);
  });

  it('in the colours of a palette', async () => {
    expect(await likeness(files.paletteFile(SIZE))).toBe(EXACT);
  });

  it('for G4 runs of every length', async () => {
    // The blank rows between make the encoder spell out each run.
    const lengths = Array.from({ length: 110 }, (_, i) => (i < 64 ? i : (i - 63) * 64 + (i % 7)));
    const size = { width: 6000, height: 2 * lengths.length };
    const runs: Paint = (x, y) => (y % 2 === 0 && x >= lengths[y / 2]! && x <= 2 * lengths[y / 2]! ? 0 : 255);
    const jb2 = singleSheet(info(size), mask(size, '-lossless', runs));
    expect(await likeness(singleSheet(info(size), faxMask(size, runs)), jb2)).toBe(EXACT);
  });

  it.each([{ stripeRows: 40 }, { inverted: true }])('for G4 with %o', async (options) => {
    expect(await likeness(singleSheet(info(SIZE), faxMask(SIZE, lettering, options)))).toBe(EXACT);
  });

  it('for G4 speckle', async () => {
    expect(await likeness(singleSheet(info(SIZE), faxMask(SIZE, speckle)))).toBe(EXACT);
  });
});

describe.skipIf(lacksDjvuLibre)('layered sheets match DjVuLibre', () => {
  it.each([0, 1, 2, 3])('turned %i times', async (turns) => {
    expect(await likeness(compoundSheet(SIZE, { turns }))).toBeGreaterThan(NEARLY_EXACT);
  });

  it.each([1, 1.8, 3])('with gamma %d', async (gamma) => {
    expect(await likeness(compoundSheet(SIZE, { gamma }))).toBeGreaterThan(NEARLY_EXACT);
    expect(await likeness(singleSheet(info(SIZE, { gamma }), ...layersIn(files.paletteFile(SIZE))))).toBe(EXACT);
  });

  it.each([1, 2, 5, 7, 12])('with layers reduced %i times, one grey and one in colour', async (by) => {
    const size = { width: 203, height: 197 };
    const [foreground, background] = by % 2 ? ([1, 3] as const) : ([3, 1] as const);
    const layers = [
      ...waveletLayer('BG44', reduced(size, by), waves, background),
      mask(size),
      ...waveletLayer('FG44', reduced(size, by), scenery, foreground),
    ];
    expect(await likeness(singleSheet(info(size), ...layers))).toBeGreaterThan(NEARLY_EXACT);
  });

  it('with JPEG layers, and chunks that nobody knows', async () => {
    const layers = [jpegLayer('FGjp', reduced(SIZE, 6), (x) => 4 * x), jpegLayer('BGjp', reduced(SIZE, 2), waves)];
    const file = singleSheet(info(SIZE), chunk('WXYZ', 'odd'), mask(SIZE), ...layers);
    expect(await likeness(file)).toBeGreaterThan(40);
  });
});

describe.skipIf(lacksDjvuLibre)('missing layers', () => {
  const kindOf = async (...chunks: Buffer[]): Promise<string> =>
    (await (await files.open(singleSheet(info(SIZE), ...chunks))).decode(0)).kind;

  it('leave the paper white and the print black', async () => {
    const flat = (id: string, value: number): Buffer[] => waveletLayer(id, reduced(SIZE, 3), () => value, 1);
    const values = async (...layers: Buffer[]): Promise<Set<number>> =>
      new Set((await drawn(singleSheet(info(SIZE), ...layers))).data.filter((_, i) => i % 4 === 0));
    expect(await values()).toEqual(new Set([255]));
    expect(await values(mask(SIZE), ...flat('BG44', 200))).toEqual(new Set([0, 200]));
    expect(await values(mask(SIZE), ...flat('FG44', 90))).toEqual(new Set([90, 255]));
  });

  it('decide the kind of sheet', async () => {
    const background = waveletLayer('BG44', SIZE, waves);
    expect(await kindOf(mask(SIZE))).toBe('bitonal');
    expect(await kindOf(...background)).toBe('photo');
    expect(await kindOf(mask(SIZE), ...background)).toBe('compound');
  });
});
