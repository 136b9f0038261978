import { type Bend, frameOf, type Picture, pointOnPage, WHOLE } from '@reader/pages';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { wholeOf } from '../documents/document.ts';
import { colourAt, drawnBook, fill, print, SHEET } from '../test/drawn-book.ts';

const NIGHT = { paper: '#1A1A1A', ink: '#E0E0E0' };
const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

const bendOf = (curl: number): Bend => ({
  area: WHOLE,
  columns: 6,
  shifts: Array.from({ length: 36 }, (_, at) => [
    curl * Math.sin(at % 6),
    curl * Math.cos(at % 6) * (at / 18 - 1),
  ]).flat(),
});

const pages = fc
  .record({
    side: fc.constantFrom('left', 'right'),
    tilt: fc.oneof(fc.constant(0), between(-4, 4)),
    curl: fc.oneof(fc.constant(0), between(-0.04, 0.04)),
    inset: between(0, 0.15),
    width: fc.integer({ min: 150, max: 300 }),
  })
  .map(({ side, tilt, curl, inset, width }) => {
    const split = { cut: { top: 0.48, bottom: 0.52 }, tilt, ...(curl !== 0 && { bend: bendOf(curl) }) };
    const frame = frameOf({ sheet: 0, side }, SHEET, split, { top: inset, right: inset / 2, bottom: 0, left: inset });
    const size = { width, height: Math.round((width * frame.size.height) / frame.size.width) };
    return { side, request: { frame, size, tile: wholeOf(size), colours: null } };
  });

function centreOfInk(picture: Picture): { x: number; y: number } {
  let [x, y, weight] = [0, 0, 0];
  for (let at = 0; at < picture.width * picture.height; at++) {
    const ink = 255 - picture.data[4 * at]!;
    x += ink * ((at % picture.width) + 0.5);
    y += ink * (Math.floor(at / picture.width) + 0.5);
    weight += ink;
  }
  return { x: x / weight, y: y / weight };
}

it('paints a dot where the page’s mapping puts it, and nothing of the other half', async () => {
  const dots = { left: { x: 100, y: 400 }, right: { x: 300, y: 200 } };
  const book = drawnBook(Object.values(dots).map(({ x, y }) => fill('#000000', { x: x - 4, y: y - 4, w: 8, h: 8 })));
  await fc.assert(
    fc.asyncProperty(pages, async ({ side, request }) => {
      const wanted = pointOnPage(request.frame, { x: dots[side].x / SHEET.width, y: dots[side].y / SHEET.height });
      const { x, y } = centreOfInk(await book.paint(request));
      expect(Math.hypot(x - wanted.x * request.size.width, y - wanted.y * request.size.height)).toBeLessThan(1.5);
    }),
    { numRuns: 30 },
  );
});

it('paints a tile as the same part of the whole page', async () => {
  const book = drawnBook([fill('#e0d0a0'), print('#202020', { x: 20, y: 20, w: 360, h: 560 })]);
  await fc.assert(
    fc.asyncProperty(pages, fc.nat(80), fc.nat(200), async ({ request }, x, y) => {
      const whole = await book.paint({ ...request, colours: NIGHT });
      const tile = await book.paint({ ...request, colours: NIGHT, tile: { x, y, w: 64, h: 64 } });
      let difference = 0;
      for (let at = 0; at < 64 * 64; at++) {
        const point = { x: at % 64, y: at >> 6 };
        difference += Math.abs(colourAt(tile, point)[1] - colourAt(whole, { x: x + point.x, y: y + point.y })[1]);
      }
      expect(difference / (64 * 64)).toBeLessThan(1);
    }),
    { numRuns: 20 },
  );
});

it('shows the theme’s paper beyond a slanted cut', async () => {
  const frame = frameOf({ sheet: 0, side: 'left' }, SHEET, {
    cut: { top: 0.4, bottom: 0.6 },
  });
  const size = { width: 240, height: 600 };
  const page = await drawnBook([fill('#c00000')]).paint({ frame, size, tile: wholeOf(size), colours: NIGHT });
  expect(colourAt(page, { x: 220, y: 10 })).toEqual([26, 26, 26]);
  expect(colourAt(page, { x: 220, y: 590 })).toEqual([154, 0, 0]);
});

it('refuses a picture larger than a phone can hold', async () => {
  const size = { width: 5000, height: 7500 };
  const request = { frame: frameOf({ sheet: 0, side: 'whole' }, SHEET), size, tile: wholeOf(size), colours: null };
  await expect(drawnBook([]).paint(request)).rejects.toMatchObject({ code: 'over-limit' });
});
