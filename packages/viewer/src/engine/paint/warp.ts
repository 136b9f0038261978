import { clamp, type Picture, type Point } from '@reader/pages';
import { kernelsWith } from './kernels.ts';
import { pixelsOf } from './pixels.ts';

/** From a point of one picture to a point of another, in pixels from their top left corners. */
export type PixelMap = (x: number, y: number) => Point;

/** The map is worked out at the corners of squares of this many pixels, and is taken to be straight between them. */
const CELL_BITS = 5;
const CELL = 1 << CELL_BITS;
const ONE = 0x10000;
/** The kernels' memory never shrinks, so it is given only the part of the source that this many rows need. */
const BAND_ROWS = 4 * CELL;

/** Where each corner of the mesh over some rows is sampled, as x and y in 65,536ths of a pixel. */
function meshOver(toSource: PixelMap, top: number, rows: number, across: number): Int32Array {
  const mesh = new Int32Array(2 * across * (Math.ceil(rows / CELL) + 1));
  for (let corner = 0; 2 * corner < mesh.length; corner++) {
    const { x, y } = toSource((corner % across) * CELL + 0.5, top + Math.floor(corner / across) * CELL + 0.5);
    mesh[2 * corner] = Math.round((x - 0.5) * ONE);
    mesh[2 * corner + 1] = Math.round((y - 0.5) * ONE);
  }
  return mesh;
}

/** The first row of the source that a mesh may sample, and one past the last. */
function rowsUnder(mesh: Int32Array, height: number): [first: number, end: number] {
  let [least, most] = [Infinity, -Infinity];
  for (let at = 1; at < mesh.length; at += 2) {
    least = Math.min(least, mesh[at]! >> 16);
    most = Math.max(most, mesh[at]! >> 16);
  }
  return [clamp(least - 1, 0, height - 1), clamp(most + 2, 1, height)];
}

/** Fills `target` from `source` by bilinear sampling. More than a pixel past the source's edge lies `beyond`. */
export function warp(source: Picture, target: Picture, toSource: PixelMap, beyond: number): void {
  const [from, to] = [pixelsOf(source), pixelsOf(target)];
  const { width, height } = target;
  const across = Math.ceil(width / CELL) + 1;
  const meshRowBytes = 2 * across * Int32Array.BYTES_PER_ELEMENT;
  for (let top = 0; top < height; top += BAND_ROWS) {
    const rows = Math.min(BAND_ROWS, height - top);
    const mesh = meshOver(toSource, top, rows, across);
    const [first, end] = rowsUnder(mesh, source.height);
    const band = from.subarray(first * source.width, end * source.width);
    const { kernels, arrays } = kernelsWith({ mesh, row: width, band });
    kernels.useSource(arrays.band.byteOffset, first, source.width, source.height, beyond);
    for (let y = 0; y < rows; y++) {
      const above = arrays.mesh.byteOffset + (y >> CELL_BITS) * meshRowBytes;
      kernels.warpRow(arrays.row.byteOffset, width, above, above + meshRowBytes, y % CELL, CELL_BITS);
      to.set(arrays.row, (top + y) * width);
    }
  }
}
