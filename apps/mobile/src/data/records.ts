import {
  type Book,
  type Catalogue,
  CATALOGUE_TYPES,
  type CatalogueType,
  catalogueSchemas,
  type RecordVersion,
  revised,
  type Stamped,
  survivorOf,
  type Synced,
  type SyncedType,
  type TypedRecord,
  versionOf,
} from '@reader/core';
import {
  bookRecordQueue,
  bookRecordVersions,
  loadBookRecords,
  type RecordFilter,
  type TypedBookRecord,
} from './book-records';
import { catalogueRecordsSaved } from './catalogue';
import { rowKeyOf } from './catalogue-rows';
import { store } from './store';

export type RecordOfType<Type extends SyncedType> = Extract<Synced, { type: Type }>['record'];

type Listener = (records: readonly Synced[]) => void;
const listeners = new Set<Listener>();

const isCatalogueType = (type: SyncedType): type is CatalogueType => type in catalogueSchemas;
const inCatalogue = (saved: Synced): saved is TypedRecord<CatalogueType> => isCatalogueType(saved.type);
const ofBook = (saved: Synced): saved is TypedBookRecord => !inCatalogue(saved);

/** The books, their metadata, folders and tags as they are now, with tombstones. It is never changed in place. */
export const currentCatalogue = (): Catalogue => store.getState().catalogue;

function fromCatalogue(type: CatalogueType, { bookId, ids, withTombstones }: RecordFilter): Stamped[] {
  const table: Record<string, Stamped & { bookId?: string }> = currentCatalogue()[type];
  return (ids?.flatMap((id) => table[id] ?? []) ?? Object.values(table)).filter(
    (record) =>
      (withTombstones || !record.deleted) && (bookId === undefined || (record.bookId ?? record.id) === bookId),
  );
}

/** Records of any type, in no set order, with any changes that are still waiting to be written. */
export async function loadRecords<Type extends SyncedType>(
  type: Type,
  filter: RecordFilter = {},
): Promise<RecordOfType<Type>[]> {
  const anyType: SyncedType = type;
  const records = isCatalogueType(anyType) ? fromCatalogue(anyType, filter) : await loadBookRecords(anyType, filter);
  return records as RecordOfType<Type>[];
}

/**
 * The version of every record that is on the disk, tombstones too. Those that are stored together come together,
 * so a device that receives them in this order writes least.
 */
export async function recordVersions(): Promise<RecordVersion[]> {
  const rows = new Map<string, RecordVersion[]>();
  for (const type of CATALOGUE_TYPES) {
    for (const record of fromCatalogue(type, { withTombstones: true })) {
      const row = rows.get(rowKeyOf(record.id)) ?? [];
      rows.set(rowKeyOf(record.id), row);
      row.push(versionOf({ type, record } as Synced));
    }
  }
  return [...[...rows.values()].flat(), ...(await bookRecordVersions())];
}

/**
 * Saves records of any type exactly as given. The screens show them at once and the disk follows: a write
 * that fails is shown to the reader and tried again. Await `flushStore` to know that they are safe.
 */
export function saveRecords(records: readonly Synced[]): void {
  if (records.length === 0) return;
  const [catalogue, others] = [records.filter(inCatalogue), records.filter(ofBook)];
  if (others.length > 0) bookRecordQueue.put(others.map((saved) => [`${saved.type}:${saved.record.id}`, saved]));
  if (catalogue.length > 0) store.dispatch(catalogueRecordsSaved(catalogue));
  for (const listener of [...listeners]) listener(records);
}

/** Hears of every `saveRecords`. Returns the function that stops it. */
export function onRecordsSaved(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const recordsAmong = <Type extends SyncedType>(saved: readonly Synced[], type: Type): RecordOfType<Type>[] =>
  saved.filter((each) => each.type === type).map(({ record }) => record as RecordOfType<Type>);

/** Revises a book as it is now, so that changes made meanwhile stay. A deleted book stays deleted. */
export function updateBook(id: string, changes: Partial<Book> | ((book: Book) => Partial<Book>)): void {
  const book = survivorOf(id, (each) => currentCatalogue().book[each]);
  if (!book || book.deleted) return;
  saveRecords([{ type: 'book', record: revised(book, typeof changes === 'function' ? changes(book) : changes) }]);
}
