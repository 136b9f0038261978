import { type Book, type Metadata, revised } from '../records/index.ts';
import { type Catalogue, live, liveRecords, metadataOf } from './catalogue.ts';
import { compareNames } from './names.ts';
import { tagNamesByBook } from './tags.ts';

/** A book with all that the shelf shows, groups and searches it by. */
export interface ShelfBook {
  book: Book;
  metadata: Metadata;
  tags: readonly string[];
  /** Null at the root, and also where the book's folder has been deleted on another device. */
  folderId: string | null;
}

export type ShelfSort = 'title' | 'author' | 'added' | 'lastOpened' | 'manual';

const NO_TAGS: readonly string[] = [];

export function shelfBooks(catalogue: Catalogue): ShelfBook[] {
  const tags = tagNamesByBook(catalogue);
  return liveRecords(catalogue.book).map((book) => ({
    book,
    metadata: metadataOf(book, catalogue.metadata[book.id]),
    tags: tags.get(book.id) ?? NO_TAGS,
    folderId: live(catalogue.folder[book.folderId ?? ''])?.id ?? null,
  }));
}

type Order = (a: ShelfBook, b: ShelfBook) => number;

const latestFirst = (a: string, b: string): number => (a > b ? -1 : a < b ? 1 : 0);
const withoutOpeningMarks = (title: string): string => title.replace(/^["'“‘„«([¿¡]+/, '');

const byAdded: Order = (a, b) => latestFirst(a.book.addedAt, b.book.addedAt) || latestFirst(a.book.id, b.book.id);
const byTitle: Order = (a, b) =>
  compareNames(withoutOpeningMarks(a.metadata.title), withoutOpeningMarks(b.metadata.title)) || byAdded(a, b);

const ORDERS: Record<ShelfSort, Order> = {
  title: byTitle,
  author(a, b) {
    const [first, second] = [a.metadata.authors[0], b.metadata.authors[0]];
    return (first && second ? compareNames(first, second) : Number(!first) - Number(!second)) || byTitle(a, b);
  },
  added: byAdded,
  lastOpened: (a, b) => latestFirst(a.book.lastOpenedAt ?? '', b.book.lastOpenedAt ?? '') || byAdded(a, b),
  manual: (a, b) => a.book.shelfOrder - b.book.shelfOrder || byAdded(a, b),
};

export const sortShelf = (books: readonly ShelfBook[], sort: ShelfSort): ShelfBook[] => [...books].sort(ORDERS[sort]);

/** Puts a new book first under manual sort. */
export const nextShelfOrder = (catalogue: Catalogue): number =>
  liveRecords(catalogue.book).reduce((least, book) => Math.min(least, book.shelfOrder), 1) - 1;

/** The books to save when one of those shown is dragged: only that one, unless its neighbours leave no room. */
export function reorderShelf(shown: readonly Book[], from: number, to: number): Book[] {
  const moved = shown[from];
  if (!moved || from === to) return [];
  const others = shown.filter((book) => book !== moved);
  const [before, after] = [others[to - 1]?.shelfOrder, others[to]?.shelfOrder];
  const low = before ?? (after ?? 0) - 2;
  const high = after ?? low + 2;
  const shelfOrder = (low + high) / 2;
  if (low < shelfOrder && shelfOrder < high) return [revised(moved, { shelfOrder })];

  others.splice(to, 0, moved);
  const start = shown[0]?.shelfOrder ?? 0;
  return others.map((book, index) => revised(book, { shelfOrder: start + index }));
}

/** From 0 to 1. A book left on its first page has not been started. */
export function progressOf({ status, currentPage, pageCount }: Book): number {
  if (status === 'read') return 1;
  return pageCount > 1 ? Math.min(1, (currentPage - 1) / (pageCount - 1)) : 0;
}

/** The unfinished book that was opened last. */
export function bookToResume(books: readonly ShelfBook[]): ShelfBook | undefined {
  const started = books.filter(({ book }) => book.status === 'reading' && book.lastOpenedAt);
  return sortShelf(started, 'lastOpened')[0];
}
