/** A linear least-squares problem, gathered one equation at a time into its normal equations. */
export class LeastSquares {
  private readonly size: number;
  /** The lower triangle, with the right-hand side as a last row. */
  private readonly sums: Float64Array;

  constructor(size: number, start?: LeastSquares) {
    this.size = size;
    this.sums = start?.sums.slice() ?? new Float64Array((size + 1) * size);
  }

  /** Asks that the sum of `factors` times the unknowns `indices`, which rise, should be `value`. */
  add(indices: readonly number[], factors: readonly number[], value: number, weight: number): void {
    const { size, sums } = this;
    for (let i = 0; i < indices.length; i++) {
      const factor = weight * factors[i]!;
      const row = indices[i]! * size;
      for (let j = 0; j <= i; j++) sums[row + indices[j]!]! += factor * factors[j]!;
      sums[size * size + indices[i]!]! += factor * value;
    }
  }

  /** By Cholesky's method. */
  solve(): Float64Array {
    const { size } = this;
    const lower = this.sums.slice();
    for (let i = 0; i <= size; i++) {
      for (let j = 0; j <= i && j < size; j++) {
        let rest = lower[i * size + j]!;
        for (let k = 0; k < j; k++) rest -= lower[i * size + k]! * lower[j * size + k]!;
        lower[i * size + j] = i === j ? Math.sqrt(rest) : rest / lower[j * size + j]!;
      }
    }
    const unknowns = lower.slice(size * size);
    for (let i = size - 1; i >= 0; i--) {
      for (let k = i + 1; k < size; k++) unknowns[i]! -= lower[k * size + i]! * unknowns[k]!;
      unknowns[i]! /= lower[i * size + i]!;
    }
    return unknowns;
  }
}
