import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { centreOf, type Rect } from '@reader/pages';
import { CORPUS } from '../tools/paths.ts';
import {
  bookPage,
  boxOf,
  doubleTap,
  expectSharp,
  flick,
  longPress,
  stage,
  step,
  tap,
  tapEdge,
  viewOf,
  viewerFrame,
} from './support/surface.ts';
import { findWord, PDF, SPLIT, test, wordsOnScreen } from './support/viewer-host/fixture.ts';
import { callViewer, heard } from './support/viewer-host/index.ts';

const PAPER = { name: 'paper', path: join(CORPUS, 'pdf/paper-two-columns.pdf'), choices: {} };

async function fitLeftColumn(page: Page, number: number): Promise<void> {
  const { x, y, w, h } = await boxOf(bookPage(page, number));
  await step(page, () => doubleTap(page, { x: x + 0.2 * w, y: y + 0.3 * h }));
}

/** The part of a page that the screen spans, in fractions of its width. */
async function across(page: Page, number: number): Promise<[number, number]> {
  const { x, w } = await boxOf(bookPage(page, number));
  return [-x / w, (page.viewportSize()!.width - x) / w];
}

for (const turnMode of ['scroll', 'slide', 'curl'] as const) {
  test(`${turnMode}: taps and swipes go from column to column, and back the same way`, async ({ page, open }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await open(SPLIT, 16, { turnMode });
    await fitLeftColumn(page, 16);
    await expectSharp(page, 16);
    const views = [await viewOf(page)];
    while ((await across(page, 16))[0] < 0.4) views.push(await tapEdge(page, 'right'));
    expect((await across(page, 16))[1]).toBeGreaterThan(0.95);
    const last = views.pop();
    expect(await step(page, () => flick(page, { x: 60, y: 300 }, { x: 260, y: 304 }))).toBe(views.at(-1));
    expect(await step(page, () => flick(page, { x: 260, y: 300 }, { x: 60, y: 296 }))).toBe(last);
    for (const view of views.reverse()) expect(await tapEdge(page, 'left')).toBe(view);
  });
}

test('rotation and a search hit keep the fit', async ({ page, open }) => {
  const file = await open(PDF, 16, { turnMode: 'slide' });
  await fitLeftColumn(page, 16);
  const upright = await across(page, 16);
  await step(page, () => page.setViewportSize({ width: 844, height: 390 }));
  expect(await across(page, 16)).toEqual(upright.map((share) => expect.closeTo(share, 1)));
  const hit = (await callViewer(page, 'words', { file, sheet: 15 })).findLast(
    ({ rect }) => rect.x > 0.55 && rect.y < 0.8,
  )!;
  await step(page, () => callViewer(page, 'spotlight', { sheet: 15, rects: [hit.rect] }));
  await expect(viewerFrame(page).locator('.lit .box')).toBeInViewport({ ratio: 1 });
  const [left, right] = await across(page, 16);
  expect([left, right - left]).toEqual([expect.closeTo(0.5, 1), expect.closeTo(upright[1] - upright[0], 1)]);
});

test('a double tap on print at the very edge zooms, and turns nothing', async ({ page, open }) => {
  await open(SPLIT, 3, { turnMode: 'slide' });
  await doubleTap(page, { x: 360, y: 400 });
  await expect(stage(page)).not.toHaveAttribute('data-zoom', '1.00');
  await expectSharp(page, 3);
});

for (const edition of [PDF, SPLIT]) {
  test(`${edition.name}: a sideways phone fits the width, and shows every word on the way`, async ({ page, open }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    const file = await open(edition, 3, { turnMode: 'slide' });
    expect(await boxOf(bookPage(page, 3))).toMatchObject({ x: 0, y: 0, w: 844 });
    const unseen = new Set((await wordsOnScreen(page, file)).map(({ id }) => id));
    while ((await stage(page).getAttribute('data-current-page')) === '3') {
      for (const { id, isWhole } of await wordsOnScreen(page, file)) if (isWhole) unseen.delete(id);
      await tapEdge(page, 'right');
    }
    expect([...unseen]).toEqual([]);
    expect((await boxOf(bookPage(page, 4))).y).toBe(0);
  });
}

test('a selection and a hit are brought clear of the bars, and the page returns when they go', async ({
  page,
  open,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const file = await open(SPLIT, 3, { turnMode: 'slide' });
  const rested = await viewOf(page);
  const words = await wordsOnScreen(page, file);
  const lowest = words.findLast(({ text }) => text.length > 3)!;
  await longPress(page, centreOf(lowest.box));
  await step(page, () => callViewer(page, 'setCovered', { top: 0, bottom: 200 }));
  const handle: Rect = await boxOf(viewerFrame(page).locator('[data-handle="end"]'));
  expect(handle.y + handle.h + 12).toBeLessThan(368);
  await callViewer(page, 'clearSelection', null);
  expect(await step(page, () => callViewer(page, 'setCovered', { top: 0, bottom: 0 }))).toBe(rested);
  await callViewer(page, 'spotlight', { sheet: words[0]!.sheet, rects: [words[0]!.rect] });
  await step(page, () => callViewer(page, 'setCovered', { top: 160, bottom: 0 }));
  expect((await boxOf(viewerFrame(page).locator('.lit .box'))).y).toBeGreaterThan(160);
});

test('a note and a sticker on one word both show, and cover no word', async ({ page, open }) => {
  const file = await open(SPLIT, 3, { turnMode: 'slide' });
  const { sheet, rect } = await findWord(page, file, 3, 'triangle,');
  const kinds = ['note', 'sticker'] as const;
  const marks = kinds.map((kind) => ({ id: kind, sheet, kind, colour: '#bfdbfe', rects: [rect], label: kind }));
  await callViewer(page, 'setMarks', { sheets: [sheet], marks });
  const words = await wordsOnScreen(page, file);
  for (const kind of kinds) {
    const badge = await boxOf(viewerFrame(page).getByRole('button', { name: kind }));
    expect(badge.x).toBeGreaterThan(Math.max(...words.map(({ box }) => box.x + box.w)) - 1);
    await tap(page, centreOf(badge));
  }
  await expect.poll(() => heard(page, 'markTapped')).toEqual(kinds.map((id) => ({ id })));
});

test('the two-column paper is read to its end with edge taps alone', async ({ page, open }) => {
  test.skip(!existsSync(CORPUS), 'The corpus is not beside the project');
  const file = await open(PAPER, 1, { turnMode: 'slide', reducedMotion: true });
  const count = (await heard(page, 'moved')).at(-1)!.pageCount;
  const { x, y, w, h } = await boxOf(bookPage(page, 1));
  await step(page, () => doubleTap(page, { x: x + 0.3 * w, y: y + 0.6 * h }));
  const unseen = new Map<string, string>();
  const seen = new Set<string>();
  for (let isLast = false; !isLast;) {
    const words = await wordsOnScreen(page, file);
    for (const word of words) {
      if (word.isWhole) seen.add(word.id);
      // The first page is begun part of the way down, and page numbers are not stopped for.
      else if (word.sheet > 0 && word.rect.y < 0.92) unseen.set(word.id, word.text);
    }
    isLast = words[0]?.sheet === count - 1 && words.every(({ id }) => seen.has(id) || !unseen.has(id));
    if (!isLast) await tapEdge(page, 'right');
  }
  expect(seen.size).toBeGreaterThan(5000);
  expect([...unseen].filter(([id]) => !seen.has(id))).toEqual([]);
});
