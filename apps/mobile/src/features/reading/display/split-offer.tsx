import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBarStyles } from '@/reader/bar-styles';
import { useReading } from '@/reader/reading';
import { Button, GUTTER, Text } from '@/ui';
import * as strings from '@/ui/strings';
import { mostlySpreads } from './split-rules';

/** Made once for a book that is mostly spreads, whether or not it is answered. */
export function SplitOffer(): ReactElement | null {
  const bar = useBarStyles();
  const { book, pages, choices, choose, selection } = useReading();
  const [offering, setOffering] = useState(
    () => book.format === 'djvu' && !choices.splitOffered && mostlySpreads(pages.sheets),
  );
  if (offering && choices.splitSpreads) setOffering(false);
  useEffect(() => {
    if (offering) choose({ splitOffered: true });
  }, [offering, choose]);
  if (!offering || selection) return null;
  const text = strings.reader.split;
  return (
    <View style={[bar.floating, styles.card]}>
      <Text role="heading" variant="strong">
        {text.offer}
      </Text>
      <Text variant="caption" tone="muted">
        {text.offerText}
      </Text>
      <View style={styles.buttons}>
        <Button kind="plain" label={text.notNow} onPress={() => setOffering(false)} />
        <Button kind="primary" label={text.title} onPress={() => choose({ splitSpreads: true })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 420, padding: GUTTER, paddingBottom: 12, gap: 2 },
  buttons: { marginTop: 8, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
