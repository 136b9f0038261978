import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/data';
import { rateStepped } from '@/data/settings/speech';
import { useBarStyles } from '@/reader/bar-styles';
import type { SelectionAction, Tool } from '@/reader/plug-ins';
import { Button, IconButton, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { pause, play, playback, resume, stop } from './player';
import { bookScript, textScript } from './scripts';

const words = strings.lookup.speech;

export const speakAction: SelectionAction = {
  label: words.speak,
  icon: 'volume-medium-outline',
  onPress: ({ text }, { book }) => play(book.id, textScript(text)),
};

export const listenTool: Tool = {
  label: words.listen,
  icon: 'headset-outline',
  onPress: (reading) => play(reading.book.id, bookScript(reading)),
};

/** Shown while something is being read aloud, which ends when the book is closed. */
export function SpeechBar(): ReactElement | null {
  const bar = useBarStyles();
  const dispatch = useAppDispatch();
  const { rate } = useAppSelector((state) => state.speech);
  const state = useObservable(playback);
  useEffect(() => stop, []);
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
      <IconButton icon="close" tone="muted" label={words.stop} onPress={stop} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: 6, gap: 4 }, rate: { minWidth: 62 } });
