import { type Book, type CatalogueType, catalogueSchemas, revised, type Typed } from '@reader/core';
import { bookRecordQueue, type TypedBookRecord } from './book-records';
import { catalogueRecordsSaved } from './catalogue';
import { store } from './store';

type Listener = (records: readonly Typed[]) => void;
const listeners = new Set<Listener>();

const inCatalogue = (typed: Typed): typed is Typed<CatalogueType> => typed.type in catalogueSchemas;
const ofBook = (typed: Typed): typed is TypedBookRecord => !inCatalogue(typed);

/**
 * Saves records of any type exactly as given. The screens show them at once and the disk follows: a write
 * that fails is shown to the reader and tried again. Await `flushStore` to know that they are safe.
 */
export function saveRecords(records: readonly Typed[]): void {
  if (records.length === 0) return;
  const [catalogue, others] = [records.filter(inCatalogue), records.filter(ofBook)];
  if (others.length > 0) bookRecordQueue.put(others.map((typed) => [`${typed.type}:${typed.record.id}`, typed]));
  if (catalogue.length > 0) store.dispatch(catalogueRecordsSaved(catalogue));
  for (const listener of [...listeners]) listener(records);
}

/** Hears of every `saveRecords`. Returns the function that stops it. */
export function onRecordsSaved(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Revises a book as it is now, so that changes made meanwhile stay. A deleted book stays deleted. */
export function updateBook(id: string, changes: Partial<Book> | ((book: Book) => Partial<Book>)): void {
  const book = store.getState().catalogue.book[id];
  if (!book || book.deleted) return;
  saveRecords([{ type: 'book', record: revised(book, typeof changes === 'function' ? changes(book) : changes) }]);
}
