import { LRUCache } from 'lru-cache';

interface RecentOptions<Value> {
  maxBytes: number;
  bytesOf(value: Value): number;
  dispose?(value: Value): void;
}

export interface Recent<Value> {
  /** Callers that overlap share one load. The value is weighed afterwards, since using it may make it grow. */
  use<Result>(
    sheet: number,
    load: () => Promise<Value>,
    work: (value: Value) => Result | Promise<Result>,
  ): Promise<Result>;
  /** Lets go of a sheet that is over the limit by itself. */
  trim: () => void;
  clear: () => void;
}

/** The sheets used last, up to a limit in bytes. The very last is kept however large it is, until another is loaded. */
export function createRecent<Value>({ maxBytes, bytesOf, dispose }: RecentOptions<Value>): Recent<Value> {
  const loading = new Map<number, Promise<Value>>();
  const kept = new LRUCache<number, { value: Value }>({
    maxSize: maxBytes,
    noDisposeOnSet: true,
    dispose: ({ value }) => dispose?.(value),
  });
  const keep = (sheet: number, value: Value): unknown =>
    kept.set(sheet, { value }, { size: Math.min(maxBytes, Math.ceil(bytesOf(value)) + 1) });

  function trim(): void {
    if (kept.size === 1 && kept.calculatedSize === maxBytes) kept.clear();
  }

  function get(sheet: number, load: () => Promise<Value>): Value | Promise<Value> {
    const found = kept.get(sheet)?.value ?? loading.get(sheet);
    if (found) return found;
    trim();
    const started = load().finally(() => loading.delete(sheet));
    loading.set(sheet, started);
    return started;
  }

  return {
    async use(sheet, load, work) {
      const value = await get(sheet, load);
      try {
        return await work(value);
      } finally {
        keep(sheet, value);
      }
    },
    trim,
    clear: () => kept.clear(),
  };
}
