import { isSpreadShaped, type Pagination, paginate } from '../pagination.ts';
import type { Place, Sheet } from '../sheet.ts';
import type { Cut, SheetOverride, SplitSettings } from '../split-settings.ts';
import { labelsOf } from './file-labels.ts';
import type { FoundNumbers } from './find-numbers.ts';
import { countedOn, uniqueNames, withSetNumbers } from './names.ts';
import { parseNumeral, withPlainDigits } from './numerals.ts';

/** A printed number that the reader set. */
export interface SetNumber {
  place: Place;
  number: string;
  /** Each spread of the book held two printed pages when it was set, and so goes on doing with Split off. */
  countsHalves: boolean;
}

export interface NumberSources {
  set: readonly SetNumber[];
  found: FoundNumbers | null;
}

/** The one name of each page: shown, cited and typed. It is the printed number where that is known. */
export interface Numbering {
  /** A spread that is shown whole has the numbers of both halves: "112–113". */
  nameOf(page: number): string;
  /** The number of the half that holds a place, split or not. */
  nameAt(place: Place, found?: Cut): string;
  /** The page of that name. */
  find(typed: string): number | null;
  /** The lowest and highest plain numbers. */
  first: string;
  last: string;
  /** Some name can't be typed on a keypad. */
  hasLetters: boolean;
  countsHalves: boolean;
}

const TWO_HALVES: SheetOverride = { kind: 'split', cut: null };

/** The pages as they were printed, whatever is on show. */
function printedPages(
  sheets: readonly Sheet[],
  settings: SplitSettings,
  isTwo: (sheet: number) => boolean,
): Pagination {
  const overrides = sheets.map((_, sheet): [number, SheetOverride] => {
    const chosen = settings.overrides[sheet];
    return [sheet, !isTwo(sheet) ? { kind: 'whole' } : chosen?.kind === 'split' ? chosen : TWO_HALVES];
  });
  return paginate(sheets, { ...settings, enabled: true, overrides: Object.fromEntries(overrides) });
}

/** What the file's labels or its text give each printed page. */
function knownNumbers(sheets: readonly Sheet[], { pages }: Pagination, found: FoundNumbers | null): string[] {
  const labels = labelsOf(sheets);
  // A sheet's label names both of its halves, and so neither.
  const labelled = pages.map(({ sheet, side }) => (side === 'whole' && labels?.[sheet]) || '');
  // A stamp that counts the sheets says nothing of their halves.
  const isPosition = found?.every(
    ([only, second], sheet) => second === undefined && [String(sheet + 1), ''].includes(only!),
  );
  if (!found || isPosition || labelled.filter(Boolean).length > pages.length / 2) return labelled;
  return pages.map(({ sheet, side }) => {
    const [left = '', right] = found[sheet] ?? [];
    return side === 'whole' ? left : right === undefined ? '' : side === 'left' ? left : right;
  });
}

const asTyped = (name: string): string => withPlainDigits(name).replace(/\s/g, '').replace(/[‐-―]/g, '-');
/** From strict to lenient, since "i" and "I" may be two pages. */
const SPELLINGS = [(name: string) => name.trim(), asTyped, (name: string) => asTyped(name).toLowerCase()];

export function numberPages(sheets: readonly Sheet[], settings: SplitSettings, sources: NumberSources): Numbering {
  const { set, found } = sources;
  const shown = paginate(sheets, settings);
  const halvesFound = found?.some((numbers) => numbers.length === 2) ?? false;
  const countsHalves = settings.enabled || halvesFound || set.some((each) => each.countsHalves);
  const isTwo = (sheet: number): boolean =>
    countsHalves &&
    (isSpreadShaped(sheets[sheet]!) || settings.overrides[sheet]?.kind === 'split' || found?.[sheet]?.length === 2);
  const asPrinted = printedPages(sheets, settings, isTwo);
  const setOn = new Map(set.map(({ place, number }) => [asPrinted.pageOf(place), number]));
  const numbers = countedOn(withSetNumbers(knownNumbers(sheets, asPrinted, found), setOn));
  const isNumbered = numbers.some(Boolean);
  const counted = isNumbered ? asPrinted : shown;
  const names = isNumbered ? uniqueNames(numbers) : shown.pages.map((_, page) => String(page + 1));

  /** From a page of one pagination to those of the other that share its paper. */
  function across(from: Pagination, page: number, to: Pagination): number[] {
    const { sheet, side } = from.pages[page] ?? { sheet: 0, side: 'whole' };
    return to.pagesOf(sheet).filter((other) => side === 'whole' || [side, 'whole'].includes(to.pages[other]!.side));
  }

  const nameOf = (page: number): string =>
    across(shown, page, counted)
      .map((each) => names[each])
      .join('–');

  function find(typed: string): number | null {
    for (const spell of SPELLINGS) {
      const isWanted = (name: string): boolean => spell(name) === spell(typed);
      const named = names.findIndex(isWanted);
      if (named >= 0) return across(counted, named, shown)[0]!;
      const spread = /[-‐-―]/.test(typed) ? shown.pages.findIndex((_, page) => isWanted(nameOf(page))) : -1;
      if (spread >= 0) return spread;
    }
    return null;
  }

  const plain = names.flatMap((name) => (parseNumeral(name)?.style === 'arabic' ? [parseNumeral(name)!.value] : []));
  return {
    nameOf,
    nameAt: (place, cut) => names[counted.pageOf(place, cut)] ?? '',
    find,
    first: plain.length > 0 ? String(plain.reduce((a, b) => Math.min(a, b))) : (names[0] ?? ''),
    last: plain.length > 0 ? String(plain.reduce((a, b) => Math.max(a, b))) : (names.at(-1) ?? ''),
    hasLetters: plain.length < names.length,
    countsHalves,
  };
}
