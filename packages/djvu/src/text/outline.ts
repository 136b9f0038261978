import { ByteReader } from '../container/byte-reader.ts';
import { expandBzz } from '../container/bzz.ts';
import { CHUNK_HEADER_BYTES, chunkHeader } from '../container/chunks.ts';
import { readWhole } from '../container/ranges.ts';
import { overLimit } from '../errors.ts';
import { LIMITS } from '../limits.ts';
import type { Bookmark, ByteSource } from '../types.ts';
import type { Resolve } from './targets.ts';

function parseOutline(bytes: Uint8Array, resolve: Resolve): Bookmark[] {
  const reader = new ByteReader(bytes, 'the outline');
  let unread = reader.number(2);
  const readList = (count: number, depth: number): Bookmark[] => {
    if (depth > LIMITS.nesting) throw overLimit('the outline is nested too deeply');
    const list: Bookmark[] = [];
    while (list.length < count && unread-- > 0) {
      const children = reader.number(1) + reader.number(1) * 256;
      const title = reader.text(reader.number(2));
      const target = resolve(reader.text(reader.number(3)), 0);
      list.push({ title, target, children: readList(children, depth + 1) });
    }
    return list;
  };
  return readList(unread, 0);
}

export async function readOutline(source: ByteSource, offset: number, resolve: Resolve): Promise<Bookmark[]> {
  const { id, length } = chunkHeader(await readWhole(source, { offset, length: CHUNK_HEADER_BYTES }, 'the outline'), 0);
  if (id !== 'NAVM') return [];
  const chunk = await readWhole(source, { offset: offset + CHUNK_HEADER_BYTES, length }, 'the outline');
  return parseOutline(expandBzz(chunk), resolve);
}
