import type { Book } from '@reader/core';
import type { SheetSplit } from '@reader/pages';
import { AppState } from 'react-native';
import { flushStore, updateBook } from '@/data';
import { gutterCache, layoutRevision } from '@/services/pages/pagination';
import { type Position, progressChanges } from './progress';

const SAVE_DELAY_MS = 400;

interface Unsaved {
  position?: Position;
  pageName?: Book['pageName'];
  zoom?: number;
  splits: [sheet: number, split: SheetSplit][];
}

export interface Saver {
  note(change: Partial<Unsaved>): void;
  /** Saves what is left, and stops. */
  finish(): void;
}

/** Gathers what reading changes, and saves it soon after, or at once when the app leaves the screen. */
export function createSaver(bookId: string, saveZoom: (zoom: number) => void): Saver {
  let unsaved: Unsaved = { splits: [] };
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    const { position, pageName, zoom, splits } = unsaved;
    unsaved = { splits: [] };
    clearTimeout(timer);
    timer = undefined;
    const named = pageName === undefined ? null : { pageName };
    if (position || named)
      updateBook(bookId, (book) => ({ ...(position && progressChanges(book, position)), ...named }));
    if (zoom !== undefined) saveZoom(zoom);
    // Gutters that are not cached are simply found again.
    if (splits.length > 0) gutterCache.save(bookId, splits).catch(console.warn);
  }

  const leaving = AppState.addEventListener('change', () => {
    save();
    // The store shows its own failures.
    flushStore().catch(() => undefined);
  });

  return {
    note({ splits = [], ...change }) {
      unsaved = { ...unsaved, ...change, splits: [...unsaved.splits, ...splits] };
      timer ??= setTimeout(save, SAVE_DELAY_MS);
    },
    finish() {
      leaving.remove();
      save();
      layoutRevision.set(layoutRevision.get() + 1);
    },
  };
}
