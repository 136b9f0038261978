import { describe, expect, it } from 'vitest';
import { annotatedBook, TWO_LINES } from '../../test/books.ts';
import { bzz, djvused, lacksDjvuLibre } from '../../test/djvulibre.ts';
import { bigEndian, bundle, chunk, info, open, singleSheet } from '../../test/files.ts';
import type { Rect } from '../index.ts';

const SIZE = { width: 200, height: 160 };
const inPixels = ({ x, y, w, h }: Rect, { width, height } = SIZE): number[] =>
  [x * width, y * height, w * width, h * height].map(Math.round);

async function wordsIn(zones: string, turns = 0): Promise<unknown[][]> {
  const book = await open(djvused(singleSheet(info(SIZE, { turns })), `select 1; set-txt\n${zones}\n.`));
  const [size] = await book.sheetSizes();
  return (await book.words(0)).map(({ text, rect, endsLine }) => [text, ...inPixels(rect, size!), endsLine]);
}

describe.skipIf(lacksDjvuLibre)('words', () => {
  it('come in file order, measured from the top left', async () => {
    expect(await wordsIn(TWO_LINES)).toEqual([
      ['Größe', 10, 20, 50, 20, false],
      ['матрицы', 70, 20, 80, 20, true],
      ['second', 10, 50, 90, 20, true],
    ]);
  });

  it.each([
    [1, [20, 140, 20, 50]],
    [2, [140, 120, 50, 20]],
    [3, [120, 10, 20, 50]],
  ])('turn %i times with the sheet', async (turns, box) => {
    expect((await wordsIn(TWO_LINES, turns))[0]).toEqual(['Größe', ...box, false]);
  });

  it('are followed through columns, regions and paragraphs', async () => {
    const column = (x: number): string =>
      `(column ${x} 0 ${x + 90} 160 ${[100, 20]
        .map(
          (y) =>
            `(region ${x} ${y} ${x + 90} ${y + 40} (para ${x} ${y} ${x + 80} ${y + 30} (word ${x + 5} ${y} ${x + 25} ${y + 10} "w")))`,
        )
        .join('')})`;
    const corners = (await wordsIn(`(page 0 0 200 160 ${column(100)} ${column(0)})`)).map((word) => word.slice(1, 3));
    expect(corners.flat()).toEqual([105, 50, 105, 130, 5, 50, 5, 130]);
  });

  it("share a line's box when the layer stops at lines", async () => {
    expect(await wordsIn('(page 0 0 200 160 (line 0 140 100 160 "ab cde fgh"))')).toEqual([
      ['ab', 0, 0, 20, 20, false],
      ['cde', 30, 0, 30, 20, false],
      ['fgh', 70, 0, 30, 20, true],
    ]);
  });

  it('keep their letters whole, whatever the number of bytes in each', async () => {
    const texts = ['é', 'ряд', '𝐱∞', 'end'];
    const words = texts.map((text, i) => `(word ${40 * i} 140 ${40 * i + 30} 160 "${text}")`).join('');
    expect((await wordsIn(`(page 0 0 200 160 (line 0 140 150 160 ${words}))`)).map(([text]) => text)).toEqual(texts);
  });

  it('are gathered from characters', async () => {
    const characters = [...'ab c'].map((letter, i) => `(char ${10 * i} 140 ${10 * i + 10} 160 "${letter}")`).join('');
    expect(await wordsIn(`(page 0 0 200 160 (line 0 140 40 160 ${characters}))`)).toEqual([
      ['ab', 0, 0, 20, 20, false],
      ['c', 30, 0, 10, 20, true],
    ]);
  });

  it('are empty where one holds only a line break', async () => {
    const words = await wordsIn('(page 0 0 200 160 (line 0 0 60 9 (word 0 0 50 9 "end") (word 50 0 60 9 "\\n")))');
    expect(words.map((word) => [word[0], word[5]])).toEqual([
      ['end', true],
      ['', true],
    ]);
  });

  it('survive bytes that are not UTF-8, and a layer with no boxes', async () => {
    const book = await open(
      singleSheet(info(SIZE), chunk('TXTa', bigEndian(8, 3), Buffer.from('gr\xfcn\nend', 'latin1'))),
    );
    expect((await book.words(0)).map(({ text }) => text)).toEqual(['gr\uFFFDn', 'end']);
  });

  it('are read from a layer of many compressed blocks', async () => {
    const text = Array.from({ length: 9000 }, (_, i) => (i * i).toString(36)).join(' ');
    const layer = bzz(Buffer.concat([bigEndian(text.length, 3), Buffer.from(text)]), 10);
    const book = await open(singleSheet(info(SIZE), chunk('TXTz', layer)));
    const [found] = await Array.fromAsync(book.texts([0]));
    expect(found!.phrases.map((phrase) => phrase.text).join(' ')).toBe(text);
  });
});

