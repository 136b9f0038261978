import {
  cropFrame,
  type Cut,
  NO_INSETS,
  type Page,
  type PageFrame,
  type Place,
  pointOnPage,
  type Rect,
  type ReflowedFrame,
  type ReflowOptions,
  reflowPage,
  type Size,
} from '@reader/pages';
import { LRUCache } from 'lru-cache';
import type { Frames } from '../../engine/frames.ts';
import { type Screenful, screenfulAround, screenfulsOf } from '../reflow/screenfuls.ts';
import { SCREENFUL_MARGIN, type WrappedShape } from './camera.ts';
import { facingGroups } from './facing.ts';
import { KEPT_PAGES, type PrintedPages } from './printed-pages.ts';

/** Screenful k of a reflowed page is numbered `page + (k + 1) / SCREENFULS_TO_A_PAGE`. */
const SCREENFULS_TO_A_PAGE = 1024;
/** How much of a blank half shows in a column. */
const BLANK_SHARE = 0.1;

/** All that decides how pages are shown, besides their split and crop. */
export interface Arrangement {
  continuous: boolean;
  facing: boolean;
  /** `height` is the screen's. Null shows pages as printed. */
  wrapping: Required<ReflowOptions> | null;
}

/** A place that should show this far below the top of the screen, in CSS pixels. */
export interface Anchor {
  place: Place;
  offset: number;
}

interface WrappedPage {
  frame: ReflowedFrame;
  /** None in a column. */
  screenfuls: Screenful[];
}

export interface PageSources {
  printed: PrintedPages;
  sheets: readonly Size[];
  hasMarks(page: Page): boolean;
}

/**
 * A book's pages in one arrangement. Where reflowed pages turn, each screenful is shown as a page of its own, numbered
 * by a fraction after its page's number. Every method takes such a number too.
 */
export class ShownPages {
  readonly printed: Frames;
  readonly arrangement: Arrangement;
  readonly anchor: Anchor | undefined;
  private readonly sources: PageSources;
  private readonly groups: (readonly number[])[];
  private readonly wrapped = new LRUCache<number, WrappedPage>({ max: KEPT_PAGES });
  private readonly strips = new Map<number, PageFrame>();

  constructor(sources: PageSources, arrangement: Arrangement, anchor?: Anchor) {
    this.sources = sources;
    this.printed = sources.printed.frames;
    this.arrangement = arrangement;
    this.anchor = anchor;
    this.groups = arrangement.facing ? facingGroups(this.printed.pagination.pages, sources.sheets) : [];
  }

  get count(): number {
    return this.printed.pagination.pages.length;
  }

  pageAt(page: number): Page {
    return this.printed.pageAt(Math.floor(page));
  }

  /** The page, or the screenful, that shows a place. */
  pageOf(place: Place): number {
    const page = this.printed.pageOf(place);
    const wrapped = this.wrap(page);
    if (!wrapped?.screenfuls[0]) return page;
    const y = place.y <= 0 ? 0 : pointOnPage(wrapped.frame, place).y * wrapped.frame.size.height;
    return numberOf(page, screenfulAround(wrapped.screenfuls, y));
  }

  /** A page's first or last screenful, once it has any. A screenful is its own. */
  endOf(page: number, end: 'head' | 'foot'): number {
    const count = this.wrap(Math.floor(page))?.screenfuls.length ?? 0;
    if (count === 0) return Math.floor(page);
    return Number.isInteger(page) ? numberOf(page, end === 'head' ? 0 : count - 1) : page;
  }

  beside(page: number, by: 1 | -1): number | null {
    const whole = Math.floor(page);
    const index = indexOf(page) + by;
    if (page !== whole && this.wrap(whole)?.screenfuls[index]) return numberOf(whole, index);
    return whole + by >= 0 && whole + by < this.count ? this.endOf(whole + by, by > 0 ? 'head' : 'foot') : null;
  }

  groupOf(page: number): readonly number[] {
    return this.groups[page] ?? [page];
  }

  cutOf(sheet: number): Cut {
    return this.printed.cutOf(sheet);
  }

  isSettled(page: number): boolean {
    const whole = Math.floor(page);
    if (this.wrap(whole)) return true;
    if (this.arrangement.wrapping && !this.sources.printed.analysisOf(whole)) return false;
    return this.printed.isSettled(whole) && (!this.mayBeStrip(whole) || this.sources.printed.blocksOf(whole) !== null);
  }

