import { type Heading, outlineLines, proposeHeadings, readWords, type SheetLines } from '@reader/pages';
import { sheetsOf } from '@reader/viewer/engine/documents/document.ts';
import type { OutlineEntry } from '@reader/viewer/protocol';
import { NEVER_CANCELLED } from '../inspect/open.ts';
import { open } from './books.ts';

export interface HeadingScore {
  topLevel: number;
  topLevelFound: number;
  proposed: number;
  /** Proposals that the book's outline lists on the same page. A real heading that it omits counts as a miss. */
  listed: number;
}

const lettersOf = (title: string): string => title.toLowerCase().replace(/\P{L}+/gu, '');

function isSame(heading: Heading, entry: OutlineEntry): boolean {
  const [proposed, listed] = [lettersOf(heading.title), lettersOf(entry.title)];
  return heading.place.sheet === entry.place?.sheet && (proposed.includes(listed) || listed.includes(proposed));
}

/** Holds Auto-build against a book's own outline. Null for a book that lacks an outline or running text. */
export async function scoreHeadings(path: string): Promise<HeadingScore | null> {
  const book = await open(path);
  const outline = await book.outline();
  const sheets: SheetLines[] = [];
  for (const [sheet, size] of outline.length > 0 ? (await sheetsOf(book, NEVER_CANCELLED)).entries() : [])
    sheets.push(outlineLines(readWords(await book.words(sheet), size)));
  book.close();
  if (!sheets.some(({ lines }) => lines.length > 10)) return null;
  const headings = proposeHeadings(sheets);
  const topLevel = outline.filter(({ depth, place }) => depth === 0 && place);
  return {
    topLevel: topLevel.length,
    topLevelFound: topLevel.filter((entry) => headings.some((heading) => isSame(heading, entry))).length,
    proposed: headings.length,
    listed: headings.filter((heading) => outline.some((entry) => isSame(heading, entry))).length,
  };
}
