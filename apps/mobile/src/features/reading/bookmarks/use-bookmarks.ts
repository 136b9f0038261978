import { type Bookmark, newStamp, tombstoneOf } from '@reader/core';
import { useMemo } from 'react';
import { saveRecords, useRecords } from '@/data';
import { newId } from '@/platform/ids';
import { useReading } from '@/reader/reading';

export interface Bookmarks {
  /** One for each marked page, in reading order. Undefined while they load. */
  marked: { page: number; bookmark: Bookmark }[] | undefined;
  add(): void;
  remove(page: number): void;
}

export function useBookmarks(): Bookmarks {
  const { book, pages, position } = useReading();
  const records = useRecords('bookmark', book.id);
  // Two devices may have marked the same page, and two halves are one page with Split off.
  const marked = useMemo(() => {
    const byPage = new Map(records?.map((bookmark) => [pages.pageOf(bookmark.place), bookmark]));
    return records && [...byPage].map(([page, bookmark]) => ({ page, bookmark })).sort((a, b) => a.page - b.page);
  }, [records, pages]);
  return {
    marked,
    add: () =>
      saveRecords([
        { type: 'bookmark', record: { ...newStamp(newId()), bookId: book.id, place: position.get().place } },
      ]),
    remove(page) {
      const onPage = records?.filter(({ place }) => pages.pageOf(place) === page) ?? [];
      saveRecords(onPage.map((record) => tombstoneOf('bookmark', record)));
    },
  };
}
