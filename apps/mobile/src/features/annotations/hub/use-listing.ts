import { type ListedAnnotation, live, messageOf, type OnPage } from '@reader/core';
import type { Size } from '@reader/pages';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { type AnnotationFilter, countAnnotations, onRecordsSaved, store } from '@/store';
import { listOnPages } from '../records';

const FIRST_BATCH = 100;

export interface BookRow {
  bookId: string;
  count: number;
  isFolded: boolean;
}

export interface AnnotationRow extends OnPage<ListedAnnotation> {
  sheet: Size | undefined;
}

export type Row = BookRow | AnnotationRow;

interface Listing {
  rows: Row[];
  /** Counts all matches, loaded or not. */
  total: number;
  limit: number;
  hasMore: boolean;
}

/** A sync can bring annotations before their book, and a deleted book's are cleared a moment after it. */
export const isInLibrary = ({ bookId }: { bookId: string }): boolean =>
  live(store.getState().catalogue.book[bookId]) !== undefined;

async function load(filter: AnnotationFilter, folded: ReadonlySet<string>, limit: number): Promise<Listing> {
  const books = (await countAnnotations(filter)).filter(isInLibrary);
  const groups: Row[][] = [];
  let room = limit;
  for (const { bookId, count } of books) {
    if (room <= 0) break;
    const isFolded = folded.has(bookId);
    groups.push([{ bookId, count, isFolded }]);
    if (isFolded) continue;
    const { listed, pages } = await listOnPages({ ...filter, bookId }, room);
    groups.push(listed.map((each) => ({ ...each, sheet: pages.sheets[each.annotation.sheet] })));
    room -= count;
  }
  return { rows: groups.flat(), total: books.reduce((sum, { count }) => sum + count, 0), limit, hasMore: room <= 0 };
}

/** The first rows that match, and twice as many each time `more` is called. It rests while unseen or paused. */
export function useListing(
  filter: AnnotationFilter,
  folded: ReadonlySet<string>,
  isPaused: boolean,
): { listing?: Listing; failure?: string; more(): void; retry(): void } {
  const [state, setState] = useState<{ listing?: Listing; failure?: string }>({});
  const [wanted, setWanted] = useState({ filter, limit: FIRST_BATCH });
  if (wanted.filter !== filter) setWanted({ filter, limit: FIRST_BATCH });

  useFocusEffect(
    useCallback(() => {
      if (isPaused) return undefined;
      const run = { isActive: true, isBusy: false, isStale: false };
      // A sync saves in many batches. Those that arrive during one load share the next.
      async function refresh(): Promise<void> {
        run.isStale = true;
        if (run.isBusy) return;
        run.isBusy = true;
        while (run.isStale && run.isActive) {
          run.isStale = false;
          const loaded = await load(wanted.filter, folded, wanted.limit).then(
            (listing) => ({ listing }),
            (error: unknown) => ({ failure: messageOf(error) }),
          );
          if (run.isActive) setState(loaded);
        }
        run.isBusy = false;
      }
      void refresh();
      const stop = onRecordsSaved((saved) => {
        if (saved.some(({ type }) => type === 'annotation' || type === 'readingPrefs' || type === 'book'))
          void refresh();
      });
      return () => {
        run.isActive = false;
        stop();
      };
    }, [wanted, folded, isPaused]),
  );

  function more(): void {
    if (state.listing?.hasMore && state.listing.limit === wanted.limit) setWanted({ filter, limit: 2 * wanted.limit });
  }
  return { ...state, more, retry: () => setWanted({ ...wanted }) };
}
