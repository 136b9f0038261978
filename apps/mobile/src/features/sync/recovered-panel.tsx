import type { Book, RecoveredText } from '@reader/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCatalogue } from '@/data';
import { showBackendFailure } from '@/services/backend/calls';
import { copyText } from '@/services/clipboard';
import { bookOfRecovered, discardRecoveredTexts, restoreRecoveredText, titleOf } from '@/services/sync/recovered-texts';
import { Button, confirmLoss, radii, Panel, Text, themedStyles, toast } from '@/ui';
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

function RecoveredCard({ recovered }: { recovered: RecoveredText }): ReactElement {
  const { id, from, text, writtenAt, annotation } = recovered;
  const styles = useStyles();
  const book = useCatalogue((catalogue) => bookOfRecovered(catalogue, recovered));
  const title = useCatalogue((catalogue) => book && titleOf(catalogue, book));
  const [restoring, setRestoring] = useState(false);
  const kind = from === 'summary' ? strings.summary.title : strings.annotations.types[annotation?.type ?? 'note'];

  async function discard(): Promise<void> {
    if (await confirmLoss(words.discard)) await discardRecoveredTexts((other) => other.id === id);
  }

  function restore(into: Book): void {
    setRestoring(true);
    restoreRecoveredText(recovered, into).then(
      () =>
        toast(into.deleted ? words.listedAgain : annotation ? words.backInPlace : words.inSummary, { tone: 'success' }),
      showBackendFailure,
    );
  }

  return (
    <View style={styles.card}>
      <Text variant="caption" tone="muted">
        {words.origin(kind, title && book?.deleted ? words.deletedBook(title) : title, writtenAt)}
      </Text>
      {annotation?.quote ? (
        <Text variant="quote" tone="muted" selectable>
          {annotation.quote}
        </Text>
      ) : null}
      {text ? <Text selectable>{text}</Text> : null}
      <View style={styles.actions}>
        <Button kind="plain" label={words.discard.action} onPress={() => void discard().catch(showBackendFailure)} />
        {text ? <Button kind="plain" label={words.copy} onPress={() => void copyText(text)} /> : null}
        {book && <Button label={words.restore} disabled={restoring} onPress={() => restore(book)} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { padding: 14, gap: 8, borderWidth: 1, borderRadius: radii.card, borderColor: colours.border },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
}));
