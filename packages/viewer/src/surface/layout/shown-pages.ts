import { type Cut, type Page, type PageFrame, type Place, type Rect, rectOnPage, rectOnSheet } from '@reader/pages';
import type { Findings } from '../../engine/findings.ts';
import { Frames } from '../../engine/frames.ts';
import type { View } from '../../protocol/index.ts';

/** A book's pages as one view shows them, and what has been found out about each so far. */
export class ShownPages {
  readonly printed: Frames;
  private readonly blocks = new Map<number, Rect[]>();

  constructor(findings: Findings, view: Pick<View, 'split' | 'crop'>) {
    this.printed = new Frames(findings, view);
  }

  get count(): number {
    return this.printed.pagination.pages.length;
  }

  pageAt(page: number): Page {
    return this.printed.pageAt(page);
  }

  pageOf(place: Place): number {
    return this.printed.pageOf(place);
  }

  cutOf(sheet: number): Cut {
    return this.printed.cutOf(sheet);
  }

  isSettled(page: number): boolean {
    return this.printed.isSettled(page);
  }

  /** An estimate until the page is settled. */
  at(page: number): PageFrame {
    return this.printed.at(page);
  }

  settle(page: number, signal: AbortSignal): Promise<PageFrame> {
    return this.printed.settle(page, signal);
  }

  /** The page's print in reading order, in fractions of the page as shown. Null until `findBlocks` has ended. */
  blocksOf(page: number): readonly Rect[] | null {
    return this.blocks.get(page) ?? null;
  }

  /** A page that can't be examined has none. */
  async findBlocks(page: number, signal: AbortSignal): Promise<void> {
    if (this.blocks.has(page)) return;
    const frame = await this.settle(page, signal);
    const found = await this.printed.printed(page, signal).catch(() => null);
    signal.throwIfAborted();
    const blocks = found?.print.columns
      .filter((block) => !isRunningHead(block))
      .map((column) => rectOnPage(frame, rectOnSheet(found.frame, column)));
    this.blocks.set(page, blocks?.flatMap(partOnPage) ?? []);
  }

  close(): void {
    this.printed.close();
  }
}

/** One line in the top margin, or a page number in the bottom one, is not worth a step. */
const isRunningHead = ({ y, w, h }: Rect): boolean => h < 0.02 && (y + h < 0.08 || (y > 0.85 && w < 0.06));

/** A manual crop may cut a block, or leave it out. */
function partOnPage({ x, y, w, h }: Rect): Rect[] {
  const [left, top] = [Math.max(0, x), Math.max(0, y)];
  const part = { x: left, y: top, w: Math.min(1, x + w) - left, h: Math.min(1, y + h) - top };
  return part.w > 0 && part.h > 0 ? [part] : [];
}
