export const MAX_HITS = 1000;

export interface SearchQuery {
  text: string;
  mode: 'plain' | 'fuzzy' | 'regex';
  matchCase: boolean;
}

/** Its boxes are found when it is opened, by `rectsOfHit`. */
export interface Hit extends Span {
  sheet: number;
  /** Roughly how far across the sheet it lies, as a fraction: enough to tell the halves of a spread. */
  x: number;
  before: string;
  match: string;
  after: string;
}

/** A stretch of joined text, from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Finds up to `limit` matches in a sheet's joined text, in order and not overlapping. */
export type Matcher = (text: string, limit?: number) => Span[];
