import { cutAt, isSpreadShaped } from '@reader/pages';
import { openInEngine } from './engine.ts';
import { NEVER_CANCELLED } from './open.ts';
import type { Command } from './verb.ts';

export async function* spreads(command: Command): AsyncGenerator<object> {
  const book = await openInEngine(command);
  for (const [sheet, size] of book.sheets.entries()) {
    const { cut } = await book.findSplit(sheet, NEVER_CANCELLED);
    yield { page: sheet + 1, split: isSpreadShaped(size), gutter: cutAt(cut, 0.5), cut };
  }
}
