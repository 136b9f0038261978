import { type ReactElement, useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { BackHandler, Platform } from 'react-native';
import { type Reading, ReadingContext, type Selection } from '@/reader/reading';
import { takeWantedPlace, wantedPlace } from '@/reader/request';
import { createSearch } from '@/reader/search';
import { useJumps } from '@/reader/use-jumps';
import { useLabels } from '@/reader/use-labels';
import { useLookAtEnd } from '@/reader/use-look-at-end';
import type { Shown } from '@/reader/viewed-book';
import { bookPagesOf, pageNameOf } from '@/services/pages/book-pages';
import { useViewerEvent } from '@/services/viewer/use-viewer-event';
import { tellViewer } from '@/services/viewer/viewer';
import { useObservable } from '@/ui';
import { Chrome } from './chrome/chrome';
import type { ViewedBookProps } from './open-book';
import { useLinks } from './use-links';

export function ReadingProvider(props: ViewedBookProps & { shown: Shown }): ReactElement {
  const { viewed, shown, cameFrom, focused, ...given } = props;
  const { file, sheets, splits, showing } = shown;
  const { position } = viewed;
  const { book, choices } = given;
  const pages = useMemo(() => bookPagesOf(sheets, splits, choices), [sheets, splits, choices]);
  const page = useSyncExternalStore(position.subscribe, () => Math.min(position.get().page, pages.count - 1));
  const jumps = useJumps(pages, position, cameFrom);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [panel, setPanel] = useState<ReactElement | null>(null);
  const [search] = useState(() => createSearch(file));
  const close = useCallback(() => setPanel(null), []);
  const clearSelection = useCallback(() => {
    setSelection(null);
    tellViewer('clearSelection', null);
  }, []);

  useViewerEvent('selected', setSelection);
  useViewerEvent('stopped', () => setSelection(null));
  useLinks(setPanel);
  useLookAtEnd(book, position.get(), cameFrom !== null);
  useLabels({ bookId: book.id, file, showing, found: choices.foundNumbers, choose: given.choose });
  useEffect(() => {
    tellViewer('setPageNames', { names: pages.pages.map((_, each) => pages.nameOf(each)), last: pages.last });
  }, [pages, showing]);
  useEffect(() => viewed.notePageName(pageNameOf(pages, page)), [viewed, pages, page]);
  useEffect(() => search.cancel, [search]);

  const wanted = useObservable(wantedPlace);
  const { jump } = jumps;
  useEffect(() => {
    const place = wanted && takeWantedPlace(book.id);
    if (place) jump({ place });
  }, [wanted, book.id, jump]);

  // A panel is a window of its own, and would stay over a screen pushed from it.
  if (!focused && panel) setPanel(null);

  const undo = panel ? close : selection ? clearSelection : null;
  useEffect(() => {
    if (!focused || !undo || Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => (undo(), true)).remove;
  }, [focused, undo]);

  const reading: Reading = {
    ...given,
    ...jumps,
    file,
    pages,
    page,
    position,
    newerPlace: viewed.newerPlace,
    showing,
    selection,
    clearSelection,
    search,
    open: setPanel,
    close,
  };
  return (
    <ReadingContext value={reading}>
      <Chrome focused={focused} panelOpen={panel !== null} />
      {panel}
    </ReadingContext>
  );
}
