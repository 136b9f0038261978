import type { z } from 'zod';
import {
  type Encoding,
  type FailureCode,
  type FromViewer,
  type ToViewer,
  viewerCalls,
  viewerEvents,
  ViewerFailure,
} from '../protocol/index.ts';
import { type BookServer, createBookServer } from './book-server.ts';
import { parseMessage } from './parse.ts';
import type { CallName, CallParams, CallResult, ViewerClient, ViewerHost, ViewerLink } from './types.ts';

/** Silence is counted in beats and not by the clock, so that time spent suspended is not held against the viewer. */
export const HEARTBEAT_MS = 10_000;
export const MAX_SILENT_BEATS = 3;

interface Pending {
  name: CallName;
  params: unknown;
  resolve(result: unknown): void;
  reject(failure: ViewerFailure): void;
}

interface Page {
  send(message: string | ToViewer): void;
  /** Null until the page is ready. */
  encoding: Encoding | null;
  books: BookServer;
}

const eventSchemas = new Map<string, z.ZodType>(Object.entries(viewerEvents));

/** The app's end of the bridge. It outlives any one load of the viewer page. */
export function createViewerClient(host: ViewerHost): ViewerClient {
  const pending = new Map<number, Pending>();
  const listeners = new Map<string, Set<(payload: never) => void>>();
  let page: Page | null = null;
  let state: 'alive' | 'dead' | 'too-old' = 'alive';
  let nextId = 0;
  let silentBeats = 0;
  let heartbeat: ReturnType<typeof setInterval> | undefined;

  function send(message: ToViewer): void {
    // A browser copies many small objects far more slowly than their JSON, so only bytes and text go as they are.
    const isText = message.kind === 'reply' && 'result' in message.reply && typeof message.reply.result === 'string';
    const goesAsItIs = page?.encoding === 'binary' && (message.kind === 'bytes' || isText);
    if (page?.encoding) page.send(goesAsItIs ? message : JSON.stringify(message));
  }

  function sendCall(id: number, { name, params }: Pending): void {
    const file = (params as { file?: { path: string } } | null)?.file;
    if (file) page?.books.allow(file.path);
    send({ kind: 'call', id, name, params });
  }

  function notify(name: string, payload: unknown): void {
    for (const listener of [...(listeners.get(name) ?? [])]) listener(payload as never);
  }

  function stop(code: Extract<FailureCode, `viewer-${string}`>): void {
    clearInterval(heartbeat);
    page = null;
    state = code === 'viewer-too-old' ? 'too-old' : 'dead';
    for (const call of [...pending.values()]) call.reject(new ViewerFailure(code));
    notify('stopped', null);
  }

  function watch(): void {
    clearInterval(heartbeat);
    silentBeats = 0;
    heartbeat = setInterval(() => {
      if (++silentBeats > MAX_SILENT_BEATS) stop('viewer-stopped');
      else send({ kind: 'ping' });
    }, HEARTBEAT_MS);
  }

  function settle(call: Pending, result: unknown): void {
    const checked = viewerCalls[call.name].result.safeParse(result);
    if (checked.success) call.resolve(checked.data);
    else call.reject(new ViewerFailure('internal', `Malformed answer to ${call.name}: ${checked.error.message}`));
  }

  function handle(from: Page, message: FromViewer): void {
    switch (message.kind) {
      case 'ready':
        // A page that starts twice was reloaded, and has lost what it was doing.
        if (from.encoding) return stop('viewer-stopped');
        from.encoding = message.encoding;
        return pending.forEach((call, id) => sendCall(id, call));
      case 'too-old':
        return stop('viewer-too-old');
      case 'result': {
        const call = pending.get(message.id);
        return call && settle(call, message.result);
      }
      case 'failure':
        return pending.get(message.id)?.reject(new ViewerFailure(message.code, message.message));
      case 'event': {
        const checked = eventSchemas.get(message.name)?.safeParse(message.payload);
        return checked?.success ? notify(message.name, checked.data) : undefined;
      }
      case 'question':
        return void from.books.reply(message.path, message.question).then((reply) => {
          if (page === from) send({ kind: 'reply', id: message.id, reply });
        });
      case 'read':
        if (!from.encoding) return;
        return void from.books.answer(message.ranges, from.encoding).then((answers) => {
          if (page === from) send({ kind: 'bytes', id: message.id, answers });
        });
    }
  }

  function attach(sendToPage: Page['send']): ViewerLink {
    if (page?.encoding) stop('viewer-stopped');
    const attached: Page = { send: sendToPage, encoding: null, books: createBookServer(host) };
    page = attached;
    state = 'alive';
    watch();
    return {
      receive(text) {
        const message = page === attached ? parseMessage(text) : null;
        if (!message) return;
        silentBeats = 0;
        handle(attached, message);
      },
      lost() {
        if (page === attached) stop('viewer-stopped');
      },
    };
  }

  function call<Name extends CallName>(
    name: Name,
    params: CallParams<Name>,
    signal?: AbortSignal,
  ): Promise<CallResult<Name>> {
    if (signal?.aborted) return Promise.reject(new ViewerFailure('cancelled'));
    if (state === 'too-old') return Promise.reject(new ViewerFailure('viewer-too-old'));
    return new Promise((resolve, reject) => {
      const id = nextId++;
      const ending =
        <Value>(end: (value: Value) => void) =>
        (value: Value): void => {
          pending.delete(id);
          signal?.removeEventListener('abort', abort);
          end(value);
        };
      const entry: Pending = { name, params, resolve: ending(resolve as Pending['resolve']), reject: ending(reject) };
      function abort(): void {
        send({ kind: 'abort', id });
        entry.reject(new ViewerFailure('cancelled'));
      }
      signal?.addEventListener('abort', abort);
      pending.set(id, entry);
      sendCall(id, entry);
      // A dead viewer comes back only when it is wanted, so one that dies on starting can't loop.
      if (state === 'dead') {
        state = 'alive';
        watch();
        host.remount();
      }
    });
  }

  return {
    call,
    attach,
    on(name, listener) {
      const forName = listeners.get(name) ?? new Set();
      listeners.set(name, forName.add(listener));
      return () => void forName.delete(listener);
    },
    discard() {
      if (state === 'alive') stop('viewer-stopped');
    },
  };
}
