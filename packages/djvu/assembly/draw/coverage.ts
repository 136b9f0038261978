// How much of each drawn pixel the print covers, from 0 to 255, by exact area averaging.
import { create, roundUp, take, takeZeroed } from '../arena';
import { maskStride, Run, RUN_BYTES, runIndexBytes } from '../print';
import { over255, stored } from '../vectors';
import { Plan, planAcross, scaleAcross } from './across';
import { Axis, axisOf } from './axis';
import { View } from './view';

const FULL = 255;
const VECTOR_PIXELS = 128;
const BITS = stored(i8x16(1, 2, 4, 8, 16, 32, 64, -128, 1, 2, 4, 8, 16, 32, 64, -128));

@unmanaged
export class Print {
  data: usize;
  /** For coloured print, 65,536 entries of red, green, blue and 255. Otherwise 0. */
  palette: usize;
  view: View;
  across: Plan;
  down: Axis;
  /** The source columns in use, rounded up to whole vectors. */
  columns: i32;
  /** A row averaged down but not yet across: coverage, or for coloured print red, green, blue and coverage. */
  averaged: usize;
  /** For coloured print, how the four sums change at each column. Otherwise the weights of a row's sources. */
  scratch: usize;
}

export function createPrint(view: View, data: usize, palette: usize): Print {
  const print = create<Print>();
  print.data = data;
  print.palette = palette;
  print.view = view;
  print.across = planAcross(axisOf(view.sheetWidth, view.ratioX, 0, true), view.x, view.width, VECTOR_PIXELS);
  print.down = axisOf(view.sheetHeight, view.ratioY, 0, true);
  print.columns = roundUp(print.across.end - print.across.first, VECTOR_PIXELS);
  print.averaged = take(4 * print.columns);
  print.scratch = takeZeroed(palette ? (print.columns + 1) * 8 : (<i32>view.ratioY + 3) * 16);
  return print;
}

/** Adds `weight` to those of 16 sums whose bit is set, given each of two bytes repeated eight times. */
function addWhereSet(sums: v128, repeated: v128, weight: v128): v128 {
  return i8x16.add(sums, v128.and(i8x16.eq(v128.and(repeated, BITS), BITS), weight));
}

/** Averages 64 columns of the mask. */
function averageWord(source: usize, stride: usize, weights: usize, end: usize, target: usize): void {
  let a = i8x16.splat(0);
  let b = a;
  let c = a;
  let d = a;
  for (; weights < end; weights += 16, source += stride) {
    const weight = v128.load(weights);
    const bytes = v128.load64_zero(source);
    const pairs = v128.shuffle<u8>(bytes, bytes, 0, 0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 6, 6, 7, 7);
    const low = v128.shuffle<u16>(pairs, pairs, 0, 0, 1, 1, 2, 2, 3, 3);
    const high = v128.shuffle<u16>(pairs, pairs, 4, 4, 5, 5, 6, 6, 7, 7);
    a = addWhereSet(a, v128.shuffle<u32>(low, low, 0, 0, 1, 1), weight);
    b = addWhereSet(b, v128.shuffle<u32>(low, low, 2, 2, 3, 3), weight);
    c = addWhereSet(c, v128.shuffle<u32>(high, high, 0, 0, 1, 1), weight);
    d = addWhereSet(d, v128.shuffle<u32>(high, high, 2, 2, 3, 3), weight);
  }
  v128.store(target, a);
  v128.store(target, b, 16);
  v128.store(target, c, 32);
  v128.store(target, d, 48);
}

