// Places in the source are in 65,536ths of a pixel.
import { blend, colourOf, entry } from './lanes';

const ONE = 0x10000;

/** Where the source's first row would be. Only the rows that are sampled need be in memory. */
let source: usize = 0;
let stride = 0;
let lastX = 0;
let lastY = 0;
let beyond = 0;

/** `rows` holds the source from `firstRow` on. More than a pixel past its edge lies `colour`. */
export function useSource(rows: usize, firstRow: i32, width: i32, height: i32, colour: i32): void {
  source = rows - <usize>(4 * width * firstRow);
  stride = width;
  lastX = (width - 1) * ONE;
  lastY = (height - 1) * ONE;
  beyond = colour;
}

function isInside(x: i32, y: i32): bool {
  return x >= 0 && y >= 0 && x < lastX && y < lastY;
}

function sampleInside(pixels: usize, width: i32, x: i32, y: i32): i32 {
  const at = pixels + (((y >> 16) * width + (x >> 16)) << 2);
  const upper = load<u64>(at);
  const lower = load<u64>(at + (width << 2));
  // Most of a page is blank.
  if (((upper ^ lower) | (upper ^ rotl<u64>(upper, 32))) === 0) return <i32>upper;
  const above = v128.load64_zero(at);
  const below = v128.load64_zero(at + (width << 2));
  const sides = v128.shuffle<i32>(above, below, 0, 4, 1, 5);
  const rows = blend(i16x8.extend_low_i8x16_u(sides), i16x8.extend_high_i8x16_u(sides), (x >> 8) & 255);
  return colourOf(blend(rows, v128.shuffle<i64>(rows, rows, 1, 1), (y >> 8) & 255));
}

function sample(x: i32, y: i32): i32 {
  if (isInside(x, y)) return sampleInside(source, stride, x, y);
  if (x < -ONE || y < -ONE || x > lastX + ONE || y > lastY + ONE) return beyond;
  return entry(source, (min(max(y + ONE / 2, 0), lastY) >> 16) * stride + (min(max(x + ONE / 2, 0), lastX) >> 16));
}

function between(above: usize, below: usize, index: i32, depth: i32, cellBits: i32): i32 {
  return entry(above, index) + (((entry(below, index) - entry(above, index)) * depth) >> cellBits);
}

/** Fills a row that lies `depth` pixels under one row of the mesh. `above` and `below` hold each corner's x and y. */
export function warpRow(target: usize, width: i32, above: usize, below: usize, depth: i32, cellBits: i32): void {
  const pixels = source;
  const pitch = stride;
  for (let start = 0, corner = 0; start < width; start += 1 << cellBits, corner += 2) {
    let x = between(above, below, corner, depth, cellBits);
    let y = between(above, below, corner + 1, depth, cellBits);
    const stepX = (between(above, below, corner + 2, depth, cellBits) - x) >> cellBits;
    const stepY = (between(above, below, corner + 3, depth, cellBits) - y) >> cellBits;
    const end = target + (min(width, start + (1 << cellBits)) << 2);
    let at = target + (start << 2);
    if (isInside(x, y) && isInside(x + (stepX << cellBits), y + (stepY << cellBits)))
      for (; at < end; at += 4, x += stepX, y += stepY) store<i32>(at, sampleInside(pixels, pitch, x, y));
    else for (; at < end; at += 4, x += stepX, y += stepY) store<i32>(at, sample(x, y));
  }
}
