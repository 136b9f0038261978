import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_CROP, DEFAULT_SPLIT, type PageFrame, type Picture, reflowPage, type Side } from '@reader/pages';
import type { Book } from '@reader/viewer/engine/book.ts';
import { Findings } from '@reader/viewer/engine/findings.ts';
import { Frames } from '@reader/viewer/engine/frames.ts';
import { DAY_COLOURS } from '@reader/viewer/protocol';
import { openInEngine } from './engine.ts';
import { NEVER_CANCELLED } from './open.ts';
import { toPpm } from './ppm.ts';
import { chosenSheets, type Command, wholeNumber } from './verb.ts';

const WIDEST = 4096;
/** A phone's screen, in CSS pixels. */
const SCREEN = { width: 390, height: 844 };
const LARGEST_TEXT = 72;
/** A reflowed page can be taller than any one picture. */
const TILE_PIXELS = 4_000_000;

async function paintWhole(book: Book, frame: PageFrame, width: number): Promise<Picture> {
  const size = { width, height: Math.max(1, Math.round((width * frame.size.height) / frame.size.width)) };
  const rows = frame.reflow ? Math.ceil(TILE_PIXELS / width) : size.height;
  const data = new Uint8ClampedArray(4 * width * size.height);
  for (let y = 0; y < size.height; y += rows) {
    const tile = { x: 0, y, w: width, h: Math.min(rows, size.height - y) };
    const picture = await book.run('pixels', frame.sheet, { frame, size, tile, colours: DAY_COLOURS }, NEVER_CANCELLED);
    data.set(picture.data, 4 * width * y);
  }
  return { ...size, data };
}

export interface ShownPage {
  side: Side;
  frame: PageFrame;
  picture: Picture;
}

/** The pages of each sheet as the reader shows them by default, `width` pixels wide. */
export function pagesOf(
  book: Book,
  width: number,
  split: boolean,
  textSize: number | null,
): (sheet: number) => AsyncGenerator<ShownPage> {
  const view = { split: { ...DEFAULT_SPLIT, enabled: split }, crop: DEFAULT_CROP };
  const frames = new Frames(new Findings({ ...book, release: book.close }), view);
  async function frameOf(page: number): Promise<PageFrame> {
    if (textSize !== null) {
      const printed = await frames.uncropped(page, NEVER_CANCELLED);
      const layout = await book.analyse(printed, NEVER_CANCELLED);
      if (layout.hasProse) return reflowPage(printed, layout, { ...SCREEN, textSize });
    }
    return frames.settle(page, NEVER_CANCELLED);
  }
  return async function* (sheet) {
    for (const page of frames.pagination.pagesOf(sheet)) {
      const frame = await frameOf(page);
      yield { side: frames.pageAt(page).side, frame, picture: await paintWhole(book, frame, width) };
    }
  };
}

export async function* show(command: Command): AsyncGenerator<object> {
  const { width: widthOption, out, split = false, reflow } = command.options;
  if (!widthOption || !out)
    throw new Error('Usage: inspect show BOOK --pages L --width W --out DIR [--split] [--reflow SIZE]');
  const width = wholeNumber(widthOption, 'The width', WIDEST);
  const textSize = reflow === undefined ? null : wholeNumber(reflow, 'The text size', LARGEST_TEXT);
  const book = await openInEngine(command);
  const sheets = chosenSheets(command, book.sheets.length);
  const shown = pagesOf(book, width, split, textSize);
  mkdirSync(out, { recursive: true });
  for (const sheet of sheets) {
    let [start, order] = [performance.now(), 0];
    for await (const { side, picture } of shown(sheet)) {
      const totalMs = performance.now() - start;
      writeFileSync(join(out, `${sheet + 1}${side === 'whole' ? '' : 'ab'[order++]}.ppm`), toPpm(picture));
      yield { page: sheet + 1, side, totalMs };
      start = performance.now();
    }
  }
}
