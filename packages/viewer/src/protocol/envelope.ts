import { z } from 'zod';
import { MAX_BATCH_BYTES, MAX_BATCH_RANGES } from './constants.ts';
import { failureCode, index } from './shapes.ts';

const range = z.object({ path: z.string(), offset: index, length: index });
export type ByteRange = z.infer<typeof range>;

/** A phone's bridge carries only text; an iframe takes the bytes themselves. */
const encoding = z.enum(['base64', 'binary']);
export type Encoding = z.infer<typeof encoding>;
export type EncodedBytes = string | Uint8Array;

const batch = z
  .array(range)
  .max(MAX_BATCH_RANGES)
  .refine((ranges) => ranges.reduce((sum, { length }) => sum + length, 0) <= MAX_BATCH_BYTES);

/** A call on the host's `KeptText`. */
const question = z.discriminatedUnion('name', [
  z.object({ name: z.literal('recognisedStamps') }),
  z.object({ name: z.literal('recognisedWords'), sheets: z.array(index).max(MAX_BATCH_RANGES) }),
  z.object({ name: z.literal('loadIndex'), part: index }),
  z.object({ name: z.literal('saveIndex'), part: index, data: z.string() }),
]);
export type Question = z.infer<typeof question>;
export type Reply = { result: unknown } | { error: string };

/** Always sent as JSON text. The viewer parses books, so the app trusts nothing in it. */
export const fromViewer = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ready'), encoding }),
  z.object({ kind: z.literal('too-old') }),
  z.object({ kind: z.literal('pong') }),
  z.object({ kind: z.literal('result'), id: index, result: z.unknown() }),
  z.object({ kind: z.literal('failure'), id: index, code: failureCode, message: z.string() }),
  z.object({ kind: z.literal('event'), name: z.string(), payload: z.unknown() }),
  z.object({ kind: z.literal('read'), id: index, ranges: batch }),
  z.object({ kind: z.literal('question'), id: index, path: z.string(), question }),
]);
export type FromViewer = z.infer<typeof fromViewer>;

export type ReadAnswer = { bytes: EncodedBytes } | { error: string };

/** Sent as JSON text, but for bytes and a reply of text where the encoding is binary. */
export type ToViewer =
  | { kind: 'call'; id: number; name: string; params: unknown }
  | { kind: 'abort'; id: number }
  | { kind: 'ping' }
  | { kind: 'reply'; id: number; reply: Reply }
  | { kind: 'bytes'; id: number; answers: ReadAnswer[] };
