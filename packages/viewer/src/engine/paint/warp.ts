import { clamp, type Picture, type Point } from '@reader/pages';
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

/** For a run that stays clear of the source's edges. A function of whole numbers, called often, is what compiles best. */
function sampleInside(
  from: Int32Array,
  stride: number,
  to: Int32Array,
  start: number,
  end: number,
  startX: number,
  startY: number,
  stepX: number,
  stepY: number,
): void {
  for (let at = start | 0, x = startX | 0, y = startY | 0; at < end; at++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
    const top = (Math.imul(y >> 16, stride) + (x >> 16)) | 0;
    const p = from[top]!;
    const q = from[top + 1]!;
    const r = from[top + stride]!;
    const s = from[top + stride + 1]!;
    const shareX = (x >> 8) & 255;
    to[at] = ((p ^ q) | (p ^ r) | (p ^ s)) === 0 ? p : blend(blend(p, q, shareX), blend(r, s, shareX), (y >> 8) & 255);
  }
}

/** Fills `target` from `source` by bilinear sampling. More than a pixel past the source's edge lies `beyond`. */
export function warp(source: Picture, target: Picture, toSource: PixelMap, beyond: number): void {
  const [from, to, stride] = [pixelsOf(source), pixelsOf(target), source.width];
  const [lastX, lastY] = [(source.width - 1) * ONE, (source.height - 1) * ONE];
  const isInside = (x: number, y: number): boolean => x >= 0 && y >= 0 && x < lastX && y < lastY;

  function sampleRun(start: number, end: number, x: number, y: number, stepX: number, stepY: number): void {
    if (isInside(x, y) && isInside(x + CELL * stepX, y + CELL * stepY))
      return sampleInside(from, stride, to, start, end, x, y, stepX, stepY);
    for (let at = start; at < end; at++, x += stepX, y += stepY) {
      if (isInside(x, y)) sampleInside(from, stride, to, at, at + 1, x, y, 0, 0);
      else if (x < -ONE || y < -ONE || x > lastX + ONE || y > lastY + ONE) to[at] = beyond;
      else to[at] = from[(clamp(y + ONE / 2, 0, lastY) >> 16) * stride + (clamp(x + ONE / 2, 0, lastX) >> 16)]!;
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
