import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Locator, type Page, test } from '@playwright/test';
import { recognitionApi } from '@reader/core';
import { centreOf, type Word } from '@reader/pages';
import { CORPUS, SAMPLES } from '../tools/paths.ts';
import { bookMenu } from './support/library.ts';
import {
  button,
  closeSheet,
  expectReading,
  goToPage,
  readBook,
  searchFor,
  selectAt,
  setDisplay,
  useTool,
} from './support/reader.ts';

const SLOW = { timeout: 100_000 };
const RECOGNISE = `**${recognitionApi.recognise.path}`;

const status = (page: Page): Locator => page.getByRole('dialog').getByRole('status');

async function openRecognition(page: Page): Promise<void> {
  await useTool(page, 'Display settings');
  await button(page, 'Recognise text').click();
}

/** Gives the words as the backend found them, in fractions of the page. */
async function recogniseThisPage(page: Page): Promise<Word[]> {
  const [answer] = await Promise.all([
    page.waitForResponse(RECOGNISE, SLOW),
    button(page, 'Recognise this page').click(),
  ]);
  return recognitionApi.recognise.output.parse(await answer.json()).words;
}

async function readSplitScan(page: Page): Promise<void> {
  await readBook(page, SAMPLES.scan);
  // Uncropped, the page on screen has the same fractions as the picture that is recognised.
  await setDisplay(page, 'Split spreads', 'Off');
  await goToPage(page, 3);
  await openRecognition(page);
}

test('acceptance 4: a recognised page is done, selectable and searchable', async ({ page }) => {
  test.slow();
  await readSplitScan(page);
  await expect(status(page)).toHaveText('Page 3: not recognised');
  const words = await recogniseThisPage(page);
  await expect(status(page)).toContainText('Page 3: done');
  await closeSheet(page);

  const word = words.find(({ text }) => text === 'Calculus')!;
  const bar = await selectAt(page, 3, centreOf(word.rect));
  await expect(page.getByTestId('selected-text')).toHaveText('Calculus');
  await bar.getByRole('button').first().click();

  await page.reload();
  await expectReading(page, 3);
  await searchFor(page, 'Calculus');
  await expect(
    page
      .getByRole('dialog')
      .getByRole('button', { name: /Page 3.*Calculus/ })
      .first(),
  ).toBeVisible();
});

test('auto-build from the shelf reads the recognised words after a restart', async ({ page }) => {
  await readSplitScan(page);
  const line = (text: string, y: number, h: number): Word => ({
    text,
    rect: { x: 0.15, y, w: 0.6, h },
    endsLine: true,
  });
  const prose = 'the product of two such numbers depends on their order, as we shall see';
  const body = Array.from({ length: 20 }, (_, at) => line(prose, 0.3 + at * 0.025, 0.016));
  const words = [line('Chapter 1 Quaternions', 0.2, 0.035), ...body];
  await page.route(RECOGNISE, (route) => route.fulfill({ json: { words } }));
  await recogniseThisPage(page);
  await expect(status(page)).toContainText('Page 3: done');

  await page.goto('/');
  await bookMenu(page, undefined, 'Edit contents');
  await button(page, 'Auto-build').first().click();
  await expect(page.getByRole('dialog')).toContainText('Chapter 1 Quaternions');
});

test('a run goes one page at a time, can be cancelled, and retries what failed', async ({ page }) => {
  await readSplitScan(page);
  const words = [{ text: 'word', rect: { x: 0.2, y: 0.2, w: 0.1, h: 0.02 }, endsLine: true }];
  const answers = [
    { status: 400, json: { error: 'invalid', message: 'The image could not be read.' } },
    { json: { words } },
  ];
  let requests = 0;
  // The third page gets no answer.
  await page.route(RECOGNISE, (route) =>
    ++requests <= answers.length ? route.fulfill(answers[requests - 1]) : undefined,
  );

  await button(page, 'Recognise all 16 pages without text').click();
  await expect(page.getByRole('dialog').getByText('Recognising 3 of 16')).toBeVisible(SLOW);
  await expect.poll(() => requests, SLOW).toBe(3);
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(button(page, 'Recognise all 15 pages without text')).toBeVisible();
  await expect(status(page)).toHaveText('Page 3: failed. The image could not be read.');

  await page.route(RECOGNISE, (route) => route.fulfill({ json: { words } }));
  await button(page, 'Retry 1 page that failed').click();
  await expect(status(page)).toHaveText('Page 3: done, 1 word', SLOW);
});

