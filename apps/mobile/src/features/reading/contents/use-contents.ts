import { type ContentsRow, contentsRows } from '@reader/core';
import { useMemo, useSyncExternalStore } from 'react';
import { useRecords } from '@/data';
import { useReading } from '@/reader/reading';
import { currentEntry } from './current-entry';

/** The book's contents in reading order, undefined while they load, and the index of the entry being read. */
export function useContents(): { entries: ContentsRow[] | undefined; current: number } {
  const { book, pages, position } = useReading();
  const records = useRecords('tocEntry', book.id);
  const entries = useMemo(() => records && contentsRows(records), [records]);
  const spots = useMemo(
    () => entries?.map(({ place }) => place && { page: pages.pageOf(place), y: place.y }) ?? [],
    [entries, pages],
  );
  const current = useSyncExternalStore(position.subscribe, () => {
    const { page, place } = position.get();
    return currentEntry(spots, { page, y: place.y });
  });
  return { entries, current };
}
