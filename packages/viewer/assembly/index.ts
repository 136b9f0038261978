// The pixel loops of painting, in AssemblyScript. src/engine/paint/kernels.ts gives them their types.
// Every address is that of an array of 32-bit numbers.
export { findGrounds, ignoreUpTo, recolourRow, useTables } from './recolour';
export { useSource, warpRow } from './warp';

export const FREE_MEMORY: usize = (__heap_base + 15) & ~15;
