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

/** Makes every set pixel 1, so that `indexOf` finds it, and counts them. */
function setToOnes(mask: Uint8Array): number {
  let count = 0;
  for (let at = 0; at < mask.length; at++) count += mask[at] = (mask[at]! + 255) >> 8;
  return count;
}

export function blobsOf(mask: Uint8Array, { width }: Size): Blob[] {
  const waiting = mask.slice();
  const found = new Int32Array(setToOnes(waiting));
  const seeds: number[] = [];
  const blobs: Blob[] = [];
  let end = 0;

  /** Takes the whole run of pixels that holds `seed`, and notes where others touch it above and below. */
  function takeRun(seed: number, box: Box): void {
    const y = (seed / width) | 0;
    const rowStart = y * width;
    let first = seed;
    let last = seed;
    while (first > rowStart && waiting[first - 1]) first--;
    while (last < rowStart + width - 1 && waiting[last + 1]) last++;
    for (let at = first; at <= last; at++) {
      waiting[at] = 0;
      found[end++] = at;
    }
    box.left = Math.min(box.left, first - rowStart);
    box.right = Math.max(box.right, last - rowStart + 1);
    box.bottom = Math.max(box.bottom, y + 1);
    const from = first > rowStart ? first - 1 : first;
    const to = last < rowStart + width - 1 ? last + 1 : last;
    for (let step = y > 0 ? -width : width; step <= width && to + step < waiting.length; step += 2 * width) {
      for (let at = from + step; at <= to + step; at++)
        if (waiting[at] && (at === from + step || !waiting[at - 1])) seeds.push(at);
    }
  }

  for (let seed = waiting.indexOf(1); seed >= 0; seed = waiting.indexOf(1, seed)) {
    const start = end;
    const box = { left: width, top: (seed / width) | 0, right: 0, bottom: 0 };
    for (let next: number | undefined = seed; next !== undefined; next = seeds.pop())
      if (waiting[next]) takeRun(next, box);
    blobs.push({
      left: box.left,
      top: box.top,
      right: box.right,
      bottom: box.bottom,
      pixels: found.subarray(start, end),
    });
  }
  return blobs;
}

/** Sorts blobs into groups whose members lie in the same or neighbouring cells of `cell` pixels. */
export function groupsOf(blobs: readonly Blob[], { width, height }: Size, cell: number): Blob[][] {
  const grid = { width: Math.ceil(width / cell), height: Math.ceil(height / cell) };
  const cellOf = (at: number): number => {
    const y = (at / width) | 0;
    return ((y / cell) | 0) * grid.width + (((at - y * width) / cell) | 0);
  };
  const cells = new Uint8Array(grid.width * grid.height);
  for (const { pixels } of blobs) for (let i = 0; i < pixels.length; i++) cells[cellOf(pixels[i]!)] = 1;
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

/** Negative when one lies above the other. */
export const sidewaysFrom = (body: Box, box: Box): number => Math.max(body.left - box.right, box.left - body.right);
