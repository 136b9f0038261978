import {
  type CropSample,
  frameKey,
  type PageFrame,
  pageKey,
  type PageShape,
  type PrintLayout,
  type SheetSplit,
} from '@reader/pages';
import type { KeptSamples } from '../protocol/index.ts';
import type { OpenBook, ShapeRequest } from './open-book.ts';

const shapeKey = ({ cut, ...page }: ShapeRequest): string =>
  page.side === 'whole' ? pageKey(page) : `${pageKey(page)}:${cut.top}:${cut.bottom}`;

/** What is worth keeping between openings: what earlier ones found, and who is told of more. */
interface Keeping {
  splits?: Record<string, SheetSplit>;
  cropSamples?: KeptSamples;
  onSplit?(sheet: number, split: SheetSplit): void;
  onCropSamples?(all: KeptSamples): void;
}

/** What the pixels of one book have told so far. It outlives any change of view. */
export class Findings {
  readonly book: OpenBook;
  readonly splits = new Map<number, SheetSplit>();
  private readonly shapes = new Map<string, PageShape>();
  private readonly prints = new Map<string, PrintLayout>();
  private readonly keeping: Keeping;
  private cropSamples: KeptSamples;

  constructor(book: OpenBook, keeping: Keeping = {}) {
    this.book = book;
    this.keeping = keeping;
    this.cropSamples = keeping.cropSamples ?? {};
    // Version 0.1 kept a tilt with each gutter, and its cuts could shave pale print. Those are found again.
    for (const [sheet, split] of Object.entries(keeping.splits ?? {}))
      if (!('tilt' in split)) this.splits.set(Number(sheet), split);
  }

  async split(sheet: number, signal: AbortSignal): Promise<SheetSplit> {
    const split = this.splits.get(sheet) ?? (await this.book.findSplit(sheet, signal));
    if (!this.splits.has(sheet)) {
      this.splits.set(sheet, split);
      this.keeping.onSplit?.(sheet, split);
    }
    return split;
  }

  knownShape(request: ShapeRequest): PageShape | undefined {
    return this.shapes.get(shapeKey(request));
  }

  async findShape(request: ShapeRequest, signal: AbortSignal): Promise<void> {
    if (!this.knownShape(request)) this.shapes.set(shapeKey(request), await this.book.findShape(request, signal));
  }

  async print(frame: PageFrame, signal: AbortSignal): Promise<PrintLayout> {
    const print = this.prints.get(frameKey(frame)) ?? (await this.book.findPrint(frame, signal));
    this.prints.set(frameKey(frame), print);
    return print;
  }

  knownSamples(kind: string, basis: string): CropSample[] | undefined {
    const kept = this.cropSamples[kind];
    return kept?.basis === basis ? kept.samples : undefined;
  }

  keepSamples(kind: string, basis: string, samples: CropSample[]): void {
    this.cropSamples = { ...this.cropSamples, [kind]: { basis, samples } };
    this.keeping.onCropSamples?.(this.cropSamples);
  }
}
