import { type Box, enclosing, heightOf, widthOf } from '../print/blobs.ts';
import { quantile } from '../statistics.ts';
import { middleOf, TALLEST_LETTERING } from './runs.ts';

/** What the shapes on the two sides of an empty channel say about their being columns. */
export type Evidence = 'sure' | 'likely' | 'unlikely' | 'none';

/** These are in line heights. */
const NARROWEST_PROSE = 9;
const NARROWEST_LIST = 7;
const NARROWEST_NOTE = 4;
const WIDEST_LABEL = 3.5;
const BLANK_LINE = 0.6;

const FEWEST_PROSE_ROWS = 4;

interface Row extends Box {
  /** How much of its width is print. */
  covered: number;
}

/** The print next to a channel, as far as the next one. */
interface Stripe {
  box: Box;
  rows: Row[];
  /** Rows that run from side to side, as lines of prose do. */
  fullRows: number;
  /** Where print starts again after a blank line. */
  restarts: number[];
  /** How much of its height is figures. */
  figureShare: number;
}

/** Side by side, with their gaps of at least `gap` between them, from the left. */
function stripesOf(runs: readonly Box[], gap: number): Box[][] {
  const stripes: Box[][] = [];
  let reach = -Infinity;
  for (const run of [...runs].sort((a, b) => a.left - b.left)) {
    if (run.left - reach >= gap) stripes.push([]);
    stripes.at(-1)!.push(run);
    reach = Math.max(reach, run.right);
  }
  return stripes;
}

/** Hanging labels, line numbers and page numbers belong to the text that they stand closest to. */
function nearestOf([first, second]: Box[][], channelWidth: number, line: number): Box[] {
  if (!second) return first!;
  const [near, far] = [enclosing(first!), enclosing(second)];
  const apart = Math.max(far.left - near.right, near.left - far.right);
  return widthOf(near) < WIDEST_LABEL * line && apart < channelWidth ? [...first!, ...second] : first!;
}

