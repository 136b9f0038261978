import type { PDFPageProxy } from '#pdfjs';
import type { Drawing, DrawnPicture } from '../document.ts';
import { finishUnlessCancelled } from './interpret.ts';
import type { PdfPlatform } from './platform.ts';

const BAND_PIXELS = 60_000;

/** Each reading makes a buffer. Small ones that are freed at once take half the time, and leave no garbage. */
function readPixels(canvas: OffscreenCanvas, platform: PdfPlatform, into?: Uint8ClampedArray): Uint8ClampedArray {
  const { width, height } = canvas;
  const pixels = into?.subarray(0, 4 * width * height) ?? new Uint8ClampedArray(4 * width * height);
  const rows = Math.ceil(BAND_PIXELS / width);
  for (let top = 0; top < height; top += rows) {
    const { data } = canvas.getContext('2d')!.getImageData(0, top, width, Math.min(rows, height - top));
    pixels.set(data, 4 * width * top);
    platform.discard?.(data.buffer);
  }
  return pixels;
}

/** Reads the pixels back only if someone asks for them: that takes longer than drawing a page of text. */
function pictureOn(canvas: OffscreenCanvas, platform: PdfPlatform, into?: Uint8ClampedArray): DrawnPicture {
  const { width, height } = canvas;
  let data: Uint8ClampedArray | undefined;
  function emptying<Value>(value: Value): Value {
    // Safari frees a canvas only when it is emptied.
    Object.assign(canvas, { width: 0, height: 0 });
    return value;
  }
  return {
    width,
    height,
    get data() {
      return (data ??= emptying(readPixels(canvas, platform, into)));
    },
    takeBitmap: () => (data ? null : emptying(canvas.transferToImageBitmap())),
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
  const canvas = platform.createCanvas(region.w, region.h);
  // With an alpha channel, text is smoothed in greys and not for the stripes of one kind of screen.
  canvas.getContext('2d', { willReadFrequently: true });
  const task = page.render({
    canvas: canvas as unknown as HTMLCanvasElement,
    viewport,
    transform: [1, 0, 0, stretch, -region.x, -region.y],
    operationsFilter: reaches,
  });
  task.onContinue = platform.pause;
  await finishUnlessCancelled(task, signal);
  return pictureOn(canvas, platform, into);
}
