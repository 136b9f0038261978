// The order in which an IW44 layer's bands are coded (appendix 1 of the DjVu reference).
import { create, takeZeroed } from '../arena';
import { CONTEXT_BYTES, startDecoding, takeContexts } from '../zp';
import { Band, decodeBandRow, PLANE_CONTEXTS, STEPS } from './band';
import { blocksAlong, directoryOffset } from './coefficients';

const BANDS = 10;
const BAND_BUCKETS = memory.data<u16>([0x1, 0x2, 0x4, 0x8, 0xf0, 0xf00, 0xf000, 0xffff, 0xffff, 0xffff]);
/** The first step sizes, as powers of two: of each coefficient of band 0, and of the other bands. */
const COARSEST_STEPS = memory.data<u8>([14, 15, 15, 16, 16, 16, 16, 16, 16, 16, 16, 16, 17, 17, 17, 17]);
const BAND_STEPS = memory.data<u8>([0, 17, 17, 18, 18, 18, 19, 18, 18, 19]);
const LARGEST_CODED_STEP = 14;

let band = changetype<Band>(0);
let contexts: usize = 0;
let across = 0;
let down = 0;
let planes = 0;
let chromaDelay = 0;
let slicesRead = 0;

/** Returns the store of coefficients, which grows at the top of the arena as slices are decoded. */
export function startWavelets(width: i32, height: i32, planeCount: i32, delay: i32): usize {
  across = blocksAlong(width);
  down = blocksAlong(height);
  planes = planeCount;
  chromaDelay = delay;
  slicesRead = 0;
  contexts = takeContexts(planes * PLANE_CONTEXTS);
  band = create<Band>();
  band.store = takeZeroed(directoryOffset(across * down, planes, 0));
  return band.store;
}

function decodeBand(plane: i32, slice: i32): void {
  const number = slice % BANDS;
  band.live = 0;
  for (let i = 0; i < 16; i++) {
    const power = <i32>load<u8>(number ? BAND_STEPS + number : COARSEST_STEPS + i) - slice / BANDS;
    if (power < 0 || power > LARGEST_CODED_STEP) continue;
    band.live |= 1 << i;
    store<i32>(STEPS + i * 4, 1 << power);
  }
  if (!band.live) return;
  band.number = number;
  band.quarter = max(number - 6, 0);
  band.buckets = load<u16>(BAND_BUCKETS + number * 2);
  band.contexts = contexts + plane * PLANE_CONTEXTS * CONTEXT_BYTES;
  const entries = band.store + directoryOffset(across * down, plane, band.quarter);
  const coarseEntries = band.store + directoryOffset(across * down, plane, 0);
  for (let row = 0; row < down; row++) {
    decodeBandRow(band, entries + row * across * 4, coarseEntries + row * across * 4, across);
  }
}

export function decodeSlices(input: usize, length: usize, count: i32): void {
  startDecoding(input, length);
  for (const last = slicesRead + count; slicesRead < last; slicesRead++) {
    decodeBand(0, slicesRead);
    if (slicesRead < chromaDelay) continue;
    for (let plane = 1; plane < planes; plane++) decodeBand(plane, slicesRead - chromaDelay);
  }
}
