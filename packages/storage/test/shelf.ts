import { messageOf } from '@reader/core';
import type { LocalFile, ServedBook, Shelf } from '../src/index.ts';

/** A library that takes every upload named as a book, into the files that `newFile` gives. */
export function testShelf(newFile: () => LocalFile): Shelf {
  const books: ServedBook[] = [];
  return {
    books: () => books,
    async accept({ name, size, saveTo }) {
      if (!/\.(pdf|djvu)$/.test(name)) return 'Unsupported file';
      const file = newFile();
      const problem = await saveTo(file).then(() => null, messageOf);
      if (problem === null) books.push({ id: `book-${books.length}`, title: name, fileName: name, size, file });
      return problem;
    },
  };
}
