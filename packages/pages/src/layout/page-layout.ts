import type { Point, Size } from '../geometry.ts';
import type { Box } from '../print/blobs.ts';

/** A part of the printed page. `holes` are where a neighbour's ink reaches into its box. */
export interface Cutout extends Box {
  holes?: Box[];
}

/** A word, a Chinese or Japanese character, or a part of a word that is broken or very long. */
export interface Piece extends Cutout {
  baseline: number;
  /** From the box of the piece before it, when the two share a line. */
  space: number;
  /** It belongs with the piece before it, so a line ends between them only if they can't fit on any. */
  isJoined: boolean;
  /** The dots before a page number, of which as many show as there is room for. */
  isLeader?: boolean;
}

/** In ems of the body type. `indent` is from the side at which lines start. */
interface Setting {
  spaceAbove: number;
  indent: number;
  align: 'start' | 'centre' | 'end';
}

export interface Paragraph extends Setting {
  kind: 'paragraph';
  pieces: Piece[];
  /** From `indent`. It is negative where a number or a bullet hangs. */
  firstIndent: number;
  /** Its type against the body's. */
  size: number;
  /** A running head or foot, or the page's number. */
  isMarginal: boolean;
}

/** A displayed formula, a table, a listing or a figure. */
export interface WholeBlock extends Setting {
  kind: 'whole';
  body: Cutout;
  /** Equation numbers, which stood apart at the margin. */
  numbers: Cutout[];
  /** The heights at which it can be cut without cutting a row. */
  rowGaps: number[];
  /** It stood in a margin, and is shown small. */
  isMarginal?: boolean;
}

export interface Rule extends Setting {
  kind: 'rule';
  body: Cutout;
  /** Of its column's width. */
  share: number;
}

/** Prose in a printed frame or on a tint. The frame's ink lies between `outer` and `inner`. */
export interface Panel extends Setting {
  kind: 'panel';
  outer: Cutout;
  inner: Box;
  isTinted: boolean;
  blocks: Block[];
}

export type Block = Paragraph | WholeBlock | Rule | Panel;

/** What is on a printed page, in reading order. It is plain data, in the pixels of the picture that was analysed. */
export interface PageLayout {
  size: Size;
  /** The size of the body type. */
  em: number;
  /** The same in points. */
  typeSize: number;
  /** False for a cover, a map or vertical writing, which is one whole block, and for a blank page. */
  hasProse: boolean;
  /** If so, its boxes are as seen in a mirror. */
  rightToLeft: boolean;
  /** Of a scan, the part of the sheet that was analysed, as in `PageFrame`. */
  trimmed?: Point[];
  blocks: Block[];
}
