import type { Matrix, Size } from '@reader/pages';

const ONE = 0x10000;

/** Pixels `at` to `end`, the first of which maps to `x`, `y`. Those and their steps are in 65,536ths. */
export type RowWork = (at: number, end: number, x: number, y: number, stepX: number, stepY: number) => void;

/** Follows a map along each row of a picture. A function of whole numbers, called often, is what compiles best. */
export function walkRows({ width, height }: Size, [a, b, c, d, e, f]: Matrix, work: RowWork): void {
  const fixed = (value: number): number => Math.round(value * ONE) | 0;
  for (let row = 0; row < height; row++) {
    const x = fixed(a * 0.5 + c * (row + 0.5) + e);
    const y = fixed(b * 0.5 + d * (row + 0.5) + f);
    work(row * width, (row + 1) * width, x, y, fixed(a), fixed(b));
  }
}
