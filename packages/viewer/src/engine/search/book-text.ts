import {
  type Heading,
  proposeHeadings,
  type Sheet,
  type SheetLines,
  type SheetText,
  sheetTextOf,
  type Word,
} from '@reader/pages';
import pLimit from 'p-limit';
import type { KeptText } from '../../protocol/index.ts';
import type { BookRef } from '../workers/book-tasks.ts';
import type { BookLane } from '../workers/lanes.ts';
import { blocksOf, eachBlock, type TextBlock } from './blocks.ts';
import { createTextIndex } from './text-index.ts';

export type TextLane = Pick<BookLane, 'isStarted' | 'load' | 'run' | 'stop'>;

export interface TextSources {
  lanes: TextLane[];
  kept: KeptText;
  /** Changes with the code that turns files into text. */
  version: string;
  /** Where it is given, it reads the text that search runs on, in place of `lanes`. */
  unpack?(sheets: number[], signal: AbortSignal): Promise<SheetText[]>;
}

/** A whole book's text. Slow work on it has workers of its own, so that it never holds up a page. */
export interface BookText {
  /** Undefined where the file's own words stand. */
  recognised(sheet: number): Promise<Word[] | undefined>;
  /** The text of every sheet, block by block: from the start, or outwards from the sheet `near`. */
  read(signal: AbortSignal, near?: number): AsyncGenerator<{ sheets: number[]; result: SheetText[] }>;
  /** What is known already of the sheets round this one, nearest first. It reads nothing of the file. */
  knownNear(sheet: number): Promise<string[]>;
  /** What a worker needs to read the words of these sheets. */
  blockOf(sheets: number[]): Promise<TextBlock & { book: BookRef }>;
  /** Those with none, and those whose text is unreadable. */
  sheetsWithoutText(signal: AbortSignal): Promise<number[]>;
  proposeContents(signal: AbortSignal): Promise<Heading[]>;
  close(): void;
}

const SHEETS_NEAR = 32;

export function createBookText(
  book: BookRef,
  sizes: readonly Sheet[],
  { lanes, kept, version, unpack }: TextSources,
): BookText {
  const { path, format } = book.file;
  const index = createTextIndex(book.file, kept, version);
  const blocks = blocksOf(sizes.length, format);
  const turns = lanes.map(() => pLimit(1));

  /** One block at a time on each worker, so that a hang is blamed on the block that caused it. */
  function inTurn<Result>(sheets: number[], signal: AbortSignal, work: (lane: TextLane) => Promise<Result>) {
    const lane = Math.floor(sheets[0]! / blocks[0]!.length) % lanes.length;
    return turns[lane]!(() => {
      signal.throwIfAborted();
      return work(lanes[lane]!);
    });
  }

  async function recognisedAmong(sheets: number[]): Promise<Map<number, Word[]>> {
    const found = sheets.length > 0 ? await kept.recognisedWords(path, sheets) : [];
    return new Map(found.filter(([, words]) => words.length > 0));
  }

  async function textsOf(sheets: number[], stamps: Map<number, string>, signal: AbortSignal): Promise<SheetText[]> {
    const stampOf = (sheet: number): string | null => stamps.get(sheet) ?? null;
    const current = async (): Promise<(SheetText | undefined)[]> =>
      (await index.get(sheets)).map((entry, at) => (entry?.stamp === stampOf(sheets[at]!) ? entry : undefined));
    const indexed = await current();
    if (indexed.every((entry) => entry !== undefined)) return indexed;
    return inTurn(sheets, signal, async (lane) => {
      const known = await current();
      const unread = sheets.filter((_, at) => !known[at]);
      const recognised = await recognisedAmong(unread.filter((sheet) => stamps.has(sheet)));
      const own = unread.filter((sheet) => !recognised.has(sheet));
      const read =
        own.length > 0 ? await (unpack?.(own, signal) ?? lane.run('texts', { book, sheets: own }, signal)) : [];
      return Promise.all(
        sheets.map(async (sheet, at) => {
          if (known[at]) return known[at];
          const words = recognised.get(sheet);
          const text = words ? sheetTextOf(words, sizes[sheet]!) : read.shift()!;
          await index.set(sheet, { ...text, stamp: stampOf(sheet) });
          return text;
        }),
      );
    });
  }

  /** The workers hold nothing that is needed again, and a PDF's hold much. */
  function stopIdleWorkers(): void {
    lanes.forEach((lane, at) => lane.load + turns[at]!.activeCount === 0 && lane.stop());
  }

  async function* read(signal: AbortSignal, near = 0): ReturnType<BookText['read']> {
    const stamps = new Map(await kept.recognisedStamps(path));
    const distanceTo = (sheets: number[]): number => Math.max(0, sheets[0]! - near, near - sheets.at(-1)!);
    const nearestFirst = blocks.toSorted((a, b) => distanceTo(a) - distanceTo(b));
    try {
      yield* eachBlock(nearestFirst, (sheets, stop) => textsOf(sheets, stamps, stop), signal);
      stopIdleWorkers();
    } finally {
      // After the caller has had its answer.
      setTimeout(index.save);
    }
  }

  const blockOf: BookText['blockOf'] = async (sheets) => ({
    book,
    sheets,
    sizes: sheets.map((sheet) => sizes[sheet]!),
    recognised: await recognisedAmong(sheets),
  });

  return {
    read,
    blockOf,
    recognised: async (sheet) => (await recognisedAmong([sheet])).get(sheet),
    async knownNear(sheet) {
      const near = Array.from({ length: 2 * SHEETS_NEAR }, (_, at) => sheet + (at % 2 ? (at + 1) / 2 : -at / 2));
      const entries = await index.get(near.filter((each) => each >= 0 && each < sizes.length));
      return entries.flatMap((entry) => entry?.text ?? []);
    },
    async sheetsWithoutText(signal) {
      const without: number[] = [];
      for await (const { sheets, result } of read(signal))
        without.push(...sheets.filter((_, at) => result[at]!.legibility !== 'sound'));
      return without;
    },
    async proposeContents(signal) {
      const lines: SheetLines[] = [];
      const linesOf = (sheets: number[], stop: AbortSignal): Promise<SheetLines[]> =>
        inTurn(sheets, stop, async (lane) => lane.run('outlineLines', await blockOf(sheets), stop));
      for await (const { result } of eachBlock(blocks, linesOf, signal)) lines.push(...result);
      stopIdleWorkers();
      return proposeHeadings(lines);
    },
    close: () => lanes.forEach((lane) => lane.stop()),
  };
}
