import type { Rect, Size } from '@reader/pages';
import type { PDFPageProxy } from '#pdfjs';
import { bitmapOf, contextOf } from '../../paint/canvas.ts';
import type { Drawing, DrawnPicture } from '../document.ts';
import { finishUnlessCancelled } from './interpret.ts';
import type { PdfPlatform } from './platform.ts';
import { giveBack, takeCanvas } from './spare-canvas.ts';

const BAND_PIXELS = 60_000;

/** Each reading makes a buffer. Small ones that are freed at once take half the time, and leave no garbage. */
function readPixels(
  canvas: OffscreenCanvas,
  { width, height }: Size,
  platform: PdfPlatform,
  into?: Uint8ClampedArray,
): Uint8ClampedArray {
  const pixels = into?.subarray(0, 4 * width * height) ?? new Uint8ClampedArray(4 * width * height);
  const rows = Math.ceil(BAND_PIXELS / width);
  for (let top = 0; top < height; top += rows) {
    const { data } = contextOf(canvas).getImageData(0, top, width, Math.min(rows, height - top));
    pixels.set(data, 4 * width * top);
    platform.discard?.(data.buffer);
  }
  giveBack(canvas);
  return pixels;
}

async function cutUp(canvas: OffscreenCanvas, strips: Rect[]): Promise<ImageBitmap[]> {
  const isWhole = strips.length === 1 && strips[0]!.w === canvas.width && strips[0]!.h === canvas.height;
  // A bitmap of all of a canvas shares its pixels, for as long as neither changes.
  const bitmaps = isWhole
    ? [await createImageBitmap(canvas)]
    : strips.map((strip) => bitmapOf(strip, (context) => context.drawImage(canvas, 0, -strip.y)));
  giveBack(canvas);
  return bitmaps;
}

/** Reads the pixels back only if someone asks for them: that takes longer than drawing a page of text. */
function pictureOn(canvas: OffscreenCanvas, size: Size, platform: PdfPlatform, into?: Uint8ClampedArray): DrawnPicture {
  let data: Uint8ClampedArray | undefined;
  return {
    ...size,
    get data() {
      return (data ??= readPixels(canvas, size, platform, into));
    },
    takeBitmaps: (strips) => (data ? null : cutUp(canvas, strips)),
  };
}

/** `reaches` picks the instructions to follow. */
export async function drawPage(
  page: PDFPageProxy,
  { size, region, into, reaches }: Drawing & { into?: Uint8ClampedArray; reaches(index: number): boolean },
  platform: PdfPlatform,
  signal: AbortSignal,
): Promise<DrawnPicture> {
  signal.throwIfAborted();
  const natural = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: size.width / natural.width });
  // Any stretch makes thin lines three times slower to draw, so mere rounding is not made up for.
  const stretch = Math.round(viewport.height) === size.height ? 1 : size.height / viewport.height;
  const drawn = { width: region.w, height: region.h };
  const canvas = takeCanvas(drawn, platform);
  const task = page.render({
    canvas: canvas as unknown as HTMLCanvasElement,
    viewport,
    transform: [1, 0, 0, stretch, -region.x, -region.y],
    operationsFilter: reaches,
  });
  task.onContinue = platform.pause;
  await finishUnlessCancelled(task, signal);
  return pictureOn(canvas, drawn, platform, into);
}
