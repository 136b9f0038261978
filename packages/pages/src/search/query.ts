import type { Rect } from '../geometry.ts';

export const MAX_HITS = 1000;

export interface SearchQuery {
  text: string;
  mode: 'plain' | 'fuzzy' | 'regex';
  matchCase: boolean;
}

export interface Hit {
  sheet: number;
  /** One for each line that the match touches, in fractions of the sheet. */
  rects: Rect[];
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
