import { describe, expect, it } from 'vitest';
import { annotatedBook, dictionaryBook, SIZE } from '../test/books.ts';
import { bzz, lacksDjvuLibre, run } from '../test/djvulibre.ts';
import {
  bigEndian,
  bundle,
  chunk,
  drawn,
  fileOf,
  form,
  info,
  mask,
  open,
  singleSheet,
  sourceOf,
} from '../test/files.ts';
import { blob, Jb2Writer, RECORD } from '../test/jb2-writer.ts';
import { decibels } from '../test/pictures.ts';
import { DjvuError, openDjvu } from './index.ts';

const outcome = (work: Promise<unknown>): Promise<string> =>
  work.then(
    () => 'fine',
    (error: unknown) => (error instanceof DjvuError ? error.code : Promise.reject(error)),
  );

const textLayer = (text: string): Buffer => chunk('TXTa', bigEndian(text.length, 3), text);

describe('opening', () => {
  it.each([
    ['an empty file', Buffer.alloc(0), 'not-djvu'],
    ['a web page', Buffer.from('<!doctype html><title>Not found</title>'), 'not-djvu'],
    ['a shared file alone', fileOf(form('DJVI', [chunk('Djbz')])), 'not-djvu'],
    ['Secure DjVu', Buffer.from('SDJV0123456789abcdef'), 'secure-djvu'],
    ['an encrypted page', singleSheet(info(SIZE), chunk('SINF', 'key'), chunk('CELX', 'secret')), 'secure-djvu'],
    ['a book with no directory', fileOf(form('DJVM', [chunk('DIR0', 'old')])), 'damaged'],
  ])('refuses %s by name', async (_name, file, code) => {
    expect(await outcome(open(file))).toBe(code);
  });

  it.each([
    ['stops after the version', info(SIZE).subarray(8, 13), { ...SIZE, dpi: 300 }],
    ['has a dpi out of range', info(SIZE, { dpi: 7 }).subarray(8), { ...SIZE, dpi: 300 }],
    ['has unknown rotation flags', Buffer.concat([info(SIZE).subarray(8, 17), Buffer.of(7)]), { ...SIZE, dpi: 300 }],
    ['is turned', info(SIZE, { dpi: 600, turns: 3 }).subarray(8), { width: SIZE.height, height: SIZE.width, dpi: 600 }],
  ])('sizes a sheet whose INFO %s', async (_name, data, size) => {
    expect(await (await open(singleSheet(chunk('INFO', data)))).sheetSizes()).toEqual([size]);
  });

  it('finds an INFO that is not first', async () => {
    const book = await open(singleSheet(chunk('ANTa', ' '.repeat(101)), info(SIZE)));
    expect(await book.sheetSizes()).toEqual([{ ...SIZE, dpi: 300 }]);
  });

  it("passes on the source's failure, and tries again next time", async () => {
    const source = sourceOf(singleSheet(info(SIZE), textLayer('word')));
    const book = await openDjvu(source);
    const { read } = source;
    source.read = () => Promise.reject(new Error('The disk is gone'));
    await expect(book.words(0)).rejects.toThrow('The disk is gone');
    source.read = read;
    expect(await book.words(0)).toHaveLength(1);
  });

  it('stops when told to', async () => {
    const book = await open(singleSheet(info(SIZE)));
    const signal = AbortSignal.abort(new Error('Enough'));
    for (const start of [
      () => book.decode(0, signal),
      () => book.sheetSizes(signal),
      () => book.texts([0], signal).next(),
    ]) {
      await expect(start()).rejects.toThrow('Enough');
    }
  });
});

describe.skipIf(lacksDjvuLibre)('reading by ranges', () => {
  const textOf = ({ phrases }: { phrases: { text: string }[] }) => phrases.map(({ text }) => text).join(' ');
  const sheets = (count: number, chunksOf: (sheet: number) => Buffer[]): Buffer =>
    bundle(
      Array.from({ length: count }, (_, sheet) => ({ id: `p${sheet}`, chunks: [info(SIZE), ...chunksOf(sheet)] })),
    );
  const filler = (bytes: number): Buffer => chunk('JUNK', Buffer.alloc(bytes, 'TXTz'));

  it('shows the middle of 2,000 sheets after three reads and under 1% of the file', async () => {
    const padding = filler(5001);
    const source = sourceOf(sheets(2000, () => [padding]));
    const book = await openDjvu(source);
    await Promise.all([book.decode(1000), book.words(1000), book.links(1000)]);
    expect(source.reads).toBe(3);
    expect(source.bytesRead).toBeLessThan(source.size / 100);
  });

  it('reads the text of small sheets in batches', async () => {
    const source = sourceOf(sheets(500, (sheet) => [filler(1000), textLayer(`text ${sheet}`)]));
    const wanted = Array.from({ length: 500 }, (_, i) => (i + 200) % 500);
    const texts = await Array.fromAsync((await openDjvu(source)).texts(wanted));
    expect(texts.map((found) => [found.sheet, textOf(found)])).toEqual(wanted.map((sheet) => [sheet, `text ${sheet}`]));
    expect(source.reads).toBeLessThan(8);
  });

  it('finds text wherever it is in a large sheet, without reading the pictures', async () => {
    const picture = filler(400_001);
    const layouts = [
      [picture, textLayer('last')],
      [textLayer('first'), picture],
      [picture, textLayer('between'), picture],
      [picture, textLayer('long'.repeat(5000))],
      [picture, picture],
    ];
    const source = sourceOf(sheets(layouts.length, (sheet) => layouts[sheet]!));
    const texts = await Array.fromAsync((await openDjvu(source)).texts([0, 1, 2, 3, 4]));
    expect(texts.map(textOf)).toEqual(['last', 'first', 'between', 'long'.repeat(5000), '']);
    expect(source.bytesRead).toBeLessThan(source.size / 20);
  });
});

