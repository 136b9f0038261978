import type { Size } from '@reader/pages';
import type { PdfPlatform } from './platform.ts';

/** A page at a phone's width, and its survey. */
const MOST_PIXELS = 3e6;
/** Crops differ a little from page to page, so a canvas may be this much larger than its picture. */
const MOST_SURPLUS = 1.2;

/** Oldest first. New memory costs as much as drawing a page of text, since the system hands it over bit by bit. */
const spares = new Set<OffscreenCanvas>();
let allowedPixels = MOST_PIXELS;

const areaOf = ({ width, height }: Size): number => width * height;

/** Safari frees a canvas only when it is emptied. */
export const empty = (canvas: OffscreenCanvas): void => void Object.assign(canvas, { width: 0, height: 0 });

/** Of this size or a little larger. It may still show an earlier picture. */
export function takeCanvas(size: Size, platform: PdfPlatform): OffscreenCanvas {
  const fits = (canvas: OffscreenCanvas): boolean =>
    canvas.width >= size.width && canvas.height >= size.height && areaOf(canvas) <= MOST_SURPLUS * areaOf(size);
  const spare = [...spares].find(fits);
  if (spare) spares.delete(spare);
  return spare ?? platform.createCanvas(size.width, size.height);
}

function shrinkTo(mostPixels: number): void {
  let pixels = [...spares].reduce((sum, spare) => sum + areaOf(spare), 0);
  for (const oldest of spares) {
    if (pixels <= mostPixels) return;
    pixels -= areaOf(oldest);
    spares.delete(oldest);
    empty(oldest);
  }
}

export function giveBack(canvas: OffscreenCanvas): void {
  // A damaged page can leave a group open, and with it a transform and a clip.
  if (!canvas.getContext('2d')!.getTransform().isIdentity) return empty(canvas);
  spares.add(canvas);
  shrinkTo(allowedPixels);
}

/** A heavy page needs the memory, and its canvas is a small part of its time. */
export function keepSpares(isWanted: boolean): void {
  shrinkTo((allowedPixels = isWanted ? MOST_PIXELS : 0));
}
