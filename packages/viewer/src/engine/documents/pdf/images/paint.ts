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
import { contextOf } from '../../../paint/canvas.ts';
import { pixelsOf } from '../../../paint/pixels.ts';
import type { PdfPlatform } from '../platform.ts';
import { type Colours, drawNow, free } from './decode.ts';
import type { DeferredImage } from './large-images.ts';

/** An image is never unpacked at more than this many times its own size. The canvas does the rest. */
const MOST_ENLARGEMENT = 16;
/** Painting in bands needs no canvas the size of a page. */
const BAND_PIXELS = 200_000;

/** `paint` is pdf.js's own drawing of a picture: over the unit square, from its top left corner at (0, 1). */
type Painter<Image> = (
  context: OffscreenCanvasRenderingContext2D,
  image: Image,
  paint: (part: Colours) => void,
) => void;

/** Called by our patches to pdf.js, in place of its drawing of a large image or stencil. */
export interface ImagePainters {
  paintImage: Painter<DeferredImage>;
  paintStencil: Painter<PackedImage>;
}

/** What shows where a packed image has ink, and where it has none. */
type Inking = 'black on white' | 'stencil' | Colours;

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
export function createImagePainters(draw: DrawBitonal, platform: PdfPlatform): ImagePainters {
  function unpack(
    image: PackedImage,
    size: Size,
    region: Rect,
    inking: Inking,
    onto: OffscreenCanvas,
    band: ImageData,
  ): void {
    const target = contextOf(onto);
    const pixels = pixelsOf(draw(image, { size, region }, band.data));
    if (inking !== 'black on white') for (let at = 0; at < pixels.length; at++) pixels[at] = ~pixels[at]! << 24;
    target.putImageData(band, 0, 0);
    if (typeof inking === 'object') {
      target.globalCompositeOperation = 'source-in';
      target.drawImage(inking.bitmap, -region.x, -region.y, size.width, size.height);
    }
  }

  const paintPacked =
    (inking: Inking): Painter<PackedImage> =>
    (context, image, paint) => {
      const before = context.getTransform();
      const { size, gridToCanvas } = gridOf(image, [before.a, before.b, before.c, before.d, before.e, before.f]);
      const region = regionOn(context.canvas, size, gridToCanvas);
      if (!region) return;
      const { x, y, w: width, h } = region;
      // Bands that are resampled would show their seams.
      const rows = gridToCanvas.every(Number.isInteger) ? Math.min(h, Math.ceil(BAND_PIXELS / width)) : h;
      const bitmap = platform.createCanvas(width, rows);
      const band = contextOf(bitmap).createImageData(width, rows);
      for (let top = y; top < y + h; top += rows) {
        const height = Math.min(rows, y + h - top);
        if (height < rows) bitmap.height = height;
        unpack(image, size, { x, y: top, w: width, h: height }, inking, bitmap, band);
        context.setTransform(...chain([width, 0, 0, -height, x, top + height], gridToCanvas));
        paint({ bitmap, width, height });
        if (rows < h) drawNow(context);
      }
      context.setTransform(before);
      platform.discard?.(band.data.buffer);
      free({ bitmap, width, height: rows });
    };

  return {
    paintStencil: paintPacked('stencil'),
    paintImage(context, { decoded }, paint) {
      if (decoded?.mask) return paintPacked(decoded.colours ?? 'black on white')(context, decoded.mask, paint);
      if (!decoded?.colours) return;
      const [before, { x, y, w, h }] = [context.getTransform(), decoded.part];
      context.transform(w, 0, 0, h, x, 1 - y - h);
      paint(decoded.colours);
      context.setTransform(before);
    },
  };
}
