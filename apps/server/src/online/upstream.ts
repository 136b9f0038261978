import { bareIsbn } from '@reader/core';
import type { z } from 'zod';
import { Refusal } from '../http/refusal.ts';

/** Shorter than the app's own wait, so that the reader is told which service was slow. */
export const UPSTREAM_TIMEOUT_MS = 12_000;
export const MAX_RESULTS = 20;
const MAX_ANSWER_BYTES = 5 * 1024 ** 2;

/** A catalogue as the operator named it. */
export interface Catalogue {
  address: string;
  /** The operator's e-mail address. Crossref and Open Library ask for one, and give lower limits to callers without. */
  contact: string | undefined;
  timeoutMs: number;
}

interface UpstreamRequest<Schema> extends Partial<Catalogue> {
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
  const { service, url, query, json, decode = JSON.parse, answer, contact, timeoutMs = UPSTREAM_TIMEOUT_MS } = request;
  const agent = contact ? `djvu-pdf-reader (mailto:${contact})` : 'djvu-pdf-reader';
  const failed = (what: string) => new Refusal('upstream-failed', `${service} ${what}.`);
  const signal = AbortSignal.timeout(timeoutMs);
  const chunks: Uint8Array[] = [];
  try {
    const response = await fetch(query ? `${url}?${new URLSearchParams(query)}` : url, {
      method: json ? 'POST' : 'GET',
      body: json && JSON.stringify(json),
      headers: { 'User-Agent': agent, ...(json && { 'Content-Type': 'application/json' }) },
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

/**
 * The words of a query, without the marks and capitals that a search engine would take for operators. A mark that
 * is part of a name, as in C++ or C#, stays inside quotes.
 */
export function searchTerms(query: string): string[] {
  const words = query.toLowerCase().match(/[\p{L}\p{M}\p{N}]+(?:[+#]+(?![+#\p{L}])\p{N}*)?/gu) ?? [];
  return words.map((word) => (/[+#]/.test(word) ? `"${word}"` : word));
}

/** An empty or partial ISBN would match every book, or none. */
export function checkedIsbn(typed: string): string {
  const isbn = bareIsbn(typed);
  if (/^(\d{9}[\dX]|\d{13})$/.test(isbn)) return isbn;
  throw new Refusal('invalid', 'An ISBN has 10 or 13 digits. Correct it, or clear it to look up the title.');
}
