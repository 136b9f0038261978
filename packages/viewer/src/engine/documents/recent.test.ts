import { expect, it, vi } from 'vitest';
import { createRecent } from './recent.ts';

function recentOf(maxBytes: number) {
  const [load, dispose] = [vi.fn(async (bytes: number) => ({ bytes })), vi.fn()];
  const recent = createRecent<{ bytes: number }>({ maxBytes, bytesOf: ({ bytes }) => bytes, dispose });
  return {
    load,
    dispose,
    trim: recent.trim,
    use: (sheet: number, bytes: number) =>
      recent.use(
        sheet,
        () => load(bytes),
        (value) => value,
      ),
  };
}

it('shares one load between callers that overlap, and those that follow', async () => {
  const { load, use } = recentOf(100);
  await Promise.all([use(0, 10), use(0, 10)]);
  await use(0, 10);
  expect(load).toHaveBeenCalledOnce();
});

it('keeps an oversized sheet, but nothing beside it', async () => {
  const { load, dispose, use } = recentOf(100);
  for (const [sheet, bytes] of [
    [0, 10],
    [1, 500],
    [1, 500],
  ] as const)
    await use(sheet, bytes);
  expect(load).toHaveBeenCalledTimes(2);
  expect(dispose.mock.calls).toEqual([[{ bytes: 10 }]]);
});

it('lets go of an oversized sheet before the next is loaded, or when trimmed', async () => {
  const { load, dispose, trim, use } = recentOf(100);
  await use(0, 500);
  await use(1, 10);
  expect(dispose.mock.invocationCallOrder[0]).toBeLessThan(load.mock.invocationCallOrder[1]!);
  trim();
  expect(dispose).toHaveBeenCalledOnce();
  await use(2, 600);
  trim();
  expect(dispose).toHaveBeenLastCalledWith({ bytes: 600 });
});

it('tries again after a failure', async () => {
  const { load, use } = recentOf(100);
  load.mockRejectedValueOnce(new Error('unreadable'));
  await expect(use(0, 10)).rejects.toThrow('unreadable');
  await expect(use(0, 10)).resolves.toEqual({ bytes: 10 });
});
