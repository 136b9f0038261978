import { expect } from '@playwright/test';
import { ageEngine } from './support/oldest-engines.ts';
import { expectSharp, longPress, pinch, screenPixels, stage } from './support/surface.ts';
import { contrastOf, EDITIONS, findWord, test } from './support/viewer-host/fixture.ts';
import { callViewer, heard } from './support/viewer-host/index.ts';

test.use({
  async page({ page }, use) {
    await ageEngine(page);
    await use(page);
  },
});

for (const edition of EDITIONS) {
  test(`the viewer needs nothing that iOS 16.4 or Chrome 117 lacks for a ${edition.name}`, async ({ page, open }) => {
    const file = await open(edition, 4, { turnMode: 'curl' });
    const newer = () => ['withResolvers' in Promise, 'filter' in OffscreenCanvasRenderingContext2D.prototype];
    expect(await page.evaluate(newer)).toEqual([false, false]);
    expect(await page.workers()[0]!.evaluate(() => 'ImageDecoder' in self)).toBe(false);

    const { box } = await findWord(page, file, 4, 'geometric');
    expect(contrastOf(await screenPixels(page, box))).toBeGreaterThan(80);
    await longPress(page, { x: box.x + box.w / 2, y: box.y + box.h / 2 });
    await expect.poll(async () => (await heard(page, 'selected')).at(-1)?.text).toBe('geometric');
    await callViewer(page, 'clearSelection', null);

    await callViewer(page, 'turn', { by: 1 });
    await expectSharp(page, 5);
    await pinch(page, { x: 195, y: 420 }, 3);
    await expect(stage(page)).toHaveAttribute('data-zoom', /^[23]/);
    await expectSharp(page);

    await callViewer(page, 'search', { file, query: { text: 'pebles', mode: 'fuzzy', matchCase: false }, searchId: 1 });
    expect((await heard(page, 'searchProgress')).flatMap(({ hits }) => hits).length).toBeGreaterThan(0);
    expect((await callViewer(page, 'probe', { file, coverWidth: 100 })).cover).not.toBeNull();
    expect((await callViewer(page, 'proposeContents', { file })).length).toBeGreaterThan(0);
  });
}
