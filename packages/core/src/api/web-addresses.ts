import type { BookProvider } from './online.ts';

const SEARCH_PAGES: Record<BookProvider, string> = {
  preprints: 'https://arxiv.org/search/?searchtype=all&query=',
  books: 'https://openlibrary.org/search?q=',
  web: 'https://duckduckgo.com/?q=',
};

/** The provider's own page of results, for a browser. */
export const searchPageUrl = (provider: BookProvider, query: string): string =>
  SEARCH_PAGES[provider] + encodeURIComponent(query);

export const isWebAddress = (url: string): boolean => /^https?:\/\/[^\s/?#]/i.test(url);

const pathOf = (url: string): string => /^[^/]*\/\/[^/?#]*([^?#]*)/.exec(url)?.[1] ?? '';

/** By its extension, or by a folder such as arXiv's `/pdf/`. */
export const mayBeBookFile = (url: string): boolean => /\.(pdf|djvu)$|\/(pdf|djvu)(\/|$)/i.test(pathOf(url));

/** The last part of the address's path. Empty if it has none. */
export function fileNameInUrl(url: string): string {
  const name = pathOf(url).split('/').pop() ?? '';
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}
