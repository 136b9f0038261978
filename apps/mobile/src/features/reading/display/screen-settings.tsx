import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/data';
import { displayChanged } from '@/data/settings/display';
import { lockRotation, unlockRotation } from '@/platform/rotation';
import { Icon, Slider, SwitchRow, Text, toast } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.reader.screen;
/** In per cent. Any darker, and the way back could not be seen. */
const MOST_DIMMING = 70;

/** Takes the reader below the screen's own lowest brightness. */
export function Dimming(): ReactElement | null {
  const { dimming } = useAppSelector((state) => state.display);
  if (dimming <= 0) return null;
  const opacity = Math.min(dimming, MOST_DIMMING) / 100;
  return <View testID="dimming" style={[StyleSheet.absoluteFill, styles.shade, { opacity }]} />;
}

/** `isFlush` lines it up with rows that have no icon. */
export function Dimmer({ isFlush }: { isFlush?: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const { dimming } = useAppSelector((state) => state.display);
  return (
    <View style={[styles.row, isFlush && styles.flush]}>
      {!isFlush && <Icon name="moon-outline" size={20} tone="muted" />}
      <Text aria-hidden>{words.dimmer}</Text>
      <Slider
        label={words.dimmer}
        value={dimming}
        max={MOST_DIMMING}
        step={5}
        onChange={(next) => next !== dimming && dispatch(displayChanged({ dimming: next }))}
      />
    </View>
  );
}

/** Only the reader is locked: the rest of the app turns as the device does. */
export function useRotationLock(isReading: boolean): void {
  const { lockedTo } = useAppSelector((state) => state.display);
  useEffect(() => {
    if (!isReading || !lockedTo) return;
    // The switch has said why, if the system refuses.
    lockRotation(lockedTo).catch(() => undefined);
    return () => void unlockRotation().catch(() => undefined);
  }, [isReading, lockedTo]);
}

export function RotationLock(): ReactElement {
  const dispatch = useAppDispatch();
  const { lockedTo } = useAppSelector((state) => state.display);
  const { width, height } = useWindowDimensions();

  function change(isLocked: boolean): void {
    if (!isLocked) return void dispatch(displayChanged({ lockedTo: null }));
    const now = width > height ? 'landscape' : 'portrait';
    lockRotation(now).then(
      () => dispatch(displayChanged({ lockedTo: now })),
      () => toast(words.lockRefused, { tone: 'error' }),
    );
  }

  return <SwitchRow icon="lock-closed-outline" label={words.lock} value={lockedTo !== null} onChange={change} />;
}

const styles = StyleSheet.create({
  shade: { backgroundColor: 'black', pointerEvents: 'none' },
  flush: { paddingHorizontal: 0 },
  row: { paddingHorizontal: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
