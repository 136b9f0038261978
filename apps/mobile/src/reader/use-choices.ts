import { newStamp, type ReadingChoices, type ReadingPrefs, revised } from '@reader/core';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { currentCatalogue, saveRecords, useRecords } from '@/data';
import { choicesOf } from '@/services/pages/choices';
import { useScheme } from '@/ui';

export type Choose = (changes: Partial<ReadingChoices>) => void;

/** A book's display choices, undefined while they load, and the way to change them. */
export function useChoices(bookId: string): { choices: ReadingChoices | undefined; choose: Choose } {
  const records = useRecords('readingPrefs', bookId);
  const scheme = useScheme();
  const latest = useRef<ReadingPrefs>(undefined);
  useEffect(() => {
    latest.current = records?.[0];
  }, [records]);

  const choose = useCallback<Choose>(
    (changes) => {
      if (currentCatalogue().book[bookId]?.deleted) return;
      const record = revised(latest.current ?? { ...newStamp(bookId), bookId }, changes);
      latest.current = record;
      saveRecords([{ type: 'readingPrefs', record }]);
    },
    [bookId],
  );

  return { choices: useMemo(() => records && choicesOf(records[0], scheme), [records, scheme]), choose };
}
