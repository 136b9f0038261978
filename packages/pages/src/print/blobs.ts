import type { Size } from '../geometry.ts';

/** In pixels; `right` and `bottom` lie just outside. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Set pixels that touch, also at a corner. `pixels` holds their indexes. */
export interface Blob extends Box {
  pixels: Int32Array;
}

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;

export const enclosing = (boxes: readonly Box[]): Box =>
  boxes.reduce((all, box) => ({
    left: Math.min(all.left, box.left),
    top: Math.min(all.top, box.top),
    right: Math.max(all.right, box.right),
    bottom: Math.max(all.bottom, box.bottom),
  }));

export function blobsOf(mask: Uint8Array, { width, height }: Size): Blob[] {
  const waiting = mask.slice();
  const queue = new Int32Array(mask.length);
  const blobs: Blob[] = [];
  let end = 0;
  for (let seed = 0; seed < waiting.length; seed++) {
    if (!waiting[seed]) continue;
    const start = end;
    let [left, right, bottom] = [width, 0, 0];
    waiting[seed] = 0;
    queue[end++] = seed;
    for (let next = start; next < end; next++) {
      const y = (queue[next]! / width) | 0;
      const x = queue[next]! - y * width;
      left = Math.min(left, x);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
      for (let row = Math.max(0, y - 1); row <= y + 1 && row < height; row++) {
        for (
          let at = row * width + Math.max(0, x - 1), last = row * width + Math.min(width - 1, x + 1);
          at <= last;
          at++
        ) {
          if (!waiting[at]) continue;
          waiting[at] = 0;
          queue[end++] = at;
        }
      }
    }
    blobs.push({ left, top: (seed / width) | 0, right, bottom, pixels: queue.subarray(start, end) });
  }
  return blobs;
}
