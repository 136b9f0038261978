import type { Size } from '@reader/pages';
import { contextOf, empty } from '../../paint/canvas.ts';
import type { PdfPlatform } from './platform.ts';

/** Enough for a page as it is analysed, and for the pieces of it that reflowed screenfuls need. */
const MOST_PIXELS = 5.5e6;

/** New memory costs as much as drawing a page of text, since the system hands it over bit by bit. */
let spare: OffscreenCanvas | null = null;
let allowedPixels = MOST_PIXELS;

const areaOf = ({ width, height }: Size): number => width * height;

/** Of this size or larger, and clipped to this size. It may still show an earlier picture. */
export function takeCanvas(size: Size, platform: PdfPlatform): OffscreenCanvas {
  const last = spare ?? size;
  const both = { width: Math.max(size.width, last.width), height: Math.max(size.height, last.height) };
  const { width, height } = areaOf(both) <= allowedPixels ? both : size;
  const canvas = spare?.width === width && spare.height === height ? spare : platform.createCanvas(width, height);
  if (spare && spare !== canvas) empty(spare);
  spare = null;
  const context = contextOf(canvas);
  context.save();
  context.beginPath();
  context.rect(0, 0, size.width, size.height);
  context.clip();
  context.beginPath();
  return canvas;
}

export function giveBack(canvas: OffscreenCanvas): void {
  const context = contextOf(canvas);
  // A damaged page can leave a group open, and with it a transform and a clip.
  if (spare || areaOf(canvas) > allowedPixels || !context.getTransform().isIdentity) return empty(canvas);
  context.restore();
  spare = canvas;
}

/** A heavy page needs the memory, and its canvas is a small part of its time. */
export function keepSpareCanvas(isWanted: boolean): void {
  allowedPixels = isWanted ? MOST_PIXELS : 0;
  if (isWanted || !spare) return;
  empty(spare);
  spare = null;
}
