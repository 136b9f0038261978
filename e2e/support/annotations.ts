import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Point } from '@reader/pages';
import { button, closeSheet, pointOnScreen, selectAt, useTool } from './reader.ts';
import { drag, expectSharp, stage, viewerFrame } from './surface.ts';

export const noteText = (page: Page): Locator => page.getByRole('dialog').getByRole('textbox', { name: 'Text' });

/** A note's badge on the page, which is named after its text. */
export const noteBadge = (page: Page, text: string): Locator =>
  viewerFrame(page).getByRole('button', { name: `Note: ${text}`, exact: true });

/** In the reader, on a page that is showing. `at` is in fractions of it. */
export async function addNote(page: Page, number: number, text: string, at: Point = { x: 0.4, y: 0.4 }): Promise<void> {
  await button(await selectAt(page, number, at), 'Note').click();
  await noteText(page).fill(text);
  await closeSheet(page);
}

/** In the reader, with the note's badge showing. */
export async function editNote(page: Page, from: string, to: string): Promise<void> {
  await noteBadge(page, from).tap();
  await noteText(page).fill(to);
  await closeSheet(page);
}

/** The saved strokes that the viewer paints. */
export const inkPaths = (page: Page): Locator => viewerFrame(page).locator('.leaf:not([hidden]) svg.ink path');

/** Waits until the page has come out from under the drawing tools. */
export async function startDrawing(page: Page): Promise<void> {
  await useTool(page, 'Draw');
  await expect(stage(page)).toHaveAttribute('data-covered', /^[1-9]\d* [1-9]/);
  await expectSharp(page);
}

/** In drawing mode: a straight line between two points, given in fractions of a page. */
export async function drawLine(page: Page, number: number, from: Point, to: Point): Promise<void> {
  await drag(page, await pointOnScreen(page, number, from), await pointOnScreen(page, number, to));
}

/** The hub's cards, or those that hold this text. */
export const hubCards = (page: Page, hasText?: string): Locator =>
  page.getByTestId('annotation').filter({ hasText, visible: true });

/** From the hub or the summary editor. Gives the text of the file. */
export async function exportAs(page: Page, format: 'HTML' | 'RTF'): Promise<string> {
  await button(page, 'Export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: format }).click(),
  ]);
  expect(extname(download.suggestedFilename())).toBe(`.${format.toLowerCase()}`);
  return readFile(await download.path(), 'utf8');
}
