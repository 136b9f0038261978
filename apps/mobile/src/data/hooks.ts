import { type Book, type Catalogue, live, type Metadata, metadataOf, survivorOf } from '@reader/core';
import { useMemo } from 'react';
import type { TypedBookRecord } from './book-records';
import { defineQuery } from './query';
import { loadRecords, onRecordsSaved, type RecordOfType, recordsAmong } from './records';
import { useAppSelector } from './store';

export const useCatalogue = <Part>(
  select: (catalogue: Catalogue) => Part,
  isSame?: (a: Part, b: Part) => boolean,
): Part => useAppSelector((state) => select(state.catalogue), isSame);

/** Undefined if there is no such book, or it has been deleted. */
export const useBook = (id: string): Book | undefined => useCatalogue(({ book }) => live(book[id]));

/** For an id from an address. It changes when sync merges that book into its twin. */
export const useSurvivingId = (bookId: string): string =>
  useCatalogue(({ book }) => survivorOf(bookId, (id) => book[id])?.id ?? bookId);

export function useMetadata(bookId: string): Metadata | undefined {
  const book = useBook(bookId);
  const metadata = useCatalogue((catalogue) => catalogue.metadata[bookId]);
  return useMemo(() => book && metadataOf(book, metadata), [book, metadata]);
}

/** For the moment that it takes to list the files, every book counts as here. */
export const useIsOnDevice = (bookId: string): boolean =>
  useAppSelector(({ device }) => !device.filesListed || bookId in device.bookFiles);

const useRecordsQuery = defineQuery({
  name: 'records',
  load: ({ type, bookId }: { type: TypedBookRecord['type']; bookId?: string }) => loadRecords(type, { bookId }),
  follow: ({ type, bookId }, { update }) =>
    onRecordsSaved((saved) => {
      const changes = recordsAmong(saved, type).filter((record) => bookId === undefined || record.bookId === bookId);
      if (changes.length === 0) return;
      update((records) => {
        const byId = new Map([...records, ...changes].map((record) => [record.id, record]));
        return [...byId.values()].filter(({ deleted }) => !deleted);
      });
    }),
});

/** The live records of one book, or of all books, in no set order. Undefined until they have loaded. */
export function useRecords<Type extends TypedBookRecord['type']>(
  type: Type,
  bookId?: string,
): RecordOfType<Type>[] | undefined {
  const { value, error } = useRecordsQuery({ type, bookId });
  // Showing no records would invite an edit that replaces them.
  if (!value && error !== undefined) throw error;
  return value as RecordOfType<Type>[] | undefined;
}
