import { type Picture, type Rect, reflowPage } from '@reader/pages';
import { expect, it } from 'vitest';
import { DAY_COLOURS, type PageColours } from '../../protocol/index.ts';
import { wholeOf } from '../documents/document.ts';
import { type Art, colourAt, drawnBook, fill, signal } from '../test/drawn-book.ts';
import { analyse } from './analysis.ts';
import { forItsTile } from './drawings.ts';
import { withReflow } from './painter.ts';

const NIGHT = { paper: '#1A1A1A', ink: '#E0E0E0' };
const PIXEL_RATIO = 1.5;

/** Words of upright strokes, some of them tall. */
const prose =
  ({ x, y, w, h }: Rect): Art =>
  (context) => {
    context.fillStyle = '#000000';
    for (let line = 0; 9 * line < h; line++) {
      for (let stroke = 0; 1.6 * stroke < w; stroke++) {
        const height = (stroke * stroke + line) % 7 === 0 ? 5 : 3.3;
        if ((stroke + 4 * line) % 11 !== 0) context.fillRect(x + 1.6 * stroke, y + 9 * line + 5 - height, 1, height);
      }
    }
  };

const ART = [
  prose({ x: 40, y: 40, w: 320, h: 90 }),
  fill('#e8e8e8', { x: 36, y: 150, w: 328, h: 45 }),
  prose({ x: 44, y: 160, w: 312, h: 27 }),
  fill('#c02020', { x: 100, y: 220, w: 200, h: 60 }),
  prose({ x: 40, y: 300, w: 320, h: 90 }),
];

async function reflowedBook() {
  const book = drawnBook(ART, []);
  const painter = withReflow(book.painter);
  const layout = await analyse({ words: async () => [], isScan: async () => false }, painter, book.frame, signal);
  const frame = reflowPage(book.frame, layout, { width: 390, textSize: 17 });
  const size = { width: PIXEL_RATIO * frame.size.width, height: Math.round(PIXEL_RATIO * frame.size.height) };
  const paint = (colours: PageColours, tile = wholeOf(size)): Promise<Picture> =>
    painter.paint(forItsTile({ frame, size, tile, colours }), signal, (picture) => ({
      ...picture,
      data: picture.data.slice(),
    }));
  return { book, frame, size, paint };
}

const darkPixels = ({ data }: Picture): number => data.filter((value, at) => at % 4 === 0 && value < 128).length;

it('paints as much ink as the printed page has at that size', async () => {
  const { book, frame, paint } = await reflowedBook();
  const scale = PIXEL_RATIO * frame.reflow.patches[0]!.scale;
  const size = { width: Math.round(scale * book.frame.size.width), height: Math.round(scale * book.frame.size.height) };
  const printed = await book.paint({ frame: book.frame, size, tile: wholeOf(size), colours: DAY_COLOURS });
  expect(darkPixels(await paint(DAY_COLOURS)) / darkPixels(printed)).toBeCloseTo(1, 2);
});

it('paints a tile as that part of the whole page', async () => {
  const { paint, size } = await reflowedBook();
  const whole = await paint(DAY_COLOURS);
  for (const tile of [
    { x: 0, y: 333, w: size.width, h: 700 },
    { x: 301, y: 721, w: 257, h: 700 },
  ]) {
    const { data } = await paint(DAY_COLOURS, tile);
    const inWhole = (at: number): number =>
      4 * ((tile.y + Math.floor(at / 4 / tile.w)) * size.width + tile.x) + (at % (4 * tile.w));
    expect(data.filter((value, at) => Math.abs(value - whole.data[inWhole(at)]!) > 40)).toHaveLength(0);
  }
});

it('stretches a tint behind the words that stood on it', async () => {
  const { frame, size, paint } = await reflowedBook();
  const tint = frame.reflow.patches
    .filter(({ line }) => line === undefined)
    .sort((a, b) => b.to.w * b.to.h - a.to.w * a.to.h)[0]!.to;
  const corner = { x: (tint.x + tint.w) * size.width - 4, y: (tint.y + tint.h) * size.height - 4 };
  expect(colourAt(await paint(DAY_COLOURS), corner)).toEqual([0xe8, 0xe8, 0xe8]);
});

it('paints light words on the paper of a dark theme', async () => {
  const { paint } = await reflowedBook();
  const [day, night] = [await paint(DAY_COLOURS), await paint(NIGHT)];
  const inked = day.data.findIndex((value, at) => at % 4 === 0 && value < 30);
  expect(colourAt(night, { x: 2, y: 2 })).toEqual([0x1a, 0x1a, 0x1a]);
  expect(night.data[inked]).toBeGreaterThan(200);
});
