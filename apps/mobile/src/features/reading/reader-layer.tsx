import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { request } from '@/reader/request';
import { ViewerView } from '@/services/viewer/viewer-view';
import { useColours, useObservable } from '@/ui';
import { EdgeSwipe } from './edge-swipe';
import { Reader } from './reader';

/**
 * The viewer with the reader's bars over it, above the navigation stack: a native screen would cover the viewer
 * and take its touches. Out of use it is transparent but keeps its size, so Import can still work in it.
 */
export function ReaderLayer(): ReactElement {
  const asked = useObservable(request);
  const focused = asked?.focused ?? false;
  const backgroundColor = useColours().background;
  return (
    <View
      aria-hidden={!focused}
      collapsable={false}
      style={[StyleSheet.absoluteFill, focused ? { backgroundColor } : styles.unseen]}
    >
      <EdgeSwipe testID="edge-swipe">
        <ViewerView active={focused} />
      </EdgeSwipe>
      <View style={[StyleSheet.absoluteFill, focused ? styles.overPages : styles.gone]}>
        {asked && <Reader key={asked.bookId} bookId={asked.bookId} focused={focused} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0, pointerEvents: 'none' },
  overPages: { pointerEvents: 'box-none' },
  gone: { display: 'none' },
});
