import { expect, type Page, test } from '@playwright/test';
import { centreOf, type Point } from '@reader/pages';
import { SAMPLES } from '../tools/paths.ts';
import {
  addNote,
  drawLine,
  editNote,
  exportAs,
  hubCards,
  inkPaths,
  noteBadge,
  noteText,
  startDrawing,
} from './support/annotations.ts';
import { fakeClockOf } from './support/clock.ts';
import { killAndRestart } from './support/kill.ts';
import { importBooks, openBook } from './support/library.ts';
import {
  button,
  closeSheet,
  counter,
  expectReading,
  goToPage,
  leaveReader,
  pointOnScreen,
  radio,
  readBook,
  selectAt,
  setDisplay,
  uncrop,
} from './support/reader.ts';
import { bookPage, boxOf, drag, expectSharp, Fingers, viewerFrame } from './support/surface.ts';
import { openTab } from './support/sync.ts';

const ON_WORDS = { x: 0.4, y: 0.4 };
const across = (y: number): [Point, Point] => [
  { x: 0.2, y },
  { x: 0.7, y: y + 0.02 },
];

async function drawOn(page: Page, number: number, from: Point, to: Point): Promise<void> {
  await startDrawing(page);
  await drawLine(page, number, from, to);
  await expect(inkPaths(page)).toHaveCount(1);
  await button(page, 'Done').click();
}

test('acceptance 7: a note and a drawing on page 10 are in the hub, and the note jumps there', async ({ page }) => {
  await readBook(page, SAMPLES.pdf);
  await goToPage(page, 10);
  await addNote(page, 10, 'Check this limit');
  await drawOn(page, 10, ...across(0.6));
  await goToPage(page, 2);
  await leaveReader(page);

  await openTab(page, 'Annotations');
  await expect(hubCards(page)).toHaveCount(2);
  await expect(hubCards(page, 'Drawing · Page 10').locator('img')).toBeAttached();
  await expect(hubCards(page, 'Note · Page 10')).toContainText('Check this limit');
  await page.getByText('Check this limit').click();
  await expectReading(page, 10);
  await expect(counter(page)).toHaveText('10 / 16');
  await expect(noteBadge(page, 'Check this limit')).toBeInViewport();
});

test('marks on the right half of a spread stay on their print without the split, cropped and restarted', async ({
  page,
}) => {
  const boxIn = async (selector: string) => boxOf(viewerFrame(page).locator(`.leaf:not([hidden]) ${selector}`).first());
  await readBook(page, SAMPLES.scanWithText);
  await setDisplay(page, 'Split spreads', 'Off');
  await goToPage(page, 4);
  await expect(bookPage(page, 4)).toHaveAttribute('data-side', 'right');
  await selectAt(page, 4, ON_WORDS);
  const word = await page.getByTestId('selected-text').innerText();
  await button(page, 'Note').click();
  await noteText(page).fill('Here');
  await closeSheet(page);
  await startDrawing(page);
  const marked = await boxIn('.box[data-mark]');
  const { y } = centreOf(marked);
  await drag(page, { x: marked.x, y }, { x: marked.x + marked.w, y });
  await expect(bookPage(page, 4).locator('svg.ink path')).toHaveCount(1);
  await button(page, 'Done').click();
  await leaveReader(page);
  await openTab(page, 'Annotations');
  await expect(hubCards(page, 'Page 4')).toHaveCount(2);

  await hubCards(page, 'Here').click();
  await expectReading(page, 4);
  await setDisplay(page, 'Auto', 'Split spreads');
  await leaveReader(page);
  await expect(hubCards(page, 'Page 4')).toHaveCount(2);
  await page.reload();
  await hubCards(page, 'Here').click();
  await expectReading(page, 2);

  const [wash, ink] = [centreOf(await boxIn('.box[data-mark]')), centreOf(await boxIn('svg.ink path'))];
  expect(wash.x).toBeGreaterThan(page.viewportSize()!.width / 2);
  expect(Math.hypot(wash.x - ink.x, wash.y - ink.y)).toBeLessThan(2);
  const sheet = await boxIn('.page[data-page="2"]');
  await selectAt(page, 2, { x: (ink.x - sheet.x) / sheet.w, y: (ink.y - sheet.y) / sheet.h });
  await expect(page.getByTestId('selected-text')).toHaveText(word);
});

test('a scan with no text takes notes and stickers, which a tap edits and deletes', async ({ page }) => {
  await readBook(page, SAMPLES.scan);
  const bar = await selectAt(page, 1, { x: 0.7, y: 0.3 });
  await expect(button(bar, 'Define')).toBeHidden();
  await button(bar, 'Sticker').click();
  await radio(page, 'Pink').click();
  await closeSheet(page);
  await addNote(page, 1, '', { x: 0.5, y: 0.8 });
  await addNote(page, 1, 'First', { x: 0.25, y: 0.6 });
  await editNote(page, 'First', 'Second');
  await expect(noteBadge(page, 'Second')).toBeVisible();
  await expect(viewerFrame(page).locator('.badge')).toHaveCount(2);

  await button(viewerFrame(page).locator('body'), 'Sticker').tap();
  await expect(radio(page, 'Pink')).toBeChecked();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this annotation?' }), 'Delete').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(viewerFrame(page).locator('.badge')).toHaveCount(1);
});

