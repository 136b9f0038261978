import { ByteReader } from '../container/byte-reader.ts';
import { type Chunk, findChunk } from '../container/chunks.ts';
import { damaged } from '../errors.ts';
import type { Rect, SheetSize, Size } from '../types.ts';
import { waveletHeader } from './wavelets.ts';

/** A sheet as it is stored, before rotation. */
export interface SheetInfo extends Size {
  dpi: number;
  gamma: number;
  /** Quarter turns anticlockwise. */
  turns: number;
  version: number;
}

export const STANDARD_GAMMA = 2.2;
const LATEST_VERSION = 26;
const STANDARD_DPI = 300;
const LONE_PICTURE_DPI = 100;
/** The rotation flags, by quarter turns. */
const ROTATIONS = [1, 6, 2, 5];

/** For a lone picture, which says nothing but its size. */
export const plainInfo = ({ width, height }: Size): SheetInfo => ({
  width,
  height,
  dpi: LONE_PICTURE_DPI,
  gamma: STANDARD_GAMMA,
  turns: 0,
  version: LATEST_VERSION,
});

export function sheetInfo(chunks: readonly Chunk[]): SheetInfo {
  const chunk = findChunk(chunks, 'INFO', 'PM44', 'BM44');
  if (!chunk) throw damaged('the page does not give its size');
  if (chunk.id !== 'INFO') return plainInfo(waveletHeader(chunk.data));
  const reader = new ByteReader(chunk.data, "the page's size");
  const [width, height] = [reader.number(2), reader.number(2)];
  if (width === 0 || height === 0) throw damaged('the page has no area');
  // Old files stop after any of these.
  const [version = LATEST_VERSION, , dpiLow = 0, dpiHigh = 0xff, tenfoldGamma, flags = 0] = reader.bytes();
  const dpi = dpiHigh * 256 + dpiLow;
  return {
    width,
    height,
    dpi: dpi >= 25 && dpi <= 6000 ? dpi : STANDARD_DPI,
    gamma: tenfoldGamma === undefined ? STANDARD_GAMMA : Math.min(5, Math.max(0.3, tenfoldGamma / 10)),
    version,
    turns: Math.max(0, ROTATIONS.indexOf(flags & 7)),
  };
}

export const turnedSize = ({ width, height }: Size, turns: number): Size =>
  turns % 2 === 0 ? { width, height } : { width: height, height: width };

export const displayedSize = (info: SheetInfo): SheetSize => ({ ...turnedSize(info, info.turns), dpi: info.dpi });

/** Where a rectangle, measured from the top left of a picture of `size`, lies once the picture has been turned. */
export function turnedRect(rect: Rect, size: Size, turns: number): Rect {
  if (turns % 4 === 0) return rect;
  const once = { x: rect.y, y: size.width - rect.x - rect.w, w: rect.h, h: rect.w };
  return turnedRect(once, turnedSize(size, 1), turns - 1);
}

/** The format measures in pixels from the bottom left. The result is cut to the sheet. */
export function fractionsFromTop({ x, y, w, h }: Rect, { width, height }: Size): Rect {
  const inside = (fraction: number): number => Math.min(1, Math.max(0, fraction));
  const [left, right] = [inside(x / width), inside((x + w) / width)];
  const [top, bottom] = [inside(1 - (y + h) / height), inside(1 - y / height)];
  return { x: Math.min(left, right), y: Math.min(top, bottom), w: Math.abs(right - left), h: Math.abs(bottom - top) };
}
