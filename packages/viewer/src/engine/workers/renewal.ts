import type { Rect, Size } from '@reader/pages';
import { closeBitmapsIn } from './wire.ts';

/** With no job for this long, the reader has stopped turning. */
const REST_MS = 100;
/** When pages are left as soon as they show, a worker is never idle after painting one. */
const JOBS_OF_GRACE = 6;

type Repeat = (signal: AbortSignal) => Promise<unknown>;

/** Tiles add little to a worker's heap. After them, or before a page is painted, a new worker would decode it again. */
function kindOf(params: unknown): 'page' | 'tile' | 'other' {
  const { tile, size } = (params ?? {}) as { tile?: Rect; size?: Size };
  if (!tile || !size) return 'other';
  return tile.w < size.width ? 'tile' : 'page';
}

/** Decides when a worker is exchanged, which gives back all its memory: best just after it has painted a page. */
export class Renewal {
  readonly #lifetime: number;
  readonly #exchange: () => void;
  #finished = 0;
  /** The page that the worker has painted since it was last idle. */
  #repaint: Repeat | null = null;
  #warmUp: AbortController | undefined;

  /** `lifetime` is in jobs, tiles aside. */
  constructor(lifetime: number, exchange: () => void) {
    this.#lifetime = lifetime;
    this.#exchange = exchange;
  }

  jobBegan(signal: AbortSignal): void {
    if (signal !== this.#warmUp?.signal) this.cancelWarmUp();
  }

  jobEnded(params: unknown, repeat: Repeat | null): void {
    const kind = kindOf(params);
    if (kind !== 'tile') this.#finished++;
    if (kind !== 'other') this.#repaint = kind === 'page' ? repeat : null;
  }

  fellIdle(): void {
    const repaint = this.#repaint;
    this.#repaint = null;
    if (this.#finished < this.#lifetime + (repaint ? 0 : JOBS_OF_GRACE)) return;
    this.#exchange();
    // At rest the new worker paints the last page again, so that the next job finds the book open and the code compiled.
    const { signal } = (this.#warmUp = new AbortController());
    setTimeout(() => void repaint?.(signal).then(closeBitmapsIn, () => {}), REST_MS);
  }

  countFromNow(): void {
    this.#finished = 0;
  }

  cancelWarmUp(): void {
    this.#warmUp?.abort();
  }
}
