import type { Sheet, SheetSplit } from '@reader/pages';
import {
  bookCache,
  currentCatalogue,
  defineQuery,
  loadRecords,
  loadSheets,
  onRecordsSaved,
  recordsAmong,
} from '@/data';
import { observable } from '@/ui';
import { type BookPages, bookPagesOf } from './book-pages';
import { choicesOf } from './choices';

export const gutterCache = bookCache<SheetSplit>('gutters');

/** Raised when the reader has cached sheet sizes or gutters. */
export const layoutRevision = observable(0);

/** A book that this device has never opened is counted one page to a sheet. */
function assumedSheets(bookId: string): Sheet[] {
  const count = currentCatalogue().book[bookId]?.pageCount ?? 0;
  return Array.from({ length: Math.max(1, count) }, () => ({ width: 1, height: 1 }));
}

/** Turns places into the pages that the reader shows, without opening the book. */
export async function loadPagination(bookId: string): Promise<BookPages> {
  const [sheets, splits, [prefs]] = await Promise.all([
    loadSheets(bookId),
    gutterCache.load(bookId),
    loadRecords('readingPrefs', { bookId }),
  ]);
  return bookPagesOf(sheets ?? assumedSheets(bookId), splits, choicesOf(prefs));
}

/** It follows changes to the book's split. */
export const usePagination = defineQuery({
  name: 'pagination',
  load: ({ bookId }: { bookId: string }) => loadPagination(bookId),
  follow({ bookId }, { reload }) {
    const stops = [
      layoutRevision.subscribe(reload),
      onRecordsSaved((saved) => recordsAmong(saved, 'readingPrefs').some(({ id }) => id === bookId) && reload()),
    ];
    return () => stops.forEach((stop) => stop());
  },
});
