import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/data';
import { type Marking, markingChosen } from '@/data/settings/marking';
import { useBarStyles } from '@/reader/bar-styles';
import type { Tool } from '@/reader/plug-ins';
import { useReading } from '@/reader/reading';
import { ToolButton } from '@/reader/tool-button';
import { useCovered } from '@/reader/use-covered';
import { usePrintedPage } from '@/reader/use-printed-page';
import { useSteadyInsets } from '@/reader/use-view';
import {
  BarExtra,
  Button,
  CONTENT_WIDTH,
  IconButton,
  type IconName,
  radii,
  SwitchRow,
  themedStyles,
  toast,
  TOUCH_TARGET,
  Touchable,
  useHeight,
  useObservable,
} from '@/ui';
import * as strings from '@/ui/strings';
import { highlightColours, penColours } from '@/ui/theme/mark-colours';
import { ColourDots } from '../colour-dots';
import { typeIcons } from '../type-icons';
import { DrawingArea, type Nib } from './drawing-area';
import { createSketch } from './sketch';

const words = strings.annotations.drawing;

const TOOLS: [Nib['tool'] | 'move', IconName][] = [
  ['pen', 'pencil-outline'],
  ['highlighter', 'color-fill-outline'],
  ['eraser', 'backspace-outline'],
  ['scrap', 'scan-outline'],
  ['move', 'hand-left-outline'],
];

/** In screen pixels, so a stroke made while zoomed in is finer on the page. */
const WIDTHS: Record<Marking['width'], Record<Nib['tool'], number>> = {
  thin: { pen: 1.5, highlighter: 9, eraser: 8, scrap: 1 },
  medium: { pen: 3, highlighter: 15, eraser: 18, scrap: 1 },
  thick: { pen: 6, highlighter: 24, eraser: 32, scrap: 1 },
};

export const drawTool: Tool = {
  label: words.title,
  icon: typeIcons.drawing,
  onPress: ({ open }) => open(<DrawingMode />),
};

export function DrawingMode({ firstTool = 'pen' }: { firstTool?: Nib['tool'] }): ReactElement {
  const [styles, bar] = [useStyles(), useBarStyles()];
  const { book, pages, close, clearSelection } = useReading();
  const { top, right, bottom, left } = useSteadyInsets();
  const dispatch = useAppDispatch();
  const { penColour, highlighterColour, width, stylusOnly } = useAppSelector((state) => state.marking);
  const [tool, setTool] = useState<(typeof TOOLS)[number][0]>(firstTool);
  const [sketch] = useState(() => createSketch(book.id, pages.sheets));
  const canUndo = useObservable(sketch.steps).length > 0;
  const choose = (changes: Partial<Marking>): void => void dispatch(markingChosen(changes));
  const isHighlighter = tool === 'highlighter' || tool === 'scrap';
  const colour = isHighlighter ? highlighterColour : penColour;
  const sides = { paddingLeft: left, paddingRight: right };
  const [topHeight, measureTop] = useHeight();
  const [bottomHeight, measureBottom] = useHeight();
  usePrintedPage();
  useCovered({ top: topHeight, bottom: bottomHeight, movesPage: true });
  useEffect(clearSelection, [tool, clearSelection]);

  useEffect(() => (tool === 'scrap' ? toast(words.scrapHint) : undefined), [tool]);

  function chooseColour(chosen: string): void {
    choose(isHighlighter ? { highlighterColour: chosen } : { penColour: chosen });
    if (!isHighlighter) setTool('pen');
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.mode]}>
      {tool !== 'move' && (
        <DrawingArea sketch={sketch} nib={{ tool, colour, width: WIDTHS[width][tool], stylusOnly }} />
      )}
      <View style={[bar.top, sides, { paddingTop: top }]} onLayout={measureTop}>
        <View style={styles.row}>
          <View role="radiogroup" aria-label={words.tool} style={styles.tools}>
            {TOOLS.map(([name, icon]) => (
              <ToolButton
                key={name}
                role="radio"
                aria-checked={name === tool}
                icon={icon}
                label={words.tools[name]}
                style={[styles.tool, name === tool && styles.chosen]}
                onPress={() => setTool(name)}
              />
            ))}
          </View>
          <Button kind="plain" label={strings.common.done} onPress={close} />
        </View>
      </View>
      <View style={[bar.bottom, sides, { paddingBottom: bottom }]} onLayout={measureBottom}>
        <View style={[styles.row, styles.settings]}>
          <ColourDots colours={isHighlighter ? highlightColours : penColours} value={colour} onChange={chooseColour} />
          <View role="radiogroup" aria-label={words.width} style={styles.widths}>
            {(Object.keys(WIDTHS) as Marking['width'][]).map((name) => (
              <Touchable
                key={name}
                role="radio"
                aria-label={words.widths[name]}
                aria-checked={name === width}
                style={[styles.width, name === width && styles.chosen]}
                onPress={() => choose({ width: name })}
              >
                <View style={[styles.sample, { height: WIDTHS[name].pen }]} />
              </Touchable>
            ))}
          </View>
          <IconButton icon="arrow-undo-outline" label={words.undo} disabled={!canUndo} onPress={sketch.undo} />
          <BarExtra />
          <SwitchRow
            label={words.stylusOnly}
            value={stylusOnly}
            style={styles.stylus}
            onChange={(only) => choose({ stylusOnly: only })}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  mode: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  row: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    flexDirection: 'row',
    alignItems: 'center',
  },
  settings: { flexWrap: 'wrap', justifyContent: 'space-between' },
  tools: { flex: 1, flexDirection: 'row' },
  tool: { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_TARGET, maxWidth: 84, borderRadius: radii.button },
  chosen: { backgroundColor: colours.accentTint, boxShadow: `inset 0 0 0 1px ${colours.accent}` },
  widths: { flexDirection: 'row', paddingRight: 6 },
  width: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  sample: { width: 22, borderRadius: radii.round, backgroundColor: colours.text },
  stylus: { flexGrow: 1, minWidth: 170, minHeight: TOUCH_TARGET, paddingVertical: 0, paddingHorizontal: 8 },
}));
