import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { PDFDocument, PDFString, StandardFonts } from 'pdf-lib';
import { KETTLE_PAGES, writePrintedBook } from './support/printed-book.ts';
import {
  button,
  closeSheet,
  expectReading,
  leaveReader,
  pointOnScreen,
  readBook,
  searchFor,
  selectAt,
  useTool,
} from './support/reader.ts';
import { openBook } from './support/library.ts';
import { bookPage, boxOf, drag, tap, viewerFrame } from './support/surface.ts';

test('a scrap that runs on to the next page is one annotation, marked on both, also after a restart', async ({
  page,
}, info) => {
  await readBook(page, await writePrintedBook(info.outputPath('kettles.pdf'), KETTLE_PAGES));
  const bar = await selectAt(page, 1, { x: 0.24, y: 0.385 });
  await expect(page.getByTestId('selected-text')).toHaveText('Then');
  const { x, y, h } = await boxOf(viewerFrame(page).locator('[data-handle=end]'));
  const climbs = await pointOnScreen(page, 2, { x: 0.26, y: 0.185 });
  await drag(page, { x, y: y + h + 8 }, { x: climbs.x, y: climbs.y + h / 2 + 8 });
  await expect(page.getByTestId('selected-text')).toHaveText('Then the temperature climbs');
  await button(bar, 'Scrap').click();
  await expect(bookPage(page, 2).locator('[data-mark]')).toHaveCount(1);
  await leaveReader(page);

  await page.reload();
  await openBook(page);
  await expectReading(page);
  await expect(bookPage(page, 1).locator('[data-mark]')).toHaveCount(1);
  await expect(bookPage(page, 2).locator('[data-mark]')).toHaveCount(1);
  await tap(page, await pointOnScreen(page, 2, { x: 0.3, y: 0.185 }));
  await expect(page.getByRole('dialog')).toContainText('Then the temperature climbs');
});

test('stored text in another code page is named as unreadable, with a way on from each place', async ({
  page,
}, info) => {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  const sheet = pdf.addPage([300, 300]);
  sheet.drawText('Òåîðåìà î ÷àéíèêå âåðíà', { font, size: 20, x: 20, y: 200 });
  const { context } = pdf;
  const entry = context.register(context.obj({ Title: PDFString.of('Ãëàâà ïåðâàÿ'), Dest: [sheet.ref, 'Fit'] }));
  pdf.catalog.set(context.obj('Outlines'), context.obj({ First: entry, Last: entry }));
  writeFileSync(info.outputPath('misread.pdf'), await pdf.save());
  await readBook(page, info.outputPath('misread.pdf'));

  await searchFor(page, 'теорема');
  await expect(page.getByRole('dialog').getByRole('status')).toContainText('stored text is unreadable');
  await expect(button(page, 'Recognise text')).toBeVisible();
  await closeSheet(page);

  const bar = await selectAt(page, 1, { x: 0.2, y: 0.31 });
  await expect(page.getByTestId('selected-text')).toHaveText('The stored text here is unreadable');
  await expect(button(bar, 'Recognise text')).toBeVisible();
  await button(bar, 'Clear selection').click();

  await useTool(page, 'Contents');
  await expect(page.getByRole('dialog')).toContainText('contents stored in this file are unreadable');
  await button(page, 'Auto-build').click();
  await expect(page.getByText('This book has no readable text to scan')).toBeVisible();
});
