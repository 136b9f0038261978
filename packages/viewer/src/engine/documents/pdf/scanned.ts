import type { Matrix } from '@reader/pages';
import { ImageKind, OPS, type PDFPageProxy } from '#pdfjs';
import type { PDFOperatorList } from 'pdfjs-dist/types/src/display/api.js';
import { SCAN_COVERAGE } from '../document.ts';

const areaScale = (matrix: Matrix | null): number =>
  matrix ? Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]) : 1;

function isBlackAndWhite(page: PDFPageProxy, image: unknown): boolean {
  if (typeof image !== 'string' || !page.objs.has(image)) return false;
  return (page.objs.get(image) as { kind?: number } | null)?.kind === ImageKind.GRAYSCALE_1BPP;
}

/** False when grey and colour images cover too little of a drawn page to be its paper. It takes no notice of clipping. */
export function mayShowScannedPaper(page: PDFPageProxy, { fnArray, argsArray }: PDFOperatorList): boolean {
  const saved: number[] = [];
  let [scale, covered] = [1, 0];
  fnArray.forEach((operator, at) => {
    const args = argsArray[at] as unknown[];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) saved.push(scale);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) scale = saved.pop() ?? scale;
    else if (operator === OPS.transform) scale *= areaScale(args as unknown as Matrix);
    else if (operator === OPS.paintFormXObjectBegin) scale *= areaScale(args[0] as Matrix | null);
    else if (operator === OPS.paintInlineImageXObject) covered += scale;
    else if (operator === OPS.paintImageXObject && !isBlackAndWhite(page, args[0])) covered += scale;
  });
  const [left, bottom, right, top] = page.view as [number, number, number, number];
  return covered >= SCAN_COVERAGE * (right - left) * (top - bottom);
}
