/** Headings from just above the top of the screen to this far below it, in sheet heights, are being read. */
const [ABOVE, BELOW] = [0.02, 0.25];

export interface Spot {
  page: number;
  y: number;
}

const compare = (one: Spot, other: Spot): number => one.page - other.page || one.y - other.y;

/**
 * The index of the first heading at the top of the screen, or else of the last one that the reader has passed, or -1.
 * Entries may be out of order, or lead nowhere.
 */
export function currentEntry(spots: readonly (Spot | null)[], { page, y }: Spot): number {
  let passed: [spot: Spot, index: number] | undefined;
  let atTop: typeof passed;
  for (const [index, spot] of spots.entries()) {
    if (!spot || compare(spot, { page, y: y + BELOW }) > 0) continue;
    // An entry that names a whole page lies at its very top, which a crop may have cut off.
    const from = spot.y === 0 ? y - BELOW : y - ABOVE;
    if (compare(spot, { page, y: from }) < 0) {
      if (!passed || compare(spot, passed[0]) >= 0) passed = [spot, index];
    } else if (!atTop || compare(spot, atTop[0]) < 0) atTop = [spot, index];
  }
  return (atTop ?? passed)?.[1] ?? -1;
}

/** The index of the last heading that comes before a line, or on it; or -1. */
export function entryOver(spots: readonly (Spot | null)[], { page, y }: Spot): number {
  let found: [spot: Spot, index: number] | undefined;
  for (const [index, spot] of spots.entries()) {
    const isBefore = spot && compare(spot, { page, y: y + ABOVE / 2 }) <= 0;
    if (isBefore && (!found || compare(spot, found[0]) >= 0)) found = [spot, index];
  }
  return found?.[1] ?? -1;
}
