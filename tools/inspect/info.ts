import { basename } from 'node:path';
import { extractedDetails } from '@reader/core';
import type { OutlineEntry } from '@reader/viewer/protocol';
import { NEVER_CANCELLED, openBook } from './open.ts';
import type { Command } from './verb.ts';

interface Branch {
  title: string;
  page: number | null;
  children: Branch[];
}

function treeOf(entries: OutlineEntry[]): Branch[] {
  const levels: Branch[][] = [[]];
  for (const { title, depth, place } of entries) {
    levels[depth]!.push({ title, page: place && place.sheet + 1, children: (levels[depth + 1] = []) });
  }
  return levels[0]!;
}

export async function* info(command: Command): AsyncGenerator<object> {
  const book = await openBook(command);
  const { title, authors } = extractedDetails(await book.metadata(), basename(command.path));
  const labels = await book.labels();
  yield {
    format: book.format,
    title,
    authors,
    pages: (await book.sizes(NEVER_CANCELLED)).map((size, sheet) => ({
      width: size?.width ?? null,
      height: size?.height ?? null,
      label: labels[sheet] ?? null,
    })),
    outline: treeOf(await book.outline()),
  };
}
