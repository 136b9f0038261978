import { DjvuError, damaged, overLimit } from '../errors.ts';
import { LIMITS } from '../limits.ts';
import { ByteReader } from './byte-reader.ts';
import { expandBzz } from './bzz.ts';

export interface Chunk {
  id: string;
  data: Uint8Array;
}

export const CHUNK_HEADER_BYTES = 8;
/** A chunk header, and the kind of form. */
export const FORM_HEADER_BYTES = 12;

const SECURE_IDS = ['SINF', 'CELX'];

export const secureDjvu = (): DjvuError =>
  new DjvuError('secure-djvu', 'This is a Secure DjVu file, whose pages are encrypted');

export const idAt = (bytes: Uint8Array, offset: number): string =>
  String.fromCharCode(...bytes.subarray(offset, offset + 4));

export function chunkHeader(bytes: Uint8Array, offset: number): { id: string; length: number } {
  const id = idAt(bytes, offset);
  if (SECURE_IDS.includes(id)) throw secureDjvu();
  return { id, length: new ByteReader(bytes.subarray(offset + 4), 'a chunk').number(4) };
}

/** Chunks start on even offsets. */
export const paddedLength = (length: number): number => CHUNK_HEADER_BYTES + length + (length % 2);

/** The chunks in the first bytes of a form. The last may be cut short. */
export function chunksAtStart(bytes: Uint8Array): (Chunk & { isWhole: boolean })[] {
  const form = chunkHeader(bytes, 0);
  if (form.id !== 'FORM') throw damaged('the directory points to no page');
  const end = Math.min(bytes.length, CHUNK_HEADER_BYTES + form.length);
  const chunks = [];
  for (let offset = FORM_HEADER_BYTES; offset + CHUNK_HEADER_BYTES <= end;) {
    if (chunks.length === LIMITS.chunksInComponent) throw overLimit('a page has too many chunks');
    const { id, length } = chunkHeader(bytes, offset);
    const start = offset + CHUNK_HEADER_BYTES;
    chunks.push({ id, data: bytes.subarray(start, Math.min(start + length, end)), isWhole: start + length <= end });
    offset += paddedLength(length);
  }
  return chunks;
}

export const findChunk = (chunks: readonly Chunk[], ...ids: string[]): Chunk | undefined =>
  chunks.find(({ id }) => ids.includes(id));

/** Text and annotations come plain, with an id that ends in `a`, or compressed, in `z`. */
export const contentOf = ({ id, data }: Chunk): Uint8Array => (id.endsWith('z') ? expandBzz(data) : data);
