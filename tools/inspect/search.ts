import type { Hit, SearchQuery } from '@reader/pages';
import type { Book } from '@reader/viewer/engine/book.ts';
import { searchBook } from '@reader/viewer/engine/search/search-book.ts';
import type { SearchSummary } from '@reader/viewer/protocol';
import { openInEngine } from './engine.ts';
import { NEVER_CANCELLED } from './open.ts';
import type { Command } from './verb.ts';

const MODES = ['plain', 'fuzzy', 'regex'] as const;

export async function hitsIn(book: Book, query: SearchQuery): Promise<SearchSummary & { hits: Hit[] }> {
  const hits: Hit[] = [];
  return { hits, ...(await searchBook(book, query, (found) => hits.push(...found), NEVER_CANCELLED)) };
}

export async function* search(command: Command): AsyncGenerator<object> {
  const text = command.rest.join(' ');
  const mode = MODES.find((known) => known === (command.options.mode ?? 'plain'));
  if (!mode || !text) throw new Error(`Usage: inspect search BOOK QUERY [--mode ${MODES.join('|')}]`);
  const { hits } = await hitsIn(await openInEngine(command), { text, mode, matchCase: false });
  for (const { sheet, before, match, after } of hits) yield { page: sheet + 1, snippet: before + match + after };
}
