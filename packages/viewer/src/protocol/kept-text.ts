import type { Word } from '@reader/pages';

/** What the host keeps of a book's text. The viewer asks for it as it needs it, by the book's `path`. */
export interface KeptText {
  /** Each sheet that has been recognised, with a stamp that changes whenever its words do. */
  recognisedStamps(path: string): Promise<[sheet: number, stamp: string][]>;
  /** For those of `sheets` that have any. */
  recognisedWords(path: string, sheets: number[]): Promise<[sheet: number, words: Word[]][]>;
  /** One part of the search index, as it was saved. It means nothing to the host, which may drop it. */
  loadIndex(path: string, part: number): Promise<string | null>;
  saveIndex(path: string, part: number, data: string): Promise<void>;
}

/** For a host that stores nothing. */
export const NO_KEPT_TEXT: KeptText = {
  recognisedStamps: async () => [],
  recognisedWords: async () => [],
  loadIndex: async () => null,
  saveIndex: async () => {},
};
