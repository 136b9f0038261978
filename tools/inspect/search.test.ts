import { MAX_HITS } from '@reader/pages';
import { describe, expect, it } from 'vitest';
import { SAMPLES } from '../paths.ts';
import { search } from './search.ts';

describe('the search verb', () => {
  const run = (path: string, text: string, mode?: string) =>
    Array.fromAsync(search({ path, rest: [text], options: { mode } }));

  it.each([SAMPLES.pdf, SAMPLES.djvu])('finds a word that is broken at a line’s end', async (path) => {
    expect(await run(path, 'computation')).toContainEqual({ page: 7, snippet: expect.stringContaining('computation') });
  });

  it('stops at the limit', async () => {
    expect(await run(SAMPLES.djvu, '.', 'regex')).toHaveLength(MAX_HITS);
  });

  it('names a bad pattern', async () => {
    await expect(run(SAMPLES.djvu, '[a-', 'regex')).rejects.toThrow('Invalid pattern');
  });
});
