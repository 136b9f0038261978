// Wavelet samples to 8-bit colour (sections 10.6.5 to 10.6.7 of the DjVu reference).

/** Sixteen samples as signed bytes. */
function rounded(samples: usize): v128 {
  const half = i16x8.splat(32);
  const low = i16x8.shr_s(i16x8.add_sat_s(v128.load(samples), half), 6);
  return i8x16.narrow_i16x8_s(low, i16x8.shr_s(i16x8.add_sat_s(v128.load(samples, 16), half), 6));
}

export function toGrey(target: usize, samples: usize, count: i32): void {
  for (let x = 0; x < count; x += 16) {
    v128.store(target + x, i8x16.sub(i8x16.splat(127), rounded(samples + x * 2)));
  }
}

function clamped(samples: usize): v128 {
  const whole = i16x8.shr_s(i16x8.add_sat_s(v128.load(samples), i16x8.splat(32)), 6);
  return i16x8.max_s(i16x8.min_s(whole, i16x8.splat(127)), i16x8.splat(-128));
}

function storeEight(target: usize, values: v128): void {
  v128.store64_lane(target, i8x16.narrow_i16x8_u(values, values), 0);
}

/** Writes rows of red, green and blue, `pitch` bytes apart. */
export function toRgb(target: usize, pitch: usize, luma: usize, blueness: usize, redness: usize, count: i32): void {
  for (let x = 0; x < count; x += 8) {
    const y = i16x8.add(clamped(luma + x * 2), i16x8.splat(128));
    const cb = clamped(blueness + x * 2);
    const cr = clamped(redness + x * 2);
    const red = i16x8.add(cr, i16x8.shr_s(cr, 1));
    const lessBlue = i16x8.sub(y, i16x8.shr_s(cb, 2));
    storeEight(target + x, i16x8.add(y, red));
    storeEight(target + pitch + x, i16x8.sub(lessBlue, i16x8.shr_s(red, 1)));
    storeEight(target + 2 * pitch + x, i16x8.add(lessBlue, i16x8.add(cb, cb)));
  }
}
