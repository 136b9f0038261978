import type { Book } from '@reader/core';
import type { BookFile } from '@reader/viewer/protocol';
import { files } from '@/platform/files';
import { BOOKS_FOLDER, bookPath } from '@/platform/paths';
import { bookPasswordKey } from '@/platform/secret-store';
import { secrets } from '@/platform/secrets';
import { bookFileAdded, bookFileRemoved, bookFilesListed } from './device';
import { store } from './store';

type BookName = Pick<Book, 'id' | 'format'>;

export async function listBookFiles(): Promise<void> {
  const names = await files.list(BOOKS_FOLDER);
  store.dispatch(bookFilesListed(names.map((name) => name.slice(0, name.lastIndexOf('.')))));
}

export const isOnDevice = (bookId: string): boolean => bookId in store.getState().device.bookFiles;

/** Makes a complete temporary file the book's own. */
export async function attachBookFile(book: BookName, temporaryPath: string): Promise<void> {
  await files.move(temporaryPath, bookPath(book));
  store.dispatch(bookFileAdded(book.id));
}

/** The book stays listed, as "Not downloaded". */
export async function removeBookFile(book: BookName): Promise<void> {
  await files.remove(bookPath(book));
  store.dispatch(bookFileRemoved(book.id));
}

/** The book as the viewer takes it, with its password where one is kept. */
export async function bookFileOf(book: BookName & Pick<Book, 'sizeBytes'>): Promise<BookFile> {
  const password = book.format === 'pdf' ? await secrets.get(bookPasswordKey(book.id)) : null;
  return { path: bookPath(book), size: book.sizeBytes, format: book.format, password: password ?? undefined };
}

export const keepBookPassword = (bookId: string, password: string): Promise<void> =>
  secrets.set(bookPasswordKey(bookId), password);
