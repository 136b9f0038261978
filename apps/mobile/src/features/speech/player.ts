import * as Speech from 'expo-speech';
import { currentCatalogue, store } from '@/data';
import { failureText } from '@/services/viewer/failure-text';
import { observable, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { showSpoken, type Spot } from './following';

export interface Sentence {
  text: string;
  /** Where it is printed, to light it up and follow it. */
  spot: Spot | null;
}

/** Gives the next sentence each time, and undefined at the end. */
export type Script = () => Promise<Sentence | undefined>;

interface Recital {
  script: Script;
  language: string | undefined;
  sentence: Promise<Sentence | undefined>;
  hasBegun: boolean;
}

export const playback = observable<'stopped' | 'speaking' | 'paused'>('stopped');

let recital: Recital | null = null;
/** Rises at every interruption, so that late word from the speech engine is ignored. */
let take = 0;

function interrupt(state: 'stopped' | 'speaking' | 'paused'): Promise<void> {
  take++;
  playback.set(state);
  return Speech.stop().catch(console.warn);
}

export function stop(): void {
  if (!recital) return;
  recital = null;
  void interrupt('stopped');
  showSpoken(null);
}

function fail(message: string): void {
  stop();
  toast(message, { tone: 'error' });
}

/** Android can't pause a voice, so everywhere a pause stops it and the sentence is said again. */
export const pause = (): void => void interrupt('paused');

async function speakOn(current: Recital, thisTake: number): Promise<void> {
  const unlessInterrupted = (act: () => void) => (): void => void (thisTake === take && act());
  const sentence = await current.sentence.catch((error: unknown) =>
    unlessInterrupted(() => fail(failureText(error)))(),
  );
  if (thisTake !== take) return;
  if (!sentence) return current.hasBegun ? stop() : fail(strings.lookup.speech.noText);
  current.hasBegun = true;
  showSpoken(sentence.spot);
  Speech.speak(sentence.text, {
    language: current.language,
    rate: store.getState().speech.rate,
    // Otherwise an iPhone's silent switch mutes the voice.
    useApplicationAudioSession: false,
    onDone: unlessInterrupted(() => {
      current.sentence = current.script();
      void speakOn(current, thisTake);
    }),
    onStopped: unlessInterrupted(pause),
    onError: unlessInterrupted(() => fail(strings.lookup.speech.noVoice)),
  });
}

/** From the start of the current sentence, at the speed now set. */
export function resume(): void {
  const current = recital;
  if (!current) return;
  const silenced = interrupt('speaking');
  const thisTake = take;
  void silenced.then(() => speakOn(current, thisTake));
}

export function play(bookId: string, script: Script): void {
  // Android's engine takes a bare language code, and `en-GB` would be none to it.
  const language = /^[a-z]{2,3}(?=$|[-_])/i.exec(currentCatalogue().metadata[bookId]?.language ?? '')?.[0];
  if (recital) showSpoken(null);
  recital = { script, language: language?.toLowerCase(), sentence: script(), hasBegun: false };
  resume();
}
