import type { Book } from '@reader/core';
import type { Place } from '@reader/pages';

export interface Position {
  place: Place;
  /** From 0. */
  page: number;
  pageCount: number;
}

function statusAt(book: Book, { page, pageCount }: Position): Book['status'] {
  const wasOnLastPage = book.pageCount > 1 && book.currentPage === book.pageCount;
  // Only arriving counts, so that a status set by hand outlasts opening the book on its last page.
  if (page === pageCount - 1 && !wasOnLastPage) return 'read';
  return book.status === 'new' && page > 0 ? 'reading' : book.status;
}

/** What changes in a book's record when the reader is at this position. */
export const progressChanges = (book: Book, position: Position): Partial<Book> => ({
  place: position.place,
  currentPage: position.page + 1,
  pageCount: position.pageCount,
  status: statusAt(book, position),
});
