import type { Point } from '@reader/pages';
import { useRef } from 'react';
import type { GestureResponderHandlers, ViewProps } from 'react-native';

export interface Drag {
  /** How far the finger is from where it came down. */
  move(by: Point): void;
  end?(released: boolean): void;
}

/** For a view that is dragged: a browser would otherwise take the finger for scrolling or selecting. */
export const DRAGGABLE = { touchAction: 'none', userSelect: 'none' } as const;

/** `begin` gets the point touched within the view, and says what this drag does. */
export function useDrag(begin: (at: Point) => Drag): GestureResponderHandlers {
  const held = useRef<{ from: Point; drag: Drag }>(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      held.current = { from: { x: pageX, y: pageY }, drag: begin({ x: locationX, y: locationY }) };
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      held.current?.drag.move({ x: pageX - held.current.from.x, y: pageY - held.current.from.y });
    },
    onResponderRelease: () => held.current?.drag.end?.(true),
    onResponderTerminate: () => held.current?.drag.end?.(false),
  };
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
  // A phone takes only whole numbers here.
  'aria-valuemin': Math.round(min),
  'aria-valuemax': Math.round(max),
  'aria-valuenow': Math.round(value),
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
  onKeyDown({ key }: { key: string }) {
    const by = KEY_STEPS[key];
    if (by) step(by);
  },
});
