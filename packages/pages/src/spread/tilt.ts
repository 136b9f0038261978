import { MAX_TILT } from '../frame.ts';
import type { Picture } from '../sheet.ts';

/** Narrow enough that a line at the greatest tilt stays within about two rows across one. */
const SLICES = 12;
/** The share of the half left out all round, where page edges and the curve into the fold would mislead. */
const MARGIN = 0.08;
/** In degrees. */
const COARSE_STEP = 0.5;
const FINE_STEP = 0.125;
/** How many times better the slices must agree at the best angle than unrelated slices would. */
const MIN_AGREEMENT = 3;
/** A horizon or a plotted line agrees with itself too. Text does so over many rows. */
const MIN_ROWS = 14;

/** For each upright slice, how much darker each row is than the rows around it. */
function rowProfiles({ data, width, height }: Picture, left: number, sliceWidth: number): Float32Array[] {
  const top = Math.round(MARGIN * height);
  const rows = height - 2 * top;
  const tone = new Int32Array(rows);
  return Array.from({ length: SLICES }, (_, slice) => {
    for (let y = 0; y < rows; y++) {
      let sum = 0;
      const start = 4 * ((top + y) * width + left + slice * sliceWidth) + 1;
      for (let at = start, end = start + 4 * sliceWidth; at < end; at += 8) sum += data[at]!;
      tone[y] = sum;
    }
    const profile = new Float32Array(rows);
    for (let y = 3; y < rows - 3; y++) {
      const around = tone[y - 3]! + tone[y + 3]! + 8 * sliceWidth;
      const depth = (tone[y - 3]! + tone[y + 3]! - tone[y]! - (tone[y - 1]! + tone[y + 1]!) / 2) / around;
      // Softly capped, so that one heavy rule can't outvote the text.
      profile[y] = depth / (Math.abs(depth) + 0.2);
    }
    return profile;
  });
}

/** Adds the slices along lines that drop `drop` rows from one slice to the next. */
function addAlong(profiles: Float32Array[], drop: number, sums: Float32Array): Float32Array {
  sums.fill(0);
  profiles.forEach((profile, slice) => {
    const shift = (slice - (SLICES - 1) / 2) * drop;
    const whole = Math.round(shift);
    // A quadratic spline blurs every shift alike, so whole-row shifts gain nothing over the rest.
    const part = shift - whole;
    const [above, own, below] = [(0.5 - part) ** 2 / 2, 0.75 - part ** 2, (0.5 + part) ** 2 / 2];
    for (let y = Math.max(0, 1 - whole), end = Math.min(sums.length, sums.length - whole - 1); y < end; y++) {
      sums[y]! += above * profile[y + whole - 1]! + own * profile[y + whole]! + below * profile[y + whole + 1]!;
    }
  });
  return sums;
}

function energyOf(values: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < values.length; i++) sum += values[i]! * values[i]!;
  return sum;
}

/**
 * The clockwise slope, in degrees, of the lines between two fractions of the picture's width.
 * Zero where there are no lines to go by.
 */
export function findTilt(picture: Picture, from: number, to: number): number {
  const span = (to - from) * picture.width;
  const sliceWidth = Math.floor((span * (1 - 2 * MARGIN)) / SLICES);
  if (sliceWidth < 1) return 0;
  const profiles = rowProfiles(picture, Math.round(from * picture.width + MARGIN * span), sliceWidth);
  const sums = new Float32Array(profiles[0]!.length);
  const sumsAt = (tilt: number): Float32Array =>
    addAlong(profiles, sliceWidth * Math.tan((tilt * Math.PI) / 180), sums);

  let best = { tilt: 0, energy: 0 };
  const search = (centre: number, reach: number, step: number): void => {
    for (let tilt = centre - reach; tilt <= centre + reach; tilt += step) {
      const energy = energyOf(sumsAt(tilt));
      if (energy > best.energy) best = { tilt, energy };
    }
  };
  search(0, MAX_TILT + COARSE_STEP, COARSE_STEP);
  search(best.tilt, COARSE_STEP / 2, FINE_STEP);
  search(best.tilt, FINE_STEP / 2, FINE_STEP);

  const unrelated = profiles.reduce((sum, profile) => sum + energyOf(profile), 0);
  const rows = best.energy ** 2 / energyOf(sumsAt(best.tilt).map((sum) => sum * sum));
  const isText = best.energy > MIN_AGREEMENT * unrelated && rows >= MIN_ROWS;
  if (!isText || Math.abs(best.tilt) > MAX_TILT + FINE_STEP) return 0;
  return Math.sign(best.tilt) * Math.min(Math.abs(best.tilt), MAX_TILT);
}
