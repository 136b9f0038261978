import type { Point, Rect } from '@reader/pages';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { claimTouch } from '@/platform/claim-touch';

/** Within this many points of the top or bottom, the list scrolls under the dragged book. */
const EDGE = 90;
const TOP_SPEED = 18;
const FRAME_MS = 16;
/** A finger that moved less than this was holding, not dragging. */
const SLOP = 8;

export interface Drag {
  from: number;
  to: number;
  /** Where the book was picked up, in the list's window. */
  box: Rect;
}

export interface DragControls {
  start(index: number, finger: Point): void;
  move(finger: Point): void;
  /** Gives true if the finger never left where it came down. */
  end(drop: boolean): boolean;
}

interface Motion extends Drag {
  origin: Point;
  shift: Point;
  moved: boolean;
  timer: ReturnType<typeof setInterval>;
}

/** Follows one book as it is dragged over a list or grid. `shift` is how far it has come. */
export function useShelfDrag<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  onDrop: (from: number, to: number) => void,
): { drag: Drag | null; shift: Animated.ValueXY; controls: DragControls } {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [shift] = useState(() => new Animated.ValueXY());
  const dropRef = useRef(onDrop);
  useEffect(() => void (dropRef.current = onDrop));

  const controls = useMemo((): DragControls => {
    let motion: Motion | null = null;
    const scrolled = (list: FlashListRef<Item>): number =>
      list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const centreOf = ({ box, shift: by }: Motion): Point => ({
      x: box.x + box.w / 2 + by.x,
      y: box.y + box.h / 2 + by.y,
    });

    function retarget(): void {
      const list = listRef.current;
      if (!list || !motion?.moved) return;
      const centre = centreOf(motion);
      const { startIndex, endIndex } = list.computeVisibleIndices();
      let nearest = { to: motion.to, distance: Infinity };
      for (let to = startIndex; to <= endIndex; to++) {
        const cell = list.getLayout(to);
        if (!cell) continue;
        const distance = Math.hypot(
          cell.x + cell.width / 2 - centre.x,
          cell.y + cell.height / 2 - scrolled(list) - centre.y,
        );
        if (distance < nearest.distance) nearest = { to, distance };
      }
      if (nearest.to !== motion.to) setDrag({ ...Object.assign(motion, { to: nearest.to }) });
    }

    function scrollAtEdges(): void {
      const list = listRef.current;
      if (!list || !motion?.moved) return;
      const { y } = centreOf(motion);
      const depth = Math.min(0, y - EDGE) + Math.max(0, y - (list.getWindowSize().height - EDGE));
      // A book picked up at an edge scrolls the list only when it is pulled towards that edge.
      if (depth * motion.shift.y <= 0) return;
      const step = Math.max(-1, Math.min(1, depth / EDGE)) * TOP_SPEED;
      list.scrollToOffset({ offset: Math.max(0, list.getAbsoluteLastScrollOffset() + step), animated: false });
      retarget();
    }

    return {
      start(from, origin) {
        const list = listRef.current;
        const cell = list?.getLayout(from);
        if (!list || !cell || motion) return;
        const box = { x: cell.x, y: cell.y - scrolled(list), w: cell.width, h: cell.height };
        const timer = setInterval(scrollAtEdges, FRAME_MS);
        motion = { from, to: from, box, origin, shift: { x: 0, y: 0 }, moved: false, timer };
        shift.setValue(motion.shift);
        claimTouch();
        setDrag({ ...motion });
      },
      move(finger) {
        if (!motion) return;
        motion.shift = { x: finger.x - motion.origin.x, y: finger.y - motion.origin.y };
        motion.moved ||= Math.hypot(motion.shift.x, motion.shift.y) > SLOP;
        shift.setValue(motion.shift);
        retarget();
      },
      end(drop) {
        if (!motion) return false;
        const { from, to, moved, timer } = motion;
        motion = null;
        clearInterval(timer);
        if (drop) dropRef.current(from, to);
        setDrag(null);
        return !moved;
      },
    };
  }, [listRef, shift]);

  useEffect(() => () => void controls.end(false), [controls]);
  return { drag, shift, controls };
}
