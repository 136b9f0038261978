// Our sample book as a PDF of photographs, and slides to tell it from.
import { createCanvas, ImageData } from '@napi-rs/canvas';
import type { Picture, Size } from '@reader/pages';
import { wholeSheet } from '@reader/viewer/engine/documents/document.ts';
import { PDFDocument } from 'pdf-lib';
import { photograph } from '../../packages/pages/test/photographs.ts';
import { type Layer, shadow } from '../../packages/pages/test/pictures.ts';
import { SAMPLES } from '../paths.ts';
import { NEVER_CANCELLED, openBook } from './open.ts';

const PAPER = [236, 224, 200];

const layerOf =
  ({ data, width, height }: Picture): Layer =>
  (x, y) =>
    x < 0 || y < 0 || x >= width || y >= height ? 1 : data[4 * (Math.floor(y) * width + Math.floor(x)) + 1]! / 255;

async function addPicture(pdf: PDFDocument, { width, height }: Size, light: Layer): Promise<void> {
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let at = 0; at < width * height; at++) {
    const share = light((at % width) + 0.5, Math.floor(at / width) + 0.5);
    for (let channel = 0; channel < 3; channel++) data[4 * at + channel] = PAPER[channel]! * share;
  }
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(data, width, height), 0, 0);
  const image = await pdf.embedJpg(new Uint8Array(canvas.toBuffer('image/jpeg', 90)));
  pdf.addPage([width / 2, height / 2]).drawImage(image, { width: width / 2, height: height / 2 });
}

/** One sheet for each of `shapes`, which are widths over heights. Its two pages curl into the fold. */
export async function photographedPdf(shapes: readonly number[]): Promise<Uint8Array> {
  const book = await openBook({ path: SAMPLES.djvu, rest: [], options: {} });
  const pdf = await PDFDocument.create();
  for (const [sheet, shape] of shapes.entries()) {
    const size = { width: 640, height: Math.round(1280 / shape) };
    const half = async (page: number, fold: 'left' | 'right'): Promise<Layer> => {
      const fine = layerOf(await book.draw(wholeSheet(page, size), NEVER_CANCELLED));
      return photograph(size, { curl: 40, fold, pitch: 6, roll: fold === 'left' ? -1 : 1 }).of(fine);
    };
    const [left, right] = [await half(2 * sheet + 2, 'right'), await half(2 * sheet + 3, 'left')];
    const fold = shadow(size.width, 25, 0.5);
    const light: Layer = (x, y) => fold(x, y) * (x < size.width ? left(x, y) : right(x - size.width, y));
    await addPicture(pdf, { ...size, width: 2 * size.width }, light);
  }
  book.close();
  return pdf.save();
}

/** A title and a few lines on each slide, as type or as one picture. */
export async function slidesPdf(asPictures: boolean): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const lines of [2, 4, 3]) {
    const rows = Array.from({ length: lines }, (_, line) => ({ y: 150 + 60 * line, w: 640 - 90 * line }));
    if (asPictures) {
      const isInk = (x: number, y: number): boolean =>
        x % 14 < 9 && rows.some((row) => x > 80 && x < 80 + row.w && y > row.y && y < row.y + 16);
      await addPicture(pdf, { width: 960, height: 540 }, (x, y) => (isInk(x, y) ? 0.1 : 1));
    } else {
      const page = pdf.addPage([960, 540]);
      for (const { y } of rows) for (const x of [80, 560]) page.drawText('One of two columns', { x, y });
    }
  }
  return pdf.save();
}
