import { type ListedAnnotation, live } from '@reader/core';
import type { Size } from '@reader/pages';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import {
  type AnnotationFilter,
  countAnnotations,
  currentCatalogue,
  defineQuery,
  onRecordsSaved,
  type Query,
} from '@/data';
import { type Cited, listOnPages } from '@/services/annotations';

const FIRST_BATCH = 100;

export interface BookRow {
  bookId: string;
  count: number;
  isFolded: boolean;
}

export interface AnnotationRow extends Cited<ListedAnnotation> {
  sheet: Size;
}

export type Row = BookRow | AnnotationRow;

interface Listing {
  rows: Row[];
  /** Counts all matches, loaded or not. */
  total: number;
  hasMore: boolean;
}

/** A sync can bring annotations before their book, and a deleted book's are cleared a moment after it. */
export const isInLibrary = ({ bookId }: { bookId: string }): boolean =>
  live(currentCatalogue().book[bookId]) !== undefined;

interface Wanted {
  filter: AnnotationFilter;
  folded: string[];
  limit: number;
}

async function load({ filter, folded, limit }: Wanted): Promise<Listing> {
  const books = (await countAnnotations(filter)).filter(isInLibrary);
  const groups: Row[][] = [];
  let room = limit;
  for (const { bookId, count } of books) {
    if (room <= 0) break;
    const isFolded = folded.includes(bookId);
    groups.push([{ bookId, count, isFolded }]);
    if (isFolded) continue;
    const { listed, pages } = await listOnPages({ ...filter, bookId }, room);
    groups.push(
      listed.map((each) => ({ ...each, sheet: pages.sheets[each.annotation.sheet] ?? { width: 1, height: 1 } })),
    );
    room -= count;
  }
  return { rows: groups.flat(), total: books.reduce((sum, { count }) => sum + count, 0), hasMore: room <= 0 };
}

const LISTED_TYPES = ['annotation', 'readingPrefs', 'book'];

const useRows = defineQuery({
  name: 'annotationListing',
  load,
  follow: (_, { reload }) =>
    onRecordsSaved((saved) => saved.some(({ type }) => LISTED_TYPES.includes(type)) && reload()),
});

/** The first rows that match, and twice as many each time `more` is called. It rests while unseen or paused. */
export function useListing(
  filter: AnnotationFilter,
  folded: ReadonlySet<string>,
  isPaused: boolean,
): Query<Listing> & { more(): void } {
  const [wanted, setWanted] = useState({ filter, limit: FIRST_BATCH });
  if (wanted.filter !== filter) setWanted({ filter, limit: FIRST_BATCH });
  const query = useRows(useIsFocused() && !isPaused ? { ...wanted, folded: [...folded] } : null);

  function more(): void {
    if (query.value?.hasMore) setWanted({ filter, limit: 2 * wanted.limit });
  }
  return { ...query, more };
}
