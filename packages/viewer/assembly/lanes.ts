export function entry(array: usize, index: i32): i32 {
  return load<i32>(array + ((<usize>index) << 2));
}

/** From the first four 16-bit lanes. */
export function colourOf(channels: v128): i32 {
  return i32x4.extract_lane(i8x16.narrow_i16x8_u(channels, channels), 0);
}

export function times(channels: v128, share: i32): v128 {
  return i16x8.mul(channels, i16x8.splat(<i16>share));
}

/** `share` is of `to`, out of 256. */
export function blend(from: v128, to: v128, share: i32): v128 {
  return i16x8.shr_u(i16x8.add(times(from, 256 - share), times(to, share)), 8);
}
