import { clamp } from '@reader/pages';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { DRAGGABLE, sliderProps, useDrag } from './drag';
import { radii, themedStyles, TOUCH_TARGET } from './theme';

const KNOB = 22;

interface Props {
  label: string;
  value: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

/** From 0 to `max`. It reports all through a drag. */
export function Slider({ label, value, max, step, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [length, setLength] = useState(1);
  const set = (wanted: number): void => onChange(clamp(step * Math.round(wanted / step), 0, max));
  const handlers = useDrag((from) => {
    const move = ({ x }: { x: number }): void => set((max * (from.x + x - KNOB / 2)) / length);
    move({ x: 0 });
    return { move };
  });
  const filled = (length * value) / max;
  return (
    <View
      {...handlers}
      {...sliderProps({ label, value, max, step: (by) => set(value + by * step) })}
      style={styles.slider}
      onLayout={({ nativeEvent }) => setLength(Math.max(1, nativeEvent.layout.width - KNOB))}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: filled }]} />
      </View>
      <View style={[styles.knob, { left: filled }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  slider: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center', ...DRAGGABLE },
  track: {
    height: 4,
    marginHorizontal: KNOB / 2,
    borderRadius: radii.round,
    backgroundColor: colours.border,
    pointerEvents: 'none',
  },
  fill: { height: 4, borderRadius: radii.round, backgroundColor: colours.accent },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    borderRadius: radii.round,
    backgroundColor: colours.accent,
    pointerEvents: 'none',
  },
}));
