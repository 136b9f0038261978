import { createSplitFinder, type Sheet, surveySize, type Word } from '@reader/pages';
import { LRUCache } from 'lru-cache';
import { type BookFile, ViewerFailure } from '../protocol/index.ts';
import { createLabelIndex, type LabelIndex } from './labels.ts';
import type { OpenBook } from './open-book.ts';
import { forItsTile } from './reflow/drawings.ts';
import { unlessRefused } from './refusals.ts';
import { createRunningText } from './running-text.ts';
import { type BookText, createBookText, type TextSources } from './search/book-text.ts';
import type { MatchLane } from './search/search-book.ts';
import type { BookRef, BookTasks } from './workers/book-tasks.ts';
import type { BookLane } from './workers/lanes.ts';

type Task = Exclude<keyof BookTasks, 'wake' | 'close'>;

/** An open book, with what the jobs need of it besides. */
export interface Book extends Omit<OpenBook, 'release'> {
  readonly text: BookText;
  readonly labels: LabelIndex;
  readonly matching: MatchLane;
  /** In reading order: the recognised ones, or else the file's. */
  words(sheet: number, signal: AbortSignal): Promise<Word[]>;
  /** Work on one sheet goes to the worker that has decoded it. */
  run<Name extends Task>(
    task: Name,
    sheet: number,
    params: Omit<Parameters<BookTasks[Name]>[0], 'book'>,
    signal: AbortSignal,
  ): Promise<Awaited<ReturnType<BookTasks[Name]>>>;
  close(): void;
}

type PaintingLane = Pick<BookLane, 'load' | 'run'>;

export interface BookLanes {
  /** Shared with every other book of the format. */
  painting: PaintingLane[];
  text: TextSources;
  matching: MatchLane;
}

const NEVER_CANCELLED = new AbortController().signal;
/** More than the workers can hold decoded. */
const SHEETS_REMEMBERED = 64;
/** A sheet that can't be drawn may still have words, and the other way round. */
const TEXT_TASKS = new Set<Task>(['words', 'pageText']);
let nextId = 0;

const pageObjectsOf = (sheets: readonly Sheet[]): number[] | undefined =>
  sheets.some(({ pageObject }) => pageObject !== undefined)
    ? sheets.map(({ pageObject = 0 }) => pageObject)
    : undefined;

export async function openBook(file: BookFile, known: readonly Sheet[] | null, lanes: BookLanes): Promise<Book> {
  const book: BookRef = { id: nextId++, file, pageObjects: pageObjectsOf(known ?? []) };
  const used = new Set<PaintingLane>();
  const homes = new LRUCache<number, PaintingLane>({ max: SHEETS_REMEMBERED });

  function laneFor(sheet: number): PaintingLane {
    const lane = homes.get(sheet) ?? lanes.painting.reduce((best, other) => (other.load < best.load ? other : best));
    homes.set(sheet, lane);
    used.add(lane);
    return lane;
  }

  const run: Book['run'] = (task, sheet, params, signal) => {
    const work = () => laneFor(sheet).run(task, { ...params, book } as Parameters<BookTasks[typeof task]>[0], signal);
    if (!('sheet' in params || 'frame' in params)) return work();
    return unlessRefused(JSON.stringify([file.path, file.size, sheet, TEXT_TASKS.has(task)]), work);
  };

  function closeInWorkers(): void {
    for (const lane of used) lane.run('close', { id: book.id }, NEVER_CANCELLED).catch(() => {});
  }

  async function readSheets(): Promise<readonly Sheet[]> {
    const count = await run('open', 0, {}, NEVER_CANCELLED);
    if (count === 0) throw new ViewerFailure('damaged', 'It has no pages');
    // Sizes stored without page objects may have come from the wrong pages.
    const isComplete = known?.length === count && (file.format !== 'pdf' || book.pageObjects);
    return isComplete ? known : run('sheets', 0, {}, NEVER_CANCELLED);
  }

  const sheets = await readSheets().catch((error: unknown) => {
    closeInWorkers();
    throw error;
  });
  book.pageObjects = pageObjectsOf(sheets);
  // A block of a DjVu's text takes less time than one page, and far less than starting a worker.
  const borrowed: TextSources['borrowed'] = {
    count: lanes.painting.length,
    texts: (some, signal) => run('texts', some[0]!, { sheets: some }, signal),
  };
  const text = createBookText(book, sheets, file.format === 'djvu' ? { ...lanes.text, borrowed } : lanes.text);
  const wordsRequest = async (sheet: number) => ({
    sheet,
    size: sheets[sheet]!,
    recognised: await text.recognised(sheet),
  });
  const words: Book['words'] = async (sheet, signal) => run('words', sheet, await wordsRequest(sheet), signal);
  const labels = createLabelIndex(sheets, lanes.text.lanes.at(-1), text);

  return {
    sheets,
    text,
    labels,
    matching: lanes.matching,
    runningText: createRunningText(sheets, words, text),
    run,
    paint: (request, signal) => run('paint', request.frame.sheet, forItsTile(request), signal),
    image: (request, signal) => run('image', request.frame.sheet, request, signal),
    findSplit: createSplitFinder(sheets, (sheet, signal) =>
      run('findGutter', sheet, { sheet, size: surveySize(sheets[sheet]!) }, signal),
    ),
    findShape: (request, signal) =>
      run('findShape', request.sheet, { ...request, size: surveySize(sheets[request.sheet]!) }, signal),
    findPrint: (frame, signal) => run('findPrint', frame.sheet, { frame }, signal),
    analyse: (frame, signal) => run('analyse', frame.sheet, { frame }, signal),
    words,
    async pageText(request, signal) {
      const found = await run(
        'pageText',
        request.sheet,
        { ...request, ...(await wordsRequest(request.sheet)) },
        signal,
      );
      return labels.withReferences(request.sheet, found);
    },
    close() {
      closeInWorkers();
      text.close();
      lanes.matching.stop();
    },
  };
}
