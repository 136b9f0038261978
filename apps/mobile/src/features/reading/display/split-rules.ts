import type { ReadingChoices } from '@reader/core';
import { type Cut, isSpreadShaped, type Size } from '@reader/pages';

/** Sheets within this share of one another's shape were scanned the same way. */
const SAME_SHAPE = 0.06;

export type SplitRulings = Pick<ReadingChoices, 'cutForAll' | 'sheetOverrides'>;

export const mostlySpreads = (sheets: readonly Size[]): boolean =>
  sheets.filter(isSpreadShaped).length > sheets.length / 2;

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
 * One cut for the whole book, or each sheet's own gutter if it is null. Sheets kept whole stay so. From a
 * near-square sheet, which the shape rule leaves alone, it also splits the others of that shape.
 */
export function splitAll(rulings: SplitRulings, sheets: readonly Size[], sheet: number, cut: Cut | null): SplitRulings {
  const shapeOf = ({ width, height }: Size): number => width / height;
  const model = sheets[sheet];
  const alike = (size: Size): boolean =>
    model !== undefined && !isSpreadShaped(model) && Math.abs(shapeOf(size) / shapeOf(model) - 1) <= SAME_SHAPE;
  const sheetOverrides: SplitRulings['sheetOverrides'] = {};
  sheets.forEach((size, each) => {
    const before = each === sheet ? undefined : rulings.sheetOverrides[each];
    if (before?.kind === 'whole') sheetOverrides[each] = before;
    else if (!isSpreadShaped(size) && (before || alike(size))) sheetOverrides[each] = { kind: 'split', cut: null };
  });
  return { cutForAll: cut, sheetOverrides };
}

/** Under a cut for all, a spread can only be automatic by naming the gutter that was found. */
export function automaticOne(rulings: SplitRulings, size: Size, sheet: number, found: Cut): SplitRulings {
  if (rulings.cutForAll && isSpreadShaped(size)) return splitOne(rulings, sheet, found);
  return { cutForAll: rulings.cutForAll, sheetOverrides: without(rulings.sheetOverrides, sheet) };
}

export const AUTOMATIC_ALL: SplitRulings = { cutForAll: null, sheetOverrides: {} };
