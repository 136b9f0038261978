// One level of the inverse wavelet transform (section 10.6.4 of the DjVu reference), on 16-bit samples.
import { stored, zipHigh, zipLow } from '../vectors';

const TAPS = stored(i16x8(-1, 9, -1, 9, -1, 9, -1, 9));
const LIFT = 5;
const PREDICT = 4;
const HALF_LIFT = stored(i32x4.splat(1 << (LIFT - 1)));
const HALF_PREDICT = stored(i32x4.splat(1 << (PREDICT - 1)));

/** (9 (b + c) − (a + d) + half) / 2^shift. The sum needs more than 16 bits. */
function filter(a: v128, b: v128, c: v128, d: v128, half: v128, shift: i32): v128 {
  const taps = TAPS;
  const low = i32x4.add(i32x4.dot_i16x8_s(zipLow(a, b), taps), i32x4.dot_i16x8_s(zipLow(d, c), taps));
  const high = i32x4.add(i32x4.dot_i16x8_s(zipHigh(a, b), taps), i32x4.dot_i16x8_s(zipHigh(d, c), taps));
  return i16x8.narrow_i32x4_s(i32x4.shr_s(i32x4.add(low, half), shift), i32x4.shr_s(i32x4.add(high, half), shift));
}

function lift(target: usize, a: usize, b: usize, c: usize, d: usize, bytes: usize): void {
  for (let i: usize = 0; i < bytes; i += 16) {
    const update = filter(v128.load(a + i), v128.load(b + i), v128.load(c + i), v128.load(d + i), HALF_LIFT, LIFT);
    v128.store(target + i, i16x8.sub(v128.load(target + i), update));
  }
}

function predicted(detail: usize, a: usize, b: usize, c: usize, d: usize): v128 {
  const guess = filter(v128.load(a), v128.load(b), v128.load(c), v128.load(d), HALF_PREDICT, PREDICT);
  return i16x8.add(v128.load(detail), guess);
}

function predictRow(row: usize, stride: usize, bytes: usize): void {
  for (let at = row; at < row + bytes; at += 16) {
    v128.store(at, predicted(at, at - 3 * stride, at - stride, at + stride, at + 3 * stride));
  }
}

/** Near an edge, the prediction is the mean of two neighbours. */
function predictAtEdge(detail: usize, before: usize, after: usize): i32 {
  return load<i16>(detail) + ((<i32>load<i16>(before) + load<i16>(after) + 1) >> 1);
}

/** Lifts an even row, given a row of zeros to stand for those outside. */
export function liftDown(rows: usize, stride: usize, height: i32, y: i32, zeros: usize): void {
  const row = rows + y * stride;
  const a = y >= 3 ? row - 3 * stride : zeros;
  const b = y >= 1 ? row - stride : zeros;
  lift(row, a, b, y + 1 < height ? row + stride : zeros, y + 3 < height ? row + 3 * stride : zeros, stride);
}

/** Predicts the first `bytes` of an odd row. */
export function predictDown(rows: usize, stride: usize, height: i32, y: i32, bytes: usize): void {
  const row = rows + y * stride;
  if (y >= 3 && y + 3 < height) {
    predictRow(row, stride, bytes);
    return;
  }
  for (let at = row; at < row + bytes; at += 2) {
    store<i16>(at, predictAtEdge(at, at - stride, y + 1 < height ? at + stride : at - stride));
  }
}

/** A row holds its even samples apart from its odd ones, which follow two zeros. */
export function liftAcross(evens: usize, odds: usize, width: i32, startsRow: bool): void {
  const count = width >> 1;
  store<u32>(odds + count * 2, 0);
  // Unlike the reference, DjVuLibre's output shows rows of four to seven samples padded with their last odd one.
  if (startsRow && count >= 2) {
    for (let i = count; i < 4; i++) store<u16>(odds + i * 2, load<u16>(odds + i * 2 - 2));
  }
  lift(evens, odds - 4, odds - 2, odds, odds + 2, width);
}

/** Predicts the odd samples, and writes the row in its natural order. */
export function predictAcross(target: usize, evens: usize, odds: usize, width: i32): void {
  for (let i: usize = 0; i < <usize>width; i += 16) {
    const at = evens + i;
    const odd = predicted(odds + i, at - 2, at, at + 2, at + 4);
    v128.store(target + i * 2, zipLow(v128.load(at), odd));
    v128.store(target + i * 2, zipHigh(v128.load(at), odd), 16);
  }
  for (let x = 1; x < width; x = max(x + 2, (width - 3) | 1)) {
    const before = evens + x - 1;
    store<i16>(target + x * 2, predictAtEdge(odds + x - 1, before, x + 1 < width ? before + 2 : before));
  }
}
