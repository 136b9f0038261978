import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { watchDrops } from '@/platform/outside-files';
import { addPanelOpen } from '@/services/import/add-panel';
import { importAndShow } from '@/services/import/device-import';
import { Icon, radii, Text, themedStyles, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { AddPanel } from './import-sources';

/** Mounted once: it holds the add panel, and takes files dropped on any screen. */
export function ImportHost(): ReactElement {
  const styles = useStyles();
  const [hovering, setHovering] = useState(false);
  useEffect(() => watchDrops({ onHover: setHovering, onDrop: importAndShow }), []);
  return (
    <>
      {useObservable(addPanelOpen) && <AddPanel onClose={() => addPanelOpen.set(false)} />}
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
    borderRadius: radii.panel,
    backgroundColor: colours.accentTint,
  },
}));