describe.skipIf(lacksDjvuLibre)('damage', () => {
  it('names an index whose pages are elsewhere', async () => {
    expect(await outcome(open(run('djvmcvt -i in . out', { in: annotatedBook() })))).toBe('pages-in-other-files');
  });

  it('leaves every sheet before a cut whole, and calls the others incomplete', async () => {
    const whole = annotatedBook();
    const picture = await drawn(whole);
    const starts = [...whole.toString('latin1').matchAll(/FORM....DJVU/gs)].map(({ index }) => index);
    const ends = starts.map((start) => start + 8 + whole.readUInt32BE(start + 4));
    const directoryEnd = 24 + whole.readUInt32BE(20);
    for (let length = 8; length < whole.length; length += length < 300 ? 1 : 37) {
      const cut = whole.subarray(0, length);
      expect(await outcome(open(cut))).toBe(length < directoryEnd ? 'incomplete' : 'fine');
      if (length < directoryEnd) continue;
      for (const [sheet, end] of ends.entries()) {
        if (end <= length) expect(decibels(await drawn(cut, sheet), picture)).toBe(Infinity);
        else expect(await outcome(drawn(cut, sheet))).toBe('incomplete');
      }
    }
  });

  it('keeps a bad sheet, bad text and bad annotations to themselves', async () => {
    const print = mask(SIZE);
    const book = await open(
      bundle([
        { id: 'bad print', chunks: [info(SIZE), chunk('Sjbz', print.subarray(8, 60)), textLayer('kept')] },
        { id: 'bad text', chunks: [info(SIZE), print, chunk('TXTz', 'nonsense'), chunk('ANTz', 'nonsense')] },
        { id: 'no size', chunks: [print] },
      ]),
    );
    expect(await Promise.all([0, 1, 2].map((sheet) => outcome(book.decode(sheet))))).toEqual([
      'damaged',
      'fine',
      'damaged',
    ]);
    expect((await book.sheetSizes()).map((size) => size?.width)).toEqual([SIZE.width, SIZE.width, undefined]);
    expect([await book.words(0), await book.words(1), await book.links(1)].map(({ length }) => length)).toEqual([
      1, 0, 0,
    ]);
  });

  it('tolerates included files that are empty, unknown or circular', async () => {
    const includes = ['empty', 'unknown', 'loop'].map((id) => chunk('INCL', id));
    const file = bundle([
      { id: 'empty', role: 'shared', chunks: [] },
      { id: 'loop', role: 'shared', chunks: [chunk('INCL', 'loop'), chunk('INCL', 'page')] },
      { id: 'page', chunks: [info(SIZE), ...includes, mask(SIZE)] },
    ]);
    expect(await outcome(drawn(file))).toBe('fine');
  });

  it('says when shared shapes are missing', async () => {
    const file = dictionaryBook();
    file.write('unknown', file.lastIndexOf('shapes0'));
    await expect(drawn(file)).rejects.toThrow('shared shapes are missing');
  });

  it('blames the cut for shared shapes that lay beyond it', async () => {
    const shapes = new Jb2Writer().shape(RECORD.newForLibrary, blob(0, 9, 9));
    const print = chunk('Sjbz', new Jb2Writer(SIZE, shapes.library).copy(0).finish());
    const file = bundle([
      { id: 'page', chunks: [info(SIZE), chunk('INCL', 'shapes'), print] },
      { id: 'shapes', role: 'shared', chunks: [chunk('Djbz', shapes.finish())] },
    ]);
    expect([await outcome(drawn(file)), await outcome(drawn(file.subarray(0, -4)))]).toEqual(['fine', 'incomplete']);
  });

  it('refuses what is past a limit', async () => {
    const hugeSheet = singleSheet(info({ width: 65_535, height: 65_535 }));
    const hugeShape = singleSheet(info(SIZE), chunk('Sjbz', new Jb2Writer(SIZE).emptyClaim(60_000, 60_000).finish()));
    const hugePalette = singleSheet(
      info(SIZE),
      mask(SIZE),
      chunk('FGbz', Buffer.of(0x80, 0, 1, 9, 9, 9, 0, 0, 1), bzz(Buffer.alloc(13 * 2 ** 20), 10)),
    );
    for (const file of [hugeSheet, hugeShape, hugePalette]) {
      expect(await outcome((await open(file)).decode(0))).toBe('over-limit');
    }
  });
});
