// What only a browser does to a PDF page: it reuses a canvas, and draws glyphs in runs.
import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { pdfDataFiles } from '../tools/build/pdf-data.ts';
import { addPage, differenceOf, generatePdf } from '../tools/inspect/generated-pdf.ts';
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

test('black type has no coloured fringes', async ({ page }, info) => {
  const path = info.outputPath('black.pdf');
  writeFileSync(
    path,
    await generatePdf((pdf) => pdf.addPage([200, 100]).drawText('Fringes', { x: 9, y: 40, size: 12 })),
  );
  const rig = await openEngineRig(page);
  const { data } = await rig.paint({ file: await rig.add(path), width: 300, sheet: 0 });
  expect(data.some((value) => value < 100)).toBe(true);
  expect(data.findIndex((value, at) => at % 4 === 0 && value !== data[at + 2])).toBe(-1);
});

test('glyphs that are drawn in runs lie where the PDF puts them, whatever their font’s own widths', async ({
  page,
}, info) => {
  const file = readFileSync(pdfDataFiles().get('Tinos_400Regular.ttf')!);
  const words = ['abba', 'cabbac', 'ddaadd', 'bbbbbbbbbbbbbbbbbbbb'];
  const pieces = words.flatMap((word, at) => [...[...word].map((letter) => `(${letter})`), [-300, 60, 3, -900][at]]);
  const lines = (text: string) => ['0 Tc', '1 Tc', '0 Tc 70 Tz'].map((spacing) => `${spacing} ${text} T*`).join(' ');
  const path = info.outputPath('runs.pdf');
  const bytes = await generatePdf((pdf, context) => {
    const FontDescriptor = { FontName: 'Tinos', Flags: 32, FontFile2: context.register(context.stream(file)) };
    // The font's own are 444, 500, 444 and 500.
    const widths = { FirstChar: 97, LastChar: 100, Widths: [444, 501, 600, 400] };
    const F = { Type: 'Font', Subtype: 'TrueType', BaseFont: 'Tinos', FontDescriptor, ...widths };
    for (const text of [`[${pieces.join(' ')}] TJ`, pieces.map((piece) => `[${piece}] TJ`).join(' ')]) {
      addPage(pdf, {
        contents: `BT /F 12 Tf 20 TL 9 270 Td ${lines(text)} ET`,
        entries: { Resources: { Font: { F } } },
      });
    }
    addPage(pdf, { contents: '' });
  });
  writeFileSync(path, bytes);
  const rig = await openEngineRig(page);
  const view = { file: await rig.add(path), width: 1170 };
  const [inRuns, oneByOne, blank] = await Promise.all([0, 1, 2].map((sheet) => rig.paint({ ...view, sheet })));
  expect(differenceOf(inRuns!, oneByOne!)).toBeLessThan(0.04 * differenceOf(blank!, oneByOne!));
});
