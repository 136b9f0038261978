// JB2's integers: a sign, an octave and the bits within it, each decision with its own node in a tree.
import { extend } from '../arena';
import { bit, decide, FRESH_CONTEXT, park, resume } from '../zp';

export enum Field {
  RecordType,
  ImageSize,
  Match,
  Width,
  Height,
  WidthChange,
  HeightChange,
  Column,
  Row,
  SameLineColumn,
  SameLineRow,
  NewLineColumn,
  NewLineRow,
  CommentLength,
  CommentByte,
  SharedShapes,
  Count,
}

export const LARGEST = 262142;
export const SMALLEST = -262143;

/** A node is a context followed by the addresses of its two children. */
const NODE_BYTES = 12;
const ROOTS = memory.data(Field.Count * 4, 4);

/** Where the address of the next node is kept. */
let link: usize = 0;
let coder: u64 = 0;

export function forgetNumbers(): void {
  memory.fill(ROOTS, 0, Field.Count * 4);
}

/** Whether the number is at least `pivot`. Nothing is coded when its bounds settle that. */
function reaches(pivot: i32, low: i32, high: i32): bool {
  let node = load<usize>(link);
  if (!node) {
    node = extend(NODE_BYTES);
    store<u32>(node, FRESH_CONTEXT);
    store<u64>(node, 0, 4);
    store<usize>(link, node);
  }
  let answer = <u32>(low >= pivot);
  if (low < pivot && high >= pivot) {
    coder = decide(coder, node);
    answer = bit;
  }
  link = node + 4 + answer * 4;
  return answer !== 0;
}

export function readNumber(field: Field, low: i32, high: i32): i32 {
  coder = resume();
  link = ROOTS + field * 4;
  const negative = !reaches(0, low, high);
  const least = negative ? ~high : low;
  const most = negative ? ~low : high;
  let span = 1;
  while (reaches(2 * span - 1, least, most)) span *= 2;
  let value = span - 1;
  for (span >>= 1; span > 0; span >>= 1) value += span & -(<i32>reaches(value + span, least, most));
  park(coder);
  return negative ? ~value : value;
}
