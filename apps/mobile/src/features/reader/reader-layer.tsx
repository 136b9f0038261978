import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ViewerView } from '@/features/viewer/viewer-view';

export function ReaderLayer(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.hidden]}>
      <ViewerView active={false} />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
