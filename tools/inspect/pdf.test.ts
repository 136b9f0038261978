// The viewer's PDF document, run on Node's canvas.
import { createCanvas } from '@napi-rs/canvas';
import { wholeSheet } from '@reader/viewer/engine/documents/document.ts';
import type { ViewerFailure } from '@reader/viewer/protocol';
import * as fc from 'fast-check';
import { degrees, PDFDocument, type PDFPage, PDFString, StandardFonts } from 'pdf-lib';
import { describe, expect, it, vi } from 'vitest';
import { NEVER_CANCELLED } from './open.ts';
import { openPdf } from './pdf.ts';

const SIDE = 300;
const whole = (sheet: number) => wholeSheet(sheet, { width: SIDE, height: SIDE });

async function pdfOf(count: number, write: (page: PDFPage, index: number) => unknown): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const pages = Array.from({ length: count }, () => pdf.addPage([SIDE, SIDE]));
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const [index, page] of pages.entries()) {
    page.setFont(font);
    page.setFontSize(20);
    await write(page, index);
  }
  return pdf.save({ useObjectStreams: false });
}

const sourceOf = (bytes: Uint8Array) => ({
  size: bytes.length,
  read: vi.fn(async (offset: number, length: number) => bytes.slice(offset, offset + length)),
});

describe('words', () => {
  it.each([0, 90, 180, 270])('lie on their print when the page is turned by %i°', async (angle) => {
    const bytes = await pdfOf(1, (page) => {
      page.setRotation(degrees(angle));
      page.drawText('illi WWWW lil\nnext', { x: 30, y: 200, lineHeight: 26 });
    });
    const book = await openPdf(sourceOf(bytes));
    const words = await book.words(0);
    expect(words.map(({ text, endsLine }) => text + (endsLine ? '\n' : ' ')).join('')).toBe('illi WWWW lil\nnext\n');

    const { data } = await book.draw(whole(0), NEVER_CANCELLED);
    const inked = words.map(() => 0);
    for (let at = 0; at < SIDE * SIDE; at++) {
      if (data[4 * at]! > 100) continue;
      const [x, y] = [((at % SIDE) + 0.5) / SIDE, (Math.floor(at / SIDE) + 0.5) / SIDE];
      const word = words.findIndex(
        ({ rect }) => x > rect.x && x < rect.x + rect.w && y > rect.y && y < rect.y + rect.h,
      );
      expect(word).not.toBe(-1);
      inked[word]!++;
    }
    expect(Math.min(...inked)).toBeGreaterThan(20);
    // Helvetica's W is 0.944 em wide.
    expect(words[1]!.rect[angle % 180 ? 'h' : 'w'] * SIDE).toBeCloseTo(4 * 0.944 * 20, 1);
  });

  it('stay whole across a change of size', async () => {
    const bytes = await pdfOf(1, (page) => {
      page.drawText('W', { x: 30, y: 200 });
      page.drawText('ORD apart', { x: 30 + 0.944 * 20, y: 200, size: 15 });
    });
    expect((await (await openPdf(sourceOf(bytes))).words(0)).map(({ text }) => text)).toEqual(['WORD', 'apart']);
  });
});

it('follows links to places and addresses, and drops those that lead nowhere or run a script', async () => {
  const bytes = await pdfOf(3, (page, index) => {
    const { context } = page.doc;
    const targets = [
      { Dest: [page.doc.getPage(2).ref, 'XYZ', 75, 150, null] },
      { A: { S: 'URI', URI: PDFString.of('https://example.org/') } },
      { Dest: PDFString.of('nowhere') },
      { A: { S: 'URI', URI: PDFString.of('javascript:alert(1)') } },
    ];
    for (const target of index === 0 ? targets : []) {
      page.node.addAnnot(context.register(context.obj({ Subtype: 'Link', Rect: [0, 225, 150, 300], ...target })));
    }
  });
  const rect = { x: 0, y: 0, w: 0.5, h: expect.closeTo(0.25) };
  expect(await (await openPdf(sourceOf(bytes))).links(0)).toEqual([
    { rect, target: { place: { sheet: 2, x: 0.25, y: 0.5 } } },
    { rect, target: { url: 'https://example.org/' } },
  ]);
});

it('knows a page with a small picture from one that may be a scan', async () => {
  const bytes = await pdfOf(2, async (page, index) => {
    const side = index === 0 ? SIDE / 2 : SIDE;
    page.drawImage(await page.doc.embedPng(createCanvas(8, 8).toDataURL()), { width: side, height: side });
  });
  const book = await openPdf(sourceOf(bytes));
  for (const sheet of [0, 1]) await book.draw(whole(sheet), NEVER_CANCELLED);
  expect([0, 1].map(book.isClean)).toEqual([true, false]);
});

it('reports a scan that can’t be decoded, and does not show it as blank', async () => {
  const bytes = await pdfOf(1, (page) => {
    const { context } = page.doc;
    const image = {
      Subtype: 'Image',
      Width: 300,
      Height: 300,
      BitsPerComponent: 8,
      ColorSpace: 'DeviceGray',
      Filter: 'JPXDecode',
    };
    const name = page.node.newXObject('Scan', context.register(context.stream('not an image', image)));
    page.node.addContentStream(context.register(context.stream(`300 0 0 300 0 0 cm ${name} Do`)));
  });
  await expect((await openPdf(sourceOf(bytes))).draw(whole(0), NEVER_CANCELLED)).rejects.toMatchObject({
    code: 'damaged',
  });
});

it('gives a page or a named failure for any cut or corrupted file', async () => {
  const bytes = await pdfOf(3, (page) => page.drawText('Some print', { x: 30, y: 200 }));
  const position = fc.nat(bytes.length - 1);
  await fc.assert(
    fc.asyncProperty(
      fc.option(position),
      fc.array(fc.tuple(position, fc.nat(255)), { maxLength: 8 }),
      async (end, flips) => {
        const damaged = bytes.slice();
        for (const [at, value] of flips) damaged[at] = value;
        const outcome = await openPdf(sourceOf(damaged.slice(0, end === null ? undefined : end + 1)))
          .then(async (book) => {
            await Promise.all([book.sizes(NEVER_CANCELLED), book.outline(), book.metadata(), book.words(0)]);
            await book.draw(whole(0), NEVER_CANCELLED).finally(book.close);
            return 'drawn';
          })
          .catch((error: ViewerFailure) => error.code);
        expect(['drawn', 'damaged', 'incomplete']).toContain(outcome);
      },
    ),
    { numRuns: 60 },
  );
});
