import type { Box } from '../print/blobs.ts';

export const centreX = (box: Box): number => (box.left + box.right) / 2;

/** Negative when they lie apart. */
export const overlapAcross = (a: Box, b: Box): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const overlapDown = (a: Box, b: Box): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export const overlaps = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const holdsCentre = (outer: Box, { left, top, right, bottom }: Box): boolean =>
  left + right >= 2 * outer.left &&
  left + right <= 2 * outer.right &&
  top + bottom >= 2 * outer.top &&
  top + bottom <= 2 * outer.bottom;

export const grown = ({ left, top, right, bottom }: Box, by: number): Box => ({
  left: left - by,
  top: top - by,
  right: right + by,
  bottom: bottom + by,
});

/** With across and down exchanged. */
export const turned = ({ left, top, right, bottom }: Box): Box => ({
  left: top,
  top: left,
  right: bottom,
  bottom: right,
});

/** A fresh box, with none of the other fields that `boxes` may have. */
export function boxAround(boxes: readonly Box[]): Box {
  const around = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    if (box.left < around.left) around.left = box.left;
    if (box.top < around.top) around.top = box.top;
    if (box.right > around.right) around.right = box.right;
    if (box.bottom > around.bottom) around.bottom = box.bottom;
  }
  return around;
}

export const byLeft = (a: Box, b: Box): number => a.left - b.left;
export const byTop = (a: Box, b: Box): number => a.top - b.top;

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}

export function partition<Item>(items: readonly Item[], test: (item: Item) => boolean): [yes: Item[], no: Item[]] {
  const parts: [Item[], Item[]] = [[], []];
  for (const item of items) parts[test(item) ? 0 : 1].push(item);
  return parts;
}

/** Splits a list wherever an item does not belong with the one before it. */
export function stretchesOf<Item>(items: readonly Item[], belong: (a: Item, b: Item) => boolean): Item[][] {
  const stretches: Item[][] = [];
  items.forEach((item, at) => {
    if (at > 0 && belong(items[at - 1]!, item)) stretches.at(-1)!.push(item);
    else stretches.push([item]);
  });
  return stretches;
}
