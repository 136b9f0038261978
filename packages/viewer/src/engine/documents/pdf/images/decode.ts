import type { PackedImage } from '@reader/djvu';
import { clamp, type Rect, type Size, WHOLE } from '@reader/pages';
import { ImageKind } from '#pdfjs';
import { ViewerFailure } from '../../../../protocol/failure.ts';
import { contextOf, empty } from '../../../paint/canvas.ts';
import { pack, pixelsOf } from '../../../paint/pixels.ts';
import { MAX_PICTURE_PIXELS } from '../../document.ts';
import type { PdfPlatform } from '../platform.ts';
import { createJpegCropper, type JpegCropper } from './jpeg-crop.ts';
import { jpegFile } from './jpeg-header.ts';
import { asBlackAndWhite, asPlainJpeg, halveJpeg2000, type ParsedImage, takeMask } from './parsed-image.ts';

export interface Colours extends Size {
  bitmap: ImageBitmap | OffscreenCanvas;
}

/** An image that is black and white has only a mask, and one that has no mask is opaque. */
export interface DecodedImage {
  mask?: PackedImage;
  colours?: Colours;
  /** The part of the image that `colours` shows, in fractions of it. */
  part: Rect;
  /** How often the stored size was halved. 0 also where no finer picture can be had. */
  halvings: number;
}

/** A layered scan's mask holds the shapes of its letters, so their colours need not be fine. */
const MOST_INK_PIXELS = 1e6;
/** Of an image that can only be decoded whole: a poster of A1 at 300 dpi, in four colours. */
const MOST_SAMPLE_BYTES = 280e6;
const STRIP_PIXELS = 3e6;
const BAND_PIXELS = 60_000;
/** Of a canvas, in every browser. */
const LONGEST_SIDE = 16_384;

/** How many halvings leave no more than `most` pixels. */
export const halvingsWithin = ({ width, height }: Size, most: number): number =>
  Math.max(0, Math.ceil(Math.log2((width * height) / most) / 2));

export function free({ bitmap }: Colours): void {
  if ('getContext' in bitmap) empty(bitmap);
  // Under Node, an image has no `close`.
  else bitmap.close?.();
}

/** A canvas puts off its drawing, and holds every picture that it was given, until a pixel is read. */
export const drawNow = (context: OffscreenCanvasRenderingContext2D): unknown => context.getImageData(0, 0, 1, 1);

/** Halving averages every pixel in, which one larger step would not. */
function halved(colours: Colours, times: number, platform: PdfPlatform): Colours {
  if (times <= 0) return colours;
  const [width, height] = [Math.ceil(colours.width / 2), Math.ceil(colours.height / 2)];
  const bitmap = platform.createCanvas(width, height);
  contextOf(bitmap).drawImage(colours.bitmap, 0, 0, width, height);
  drawNow(contextOf(bitmap));
  free(colours);
  return halved({ bitmap, width, height }, times - 1, platform);
}

const coloursOf = (bitmap: ImageBitmap): Colours => ({ bitmap, width: bitmap.width, height: bitmap.height });

/** `wanted` is in the image's pixels. It is decoded in strips, so that a large part costs little memory. */
export async function decodeJpegPart(
  cropper: JpegCropper,
  wanted: Rect,
  halvings: number,
  platform: PdfPlatform,
): Promise<{ colours: Colours; rect: Rect }> {
  const rect = cropper.grown(wanted);
  const scale = 2 ** -halvings;
  const [width, height] = [Math.ceil(rect.w * scale), Math.ceil(rect.h * scale)];
  const bitmap = platform.createCanvas(width, height);
  // A strip is of whole units of blocks, and of whole pixels when halved.
  const step = 3 * 2 ** Math.max(5, halvings);
  const rows = step * Math.ceil(STRIP_PIXELS / rect.w / step);
  for (let top = 0; top < rect.h; top += rows) {
    const file = cropper.crop({ ...rect, y: rect.y + top, h: Math.min(rows, rect.h - top) });
    const strip = halved(coloursOf(await platform.decodeJpeg(file)), halvings, platform);
    contextOf(bitmap).drawImage(strip.bitmap, 0, top * scale);
    drawNow(contextOf(bitmap));
    free(strip);
  }
  return { colours: { bitmap, width, height }, rect };
}

