import type { ReadingChoices } from '@reader/core';
import { type Cut, isSpreadShaped, type Size } from '@reader/pages';

/** Sheets within this share of one another's shape were scanned the same way. */
const SAME_SHAPE = 0.06;

/** A sheet at least this wide for its height may hold two tall pages. */
const NEAR_SQUARE = 0.95;
/** How many sheets away a split one still counts as a neighbour. */
const NEARBY = 3;

export type SplitRulings = Pick<ReadingChoices, 'cutForAll' | 'sheetOverrides'>;

export const mostlySpreads = (sheets: readonly Size[]): boolean =>
  sheets.filter(isSpreadShaped).length > sheets.length / 2;

/** A manual crop saved by an earlier version is told by Split's setting, so that is pinned down before it changes. */
export const splitSwitched = ({ cropMadeFor }: ReadingChoices, splitSpreads: boolean): Partial<ReadingChoices> => ({
  splitSpreads,
  splitOffered: true,
  cropMadeFor,
});

/** Whether a near-square sheet lies amid split ones, and the reader has not ruled on it. */
export function isPassedOver({ sheetOverrides }: SplitRulings, sheets: readonly Size[], sheet: number): boolean {
  const size = sheets[sheet];
  if (!size || sheetOverrides[sheet] || isSpreadShaped(size) || size.width < NEAR_SQUARE * size.height) return false;
  const first = Math.max(0, sheet - NEARBY);
  return sheets.slice(first, sheet + NEARBY + 1).some((near, at) => {
    const ruling = sheetOverrides[first + at];
    return ruling ? ruling.kind === 'split' : isSpreadShaped(near);
  });
}

const without = (overrides: SplitRulings['sheetOverrides'], sheet: number): SplitRulings['sheetOverrides'] =>
  Object.fromEntries(Object.entries(overrides).filter(([key]) => key !== String(sheet)));

export const keepWhole = ({ cutForAll, sheetOverrides }: SplitRulings, sheet: number): SplitRulings => ({
  cutForAll,
  sheetOverrides: { ...sheetOverrides, [sheet]: { kind: 'whole' } },
});

/** A null cut leaves the line where it would be anyway. */
export const splitOne = (
  { cutForAll, sheetOverrides }: SplitRulings,
  sheet: number,
  cut: Cut | null,
): SplitRulings => ({
  cutForAll,
  sheetOverrides: { ...sheetOverrides, [sheet]: { kind: 'split', cut } },
});

/**
 * One cut for the whole book, or each sheet's own gutter if it is null. Other sheets keep the reader's rulings.
 * From a near-square sheet, which the shape rule leaves alone, it also splits the others of that shape.
 */
export function splitAll(rulings: SplitRulings, sheets: readonly Size[], sheet: number, cut: Cut | null): SplitRulings {
  const shapeOf = ({ width, height }: Size): number => width / height;
  const model = sheets[sheet];
  const alike = (size: Size): boolean =>
    model !== undefined && !isSpreadShaped(model) && Math.abs(shapeOf(size) / shapeOf(model) - 1) <= SAME_SHAPE;
  const sheetOverrides: SplitRulings['sheetOverrides'] = {};
  sheets.forEach((size, each) => {
    const before = each === sheet ? undefined : rulings.sheetOverrides[each];
    if (before) sheetOverrides[each] = before;
    else if (!isSpreadShaped(size) && alike(size)) sheetOverrides[each] = { kind: 'split', cut: null };
  });
  return { cutForAll: cut, sheetOverrides };
}

/** Splits any but an upright sheet at the gutter that was found. Under a cut for all, that can only be said by naming it. */
export function automaticOne(rulings: SplitRulings, size: Size, sheet: number, found: Cut): SplitRulings {
  const isUpright = size.width < NEAR_SQUARE * size.height;
  if (isUpright || (isSpreadShaped(size) && !rulings.cutForAll))
    return { cutForAll: rulings.cutForAll, sheetOverrides: without(rulings.sheetOverrides, sheet) };
  return splitOne(rulings, sheet, rulings.cutForAll && found);
}

/** Every sheet that is split, or would be by its shape, goes back to its own gutter. */
export const automaticAll = ({ sheetOverrides }: SplitRulings, sheets: readonly Size[]): SplitRulings => ({
  cutForAll: null,
  sheetOverrides: Object.fromEntries(
    sheets.flatMap((size, sheet) =>
      sheetOverrides[sheet]?.kind === 'split' && !isSpreadShaped(size) ? [[sheet, { kind: 'split', cut: null }]] : [],
    ),
  ),
});
