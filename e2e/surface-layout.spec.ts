import { readFile, writeFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { centreOf } from '@reader/pages';
import { PDFDocument } from 'pdf-lib';
import { SAMPLES } from '../tools/paths.ts';
import { bookPage, boxOf, drag, expectSharp, flick, screenPixels, stage, viewerFrame } from './support/surface.ts';
import { DJVU, findWord, PDF, SPLIT, test } from './support/viewer-host/fixture.ts';
import { callViewer, heard, NIGHT, showBook, viewWith } from './support/viewer-host/index.ts';

const lastMove = async (page: Page) => (await heard(page, 'moved')).at(-1)!;

test('3,000 pages of mixed size: every jump reports its page, and few pages are held', async ({ page, open }, info) => {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= 3000; number++) {
    pdf
      .addPage([200 + (number % 7) * 150, number > 2990 ? 90 : 120 + (number % 5) * 250])
      .drawText(`${number}`, { x: 20, y: 40 });
  }
  await writeFile(info.outputPath('mixed.pdf'), await pdf.save());
  await open({ ...PDF, path: info.outputPath('mixed.pdf') }, 1500);
  for (const number of [2, 2999, 1, 3000, 2995]) {
    await callViewer(page, 'goTo', { page: number - 1 });
    await expectSharp(page, number);
    expect(await lastMove(page)).toMatchObject({ page: number - 1, pageCount: 3000, place: { sheet: number - 1 } });
    await expect(bookPage(page, number)).toBeInViewport({ ratio: 0.5 });
    expect(await viewerFrame(page).locator('.page').count()).toBeLessThan(24);
  }
  await callViewer(page, 'goTo', { page: 2987 });
  await flick(page, { x: 195, y: 800 }, { x: 195, y: 100 });
  await expectSharp(page, 3000);
  await expect(bookPage(page, 3000)).toBeInViewport({ ratio: 1 });
});

test('no page shifts after it has appeared, as gutters and crops arrive', async ({ page, open, host }) => {
  await open(PDF, 1);
  await page.setViewportSize({ width: 300, height: 1600 });
  const boxes = await stage(page).evaluateHandle(() => {
    const seen: Record<string, Set<string>> = {};
    new MutationObserver(() => {
      for (const face of document.querySelectorAll<HTMLElement>(
        '.leaf:not([hidden]) .page:not([data-side=whole]):has(canvas)',
      )) {
        (seen[face.dataset['page']!] ??= new Set()).add(JSON.stringify(face.getBoundingClientRect()));
      }
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return seen;
  });
  await showBook(page, host.offer(SPLIT.path), SPLIT.choices, { place: { sheet: 3, x: 0.25, y: 0.2 } });
  await expectSharp(page, 7);
  const counts = await boxes.evaluate((seen) => Object.values(seen).map(({ size }) => size));
  expect(counts.length).toBeGreaterThanOrEqual(4);
  expect(new Set(counts)).toEqual(new Set([1]));
});

test('split, crop, turn mode and rotation keep the place', async ({ page, open }) => {
  await open(SPLIT, 6);
  await drag(page, { x: 195, y: 500 }, { x: 195, y: 420 });
  await expectSharp(page, 6);
  expect(await boxOf(bookPage(page, 6))).toMatchObject({ x: 0, w: 390 });
  const [{ place }, before] = [await lastMove(page), await boxOf(bookPage(page, 6))];
  for (const [choices, number] of [
    [{}, 3],
    [{ split: { enabled: true, direction: 'rtl' }, turnMode: 'curl' }, 5],
    [{ split: { enabled: true }, crop: { mode: 'manual', insets: { top: 0.1, right: 0.2, bottom: 0, left: 0 } } }, 6],
    [SPLIT.choices, 6],
  ] as const) {
    await callViewer(page, 'setView', viewWith(choices));
    await expectSharp(page, number);
    expect(await lastMove(page)).toMatchObject({ place, page: number - 1, cause: 'layout' });
  }
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await boxOf(bookPage(page, 6))).w).toBe(844);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(() => boxOf(bookPage(page, 6))).toEqual(before);
  expect((await lastMove(page)).place).toEqual(place);
});

