import type { DrawBitonal, PackedImage } from '@reader/djvu';
import {
  boundsOf,
  chain,
  clamp,
  cornersOf,
  invert,
  type Matrix,
  type Point,
  type Rect,
  type Size,
  transform,
} from '@reader/pages';
import { pixelsOf } from '../../paint/pixels.ts';
import type { PdfPlatform } from './platform.ts';

/** An image is never unpacked at more than this many times its own size. The canvas does the rest. */
const MOST_ENLARGEMENT = 16;
/** Unpacking in bands needs no buffer the size of a page. */
const BAND_PIXELS = 500_000;

/** An image as pdf.js draws it: over the unit square, from its top left corner at (0, 1). */
interface CanvasImage extends Size {
  bitmap: OffscreenCanvas;
}

/** Called by our patch to pdf.js, in place of drawing `image`. A stencil is clear where other images are white. */
export type PaintPacked = (
  context: OffscreenCanvasRenderingContext2D,
  image: PackedImage,
  isStencil: boolean,
  paint: (part: CanvasImage) => void,
) => void;

/** The image at the canvas's resolution. Its corners lie on whole pixels, so an upright one is not resampled again. */
function gridOf(image: Size, toCanvas: Matrix): { size: Size; gridToCanvas: Matrix } {
  const corner = (x: number, y: number): Point => {
    const exact = transform(toCanvas, { x, y });
    return { x: Math.round(exact.x), y: Math.round(exact.y) };
  };
  const origin = corner(0, 1);
  function axis({ x, y }: Point, stored: number): [count: number, stepX: number, stepY: number] {
    const count = clamp(Math.round(Math.hypot(x - origin.x, y - origin.y)), 1, MOST_ENLARGEMENT * stored);
    return [count, (x - origin.x) / count, (y - origin.y) / count];
  }
  const [[width, a, b], [height, c, d]] = [axis(corner(1, 1), image.width), axis(corner(0, 0), image.height)];
  return { size: { width, height }, gridToCanvas: [a, b, c, d, origin.x, origin.y] };
}

/** Null when none of it is on the canvas, or it is squashed flat. */
function regionOn({ width, height }: Size, grid: Size, gridToCanvas: Matrix): Rect | null {
  const toGrid = invert(gridToCanvas);
  const seen = boundsOf(cornersOf({ x: 0, y: 0, w: width, h: height }).map((corner) => transform(toGrid, corner)));
  const [x, y] = [Math.max(0, Math.floor(seen.x)), Math.max(0, Math.floor(seen.y))];
  const w = Math.min(grid.width, Math.ceil(seen.x + seen.w)) - x;
  const h = Math.min(grid.height, Math.ceil(seen.y + seen.h)) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

/**
 * A black-and-white scan stays at one bit a pixel, and only what shows is unpacked, at the size shown. Left to itself,
 * pdf.js would make 135 MB of a page scanned at 600 dpi.
 */
export function createPackedPainter(draw: DrawBitonal, platform: PdfPlatform): PaintPacked {
  return (context, image, isStencil, paint) => {
    const before = context.getTransform();
    const { size, gridToCanvas } = gridOf(image, [before.a, before.b, before.c, before.d, before.e, before.f]);
    const region = regionOn(context.canvas, size, gridToCanvas);
    if (!region) return;

    const { x, y, w: width, h: height } = region;
    const bitmap = platform.createCanvas(width, height);
    const target = bitmap.getContext('2d', { willReadFrequently: true })!;
    const rows = Math.ceil(BAND_PIXELS / width);
    const band = target.createImageData(width, Math.min(rows, height));
    for (let top = 0; top < height; top += rows) {
      const drawn = draw(
        image,
        { size, region: { x, y: y + top, w: width, h: Math.min(rows, height - top) } },
        band.data,
      );
      if (isStencil) pixelsOf(drawn).forEach((grey, at, pixels) => (pixels[at] = ~grey << 24));
      target.putImageData(band, 0, top);
    }
    platform.discard?.(band.data.buffer);

    context.setTransform(...chain([width, 0, 0, -height, x, y + height], gridToCanvas));
    paint({ bitmap, width, height });
    context.setTransform(before);
    Object.assign(bitmap, { width: 0, height: 0 });
  };
}
