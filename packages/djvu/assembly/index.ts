// The decoder's hot loops, in AssemblyScript. src/kernels.ts gives them their types.
export { ARENA_START, rewind, take, used } from './arena';
export { expandBzzBlock, startBzz } from './bzz';
export { drawBand } from './draw/compose';
export { createPrint } from './draw/coverage';
export { createLayer, fitLayer } from './draw/layer';
export { createView } from './draw/view';
export { decodeSlices, startWavelets } from './iw44/slices';
export { decodeJb2, startLibrary } from './jb2/records';
export { stampMask, stampRuns } from './jb2/stamp';
export { maskStride } from './print';
