import { execFileSync } from 'node:child_process';
import { evenlySpaced, MAX_HITS, withoutOptionalMarks } from '@reader/pages';
import { openInEngine } from '../inspect/engine.ts';
import { hitsIn } from '../inspect/search.ts';

export interface Tally {
  queries: number;
  /** How often the other tool shows them. */
  occurrences: number;
  /** Each names a query, and a page on which we find it less often than the other tool shows it, or more often. */
  missed: string[];
  falseHits: string[];
}

export interface SearchScore {
  words: Tally;
  /** The last two words of a line, and the first two of the next. */
  phrases: Tally;
}

/** Books that the other tool gives no right answer for, with the reason. */
export const LEFT_OUT: Record<string, string> = {
  'password.pdf': 'it is locked',
  'arabic-rotated.pdf': 'its map gives one glyph a whole phrase, which pdftotext reverses',
  'gamma-2.5.djvu': 'its text is not UTF-8',
};

/** Page by page, the paragraphs that the other tool finds, each with its lines. */
function pagesByPeer(path: string, count: number): string[][][] {
  const run = (program: string, ...args: string[]): string =>
    execFileSync(program, args, { encoding: 'utf8', maxBuffer: 2 ** 29, stdio: ['ignore', 'pipe', 'ignore'] });
  if (path.endsWith('.djvu')) {
    // djvutxt marks no page break after a page without text.
    const pages = Array.from({ length: count }, (_, sheet) => run('djvutxt', `--page=${sheet + 1}`, path));
    return pages.map((page) => page.split(/[\v\x1d\x1f]+|\n\n/).map((paragraph) => paragraph.split('\n')));
  }
  const entities: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
  const textOf = (line: string): string =>
    line.replace(/^[^>]*>|<[^>]*>/g, ' ').replace(/&(\w+);/g, (_, name: string) => entities[name] ?? ' ');
  // Only with boxes does pdftotext leave out what lies beyond the page as shown, such as a printer's notes.
  const parts = (text: string, tag: string): string[] => text.split(`<${tag} `).slice(1);
  return parts(run('pdftotext', '-cropbox', '-bbox-layout', path, '-'), 'page').map((page) =>
    parts(page, 'block').map((block) => parts(block, 'line').map(textOf)),
  );
}

/** Search finds ß, æ and œ as two letters, but never one of the two. They are written Ss, Ae and Oe here. */
const plain = (text: string): string =>
  text
    // pdftotext leaves some accents beside their letters, and a space after a soft hyphen that is not printed.
    .replace(/[´`¨ˆ˜˝ˇ˘˚¸](?=\p{L})|\u00AD *(?=\p{Ll})/gu, '')
    .normalize('NFKC')
    .replace(/[^ßæœ]+|./gi, (part) =>
      withoutOptionalMarks(part).replace(/^./, (first) => (/^[ßæœ]$/i.test(part) ? first.toUpperCase() : first)),
    )
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const countOf = (query: string, text: string): number =>
  [...text.matchAll(new RegExp(query, 'gi'))].filter(
    ({ 0: found, index }) => !/[A-Z]/.test((text[index - 1] ?? '') + found.at(-1)!),
  ).length;

function phrasesAcross(lines: readonly string[]): string[] {
  return lines.slice(1).flatMap((line, at) => {
    const [end, start] = [/(?<= )\p{L}{2,} \p{L}{2,}$/u.exec(lines[at]!), /^\p{L}{2,} \p{L}{2,}(?= )/u.exec(line)];
    return end && start ? [`${end[0]} ${start[0]}`] : [];
  });
}

/** Searches for words and phrases from all through the book, and counts them in djvutxt's or pdftotext's text too. */
export async function scoreSearch(path: string, queryCount: number): Promise<SearchScore> {
  const book = await openInEngine({ path, rest: [], options: {} });
  const pages = pagesByPeer(path, book.sheets.length).map((page) =>
    page.map((lines) => lines.map(plain).filter(Boolean)),
  );
  const texts = pages.map((page) =>
    page
      .flat()
      .join('\n')
      .replace(/(?<=[\p{L}\p{N}])[-‐\u00AD¬]+\n/gu, '')
      .replaceAll('\n', ' '),
  );

  async function tally(all: string[]): Promise<Tally> {
    const result: Tally = { queries: 0, occurrences: 0, missed: [], falseHits: [] };
    for (const text of new Set(evenlySpaced(all, queryCount))) {
      const { hits } = await hitsIn(book, { text, mode: 'plain', matchCase: false });
      result.queries++;
      // A search that stops at its limit is held to the pages that it finished.
      texts.slice(0, hits[MAX_HITS - 1]?.sheet).forEach((theirs, sheet) => {
        const [shown, found] = [countOf(text, theirs), hits.filter((hit) => hit.sheet === sheet).length];
        result.occurrences += shown;
        if (found !== shown) result[found < shown ? 'missed' : 'falseHits'].push(`“${text}” on page ${sheet + 1}`);
      });
    }
    return result;
  }

  const score = {
    words: await tally(texts.join(' ').match(/\p{L}{3,}/gu) ?? []),
    phrases: await tally(pages.flat().flatMap(phrasesAcross)),
  };
  book.close();
  return score;
}
