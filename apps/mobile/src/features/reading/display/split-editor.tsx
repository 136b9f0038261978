import { chosenCut, clamp, type Cut, type Size } from '@reader/pages';
import type { CallParams } from '@reader/viewer/client';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { defineQuery } from '@/data';
import { useReading } from '@/reader/reading';
import { splitSettingsOf } from '@/services/pages/choices';
import { viewer } from '@/services/viewer/viewer';
import { Button, Choices, optionsOf, SwitchRow, toast, useColours } from '@/ui';
import { useDrag } from '@/ui/drag';
import * as strings from '@/ui/strings';
import { EditorScreen, HANDLE_ROOM, usePictureWidth } from './editor-screen';
import { Handle } from './handle';
import { automaticAll, automaticOne, keepWhole, splitAll, splitOne, type SplitRulings } from './split-rules';

const text = strings.reader.split;
/** Each half keeps at least this share of the sheet. */
const MIN_HALF = 0.1;

interface LineProps {
  size: Size;
  cut: Cut;
  onChange(cut: Cut): void;
}

function CutLine({ size: { width, height }, cut, onChange }: LineProps): ReactElement {
  const { accent, knob } = useColours();
  const within = (x: number): number => clamp(x, MIN_HALF, 1 - MIN_HALF);
  const wholeLine = useDrag(() => ({
    move: ({ x }) => onChange({ top: within(cut.top + x / width), bottom: within(cut.bottom + x / width) }),
  }));
  const ends = { x1: cut.top * width, y1: 0, x2: cut.bottom * width, y2: height };
  return (
    <>
      <View {...wholeLine} aria-hidden style={styles.overPicture}>
        <Svg width={width} height={height} style={styles.line}>
          <Line {...ends} stroke={knob} strokeWidth={3.5} strokeOpacity={0.8} />
          <Line {...ends} stroke={accent} strokeWidth={1.5} />
        </Svg>
      </View>
      {(['top', 'bottom'] as const).map((end) => (
        <Handle
          key={end}
          label={text.ends[end]}
          at={{ x: cut[end] * width, y: end === 'top' ? 0 : height }}
          value={cut[end]}
          max={1}
          change={({ x }) => x / width}
          onChange={(x) => onChange({ ...cut, [end]: within(x) })}
        />
      ))}
    </>
  );
}

const useSheetWithGutter = defineQuery({
  name: 'sheetWithGutter',
  load: (request: CallParams<'sheetImage'>, signal) =>
    Promise.all([
      viewer.call('sheetImage', request, signal),
      viewer.call('findSplit', { sheet: request.sheet }, signal),
    ]),
});

export function SplitEditor(): ReactElement {
  const { file, pages, page, choices, choose, close } = useReading();
  const [sheet] = useState(pages.pages[page]?.sheet ?? 0);
  const override = choices.sheetOverrides[sheet];
  const size = pages.sheets[sheet];
  // A near-square sheet starts with its line, since splitting it is what the reader has come for.
  const upright = size !== undefined && size.width < size.height;
  const [whole, setWhole] = useState(override ? override.kind === 'whole' : upright);
  const [scope, setScope] = useState<keyof typeof text.scopes>('sheet');
  const [cut, setCut] = useState(chosenCut(sheet, splitSettingsOf(choices)));
  const width = usePictureWidth();
  const { value, error } = useSheetWithGutter({ file, sheet, width });
  const [picture, found] = value ?? [];
  const shownCut = cut ?? found?.cut;
  const forAll = scope === 'all' && !whole;

  function chooseForAll(rulings: SplitRulings, done: string): void {
    const { cutForAll, sheetOverrides } = choices;
    choose(rulings);
    toast(done, { action: { label: text.undo, onPress: () => choose({ cutForAll, sheetOverrides }) } });
  }

  function save(): void {
    if (whole) return choose(keepWhole(choices, sheet));
    if (!forAll) return choose(splitOne(choices, sheet, cut));
    const rulings = splitAll(choices, pages.sheets, sheet, cut);
    const mended = Object.values(rulings.sheetOverrides).filter((ruling) => ruling.kind === 'split' && ruling.cut);
    chooseForAll(rulings, text.setForAll(mended.length));
  }

  function automatic(): void {
    if (forAll) chooseForAll(automaticAll(choices, pages.sheets), text.automaticForAll);
    else if (size && found) choose(automaticOne(choices, size, sheet, found.cut));
    close();
  }

  return (
    <EditorScreen
      title={text.adjust}
      caption={`${text.sheet(sheet + 1, pages.sheets.length)}. ${whole ? text.wholeHint : text.hint}`}
      picture={picture}
      error={error}
      handles={(size) => !whole && shownCut && <CutLine size={size} cut={shownCut} onChange={setCut} />}
      onSave={save}
    >
      <Choices<typeof scope>
        label={text.applyTo}
        options={optionsOf(text.scopes)}
        value={forAll ? 'all' : 'sheet'}
        onChange={(chosen) => {
          setScope(chosen);
          if (chosen === 'all') setWhole(false);
        }}
      />
      <SwitchRow label={text.keepWhole} value={whole} style={styles.flush} onChange={setWhole} />
      <Button label={text.automatic} icon="refresh-outline" disabled={!found} onPress={automatic} />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  overPicture: { position: 'absolute', inset: HANDLE_ROOM },
  line: { pointerEvents: 'none' },
  flush: { paddingHorizontal: 0 },
});
