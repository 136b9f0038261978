import { element } from '../dom.ts';

/*
 * Chromium keeps a copy of each canvas's pixels for its compositor. A new copy costs four times as much as filling an
 * old one, and an old one is filled only by its own canvas, at the same size, once the compositor has given it back.
 */

/** The newest spares, about a page's worth, wait for a bitmap of their own size. */
const KEPT_FOR_THEIR_SIZE = 3;

/** Oldest first, each with the size that it showed last. */
const spares = new Map<HTMLCanvasElement, string>();
/** A spare spends one frame here, off the screen. The compositor then takes its one blank pixel for the old copy. */
const blankingArea = element('div', 'blanking', { 'aria-hidden': 'true' });
const blanking = new Map<HTMLCanvasElement, string>();

const sizeOf = ({ width, height }: ImageBitmap | HTMLCanvasElement): string => `${width}x${height}`;

function takeSpare(size: string): HTMLCanvasElement | undefined {
  const all = [...spares.keys()];
  const spare = all.find((canvas) => spares.get(canvas) === size) ?? all.slice(0, -KEPT_FOR_THEIR_SIZE)[0];
  if (spare) spares.delete(spare);
  return spare;
}

/** The canvas takes the bitmap over. */
export function canvasShowing(bitmap: ImageBitmap): HTMLCanvasElement {
  const canvas = takeSpare(sizeOf(bitmap)) ?? document.createElement('canvas');
  Object.assign(canvas, { width: bitmap.width, height: bitmap.height });
  canvas.getContext('bitmaprenderer', { alpha: false })?.transferFromImageBitmap(bitmap);
  return canvas;
}

function finishBlanking(): void {
  for (const [canvas, size] of blanking) spares.set(canvas, size);
  blanking.clear();
  blankingArea.replaceChildren();
  blankingArea.remove();
}

/** Frees the bitmap now, not at the next garbage collection, and keeps the canvas for another. */
export function releaseCanvas(canvas: HTMLCanvasElement): void {
  if (blanking.size === 0) {
    document.body.append(blankingArea);
    requestAnimationFrame(() => setTimeout(finishBlanking));
  }
  blanking.set(canvas, sizeOf(canvas));
  // Null brings a blank bitmap of the canvas's size.
  canvas.width = canvas.height = 1;
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(null);
  blankingArea.append(canvas);
}
