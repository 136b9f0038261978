import { median, type Picture } from '@reader/pages';
import { cellsIn, cellsOf } from './theme/cells.ts';
import { luma } from './theme/colour.ts';

/** Left out on every side, where a scan shows the scanner's bed. */
const BORDER = 0.08;
const MARK_CONTRAST = 48;
/** More than a half title or a library's stamp, and less than a title page. */
const MARKED_SHARE = 0.02;

/** Whether a sheet is one plain tone but for a line or two, so that it would make a poor cover. */
export function isNearlyBlank(picture: Picture): boolean {
  const cells = cellsOf(picture);
  const [x, y] = [Math.floor(BORDER * cells.width), Math.floor(BORDER * cells.height)];
  const inner = cellsIn(cells, { x, y, w: cells.width - 2 * x, h: cells.height - 2 * y });
  const lightest = (cell: number): number => luma(cells.lightest[cell]!);
  const ground = median(inner.map(lightest));
  const marked = inner.filter(
    (cell) => Math.max(ground - cells.darkest[cell]!, lightest(cell) - ground) > MARK_CONTRAST,
  );
  return marked.length < MARKED_SHARE * inner.length;
}
