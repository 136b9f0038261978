import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { watchDrops } from '@/platform/outside-files';
import { Icon, observable, radii, Text, themedStyles, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { importAndShow } from './device-import';
import { AddSheet } from './import-sources';

const addSheetOpen = observable(false);

export const openAddSheet = (): void => addSheetOpen.set(true);

/** Mounted once: it holds the add sheet, and takes files dropped on any screen. */
export function ImportHost(): ReactElement {
  const styles = useStyles();
  const [hovering, setHovering] = useState(false);
  useEffect(() => watchDrops({ onHover: setHovering, onDrop: importAndShow }), []);
  return (
    <>
      {useObservable(addSheetOpen) && <AddSheet onClose={() => addSheetOpen.set(false)} />}
      {hovering && (
        <View style={[StyleSheet.absoluteFill, styles.target]}>
          <Icon name="download-outline" size={44} tone="accentText" />
          <Text variant="header">{strings.importing.drop}</Text>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    margin: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.accent,
    borderRadius: radii.sheet,
    backgroundColor: colours.accentTint,
  },
}));
