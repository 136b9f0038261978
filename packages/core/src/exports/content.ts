import type { Rect, Size } from '@reader/pages';
import type { Annotation } from '../records/index.ts';

/** A JPEG of part of a sheet, with any ink on it. */
export interface PiecePicture extends Size {
  base64: string;
  /** In fractions of the sheet. */
  rect: Rect;
}

export interface ExportedAnnotation {
  /** Names its type and its page. */
  caption: string;
  annotation: Annotation;
  /** Gives a drawing its proportions. */
  sheet: Size;
  /** Absent where the words say it all, or the book's file is not at hand. */
  piece?: PiecePicture;
}

export interface ExportedBook {
  title: string;
  authors: readonly string[];
  annotations: ExportedAnnotation[];
}

/** Annotations by book, or one summary. */
export type ExportContent = { title: string } & ({ books: ExportedBook[] } | { markdown: string });
