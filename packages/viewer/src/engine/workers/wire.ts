import type { FailureCode } from '../../protocol/index.ts';
import type { ReadRange } from '../open-book.ts';

/** A worker's work, by name. */
export type Tasks = Record<string, (params: never, signal: AbortSignal) => Promise<unknown>>;

export type Outcome = { result: unknown } | { code: FailureCode; message: string };

/** What a worker offers the page. */
export interface WorkerSide {
  run(id: number, task: string, params: unknown): Promise<Outcome>;
  cancel(id: number): void;
}

/** What the page offers a worker. */
export interface PageSide {
  read: ReadRange;
  readPacked(name: string): Promise<Uint8Array>;
}

/** The bitmaps in a task's result: they are moved between threads, not copied, and closed if no one wants them. */
export const bitmapsIn = (result: unknown): ImageBitmap[] =>
  [result].flat().filter((item) => item instanceof ImageBitmap);

export const closeBitmapsIn = (result: unknown): void => bitmapsIn(result).forEach((bitmap) => bitmap.close());
