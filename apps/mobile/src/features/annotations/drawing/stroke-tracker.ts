import type { Stroke } from '@reader/core';
import type { PointerListener, PointerSample } from '@/platform/pointer-sample';

/** A finger or a mouse presses evenly. */
const EVEN_PRESSURE = 0.5;
/** A second finger within this many points of travel makes a pinch. Later it is a stray touch, and is ignored. */
const PINCH_REACH = 40;

export type StrokePoints = Stroke['points'];

/** What becomes of one pointer's path, which grows in place. */
export interface StrokeUnderWay {
  grown(): void;
  finish(): void;
  discard(): void;
}

const pointOf = ({ x, y, pressure = EVEN_PRESSURE }: PointerSample): StrokePoints[number] => [x, y, pressure];

/** Picks the one pointer that draws. A stylus outranks a finger, which may be a palm. */
export function trackStrokes(
  isStylusOnly: () => boolean,
  begin: (points: StrokePoints) => StrokeUnderWay,
): PointerListener & { end(): void } {
  const fingers = new Set<number>();
  let held: { pointer: PointerSample; points: StrokePoints; stroke: StrokeUnderWay } | null = null;

  function release(how: 'finish' | 'discard'): void {
    held?.stroke[how]();
    held = null;
  }

  return {
    down(pointer) {
      if (!pointer.isStylus && isStylusOnly()) return;
      if (!pointer.isStylus) fingers.add(pointer.id);
      if (held?.pointer.isStylus) return;
      const first = held?.pointer;
      const isShort = first && held?.points.every(([x, y]) => Math.hypot(x - first.x, y - first.y) < PINCH_REACH);
      if (isShort || pointer.isStylus) release(isShort ? 'discard' : 'finish');
      if (!pointer.isStylus && fingers.size > 1) return;
      const points = [pointOf(pointer)];
      held = { pointer, points, stroke: begin(points) };
    },
    move(pointer) {
      if (held?.pointer.id !== pointer.id) return;
      held.points.push(pointOf(pointer));
      held.stroke.grown();
    },
    up(id) {
      fingers.delete(id);
      if (held?.pointer.id === id) release('finish');
    },
    end: () => release('finish'),
  };
}
