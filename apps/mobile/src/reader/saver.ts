import type { Book } from '@reader/core';
import type { Place, SheetSplit } from '@reader/pages';
import { AppState } from 'react-native';
import { flushStore, onRecordsSaved, recordsAmong, updateBook } from '@/data';
import { gutterCache, layoutRevision } from '@/services/pages/pagination';
import { type Observable, observable } from '@/ui';
import { isSamePlace, type Position, progressChanges } from './progress';

const SAVE_DELAY_MS = 400;

interface Unsaved {
  position?: Position;
  /** Opening a book, or laying it out anew, is no move: saved as one, it would undo a move on another device. */
  hasMoved?: true;
  pageName?: Book['pageName'];
  zoom?: number;
  splits: [sheet: number, split: SheetSplit][];
}

export interface Saver {
  note(change: Partial<Unsaved>): void;
  /** A place that sync has brought since the book was opened. */
  newerPlace: Observable<Place | null>;
  /** Saves what is left, and stops. */
  finish(): void;
}

/** Gathers what reading changes, and saves it soon after, or at once when the app leaves the screen. */
export function createSaver({ id: bookId, place: openedAt }: Book, saveZoom: (zoom: number) => void): Saver {
  let unsaved: Unsaved = { splits: [] };
  let [savedPlace, offeredPlace] = [openedAt, openedAt];
  const newerPlace = observable<Place | null>(null);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    const { position, hasMoved, pageName, zoom, splits } = unsaved;
    unsaved = { splits: [] };
    clearTimeout(timer);
    timer = undefined;
    const named = pageName === undefined ? null : { pageName };
    if (position && hasMoved) savedPlace = position.place;
    const progress = (book: Book): Partial<Book> => ({
      ...(position && progressChanges(book, { ...position, place: savedPlace })),
      ...named,
    });
    // The page's number and name say nothing about a place that another device has set meanwhile.
    const isHere = (book: Book): boolean => hasMoved ?? isSamePlace(book.place, savedPlace);
    if (position || named) updateBook(bookId, (book) => (isHere(book) ? progress(book) : {}));
    if (zoom !== undefined) saveZoom(zoom);
    // Gutters that are not cached are simply found again.
    if (splits.length > 0) gutterCache.save(bookId, splits).catch(console.warn);
  }

  const leaving = AppState.addEventListener('change', () => {
    save();
    // The store shows its own failures.
    flushStore().catch(() => undefined);
  });

  const stopListening = onRecordsSaved((saved) => {
    const place = recordsAmong(saved, 'book').find(({ id }) => id === bookId)?.place;
    if (!place || isSamePlace(place, savedPlace) || isSamePlace(place, offeredPlace)) return;
    offeredPlace = place;
    newerPlace.set(place);
  });

  return {
    newerPlace,
    note({ splits = [], ...change }) {
      unsaved = { ...unsaved, ...change, splits: [...unsaved.splits, ...splits] };
      timer ??= setTimeout(save, SAVE_DELAY_MS);
    },
    finish() {
      leaving.remove();
      stopListening();
      save();
      layoutRevision.set(layoutRevision.get() + 1);
    },
  };
}
