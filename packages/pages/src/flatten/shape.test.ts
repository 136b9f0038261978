import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { photograph, type Pose } from '../../test/photographs.ts';
import { fill, type Layer, noise, pictureOf, shadow, text, together, turned } from '../../test/pictures.ts';
import * as pages from '../index.ts';

const PAGE = { width: 390, height: 540 };
const BLOCK = { x: 35, y: 45, w: 320, h: 450 };
const PROSE = text(BLOCK, 4);
const { cut } = pages.CENTRE_SPLIT;

const between = (min: number, max: number) => fc.integer({ min: 10 * min, max: 10 * max }).map((tenths) => tenths / 10);
const steps = (from: number, length: number, count: number): number[] =>
  Array.from({ length: count + 1 }, (_, step) => from + (step * length) / count);
const degreesOf = (rise: number, run: number): number => Math.abs((Math.atan2(rise, run) * 180) / Math.PI);
const shapeOf = (...layers: Layer[]) => pages.findShape(pictureOf(PAGE, ...layers), 'whole', cut);

/** Flattens a photograph of `page`, and says where each point of the page as printed is then shown, in pixels. */
function flattened(pose: Pose, page: Layer, light = 0) {
  const { shown, of } = photograph(PAGE, pose);
  const fold = shadow(pose.fold === 'left' ? 20 : PAGE.width - 20, 60, light);
  const shape = shapeOf(of(page), fold, (x, y) => 1 - (light * y) / 2 / PAGE.height - 0.04 * noise(x, y));
  const frame = pages.frameOf({ sheet: 0, side: 'whole' }, PAGE, shape);
  const placeOf = (x: number, y: number) => {
    const seen = shown({ x, y });
    return { x: seen.x / PAGE.width, y: seen.y / PAGE.height };
  };
  const at = (x: number, y: number) => {
    const point = pages.pointOnPage(frame, placeOf(x, y));
    return { x: point.x * frame.size.width, y: point.y * frame.size.height };
  };
  return { frame, placeOf, at };
}

function steepestLine(at: (x: number, y: number) => pages.Point): number {
  const slopes = steps(BLOCK.y + 5, BLOCK.h - 10, 8).flatMap((y) =>
    steps(BLOCK.x, 0.75 * BLOCK.w, 3).map((x) => {
      const [from, to] = [at(x, y), at(x + BLOCK.w / 4, y)];
      return degreesOf(to.y - from.y, to.x - from.x);
    }),
  );
  return Math.max(...slopes);
}

describe('a photographed page', () => {
  const poses = fc.record<Pose>({
    curl: between(15, 50),
    fold: fc.constantFrom('left', 'right'),
    pitch: between(-12, 12),
    roll: between(-3, 3),
  });

  it('comes out with level lines, upright margins and even letters, all of it, and maps both ways', async () => {
    await fc.assert(
      fc.property(poses, between(0, 0.6), (pose, light) => {
        const { frame, placeOf, at } = flattened(pose, PROSE, light);
        expect(steepestLine(at)).toBeLessThan(0.5);

        for (const x of [BLOCK.x, BLOCK.x + BLOCK.w]) {
          const [top, foot] = [at(x, BLOCK.y), at(x, BLOCK.y + BLOCK.h)];
          expect(degreesOf(foot.x - top.x, foot.y - top.y)).toBeLessThan(0.5);
        }

        const widths = steps(BLOCK.x, (7 / 8) * BLOCK.w, 7).map((x) => at(x + BLOCK.w / 8, 270).x - at(x, 270).x);
        expect(Math.max(...widths) / Math.min(...widths)).toBeLessThan(1.1);

        for (const x of steps(0, PAGE.width, 10)) {
          for (const y of steps(0, PAGE.height, 10)) {
            const place = placeOf(x, y);
            const point = pages.pointOnPage(frame, place);
            const offCentre = ({ x, y }: pages.Point) => Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5));
            if (offCentre(place) <= 0.5) expect(offCentre(point)).toBeLessThan(0.501);
            const back = pages.placeOnSheet(frame, point);
            // Half a pixel of a 600 dpi scan.
            expect(Math.hypot(back.x - place.x, back.y - place.y)).toBeLessThan(0.5 / 7000);
          }
        }
      }),
      { numRuns: 8, endOnFailure: true },
    );
  });

  it('is stood up where only its margins show the perspective', () => {
    const { at } = flattened({ curl: 0, fold: 'left', pitch: 15, roll: 0 }, PROSE);
    const widthAt = (y: number) => at(BLOCK.x + BLOCK.w, y).x - at(BLOCK.x, y).x;
    expect(widthAt(BLOCK.y) / widthAt(BLOCK.y + BLOCK.h)).toBeCloseTo(1, 2);
  });

  it('is bent by its text, and not by the curves of its figure', () => {
    const curves: Layer = (x, y) => (y > 200 && y < 340 && (y + 25 * Math.sin(x / 60)) % 30 < 1.2 ? 0.1 : 1);
    const page = together(text({ ...BLOCK, h: 135 }, 4), curves, text({ ...BLOCK, y: 360, h: 135 }, 4));
    expect(steepestLine(flattened({ curl: 40, fold: 'right', pitch: 5, roll: 1 }, page).at)).toBeLessThan(0.5);
  });
});

