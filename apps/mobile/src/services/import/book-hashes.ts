import { type Book, live, liveRecords } from '@reader/core';
import { currentCatalogue, isOnDevice, updateBook } from '@/data';
import { hashFile } from '@/platform/hash-file';
import { bookPath } from '@/platform/paths';

const running = new Map<string, Promise<string | null>>();

async function compute(book: Book): Promise<string> {
  const sha256 = await hashFile(bookPath(book), 'sha256');
  updateBook(book.id, { sha256 });
  return sha256;
}

/** Hashes a book that has no hash yet. Null where its file isn't here or can't be read. */
async function hashOf(bookId: string): Promise<string | null> {
  const book = live(currentCatalogue().book[bookId]);
  if (!book || book.sha256 !== null || !isOnDevice(bookId)) return book?.sha256 ?? null;
  const hash = running.get(bookId) ?? compute(book).catch(() => null);
  running.set(bookId, hash);
  return hash.finally(() => running.delete(bookId));
}

/** Every book needs a hash in the end, so that its file is known again on another device. */
export async function hashRemainingBooks(isWanted: () => boolean): Promise<void> {
  for (const book of liveRecords(currentCatalogue().book)) {
    if (book.sha256 === null && isWanted()) await hashOf(book.id);
  }
}

export interface Twins {
  sha256: string | null;
  /** A listed book that lacks this very file. */
  notDownloaded?: Book;
  /** A book that has it already. */
  duplicate?: Book;
}

/** Hashing is slow, so it waits for that only when a book of the same size exists. */
export async function findTwins(file: { path: string; size: number }, signal: AbortSignal): Promise<Twins> {
  const sameSize = liveRecords(currentCatalogue().book).filter((book) => book.sizeBytes === file.size);
  if (sameSize.length === 0) return { sha256: null };
  const sha256 = await hashFile(file.path, 'sha256', signal);
  const twins: Book[] = [];
  for (const book of sameSize) if ((await hashOf(book.id)) === sha256) twins.push(book);
  return {
    sha256,
    notDownloaded: twins.find(({ id }) => !isOnDevice(id)),
    duplicate: twins.find(({ id }) => isOnDevice(id)),
  };
}
