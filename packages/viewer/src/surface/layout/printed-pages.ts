import { type PageFrame, type PageLayout, type Rect, rectOnPage, rectOnSheet } from '@reader/pages';
import { LRUCache } from 'lru-cache';
import type { Findings } from '../../engine/findings.ts';
import { Frames } from '../../engine/frames.ts';
import type { View } from '../../protocol/index.ts';

/** More than any screen and its look-ahead hold. */
export const KEPT_PAGES = 40;

export interface AnalysedPage {
  frame: PageFrame;
  /** Null if the page can't be examined. */
  layout: PageLayout | null;
}

/** What is found out about the pages of one split and crop. It outlives any change of size or turn mode. */
export class PrintedPages {
  readonly frames: Frames;
  private readonly findings: Findings;
  private readonly isCroppedByHand: boolean;
  private readonly blocks = new Map<number, Rect[]>();
  private readonly blanks = new Set<number>();
  private readonly analysed = new LRUCache<number, AnalysedPage>({ max: KEPT_PAGES });

  constructor(findings: Findings, view: Pick<View, 'split' | 'crop'>) {
    this.findings = findings;
    this.frames = new Frames(findings, view);
    this.isCroppedByHand = view.crop.mode === 'manual';
  }

  /** The page's print in reading order, in fractions of its settled frame. Null until `findBlocks` has ended. */
  blocksOf(page: number): readonly Rect[] | null {
    return this.blocks.get(page) ?? null;
  }

  /** False until `findBlocks` has ended. */
  isBlank(page: number): boolean {
    return this.blanks.has(page);
  }

  /** A page that can't be examined has none. */
  async findBlocks(page: number, signal: AbortSignal): Promise<void> {
    if (this.blocks.has(page)) return;
    const frame = await this.frames.settle(page, signal);
    const found = await this.frames.printed(page, signal).catch(() => null);
    signal.throwIfAborted();
    const blocks = found?.print.columns
      .filter((block) => !isRunningHead(block))
      .map((block) => rectOnPage(frame, rectOnSheet(found.frame, block)));
    this.blocks.set(page, blocks?.flatMap(partOnPage) ?? []);
    if (found?.print.box === null) this.blanks.add(page);
  }

  analysisOf(page: number): AnalysedPage | undefined {
    return this.analysed.get(page);
  }

  /** Analysis finds the print by itself, so it waits for no auto-crop. */
  async analyse(page: number, signal: AbortSignal): Promise<AnalysedPage> {
    const known = this.analysed.get(page);
    if (known) return known;
    const { frames } = this;
    const finding = this.isCroppedByHand ? frames.settle(page, signal) : frames.uncropped(page, signal);
    const frame = await finding.catch(() => frames.at(page));
    const layout = await this.findings.book.analyse(frame, signal).catch(() => null);
    signal.throwIfAborted();
    if (!this.analysed.has(page)) this.analysed.set(page, { frame, layout });
    return this.analysed.get(page)!;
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
