import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { type Colours, TOUCH_TARGET } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  size?: number;
  tone?: keyof Colours;
}

export function IconButton({ icon, label, size, tone, style, ...rest }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
