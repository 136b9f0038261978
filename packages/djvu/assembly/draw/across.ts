// Scales rows of bytes by any ratio, sixteen pixels at a time, from a plan that is made once for a picture.
//
// A step loads 16 source bytes, picks two of them for each of four pixels, and adds their weighted sums.
import { create, roundUp, takeZeroed } from '../arena';
import { stored } from '../vectors';
import { Axis } from './axis';

const WEIGHT_BITS = 14;
/** A step is its picks, its weights, and the column of its source bytes. */
const STEP_BYTES = 36;
const PICK_NOTHING: i8 = -128;
const NEXT_SAMPLES = memory.data(16, 16);

@unmanaged
export class Plan {
  steps: usize;
  /** How many steps each group of four pixels takes. */
  depth: i32;
  pixels: i32;
  /** The source columns that are read. */
  first: i32;
  end: i32;
}

/** Returns how many steps four pixels need, and writes them if there is a `target`. */
function planGroup(plan: Plan, axis: Axis, pixel: i32, lanes: i32, target: usize): i32 {
  for (let lane = 0; lane < lanes; lane++) store<i32>(NEXT_SAMPLES + lane * 4, axis.first(pixel + lane));
  let depth = 0;
  for (; ; depth++) {
    let column = i32.MAX_VALUE;
    for (let lane = 0; lane < lanes; lane++) {
      const next = load<i32>(NEXT_SAMPLES + lane * 4);
      if (next < axis.end(pixel + lane)) column = min(column, next);
    }
    if (column === i32.MAX_VALUE) break;
    const step = target + depth * 4 * STEP_BYTES;
    if (target) {
      v128.store(step, i8x16.splat(PICK_NOTHING));
      store<i32>(step, column - plan.first, 32);
    }
    for (let lane = 0; lane < lanes; lane++) {
      let sample = load<i32>(NEXT_SAMPLES + lane * 4);
      const end = min(min(sample + 2, column + 16), axis.end(pixel + lane));
      for (let slot = step + lane * 4; sample < end; sample++, slot += 2) {
        if (!target) continue;
        store<u8>(slot, sample - column);
        store<i16>(slot, axis.weight(pixel + lane, sample, 1 << WEIGHT_BITS), 16);
      }
      store<i32>(NEXT_SAMPLES + lane * 4, sample);
    }
  }
  return depth;
}

/** Source rows will start at `first`, which is a multiple of `alignment`. */
export function planAcross(axis: Axis, x: i32, pixels: i32, alignment: i32): Plan {
  const plan = create<Plan>();
  plan.pixels = pixels;
  plan.first = axis.first(x) & -alignment;
  plan.end = axis.end(x + pixels - 1);
  for (let i = 0; i < pixels; i += 4) plan.depth = max(plan.depth, planGroup(plan, axis, x + i, min(pixels - i, 4), 0));
  plan.steps = takeZeroed((roundUp(pixels, 16) >> 2) * plan.depth * STEP_BYTES);
  for (let i = 0; i < pixels; i += 4) {
    const step = (i >> 4) * 4 * plan.depth + ((i >> 2) & 3);
    planGroup(plan, axis, x + i, min(pixels - i, 4), plan.steps + step * STEP_BYTES);
  }
  return plan;
}

function added(sums: v128, source: usize, step: usize): v128 {
  const pairs = i8x16.swizzle(v128.load(source + load<u32>(step, 32)), v128.load(step));
  return i32x4.add(sums, i32x4.dot_i16x8_s(pairs, v128.load(step, 16)));
}

function whole(low: v128, high: v128): v128 {
  return i16x8.narrow_i32x4_s(i32x4.shr_s(low, WEIGHT_BITS), i32x4.shr_s(high, WEIGHT_BITS));
}

export function scaleAcross(plan: Plan, source: usize, target: usize): void {
  const half = stored(i32x4.splat(1 << (WEIGHT_BITS - 1)));
  const span = plan.depth * 4 * STEP_BYTES;
  let step = plan.steps;
  for (const end = target + plan.pixels; target < end; target += 16) {
    let a = half;
    let b = half;
    let c = half;
    let d = half;
    const last = step + span;
    do {
      a = added(a, source, step);
      b = added(b, source, step + STEP_BYTES);
      c = added(c, source, step + 2 * STEP_BYTES);
      d = added(d, source, step + 3 * STEP_BYTES);
      step += 4 * STEP_BYTES;
    } while (step < last);
    v128.store(target, i8x16.narrow_i16x8_u(whole(a, b), whole(c, d)));
  }
}
