import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, themedStyles, TOUCH_TARGET, useColours } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const tones = { primary: 'onAccentFill', secondary: 'text', plain: 'accentText', danger: 'error' } as const;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof tones;
  icon?: IconName;
  busy?: boolean;
}

export function Button({ label, kind = 'secondary', icon, busy, disabled, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const tone = tones[kind];
  return (
    <Touchable aria-label={label} disabled={disabled || busy} style={[styles.button, styles[kind], style]} {...rest}>
      {busy ? (
        <ActivityIndicator color={colours[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant="button" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colours.accentFill, borderRadius: radii.round, paddingHorizontal: 24 },
  secondary: { borderWidth: 1, borderColor: colours.border, backgroundColor: colours.card },
  danger: { borderWidth: 1, borderColor: colours.border },
  plain: { paddingHorizontal: 12 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
