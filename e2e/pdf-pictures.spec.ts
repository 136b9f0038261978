// A worker draws one PDF page after another on the same canvas.
import { expect, test } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { openEngineRig } from './support/engine-rig.ts';
import { DAY, NIGHT } from './support/viewer-host/index.ts';

for (const [theme, colours] of Object.entries({ Day: DAY, Night: NIGHT })) {
  test(`in the ${theme} theme a PDF page owes nothing to those drawn before or after it`, async ({ page }) => {
    const file = await (await openEngineRig(page)).add(SAMPLES.pdf);
    const [first, other, ...again] = await page.evaluate(
      async (asked) => {
        const { engine, signal, requestFor } = window.rig;
        const book = await engine.open(asked.file, null, signal);
        const [WIDTH, HEIGHT] = [600, 700];
        async function paint(sheet: number, height: number, tops: number[]) {
          const tile = { x: 0, y: 0, w: WIDTH, h: height };
          const parts = tops.map((y, at) => ({ ...tile, y, h: (tops[at + 1] ?? height) - y }));
          const request = requestFor(book.sheets, { sheet, width: WIDTH, colours: asked.colours, tile });
          return { tops, bitmaps: await book.paint({ ...request, parts }, signal) };
        }
        const pictures = [
          await paint(2, HEIGHT, [0]),
          await paint(3, HEIGHT, [0]),
          await paint(2, HEIGHT + 50, [0, 300]),
          await paint(2, HEIGHT, [0, 200, 400]),
          await paint(2, HEIGHT, [0]),
        ];
        return pictures.map(({ tops, bitmaps }) => {
          const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
          bitmaps.forEach((bitmap, at) => canvas.getContext('2d')!.drawImage(bitmap, 0, tops[at]!));
          return canvas.toDataURL();
        });
      },
      { file, colours },
    );
    expect([other, ...again].map((picture) => picture === first)).toEqual([false, true, true, true]);
  });
}
