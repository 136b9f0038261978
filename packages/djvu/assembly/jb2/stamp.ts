// Turns placed shapes into print. Each result runs from the returned address to the top of the arena.
import { extend, takeZeroed, used } from '../arena';
import { badMask, overMaskLimit, stampedPixels } from '../host';
import { maskStride, Run, RUN_BYTES, runIndexBytes } from '../print';
import { List } from './list';
import { Placed } from './placing';
import { lowBits, WINDOW } from './shape';

const NO_COLOUR = -1;

function addRuns(pixels: u64, x: i32, row: i32, colour: i32): void {
  while (pixels) {
    const carried = pixels + (pixels & -pixels);
    const run = changetype<Run>(extend(RUN_BYTES));
    run.row = <u16>row;
    run.from = <u16>(x + <i32>ctz(pixels));
    run.to = <u16>(x + <i32>ctz(carried));
    run.colour = <u16>colour;
    pixels &= carried;
  }
}

/** Given a colour, it also lists the pixels that were not inked before. */
function stamp(placed: Placed, mask: usize, width: i32, height: i32, colour: i32): void {
  const shape = placed.shape;
  const stride = maskStride(width);
  const topRow = placed.bottom + shape.height - 1;
  const firstRow = max(placed.bottom, 0);
  const lastRow = min(topRow, height - 1);
  const right = min(placed.left + shape.width, width);
  for (let x = max(placed.left, 0); x < right; x += WINDOW) {
    const inside = lowBits(min(right - x, WINDOW));
    const shapeX = x - placed.left;
    for (let row = firstRow; row <= lastRow; row++) {
      const pixels = (shape.pixelsAt(shapeX, topRow - row) & inside) << (x & 7);
      const at = mask + row * stride + (x >> 3);
      const before = load<u64>(at);
      store<u64>(at, before | pixels);
      if (colour !== NO_COLOUR) addRuns((pixels & ~before) >> (x & 7), x, row, colour);
    }
  }
}

function blankMask(image: List<Placed>, width: i32, height: i32): usize {
  let pixels: f64 = 0;
  for (let i = 0; i < image.length; i++) pixels += <f64>(image.at(i).shape.width + WINDOW) * image.at(i).shape.height;
  if (pixels > stampedPixels) overMaskLimit();
  return takeZeroed(maskStride(width) * height);
}

export function stampMask(image: List<Placed>, width: i32, height: i32): usize {
  const mask = blankMask(image, width, height);
  for (let i = 0; i < image.length; i++) stamp(image.at(i), mask, width, height, NO_COLOUR);
  return mask;
}

function sortByRow(start: usize, end: usize, height: i32): usize {
  const index = takeZeroed(runIndexBytes(height));
  const sorted = extend(end - start);
  for (let run = start; run < end; run += RUN_BYTES) {
    const count = index + <usize>changetype<Run>(run).row * 4;
    store<u32>(count, load<u32>(count) + 1);
  }
  for (let row = 1; row <= height; row++) {
    store<u32>(index + row * 4, load<u32>(index + row * 4) + load<u32>(index + row * 4 - 4));
  }
  for (let run = start; run < end; run += RUN_BYTES) {
    const next = index + <usize>changetype<Run>(run).row * 4;
    const place = load<u32>(next) - 1;
    store<u32>(next, place);
    store<u64>(sorted + place * RUN_BYTES, load<u64>(run));
  }
  return index;
}

/** `colours` holds a big-endian palette index for each placed shape. Later shapes cover earlier ones. */
export function stampRuns(image: List<Placed>, width: i32, height: i32, colours: usize, count: i32): usize {
  if (count < image.length) badMask();
  const mask = blankMask(image, width, height);
  const runs = takeZeroed(0);
  for (let i = image.length - 1; i >= 0; i--) {
    stamp(image.at(i), mask, width, height, bswap<u16>(load<u16>(colours + i * 2)));
  }
  return sortByRow(runs, used(), height);
}
