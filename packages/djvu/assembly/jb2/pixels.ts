// A shape's pixels, each coded in the context of its neighbours. Rows are taken in strips that fit in a register.
import { advance, bit, CONTEXT_BYTES, decideSkewed, headroom, park, resetContexts, resume } from '../zp';
import { lowBits, Shape } from './shape';

const STRIP = 48;
const DIRECT_COUNT = 1024;
const REFINED_COUNT = 2048;
const DIRECT = memory.data(DIRECT_COUNT * CONTEXT_BYTES, 16);
const REFINED = memory.data(REFINED_COUNT * CONTEXT_BYTES, 16);

export function forgetPixels(): void {
  resetContexts(DIRECT, DIRECT_COUNT);
  resetContexts(REFINED, REFINED_COUNT);
}

/** How many of the next `limit` pixels certainly repeat `colour` in this context, leaving it unchanged. */
function certainRun(coder: u64, state: u32, colour: u32, limit: i32): i32 {
  if ((state & 1) !== colour) return 0;
  const room = headroom(coder);
  const delta = state >> 16;
  return delta * limit <= room ? limit : room / delta;
}

function readDirectRow(shape: Shape, y: i32): void {
  let coder = resume();
  let left: u32 = 0;
  for (let x = 0; x < shape.width; x += STRIP) {
    const count = min(STRIP, shape.width - x);
    const far = shape.pixelsAt(x - 1, y - 2);
    const near = shape.pixelsAt(x - 2, y - 1);
    let pixels: u64 = 0;
    for (let i = 0; i < count; i++) {
      let context = (((<u32>(far >> i)) & 7) << 7) | (((<u32>(near >> i)) & 31) << 2) | left;
      if (((context + 1) & (DIRECT_COUNT - 2)) === 0) {
        // Amid solid white or black the context stays the same until the rows above change.
        const colour = context & 1;
        const fill = -(<u64>colour);
        const solid = min(<i32>ctz(((far ^ fill) >> (i + 2)) | ((near ^ fill) >> (i + 4))), count - i);
        const state = load<u32>(context * CONTEXT_BYTES, DIRECT);
        const run = certainRun(coder, state, colour, solid);
        coder = advance(coder, run * (state >> 16));
        pixels |= (fill & lowBits(run)) << i;
        i += run;
        if (i === count) break;
        context = (((<u32>(far >> i)) & 7) << 7) | (((<u32>(near >> i)) & 31) << 2) | left;
      }
      coder = decideSkewed(coder, DIRECT + context * CONTEXT_BYTES);
      pixels |= (<u64>bit) << i;
      left = ((left << 1) & 2) | bit;
    }
    store<u64>(shape.rows + y * shape.stride + (x >> 3), pixels);
  }
  park(coder);
}

export function readDirect(shape: Shape): void {
  for (let y = 0; y < shape.height; y++) readDirectRow(shape, y);
}

function readRefinedRow(shape: Shape, y: i32, model: Shape, shift: i32, modelY: i32): void {
  let coder = resume();
  let left: u32 = 0;
  for (let x = 0; x < shape.width; x += STRIP) {
    const count = min(STRIP, shape.width - x);
    let above = shape.pixelsAt(x - 1, y - 1);
    let modelAbove = model.pixelsAt(x + shift, modelY - 1);
    let modelLevel = model.pixelsAt(x + shift - 1, modelY);
    let modelBelow = model.pixelsAt(x + shift - 1, modelY + 1);
    let pixels: u64 = 0;
    for (let i = 0; i < count; i++) {
      const fromModel = (((<u32>modelAbove) & 1) << 6) | (((<u32>modelLevel) & 7) << 3) | ((<u32>modelBelow) & 7);
      const context = (fromModel << 4) | (((<u32>above) & 7) << 1) | left;
      coder = decideSkewed(coder, REFINED + context * CONTEXT_BYTES);
      left = bit;
      pixels |= (<u64>left) << i;
      above >>= 1;
      modelAbove >>= 1;
      modelLevel >>= 1;
      modelBelow >>= 1;
    }
    store<u64>(shape.rows + y * shape.stride + (x >> 3), pixels);
  }
  park(coder);
}

/** The two shapes are laid centre on centre. */
export function readRefined(shape: Shape, model: Shape): void {
  const shift = ((model.width - 1) >> 1) - ((shape.width - 1) >> 1);
  const drop = (model.height >> 1) - (shape.height >> 1);
  for (let y = 0; y < shape.height; y++) readRefinedRow(shape, y, model, shift, y + drop);
}
