import type { Hit } from '@reader/pages';
import { useMemo } from 'react';
import { useReading } from '@/reader/reading';
import type { SearchState } from '@/reader/search';
import { useObservable } from '@/ui';

export interface Result {
  hit: Hit;
  page: number;
}

/** The search, with its hits in reading order: right half first in a right-to-left book. */
export function useResults(): SearchState & { results: Result[] } {
  const { search, pages } = useReading();
  const state = useObservable(search.state);
  const results = useMemo(
    () =>
      state.hits
        .map((hit, order) => ({ hit, order, page: pages.pageOf({ sheet: hit.sheet, x: hit.x, y: 0.5 }) }))
        .sort((one, other) => one.page - other.page || one.order - other.order),
    [state.hits, pages],
  );
  return { ...state, results };
}
