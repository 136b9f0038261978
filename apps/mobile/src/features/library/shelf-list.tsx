import type { ShelfBook } from '@reader/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ComponentType, memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAppSelector } from '@/data';
import { openBook } from '@/services/routes/book-routes';
import { GUTTER, shadows, TOUCH_TARGET } from '@/ui';
import { BookRow, BookTile, type CellProps, GRID_GAP } from './book-cell';
import { DraggableCell } from './draggable-cell';
import { type DragControls, useShelfDrag } from './use-shelf-drag';

const ROW_COVER_WIDTHS = { small: 44, medium: 70, large: 96 };
/** The least width of a column of the grid. */
const COLUMN_WIDTHS = { small: 88, medium: 116, large: 170 };
/** With half a gap around each cover, this makes the grid's edges meet the gutter. */
const GRID_INSET = GUTTER - GRID_GAP / 2;

interface Props {
  books: readonly ShelfBook[];
  width: number;
  /** The list goes back to its top when this changes. */
  contentKey: string;
  header: ReactElement;
  empty: ReactElement;
  /** Given where the books can be dragged. */
  onReorder?(from: number, to: number): void;
  onMenu(bookId: string): void;
}

export function ShelfList({ books, width, contentKey, header, empty, onReorder, onMenu }: Props): ReactElement {
  const { layout, coverSize } = useAppSelector((state) => state.shelf);
  const list = useRef<FlashListRef<ShelfBook>>(null);
  const { drag, shift, controls } = useShelfDrag(list, (from, to) => onReorder?.(from, to));
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [contentKey]);

  const isGrid = layout === 'grid';
  const inset = isGrid ? GRID_INSET : 0;
  const columns = isGrid ? Math.max(2, Math.floor((width - 2 * inset) / COLUMN_WIDTHS[coverSize])) : 1;
  const coverWidth = isGrid ? Math.floor((width - 2 * inset) / columns) - GRID_GAP : ROW_COVER_WIDTHS[coverSize];
  const Cell = isGrid ? BookTile : BookRow;

  const dragged = drag && books[drag.from];
  const data = useMemo(() => {
    if (!drag || !dragged) return books;
    const preview = books.filter((entry) => entry !== dragged);
    preview.splice(drag.to, 0, dragged);
    return preview;
  }, [books, drag, dragged]);

  const renderBook = ({ item, index }: { item: ShelfBook; index: number }): ReactElement => (
    <ShelfCell
      Cell={Cell}
      entry={item}
      index={onReorder ? index : undefined}
      coverWidth={coverWidth}
      isLifted={item === dragged}
      controls={controls}
      onMenu={onMenu}
    />
  );

  return (
    <View style={styles.shelf}>
      <FlashList
        key={`${columns}:${coverSize}`}
        ref={list}
        data={data}
        numColumns={columns}
        keyExtractor={({ book }) => book.id}
        renderItem={renderBook}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: inset, paddingBottom: 32 }}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ marginHorizontal: -inset }}
        ListEmptyComponent={empty}
      />
      {drag && dragged && (
        <Animated.View
          aria-hidden
          testID="lifted-book"
          style={[
            styles.lifted,
            !isGrid && styles.raised,
            { left: drag.box.x + inset, top: drag.box.y, width: drag.box.w },
            { transform: isGrid ? [...shift.getTranslateTransform(), { scale: 1.05 }] : [{ translateY: shift.y }] },
          ]}
        >
          <Cell entry={dragged} coverWidth={coverWidth} handle={<View style={styles.handleRoom} />} />
        </Animated.View>
      )}
    </View>
  );
}

interface ShelfCellProps extends Pick<CellProps, 'entry' | 'coverWidth'>, Pick<Props, 'onMenu'> {
  Cell: ComponentType<CellProps>;
  /** Given where the book can be dragged. */
  index: number | undefined;
  isLifted: boolean;
  controls: DragControls;
}

const ShelfCell = memo(function ShelfCell({ Cell, index, isLifted, controls, onMenu, ...shown }: ShelfCellProps) {
  const { id } = shown.entry.book;
  const cell = { ...shown, onOpen: () => openBook(id), onMenu: () => onMenu(id) };
  if (index === undefined) return <Cell {...cell} onHold={cell.onMenu} />;
  return (
    <View style={isLifted && styles.vacated}>
      <DraggableCell {...cell} Cell={Cell} index={index} controls={controls} />
    </View>
  );
});

const styles = StyleSheet.create({
  shelf: { flex: 1, overflow: 'hidden' },
  handleRoom: { width: TOUCH_TARGET },
  vacated: { opacity: 0.25 },
  lifted: { position: 'absolute', pointerEvents: 'none' },
  raised: { boxShadow: shadows.toast },
});
