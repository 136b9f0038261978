import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReading } from '@/reader/reading';
import { isWholeSpread, parseSetNumber, withSetNumber } from '@/services/pages/set-numbers';
import { askText, Button, Field, GUTTER, Overlay, radii, Text, themedStyles } from '@/ui';
import * as strings from '@/ui/strings';

/** Near the top of the screen, clear of the keyboard. */
export function GoToPage(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { pages, page, choices, choose, jump, close } = useReading();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);
  const text = strings.reader.goTo;
  const hasSetNumbers = choices.printedPage !== null || Object.keys(choices.setNumbers).length > 0;

  function go(): void {
    const found = pages.find(typed);
    if (found === null) return setError(text.unknown(pages.first, pages.last));
    close();
    jump({ page: found });
  }

  async function renumber(): Promise<void> {
    close();
    const answer = await askText({
      title: text.renumber,
      text: isWholeSpread(pages, page) ? `${text.renumberSpreadText} ${text.renumberText}` : text.renumberText,
      action: strings.common.save,
      input: { label: text.printedNumber, check: (number) => (parseSetNumber(number) ? null : text.notANumber) },
    });
    const number = answer === null ? null : parseSetNumber(answer);
    if (number) choose({ setNumbers: withSetNumber(choices, pages, page, number) });
  }

  return (
    <Overlay label={text.title} onClose={close} style={styles.window}>
      <View style={[styles.card, { marginTop: top + GUTTER }]}>
        <Text role="heading" variant="panelTitle">
          {text.title}
        </Text>
        <Text variant="caption" tone="muted">
          {text.hint(pages.first, pages.last)}
        </Text>
        <View style={styles.row}>
          <Field
            autoFocus
            hideLabel
            label={text.label}
            value={typed}
            error={error}
            inputMode={pages.hasLetters ? 'text' : 'numeric'}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            submitBehavior="submit"
            blurOnSubmit={false}
            containerStyle={styles.field}
            onChangeText={(next) => (setTyped(next), setError(null))}
            onSubmitEditing={go}
          />
          <Button kind="primary" label={text.go} onPress={go} />
        </View>
        <View>
          <Button kind="plain" label={text.renumber} onPress={() => void renumber()} />
          {hasSetNumbers && (
            <Button
              kind="plain"
              label={text.resetNumbers}
              onPress={() => choose({ printedPage: null, setNumbers: {} })}
            />
          )}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  window: { alignItems: 'center', paddingHorizontal: GUTTER },
  card: {
    width: '100%',
    maxWidth: 420,
    padding: GUTTER,
    paddingBottom: 6,
    gap: 10,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.panel,
    backgroundColor: colours.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  field: { flex: 1 },
}));
