import { type Book, BOOK_MIME_TYPES, live, messageOf, tagBook } from '@reader/core';
import { removeFromDrive } from '@/features/storage/books/book-moves';
import { discardRecoveredTexts } from '@/features/sync/recovered-texts';
import { newId } from '@/platform/ids';
import { bookPath } from '@/platform/paths';
import { shareFile } from '@/platform/share';
import { saveRecords, store, updateBook } from '@/store';
import { confirmLoss, toast } from '@/ui';
import * as strings from '@/ui/strings';

const { menu, folders } = strings.library;

export const saveTags = (bookId: string, names: readonly string[]): void =>
  saveRecords(tagBook(store.getState().catalogue, bookId, names, newId));

export function moveBook(bookId: string, folderId: string | null): void {
  updateBook(bookId, { folderId });
  toast(folders.moved(live(store.getState().catalogue.folder[folderId ?? ''])?.name ?? folders.root));
}

export const exportBook = (book: Book): Promise<void> =>
  shareFile({ name: book.fileName, mimeType: BOOK_MIME_TYPES[book.format], content: { path: bookPath(book) } }).catch(
    (error: unknown) => toast(menu.exportFailed(messageOf(error)), { tone: 'error' }),
  );

/** The store clears up after the tombstone. */
export async function deleteBook(bookId: string, title: string): Promise<void> {
  const question = { title: menu.deleteTitle(title), text: menu.deleteText, action: strings.common.delete };
  if (!(await confirmLoss(question))) return;
  const book = store.getState().catalogue.book[bookId];
  updateBook(bookId, { deleted: true });
  // Only those known by now: one that arrives later holds words that the reader never agreed to lose.
  await discardRecoveredTexts((text) => text.bookId === bookId).catch(console.warn);
  if (book) await removeFromDrive(book);
}