function rowsOf(runs: readonly Box[], line: number): Row[] {
  const rows: Row[] = [];
  let middle = -Infinity;
  for (const run of [...runs].sort((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows.at(-1);
    if (row && middleOf(run) - middle < 0.6 * line) {
      row.left = Math.min(row.left, run.left);
      row.top = Math.min(row.top, run.top);
      row.right = Math.max(row.right, run.right);
      row.bottom = Math.max(row.bottom, run.bottom);
      row.covered += widthOf(run);
    } else {
      rows.push({ left: run.left, top: run.top, right: run.right, bottom: run.bottom, covered: widthOf(run) });
      middle = middleOf(run);
    }
  }
  return rows;
}

function describe(runs: readonly Box[], line: number): Stripe {
  const box = enclosing(runs);
  const isFigure = (run: Box): boolean => heightOf(run) > TALLEST_LETTERING * line;
  const rows = rowsOf(
    runs.filter((run) => !isFigure(run) && heightOf(run) > 0.35 * line),
    line,
  );
  const measure = Math.max(NARROWEST_PROSE * line, quantile(rows.map(widthOf), 0.9));
  const spaces = rows.slice(1).map((row, at) => row.top - rows[at]!.bottom);
  const blank = Math.min(quantile(spaces, 0.2), line) + BLANK_LINE * line;
  const figures = runs.filter((run) => isFigure(run) && widthOf(run) > widthOf(box) / 3);
  return {
    box,
    rows,
    fullRows: rows.filter((row) => widthOf(row) >= 0.85 * measure && row.covered >= 0.7 * measure).length,
    restarts: rows.filter((_, at) => at > 0 && spaces[at - 1]! > blank).map(middleOf),
    figureShare: figures.reduce((sum, figure) => sum + heightOf(figure), 0) / heightOf(box),
  };
}

/** A wide column may be mostly formulas. A narrow one with so few full lines is code. */
const isProse = ({ fullRows, rows, box }: Stripe, line: number): boolean =>
  fullRows >= Math.max(FEWEST_PROSE_ROWS, 0.6 * rows.length) ||
  (fullRows >= Math.max(8, 0.3 * rows.length) && widthOf(box) >= 1.7 * NARROWEST_PROSE * line);

const countLevel = (ys: readonly number[], others: readonly number[], within: number): number =>
  ys.filter((y) => others.some((other) => Math.abs(other - y) < within)).length;

/** The cells of a table start level with each other again and again. Paragraphs do so only by chance. */
function startsInRows(a: Stripe, b: Stripe, line: number): boolean {
  const level = countLevel(a.restarts, b.restarts, 0.35 * line);
  return level >= 2 && level >= 0.7 * Math.min(a.restarts.length, b.restarts.length);
}

const levelShare = (a: Stripe, b: Stripe, line: number): number =>
  countLevel(a.rows.map(middleOf), b.rows.map(middleOf), 0.2 * line) / Math.max(1, a.rows.length);

/** Beside prose: a figure, notes that keep their own leading, the end of the text, or a column of displays. */
function standsAlone(other: Stripe, whole: Box, prose: Stripe, line: number): boolean {
  if (widthOf(whole) < NARROWEST_NOTE * line) return false;
  if (other.figureShare > 0.5) return true;
  if (other.rows.length >= 3 && prose.fullRows >= 6 && levelShare(other, prose, line) < 0.6) return true;
  const isAsWide = Math.abs(widthOf(other.box) / widthOf(prose.box) - 1) < 0.15;
  return isAsWide && prose.fullRows >= 6 && other.fullRows >= other.restarts.length + 1;
}

/** An index has short lines, but they fill tall columns, and unlike a table's they don't come in pairs. */
function isList(a: Stripe, b: Stripe, line: number): boolean {
  const isFilled = ({ rows, restarts, box }: Stripe): boolean =>
    rows.length >= 12 && restarts.length < rows.length / 3 && widthOf(box) >= NARROWEST_LIST * line;
  const isIndented = ({ rows, box }: Stripe): boolean =>
    rows.filter((row) => row.left - box.left > 0.7 * line).length >= 2;
  const areAlike = Math.max(widthOf(a.box), widthOf(b.box)) < 1.7 * Math.min(widthOf(a.box), widthOf(b.box));
  const areUnpaired = Math.max(levelShare(a, b, line), levelShare(b, a, line)) < 0.97;
  return isFilled(a) && isFilled(b) && areAlike && (areUnpaired || (isIndented(a) && isIndented(b)));
}

/** To be prose or a list. Most channels run through a formula, and this saves describing their sides. */
const isTooSmall = (runs: readonly Box[], line: number): boolean =>
  runs.length < FEWEST_PROSE_ROWS || widthOf(enclosing(runs)) < NARROWEST_LIST * line;

/** Tells columns from tables, matrices, commented code and numbered formulas, which have channels too. */
export function evidenceFor(left: readonly Box[], right: readonly Box[], gap: number, line: number): Evidence {
  const [leftBox, rightBox] = [enclosing(left), enclosing(right)];
  if (Math.min(widthOf(leftBox), widthOf(rightBox)) < NARROWEST_NOTE * line) return 'none';
  const channelWidth = rightBox.left - leftBox.right;
  const nearLeft = nearestOf(stripesOf(left, gap).reverse(), channelWidth, line);
  const nearRight = nearestOf(stripesOf(right, gap), channelWidth, line);
  if (isTooSmall(nearLeft, line) && isTooSmall(nearRight, line)) return 'unlikely';
  const [a, b] = [describe(nearLeft, line), describe(nearRight, line)];
  // Wide spaces between words, a typewriter's above all, line up by chance for a few lines.
  if (channelWidth < 1.5 * line && Math.max(a.rows.length, b.rows.length) < 7 && a.figureShare + b.figureShare === 0)
    return 'unlikely';
  if (startsInRows(a, b, line) && Math.min(a.fullRows, b.fullRows) < 5 * (a.restarts.length + 1)) return 'unlikely';
  if (isProse(a, line) && isProse(b, line)) return Math.min(a.fullRows, b.fullRows) >= 8 ? 'sure' : 'likely';
  if (isProse(a, line) && standsAlone(b, rightBox, a, line)) return 'likely';
  if (isProse(b, line) && standsAlone(a, leftBox, b, line)) return 'likely';
  return isList(a, b, line) ? 'likely' : 'unlikely';
}
