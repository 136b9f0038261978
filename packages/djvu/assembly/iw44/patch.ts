// Rebuilds only the wanted part of a colour plane, and only down to the wanted level of detail.
// Level n has every 2ⁿth sample of the plane, counted from its bottom left.
import { create, roundUp, take, takeZeroed } from '../arena';
import { zipHigh, zipLow } from '../vectors';
import { BLOCK_SIDE, blocksAlong, bucketLink, directoryOffset } from './coefficients';
import { liftAcross, liftDown, predictAcross, predictDown } from './lifting';

export const COARSEST_LEVEL = 5;
/** How far one level's two filters carry the error of a false edge. */
const MARGIN = 6;
const GAP = 16;
/** Where each coefficient of a block goes in the patch being built. */
const PLACES = memory.data(1024 * 4, 16);

@unmanaged
export class Plane {
  store: usize;
  number: i32;
  width: i32;
  height: i32;
}

/** A rectangle of 16-bit samples with six fractional bits. */
@unmanaged
export class Patch {
  samples: usize;
  stride: i32;
  x: i32;
  y: i32;
  width: i32;
  height: i32;

  @inline
  at(x: i32, y: i32): usize {
    return this.samples + (y - this.y) * this.stride + (x - this.x) * 2;
  }
}

export function samplesAlong(pixels: i32, level: i32): i32 {
  return ((pixels - 1) >> level) + 1;
}

/** A coefficient's column in its block is the even bits of its number, reversed. */
function columnOf(index: i32): i32 {
  return ((index & 1) << 4) | ((index & 4) << 1) | ((index & 16) >> 2) | ((index & 64) >> 5) | ((index & 256) >> 8);
}

/** Copies one block's non-zero coefficients, numbered from `first` up to `end`. False when there are none. */
function scatterBlock(plane: Plane, block: i32, first: i32, end: i32, target: usize): bool {
  const blocks = blocksAlong(plane.width) * blocksAlong(plane.height);
  const wanted: u64 = end < 64 ? ((<u64>1) << end) - ((<u64>1) << first) : (<u64>-1) << (first & 63);
  const coefficients = plane.store;
  let any = false;
  for (let group = first & ~63; group < end; group += 64) {
    const offset = load<u32>(coefficients + directoryOffset(blocks, plane.number, group >> 8) + block * 4);
    if (!offset) {
      group |= 192;
      continue;
    }
    const quarter = coefficients + offset;
    for (let rest = load<u64>(quarter + ((group & 255) >> 3)) & wanted; rest; rest &= rest - 1) {
      const index = group + <i32>ctz(rest);
      const values = coefficients + load<u32>(bucketLink(quarter, (index >> 4) & 15));
      store<i16>(target + load<u32>(index * 4, PLACES), load<i16>(values + (index & 15) * 2));
      any = true;
    }
  }
  return any;
}

/** Copies in the coefficients that this level adds, with each row's odd columns `odds` bytes after its even ones. */
function scatter(plane: Plane, level: i32, patch: Patch, rows: usize, odds: i32): bool {
  const side = BLOCK_SIDE >> level;
  const end = side * side;
  const first = end >> 2;
  for (let index = first; index < end; index++) {
    const column = columnOf(index) >> level;
    store<u32>(index * 4, (columnOf(index >> 1) >> level) * patch.stride + (column & 1) * odds + (column & ~1), PLACES);
  }
  let any = false;
  for (let y = 0; y < patch.height; y += side) {
    let block = ((patch.y + y) / side) * blocksAlong(plane.width) + patch.x / side;
    for (let x = 0; x < patch.width; x += side) {
      const target = rows + y * patch.stride + (level === COARSEST_LEVEL ? x * 2 : x);
      if (scatterBlock(plane, block++, first, end, target)) any = true;
    }
  }
  return any;
}

function transform(patch: Patch, rows: usize, odds: i32, hasDetail: bool): void {
  const stride = patch.stride;
  const height = patch.height;
  const zeros = takeZeroed(stride);
  // Each step trails the one before by the reach of its filter, so rows are finished while still in the cache.
  for (let y = 0; y < height + 2 * MARGIN; y += 2) {
    if (hasDetail && y < height) liftDown(rows, stride, height, y, zeros);
    if (y >= 4 && y - 3 < height) predictDown(rows, stride, height, y - 3, hasDetail ? stride : odds - GAP);
    for (let done = max(y - MARGIN - 1, 0); done < min(y - MARGIN + 1, height); done++) {
      const row = rows + done * stride;
      if (hasDetail) liftAcross(row, row + odds, patch.width, patch.x === 0);
      predictAcross(patch.samples + done * stride, row, row + odds, patch.width);
    }
  }
}

/** A patch that covers at least the given columns and rows of the level. */
export function rebuild(plane: Plane, level: i32, left: i32, bottom: i32, right: i32, top: i32): Patch {
  const side = BLOCK_SIDE >> level;
  const patch = create<Patch>();
  patch.x = max(left - MARGIN, 0) & -side;
  patch.y = max(bottom - MARGIN, 0) & -side;
  patch.width = min(roundUp(right + MARGIN, side), samplesAlong(plane.width, level)) - patch.x;
  patch.height = min(roundUp(top + MARGIN, side), samplesAlong(plane.height, level)) - patch.y;
  const odds = roundUp(patch.width, BLOCK_SIDE) + GAP;
  patch.stride = 2 * odds;
  // Each finished row replaces the working row before it.
  patch.samples = takeZeroed((roundUp(patch.height, side) + 1) * patch.stride);
  if (level === COARSEST_LEVEL) {
    scatter(plane, level, patch, patch.samples, odds);
    return patch;
  }

  const rows = patch.samples + patch.stride;
  const x = patch.x >> 1;
  const y = patch.y >> 1;
  const width = samplesAlong(patch.width, 1);
  const height = samplesAlong(patch.height, 1);
  const coarser = rebuild(plane, level + 1, x, y, x + width, y + height);
  for (let row = 0; row < height; row++) memory.copy(rows + 2 * row * patch.stride, coarser.at(x, y + row), width * 2);
  transform(patch, rows, odds, scatter(plane, level, patch, rows, odds));
  return patch;
}

/** The next finer level, made by repeating each sample. */
export function doubled(coarse: Patch): Patch {
  const patch = create<Patch>();
  patch.x = coarse.x * 2;
  patch.y = coarse.y * 2;
  patch.stride = coarse.stride * 2;
  patch.samples = take(patch.stride * coarse.height * 2);
  for (let y = 0; y < coarse.height * 2; y++) {
    for (let i = 0; i < coarse.stride; i += 16) {
      const samples = v128.load(coarse.samples + (y >> 1) * coarse.stride + i);
      v128.store(patch.samples + y * patch.stride + i * 2, zipLow(samples, samples));
      v128.store(patch.samples + y * patch.stride + i * 2, zipHigh(samples, samples), 16);
    }
  }
  return patch;
}
