import { type ContentsRow, contentsRows } from '@reader/core';
import type { Place } from '@reader/pages';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useRecords } from '@/data';
import { useReading } from '@/reader/reading';
import { currentEntry, entryOver, type Spot } from './current-entry';

function useEntries(): { entries: ContentsRow[] | undefined; spots: (Spot | null)[] } {
  const { book, pages } = useReading();
  const records = useRecords('tocEntry', book.id);
  const entries = useMemo(() => records && contentsRows(records), [records]);
  const spots = useMemo(
    () => entries?.map(({ place }) => place && { page: pages.pageOf(place), y: place.y }) ?? [],
    [entries, pages],
  );
  return { entries, spots };
}

/** The book's contents in reading order, undefined while they load, and the index of the entry being read. */
export function useContents(): { entries: ContentsRow[] | undefined; current: number } {
  const { position } = useReading();
  const { entries, spots } = useEntries();
  const current = useSyncExternalStore(position.subscribe, () => {
    const { page, place } = position.get();
    return currentEntry(spots, { page, y: place.y });
  });
  return { entries, current };
}

/** Names the section of a place, which is either a line of print or the top of a screen. */
export type SectionFinder = (place: Place, kind: 'line' | 'screen') => string | undefined;

export function useSections(): SectionFinder {
  const { pages } = useReading();
  const { entries, spots } = useEntries();
  return useCallback(
    (place, kind) => {
      const find = kind === 'line' ? entryOver : currentEntry;
      return entries?.[find(spots, { page: pages.pageOf(place), y: place.y })]?.title.trim() || undefined;
    },
    [entries, spots, pages],
  );
}