describe.skipIf(lacksDjvuLibre)('annotations', () => {
  const annotated = (notes: string, turns = 0): ReturnType<typeof open> =>
    open(singleSheet(info(SIZE, { turns }), chunk('ANTa', notes)));

  it('are read as djvused writes them', async () => {
    const book = await open(annotatedBook());
    expect(await book.outline()).toEqual([
      { title: 'One', target: { sheet: 0 }, children: [{ title: 'Two', target: { sheet: 1 }, children: [] }] },
      { title: 'Web', target: { url: 'https://example.org/' }, children: [] },
    ]);
    expect((await book.metadata()).fields).toEqual(new Map([['title', 'Algebra']]));
    expect(book.labels).toEqual([undefined, 'ii', undefined]);
    expect((await book.links(1)).map(({ target }) => target)).toEqual([{ sheet: 2 }]);
  });

  it('allow a bookmark more than 255 children', async () => {
    const children = '("Child" "#1")'.repeat(300);
    const book = await open(djvused(annotatedBook(), `set-outline\n(bookmarks ("All" "" ${children}))\n.`));
    expect((await book.outline()).map(({ target, children }) => [target, children.length])).toEqual([[null, 300]]);
  });

  it('use C escapes unless one shows that the encoder did not', async () => {
    const titleOf = async (quoted: string): Promise<string | undefined> =>
      (await (await annotated(`(metadata (Title "${quoted}"))`)).metadata()).fields.get('title');
    expect(await titleOf(String.raw`caf\303\251\t\"(\\)`)).toBe('café\t"(\\)');
    expect(await titleOf(String.raw`C:\new\dir \"x\"`)).toBe(String.raw`C:\new\dir "x"`);
  });

  it('give XMP as it is', async () => {
    expect((await (await annotated('(zoom page) (xmp "<rdf/>")')).metadata()).xmp).toBe('<rdf/>');
  });

  it('bound links of any shape on the sheet as displayed, and skip the rest', async () => {
    const book = await annotated(
      `(maparea "#1" "" (oval 10 20 30 40)) (maparea (url "#1" "_top") "" (poly 10 10 50 30 20 90) (xor))
       (maparea "" "a note" (text 0 0 5 5)) (maparea "#1" "" (rect a b c d)) (maparea "#1" "" (line 0 0 9 9)) ) (`,
      1,
    );
    expect((await book.links(0)).map(({ rect }) => inPixels(rect, { width: 160, height: 200 }))).toEqual([
      [10, 140, 30, 40],
      [10, 110, 40, 80],
    ]);
  });

  it('give the areas that lead nowhere as comments, if they have words or a colour', async () => {
    const book = await annotated(
      `(maparea "" "Why?" (rect 0 0 9 9) (hilite #00ff00)) (maparea "" "" (rect 0 0 9 9) (hilite #ff0000) (opacity 50))
       (maparea "" "a note" (text 0 0 5 5) (hilite "url(x)")) (maparea "#1" "a link" (rect 0 0 9 9)) (maparea "" "" (rect 0 0 9 9))`,
    );
    expect(await book.comments(0)).toMatchObject([
      { text: 'Why?', colour: '#00ff00' },
      { text: '', colour: '#ff0000' },
      { text: 'a note', colour: null },
    ]);
  });

  it("take a page's bare id for a link to it", async () => {
    const book = await open(djvused(annotatedBook(), 'set-outline\n(bookmarks ("Last" "c"))\n.'));
    expect((await book.outline())[0]!.target).toEqual({ sheet: 2 });
  });

  it('resolve a target as an id, a step, a title and then a number', async () => {
    const names = ['3', 'x y', 'x%20y', '+1', '-1', '1', '2', '0', '99', '-5', 'nowhere'];
    const links = names.map((name, i) => `(maparea "#${name}" "" (rect ${i} 0 1 1))`).join('');
    const book = await open(
      bundle([
        { id: '3', chunks: [info(SIZE)] },
        { id: 'here', chunks: [info(SIZE), chunk('ANTa', links)] },
        { id: 'x y', chunks: [info(SIZE)] },
        { id: 'last', title: '1', chunks: [info(SIZE)] },
      ]),
    );
    const found = (await book.links(1)).map(({ rect, target }) => [
      names[inPixels(rect)[0]!],
      Object.values(target)[0],
    ]);
    expect(Object.fromEntries(found)).toEqual({ '3': 0, 'x y': 2, 'x%20y': 2, '+1': 2, '-1': 0, '1': 3, '2': 1 });
  });
});
