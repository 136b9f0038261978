import { findPrint, frameOf, type Picture, type Rect, surveyPaper, WHOLE } from '@reader/pages';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fill, type Layer, noise, pictureOf, text, together, turned } from '../../../../pages/test/pictures.ts';
import { DAY_COLOURS, type PageColours } from '../../protocol/index.ts';
import { fillOutside } from '../paint/pixels.ts';
import { paletteOf } from './palette.ts';
import { recolourPrint } from './recolour.ts';

const PAGE = { width: 500, height: 700 };
const BODY = { x: 90, y: 100, w: 320, h: 360 };
const BLANK = { x: 90, y: 500, w: 320, h: 100 };
const NIGHT = { paper: '#1A1A1A', ink: '#E0E0E0' };
const RUNS = { numRuns: 4, endOnFailure: true };

const share = (min: number, max: number) =>
  fc.integer({ min: Math.round(100 * min), max: Math.round(100 * max) }).map((n) => n / 100);
/** Print that takes only `depth` of the light. */
const pale =
  (layer: Layer, depth: (x: number) => number): Layer =>
  (x, y) =>
    1 - ((1 - layer(x, y)) / 0.9) * depth(x);
const grain: Layer = (x, y) => 1 - 0.05 * noise(Math.floor(x), Math.floor(y));
const handShadow =
  (at: { x: number; y: number }, depth: number): Layer =>
  (x, y) =>
    1 - depth * Math.exp(-((x - at.x) ** 2 + (y - at.y) ** 2) / 90 ** 2);

/** A lamp to one side, a soft shadow anywhere, and paper from grey to brown. */
const lights = fc.record({
  level: share(0.6, 0.95),
  fall: share(0, 0.35),
  at: fc.record({ x: fc.integer({ min: 0, max: 500 }), y: fc.integer({ min: 0, max: 700 }) }),
  depth: share(0, 0.5),
  yellowing: share(0, 0.3),
});
type Light = typeof lights extends fc.Arbitrary<infer Value> ? Value : never;
const EVEN: Light = { level: 0.9, fall: 0, at: { x: 0, y: 0 }, depth: 0, yellowing: 0.1 };

function photographed({ level, fall, at, depth, yellowing }: Light, ...layers: Layer[]): Picture {
  const picture = pictureOf(
    PAGE,
    (x) => level * (1 - (fall * x) / PAGE.width),
    handShadow(at, depth),
    grain,
    ...layers,
  );
  for (let at = 0; at < picture.data.length; at += 4) {
    picture.data[at + 1]! *= 1 - yellowing / 3;
    picture.data[at + 2]! *= 1 - yellowing;
  }
  return picture;
}

/** The page with auto-crop's painting over, but at its full size. */
function cleaned(scan: Picture, colours: PageColours = DAY_COLOURS): Picture {
  const survey = surveyPaper(scan, [WHOLE])!;
  const { extent } = findPrint(survey, frameOf({ sheet: 0, side: 'whole' }, PAGE));
  const picture = { ...scan, data: scan.data.slice() };
  const palette = paletteOf(colours);
  recolourPrint(picture, [1 / PAGE.width, 0, 0, 1 / PAGE.height, 0, 0], survey, palette);
  fillOutside(
    picture,
    extent!.map(({ x, y }) => ({ x: x * PAGE.width, y: y * PAGE.height })),
    palette.paper,
  );
  return picture;
}

/** The green of every pixel in a rectangle. */
const tonesIn = ({ data }: Picture, { x, y, w, h }: Rect): Uint8Array =>
  Uint8Array.from({ length: w * h }, (_, i) => data[4 * ((y + Math.floor(i / w)) * PAGE.width + x + (i % w)) + 1]!);
const toneAt = (picture: Picture, rect: Rect, rank: number): number =>
  tonesIn(picture, rect).sort()[Math.floor(rank * (rect.w * rect.h - 1))]!;
const QUARTERS = [0, 1, 2, 3].map((i) => ({ x: 90 + 160 * (i % 2), y: 100 + 180 * (i >> 1), w: 160, h: 180 }));
const inkIn = (picture: Picture, rect: Rect): number => tonesIn(picture, rect).filter((tone) => tone < 160).length;