test('a page with a text layer is not offered', async ({ page }) => {
  await readBook(page, SAMPLES.djvu);
  await openRecognition(page);
  await expect(status(page)).toHaveText('Page 1: has its own text');
  await expect(page.getByRole('dialog').getByRole('button', { name: /^Recognise/ })).toHaveCount(0);
});

test('recognition agrees with a real text layer on 95% of its words', async ({ page }) => {
  const original = join(CORPUS, 'djvu', 'manual-palette-outline.djvu');
  test.skip(!existsSync(original), 'The corpus is absent');
  test.slow();
  const wordsIn = (text: string): string[] => text.match(/[\p{L}\p{N}]+/gu) ?? [];
  const layer = wordsIn(execFileSync('djvutxt', ['--page=3', original], { encoding: 'utf8' }));
  const stripped = test.info().outputPath('no-text.djvu');
  writeFileSync(stripped, readFileSync(original));
  execFileSync('djvused', ['-s', '-e', 'remove-txt', stripped]);

  await readBook(page, stripped);
  await goToPage(page, 3);
  await openRecognition(page);
  const found = (await recogniseThisPage(page)).flatMap(({ text }) => wordsIn(text));
  const agreed = layer.filter((word) => found.includes(word) && found.splice(found.indexOf(word), 1));
  console.log(`Recognition agrees on ${agreed.length} of ${layer.length} words.`);
  expect(agreed.length / layer.length).toBeGreaterThanOrEqual(0.95);
});

test('recognition starts from search and from a long press, and a book is redone in another language', async ({
  page,
}) => {
  const words = [{ text: 'Körper', rect: { x: 0.2, y: 0.2, w: 0.2, h: 0.03 }, endsLine: true }];
  const asked: string[] = [];
  await page.route(RECOGNISE, (route) => {
    const { language } = recognitionApi.recognise.input.parse(route.request().postDataJSON());
    asked.push(language);
    return route.fulfill({ json: language === 'eng' ? { words: [], isLegible: false } : { words } });
  });
  const language = page.getByRole('dialog').getByLabel('Language');
  await readBook(page, SAMPLES.scan);
  await setDisplay(page, 'Split spreads', 'Off');
  await searchFor(page, 'Körper');
  await button(page, 'Recognise text').click();

  await button(page, 'Recognise all 16 pages without text').click();
  await expect(button(page, 'Retry 3 pages that failed')).toBeVisible(SLOW);
  await expect(status(page)).toContainText('failed. It does not read as English.');
  expect(asked).toHaveLength(3);
  await closeSheet(page);

  await button(await selectAt(page, 1, { x: 0.5, y: 0.5 }), 'Recognise text').click();
  await language.selectOption('German');
  await button(page, 'Retry 3 pages that failed').click();
  await expect(button(page, 'Redo all 3 pages that were recognised')).toBeVisible(SLOW);
  await closeSheet(page);
  const bar = await selectAt(page, 1, { x: 0.5, y: 0.5 });
  await expect(button(bar, 'Note')).toBeVisible();
  await expect(button(bar, 'Recognise text')).toBeHidden();

  await page.reload();
  await expectReading(page);
  await openRecognition(page);
  await expect(language).toHaveValue('deu');
  await language.selectOption('French');
  await button(page, 'Redo 3 pages in French').click();
  await expect(button(page, 'Redo all 3 pages that were recognised')).toBeVisible(SLOW);
  expect(asked.slice(3)).toEqual(['deu', 'deu', 'deu', 'fra', 'fra', 'fra']);
});
