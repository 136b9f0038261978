import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_PICTURE_PIXELS, wholeSheet } from '@reader/viewer/engine/documents/document.ts';
import { NEVER_CANCELLED, openBook } from './open.ts';
import { toPpm } from './ppm.ts';
import { chosenSheets, type Command, wholeNumber } from './verb.ts';

const WIDEST = 65_535;
/** Without `--width`, a PDF is drawn at a pixel a point, but no wider than this. */
const POSTER_WIDTH = 2400;

export async function* render(command: Command): AsyncGenerator<object> {
  const { width: widthOption, out } = command.options;
  const askedWidth = widthOption === undefined ? null : wholeNumber(widthOption, 'The width', WIDEST);
  const book = await openBook(command);
  const sizes = await book.sizes(NEVER_CANCELLED);
  let buffer = new Uint8ClampedArray();
  for (const sheet of chosenSheets(command, book.sheetCount)) {
    const start = performance.now();
    // Drawing a sheet that has no size fails with the cause.
    const stored = sizes[sheet] ?? { width: 1, height: 1 };
    const width =
      askedWidth ?? (book.format === 'pdf' ? Math.min(Math.ceil(stored.width), POSTER_WIDTH) : stored.width);
    const height = Math.max(1, Math.round((width * stored.height) / stored.width));
    if (book.format === 'pdf' && width * height > MAX_PICTURE_PIXELS) throw new Error('The picture would be too large');
    const into = buffer.length >= width * height * 4 ? buffer : undefined;
    const { data } = await book.draw(wholeSheet(sheet, { width, height }), NEVER_CANCELLED, into);
    const totalMs = performance.now() - start;
    buffer = new Uint8ClampedArray(data.buffer as ArrayBuffer);
    if (out) {
      mkdirSync(out, { recursive: true });
      writeFileSync(join(out, `${sheet + 1}.ppm`), toPpm({ data, width, height }));
    }
    yield { page: sheet + 1, totalMs };
  }
}
