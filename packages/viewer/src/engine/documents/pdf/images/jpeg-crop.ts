// Browsers decode a JPEG only whole, which for a map is half a gigabyte. A part of a sequential JPEG can be copied
// into a small file of its own without decoding any pixel: each block's codes stay, but for its first, which is
// relative to the block before (ITU-T T.81, annex F).
import type { Rect, Size } from '@reader/pages';
import { bytesOfWord, type Jpeg, jpegFile, MARKER, type Segment, wordAt } from './jpeg-header.ts';

export interface JpegCropper extends Size {
  bytes: number;
  /** The part, starting at the corner of a unit of blocks. */
  grown(part: Rect): Rect;
  /** The part must start at such a corner. */
  crop(part: Rect): Blob;
}

/** By the next 16 bits: a code's length in the high byte, and its symbol in the low. */
type CodeTable = Uint16Array;

interface Block {
  channel: number;
  dc: CodeTable;
  ac: CodeTable;
}

/** Reading can start at every so many units of a row. */
const UNITS_PER_MARK = 32;
/** The bit position, and the last DC value of up to three channels. */
const STATE_LENGTH = 4;
/** The crop's one DC table gives each of the 12 sizes a code of four bits, equal to the size. */
const DC_TABLE = Uint8Array.of(0, 0, 0, 0, 12, ...Array<number>(12).fill(0), ...Array(12).keys());

/** By class and number. A code that is not in a table reads as one bit that ends the block. */
function codeTablesOf(segments: Segment[]): Map<number, CodeTable> {
  const tables = new Map<number, CodeTable>();
  for (const { body } of segments.filter(({ marker }) => marker === MARKER.huffmanTables)) {
    for (let at = 0; at + 17 <= body.length;) {
      const table = new Uint16Array(2 ** 16).fill(1 << 8);
      let [filled, symbol] = [0, at + 17];
      for (let length = 1; length <= 16; length++) {
        for (let left = body[at + length]!; left > 0; left--) {
          table.fill((length << 8) | body[symbol++]!, filled, (filled += 1 << (16 - length)));
        }
      }
      tables.set(body[at]!, table);
      at = symbol;
    }
  }
  return tables;
}

/** The scan without its stuffed bytes and markers, and the byte at which each restart interval begins. */
function unstuffed(data: Uint8Array): { bits: Uint8Array; restarts: number[] } {
  const [bits, restarts] = [new Uint8Array(data.length + 4), [0]];
  for (let from = 0, to = 0; from < data.length; from++) {
    const byte = data[from]!;
    const marker = byte === 0xff ? (data[++from] ?? MARKER.end) : 0;
    if (marker === 0) bits[to++] = byte;
    else if (marker === 0xff) from--;
    else if (marker >> 3 === 0xd0 >> 3) restarts.push(to);
    else break;
  }
  return { bits, restarts };
}

const sixteenBitsAt = (bits: Uint8Array, at: number): number =>
  (((bits[at >>> 3]! << 16) | (bits[(at >>> 3) + 1]! << 8) | bits[(at >>> 3) + 2]!) >> (8 - (at & 7))) & 0xffff;

class BitWriter {
  #bytes = new Uint8Array(2 ** 16);
  #length = 0;
  #pending = 0;
  #pendingCount = 0;

