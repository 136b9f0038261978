import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useBarStyles } from '@/reader/bar-styles';
import type { Way } from '@/reader/jump-history';
import { useReading } from '@/reader/reading';
import { CONTENT_WIDTH, Icon, IconButton, Text, TIGHT_TEXT_SCALE, TOUCH_TARGET, Touchable } from '@/ui';
import * as strings from '@/ui/strings';

const { backToPage, forwardToPage, page, jumps, dismiss } = strings.reader;

function Step({ way, isBrief }: { way: Way; isBrief: boolean }): ReactElement | null {
  const { pages, history, retrace } = useReading();
  const place = history[way].at(-1);
  if (!place) return null;
  const name = pages.nameOf(pages.pageOf(place));
  const label = way === 'back' ? backToPage(name) : forwardToPage(name);
  return (
    <Touchable aria-label={label} style={styles.step} onPress={() => retrace(way)}>
      <Icon name={way === 'back' ? 'arrow-undo-outline' : 'arrow-redo-outline'} size={18} tone="accentText" />
      <Text
        variant="button"
        tone="accentText"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.label}
      >
        {isBrief ? page(name) : label}
      </Text>
    </Touchable>
  );
}

interface Props extends Pick<ViewProps, 'onLayout'> {
  style: StyleProp<ViewStyle>;
  onDismiss?(): void;
}

/** Back and Forward. It lies along the screen's edge, which the page keeps clear of, and not over the print. */
export function JumpBar({ onDismiss, style, onLayout }: Props): ReactElement {
  const { history } = useReading();
  const hasBoth = history.back.length > 0 && history.forward.length > 0;
  return (
    <View role="toolbar" aria-label={jumps} style={[useBarStyles().bottom, style]}>
      <View style={styles.row} onLayout={onLayout}>
        <Step way="back" isBrief={hasBoth} />
        <Step way="forward" isBrief={hasBoth} />
        <View style={styles.space} />
        {onDismiss && <IconButton icon="close" size={18} tone="muted" label={dismiss} onPress={onDismiss} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: 6, flexDirection: 'row' },
  step: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
  space: { flex: 1 },
});
