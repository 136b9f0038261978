// How well the page methods do on real books. Name some checks to run only those.
import { basename } from 'node:path';
import { allBooks, hasCorpus } from './books.ts';
import { scoreCrop } from './crop.ts';
import { scoreGutters, VARIANTS } from './gutters.ts';
import { scoreHeadings } from './headings.ts';
import { scoreReferences } from './references.ts';
import { LEFT_OUT, scoreSearch, type Tally } from './search.ts';

const QUERIES_A_BOOK = 200;

const report = (name: string, figures: string): void => console.log(`${name.padEnd(36)} ${figures}`);
const counted = (cases: string[]): string =>
  cases.length > 0 ? `${cases.length} (${cases.slice(0, 5).join('; ')})` : '0';

async function forEachBook(figuresOf: (path: string) => Promise<string | null>): Promise<void> {
  for (const path of allBooks()) {
    const figures = await figuresOf(path);
    if (figures) report(basename(path), figures);
  }
}

const CHECKS: Record<string, () => Promise<void>> = {
  async gutters() {
    for (const [name, variant] of hasCorpus ? Object.entries(VARIANTS) : []) {
      const { spreads, clean, cleanAtEnds, folds, atFold } = await scoreGutters(variant);
      report(
        name,
        `${clean} of ${spreads} cuts miss all print, ${cleanAtEnds} at both ends; ${atFold} of ${folds} at the fold`,
      );
    }
  },
  crop: () =>
    forEachBook(async (path) => {
      const { pages, clipped, clippedByPixels, slack } = await scoreCrop(path);
      const figures = `clipped words ${counted(clipped)}, by pixels alone ${clippedByPixels}; slack ${(100 * slack).toFixed(1)}%`;
      return pages > 0 ? `${pages} pages; ${figures}` : null;
    }),
  headings: () =>
    forEachBook(async (path) => {
      const score = await scoreHeadings(path);
      return (
        score &&
        `${score.topLevelFound} of ${score.topLevel} top-level entries found; ${score.listed} of ${score.proposed} proposals in the outline`
      );
    }),
  references: () =>
    forEachBook(async (path) => {
      const listed = process.env['LIST'] === basename(path);
      const { found, numbered, right, wrong } = await scoreReferences(path, listed ? console.log : undefined);
      const againstLinks =
        numbered > 0 ? `; of ${numbered} numbered links, ${right} right, wrong ${counted(wrong)}` : '';
      return found > 0 ? `${found} found${againstLinks}` : null;
    }),
  async search() {
    await forEachBook(async (path) => {
      if (basename(path) in LEFT_OUT) return null;
      const tallies = Object.entries<Tally>({ ...(await scoreSearch(path, QUERIES_A_BOOK)) });
      const figures = tallies.map(
        ([kind, { occurrences, missed, falseHits }]) =>
          `${kind}: ${occurrences} occurrences, missed ${counted(missed)}, false ${counted(falseHits)}`,
      );
      return tallies.some(([, { queries }]) => queries > 0)
        ? figures.join('; ')
        : 'left out: the other tool finds no words';
    });
    for (const [name, reason] of Object.entries(LEFT_OUT)) report(name, `left out: ${reason}`);
  },
};

if (!hasCorpus) console.log('The corpus is absent, so only the sample books are checked.');
const asked = process.argv.slice(2);
for (const [name, check] of Object.entries(CHECKS)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  console.log(`\n## ${name}`);
  await check();
}
