import { MAX_TILT } from '../frame.ts';
import { clamp } from '../geometry.ts';
import type { Picture } from '../sheet.ts';

/** Narrow enough that a line at the greatest tilt stays within about two rows across one. */
const SLICES = 12;
/** The share of the half left out all round, where page edges and the curve into the fold would mislead. */
const MARGIN = 0.08;
/** In degrees. */
const COARSE_STEP = 1.25;
const PRECISION = 0.2;
/** How many times better the slices must agree at the best angle than unrelated slices would. */
const MIN_AGREEMENT = 2;
/** A horizon or a plotted line agrees with itself too. Text does so over many rows. */
const MIN_ROWS = 20;

/** For each upright slice, how much darker each row is than the rows around it. */
function rowProfiles({ data, width, height }: Picture, left: number, sliceWidth: number): Float32Array[] {
  const top = Math.round(MARGIN * height);
  const rows = height - 2 * top;
  const tones = new Int32Array(rows * SLICES);
  for (let y = 0; y < rows; y++) {
    for (let slice = 0, start = 4 * ((top + y) * width + left) + 1; slice < SLICES; slice++, start += 4 * sliceWidth) {
      let sum = 0;
      for (let at = start, end = start + 4 * sliceWidth; at < end; at += 8) sum += data[at]!;
      tones[slice * rows + y] = sum;
    }
  }
  return Array.from({ length: SLICES }, (_, slice) => {
    const profile = new Float32Array(rows);
    for (let y = 3, at = slice * rows + 3; y < rows - 3; y++, at++) {
      const around = tones[at - 3]! + tones[at + 3]!;
      const depth = around - tones[at]! - (tones[at - 1]! + tones[at + 1]!) / 2;
      // Relative to the paper, and softly capped, so that one heavy rule can't outvote the text.
      profile[y] = depth / (Math.abs(depth) + 0.2 * around + sliceWidth);
    }
    return profile;
  });
}

/** Adds up each run of `run` slices, along lines that drop `drop` rows from one slice to the next. */
function addAlong(profiles: Float32Array[], run: number, drop: number, sums: Float32Array): Float32Array {
  sums.fill(0);
  for (let slice = 0; slice < SLICES; slice++) {
    const profile = profiles[slice]!;
    const rows = profile.length;
    const start = Math.floor(slice / run) * rows;
    const shift = ((slice % run) - (run - 1) / 2) * drop;
    const whole = Math.round(shift);
    // A quadratic spline blurs every shift alike, so whole-row shifts gain nothing over the rest.
    const part = shift - whole;
    const [above, own, below] = [(0.5 - part) ** 2 / 2, 0.75 - part ** 2, (0.5 + part) ** 2 / 2];
    for (let y = Math.max(1, whole), end = rows + Math.min(-1, whole); y < end; y++) {
      sums[start + y - whole]! += above * profile[y - 1]! + own * profile[y]! + below * profile[y + 1]!;
    }
  }
  return sums;
}

function energyOf(values: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < values.length; i++) sum += values[i]! * values[i]!;
  return sum;
}

type Energy = (tilt: number) => number;

function coarsePeak(energyAt: Energy): number {
  let best = { tilt: 0, energy: energyAt(0) };
  const attempt = (tilt: number): void => {
    const energy = energyAt(tilt);
    if (energy > best.energy) best = { tilt, energy };
  };
  for (let tilt = COARSE_STEP; tilt <= MAX_TILT; tilt += COARSE_STEP) [-tilt, tilt].forEach(attempt);
  [best.tilt - COARSE_STEP / 2, best.tilt + COARSE_STEP / 2].forEach(attempt);
  return best.tilt;
}

/** The top of the parabola through three angles around `tilt`, no further off than `reach`. */
function peakNear(energyAt: Energy, tilt: number, reach: number): number {
  const [before, own, after] = [energyAt(tilt - reach / 2), energyAt(tilt), energyAt(tilt + reach / 2)];
  const bend = 2 * own - before - after;
  return tilt + reach * clamp(bend > 0 ? (after - before) / (4 * bend) : Math.sign(after - before), -1, 1);
}

/**
 * The clockwise slope, in degrees, of the lines between two fractions of the picture's width.
 * Zero where there are no lines to go by, or they slope too much to be straightened.
 */
export function findTilt(picture: Picture, from: number, to: number): number {
  const span = (to - from) * picture.width;
  const sliceWidth = Math.floor((span * (1 - 2 * MARGIN)) / SLICES);
  if (sliceWidth < 1) return 0;
  const profiles = rowProfiles(picture, Math.round(from * picture.width + MARGIN * span), sliceWidth);
  const sums = new Float32Array(2 * profiles[0]!.length);
  const energyIn =
    (run: number): Energy =>
    (tilt) =>
      energyOf(addAlong(profiles, run, sliceWidth * Math.tan((tilt * Math.PI) / 180), sums));

  // The lines of two columns need not be level with each other, so the page's two sides are first judged apart.
  // The whole width is more exact for one column, and may pull the answer only a little.
  const [apart, together] = [energyIn(SLICES / 2), energyIn(SLICES)];
  const rough = peakNear(apart, coarsePeak(apart), COARSE_STEP / 2);
  const tilt = (rough + peakNear(together, rough, 1.25 * PRECISION)) / 2;
  const energy = apart(tilt);
  const unrelated = profiles.reduce((sum, profile) => sum + energyOf(profile), 0);
  const rows = energy ** 2 / sums.reduce((sum, value) => sum + value * value * value * value, 0);
  const isText = energy > MIN_AGREEMENT * unrelated && rows >= MIN_ROWS;
  return isText && Math.abs(tilt) <= MAX_TILT + PRECISION ? clamp(tilt, -MAX_TILT, MAX_TILT) : 0;
}
