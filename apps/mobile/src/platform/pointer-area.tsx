import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent, PointerType } from 'react-native-gesture-handler';
import type { PointerListener, PointerSample } from './pointer-sample';

export interface PointerAreaProps {
  label: string;
  listener: PointerListener;
  stylusOnly: boolean;
}

function gestureFor(listener: PointerListener, onFinger: (() => void) | null): ReturnType<typeof Gesture.Pan> {
  let [firstId, pressure] = [-1, undefined as number | undefined];
  // The library knows the kind of a gesture's first pointer alone.
  const samplesOf = ({ changedTouches, pointerType }: GestureTouchEvent): PointerSample[] =>
    changedTouches.map(({ id, x, y }) => ({
      id,
      x,
      y,
      pressure,
      isStylus: id === firstId && pointerType === PointerType.STYLUS,
    }));
  const lift = ({ changedTouches }: GestureTouchEvent): void => changedTouches.forEach(({ id }) => listener.up(id));
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown((event) => {
      if (event.allTouches.length === event.changedTouches.length) {
        if (onFinger && event.pointerType !== PointerType.STYLUS) return onFinger();
        [firstId, pressure] = [event.changedTouches[0]?.id ?? -1, undefined];
      }
      samplesOf(event).forEach(listener.down);
    })
    .onUpdate(
      ({ stylusData }) => void (pressure = stylusData && stylusData.pressure > 0 ? stylusData.pressure : undefined),
    )
    .onTouchesMove((event) => samplesOf(event).forEach(listener.move))
    .onTouchesUp(lift)
    .onTouchesCancelled(lift)
    .onFinalize(() => listener.up(firstId));
}

/** Covers its parent, and reports each pointer by itself. */
export function PointerArea({ label, listener, stylusOnly }: PointerAreaProps): ReactElement {
  // A recogniser that a resting palm has begun is deaf to a stylus. The palm keeps the old view, and a new one listens.
  const [generation, setGeneration] = useState(0);
  const gesture = useMemo(
    () => gestureFor(listener, stylusOnly ? () => setGeneration(generation + 1) : null).withTestId('pointer-area'),
    [listener, stylusOnly, generation],
  );
  return (
    <GestureDetector key={generation} gesture={gesture}>
      <View role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
