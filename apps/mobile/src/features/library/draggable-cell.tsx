import { type ComponentType, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Icon, TOUCH_TARGET } from '@/ui';
import * as strings from '@/ui/strings';
import { BookTile, type CellProps, CoverDot } from './book-cell';
import type { DragControls } from './use-shelf-drag';

const HOLD_MS = 350;

interface Props extends CellProps {
  Cell: ComponentType<CellProps>;
  index: number;
  controls: DragControls;
}

/** The handle drags at once. Holding the book picks it up too, and letting go without moving opens its menu. */
export function DraggableCell({ Cell, index, controls, onMenu, onOpen, ...cell }: Props): ReactElement {
  // Cells are recycled, and a gesture under way must outlive a change of book.
  const latest = useRef({ index, onMenu });
  useEffect(() => void (latest.current = { index, onMenu }));
  const wasPickedUp = useRef(false);

  const [byHandle, byHolding] = useMemo(() => {
    const dragging = (onStill?: () => void): PanGesture =>
      Gesture.Pan()
        .runOnJS(true)
        .onBegin(() => void (wasPickedUp.current = false))
        .onStart(({ absoluteX, absoluteY }) => {
          wasPickedUp.current = true;
          controls.start(latest.current.index, { x: absoluteX, y: absoluteY });
        })
        .onUpdate(({ absoluteX, absoluteY }) => controls.move({ x: absoluteX, y: absoluteY }))
        .onEnd((_, finished) => controls.end(finished) && onStill?.());
    return [dragging().minDistance(0), dragging(() => latest.current.onMenu?.()).activateAfterLongPress(HOLD_MS)];
  }, [controls]);

  function open(): void {
    // A browser sends a click when the mouse lets go of a book that it dragged.
    if (!wasPickedUp.current) onOpen?.();
    wasPickedUp.current = false;
  }

  const handle = (
    <GestureDetector gesture={byHandle}>
      <View role="img" aria-label={strings.library.book.drag(cell.entry.metadata.title)} style={styles.handle}>
        {Cell === BookTile ? <CoverDot icon="move" /> : <Icon name="reorder-three" size={24} tone="muted" />}
      </View>
    </GestureDetector>
  );
  return (
    <GestureDetector gesture={byHolding} touchAction="pan-y">
      <View collapsable={false}>
        <Cell {...cell} handle={handle} onOpen={open} onMenu={onMenu} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
