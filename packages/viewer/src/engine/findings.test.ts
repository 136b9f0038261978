import { expect, test, vi } from 'vitest';
import { Findings } from './findings.ts';
import type { OpenBook } from './open-book.ts';

const { signal } = new AbortController();
const at = (x: number) => ({ cut: { top: x, bottom: x } });

test('a gutter that version 0.1 cached is found again and reported, and a newer one is not', async () => {
  const book = { findSplit: async () => at(0.52) } as unknown as OpenBook;
  const old = { ...at(0.48), tilt: { left: 1, right: 0 } };
  const onSplit = vi.fn();
  const findings = new Findings(book, { splits: { 0: old, 1: at(0.49) }, onSplit });
  expect([await findings.split(0, signal), await findings.split(1, signal)]).toEqual([at(0.52), at(0.49)]);
  expect(onSplit.mock.calls).toEqual([[0, at(0.52)]]);
});

test('a half’s shape is found again when its cut moves, and a whole sheet’s is not', async () => {
  const findShape = vi.fn(async () => ({ tilt: 1 }));
  const findings = new Findings({ findShape } as unknown as OpenBook);
  for (const side of ['left', 'whole'] as const)
    for (const x of [0.5, 0.5, 0.45]) await findings.findShape({ sheet: 0, side, ...at(x) }, signal);
  expect(findShape).toHaveBeenCalledTimes(3);
});
