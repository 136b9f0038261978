import { clamp, type Point, type Rect } from '../geometry.ts';
import { median } from '../statistics.ts';
import { type Box, enclosing, heightOf, widthOf } from './blobs.ts';

/** The least that makes two columns, in pixels. Spaces between words line up too, but only for a few lines. */
interface Least {
  gap: number;
  width: number;
  /** How many rows must hold print on each side of the gap. */
  depth: number;
}

function rowsCovered(marks: readonly Box[], gap: Box): number {
  const rows = new Uint8Array(heightOf(gap));
  for (const mark of marks) rows.fill(1, Math.max(0, mark.top - gap.top), mark.bottom - gap.top);
  return rows.reduce((sum, row) => sum + row, 0);
}

const within = (marks: readonly Box[], { top, bottom }: Box): Box[] =>
  marks.filter((mark) => mark.top >= top && mark.bottom <= bottom);

/** The tallest empty upright channel at `left`. */
function channelAt(marks: readonly Box[], area: Box, left: number, right: number): Box {
  let best = { left, right, top: 0, bottom: 0 };
  let top = area.top;
  const consider = (bottom: number): void => {
    if (bottom - top > heightOf(best)) best = { left, right, top, bottom };
  };
  for (const mark of marks) {
    if (mark.right <= left || mark.left >= right) continue;
    consider(mark.top);
    top = Math.max(top, mark.bottom);
  }
  consider(area.bottom);
  return best;
}

function divide(marks: readonly Box[], least: Least): Box[] {
  if (marks.length === 0) return [];
  const area = enclosing(marks);

  const channels: Box[] = [];
  for (let x = Math.round(area.left + least.width); x + least.gap <= area.right - least.width; x += 2) {
    channels.push(channelAt(marks, area, x, x + least.gap));
  }

  for (const gap of channels.sort((a, b) => heightOf(b) - heightOf(a))) {
    if (heightOf(gap) < 1.5 * least.depth) break;
    const beside = within(marks, gap);
    const sides = [beside.filter((mark) => mark.left < gap.left), beside.filter((mark) => mark.left >= gap.left)];
    const isColumn = (side: Box[]): boolean =>
      rowsCovered(side, gap) >= least.depth && widthOf(enclosing(side)) >= least.width;
    if (!sides.every(isColumn)) continue;
    const above = marks.filter((mark) => mark.top < gap.top);
    const below = marks.filter((mark) => mark.top >= gap.top && mark.bottom > gap.bottom);
    return [above, ...sides, below].flatMap((part) => divide(part, least));
  }
  return [area];
}

/** Divides print at tall empty channels. What spans the columns, such as a title, is a block of its own. */
export function findColumns(marks: readonly Box[]): Box[] {
  if (marks.length === 0) return [];
  const printWidth = widthOf(enclosing(marks));
  const letterHeight = median(marks.map(heightOf));
  return divide(
    [...marks].sort((a, b) => a.top - b.top),
    {
      gap: Math.max(2, Math.round(0.014 * printWidth), Math.round(0.6 * letterHeight)),
      width: 0.18 * printWidth,
      depth: Math.max(0.15 * printWidth, 10 * letterHeight),
    },
  );
}

/** The column under `point`, or else the nearest. Null on a blank page. */
export function columnAt(columns: readonly Rect[], point: Point): Rect | null {
  const distance = ({ x, y, w, h }: Rect): number =>
    Math.hypot(point.x - clamp(point.x, x, x + w), point.y - clamp(point.y, y, y + h));
  return [...columns].sort((a, b) => distance(a) - distance(b) || a.w - b.w)[0] ?? null;
}
