import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { type Matrix, MAX_HITS, type SearchQuery } from '@reader/pages';
import { colourAt, isInk, MIDDLES, pdfWith } from '../tools/inspect/packed-pdf.ts';
import { SAMPLES } from '../tools/paths.ts';
import { openEngineRig } from './support/engine-rig.ts';
import { NIGHT } from './support/viewer-host/index.ts';

const query = (text: string, mode: SearchQuery['mode'] = 'plain'): SearchQuery => ({ text, mode, matchCase: false });

for (const format of ['pdf', 'djvu'] as const) {
  test(`search in a ${format} book runs in sheet order, and stops at its limit`, async ({ page }) => {
    const file = await (await openEngineRig(page)).add(SAMPLES[format]);
    const found = await page.evaluate(([book, all]) => window.rig.search(book, all), [
      file,
      query('\\w', 'regex'),
    ] as const);
    expect(found.stoppedAtLimit).toBe(true);
    expect(found.hits).toHaveLength(MAX_HITS);
    const { hits, ...summary } = await page.evaluate(([book, the]) => window.rig.search(book, the), [
      file,
      query('the'),
    ] as const);
    const sheets = hits.map(({ sheet }) => sheet);
    expect(sheets).toEqual(sheets.toSorted((a, b) => a - b));
    expect(sheets).toContain(14);
    expect(summary).toEqual({ stoppedAtLimit: false, sheetsWithText: 16, sheetsUnreadable: 0 });
  });

  test(`a new theme reads nothing more of a ${format} book`, async ({ page }) => {
    const rig = await openEngineRig(page);
    const view = { file: await rig.add(SAMPLES[format]), sheet: 12, width: 300 };
    await rig.paint(view);
    const before = await page.evaluate(() => window.rig.reads.bytes);
    const night = await rig.paint({ ...view, colours: NIGHT });
    expect([...night.data.subarray(0, 3)]).toEqual([26, 26, 26]);
    expect(await page.evaluate(() => window.rig.reads.bytes)).toBe(before);
  });
}

test('a runaway pattern is stopped while pages are still painted, and search works afterwards', async ({ page }) => {
  const file = await (await openEngineRig(page)).add(SAMPLES.djvu);
  const outcome = await page.evaluate(
    async ([book, runaway, plain]) => {
      const { rig } = window;
      let failure = '';
      let paints = 0;
      rig.search(book, runaway).catch(({ code }) => (failure = code));
      while (!failure) await rig.paint({ file: book, sheet: paints++ % 16, width: 100 });
      return { failure, paints, hits: (await rig.search(book, plain)).hits.length };
    },
    [file, query('(.*.*)*#', 'regex'), query('pebbles')] as const,
  );
  expect(outcome.failure).toBe('search-too-slow');
  expect(outcome.paints).toBeGreaterThan(3);
  expect(outcome.hits).toBeGreaterThan(0);
});

test('recognised words count as a sheet’s own', async ({ page }) => {
  const file = await (await openEngineRig(page)).add(SAMPLES.scan);
  const words = [{ text: 'pebbles', rect: { x: 0.1, y: 0.2, w: 0.1, h: 0.02 }, endsLine: true }];
  const seen = await page.evaluate(
    async ([book, supplied, plain]) => {
      const { jobs, kept, search, signal } = window.rig;
      const before = await search(book, plain);
      kept.recognise(book.path, 2, supplied);
      const after = await search(book, plain);
      return {
        before,
        after,
        rects: await jobs.locateHit({ file: book, hit: after.hits[0]! }, signal),
        without: await jobs.sheetsWithoutText({ file: book }, signal),
      };
    },
    [file, words, query('pebbles')] as const,
  );
  expect(seen).toMatchObject({
    before: { hits: [], sheetsWithText: 0 },
    after: { hits: [{ sheet: 2 }], sheetsWithText: 1 },
    rects: [words[0]!.rect],
    without: [0, 1, 3, 4, 5, 6, 7],
  });
});

