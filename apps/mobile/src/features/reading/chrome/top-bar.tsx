import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useMetadata } from '@/data';
import { useBarStyles } from '@/reader/bar-styles';
import { useReading } from '@/reader/reading';
import { goBack, IconButton, Text } from '@/ui';
import * as strings from '@/ui/strings';
import { useContents } from '../contents/use-contents';
import { DisplayPanel } from '../display/display-panel';
import { SearchPanel } from '../search/search-panel';
import { MenuPanel } from './menu-panel';

function Section(): ReactElement | null {
  const { entries, current } = useContents();
  const title = entries?.[current]?.title;
  if (!title) return null;
  return (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {title}
    </Text>
  );
}

export function TopBar({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { book, open } = useReading();
  const { search, display, more } = strings.reader;
  return (
    <View style={[useBarStyles().top, style]}>
      <View style={styles.row}>
        <IconButton icon="chevron-back" label={strings.common.back} onPress={goBack} />
        <View style={styles.titles}>
          <Text role="heading" variant="strong" numberOfLines={1}>
            {useMetadata(book.id)?.title}
          </Text>
          <Section />
        </View>
        <IconButton icon="search-outline" label={search.title} onPress={() => open(<SearchPanel />)} />
        <IconButton icon="options-outline" label={display.title} onPress={() => open(<DisplayPanel />)} />
        <IconButton icon="ellipsis-horizontal" label={more} onPress={() => open(<MenuPanel />)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingRight: 4 },
});
