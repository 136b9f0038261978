import type { Box } from './blobs.ts';
import type { PageMarks } from './page-marks.ts';

/** What a mark is judged against. */
export interface Surroundings {
  page: PageMarks;
  /** The page without its rim. */
  inner: Box;
  /** What is surely print: the lettering and figures that reach in from the rim. */
  body: Box;
  /** Cells that show no paper, or lie next to one. */
  byOff: Uint8Array;
  /** The same, within a word of one. */
  nearOff: Uint8Array;
  /** False where none was found, and `body` is only `inner`. */
  hasBody: boolean;
  words: readonly Box[];
  /** A bed, a clamp or the fold is in view, so the book's edges may be too. */
  showsBook: boolean;
}
