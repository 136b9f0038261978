import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'style'> {
  label: string;
  detail?: string;
  icon?: IconName;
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
      style={[styles.row, style]}
    >
      {icon && <Icon name={icon} size={20} tone="muted" />}
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1 },
  track: { width: 46, padding: 2, borderRadius: radii.round, backgroundColor: colours.outline },
  on: { alignItems: 'flex-end', backgroundColor: colours.accentFill },
  knob: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colours.knob },
}));
