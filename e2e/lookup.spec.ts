import { expect, type Locator, type Page, test } from '@playwright/test';
import { centreOf } from '@reader/pages';
import { SAMPLES } from '../tools/paths.ts';
import {
  button,
  closeSheet,
  expectReading,
  goToPage,
  leaveReader,
  readBook,
  searchFor,
  setDisplay,
  useTool,
} from './support/reader.ts';
import { boxOf, expectSharp, longPress, stage, viewerFrame } from './support/surface.ts';
import { openTab } from './support/sync.ts';
import { finishSentence, said, standInForVoice } from './support/speech.ts';

declare global {
  interface Window {
    opened: string[];
  }
}

/** Stands in for new tabs and for a voice. */
test.beforeEach(async ({ page }) => {
  await standInForVoice(page);
  await page.addInitScript(() => {
    window.opened = [];
    window.open = (url) => (window.opened.push(String(url)), null);
  });
});

async function selectWord(page: Page, word: string): Promise<Locator> {
  await searchFor(page, word);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(word) })
    .first()
    .click();
  const hit = viewerFrame(page).locator('.lit .box').first();
  await expect(hit).toBeVisible();
  await expectSharp(page);
  await longPress(page, centreOf(await boxOf(hit)));
  return page.getByRole('toolbar', { name: 'Selection' });
}

test('offline, Define and Speak work and the searches say so; online they open their addresses', async ({
  page,
  context,
}) => {
  const fetched = page.waitForEvent('requestfinished', (request) => request.url().includes('dictionary'));
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Encyclopedia/ }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('javascript:%s');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('http');
  await page.getByRole('textbox', { name: 'Address' }).fill('https://encyclopedia.example/find/%s');
  await button(page, 'Save').click();
  await fetched;
  await openTab(page, 'Library');
  await readBook(page, SAMPLES.djvu);
  const bar = await selectWord(page, 'pebbles');

  await context.setOffline(true);
  await button(bar, 'Web').click();
  await expect(page.getByText('Offline')).toBeVisible();
  await button(bar, 'Define').click();
  await expect(page.getByRole('dialog')).toContainText('a small smooth rounded rock');
  await closeSheet(page);
  await button(bar, 'Speak').click();
  await expect.poll(() => said(page)).toEqual([{ text: expect.stringContaining('pebbles'), rate: 1 }]);

  await context.setOffline(false);
  for (const name of ['Web', 'Encyclopedia', 'Knowledge engine']) await button(bar, name).click();
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toEqual(
      [/duckduckgo.*q=pebbles/, /encyclopedia\.example\/find\/pebbles/, /wolframalpha.*i=pebbles/].map((address) =>
        expect.stringMatching(address),
      ),
    );
});

test('read-aloud goes sentence by sentence into the other half of a spread, with pause and speed', async ({ page }) => {
  await readBook(page, SAMPLES.scanWithText);
  await setDisplay(page, 'Split spreads', 'Slide');
  await goToPage(page, 3);
  await useTool(page, 'Listen');
  await expect(viewerFrame(page).locator('.lit .box').first()).toBeVisible();
  await finishSentence(page);
  await button(page, 'Pause').click();
  await button(page, 'Speed, 1×').click();
  await button(page, 'Resume').click();
  await expect.poll(async () => (await said(page)).length).toBe(3);
  const [first, second, again] = await said(page);
  expect(first!.text).toContain('Sums');
  expect(again).toEqual({ text: second!.text, rate: 1.25 });

  while ((await stage(page).getAttribute('data-current-page')) === '3') await finishSentence(page);
  await expectReading(page, 4);
  await leaveReader(page);
  const { length } = await said(page);
  await page.evaluate(() => window.utterances.at(-1)!.dispatchEvent(new Event('end')));
  await openTab(page, 'Settings');
  expect(await said(page)).toHaveLength(length);
});

test('read-aloud of a scan with no text says what to do', async ({ page }) => {
  await readBook(page, SAMPLES.scan);
  await useTool(page, 'Listen');
  await expect(page.getByText('Use Recognise text first')).toBeVisible();
  await expect(page.getByRole('toolbar', { name: 'Reading aloud' })).toBeHidden();
});
