import { expect, it, onTestFinished, vi } from 'vitest';
import { createSearch } from './search';

const call = vi.hoisted(() => vi.fn(async () => ({ stoppedAtLimit: false, sheetsWithText: 1 })));
vi.mock('@/services/viewer/viewer', () => ({ viewer: { call, on: () => () => {} } }));
vi.mock('@/ui', () => import('@/ui/observable'));

it('waits for the recognised words, and then runs only the latest search', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const search = createSearch({ path: 'books/scan.djvu', size: 1, format: 'djvu' });
  let finishSupplying = (): void => {};
  search.waitFor(new Promise((resolve) => (finishSupplying = resolve)));
  for (const text of ['slope', 'slopes']) {
    search.edit({ text });
    await vi.runAllTimersAsync();
  }
  expect(call).not.toHaveBeenCalled();
  expect(search.state.get().outcome.name).toBe('running');

  finishSupplying();
  await vi.runAllTimersAsync();
  expect(call.mock.calls).toMatchObject([['search', { query: { text: 'slopes' } }, {}]]);
  expect(search.state.get().outcome.name).toBe('done');
});
