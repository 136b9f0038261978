import { writeFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { centreOf, type Point } from '@reader/pages';
import type { BookFile } from '@reader/viewer/protocol';
import { PDFDocument } from 'pdf-lib';
import {
  boxOf,
  doubleTap,
  drag,
  expectSharp,
  expectTextSize,
  flick,
  longPress,
  pinch,
  screenPixels,
  stage,
  step,
  tap,
  tapEdge,
  viewerFrame,
  viewOf,
} from './support/surface.ts';
import { contrastOf, PDF, SPLIT, test, type WordOnScreen, wordsOnScreen } from './support/viewer-host/fixture.ts';
import { callViewer, heard, showBook, viewWith } from './support/viewer-host/index.ts';

const REFLOW = { reflow: { textSize: 17 } };
const SCREENS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
];

const inView = async (page: Page, file: BookFile): Promise<WordOnScreen[]> =>
  (await wordsOnScreen(page, file)).filter(({ isWhole }) => isWhole);

async function wordAt(page: Page, file: BookFile, { x, y }: Point): Promise<WordOnScreen> {
  const distance = ({ box }: WordOnScreen): number => Math.hypot(centreOf(box).x - x, 4 * (centreOf(box).y - y));
  return (await inView(page, file)).reduce((a, b) => (distance(b) < distance(a) ? b : a));
}

async function heightOf(page: Page, file: BookFile, { id }: WordOnScreen): Promise<number> {
  return centreOf((await inView(page, file)).find((word) => word.id === id)!.box).y;
}

/** A page of prose with a table that is too wide for a phone. */
async function writeWideTable(path: string): Promise<string> {
  const pdf = await PDFDocument.create();
  const sheet = pdf.addPage([600, 800]);
  const prose =
    'The table gives the powers of the first few numbers, which grow faster than most readers would guess. ';
  for (const y of [740, 560]) sheet.drawText(prose.repeat(4), { x: 60, y, size: 10, lineHeight: 13, maxWidth: 480 });
  for (let row = 0; row < 5; row++)
    for (let column = 0; column < 7; column++)
      sheet.drawText(String((row + 2) ** (column + 1)), { x: 70 + 70 * column, y: 660 - 14 * row, size: 10 });
  await writeFile(path, await pdf.save());
  return path;
}

for (const [at, screen] of SCREENS.entries()) {
  const [edition, turnMode] = [at % 2 === 0 ? SPLIT : PDF, at < 2 ? 'slide' : 'curl'] as const;
  test(`${screen.width}×${screen.height}, ${turnMode}: screenfuls show each word once, whole, and turn back the same way`, async ({
    page,
    open,
  }) => {
    await page.setViewportSize(screen);
    const file = await open(edition, 3, { reflow: { textSize: 24 }, turnMode });
    const all = (await wordsOnScreen(page, file)).map(({ id }) => id);
    const [seen, views] = [[] as string[], [await viewOf(page)]];
    while ((await stage(page).getAttribute('data-current-page')) === '3') {
      seen.push(...(await inView(page, file)).map(({ id }) => id));
      views.push(await tapEdge(page, 'right'));
    }
    expect(seen.sort()).toEqual(all.sort());
    expect(views.length).toBeGreaterThan(2);
    views.pop();
    expect(await step(page, () => flick(page, { x: 40, y: 200 }, { x: 280, y: 204 }))).toBe(views.pop());
    expect(await tapEdge(page, 'left')).toBe(views.pop());
  });
}

