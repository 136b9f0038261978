import { expect, type Locator, type Page } from '@playwright/test';
import { centreOf, type Picture, type Point, type Rect } from '@reader/pages';
import { SAMPLES } from '../tools/paths.ts';
import {
  bookPage,
  boxOf,
  drag,
  expectSharp,
  longPress,
  pinch,
  screenPixels,
  stage,
  tap,
  viewerFrame,
} from './support/surface.ts';
import { contrastOf, EDITIONS, findWord, PDF, test } from './support/viewer-host/fixture.ts';
import { callViewer, heard } from './support/viewer-host/index.ts';

const inViewer = (page: Page, selector: string): Locator => viewerFrame(page).locator(selector);
const lastSelected = async (page: Page) => (await heard(page, 'selected')).at(-1);
const apart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The mean lead of red over blue. */
const yellownessOf = ({ data }: Picture): number =>
  data.reduce((sum, value, at) => sum + value * [1, 0, -1, 0][at % 4]!, 0) / (data.length / 4);

/** Judged by the pixels alone: print inside the box at both ends, and a word space just outside each. */
async function expectOnPrintedWord(page: Page, { x, y, w, h }: Rect): Promise<void> {
  const slice = async (from: number, width: number): Promise<number> =>
    contrastOf(await screenPixels(page, { x: from, y: y + 0.25 * h, w: width, h: 0.5 * h }));
  for (const from of [x, x + w - 0.3 * h]) expect(await slice(from, 0.3 * h)).toBeGreaterThan(90);
  for (const from of [x - 0.16 * h, x + w + 0.08 * h]) expect(await slice(from, 0.08 * h)).toBeLessThan(60);
}

for (const edition of EDITIONS) {
  test(`${edition.name}: a long press takes the printed word, and handles extend it`, async ({ page, open }) => {
    const file = await open(edition, 3);
    const word = (text: string) => findWord(page, file, 3, text);
    await pinch(page, centreOf((await word('pebbles')).box), 2.5);
    await expect(stage(page)).toHaveAttribute('data-zoom', '2.50');
    await expectSharp(page, 3);
    const pebbles = await word('pebbles');
    await longPress(page, centreOf(pebbles.box));
    await expect.poll(() => lastSelected(page)).toMatchObject({ text: 'pebbles', rects: [pebbles.rect] });
    const marked = await boxOf(inViewer(page, '.chosen .box'));

    const [rows, out] = [(await word('rows')).box, (await word('out')).box];
    const [end, start] = [
      await boxOf(inViewer(page, '[data-handle=end]')),
      await boxOf(inViewer(page, '[data-handle=start]')),
    ];
    await drag(page, { x: end.x, y: end.y + end.h + 8 }, { x: centreOf(rows).x, y: rows.y + rows.h + 8 });
    await drag(page, { x: start.x, y: start.y - 8 }, { x: centreOf(out).x, y: start.y - 8 });
    await expect.poll(() => lastSelected(page)).toMatchObject({ text: 'out pebbles in rows' });

    await tap(page, { x: 370, y: 700 });
    await expect.poll(() => lastSelected(page)).toBeNull();
    await expect(inViewer(page, '.chosen')).toHaveCount(0);
    await expectSharp(page, 3);
    await expectOnPrintedWord(page, marked);
  });

  test(`${edition.name}: marks sit on their words, stay readable, and can be tapped`, async ({ page, open }) => {
    const file = await open(edition, 3, { turnMode: 'slide' });
    const [pebbles, calculus] = [await findWord(page, file, 3, 'pebbles'), await findWord(page, file, 3, 'Calculus')];
    const { sheet } = pebbles;
    const points = [pebbles, calculus].map(({ rect }): [number, number, number] => [
      centreOf(rect).x,
      centreOf(rect).y,
      0.5,
    ]);
    await callViewer(page, 'setMarks', {
      sheets: [sheet],
      marks: [
        { id: 'scrap', sheet, kind: 'highlight', colour: '#fef08a', rects: [pebbles.rect] },
        { id: 'note', sheet, kind: 'note', colour: '#bfdbfe', rects: [calculus.rect], label: 'Note: <b>why</b>' },
        { id: 'ink', sheet, kind: 'ink', colour: '#000000', strokes: [{ points, width: 0.004, tool: 'pen' }] },
      ],
    });
    const between = centreOf({
      ...centreOf(calculus.box),
      w: centreOf(pebbles.box).x - centreOf(calculus.box).x,
      h: centreOf(pebbles.box).y - centreOf(calculus.box).y,
    });
    expect(apart(centreOf(await boxOf(inViewer(page, '[data-mark=ink]'))), between)).toBeLessThan(2);
    expect(apart(centreOf(await boxOf(inViewer(page, '[data-mark=scrap]'))), centreOf(pebbles.box))).toBeLessThan(1);
    const highlighted = await screenPixels(page, { ...pebbles.box, w: pebbles.box.w / 3 });
    expect(contrastOf(highlighted)).toBeGreaterThan(110);
    expect(yellownessOf(highlighted)).toBeGreaterThan(12);

    await tap(page, centreOf(await boxOf(viewerFrame(page).getByRole('button', { name: 'Note: <b>why</b>' }))));
    await tap(page, centreOf(pebbles.box));
    await expect.poll(() => heard(page, 'markTapped')).toEqual([{ id: 'note' }, { id: 'scrap' }]);
    await callViewer(page, 'setMarks', { sheets: [sheet], marks: [] });
    await expect(inViewer(page, '[data-mark]')).toHaveCount(0);
  });

  test(`${edition.name}: the spotlight finds its page, and screen readers get that page's text`, async ({
    page,
    open,
  }) => {
    const file = await open(edition, 3, { turnMode: 'slide' });
    const { sheet, rect, box } = await findWord(page, file, 3, 'pebbles');
    await callViewer(page, 'goTo', { page: 11 });
    await callViewer(page, 'spotlight', { sheet, rects: [rect] });
    await expectSharp(page, 3);
    expect(apart(centreOf(await boxOf(inViewer(page, '.lit .box'))), centreOf(box))).toBeLessThan(1);
    const group = viewerFrame(page).getByRole('group');
    await expect(group).toHaveAccessibleName('Page 3 of 16');
    await expect(group).toContainText('Calculus begins with a plain question.');
    await expect(group).not.toContainText('geometric');
    await viewerFrame(page).getByRole('button', { name: 'Next page' }).press('Enter');
    await expect(bookPage(page, 4)).toContainText('geometric');
  });
}

