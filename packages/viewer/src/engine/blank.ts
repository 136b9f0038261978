import { cellsIn, cellsOf, lightOf, median, type Picture } from '@reader/pages';

/** Left out on every side, where a scan shows the scanner's bed. */
const BORDER = 0.08;
const MARK_CONTRAST = 48;
/** More than a half title or a library's stamp, and less than a title page. */
const MARKED_SHARE = 0.02;

/** Whether a sheet is one plain tone but for a line or two, so that it would make a poor cover. */
export function isNearlyBlank(picture: Picture): boolean {
  const cells = cellsOf(picture);
  const [x, y] = [Math.floor(BORDER * cells.width), Math.floor(BORDER * cells.height)];
  const inner = cellsIn(cells, { left: x, top: y, right: cells.width - x, bottom: cells.height - y });
  const lightest = (cell: number): number => lightOf(cells.behind[cell]!);
  const ground = median(inner.map(lightest));
  const marked = inner.filter(
    (cell) => Math.max(ground - cells.darkest[cell]!, lightest(cell) - ground) > MARK_CONTRAST,
  );
  return marked.length < MARKED_SHARE * inner.length;
}
