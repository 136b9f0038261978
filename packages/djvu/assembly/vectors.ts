const SLOT = memory.data(16, 16);

/** Hides a constant from the compilers. V8 rebuilds a literal vector at every use, which costs more than a load. */
export function stored(value: v128): v128 {
  v128.store(SLOT, value);
  return v128.load(SLOT);
}

export function zipLow(a: v128, b: v128): v128 {
  return v128.shuffle<i16>(a, b, 0, 8, 1, 9, 2, 10, 3, 11);
}

export function zipHigh(a: v128, b: v128): v128 {
  return v128.shuffle<i16>(a, b, 4, 12, 5, 13, 6, 14, 7, 15);
}

const HALF_BYTE = stored(i16x8.splat(128));

/** Each 16-bit lane over 255, rounded. */
export function over255(products: v128): v128 {
  const raised = i16x8.add(products, HALF_BYTE);
  return i16x8.shr_u(i16x8.add(raised, i16x8.shr_u(raised, 8)), 8);
}
