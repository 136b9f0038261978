import { execFileSync } from 'node:child_process';
import { createTextIndex } from '@reader/viewer/engine/search/text-index.ts';
import { NEVER_CANCELLED } from '../inspect/open.ts';
import { open } from './books.ts';

export interface SearchScore {
  occurrences: number;
  /** Each names a word and a page on which we find it less often than the other tool shows it. */
  missed: string[];
}

function pagesByPeer(path: string, format: 'pdf' | 'djvu', count: number): string[] {
  const run = (program: string, ...args: string[]): string =>
    execFileSync(program, args, { encoding: 'utf8', maxBuffer: 2 ** 28, stdio: ['ignore', 'pipe', 'ignore'] });
  if (format === 'pdf') {
    // Only with boxes does pdftotext leave out what lies beyond the page as shown, such as a printer's notes.
    const pages = run('pdftotext', '-cropbox', '-bbox', path, '-').split('<page').slice(1);
    return pages.map((page) => page.replace(/^[^>]*>|<[^>]*>|&\w+;/g, ' '));
  }
  // djvutxt marks no page break after a page without text.
  return Array.from({ length: count }, (_, sheet) => run('djvutxt', `--page=${sheet + 1}`, path));
}

/** Searches for `wordCount` words from all through the book, and counts them in djvutxt's or pdftotext's text too. */
export async function scoreSearch(path: string, wordCount: number): Promise<SearchScore> {
  const book = await open(path);
  const index = createTextIndex(book);
  const everything = { sheets: [...Array(book.sheetCount).keys()], recognised: new Map(), limit: Infinity };
  const theirs = pagesByPeer(path, book.format, book.sheetCount).map((text) => text.toLowerCase());
  const words = theirs.join(' ').match(/\p{L}{3,}/gu) ?? [];
  const step = Math.ceil(words.length / wordCount);
  const score: SearchScore = { occurrences: 0, missed: [] };
  for (const word of new Set(words.filter((_, i) => i % step === 0))) {
    const query = { text: word, mode: 'plain', matchCase: false } as const;
    const { hits } = await index.findHits({ ...everything, query }, NEVER_CANCELLED);
    theirs.forEach((text, sheet) => {
      const shown = text.split(word).length - 1;
      score.occurrences += shown;
      if (hits.filter((hit) => hit.sheet === sheet).length < shown) score.missed.push(`${word} on page ${sheet + 1}`);
    });
  }
  book.close();
  return score;
}
