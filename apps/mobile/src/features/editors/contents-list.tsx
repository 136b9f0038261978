import type { ContentsRow } from '@reader/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import type { BookPages } from '@/services/pages/book-pages';
import { GUTTER, Text, themedStyles, TOUCH_TARGET, Touchable } from '@/ui';
import { indentOf } from '@/ui/indent';
import * as strings from '@/ui/strings';

const words = strings.editors.contents;

interface Props {
  rows: readonly ContentsRow[];
  pages: BookPages;
  selectedId?: string;
  /** Absent for a list that is only shown. */
  onSelect?(id: string): void;
  ref?: Ref<FlashListRef<ContentsRow>>;
}

export function ContentsList({ rows, pages, selectedId, onSelect, ref }: Props): ReactElement {
  const styles = useStyles();

  function renderRow({ item: { id, title, place, depth } }: { item: ContentsRow }): ReactElement {
    const page = place ? pages.nameAt(place) : words.noPage;
    const isSelected = id === selectedId;
    const content = (
      <>
        <Text
          variant={depth === 0 ? 'strong' : 'body'}
          tone={isSelected ? 'accentText' : 'text'}
          numberOfLines={3}
          style={[styles.title, indentOf(depth)]}
        >
          {title}
        </Text>
        <Text
          aria-label={onSelect && words.position(page, depth + 1)}
          variant="caption"
          tone={isSelected ? 'accentText' : 'muted'}
        >
          {page}
        </Text>
      </>
    );
    if (!onSelect) return <View style={styles.row}>{content}</View>;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(id)}
        style={[styles.row, isSelected && styles.selected]}
      >
        {content}
      </Touchable>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={rows}
      // With no row to focus, the list itself must take the keys that scroll it.
      tabIndex={onSelect ? undefined : 0}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: TOUCH_TARGET + 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  selected: { backgroundColor: colours.accentTint },
  title: { flex: 1 },
}));
