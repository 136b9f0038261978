import { type BookRecordType, bookRecordSchemas, live, liveRecords, tombstoneOf, type TypedRecord } from '@reader/core';
import pLimit from 'p-limit';
import { files } from '@/platform/files';
import { coverFolder } from '@/platform/paths';
import { bookPasswordKey } from '@/platform/secret-store';
import { secrets } from '@/platform/secrets';
import { clearBookCache } from './book-cache';
import { removeBookFile } from './book-files';
import { withDatabase } from './database';
import { loadRecords, onRecordsSaved, saveRecords } from './records';
import { store } from './store';

/** Removes all that belongs to a book but its own record. Running it again does no harm. */
export async function removeBelongings(bookId: string): Promise<void> {
  const { catalogue } = store.getState();
  const metadata = live(catalogue.metadata[bookId]);
  const links = liveRecords(catalogue.bookTag).filter((link) => link.bookId === bookId);
  let tombstones: TypedRecord[] = links.map((link) => tombstoneOf('bookTag', link));
  if (metadata) tombstones.push(tombstoneOf('metadata', metadata));
  for (const type of Object.keys(bookRecordSchemas) as BookRecordType[]) {
    const records = await loadRecords(type, { bookId });
    tombstones = tombstones.concat(records.map((record) => tombstoneOf(type, record)));
  }
  // The file goes before anything is written, since a full disk is a common reason to delete a book.
  for (const format of ['pdf', 'djvu'] as const) await removeBookFile({ id: bookId, format });
  await files.remove(coverFolder(bookId));
  await secrets.remove(bookPasswordKey(bookId));
  await clearBookCache(bookId);
  saveRecords(tombstones);
}

const oneAtATime = pLimit(1);

/** One at a time, since a sync can bring many. One that fails is found again at the next start. */
function removeLater(bookId: string): void {
  const isDeleted = (): boolean => store.getState().catalogue.book[bookId]?.deleted === true;
  oneAtATime(() => (isDeleted() ? removeBelongings(bookId) : undefined)).catch(console.warn);
}

/** Clears up after every book that is deleted, here or on another device, and after any left half done. */
export async function watchDeletions(): Promise<void> {
  onRecordsSaved((records) => {
    for (const { type, record } of records) if (type === 'book' && record.deleted) removeLater(record.id);
  });

  const { catalogue, device } = store.getState();
  const deleted = Object.values(catalogue.book).filter((book) => book.deleted);
  if (deleted.length === 0) return;
  const rows = await withDatabase((db) =>
    db.getAllAsync<{ id: string }>('SELECT DISTINCT book_id AS id FROM book_records WHERE deleted = 0 AND type <> ?', [
      'recoveredText',
    ]),
  );
  const withRecords = new Set(rows.map(({ id }) => id));
  for (const { id } of deleted) {
    if (id in device.bookFiles || withRecords.has(id) || live(catalogue.metadata[id])) removeLater(id);
  }
}
