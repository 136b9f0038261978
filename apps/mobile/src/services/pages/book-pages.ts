import type { Book, ReadingChoices } from '@reader/core';
import {
  appliedSplit,
  centreOf,
  clamp,
  type Numbering,
  numberPages,
  paginate,
  type Pagination,
  type Place,
  type Rect,
  type SetNumber,
  type Sheet,
  type SheetSplit,
} from '@reader/pages';
import { splitSettingsOf } from './choices';

/** A book's pages as the reader counts them, from 0. */
export interface BookPages extends Omit<Pagination, 'pageOf'>, Numbering {
  sheets: readonly Sheet[];
  count: number;
  pageOf(place: Place): number;
  /** The page that holds the middle of a rectangle. */
  pageOfRect(sheet: number, rect: Rect): number;
  /** The top of a page. */
  placeOf(page: number): Place;
  /** What to cite for a place, or for the middle of a rectangle. */
  nameAt(place: Place): string;
  nameOfRect(sheet: number, rect: Rect): string;
}

function setNumbersOf({ printedPage, setNumbers }: ReadingChoices): SetNumber[] {
  if (!printedPage) return Object.values(setNumbers);
  // Only the top of a whole sheet is at its very middle.
  const { place, number } = printedPage;
  return [{ place, number: String(number), countsHalves: place.x !== 0.5 }, ...Object.values(setNumbers)];
}

export function bookPagesOf(
  sheets: readonly Sheet[],
  splits: ReadonlyMap<number, SheetSplit>,
  choices: ReadingChoices,
): BookPages {
  const settings = splitSettingsOf(choices);
  const { pages, pagesOf, ...pagination } = paginate(sheets, settings);
  const pageOf = (place: Place): number => pagination.pageOf(place, splits.get(place.sheet)?.cut);
  const numbering = numberPages(sheets, settings, { set: setNumbersOf(choices), found: choices.foundNumbers });
  const nameAt = (place: Place): string => numbering.nameAt(place, splits.get(place.sheet)?.cut);

  function placeOf(page: number): Place {
    const { sheet = 0, side = 'whole' } = pages[clamp(page, 0, pages.length - 1)] ?? {};
    const { top } = appliedSplit(sheet, settings, splits.get(sheet)).cut;
    return { sheet, x: { whole: 0.5, left: top / 2, right: (top + 1) / 2 }[side], y: 0 };
  }

  return {
    sheets,
    pages,
    count: pages.length,
    pagesOf,
    pageOf,
    pageOfRect: (sheet, rect) => pageOf({ sheet, ...centreOf(rect) }),
    placeOf,
    ...numbering,
    nameAt,
    nameOfRect: (sheet, rect) => nameAt({ sheet, ...centreOf(rect) }),
  };
}

/** For the book's record. Null where pages go by their positions. */
export function pageNameOf({ nameOf, last, count }: BookPages, page: number): Book['pageName'] {
  return nameOf(page) === String(page + 1) && last === String(count) ? null : { page: nameOf(page), last };
}