describe('a flat page', () => {
  const curves: Layer = (x, y) => (x > 40 && x < 350 && y > 150 && (y + 20 * Math.sin(x / 70)) % 24 < 1.2 ? 0.1 : 1);
  const ragged: Layer = (x, y) => (x > 355 - 60 * noise(Math.floor((y - BLOCK.y) / 9.6), 1) ? 1 : PROSE(x, y));

  it.each<[string, Layer]>([
    ['prose', PROSE],
    ['ragged lines', ragged],
    ['two columns out of step', together(text({ ...BLOCK, w: 150 }, 4), text({ ...BLOCK, x: 205, y: 48, w: 150 }, 4))],
    ['upright lines of text', turned(text({ x: -30, y: 120, w: 450, h: 300 }, 4), 90, 195, 270)],
    ['a sloping horizon', turned(fill({ x: 40, y: 200, w: 300, h: 400 }, 0.3), 3, 195, 270)],
    ['a family of curves', curves],
    ['curves under a paragraph', together(text({ ...BLOCK, h: 80 }, 4), curves)],
    ['nothing', () => 1],
    ['noise', (x, y) => noise(x >> 1, y >> 1)],
  ])('of %s is left as it was scanned', (_, layer) => {
    expect(shapeOf(layer)).toEqual(pages.AS_SCANNED);
  });

  it('is only turned, to within 0.2 degrees, on each half of a spread', async () => {
    const degrees = fc.tuple(between(0.6, 8), fc.constantFrom(-1, 1)).map(([size, sign]) => size * sign);
    const half = (x: number, tilt: number) => turned(text({ x, y: 50, w: 260, h: 400 }, 4), tilt, x + 130, 250);
    await fc.assert(
      fc.property(degrees, degrees, (left, right) => {
        const sheet = pictureOf({ width: 720, height: 500 }, half(50, left), half(410, right), shadow(360, 10, 0.5));
        for (const [side, tilt] of [
          ['left', left],
          ['right', right],
        ] as const) {
          const shape = pages.findShape(sheet, side, cut);
          expect(shape.bend).toBeUndefined();
          expect(Math.abs(shape.tilt - tilt)).toBeLessThan(0.2);
        }
      }),
      { numRuns: 6, endOnFailure: true },
    );
  });

  const frameAround = ({ x, y, w, h }: pages.Rect): Layer => {
    const [outer, inner] = [fill({ x, y, w, h }, 0), fill({ x: x + 1, y: y + 1, w: w - 2, h: h - 2 }, 0)];
    return (across, down) => (inner(across, down) === 0 ? 1 : outer(across, down));
  };

  it.each<[string, Layer]>([
    [
      'contents',
      together(
        ...steps(120, 200, 5).flatMap((y, i) => [
          text({ x: 50, y, w: 70 + 25 * (i % 3), h: 9 }, 4),
          text({ x: 330, y, w: 8, h: 9 }, 4),
        ]),
      ),
    ],
    [
      'a diagram',
      together(
        frameAround({ x: 60, y: 120, w: 110, h: 70 }),
        frameAround({ x: 210, y: 260, w: 120, h: 130 }),
        text({ x: 120, y: 430, w: 150, h: 9 }, 4),
      ),
    ],
    ['a dedication', text({ x: 110, y: 200, w: 170, h: 28 }, 4)],
  ])('with only %s is levelled', (_, layer) => {
    expect(Math.abs(shapeOf(turned(layer, 3, 195, 270)).tilt - 3)).toBeLessThan(0.3);
  });
});

it('gives a shape for a picture of any size', async () => {
  const side = fc.integer({ min: 1, max: 80 });
  await fc.assert(
    fc.property(side, side, fc.constantFrom('whole', 'left', 'right'), (width, height, which) => {
      const picture = pictureOf({ width, height }, text({ x: 0, y: 0, w: 80, h: 80 }, 2));
      expect(Number.isFinite(pages.findShape(picture, which, cut).tilt)).toBe(true);
    }),
  );
});
