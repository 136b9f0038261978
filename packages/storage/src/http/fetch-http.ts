import { transferError } from '../errors.ts';
import { fillFile, type LocalFile } from '../files.ts';
import { SILENCE_TIMEOUT_MS } from '../net/connection.ts';
import type { Http, HttpReply } from './http.ts';

interface Exchange {
  /** Ends the request on a cancel, or after a long silence. */
  signal: AbortSignal;
  /** Starts the wait for silence anew. */
  heard(): void;
}

async function exchange(cancel: AbortSignal | undefined, job: (exchange: Exchange) => Promise<HttpReply>) {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let silence: ReturnType<typeof setTimeout> | undefined;
  const heard = (): void => {
    clearTimeout(silence);
    silence = setTimeout(abort, SILENCE_TIMEOUT_MS);
  };
  cancel?.addEventListener('abort', abort);
  if (cancel?.aborted) abort();
  try {
    return await job({ signal: controller.signal, heard });
  } catch (error) {
    // Also stops a body that is still coming after the disk has refused it.
    abort();
    throw transferError(error, 'unreachable', cancel);
  } finally {
    clearTimeout(silence);
    cancel?.removeEventListener('abort', abort);
  }
}

async function replyOf(response: Response): Promise<HttpReply> {
  const headers: HttpReply['headers'] = {};
  response.headers.forEach((value, name) => (headers[name.toLowerCase()] = value));
  const text = await response.text().catch((error: unknown) => {
    throw transferError(error, 'dropped');
  });
  return { status: response.status, headers, text };
}

/** Without this a browser would put up its own password prompt. */
const credentials = 'omit';

export const fetchSend: Http['send'] = ({ url, ...request }, cancel) =>
  exchange(cancel, async ({ signal, heard }) => {
    heard();
    return replyOf(await fetch(url, { ...request, credentials, signal }));
  });

export const fetchDownload =
  (cookies: 'include' | 'omit'): Http['download'] =>
  ({ url, headers }, to, transfer) =>
    exchange(transfer.signal, async ({ signal, heard }) => {
      heard();
      const response = await fetch(url, { headers, credentials: cookies, signal, cache: 'no-store' });
      const body = response.ok && response.body?.getReader();
      if (!body) return replyOf(response);
      const next = async (): Promise<Uint8Array | null> => {
        heard();
        return (await body.read()).value ?? null;
      };
      await fillFile(to, next, Number(response.headers.get('Content-Length')) || null, transfer);
      return { status: response.status, headers: {}, text: '' };
    });

/** Transfers through `fetch`, for a browser. `blobOf` must give a Blob that stays on the disk. */
export const fetchHttp = (blobOf: (file: LocalFile) => Promise<Blob>): Http => ({
  send: fetchSend,

  download: fetchDownload(credentials),

  // fetch tells nothing while it sends, so there is no progress to show and no silence to time.
  upload: ({ url, ...request }, from, transfer) =>
    exchange(transfer.signal, async ({ signal }) => {
      const body = await blobOf(from);
      // To follow a redirect, fetch would keep all that it has sent.
      const sent = fetch(url, { ...request, body, credentials, signal, redirect: 'error' });
      return replyOf(
        await sent.catch((error: unknown) => {
          throw transferError(error, 'dropped');
        }),
      );
    }),
});
