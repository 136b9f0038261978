import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fill, type Layer, pictureOf, text, turned } from '../../test/pictures.ts';
import { autoFrame, cornersOf, findPrint, frameOf, type Point, type Side, type Word, withWords } from '../index.ts';

const PAGE = { width: 600, height: 840 };
const BODY = { x: 100, y: 120, w: 400, h: 572 };
const onSheet = ({ x, y }: Point): Point => ({ x: x / 1200, y: y / 840 });

/** Tells whether a pixel of a sheet's left half is still painted. */
function keptOf(layers: Layer[], side: Side = 'left', words: Word[] = []): (pixel: Point) => boolean {
  const frame = frameOf({ sheet: 0, side }, { width: 1200, height: 840 });
  const print = withWords(findPrint(pictureOf(PAGE, text(BODY), ...layers)), frame, words);
  const { outline, trimmed = outline } = autoFrame({ frame, print }, []);
  return (pixel) => {
    const { x, y } = onSheet(pixel);
    return trimmed.every((from, i) => {
      const to = trimmed[(i + 1) % trimmed.length]!;
      return (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x) > -1e-9;
    });
  };
}

describe('the borders of a half', () => {
  const clamp = fill({ x: 0, y: 0, w: 70, h: 90 }, 0);

  it('are painted over where an upright crop would keep them', () => {
    const corner: Layer = (x, y) => (x + y < 170 ? 0.05 : 1);
    const isKept = keptOf([corner, text({ x: 280, y: 40, w: 200, h: 8 })]);
    expect(isKept({ x: 110, y: 45 })).toBe(false);
    expect([...cornersOf(BODY), { x: 280, y: 40 }].every(isKept)).toBe(true);
  });

  it('take no print with them, wherever they lie', async () => {
    const marks = fc.record({ x: fc.integer({ min: 100, max: 490 }), y: fc.constantFrom(80, 730) });
    await fc.assert(
      fc.property(fc.integer({ min: -4, max: 4 }), marks, (lean, mark) => {
        const bed = turned((x, y) => (x < 45 || y < 40 || y > 790 ? 0.05 : 1), lean, 300, 420);
        const number = { ...mark, w: 10, h: 8 };
        expect([BODY, number].flatMap(cornersOf).every(keptOf([bed, clamp, text(number)]))).toBe(true);
      }),
      { numRuns: 5 },
    );
  });

  it('give way to a word that the text layer knows', () => {
    const word = { text: 'faint', rect: { ...onSheet({ x: 20, y: 60 }), w: 0.03, h: 0.01 }, endsLine: true };
    expect(keptOf([clamp])({ x: 30, y: 65 })).toBe(false);
    expect(keptOf([clamp], 'left', [word])({ x: 30, y: 65 })).toBe(true);
  });

  it('are left on a whole page', () => {
    expect(keptOf([clamp], 'whole')({ x: 30, y: 65 })).toBe(true);
  });
});
