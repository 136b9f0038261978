// The Z′ arithmetic decoder (appendix 3 of the DjVu reference).
//
// Its registers travel as one integer, so that a loop can keep them in a local. From the top: 16 bits of A, 16 of
// C − A, then the unread input, ended by a single set bit. One shift renormalises all three.
// Each call returns the new registers and leaves its answer in `bit`.
import { take } from './arena';
import { dataRunsOut } from './host';
import { AFTER_LIKELY, AFTER_UNLIKELY, DELTAS, STATE_COUNT, THRESHOLDS } from './zp-states';

/** A context is a state's Δ above its number, whose lowest bit is the likely answer. */
export const CONTEXT_BYTES = 4;
export const FRESH_CONTEXT: u32 = 0x80000000;

/** Encoders leave out a stream's last bytes when they are all ones, but never this many. */
const LONGEST_OVERRUN: usize = 64;
const TRANSITIONS = memory.data(STATE_COUNT * 16, 16);

export let bit: u32 = 0;
/** The registers between loops. */
let parked: u64 = 0;
let cursor: usize = 0;
let end: usize = 0;

function contextOf(state: u32): u32 {
  return ((<u32>load<u16>(DELTAS + state * 2)) << 16) | state;
}

for (let state = 0; state < STATE_COUNT; state++) {
  const row = TRANSITIONS + state * 16;
  store<u32>(row, load<u16>(THRESHOLDS + state * 2));
  store<u32>(row, contextOf(load<u8>(AFTER_LIKELY + state)), 4);
  store<u32>(row, contextOf(load<u8>(AFTER_UNLIKELY + state)), 8);
}

export function resetContexts(contexts: usize, count: i32): void {
  for (let i = 0; i < count; i++) store<u32>(contexts + i * CONTEXT_BYTES, FRESH_CONTEXT);
}

export function takeContexts(count: i32): usize {
  const contexts = take(count * CONTEXT_BYTES);
  resetContexts(contexts, count);
  return contexts;
}

function nextPair(): u64 {
  const at = min(cursor, end);
  cursor += 2;
  return ((<u32>load<u8>(at)) << 8) | load<u8>(at, 1);
}

/** The two bytes after the input must be free. */
export function startDecoding(input: usize, length: usize): void {
  cursor = input;
  end = input + length;
  store<u16>(end, 0xffff);
  parked = nextPair() << 32;
  parked |= (nextPair() << 16) | 0x8000;
}

export function resume(): u64 {
  return parked;
}

export function park(coder: u64): void {
  parked = coder;
  if (cursor > end + LONGEST_OVERRUN) dataRunsOut();
}

function base(coder: u64): u32 {
  return <u32>(coder >> 48);
}

function distance(coder: u64): u32 {
  return (<u32>(coder >> 32)) & 0xffff;
}

/** How much of the interval likely answers can use up before the registers or a context have to change. */
export function headroom(coder: u64): u32 {
  return min(distance(coder), 0x7fff - base(coder));
}

export function advance(coder: u64, amount: u32): u64 {
  return coder + <u64>amount * 0xffff00000000;
}

/** Keeps the lowest `cut` of the interval for an unlikely answer, or else the rest. */
function narrow(coder: u64, cut: u32, unlikely: bool): u64 {
  let next = select<u64>((coder & 0xffffffffffff) - ((<u64>cut) << 48), advance(coder, cut), unlikely);
  next <<= clz(~next);
  if ((next & 0xffff) === 0) {
    const marker = ctz(next);
    next = (next & (next - 1)) | (((nextPair() << 1) | 1) << (marker - 16));
  }
  return next;
}

/** Has no branch on the answer, which suits answers that are hard to guess. */
export function decide(coder: u64, context: usize): u64 {
  const state = load<u32>(context);
  const delta = state >> 16;
  const a = base(coder);
  const cut = min(delta, 0x6000 + ((a + a + delta) >> 2) - a);
  const unlikely = distance(coder) < cut;
  const row = (<usize>(state & 0xff)) << 4;
  const adapts = a >= max(load<u32>(row, TRANSITIONS), 0x8000 - delta);
  const ifLikely = select<u32>(load<u32>(row, TRANSITIONS + 4), state, adapts);
  store<u32>(context, select<u32>(load<u32>(row, TRANSITIONS + 8), ifLikely, unlikely));
  bit = (state & 1) ^ (<u32>unlikely);
  return narrow(coder, cut, unlikely);
}

/** The same answer as `decide`, sooner where it is nearly always the likely one. */
export function decideSkewed(coder: u64, context: usize): u64 {
  const state = load<u32>(context);
  if (state >> 16 > headroom(coder)) return decide(coder, context);
  bit = state & 1;
  return advance(coder, state >> 16);
}

/** A bit with no context. The interval is cut `eighths` of A above its middle: 3 for wavelets, 4 for BZZ. */
export function passThrough(coder: u64, eighths: u32): u64 {
  const a = base(coder);
  const cut: u32 = 0x8000 + ((a * eighths) >> 3) - a;
  const unlikely = distance(coder) < cut;
  bit = <u32>unlikely;
  return narrow(coder, cut, unlikely);
}

/** One decision outside a hot loop. */
export function readBit(context: usize): bool {
  parked = decide(parked, context);
  return bit !== 0;
}
