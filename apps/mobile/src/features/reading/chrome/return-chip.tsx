import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBarStyles } from '@/reader/bar-styles';
import { useReading } from '@/reader/reading';
import { Button, IconButton, useObservable } from '@/ui';
import * as strings from '@/ui/strings';

export function ReturnChip(): ReactElement | null {
  const bar = useBarStyles();
  const { pages, page, selection, search, returnTo, jumpBack, forgetReturns } = useReading();
  // While stepping through hits, the search bar is enough to cover the page.
  const stepping = useObservable(search.state).current !== null;
  const from = returnTo && pages.pageOf(returnTo);
  if (from === undefined || from === page || selection || stepping) return null;
  const { backToPage, dismiss } = strings.reader;
  return (
    <View style={[bar.floating, bar.pill]}>
      <Button kind="plain" icon="arrow-undo-outline" label={backToPage(pages.nameOf(from))} onPress={jumpBack} />
      <IconButton icon="close" size={18} tone="muted" label={dismiss} onPress={forgetReturns} />
    </View>
  );
}
