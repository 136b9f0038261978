import type { z } from 'zod';
import { annotationSchema, summarySchema } from './annotation.ts';
import { bookmarkSchema } from './bookmark.ts';
import { bookSchema, bookTagSchema, folderSchema, metadataSchema, tagSchema } from './catalogue.ts';
import { tocEntrySchema } from './contents.ts';
import { readingPrefsSchema } from './reading-prefs.ts';

/** Held in memory, for the shelf. */
export const catalogueSchemas = {
  book: bookSchema,
  metadata: metadataSchema,
  folder: folderSchema,
  tag: tagSchema,
  bookTag: bookTagSchema,
};

/** What grows with a book, and is loaded a book at a time. */
export const bookRecordSchemas = {
  tocEntry: tocEntrySchema,
  annotation: annotationSchema,
  bookmark: bookmarkSchema,
  summary: summarySchema,
  readingPrefs: readingPrefsSchema,
};

export const recordSchemas = { ...catalogueSchemas, ...bookRecordSchemas };

export type CatalogueType = keyof typeof catalogueSchemas;
export type BookRecordType = keyof typeof bookRecordSchemas;
export type RecordType = keyof typeof recordSchemas;
export type RecordOf<Type extends RecordType> = z.infer<(typeof recordSchemas)[Type]>;

/** A record with its type. */
export type TypedRecord<Type extends RecordType = RecordType> = { [T in Type]: { type: T; record: RecordOf<T> } }[Type];
