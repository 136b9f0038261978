import type { Hit } from '@reader/pages';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createSearch } from './search';

const { call, tellViewer } = vi.hoisted(() => ({ call: vi.fn(), tellViewer: vi.fn() }));
vi.mock('@/services/viewer/viewer', () => ({ viewer: { call, on: () => () => {} }, tellViewer }));
vi.mock('@/ui', () => import('@/ui/observable'));

const file = { path: 'books/scan.djvu', size: 1, format: 'djvu' } as const;

it('runs only the latest search, once typing pauses', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  call.mockReset().mockResolvedValue({ stoppedAtLimit: false, sheetsWithText: 1, sheetsUnreadable: 0 });
  const search = createSearch(file);
  for (const text of ['slope', 'slopes']) search.edit({ text });
  expect(search.state.get().outcome.name).toBe('running');
  await vi.runAllTimersAsync();
  expect(call.mock.calls).toMatchObject([['search', { query: { text: 'slopes' } }, {}]]);
  expect(search.state.get().outcome.name).toBe('done');
});

it('marks the hit that was chosen last, though the boxes of an earlier one arrive after its own', async () => {
  const answers: ((rects: unknown) => void)[] = [];
  call.mockReset().mockImplementation(() => new Promise((resolve) => answers.push(resolve)));
  const search = createSearch(file);
  for (const sheet of [1, 2]) search.mark({ sheet } as Hit);
  answers[1]!(['second']);
  answers[0]!(['first']);
  await vi.waitFor(() => expect(tellViewer.mock.calls).toEqual([['spotlight', { sheet: 2, rects: ['second'] }]]));
});
