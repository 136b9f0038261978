// The two forms in which a sheet's print is kept. In both, rows count from the foot of the sheet.
import { roundUp } from './arena';

/** Plain print has one bit a pixel, the leftmost in the lowest bit, and rows of whole vectors. */
export function maskStride(width: i32): i32 {
  return roundUp(width, 128) >> 3;
}

/** Coloured print is an index of each row's first run, one more for the end, then runs that never overlap. */
@unmanaged
export class Run {
  row: u16;
  from: u16;
  to: u16;
  colour: u16;
}

export const RUN_BYTES = 8;

export function runIndexBytes(height: i32): i32 {
  return (height + 1) * 4;
}
