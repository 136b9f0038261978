import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_CROP, DEFAULT_SPLIT } from '@reader/pages';
import { wholeOf } from '@reader/viewer/engine/documents/document.ts';
import { Findings } from '@reader/viewer/engine/findings.ts';
import { Frames } from '@reader/viewer/engine/frames.ts';
import { DAY_COLOURS } from '@reader/viewer/protocol';
import { openInEngine } from './engine.ts';
import { NEVER_CANCELLED } from './open.ts';
import { toPpm } from './ppm.ts';
import { chosenSheets, type Command, wholeNumber } from './verb.ts';

const WIDEST = 4096;

export async function* show(command: Command): AsyncGenerator<object> {
  const { width: widthOption, out, split = false } = command.options;
  if (!widthOption || !out) throw new Error('Usage: inspect show BOOK --pages L --width W --out DIR [--split]');
  const width = wholeNumber(widthOption, 'The width', WIDEST);
  const book = await openInEngine(command);
  const sheets = chosenSheets(command, book.sheets.length);
  const view = { split: { ...DEFAULT_SPLIT, enabled: split }, crop: DEFAULT_CROP };
  const frames = new Frames(new Findings({ ...book, release: book.close }, {}, () => {}), view);
  mkdirSync(out, { recursive: true });
  for (const sheet of sheets) {
    for (const [order, page] of frames.pagination.pagesOf(sheet).entries()) {
      const start = performance.now();
      const frame = await frames.settle(page, NEVER_CANCELLED);
      const size = { width, height: Math.max(1, Math.round((width * frame.size.height) / frame.size.width)) };
      const request = { frame, size, tile: wholeOf(size), colours: DAY_COLOURS };
      const picture = await book.run('pixels', sheet, request, NEVER_CANCELLED);
      const totalMs = performance.now() - start;
      const { side } = frames.pageAt(page);
      writeFileSync(join(out, `${sheet + 1}${side === 'whole' ? '' : 'ab'[order]}.ppm`), toPpm(picture));
      yield { page: sheet + 1, side, totalMs };
    }
  }
}