for (const [edition, turnMode] of [
  [PDF, 'scroll'],
  [SPLIT, 'slide'],
] as const) {
  test(`${edition.name}, ${turnMode}: the text under the eye stays put`, async ({ page, open }) => {
    const choices = { ...edition.choices, turnMode };
    const file = await open(edition, 4, { ...REFLOW, turnMode });
    await tapEdge(page, 'right');
    const finger = { x: 195, y: 300 };
    const pinched = await wordAt(page, file, finger);
    await pinch(page, centreOf(pinched.box), 1.4);
    await expectTextSize(page, 24);
    expect(await heard(page, 'textSizeChanged')).toEqual([{ textSize: 24 }]);
    expect(Math.abs((await heightOf(page, file, pinched)) - centreOf(pinched.box).y)).toBeLessThan(60);

    await tapEdge(page, 'right');
    const read = await wordAt(page, file, { x: 98, y: 211 });
    for (const textSize of [28, 14]) {
      await callViewer(page, 'setView', viewWith({ ...choices, reflow: { textSize } }));
      await expectTextSize(page, textSize);
      expect(await heightOf(page, file, read)).toBeLessThan(280);
    }
    await step(page, () => page.setViewportSize({ width: 844, height: 390 }));
    expect(await heightOf(page, file, read)).toBeLessThan(140);
    await callViewer(page, 'setView', viewWith(choices));
    await expectTextSize(page, 'printed');
    expect(await heightOf(page, file, read)).toBeLessThan(140);
    expect(await heard(page, 'zoomed')).toEqual([]);
  });

  test(`${edition.name}, ${turnMode}: selections, marks and hits lie on their reflowed words`, async ({
    page,
    open,
  }) => {
    const file = await open(edition, 3, { reflow: { textSize: 24 }, turnMode });
    const word = (await inView(page, file)).filter(({ text }) => /^\p{L}{6,}$/u.test(text))[8]!;
    await longPress(page, centreOf(word.box));
    await expect.poll(async () => (await heard(page, 'selected')).at(-1)?.text).toBe(word.text);
    const handle = centreOf(await boxOf(viewerFrame(page).locator('[data-handle="end"]')));
    await drag(page, handle, { x: 200, y: handle.y + 110 });
    await expect.poll(async () => (await heard(page, 'selected')).length).toBe(2);
    const { text, rects } = (await heard(page, 'selected')).at(-1)!;
    expect(text.split(' ').length).toBeGreaterThan(6);
    await callViewer(page, 'clearSelection', null);

    const { sheet } = word;
    const marks = [{ id: 'scrap', sheet, kind: 'highlight' as const, colour: '#fef08a', rects }];
    await callViewer(page, 'setMarks', { sheets: [sheet], marks });
    const boxes = viewerFrame(page).locator('.leaf:not([hidden]) .box[data-mark]');
    expect(await boxes.count()).toBeGreaterThanOrEqual(3);
    expect(Math.abs((await boxOf(boxes.first())).x - word.box.x)).toBeLessThan(4);
    await tap(page, { x: 195, y: centreOf(await boxOf(boxes.nth(1))).y });
    await expect.poll(() => heard(page, 'markTapped')).toEqual([{ id: 'scrap' }]);

    const last = (await wordsOnScreen(page, file)).findLast((each) => each.sheet === sheet && each.text.length > 5)!;
    await step(page, () => callViewer(page, 'spotlight', { sheet, rects: [last.rect] }));
    const lit = viewerFrame(page).locator('.leaf:not([hidden]) .lit .box').first();
    await expect(lit).toBeInViewport({ ratio: 1 });
    expect(contrastOf(await screenPixels(page, await boxOf(lit)))).toBeGreaterThan(80);
  });
}

test('a screen reader meets each paragraph of a page once, however many screenfuls it has', async ({ page, open }) => {
  const passages = () => viewerFrame(page).locator('.leaf:not([hidden]) .passage').allTextContents();
  const readText = () => expect(viewerFrame(page).locator('.leaf:not([hidden]) [data-words]')).toBeAttached();
  await open(PDF, 3, { turnMode: 'slide' });
  await readText();
  const printed = await passages();
  await open(PDF, 3, { reflow: { textSize: 28 }, turnMode: 'slide' });
  const met: string[] = [];
  while ((await stage(page).getAttribute('data-current-page')) === '3') {
    await readText();
    met.push(...(await passages()));
    await step(page, () => viewerFrame(page).getByRole('button', { name: 'Next page' }).dispatchEvent('click'));
  }
  expect(met.sort()).toEqual(printed.sort());
});

test('ink has a mark that shows it on the printed page, and a tap comes back', async ({ page, open }) => {
  const file = await open(PDF, 3, { reflow: { textSize: 24 }, turnMode: 'slide' });
  const reflowed = await tapEdge(page, 'right');
  const { sheet, rect } = await wordAt(page, file, { x: 195, y: 150 });
  const points = [0, rect.w].map((along): [number, number, number] => [rect.x + along, rect.y + rect.h / 2, 0.5]);
  const strokes = [{ points, width: 0.004, tool: 'pen' as const }];
  await callViewer(page, 'setMarks', {
    sheets: [sheet],
    marks: [{ id: 'ink', sheet, kind: 'ink', colour: '#c00000', strokes }],
  });
  await expect(viewerFrame(page).locator('svg.ink')).toHaveCount(0);
  await tap(page, centreOf(await boxOf(viewerFrame(page).getByRole('button', { name: /^Show the drawing/ }))));
  await expectTextSize(page, 'printed');
  await expect(viewerFrame(page).locator('svg.ink path')).toBeInViewport();
  await tap(page, { x: 195, y: 500 });
  await expectTextSize(page, 24);
  expect(await viewOf(page)).toBe(reflowed);
  expect(await heard(page, 'lookingAtPrint')).toEqual([true, false]);
  expect([await heard(page, 'zoomed'), await heard(page, 'centreTapped')]).toEqual([[], []]);
});

