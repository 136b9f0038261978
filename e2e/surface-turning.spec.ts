import { expect } from '@playwright/test';
import {
  bookPage,
  boxOf,
  drag,
  expectSharp,
  Fingers,
  flick,
  screenPixels,
  stage,
  tap,
  viewerFrame,
} from './support/surface.ts';
import { contrastOf, EDITIONS, PDF, SPLIT, test } from './support/viewer-host/fixture.ts';
import { heard } from './support/viewer-host/index.ts';

const LEFT = { x: 20, y: 420 };
const MIDDLE = { x: 195, y: 420 };
const RIGHT = { x: 370, y: 420 };

for (const edition of EDITIONS) {
  test(`${edition.name}: the column follows a drag, coasts after a fling, and answers taps`, async ({ page, open }) => {
    await open(edition, 3);
    await drag(page, { x: 195, y: 500 }, { x: 195, y: 400 });
    await expectSharp(page, 3);
    expect((await boxOf(bookPage(page, 3))).y).toBeCloseTo(-92, 0);
    await tap(page, RIGHT);
    await expectSharp(page, 4);
    expect((await boxOf(bookPage(page, 4))).y).toBe(0);
    await tap(page, MIDDLE);
    await expect.poll(() => heard(page, 'centreTapped')).toHaveLength(1);
    await flick(page, { x: 195, y: 700 }, { x: 195, y: 400 });
    await expect.poll(async () => (await heard(page, 'moved')).at(-1)?.page).toBeGreaterThan(4);
    expect((await heard(page, 'moved')).at(-1)).toMatchObject({ cause: 'reader', pageCount: 16 });
  });

  test(`${edition.name}: a slide follows the finger, falls back or turns`, async ({ page, open }) => {
    await open(edition, 3, { turnMode: 'slide' });
    const { x } = await boxOf(bookPage(page, 3));
    const fingers = new Fingers(page);
    await Promise.all([fingers.down(RIGHT), fingers.moveTo([{ x: 282, y: 420 }])]);
    await expect.poll(async () => (await boxOf(bookPage(page, 3))).x - x).toBeCloseTo(-80, 0);
    await expect(bookPage(page, 4)).toBeVisible();
    await fingers.up(300);
    await expectSharp(page, 3);
    await flick(page, RIGHT, { x: 270, y: 420 });
    await expectSharp(page, 4);
    await expect(bookPage(page, 3)).toBeHidden();
    await drag(page, LEFT, RIGHT);
    await expectSharp(page, 3);
  });

  test(`${edition.name}: a curl shows the back of the leaf, and can be let go halfway`, async ({ page, open }) => {
    await open(edition, 3, { turnMode: 'curl' });
    const band = (x: number, w: number) => screenPixels(page, { x, y: 250, w, h: 300 });
    const flat = await band(0, 390);
    const fingers = new Fingers(page);
    await Promise.all([fingers.down(RIGHT), fingers.moveTo([{ x: 62, y: 420 }])]);
    await expect.poll(async () => (await boxOf(viewerFrame(page).locator('.show-through'))).x).toBeLessThan(140);
    // From the spine: this page's print, its faint mirror image on the back, and the next page's print.
    expect(contrastOf(await band(50, 30))).toBeGreaterThan(100);
    const back = contrastOf(await band(140, 30));
    expect(back).toBeGreaterThan(6);
    expect(back).toBeLessThan(70);
    expect(contrastOf(await band(300, 40))).toBeGreaterThan(100);
    await fingers.moveTo([{ x: 300, y: 420 }]);
    await fingers.up(300);
    await expectSharp(page, 3);
    await drag(page, RIGHT, { x: 120, y: 380 });
    await expectSharp(page, 4);
    await tap(page, LEFT);
    await expectSharp(page, 3);
    expect(Buffer.compare(Buffer.from((await band(0, 390)).data), Buffer.from(flat.data))).toBe(0);
  });
}

test('a right-to-left book starts with the right half, and turns the other way', async ({ page, open }) => {
  await open(SPLIT, 1, { turnMode: 'curl', split: { enabled: true, direction: 'rtl' } });
  await expect(bookPage(page, 1)).toHaveAttribute('data-side', 'right');
  await drag(page, LEFT, RIGHT);
  await expectSharp(page, 2);
  await expect(bookPage(page, 2)).toHaveAttribute('data-side', 'left');
  await tap(page, LEFT);
  await expectSharp(page, 3);
  await page.keyboard.press('ArrowRight');
  await expectSharp(page, 2);
});

test('quick edge taps each turn a page, and the book ends at its last', async ({ page, open }) => {
  await open(PDF, 12, { turnMode: 'curl' });
  await tap(page, RIGHT, 3);
  await expectSharp(page, 15);
  await tap(page, { x: 310, y: 420 });
  await expectSharp(page, 16);
  await flick(page, RIGHT, LEFT);
  await expectSharp(page, 16);
  await expect(stage(page)).toHaveAttribute('data-zoom', '1.00');
});

test('keys and the wheel turn and scroll', async ({ page, open }) => {
  await open(PDF, 3, { turnMode: 'slide' });
  for (const [key, number] of Object.entries({ ArrowRight: 4, Space: 5, PageUp: 4, End: 16, Home: 1 })) {
    await page.keyboard.press(key);
    await expectSharp(page, number);
  }
  await page.mouse.move(MIDDLE.x, MIDDLE.y);
  await page.mouse.wheel(0, 120);
  await expectSharp(page, 2);

  await open(PDF, 3);
  await page.mouse.wheel(0, 120);
  await expect.poll(async () => (await boxOf(bookPage(page, 3))).y).toBeLessThan(-50);
});

test('with reduced motion a turn has no animation', async ({ page, open }) => {
  await open(PDF, 3, { turnMode: 'curl', reducedMotion: true });
  const motions = await stage(page).evaluateHandle((node) => {
    const seen: unknown[] = [];
    new MutationObserver((changes) => seen.push(...changes)).observe(node, { attributeFilter: ['data-motion'] });
    return seen;
  });
  await tap(page, RIGHT);
  await expectSharp(page, 4);
  expect(await motions.evaluate((seen) => seen.length)).toBe(0);
});
