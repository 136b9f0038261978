import type { CatalogueType, RecordVersion, Synced } from '@reader/core';
import { inTransaction, putRows, withDatabase } from './database';
import { reportWrite } from './store';
import { dropUnwritten, keepUnwritten } from './unwritten-records';
import { createWriteQueue } from './write-queue';

export type TypedBookRecord = Exclude<Synced, { type: CatalogueType }>;
type BookRecord = TypedBookRecord['record'];

async function write(batch: [string, TypedBookRecord][]): Promise<void> {
  const rows = batch.map(([, { type, record }]) => {
    const { id, bookId, updatedAt, deleted } = record;
    return [type, id, bookId, updatedAt, Number(deleted), JSON.stringify(record)];
  });
  try {
    await inTransaction((db) => putRows(db, 'book_records (type, id, book_id, updated_at, deleted, json)', rows));
  } catch (error) {
    // The reader is told of the first failure, which is the one that matters.
    await keepUnwritten(batch.map(([, saved]) => saved)).catch(() => {});
    throw error;
  }
  await dropUnwritten();
}

export const bookRecordQueue = createWriteQueue(write, reportWrite('database'));

export interface RecordFilter {
  bookId?: string;
  ids?: readonly string[];
  withTombstones?: boolean;
}

/** What is stored, with any changes that are still waiting to be written. */
export function loadBookRecords(
  type: TypedBookRecord['type'],
  { bookId, ids, withTombstones = false }: RecordFilter,
): Promise<BookRecord[]> {
  const conditions: [clause: string, value: string | number][] = [['type = ?', type]];
  if (bookId !== undefined) conditions.push(['book_id = ?', bookId]);
  if (ids) conditions.push(['id IN (SELECT value FROM json_each(?))', JSON.stringify(ids)]);
  if (!withTombstones) conditions.push(['deleted = ?', 0]);
  const wantedIds = ids && new Set(ids);

  return withDatabase(async (db) => {
    const rows = await db.getAllAsync<{ id: string; json: string }>(
      `SELECT id, json FROM book_records WHERE ${conditions.map(([clause]) => clause).join(' AND ')}`,
      conditions.map(([, value]) => value),
    );
    const found = new Map(rows.map(({ id, json }) => [id, JSON.parse(json) as BookRecord]));
    for (const { type: other, record } of bookRecordQueue.pending.values()) {
      const wanted =
        other === type && (bookId ?? record.bookId) === record.bookId && (wantedIds?.has(record.id) ?? true);
      if (wanted) found.set(record.id, record);
    }
    return [...found.values()].filter((record) => withTombstones || !record.deleted);
  });
}

export async function bookRecordVersions(): Promise<RecordVersion[]> {
  const rows = await withDatabase((db) =>
    db.getAllAsync<RecordVersion>(
      'SELECT type, id, updated_at AS updatedAt, deleted, book_id AS bookId FROM book_records',
    ),
  );
  return rows.map((row) => ({ ...row, deleted: Boolean(row.deleted) }));
}
