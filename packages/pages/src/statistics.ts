/** The value that `share` of `values` lie below. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  new Float64Array(values).sort()[Math.min(values.length - 1, Math.floor(share * values.length))] ?? 0;

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

/** Up to `count` items, each from the middle of an equal share of the list. */
export const evenlySpaced = <T>(items: readonly T[], count: number): T[] =>
  items.length <= count
    ? [...items]
    : Array.from({ length: count }, (_, i) => items[Math.floor(((i + 0.5) * items.length) / count)]!);