test('a double tap enlarges the text, even near the edge, and a second returns', async ({ page, open }) => {
  const file = await open(PDF, 3, { ...REFLOW, turnMode: 'slide' });
  const word = await wordAt(page, file, { x: 340, y: 400 });
  await doubleTap(page, { x: 340, y: centreOf(word.box).y });
  await expectTextSize(page, 23);
  expect(Math.abs((await heightOf(page, file, word)) - centreOf(word.box).y)).toBeLessThan(70);
  await doubleTap(page, { x: 195, y: 400 });
  await expectTextSize(page, 17);
});

test('a block that is too small opens on a tap, where it pans, and a tap comes back', async ({ page, open }, info) => {
  const file = await open(
    { name: 'wide table', path: await writeWideTable(info.outputPath('table.pdf')), choices: {} },
    1,
    { ...REFLOW, turnMode: 'slide' },
  );
  const block = viewerFrame(page).getByRole('button', { name: 'Enlarge' });
  const [reflowed, area] = [await viewOf(page), await boxOf(block)];
  const small = await wordAt(page, file, centreOf(area));
  await tap(page, centreOf(area));
  await expectTextSize(page, 'printed');
  const opened = (await wordsOnScreen(page, file)).find(({ id }) => id === small.id)!;
  expect(opened.box.h / small.box.h).toBeGreaterThan(1.4);
  await step(page, () => drag(page, { x: 260, y: 300 }, { x: 160, y: 300 }));
  await tap(page, { x: 195, y: 300 });
  await expectTextSize(page, 17);
  expect(await viewOf(page)).toBe(reflowed);
});

test('a bar that stays up hides no line of a screenful', async ({ page, open }) => {
  const file = await open(PDF, 3, { reflow: { textSize: 28 }, turnMode: 'slide' });
  await tapEdge(page, 'right');
  const [first] = await inView(page, file);
  await callViewer(page, 'setCovered', { top: 0, bottom: 200 });
  await expectSharp(page, 3);
  const words = await inView(page, file);
  expect(words.map(({ id }) => id)).toContain(first!.id);
  expect(Math.max(...words.map(({ box }) => box.y + box.h))).toBeLessThan(644);
});

test('a reported place brings back the same screenful', async ({ page, open }) => {
  const choices = { ...SPLIT.choices, reflow: { textSize: 24 }, turnMode: 'curl' as const };
  const file = await open(SPLIT, 5, choices);
  const view = await tapEdge(page, 'right');
  await showBook(page, file, choices, { place: (await heard(page, 'moved')).at(-1)!.place });
  await expectSharp(page, 5);
  expect(await viewOf(page)).toBe(view);
});

test('a long scroll through tall pages is sharp at the device’s pixels, and holds few pictures', async ({
  page,
  open,
}) => {
  await open(PDF, 2, { reflow: { textSize: 28 } });
  for (let times = 0; times < 3; times++) await step(page, () => flick(page, { x: 195, y: 700 }, { x: 195, y: 300 }));
  const canvases = await viewerFrame(page)
    .locator('.page canvas')
    .evaluateAll((all: HTMLCanvasElement[]) =>
      all.map((canvas) => {
        const { width, height } = canvas.getBoundingClientRect();
        return { pixels: canvas.width * canvas.height, stretch: [canvas.width / width, canvas.height / height] };
      }),
    );
  for (const { stretch } of canvases) expect(stretch).toEqual([expect.closeTo(2, 2), expect.closeTo(2, 2)]);
  expect(canvases.reduce((sum, { pixels }) => sum + pixels, 0) / (780 * 1688)).toBeLessThan(7);
  expect(contrastOf(await screenPixels(page))).toBeGreaterThan(150);
});

test('with a third worker to spare, no page is analysed twice', async ({ page, open }) => {
  const analysed: string[] = [];
  await page.exposeFunction('noteAnalysis', (request: string) => analysed.push(request));
  await page.addInitScript(`
    Object.defineProperty(navigator, 'hardwareConcurrency', { value: 8 });
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, transferred) {
      const [, task, params] = message.argumentList ?? [];
      if (task?.value === 'analyse') noteAnalysis(JSON.stringify(params.value));
      postMessage.call(this, message, transferred);
    };`);
  await page.reload();
  await open(SPLIT, 1, { ...REFLOW, turnMode: 'slide' });
  analysed.length = 0;
  await callViewer(page, 'goTo', { page: 11 });
  await expectSharp(page, 12);
  expect(analysed).not.toEqual([]);
  expect(analysed).toEqual([...new Set(analysed)]);
});
