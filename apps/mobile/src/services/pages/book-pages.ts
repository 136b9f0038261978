import type { ReadingChoices } from '@reader/core';
import {
  appliedSplit,
  centreOf,
  clamp,
  paginate,
  type Pagination,
  type Place,
  type Rect,
  type Sheet,
  type SheetSplit,
} from '@reader/pages';
import { splitSettingsOf } from './choices';

/** A book's pages as the reader counts them, from 0. */
export interface BookPages extends Omit<Pagination, 'pageOf'> {
  sheets: readonly Sheet[];
  count: number;
  pageOf(place: Place): number;
  /** The page that holds the middle of a rectangle. */
  pageOfRect(sheet: number, rect: Rect): number;
  /** The top of a page. */
  placeOf(page: number): Place;
  /** The number printed on a page, where it is known and is not simply the page's position. */
  labelOf(page: number): string | null;
  /** The printed number, or else the position from 1. */
  nameOf(page: number): string;
  /** The page meant by what was typed: a printed number first, then a position from 1. */
  find(typed: string): number | null;
}

export function bookPagesOf(
  sheets: readonly Sheet[],
  splits: ReadonlyMap<number, SheetSplit>,
  choices: ReadingChoices,
): BookPages {
  const settings = splitSettingsOf(choices);
  const { pages, pagesOf, ...pagination } = paginate(sheets, settings);
  const pageOf = (place: Place): number => pagination.pageOf(place, splits.get(place.sheet)?.cut);
  const { printedPage } = choices;
  const firstNumber = printedPage && printedPage.number - pageOf(printedPage.place);

  function printedOn(page: number): string | undefined {
    if (firstNumber !== null) return firstNumber + page >= 1 ? String(firstNumber + page) : undefined;
    const shown = pages[page];
    // A sheet's label names both of its halves, and so neither.
    return shown?.side === 'whole' ? sheets[shown.sheet]?.label : undefined;
  }

  function placeOf(page: number): Place {
    const { sheet = 0, side = 'whole' } = pages[clamp(page, 0, pages.length - 1)] ?? {};
    const { top } = appliedSplit(sheet, settings, splits.get(sheet)).cut;
    return { sheet, x: { whole: 0.5, left: top / 2, right: (top + 1) / 2 }[side], y: 0 };
  }

  function find(typed: string): number | null {
    const wanted = typed.trim();
    const exact = pages.findIndex((_, page) => printedOn(page) === wanted);
    const labelled =
      exact >= 0 ? exact : pages.findIndex((_, page) => printedOn(page)?.toLowerCase() === wanted.toLowerCase());
    const page = labelled < 0 && /^\d+$/.test(wanted) ? Number(wanted) - 1 : labelled;
    return wanted !== '' && page >= 0 && page < pages.length ? page : null;
  }

  return {
    sheets,
    pages,
    count: pages.length,
    pagesOf,
    pageOf,
    pageOfRect: (sheet, rect) => pageOf({ sheet, ...centreOf(rect) }),
    placeOf,
    labelOf(page) {
      const printed = printedOn(page);
      return printed && printed !== String(page + 1) ? printed : null;
    },
    nameOf: (page) => printedOn(page) || String(page + 1),
    find,
  };
}
