import { clamp } from '@reader/pages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, themedStyles } from './theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  height?: number;
}

export function ProgressBar({ label, value, height = 4 }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { height, width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: radii.round, backgroundColor: colours.border },
  fill: { borderRadius: radii.round, backgroundColor: colours.accent },
}));
