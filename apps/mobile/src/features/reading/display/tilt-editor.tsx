import { clamp, MAX_TILT, pageKey, type Size, tiltOf } from '@reader/pages';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReading } from '@/reader/reading';
import { usePageImage } from '@/services/viewer/pictures';
import { Button, IconButton, Text, useColours } from '@/ui';
import { useDrag } from '@/ui/drag';
import * as strings from '@/ui/strings';
import { EditorScreen, HANDLE_ROOM, usePictureWidth } from './editor-screen';

const text = strings.reader.tilt;
const GUIDES = 9;
/** In degrees: one press of a button, and a drag across the whole picture. */
const STEP = 0.1;
const FULL_DRAG = 12;

const tidied = (degrees: number): number => Math.round(10 * clamp(degrees, -MAX_TILT, MAX_TILT)) / 10;

interface GuidesProps {
  size: Size;
  turn: number;
  onChange(turn: number): void;
}

function Guides({ size, turn, onChange }: GuidesProps): ReactElement {
  const { accent } = useColours();
  const drag = useDrag(() => ({ move: ({ x }) => onChange(turn + (FULL_DRAG * x) / size.width) }));
  return (
    <View {...drag} aria-hidden style={styles.guides}>
      {Array.from({ length: GUIDES }, (_, guide) => (
        <View key={guide} style={[styles.guide, { backgroundColor: accent }]} />
      ))}
    </View>
  );
}

export function TiltEditor(): ReactElement {
  const { pages, page: current, choices, choose, close } = useReading();
  const [page] = useState(current);
  const { value: picture, error } = usePageImage({ page, width: usePictureWidth(), style: 'uncropped' });
  // Clockwise, from the page as it was scanned: the opposite of the tilt that it cancels.
  const [chosen, setChosen] = useState<number>();
  const shown = picture ? -tiltOf(picture.frame) : 0;
  const turn = chosen ?? shown;
  const setTurn = (degrees: number): void => setChosen(tidied(degrees));
  const key = pageKey(pages.pages[page] ?? { sheet: 0, side: 'whole' });
  const { [key]: own, ...others } = choices.pageTilts;

  return (
    <EditorScreen
      title={text.adjust}
      caption={`${strings.reader.page(pages.nameOf(page))}. ${text.hint}`}
      picture={picture}
      turn={turn - shown}
      error={error}
      handles={(size) => <Guides size={size} turn={turn} onChange={setTurn} />}
      onSave={() => chosen !== undefined && choose({ pageTilts: { ...others, [key]: -chosen || 0 } })}
    >
      <View style={styles.steps}>
        <IconButton
          icon="arrow-undo-outline"
          label={text.left}
          disabled={!picture}
          onPress={() => setTurn(turn - STEP)}
        />
        <Text variant="strong" aria-live="polite" style={styles.degrees}>
          {text.degrees(tidied(turn))}
        </Text>
        <IconButton
          icon="arrow-redo-outline"
          label={text.right}
          disabled={!picture}
          onPress={() => setTurn(turn + STEP)}
        />
      </View>
      <Button
        label={strings.reader.split.automatic}
        icon="refresh-outline"
        disabled={own === undefined && chosen === undefined}
        onPress={() => (choose({ pageTilts: others }), close())}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  guides: { position: 'absolute', inset: HANDLE_ROOM, justifyContent: 'space-evenly' },
  guide: { height: 1, opacity: 0.6, pointerEvents: 'none' },
  steps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  degrees: { minWidth: 72, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
