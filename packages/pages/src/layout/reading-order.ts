import { type Box, distanceBetween, enclosing, heightOf, widthOf } from '../print/blobs.ts';
import { evidenceFor } from './column-evidence.ts';
import { lineHeightOf, middleOf, type Run, runsOf, TALLEST_LETTERING } from './runs.ts';

/** A part of a page that is read from top to bottom: a column, or what lies above, between or below columns. */
export interface ReadingBlock<Item> extends Box {
  /** In the order in which they were given. */
  items: Item[];
  /** Another block lies beside it. */
  isColumn: boolean;
}

export interface ReadingOptions<Item> {
  rightToLeft?: boolean;
  /** About the size of the body type. It is measured if left out. */
  lineHeight?: number;
  /** Has the last word on a gutter, since shapes alone can't always tell columns from a table or a listing. */
  areColumns?(first: Item[], second: Item[], guess: boolean): boolean;
}

/** These are in line heights. Spaces between words line up too, but only for a few lines. */
const NARROWEST_GUTTER = 0.7;
const SHORTEST_GUTTER = 1.8;
/** A running head or foot has up to two lines, and this much space between it and the columns. */
const HEAD = { height: 2.6, space: 1.2 };
/** A map or a large table has channels without end. Gutters are among the tallest. */
const CHANNELS_TRIED = 24;

/** The runs on the two sides of a channel, and those level with it that make a running head or foot. */
interface Division {
  left: Run[];
  right: Run[];
  head: Run[];
  foot: Run[];
}

/** Empty upright strips, `gap` wide, that have print against their right side. The tallest come first. */
function channelsOf(runs: readonly Run[], gap: number, line: number): Box[] {
  const area = enclosing(runs);
  const channels: Box[] = [];
  const fromTheLeft = [...runs].sort((a, b) => a.left - b.left);
  for (const run of fromTheLeft) {
    if (run.left <= area.left + 4 * line) continue;
    const [left, right, y] = [run.left - gap, run.left, middleOf(run)];
    if (channels.some((known) => right - known.right < gap && y > known.top && y < known.bottom)) continue;
    let { top, bottom } = area;
    for (const other of fromTheLeft) {
      if (other.left >= right) break;
      if (other.right <= left) continue;
      if (middleOf(other) < y) top = Math.max(top, other.bottom);
      else bottom = Math.min(bottom, other.top);
    }
    if (bottom - top >= SHORTEST_GUTTER * line && top < y && y < bottom) channels.push({ left, top, right, bottom });
  }
  return channels.sort((a, b) => heightOf(b) - heightOf(a)).slice(0, CHANNELS_TRIED);
}

/** Cuts the odd line that sticks out into a gutter. A title across the columns has space above or below it. */
function withIntrudersCut(runs: Run[], channels: readonly Box[], items: readonly Box[], line: number): Run[] {
  const isTight = (channel: Box, edge: (run: Box) => number, y: number): boolean =>
    runs.some(
      (run) =>
        Math.abs(run.left - channel.right) < line &&
        Math.abs(edge(run) - y) < 0.6 * line &&
        middleOf(run) > channel.top &&
        middleOf(run) < channel.bottom,
    );
  const crossings = channels.flatMap((upper) =>
    channels
      .filter((lower) => {
        const isInLine = Math.abs(lower.right - upper.right) < 0.3 * line && lower.top > upper.bottom;
        if (!isInLine || lower.top - upper.bottom > 1.7 * line || heightOf(upper) + heightOf(lower) < 12 * line)
          return false;
        return isTight(upper, (run) => run.bottom, upper.bottom) && isTight(lower, (run) => run.top, lower.top);
      })
      .map((lower) => ({
        left: Math.min(upper.left, lower.left),
        right: Math.max(upper.right, lower.right),
        top: upper.bottom,
        bottom: lower.top,
      })),
  );
  if (crossings.length === 0) return runs;
  return runs.flatMap((run) => {
    const gutter = crossings.find((crossing) => distanceBetween(crossing, run) < 0);
    if (!gutter) return [run];
    const isLeft = (index: number): boolean => items[index]!.left < gutter.right - 0.3 * line;
    return [
      { ...run, right: Math.min(run.right, gutter.left), members: run.members.filter(isLeft) },
      { ...run, left: gutter.right, members: run.members.filter((index) => !isLeft(index)) },
    ].filter(({ members }) => members.length > 0);
  });
}

/** How many of `runs`, which are in order from the top or the foot, make a head that stands clear of the rest. */
function headLength(runs: readonly Run[], from: 'top' | 'foot', line: number): number {
  const startOf = (run: Run): number => (from === 'top' ? run.top : -run.bottom);
  const endOf = (run: Run): number => (from === 'top' ? run.bottom : -run.top);
  let reach = endOf(runs[0]!);
  for (let at = 0; at < runs.length && reach - startOf(runs[0]!) <= HEAD.height * line; at++) {
    const start = startOf(runs[at]!);
    if (start - reach >= HEAD.space * line) return endOf(runs.at(-1)!) - start > 2 * HEAD.height * line ? at : 0;
    reach = Math.max(reach, endOf(runs[at]!));
  }
  return 0;
}

