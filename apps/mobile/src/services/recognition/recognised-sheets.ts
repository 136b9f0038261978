import { type BookCache, bookCache } from '@/data';
import { observable } from '@/ui/observable';
import type { RecognisedSheet } from './recognised-sheet';

const cache = bookCache<RecognisedSheet>('recognised');

/** Rises whenever recognised words are saved. */
export const recognisedRevision = observable(0);

/** The viewer reads these by itself, whenever it needs a sheet's words. */
export const recognisedSheets: BookCache<RecognisedSheet> = {
  ...cache,
  async save(bookId, entries) {
    await cache.save(bookId, entries);
    recognisedRevision.set(recognisedRevision.get() + 1);
  },
};
