import type { ReadRange } from '../engine/open-book.ts';
import {
  type Emit,
  type Encoding,
  type FromViewer,
  type Handlers,
  type KeptText,
  type ToViewer,
  type viewerCalls,
  type viewerEvents,
  ViewerFailure,
} from '../protocol/index.ts';
import { createQuestions } from './questions.ts';
import { createReads } from './reads.ts';

export interface Transport {
  encoding: Encoding;
  post(text: string): void;
  listen(listener: (message: string | ToViewer) => void): void;
}

/** The viewer's end of the bridge. */
export interface Bridge {
  read: ReadRange;
  keptText: KeptText;
  emit: Emit<typeof viewerEvents>;
  /** Starts answering calls, and tells the app so. */
  serve(handlers: Handlers<typeof viewerCalls>): void;
}

type Handler = (params: unknown, signal: AbortSignal) => unknown;

export function createBridge(transport: Transport): Bridge {
  const post = (message: FromViewer): void => transport.post(JSON.stringify(message));
  const reads = createReads(post);
  const { keptText, answer } = createQuestions(post);
  const running = new Map<number, AbortController>();

  async function run(id: number, handler: Handler, params: unknown): Promise<void> {
    const controller = new AbortController();
    running.set(id, controller);
    try {
      const result = await handler(params, controller.signal);
      if (!controller.signal.aborted) post({ kind: 'result', id, result });
    } catch (error) {
      const code = error instanceof ViewerFailure ? error.code : 'internal';
      post({ kind: 'failure', id, code, message: error instanceof Error ? error.message : String(error) });
    } finally {
      running.delete(id);
    }
  }

  function serve(handlers: object): void {
    transport.listen((received) => {
      const message = typeof received === 'string' ? (JSON.parse(received) as ToViewer) : received;
      switch (message.kind) {
        case 'call':
          return void run(message.id, (handlers as Record<string, Handler>)[message.name]!, message.params);
        case 'abort':
          return running.get(message.id)?.abort(new ViewerFailure('cancelled'));
        case 'bytes':
          return reads.answer(message.id, message.answers);
        case 'reply':
          return answer(message.id, message.reply);
        case 'ping':
          return post({ kind: 'pong' });
      }
    });
    post({ kind: 'ready', encoding: transport.encoding });
  }

  return { read: reads.read, keptText, emit: (name, payload) => post({ kind: 'event', name, payload }), serve };
}