describe('a photographed page', () => {
  it('has white paper and dark print in any light, and no block at night', async () => {
    await fc.assert(
      fc.property(lights, share(0.35, 0.9), (light, depth) => {
        const scan = photographed(
          light,
          pale(text(BODY), () => depth),
        );
        const [day, night] = [cleaned(scan), cleaned(scan, NIGHT)];
        for (const part of QUARTERS) {
          expect(toneAt(day, part, 0.35)).toBe(255);
          expect(toneAt(day, part, 0.03)).toBeLessThan(70);
          expect(toneAt(night, part, 0.65)).toBe(0x1a);
        }
      }),
      RUNS,
    );
  });

  it('is darkened where its print fades, but not where the other side shows through', async () => {
    await fc.assert(
      fc.property(lights, (light) => {
        const fading = pale(text(BODY), (x) => 0.8 - (0.5 * (x - BODY.x)) / BODY.w);
        const foot = text({ ...BODY, y: 620, h: 12 });
        const day = cleaned(
          photographed(
            light,
            fading,
            pale(text(BLANK), () => 0.1),
            foot,
          ),
        );
        expect(toneAt(day, { x: 370, y: 100, w: 40, h: 360 }, 0.03)).toBeLessThan(90);
        expect(toneAt(day, BLANK, 0.01)).toBeGreaterThan(240);
      }),
      RUNS,
    );
  });

  it('loses the table, a finger and the edges of the leaves, and no print', async () => {
    const number = { x: 240, y: 610, w: 12, h: 8 };
    const note = { x: 425, y: 200, w: 30, h: 24 };
    const printed = together(text(BODY), text(number), text(note));
    await fc.assert(
      fc.property(lights, share(0.05, 0.6), share(-3, 3), (light, table, lean) => {
        const around = turned(
          (x, y) => (x < 30 || x > 480 || y < 30 || y > 665 ? table : x < 46 && x % 5 < 1.5 ? 0.55 : 1),
          lean,
          250,
          350,
        );
        const finger: Layer = (x, y) => (Math.hypot(x - 130, (y - 680) / 2.5) < 26 ? 0.55 : 1);
        const day = cleaned(photographed(light, printed, around, finger));
        const alone = pictureOf(PAGE, printed);
        for (const part of [...QUARTERS, number, note])
          expect(inkIn(day, part)).toBeGreaterThan(0.8 * inkIn(alone, part));
        const kept = [BODY, number, note].reduce((sum, part) => sum + inkIn(day, part), 0);
        expect(inkIn(day, { x: 0, y: 0, w: 500, h: 700 }) - kept).toBeLessThan(20);
      }),
      RUNS,
    );
  });

  it('loses the slice of the facing page', () => {
    const slice = { x: 455, y: 100, w: 45, h: 400 };
    const fold: Layer = (x) => 1 - 0.3 * Math.exp(-Math.abs(x - 440) / 20);
    const day = cleaned(photographed(EVEN, text(BODY), text(slice), fold));
    expect(inkIn(day, slice)).toBe(0);
    expect(inkIn(day, BODY)).toBeGreaterThan(0.8 * inkIn(pictureOf(PAGE, text(BODY)), BODY));
  });

  it('keeps a printed frame whole', () => {
    const sides = [
      { x: 40, y: 50, w: 420, h: 2 },
      { x: 40, y: 648, w: 420, h: 2 },
      { x: 40, y: 50, w: 2, h: 600 },
      { x: 458, y: 50, w: 2, h: 600 },
    ];
    const day = cleaned(
      photographed(EVEN, text(BODY), ...sides.map((side) => fill(side, 0.1)), fill({ x: 0, y: 0, w: 500, h: 15 }, 0.1)),
    );
    for (const side of sides) expect(inkIn(day, side)).toBe(side.w * side.h);
  });

  it('keeps the shades of a photograph and the tint of a box, in any light', async () => {
    const photo = { x: 100, y: 480, w: 150, h: 130 };
    const box = { x: 290, y: 490, w: 110, h: 100 };
    const shades: Layer = (x, y) => (fill(photo, 0)(x, y) ? 1 : 0.45 + 0.3 * Math.sin(x / 7) * Math.sin(y / 9));
    const original = pictureOf(PAGE, shades);
    await fc.assert(
      fc.property(lights, (light) => {
        const scan = photographed({ ...light, depth: light.depth / 2 }, text(BODY), shades, fill(box, 0.72));
        const [day, night] = [cleaned(scan), cleaned(scan, NIGHT)];
        for (const rank of [0.1, 0.5, 0.9])
          expect(Math.abs(toneAt(day, photo, rank) - toneAt(original, photo, rank))).toBeLessThan(25);
        // It is no negative.
        expect(
          toneAt(night, { x: 118, y: 520, w: 4, h: 4 }, 0.5) > toneAt(night, { x: 140, y: 520, w: 4, h: 4 }, 0.5),
        ).toBe(
          toneAt(original, { x: 118, y: 520, w: 4, h: 4 }, 0.5) > toneAt(original, { x: 140, y: 520, w: 4, h: 4 }, 0.5),
        );
        expect(toneAt(day, box, 0.5)).toBeGreaterThan(140);
        expect(toneAt(day, box, 0.5)).toBeLessThan(235);
      }),
      RUNS,
    );
  });

  it('gets more ink with each step of print weight', () => {
    const scan = photographed(EVEN, text(BODY));
    const lights = [-1, 0, 1, 2].map((weight) =>
      tonesIn(cleaned(scan, { ...DAY_COLOURS, weight }), BODY).reduce((sum, tone) => sum + tone, 0),
    );
    for (const step of [1, 2, 3]) expect(lights[step]).toBeLessThan(0.99 * lights[step - 1]!);
  });
});
