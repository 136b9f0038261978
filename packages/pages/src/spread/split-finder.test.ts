import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fill, type Layer, noise, pictureOf, shadow, text, together, turned } from '../../test/pictures.ts';
import { type AwkwardSpread, drawSpread } from '../../test/spreads.ts';
import { createSplitFinder, cutAt, findGutter, type Gutter } from '../index.ts';

const SHEET = { width: 720, height: 500 };
const FOLD = 330;
const left = text({ x: 40, y: 50, w: 260, h: 400 }, 4);
const right = text({ x: 380, y: 50, w: 260, h: 400 }, 4);
const survey = (...layers: Layer[]): Gutter => findGutter(pictureOf(SHEET, ...layers));
const cutOf = (gutter: Gutter, y = 0.5): number => cutAt(gutter.cut, y) * SHEET.width;

describe('the gutter', () => {
  it.each<[string, Layer[]]>([
    ['a broad shadow on tan paper', [left, right, shadow(FOLD, 15, 0.6), () => 0.7]],
    ['a black band', [left, right, fill({ x: FOLD - 4, y: 0, w: 8, h: 500 }, 0)]],
    ['a dithered fold', [left, right, (x, y) => (Math.abs(x - FOLD) < 3 && Math.sin(x * y * 97) > 0.3 ? 0 : 1)]],
    ['a broad dithered shadow', [left, right, (x, y) => (noise(x, y) < 1 - shadow(FOLD, 5, 0.7)(x, y) ? 0 : 1)]],
    ['one page shading the other', [left, right, fill({ x: FOLD, y: 0, w: 400, h: 500 }, 0.7)]],
    ['a blank side', [left, shadow(FOLD, 6, 0.3)]],
    ['a tall figure nearer the centre', [left, shadow(FOLD, 6, 0.2), fill({ x: 360, y: 62, w: 280, h: 376 }, 0.3)]],
    ['a printed rule nearer the centre', [left, right, shadow(FOLD, 6, 0.3), fill({ x: 368, y: 50, w: 2, h: 400 }, 0)]],
  ])('lies at the fold despite %s', (_, layers) => {
    expect(Math.abs(cutOf(survey(...layers)) - FOLD)).toBeLessThan(6);
  });

  it('halves a white gap, and passes over the gap between two columns', () => {
    const found = survey(left, text({ x: 360, y: 50, w: 55, h: 400 }, 4), text({ x: 430, y: 50, w: 200, h: 400 }, 4));
    expect(found.evidence).toBe('gap');
    expect(Math.abs(cutOf(found) - FOLD)).toBeLessThan(3);
  });

  it.each(['ornament', 'photograph', 'frame'] as const)(
    'shaves no %s beside the fold, from top to foot',
    async (kind) => {
      const trait = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
      const traits = fc.tuple(trait, trait, trait, trait, trait, trait);
      await fc.assert(
        fc.property(
          fc.record<AwkwardSpread>({ kind: fc.constant(kind), traits, isMirrored: fc.boolean() }),
          (spread) => {
            const { picture, shaved } = drawSpread(spread);
            const { cut } = findGutter(picture);
            expect(shaved((y) => cutAt(cut, y))).toBeLessThan(1);
          },
        ),
        { numRuns: 6, endOnFailure: true },
      );
    },
  );

  it('does not follow the stems of lines that are all alike', () => {
    const stems: Layer = (x, y) => (x > 408 && x < 640 && y > 58 && y < 440 && y % 16 < 10 && x % 6 < 1.2 ? 0.1 : 1);
    expect(cutOf(survey(stems))).toBeLessThan(408);
  });

  it('leans with the fold', () => {
    const found = survey(turned(together(left, right, shadow(FOLD, 6, 0.5)), 3, FOLD, 250));
    const shift = 250 * Math.tan((3 * Math.PI) / 180);
    expect(Math.abs(cutOf(found, 0) - FOLD - shift)).toBeLessThan(3);
    expect(Math.abs(cutOf(found, 1) - FOLD + shift)).toBeLessThan(3);
  });

  it.each<[string, Layer[]]>([
    ['a blank sheet', []],
    ['a blank side with no fold', [left]],
    ['print right across', [text({ x: 40, y: 30, w: 640, h: 440 }, 4)]],
  ])('is unknown on %s', (_, layers) => {
    expect(survey(...layers).evidence).toBe('none');
  });

  it('stays within the sheet for a picture of any size', async () => {
    const side = fc.integer({ min: 1, max: 60 });
    await fc.assert(
      fc.property(side, side, (width, height) => {
        const gutter = findGutter(pictureOf({ width, height }, text({ x: 0, y: 0, w: 60, h: 60 }, 2)));
        expect([gutter.cut.top, gutter.cut.bottom].every((x) => x > 0 && x < 1)).toBe(true);
      }),
    );
  });
});

describe('the usual gutter', () => {
  const surveyed = (evidence: 'fold' | 'none', at: number, from = 0.4): Gutter => ({
    evidence,
    cut: { top: at, bottom: at },
    clear: { from, to: 0.6 },
  });
  const surveys = Array.from({ length: 30 }, (_, sheet) =>
    sheet % 4 ? surveyed('fold', 0.44 + sheet / 1000) : surveyed('none', 0.6),
  );
  const sheets = surveys.map(() => SHEET);
  const live = { aborted: false };

  it('is the same in any order of reading', async () => {
    const order = fc.shuffledSubarray([...surveys.keys()]);
    await fc.assert(
      fc.asyncProperty(order, async (readFirst) => {
        const findSplit = createSplitFinder(sheets, async (sheet) => surveys[sheet]!);
        for (const sheet of readFirst) await findSplit(sheet, live);
        expect((await findSplit(8, live)).cut.top).toBeCloseTo(0.455, 9);
      }),
    );
  });

  it('moves clear of print, and survives damaged samples', async () => {
    const findSplit = createSplitFinder(sheets, async (sheet) => {
      if (sheet > 0) throw new Error('damaged');
      return surveyed('none', 0.6, 0.55);
    });
    expect((await findSplit(0, live)).cut.top).toBe(0.55);
  });

  it('is not settled by a cancelled search', async () => {
    const findSplit = createSplitFinder(sheets, async (sheet, signal) => {
      if (signal.aborted && sheet > 0) throw new Error('cancelled');
      return surveys[sheet]!;
    });
    await expect(findSplit(0, { aborted: true })).rejects.toThrow('cancelled');
    expect((await findSplit(0, live)).cut.top).toBeCloseTo(0.455, 9);
  });
});
