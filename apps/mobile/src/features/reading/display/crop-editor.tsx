import { type Insets, isOddPage, MAX_CROP_INSET, NO_INSETS, type Point, type Size } from '@reader/pages';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useReading } from '@/reader/reading';
import { usePageImage } from '@/services/viewer/pictures';
import { Button, Choices, optionsOf, themedStyles } from '@/ui';
import * as strings from '@/ui/strings';
import { EditorScreen, HANDLE_ROOM, usePictureWidth } from './editor-screen';
import { Handle } from './handle';

const text = strings.reader.crop;

type Scope = keyof typeof text.scopes;

interface FrameProps {
  size: Size;
  insets: Insets;
  onChange(insets: Insets): void;
}

function CropFrame({ size: { width, height }, insets, onChange }: FrameProps): ReactElement {
  const styles = useStyles();
  const [top, bottom] = [insets.top * height, insets.bottom * height];
  const [left, right] = [insets.left * width, insets.right * width];
  const middle = { x: (left + width - right) / 2, y: (top + height - bottom) / 2 };
  const handle = (edge: keyof Insets, at: Point, change: (by: Point) => number): ReactElement => (
    <Handle
      label={text.edges[edge]}
      at={at}
      value={insets[edge]}
      max={MAX_CROP_INSET}
      change={change}
      onChange={(inset) => onChange({ ...insets, [edge]: inset })}
    />
  );
  const margins = { borderTopWidth: top, borderRightWidth: right, borderBottomWidth: bottom, borderLeftWidth: left };
  return (
    <>
      <View style={[styles.margins, margins]}>
        <View style={styles.kept} />
      </View>
      {handle('top', { ...middle, y: top }, ({ y }) => y / height)}
      {handle('right', { ...middle, x: width - right }, ({ x }) => -x / width)}
      {handle('bottom', { ...middle, y: height - bottom }, ({ y }) => -y / height)}
      {handle('left', { ...middle, x: left }, ({ x }) => x / width)}
    </>
  );
}

export function CropEditor(): ReactElement {
  const { pages, page: current, choices, choose } = useReading();
  const halves = pages.count > pages.sheets.length;
  const madeFor = halves ? 'halves' : 'sheets';
  const parityOf = (page: number): Scope => (isOddPage(page, pages.pages[page]?.side ?? 'whole') ? 'odd' : 'even');
  const [scope, setScope] = useState<Scope>(choices.cropScope === 'all' ? 'all' : parityOf(current));
  // Odd or even pages follow `all` until they are set on their own.
  const [draft, setDraft] = useState(
    madeFor === choices.cropMadeFor
      ? { all: choices.cropInsets, odd: choices.oddInsets, even: choices.evenInsets }
      : { all: NO_INSETS, odd: null, even: null },
  );
  const insets = draft[scope] ?? draft.all;
  const setInsets = (next: Insets): void =>
    setDraft(scope === 'all' ? { all: next, odd: null, even: null } : { ...draft, [scope]: next });

  // In a split book the crop is for its halves, so one is shown even from a cover or a map.
  const nearby = [...pages.pages.keys()]
    .filter((each) => !halves || pages.pages[each]?.side !== 'whole')
    .sort((a, b) => Math.abs(a - current) - Math.abs(b - current));
  const page = nearby.find((each) => scope === 'all' || parityOf(each) === scope) ?? current;
  const width = usePictureWidth();
  const { latest, error } = usePageImage({ page, width, style: 'uncropped' });

  const save = (): void =>
    choose({
      cropMode: 'manual',
      cropMadeFor: madeFor,
      cropScope: scope === 'all' ? 'all' : 'oddEven',
      cropInsets: draft.all,
      oddInsets: draft.odd,
      evenInsets: draft.even,
    });

  return (
    <EditorScreen
      title={text.adjust}
      caption={`${strings.reader.page(pages.nameOf(page))}. ${text.hint}`}
      picture={latest}
      error={error}
      handles={(size) => <CropFrame size={size} insets={insets} onChange={setInsets} />}
      onSave={save}
    >
      <Choices
        label={text.applyTo}
        options={optionsOf<Scope>(halves ? text.splitScopes : text.scopes)}
        value={scope}
        onChange={setScope}
      />
      <Button kind="plain" label={text.reset} onPress={() => setInsets(NO_INSETS)} />
    </EditorScreen>
  );
}

const useStyles = themedStyles((colours) => ({
  margins: { position: 'absolute', inset: HANDLE_ROOM, borderColor: colours.scrim, pointerEvents: 'none' },
  kept: { flex: 1, borderWidth: 1.5, borderColor: colours.accent },
}));
