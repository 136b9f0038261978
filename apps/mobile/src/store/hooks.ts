import { type Book, type BookRecordType, live, type Metadata, metadataOf, type RecordOf } from '@reader/core';
import { useEffect, useMemo, useState } from 'react';
import { loadBookRecords } from './book-records';
import { onRecordsSaved } from './records';
import { useAppSelector } from './store';

/** Undefined if there is no such book, or it has been deleted. */
export const useBook = (id: string): Book | undefined => useAppSelector((state) => live(state.catalogue.book[id]));

export function useMetadata(bookId: string): Metadata | undefined {
  const book = useBook(bookId);
  const metadata = useAppSelector((state) => state.catalogue.metadata[bookId]);
  return useMemo(() => book && metadataOf(book, metadata), [book, metadata]);
}

/** For the moment that it takes to list the files, every book counts as here. */
export const useIsOnDevice = (bookId: string): boolean =>
  useAppSelector(({ device }) => !device.filesListed || bookId in device.bookFiles);

/** The live records of one book, or of all books, in no set order. Undefined until they have loaded. */
export function useBookRecords<Type extends BookRecordType>(type: Type, bookId?: string): RecordOf<Type>[] | undefined {
  const key = `${type}:${bookId}`;
  const [state, setState] = useState<{ key: string; records?: RecordOf<Type>[]; failure?: unknown }>();

  useEffect(() => {
    let byId: Map<string, RecordOf<Type>> | undefined;
    let active = true;
    const savedWhileLoading: RecordOf<Type>[] = [];

    function apply(changes: RecordOf<Type>[]): void {
      for (const record of changes) {
        if (!byId) savedWhileLoading.push(record);
        else if (record.deleted) byId.delete(record.id);
        else byId.set(record.id, record);
      }
      if (byId && active) setState({ key, records: [...byId.values()] });
    }

    const stop = onRecordsSaved((saved) => {
      const ofType = saved.filter((typed) => typed.type === type).map(({ record }) => record as RecordOf<Type>);
      const changes = ofType.filter((record) => bookId === undefined || record.bookId === bookId);
      if (changes.length > 0) apply(changes);
    });
    loadBookRecords(type, { bookId }).then(
      (records) => {
        byId = new Map(records.map((record) => [record.id, record]));
        apply(savedWhileLoading);
      },
      (failure: unknown) => active && setState({ key, failure }),
    );
    return () => {
      active = false;
      stop();
    };
  }, [type, bookId, key]);

  if (state?.key !== key) return undefined;
  // Showing no records would invite an edit that replaces them.
  if (state.failure) throw state.failure;
  return state.records;
}
