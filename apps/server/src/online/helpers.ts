import type { FoundMetadata, LanguagePair, OnlineHelpers } from '@reader/core';
import type { Config } from '../config.ts';
import { Refusal } from '../http/refusal.ts';
import { named } from '../language-names.ts';
import { apertium } from './apertium.ts';
import { arxivSearch } from './arxiv.ts';
import { lookUpInCrossref } from './crossref.ts';
import { libreTranslate } from './libretranslate.ts';
import { lookUpInOpenLibrary, searchOpenLibrary } from './open-library.ts';
import { type Catalogue, UPSTREAM_TIMEOUT_MS } from './upstream.ts';

const notSetUp = (what: string, how: string): Refusal =>
  new Refusal('not-set-up', `${what} is not set up on this server. Whoever runs it can ${how}, as its README shows.`);

const ADD_TRANSLATOR = 'install Apertium language pairs or set LIBRETRANSLATE_URL';

/** The helpers that the operator's settings allow. No address is built in. */
export function onlineHelpers(config: Config): OnlineHelpers {
  const { LIBRETRANSLATE_URL, LIBRETRANSLATE_KEY, CROSSREF_URL, ARXIV_URL, OPEN_LIBRARY_URL } = config;
  const translator = LIBRETRANSLATE_URL ? libreTranslate(LIBRETRANSLATE_URL, LIBRETRANSLATE_KEY) : apertium();
  let knownPairs: LanguagePair[] = [];
  const catalogue = (address: string, timeoutMs = UPSTREAM_TIMEOUT_MS): Catalogue => ({
    address,
    timeoutMs,
    contact: config.CONTACT_EMAIL,
  });
  const searchArxiv = ARXIV_URL && arxivSearch(catalogue(ARXIV_URL));
  const lookUps = [
    ...(CROSSREF_URL ? [{ address: CROSSREF_URL, lookUp: lookUpInCrossref }] : []),
    ...(OPEN_LIBRARY_URL ? [{ address: OPEN_LIBRARY_URL, lookUp: lookUpInOpenLibrary }] : []),
  ];

  async function languagePairs(): Promise<LanguagePair[]> {
    if (knownPairs.length === 0) {
      knownPairs = (await translator.pairs()).map(({ from, to }) => ({ from: named(from), to: named(to) }));
    }
    if (knownPairs.length === 0) throw notSetUp('Translation', ADD_TRANSLATOR);
    return knownPairs;
  }

  return {
    languagePairs,

    async translate(text, from, to) {
      const offered = (await languagePairs()).some((pair) => pair.from.code === from && pair.to.code === to);
      if (!offered) throw notSetUp('Translation between these languages', ADD_TRANSLATOR);
      return translator.translate(text, from, to);
    },

    // Each catalogue has its share of the time. "Nothing found" is said only if all of them have answered.
    async lookupMetadata(query) {
      if (lookUps.length === 0) throw notSetUp('Looking up books', 'set CROSSREF_URL and OPEN_LIBRARY_URL');
      const failures: unknown[] = [];
      for (const { address, lookUp } of lookUps) {
        const matches = await lookUp(catalogue(address, UPSTREAM_TIMEOUT_MS / lookUps.length), query).catch(
          (failure: unknown): FoundMetadata[] => (failures.push(failure), []),
        );
        if (matches.length > 0) return matches;
      }
      if (failures.length > 0) throw failures[0];
      return [];
    },

    async searchBooks(provider, query) {
      if (provider === 'preprints' && searchArxiv) return searchArxiv(query);
      if (provider === 'books' && OPEN_LIBRARY_URL) return searchOpenLibrary(catalogue(OPEN_LIBRARY_URL), query);
      throw notSetUp('This search', 'set ARXIV_URL and OPEN_LIBRARY_URL');
    },
  };
}
