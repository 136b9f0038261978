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

/** Sorts blobs into groups whose members lie in the same or neighbouring cells of `cell` pixels. */
export function groupsOf(blobs: readonly Blob[], { width, height }: Size, cell: number): Blob[][] {
  const grid = { width: Math.ceil(width / cell), height: Math.ceil(height / cell) };
  const cellOf = (at: number): number => ((at / width / cell) | 0) * grid.width + (((at % width) / cell) | 0);
  const cells = new Uint8Array(grid.width * grid.height);
  for (const blob of blobs) for (const at of blob.pixels) cells[cellOf(at)] = 1;
  const groupOfCell = new Int32Array(cells.length);
  const groups = blobsOf(cells, grid).map((group, index): Blob[] => {
    for (const at of group.pixels) groupOfCell[at] = index;
    return [];
  });
  for (const blob of blobs) groups[groupOfCell[cellOf(blob.pixels[0]!)]!]!.push(blob);
  return groups;
}

/** How far `inner` stays inside `outer` where they come closest. Negative if it sticks out. */
export const clearanceIn = (outer: Box, inner: Box): number =>
  Math.min(inner.left - outer.left, inner.top - outer.top, outer.right - inner.right, outer.bottom - inner.bottom);

/** Negative when they overlap. */
export const distanceBetween = (a: Box, b: Box): number =>
  Math.max(a.left - b.right, b.left - a.right, a.top - b.bottom, b.top - a.bottom);

export const lengthOf = (box: Box): number => Math.max(widthOf(box), heightOf(box));
export const breadthOf = (box: Box): number => Math.min(widthOf(box), heightOf(box));
export const areaOf = (box: Box): number => widthOf(box) * heightOf(box);

/** Smaller by `by` on every side, or larger if that is negative. */
export const inset = ({ left, top, right, bottom }: Box, by: number): Box => ({
  left: left + by,
  top: top + by,
  right: right - by,
  bottom: bottom - by,
});
