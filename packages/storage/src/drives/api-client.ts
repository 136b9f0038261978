import type { z } from 'zod';
import { StorageError, type StorageFailure } from '../errors.ts';
import type { LocalFile, Transfer } from '../files.ts';
import {
  expectSuccess,
  failureOfStatus,
  type Http,
  type HttpReply,
  type HttpRequest,
  parseJson,
  succeeded,
} from '../http/http.ts';

/** A drive's sign-in. Both calls reject with `signed-out` once there is none. */
export interface Tokens {
  current(): Promise<string>;
  /** Called after the drive has refused the current token. */
  renewed(): Promise<string>;
}

export interface DriveAccess {
  http: Http;
  tokens: Tokens;
  /** The service's address, without a final slash. */
  origin: string;
  /** The first wait before asking a busy drive again. Each later one is twice as long. */
  backoffMs?: number;
}

export interface ApiClient {
  /** Calls with a token. Renews it once, waits for a busy drive, and returns whatever the last reply is. */
  attempt(request: HttpRequest, signal?: AbortSignal): Promise<HttpReply>;
  /** Like `attempt`, but only a success is returned. */
  send(request: HttpRequest, signal?: AbortSignal): Promise<HttpReply>;
  get<T>(url: string, schema: z.ZodType<T>, signal?: AbortSignal): Promise<T>;
  download(url: string, to: LocalFile, transfer: Transfer): Promise<void>;
  /** Not repeated when the drive is busy, since it may have kept the file. */
  upload(method: 'PUT' | 'POST', url: string, from: LocalFile, transfer: Transfer): Promise<HttpReply>;
  /** Succeeds also if the file is already gone. */
  removeWith(request: HttpRequest): Promise<void>;
  /** Waits before try number `tries + 1`. */
  backOff(tries: number, signal?: AbortSignal): Promise<void>;
}

const MAX_BUSY_TRIES = 4;
const TOO_MANY_REQUESTS = 429;

/** The folder that books are moved into, on a drive that holds other things too. */
export const APP_FOLDER = 'DjVu PDF Reader';

export function apiClient(
  { http, tokens, backoffMs = 1000 }: DriveAccess,
  scheme: 'Bearer' | 'OAuth',
  failureOf: (reply: HttpReply) => StorageFailure = failureOfStatus,
): ApiClient {
  type Call = (headers: Record<string, string>) => Promise<HttpReply>;

  async function backOff(tries: number, signal?: AbortSignal): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, backoffMs * 2 ** (tries - 1) * (1 + Math.random() / 2)));
    if (signal?.aborted) throw new StorageError('cancelled');
  }

  async function authorised(call: Call): Promise<HttpReply> {
    const reply = await call({ Authorization: `${scheme} ${await tokens.current()}` });
    return reply.status === 401 ? call({ Authorization: `${scheme} ${await tokens.renewed()}` }) : reply;
  }

  async function patiently(call: Call, signal?: AbortSignal): Promise<HttpReply> {
    for (let tries = 1; ; tries++) {
      const reply = await authorised(call);
      if (succeeded(reply) || failureOf(reply) !== 'busy' || tries === MAX_BUSY_TRIES) return reply;
      await backOff(tries, signal);
    }
  }

  const attempt: ApiClient['attempt'] = (request, signal) =>
    patiently((headers) => http.send({ ...request, headers: { ...request.headers, ...headers } }, signal), signal);
  const send: ApiClient['send'] = async (request, signal) => expectSuccess(await attempt(request, signal), failureOf);

  return {
    attempt,
    send,
    backOff,
    get: async (url, schema, signal) => parseJson(await send({ method: 'GET', url }, signal), schema),
    async download(url, to, transfer) {
      const call: Call = async (headers) => {
        const reply = await http.download({ url, headers }, to, transfer);
        if (reply.status !== 403 || reply.text !== '') return reply;
        // A phone's own download gives no body, and only that tells Google's rate limit from a real refusal.
        const again = await http.send(
          { method: 'GET', url, headers: { ...headers, Range: 'bytes=0-0' } },
          transfer.signal,
        );
        return succeeded(again) ? { ...reply, status: TOO_MANY_REQUESTS } : again;
      };
      expectSuccess(await patiently(call, transfer.signal), failureOf);
    },
    upload: async (method, url, from, transfer) =>
      expectSuccess(await authorised((headers) => http.upload({ method, url, headers }, from, transfer)), failureOf),
    async removeWith(request) {
      const reply = await attempt(request);
      if (reply.status !== 404) expectSuccess(reply, failureOf);
    },
  };
}
