import { frameOf, type InkStroke, type Rect, strokePath } from '@reader/pages';
import { DAY_COLOURS, type EncodedImage, ViewerFailure } from '../protocol/index.ts';
import type { Book } from './book.ts';
import { wholeOf } from './documents/document.ts';

export interface PieceRequest {
  sheet: number;
  /** In fractions of the sheet. */
  rect: Rect;
  width: number;
  ink: { strokes: readonly InkStroke[]; colour: string };
}

export type InkedPiece = Pick<PieceRequest, 'rect' | 'ink'>;

/** Part of a sheet by day, with ink on it. It is not flattened, so the ink needs no mapping. */
export async function pieceImage(
  book: Book,
  { sheet, rect, width, ink }: PieceRequest,
  signal: AbortSignal,
): Promise<EncodedImage> {
  const sheetSize = book.sheets[sheet];
  if (!sheetSize) throw new ViewerFailure('internal', `There is no sheet ${sheet}`);
  const insets = { left: rect.x, top: rect.y, right: 1 - rect.x - rect.w, bottom: 1 - rect.y - rect.h };
  const frame = frameOf({ sheet, side: 'whole' }, sheetSize, {}, insets);
  const size = { width, height: Math.max(1, Math.round((width * frame.size.height) / frame.size.width)) };
  const request = { frame, size, tile: wholeOf(size), colours: DAY_COLOURS };
  return book.run('pieceImage', sheet, { ...request, rect, ink }, signal);
}

/** On a picture of the part `rect` of a sheet. */
export function drawInk(context: OffscreenCanvasRenderingContext2D, { rect, ink }: InkedPiece): void {
  const whole = { width: context.canvas.width / rect.w, height: context.canvas.height / rect.h };
  context.translate(-rect.x * whole.width, -rect.y * whole.height);
  context.fillStyle = ink.colour;
  for (const stroke of ink.strokes) {
    context.globalCompositeOperation = stroke.tool === 'highlighter' ? 'multiply' : 'source-over';
    context.fill(new Path2D(strokePath(stroke, whole)));
  }
}
