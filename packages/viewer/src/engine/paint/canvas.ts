import type { Picture, Rect } from '@reader/pages';

/** On the CPU, to be read back. With an alpha channel, text is smoothed in greys and not for one screen's stripes. */
export const contextOf = (canvas: OffscreenCanvas): OffscreenCanvasRenderingContext2D =>
  canvas.getContext('2d', { willReadFrequently: true })!;

/** Safari frees a canvas only when it is emptied. */
export const empty = (canvas: OffscreenCanvas): void => void Object.assign(canvas, { width: 0, height: 0 });

export const imageDataOf = ({ data, width, height }: Picture): ImageData =>
  new ImageData(data as Uint8ClampedArray<ArrayBuffer>, width, height);

/** A bitmap of a strip's size. `createImageBitmap` takes up to twice as long to copy pixels, or a part of a canvas. */
export function bitmapOf({ w, h }: Rect, fill: (context: OffscreenCanvasRenderingContext2D) => void): ImageBitmap {
  const canvas = new OffscreenCanvas(w, h);
  fill(contextOf(canvas));
  const bitmap = canvas.transferToImageBitmap();
  empty(canvas);
  return bitmap;
}
