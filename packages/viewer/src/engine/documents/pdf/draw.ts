import { boundsOf, type Picture, type Rect } from '@reader/pages';
import type { PDFPageProxy } from '#pdfjs';
import type { PDFOperatorList } from 'pdfjs-dist/types/src/display/api.js';
import { ViewerFailure } from '../../../protocol/failure.ts';
import type { Drawing, DrawnPicture } from '../document.ts';
import type { PdfPlatform } from './platform.ts';
import { isScan, mayShowScannedPaper } from './scanned.ts';

const BAND_PIXELS = 60_000;

export interface Drawn {
  picture: DrawnPicture;
  isClean: boolean;
  isScan(): boolean;
}

/** pdf.js skips an image that it can't decode, which would show a damaged scan as an empty page. */
function isLostScan(page: PDFPageProxy, picture: Picture): boolean {
  const images = [...(page.objs as Iterable<[string, unknown]>)];
  return images.length > 0 && images.every(([, image]) => !image) && picture.data.every((value) => value === 255);
}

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

/** `recordImages` fills in what `imagesOf` reads. `dryRun` reads the page's instructions and follows none. */
export async function drawPage(
  page: PDFPageProxy,
  {
    size,
    region,
    into,
    recordImages = false,
    dryRun = false,
  }: Drawing & { into?: Uint8ClampedArray; recordImages?: boolean; dryRun?: boolean },
  platform: PdfPlatform,
  signal: AbortSignal,
): Promise<Drawn> {
  signal.throwIfAborted();
  const natural = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: size.width / natural.width });
  const canvas = platform.createCanvas(region.w, region.h);
  // With an alpha channel, text is smoothed in greys and not for the stripes of one kind of screen.
  canvas.getContext('2d', { willReadFrequently: true });
  let operators: PDFOperatorList = { fnArray: [], argsArray: [] };
  const task = page.render({
    canvas: canvas as unknown as HTMLCanvasElement,
    viewport,
    transform: [1, 0, 0, size.height / viewport.height, -region.x, -region.y],
    recordImages,
    // The one way to see the instructions without having the page interpreted again.
    operationsFilter(_: number, all: PDFOperatorList) {
      operators = all;
      return !dryRun;
    },
  });
  task.onContinue = platform.pause;
  const cancel = (): void => task.cancel();
  signal.addEventListener('abort', cancel);
  try {
    await task.promise;
    const picture = pictureOn(canvas, platform, into);
    const isWhole = region.w === size.width && region.h === size.height;
    if (isWhole && isLostScan(page, picture)) throw new ViewerFailure('damaged', 'Its image could not be decoded');
    return { picture, isClean: !mayShowScannedPaper(page, operators), isScan: () => isScan(page, operators) };
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

/** pdf.js records three corners of each image, in fractions of the canvas. */
export function imagesOf(page: PDFPageProxy): Rect[] {
  const values = (page.imageCoordinates ?? []) as ArrayLike<number>;
  return Array.from({ length: values.length / 6 }, (_, image) =>
    boundsOf([0, 2, 4].map((corner) => ({ x: values[6 * image + corner]!, y: values[6 * image + corner + 1]! }))),
  );
}
