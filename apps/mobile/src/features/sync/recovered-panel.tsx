import type { RecoveredText } from '@reader/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMetadata } from '@/data';
import { showBackendFailure } from '@/services/backend/calls';
import { copyText } from '@/services/clipboard';
import { discardRecoveredTexts } from '@/services/sync/recovered-texts';
import { Button, confirmLoss, radii, Panel, Text, themedStyles } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.sync.recovered;

export function RecoveredPanel({ texts, onClose }: { texts: RecoveredText[]; onClose(): void }): ReactElement {
  return (
    <Panel title={words.title} onClose={onClose}>
      <Text tone="muted">{words.explanation}</Text>
      {[...texts]
        .sort((a, b) => (a.writtenAt < b.writtenAt ? 1 : -1))
        .map((text) => (
          <RecoveredCard key={text.id} recovered={text} />
        ))}
    </Panel>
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