  /** Up to 16 bits. */
  write(value: number, count: number): void {
    if (this.#length + 8 > this.#bytes.length) {
      const longer = new Uint8Array(2 * this.#bytes.length);
      longer.set(this.#bytes);
      this.#bytes = longer;
    }
    this.#pending = (this.#pending << count) | value;
    for (this.#pendingCount += count; this.#pendingCount >= 8; this.#pendingCount -= 8) {
      const byte = (this.#pending >> (this.#pendingCount - 8)) & 255;
      this.#bytes[this.#length] = byte;
      this.#length += byte === 0xff ? 2 : 1;
    }
  }

  finish(): Uint8Array {
    this.write(0x7f, 7);
    this.#bytes.set([0xff, MARKER.end], this.#length);
    return this.#bytes.subarray(0, this.#length + 2);
  }
}

/** Moves `state` past one block, and returns where its AC codes begin. */
function passBlock(bits: Uint8Array, state: Int32Array, { channel, dc, ac }: Block): number {
  const code = dc[sixteenBitsAt(bits, state[0]!)]!;
  const size = code & 15;
  const acStart = state[0]! + (code >> 8) + size;
  const value = sixteenBitsAt(bits, acStart - size) >> (16 - size);
  state[1 + channel]! += value < (1 << size) >> 1 ? value + 1 - (1 << size) : value;
  let at = acStart;
  for (let coefficient = 1; coefficient < 64;) {
    const next = ac[sixteenBitsAt(bits, at)]!;
    at += (next >> 8) + (next & 15);
    if ((next & 15) === 0 && (next & 0xf0) !== 0xf0) break;
    coefficient += ((next >> 4) & 15) + 1;
  }
  state[0] = at;
  return acStart;
}

/** Null unless the file has a single sequential scan. It reads the whole scan once, to mark where its units lie. */
export function createJpegCropper({ width, height, channels, frame, segments, data }: Jpeg): JpegCropper | null {
  const scan = segments.at(-1)!.body;
  if (frame.marker === MARKER.progressive || scan[0] !== channels) return null;
  const tables = codeTablesOf(segments);
  // A lone channel has one block to a unit, whatever its sampling.
  const samplings = Array.from({ length: channels }, (_, at) => (channels > 1 ? frame.body[7 + 3 * at]! : 0x11));
  const blocks = samplings.flatMap((sampling, channel) => {
    const chosen = scan[2 + 2 * channel]!;
    const block = { channel, dc: tables.get(chosen >> 4)!, ac: tables.get(16 + (chosen & 15))! };
    return Array<Block>((sampling >> 4) * (sampling & 15)).fill(block);
  });
  if (blocks.length === 0 || blocks.some(({ dc, ac }) => !dc || !ac)) return null;

  const unitWidth = 8 * Math.max(...samplings.map((sampling) => sampling >> 4));
  const unitHeight = 8 * Math.max(...samplings.map((sampling) => sampling & 15));
  const [columns, rows] = [Math.ceil(width / unitWidth), Math.ceil(height / unitHeight)];
  const restart = segments.findLast(({ marker }) => marker === MARKER.restartInterval);
  const interval = restart ? wordAt(restart.body, 0) : 0;
  const { bits, restarts } = unstuffed(data);
  const state = new Int32Array(STATE_LENGTH);

  function enterUnit(row: number, column: number): void {
    const unit = row * columns + column;
    if (interval > 0 && unit % interval === 0) state.fill(0)[0] = 8 * (restarts[unit / interval] ?? bits.length);
  }

  const marksInRow = Math.ceil(columns / UNITS_PER_MARK);
  const marks = new Int32Array(STATE_LENGTH * rows * marksInRow);
  const markOf = (row: number, column: number): number => STATE_LENGTH * (row * marksInRow + column / UNITS_PER_MARK);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      if (column % UNITS_PER_MARK === 0) marks.set(state, markOf(row, column));
      enterUnit(row, column);
      for (const block of blocks) passBlock(bits, state, block);
    }
  }

  function copyUnits(left: number, top: number, right: number, bottom: number): Uint8Array {
    const [writer, written] = [new BitWriter(), new Int32Array(channels)];
    const first = left - (left % UNITS_PER_MARK);
    for (let row = top; row < bottom; row++) {
      state.set(marks.subarray(markOf(row, first), markOf(row, first) + STATE_LENGTH));
      for (let column = first; column < right; column++) {
        enterUnit(row, column);
        for (const block of blocks) {
          const acStart = passBlock(bits, state, block);
          if (column < left) continue;
          const change = Math.max(-2047, Math.min(2047, state[1 + block.channel]! - written[block.channel]!));
          const size = 32 - Math.clz32(Math.abs(change));
          written[block.channel]! += change;
          writer.write((size << size) | (change < 0 ? change - 1 + (1 << size) : change), 4 + size);
          for (let at = acStart; at < state[0]!; at += 16) {
            const count = Math.min(16, state[0]! - at);
            writer.write(sixteenBitsAt(bits, at) >> (16 - count), count);
          }
        }
      }
    }
    return writer.finish();
  }

  // Copied, so that the file itself can be let go.
  const head = segments.slice(0, -1).filter(({ marker }) => marker !== MARKER.restartInterval);
  const kept = head.map(({ marker, body }) => ({ marker, body: body.slice() }));
  const sizeBytes = kept[head.indexOf(frame)]!.body.subarray(1, 5);
  const scanWithOneTable = scan.map((byte, at) => (at > 0 && at % 2 === 0 && at <= 2 * channels ? byte & 15 : byte));
  kept.push({ marker: MARKER.huffmanTables, body: DC_TABLE }, { marker: MARKER.scan, body: scanWithOneTable });

  return {
    width,
    height,
    bytes: bits.length + marks.byteLength,
    grown: ({ x, y, w, h }) => ({
      x: x - (x % unitWidth),
      y: y - (y % unitHeight),
      w: w + (x % unitWidth),
      h: h + (y % unitHeight),
    }),
    crop({ x, y, w, h }) {
      sizeBytes.set([...bytesOfWord(h), ...bytesOfWord(w)]);
      const [right, bottom] = [Math.ceil((x + w) / unitWidth), Math.ceil((y + h) / unitHeight)];
      return jpegFile({ segments: kept, data: copyUnits(x / unitWidth, y / unitHeight, right, bottom) });
    },
  };
}
