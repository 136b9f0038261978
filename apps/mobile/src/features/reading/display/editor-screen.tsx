import type { Size } from '@reader/pages';
import type { CallResult } from '@reader/viewer/client';
import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator, PixelRatio, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReading } from '@/reader/reading';
import { failureText } from '@/services/viewer/failure-text';
import { imageSource } from '@/services/viewer/pictures';
import { Button, CONTENT_WIDTH, GUTTER, Overlay, Screen, Text, themedStyles, TOUCH_TARGET, useColours } from '@/ui';
import { DRAGGABLE } from '@/ui/drag';
import * as strings from '@/ui/strings';

/** Handles reach this far outside the picture, and a phone gives no touches to a child outside its parent. */
export const HANDLE_ROOM = TOUCH_TARGET / 2;

/** Wide enough to be sharp on this screen. */
export const usePictureWidth = (): number =>
  Math.min(1600, PixelRatio.getPixelSizeForLayoutSize(useWindowDimensions().width));

interface Props {
  title: string;
  caption: string;
  picture: CallResult<'sheetImage'> | undefined;
  /** Clockwise, in degrees. */
  turn?: number;
  error: unknown;
  /** Drawn in a box that is `HANDLE_ROOM` larger than the picture on every side. */
  handles(size: Size): ReactNode;
  onSave(): void;
  children: ReactNode;
}

/** A whole screen with a picture to drag handles on, and controls beside it. */
export function EditorScreen({
  title,
  caption,
  picture,
  turn = 0,
  error,
  handles,
  onSave,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { accent } = useColours();
  const { close } = useReading();
  const window = useWindowDimensions();
  const [room, setRoom] = useState<Size>();
  const source = useMemo(() => picture && imageSource(picture), [picture]);
  const landscape = window.width > window.height;

  function stage(): ReactNode {
    if (error !== undefined) return <Text tone="error">{failureText(error)}</Text>;
    if (!picture || !room) return <ActivityIndicator aria-label={strings.reader.opening} color={accent} />;
    const margin = 2 * HANDLE_ROOM;
    const scale = Math.min((room.width - margin) / picture.width, (room.height - margin) / picture.height);
    const size = { width: picture.width * scale, height: picture.height * scale };
    return (
      <View style={styles.box}>
        <Image
          testID="editor-picture"
          accessibilityLabel={caption}
          source={source}
          cachePolicy="none"
          style={[size, { transform: [{ rotate: `${turn}deg` }] }]}
        />
        {handles(size)}
      </View>
    );
  }

  const save = <Button kind="plain" label={strings.common.save} onPress={() => (onSave(), close())} />;
  return (
    <Overlay label={title} onClose={close}>
      <Screen title={title} onBack={close} actions={save}>
        <View style={[styles.body, landscape && styles.sideBySide]}>
          <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
            <View style={[StyleSheet.absoluteFill, styles.centre]}>{stage()}</View>
          </View>
          <ScrollView style={landscape ? styles.beside : styles.below} contentContainerStyle={styles.controls}>
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
            {children}
          </ScrollView>
        </View>
      </Screen>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colours.border, ...DRAGGABLE },
  centre: { alignItems: 'center', justifyContent: 'center' },
  box: { padding: HANDLE_ROOM },
  below: { flexGrow: 0, maxHeight: '45%' },
  beside: { flexGrow: 0, width: 330 },
  controls: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: GUTTER, paddingTop: 12, gap: 10 },
}));
