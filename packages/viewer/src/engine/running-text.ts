import {
  brokenWordsIn,
  type Cut,
  holdableWords,
  isHyphenated,
  isSettled,
  joinWords,
  keepsHyphen,
  legibilityOf,
  lineRects,
  NO_SPELLINGS,
  type Page,
  type Rect,
  sentencesOf,
  type Size,
  typedText,
  withHyphens,
  withoutRunningLines,
  withSpellingsIn,
  type Word,
  wordsOnSide,
} from '@reader/pages';
import type { BookText } from './search/book-text.ts';

export type CutPage = Page & { cut: Cut };

/** The book's text as it runs on from page to page, which takes more than one sheet to know. */
export interface RunningText {
  /** For each of the words that `pageText` gives, whether it belongs to a running head or foot. */
  runningWords(page: CutPage, signal: AbortSignal): Promise<boolean[]>;
  /** Finishes `typedText` from the sheet named: each line-end hyphen stays or goes by how the book spells the word. */
  settleHyphens(text: string, sheet: number, signal: AbortSignal): Promise<string>;
  /** What is spoken of a page. */
  sentences(page: CutPage, signal: AbortSignal): Promise<{ text: string; rects: Rect[] }[]>;
}

/** Left and right pages often have different heads, so the nearest like page is two away. */
const NEIGHBOURS = [-2, -1, 1, 2];

/** The words of one side of a sheet that is in reading order, as a finger takes them. */
export const wordsOfPage = (words: readonly Word[], { side, cut }: Omit<CutPage, 'sheet'>, sheet: Size): Word[] =>
  holdableWords(wordsOnSide(words, side, cut), sheet.width / sheet.height);

export function createRunningText(
  sheets: readonly Size[],
  wordsOf: (sheet: number, signal: AbortSignal) => Promise<Word[]>,
  text: BookText,
): RunningText {
  async function read(page: CutPage, signal: AbortSignal): Promise<{ all: Word[]; body: Word[]; near: Word[][] }> {
    const all = wordsOfPage(await wordsOf(page.sheet, signal), page, sheets[page.sheet]!);
    const distances = all.length === 0 ? [] : NEIGHBOURS.filter((by) => sheets[page.sheet + by]);
    const near = await Promise.all(
      distances.map(async (by) => {
        const words = await wordsOf(page.sheet + by, signal).catch(() => []);
        return [by, wordsOnSide(words, page.side, page.cut)] as const;
      }),
    );
    return { all, body: withoutRunningLines(all, new Map(near)), near: near.map(([, words]) => words) };
  }

  return {
    async runningWords(page, signal) {
      const { all, body } = await read(page, signal);
      const kept = new Set(body);
      return all.map((word) => !kept.has(word));
    },

    async settleHyphens(typed, sheet, signal) {
      const words = new Map(brokenWordsIn(typed).map((word) => [word.join(), { word, found: NO_SPELLINGS }]));
      const unsettled = () => [...words.values()].filter(({ word, found }) => !isSettled(word, found));
      // The sheet itself often tells, and then no worker need start.
      const own = unsettled().length > 0 ? joinWords(await wordsOf(sheet, signal)).text : '';
      for (const entry of unsettled()) entry.found = withSpellingsIn(entry.found, entry.word, own);
      if (unsettled().length > 0) {
        for await (const { result } of text.read(signal, sheet)) {
          for (const entry of unsettled())
            for (const other of result) entry.found = withSpellingsIn(entry.found, entry.word, other.text);
          if (unsettled().length === 0) break;
        }
      }
      return withHyphens(typed, (word) => isHyphenated(word, words.get(word.join())!.found));
    },

    // A voice says a word much the same with a hyphen or without, so it does not wait for the whole book.
    async sentences(page, signal) {
      const { body, near } = await read(page, signal);
      if (legibilityOf(typedText(body)) === 'garbled') return [];
      const known = [...[body, ...near].map((words) => joinWords(words).text), ...(await text.knownNear(page.sheet))];
      return sentencesOf(body).map((words) => ({
        text: withHyphens(typedText(words), (word) => keepsHyphen(word, known)),
        rects: lineRects(words),
      }));
    },
  };
}
