import {
  type Heading,
  proposeHeadings,
  type Sheet,
  type SheetLabels,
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
  /** Workers that are running already. They read the text that search runs on, in place of as many of `lanes`. */
  borrowed?: { count: number; texts(sheets: number[], signal: AbortSignal): Promise<SheetText[]> };
}

/** A whole book's text. Slow work on it has workers of its own, so that it never holds up a page. */
export interface BookText {
  /** Undefined where the file's own words stand. */
  recognised(sheet: number): Promise<Word[] | undefined>;
  /** The text of every sheet, block by block: from the start, or outwards from the sheet `near`. */
  read(signal: AbortSignal, near?: number): AsyncGenerator<{ sheets: number[]; result: SheetText[] }>;
  /** What is known already of the sheets round this one, nearest first. It reads nothing of the file. */
  knownNear(sheet: number): Promise<string[]>;
  /** Reads on the worker given. The text that comes with the labels is indexed, which spares a first search. */
  labelsOf(lane: TextLane, sheets: number[], signal: AbortSignal): Promise<(SheetLabels | null)[]>;
  /** Hands the host the text that has been read. */
  save(): void;
  /** Those with none, and those whose text is unreadable. */
  sheetsWithoutText(signal: AbortSignal): Promise<number[]>;
  proposeContents(signal: AbortSignal): Promise<Heading[]>;
  close(): void;
}

/** On each worker. A DjVu's next block is fetched while one is unpacked. A PDF's may hang, and must take the blame alone. */
const BLOCKS_AT_ONCE = { pdf: 1, djvu: 2 };
const SHEETS_NEAR = 32;
/** Borrowed workers finish a shorter book before another could start and be of use. */
const SHEETS_WORTH_A_WORKER = 400;

export function createBookText(
  book: BookRef,
  sizes: readonly Sheet[],
  { lanes, kept, version, borrowed }: TextSources,
): BookText {
  const { path, format } = book.file;
  const index = createTextIndex(book.file, kept, version);
  const blocks = blocksOf(sizes.length, format);
  const turns = pLimit(lanes.length * BLOCKS_AT_ONCE[format]);
  const blocksHeld = new Map(lanes.map((lane) => [lane, 0]));

  function inTurn<Result>(signal: AbortSignal, work: (lane: TextLane) => Promise<Result>): Promise<Result> {
    return turns(() => {
      signal.throwIfAborted();
      const [lane, held] = [...blocksHeld].reduce((least, other) => (other[1] < least[1] ? other : least));
      blocksHeld.set(lane, held + 1);
      return work(lane).finally(() => blocksHeld.set(lane, blocksHeld.get(lane)! - 1));
    });
  }

  async function recognisedAmong(sheets: number[]): Promise<Map<number, Word[]>> {
    const found = sheets.length > 0 ? await kept.recognisedWords(path, sheets) : [];
    return new Map(found.filter(([, words]) => words.length > 0));
  }

  async function textsOf(
    sheets: number[],
    stamps: Map<number, string>,
    isLongJob: boolean,
    signal: AbortSignal,
  ): Promise<SheetText[]> {
    const stampOf = (sheet: number): string | null => stamps.get(sheet) ?? null;
    const current = async (): Promise<(SheetText | undefined)[]> =>
      (await index.get(sheets)).map((entry, at) => (entry?.stamp === stampOf(sheets[at]!) ? entry : undefined));
    const indexed = await current();
    if (indexed.every((entry) => entry !== undefined)) return indexed;
    return inTurn(signal, async (lane) => {
      const known = await current();
      const unread = sheets.filter((_, at) => !known[at]);
      const recognised = await recognisedAmong(unread.filter((sheet) => stamps.has(sheet)));
      const own = unread.filter((sheet) => !recognised.has(sheet));
      const running = borrowed && (!isLongJob || lanes.indexOf(lane) < borrowed.count) ? borrowed : undefined;
      const read =
        own.length > 0 ? await (running?.texts(own, signal) ?? lane.run('texts', { book, sheets: own }, signal)) : [];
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
    for (const [lane, held] of blocksHeld) if (held === 0 && lane.load === 0) lane.stop();
  }

  async function* read(signal: AbortSignal, from?: number): ReturnType<BookText['read']> {
    const near = from ?? 0;
    const isLongJob = from === undefined && sizes.length >= SHEETS_WORTH_A_WORKER;
    const stamps = new Map(await kept.recognisedStamps(path));
    const distanceTo = (sheets: number[]): number => Math.max(0, sheets[0]! - near, near - sheets.at(-1)!);
    const nearestFirst = blocks.toSorted((a, b) => distanceTo(a) - distanceTo(b));
    try {
      yield* eachBlock(nearestFirst, (sheets, stop) => textsOf(sheets, stamps, isLongJob, stop), signal);
      stopIdleWorkers();
    } finally {
      // After the caller has had its answer.
      setTimeout(index.save);
    }
  }

  const blockOf = async (sheets: number[]): Promise<TextBlock & { book: BookRef }> => ({
    book,
    sheets,
    sizes: sheets.map((sheet) => sizes[sheet]!),
    recognised: await recognisedAmong(sheets),
  });

  return {
    read,
    async labelsOf(lane, sheets, signal) {
      const block = await blockOf(sheets);
      const found = await lane.run('sheetLabels', block, signal);
      for (const [at, { text }] of found.entries()) {
        const sheet = sheets[at]!;
        if (text && !block.recognised.has(sheet)) await index.set(sheet, { ...text, stamp: null });
      }
      return found.map(({ labels }) => labels);
    },
    save: index.save,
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
        inTurn(stop, async (lane) => lane.run('outlineLines', await blockOf(sheets), stop));
      for await (const { result } of eachBlock(blocks, linesOf, signal)) lines.push(...result);
      stopIdleWorkers();
      return proposeHeadings(lines);
    },
    close: () => lanes.forEach((lane) => lane.stop()),
  };
}
