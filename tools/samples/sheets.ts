import { type Canvas, createCanvas, DOMMatrix, type Image } from '@napi-rs/canvas';
import type { Line } from './printed-lines.ts';

export const DPI = 300;

export interface PrintedPage {
  image: Image;
  lines: Line[];
}

export interface DrawnSheet {
  /** The print, on white. */
  print: Canvas;
  /** The paper under it, where it is not white. */
  paper: Canvas | null;
  ink: string;
  /** With boxes in the sheet's pixels. */
  lines: Line[];
}

function whiteCanvas(width: number, height: number): Canvas {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = '#FFF';
  context.fillRect(0, 0, width, height);
  return canvas;
}

/** Draws a page on a sheet, and gives its lines where they land. */
function lay(page: PrintedPage, sheet: Canvas, position: DOMMatrix): Line[] {
  const context = sheet.getContext('2d');
  context.setTransform(position.a, position.b, position.c, position.d, position.e, position.f);
  context.globalCompositeOperation = 'multiply';
  context.drawImage(page.image, 0, 0);
  const land = (x: number, y: number): [number, number] => {
    const point = position.transformPoint({ x: (x * DPI) / 72, y: (y * DPI) / 72 });
    return [point.x, point.y];
  };
  return page.lines.map((line) =>
    line.map(({ text, box: [left, top, right, bottom] }) => ({
      text,
      box: [...land(left, top), ...land(right, bottom)],
    })),
  );
}

export function cleanSheet(page: PrintedPage): DrawnSheet {
  const print = whiteCanvas(page.image.width, page.image.height);
  return { print, paper: null, ink: '#000000', lines: lay(page, print, new DOMMatrix()) };
}

/** An open book on a dark scanner bed: off centre, a little askew, yellowed, with a shadow in the fold. */
export function scannedSpread(left: PrintedPage, right: PrintedPage, sheet: number): DrawnSheet {
  const { width, height } = left.image;
  const print = whiteCanvas(2 * width + 300, height + 120);
  const wobble = (phase: number): number => Math.sin(2.4 * sheet + phase);
  const fold = new DOMMatrix().translate(print.width / 2 + 105 * wobble(1), print.height / 2).rotate(0.9 * wobble(2));
  const lines = [
    ...lay(left, print, fold.rotate(0.7 * wobble(4)).translate(70 - width, -height / 2)),
    ...lay(right, print, fold.rotate(0.7 * wobble(0)).translate(-70, -height / 2)),
  ];

  const paper = createCanvas(print.width, print.height);
  const context = paper.getContext('2d');
  context.fillStyle = '#2B2723';
  context.fillRect(0, 0, paper.width, paper.height);
  context.setTransform(fold.a, fold.b, fold.c, fold.d, fold.e, fold.f);
  const light = context.createLinearGradient(-width, 0, width, 0);
  const stops = {
    0: '#E2D3AE',
    0.1: '#F0E5C8',
    0.42: '#EDE1C2',
    0.48: '#C4B590',
    0.5: '#655941',
    0.515: '#BFB08B',
    0.57: '#EADDBC',
    0.9: '#EFE3C4',
    1: '#DDCDA6',
  };
  for (const [offset, colour] of Object.entries(stops)) light.addColorStop(Number(offset), colour);
  context.fillStyle = light;
  context.fillRect(-width, -height / 2, 2 * width, height);
  return { print, paper, ink: '#2A2118', lines };
}