test('a manual crop fills the screen with what is kept, and the old picture stays until the new is ready', async ({
  page,
  open,
}) => {
  const file = await open(DJVU, 3, { turnMode: 'slide' });
  const before = await findWord(page, file, 3, 'pebbles');
  const blanks = await stage(page).evaluateHandle((node) => {
    const seen: boolean[] = [];
    new MutationObserver(() => seen.push(!node.querySelector('.leaf:not([hidden]) canvas'))).observe(node, {
      subtree: true,
      childList: true,
    });
    return seen;
  });
  const insets = { top: 0.1, right: 0.1, bottom: 0.1, left: 0.1 };
  await callViewer(page, 'setView', viewWith({ turnMode: 'slide', colours: NIGHT, crop: { mode: 'manual', insets } }));
  await expectSharp(page, 3);
  const after = await findWord(page, file, 3, 'pebbles');
  expect(after.box.w / before.box.w).toBeCloseTo(1.25);
  expect(centreOf(after.box).x - 195).toBeCloseTo(1.25 * (centreOf(before.box).x - 195), 0);
  const { data } = await screenPixels(page, { ...(await boxOf(bookPage(page, 3))), w: 2, h: 2 });
  expect([...data.subarray(0, 3)]).toEqual([0x1a, 0x1a, 0x1a]);
  expect(new Set(await blanks.jsonValue())).toEqual(new Set([false]));
});

for (const [name, choices] of [
  ['whole', {}],
  ['split and cropped', SPLIT.choices],
] as const) {
  test(`a book cut short shows what survives and says what is missing, ${name}`, async ({ page, open }, info) => {
    const bytes = await readFile(SAMPLES.djvu);
    await writeFile(info.outputPath('short.djvu'), bytes.subarray(0, bytes.length * 0.6));
    await open({ name, path: info.outputPath('short.djvu'), choices }, 2);
    await expect(bookPage(page, 2)).toHaveAttribute('data-sharp', 'true');
    await callViewer(page, 'goTo', { page: 15 });
    await expect(bookPage(page, 16)).toHaveText('This page is missing');
    expect(await heard(page, 'pageFailed')).toContainEqual({ page: 15, code: 'incomplete' });
  });
}

test('a blank half is not landed on when its sheet is split, and is a short strip in a column', async ({
  page,
  open,
}, info) => {
  const pdf = await PDFDocument.create();
  const lines = Array.from({ length: 24 }, (_, at) => `${7 ** (at % 6)}: only the right half is printed.`).join('\n');
  for (let sheet = 0; sheet < 3; sheet++)
    pdf.addPage([840, 600]).drawText(lines, { x: 520, y: 520, size: 15, lineHeight: 19 });
  await writeFile(info.outputPath('rectos.pdf'), await pdf.save());
  await open({ name: 'rectos', path: info.outputPath('rectos.pdf'), choices: {} }, 2, { turnMode: 'slide' });
  await callViewer(page, 'setView', viewWith({ ...SPLIT.choices, turnMode: 'slide' }));
  await expectSharp(page, 4);
  await callViewer(page, 'setView', viewWith(SPLIT.choices));
  await callViewer(page, 'goTo', { page: 2 });
  await expectSharp(page, 3);
  expect((await boxOf(bookPage(page, 3))).h).toBeLessThan(90);
  const marks = [
    {
      id: 'a',
      sheet: 1,
      kind: 'sticker' as const,
      colour: '#bfdbfe',
      label: 'Low',
      rects: [{ x: 0.2, y: 0.8, w: 0, h: 0 }],
    },
  ];
  await callViewer(page, 'setMarks', { sheets: [1], marks });
  await expect(viewerFrame(page).getByRole('button', { name: 'Low' })).toBeInViewport();
  await expectSharp(page, 3);
  expect((await boxOf(bookPage(page, 3))).h).toBeGreaterThan(300);
});
