import { createSplitFinder, cutAt, isSpreadShaped, surveySize, surveySpread } from '@reader/pages';
import { openDjvuDocument } from '@reader/viewer/engine/documents/djvu.ts';
import { wholeSheet } from '@reader/viewer/engine/documents/document.ts';
import { fileSource } from './file-source.ts';
import type { Command } from './verb.ts';

export async function* spreads({ path }: Command): AsyncGenerator<object> {
  const { signal } = new AbortController();
  const book = await openDjvuDocument(fileSource(path));
  const sheets = await book.sheets(signal);
  const findSplit = createSplitFinder(sheets, async (sheet) =>
    surveySpread(await book.draw(wholeSheet(sheet, surveySize(sheets[sheet]!)), signal)),
  );
  for (const [sheet, size] of sheets.entries()) {
    const { cut, tilt } = await findSplit(sheet, signal);
    yield { page: sheet + 1, split: isSpreadShaped(size), gutter: cutAt(cut, 0.5), cut, tilt };
  }
}
