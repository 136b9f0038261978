import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDjvu } from '@reader/djvu';
import { fileSource } from './file-source.ts';
import { toPpm } from './ppm.ts';
import { chosenSheets, type Command, wholeNumber } from './verb.ts';

const WIDEST = 65_535;

export async function* render(command: Command): AsyncGenerator<object> {
  const { width: widthOption, out } = command.options;
  const askedWidth = widthOption === undefined ? null : wholeNumber(widthOption, 'The width', WIDEST);
  const book = await openDjvu(fileSource(command.path));
  let buffer = new Uint8ClampedArray();
  for (const sheet of chosenSheets(command, book.sheetCount)) {
    const start = performance.now();
    const decoded = await book.decode(sheet);
    const width = askedWidth ?? decoded.width;
    const height = Math.max(1, Math.round((width * decoded.height) / decoded.width));
    const picture = decoded.draw({ size: { width, height } }, buffer.length >= width * height * 4 ? buffer : undefined);
    const totalMs = performance.now() - start;
    buffer = new Uint8ClampedArray(picture.data.buffer);
    if (out) {
      mkdirSync(out, { recursive: true });
      writeFileSync(join(out, `${sheet + 1}.ppm`), toPpm(picture));
    }
    yield { page: sheet + 1, totalMs };
  }
}
