import type { Locator, Page } from '@playwright/test';
import type { Point } from '@reader/pages';
import { button, closeSheet, selectAt } from './reader.ts';
import { viewerFrame } from './surface.ts';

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
