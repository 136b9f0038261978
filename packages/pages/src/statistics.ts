/** A page asks for thousands of quantiles of a line's letters, and a new buffer costs more than sorting so few. */
const forSorting = new Float64Array(256);

/** The value that `share` of `values` lie below. */
export function quantile(values: ArrayLike<number>, share: number): number {
  const { length } = values;
  const copy = length <= forSorting.length ? forSorting.subarray(0, length) : new Float64Array(length);
  copy.set(values);
  return copy.sort()[Math.min(length - 1, Math.floor(share * length))] ?? 0;
}

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

/** Up to `count` items, each from the middle of an equal share of the list. */
export const evenlySpaced = <T>(items: readonly T[], count: number): T[] =>
  items.length <= count
    ? [...items]
    : Array.from({ length: count }, (_, i) => items[Math.floor(((i + 0.5) * items.length) / count)]!);
