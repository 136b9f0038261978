import { type Annotation, live, type PiecePicture, pieceOf, pieceSize } from '@reader/core';
import type { Size } from '@reader/pages';
import pLimit from 'p-limit';
import { bookFileOf, currentCatalogue, isOnDevice } from '@/data';
import { viewer } from '@/services/viewer/viewer';

/** About 200 dpi on paper, and sharp on a phone. */
const PIXELS_PER_POINT = 2.8;

/** The viewer opens each book to draw from it, so a list of many takes only as many at once as it has workers. */
const inTurn = pLimit(2);

/** Undefined where the annotation has no piece, or its book can't be read here. It is then shown without. */
export async function loadPiecePicture(
  annotation: Annotation,
  sheetSize: Size,
  signal?: AbortSignal,
): Promise<PiecePicture | undefined> {
  const { bookId, sheet, strokes, color } = annotation;
  const [book, rect] = [live(currentCatalogue().book[bookId]), pieceOf(annotation, sheetSize)];
  if (!book || !rect || !isOnDevice(bookId)) return undefined;
  const width = Math.ceil(pieceSize(rect, sheetSize).width * PIXELS_PER_POINT);
  const request = { file: await bookFileOf(book), sheet, rect, width, ink: { strokes, colour: color } };
  return inTurn(() => viewer.call('pieceImage', request, signal)).then(
    (image) => ({ ...image, rect }),
    () => undefined,
  );
}
