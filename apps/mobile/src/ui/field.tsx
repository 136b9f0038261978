import type { ReactElement, Ref } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { fonts, radii, themedStyles, TOUCH_TARGET, typeScale, useColours } from './theme';

interface Props extends TextInputProps {
  label: string;
  /** For a search box: the label becomes the placeholder and stays the accessible name. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, icon, error, containerStyle, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <Text variant="caption" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colours.muted}
          cursorColor={colours.accent}
          style={[
            styles.input,
            icon && styles.afterIcon,
            rest.multiline && styles.tall,
            error ? styles.wrong : null,
            style,
          ]}
          {...rest}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} tone="muted" />
          </View>
        )}
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: 4 },
  box: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.field,
    backgroundColor: colours.card,
    color: colours.text,
    outlineColor: colours.accent,
    fontFamily: fonts.sans,
    fontSize: typeScale.body.fontSize,
  },
  afterIcon: { paddingLeft: 38 },
  tall: { minHeight: 110, textAlignVertical: 'top' },
  wrong: { borderColor: colours.error },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
}));
