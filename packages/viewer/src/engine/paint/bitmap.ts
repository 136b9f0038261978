import type { Rect } from '@reader/pages';

/** A bitmap of a strip's size. `createImageBitmap` takes up to twice as long to copy pixels, or a part of a canvas. */
export function bitmapOf({ w, h }: Rect, fill: (context: OffscreenCanvasRenderingContext2D) => void): ImageBitmap {
  const canvas = new OffscreenCanvas(w, h);
  fill(canvas.getContext('2d', { willReadFrequently: true })!);
  const bitmap = canvas.transferToImageBitmap();
  // Safari frees a canvas only when it is emptied.
  Object.assign(canvas, { width: 0, height: 0 });
  return bitmap;
}
