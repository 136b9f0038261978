import { LRUCache } from 'lru-cache';
import { ViewerFailure } from '../protocol/failure.ts';

/** A quicker refusal costs little to repeat, and may have been of one picture's size alone. */
const NOTICED_MS = 1000;

/** It outlives books, so that opening one again does not bring the wait back. */
const refused = new LRUCache<string, ViewerFailure>({ max: 1000 });

/** Runs `work`, unless work under that key was refused after a wait, as too slow or too large. Then it fails at once. */
export async function unlessRefused<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  const earlier = refused.get(key);
  if (earlier) throw earlier;
  const start = Date.now();
  return work().catch((error: unknown) => {
    const isRefusal = error instanceof ViewerFailure && ['too-slow', 'over-limit'].includes(error.code);
    if (isRefusal && Date.now() - start >= NOTICED_MS) refused.set(key, error);
    throw error;
  });
}
