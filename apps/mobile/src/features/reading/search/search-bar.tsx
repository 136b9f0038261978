import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBarStyles } from '@/reader/bar-styles';
import { useReading } from '@/reader/reading';
import { IconButton, Text, TOUCH_TARGET, Touchable } from '@/ui';
import * as strings from '@/ui/strings';
import { SearchPanel } from './search-panel';
import { useResults } from './use-results';

/** Steps through the hits, once one has been chosen. */
export function SearchBar(): ReactElement | null {
  const bar = useBarStyles();
  const { search, selection, open } = useReading();
  const { results, current, query } = useResults();
  const index = results.findIndex(({ hit }) => hit === current);
  if (index < 0 || selection) return null;
  const text = strings.reader.search;
  const step = (by: number): void => search.mark(results.at((index + by) % results.length)?.hit ?? null);
  return (
    <View style={[bar.floating, bar.pill]}>
      <IconButton icon="close" size={20} tone="muted" label={text.end} onPress={() => search.mark(null)} />
      <Touchable accessibilityHint={text.results} style={styles.words} onPress={() => open(<SearchPanel />)}>
        <Text variant="button" numberOfLines={1}>
          {query.text}
        </Text>
        <Text variant="small" tone="muted" aria-live="polite">
          {text.position(index + 1, results.length)}
        </Text>
      </Touchable>
      <IconButton icon="chevron-up" label={text.previous} onPress={() => step(-1)} />
      <IconButton icon="chevron-down" label={text.next} onPress={() => step(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1, width: 140, minHeight: TOUCH_TARGET + 4, justifyContent: 'center' },
});
