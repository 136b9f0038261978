import { createApi, fakeBaseQuery, skipToken } from '@reduxjs/toolkit/query/react';

/** Results are held in a closure, so that Immer does not walk and freeze thousands of records. */
type Held<Value> = () => Value;

/** A value goes once no screen shows it, and its load is then aborted. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<Held<unknown>>(),
  endpoints: () => ({}),
});

export interface Query<Value> {
  /** Undefined until it has loaded for these very arguments. */
  value: Value | undefined;
  /** The value, or else the one for the arguments before, to show meanwhile. */
  latest: Value | undefined;
  /** Why the last load failed. Undefined if it did not, or while it is tried again. */
  error: unknown;
  retry(): void;
}

/** What a query can do when its source changes. */
export interface Refresh<Value> {
  /** Changes that come during one load share the next. */
  reload(): void;
  /** Shows a change at once, with no load. */
  update(change: (value: Value) => Value): void;
}

interface Definition<Args, Value> {
  /** Unique in the app. */
  name: string;
  /** How long a value that is slow to make stays after it was last shown. */
  keepSeconds?: number;
  load(args: Args, signal: AbortSignal): Promise<Value>;
  /** Watches the source for as long as the value is shown. Gives the function that stops it. */
  follow?(args: Args, refresh: Refresh<Value>): () => void;
}

/** The one way that a screen waits for anything. Arguments are plain JSON, and null loads nothing. */
export function defineQuery<Args extends object, Value>({
  name,
  keepSeconds = 0,
  load,
  follow,
}: Definition<Args, Value>): (args: Args | null) => Query<Value> {
  const api = queries.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [name as 'load']: build.query<Held<unknown>, object>({
        keepUnusedDataFor: keepSeconds,
        queryFn: (args, { signal }) =>
          load(args as Args, signal).then(
            (value) => ({ data: () => value }),
            (error: unknown) => ({ error: () => error }),
          ),
        async onCacheEntryAdded(args, { dispatch, getCacheEntry, updateCachedData, cacheEntryRemoved }) {
          let isShown = true;
          async function reload(): Promise<void> {
            await dispatch(api.util.getRunningQueryThunk(name as 'load', args));
            if (isShown) void dispatch(endpoint.initiate(args, { subscribe: false, forceRefetch: true }));
          }
          const stop = follow?.(args as Args, {
            reload: () => void reload(),
            update(change) {
              const { data, isSuccess } = getCacheEntry();
              const changed = data && change(data() as Value);
              if (data) updateCachedData(() => () => changed);
              // A load under way may have read the source before this change.
              if (!isSuccess) void reload();
            },
          });
          await cacheEntryRemoved;
          isShown = false;
          stop?.();
        },
      }),
    }),
  });
  const endpoint = api.endpoints[name as 'load'];

  return function useQuery(args) {
    const { currentData, data, error, isError, refetch } = endpoint.useQuery(args ?? skipToken);
    return {
      value: currentData?.() as Value | undefined,
      latest: data?.() as Value | undefined,
      error: !isError ? undefined : typeof error === 'function' ? error() : error,
      retry: () => void refetch(),
    };
  };
}
