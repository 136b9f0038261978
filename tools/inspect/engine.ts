import { runInNewContext } from 'node:vm';
import type { Span } from '@reader/pages';
import { type Book, type BookLanes, openBook as openInLanes } from '@reader/viewer/engine/book.ts';
import { REGEX_SECONDS } from '@reader/viewer/engine/search/blocks.ts';
import { matchTexts, type TextMatch } from '@reader/viewer/engine/search/match-texts.ts';
import { createBookTasks } from '@reader/viewer/engine/workers/book-tasks.ts';
import { NO_KEPT_TEXT } from '@reader/viewer/protocol';
import { fileSource } from './file-source.ts';
import { openBook } from './open.ts';
import type { Command } from './verb.ts';

/** The app ends a runaway pattern by ending its worker. Here there is none, so Node's own timer does it. */
function matchInTime(request: TextMatch): Span[][] {
  try {
    return runInNewContext(
      'match()',
      { match: () => matchTexts(request) },
      { timeout: REGEX_SECONDS * 1000 },
    ) as Span[][];
  } catch (cause) {
    throw new Error('The pattern takes too long', { cause });
  }
}

/** The book as the reader holds it, with this thread standing in for the workers. */
export async function openInEngine(command: Command): Promise<Book> {
  const document = await openBook(command);
  const source = fileSource(command.path);
  const tasks = createBookTasks(
    (_, offset, length) => source.read(offset, length),
    async () => document,
  );
  const run: BookLanes['painting'][number]['run'] = (task, params, signal) =>
    tasks[task](params as never, signal) as never;
  const file = { path: command.path, size: source.size, format: document.format };
  const lane = { isStarted: true, load: 0, run, stop: () => {} };
  return openInLanes(file, null, {
    painting: [lane],
    text: { lanes: [lane], kept: NO_KEPT_TEXT, version: '' },
    matching: { ...lane, run: async (_, request) => matchInTime(request) as never },
  });
}
