// Which bytes of a PDF are read, and which page they are taken for.
import { sheetsOf, wholeSheet } from '@reader/viewer/engine/documents/document.ts';
import { ViewerFailure } from '@reader/viewer/protocol';
import * as fc from 'fast-check';
import { PDFName, type PDFRef, PDFString } from 'pdf-lib';
import { describe, expect, it, vi } from 'vitest';
import { addPage, generatePdf, sourceOf } from './generated-pdf.ts';
import { NEVER_CANCELLED } from './open.ts';
import { openPdf } from './pdf.ts';

const Font = { F: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } };
const saying = (index: number) => `BT /F 20 Tf 30 200 Td (Page${index}) Tj ET`;
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

async function pageObjectsOf(bytes: Uint8Array) {
  const sheets = await sheetsOf(await openPdf(sourceOf(bytes)), NEVER_CANCELLED);
  return sheets.map(({ pageObject }) => pageObject!);
}

type Tree = 'page' | Tree[];

function pdfWithTree(tree: Tree[]) {
  return generatePdf((pdf, context) => {
    const pages: PDFRef[] = [];
    function write(node: Tree, Parent?: PDFRef): PDFRef {
      const [ref, before] = [context.nextRef(), pages.length];
      if (node === 'page') {
        const Contents = context.register(context.stream(saying(before)));
        const Annots = [{ Subtype: 'Link', Rect: [0, 0, 9, 9], Dest: [pages.at(-1) ?? ref, 'Fit'] }];
        const MediaBox = [0, 0, 300, 300];
        context.assign(ref, context.obj({ Type: 'Page', Parent, MediaBox, Resources: { Font }, Contents, Annots }));
        pages.push(ref);
      } else {
        const Kids = node.map((kid) => write(kid, ref));
        context.assign(ref, context.obj({ Type: 'Pages', Parent, Kids, Count: pages.length - before }));
      }
      return ref;
    }
    pdf.catalog.set(PDFName.of('Pages'), write(tree));
    pdf.getPageCount = () => 1;
  });
}

it('finds each page, and each link’s page, in a tree of any shape', async () => {
  const { node } = fc.letrec<{ node: Tree }>((tie) => ({
    node: fc.oneof({ maxDepth: 3 }, fc.constant('page' as const), fc.array(tie('node'), { maxLength: 3 })),
  }));
  const trees = fc.array(node, { maxLength: 5 }).map((kids): Tree[] => [...kids, 'page']);
  // As many kids as pages, and yet not flat.
  const examples: [Tree[]][] = [[[[], 'page', ['page', 'page']]], [[['page', 'page'], 'page', []]]];
  await fc.assert(
    fc.asyncProperty(trees, async (tree) => {
      const bytes = await pdfWithTree(tree);
      for (const pageObjects of [undefined, await pageObjectsOf(bytes)]) {
        const book = await openPdf(sourceOf(bytes), { pageObjects });
        expect(book.sheetCount).toBe(JSON.stringify(tree).split('page').length - 1);
        for (let sheet = book.sheetCount - 1; sheet >= 0; sheet--) {
          expect(await book.links(sheet)).toMatchObject([{ target: { place: { sheet: Math.max(0, sheet - 1) } } }]);
          expect(await book.words(sheet)).toMatchObject([{ text: `Page${sheet}` }]);
        }
        book.close();
      }
    }),
    { examples, numRuns: 25 },
  );
});

describe('a long scan with a flat page tree', async () => {
  const [PAGES, SIDE] = [100, 600];
  const scan = (sharesResources: boolean, padding = '') =>
    generatePdf((pdf, context) => {
      const shared = context.obj({});
      for (let index = 0; index < PAGES; index++) {
        const image = { Subtype: 'Image', Width: SIDE, Height: SIDE, BitsPerComponent: 8, ColorSpace: 'DeviceGray' };
        const XObject = sharesResources ? shared : context.obj({});
        const grey = new Uint8Array(SIDE * SIDE).fill(100 + index);
        XObject.set(PDFName.of(`I${index}`), context.register(context.stream(grey, image)));
        const contents = `q 300 0 0 300 0 0 cm /I${index} Do Q ${saying(index)}${padding}`;
        addPage(pdf, { contents, entries: { Resources: { Font, XObject } } });
      }
    });
  const bytes = await scan(false);
  const pageObjects = await pageObjectsOf(bytes);

  it('opens again at its middle without reading the other pages', async () => {
    const source = sourceOf(bytes);
    expect(await (await openPdf(source, { pageObjects })).words(50)).toMatchObject([{ text: 'Page50' }]);
    expect(source.reads.length).toBeLessThan(PAGES / 5);
  });

  it('gives its text without its images being read', async () => {
    const source = sourceOf(bytes);
    const book = await openPdf(source, { pageObjects });
    for (let sheet = 0; sheet < PAGES; sheet++) expect(await book.words(sheet)).toHaveLength(1);
    expect(sum(source.reads)).toBeLessThan(bytes.length / 25);
  });

  it('gives its text in about one read a page', async () => {
    const source = sourceOf(await scan(false, ' '.repeat(3000)));
    const book = await openPdf(source, { pageObjects });
    const texts = await book.texts([...Array(PAGES).keys()], NEVER_CANCELLED);
    expect(texts.map(({ text }) => text)).toEqual(texts.map((_, sheet) => `Page${sheet}`));
    expect(source.reads.length).toBeLessThan(1.15 * PAGES);
  });

  it('reads one image for one page, though every page names them all', async () => {
    const source = sourceOf(await scan(true));
    const book = await openPdf(source);
    const { data } = await book.draw(wholeSheet(50, { width: 30, height: 30 }), NEVER_CANCELLED);
    expect(data[0]).toBe(150);
    expect(sum(source.reads)).toBeLessThan(source.size / 20);
  });

  it('takes no memory of the file’s size', async () => {
    const before = process.memoryUsage().arrayBuffers;
    const books = await Promise.all(Array.from({ length: 8 }, () => openPdf(sourceOf(bytes), { pageObjects })));
    expect(process.memoryUsage().arrayBuffers - before).toBeLessThan(bytes.length / 2);
    for (const book of books) book.close();
  });

  it('reports a failed read, and then carries on', async () => {
    const source = sourceOf(bytes);
    const book = await openPdf(source, { pageObjects });
    vi.spyOn(source, 'read').mockRejectedValueOnce(new ViewerFailure('unreadable'));
    await expect(book.words(70)).rejects.toMatchObject({ code: 'unreadable' });
    expect(await book.words(70)).toMatchObject([{ text: 'Page70' }]);
  });
});

it('reads a long cross-reference table in few round trips', async () => {
  const source = sourceOf(
    await generatePdf((pdf, context) => {
      addPage(pdf, { contents: '' });
      for (let object = 0; object < 50_000; object++) context.register(PDFString.of('x'.repeat(80)));
    }),
  );
  expect((await openPdf(source)).sheetCount).toBe(1);
  expect(source.reads.length).toBeLessThan(25);
});
