import { type Bookmark, openDjvu } from '@reader/djvu';
import { fileSource } from './file-source.ts';
import type { Command } from './verb.ts';

const entryOf = ({ title, target, children }: Bookmark): object => ({
  title,
  page: target && 'sheet' in target ? target.sheet + 1 : null,
  children: children.map(entryOf),
});

export async function* info({ path }: Command): AsyncGenerator<object> {
  const book = await openDjvu(fileSource(path));
  const { fields } = await book.metadata();
  yield {
    format: 'djvu',
    title: fields.get('title') ?? null,
    authors: fields.get('author')?.split(' and ') ?? [],
    pages: (await book.sheetSizes()).map((size, sheet) => ({
      width: size?.width ?? null,
      height: size?.height ?? null,
      label: book.labels[sheet] ?? null,
    })),
    outline: (await book.outline()).map(entryOf),
  };
}
