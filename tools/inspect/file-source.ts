import { fstatSync, openSync, readSync } from 'node:fs';
import type { ByteSource } from '@reader/djvu';

/** The file stays open until the command ends. */
export function fileSource(path: string): ByteSource {
  const file = openSync(path, 'r');
  return {
    size: fstatSync(file).size,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(file, bytes, 0, length, offset));
    },
  };
}
