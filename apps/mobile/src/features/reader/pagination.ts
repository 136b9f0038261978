import type { Sheet, SheetSplit } from '@reader/pages';
import { useEffect, useState } from 'react';
import { bookCache, loadBookRecords, loadSheets, onRecordsSaved, store } from '@/store';
import { observable, useObservable } from '@/ui';
import { type BookPages, bookPagesOf } from './book-pages';
import { choicesOf } from './choices';

export const gutterCache = bookCache<SheetSplit>('gutters');

/** Raised when the reader has cached sheet sizes or gutters. */
export const layoutRevision = observable(0);

/** A book that this device has never opened is counted one page to a sheet. */
function assumedSheets(bookId: string): Sheet[] {
  const count = store.getState().catalogue.book[bookId]?.pageCount ?? 0;
  return Array.from({ length: Math.max(1, count) }, () => ({ width: 1, height: 1 }));
}

/** Turns places into the pages that the reader shows, without opening the book. */
export async function loadPagination(bookId: string): Promise<BookPages> {
  const [sheets, splits, [prefs]] = await Promise.all([
    loadSheets(bookId),
    gutterCache.load(bookId),
    loadBookRecords('readingPrefs', { bookId }),
  ]);
  return bookPagesOf(sheets ?? assumedSheets(bookId), splits, choicesOf(prefs));
}

/** Undefined until it has loaded. It follows changes to the book's split. */
export function usePagination(bookId: string): BookPages | undefined {
  const [loaded, setLoaded] = useState<{ bookId: string; pages: BookPages }>();
  const revision = useObservable(layoutRevision);

  useEffect(() => {
    let active = true;
    const load = (): void =>
      void loadPagination(bookId).then((pages) => active && setLoaded({ bookId, pages }), console.warn);
    const stop = onRecordsSaved((saved) => {
      if (saved.some(({ type, record }) => type === 'readingPrefs' && record.id === bookId)) load();
    });
    load();
    return () => {
      active = false;
      stop();
    };
  }, [bookId, revision]);

  return loaded?.bookId === bookId ? loaded.pages : undefined;
}
