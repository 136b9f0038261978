import type { Rect } from '@reader/pages';
import type { PaintRequest } from '../open-book.ts';
import { bitmapOf, imageDataOf } from './canvas.ts';
import type { Painter } from './painter.ts';

type PaintStrips = (
  painter: Painter,
  request: PaintRequest & { parts: Rect[] },
  signal: AbortSignal,
) => Promise<ImageBitmap[]>;

/** Paints one picture, and cuts it up. */
export const paintStrips: PaintStrips = (painter, request, signal) =>
  painter.paint(
    request,
    signal,
    (picture) =>
      picture.takeBitmaps?.(request.parts) ??
      request.parts.map((strip) =>
        bitmapOf(strip, (context) => context.putImageData(imageDataOf(picture), 0, -strip.y)),
      ),
  );

/** Needs no buffer or canvas of the whole picture's size. */
export const paintEachStrip: PaintStrips = async (painter, request, signal) => {
  const bitmaps: ImageBitmap[] = [];
  try {
    for (const strip of request.parts) {
      const tile = { ...request.tile, y: request.tile.y + strip.y, h: strip.h };
      bitmaps.push(...(await paintStrips(painter, { ...request, tile, parts: [{ ...strip, y: 0 }] }, signal)));
    }
    return bitmaps;
  } catch (error) {
    for (const bitmap of bitmaps) bitmap.close();
    throw error;
  }
};
