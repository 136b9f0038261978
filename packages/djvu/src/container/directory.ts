import { DjvuError, damaged } from '../errors.ts';
import type { ByteSource } from '../types.ts';
import { ByteReader } from './byte-reader.ts';
import { expandBzz } from './bzz.ts';
import {
  CHUNK_HEADER_BYTES,
  chunkHeader,
  chunksAtStart,
  FORM_HEADER_BYTES,
  idAt,
  paddedLength,
  secureDjvu,
} from './chunks.ts';
import { type Range, readAvailable, readWhole } from './ranges.ts';

const ROLES = ['shared', 'sheet', 'thumbnails', 'annotations'] as const;

/** One of the forms that a book is made of. */
export interface Component extends Range {
  role: (typeof ROLES)[number];
  id: string;
  name: string;
  title: string;
}

export interface Directory {
  components: Component[];
  /** Where the outline would be, in a book that can have one. */
  outlineOffset: number | null;
}

const MAGIC_BYTES = 4;
const FIRST_READ_BYTES = 1024;
/** A page, and the two kinds of lone wavelet picture. */
const SINGLE_SHEET_FORMS = ['DJVU', 'PM44', 'BM44'];
const BUNDLED = 0x80;
const HAS_NAME = 0x80;
const HAS_TITLE = 0x40;

function parseComponents(chunk: Uint8Array): Component[] {
  const plain = new ByteReader(chunk, 'the directory');
  if (!(plain.number(1) & BUNDLED)) {
    throw new DjvuError('pages-in-other-files', 'This DjVu file is only an index: its pages are in other files');
  }
  const offsets = Array.from({ length: plain.number(2) }, () => plain.number(4));
  const packed = new ByteReader(expandBzz(plain.bytes()), 'the directory');
  const lengths = offsets.map(() => packed.number(3));
  const flags = packed.bytes(offsets.length);
  return offsets.map((offset, i) => {
    const id = packed.zeroEndedText();
    const name = flags[i]! & HAS_NAME ? packed.zeroEndedText() : id;
    const title = flags[i]! & HAS_TITLE ? packed.zeroEndedText() : id;
    return { offset, length: lengths[i]!, role: ROLES[flags[i]! & 0x3f] ?? 'shared', id, name, title };
  });
}

export async function readDirectory(source: ByteSource): Promise<Directory> {
  const head = await readAvailable(source, { offset: 0, length: FIRST_READ_BYTES });
  if (idAt(head, 0) === 'SDJV') throw secureDjvu();
  if (idAt(head, 0) !== 'AT&T' || idAt(head, MAGIC_BYTES) !== 'FORM') {
    throw new DjvuError('not-djvu', 'This is not a DjVu file');
  }
  const bodyOffset = MAGIC_BYTES + FORM_HEADER_BYTES;
  const read = async (offset: number, length: number): Promise<Uint8Array> =>
    offset + length <= head.length
      ? head.subarray(offset, offset + length)
      : readWhole(source, { offset, length }, 'the directory');

  const first = chunkHeader(await read(bodyOffset, CHUNK_HEADER_BYTES), 0);
  const kind = idAt(head, MAGIC_BYTES + CHUNK_HEADER_BYTES);
  if (SINGLE_SHEET_FORMS.includes(kind)) {
    const length = CHUNK_HEADER_BYTES + chunkHeader(head, MAGIC_BYTES).length;
    // Refuses a page that turns to encrypted chunks after its first.
    chunksAtStart(head.subarray(MAGIC_BYTES));
    const only: Component = { offset: MAGIC_BYTES, length, role: 'sheet', id: '', name: '', title: '' };
    return { components: [only], outlineOffset: null };
  }
  if (kind !== 'DJVM') throw new DjvuError('not-djvu', 'This DjVu file holds no pages');
  if (first.id !== 'DIRM') throw damaged('the book has no directory, or has one of the kind retired in 1999');

  const components = parseComponents(await read(bodyOffset + CHUNK_HEADER_BYTES, first.length));
  if (!components.some(({ role }) => role === 'sheet')) throw damaged('the directory lists no pages');
  return { components, outlineOffset: bodyOffset + paddedLength(first.length) };
}
