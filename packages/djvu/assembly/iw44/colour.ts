// Wavelet samples to 8-bit colour (sections 10.6.5 to 10.6.7 of the DjVu reference).
import { stored } from '../vectors';

const FRACTION_BITS = 6;
const HALF = stored(i16x8.splat(32));
const LARGEST = stored(i8x16.splat(127));
const SIGN = stored(i8x16.splat(-128));

/** Sixteen samples as signed bytes. */
function rounded(samples: usize): v128 {
  const low = i16x8.shr_s(i16x8.add_sat_s(v128.load(samples), HALF), FRACTION_BITS);
  return i8x16.narrow_i16x8_s(low, i16x8.shr_s(i16x8.add_sat_s(v128.load(samples, 16), HALF), FRACTION_BITS));
}

export function toGrey(target: usize, samples: usize, count: i32): void {
  for (let x = 0; x < count; x += 16) v128.store(target + x, i8x16.sub(LARGEST, rounded(samples + x * 2)));
}

function redShare(cr: v128): v128 {
  return i16x8.add(cr, i16x8.shr_s(cr, 1));
}

function red(y: v128, cr: v128): v128 {
  return i16x8.add(y, redShare(cr));
}

function green(y: v128, cb: v128, cr: v128): v128 {
  return i16x8.sub(i16x8.sub(y, i16x8.shr_s(cb, 2)), i16x8.shr_s(redShare(cr), 1));
}

function blue(y: v128, cb: v128): v128 {
  return i16x8.add(i16x8.sub(y, i16x8.shr_s(cb, 2)), i16x8.add(cb, cb));
}

/** Writes rows of red, green and blue, `pitch` bytes apart. */
export function toRgb(target: usize, pitch: usize, luma: usize, blueness: usize, redness: usize, count: i32): void {
  for (let x = 0; x < count; x += 16) {
    const y = v128.xor(rounded(luma + x * 2), SIGN);
    const cb = rounded(blueness + x * 2);
    const cr = rounded(redness + x * 2);
    const yLow = i16x8.extend_low_i8x16_u(y);
    const yHigh = i16x8.extend_high_i8x16_u(y);
    const cbLow = i16x8.extend_low_i8x16_s(cb);
    const cbHigh = i16x8.extend_high_i8x16_s(cb);
    const crLow = i16x8.extend_low_i8x16_s(cr);
    const crHigh = i16x8.extend_high_i8x16_s(cr);
    v128.store(target + x, i8x16.narrow_i16x8_u(red(yLow, crLow), red(yHigh, crHigh)));
    v128.store(target + pitch + x, i8x16.narrow_i16x8_u(green(yLow, cbLow, crLow), green(yHigh, cbHigh, crHigh)));
    v128.store(target + 2 * pitch + x, i8x16.narrow_i16x8_u(blue(yLow, cbLow), blue(yHigh, cbHigh)));
  }
}
