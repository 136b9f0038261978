import { ByteReader } from '../container/byte-reader.ts';
import { damaged } from '../errors.ts';
import { runJob } from '../kernels.ts';
import type { Size } from '../types.ts';
import { HORIZONTAL, LONG_RUN, LONGEST_CODE, MODE_CODES, PASS, RUN_CODES, STRAIGHT_DOWN } from './fax-codes.ts';

const INVERTED = 1;
const STRIPED = 2;

const badFax = (): Error => damaged('the G4 print is not valid');

function codeReader(bytes: Uint8Array): (lookup: Uint16Array) => number {
  let position = 0;
  return (lookup) => {
    const at = position >> 3;
    const next = ((bytes[at] ?? 0) << 16) | ((bytes[at + 1] ?? 0) << 8) | (bytes[at + 2] ?? 0);
    const entry = lookup[(next >> (24 - LONGEST_CODE - (position & 7))) & (lookup.length - 1)]!;
    if (entry === 0) throw badFax();
    position += entry & 15;
    return entry >> 4;
  };
}

/** A row is the columns at which its colour changes, starting from white. */
function readRow(readCode: (lookup: Uint16Array) => number, above: readonly number[], width: number): number[] {
  const changes: number[] = [];
  let column = -1;
  const changeAt = (next: number): void => {
    if (next < Math.max(column, 0) || changes.length > 2 * width + 2) throw badFax();
    changes.push((column = Math.min(next, width)));
  };
  for (let guide = 0; column < width;) {
    const mode = readCode(MODE_CODES);
    if (mode === HORIZONTAL) {
      for (let runs = 0; runs < 2; runs++) {
        let end = Math.max(column, 0);
        for (let part = LONG_RUN; part >= LONG_RUN; end += part) part = readCode(RUN_CODES[changes.length % 2]!);
        changeAt(end);
      }
      continue;
    }
    // The first change above that lies to the right and is to the colour that comes next.
    guide = Math.max(guide - 2, 0);
    guide += (guide + changes.length) % 2;
    while (guide < above.length && above[guide]! <= column) guide += 2;
    if (mode === PASS) column = above[guide + 1] ?? width;
    else changeAt((above[guide] ?? width) + mode - STRAIGHT_DOWN);
  }
  return changes;
}

function inkSpan(row: Uint8Array, from: number, to: number): void {
  for (let x = from; x < to; x = (x | 7) + 1) row[x >> 3]! |= ((1 << Math.min(to - x, 8)) - 1) << (x & 7);
}

/** Decodes an `Smmr` chunk into a mask as assembly/print.ts describes it. */
export function decodeFax(chunk: Uint8Array, { width, height }: Size): Uint8Array {
  const reader = new ByteReader(chunk, 'the G4 print');
  const [magic, flags] = [reader.text(3), reader.number(1)];
  if (magic !== 'MMR' || reader.number(2) !== width || reader.number(2) !== height) throw badFax();
  const stripeRows = flags & STRIPED ? reader.number(2) : height;
  if (stripeRows === 0) throw badFax();

  const stride = runJob((kernels) => kernels.maskStride(width));
  const mask = new Uint8Array(stride * height);
  for (let top = 0; top < height; top += stripeRows) {
    const readCode = codeReader(flags & STRIPED ? reader.bytes(reader.number(4)) : reader.bytes());
    let changes: number[] = [];
    for (let y = top; y < Math.min(top + stripeRows, height); y++) {
      changes = readRow(readCode, changes, width);
      const row = mask.subarray((height - 1 - y) * stride);
      for (let i = flags & INVERTED ? -1 : 0; i < changes.length; i += 2) {
        inkSpan(row, changes[i] ?? 0, changes[i + 1] ?? width);
      }
    }
  }
  return mask;
}
