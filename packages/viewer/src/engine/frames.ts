import {
  appliedSplit,
  AS_SCANNED,
  autoFrame,
  autoInsets,
  chosenCut,
  cropFrame,
  cropModeOf,
  type CropSample,
  type CropSettings,
  type Cut,
  frameOf,
  type Insets,
  isOddPage,
  manualInsets,
  type MeasuredPage,
  NO_INSETS,
  type Page,
  type PageFrame,
  pageKey,
  type PageShape,
  paginate,
  type Pagination,
  type Place,
  type PrintLayout,
  sampledPages,
} from '@reader/pages';
import pLimit from 'p-limit';
import type { View } from '../protocol/index.ts';
import type { Findings } from './findings.ts';

/** One for each worker. A worker that took turns between sheets would decode each again for every step. */
const EXAMINED_AT_ONCE = 2;

export interface PrintedPage extends MeasuredPage {
  print: PrintLayout;
}

const sampleOf = ({ frame: { size, sheetSize }, print: { box, outliers } }: PrintedPage): CropSample => ({
  frame: { size, sheetSize },
  print: { box, outliers },
});

/**
 * The frames of a book's pages under one choice of split and crop. A frame is an estimate until its gutter, shape and
 * print have been found. Then it is settled, and never changes again.
 */
export class Frames {
  readonly pagination: Pagination;
  private readonly findings: Findings;
  private readonly view: Pick<View, 'split' | 'crop'>;
  private readonly settled = new Map<number, PageFrame>();
  private readonly samples = new Map<string, Promise<CropSample[]>>();
  private readonly inTurn = pLimit(EXAMINED_AT_ONCE);
  private readonly lifetime = new AbortController();
  private firstAutoInsets: Insets | undefined;

  constructor(findings: Findings, view: Frames['view']) {
    this.findings = findings;
    this.view = view;
    this.pagination = paginate(findings.book.sheets, view.split);
  }

  pageAt(page: number): Page {
    const found = this.pagination.pages[page];
    if (!found) throw new RangeError(`The book has no page ${page + 1}`);
    return found;
  }

  pageOf(place: Place): number {
    return this.pagination.pageOf(place, this.findings.splits.get(place.sheet)?.cut);
  }

  cutOf(sheet: number): Cut {
    return appliedSplit(sheet, this.view.split, this.findings.splits.get(sheet)).cut;
  }

  isSettled(page: number): boolean {
    return (
      this.settled.has(page) || (this.cropModeOf(page) !== 'auto' && !this.lacksGutter(page) && !!this.shapeOf(page))
    );
  }

  at(page: number): PageFrame {
    const known = this.settled.get(page);
    if (known) return known;
    const isManual = this.cropModeOf(page) === 'manual';
    const insets = isManual ? manualInsets(this.view.crop, page, this.pageAt(page).side) : this.firstAutoInsets;
    const frame = cropFrame(this.wholeFrame(page), insets ?? NO_INSETS);
    if (this.isSettled(page)) this.settled.set(page, frame);
    return frame;
  }

  /** A sheet that can't be examined keeps its estimate, and painting it then says what is wrong. */
  async settle(page: number, signal: AbortSignal): Promise<PageFrame> {
    if (this.isSettled(page)) return this.at(page);
    const frame = await this.examine(page, signal).catch(() => this.at(page));
    signal.throwIfAborted();
    if (!this.settled.has(page)) this.settled.set(page, frame);
    return this.at(page);
  }

  async uncropped(page: number, signal: AbortSignal): Promise<PageFrame> {
    const { sheet, side } = this.pageAt(page);
    if (this.lacksGutter(page)) await this.findings.split(sheet, signal);
    if (!this.shapeOf(page)) await this.findings.findShape({ sheet, side, cut: this.cutOf(sheet) }, signal);
    return this.wholeFrame(page);
  }

  async printed(page: number, signal: AbortSignal): Promise<PrintedPage> {
    const frame = await this.uncropped(page, signal);
    return { frame, print: await this.findings.print(frame, signal) };
  }

  close(): void {
    this.lifetime.abort();
  }

  private async examine(page: number, signal: AbortSignal): Promise<PageFrame> {
    if (this.cropModeOf(page) !== 'auto') return this.uncropped(page, signal).then(() => this.at(page));
    // The page's own sheet comes last, so that it is still decoded when it is painted.
    const sampled = this.samplesFor(page);
    const findOwn = (): Promise<PrintedPage> => this.printed(page, signal);
    const isSample = sampledPages(this.pagination.pages, page).includes(page);
    const [samples, own] = await Promise.all([sampled, isSample ? sampled.then(findOwn) : this.inTurn(findOwn)]);
    this.firstAutoInsets ??= autoInsets(own, samples);
    return autoFrame(own, samples);
  }

  /** Many pages wait for the same samples, so no one page's cancellation stops them. */
  private samplesFor(page: number): Promise<CropSample[]> {
    const { side } = this.pageAt(page);
    const kind = `${side} ${isOddPage(page, side)}`;
    const samples = this.samples.get(kind) ?? this.findSamples(kind, page);
    this.samples.set(kind, samples);
    return samples;
  }

  private async findSamples(kind: string, near: number): Promise<CropSample[]> {
    const { split } = this.view;
    const sampled = sampledPages(this.pagination.pages, near);
    const settingsOf = (page: Page): unknown => [page, chosenCut(page.sheet, split), split.tilts?.[pageKey(page)]];
    const basis = JSON.stringify([split.straighten, sampled.map((page) => settingsOf(this.pageAt(page)))]);
    const known = this.findings.knownSamples(kind, basis);
    if (known) return known;
    const furthestFirst = [...sampled].sort((a, b) => Math.abs(b - near) - Math.abs(a - near));
    const examine = (page: number): Promise<CropSample | never[]> =>
      this.printed(page, this.lifetime.signal).then(sampleOf, () => []);
    const samples = (await this.inTurn.map(furthestFirst, examine)).flat();
    // A sample that failed may be read another time.
    if (samples.length === sampled.length) this.findings.keepSamples(kind, basis, samples);
    return samples;
  }

  private cropModeOf(page: number): CropSettings['mode'] {
    return cropModeOf(this.view.crop, this.pageAt(page).side);
  }

  private lacksGutter(page: number): boolean {
    const { sheet, side } = this.pageAt(page);
    return side !== 'whole' && !this.findings.splits.has(sheet) && !chosenCut(sheet, this.view.split);
  }

  /** Undefined until it has been found. */
  private shapeOf(page: number): PageShape | undefined {
    const found = this.pageAt(page);
    const { straighten, tilts } = this.view.split;
    const shape = straighten ? this.findings.knownShape({ ...found, cut: this.cutOf(found.sheet) }) : AS_SCANNED;
    return shape && { ...shape, tilt: tilts?.[pageKey(found)] ?? shape.tilt };
  }

  private wholeFrame(page: number): PageFrame {
    const found = this.pageAt(page);
    const size = this.findings.book.sheets[found.sheet]!;
    return frameOf(found, size, { cut: this.cutOf(found.sheet), ...this.shapeOf(page) });
  }
}
