import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReading } from '@/reader/reading';
import { EmptyState, IconButton, ListRow } from '@/ui';
import * as strings from '@/ui/strings';
import { useSections } from '../contents/use-contents';
import { useBookmarks } from './use-bookmarks';

const words = strings.reader.bookmarks;

export function BookmarkList(): ReactElement | null {
  const { pages, jump, close } = useReading();
  const { marked, remove } = useBookmarks();
  const sectionAt = useSections();
  if (!marked) return null;
  if (marked.length === 0) return <EmptyState icon="bookmark-outline" {...words.empty} />;
  return (
    <FlashList
      data={marked}
      extraData={sectionAt}
      keyExtractor={({ bookmark }) => bookmark.id}
      renderItem={({ item: { page, bookmark } }) => (
        <ListRow
          icon="bookmark"
          label={strings.reader.page(pages.nameOf(page))}
          detail={sectionAt(bookmark.place, 'screen')}
          style={styles.row}
          trailing={
            <IconButton
              icon="trash-outline"
              size={20}
              tone="muted"
              label={words.remove(pages.nameOf(page))}
              onPress={() => remove(page)}
            />
          }
          onPress={() => {
            close();
            jump({ place: bookmark.place });
          }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: 4 } });
