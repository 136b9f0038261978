import { centreOf, type Rect, type Size } from '@reader/pages';

/** In device pixels. */
export const TILE_SIDE = 768;
export const MAX_PICTURE_PIXELS = 6_000_000;
/** The largest texture that every phone can hold. */
export const MAX_PICTURE_SIDE = 4096;

export const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** The size of one picture of a whole page: the size asked for, unless that is too much for one bitmap. */
export function cappedSize(size: Size): Size {
  const { width, height } = size;
  return scaled(
    size,
    Math.min(1, Math.sqrt(MAX_PICTURE_PIXELS / (width * height)), MAX_PICTURE_SIDE / Math.max(width, height)),
  );
}

/** The tiles that cover what `window` shows of a page of `size` pixels lying at `box`, from the middle outwards. */
export function tilesInView(size: Size, box: Rect, window: Rect): Rect[] {
  function starts(from: number, length: number, pixels: number): number[] {
    const [first, end] = [Math.max(0, from * pixels), Math.min(1, from + length) * pixels];
    const found: number[] = [];
    for (let start = first - (first % TILE_SIDE); start < end && first < end; start += TILE_SIDE)
      found.push(Math.round(start));
    return found;
  }
  const seen = {
    x: (window.x - box.x) / box.w,
    y: (window.y - box.y) / box.h,
    w: window.w / box.w,
    h: window.h / box.h,
  };
  const middle = centreOf(seen);
  const distance = (tile: Rect): number =>
    Math.hypot(centreOf(tile).x - middle.x * size.width, centreOf(tile).y - middle.y * size.height);
  const columns = starts(seen.x, seen.w, size.width);
  return starts(seen.y, seen.h, size.height)
    .flatMap((y) =>
      columns.map((x) => ({ x, y, w: Math.min(TILE_SIDE, size.width - x), h: Math.min(TILE_SIDE, size.height - y) })),
    )
    .sort((a, b) => distance(a) - distance(b));
}

/** The main thread copies each new bitmap for the compositor. This many pixels leave time for the rest of a frame. */
const STRIP_PIXELS = 1_150_000;
/** Strips' heights are multiples of this, which are whole CSS pixels. They overlap by as much, so no seam shows. */
const STRIP_GRAIN = 6;

const halfStripRows = (width: number): number => STRIP_GRAIN * Math.ceil(STRIP_PIXELS / width / 2 / STRIP_GRAIN);

/**
 * Cuts a picture into strips, to be shown one a frame. The last overlaps by more, so that all tall pictures of one
 * width share two sizes of strip, and their canvases can be reused.
 */
export function stripsOf({ w, h }: Rect): Rect[] {
  const half = halfStripRows(w);
  const count = Math.max(1, Math.ceil((h - STRIP_GRAIN) / (2 * half)));
  return Array.from({ length: count }, (_, at) => {
    const top = 2 * half * at;
    const rows = Math.min(h, (h - top > half + STRIP_GRAIN ? 2 * half : half) + STRIP_GRAIN);
    return { x: 0, y: Math.min(top, h - rows), w, h: rows };
  });
}

/** Cuts a reflowed page into bands of one strip each, and gives those between two heights, in fractions of it. */
export function bandsBetween({ width, height }: Size, top: number, bottom: number): Rect[] {
  const pitch = 2 * halfStripRows(width);
  const bands: Rect[] = [];
  for (let y = Math.max(0, Math.floor((top * height) / pitch)) * pitch; y < Math.min(1, bottom) * height; y += pitch)
    if (top < 1) bands.push({ x: 0, y, w: width, h: Math.min(pitch + STRIP_GRAIN, height - y) });
  return bands;
}
