import { toUint8Array } from 'js-base64';
import type { ReadRange } from '../engine/open-book.ts';
import {
  type ByteRange,
  type EncodedBytes,
  type FromViewer,
  MAX_BATCH_BYTES,
  MAX_BATCH_RANGES,
  MAX_BATCHES_IN_FLIGHT,
  type ReadAnswer,
  ViewerFailure,
} from '../protocol/index.ts';

interface Piece {
  range: ByteRange;
  resolve(bytes: Uint8Array): void;
  reject(failure: ViewerFailure): void;
}

export interface Reads {
  read: ReadRange;
  answer(id: number, answers: ReadAnswer[]): void;
}

const decode = (bytes: EncodedBytes): Uint8Array => (typeof bytes === 'string' ? toUint8Array(bytes) : bytes);

function join(parts: Uint8Array[]): Uint8Array {
  if (parts.length === 1) return parts[0]!;
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** Cuts long reads into pieces, and packs whatever is waiting into each message. */
export function createReads(post: (message: FromViewer) => void): Reads {
  const waiting: Piece[] = [];
  const inFlight = new Map<number, Piece[]>();
  let nextId = 0;

  function takeBatch(): Piece[] {
    let count = 0;
    let bytes = 0;
    for (const { range } of waiting) {
      bytes += range.length;
      if (count === MAX_BATCH_RANGES || bytes > MAX_BATCH_BYTES) break;
      count++;
    }
    return waiting.splice(0, count);
  }

  function flush(): void {
    while (waiting.length > 0 && inFlight.size < MAX_BATCHES_IN_FLIGHT) {
      const batch = takeBatch();
      const id = nextId++;
      inFlight.set(id, batch);
      post({ kind: 'read', id, ranges: batch.map(({ range }) => range) });
    }
  }

  async function read(path: string, offset: number, length: number): Promise<Uint8Array> {
    // The app drops a malformed batch, which would leave every read in it waiting.
    if (![offset, length].every((value) => Number.isSafeInteger(value) && value >= 0)) {
      throw new ViewerFailure('damaged', `No such range: ${length} bytes at ${offset}`);
    }
    const pieces: Promise<Uint8Array>[] = [];
    for (let done = 0; done < length; done += MAX_BATCH_BYTES) {
      const range = { path, offset: offset + done, length: Math.min(MAX_BATCH_BYTES, length - done) };
      pieces.push(new Promise((resolve, reject) => waiting.push({ range, resolve, reject })));
    }
    queueMicrotask(flush);
    return join(await Promise.all(pieces));
  }

  function answer(id: number, answers: ReadAnswer[]): void {
    const batch = inFlight.get(id) ?? [];
    inFlight.delete(id);
    flush();
    batch.forEach((piece, position) => {
      const given = answers[position]!;
      if ('bytes' in given) piece.resolve(decode(given.bytes));
      else piece.reject(new ViewerFailure('unreadable', given.error));
    });
  }

  return { read, answer };
}
