import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import type { Line } from './printed-lines.ts';
import { DPI, type DrawnSheet } from './sheets.ts';

const BACKGROUND_REDUCTION = 2;

export interface Bookmark {
  title: string;
  /** From 1. */
  sheet: number;
  children: Bookmark[];
}

const run = (program: string, ...args: string[]): void => void execFileSync(program, args, { stdio: 'pipe' });
const quoted = (text: string): string => JSON.stringify(text);

/** Dark, colourless pixels become the mask. What is left, on its paper, becomes the background. */
function separate({ print, paper }: DrawnSheet): { mask: Buffer; background: Buffer | null } {
  const { width, height } = print;
  const { data } = print.getContext('2d').getImageData(0, 0, width, height);
  const stride = Math.ceil(width / 8);
  const bits = Buffer.alloc(stride * height);
  let coloured = false;
  for (let i = 0; i < width * height; i++) {
    const [red, green, blue] = [data[4 * i]!, data[4 * i + 1]!, data[4 * i + 2]!];
    if (Math.max(red, green, blue) - Math.min(red, green, blue) > 2) {
      coloured = true;
      continue;
    }
    const x = i % width;
    if (green < 150) bits[Math.floor(i / width) * stride + (x >> 3)]! |= 128 >> (x & 7);
    data.fill(255, 4 * i, 4 * i + 3);
  }
  const mask = Buffer.concat([Buffer.from(`P4 ${width} ${height}\n`), bits]);
  if (!coloured && !paper) return { mask, background: null };

  const rest = createCanvas(width, height);
  rest.getContext('2d').putImageData(new ImageData(data, width, height), 0, 0);
  const small = createCanvas(Math.ceil(width / BACKGROUND_REDUCTION), Math.ceil(height / BACKGROUND_REDUCTION));
  const context = small.getContext('2d');
  if (paper) context.drawImage(paper, 0, 0, small.width, small.height);
  context.globalCompositeOperation = 'multiply';
  context.drawImage(rest, 0, 0, small.width, small.height);
  const rgb = context.getImageData(0, 0, small.width, small.height).data.filter((_, i) => i % 4 !== 3);
  return {
    mask,
    background: Buffer.concat([Buffer.from(`P6 ${small.width} ${small.height} 255\n`), Buffer.from(rgb.buffer)]),
  };
}

export function encodePictures(sheets: DrawnSheet[], path: string, scratch: string): void {
  const temp = (name: string): string => join(scratch, name);
  const files = sheets.map((sheet, i) => {
    const { mask, background } = separate(sheet);
    writeFileSync(temp('mask.pbm'), mask);
    run('cjb2', '-lossy', temp('mask.pbm'), temp('mask.djvu'));
    const chunks = [`INFO=${sheet.print.width},${sheet.print.height},${DPI}`, `Sjbz=${temp('mask.djvu')}`];
    if (background) {
      writeFileSync(temp('background.ppm'), background);
      run('c44', '-slice', '74,89,99', '-crcbfull', temp('background.ppm'), temp('background.djvu'));
      run('djvuextract', temp('background.djvu'), `BG44=${temp('background.iw4')}`);
      chunks.push(`FGbz=${sheet.ink}`, `BG44=${temp('background.iw4')}`);
    }
    const file = temp(`sheet-${i + 1}.djvu`);
    run('djvumake', file, ...chunks);
    return file;
  });
  run('djvm', '-c', path, ...files);
}

function hiddenText({ print: { width, height }, lines }: DrawnSheet): string {
  const bounds = (words: Line): string => {
    const edge = (side: number): number[] => words.map(({ box }) => box[side]!);
    const corners = [
      Math.min(...edge(0)),
      height - Math.max(...edge(3)),
      Math.max(...edge(2)),
      height - Math.min(...edge(1)),
    ];
    return corners.map(Math.round).join(' ');
  };
  const zones = lines.map(
    (line) => `(line ${bounds(line)} ${line.map((word) => `(word ${bounds([word])} ${quoted(word.text)})`).join(' ')})`,
  );
  return `(page 0 0 ${width} ${height} ${zones.join('\n')})`;
}

const outline = (bookmarks: Bookmark[]): string =>
  bookmarks.map(({ title, sheet, children }) => `(${quoted(title)} "#${sheet}" ${outline(children)})`).join('\n');

function edit(path: string, commands: string[]): void {
  execFileSync('djvused', ['-s', path], { input: commands.map((command) => `${command}\n.\n`).join('') });
}

export function addMetadata(path: string, metadata: Record<string, string>): void {
  const pairs = Object.entries(metadata).map(([key, value]) => `${key} ${quoted(value)}`);
  edit(path, [`create-shared-ant; set-meta\n${pairs.join('\n')}`]);
}

export function addTextAndOutline(path: string, sheets: DrawnSheet[], bookmarks: Bookmark[]): void {
  const texts = sheets.map((sheet, i) => `select ${i + 1}; set-txt\n${hiddenText(sheet)}`);
  edit(path, [...texts, `set-outline\n(bookmarks ${outline(bookmarks)})`]);
}
