import {
  createMatcher,
  type Hit,
  hitsOf,
  isUsableText,
  joinWords,
  type Matcher,
  type SearchQuery,
  type Span,
  type Word,
} from '@reader/pages';
import { LRUCache } from 'lru-cache';
import { ViewerFailure } from '../../protocol/failure.ts';
import type { BookDocument } from '../documents/document.ts';

export interface TextBlock {
  sheets: number[];
  /** These stand in for the file's own words. They are slow to copy, so the index is not given them. */
  recognised: Map<number, Word[]>;
  /** The same, joined. */
  recognisedTexts?: Map<number, string>;
}

export interface TextSearch extends TextBlock {
  query: SearchQuery;
  limit: number;
}

export interface Findings {
  hits: Hit[];
  /** What matched in `recognisedTexts`, by sheet. Whoever holds the words makes hits of it. */
  spans: Map<number, Span[]>;
  sheetsWithText: number;
}

export interface TextIndex {
  sheetsWithText(block: TextBlock, signal: AbortSignal): Promise<number[]>;
  /** Matches and does nothing else, so that silence during it can only be a runaway pattern. */
  rehearse(search: TextSearch, signal: AbortSignal): Promise<void>;
  findHits(search: TextSearch, signal: AbortSignal): Promise<Findings>;
}

interface SheetText {
  text: string;
  isUsable: boolean;
}

/** About 5,000 dense sheets for each worker. Past it, the oldest are read again. */
const KEPT_CHARACTERS = 16e6;
const KEPT_WORDS = 100_000;

const indexed = (text: string): SheetText => ({ text, isUsable: isUsableText(text) });

export function matcherOf(query: SearchQuery): Matcher {
  const matcher = createMatcher(query);
  if (!matcher) throw new ViewerFailure('invalid-pattern', 'Invalid pattern');
  return matcher;
}

/** Keeps each sheet's text once it has been read. Boxes are fetched only for sheets with a hit. */
export function createTextIndex(document: BookDocument, compile = matcherOf): TextIndex {
  const texts = new LRUCache<number, SheetText>({
    maxSize: KEPT_CHARACTERS,
    sizeCalculation: ({ text }) => text.length + 1,
  });
  const boxes = new LRUCache<number, Word[]>({
    maxSize: KEPT_WORDS,
    sizeCalculation: ({ length }) => length + 1,
    ignoreFetchAbort: true,
    fetchMethod: (sheet) => document.words(sheet),
  });

  async function textsOf({ sheets, recognisedTexts }: TextBlock, signal: AbortSignal): Promise<SheetText[]> {
    const known = sheets.map((sheet) => {
      const text = recognisedTexts?.get(sheet);
      return text === undefined ? texts.get(sheet) : indexed(text);
    });
    const unread = sheets.filter((_, i) => !known[i]);
    const read = unread.length > 0 ? (await document.texts(unread, signal)).map(indexed) : [];
    unread.forEach((sheet, i) => texts.set(sheet, read[i]));
    return known.map((text) => text ?? read.shift()!);
  }

  return {
    async sheetsWithText(block, signal) {
      const found = await textsOf(block, signal);
      return block.sheets.filter((_, i) => found[i]!.isUsable);
    },
    async rehearse(search, signal) {
      const matcher = compile(search.query);
      for (const { text } of await textsOf(search, signal)) matcher(text, search.limit);
    },
    async findHits(search, signal) {
      const matcher = compile(search.query);
      const found = await textsOf(search, signal);
      const hits: Hit[] = [];
      const spans = new Map<number, Span[]>();
      let room = search.limit;
      for (const [i, sheet] of search.sheets.entries()) {
        if (room <= 0 || matcher(found[i]!.text, 1).length === 0) continue;
        const words = search.recognisedTexts?.has(sheet) ? null : await boxes.forceFetch(sheet);
        signal.throwIfAborted();
        const matched = matcher(words ? joinWords(words).text : found[i]!.text, room);
        if (words) hits.push(...hitsOf(sheet, words, matched));
        else spans.set(sheet, matched);
        room -= matched.length;
      }
      return { hits, spans, sheetsWithText: found.filter(({ isUsable }) => isUsable).length };
    },
  };
}