/** A gutter often runs on through a running head or foot, whose two ends belong to neither column. */
function divideAt(channel: Box, downwards: readonly Run[], upwards: readonly Run[], line: number): Division | null {
  const isLevel = (run: Run): boolean => middleOf(run) > channel.top && middleOf(run) < channel.bottom;
  const fromTop = downwards.filter(isLevel);
  const head = fromTop.slice(0, headLength(fromTop, 'top', line));
  const inHead = new Set(head);
  const beside = upwards.filter((run) => isLevel(run) && !inHead.has(run));
  const foot = beside.splice(0, headLength(beside, 'foot', line));
  const left = beside.filter((run) => run.left < channel.left);
  const right = beside.filter((run) => run.left >= channel.left);
  return left.length > 0 && right.length > 0 ? { left, right, head, foot } : null;
}

/** A rule between columns, or a frame round them, would hide the gutter. */
function isRuling(run: Run, area: Box, line: number): boolean {
  if (heightOf(run) <= 2 * TALLEST_LETTERING * line) return false;
  return widthOf(run) < 0.5 * line || (widthOf(run) > 0.9 * widthOf(area) && heightOf(run) > 0.8 * heightOf(area));
}

const holds = (outer: Box, inner: Box): boolean =>
  outer.left <= inner.left && outer.right >= inner.right && outer.top <= inner.top && outer.bottom >= inner.bottom;

/**
 * Divides a level page at its gutters, and gives the parts in the order in which they are read. Every item lands in
 * exactly one. Items may be marks of ink, words or parts of lines, in any unit that is the same across and down.
 */
export function readingOrder<Item extends Box>(
  items: readonly Item[],
  options: ReadingOptions<Item> = {},
): ReadingBlock<Item>[] {
  if (items.length === 0) return [];
  const line = options.lineHeight ?? lineHeightOf(items);
  const gap = NARROWEST_GUTTER * line;
  const inOrder = (left: Run[], right: Run[]): [Run[], Run[]] => (options.rightToLeft ? [right, left] : [left, right]);
  const isMember = new Uint8Array(items.length);
  function itemsOf(runs: Run[]): Item[] {
    isMember.fill(0);
    for (const { members } of runs) for (const index of members) isMember[index] = 1;
    const held: Item[] = [];
    for (let index = 0; index < items.length; index++) if (isMember[index]) held.push(items[index]!);
    return held;
  }

  function isGutter({ left, right }: Division): boolean {
    const evidence = evidenceFor(left, right, gap, line);
    if (evidence === 'none') return false;
    const guess = evidence !== 'unlikely';
    const [first, second] = inOrder(left, right);
    return options.areColumns?.(itemsOf(first), itemsOf(second), guess) ?? guess;
  }

  function divide(whole: Run[], isColumn: boolean): { runs: Run[]; isColumn: boolean }[] {
    if (whole.length === 0) return [];
    const channels = channelsOf(whole, gap, line);
    if (channels.length === 0) return [{ runs: whole, isColumn }];
    const runs = withIntrudersCut(whole, channels, items, line);
    // A page of formulas has many channels to try, so it is sorted once for them all.
    const downwards = [...runs].sort((a, b) => a.top - b.top);
    const upwards = [...downwards].sort((a, b) => b.bottom - a.bottom);
    for (const channel of runs === whole ? channels : channelsOf(runs, gap, line)) {
      const division = divideAt(channel, downwards, upwards, line);
      if (!division || !isGutter(division)) continue;
      const { left, right, head, foot } = division;
      const above = runs.filter((run) => middleOf(run) <= channel.top).concat(head);
      const below = runs.filter((run) => middleOf(run) >= channel.bottom).concat(foot);
      const columns = inOrder(left, right).flatMap((column) => divide(column, true));
      return [...divide(above, isColumn), ...columns, ...divide(below, isColumn)];
    }
    return [{ runs, isColumn }];
  }

  const all = runsOf(items, gap, line);
  const area = enclosing(all);
  const rulings = new Set(all.filter((run) => isRuling(run, area, line)));
  const parts = divide(
    all.filter((run) => !rulings.has(run)),
    false,
  );
  const boxes = parts.map(({ runs }) => enclosing(runs));
  const loose: Run[] = [];
  for (const ruling of rulings) (parts[boxes.findIndex((box) => holds(box, ruling))]?.runs ?? loose).push(ruling);
  // Rules and frames that no column holds come last, by themselves.
  const withRulings =
    parts.length < 2
      ? [{ runs: all, isColumn: false }]
      : [...parts, ...loose.map((ruling) => ({ runs: [ruling], isColumn: false }))];
  return withRulings.map(({ runs, isColumn }) => {
    const held = itemsOf(runs);
    const { left, top, right, bottom } = enclosing(held);
    return { left, top, right, bottom, items: held, isColumn };
  });
}