test('the mouse selects by dragging over words, and a long press on bare paper takes the spot', async ({
  page,
  open,
}) => {
  const file = await open(PDF, 3);
  await expect(bookPage(page, 3)).toHaveAttribute('data-words');
  const [from, to] = [await findWord(page, file, 3, 'Calculus'), await findWord(page, file, 3, 'plain')];
  await page.mouse.move(centreOf(from.box).x, centreOf(from.box).y);
  await page.mouse.down();
  await page.mouse.move(centreOf(to.box).x, centreOf(to.box).y);
  await page.mouse.up();
  await expect.poll(() => lastSelected(page)).toMatchObject({ text: 'Calculus begins with a plain' });
  await page.context().grantPermissions(['clipboard-read']);
  await page.keyboard.press('ControlOrMeta+C');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Calculus begins with a plain');
  await longPress(page, { x: 19.5, y: 40 });
  await expect
    .poll(() => lastSelected(page))
    .toMatchObject({ text: '', rects: [], place: { sheet: 2, x: expect.closeTo(0.05) } });
});

test('a tap on a link wins over an edge turn', async ({ page, open }) => {
  await open(PDF, 2, { turnMode: 'slide' });
  const link = viewerFrame(page)
    .getByRole('link', { name: /Slopes/ })
    .first();
  const { x, y, h } = await boxOf(link);
  expect(x + 4).toBeLessThan(390 / 4);
  await tap(page, { x: x + 4, y: y + h / 2 });
  await expect.poll(() => heard(page, 'linkTapped')).toMatchObject([{ place: { sheet: 8 } }]);
  await expectSharp(page, 2);
});

test('recognised words reach a page that is on show, as text', async ({ page, open }) => {
  const file = await open({ ...PDF, path: SAMPLES.scan }, 1);
  await expect(bookPage(page, 1)).toHaveAttribute('data-words', '0');
  const words = [{ text: '<img src=nowhere>', rect: { x: 0.1, y: 0.1, w: 0.2, h: 0.05 }, endsLine: true }];
  await page.evaluate(([path, found]) => window.keptText.recognise(path, 0, found), [file.path, words] as const);
  await callViewer(page, 'rereadText', null);
  await expect(bookPage(page, 1)).toHaveText('<img src=nowhere>');
});
