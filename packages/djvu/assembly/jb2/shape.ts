import { create, takeZeroed } from '../arena';

/** The most pixels that one call of `pixelsAt` gives. */
export const WINDOW = 56;

export function lowBits(count: i32): u64 {
  return ((<u64>1) << count) - 1;
}

/** One bit a pixel, rows from the top, the leftmost pixel in the lowest bit. */
@unmanaged
export class Shape {
  rows: usize;
  stride: i32;
  /** Blank columns at the start of each row that are no part of the shape. */
  indent: i32;
  width: i32;
  height: i32;
  /** The size before blank edges were trimmed. */
  codedWidth: i32;
  codedHeight: i32;

  /** The pixels from column `x` rightwards. All that lies outside the shape is white. */
  @inline
  pixelsAt(x: i32, y: i32): u64 {
    const from = max(x, 0);
    if (<u32>y >= <u32>this.height || from >= this.width || from - x >= WINDOW) return 0;
    const column = from + this.indent;
    const pixels = load<u64>(this.rows + y * this.stride + (column >> 3)) >> (column & 7);
    return (pixels & lowBits(min(this.width - from, WINDOW))) << (from - x);
  }
}

export function blankShape(width: i32, height: i32): Shape {
  const shape = create<Shape>();
  shape.width = width;
  shape.height = height;
  shape.stride = (width + 7) >> 3;
  // Rows are written eight bytes at a time.
  shape.rows = takeZeroed(shape.stride * height + 8);
  return shape;
}

/** The same pixels without their blank edges, as the library keeps them. */
export function trimmed(shape: Shape): Shape {
  let left = shape.width;
  let right = 0;
  let top = shape.height;
  let bottom = 0;
  for (let x = 0; x < shape.width; x += WINDOW) {
    let inked: u64 = 0;
    for (let y = 0; y < shape.height; y++) {
      const pixels = shape.pixelsAt(x, y);
      if (!pixels) continue;
      inked |= pixels;
      top = min(top, y);
      bottom = max(bottom, y + 1);
    }
    if (!inked) continue;
    left = min(left, x + <i32>ctz(inked));
    right = x + 64 - <i32>clz(inked);
  }
  const tight = create<Shape>();
  tight.rows = shape.rows + top * shape.stride;
  tight.stride = shape.stride;
  tight.codedWidth = shape.width;
  tight.codedHeight = shape.height;
  tight.indent = left;
  tight.width = max(right - left, 0);
  tight.height = max(bottom - top, 0);
  return tight;
}
