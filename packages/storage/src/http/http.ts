import type { z } from 'zod';
import { StorageError, type StorageFailure } from '../errors.ts';
import type { LocalFile, Transfer } from '../files.ts';

export interface HttpTarget {
  url: string;
  headers?: Record<string, string>;
}

export interface HttpRequest extends HttpTarget {
  method: string;
  body?: string;
}

export interface HttpReply {
  status: number;
  /** Names are in lower case. A native transfer may give none. */
  headers: Record<string, string>;
  text: string;
}

/** Any status is a reply. A call that gets none rejects with a `StorageError`. */
export interface Http {
  send(request: HttpRequest, signal?: AbortSignal): Promise<HttpReply>;
  /** Leaves a file only if the reply is a success and came whole. */
  download(source: HttpTarget, to: LocalFile, transfer: Transfer): Promise<HttpReply>;
  upload(target: HttpTarget & { method: 'PUT' | 'POST' }, from: LocalFile, transfer: Transfer): Promise<HttpReply>;
}

export const succeeded = ({ status }: Pick<HttpReply, 'status'>): boolean => status >= 200 && status < 300;

const FAILURES: Record<number, StorageFailure> = {
  401: 'signed-out',
  403: 'denied',
  404: 'not-found',
  410: 'not-found',
  413: 'too-large',
  423: 'busy',
  429: 'busy',
  507: 'remote-full',
};

export const failureOfStatus = ({ status }: HttpReply): StorageFailure =>
  FAILURES[status] ?? (status >= 500 ? 'busy' : 'bad-reply');

export function expectSuccess(reply: HttpReply, failureOf = failureOfStatus): HttpReply {
  if (!succeeded(reply)) throw new StorageError(failureOf(reply), `HTTP ${reply.status}`);
  return reply;
}

export function parseJson<T>({ text }: HttpReply, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new StorageError('bad-reply', String(error));
  }
}

/** Spaces become %20, which every server reads as a space; not all read `+` so. */
export const withQuery = (url: string, query: Record<string, string | number>): string =>
  `${url}?${Object.entries(query)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')}`;

/** Null where the escapes are not UTF-8. */
export function decodeSegment(segment: string): string | null {
  try {
    return decodeURIComponent(segment);
  } catch {
    return null;
  }
}
