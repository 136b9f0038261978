import { frameKey, type PageFrame, type PrintLayout, type SheetSplit } from '@reader/pages';
import type { OpenBook } from './open-book.ts';

/** What the pixels of one book have told so far. It outlives any change of view. */
export class Findings {
  readonly book: OpenBook;
  readonly splits = new Map<number, SheetSplit>();
  private readonly prints = new Map<string, PrintLayout>();
  private readonly onSplit: (sheet: number, split: SheetSplit) => void;

  constructor(book: OpenBook, known: Record<string, SheetSplit>, onSplit: Findings['onSplit']) {
    this.book = book;
    this.onSplit = onSplit;
    for (const [sheet, split] of Object.entries(known)) this.splits.set(Number(sheet), split);
  }

  async split(sheet: number, signal: AbortSignal): Promise<SheetSplit> {
    const split = this.splits.get(sheet) ?? (await this.book.findSplit(sheet, signal));
    if (!this.splits.has(sheet)) {
      this.splits.set(sheet, split);
      this.onSplit(sheet, split);
    }
    return split;
  }

  async print(frame: PageFrame, signal: AbortSignal): Promise<PrintLayout> {
    const print = this.prints.get(frameKey(frame)) ?? (await this.book.findPrint(frame, signal));
    this.prints.set(frameKey(frame), print);
    return print;
  }
}
