import { OPS } from '#pdfjs';
import type { Instructions, OperatorList } from './instructions.ts';

/** An image that is all there is to see of its page. */
export interface CoveringImage {
  id: string;
  /** Quarter turns, anticlockwise. */
  turns: number;
}

/** From the unit square to the whole sheet, by the number of turns. */
const COVERINGS = [
  [1, 0, 0, -1, 0, 1],
  [0, -1, -1, 0, 1, 1],
  [-1, 0, 0, 1, 1, 0],
  [0, 1, 1, 0, 0, 0],
];
/** Of the sheet's width or height: a scan and its page often differ by rounding. */
const TOLERANCE = 0.001;

/** These leave no mark but text, which is counted apart, and change no image. */
const HARMLESS_NAMES =
  /^(dependency|save|restore|transform|paintImageXObject|(begin|end)MarkedContent|nextLine|set.*|.*Text)$/;
const HARMLESS = new Set<number>(Object.entries(OPS).flatMap(([name, id]) => (HARMLESS_NAMES.test(name) ? [id] : [])));
/** Opacity, blending, soft masks and transfer functions, each with the value that does nothing. */
const NO_EFFECT: Record<string, unknown> = { ca: 1, BM: 'source-over', SMask: false, TR: null };

const changesImages = ([settings]: [[string, unknown][]]): boolean =>
  settings.some(([key, value]) => key in NO_EFFECT && value !== NO_EFFECT[key]);

export function coveringImageOf(
  { fnArray, argsArray }: OperatorList,
  { images, lettersOverImages }: Instructions,
): CoveringImage | null {
  const last = images.at(-1);
  if (!last?.id || lettersOverImages > 0) return null;
  const turns = COVERINGS.findIndex((matrix) =>
    matrix.every((value, at) => Math.abs(last.toSheet[at]! - value) <= TOLERANCE),
  );
  const isHarmless = (operator: number, at: number): boolean =>
    HARMLESS.has(operator) && !(operator === OPS.setGState && changesImages(argsArray[at] as [[string, unknown][]]));
  return turns >= 0 && fnArray.every(isHarmless) ? { id: last.id, turns } : null;
}
