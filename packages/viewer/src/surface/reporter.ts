import type { z } from 'zod';
import type { Emit, surfaceEvents } from '../protocol/index.ts';

type Moved = z.infer<typeof surfaceEvents.moved>;

/** In motion the app hears of the place this often. It hears at once of a jump, and of where motion ends. */
const REPORT_INTERVAL_MS = 120;

/** Tells the app where the reader is, without flooding the bridge. */
export class Reporter {
  /** Why the place will next have changed. */
  cause: Moved['cause'] = 'jump';
  private readonly emit: Emit<typeof surfaceEvents>;
  private last = { position: '', time: -Infinity };
  private zoom: number;

  constructor(emit: Reporter['emit'], zoom: number) {
    this.emit = emit;
    this.zoom = zoom;
  }

  /** Makes the next report go out even if nothing has changed. */
  repeat(): void {
    this.last = { position: '', time: -Infinity };
  }

  /** `zoom` is null in a reflowed book, where it is not the reader's choice. */
  update(position: Omit<Moved, 'cause'>, zoom: number | null, isAtRest: boolean, now: number): void {
    if (isAtRest && zoom !== null && zoom !== this.zoom) this.emit('zoomed', { zoom: (this.zoom = zoom) });
    if (!isAtRest && this.cause !== 'jump' && now - this.last.time < REPORT_INTERVAL_MS) return;
    const { page, pageCount, place } = position;
    const key = [page, pageCount, place.sheet, place.x.toFixed(4), place.y.toFixed(4)].join();
    if (key !== this.last.position || this.cause === 'jump') {
      this.last = { position: key, time: now };
      this.emit('moved', { ...position, cause: this.cause });
    }
    if (isAtRest || this.cause === 'jump') this.cause = 'layout';
  }
}
