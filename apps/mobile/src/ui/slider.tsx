import { clamp } from '@reader/pages';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DRAGGABLE, sliderProps, useDrag } from './drag';
import { SliderTrack } from './slider-track';
import { TOUCH_TARGET } from './theme';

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
  const [length, setLength] = useState(1);
  const set = (wanted: number): void => onChange(clamp(step * Math.round(wanted / step), 0, max));
  const handlers = useDrag((from) => {
    const move = ({ x }: { x: number }): void => set((max * (from.x + x - KNOB / 2)) / length);
    move({ x: 0 });
    return { move };
  });
  return (
    <View
      {...handlers}
      {...sliderProps({ label, value, max, step: (by) => set(value + by * step) })}
      style={styles.slider}
      onLayout={({ nativeEvent }) => setLength(Math.max(1, nativeEvent.layout.width - KNOB))}
    >
      <SliderTrack inset={KNOB / 2} filled={(length * value) / max} knobSize={KNOB} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center', ...DRAGGABLE },
});
