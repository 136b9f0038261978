// Lays the print over the background, a row at a time, and writes RGBA.
import { rewind, take, used } from '../arena';
import { over255, zipHigh, zipLow } from '../vectors';
import { Print, printRow } from './coverage';
import { Layer, layerRow, prepareBand } from './layer';
import { View } from './view';

function multiplied(a: v128, b: v128): v128 {
  const low = over255(i16x8.extmul_low_i8x16_u(a, b));
  return i8x16.narrow_i16x8_u(low, over255(i16x8.extmul_high_i8x16_u(a, b)));
}

/** One colour of one row. `ink` is 0 for black, and is multiplied by the coverage here unless it was already. */
function blend(target: usize, paper: usize, ink: usize, coverage: usize, isPremultiplied: bool, width: i32): void {
  for (let x = 0; x < width; x += 16) {
    const covered = v128.load(coverage + x);
    let colour = v128.load(paper + x);
    if (v128.any_true(covered)) {
      colour = multiplied(colour, v128.not(covered));
      if (ink) {
        const own = v128.load(ink + x);
        colour = i8x16.add_sat_u(colour, isPremultiplied ? own : multiplied(own, covered));
      }
    }
    v128.store(target + x, colour);
  }
}

function invert(target: usize, coverage: usize, width: i32): void {
  for (let x = 0; x < width; x += 16) v128.store(target + x, v128.not(v128.load(coverage + x)));
}

function zipBytesLow(a: v128, b: v128): v128 {
  return v128.shuffle<u8>(a, b, 0, 16, 1, 17, 2, 18, 3, 19, 4, 20, 5, 21, 6, 22, 7, 23);
}

function zipBytesHigh(a: v128, b: v128): v128 {
  return v128.shuffle<u8>(a, b, 8, 24, 9, 25, 10, 26, 11, 27, 12, 28, 13, 29, 14, 30, 15, 31);
}

/** A `pitch` of 0 repeats one plane as grey. It writes up to 15 pixels too many. */
function interleave(target: usize, planes: usize, pitch: usize, width: i32): void {
  const opaque = i8x16.splat(-1);
  for (const end = planes + width; planes < end; planes += 16, target += 64) {
    const red = v128.load(planes);
    const green = v128.load(planes + pitch);
    const blue = v128.load(planes + 2 * pitch);
    v128.store(target, zipLow(zipBytesLow(red, green), zipBytesLow(blue, opaque)));
    v128.store(target, zipHigh(zipBytesLow(red, green), zipBytesLow(blue, opaque)), 16);
    v128.store(target, zipLow(zipBytesHigh(red, green), zipBytesHigh(blue, opaque)), 32);
    v128.store(target, zipHigh(zipBytesHigh(red, green), zipBytesHigh(blue, opaque)), 48);
  }
}

function spread(target: usize, step: i32, pixels: usize, width: i32): void {
  for (let x = 0; x < width; x++) store<u32>(target + x * step, load<u32>(pixels + x * 4));
}

/**
 * Draws `count` rows from `firstRow`. The first pixel of the first row goes to `origin`, and the steps, in bytes,
 * say where its neighbours go, which is how a sheet is turned. Up to 15 pixels past the last may be overwritten.
 */
export function drawBand(
  view: View,
  background: Layer | null,
  print: Print | null,
  foreground: Layer | null,
  firstRow: i32,
  count: i32,
  origin: usize,
  columnStep: i32,
  rowStep: i32,
): void {
  const mark = used();
  const pitch = view.pitch;
  const white = take(pitch);
  const coverage = take(pitch);
  const paperRow = take(3 * pitch);
  const inkRow = take(3 * pitch);
  const blended = take(3 * pitch);
  const unturned = take(4 * pitch);
  memory.fill(white, 255, pitch);
  if (background) prepareBand(background, firstRow, count);
  if (foreground) prepareBand(foreground, firstRow, count);
  const hasPalette = print !== null && print.palette !== 0;
  const isUpright = columnStep === 4 && rowStep < 0;
  const paperPitch = background && background.planes > 1 ? pitch : 0;
  const inkPitch = hasPalette || (foreground && foreground.planes > 1) ? pitch : 0;

  // From the top down, so that each row mends what the one before wrote past its end.
  for (let y = firstRow + count - 1; y >= firstRow; y--) {
    let row = background ? layerRow(background, y, paperRow) : white;
    let rowPitch = paperPitch;
    if (print && printRow(print, y, coverage, inkRow)) {
      const ink = foreground ? layerRow(foreground, y, inkRow) : hasPalette ? inkRow : 0;
      rowPitch = paperPitch | inkPitch;
      const planes = rowPitch ? 3 : 1;
      if (!background && !ink) invert(blended, coverage, view.width);
      else {
        for (let plane = 0; plane < planes; plane++) {
          const target = blended + plane * pitch;
          blend(target, row + plane * paperPitch, ink + plane * inkPitch, coverage, hasPalette, view.width);
        }
      }
      row = blended;
    }
    const target = origin + (y - firstRow) * rowStep;
    interleave(isUpright ? target : unturned, row, rowPitch, view.width);
    if (!isUpright) spread(target, columnStep, unturned, view.width);
  }
  rewind(mark);
}
