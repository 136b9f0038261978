import type { Sheet } from '@reader/pages';
import { inTransaction, putRows, withDatabase } from './database';

export interface BookCache<Value> {
  /** Every entry of a book, by sheet. */
  load(bookId: string): Promise<Map<number, Value>>;
  save(bookId: string, entries: Iterable<readonly [sheet: number, value: Value]>): Promise<void>;
}

/** What this device has worked out about a book's sheets. It never syncs, and goes when the book does. */
export function bookCache<Value>(kind: string): BookCache<Value> {
  return {
    async load(bookId) {
      const rows = await withDatabase((db) =>
        db.getAllAsync<{ sheet: number; json: string }>(
          'SELECT sheet, json FROM book_cache WHERE book_id = ? AND kind = ? ORDER BY sheet',
          [bookId, kind],
        ),
      );
      return new Map(rows.map(({ sheet, json }) => [sheet, JSON.parse(json) as Value]));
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

/** All sizes are one entry, since they are always read together. */
const sheetSizes = bookCache<Sheet[]>('sheets');

/** Undefined for a book that this device has never opened or imported. */
export const loadSheets = async (bookId: string): Promise<Sheet[] | undefined> =>
  (await sheetSizes.load(bookId)).get(0);

export const saveSheets = (bookId: string, sheets: Sheet[]): Promise<void> => sheetSizes.save(bookId, [[0, sheets]]);
