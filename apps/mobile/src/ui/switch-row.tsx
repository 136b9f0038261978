import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowLabel, rowLayout, type RowWording } from './row-label';
import { radii, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends RowWording, Pick<TouchableProps, 'disabled' | 'style'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it a thumb-sized target and one name. */
export function SwitchRow({ label, detail, icon, value, onChange, disabled, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[rowLayout, style]}
    >
      <RowLabel label={label} detail={detail} icon={icon} />
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { width: 46, padding: 2, borderRadius: radii.round, backgroundColor: colours.outline },
  on: { alignItems: 'flex-end', backgroundColor: colours.accentFill },
  knob: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colours.knob },
}));
