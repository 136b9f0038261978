import { centreOf } from '@reader/pages';
import { type ReactElement, useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/data';
import { rateStepped } from '@/data/settings/speech';
import { useBarStyles } from '@/reader/bar-styles';
import type { SelectionAction, Tool } from '@/reader/plug-ins';
import { useReading } from '@/reader/reading';
import { barExtra, Button, IconButton, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { follow, isFollowing, spokenPage } from './following';
import { pause, play, playback, resume, stop } from './player';
import { bookScript, textScript } from './scripts';

const words = strings.lookup.speech;

export const speakAction: SelectionAction = {
  label: words.speak,
  icon: 'volume-medium-outline',
  onPress: ({ text }, { book }) => play(book.id, textScript(text)),
};

export const listenAction: SelectionAction = {
  label: words.listenFromHere,
  icon: 'headset-outline',
  onPress({ place, rects: [firstLine] }, reading) {
    reading.clearSelection();
    // The middle of the first letter or so, since the selection may run on into the next sentence.
    const start = firstLine && centreOf({ ...firstLine, w: Math.min(firstLine.w, firstLine.h) });
    play(reading.book.id, bookScript(reading, { ...place, ...start }));
  },
};

export const listenTool: Tool = {
  label: words.listen,
  icon: 'headset-outline',
  onPress: (reading) => play(reading.book.id, bookScript(reading)),
};

function PauseElsewhere(): ReactElement {
  return useObservable(playback) === 'speaking' ? (
    <IconButton icon="pause-circle" tone="accent" label={words.pauseElsewhere} onPress={pause} />
  ) : (
    <IconButton icon="play-circle" tone="accent" label={words.resumeElsewhere} onPress={resume} />
  );
}

/** Panels and other screens hide the speech bar, and outside the app there is no control at all. */
function usePauseEverywhere(isOn: boolean): void {
  useEffect(() => {
    if (!isOn) return;
    barExtra.set(<PauseElsewhere />);
    const leaving = AppState.addEventListener(
      'change',
      (now) => now === 'background' && playback.get() === 'speaking' && pause(),
    );
    return () => {
      barExtra.set(null);
      leaving.remove();
    };
  }, [isOn]);
}

/** Shown while something is being read aloud, which ends when the book is closed. */
export function SpeechBar(): ReactElement | null {
  const bar = useBarStyles();
  const dispatch = useAppDispatch();
  const { rate } = useAppSelector((state) => state.speech);
  const state = useObservable(playback);
  const { leaveFor, page } = useReading();
  const following = useObservable(isFollowing);
  useEffect(() => stop, []);
  usePauseEverywhere(state !== 'stopped');
  if (state === 'stopped') return null;

  function stepRate(): void {
    dispatch(rateStepped());
    if (state === 'speaking') resume();
  }

  return (
    <View role="toolbar" aria-label={words.title} style={[bar.floating, bar.pill, styles.bar]}>
      <Button
        kind="plain"
        label={words.rate(rate)}
        aria-label={words.speed(rate)}
        style={styles.rate}
        onPress={stepRate}
      />
      {state === 'speaking' ? (
        <IconButton icon="pause" label={words.pause} onPress={pause} />
      ) : (
        <IconButton icon="play" label={words.resume} onPress={resume} />
      )}
      {!following && (
        <IconButton
          icon="locate-outline"
          label={words.follow}
          onPress={() => (leaveFor(spokenPage() ?? page), follow())}
        />
      )}
      <IconButton icon="close" tone="muted" label={words.stop} onPress={stop} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: 6, gap: 4 }, rate: { minWidth: 62 } });
