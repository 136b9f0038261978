import { clamp, type Sheet } from '@reader/pages';
import { type BookFile, type KeptText, ViewerFailure } from '../protocol/index.ts';
import { type Book, openBook } from './book.ts';
import type { Engine, ReadRange } from './open-book.ts';
import { packHash } from './pack.ts';
import { type BookLane, createLanes } from './workers/lanes.ts';

export type HeldBook = Book & { release(): void };

export interface BookEngine extends Engine {
  open(file: BookFile, knownSheets: readonly Sheet[] | null, signal: AbortSignal): Promise<HeldBook>;
}

interface Shared {
  book: Promise<Book>;
  users: number;
}

const TEXT_WORKERS = 3;
/** Under steady reading a worker's heap creeps up, so it is renewed after this many jobs on one book: two or so a page. */
const WORKER_JOBS = { pdf: 40, djvu: 100 };

const keyOf = ({ path, size, password }: BookFile): string => JSON.stringify([path, size, password]);

function unlessCancelled<Value>(work: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new ViewerFailure('cancelled'));
    if (signal.aborted) cancel();
    signal.addEventListener('abort', cancel);
    void work.then(resolve, reject).finally(() => signal.removeEventListener('abort', cancel));
  });
}

export function createEngine(read: ReadRange, kept: KeptText): BookEngine {
  const newLane = createLanes(read);
  // A phone's fast cores are about half of them. Each PDF worker holds its own pdf.js and fonts, so there are two.
  const parallelism = clamp(Math.floor(navigator.hardwareConcurrency / 2), 2, 3);
  const lanesFor = (format: BookFile['format'], forDjvu: number, lifetime?: number): BookLane[] =>
    Array.from({ length: format === 'pdf' ? 2 : forDjvu }, () => newLane(format, lifetime));
  const painting = {
    pdf: lanesFor('pdf', parallelism, WORKER_JOBS.pdf),
    djvu: lanesFor('djvu', parallelism, WORKER_JOBS.djvu),
  };
  const books = new Map<string, Shared>();

  // The first book then opens on a worker that is running already.
  for (const [lane] of Object.values(painting))
    lane!.run('wake', undefined, new AbortController().signal).catch(() => {});

  /** The book released last stays open, since jobs come in runs and a reader often goes straight back. */
  function closeUnused(except: Shared): void {
    for (const [key, shared] of books) {
      if (shared.users > 0 || shared === except) continue;
      books.delete(key);
      shared.book.then((book) => book.close()).catch(() => {});
    }
  }

  function share(file: BookFile, known: readonly Sheet[] | null): Shared {
    const key = keyOf(file);
    if (!books.has(key)) {
      for (const lane of painting[file.format]) lane.prolong();
      const book = openBook(file, known, {
        painting: painting[file.format],
        text: { lanes: Array.from({ length: TEXT_WORKERS }, () => newLane(file.format)), kept, version: packHash() },
        matching: newLane('match'),
      });
      book.catch(() => books.get(key)?.book === book && books.delete(key));
      books.set(key, { book, users: 0 });
    }
    return books.get(key)!;
  }

  return {
    parallelism,
    async open(file, known, signal) {
      const shared = share(file, known);
      let isHeld = true;
      function release(): void {
        if (isHeld && --shared.users === 0) closeUnused(shared);
        isHeld = false;
      }
      shared.users++;
      closeUnused(shared);
      try {
        return { ...(await unlessCancelled(shared.book, signal)), release };
      } catch (error) {
        release();
        throw error;
      }
    },
  };
}
