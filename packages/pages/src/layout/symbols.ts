import { heightOf, widthOf } from '../print/blobs.ts';
import { X_HEIGHT } from './body-type.ts';
import { centreX } from './boxes.ts';
import type { Mark } from './ink-marks.ts';
import type { Row } from './row.ts';

/** What a mark is, going by its size and by where it stands on the line. */
export type Shape = 'letter' | 'punctuation' | 'bracket' | 'sign' | 'index' | 'large';

/** Letters stand on the line and reach the height of an x at least. Signs float, and indexes are raised or sunk. */
export function shapeOf(mark: Mark, { baseline, em }: Row): Shape {
  const [foot, small] = [baseline(centreX(mark)), X_HEIGHT * em];
  const [width, height] = [widthOf(mark) / small, heightOf(mark) / small];
  const [above, below] = [(foot - mark.top) / small, (mark.bottom - foot) / small];
  if (width > 6 && height >= 0.45 && isArrow(mark)) return 'large';
  if (above > 2.05 || below > 0.75)
    return height > 1.5 ? 'large' : width < 0.9 && height < 0.5 ? 'punctuation' : 'index';
  if (height < 0.45) return width > 1.1 && above > 0.1 && above < 1.15 ? 'sign' : 'punctuation';
  if (width < 0.55 && height < 0.85) return 'punctuation';
  if (above > 1.3 && below > 0.25 && width < 0.8) return 'bracket';
  if (above > 0.8 && below > -0.25) return width > 1.6 && height < 1.2 && isArrow(mark) ? 'sign' : 'letter';
  return width > 1.3 && above < 1.3 && below < 0 ? 'sign' : height < 0.6 && above > 1.1 ? 'punctuation' : 'index';
}

/** It has one long stroke through its middle, which a run of touching letters has not. */
function isArrow(mark: Mark): boolean {
  const { spans, first, end } = mark;
  for (let at = first; at < end; at += 3) {
    const isInside = spans[at]! > mark.top + 0.2 * heightOf(mark) && spans[at]! < mark.bottom - 0.25 * heightOf(mark);
    if (isInside && spans[at + 2]! - spans[at + 1]! > 0.8 * widthOf(mark)) return true;
  }
  return false;
}

/** How much each shape says that its line is mathematics. */
export const FORMULA_WEIGHTS: Record<Shape, number> = {
  letter: 0,
  punctuation: 0,
  bracket: 0.5,
  index: 1,
  sign: 1.2,
  large: 2,
};
