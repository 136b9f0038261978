import type { LanguagePair, OnlineHelpers } from '@reader/core';
import type { Config } from '../config.ts';
import { Refusal } from '../http/refusal.ts';
import { named } from '../language-names.ts';
import { apertium } from './apertium.ts';
import { searchArxiv } from './arxiv.ts';
import { lookUpInCrossref } from './crossref.ts';
import { libreTranslate } from './libretranslate.ts';
import { lookUpInOpenLibrary, searchOpenLibrary } from './open-library.ts';

const notSetUp = (what: string) => new Refusal('not-set-up', `${what} is not set up on this server.`);

/** The helpers that the operator's settings allow. No address is built in. */
export function onlineHelpers(config: Config): OnlineHelpers {
  const { LIBRETRANSLATE_URL, LIBRETRANSLATE_KEY, CROSSREF_URL, ARXIV_URL, OPEN_LIBRARY_URL } = config;
  const translator = LIBRETRANSLATE_URL ? libreTranslate(LIBRETRANSLATE_URL, LIBRETRANSLATE_KEY) : apertium();
  let knownPairs: LanguagePair[] = [];

  async function languagePairs(): Promise<LanguagePair[]> {
    if (knownPairs.length === 0) {
      knownPairs = (await translator.pairs()).map(({ from, to }) => ({ from: named(from), to: named(to) }));
    }
    if (knownPairs.length === 0) throw notSetUp('Translation');
    return knownPairs;
  }

  return {
    languagePairs,

    async translate(text, from, to) {
      const offered = (await languagePairs()).some((pair) => pair.from.code === from && pair.to.code === to);
      if (!offered) throw notSetUp('Translation between these languages');
      return translator.translate(text, from, to);
    },

    async lookupMetadata(query) {
      if (!CROSSREF_URL && !OPEN_LIBRARY_URL) throw notSetUp('Looking up books');
      const scholarly = CROSSREF_URL ? await lookUpInCrossref(CROSSREF_URL, query) : [];
      return scholarly.length === 0 && OPEN_LIBRARY_URL ? lookUpInOpenLibrary(OPEN_LIBRARY_URL, query) : scholarly;
    },

    async searchBooks(provider, query) {
      if (provider === 'preprints' && ARXIV_URL) return searchArxiv(ARXIV_URL, query);
      if (provider === 'books' && OPEN_LIBRARY_URL) return searchOpenLibrary(OPEN_LIBRARY_URL, query);
      throw notSetUp('This search');
    },
  };
}
