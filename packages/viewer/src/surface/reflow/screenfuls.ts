/** A run of a reflowed page's height, in whole CSS pixels. */
export interface Screenful {
  top: number;
  bottom: number;
}

/** A height on the page that should show about `offset` below the top of its screenful. */
export interface ScreenfulAnchor {
  y: number;
  offset: number;
}

/** The usual cuts are kept if they show the anchor within this share of a screen of where it should be. */
const NEAR_ENOUGH = 0.06;
/** A page's last screenful that fills less of the screen than this takes lines from the one before. */
const LEAST_FILLED = 0.3;

/** Fills screens from `from` down to `to`. Only what is taller than a screen is cut elsewhere than at a break. */
function fill(breaks: readonly number[], from: number, to: number, room: number): number[] {
  const cuts = [from];
  for (let at = from; at < to; cuts.push(at)) {
    const limit = at + room;
    const last = breaks.findLast((y) => y <= limit) ?? 0;
    at = to <= limit ? to : last > at ? last : limit;
  }
  return cuts;
}

/** As `fill`, but a last screenful that would be nearly empty gets lines from the one before. */
function cutsBetween(breaks: readonly number[], from: number, to: number, room: number): number[] {
  const cuts = fill(breaks, from, to, room);
  if (cuts.length < 3 || to - cuts.at(-2)! >= LEAST_FILLED * room) return cuts;
  const [before, last] = cuts.slice(-3) as [number, number];
  const sooner = breaks.findLast((y) => y > before && to - y >= LEAST_FILLED * room && to - y <= room);
  return [...cuts.slice(0, -2), sooner ?? last, to];
}

const between = (cuts: readonly number[]): Screenful[] =>
  cuts.slice(1).map((bottom, at) => ({ top: cuts[at]!, bottom }));

export const screenfulAround = (screenfuls: readonly Screenful[], y: number): number =>
  Math.max(
    0,
    screenfuls.findLastIndex(({ top }) => top <= y),
  );

/** Cuts a page into screenfuls of `room` at most. The last of `breaks` is the page's height. */
export function screenfulsOf(exactBreaks: readonly number[], room: number, anchor?: ScreenfulAnchor): Screenful[] {
  const breaks = exactBreaks.map(Math.round);
  const height = Math.max(1, ...breaks);
  const usual = between(cutsBetween(breaks, 0, height, room));
  if (!anchor) return usual;
  const miss = (top: number): number => Math.abs(anchor.y - top - anchor.offset);
  if (miss(usual[screenfulAround(usual, anchor.y)]!.top) <= NEAR_ENOUGH * room) return usual;
  const endOfLine = breaks.find((y) => y > anchor.y) ?? height;
  const starts = [0, ...breaks].filter((y) => y <= anchor.y && y < height && endOfLine - y <= room);
  if (starts.length === 0) return usual;
  const start = starts.reduce((a, b) => (miss(b) < miss(a) ? b : a));
  return between([...cutsBetween(breaks, 0, start, room), ...fill(breaks, start, height, room).slice(1)]);
}
