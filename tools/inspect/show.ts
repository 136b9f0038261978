import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_CROP, DEFAULT_SPLIT, type PageFrame, type Picture, reflowPage } from '@reader/pages';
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

export async function* show(command: Command): AsyncGenerator<object> {
  const { width: widthOption, out, split = false, reflow } = command.options;
  if (!widthOption || !out)
    throw new Error('Usage: inspect show BOOK --pages L --width W --out DIR [--split] [--reflow SIZE]');
  const width = wholeNumber(widthOption, 'The width', WIDEST);
  const textSize = reflow === undefined ? null : wholeNumber(reflow, 'The text size', LARGEST_TEXT);
  const book = await openInEngine(command);
  const sheets = chosenSheets(command, book.sheets.length);
  const view = { split: { ...DEFAULT_SPLIT, enabled: split }, crop: DEFAULT_CROP };
  const frames = new Frames(new Findings({ ...book, release: book.close }, {}, () => {}), view);
  async function frameOf(page: number): Promise<PageFrame> {
    if (textSize === null) return frames.settle(page, NEVER_CANCELLED);
    const printed = await frames.uncropped(page, NEVER_CANCELLED);
    return reflowPage(printed, await book.analyse(printed, NEVER_CANCELLED), { ...SCREEN, textSize });
  }
  mkdirSync(out, { recursive: true });
  for (const sheet of sheets) {
    for (const [order, page] of frames.pagination.pagesOf(sheet).entries()) {
      const start = performance.now();
      const picture = await paintWhole(book, await frameOf(page), width);
      const totalMs = performance.now() - start;
      const { side } = frames.pageAt(page);
      writeFileSync(join(out, `${sheet + 1}${side === 'whole' ? '' : 'ab'[order]}.ppm`), toPpm(picture));
      yield { page: sheet + 1, side, totalMs };
    }
  }
}
