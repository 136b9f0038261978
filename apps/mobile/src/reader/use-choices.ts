import {
  carriedChoicesSchema,
  live,
  newStamp,
  type ReadingChoices,
  type ReadingPrefs,
  revised,
  type StartingChoices,
} from '@reader/core';
import { DEFAULT_CROP } from '@reader/pages';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { currentCatalogue, onRecordsSaved, recordsAmong, saveRecords, store, useRecords } from '@/data';
import { displayChanged } from '@/data/settings/display';
import { choicesOf } from '@/services/pages/choices';
import { useChosenScheme } from '@/ui';

export type Choose = (changes: Partial<ReadingChoices>) => void;

/** Null for a book that has been opened before, here or on another device: it keeps what it showed. */
const startingChoices = (bookId: string): StartingChoices | null =>
  currentCatalogue().book[bookId]?.lastOpenedAt
    ? null
    : { ...store.getState().display.lastChosen, cropMode: DEFAULT_CROP.mode };

function rememberForNewBooks(changes: Partial<ReadingChoices>, prefs: ReadingPrefs): void {
  const chosen = carriedChoicesSchema.parse(changes);
  if (Object.keys(chosen).length === 0) return;
  const colours = chosen.theme === 'custom' ? { customColours: choicesOf(prefs).customColours } : {};
  store.dispatch(displayChanged({ lastChosen: { ...store.getState().display.lastChosen, ...colours, ...chosen } }));
}

/** A book's display choices, undefined while they load, and the way to change them. */
export function useChoices(bookId: string): { choices: ReadingChoices | undefined; choose: Choose } {
  const records = useRecords('readingPrefs', bookId);
  const scheme = useChosenScheme();
  const [starting] = useState(() => startingChoices(bookId));
  // A render may be a save behind, and a change made to its record would undo that save.
  const latest = useRef<ReadingPrefs>(undefined);
  useEffect(() => {
    latest.current ??= records?.[0];
  }, [records]);
  useEffect(
    () =>
      onRecordsSaved((saved) => {
        for (const prefs of recordsAmong(saved, 'readingPrefs')) if (prefs.id === bookId) latest.current = live(prefs);
      }),
    [bookId],
  );

  const save = useCallback(
    (changes: Partial<ReadingPrefs>) => {
      const book = currentCatalogue().book[bookId];
      if (!book || book.deleted) return;
      latest.current = revised(latest.current ?? { ...newStamp(bookId), bookId }, changes);
      saveRecords([{ type: 'readingPrefs', record: latest.current }]);
    },
    [bookId],
  );
  const choose = useCallback<Choose>(
    (changes) => {
      save(changes);
      if (latest.current) rememberForNewBooks(changes, latest.current);
    },
    [save],
  );

  const startedWith = records && !records[0]?.startedWith ? starting : null;
  useEffect(() => {
    if (startedWith) save({ startedWith });
  }, [startedWith, save]);

  const choices = useMemo(
    () => records && choicesOf({ ...(starting && { startedWith: starting }), ...records[0] }, scheme),
    [records, starting, scheme],
  );
  return { choices, choose };
}
