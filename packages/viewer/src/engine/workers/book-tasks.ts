import type { ByteSource } from '@reader/djvu';
import {
  evenlySpaced,
  findPrint,
  outlineLines,
  type PageFrame,
  type Picture,
  readWords,
  type Rect,
  sheetLabelsOf,
  sheetTextOfRead,
  type Size,
  type Word,
} from '@reader/pages';
import pLimit from 'p-limit';
import type { BookFile, EncodedImage } from '../../protocol/index.ts';
import { isNearlyBlank } from '../blank.ts';
import { type BookDocument, type Opening, sheetsOf, wholeSheet } from '../documents/document.ts';
import { encodeCanvas } from '../encode.ts';
import type { PageTextRequest, PaintRequest, ReadRange, ShapeRequest } from '../open-book.ts';
import { pageTextOf } from '../page-text.ts';
import { contextOf, imageDataOf } from '../paint/canvas.ts';
import { createPainter } from '../paint/painter.ts';
import { paintEachStrip, paintStrips } from '../paint/strips.ts';
import { drawInk, type InkedPiece } from '../piece-image.ts';
import { analyse } from '../reflow/analysis.ts';
import { withReflow } from '../reflow/painter.ts';
import type { TextBlock } from '../search/blocks.ts';
import { createSheetGeometry, type SizedSheet } from '../sheet-geometry.ts';

/** Every task names its book, so that a new worker can take up where a dead one left off. */
export interface BookRef extends Pick<Opening, 'pageObjects'> {
  id: number;
  file: BookFile;
}

type OpenDocument = (source: ByteSource, opening: Opening) => Promise<BookDocument>;

const SHEETS_SAMPLED_FOR_TEXT = 9;

function encode(picture: Picture, piece?: InkedPiece): Promise<EncodedImage> {
  const canvas = new OffscreenCanvas(picture.width, picture.height);
  const context = contextOf(canvas);
  context.putImageData(imageDataOf(picture), 0, 0);
  if (piece) drawInk(context, piece);
  return encodeCanvas(canvas);
}

/** Looks at sheets spread through the book: a scan often has text on its title page alone, or on all but that. */
async function hasTextLayer(document: BookDocument, signal: AbortSignal): Promise<boolean> {
  for (const sheet of evenlySpaced([...Array(document.sheetCount).keys()], SHEETS_SAMPLED_FOR_TEXT)) {
    const [text] = await document.texts([sheet], signal);
    if (text?.legibility === 'sound' || text?.legibility === 'flawed') return true;
  }
  return false;
}

interface WordsRequest {
  sheet: number;
  size: Size;
  recognised?: Word[];
}

const wordsRead = async (document: BookDocument, { sheet, size, recognised }: WordsRequest): Promise<Word[]> =>
  readWords(recognised ?? (await document.words(sheet)), size);

const wordsOfBlock = (document: BookDocument, { sheets, sizes, recognised }: TextBlock): Promise<Word[][]> =>
  Promise.all(
    sheets.map((sheet, at) => wordsRead(document, { sheet, size: sizes[at]!, recognised: recognised.get(sheet) })),
  );

