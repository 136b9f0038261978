import type { ReactElement } from 'react';
import { ScrollView, type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useOnline } from '@/platform/online';
import { useBarStyles } from '@/reader/bar-styles';
import { usePlugIns } from '@/reader/plug-ins';
import { type Selection, useReading } from '@/reader/reading';
import { ToolButton } from '@/reader/tool-button';
import { useSteadyInsets } from '@/reader/use-view';
import { copyText } from '@/services/clipboard';
import { requireOnline } from '@/services/online/require-online';
import { CONTENT_WIDTH, GUTTER, IconButton, Text } from '@/ui';
import * as strings from '@/ui/strings';

/** The longest label, "Encyclopedia", needs this much. */
const LEAST_ACTION_WIDTH = 62;
/** On a lower screen, a second row of actions would take too much of the page. */
const TWO_ROWS_FROM = 700;

/** In one row if they fit, then in two, and else in a row that scrolls, with half an action showing at its end. */
function useActionWidth(count: number): { width: number; scrolls: boolean } {
  const screen = useWindowDimensions();
  const { left, right } = useSteadyInsets();
  const room = screen.width - left - right;
  const most = Math.floor(room / LEAST_ACTION_WIDTH);
  if (count <= most) return { width: Math.min(room / count, 1.5 * LEAST_ACTION_WIDTH), scrolls: false };
  if (screen.height >= TWO_ROWS_FROM && count <= 2 * most)
    return { width: Math.floor(room / Math.ceil(count / 2)), scrolls: false };
  return { width: room / (Math.floor(room / LEAST_ACTION_WIDTH - 0.5) + 0.5), scrolls: true };
}

interface Props {
  selection: Selection;
  style: StyleProp<ViewStyle>;
}

export function SelectionBar({ selection, style }: Props): ReactElement {
  const reading = useReading();
  const { title, noText, unreadable, copy, clear } = strings.reader.selection;
  const { selectionActions, MissingText } = usePlugIns();
  const online = useOnline();
  const hasText = selection.text.trim() !== '';

  const actions = selectionActions.filter(({ withoutText }) => hasText || withoutText);
  const { width, scrolls } = useActionWidth(actions.length);

  function copySelection(): void {
    void copyText(selection.text);
    reading.clearSelection();
  }

  return (
    <View role="toolbar" aria-label={title} style={[useBarStyles().bottom, style]}>
      <View style={[styles.row, styles.heading]}>
        <Text testID="selected-text" variant="quote" tone="muted" numberOfLines={1} style={styles.quote}>
          {hasText ? selection.text.slice(0, 200) : selection.isUnreadable ? unreadable : noText}
        </Text>
        {hasText && <IconButton icon="copy-outline" size={20} label={copy} onPress={copySelection} />}
        <IconButton icon="close" label={clear} tone="muted" onPress={reading.clearSelection} />
      </View>
      {!hasText && MissingText && (
        <View style={[styles.row, styles.offer]}>
          <MissingText page={reading.pages.pageOf(selection.place)} />
        </View>
      )}
      <ScrollView horizontal={scrolls} scrollEnabled={scrolls} contentContainerStyle={!scrolls && styles.actions}>
        {actions.map(({ label, icon, needsNetwork, onPress }) => (
          <ToolButton
            key={label}
            label={label}
            icon={icon}
            style={[{ width }, needsNetwork && !online && styles.faded]}
            onPress={async () => {
              if (!needsNetwork || (await requireOnline())) onPress(selection, reading);
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  heading: { alignItems: 'center', paddingLeft: GUTTER, paddingRight: 6 },
  offer: { paddingHorizontal: GUTTER },
  quote: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  faded: { opacity: 0.35 },
});
