// Draws docs/images/reflow.png: a spread of our scanned sample on a phone, and its first page reflowed.
import { writeFileSync } from 'node:fs';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import { openInEngine } from './inspect/engine.ts';
import { pagesOf, type ShownPage } from './inspect/show.ts';
import { fromRoot, SAMPLES } from './paths.ts';

const SHEET = 2;
const TEXT_SIZES = [17, 24];
const PIXEL_RATIO = 1.5;
const SCREEN = { width: 390 * PIXEL_RATIO, height: 700 * PIXEL_RATIO };
const [GAP, BEZEL, CORNER] = [56, 10, 40];

const book = await openInEngine({ path: SAMPLES.scan, rest: [], options: {} });
const firstPage = async (textSize: number | null): Promise<ShownPage> =>
  (await pagesOf(book, SCREEN.width, textSize !== null, textSize)(SHEET).next()).value;

const sizes = [null, ...TEXT_SIZES];
const canvas = createCanvas(sizes.length * (SCREEN.width + GAP) + GAP, SCREEN.height + 2 * GAP);
const context = canvas.getContext('2d');
context.fillStyle = '#e9e6df';
context.fillRect(0, 0, canvas.width, canvas.height);
for (const [at, textSize] of sizes.entries()) {
  const { picture, frame } = await firstPage(textSize);
  const left = GAP + at * (SCREEN.width + GAP);
  const phone = (): void => {
    context.beginPath();
    context.roundRect(left - BEZEL, GAP, SCREEN.width + 2 * BEZEL, SCREEN.height, CORNER);
  };
  phone();
  context.fillStyle = '#ffffff';
  context.fill();
  const foot = frame.reflow?.breaks.findLast((y) => y * PIXEL_RATIO <= SCREEN.height - CORNER);
  const rows = foot ? Math.round(foot * PIXEL_RATIO) : picture.height;
  const top = GAP + Math.round(foot ? CORNER / 2 : (SCREEN.height - rows) / 2);
  const page = createCanvas(picture.width, rows);
  page.getContext('2d').putImageData(new ImageData(picture.data, picture.width, picture.height), 0, 0);
  context.save();
  context.clip();
  context.drawImage(page, left, top);
  context.restore();
  phone();
  Object.assign(context, { strokeStyle: '#1a1a1a', lineWidth: BEZEL }).stroke();
}
writeFileSync(fromRoot('docs/images/reflow.png'), canvas.toBuffer('image/png'));
book.close();
