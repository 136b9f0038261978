import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { frameOf, type Picture, type Point, type Rect, type Size, WHOLE } from '@reader/pages';
import type { PageColours } from '../../protocol/index.ts';
import { type BookDocument, wholeOf, wholeSheet } from '../documents/document.ts';
import type { PaintRequest } from '../open-book.ts';
import { createPainter } from '../paint/painter.ts';

export const SHEET: Size = { width: 400, height: 600 };
export const signal = new AbortController().signal;

export type Art = (context: SKRSContext2D) => void;

export const fill =
  (colour: SKRSContext2D['fillStyle'], { x, y, w, h }: Rect = wholeOf(SHEET)): Art =>
  (context) => {
    context.fillStyle = colour;
    context.fillRect(x, y, w, h);
  };

/** Lines of upright strokes, which stand for print and need no font. */
export const print =
  (colour: string, { x, y, w, h }: Rect): Art =>
  (context) => {
    context.fillStyle = colour;
    for (let top = y; top < y + h; top += 14)
      for (let left = x; left < x + w; left += 5) context.fillRect(left, top, 2, 7);
  };

/** Blotches of many tones, dark at the top and light at the foot. */
export const photograph =
  ({ x, y, w, h }: Rect): Art =>
  (context) => {
    for (let row = 0; row < h; row += 2) {
      for (let column = 0; column < w; column += 2) {
        const tone = 40 + (150 * row) / h + 30 * Math.sin(column / 9) * Math.sin(row / 7);
        fill(`rgb(${tone}, ${tone}, ${tone})`, {
          x: x + column,
          y: y + row,
          w: Math.min(3, w - column),
          h: Math.min(3, h - row),
        })(context);
      }
    }
  };

/** One sheet drawn by code, in points. With no `images` it passes for a scan. */
export function drawnBook(art: Art[], images: Rect[] = [WHOLE]) {
  const calls = { overviews: 0 };
  const draw: BookDocument['draw'] = async ({ size, region }) => {
    const context = createCanvas(region.w, region.h).getContext('2d');
    context.setTransform(size.width / SHEET.width, 0, 0, size.height / SHEET.height, -region.x, -region.y);
    for (const step of [fill('#ffffff'), ...art]) step(context);
    return { data: context.getImageData(0, 0, region.w, region.h).data, width: region.w, height: region.h };
  };
  const overview: BookDocument['overview'] = async (sheet, size) => {
    calls.overviews++;
    return { picture: await draw(wholeSheet(sheet, size), signal), images };
  };
  const painter = createPainter({ draw, overview, isClean: () => false });
  const paint = (request: PaintRequest): Promise<Picture> =>
    painter.paint(request, signal, ({ data, width, height }) => ({ data: data.slice(), width, height }));
  const frame = frameOf({ sheet: 0, side: 'whole' }, SHEET);
  const inColours = (colours: PageColours | null): Promise<Picture> =>
    paint({ frame, size: SHEET, tile: wholeOf(SHEET), colours });
  return { painter, frame, paint, inColours, calls };
}

export function colourAt({ data, width }: Picture, { x, y }: Point): [red: number, green: number, blue: number] {
  const at = 4 * (Math.floor(y) * width + Math.floor(x));
  return [data[at]!, data[at + 1]!, data[at + 2]!];
}
