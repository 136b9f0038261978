import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName, Text, TIGHT_TEXT_SCALE, Touchable, type TouchableProps } from '@/ui';

interface Props extends TouchableProps {
  icon: IconName | ReactElement;
  label: string;
}

export function ToolButton({ icon, label, style, ...rest }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      {typeof icon === 'string' ? <Icon name={icon} size={21} /> : icon}
      <Text
        variant="small"
        tone="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 52, paddingTop: 7, paddingBottom: 4, alignItems: 'center', gap: 3 },
  label: { textAlign: 'center' },
});
