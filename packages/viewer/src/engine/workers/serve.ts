import { DjvuError } from '@reader/djvu';
import { type Endpoint, expose, transfer, wrap } from 'comlink';
import { ViewerFailure } from '../../protocol/failure.ts';
import { bitmapsIn, type Outcome, type PageSide, type Tasks, type WorkerSide } from './wire.ts';

/** A WebKit worker that waits only for WebAssembly to compile, ours or pdf.js's, may sleep until some event wakes it. */
const WAKE_MS = 25;

const remote = wrap<PageSide>(self as Endpoint);

function unreadable(error: Error): never {
  throw new ViewerFailure('unreadable', error.message);
}

export const page: PageSide = {
  read: (path, offset, length) => remote.read(path, offset, length).catch(unreadable),
  readPacked: (name) => remote.readPacked(name).catch(unreadable),
};

function outcomeOf(error: unknown): Outcome {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof ViewerFailure) return { code: error.code, message };
  if (error instanceof DjvuError) return { code: error.code === 'not-djvu' ? 'damaged' : error.code, message };
  return { code: 'internal', message };
}

/** Answers the page's calls, for as long as this worker lives. */
export function serve(tasks: Tasks): void {
  const running = new Map<number, AbortController>();
  expose({
    async run(id, task, params) {
      const controller = new AbortController();
      running.set(id, controller);
      const waking = setInterval(() => {}, WAKE_MS);
      try {
        const result = await tasks[task]!(params as never, controller.signal);
        return transfer({ result }, bitmapsIn(result));
      } catch (error) {
        return outcomeOf(error);
      } finally {
        clearInterval(waking);
        running.delete(id);
      }
    },
    cancel: (id) => running.get(id)?.abort(new ViewerFailure('cancelled')),
  } satisfies WorkerSide);
}
