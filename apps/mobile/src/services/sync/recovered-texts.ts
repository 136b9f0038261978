import {
  type Book,
  type Catalogue,
  liveRecords,
  metadataOf,
  newStamp,
  type RecoveredText,
  revised,
  survivorOf,
  type Synced,
} from '@reader/core';
import { currentCatalogue, flushStore, loadRecords, saveRecords } from '@/data';
import { newId } from '@/platform/ids';

export async function discardRecoveredTexts(isUnwanted: (text: RecoveredText) => boolean): Promise<void> {
  const unwanted = (await loadRecords('recoveredText')).filter(isUnwanted);
  const emptied = { deleted: true, text: '', annotation: undefined };
  saveRecords(unwanted.map((text) => ({ type: 'recoveredText', record: revised(text, emptied) })));
}

/** The book that a text was written in or, if that has been deleted, another of the same file where there is one. */
export function bookOfRecovered({ book: books }: Catalogue, { bookId }: RecoveredText): Book | undefined {
  const book = survivorOf(bookId, (id) => books[id]);
  if (!book?.deleted || book.sha256 === null) return book;
  return liveRecords(books).find(({ sha256 }) => sha256 === book.sha256) ?? book;
}

/** The tombstone of a book's metadata keeps its title. */
export const titleOf = (catalogue: Catalogue, book: Book): string =>
  catalogue.metadata[book.id]?.title || metadataOf(book).title;

/** A deleted book never comes back, so this is a new one. Importing the same file gives it its pages. */
function listAgain(deleted: Book): string {
  const stamp = { ...newStamp(newId()), changedAt: undefined };
  const book: Book = { ...deleted, ...stamp, storage: 'local', remotePath: null, folderId: null };
  const details = { ...metadataOf(book), ...stamp, title: titleOf(currentCatalogue(), deleted) };
  saveRecords([
    { type: 'book', record: book },
    { type: 'metadata', record: details },
  ]);
  return book.id;
}

async function restoredIn(bookId: string, { text, annotation }: RecoveredText): Promise<Synced> {
  if (annotation) {
    return { type: 'annotation', record: { ...annotation, ...newStamp(newId()), changedAt: undefined, bookId } };
  }
  const [summary = { ...newStamp(bookId), bookId, markdown: '' }] = await loadRecords('summary', {
    ids: [bookId],
    withTombstones: true,
  });
  const markdown = [summary.markdown.trimEnd(), text].filter(Boolean).join('\n\n');
  return { type: 'summary', record: revised(summary, { markdown, deleted: false }) };
}

/** It replaces nothing: an annotation comes back as a new one in its place, and any other text ends the summary. */
export async function restoreRecoveredText(recovered: RecoveredText, book: Book): Promise<void> {
  saveRecords([await restoredIn(book.deleted ? listAgain(book) : book.id, recovered)]);
  await flushStore();
  await discardRecoveredTexts(({ id }) => id === recovered.id);
}