function averageMask(print: Print, y: i32): bool {
  const first = print.down.first(y);
  const taps = print.down.end(y) - first;
  const stride = maskStride(print.view.sheetWidth);
  const rows = print.data + first * stride + (print.across.first >> 3);
  const weights = print.scratch;
  const averaged = print.averaged;
  let inked = false;
  for (let x = 0; x < print.columns; x += VECTOR_PIXELS) {
    const source = rows + (x >> 3);
    let any = v128.load(source);
    for (let tap = 1; tap < taps; tap++) any = v128.or(any, v128.load(source + tap * stride));
    if (!v128.any_true(any)) continue;
    if (!inked) {
      inked = true;
      memory.fill(averaged, 0, print.columns);
      for (let tap = 0; tap < taps; tap++) {
        v128.store(weights + tap * 16, i8x16.splat(<i8>print.down.weight(y, first + tap, FULL)));
      }
    }
    inline.always(averageWord(source, stride, weights, weights + taps * 16, averaged + x));
    inline.always(averageWord(source + 8, stride, weights, weights + taps * 16, averaged + x + 64));
  }
  return inked;
}

/** Four 16-bit sums share an integer. A borrow between them is paid back by the running total. */
function addRuns(print: Print, row: i32, weight: u64): bool {
  const runs = print.data + runIndexBytes(print.view.sheetHeight);
  const start = runs + load<u32>(print.data + row * 4) * RUN_BYTES;
  const end = runs + load<u32>(print.data + row * 4, 4) * RUN_BYTES;
  const first = print.across.first;
  for (let at = start; at < end; at += RUN_BYTES) {
    const run = changetype<Run>(at);
    const from = print.scratch + min(max(<i32>run.from - first, 0), print.columns) * 8;
    const to = print.scratch + min(max(<i32>run.to - first, 0), print.columns) * 8;
    const colour = <u64>i64x2.extract_lane(v128.load8x8_u(print.palette + <usize>run.colour * 4), 0) * weight;
    store<u64>(from, load<u64>(from) + colour);
    store<u64>(to, load<u64>(to) - colour);
  }
  return start < end;
}

function averageRuns(print: Print, y: i32): bool {
  let inked = false;
  for (let row = print.down.first(y), end = print.down.end(y); row < end; row++) {
    if (addRuns(print, row, print.down.weight(y, row, FULL))) inked = true;
  }
  if (!inked) return false;
  const columns = print.columns;
  const zero = i64x2.splat(0);
  let total = zero;
  for (let x = 0; x < columns; x += 4) {
    const changes = print.scratch + x * 8;
    let left = v128.load(changes);
    let right = v128.load(changes, 16);
    v128.store(changes, zero);
    v128.store(changes, zero, 16);
    left = i64x2.add(i64x2.add(left, v128.shuffle<u64>(zero, left, 0, 2)), total);
    right = i64x2.add(i64x2.add(right, v128.shuffle<u64>(zero, right, 0, 2)), v128.shuffle<u64>(left, left, 1, 1));
    total = v128.shuffle<u64>(right, right, 1, 1);
    const pixels = i8x16.narrow_i16x8_u(over255(left), over255(right));
    const planes = v128.shuffle<u8>(pixels, pixels, 0, 4, 8, 12, 1, 5, 9, 13, 2, 6, 10, 14, 3, 7, 11, 15);
    const target = print.averaged + x;
    v128.store32_lane(target, planes, 0);
    v128.store32_lane(target + columns, planes, 1);
    v128.store32_lane(target + 2 * columns, planes, 2);
    v128.store32_lane(target + 3 * columns, planes, 3);
  }
  return true;
}

/**
 * Writes the coverage of drawn row `y`, and for coloured print its three colours multiplied by that coverage.
 * False, with nothing written, when the row has no print.
 */
export function printRow(print: Print, y: i32, coverage: usize, colours: usize): bool {
  if (!(print.palette ? averageRuns(print, y) : averageMask(print, y))) return false;
  const planes = print.palette ? 3 : 0;
  for (let plane = 0; plane < planes; plane++) {
    scaleAcross(print.across, print.averaged + plane * print.columns, colours + plane * print.view.pitch);
  }
  scaleAcross(print.across, print.averaged + planes * print.columns, coverage);
  return true;
}
