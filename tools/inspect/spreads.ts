import { createSplitFinder, cutAt, isSpreadShaped, surveySize, surveySpread } from '@reader/pages';
import { sheetsOf, wholeSheet } from '@reader/viewer/engine/documents/document.ts';
import { NEVER_CANCELLED, openBook } from './open.ts';
import type { Command } from './verb.ts';

export async function* spreads(command: Command): AsyncGenerator<object> {
  const book = await openBook(command);
  const sheets = await sheetsOf(book, NEVER_CANCELLED);
  const findSplit = createSplitFinder(sheets, async (sheet) =>
    surveySpread(await book.draw(wholeSheet(sheet, surveySize(sheets[sheet]!)), NEVER_CANCELLED)),
  );
  for (const [sheet, size] of sheets.entries()) {
    const { cut, tilt } = await findSplit(sheet, NEVER_CANCELLED);
    yield {
      page: sheet + 1,
      split: book.format === 'djvu' && isSpreadShaped(size),
      gutter: cutAt(cut, 0.5),
      cut,
      tilt,
    };
  }
}
