import type { Picture, Point } from '@reader/pages';
import { blend, pixelsOf } from './pixels.ts';

/** From a point of one picture to a point of another, in pixels from their top left corners. */
export type PixelMap = (x: number, y: number) => Point;

/** The map is worked out at the corners of squares of this many pixels, and is taken to be straight between them. */
const CELL_BITS = 5;
const CELL = 1 << CELL_BITS;
const ONE = 0x10000;

/** Where each corner along one row of the mesh is sampled, as x and y in 65,536ths of a pixel. */
function meshRow(toSource: PixelMap, row: number, corners: Int32Array): void {
  for (let at = 0; at < corners.length; at += 2) {
    const { x, y } = toSource((at / 2) * CELL + 0.5, row + 0.5);
    corners[at] = Math.round((x - 0.5) * ONE);
    corners[at + 1] = Math.round((y - 0.5) * ONE);
  }
}

/** Fills `target` from `source` by bilinear sampling. More than a pixel past the source's edge lies `beyond`. */
export function warp(source: Picture, target: Picture, toSource: PixelMap, beyond: number): void {
  const [sourcePixels, targetPixels] = [pixelsOf(source), pixelsOf(target)];

  // A function of whole numbers, called often, is what compiles best.
  function sampleRun(start: number, end: number, startX: number, startY: number, stepX: number, stepY: number): void {
    const from = sourcePixels;
    const to = targetPixels;
    const stride = source.width | 0;
    const lastX = (source.width - 1) << 16;
    const lastY = (source.height - 1) << 16;
    let exactX = startX | 0;
    let exactY = startY | 0;
    for (let at = start | 0; at < end; at++, exactX = (exactX + stepX) | 0, exactY = (exactY + stepY) | 0) {
      const x = exactX < 0 ? 0 : exactX > lastX ? lastX : exactX;
      const y = exactY < 0 ? 0 : exactY > lastY ? lastY : exactY;
      if (Math.abs(x - exactX) > ONE || Math.abs(y - exactY) > ONE) {
        to[at] = beyond;
        continue;
      }
      const top = (Math.imul(y >> 16, stride) + (x >> 16)) | 0;
      const bottom = y < lastY ? (top + stride) | 0 : top;
      const right = x < lastX ? 1 : 0;
      const p = from[top]!;
      const q = from[top + right]!;
      const r = from[bottom]!;
      const s = from[bottom + right]!;
      const shareX = (x >> 8) & 255;
      to[at] = p === q && p === r && p === s ? p : blend(blend(p, q, shareX), blend(r, s, shareX), (y >> 8) & 255);
    }
  }

  const { width, height } = target;
  const length = 2 * (Math.ceil(width / CELL) + 1);
  const [above, below, own] = [new Int32Array(length), new Int32Array(length), new Int32Array(length)];
  meshRow(toSource, 0, below);
  for (let row = 0; row < height; row++) {
    const depth = row % CELL;
    if (depth === 0) {
      above.set(below);
      meshRow(toSource, row + CELL, below);
    }
    for (let at = 0; at < length; at++) own[at] = above[at]! + (((below[at]! - above[at]!) * depth) >> CELL_BITS);
    for (let at = 0, start = row * width, end = start + width; start < end; at += 2, start += CELL) {
      const x = own[at]!;
      const y = own[at + 1]!;
      sampleRun(
        start,
        Math.min(end, start + CELL),
        x,
        y,
        (own[at + 2]! - x) >> CELL_BITS,
        (own[at + 3]! - y) >> CELL_BITS,
      );
    }
  }
}
