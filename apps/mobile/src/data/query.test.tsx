import { expect, jest, test } from '@jest/globals';
import { configureStore } from '@reduxjs/toolkit';
import { renderHook, waitFor } from '@testing-library/react-native/pure';
import { createElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { defineQuery, queries, type Refresh } from './query';

interface Load {
  signal: AbortSignal;
  resolve(value: string): void;
  reject(error: Error): void;
}

async function watch() {
  const [loads, stop] = [[] as Load[], jest.fn()];
  const source: { refresh?: Refresh<string> } = {};
  const useWord = defineQuery({
    name: 'word',
    load: (_: { id: number }, signal) =>
      new Promise<string>((resolve, reject) => loads.push({ signal, resolve, reject })),
    follow: (_, refresh) => ((source.refresh = refresh), stop),
  });
  const store = configureStore({
    reducer: { queries: queries.reducer },
    enhancers: (defaults) => defaults({ autoBatch: false }),
    middleware: (defaults) => defaults({ serializableCheck: false }).concat(queries.middleware),
  });
  const wrapper = ({ children }: { children: ReactNode }) => createElement(Provider, { store, children });
  const hook = await renderHook((args: { id: number }) => useWord(args), { wrapper, initialProps: { id: 1 } });
  const load = async (count: number): Promise<Load> => (
    await waitFor(() => expect(loads).toHaveLength(count)),
    loads[count - 1]!
  );
  const shows = (wanted: object) => waitFor(() => expect(hook.result.current).toMatchObject(wanted));
  return { ...hook, load, shows, source, stop };
}

test('a load for other arguments is aborted and never shown, and a failure can be retried', async () => {
  const { load, shows, rerender, result, stop } = await watch();
  const stale = await load(1);
  await rerender({ id: 2 });
  const error = new Error('No disk');
  (await load(2)).reject(error);
  await waitFor(() => expect(stale.signal.aborted).toBe(true));
  stale.resolve('stale');
  await shows({ value: undefined, error });
  expect(stop).toHaveBeenCalledTimes(1);
  result.current.retry();
  (await load(3)).resolve('fresh');
  await shows({ value: 'fresh', error: undefined });
});

test('changes during a load share one more, and a later change shows with none', async () => {
  const { load, shows, source } = await watch();
  const first = await load(1);
  source.refresh!.update((word) => `${word}!`);
  source.refresh!.reload();
  first.resolve('missed the change');
  (await load(2)).resolve('whole');
  await shows({ value: 'whole' });
  source.refresh!.update((word) => `${word}!`);
  await shows({ value: 'whole!' });
  await load(2);
});
