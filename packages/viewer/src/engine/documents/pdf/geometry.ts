import { chain, type Matrix } from '@reader/pages';
import type { PDFPageProxy } from '#pdfjs';

/** From a page's own coordinates to fractions of the sheet, after its rotation and crop box. */
export function toFractions(page: PDFPageProxy): Matrix {
  const { transform, width, height } = page.getViewport({ scale: 1 });
  return chain(transform as unknown as Matrix, [1 / width, 0, 0, 1 / height, 0, 0]);
}
