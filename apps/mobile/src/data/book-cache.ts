import type { Sheet } from '@reader/pages';
import { inTransaction, putRows, withDatabase } from './database';

export interface BookCache<Value> {
  /** A book's entries by sheet: all of them, or those named. */
  load(bookId: string, sheets?: readonly number[]): Promise<Map<number, Value>>;
  /** For each sheet that has an entry, a stamp that changes whenever the entry is saved. */
  stamps(bookId: string): Promise<[sheet: number, stamp: string][]>;
  save(bookId: string, entries: Iterable<readonly [sheet: number, value: Value]>): Promise<void>;
}

/** What this device has worked out about a book's sheets. It never syncs, and goes when the book does. */
export function bookCache<Value>(kind: string): BookCache<Value> {
  return {
    async load(bookId, sheets) {
      const among = sheets ? `AND sheet IN (${sheets.map(() => '?').join()})` : '';
      const rows = await withDatabase((db) =>
        db.getAllAsync<{ sheet: number; json: string }>(
          `SELECT sheet, json FROM book_cache WHERE book_id = ? AND kind = ? ${among} ORDER BY sheet`,
          [bookId, kind, ...(sheets ?? [])],
        ),
      );
      return new Map(rows.map(({ sheet, json }) => [sheet, JSON.parse(json) as Value]));
    },
    async stamps(bookId) {
      // A row that is replaced gets a higher rowid, and the key's index holds it, so no entry is read.
      const rows = await withDatabase((db) =>
        db.getAllAsync<{ sheet: number; stamp: number }>(
          'SELECT sheet, rowid AS stamp FROM book_cache WHERE book_id = ? AND kind = ?',
          [bookId, kind],
        ),
      );
      return rows.map(({ sheet, stamp }) => [sheet, String(stamp)]);
    },
    save(bookId, entries) {
      const rows = [...entries].map(([sheet, value]) => [bookId, kind, sheet, JSON.stringify(value)]);
      return inTransaction((db) => putRows(db, 'book_cache (book_id, kind, sheet, json)', rows));
    },
  };
}

export async function clearBookCache(bookId: string): Promise<void> {
  await withDatabase((db) => db.runAsync('DELETE FROM book_cache WHERE book_id = ?', [bookId]));
}

/** For a twin of the same file. What the other book has already stays. */
export async function copyBookCache(from: string, to: string): Promise<void> {
  await withDatabase((db) =>
    db.runAsync('INSERT OR IGNORE INTO book_cache SELECT ?, kind, sheet, json FROM book_cache WHERE book_id = ?', [
      to,
      from,
    ]),
  );
}

/** All sizes are one entry, since they are always read together. */
const sheetSizes = bookCache<Sheet[]>('sheets');

/** Undefined for a book that this device has never opened or imported. */
export const loadSheets = async (bookId: string): Promise<Sheet[] | undefined> =>
  (await sheetSizes.load(bookId)).get(0);

export const saveSheets = (bookId: string, sheets: Sheet[]): Promise<void> => sheetSizes.save(bookId, [[0, sheets]]);
