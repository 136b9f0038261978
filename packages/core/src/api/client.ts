import type { z } from 'zod';
import { type CallEndpoint, type Endpoint, type RefusalCode, refusalSchema, REQUEST_TIMEOUT_MS } from './endpoint.ts';

export type BackendFailureCode =
  RefusalCode | 'offline' | 'no-address' | 'unreachable' | 'timeout' | 'bad-answer' | 'old-server';

export class BackendFailure extends Error {
  readonly code: BackendFailureCode;

  constructor(code: BackendFailureCode, message: string = code) {
    super(message);
    this.name = 'BackendFailure';
    this.code = code;
  }
}

export const failedWith = (error: unknown, code: BackendFailureCode): boolean =>
  error instanceof BackendFailure && error.code === code;

export interface CallOptions {
  token?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Calls to the backend at `address`. They reject with a `BackendFailure`, unless the caller's signal ends them. */
export const backendCaller =
  (address: string, options: CallOptions = {}): CallEndpoint =>
  async <E extends Endpoint>(route: E, input: z.input<E['input']>) => {
    const query = route.method === 'GET' ? new URLSearchParams(input as Record<string, string>).toString() : '';
    const { ok, body } = await exchange(
      `${address}${route.path}${query && `?${query}`}`,
      route.method === 'POST' ? JSON.stringify(input) : undefined,
      options,
    );
    if (ok) {
      const answer = route.output.safeParse(body);
      if (answer.success) return answer.data as z.output<E['output']>;
    }
    const refusal = refusalSchema.safeParse(body).data;
    throw refusal ? new BackendFailure(refusal.error, refusal.message) : new BackendFailure('bad-answer');
  };

/** The time-out covers the body as well as the headers. */
async function exchange(
  url: string,
  json: string | undefined,
  { token, timeoutMs = REQUEST_TIMEOUT_MS, signal }: CallOptions,
): Promise<{ ok: boolean; body: unknown }> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(url, {
      method: json === undefined ? 'GET' : 'POST',
      body: json,
      headers: {
        ...(json !== undefined && { 'Content-Type': 'application/json' }),
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      },
      signal: controller.signal,
    });
    if (response.status === 401) throw new BackendFailure('sign-in-needed');
    return { ok: response.ok, body: JSON.parse(await response.text()) };
  } catch (error) {
    if (signal?.aborted || error instanceof BackendFailure) throw error;
    if (error instanceof SyntaxError) throw new BackendFailure('bad-answer');
    throw new BackendFailure(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
