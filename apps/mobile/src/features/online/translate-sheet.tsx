import { type LanguagePair, MAX_TRANSLATION_LENGTH } from '@reader/core';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SelectionAction } from '@/features/reader/action';
import { copyText } from '@/platform/clipboard';
import { useAppDispatch, useAppSelector } from '@/store';
import { Button, Sheet, Text, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { Awaited } from './awaited';
import { LanguagePicker } from './language-picker';
import { languagesChosen } from './languages-slice';
import { onlineHelpers, useBackendAnswer } from './use-backend-answer';

const words = strings.online.translate;

export const translateAction: SelectionAction = {
  label: words.title,
  icon: 'language-outline',
  needsNetwork: true,
  onPress({ text }, { open, close }) {
    const line = text.replace(/\s+/g, ' ').trim();
    if (line.length > MAX_TRANSLATION_LENGTH) toast(words.tooLong(MAX_TRANSLATION_LENGTH), { tone: 'error' });
    else open(<TranslateSheet text={line} onClose={close} />);
  },
};

const loadPairs = (signal: AbortSignal) => onlineHelpers(signal).languagePairs();

function TranslateSheet({ text, onClose }: { text: string; onClose(): void }): ReactElement {
  const { translateFrom, translateTo } = useAppSelector((state) => state.languages);
  return (
    <Sheet title={words.title} onClose={onClose}>
      <Text variant="quote" tone="muted" numberOfLines={4}>
        {text}
      </Text>
      <Awaited answer={useBackendAnswer(loadPairs)}>
        {(pairs) => {
          const pair = nearestPair(pairs, translateFrom, translateTo);
          return pair && <Translation text={text} pairs={pairs} pair={pair} />;
        }}
      </Awaited>
    </Sheet>
  );
}

/** The pair last chosen, or the most of it that the server offers. */
function nearestPair(pairs: LanguagePair[], from: string, to: string): LanguagePair | undefined {
  const fromChosen = pairs.filter((pair) => pair.from.code === from);
  return fromChosen.find((pair) => pair.to.code === to) ?? fromChosen[0] ?? pairs[0];
}

function Translation({ text, pairs, pair }: { text: string; pairs: LanguagePair[]; pair: LanguagePair }) {
  const dispatch = useAppDispatch();
  const [from, to] = [pair.from.code, pair.to.code];
  const translate = useCallback(
    (signal: AbortSignal) => onlineHelpers(signal).translate(text, from, to),
    [text, from, to],
  );
  return (
    <>
      <View style={styles.pickers}>
        <LanguagePicker
          label={words.from}
          languages={pairs.map((each) => each.from)}
          value={from}
          onChange={(translateFrom) => dispatch(languagesChosen({ translateFrom }))}
        />
        <LanguagePicker
          label={words.to}
          languages={pairs.filter((each) => each.from.code === from).map((each) => each.to)}
          value={to}
          onChange={(translateTo) => dispatch(languagesChosen({ translateFrom: from, translateTo }))}
        />
      </View>
      <Awaited answer={useBackendAnswer(translate)}>
        {(translation) => (
          <>
            <Text testID="translation" variant="bookTitle" aria-live="polite" selectable>
              {translation}
            </Text>
            <Button icon="copy-outline" label={words.copy} onPress={() => void copyText(translation)} />
          </>
        )}
      </Awaited>
    </>
  );
}

const styles = StyleSheet.create({ pickers: { flexDirection: 'row', gap: 12 } });
