// All working memory is one stack, emptied before each job. Nothing outlives a job, so nothing can leak or dangle.
import { overScratchLimit, scratchBytes } from './host';

/** Vector loops may read, or write zeros, this far past the end of a block. */
const SLACK: usize = 256;
const PAGE_BITS = 16;
const GROWTH_PAGES = 64;

export const ARENA_START: usize = (__heap_base + 63) & ~63;
let top = ARENA_START;
let ceiling: usize = 0;

export function used(): usize {
  return top;
}

/** Frees everything taken since `used` gave this address. */
export function rewind(address: usize): void {
  top = address;
}

/** Makes sure that `bytes` more exist, for a loop that then moves the top itself. */
export function reserve(bytes: usize): void {
  if (<u64>top + bytes <= <u64>ceiling) return;
  if (<u64>top + bytes > <u64>scratchBytes) overScratchLimit();
  const missing = <i32>((top + bytes + SLACK) >> PAGE_BITS) + 1 - memory.size();
  if (missing > 0 && memory.grow(max(missing, GROWTH_PAGES)) < 0) overScratchLimit();
  ceiling = ((<usize>memory.size()) << PAGE_BITS) - SLACK;
}

/** Follows the last block with no gap. */
export function extend(bytes: usize): usize {
  reserve(bytes);
  const start = top;
  top += bytes;
  return start;
}

export function take(bytes: usize): usize {
  top = (top + 15) & ~15;
  return extend(bytes);
}

export function takeZeroed(bytes: usize): usize {
  const start = take(bytes);
  memory.fill(start, 0, bytes);
  return start;
}

export function create<T>(): T {
  return changetype<T>(takeZeroed(offsetof<T>()));
}

export function roundUp(value: i32, powerOfTwo: i32): i32 {
  return (value + powerOfTwo - 1) & -powerOfTwo;
}
