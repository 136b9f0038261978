import type { Point } from '../geometry.ts';
import { type Greys, type Ridge, type Ridges, SLICE } from './ridges.ts';

/** How far a line may step up or down between slices, as a share of the distance between lines. */
const LARGEST_STEP = 0.3;
/** A trace may skip this many slices, as at a wide space. */
const LARGEST_GAP = 1;
const FEWEST_RIDGES = 4;
/** Along letters the tone changes from pixel to pixel by at least this share of their ink. Along a rule it does not. */
const LETTER_ROUGHNESS = 0.35;

/** In slices: chords that follow a tight curl, that steady a fit, and that judge a page. */
export const SPAN = { short: 3, medium: 8, long: 14 };
const SHORTEST_LINE = 8;

/** Gives the height on the flat page of any point. */
export type LevelOf = (point: Point) => number;

export const asScanned: LevelOf = ({ y }) => y;

/** A line of print or a rule, followed from left to right. */
export interface Trace {
  ridges: Ridge[];
  isText: boolean;
}

/** Two points of one trace, which are level on the flat page. */
export interface Chord {
  from: Point;
  to: Point;
  isText: boolean;
}

function isRough(ridges: Ridge[], { data, start, stepX, stepY }: Greys): boolean {
  // Three rows are summed, since a sloping rule moves from one to the next.
  const toneAt = (at: number): number => data[at - stepY]! + data[at]! + data[at + stepY]!;
  let change = 0;
  let ink = 0;
  for (const ridge of ridges) {
    const at = start + Math.floor(ridge.y) * stepY + ridge.x * stepX;
    change += Math.abs(toneAt(at) - toneAt(at - stepX));
    ink += 3 * ridge.paper - toneAt(at);
  }
  return change > LETTER_ROUGHNESS * ink;
}

/** Joins each ridge to the one at its own level in the next slice. `levelOf` is the best guess so far of that level. */
export function traceLines(greys: Greys, { slices, pitch }: Ridges, levelOf: LevelOf): Trace[] {
  const reach = LARGEST_STEP * pitch;
  const all: Ridge[][] = [];
  let open: { ridges: Ridge[]; level: number }[] = [];
  for (const slice of slices) {
    const next: typeof open = [];
    let at = 0;
    const passOver = (end: (typeof open)[number]): void => {
      if ((slice[0]?.x ?? Infinity) - end.ridges.at(-1)!.x <= LARGEST_GAP * SLICE) next.push(end);
    };
    for (const ridge of slice) {
      const level = levelOf(ridge);
      const missOf = (index: number): number => Math.abs((open[index]?.level ?? Infinity) - level);
      while (at < open.length && open[at]!.level < level && (missOf(at) > reach || missOf(at + 1) < missOf(at)))
        passOver(open[at++]!);
      const ridges = missOf(at) <= reach ? open[at++]!.ridges : [];
      if (ridges.push(ridge) === FEWEST_RIDGES) all.push(ridges);
      next.push({ ridges, level });
    }
    open.slice(at).forEach(passOver);
    open = next;
  }
  return all.map((ridges) => ({ ridges, isText: isRough(ridges, greys) }));
}

/** Chords that span `span` ridges, or all of a trace that has at least half as many. Each overlaps the next by half. */
export function chordsOf(traces: readonly Trace[], span: number): Chord[] {
  const chords: Chord[] = [];
  for (const { ridges, isText } of traces) {
    const last = ridges.length - 1;
    if (2 * last < span) continue;
    const own = Math.min(span, last);
    const steps = Math.ceil((2 * (last - own)) / own);
    for (let step = 0; step <= steps; step++) {
      const first = Math.round((step * (last - own)) / (steps || 1));
      chords.push({ from: ridges[first]!, to: ridges[first + own]!, isText });
    }
  }
  return chords;
}

export const slopeOf = ({ from, to }: Chord): number => (to.y - from.y) / (to.x - from.x);

export const endsOf = (chords: readonly Chord[]): Point[] => chords.flatMap(({ from, to }) => [from, to]);

/**
 * The traces that a page is judged by. A single word may seem to slope, as after a capital. A trace's first and last
 * ridges lie partly past its ends, and so are out of place where it is steep.
 */
export const reliable = (traces: readonly Trace[]): Trace[] =>
  traces
    .filter(({ ridges }) => ridges.length >= SHORTEST_LINE)
    .map(({ ridges, isText }) => ({ ridges: ridges.slice(1, -1), isText }));
