import type { Book, ReadingChoices } from '@reader/core';
import type { Place } from '@reader/pages';
import type { Events } from '@reader/viewer/client';
import type { BookFile } from '@reader/viewer/protocol';
import { createContext, type ReactElement, useContext } from 'react';
import type { BookPages } from '@/services/pages/book-pages';
import type { Observable } from '@/ui';
import type { Position } from './progress';
import type { Search } from './search';
import type { Choose } from './use-choices';
import type { Jumps } from './use-jumps';

export type Selection = NonNullable<Events['selected']>;

/** The book that is being read, for everything drawn over it. */
export interface Reading extends Jumps {
  book: Book;
  file: BookFile;
  pages: BookPages;
  /** The current page, from 0. */
  page: number;
  /** Changes all through a scroll, so it is read or observed only where the exact place matters. */
  position: Observable<Position>;
  /** Where the reader has got to on another device, if sync has brought that since the book was opened. */
  newerPlace: Observable<Place | null>;
  /** Rises when the viewer has restarted: whatever was sent to it must be sent again. */
  showing: number;
  choices: ReadingChoices;
  choose: Choose;
  originalColours: boolean;
  setOriginalColours(original: boolean): void;
  selection: Selection | null;
  clearSelection(): void;
  search: Search;
  /** Shows one panel, editor or mode in place of the bars. Back closes it. */
  open(panel: ReactElement): void;
  close(): void;
  /** Null where there is no plain view. */
  showPlain: (() => void) | null;
}

export const ReadingContext = createContext<Reading | null>(null);

export function useReading(): Reading {
  const reading = useContext(ReadingContext);
  if (!reading) throw new Error('useReading is only for parts of the reader');
  return reading;
}