  /** An estimate until the page is settled. A screenful has the frame of its whole page. */
  at(page: number): PageFrame {
    const whole = Math.floor(page);
    const frame = this.wrap(whole)?.frame ?? this.printed.at(whole);
    const { printed, hasMarks } = this.sources;
    if (frame.reflow || !this.mayBeStrip(whole) || !printed.isBlank(whole) || hasMarks(this.pageAt(page))) return frame;
    if (!this.strips.has(whole)) this.strips.set(whole, cropFrame(frame, { ...NO_INSETS, bottom: 1 - BLANK_SHARE }));
    return this.strips.get(whole)!;
  }

  /** Null for a page that shows as printed. */
  wrappedShapeOf(page: number): WrappedShape | null {
    const { wrapping, continuous } = this.arrangement;
    const wrapped = this.wrap(Math.floor(page));
    if (wrapped) return { size: wrapped.frame.size, screenful: wrapped.screenfuls[indexOf(page)] ?? null };
    if (!wrapping || !continuous || this.sources.printed.analysisOf(page)) return null;
    return { size: { width: wrapping.width, height: 2 * wrapping.height }, screenful: null };
  }

  /** The part of `at(page)` that shows, in fractions of its height. */
  rangeOf(page: number): { top: number; bottom: number } {
    const { size, screenful } = this.wrappedShapeOf(page) ?? {};
    if (!size || !screenful) return { top: -Infinity, bottom: Infinity };
    return { top: screenful.top / size.height, bottom: screenful.bottom / size.height };
  }

  async settle(page: number, signal: AbortSignal): Promise<PageFrame> {
    const whole = Math.floor(page);
    const { printed } = this.sources;
    if (this.arrangement.wrapping) await printed.analyse(whole, signal);
    if (this.wrap(whole)) return this.at(page);
    await (this.mayBeStrip(whole) ? printed.findBlocks(whole, signal) : this.printed.settle(whole, signal));
    return this.at(page);
  }

  /** The page's print in reading order, in fractions of the page as shown. Null until `findBlocks` has ended. */
  blocksOf(page: number): readonly Rect[] | null {
    const whole = Math.floor(page);
    return this.wrap(whole) ? REFLOWED_PRINT : this.sources.printed.blocksOf(whole);
  }

  async findBlocks(page: number, signal: AbortSignal): Promise<void> {
    const frame = await this.settle(page, signal);
    if (!frame.reflow) await this.sources.printed.findBlocks(Math.floor(page), signal);
  }

  private mayBeStrip(page: number): boolean {
    return this.arrangement.continuous && this.printed.pageAt(page).side !== 'whole';
  }

  /** Wrapping is cheap, so it is done as soon as it is asked for. A page with no prose stays as printed. */
  private wrap(page: number): WrappedPage | null {
    const { wrapping, continuous } = this.arrangement;
    const known = wrapping && this.wrapped.get(page);
    if (!wrapping || known) return known ?? null;
    const { frame: printed, layout } = this.sources.printed.analysisOf(page) ?? {};
    if (!printed || !layout?.hasProse) return null;
    const room = Math.max(1, wrapping.height - 2 * SCREENFUL_MARGIN);
    const frame = reflowPage(printed, layout, { ...wrapping, height: room });
    const { anchor } = this;
    const held =
      anchor && anchor.place.y > 0 && this.printed.pageOf(anchor.place) === page
        ? { y: pointOnPage(frame, anchor.place).y * frame.size.height, offset: anchor.offset - SCREENFUL_MARGIN }
        : undefined;
    const screenfuls = continuous ? [] : screenfulsOf(frame.reflow.breaks, room, held);
    this.wrapped.set(page, { frame, screenfuls: screenfuls.slice(0, SCREENFULS_TO_A_PAGE - 1) });
    return this.wrapped.get(page)!;
  }
}

/** Between the margins of a reflowed page. */
const REFLOWED_PRINT: readonly Rect[] = [{ x: 0.04, y: 0, w: 0.92, h: 1 }];

const numberOf = (page: number, screenful: number): number => page + (screenful + 1) / SCREENFULS_TO_A_PAGE;

const indexOf = (page: number): number => (page % 1) * SCREENFULS_TO_A_PAGE - 1;
