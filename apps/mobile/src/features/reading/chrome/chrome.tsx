import { type ReactElement, type ReactNode, useEffect, useReducer, useState } from 'react';
import { Animated, Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { usePlugIns } from '@/reader/plug-ins';
import { useReading } from '@/reader/reading';
import { useCovered } from '@/reader/use-covered';
import { useSteadyInsets } from '@/reader/use-view';
import { useViewerEvent } from '@/services/viewer/use-viewer-event';
import { useHeight, useTransition } from '@/ui';
import * as strings from '@/ui/strings';
import { ReflowCompanion } from '../reflow/reflow-companion';
import { ReflowOffer } from '../reflow/reflow-offer';
import { BottomBar } from './bottom-bar';
import { JumpBar } from './jump-bar';
import { SelectionBar } from './selection-bar';
import { TopBar } from './top-bar';

const GREETING_MS = 3000;
const FADE_MS = 200;
const COMPANION_SPACE = 12;

interface FadingProps {
  shown: boolean;
  edge: 'top' | 'bottom';
  onUse(): void;
  children: ReactNode;
}

/** It gives up its room as it starts to fade, or what floats above it would drop a moment later, under a finger. */
function Fading({ shown, edge, onUse, children }: FadingProps): ReactElement {
  const opacity = useTransition(shown, FADE_MS);
  const [faded, setFaded] = useState(!shown);
  useEffect(() => {
    const timer = setTimeout(() => setFaded(!shown), shown ? 0 : FADE_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <Animated.View
      aria-hidden={!shown}
      onTouchStart={onUse}
      onPointerEnter={onUse}
      onFocus={onUse}
      style={[{ opacity }, !shown && (faded ? styles.gone : [styles.leaving, { [edge]: 0 }])]}
    >
      {children}
    </Animated.View>
  );
}

/** The bars greet the reader and leave. A tap in the middle brings them back until the page is moved. */
export function Chrome({ focused, panelOpen }: { focused: boolean; panelOpen: boolean }): ReactElement {
  const { selection, history } = useReading();
  const { companions } = usePlugIns();
  const insets = useSteadyInsets();
  const [bars, setBars] = useState<'greeting' | 'shown' | 'hidden'>('greeting');
  if (bars !== 'hidden' && (panelOpen || selection)) setBars('hidden');
  const shown = bars !== 'hidden';
  const show = (): void => setBars('shown');
  const keep = (): void => setBars((now) => (now === 'greeting' ? 'shown' : now));

  // An offer drops when the bars leave, which must not happen while it is pressed.
  const [touches, countTouch] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (bars !== 'greeting') return;
    const timer = setTimeout(() => setBars((now) => (now === 'greeting' ? 'hidden' : now)), GREETING_MS);
    return () => clearTimeout(timer);
  }, [bars, touches]);
  useViewerEvent('centreTapped', () => setBars(shown ? 'hidden' : 'shown'));
  useViewerEvent('moved', ({ cause }) => cause === 'reader' && setBars('hidden'));

  // Dismissed, the jump bar still comes with the other bars, and comes back by itself after the next jump.
  const [dismissed, setDismissed] = useState<typeof history>();
  const hasJumps = history.back.length + history.forward.length > 0 && !selection;
  const keepsJumps = hasJumps && dismissed !== history;

  // Neither a panel nor the bars that hide themselves change this, or the page would be fitted afresh for each.
  const [companionsHeight, measureCompanions] = useHeight();
  const [jumpsHeight, measureJumps] = useHeight();
  const [selectionHeight, measureSelection] = useHeight();
  const floating = companionsHeight > 2 * COMPANION_SPACE ? companionsHeight : 0;
  const docked = selection ? selectionHeight - insets.bottom : keepsJumps ? jumpsHeight : 0;
  useCovered({ bottom: floating + docked > 0 ? floating + docked + insets.bottom : 0 });

  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[StyleSheet.absoluteFill, styles.overPages]}>
      {focused && <StatusBar hidden={!shown && !panelOpen} />}
      <Pressable
        role="button"
        aria-label={strings.reader.showControls}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={show}
        onPress={show}
        style={[styles.forScreenReaders, { top: insets.top }]}
      />
      <Fading shown={shown} edge="top" onUse={keep}>
        <TopBar style={[sides, { paddingTop: insets.top }]} />
      </Fading>
      <View style={[styles.dock, sides, !shown && !selection && !keepsJumps && { paddingBottom: insets.bottom }]}>
        <View
          style={[styles.companions, panelOpen && styles.gone]}
          onLayout={measureCompanions}
          onTouchStart={countTouch}
          onPointerEnter={countTouch}
        >
          <ReflowOffer />
          <ReflowCompanion />
          {companions.map((Companion, index) => (
            <Companion key={index} />
          ))}
        </View>
      </View>
      {!panelOpen && (keepsJumps || (hasJumps && shown)) && (
        <JumpBar
          style={[sides, !shown && { paddingBottom: insets.bottom }]}
          onLayout={measureJumps}
          onDismiss={keepsJumps ? () => setDismissed(history) : undefined}
        />
      )}
      {selection ? (
        !panelOpen && (
          <View onLayout={measureSelection}>
            <SelectionBar selection={selection} style={[sides, { paddingBottom: insets.bottom }]} />
          </View>
        )
      ) : (
        <Fading shown={shown} edge="bottom" onUse={keep}>
          <BottomBar style={[sides, { paddingBottom: insets.bottom }]} />
        </Fading>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overPages: { pointerEvents: 'box-none' },
  leaving: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  gone: { display: 'none' },
  forScreenReaders: { position: 'absolute', alignSelf: 'center', width: 44, height: 44, pointerEvents: 'none' },
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  companions: { alignItems: 'center', padding: COMPANION_SPACE, gap: 8, pointerEvents: 'box-none' },
});
