import { hasOwnOrder, type LibraryQuery, reorderShelf, type Scope } from '@reader/core';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { saveRecords, useAppSelector } from '@/data';
import { openAddPanel } from '@/services/import/add-panel';
import { scopeKey, shelfSearchText, showOnShelf } from '@/services/routes/shelf-scope';
import { IconButton, Screen, themedStyles, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { BookMenu } from './book-menu';
import { EmptyLibrary, EmptyShelf } from './empty-shelf';
import { ShelfHeader } from './shelf-header';
import { ShelfList } from './shelf-list';
import { Sidebar, SIDEBAR_WIDTH, SidebarDrawer } from './sidebar';
import { useShelf } from './use-shelf';
import { ViewPanel } from './view-panel';

const { groups, view } = strings.library;

/** From this width the sidebar stays open beside the shelf. */
const TABLET_WIDTH = 740;

export function LibraryScreen(): ReactElement {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const isTablet = width >= TABLET_WIDTH;
  const text = useObservable(shelfSearchText);
  const [manner, setManner] = useState<Omit<LibraryQuery, 'text'>>({ field: 'any', mode: 'contains' });
  const query = useMemo(() => ({ ...manner, text }), [manner, text]);
  const [panel, setPanel] = useState<'groups' | 'view' | null>(null);
  const [menuBookId, setMenuBookId] = useState<string | null>(null);
  const isManual = useAppSelector((state) => state.shelf.sort === 'manual');
  const shelf = useShelf(query);
  const { books, shown, scope, searching } = shelf;
  const canDrag = isManual && !searching && !hasOwnOrder(scope) && shown.length > 1;
  const menuEntry = menuBookId === null ? undefined : books.find(({ book }) => book.id === menuBookId);

  function setQuery({ text: typed, field, mode }: LibraryQuery): void {
    shelfSearchText.set(typed);
    setManner({ field, mode });
  }

  function choose(next: Scope): void {
    showOnShelf(next);
    setPanel(null);
  }

  function reorder(from: number, to: number): void {
    if (to < 0 || to >= shown.length) return;
    const moved = reorderShelf(
      shown.map(({ book }) => book),
      from,
      to,
    );
    saveRecords(moved.map((record) => ({ type: 'book', record })));
  }

  function stepMenuBook(by: number): void {
    const index = shown.findIndex((entry) => entry === menuEntry);
    reorder(index, index + by);
  }

  return (
    <Screen
      title={strings.common.tabs.library}
      leading={!isTablet && <IconButton icon="menu" size={24} label={groups.open} onPress={() => setPanel('groups')} />}
      actions={
        books.length > 0 && (
          <>
            <IconButton icon="download-outline" label={strings.importing.title} onPress={openAddPanel} />
            <IconButton icon="options-outline" label={view.title} onPress={() => setPanel('view')} />
          </>
        )
      }
    >
      <View style={styles.columns}>
        {isTablet && (
          <View role="navigation" aria-label={groups.title} style={styles.sidebar}>
            <Sidebar shelf={shelf} onChoose={choose} />
          </View>
        )}
        <View style={styles.main}>
          {books.length === 0 ? (
            <EmptyLibrary />
          ) : (
            <ShelfList
              books={shown}
              width={isTablet ? width - SIDEBAR_WIDTH : width}
              contentKey={scopeKey(scope)}
              header={<ShelfHeader shelf={shelf} query={query} canDrag={canDrag} onQuery={setQuery} />}
              empty={<EmptyShelf shelf={shelf} />}
              onReorder={canDrag ? reorder : undefined}
              onMenu={setMenuBookId}
            />
          )}
        </View>
      </View>
      {panel === 'groups' && <SidebarDrawer shelf={shelf} onChoose={choose} onClose={() => setPanel(null)} />}
      {panel === 'view' && <ViewPanel onClose={() => setPanel(null)} />}
      {menuEntry && (
        <BookMenu entry={menuEntry} onStep={canDrag ? stepMenuBook : undefined} onClose={() => setMenuBookId(null)} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { width: SIDEBAR_WIDTH, borderRightWidth: 1, borderColor: colours.border },
  main: { flex: 1 },
}));
