import type { z } from 'zod';
import { Refusal } from '../http/refusal.ts';

/** Shorter than the app's own wait, so that the reader is told which service was slow. */
export const UPSTREAM_TIMEOUT_MS = 12_000;
export const MAX_RESULTS = 20;
const MAX_ANSWER_BYTES = 5 * 1024 ** 2;

interface UpstreamRequest<Schema> {
  /** Its name, for messages. */
  service: string;
  url: string;
  query?: Record<string, string>;
  json?: object;
  decode?: (text: string) => unknown;
  answer: Schema;
}

/** Calls a service whose address the operator set. */
export async function askUpstream<Schema extends z.ZodType>(
  request: UpstreamRequest<Schema>,
): Promise<z.output<Schema>> {
  const { service, url, query, json, decode = JSON.parse, answer } = request;
  const failed = (what: string) => new Refusal('upstream-failed', `${service} ${what}.`);
  const signal = AbortSignal.timeout(UPSTREAM_TIMEOUT_MS);
  const chunks: Uint8Array[] = [];
  try {
    const response = await fetch(query ? `${url}?${new URLSearchParams(query)}` : url, {
      method: json ? 'POST' : 'GET',
      body: json && JSON.stringify(json),
      headers: { 'User-Agent': 'djvu-pdf-reader', ...(json && { 'Content-Type': 'application/json' }) },
      signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw failed(
        response.status === 429 ? 'is busy. Try again in a minute' : `refused the request (${response.status})`,
      );
    }
    let bytes = 0;
    for await (const chunk of response.body ?? []) {
      if ((bytes += chunk.length) > MAX_ANSWER_BYTES) throw failed('sent too large an answer');
      chunks.push(chunk);
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw failed(signal.aborted ? 'took too long to answer' : 'could not be reached');
  }
  try {
    return answer.parse(decode(Buffer.concat(chunks).toString()));
  } catch {
    throw failed('sent an answer that could not be read');
  }
}

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** The words of a query, without the marks and capitals that a search engine would take for operators. */
export const plainWords = (query: string): string[] => query.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

export const bareIsbn = (isbn: string): string => isbn.toUpperCase().replace(/[^\dX]/g, '');
