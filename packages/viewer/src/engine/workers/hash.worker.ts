import CryptoJS from 'crypto-js/core.js';
import 'crypto-js/lib-typedarrays.js';
import 'crypto-js/sha256.js';
import type { BookFile } from '../../protocol/index.ts';
import { page, serve } from './serve.ts';

const BLOCK_BYTES = 2 ** 20;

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
      sha256.update(CryptoJS.lib.WordArray.create(block));
    }
    return sha256.finalize().toString();
  },
};

export type HashTasks = typeof tasks;

serve(tasks);
