import { z } from 'zod';
import { id, place, stamped, time } from './fields.ts';

export const bookSchema = stamped.extend({
  fileName: z.string(),
  format: z.enum(['pdf', 'djvu']),
  /** `icloud` is the platform drive, which the app's backend serves. */
  storage: z.enum(['local', 'icloud', 'gdrive', 'yadisk']),
  remotePath: z.string().nullable(),
  sizeBytes: z.int().nonnegative(),
  /** Null until the file has been hashed. */
  sha256: z.string().nullable(),
  /** The reader chose to keep it beside another book of the same file, so the two never merge. */
  isCopy: z.boolean().optional(),
  hasTextLayer: z.boolean(),
  addedAt: time,
  lastOpenedAt: time.nullable(),
  openCount: z.int().nonnegative(),
  /** Where the reader is. */
  place,
  /** The page of `place`, from 1, and the number of pages, as last shown: for the shelf's progress. */
  currentPage: z.int().positive(),
  pageCount: z.int().nonnegative(),
  /** What the counter showed, where that is not the two numbers above. */
  pageName: z.object({ page: z.string(), last: z.string() }).nullish(),
  status: z.enum(['new', 'reading', 'read']),
  folderId: id.nullable(),
  shelfOrder: z.number(),
});

/** Its id is its book's. */
export const metadataSchema = stamped.extend({
  title: z.string(),
  authors: z.array(z.string()),
  subjects: z.array(z.string()),
  sequence: z.string().nullable(),
  sequenceNo: z.number().nullable(),
  publisher: z.string().nullable(),
  year: z.int().nullable(),
  isbn: z.string().nullable(),
  language: z.string().nullable(),
  coverPath: z.string().nullable(),
  source: z.enum(['extracted', 'manual', 'online']),
});

export const folderSchema = stamped.extend({
  name: z.string().min(1).max(80),
  parentId: id.nullable(),
  order: z.number(),
});

export const tagSchema = stamped.extend({ name: z.string().min(1) });

/** Its id is `bookId:tagId`. */
export const bookTagSchema = stamped.extend({ bookId: id, tagId: id });

export type Book = z.infer<typeof bookSchema>;
export type Metadata = z.infer<typeof metadataSchema>;
export type Folder = z.infer<typeof folderSchema>;
export type Tag = z.infer<typeof tagSchema>;
export type BookTag = z.infer<typeof bookTagSchema>;
