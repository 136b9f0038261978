import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Also serves for no results and for failures. */
export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.state} keyboardShouldPersistTaps="handled">
      <Icon name={icon} size={44} tone="accent" />
      <Text role="heading" variant="heading" style={styles.words}>
        {title}
      </Text>
      {text ? (
        <Text tone="muted" style={styles.words}>
          {text}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32, gap: 10 },
  words: { maxWidth: 340, textAlign: 'center' },
  actions: { alignItems: 'center', marginTop: 10, gap: 8 },
});
