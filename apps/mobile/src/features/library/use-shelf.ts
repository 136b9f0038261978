import {
  booksIn,
  type Catalogue,
  createShelfSorter,
  type LibraryQuery,
  librarySearch,
  live,
  type Scope,
  type ShelfBook,
  shelfBooks,
} from '@reader/core';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useAppSelector, useCatalogue } from '@/data';
import { ALL_BOOKS, shelfScope } from '@/services/routes/shelf-scope';
import { useObservable } from '@/ui';

export interface Shelf {
  folders: Catalogue['folder'];
  /** Every book, sorted. */
  books: readonly ShelfBook[];
  scope: Scope;
  /** A search covers the whole library, whatever the scope. */
  searching: boolean;
  shown: readonly ShelfBook[];
}

export function useShelf(query: LibraryQuery): Shelf {
  // Under another screen the shelf stands still, so that a page turn never sorts the library.
  const isFocused = useIsFocused();
  const catalogue = useCatalogue(
    (whole) => whole,
    (before, after) => !isFocused || before === after,
  );
  const sort = useAppSelector((state) => state.shelf.sort);
  const chosen = useObservable(shelfScope);
  const isGone = chosen.kind === 'folder' && chosen.id !== null && !live(catalogue.folder[chosen.id]);
  const scope = isGone ? ALL_BOOKS : chosen;
  const searching = query.text.trim() !== '';

  const [sorted] = useState(createShelfSorter);
  const books = useMemo(() => sorted(shelfBooks(catalogue), sort), [sorted, catalogue, sort]);
  const search = useMemo(() => librarySearch(books), [books]);
  const shown = useMemo(
    () => (searching ? search(query) : booksIn(books, scope, Date.now())),
    [books, search, searching, query, scope],
  );
  return { folders: catalogue.folder, books, scope, searching, shown };
}
