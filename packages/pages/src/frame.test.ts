import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as pages from './index.ts';

const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1e6 }).map((n) => min + ((max - min) * n) / 1e6);
const cut = fc.record({ top: between(0.2, 0.8), bottom: between(0.2, 0.8) });
const inset = between(0, pages.MAX_CROP_INSET);
const point = fc.record({ x: between(0, 1), y: between(0, 1) });
// A stored rotation only swaps a sheet's sides, so any shape stands for any rotation.
const book = fc.record({
  size: fc.record({ width: between(100, 2000), height: between(100, 2000) }),
  found: fc.record({ cut, tilt: between(-10, 10) }),
  insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
  settings: fc.record<pages.SplitSettings>({
    enabled: fc.boolean(),
    direction: fc.constantFrom('ltr', 'rtl'),
    straighten: fc.boolean(),
    cutForAll: fc.option(cut),
    overrides: fc.constantFrom({}, { 0: { kind: 'whole' } }, { 0: { kind: 'split', cut: null } }),
  }),
});

const SPREAD = { width: 1000, height: 700 };
const SPLIT: pages.SplitSettings = {
  enabled: true,
  direction: 'ltr',
  straighten: true,
  cutForAll: null,
  overrides: {},
};
const tilted = (tilt: number) => pages.frameOf({ sheet: 0, side: 'left' }, SPREAD, { tilt });

function expectClose(actual: object, expected: object): void {
  expect(actual).toEqual(
    Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value, 9)])),
  );
}

describe('the mapping', () => {
  it('takes any place to its page and back', async () => {
    await fc.assert(
      fc.property(book, point, point, ({ size, found, insets, settings }, at, extent) => {
        const pagination = pages.paginate([size], settings);
        const place = { sheet: 0, ...at };
        const page = pagination.pages[pagination.pageOf(place, found.cut)]!;
        const frame = pages.frameOf(page, size, { ...found, ...pages.appliedSplit(0, settings, found) }, insets);
        expectClose(pages.placeOnSheet(frame, pages.pointOnPage(frame, place)), place);
        const rect = { ...at, w: extent.x, h: extent.y };
        expectClose(pages.rectOnSheet(frame, pages.rectOnPage(frame, rect)), rect);
      }),
    );
  });

  it('puts every word on exactly one page, and inside that page when it is uncropped', async () => {
    await fc.assert(
      fc.property(book, fc.array(point), ({ size, found, settings }, centres) => {
        const words = centres.map(({ x, y }, i) => ({
          text: `${i}`,
          rect: { x: x - 0.01, y: y - 0.01, w: 0.02, h: 0.02 },
          endsLine: false,
        }));
        const split = { ...found, ...pages.appliedSplit(0, settings, found) };
        const shown = pages.paginate([size], settings).pages.flatMap((page) =>
          pages.wordsOnSide(words, page.side, split.cut).map((word) => {
            const { x, y } = pages.centreOf(pages.rectOnPage(pages.frameOf(page, size, split), word.rect));
            expect(Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5))).toBeLessThan(0.5 + 1e-9);
            return Number(word.text);
          }),
        );
        expect(shown.sort((a, b) => a - b)).toEqual([...words.keys()]);
      }),
    );
  });

  it('levels a tilted line and keeps its length', () => {
    const frame = tilted(3);
    const angle = (3 * Math.PI) / 180;
    const start = pages.pointOnPage(frame, { x: 0.1, y: 0.5 });
    const end = pages.pointOnPage(frame, {
      x: 0.1 + (300 * Math.cos(angle)) / 1000,
      y: 0.5 + (300 * Math.sin(angle)) / 700,
    });
    expect(end.y).toBeCloseTo(start.y, 9);
    expect(pages.tiltOf(frame)).toBeCloseTo(3, 9);
    expect((end.x - start.x) * frame.size.width).toBeCloseTo(300, 6);
  });

  it('ends a line that the text layer runs across the gutter', () => {
    const words = [0.2, 0.7].map((x) => ({ text: 'a', rect: { x, y: 0.5, w: 0.1, h: 0.02 }, endsLine: x > 0.5 }));
    expect(pages.wordsOnSide(words, 'left', pages.CENTRE_SPLIT.cut)).toEqual([{ ...words[0], endsLine: true }]);
  });
});

describe('pagination', () => {
  const sheets = [{ width: 500, height: 700 }, SPREAD, { width: 840, height: 700 }];

  it('splits only sheets wider than 1.2 times their height', () => {
    expect(pages.paginate(sheets, SPLIT).pages.map(({ side }) => side)).toEqual(['whole', 'left', 'right', 'whole']);
  });

  it('starts a right-to-left sheet on its right half', () => {
    const pagination = pages.paginate(sheets, { ...SPLIT, direction: 'rtl' });
    const sideAt = (x: number, y: number) => pagination.pages[pagination.pageOf({ sheet: 1, x, y })]!.side;
    expect([pagination.pages[1]!.side, sideAt(0, 0), sideAt(0.2, 0.5)]).toEqual(['right', 'right', 'left']);
  });

  it('auto-crops the kind of page that a manual crop was not made for', () => {
    const modes = (madeFor: 'halves' | 'sheets') =>
      (['whole', 'left'] as const).map((side) =>
        pages.cropModeOf({ ...pages.DEFAULT_CROP, mode: 'manual', madeFor }, side),
      );
    expect([modes('halves'), modes('sheets')]).toEqual([
      ['auto', 'manual'],
      ['manual', 'auto'],
    ]);
  });

  it('gives odd insets to odd pages and to right halves', () => {
    const [insets, oddInsets] = [
      { ...pages.NO_INSETS, top: 0.1 },
      { ...pages.NO_INSETS, top: 0.2 },
    ];
    const crop: pages.CropSettings = { mode: 'manual', scope: 'oddEven', insets, oddInsets, evenInsets: null };
    expect(pages.manualInsets(crop, 0, 'whole')).toBe(oddInsets);
    expect(pages.manualInsets(crop, 1, 'right')).toBe(oddInsets);
    expect(pages.manualInsets(crop, 0, 'left')).toBe(insets);
    expect(pages.manualInsets({ ...crop, scope: 'all' }, 0, 'whole')).toBe(insets);
  });
});
