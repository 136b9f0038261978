import type { Book } from '@reader/core';
import type { Place } from '@reader/pages';

export interface Position {
  place: Place;
  /** From 0. */
  page: number;
  pageCount: number;
}

export const isSamePlace = (a: Place, b: Place): boolean => a.sheet === b.sheet && a.x === b.x && a.y === b.y;

function statusAt(book: Book, { place, page, pageCount }: Position): Book['status'] {
  const wasOnLastPage = book.pageCount > 1 && book.currentPage === book.pageCount;
  // Splitting a book, or turning its direction, changes which page is last without the reader moving.
  const isRepaginated = pageCount !== book.pageCount || (pageCount > 1 && isSamePlace(place, book.place));
  // Only arriving counts, so that a status set by hand outlasts opening the book on its last page.
  if (page === pageCount - 1 && !wasOnLastPage && !isRepaginated) return 'read';
  return book.status === 'new' && page > 0 ? 'reading' : book.status;
}

/** What changes in a book's record when the reader is at this position. */
export const progressChanges = (book: Book, position: Position): Partial<Book> => ({
  place: position.place,
  currentPage: position.page + 1,
  pageCount: position.pageCount,
  status: statusAt(book, position),
});
