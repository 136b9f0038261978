import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBarStyles } from '@/reader/bar-styles';
import { useReading } from '@/reader/reading';
import { Button, IconButton, useObservable } from '@/ui';
import * as strings from '@/ui/strings';

/** Offers the place that sync has brought. It stays while the reader turns pages, which would else lose that place. */
export function NewerPlaceChip(): ReactElement | null {
  const bar = useBarStyles();
  const { pages, page, selection, newerPlace, jump } = useReading();
  const place = useObservable(newerPlace);
  if (!place || selection || pages.pageOf(place) === page) return null;
  const dismiss = (): void => newerPlace.set(null);
  return (
    <View style={[bar.floating, bar.pill]}>
      <Button
        kind="plain"
        icon="sync-outline"
        label={strings.sync.newerPlace(pages.nameOf(pages.pageOf(place)))}
        onPress={() => (dismiss(), jump({ place }))}
      />
      <IconButton icon="close" size={18} tone="muted" label={strings.reader.dismiss} onPress={dismiss} />
    </View>
  );
}
