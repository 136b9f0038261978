import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { claimTouch } from '@/platform/claim-touch';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that shows when it is pressed or disabled. */
export function Touchable({ style, role = 'button', disabled, onLongPress, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onLongPress={
        onLongPress &&
        ((event) => {
          // Otherwise lifting the finger would tap whatever the long press has opened.
          claimTouch();
          onLongPress(event);
        })
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.5 } });
