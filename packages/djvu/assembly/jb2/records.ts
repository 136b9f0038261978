// A JB2 stream's records (appendix 2 of the DjVu reference).
//
// The library of shapes is the first thing in the arena. A copy of the arena is therefore a decoded dictionary,
// and putting the copy back lets the next stream inherit its shapes.
import { ARENA_START, create } from '../arena';
import { badMask, maskRecords, missingShapes, overMaskLimit, shapePixels } from '../host';
import { readBit, startDecoding, takeContexts } from '../zp';
import { List } from './list';
import { Field, forgetNumbers, LARGEST, readNumber, SMALLEST } from './numbers';
import { forgetPixels, readDirect, readRefined } from './pixels';
import { Placed, placeInText, placeOnSheet, startPlacing } from './placing';
import { blankShape, Shape, trimmed } from './shape';

enum Record {
  Start,
  New,
  NewForLibrary,
  NewForImage,
  Refined,
  RefinedForLibrary,
  RefinedForImage,
  Copy,
  Picture,
  InheritOrReset,
  Comment,
  End,
}

/** Before this version of the format, a copy took up the room of its untrimmed shape. */
const FIRST_TRIMMING_VERSION = 19;
const LONGEST_SIDE: u32 = 0xffff;
/** What starting a row, or reading a comment's byte, costs in pixels. */
const OVERHEAD = 16;

let pixelsLeft: f64 = 0;
let copiesKeepBlankEdges = false;

export function startLibrary(): void {
  create<List<Shape>>();
}

function library(): List<Shape> {
  return changetype<List<Shape>>(ARENA_START);
}

function readRecordType(): Record {
  return readNumber(Field.RecordType, Record.Start, Record.End);
}

function spend(pixels: f64): void {
  pixelsLeft -= pixels;
  if (pixelsLeft < 0) overMaskLimit();
}

function checkedShape(width: i32, height: i32): Shape {
  if (<u32>width > LONGEST_SIDE || <u32>height > LONGEST_SIDE) badMask();
  spend(<f64>(width + OVERHEAD) * height);
  return blankShape(width, height);
}

function readNewShape(): Shape {
  const width = readNumber(Field.Width, 0, LARGEST);
  const shape = checkedShape(width, readNumber(Field.Height, 0, LARGEST));
  readDirect(shape);
  return shape;
}

function readMatch(): Shape {
  if (library().length === 0) badMask();
  return library().at(readNumber(Field.Match, 0, library().length - 1));
}

function readRefinedShape(): Shape {
  const model = readMatch();
  const width = model.width + readNumber(Field.WidthChange, SMALLEST, LARGEST);
  const shape = checkedShape(width, model.height + readNumber(Field.HeightChange, SMALLEST, LARGEST));
  readRefined(shape, model);
  return shape;
}

function readCopy(): Placed {
  const shape = readMatch();
  if (copiesKeepBlankEdges) return placeInText(shape, shape.codedWidth, shape.codedHeight);
  return placeInText(shape, shape.width, shape.height);
}

function skipComment(): void {
  const length = readNumber(Field.CommentLength, 0, LARGEST);
  spend(length * OVERHEAD);
  for (let i = 0; i < length; i++) readNumber(Field.CommentByte, 0, 255);
}

function readHeader(width: i32, height: i32): void {
  let inherited = 0;
  for (let type = readRecordType(), count = 0; type !== Record.Start; type = readRecordType()) {
    if (++count > maskRecords) overMaskLimit();
    if (type === Record.InheritOrReset) inherited = readNumber(Field.SharedShapes, 0, LARGEST);
    else if (type === Record.Comment) skipComment();
    else badMask();
  }
  if (inherited > library().length) missingShapes();
  library().length = inherited;
  if (readNumber(Field.ImageSize, 0, LARGEST) !== width) badMask();
  if (readNumber(Field.ImageSize, 0, LARGEST) !== height) badMask();
  // A flag that no version of the format uses.
  readBit(takeContexts(1));
}

function readRecord(type: Record, image: List<Placed>, width: i32, height: i32): void {
  if (type === Record.Copy) image.push(readCopy());
  else if (type === Record.InheritOrReset) forgetNumbers();
  else if (type === Record.Comment) skipComment();
  else if (type === Record.Picture && width > 0) image.push(placeOnSheet(readNewShape(), width, height));
  else if (type === Record.Start || type === Record.Picture) badMask();
  else {
    const shape = type < Record.Refined ? readNewShape() : readRefinedShape();
    if (type !== Record.NewForLibrary && type !== Record.RefinedForLibrary)
      image.push(placeInText(shape, shape.width, shape.height));
    if (type !== Record.NewForImage && type !== Record.RefinedForImage) library().push(trimmed(shape));
  }
}

/** Adds to the library and returns the shapes placed on the sheet. A dictionary's sheet is 0 by 0. */
export function decodeJb2(input: usize, length: usize, width: i32, height: i32, version: i32): List<Placed> {
  startDecoding(input, length);
  forgetNumbers();
  forgetPixels();
  startPlacing(height);
  pixelsLeft = shapePixels;
  copiesKeepBlankEdges = version < FIRST_TRIMMING_VERSION;
  readHeader(width, height);
  const image = create<List<Placed>>();
  for (let type = readRecordType(), count = 0; type !== Record.End; type = readRecordType()) {
    if (++count > maskRecords) overMaskLimit();
    readRecord(type, image, width, height);
  }
  return image;
}
