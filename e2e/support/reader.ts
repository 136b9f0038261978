import { expect, type Locator, type Page } from '@playwright/test';
import type { Point } from '@reader/pages';
import { importBooks, openBook } from './library.ts';
import { bookPage, boxOf, expectSharp, longPress } from './surface.ts';

export const button = (within: Page | Locator, name: string): Locator =>
  within.getByRole('button', { name, exact: true });

export const radio = (within: Page | Locator, name: string): Locator =>
  within.getByRole('radio', { name, exact: true });

/** Reads `3 / 16`, whether or not the bars are showing. */
export const counter = (page: Page): Locator => page.getByTestId('page-counter');

/**
 * Chromium sends a touch straight to the viewer's frame if nothing lay over it in the last picture drawn, so a test,
 * which is quicker than the eye, can miss a bar that has just come. With a speck over the frame it asks the page.
 */
const SPECK = 'html::after { content: ""; position: fixed; top: 0; left: 0; width: 1px; height: 1px; z-index: 1 }';

/** Waits until the reader's own controls are there and the pages are sharp. */
export async function expectReading(page: Page, number?: number): Promise<void> {
  await expect(button(page, 'Show controls')).toBeAttached({ timeout: 60_000 });
  await expect(page.getByText('Opening…')).toBeHidden();
  await page.addStyleTag({ content: SPECK });
  await expectSharp(page, number);
}

/** Imports one book into an empty library, and opens it as the app would by itself. */
export async function readNewBook(page: Page, path: string): Promise<void> {
  await importBooks(page, [path]);
  await openBook(page);
  await expectReading(page);
}

/** The same with auto-crop off, so that a test can name a word by its place on the sheet. A scan of spreads keeps it. */
export async function readBook(page: Page, path: string): Promise<void> {
  await readNewBook(page, path);
  if (!/spreads/.test(path)) await uncrop(page);
}

export async function uncrop(page: Page): Promise<void> {
  await useTool(page, 'Crop');
  await expect(() => radio(page, 'Off').check()).toPass();
  await closeSheet(page);
  await expectSharp(page);
}

/** Uses the screen reader's way in, which unlike a tap can't race with the bars hiding themselves. */
export async function showBars(page: Page): Promise<void> {
  await button(page, 'Show controls').dispatchEvent('click');
  await expect(button(page, 'Display settings')).toBeVisible();
}

/** Presses a button of either bar. */
export async function useTool(page: Page, name: string): Promise<void> {
  await showBars(page);
  await button(page, name).click();
}

export async function closeSheet(page: Page): Promise<void> {
  await button(page.getByRole('dialog'), 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function typePage(page: Page, typed: string): Promise<void> {
  await showBars(page);
  await page.getByRole('button', { name: /^Go to page/ }).click();
  await page.getByRole('textbox', { name: 'Page' }).fill(typed);
  await button(page, 'Go').click();
}

/** Counted from 1. */
export async function goToPage(page: Page, number: number): Promise<void> {
  await typePage(page, String(number));
  await expectSharp(page, number);
}

/** Taps radios or switches of the display sheet by name, and closes it. */
export async function setDisplay(page: Page, ...names: string[]): Promise<void> {
  await useTool(page, 'Display settings');
  for (const name of names) {
    const control = radio(page, name).or(page.getByRole('switch', { name }));
    const wanted = (await control.getAttribute('role')) === 'radio' || !(await control.isChecked());
    // On a busy machine the rising sheet can move the control between press and release.
    await expect(() => control.setChecked(wanted)).toPass();
  }
  await closeSheet(page);
}

/** Leaves the search sheet open. */
export async function searchFor(page: Page, text: string, mode?: 'Plain' | 'Fuzzy' | 'Regex'): Promise<void> {
  if (!(await page.getByRole('dialog').isVisible())) await useTool(page, 'Search');
  if (mode) await radio(page, mode).click();
  await page.getByRole('textbox', { name: 'Search in book' }).fill(text);
}

/** A point of a page, given in fractions of it. */
export async function pointOnScreen(page: Page, number: number, { x, y }: Point): Promise<Point> {
  const box = await boxOf(bookPage(page, number));
  return { x: box.x + x * box.w, y: box.y + y * box.h };
}

/** Long-presses a page, and gives the selection bar. */
export async function selectAt(page: Page, number: number, at: Point): Promise<Locator> {
  await longPress(page, await pointOnScreen(page, number, at));
  const bar = page.getByRole('toolbar', { name: 'Selection' });
  await expect(bar).toBeVisible();
  return bar;
}

export async function leaveReader(page: Page): Promise<void> {
  await useTool(page, 'Back');
  await expect(button(page, 'Show controls')).toBeHidden();
}
