import { execFileSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { basename } from 'node:path';
import { MAX_HITS } from '@reader/pages';
import { createTextIndex } from '@reader/viewer/engine/search/text-index.ts';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findProgram } from '../../e2e/support/browser.ts';
import { CORPUS, SAMPLES } from '../paths.ts';
import { NEVER_CANCELLED, openBook } from './open.ts';
import { search } from './search.ts';

const PASSWORD = 'openpassword';
/** The oracles misread these. */
const MISREAD = ['arabic-rotated.pdf', 'gamma-2.5.djvu'];
const books = [SAMPLES.pdf, SAMPLES.djvu, ...globSync(`${CORPUS}/{djvu,pdf}/*`).sort()]
  .map((path) => ({ path, name: basename(path) }))
  .filter(({ name }) => !MISREAD.includes(name));
const lacksOracles = !process.env['CI'] && !(findProgram('djvutxt') && findProgram('pdftotext'));

const output = (program: string, ...args: string[]) =>
  execFileSync(program, args, { encoding: 'utf8', maxBuffer: 2 ** 26, stdio: 'pipe' });

/** djvutxt leaves no trace of a page that has no text, so pages are asked for one by one. */
const oraclePages = (path: string, count: number): string[] =>
  path.endsWith('.pdf')
    ? output('pdftotext', '-cropbox', '-upw', PASSWORD, path, '-').split('\f')
    : Array.from({ length: count }, (_, sheet) => output('djvutxt', `--page=${sheet + 1}`, path));

describe.skipIf(lacksOracles)('plain search finds every occurrence that djvutxt or pdftotext shows', () => {
  it.for(books)('in $name', async ({ path }) => {
    const book = await openBook({ path, rest: [], options: { password: PASSWORD } });
    const pages = oraclePages(path, book.sheetCount).map((text) => text.match(/[\p{L}\p{M}]{3,}/gu) ?? []);
    const all = pages.flat();
    const index = createTextIndex(book);
    const block = { sheets: [...Array(book.sheetCount).keys()], recognised: new Map() };
    if (all.length === 0) return expect(await index.sheetsWithText(block, NEVER_CANCELLED)).toEqual([]);

    const missed: string[] = [];
    for (const text of new Set(await fc.sample(fc.noBias(fc.nat(all.length - 1)).map((at) => all[at]!), 20))) {
      const query = { text, mode: 'plain', matchCase: true } as const;
      const { hits } = await index.findHits({ ...block, query, limit: MAX_HITS }, NEVER_CANCELLED);
      pages.slice(0, hits[MAX_HITS - 1]?.sheet).forEach((words, sheet) => {
        const wanted = words.filter((word) => word === text).length;
        if (hits.filter((hit) => hit.sheet === sheet).length < wanted) missed.push(`${text} on page ${sheet + 1}`);
      });
    }
    expect(missed).toEqual([]);
  });
});

describe('the search verb', () => {
  const run = (path: string, text: string, mode?: string) =>
    Array.fromAsync(search({ path, rest: [text], options: { mode } }));

  it.each([SAMPLES.pdf, SAMPLES.djvu])('finds a word that is broken at a line’s end', async (path) => {
    expect(await run(path, 'computation')).toContainEqual({ page: 7, snippet: expect.stringContaining('computation') });
  });

  it('stops at the limit', async () => {
    expect(await run(SAMPLES.djvu, '.', 'regex')).toHaveLength(MAX_HITS);
  });

  it('names a bad pattern', async () => {
    await expect(run(SAMPLES.djvu, '[a-', 'regex')).rejects.toThrow('Invalid pattern');
  });
});
