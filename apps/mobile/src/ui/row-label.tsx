import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { Colours } from './theme';

export interface RowWording {
  label: string;
  detail?: string;
  icon?: IconName;
}

/** For the view that holds a `RowLabel`, so that rows of every kind line up. */
export const rowLayout: ViewStyle = {
  minHeight: 48,
  paddingHorizontal: 12,
  paddingVertical: 8,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
};

export function RowLabel({ label, detail, icon, tone }: RowWording & { tone?: keyof Colours }): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} size={20} tone={tone ?? 'muted'} />}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
