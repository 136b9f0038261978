// A layer's wavelet coefficients, most of which are zero and take no room.
//
// A block's 1,024 coefficients are four quarters of 16 buckets of 16. The store holds, in order: one blank quarter,
// a directory of every quarter, and the quarters and buckets in use. It links them by offsets from its start, so
// it can be moved, and an offset of 0 reads as all zeros.

/** A quarter is 16 masks of its buckets' non-zero coefficients, then the buckets' 16 offsets. */
export const QUARTER_BYTES = 96;
export const BUCKET_BYTES = 32;
export const BLOCK_SIDE = 32;

export function blocksAlong(pixels: i32): i32 {
  return (pixels + BLOCK_SIDE - 1) / BLOCK_SIDE;
}

/** Where the offsets of one quarter of every block are listed, for one colour plane. */
export function directoryOffset(blocks: i32, plane: i32, quarter: i32): usize {
  return QUARTER_BYTES + (plane * 4 + quarter) * blocks * 4;
}

export function bucketLink(quarter: usize, bucket: i32): usize {
  return quarter + 32 + bucket * 4;
}
