// One pass over one band of a row of blocks (section 10.5 of the DjVu reference).
// Sets of buckets, and of a bucket's coefficients, are bit masks.
import { reserve, rewind, used } from '../arena';
import { bit, CONTEXT_BYTES, decide, decideSkewed, park, passThrough, resume } from '../zp';
import { BUCKET_BYTES, bucketLink, QUARTER_BYTES } from './coefficients';

const ANY_BUCKET = 0;
const REFINEMENT = 1 * CONTEXT_BYTES;
const ACTIVATION = 2 * CONTEXT_BYTES;
const BUCKET = 18 * CONTEXT_BYTES;
export const PLANE_CONTEXTS = 98;

const WHOLE_QUARTER = 0xffff;
const MASKS_BEFORE = memory.data(32, 16);
/** The step size of each of a bucket's coefficients. */
export const STEPS = memory.data(16 * 4, 16);

@unmanaged
export class Band {
  store: usize;
  contexts: usize;
  number: i32;
  /** Which quarter of a block holds the band, and which of its buckets. */
  quarter: i32;
  buckets: i32;
  /** The coefficients whose step size lets them be coded in this pass. */
  live: i32;
}

function bucketsWhere(low: v128, high: v128): i32 {
  const zero = i16x8.splat(0);
  return i8x16.bitmask(i8x16.narrow_i16x8_s(i16x8.eq(low, zero), i16x8.eq(high, zero))) ^ WHOLE_QUARTER;
}

/** Takes from room already reserved. */
function takeBlank(bytes: usize): usize {
  const start = used();
  rewind(start + bytes);
  for (let i: usize = 0; i < bytes; i += 32) {
    v128.store(start + i, i16x8.splat(0));
    v128.store(start + i, i16x8.splat(0), 16);
  }
  return start;
}

/** Finds which of a bucket's zero coefficients stop being zero. */
function activate(coder: u64, band: Band, quarter: usize, bucket: i32): u64 {
  const link = bucketLink(quarter, bucket);
  if (!load<u32>(link)) store<u32>(link, inline.always(takeBlank(BUCKET_BYTES)) - band.store);
  const values = band.store + load<u32>(link);
  let mask = <i32>load<u16>(quarter + bucket * 2);
  const contexts = band.contexts + ACTIVATION + (mask & band.live ? 8 * CONTEXT_BYTES : 0);
  let waiting = ~mask & band.live;
  let expected = popcnt(waiting);
  for (; waiting; waiting &= waiting - 1) {
    coder = decide(coder, contexts + min(expected, 7) * CONTEXT_BYTES);
    if (!bit) {
      expected = max(expected - 1, 0);
      continue;
    }
    const i = ctz(waiting);
    const step = load<i32>(i * 4, STEPS);
    const size = step + (step >> 1) - (step >> 3);
    coder = passThrough(coder, 3);
    store<i16>(values + i * 2, select(-size, size, bit));
    mask |= 1 << i;
    expected = 0;
  }
  store<u16>(quarter + bucket * 2, mask);
  return coder;
}

/** Reads one more bit of each coefficient that was already non-zero. */
function refine(coder: u64, band: Band, quarter: usize, bucket: i32): u64 {
  const values = band.store + load<u32>(bucketLink(quarter, bucket));
  for (let known = (<i32>load<u16>(bucket * 2, MASKS_BEFORE)) & band.live; known; known &= known - 1) {
    const i = ctz(known);
    const step = load<i32>(i * 4, STEPS);
    const value = <i32>load<i16>(values + i * 2);
    let size = abs(value);
    if (size <= 3 * step) {
      size += step >> 2;
      coder = decide(coder, band.contexts + REFINEMENT);
    } else {
      coder = passThrough(coder, 3);
    }
    size += (step >> 1) - (step & (bit - 1));
    store<i16>(values + i * 2, select(-size, size, value < 0));
  }
  return coder;
}

/** `entries` lists the blocks' quarters that hold the band, and `coarseEntries` their first quarters. */
export function decodeBandRow(band: Band, entries: usize, coarseEntries: usize, blocks: i32): void {
  reserve(blocks * (QUARTER_BYTES + 16 * BUCKET_BYTES));
  const live = i16x8.splat(<i16>band.live);
  let coder = resume();
  for (let block = 0; block < blocks; block++) {
    const entry = entries + block * 4;
    let quarter = band.store + load<u32>(entry);
    const low = v128.load(quarter);
    const high = v128.load(quarter, 16);
    const active = bucketsWhere(v128.and(low, live), v128.and(high, live)) & band.buckets;
    if (!active && band.buckets === WHOLE_QUARTER) {
      coder = decideSkewed(coder, band.contexts + ANY_BUCKET);
      if (!bit) continue;
    }

    // A bucket's context counts its four parents, which are one nibble of the first quarter's masks.
    const parents = band.number ? load<u64>(band.store + load<u32>(coarseEntries + block * 4) + band.quarter * 8) : 0;
    const contexts = band.contexts + BUCKET + (band.number * 8 + (active ? 4 : 0)) * CONTEXT_BYTES;
    let open = bucketsWhere(v128.andnot(live, low), v128.andnot(live, high)) & band.buckets;
    let growing = 0;
    for (; open; open &= open - 1) {
      const bucket = ctz(open);
      const known = min(popcnt((<i32>(parents >> (bucket * 4))) & 15), 3);
      coder = decide(coder, contexts + known * CONTEXT_BYTES);
      growing |= bit << bucket;
    }

    if (growing && quarter === band.store) {
      quarter = inline.always(takeBlank(QUARTER_BYTES));
      store<u32>(entry, quarter - band.store);
    }
    v128.store(MASKS_BEFORE, low);
    v128.store(MASKS_BEFORE, high, 16);
    for (; growing; growing &= growing - 1) coder = inline.always(activate(coder, band, quarter, ctz(growing)));
    for (let rest = active; rest; rest &= rest - 1) coder = inline.always(refine(coder, band, quarter, ctz(rest)));
  }
  park(coder);
}
