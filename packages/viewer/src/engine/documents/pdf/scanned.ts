import type { Matrix } from '@reader/pages';
import { ImageKind, OPS, type PDFPageProxy } from '#pdfjs';
import type { PDFOperatorList } from 'pdfjs-dist/types/src/display/api.js';
import { SCAN_COVERAGE } from '../document.ts';

const IMAGE_OPERATORS = new Set<number>([
  OPS.paintImageXObject,
  OPS.paintInlineImageXObject,
  OPS.paintImageMaskXObject,
]);
const INVISIBLE_TEXT = 3;
/** In letters: a library's line about who downloaded the book, and on what terms. */
const LONGEST_STAMP = 400;

const areaScale = (matrix: Matrix | null): number =>
  matrix ? Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]) : 1;

function isBlackAndWhite(page: PDFPageProxy, image: unknown): boolean {
  if (typeof image !== 'string' || !page.objs.has(image)) return false;
  return (page.objs.get(image) as { kind?: number } | null)?.kind === ImageKind.GRAYSCALE_1BPP;
}

/** The share of a page that the images which `counts` picks cover. It takes no notice of clipping. */
function coverageOf(
  page: PDFPageProxy,
  { fnArray, argsArray }: PDFOperatorList,
  counts: (operator: number, image: unknown) => boolean,
): number {
  const saved: number[] = [];
  let [scale, covered] = [1, 0];
  fnArray.forEach((operator, at) => {
    const args = argsArray[at] as unknown[];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) saved.push(scale);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) scale = saved.pop() ?? scale;
    else if (operator === OPS.transform) scale *= areaScale(args as unknown as Matrix);
    else if (operator === OPS.paintFormXObjectBegin) scale *= areaScale(args[0] as Matrix | null);
    else if (counts(operator, args?.[0])) covered += scale;
  });
  const [left, bottom, right, top] = page.view as [number, number, number, number];
  return covered / ((right - left) * (top - bottom));
}

/** False when grey and colour images cover too little of a drawn page to be its paper. */
export function mayShowScannedPaper(page: PDFPageProxy, operators: PDFOperatorList): boolean {
  const hasTones = (operator: number, image: unknown): boolean =>
    operator === OPS.paintInlineImageXObject || (operator === OPS.paintImageXObject && !isBlackAndWhite(page, image));
  return coverageOf(page, operators, hasTones) >= SCAN_COVERAGE;
}

/** Recognised words are invisible, or lie under the scan. */
function lettersOverImages({ fnArray, argsArray }: PDFOperatorList): number {
  let [letters, isVisible] = [0, true];
  fnArray.forEach((operator, at) => {
    const args = argsArray[at] as unknown[];
    if (IMAGE_OPERATORS.has(operator)) letters = 0;
    else if (operator === OPS.setTextRenderingMode) isVisible = args[0] !== INVISIBLE_TEXT;
    else if (operator === OPS.showText && isVisible) letters += (args[0] as unknown[]).length;
  });
  return letters;
}

/** Images cover the page, and no more type lies over them than a stamp has. */
export const isScan = (page: PDFPageProxy, operators: PDFOperatorList): boolean =>
  coverageOf(page, operators, (operator) => IMAGE_OPERATORS.has(operator)) >= SCAN_COVERAGE &&
  lettersOverImages(operators) <= LONGEST_STAMP;
