import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBarStyles } from '@/reader/bar-styles';
import { Button, GUTTER, Text } from '@/ui';

interface Answer {
  label: string;
  onPress(): void;
}

interface Props {
  title: string;
  text: string;
  decline: Answer;
  accept: Answer;
}

/** Suggests a better way to show the book, above the bottom bar. */
export function OfferCard({ title, text, decline, accept }: Props): ReactElement {
  return (
    <View style={[useBarStyles().floating, styles.card]}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {text}
      </Text>
      <View style={styles.buttons}>
        <Button kind="plain" {...decline} />
        <Button kind="primary" {...accept} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 420, padding: GUTTER, paddingBottom: 12, gap: 2 },
  buttons: { marginTop: 8, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
