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

/** What a book is sorted by, worked out once and not in every comparison. */
interface SortKey extends Pick<Book, 'id' | 'addedAt'> {
  title: string;
  author: string;
  lastOpenedAt: string;
  shelfOrder: number;
}

type Order = (a: SortKey, b: SortKey) => number;

const sortKeyOf = ({ book, metadata }: ShelfBook): SortKey => ({
  id: book.id,
  addedAt: book.addedAt,
  title: metadata.title.replace(/^["'“‘„«([¿¡]+/, ''),
  author: metadata.authors[0] ?? '',
  lastOpenedAt: book.lastOpenedAt ?? '',
  shelfOrder: book.shelfOrder,
});

const latestFirst = (a: string, b: string): number => (a > b ? -1 : a < b ? 1 : 0);

const byAdded: Order = (a, b) => latestFirst(a.addedAt, b.addedAt) || latestFirst(a.id, b.id);
const byTitle: Order = (a, b) => compareNames(a.title, b.title) || byAdded(a, b);

const ORDERS: Record<ShelfSort, Order> = {
  title: byTitle,
  author: (a, b) =>
    (a.author && b.author ? compareNames(a.author, b.author) : Number(!a.author) - Number(!b.author)) || byTitle(a, b),
  added: byAdded,
  lastOpened: (a, b) => latestFirst(a.lastOpenedAt, b.lastOpenedAt) || byAdded(a, b),
  manual: (a, b) => a.shelfOrder - b.shelfOrder || byAdded(a, b),
};

function orderOf(books: readonly ShelfBook[], sort: ShelfSort): number[] {
  const [keys, compare] = [books.map(sortKeyOf), ORDERS[sort]];
  return keys.map((_, index) => index).sort((a, b) => compare(keys[a]!, keys[b]!));
}

export const sortShelf = (books: readonly ShelfBook[], sort: ShelfSort): ShelfBook[] =>
  orderOf(books, sort).map((index) => books[index]!);

const isNamedAlike = (a: ShelfBook, b: ShelfBook): boolean =>
  a.book.id === b.book.id &&
  a.book.addedAt === b.book.addedAt &&
  a.metadata.title === b.metadata.title &&
  a.metadata.authors[0] === b.metadata.authors[0];

/** Like `sortShelf`, but it compares names again only when one has changed: reading a book changes none. */
export function createShelfSorter(): typeof sortShelf {
  let last: { books: readonly ShelfBook[]; sort: ShelfSort; order: number[] } | undefined;
  return (books, sort) => {
    const isByName = sort === 'title' || sort === 'author';
    const known = isByName && last?.sort === sort && last.books.length === books.length ? last : undefined;
    const order = known?.books.every((entry, index) => isNamedAlike(entry, books[index]!))
      ? known.order
      : orderOf(books, sort);
    last = { books, sort, order };
    return order.map((index) => books[index]!);
  };
}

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
