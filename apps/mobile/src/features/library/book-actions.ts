import { type Book, BOOK_MIME_TYPES, live, messageOf } from '@reader/core';
import { currentCatalogue, deleteBookRecords, store, updateBook } from '@/data';
import { isShared } from '@/data/settings/sync';
import { bookPath } from '@/platform/paths';
import { shareFile } from '@/platform/share';
import { removeFromDrive } from '@/services/book-files/book-moves';
import { discardRecoveredTexts } from '@/services/sync/recovered-texts';
import { confirmLoss, toast } from '@/ui';
import * as strings from '@/ui/strings';

const { menu, folders } = strings.library;

export function moveBook(bookId: string, folderId: string | null): void {
  updateBook(bookId, { folderId });
  toast(folders.moved(live(currentCatalogue().folder[folderId ?? ''])?.name ?? folders.root));
}

export const exportBook = (book: Book): Promise<void> =>
  shareFile({ name: book.fileName, mimeType: BOOK_MIME_TYPES[book.format], content: { path: bookPath(book) } }).catch(
    (error: unknown) => toast(menu.exportFailed(messageOf(error)), { tone: 'error' }),
  );

export async function deleteBook(bookId: string, title: string): Promise<void> {
  const text = isShared(store.getState().sync)
    ? `${menu.deleteText} ${strings.sync.deleteEverywhere}`
    : menu.deleteText;
  if (!(await confirmLoss({ title: menu.deleteTitle(title), text, action: strings.common.delete }))) return;
  const book = currentCatalogue().book[bookId];
  await deleteBookRecords(bookId);
  // Only those known by now: one that arrives later holds words that the reader never agreed to lose.
  await discardRecoveredTexts((text) => text.bookId === bookId).catch(console.warn);
  if (book) await removeFromDrive(book);
}
