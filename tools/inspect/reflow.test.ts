import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { rectsOnPage } from '@reader/pages';
import { expect, it } from 'vitest';
import { CORPUS, SAMPLES } from '../paths.ts';
import { openInEngine } from './engine.ts';
import { NEVER_CANCELLED } from './open.ts';
import { pagesOf } from './show.ts';

async function reflowed(path: string, sheet: number, split = false) {
  const book = await openInEngine({ path, rest: [], options: {} });
  const frames = [];
  for await (const { frame } of pagesOf(book, 130, split, 17)(sheet)) frames.push(frame);
  const words = await book.words(sheet, NEVER_CANCELLED);
  book.close();
  return { frames, words };
}

it.each([
  ['typeset', SAMPLES.pdf, 3, false, 0],
  ['scanned with no text', SAMPLES.scan, 1, true, 1],
])('keeps the two formulas and the figure of a page whole, %s', async (_, path, sheet, split, half) => {
  const { frames } = await reflowed(path, sheet, split);
  expect(frames[half]!.reflow!.blocks.map(({ textSize }) => textSize > 14)).toEqual([true, true, true]);
});

it('shows a title page as printed', async () => {
  expect((await reflowed(SAMPLES.pdf, 0)).frames[0]!.reflow).toBeUndefined();
});

it('puts the words of two columns under each other in the order of the text', async () => {
  const { frames, words } = await reflowed(SAMPLES.pdf, 15);
  const terms = ['Chord.', 'Harmonic.', 'Induction.', 'Integral.', 'Theorem.'];
  const heights = terms.map((term) => rectsOnPage(frames[0]!, words.find(({ text }) => text === term)!.rect)[0]!.y);
  expect(heights).toEqual([...new Set(heights)].sort((a, b) => a - b));
});

it.skipIf(!existsSync(CORPUS)).each([
  ['two listings', 'pdf/paper-two-columns.pdf', 2, 2],
  ['a table with its head', 'pdf/paper-two-columns.pdf', 11, 1],
  ['displays that are not centred', 'djvu/maths-bitonal-600dpi.djvu', 19, 3],
  ['displays with limits', 'djvu/maths-bitonal-600dpi.djvu', 57, 5],
])('keeps whole %s, and rewraps all else', async (_, file, sheet, blocks) => {
  expect((await reflowed(join(CORPUS, file), sheet)).frames[0]!.reflow!.blocks).toHaveLength(blocks);
});
