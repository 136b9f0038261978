import { frameOf, type InkStroke, type Rect, strokePath } from '@reader/pages';
import { DAY_COLOURS, type EncodedImage, ViewerFailure } from '../protocol/index.ts';
import type { Book } from './book.ts';
import { wholeOf } from './documents/document.ts';
import { encodeCanvas } from './encode.ts';

export interface PieceRequest {
  sheet: number;
  /** In fractions of the sheet. */
  rect: Rect;
  width: number;
  ink: { strokes: readonly InkStroke[]; colour: string };
}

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
  const tile = wholeOf(size);
  const [print] = await book.paint({ frame, size, tile, colours: DAY_COLOURS, parts: [tile] }, signal);

  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.drawImage(print!, 0, 0);
  print!.close();
  const whole = { width: size.width / rect.w, height: size.height / rect.h };
  context.translate(-rect.x * whole.width, -rect.y * whole.height);
  context.fillStyle = ink.colour;
  for (const stroke of ink.strokes) {
    context.globalCompositeOperation = stroke.tool === 'highlighter' ? 'multiply' : 'source-over';
    context.fill(new Path2D(strokePath(stroke, whole)));
  }
  return encodeCanvas(canvas);
}
