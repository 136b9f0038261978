import type { Book } from '@reader/core';
import { useRef } from 'react';
import { updateBook } from '@/data';
import { useViewerEvent } from '@/services/viewer/use-viewer-event';
import type { Position } from './progress';

/** A jump that lands this near the last page may be a look at the index or the answers. */
const LAST_PAGES = 5;

const isNearEnd = ({ page, pageCount }: Position): boolean => page > 0 && page >= pageCount - LAST_PAGES;

/** Reaching the last page marks a book read. Going back from a mere look there undoes that. */
export function useLookAtEnd(book: Book, opening: Position, openedByJump: boolean): void {
  const look = useRef(openedByJump && isNearEnd(opening) ? { page: opening.page, status: book.status } : null);
  const lastPage = useRef(opening.page);
  useViewerEvent('moved', (moved) => {
    const { page, cause } = moved;
    const [from, started] = [lastPage.current, look.current];
    lastPage.current = page;
    if (cause === 'layout') look.current = page === from ? started : null;
    else if (!started && cause === 'jump' && page > from && isNearEnd(moved))
      look.current = { page, status: book.status };
    else if (started && page < started.page) {
      look.current = null;
      updateBook(book.id, () => ({ status: started.status === 'new' && page > 0 ? 'reading' : started.status }));
    }
  });
}
