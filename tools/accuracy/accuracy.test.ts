import { basename, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { findProgram } from '../../e2e/support/browser.ts';
import { CORPUS, SAMPLES } from '../paths.ts';
import { allBooks, hasCorpus } from './books.ts';
import { scoreCrop } from './crop.ts';
import { scoreGutters } from './gutters.ts';
import { scoreHeadings } from './headings.ts';
import { scoreReferences } from './references.ts';
import { LEFT_OUT, scoreSearch, type Tally } from './search.ts';

if (!hasCorpus) console.warn('The corpus is absent, so only the sample books are checked.');
const lacksPeers = !(findProgram('djvutxt') && findProgram('pdftotext')) && !process.env['CI'];
if (lacksPeers) console.warn('Skipping the test that needs djvutxt and pdftotext.');
const withCorpus = (sample: string, ...names: string[]): string[] => [
  sample,
  ...(hasCorpus ? names.map((name) => join(CORPUS, name)) : []),
];

describe('on a sample of real pages', () => {
  it.skipIf(!hasCorpus)('cuts miss all print and lie at the fold', async () => {
    const { spreads, clean, folds, atFold } = await scoreGutters({}, 4);
    expect(clean / spreads).toBeGreaterThanOrEqual(0.98);
    expect(atFold / folds).toBeGreaterThanOrEqual(0.95);
  });

  it.each(withCorpus(SAMPLES.pdf, 'djvu/archive-scan-300dpi.djvu', 'djvu/maths-bitonal-600dpi.djvu'))(
    'auto-crop clips no word and lies close to the print: %s',
    async (path) => {
      const { pages, clipped, clippedByPixels, slack } = await scoreCrop(path, path.includes('maths') ? 25 : 4);
      expect(pages).toBeGreaterThan(2);
      expect({ clipped, clippedByPixels }).toEqual({ clipped: [], clippedByPixels: 0 });
      expect(slack).toBeLessThan(0.04);
    },
  );

  it.skipIf(!hasCorpus)('references found in the text lead where a textbook’s own links do', async () => {
    const { numbered, right, wrong } = await scoreReferences(join(CORPUS, 'pdf/maths-textbook.pdf'));
    expect(right / numbered).toBeGreaterThanOrEqual(0.85);
    expect(wrong.length / numbered).toBeLessThan(0.02);
  });

  it.each(withCorpus(SAMPLES.pdf, 'djvu/manual-palette-outline.djvu', 'djvu/manual-russian.djvu'))(
    'Auto-build agrees with the outline: %s',
    async (path) => {
      const score = (await scoreHeadings(path))!;
      expect(score.topLevelFound / score.topLevel).toBeGreaterThanOrEqual(0.7);
      expect(score.listed / score.proposed).toBeGreaterThanOrEqual(0.7);
    },
  );
});

describe.skipIf(lacksPeers)('plain search finds what djvutxt and pdftotext show', () => {
  const leftOut = Object.entries(LEFT_OUT).map(([name, reason]) => `${name} (${reason})`);
  if (hasCorpus) console.warn(`Search is not checked in ${leftOut.join(', ')}.`);

  it.each(allBooks().filter((path) => !(basename(path) in LEFT_OUT)))('in %s', async (path) => {
    const { words, phrases } = await scoreSearch(path, 20);
    const faults = (tally: Tally) => tally.missed.length + tally.falseHits.length;
    if (Object.values(SAMPLES).includes(path)) {
      expect(Math.min(words.occurrences, 3 * phrases.occurrences)).toBeGreaterThan(50);
      expect(faults(words)).toBe(0);
    }
    // The other tools misread some tables and spaced-out words, and so do we.
    expect(words.missed).toEqual([]);
    expect(faults(words)).toBeLessThanOrEqual(Math.ceil(words.occurrences / 200));
    expect(faults(phrases)).toBeLessThanOrEqual(Math.ceil(phrases.occurrences / 20));
  });
});
