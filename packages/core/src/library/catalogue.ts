import type { Book, CatalogueType, Metadata, RecordOf, Stamped, TypedRecord } from '../records/index.ts';
import { titleFromFileName } from './file-names.ts';

/** Every record of the shelf by id, tombstones included. */
export type Catalogue = { readonly [Type in CatalogueType]: Readonly<Record<string, RecordOf<Type>>> };

export const EMPTY_CATALOGUE: Catalogue = { book: {}, metadata: {}, folder: {}, tag: {}, bookTag: {} };
export const CATALOGUE_TYPES = Object.keys(EMPTY_CATALOGUE) as CatalogueType[];

export const live = <T extends Stamped>(record: T | undefined): T | undefined => (record?.deleted ? undefined : record);

export const liveRecords = <T extends Stamped>(table: Readonly<Record<string, T>>): T[] =>
  Object.values(table).filter((record) => !record.deleted);

/** Copies only the tables that change. */
export function withRecords(catalogue: Catalogue, records: readonly TypedRecord<CatalogueType>[]): Catalogue {
  const copies: Partial<Record<CatalogueType, Record<string, Stamped>>> = {};
  for (const { type, record } of records) (copies[type] ??= { ...catalogue[type] })[record.id] = record;
  return { ...catalogue, ...copies } as Catalogue;
}

/** Sync can deliver a book before its metadata. The stand-in is older than any real version. */
export const metadataOf = (book: Pick<Book, 'id' | 'fileName'>, metadata?: Metadata): Metadata =>
  live(metadata) ?? {
    id: book.id,
    updatedAt: metadata?.updatedAt ?? new Date(0).toISOString(),
    deleted: false,
    title: titleFromFileName(book.fileName),
    authors: [],
    subjects: [],
    sequence: null,
    sequenceNo: null,
    publisher: null,
    year: null,
    isbn: null,
    language: null,
    coverPath: null,
    source: 'extracted',
  };
