import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CENTRE_SPLIT } from '@reader/pages';
import { scanFactsOf } from '@reader/viewer/engine/scan-facts.ts';
import { afterAll, expect, test } from 'vitest';
import { SAMPLES } from '../paths.ts';
import { openInEngine } from './engine.ts';
import { NEVER_CANCELLED } from './open.ts';
import { pdfWith } from './packed-pdf.ts';
import { photographedPdf, slidesPdf } from './photographed-pdf.ts';

const folder = mkdtempSync(join(tmpdir(), 'scan-facts-'));
afterAll(() => rmSync(folder, { recursive: true }));

let files = 0;
function open(source: string | Uint8Array) {
  const path = typeof source === 'string' ? source : join(folder, `${files++}.pdf`);
  if (typeof source !== 'string') writeFileSync(path, source);
  return openInEngine({ path, rest: [], options: {} });
}

test.each([
  ['a DjVu of spreads', () => SAMPLES.scan, true, true],
  ['a DjVu of pages', () => SAMPLES.djvu, true, false],
  ['a typeset PDF', () => SAMPLES.pdf, false, false],
  ['a PDF of one large stencil', () => pdfWith([300, 0, 0, 300, 0, 0], { isStencil: true }), true, false],
  ['typeset slides in two columns', () => slidesPdf(false), false, false],
  ['pictures of slides', () => slidesPdf(true), true, false],
])('%s is told by its content', async (_, source, isScanned, hasSpreads) => {
  expect(await scanFactsOf(await open(await source()), NEVER_CANCELLED)).toEqual({ isScanned, hasSpreads });
});

test('a PDF of photographed spreads is one, and its halves are bent where the whole sheet is not', async () => {
  const book = await open(await photographedPdf([1.4]));
  expect(await scanFactsOf(book, NEVER_CANCELLED)).toEqual({ isScanned: true, hasSpreads: true });
  const isBent = async (side: 'left' | 'right' | 'whole') =>
    'bend' in (await book.findShape({ sheet: 0, side, ...CENTRE_SPLIT }, NEVER_CANCELLED));
  expect([await isBent('left'), await isBent('right'), await isBent('whole')]).toEqual([true, true, false]);
});
