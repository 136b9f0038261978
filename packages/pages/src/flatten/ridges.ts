import type { Point } from '../geometry.ts';
import type { Picture } from '../sheet.ts';

/** In pixels: narrow enough that a steep line stays clear of the next across two slices. */
export const SLICE = 6;
/** How much darker than the paper on both sides a line must be, as a share of that paper. */
const LEAST_DEPTH = 0.025;
/** Added to the paper's tone, so that grain on a dark table does not pass for print. */
const DARK_NOISE = 40;
/** The distances between lines that are told apart, in pixels. */
const PITCHES = { least: 4, most: 20, usual: 9 };
/** A line is blurred by this share of that distance, which merges the tops and feet of its letters. */
const BLUR = 0.15;
const STRONG_CHANGE = 30;

/** Part of a picture's green channel. Read on its side, its upright lines are found as level ones are. */
export interface Greys {
  data: Uint8ClampedArray;
  start: number;
  stepX: number;
  stepY: number;
  width: number;
  height: number;
}

export const greysBetween = ({ data, width, height }: Picture, left: number, right: number): Greys => ({
  data,
  start: 4 * left + 1,
  stepX: 4,
  stepY: 4 * width,
  width: right - left,
  height,
});

export const onItsSide = (greys: Greys): Greys => ({
  ...greys,
  stepX: greys.stepY,
  stepY: greys.stepX,
  width: greys.height,
  height: greys.width,
});

/** Where a line of print or a rule crosses an upright slice. */
export interface Ridge extends Point {
  /** The tone of the paper beside it, and how much darker it is. */
  paper: number;
  depth: number;
}

export interface Ridges {
  /** From left to right, each from top to bottom. */
  slices: Ridge[][];
  /** The usual distance between lines. */
  pitch: number;
}

type Reshape = (profile: Float32Array, reshaped: Float32Array) => void;

/** The sum of each row of each slice, slice by slice. */
function sliceTones({ data, start, stepX, stepY, width, height }: Greys): Float32Array {
  const count = Math.floor(width / SLICE);
  const tones = new Float32Array(count * height);
  for (let y = 0; y < height; y++) {
    for (let slice = 0, at = start + y * stepY; slice < count; slice++) {
      let sum = 0;
      for (let x = 0; x < SLICE; x++, at += stepX) sum += data[at]!;
      tones[slice * height + y] = sum;
    }
  }
  return tones;
}

/** The shift at which the slices' changes of tone best repeat. */
function pitchOf(tones: Float32Array, height: number): number {
  const agreement = new Float64Array(PITCHES.most + 1);
  const changes = new Float32Array(height);
  for (let at = 2 * height; at < tones.length; at += 6 * height) {
    for (let y = 2; y < height; y++) {
      const change = tones[at + y]! - tones[at + y - 2]!;
      // Softly capped, so that the edges of the page can't outvote its text.
      changes[y] = change / (Math.abs(change) + STRONG_CHANGE * SLICE);
    }
    for (let shift = PITCHES.least; shift <= PITCHES.most; shift++) {
      let sum = 0;
      for (let y = shift; y < height; y++) sum += changes[y]! * changes[y - shift]!;
      agreement[shift]! += sum;
    }
  }
  const best = Math.max(...agreement);
  // Every multiple of the pitch repeats too, so the first good shift wins.
  return best > 0
    ? agreement.findIndex((sum, shift) => sum > 0.4 * best && sum >= (agreement[shift + 1] ?? 0))
    : PITCHES.usual;
}

function gaussian(deviation: number): Float32Array {
  const reach = Math.round(2 * deviation);
  const bell = Float32Array.from({ length: 2 * reach + 1 }, (_, at) =>
    Math.exp(-(((at - reach) / deviation) ** 2) / 2),
  );
  const total = bell.reduce((sum, weight) => sum + weight);
  return bell.map((weight) => weight / total);
}

function blur(profile: Float32Array, bell: Float32Array, blurred: Float32Array): void {
  const reach = bell.length >> 1;
  for (let y = reach; y < profile.length - reach; y++) {
    let sum = bell[reach]! * profile[y]!;
    for (let step = 1; step <= reach; step++) sum += bell[reach + step]! * (profile[y - step]! + profile[y + step]!);
    blurred[y] = sum;
  }
  blurred.fill(blurred[reach] ?? 0, 0, reach).fill(blurred.at(-1 - reach) ?? 0, -reach);
}

/** The dips of a profile that have paper within `reach` on both sides, which the edge of a shadow or a picture has not. */
function dipsOf(profile: Float32Array, x: number, reach: number): Ridge[] {
  const dips: Ridge[] = [];
  for (let y = reach; y < profile.length - reach; y++) {
    const own = profile[y]!;
    const before = profile[y - 1]!;
    const after = profile[y + 1]!;
    if (own >= before || own > after) continue;
    let above = before;
    let below = after;
    for (let step = 2; step <= reach && profile[y - step]! > above; step++) above = profile[y - step]!;
    for (let step = 2; step <= reach && profile[y + step]! > below; step++) below = profile[y + step]!;
    const paper = Math.min(above, below);
    if (paper - own < LEAST_DEPTH * (paper + DARK_NOISE)) continue;
    dips.push({ x, y: y + 0.5 + (before - after) / (2 * (before + after - 2 * own)), paper, depth: paper - own });
  }
  return dips;
}

/** Gives the dips of each slice's profile, once `reshape` has written it anew. */
function dipsBySlice(tones: Float32Array, height: number, pitch: number, reshape: Reshape): Ridges {
  const [profile, reshaped] = [new Float32Array(height), new Float32Array(height)];
  const slices: Ridge[][] = [];
  // Each slice is read together with the one before it, which bridges the gaps between words.
  for (let at = height; at < tones.length; at += height) {
    for (let y = 0; y < height; y++) profile[y] = (tones[at - height + y]! + tones[at + y]!) / (2 * SLICE);
    reshape(profile, reshaped);
    slices.push(dipsOf(reshaped, (at / height) * SLICE, Math.ceil(pitch / 2) + 1));
  }
  return { slices, pitch };
}

export function findRidges(greys: Greys): Ridges {
  const tones = sliceTones(greys);
  const pitch = pitchOf(tones, greys.height);
  const bell = gaussian(BLUR * pitch);
  return dipsBySlice(tones, greys.height, pitch, (profile, blurred) => blur(profile, bell, blurred));
}

/** Changes of tone in place of dark lines, so that the edge of the page is found as well as both sides of a rule. */
export const findEdges = (greys: Greys): Ridges =>
  dipsBySlice(sliceTones(greys), greys.height, PITCHES.usual, (profile, edges) => {
    edges.fill(255);
    for (let y = 2; y < profile.length - 2; y++)
      edges[y] = 255 - Math.abs(profile[y + 2]! + profile[y + 1]! - profile[y - 1]! - profile[y - 2]!) / 2;
  });
