import { clamp, type Point, type Size } from './geometry.ts';
import type { Place } from './sheet.ts';
import { CENTRE_SPLIT, type Cut, type SplitSettings } from './split-settings.ts';

const SPREAD_RATIO = 1.2;

export type Side = 'whole' | 'left' | 'right';

/** What the reader sees and counts: a whole sheet, or one half of a split one. */
export interface Page {
  sheet: number;
  side: Side;
}

/** Names a page in a way that outlasts any change to the split of other sheets. */
export const pageKey = ({ sheet, side }: Page): string => `${sheet}:${side}`;

/** Pages are numbered from 0 here, and shown from 1. */
export interface Pagination {
  pages: readonly Page[];
  /** The one or two pages of a sheet, in reading order. */
  pagesOf(sheet: number): number[];
  /** `found` is the sheet's own gutter, where it is known. The place (0, 0) means the sheet's start, in either direction. */
  pageOf(place: Place, found?: Cut): number;
}

export const isSpreadShaped = ({ width, height }: Size): boolean => width > SPREAD_RATIO * height;

export function isSplit(size: Size, sheet: number, settings: SplitSettings): boolean {
  const override = settings.overrides[sheet];
  return settings.enabled && (override ? override.kind === 'split' : isSpreadShaped(size));
}

/** The cut that the reader set for this sheet, if any. It outranks the gutter that was found. */
export function chosenCut(sheet: number, settings: SplitSettings): Cut | null {
  const override = settings.overrides[sheet];
  return (override?.kind === 'split' ? override.cut : null) ?? settings.cutForAll;
}

export const cutAt = (cut: Cut, y: number): number => cut.top + (cut.bottom - cut.top) * y;

export const sideOf = ({ x, y }: Point, cut: Cut): 'left' | 'right' => (x < cutAt(cut, y) ? 'left' : 'right');

/** Needs only sheet sizes, so the page count is known before anything is decoded. */
export function paginate(sheets: readonly Size[], settings: SplitSettings): Pagination {
  const halves: Side[] = settings.direction === 'rtl' ? ['right', 'left'] : ['left', 'right'];
  const pages: Page[] = [];
  const firstPages = sheets.map((size, sheet) => {
    const first = pages.length;
    for (const side of isSplit(size, sheet, settings) ? halves : (['whole'] as const)) pages.push({ sheet, side });
    return first;
  });

  function pagesOf(sheet: number): number[] {
    const first = firstPages[clamp(sheet, 0, sheets.length - 1)] ?? 0;
    return (pages[first]?.side ?? 'whole') === 'whole' ? [first] : [first, first + 1];
  }

  function pageOf(place: Place, found = CENTRE_SPLIT.cut): number {
    const [first = 0, second] = pagesOf(place.sheet);
    if (place.x === 0 && place.y === 0) return first;
    const side = sideOf(place, chosenCut(place.sheet, settings) ?? found);
    return second === undefined || side === halves[0] ? first : second;
  }

  return { pages, pagesOf, pageOf };
}
