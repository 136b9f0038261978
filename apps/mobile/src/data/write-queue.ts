import pLimit from 'p-limit';

export interface WriteQueue<Value> {
  /** What has not been written yet, by key. */
  readonly pending: ReadonlyMap<string, Value>;
  put(entries: Iterable<[string, Value]>): void;
  /** Writes what is pending, and rejects if it can't. */
  flush(): Promise<void>;
}

/** Writes one batch at a time. A batch that fails stays pending, and goes again with the next. */
export function createWriteQueue<Value>(
  write: (batch: [string, Value][]) => Promise<void>,
  report: (failure: unknown) => void,
): WriteQueue<Value> {
  const pending = new Map<string, Value>();
  const oneAtATime = pLimit(1);

  async function writePending(): Promise<void> {
    if (pending.size === 0) return;
    const batch = [...pending];
    try {
      await write(batch);
    } catch (failure) {
      report(failure);
      throw failure;
    }
    for (const [key, value] of batch) if (pending.get(key) === value) pending.delete(key);
    report(null);
  }

  const flush = (): Promise<void> => oneAtATime(writePending);

  return {
    pending,
    flush,
    put(entries) {
      for (const [key, value] of entries) pending.set(key, value);
      // The failure has been reported.
      flush().catch(() => {});
    },
  };
}
