import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, themedStyles } from './theme';

interface Props {
  /** From either end of the parent to the line. */
  inset: number;
  /** From the line's start to the knob's middle. */
  filled: number;
  knobSize: number;
  fromRight?: boolean;
}

/** The line and knob of a slider. The parent takes the touches, and centres them in its height. */
export function SliderTrack({ inset, filled, knobSize, fromRight }: Props): ReactElement {
  const styles = useStyles();
  const knob = { width: knobSize, height: knobSize, [fromRight ? 'right' : 'left']: inset + filled - knobSize / 2 };
  return (
    <>
      <View style={[styles.line, { marginHorizontal: inset }, fromRight && styles.fromRight]}>
        <View style={[styles.fill, { width: filled }]} />
      </View>
      <View style={[styles.knob, knob]} />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  line: { borderRadius: radii.round, backgroundColor: colours.border, pointerEvents: 'none' },
  fromRight: { alignItems: 'flex-end' },
  fill: { height: 4, borderRadius: radii.round, backgroundColor: colours.accent },
  knob: { position: 'absolute', borderRadius: radii.round, backgroundColor: colours.accent, pointerEvents: 'none' },
}));