test('hits in recognised sheets take their turn among the file’s own', async ({ page }) => {
  const file = await (await openEngineRig(page)).add(SAMPLES.djvu);
  const words = [{ text: 'thereof', rect: { x: 0.1, y: 0.2, w: 0.1, h: 0.02 }, endsLine: true }];
  const [before, after] = await page.evaluate(
    async ([book, supplied, pattern]) => {
      const { kept, search } = window.rig;
      const first = await search(book, pattern);
      kept.recognise(book.path, 3, supplied);
      return [first.hits, (await search(book, pattern)).hits] as const;
    },
    [file, words, query('the\\w*', 'regex')] as const,
  );
  const [earlier, later] = [before.filter(({ sheet }) => sheet < 3), before.filter(({ sheet }) => sheet > 3)];
  expect(Math.min(earlier.length, later.length)).toBeGreaterThan(0);
  expect(after).toEqual([...earlier, expect.objectContaining({ sheet: 3, match: 'thereof' }), ...later]);
});

for (const format of ['pdf', 'djvu'] as const) {
  test(`after a restart a ${format} book is searched from its stored index, unless that is stale`, async ({ page }) => {
    const file = await (await openEngineRig(page)).add(SAMPLES[format]);
    const searchAfresh = (text: string) =>
      page.evaluate(
        async ([book, asked]) => {
          const { rig } = window;
          rig.restart();
          const held = await rig.engine.open(book, null, rig.signal);
          const before = rig.reads.count;
          const { hits } = await rig.search(book, asked).finally(held.release);
          return { hits, reads: rig.reads.count - before };
        },
        [file, query(text)] as const,
      );
    const recognise = (text: string) =>
      page.evaluate(
        ([path, word]) =>
          window.rig.kept.recognise(path, 3, [{ text: word, rect: { x: 0, y: 0, w: 1, h: 1 }, endsLine: true }]),
        [file.path, text] as const,
      );
    const stored = () => page.evaluate(() => [...window.rig.kept.index.values()].join());

    const first = await searchAfresh('pebbles');
    expect(Math.min(first.reads, first.hits.length)).toBeGreaterThan(0);
    await expect.poll(stored).toContain('pebbles');
    expect(await searchAfresh('pebbles')).toEqual({ hits: first.hits, reads: 0 });

    for (const word of ['quoin', 'reglet']) {
      await recognise(word);
      expect(await searchAfresh(word)).toMatchObject({ hits: [{ sheet: 3 }], reads: 0 });
      await expect.poll(stored).toContain(word);
    }
    expect((await searchAfresh('quoin')).hits).toEqual([]);

    await page.evaluate(() => window.rig.kept.index.forEach((data, key, all) => all.set(key, `older ${data}`)));
    expect((await searchAfresh('pebbles')).reads).toBeGreaterThan(0);
  });
}

test('a right-to-left line of a PDF reads from the right, with its Latin phrases in their own order', async ({
  page,
}, info) => {
  const line = 'שלום עולם זה מבחן של PDF files כאן';
  await page.setContent(`<p dir="rtl" style="text-align-last: justify">${line}</p><p dir="rtl">${line}</p>`);
  await page.pdf({ path: info.outputPath('hebrew.pdf') });
  const file = await (await openEngineRig(page)).add(info.outputPath('hebrew.pdf'));
  const words = await page.evaluate(
    async (book) => window.rig.jobs.words({ file: book, sheet: 0 }, window.rig.signal),
    file,
  );
  expect(words.map(({ text }) => text).join(' ')).toBe(`${line} ${line}`);
  expect(words[0]!.rect.x).toBeGreaterThan(words[1]!.rect.x + words[1]!.rect.w);
});

test('a large black-and-white image or stencil in a PDF is drawn in its place', async ({ page }, info) => {
  const rig = await openEngineRig(page);
  const matrix: Matrix = [0, 260, -200, 0, 250, 20];
  for (const [isStencil, ink, ground] of [
    [false, '0,0,0', '255,255,255'],
    [true, '255,0,0', '0,255,0'],
  ] as const) {
    const path = info.outputPath(`${isStencil}.pdf`);
    writeFileSync(path, await pdfWith(matrix, { isStencil }));
    const picture = await rig.paint({ file: await rig.add(path), sheet: 0, width: 1170 });
    expect(MIDDLES.map(([x, y]) => colourAt(picture, matrix, x, y).join())).toEqual(
      MIDDLES.map(([x, y]) => (isInk(x, y) ? ink : ground)),
    );
  }
});
