import { type Book, type BookLanes, openBook as openInLanes } from '@reader/viewer/engine/book.ts';
import { createBookTasks } from '@reader/viewer/engine/workers/book-tasks.ts';
import { fileSource } from './file-source.ts';
import { openBook } from './open.ts';
import type { Command } from './verb.ts';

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
  return openInLanes(file, null, { painting: [{ load: 0, run }], text: [] });
}
