import { type Picture, surveyPaper, WHOLE } from '@reader/pages';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type Art, colourAt, drawnBook, fill, photograph, print, SHEET } from '../test/drawn-book.ts';

const DAY = { paper: '#FFFFFF', ink: '#1A1A1A' };
const NIGHT = { paper: '#1A1A1A', ink: '#E0E0E0' };
const SEPIA = { paper: '#F4ECD8', ink: '#5B4636' };
const rgb = (hex: string) => [...Buffer.from(hex.slice(1), 'hex')];

const BODY = { x: 50, y: 50, w: 300, h: 200 };
const STROKE = { x: 100, y: 53 };
const PHOTO = { x: 100, y: 300, w: 200, h: 200 };
const PLACED_PHOTO = { x: 0.25, y: 0.5, w: 0.5, h: 1 / 3 };
const light = (picture: Picture, x: number, y: number) => colourAt(picture, { x, y })[1];
const isSame = (one: Picture, other: Picture) => Buffer.from(one.data).equals(Buffer.from(other.data));

function shaded(...stops: [number, string][]): Art {
  return (context) => {
    const gradient = context.createLinearGradient(0, 0, SHEET.width, 0);
    for (const [at, colour] of stops) gradient.addColorStop(at, colour);
    fill(gradient)(context);
  };
}

describe('a scan', () => {
  const yellowed = [shaded([0, '#e8d8a8'], [0.8, '#c8b888'], [1, '#80744f']), print('#30281c', BODY)];

  it.each([DAY, NIGHT, SEPIA])('gets the paper $paper, however it is yellowed and shadowed', async (colours) => {
    const page = await drawnBook(yellowed).inColours(colours);
    for (const x of [10, 200, 330, 370, 390]) expect(colourAt(page, { x, y: 400 })).toEqual(rgb(colours.paper));
    expect(Math.abs(light(page, STROKE.x, STROKE.y) - rgb(colours.ink)[1]!)).toBeLessThan(40);
  });

  it('keeps the scanner’s bed dark at night', async () => {
    const page = await drawnBook([...yellowed, fill('#101010', { x: 0, y: 560, w: 400, h: 40 })]).inColours(NIGHT);
    for (let y = 540; y < 600; y++) expect(light(page, 200, y)).toBeLessThan(60);
  });

  it('is surveyed once, whatever themes follow', async () => {
    const book = drawnBook(yellowed);
    await Promise.all([DAY, NIGHT].map(book.inColours));
    await book.inColours(SEPIA);
    expect(book.calls.overviews).toBe(1);
  });
});

describe.each([
  { kind: 'scanned', images: undefined },
  { kind: 'typeset', images: [PLACED_PHOTO] },
])('a $kind page', ({ images }) => {
  const curves = ['#d02020', '#20a020', '#2020d0'].map((colour, at) =>
    fill(colour, { x: 50, y: 520 + 20 * at, w: 300, h: 3 }),
  );
  const book = drawnBook([print('#000000', BODY), photograph(PHOTO), ...curves], images);

  it('on white is left as it is by day', async () => {
    expect(isSame(await book.inColours(DAY), await book.inColours(null))).toBe(true);
  });

  it('turns light on dark at night, but for its photograph', async () => {
    const [night, own] = [await book.inColours(NIGHT), await book.inColours(null)];
    expect(colourAt(night, STROKE)).toEqual(rgb(NIGHT.ink));
    expect(colourAt(night, { x: 90, y: 400 })).toEqual(rgb(NIGHT.paper));
    for (const y of [310, 400, 490]) expect(light(night, 200, y) / light(own, 200, y)).toBeCloseTo(0.8, 1);
  });

  it('keeps the hues of a plot at night, bright enough to see', async () => {
    const night = await book.inColours(NIGHT);
    for (const channel of [0, 1, 2]) {
      const colour = colourAt(night, { x: 200, y: 521 + 20 * channel });
      expect(colour[channel]).toBeGreaterThan(160);
      for (const other of colour.toSpliced(channel, 1)) expect(colour[channel]! - other).toBeGreaterThan(70);
    }
  });
});

it('counts a placed image of a plot as print', async () => {
  const night = await drawnBook([print('#000000', BODY), print('#000000', PHOTO)], [PLACED_PHOTO]).inColours(NIGHT);
  expect(colourAt(night, { x: 203, y: 310 })).toEqual(rgb(NIGHT.paper));
});

it.each([
  { name: 'a blue cover', art: [fill('#1a4f9c'), print('#ffffff', BODY)] },
  { name: 'a yellow cover', art: [fill('#fad21e'), print('#000060', BODY)] },
  { name: 'a dark page', art: [fill('#080808'), print('#ffffff', { x: 20, y: 20, w: 360, h: 560 })] },
  { name: 'a grey photograph', art: [photograph({ x: 0, y: 0, w: 400, h: 600 })] },
])('leaves $name alone by day, and only dims it at night', async ({ art }) => {
  const book = drawnBook(art);
  const own = await book.inColours(null);
  expect(isSame(await book.inColours(DAY), own)).toBe(true);
  const { data } = await book.inColours(NIGHT);
  expect(data.every((value, at) => value <= own.data[at]! && value >= 0.78 * own.data[at]! - 1)).toBe(true);
});

it('keeps light letters legible on a dark band', async () => {
  const band = [fill('#1a3060', { x: 0, y: 0, w: 400, h: 150 }), fill('#ffffff', { x: 100, y: 50, w: 12, h: 40 })];
  const night = await drawnBook([...band, print('#000000', { ...BODY, y: 200 })]).inColours(NIGHT);
  expect(light(night, 106, 70) - light(night, 200, 70)).toBeGreaterThan(120);
});

it('surveys a sheet of any shape and content', async () => {
  const side = fc.integer({ min: 1, max: 60 });
  const tones = fc.array(fc.constantFrom(0, 120, 230, 255, 255), { minLength: 1, maxLength: 40 });
  await fc.assert(
    fc.property(side, side, tones, fc.boolean(), (width, height, pattern, isScan) => {
      const data = Uint8ClampedArray.from(
        { length: 4 * width * height },
        (_, at) => pattern[(at >> 5) % pattern.length]!,
      );
      const survey = surveyPaper({ data, width, height }, isScan ? [WHOLE] : []);
      if (!survey) return;
      expect(survey.marks).toHaveLength(width * height);
      expect(survey.ink.every((depth) => depth > 0)).toBe(true);
    }),
  );
});
