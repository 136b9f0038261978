import { afterEach, expect, it, vi } from 'vitest';
import { ViewerFailure } from '../protocol/failure.ts';
import { unlessRefused } from './refusals.ts';

afterEach(() => void vi.useRealTimers());

it.each([
  ['too-slow', 60_000, 1],
  ['over-limit', 5000, 1],
  ['over-limit', 0, 2],
  ['unreadable', 60_000, 2],
  ['cancelled', 60_000, 2],
] as const)('work that fails as %s after %i ms is tried %i of 2 times', async (code, wait, tries) => {
  vi.useFakeTimers();
  const work = vi.fn(async () => {
    vi.advanceTimersByTime(wait);
    throw new ViewerFailure(code);
  });
  for (let visit = 0; visit < 2; visit++)
    await expect(unlessRefused(code + wait, work)).rejects.toMatchObject({ code });
  expect(work).toHaveBeenCalledTimes(tries);
  expect(await unlessRefused('another sheet', async () => 'drawn')).toBe('drawn');
});
