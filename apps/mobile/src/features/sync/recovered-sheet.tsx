import type { RecoveredText } from '@reader/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { copyText } from '@/platform/clipboard';
import { useMetadata } from '@/store';
import { Button, confirmLoss, radii, Sheet, Text, themedStyles } from '@/ui';
import * as strings from '@/ui/strings';
import { showBackendFailure } from './backend';
import { discardRecoveredTexts } from './recovered-texts';

const words = strings.sync.recovered;

export function RecoveredSheet({ texts, onClose }: { texts: RecoveredText[]; onClose(): void }): ReactElement {
  return (
    <Sheet title={words.title} onClose={onClose}>
      <Text tone="muted">{words.explanation}</Text>
      {texts.map((text) => (
        <RecoveredCard key={text.id} recovered={text} />
      ))}
    </Sheet>
  );
}

function RecoveredCard({ recovered: { id, bookId, from, text, writtenAt } }: { recovered: RecoveredText }) {
  const styles = useStyles();
  const title = useMetadata(bookId)?.title;
  async function discard(): Promise<void> {
    if (await confirmLoss(words.discard))
      await discardRecoveredTexts((text) => text.id === id).catch(showBackendFailure);
  }
  return (
    <View style={styles.card}>
      <Text variant="caption" tone="muted">
        {words.origin(from, title, writtenAt)}
      </Text>
      <Text selectable numberOfLines={12}>
        {text}
      </Text>
      <View style={styles.actions}>
        <Button kind="plain" label={words.discard.action} onPress={() => void discard()} />
        <Button icon="copy-outline" label={words.copy} onPress={() => void copyText(text)} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { padding: 14, gap: 8, borderWidth: 1, borderRadius: radii.card, borderColor: colours.border },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
}));
