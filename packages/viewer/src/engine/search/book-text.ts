import {
  type Heading,
  hitsOf,
  isInvalidPattern,
  joinWords,
  MAX_HITS,
  proposeHeadings,
  type SearchQuery,
  type SheetLines,
  type Word,
} from '@reader/pages';
import pLimit from 'p-limit';
import { ViewerFailure } from '../../protocol/failure.ts';
import type { BookRef } from '../workers/book-tasks.ts';
import type { Patience } from '../workers/lane.ts';
import type { BookLane } from '../workers/lanes.ts';
import { blocksOf, REGEX_SECONDS } from './blocks.ts';
import type { Report } from './paced-report.ts';
import type { TextBlock } from './text-index.ts';

const REGEX_PATIENCE: Patience = { seconds: REGEX_SECONDS, failure: new ViewerFailure('search-too-slow') };

export interface SearchSummary {
  stoppedAtLimit: boolean;
  sheetsWithText: number;
}

export interface BookText {
  /** By sheet. */
  recognised: Map<number, Word[]>;
  search(query: SearchQuery, report: Report, signal: AbortSignal): Promise<SearchSummary>;
  sheetsWithoutText(signal: AbortSignal): Promise<number[]>;
  proposeContents(signal: AbortSignal): Promise<Heading[]>;
  close(): void;
}

type Block = TextBlock & { book: BookRef };
type Work<Result> = (lane: BookLane, block: Block, signal: AbortSignal) => Promise<Result>;

const joined = new WeakMap<Word[], string>();

/** For work on the text alone, which is far quicker to send to a worker than the words' boxes. */
function withoutBoxes(block: Block): Block {
  const recognisedTexts = new Map<number, string>();
  for (const [sheet, words] of block.recognised) {
    if (!joined.has(words)) joined.set(words, joinWords(words).text);
    recognisedTexts.set(sheet, joined.get(words)!);
  }
  return { ...block, recognised: new Map(), recognisedTexts };
}

/** Work on a whole book's text. It has workers of its own, so that it never holds up a page. */
export function createBookText(book: BookRef, sheetCount: number, lanes: BookLane[]): BookText {
  const recognised = new Map<number, Word[]>();
  // One block at a time on each worker, so that a hang is blamed on the block that caused it.
  const turns = lanes.map(() => pLimit(1));

  /** Yields in sheet order. A block always goes to the same worker, which keeps its text. */
  async function* eachBlock<Result>(work: Work<Result>, signal: AbortSignal) {
    const stop = new AbortController();
    const abort = (): void => stop.abort();
    signal.throwIfAborted();
    signal.addEventListener('abort', abort);
    const blocks = blocksOf(sheetCount, book.file.format).map((sheets, block) => {
      const words = new Map(
        sheets.flatMap((sheet) => (recognised.has(sheet) ? [[sheet, recognised.get(sheet)!]] : [])),
      );
      const lane = block % lanes.length;
      const result = turns[lane]!(work, lanes[lane]!, { book, sheets, recognised: words }, stop.signal);
      result.catch(() => {});
      return { sheets, result };
    });
    try {
      for (const { sheets, result } of blocks) yield { sheets, result: await result };
    } finally {
      signal.removeEventListener('abort', abort);
      abort();
    }
  }

  async function search(query: SearchQuery, report: Report, signal: AbortSignal): Promise<SearchSummary> {
    if (isInvalidPattern(query)) throw new ViewerFailure('invalid-pattern');
    let found = 0;
    let sheetsWithText = 0;
    const blocks = eachBlock(async (lane, block, stop) => {
      const request = { ...withoutBoxes(block), query, limit: MAX_HITS - found };
      if (query.mode === 'regex') {
        await lane.run('sheetsWithText', request, stop);
        // A pattern that is running away can't hear a cancellation, so its turn is kept until it ends or is ended.
        await lane.run('rehearse', request, stop.aborted ? stop : new AbortController().signal, REGEX_PATIENCE);
      }
      const { hits, spans, ...result } = await lane.run('findHits', request, stop);
      const inRecognised = [...spans].flatMap(([sheet, matched]) =>
        hitsOf(sheet, block.recognised.get(sheet)!, matched),
      );
      return { ...result, hits: [...hits, ...inRecognised].sort((a, b) => a.sheet - b.sheet) };
    }, signal);
    for await (const { sheets, result } of blocks) {
      const hits = result.hits.slice(0, MAX_HITS - found);
      found += hits.length;
      sheetsWithText += result.sheetsWithText;
      report(hits, sheets.at(-1)! + 1);
      if (found === MAX_HITS) break;
    }
    return { stoppedAtLimit: found === MAX_HITS, sheetsWithText };
  }

  async function sheetsWithoutText(signal: AbortSignal): Promise<number[]> {
    const without: number[] = [];
    for await (const { sheets, result } of eachBlock(
      (lane, block, stop) => lane.run('sheetsWithText', withoutBoxes(block), stop),
      signal,
    )) {
      without.push(...sheets.filter((sheet) => !result.includes(sheet)));
    }
    return without;
  }

  async function proposeContents(signal: AbortSignal): Promise<Heading[]> {
    const lines: SheetLines[] = [];
    for await (const { result } of eachBlock((lane, block, stop) => lane.run('outlineLines', block, stop), signal))
      lines.push(...result);
    return proposeHeadings(lines);
  }

  return { recognised, search, sheetsWithoutText, proposeContents, close: () => lanes.forEach((lane) => lane.stop()) };
}
