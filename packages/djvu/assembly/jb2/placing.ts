// Where shapes go. Most are placed from the one before, along lines of text.
import { create } from '../arena';
import { CONTEXT_BYTES, readBit, resetContexts } from '../zp';
import { Field, LARGEST, readNumber, SMALLEST } from './numbers';
import { Shape } from './shape';

/** A shape with the column and row of its bottom left pixel. Rows count from 0 at the foot of the sheet. */
@unmanaged
export class Placed {
  shape: Shape;
  left: i32;
  bottom: i32;
}

/** Far off any sheet, and far from overflowing. */
const FARTHEST = 1 << 28;
const STARTS_LINE = memory.data(CONTEXT_BYTES, 4);

let lineLeft = 0;
let lineBottom = 0;
let lastRight = 0;
// The baseline is the median of the last three bottoms.
let newest = 0;
let middle = 0;
let oldest = 0;

function startLine(left: i32, bottom: i32): void {
  lineLeft = left;
  lineBottom = newest = middle = oldest = bottom;
}

export function startPlacing(sheetHeight: i32): void {
  resetContexts(STARTS_LINE, 1);
  startLine(-1, sheetHeight - 1);
  lastRight = -1;
}

function place(shape: Shape, left: i32, bottom: i32): Placed {
  const placed = create<Placed>();
  placed.shape = shape;
  placed.left = left;
  placed.bottom = bottom;
  return placed;
}

function readFrom(origin: i32, field: Field): i32 {
  return max(-FARTHEST, min(FARTHEST, origin + readNumber(field, SMALLEST, LARGEST)));
}

export function placeInText(shape: Shape, width: i32, height: i32): Placed {
  let left: i32;
  if (readBit(STARTS_LINE)) {
    left = readFrom(lineLeft, Field.NewLineColumn);
    startLine(left, readFrom(lineBottom, Field.NewLineRow) - height + 1);
  } else {
    left = readFrom(lastRight, Field.SameLineColumn);
    const baseline = max(min(newest, middle), min(max(newest, middle), oldest));
    oldest = middle;
    middle = newest;
    newest = readFrom(baseline, Field.SameLineRow);
  }
  lastRight = left + width - 1;
  return place(shape, left, newest);
}

export function placeOnSheet(shape: Shape, sheetWidth: i32, sheetHeight: i32): Placed {
  const left = readNumber(Field.Column, 1, sheetWidth) - 1;
  return place(shape, left, readNumber(Field.Row, 1, sheetHeight) - shape.height);
}
