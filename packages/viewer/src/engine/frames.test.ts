import { DEFAULT_CROP, DEFAULT_SPLIT, type PageFrame } from '@reader/pages';
import { expect, test, vi } from 'vitest';
import type { KeptSamples } from '../protocol/index.ts';
import { Findings } from './findings.ts';
import { Frames } from './frames.ts';
import type { OpenBook } from './open-book.ts';

const { signal } = new AbortController();
const SPARSE_SHEET = 10;

/** Settles the left half of a sparse sheet, whose crop is therefore the samples'. */
async function open(kept: KeptSamples, split = {}, unreadable = -1) {
  const findPrint = vi.fn(async ({ sheet }: PageFrame) => {
    if (sheet === unreadable) throw new Error('The drive is away');
    const box = { x: 0.2, y: 0.1, w: 0.5 + sheet / 500, h: sheet === SPARSE_SHEET ? 0.1 : 0.8 };
    return { box, outliers: [], columns: [box] };
  });
  const book = {
    sheets: Array(50).fill({ width: 800, height: 600 }),
    findSplit: async () => ({ cut: { top: 0.5, bottom: 0.5 } }),
    findShape: async () => ({ tilt: 0 }),
    findPrint,
  } as unknown as OpenBook;
  const findings = new Findings(book, { cropSamples: kept, onCropSamples: (all) => (kept = all) });
  const view = {
    split: { ...DEFAULT_SPLIT, enabled: true, ...split },
    crop: { ...DEFAULT_CROP, mode: 'auto' as const },
  };
  const frame = await new Frames(findings, view).settle(2 * SPARSE_SHEET, signal);
  return { frame, kept: JSON.parse(JSON.stringify(kept)), examined: findPrint.mock.calls.length };
}

test('a book that is opened again gets the same crop, and examines only the page itself', async () => {
  const first = await open({});
  expect(first.examined).toBe(6);
  expect(first.frame.size.height).toBeCloseTo(600 * 0.84);
  expect(await open(first.kept)).toEqual({ ...first, examined: 1 });
});

test.each([{ cutForAll: { top: 0.4, bottom: 0.4 } }, { straighten: false }, { direction: 'rtl' }])(
  'samples are taken again after a change to %o',
  async (change) => {
    const changed = await open((await open({})).kept, change);
    expect(changed).toMatchObject({ examined: 6, frame: (await open({}, change)).frame });
  },
);

test('samples are not kept when one could not be read', async () => {
  expect((await open({}, {}, 25)).kept).toEqual({});
});
