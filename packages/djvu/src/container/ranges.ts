import { pMapIterable } from 'p-map';
import { incomplete, overLimit } from '../errors.ts';
import { LIMITS } from '../limits.ts';
import type { ByteSource } from '../types.ts';

export interface Range {
  offset: number;
  length: number;
}

const READS_IN_FLIGHT = 6;
/** Reading across a gap this small costs a phone less than asking again. */
const SMALL_GAP = 4096;
const LARGEST_BATCH = 256 * 1024;

/** As much of the range as the file has. */
export async function readAvailable(source: ByteSource, { offset, length }: Range): Promise<Uint8Array> {
  const available = Math.min(length, source.size - offset);
  return available > 0 ? source.read(offset, available) : new Uint8Array();
}

export async function readWhole(source: ByteSource, range: Range, subject: string): Promise<Uint8Array> {
  if (range.offset + range.length > source.size) throw incomplete(subject);
  if (range.length > LIMITS.componentBytes) throw overLimit(subject);
  return readAvailable(source, range);
}

interface Batch extends Range {
  /** Positions in the list of ranges. */
  members: number[];
}

function batchesOf(ranges: readonly Range[]): Batch[] {
  const batches: Batch[] = [];
  ranges.forEach(({ offset, length }, index) => {
    const last = batches.at(-1);
    const gap = last ? offset - last.offset - last.length : -1;
    if (last && gap >= 0 && gap <= SMALL_GAP && last.length + length <= LARGEST_BATCH) {
      last.length += gap + length;
      last.members.push(index);
    } else batches.push({ offset, length, members: [index] });
  });
  return batches;
}

/** Gives each range's available bytes to `use` and yields the results in order. Near neighbours share a read. */
export async function* mapRanges<T>(
  source: ByteSource,
  ranges: readonly Range[],
  use: (bytes: Uint8Array, index: number) => Promise<T>,
  signal?: AbortSignal,
): AsyncGenerator<T> {
  const readBatch = async (batch: Batch): Promise<T[]> => {
    signal?.throwIfAborted();
    const bytes = await readAvailable(source, batch);
    const results: T[] = [];
    for (const index of batch.members) {
      signal?.throwIfAborted();
      const start = ranges[index]!.offset - batch.offset;
      results.push(await use(bytes.subarray(start, start + ranges[index]!.length), index));
    }
    return results;
  };
  for await (const results of pMapIterable(batchesOf(ranges), readBatch, { concurrency: READS_IN_FLIGHT })) {
    yield* results;
  }
}
