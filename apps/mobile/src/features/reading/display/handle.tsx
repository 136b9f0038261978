import { clamp, type Point } from '@reader/pages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, shadows, themedStyles, TOUCH_TARGET } from '@/ui';
import { sliderProps, useDrag } from '@/ui/drag';

const KEY_STEP = 0.01;

interface Props {
  label: string;
  /** Its middle, in points from the picture's top left. */
  at: Point;
  /** A fraction of the picture. */
  value: number;
  max: number;
  /** How much a drag changes the value. */
  change(by: Point): number;
  onChange(value: number): void;
}

export function Handle({ label, at, value, max, change, onChange }: Props): ReactElement {
  const styles = useStyles();
  const set = (next: number): void => onChange(clamp(next, 0, max));
  const handlers = useDrag(() => ({ move: (by) => set(value + change(by)) }));
  return (
    <View
      {...handlers}
      {...sliderProps({ label, value: value * 100, max: max * 100, step: (by) => set(value + by * KEY_STEP) })}
      // The box around the picture is half a target larger on each side, which centres the handle on its point.
      style={[styles.target, { left: at.x, top: at.y }]}
    >
      <View style={styles.knob} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 24,
    height: 24,
    borderWidth: 3,
    borderColor: colours.knob,
    borderRadius: radii.round,
    backgroundColor: colours.accent,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
}));
