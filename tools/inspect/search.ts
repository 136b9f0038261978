import { createContext, runInContext } from 'node:vm';
import { type Matcher, MAX_HITS, type SearchQuery, type Span } from '@reader/pages';
import { blocksOf, REGEX_SECONDS } from '@reader/viewer/engine/search/blocks.ts';
import { createTextIndex, matcherOf } from '@reader/viewer/engine/search/text-index.ts';
import { NEVER_CANCELLED, openBook } from './open.ts';
import type { Command } from './verb.ts';

const MODES = ['plain', 'fuzzy', 'regex'] as const;

/** The app ends a runaway pattern by ending its worker. Here there is none, so Node's own timer does it. */
function stoppable(matcher: Matcher): Matcher {
  const context = createContext({});
  return (text, limit) => {
    context['match'] = () => matcher(text, limit);
    try {
      return runInContext('match()', context, { timeout: REGEX_SECONDS * 1000 }) as Span[];
    } catch (cause) {
      throw new Error('The pattern takes too long', { cause });
    }
  };
}

export async function* search(command: Command): AsyncGenerator<object> {
  const text = command.rest.join(' ');
  const mode = MODES.find((known) => known === (command.options.mode ?? 'plain'));
  if (!mode || !text) throw new Error(`Usage: inspect search BOOK QUERY [--mode ${MODES.join('|')}]`);
  const query: SearchQuery = { text, mode, matchCase: false };
  const matcher = matcherOf(query);
  const book = await openBook(command);
  const index = createTextIndex(book, () => (mode === 'regex' ? stoppable(matcher) : matcher));
  let limit = MAX_HITS;
  for (const sheets of blocksOf(book.sheetCount, book.format)) {
    const { hits } = await index.findHits({ sheets, recognised: new Map(), query, limit }, NEVER_CANCELLED);
    for (const { sheet, before, match, after } of hits) yield { page: sheet + 1, snippet: before + match + after };
    if ((limit -= hits.length) === 0) return;
  }
}
