import CryptoJS from 'crypto-js/core.js';
import 'crypto-js/sha256.js';
import type { BookFile } from '../../protocol/index.ts';
import { page, serve } from './serve.ts';

const BLOCK_BYTES = 2 ** 20;

/** crypto-js converts a typed array byte by byte, which takes half as long as hashing it. */
function wordArrayOf(bytes: Uint8Array): CryptoJS.lib.WordArray {
  const words = new Array<number>(Math.ceil(bytes.length / 4));
  const padded = new Uint8Array(4 * words.length);
  padded.set(bytes);
  const view = new DataView(padded.buffer);
  for (let at = 0; at < words.length; at++) words[at] = view.getInt32(4 * at);
  return CryptoJS.lib.WordArray.create(words, bytes.length);
}

const tasks = {
  async hash({ path, size }: Pick<BookFile, 'path' | 'size'>, signal: AbortSignal): Promise<string> {
    const sha256 = CryptoJS.algo.SHA256.create();
    const readAt = (offset: number): Promise<Uint8Array> | null =>
      offset < size ? page.read(path, offset, Math.min(BLOCK_BYTES, size - offset)) : null;
    let reading = readAt(0);
    for (let offset = BLOCK_BYTES; reading; offset += BLOCK_BYTES) {
      const block = await reading;
      signal.throwIfAborted();
      reading = readAt(offset);
      sha256.update(wordArrayOf(block));
    }
    return sha256.finalize().toString();
  },
};

export type HashTasks = typeof tasks;

serve(tasks);
