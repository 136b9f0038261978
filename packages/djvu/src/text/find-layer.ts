// Finds a sheet's text without reading its pictures, which may be a thousand times larger.
import {
  CHUNK_HEADER_BYTES,
  type Chunk,
  chunkHeader,
  FORM_HEADER_BYTES,
  idAt,
  paddedLength,
} from '../container/chunks.ts';
import { type Range, readAvailable, readWhole } from '../container/ranges.ts';
import { LIMITS } from '../limits.ts';
import type { ByteSource } from '../types.ts';

export const TEXT_IDS = ['TXTz', 'TXTa'];

/** Encoders put the text last, and a page of it nearly always fits in this. */
const TAIL_BYTES = 12 * 1024;
/** Enough for the headers of several small chunks. */
const STEP_BYTES = 512;
const LETTER_T = 0x54;

export function tailOf({ offset, length }: Range): Range {
  // A sheet that is hardly longer is taken whole, so that its head is not cut in two.
  const skipped = length < TAIL_BYTES + STEP_BYTES ? 0 : length - TAIL_BYTES;
  return { offset: offset + skipped, length: length - skipped };
}

/** A text chunk is told from chance bytes by its id and by ending just where the sheet does. */
function textAtEnd(tail: Uint8Array): Chunk | undefined {
  for (let at = tail.indexOf(LETTER_T); at >= 0; at = tail.indexOf(LETTER_T, at + 1)) {
    if (tail[at + 2] !== LETTER_T || !TEXT_IDS.includes(idAt(tail, at)) || at + CHUNK_HEADER_BYTES > tail.length)
      continue;
    const { id, length } = chunkHeader(tail, at);
    const end = at + CHUNK_HEADER_BYTES + length;
    if (end === tail.length || end + 1 === tail.length) return { id, data: tail.subarray(end - length, end) };
  }
  return undefined;
}

/** `tail` holds the bytes of `tailOf(sheet)`. Failing those, it steps from chunk header to chunk header. */
export async function findTextChunk(source: ByteSource, sheet: Range, tail: Uint8Array): Promise<Chunk | undefined> {
  const last = textAtEnd(tail);
  if (last) return last;

  const end = sheet.offset + sheet.length;
  const held = [{ offset: tailOf(sheet).offset, bytes: tail }];
  const heldAt = (at: number, length: number): Uint8Array | undefined => {
    const part = held.find(({ offset, bytes }) => at >= offset && at + length <= offset + bytes.length);
    return part?.bytes.subarray(at - part.offset, at - part.offset + length);
  };
  let at = sheet.offset + FORM_HEADER_BYTES;
  for (let count = 0; at + CHUNK_HEADER_BYTES <= end && count < LIMITS.chunksInComponent; count++) {
    let header = heldAt(at, CHUNK_HEADER_BYTES);
    if (!header) {
      header = await readAvailable(source, { offset: at, length: STEP_BYTES });
      held[1] = { offset: at, bytes: header };
    }
    const { id, length } = chunkHeader(header, 0);
    if (TEXT_IDS.includes(id)) {
      const offset = at + CHUNK_HEADER_BYTES;
      return { id, data: heldAt(offset, length) ?? (await readWhole(source, { offset, length }, 'the text')) };
    }
    at += paddedLength(length);
  }
  return undefined;
}
