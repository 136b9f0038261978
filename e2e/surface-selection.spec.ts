import { expect, type Page } from '@playwright/test';
import { centreOf, type Point } from '@reader/pages';
import { KETTLE_PAGES, writePrintedBook } from './support/printed-book.ts';
import { bookPage, boxOf, drag, expectSharp, Fingers, longPress, stage, viewerFrame } from './support/surface.ts';
import { findWord, PDF, SPLIT, test, wordsOnScreen } from './support/viewer-host/fixture.ts';
import { callViewer, heard } from './support/viewer-host/index.ts';

const selected = async (page: Page) => (await heard(page, 'selected')).at(-1);
const expectText = (page: Page, text: string | RegExp) =>
  expect
    .poll(() => selected(page), { timeout: 20_000 })
    .toMatchObject({ text: typeof text === 'string' ? text : expect.stringMatching(text) });
const kettles = async () => ({
  ...PDF,
  path: await writePrintedBook(test.info().outputPath('kettles.pdf'), KETTLE_PAGES),
});

/** Where a finger takes the end handle, and how far below its word's middle that is. */
async function endHandle(page: Page): Promise<Point & { below: number }> {
  const { x, y, h } = await boxOf(viewerFrame(page).locator('[data-handle=end]'));
  return { x, y: y + h + 8, below: h / 2 + 8 };
}

async function dragEndTo(page: Page, word: Point): Promise<void> {
  const handle = await endHandle(page);
  await drag(page, handle, { x: word.x, y: word.y + handle.below });
}

test('a finger takes a word as the book spells it: whole, and without its neighbour across a dash', async ({
  page,
  open,
}) => {
  const file = await open(await kettles(), 1);
  const press = async (number: number, text: string, across = 0.5) => {
    const { x, y, w, h } = (await findWord(page, file, number, text)).box;
    await callViewer(page, 'clearSelection', null);
    await longPress(page, { x: x + across * w, y: y + h / 2 });
  };
  await press(1, 'rarely—except', 0.2);
  await expectText(page, 'rarely');
  await press(1, 'Trace-');
  await expectText(page, 'TraceMonkey,');
  await press(1, 'proof.');
  await expectText(page, 'heat-proof.');
  await press(2, 'rature');
  await expectText(page, 'temperature');
  expect(await selected(page)).toMatchObject({ place: { sheet: 0 }, continued: [{ sheet: 1 }] });
});

test('a selection runs on to the next page, past its number and the running head', async ({ page, open }) => {
  const file = await open(await kettles(), 1);
  await longPress(page, centreOf((await findWord(page, file, 1, 'Then')).box));
  await expectText(page, 'Then');
  await dragEndTo(page, centreOf((await findWord(page, file, 2, 'starts')).box));
  await expectText(page, 'Then the temperature climbs until the lid starts');
  await expect(bookPage(page, 1).locator('.chosen .box')).toHaveCount(1);
  await expect(bookPage(page, 2).locator('.chosen .box')).toHaveCount(2);
  const spoken = await callViewer(page, 'sentences', {
    file,
    page: { sheet: 1, side: 'whole' },
    cut: { top: 0.5, bottom: 0.5 },
  });
  expect(spoken.map(({ text }) => text)).toEqual(['rature climbs until the lid starts to rattle on its rim.']);
});

test('a handle that rests at the foot of the screen turns the page, also across a split', async ({ page, open }) => {
  const file = await open(SPLIT, 3, { turnMode: 'slide' });
  await longPress(page, centreOf((await findWord(page, file, 3, 'pebbles')).box));
  await expectText(page, 'pebbles');
  const [fingers, handle] = [new Fingers(page), await endHandle(page)];
  await fingers.down(handle);
  await fingers.moveTo([{ x: 200, y: 835 }], 48);
  // A slow machine may turn again before the finger has moved away.
  await expect(stage(page)).not.toHaveAttribute('data-current-page', '3');
  await fingers.moveTo([{ x: 200, y: 400 }], 16);
  await expectSharp(page);
  await expect(viewerFrame(page).locator('.leaf:not([hidden]) > .page[data-words]')).toHaveCount(1);
  await fingers.moveTo([{ x: 200, y: 420 }], 16);
  await fingers.up(300);
  await expect.poll(async () => (await selected(page))?.continued[0]?.sheet).toBe(1);
  const { text } = (await selected(page))!;
  expect(text).toMatch(/^pebbles in rows/);
  expect(text).not.toContain('Slopes and Areas');
});

test('in reflowed text, a handle at the foot of the screen scrolls on to the next page', async ({ page, open }) => {
  const file = await open(PDF, 7, { reflow: { textSize: 17 } });
  const word = (await wordsOnScreen(page, file)).find(({ text, isWhole }) => text === 'different' && isWhole)!;
  await longPress(page, centreOf(word.box));
  await expectText(page, 'different');
  const fingers = new Fingers(page);
  await fingers.down(await endHandle(page));
  await fingers.moveTo([{ x: 200, y: 840 }], 48);
  await expect(bookPage(page, 8).locator('.chosen .box').first()).toBeAttached({ timeout: 30_000 });
  await fingers.up(300);
  await expectText(
    page,
    /^different limits.*If f is continuous and f\(a\) < 0 < f\(b\), then.*method of computation\./,
  );
  expect((await selected(page))!.text).not.toContain('Slopes and Areas');
});
