import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useOnline } from '@/platform/online';
import { useBarStyles } from '@/reader/bar-styles';
import { usePlugIns } from '@/reader/plug-ins';
import { type Selection, useReading } from '@/reader/reading';
import { ToolButton } from '@/reader/tool-button';
import { copyText } from '@/services/clipboard';
import { requireOnline } from '@/services/online/require-online';
import { CONTENT_WIDTH, GUTTER, IconButton, Text } from '@/ui';
import * as strings from '@/ui/strings';

interface Props {
  selection: Selection;
  style: StyleProp<ViewStyle>;
}

export function SelectionBar({ selection, style }: Props): ReactElement {
  const reading = useReading();
  const { title, noText, copy, clear } = strings.reader.selection;
  const { selectionActions, MissingText } = usePlugIns();
  const online = useOnline();
  const hasText = selection.text.trim() !== '';

  function copySelection(): void {
    void copyText(selection.text);
    reading.clearSelection();
  }

  return (
    <View role="toolbar" aria-label={title} style={[useBarStyles().bottom, style]}>
      <View style={[styles.row, styles.heading]}>
        <Text testID="selected-text" variant="quote" tone="muted" numberOfLines={1} style={styles.quote}>
          {hasText ? selection.text.slice(0, 200) : noText}
        </Text>
        {hasText && <IconButton icon="copy-outline" size={20} label={copy} onPress={copySelection} />}
        <IconButton icon="close" label={clear} tone="muted" onPress={reading.clearSelection} />
      </View>
      {!hasText && MissingText && (
        <View style={[styles.row, styles.offer]}>
          <MissingText page={reading.pages.pageOf(selection.place)} />
        </View>
      )}
      <View style={[styles.row, styles.actions]}>
        {selectionActions
          .filter(({ withoutText }) => hasText || withoutText)
          .map(({ label, icon, needsNetwork, onPress }) => (
            <ToolButton
              key={label}
              label={label}
              icon={icon}
              style={[styles.action, needsNetwork && !online && styles.faded]}
              onPress={async () => {
                if (!needsNetwork || (await requireOnline())) onPress(selection, reading);
              }}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  heading: { alignItems: 'center', paddingLeft: GUTTER, paddingRight: 6 },
  offer: { paddingHorizontal: GUTTER },
  quote: { flex: 1 },
  actions: { flexWrap: 'wrap', paddingBottom: 4 },
  faded: { opacity: 0.35 },
  action: { width: '20%' },
});
