import type { Matrix, Point, Size } from './geometry.ts';

/** The one invertible mapping between a page as shown (split, straightened, cropped) and its sheet. */
export interface PageFrame {
  sheet: number;
  /** The page as shown, in points. */
  size: Size;
  /** From fractions of the page to fractions of the sheet. */
  toSheet: Matrix;
  toPage: Matrix;
  /** The part of the sheet that belongs to this page, in fractions of the sheet. Outside it, paint paper. */
  outline: readonly Point[];
}
