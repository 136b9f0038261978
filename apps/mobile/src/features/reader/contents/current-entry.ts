/** A heading this far below the top of the screen, in sheet heights, is the one being read. */
const READING_DEPTH = 0.25;

export interface Spot {
  page: number;
  y: number;
}

const isAfter = (one: Spot, other: Spot): boolean => (one.page - other.page || one.y - other.y) > 0;

/** The index of the last heading at or before the reader, or -1. Entries may be out of order, or lead nowhere. */
export function currentEntry(spots: readonly (Spot | null)[], reader: Spot): number {
  const limit = { page: reader.page, y: reader.y + READING_DEPTH };
  let best: Spot | undefined;
  let bestIndex = -1;
  spots.forEach((spot, index) => {
    if (!spot || isAfter(spot, limit) || (best && isAfter(best, spot))) return;
    [best, bestIndex] = [spot, index];
  });
  return bestIndex;
}
