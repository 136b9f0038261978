import { boundsOf } from '../geometry.ts';
import { median, quantile } from '../statistics.ts';
import { type Chord, slopeOf } from './traces.ts';
import type { Upright } from './uprights.ts';

const GRID = { columns: 4, rows: 5 };
const FEWEST_CHORDS = 3;
/** In degrees: lines within this of each other are parallel, as far as a short one can tell. */
const PARALLEL = 1;
/** A tilt needs this share of all lines, by length, and this length of them in pixels: more than a horizon has. */
const AGREEING_SHARE = 0.55;
const LEAST_LENGTH = 700;

export const degreesOf = (slope: number): number => (Math.atan(slope) * 180) / Math.PI;

/** The slope of the text in one part of the page, and how far it may be out, in degrees. */
export interface LocalSlope {
  degrees: number;
  doubt: number;
}

/** Groups chords by the part of the print that they lie in. Parts with too few to judge are left out. */
function byPart(chords: readonly Chord[]): Chord[][] {
  const middles = chords.map(({ from, to }) => ({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }));
  const box = boundsOf(middles);
  const parts = Array.from({ length: GRID.columns * GRID.rows }, (): Chord[] => []);
  middles.forEach(({ x, y }, at) => {
    const column = Math.floor((GRID.columns * (x - box.x)) / (box.w + 1));
    const row = Math.floor((GRID.rows * (y - box.y)) / (box.h + 1));
    parts[row * GRID.columns + column]!.push(chords[at]!);
  });
  return parts.filter((part) => part.length >= FEWEST_CHORDS);
}

function localSlope(part: readonly Chord[]): LocalSlope {
  const slopes = part.map((chord) => degreesOf(slopeOf(chord)));
  const degrees = median(slopes);
  return { degrees, doubt: (3 * median(slopes.map((slope) => Math.abs(slope - degrees)))) / Math.sqrt(part.length) };
}

export const localSlopes = (chords: readonly Chord[]): LocalSlope[] => byPart(chords).map(localSlope);

/** How far, in degrees, the worse parts of a page surely slope away from `level`. */
export const unevenness = (slopes: readonly LocalSlope[], level: number): number =>
  quantile(
    slopes.map(({ degrees, doubt }) => Math.abs(degrees - level) - doubt),
    0.85,
  );

/** The clockwise turn, in degrees, that most lines share, whether they lie or stand. Null where they share none. */
export function sharedTilt(chords: readonly Chord[], uprights: readonly Upright[] = []): number | null {
  const lines = [
    ...chords.map((chord) => ({ degrees: degreesOf(slopeOf(chord)), length: chord.to.x - chord.from.x })),
    ...uprights.map(({ lean, weight }) => ({ degrees: -degreesOf(lean), length: weight })),
  ];
  const lengthOf = (some: typeof lines): number => some.reduce((sum, { length }) => sum + length, 0);
  let [tilt, agreeing] = [median(lines.map(({ degrees }) => degrees)), lines];
  for (let round = 0; round < 2; round++) {
    agreeing = lines.filter(({ degrees }) => Math.abs(degrees - tilt) <= PARALLEL);
    tilt = agreeing.reduce((sum, { degrees, length }) => sum + degrees * length, 0) / lengthOf(agreeing);
  }
  return lengthOf(agreeing) >= Math.max(LEAST_LENGTH, AGREEING_SHARE * lengthOf(lines)) ? tilt : null;
}
