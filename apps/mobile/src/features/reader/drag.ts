import type { Point } from '@reader/pages';
import { useLayoutEffect, useRef, useState } from 'react';
import { type GestureResponderHandlers, PanResponder, type ViewProps } from 'react-native';

export interface Drag {
  /** How far the finger is from where it came down. */
  move(by: Point): void;
  end?(released: boolean): void;
}

/** `begin` gets the point touched within the view, and says what this drag does. */
export function useDrag(begin: (at: Point) => Drag): GestureResponderHandlers {
  const latest = useRef(begin);
  useLayoutEffect(() => {
    latest.current = begin;
  });
  const [responder] = useState(() => {
    let drag: Drag | undefined;
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: ({ nativeEvent }) => {
        drag = latest.current({ x: nativeEvent.locationX, y: nativeEvent.locationY });
      },
      onPanResponderMove: (_, { dx, dy }) => drag?.move({ x: dx, y: dy }),
      onPanResponderRelease: () => drag?.end?.(true),
      onPanResponderTerminate: () => drag?.end?.(false),
    });
  });
  return responder.panHandlers;
}

const KEY_STEPS: Record<string, 1 | -1> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

interface Slider {
  label: string;
  value: number;
  min?: number;
  max: number;
  step(by: 1 | -1): void;
}

/** Lets a screen reader or a keyboard move what a finger drags. */
export const sliderProps = ({ label, value, min = 0, max, step }: Slider): ViewProps & { onKeyDown: unknown } => ({
  accessible: true,
  tabIndex: 0,
  accessibilityRole: 'adjustable',
  'aria-label': label,
  'aria-valuemin': min,
  'aria-valuemax': max,
  'aria-valuenow': Math.round(value),
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
  onKeyDown({ key }: { key: string }) {
    const by = KEY_STEPS[key];
    if (by) step(by);
  },
});
