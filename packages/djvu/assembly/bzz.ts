// BZZ: move-to-front ranks of a Burrows–Wheeler transform (appendix 4 of the DjVu reference).
import { extend, rewind, take, takeZeroed, used } from './arena';
import { badCompression, compressedBlockBytes } from './host';
import { bit, CONTEXT_BYTES, decide, park, passThrough, resetContexts, resume, startDecoding } from './zp';

const CONTEXT_COUNT = 262;
const MARKER_RANK = 256;
const WEIGHED_RANKS = 4;
const RANKS_PER_CALL = 1024;

const CONTEXTS = memory.data(CONTEXT_COUNT * CONTEXT_BYTES, 16);
const SYMBOLS = memory.data(256);
const WEIGHTS = memory.data(WEIGHED_RANKS * 4, 16);

let lastRank = 0;
let lastIncrement: u32 = 0;
let forgetting: u32 = 0;
let marker = 0;

function readRaw(count: i32): i32 {
  let value = 0;
  for (let i = 0; i < count; i++) {
    park(passThrough(resume(), 4));
    value = (value << 1) | bit;
  }
  return value;
}

function nextIncrement(last: u32): u32 {
  const next = last + (last >> forgetting);
  if (next <= 0x10000000) return next;
  v128.store(WEIGHTS, i32x4.shr_u(v128.load(WEIGHTS), 24));
  return next >> 24;
}

/** Moves a symbol forward as far as its recent frequency earns. */
function promote(rank: i32, increment: u32): u8 {
  const symbol = load<u8>(SYMBOLS + rank);
  const weight = increment + (rank < WEIGHED_RANKS ? load<u32>(WEIGHTS + rank * 4) : 0);
  let to = rank;
  for (; to >= WEIGHED_RANKS + 16; to -= 16) v128.store(SYMBOLS + to - 15, v128.load(SYMBOLS + to - 16));
  for (; to >= WEIGHED_RANKS; to--) store<u8>(SYMBOLS + to, load<u8>(SYMBOLS + to - 1));
  for (; to > 0 && weight >= load<u32>(WEIGHTS + to * 4 - 4); to--) {
    store<u8>(SYMBOLS + to, load<u8>(SYMBOLS + to - 1));
    store<u32>(WEIGHTS + to * 4, load<u32>(WEIGHTS + to * 4 - 4));
  }
  store<u8>(SYMBOLS + to, symbol);
  store<u32>(WEIGHTS + to * 4, weight);
  return symbol;
}

function readSymbols(column: usize, from: i32, to: i32): void {
  let coder = resume();
  let rank = lastRank;
  let increment = lastIncrement;
  for (let i = from; i < to; i++) {
    const recent = CONTEXTS + min(rank, 2) * CONTEXT_BYTES;
    coder = decide(coder, recent);
    // Most of a text layer is zones, whose symbols come in long runs.
    if (bit) {
      rank = 0;
      increment = nextIncrement(increment);
      store<u32>(WEIGHTS, load<u32>(WEIGHTS) + increment);
      store<u8>(column + i, load<u8>(SYMBOLS));
      continue;
    }
    rank = 1;
    coder = decide(coder, recent + 3 * CONTEXT_BYTES);
    // Ranks from 2 come in octaves. Each has a context that selects it, followed by a tree for the low bits.
    while (!bit && (rank <<= 1) < MARKER_RANK) {
      coder = decide(coder, CONTEXTS + (4 + rank) * CONTEXT_BYTES);
    }
    if (rank === MARKER_RANK) {
      marker = i;
      store<u8>(column + i, 0);
      continue;
    }
    const octave = rank;
    for (rank = 1; rank < octave; rank = (rank << 1) | bit) {
      coder = decide(coder, CONTEXTS + (4 + octave + rank) * CONTEXT_BYTES);
    }
    increment = nextIncrement(increment);
    store<u8>(column + i, inline.always(promote(rank, increment)));
  }
  lastRank = rank;
  lastIncrement = increment;
  park(coder);
}

/** Undoes the transform in place, leaving `size - 1` bytes. */
function unsort(column: usize, size: i32): void {
  const starts = takeZeroed(256 * 4);
  const links = take(size * 4);
  for (let i = 0; i < size; i++) {
    const symbol = <u32>load<u8>(column + i);
    const seen = load<u32>(starts + symbol * 4);
    store<u32>(links + i * 4, (seen << 8) | symbol);
    store<u32>(starts + symbol * 4, seen + <u32>(i !== marker));
  }
  for (let symbol = 0, start: u32 = 1; symbol < 256; symbol++) {
    const count = load<u32>(starts + symbol * 4);
    store<u32>(starts + symbol * 4, start);
    start += count;
  }
  // Each step below waits for the one before, so it is left with a single load.
  for (let i = 0; i < size; i++) {
    const link = load<u32>(links + i * 4);
    store<u32>(links + i * 4, link + (load<u32>(starts + (link & 0xff) * 4) << 8));
  }
  let row = 0;
  for (let i = size - 2; i >= 0; i--) {
    if (row === marker) badCompression();
    const link = load<u32>(links + row * 4);
    store<u8>(column + i, link);
    row = link >> 8;
  }
  if (row !== marker) badCompression();
}

export function startBzz(input: usize, length: usize): void {
  startDecoding(input, length);
  resetContexts(CONTEXTS, CONTEXT_COUNT);
}

/** Adds the next block's bytes to the top of the arena. False after the last block. */
export function expandBzzBlock(): bool {
  const size = readRaw(24);
  if (size === 0) return false;
  if (size > compressedBlockBytes) badCompression();
  forgetting = readRaw(1) ? 1 + readRaw(1) : 0;
  lastRank = 3;
  lastIncrement = 4;
  marker = 0;
  memory.fill(WEIGHTS, 0, WEIGHED_RANKS * 4);
  for (let symbol = 0; symbol < 256; symbol++) store<u8>(SYMBOLS + symbol, symbol);

  const column = extend(size);
  const end = used() - 1;
  for (let from = 0; from < size; from += RANKS_PER_CALL) readSymbols(column, from, min(size, from + RANKS_PER_CALL));
  if (marker === 0) badCompression();
  unsort(column, size);
  rewind(end);
  return true;
}
