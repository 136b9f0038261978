import type { Point, Rect, Size } from './geometry.ts';

/** A page as the file stores it, after its stored rotation, measured in points (1/72 inch). */
export interface Sheet extends Size {
  /** The printed page number, where the file gives one. */
  label?: string;
  /** In a PDF, the number of the sheet's object, or 0. It spares a later opening the walk of the page tree. */
  pageObject?: number;
}

/** A sheet (from 0) and a point on it, in fractions of the uncropped sheet from its top left. */
export interface Place extends Point {
  sheet: number;
}

export interface Word {
  text: string;
  /** In fractions of the sheet. */
  rect: Rect;
  /** True for the last word of a printed line. */
  endsLine: boolean;
  /** No space parts it from the word before: that one is a dash, or the rest of the same word. */
  isTight?: boolean;
  /** The name of its font, where the file has fonts. */
  face?: string;
  /** All the letters of that font are equally wide, as in code. */
  isFixedPitch?: boolean;
}

/** RGBA, row by row from the top. */
export interface Picture extends Size {
  data: Uint8ClampedArray;
}
