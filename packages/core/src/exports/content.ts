import type { Size } from '@reader/pages';
import type { Annotation } from '../records/index.ts';

export interface ExportedAnnotation {
  /** Names its type and its page. */
  caption: string;
  annotation: Annotation;
  /** Gives a drawing its proportions. */
  sheet: Size;
}

export interface ExportedBook {
  title: string;
  authors: readonly string[];
  annotations: ExportedAnnotation[];
}

/** Annotations by book, or one summary. */
export type ExportContent = { title: string } & ({ books: ExportedBook[] } | { markdown: string });