test('pen, highlighter, eraser, undo, pressure and stylus only', async ({ page }) => {
  await readBook(page, SAMPLES.djvu);
  await goToPage(page, 3);
  await startDrawing(page);
  await drawLine(page, 3, ...across(0.3));
  await radio(page, 'Highlighter').click();
  await drawLine(page, 3, ...across(0.5));
  await expect(inkPaths(page)).toHaveCount(2);
  await radio(page, 'Eraser').click();
  await drawLine(page, 3, { x: 0.5, y: 0.2 }, { x: 0.5, y: 0.6 });
  await expect(inkPaths(page)).toHaveCount(0);
  for (const left of [2, 1, 0]) {
    await button(page, 'Undo').click();
    await expect(inkPaths(page)).toHaveCount(left);
  }
  await expect(button(page, 'Undo')).toBeDisabled();

  await radio(page, 'Blue').click();
  await radio(page, 'Thick').click();
  await page.getByRole('switch', { name: 'Stylus only' }).click();
  await drawLine(page, 3, ...across(0.3));
  const input = await page.context().newCDPSession(page);
  for (const force of [0.1, 1]) {
    const { x, y } = await pointOnScreen(page, 3, { x: 0.2, y: 0.5 + force / 5 });
    for (const [at, type] of (['mousePressed', 'mouseMoved', 'mouseMoved', 'mouseReleased'] as const).entries()) {
      const stylus = { pointerType: 'pen', force, button: 'left', buttons: at < 3 ? 1 : 0 } as const;
      await input.send('Input.dispatchMouseEvent', { type, x: x + 50 * at, y, ...stylus });
    }
  }
  await expect(inkPaths(page)).toHaveCount(2);
  await expect(inkPaths(page).first()).toHaveAttribute('fill', '#2563EB');
  const [light, heavy] = [await boxOf(inkPaths(page).first()), await boxOf(inkPaths(page).last())];
  expect(heavy.h).toBeGreaterThan(2 * light.h);

  await radio(page, 'Move').click();
  await drag(page, { x: 200, y: 600 }, { x: 200, y: 450 });
  await expectSharp(page);
  expect((await boxOf(inkPaths(page).last())).y).toBeLessThan(heavy.y - 100);
});

test('killing the app during drawing loses no finished stroke and no note', async ({ page }) => {
  await readBook(page, SAMPLES.pdf);
  await goToPage(page, 3);
  await addNote(page, 3, 'Kept');
  await startDrawing(page);
  for (const y of [0.5, 0.6]) await drawLine(page, 3, ...across(y));
  await expect(inkPaths(page)).toHaveCount(2);
  const fingers = new Fingers(page);
  await fingers.down({ x: 100, y: 300 });
  await fingers.moveTo([{ x: 300, y: 320 }]);

  const next = await killAndRestart(page);
  await openTab(next, 'Annotations');
  await hubCards(next, 'Kept').click();
  await expectReading(next, 3);
  await expect(inkPaths(next)).toHaveCount(2);
});

test('the hub filters, edits, exports and deletes across books', async ({ page }) => {
  const text = String.raw`Ряд α 積分 ∑ <b>{\par}</b>`;
  const clock = await fakeClockOf(page);
  await importBooks(page, [SAMPLES.pdf, SAMPLES.djvu]);
  await openBook(page, 'Sums, Slopes and Areas (DjVu)');
  await expectReading(page);
  await uncrop(page);
  await goToPage(page, 3);
  const bar = await selectAt(page, 3, ON_WORDS);
  await clock.setFixedTime(Date.now() - 40 * 24 * 60 * 60 * 1000);
  await button(bar, 'Scrap').click();
  await leaveReader(page);
  await clock.setSystemTime(Date.now());
  await openBook(page, 'Sums, Slopes and Areas');
  await expectReading(page);
  await uncrop(page);
  await addNote(page, 1, 'Draft');
  await drawOn(page, 1, ...across(0.6));
  await leaveReader(page);
  await openTab(page, 'Annotations');
  await expect(hubCards(page)).toHaveCount(3);

  await button(hubCards(page, 'Draft'), 'Edit').click();
  await noteText(page).fill(text);
  await radio(page.getByRole('dialog'), 'Green').click();
  await closeSheet(page);
  await radio(page, 'Green').click();
  await expect(hubCards(page)).toContainText([text]);
  await expect(hubCards(page)).toHaveCount(1);
  await radio(page, 'Drawings').click();
  await button(page, 'Clear filters').click();
  await button(page, 'Filters').click();
  await radio(page, 'Older').click();
  await expect(hubCards(page)).toHaveText([/Scrap · Page 3/]);
  await radio(page, 'Last 7 days').click();
  await expect(hubCards(page)).toHaveCount(2);
  await radio(page, 'Any time').click();
  await page.getByRole('combobox', { name: 'Book' }).selectOption({ label: 'Sums, Slopes and Areas (DjVu)' });
  await expect(hubCards(page)).toHaveCount(1);
  await button(page, 'Clear filters').click();
  await closeSheet(page);

  await button(page, 'Select').click();
  for (const kind of ['Note ·', 'Drawing ·']) await hubCards(page, kind).click();
  const exported = await page.context().newPage();
  await exported.setContent(await exportAs(page, 'HTML'));
  await expect(exported.locator('article')).toHaveCount(2);
  await expect(exported.getByText(text, { exact: true })).toBeVisible();
  await expect(exported.getByRole('img', { name: 'Drawing · Page 1' })).toBeVisible();
  await exported.close();
  expect(await exportAs(page, 'RTF')).toContain(String.raw`\u8721? <b>\{\\par\}</b>`);

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete 2 annotations?' }), 'Delete').click();
  await expect(hubCards(page)).toHaveText([/Scrap/]);
});
