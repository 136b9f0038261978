import { rectsOfHit, type Size } from '@reader/pages';
import {
  type BookFile,
  type Emit,
  type Handlers,
  type jobCalls,
  type jobEvents,
  ViewerFailure,
} from '../protocol/index.ts';
import type { Book } from './book.ts';
import type { BookEngine } from './engine.ts';
import { scanFactsOf } from './scan-facts.ts';
import { pieceImage } from './piece-image.ts';
import { pacedReport } from './search/paced-report.ts';
import { searchBook } from './search/search-book.ts';

/** A sheet far taller than it is wide is drawn narrower than asked. */
const TALLEST = 3;
const SHEETS_TRIED_FOR_COVER = 4;

function sizeAt({ width, height }: Size, wanted: number): Size {
  const scale = wanted / Math.max(width, height / TALLEST);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

function sheetImage(book: Book, sheet: number, width: number, signal: AbortSignal) {
  const size = book.sheets[sheet];
  if (!size) throw new ViewerFailure('internal', `There is no sheet ${sheet}`);
  return book.run('sheetImage', sheet, { sheet, size: sizeAt(size, width) }, signal);
}

async function findCover(book: Book, width: number, signal: AbortSignal) {
  for (const [sheet, size] of book.sheets.slice(0, SHEETS_TRIED_FOR_COVER).entries()) {
    // A book whose first sheets are damaged can still be read.
    const image = await book.run('coverImage', sheet, { sheet, size: sizeAt(size, width) }, signal).catch(() => null);
    if (image) return { sheet, image };
  }
  return null;
}

export function createJobHandlers(engine: BookEngine, emit: Emit<typeof jobEvents>): Handlers<typeof jobCalls> {
  const onBook =
    <Params extends { file: BookFile }, Result>(
      work: (book: Book, params: Params, signal: AbortSignal) => Result | Promise<Result>,
    ) =>
    async (params: Params, signal: AbortSignal): Promise<Result> => {
      const book = await engine.open(params.file, null, signal);
      try {
        return await work(book, params, signal);
      } finally {
        book.release();
      }
    };

  return {
    probe: onBook(async (book, { coverWidth }, signal) => ({
      sheets: [...book.sheets],
      ...(await book.run('describe', 0, {}, signal)),
      cover: await findCover(book, coverWidth, signal),
    })),
    pieceImage: onBook((book, request, signal) => pieceImage(book, request, signal)),
    scanFacts: onBook((book, _, signal) => scanFactsOf(book, signal)),
    sheetImage: onBook((book, { sheet, width }, signal) => sheetImage(book, sheet, width, signal)),
    words: onBook((book, { sheet }, signal) => book.words(sheet, signal)),
    sheetsWithoutText: onBook((book, _, signal) => book.text.sheetsWithoutText(signal)),
    sentences: onBook((book, { page, cut }, signal) => book.runningText.sentences({ ...page, cut }, signal)),
    search: onBook((book, { query, searchId }, signal) => {
      const { add, flush } = pacedReport((hits, sheetsSearched) =>
        emit('searchProgress', { searchId, hits, sheetsSearched }),
      );
      return searchBook(book, query, add, signal).finally(flush);
    }),
    locateHit: onBook(async (book, { hit }, signal) => rectsOfHit(await book.words(hit.sheet, signal), hit)),
    readLabels: onBook((book, { file, known }, signal) =>
      book.labels.read(known, (labels) => emit('labelsRead', { path: file.path, labels }), signal),
    ),
    proposeContents: onBook((book, _, signal) => book.text.proposeContents(signal)),
  };
}
