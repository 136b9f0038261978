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
