import { type ByteRange, type Encoding, MAX_BATCHES_IN_FLIGHT, PACK_PATH, type ReadAnswer } from '../protocol/index.ts';
import type { ViewerHost } from './types.ts';

export interface RangeServer {
  allow(path: string): void;
  answer(ranges: ByteRange[], encoding: Encoding): Promise<ReadAnswer[]>;
}

/** Serves the pack and the books that the app has named in a call, and nothing else of the app's storage. */
export function createRangeServer(read: ViewerHost['read']): RangeServer {
  const allowed = new Set([PACK_PATH]);
  let batches = 0;

  async function answerOne(range: ByteRange, encoding: Encoding): Promise<ReadAnswer> {
    if (!allowed.has(range.path)) return { error: 'That file is not an open book' };
    try {
      return { bytes: await read(range, encoding) };
    } catch (error) {
      return { error: error instanceof Error ? error.message : String(error) };
    }
  }

  async function answer(ranges: ByteRange[], encoding: Encoding): Promise<ReadAnswer[]> {
    if (batches >= MAX_BATCHES_IN_FLIGHT) return ranges.map(() => ({ error: 'Too many reads at once' }));
    batches++;
    const answers = await Promise.all(ranges.map((range) => answerOne(range, encoding)));
    batches--;
    return answers;
  }

  return { allow: (path) => void allowed.add(path), answer };
}
