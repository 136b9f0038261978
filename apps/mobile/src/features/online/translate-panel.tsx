import { type LanguagePair, MAX_TRANSLATION_LENGTH, withoutOuterPunctuation } from '@reader/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineQuery, useAppDispatch, useAppSelector } from '@/data';
import { languagesChosen } from '@/data/settings/languages';
import type { SelectionAction } from '@/reader/plug-ins';
import { Awaited } from '@/services/backend/awaited';
import { onlineHelpers } from '@/services/backend/calls';
import { LanguagePicker } from '@/services/backend/language-picker';
import { copyText } from '@/services/clipboard';
import { Button, Panel, Text, toast } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.online.translate;

export const translateAction: SelectionAction = {
  label: words.title,
  icon: 'language-outline',
  needsNetwork: true,
  onPress({ text }, { open, close }) {
    const line = text.replace(/\s+/g, ' ').trim();
    if (line.length > MAX_TRANSLATION_LENGTH) toast(words.tooLong(MAX_TRANSLATION_LENGTH), { tone: 'error' });
    else open(<TranslatePanel text={line.includes(' ') ? line : withoutOuterPunctuation(line)} onClose={close} />);
  },
};

const useLanguagePairs = defineQuery({
  name: 'languagePairs',
  load: (_, signal) => onlineHelpers(signal).languagePairs(),
});

const useTranslation = defineQuery({
  name: 'translation',
  load: ({ text, from, to }: Record<'text' | 'from' | 'to', string>, signal) =>
    onlineHelpers(signal).translate(text, from, to),
});

function TranslatePanel({ text, onClose }: { text: string; onClose(): void }): ReactElement {
  const { translateFrom, translateTo } = useAppSelector((state) => state.languages);
  return (
    <Panel title={words.title} onClose={onClose}>
      <Text variant="quote" tone="muted" numberOfLines={4}>
        {text}
      </Text>
      <Awaited query={useLanguagePairs({})}>
        {(pairs) => {
          const pair = nearestPair(pairs, translateFrom, translateTo);
          return pair && <Translation text={text} pairs={pairs} pair={pair} />;
        }}
      </Awaited>
    </Panel>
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
      <Awaited query={useTranslation({ text, from, to })}>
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
