import { test as base, expect, type Page } from '@playwright/test';
import { centreOf, outOf, type Picture, type Rect, rectOnPage, rectsOnPage, transform, type Word } from '@reader/pages';
import type { BookFile } from '@reader/viewer/protocol';
import { SAMPLES } from '../../../tools/paths.ts';
import { expectSharp } from '../surface.ts';
import { callViewer, NIGHT, showBook, startViewerHost, type ViewChoices, type ViewerHost } from './index.ts';

export interface Edition {
  name: string;
  path: string;
  choices: ViewChoices;
}

export const PDF: Edition = { name: 'PDF', path: SAMPLES.pdf, choices: {} };
export const DJVU: Edition = { name: 'DjVu', path: SAMPLES.djvu, choices: {} };
export const SPLIT: Edition = {
  name: 'split, cropped DjVu at night',
  path: SAMPLES.scanWithText,
  choices: { split: { enabled: true }, crop: { mode: 'auto' }, colours: NIGHT },
};
/** The same 16 pages in three forms. */
export const EDITIONS = [PDF, DJVU, SPLIT];

interface Fixtures {
  /** Shows a book in the bare viewer, sharp, at a page counted from 1. */
  open(edition: Edition, pageNumber: number, choices?: ViewChoices): Promise<BookFile>;
}

export const test = base.extend<Fixtures, { host: ViewerHost }>({
  host: [
    async ({}, use) => {
      const host = await startViewerHost();
      await use(host);
      host.close();
    },
    { scope: 'worker' },
  ],
  async open({ page, host }, use) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto(host.url);
    await use(async (edition, pageNumber, choices) => {
      const file = host.offer(edition.path);
      await showBook(page, file, { ...edition.choices, ...choices });
      await callViewer(page, 'goTo', { page: pageNumber - 1 });
      await expectSharp(page, pageNumber);
      return file;
    });
    expect(errors).toEqual([]);
  },
});

/** The first such word on the sheet of a page in view, and where it is on the screen. */
export async function findWord(
  page: Page,
  file: BookFile,
  pageNumber: number,
  text: string,
): Promise<Word & { sheet: number; box: Rect }> {
  const { frame, box } = (await callViewer(page, 'pagesOnScreen', null)).find((each) => each.page === pageNumber - 1)!;
  const word = (await callViewer(page, 'words', { file, sheet: frame.sheet })).find((each) => each.text === text)!;
  const area = rectOnPage(frame, word.rect);
  return { ...word, sheet: frame.sheet, box: { ...transform(outOf(box), area), w: area.w * box.w, h: area.h * box.h } };
}

export interface WordOnScreen extends Word {
  id: string;
  sheet: number;
  box: Rect;
  /** All of it is on the screen. */
  isWhole: boolean;
}

/** The words of the pages in view. */
export async function wordsOnScreen(page: Page, file: BookFile): Promise<WordOnScreen[]> {
  const { width, height } = page.viewportSize()!;
  const found: WordOnScreen[] = [];
  for (const { frame, box: face, shown } of await callViewer(page, 'pagesOnScreen', null)) {
    const { sheet } = frame;
    for (const [at, word] of (await callViewer(page, 'words', { file, sheet })).entries()) {
      const onPrint = centreOf(rectOnPage(frame.reflow?.printed ?? frame, word.rect));
      if (Object.values(onPrint).some((share) => share < 0 || share > 1)) continue;
      const area = rectsOnPage(frame, word.rect)[0]!;
      const box = { ...transform(outOf(face), area), w: area.w * face.w, h: area.h * face.h };
      // A word's box has room for accents and descenders that it may not have.
      const slack = 0.25 * box.h;
      const [top, bottom] = [Math.max(0, shown.y), Math.min(height, shown.y + shown.h)];
      const isWhole = Math.min(box.x, box.y - top, width - box.x - box.w, bottom - box.y - box.h) > -slack;
      found.push({ ...word, id: `${sheet} ${at}`, sheet, box, isWhole });
    }
  }
  return found;
}

/** The difference between the lightest and the darkest pixel, out of 255: high wherever there is print. */
export function contrastOf({ data }: Picture): number {
  let [darkest, lightest] = [255, 0];
  for (let green = 1; green < data.length; green += 4) {
    darkest = Math.min(darkest, data[green]!);
    lightest = Math.max(lightest, data[green]!);
  }
  return lightest - darkest;
}
