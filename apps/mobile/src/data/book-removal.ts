import {
  type Book,
  type BookRecordType,
  bookRecordSchemas,
  live,
  recoveredFrom,
  survivorOf,
  tombstoneOf,
  type TypedRecord,
} from '@reader/core';
import pLimit from 'p-limit';
import { files } from '@/platform/files';
import { bookPath, coverFolder } from '@/platform/paths';
import { bookPasswordKey } from '@/platform/secret-store';
import { secrets } from '@/platform/secrets';
import { clearBookCache, copyBookCache } from './book-cache';
import { attachBookFile, isOnDevice, keepBookPassword, removeBookFile } from './book-files';
import { withDatabase } from './database';
import { currentCatalogue, loadRecords, onRecordsSaved, recordsAmong, saveRecords } from './records';

const BELONGINGS = ['metadata', 'bookTag', ...(Object.keys(bookRecordSchemas) as BookRecordType[])] as const;

async function liveBelongings(bookId: string): Promise<TypedRecord[]> {
  const ofEachType = BELONGINGS.map(async (type) =>
    (await loadRecords(type, { bookId })).map((record) => ({ type, record }) as TypedRecord),
  );
  return (await Promise.all(ofEachType)).flat();
}

const tombstonesOf = (records: TypedRecord[]): TypedRecord[] =>
  records.map(({ type, record }) => tombstoneOf(type, record));

/** Deletes a book with all of it that this device knows, in one step, so that sync can tell what others add later. */
export async function deleteBookRecords(bookId: string): Promise<void> {
  const belongings = await liveBelongings(bookId);
  const book = live(currentCatalogue().book[bookId]);
  if (book) saveRecords(tombstonesOf([...belongings, { type: 'book', record: book }]));
}

async function removeFiles(bookId: string): Promise<void> {
  for (const format of ['pdf', 'djvu'] as const) await removeBookFile({ id: bookId, format });
  await files.remove(coverFolder(bookId));
  await secrets.remove(bookPasswordKey(bookId));
  await clearBookCache(bookId);
}

/** Removes all of a book that was never listed. Running it again does no harm. */
export async function removeBelongings(bookId: string): Promise<void> {
  if (currentCatalogue().book[bookId]?.mergedInto) return;
  await removeFiles(bookId);
  saveRecords(tombstonesOf(await liveBelongings(bookId)));
}

/** The book's file goes last, since it is what marks the job as unfinished. */
async function handOverFiles(twin: Book, keeper: Book): Promise<void> {
  await copyBookCache(twin.id, keeper.id);
  const password = await secrets.get(bookPasswordKey(twin.id));
  if (password !== null) await keepBookPassword(keeper.id, password);
  for (const name of await files.list(coverFolder(twin.id))) {
    await files.move(`${coverFolder(twin.id)}/${name}`, `${coverFolder(keeper.id)}/${name}`);
  }
  if (isOnDevice(twin.id) && !isOnDevice(keeper.id)) await attachBookFile(keeper, bookPath(twin));
}

/** Merged twins whose book has not arrived yet. */
const waiting = new Set<string>();
const oneAtATime = pLimit(1);

async function settleFiles(bookId: string): Promise<void> {
  const { book: books } = currentCatalogue();
  const [book, survivor] = [books[bookId], survivorOf(bookId, (id) => books[id])];
  if (!book?.deleted) return;
  if (!survivor) return void waiting.add(bookId);
  waiting.delete(bookId);
  if (!survivor.deleted) await handOverFiles(book, survivor);
  await removeFiles(bookId);
}

/** One at a time, since a sync can bring many. One that fails is found again at the next start. */
const settleLater = (bookId: string): void => void oneAtATime(settleFiles, bookId).catch(console.warn);

/** The app stopped between a book's tombstone and the rest. What is left may be new, so it is kept as recovered. */
async function finishDeletion(bookId: string): Promise<void> {
  const left = await liveBelongings(bookId);
  saveRecords([...left.flatMap((record) => recoveredFrom(record) ?? []), ...tombstonesOf(left)]);
}

/** Deals with the files of every book that is deleted or merged, here or on another device, or was left half done. */
export async function watchDeletions(): Promise<void> {
  onRecordsSaved((saved) => {
    const books = recordsAmong(saved, 'book');
    for (const { id, deleted } of books) if (deleted) settleLater(id);
    if (books.length > 0) waiting.forEach(settleLater);
  });

  const { book: books, metadata } = currentCatalogue();
  const deleted = Object.values(books).filter((book) => book.deleted);
  if (deleted.length === 0) return;
  const rows = await withDatabase((db) =>
    db.getAllAsync<{ id: string }>('SELECT DISTINCT book_id AS id FROM book_records WHERE deleted = 0 AND type <> ?', [
      'recoveredText',
    ]),
  );
  const withRecords = new Set(rows.map(({ id }) => id));
  for (const { id, mergedInto } of deleted) {
    const isUnfinished = !mergedInto && (withRecords.has(id) || live(metadata[id]));
    if (isUnfinished || isOnDevice(id)) settleLater(id);
    if (isUnfinished) await finishDeletion(id);
  }
}
