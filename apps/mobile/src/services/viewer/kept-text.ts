import type { KeptText } from '@reader/viewer/protocol';
import { bookCache, isOnDevice } from '@/data';
import { bookIdOf } from '@/platform/paths';
import { wordsOf } from '@/services/recognition/recognised-sheet';
import { recognisedSheets } from '@/services/recognition/recognised-sheets';

/** Its entries are parts of the index, not sheets. */
const searchIndex = bookCache<string>('search-index');

/** What the viewer asks for of a book's text. */
export const keptText: KeptText = {
  recognisedStamps: (path) => recognisedSheets.stamps(bookIdOf(path)),
  recognisedWords: async (path, sheets) =>
    [...(await recognisedSheets.load(bookIdOf(path), sheets))].map(([sheet, found]) => [sheet, wordsOf(found)]),
  loadIndex: async (path, part) => (await searchIndex.load(bookIdOf(path), [part])).get(part) ?? null,
  async saveIndex(path, part, data) {
    // The book may have been deleted while it was being searched.
    if (isOnDevice(bookIdOf(path))) await searchIndex.save(bookIdOf(path), [[part, data]]);
  },
};
