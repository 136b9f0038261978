import { statSync } from 'node:fs';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, test } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { NIGHT, showing, viewWith } from './support/viewer-host/index.ts';
import { hasWebKit, startWebKitViewer } from './support/webkit.ts';

const CURRENT_PAGE = `
  const stage = document.querySelector('.stage');
  const page = stage?.querySelector('.page[data-page="' + stage.dataset.currentPage + '"]');
  return { ...stage?.dataset, ...page?.dataset };`;

async function sharesOf(png: Buffer): Promise<{ dark: number; light: number }> {
  const image = await loadImage(png);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const greens = context.getImageData(0, 0, image.width, image.height).data.filter((_, at) => at % 4 === 1);
  const share = (holds: (green: number) => boolean): number => greens.filter(holds).length / greens.length;
  return { dark: share((green) => green < 60), light: share((green) => green > 160) };
}

test('WebKit shows PDF, DjVu and split DjVu, zoomed and at night, over the phone’s transport', async () => {
  test.skip(!hasWebKit && !process.env['CI'], 'WebKitGTK, its driver or xvfb is not installed');
  const { viewer, run, screenshot, close } = await startWebKitViewer();
  const books = [
    { path: SAMPLES.pdf, format: 'pdf', sheet: 2, side: 'whole' },
    { path: SAMPLES.djvu, format: 'djvu', sheet: 2, side: 'whole' },
    { path: SAMPLES.scanWithText, format: 'djvu', sheet: 1, side: 'left' },
  ] as const;
  try {
    for (const { path, format, sheet, side } of books) {
      const file = { path, format, size: statSync(path).size };
      await viewer.call('show', {
        file,
        place: { sheet, x: 0.25, y: 0.15 },
        zoom: 2,
        view: viewWith({ colours: NIGHT, split: { enabled: true } }),
        known: { sheets: null, splits: {}, cropSamples: {} },
        text: showing(file).text,
      });
      await expect
        .poll(() => run(CURRENT_PAGE), { timeout: 60_000 })
        .toMatchObject({ currentPage: '3', zoom: '2.00', side, sharp: 'true' });
      await expect(async () => {
        const { dark, light } = await sharesOf(await screenshot());
        expect(dark).toBeGreaterThan(0.7);
        expect(light).toBeGreaterThan(0.02);
      }).toPass({ timeout: 20_000 });
      const words = await viewer.call('words', { file, sheet });
      expect(words.map(({ text }) => text)).toContain('pebbles');
    }
  } finally {
    await close();
  }
});
