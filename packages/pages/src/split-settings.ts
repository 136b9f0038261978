/** Where the cut crosses the sheet's top and bottom edges, in fractions of its width. */
export interface Cut {
  top: number;
  bottom: number;
}

/** What was found on a spread. */
export interface SheetSplit {
  cut: Cut;
}

export const CENTRE_SPLIT: SheetSplit = { cut: { top: 0.5, bottom: 0.5 } };

/** In degrees. More is likelier a slanted figure than a slanted page. */
export const MAX_TILT = 10;

/** The reader's ruling on one sheet. A split with no cut is made at the gutter that is found. */
export type SheetOverride = { kind: 'whole' } | { kind: 'split'; cut: Cut | null };

export type Direction = 'ltr' | 'rtl';

export interface SplitSettings {
  enabled: boolean;
  direction: Direction;
  straighten: boolean;
  /** The reader's cut for every split sheet that has none of its own. */
  cutForAll: Cut | null;
  /** By sheet. */
  overrides: Record<string, SheetOverride>;
  /** The tilts that the reader set, by `pageKey`. Each takes the place of the one that was found. */
  tilts?: Record<string, number>;
}

export const DEFAULT_SPLIT: SplitSettings = {
  enabled: false,
  direction: 'ltr',
  straighten: true,
  cutForAll: null,
  overrides: {},
};
