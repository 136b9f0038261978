// Files as other programs make them: without their fonts, with comments, very tall, or past a limit.
import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { PDFHexString } from 'pdf-lib';
import { FONT_NAMES, fontlessPdf, lettersIn } from '../tools/inspect/fontless-pdf.ts';
import { addPage, differenceOf, generatePdf } from '../tools/inspect/generated-pdf.ts';
import { openEngineRig } from './support/engine-rig.ts';
import { importBooks, openBook } from './support/library.ts';
import { button, closeSheet, readBook, setDisplay } from './support/reader.ts';
import { bookPage, boxOf, expectSharp } from './support/surface.ts';

const Resources = { Font: { F: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Times-Roman' } } };

function saved(name: string, bytes: Uint8Array): string {
  const path = test.info().outputPath(name);
  writeFileSync(path, bytes);
  return path;
}

test('fonts that are not embedded come from the bundle, in each style', async ({ page }) => {
  const rig = await openEngineRig(page);
  for (const [family, names] of FONT_NAMES.slice(0, 3)) {
    const file = await rig.add(saved(`${family}.pdf`, await fontlessPdf(names, 'glyph numbers')));
    const picture = await rig.paint({ file, sheet: 0, width: 1500 });
    expect(differenceOf(picture, lettersIn(family, 1500))).toBeLessThan(0.6);
  }
});

test('a tap reads a comment made in another program, with its reply', async ({ page }) => {
  const bytes = await generatePdf((pdf, context) => {
    const note = (text: string, author: string, entries = {}) => {
      const words = { Contents: PDFHexString.fromText(text), T: PDFHexString.fromText(author) };
      return context.register(context.obj({ Subtype: 'Text', Rect: [200, 195, 222, 217], ...words, ...entries }));
    };
    const first = note('Which <i>teapot</i>?', 'Ann');
    const Annots = [first, note('The blue one.', 'Bo', { IRT: first })];
    addPage(pdf, { contents: 'BT /F 14 Tf 40 200 Td (The teapot waits.) Tj ET', entries: { Resources, Annots } });
  });
  await readBook(page, saved('comments.pdf', bytes));
  await button(bookPage(page, 1), 'Which <i>teapot</i>?').tap();
  const panel = page.getByRole('dialog', { name: 'Comments' });
  await expect(panel).toContainText('AnnWhich <i>teapot</i>?BoThe blue one.');
  await expect(panel.getByRole('textbox')).toHaveCount(0);
  await closeSheet(page);
});

test('a very tall page keeps its proportions and fills the width, scrolled or turned', async ({ page }) => {
  const bytes = await generatePdf((pdf) => {
    const lines = "(A line of a very long web page that was saved as one page of a PDF) ' ".repeat(4000);
    addPage(pdf, { contents: `BT /F 12 Tf 18 TL 20 72000 Td ${lines} ET`, entries: { Resources } }).setSize(
      400,
      72_000,
    );
  });
  await readBook(page, saved('tall.pdf', bytes));
  for (const mode of [['Off'], ['Slide']]) {
    await setDisplay(page, ...mode);
    await expectSharp(page, 1);
    await expect.poll(() => boxOf(bookPage(page, 1))).toMatchObject({ w: 390, h: 390 * 180 });
  }
});

test('a sound page past a limit says so', async ({ page }) => {
  const bytes = await generatePdf((pdf, context) => {
    const image = { Subtype: 'Image', Width: 20_000, Height: 20_000, BitsPerComponent: 8, ColorSpace: 'DeviceRGB' };
    const XObject = { I: context.register(context.flateStream(new Uint8Array(9), image)) };
    addPage(pdf, { contents: '300 0 0 300 0 0 cm /I Do', entries: { Resources: { XObject } } });
    addPage(pdf, { contents: 'BT /F 14 Tf 40 200 Td (The next page) Tj ET', entries: { Resources } });
  });
  await importBooks(page, [saved('huge.pdf', bytes)]);
  await openBook(page);
  await expect(bookPage(page, 1)).toContainText('too large or too detailed');
  await expect(bookPage(page, 2)).toHaveAttribute('data-sharp', 'true');
});
