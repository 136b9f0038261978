import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useBarStyles } from '@/reader/bar-styles';
import { usePlugIns } from '@/reader/plug-ins';
import { useReading } from '@/reader/reading';
import { ToolButton } from '@/reader/tool-button';
import { CONTENT_WIDTH, Text, TOUCH_TARGET, Touchable } from '@/ui';
import * as strings from '@/ui/strings';
import { BookmarkButton } from '../bookmarks/bookmark-button';
import { ReflowButton } from '../reflow/reflow-settings';
import { GoToPage } from './go-to-page';
import { Scrubber } from './scrubber';

export function BottomBar({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const reading = useReading();
  const { pages, open } = reading;
  const { tools } = usePlugIns();
  const [scrubbed, setScrubbed] = useState<number | null>(null);
  const page = scrubbed ?? reading.page;
  const counter = strings.reader.counter(pages.nameOf(page), pages.last);
  // As wide as the last page needs, so that the track keeps its length under the finger.
  const minWidth = 20 + 7.5 * strings.reader.counter(pages.nameOf(pages.count - 1), pages.last).length;
  return (
    <View style={[useBarStyles().bottom, style]}>
      <View style={[styles.row, styles.position]}>
        <BookmarkButton />
        <Scrubber scrubbed={scrubbed} onScrub={setScrubbed} />
        <Touchable
          aria-label={`${strings.reader.goTo.title}, ${counter}`}
          style={[styles.counter, { minWidth }]}
          onPress={() => open(<GoToPage />)}
        >
          <Text testID="page-counter" variant="button" style={styles.figures}>
            {counter}
          </Text>
        </Touchable>
        <ReflowButton />
      </View>
      <View role="toolbar" style={styles.row}>
        {tools.map(({ label, icon, onPress }) => (
          <ToolButton key={label} label={label} icon={icon} style={styles.tool} onPress={() => onPress(reading)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  position: { paddingLeft: 6, paddingRight: 4, zIndex: 1 },
  counter: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  tool: { flex: 1, paddingTop: 2 },
});