/** In bands, since a buffer for the whole would wait for the garbage collector. `samples` are RGB, or RGBA. */
function canvasWith(
  samples: Uint8ClampedArray,
  channels: number,
  { width, height }: Size,
  platform: PdfPlatform,
): OffscreenCanvas {
  const canvas = platform.createCanvas(width, height);
  const rows = Math.min(height, Math.ceil(BAND_PIXELS / width));
  const band = contextOf(canvas).createImageData(width, rows);
  const pixels = pixelsOf(band);
  for (let top = 0; top < height; top += rows) {
    let from = channels * width * top;
    // An image that is cut short is clear from there on.
    const count = clamp(Math.floor((samples.length - from) / channels), 0, pixels.length);
    pixels.fill(0, count);
    if (channels === 4) band.data.set(samples.subarray(from, from + 4 * count));
    else for (let at = 0; at < count; at++) pixels[at] = pack(samples[from++]!, samples[from++]!, samples[from++]!);
    contextOf(canvas).putImageData(band, 0, top);
  }
  return canvas;
}

async function decodeWithPdfjs(image: ParsedImage, platform: PdfPlatform): Promise<Colours> {
  // Asked for a bitmap, pdf.js reduces the image to what a canvas can hold.
  const isTooLarge =
    image.drawWidth * image.drawHeight > MAX_PICTURE_PIXELS ||
    Math.max(image.drawWidth, image.drawHeight) > LONGEST_SIDE;
  const asBitmap = isTooLarge && typeof OffscreenCanvas !== 'undefined';
  const { bitmap, data, kind, width, height } = await image.createImageData(image.bpc === 1, asBitmap);
  if (bitmap) return { bitmap, width, height };
  const canvas = canvasWith(data!, kind === ImageKind.RGB_24BPP ? 3 : 4, { width, height }, platform);
  platform.discard?.(data!.buffer as ArrayBuffer);
  return { bitmap: canvas, width, height };
}

/** At the size asked for, or finer. */
async function decodeColours(image: ParsedImage, halvings: number, platform: PdfPlatform): Promise<Colours> {
  const jpeg = asPlainJpeg(image);
  if (jpeg && jpeg.width * jpeg.height <= MAX_PICTURE_PIXELS) {
    // pdf.js's own decoder is ten times slower, but forgives more damage.
    return platform.decodeJpeg(jpegFile(jpeg)).then(coloursOf, () => decodeWithPdfjs(image, platform));
  }
  // Where there is an ImageDecoder, pdf.js has it stop at a canvas's size.
  if (jpeg && typeof ImageDecoder !== 'undefined') return decodeWithPdfjs(image, platform);
  const cropper = jpeg && createJpegCropper(jpeg);
  if (cropper) {
    return (await decodeJpegPart(cropper, { x: 0, y: 0, w: jpeg.width, h: jpeg.height }, halvings, platform)).colours;
  }
  halveJpeg2000(image, halvings);
  const { width, height, numComps, bpc } = image;
  if ((width * height * numComps * bpc) / 8 > MOST_SAMPLE_BYTES) {
    throw new ViewerFailure('over-limit', `It has an image of ${width} × ${height} pixels`);
  }
  return decodeWithPdfjs(image, platform);
}

/** All of an image, halved as often as its place on the screen allows, and at least until a canvas can hold it. */
export async function decodeImage(
  image: ParsedImage,
  { allowed, isScan }: { allowed: number; isScan: boolean },
  platform: PdfPlatform,
): Promise<DecodedImage> {
  const blackAndWhite = await asBlackAndWhite(image);
  if (blackAndWhite) return { mask: blackAndWhite, part: WHOLE, halvings: 0 };
  const decodeMask = takeMask(image);
  const stored = { width: image.width, height: image.height };
  const already = image.jpxDecoderOptions?.reducePower ?? 0;
  const fewest = halvingsWithin(stored, decodeMask && isScan ? MOST_INK_PIXELS : MAX_PICTURE_PIXELS);
  const halvings = Math.max(allowed - already, fewest);
  const decoded = await decodeColours(image, halvings + already, platform);
  // A finer mask of many shades makes the picture larger than the image, and holds its detail.
  const left = image.smask || image.mask ? 0 : halvings - Math.round(Math.log2(stored.width / decoded.width));
  const colours = halved(decoded, left, platform);
  return { colours, mask: await decodeMask?.(), part: WHOLE, halvings: halvings > fewest ? halvings + already : 0 };
}