const withParts = (document: BookDocument) => ({
  document,
  painter: withReflow(createPainter(document)),
  geometry: createSheetGeometry(document),
  // The page asks for the most urgent first, and sharing the thread would only make that one later.
  inTurn: pLimit(1),
});
type Book = ReturnType<typeof withParts>;

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the table is its own type
export function createBookTasks(read: ReadRange, openDocument: OpenDocument) {
  const books = new Map<number, Promise<Book>>();

  function bookOf({ id, file, pageObjects }: BookRef): Promise<Book> {
    if (!books.has(id)) {
      const source: ByteSource = { size: file.size, read: (offset, length) => read(file.path, offset, length) };
      const opening = openDocument(source, { password: file.password, pageObjects }).then(withParts);
      opening.catch(() => books.delete(id));
      books.set(id, opening);
    }
    return books.get(id)!;
  }

  const task =
    <Params extends object, Result>(
      work: (book: Book, params: Params, signal: AbortSignal) => Result | Promise<Result>,
    ) =>
    async (params: Params & { book: BookRef }, signal: AbortSignal): Promise<Result> => {
      const book = await bookOf(params.book);
      return book.inTurn(() => {
        signal.throwIfAborted();
        return work(book, params, signal);
      });
    };

  return {
    wake: async () => {},
    open: task(({ document }) => document.sheetCount),
    async close({ id }: { id: number }) {
      const book = books.get(id);
      books.delete(id);
      const open = await book;
      await open?.inTurn(open.document.close);
    },
    sheets: task(({ document }, _, signal) => sheetsOf(document, signal)),
    describe: task(async ({ document }, _, signal) => ({
      outline: await document.outline(),
      metadata: await document.metadata(),
      hasTextLayer: await hasTextLayer(document, signal),
    })),
    words: task(({ document }, request: WordsRequest) => wordsRead(document, request)),
    pageText: task(async ({ document }, request: PageTextRequest & WordsRequest) => {
      const { sheet, side, cut, size } = request;
      const words = await wordsRead(document, request).catch(() => []);
      return pageTextOf(words, await document.links(sheet).catch(() => []), side, cut, size);
    }),
    paint: task(async ({ document, painter }, request: PaintRequest & { parts: Rect[] }, signal) => {
      // Type and reflow would repeat work for each strip.
      const isPlainScan = !request.frame.reflow && (await document.isScan(request.frame.sheet, signal));
      const bitmaps = await (isPlainScan ? paintEachStrip : paintStrips)(painter, request, signal);
      // A tile has neighbours to come, and a whole page has none.
      if (request.tile.w === request.size.width && request.tile.h === request.size.height) document.trim?.();
      return bitmaps;
    }),
    image: task(({ painter }, request: PaintRequest, signal) => painter.paint(request, signal, encode)),
    pieceImage: task(({ painter }, request: PaintRequest & InkedPiece, signal) =>
      painter.paint(request, signal, (picture) => encode(picture, request)),
    ),
    pixels: task(({ painter }, request: PaintRequest, signal) =>
      painter.paint(request, signal, ({ data, width, height }): Picture => ({ data: data.slice(), width, height })),
    ),
    sheetImage: task(async ({ document }, { sheet, size }: { sheet: number; size: Size }, signal) =>
      encode(await document.draw(wholeSheet(sheet, size), signal)),
    ),
    coverImage: task(async ({ document }, { sheet, size }: { sheet: number; size: Size }, signal) => {
      const picture = await document.draw(wholeSheet(sheet, size), signal);
      return isNearlyBlank(picture) ? null : encode(picture);
    }),
    findGutter: task(({ geometry }, request: SizedSheet, signal) => geometry.findGutter(request, signal)),
    findShape: task(({ geometry }, request: SizedSheet & ShapeRequest, signal) => geometry.findShape(request, signal)),
    findPrint: task(async ({ document, painter }, { frame }: { frame: PageFrame }, signal) => {
      const survey = await painter.surveyOf(frame.sheet, frame.sheetSize, signal);
      // All of a typeset page's words show in its pixels.
      return findPrint(survey, frame, survey && survey.kind !== 'typeset' ? await document.words(frame.sheet) : []);
    }),
    analyse: task(({ document, painter }, { frame }: { frame: PageFrame }, signal) =>
      analyse(document, painter, frame, signal),
    ),
    // Out of turn, so that the worker is not idle while a block's bytes are on their way.
    texts: async ({ book, sheets }: { book: BookRef; sheets: number[] }, signal: AbortSignal) =>
      (await bookOf(book)).document.texts(sheets, signal),
    outlineLines: task(async ({ document }, block: TextBlock) =>
      (await wordsOfBlock(document, block)).map(outlineLines),
    ),
    sheetLabels: task(async ({ document }, block: TextBlock & { book: BookRef }) =>
      (await wordsOfBlock(document, block)).map((words) => ({
        labels: sheetLabelsOf(words),
        // Search reads a DjVu by phrases, which is quick and may give a slightly different text.
        text: block.book.file.format === 'pdf' ? sheetTextOfRead(words) : null,
      })),
    ),
  };
}

export type BookTasks = ReturnType<typeof createBookTasks>;
