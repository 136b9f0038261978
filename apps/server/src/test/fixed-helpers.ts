import type { OnlineHelpers } from '@reader/core';

const book = { title: 'Optics for Owls', authors: ['Tawny Strix'], year: 1954 };

/** The local version of the online helpers, with fixed results. */
export const fixedHelpers: OnlineHelpers = {
  languagePairs: async () => [{ from: { code: 'en', name: 'English' }, to: { code: 'es', name: 'Spanish' } }],
  translate: async () => 'óptica',
  lookupMetadata: async () => [{ ...book, subjects: [], sequence: null, publisher: null, isbn: null, language: 'en' }],
  searchBooks: async () => [{ ...book, url: 'https://books.invalid/optics', fileUrl: null }],
};
